import { createTranslator } from '../../src/i18n/translator';

/** Operates the app as a guide does, by accessible names. */
export class AppPage {
  constructor(page, root, locale) {
    this.page = page;
    this.root = root;
    this.t = createTranslator(locale.slice(0, 2)).t;
    this.figure = root.getByTestId('counter-value').filter({ visible: true });
    this.banner = root.getByTestId('read-result-banner').filter({ visible: true });
    this.tourCard = root.getByTestId('running-tour-card');
  }

  /** An open sheet is last in the document, so its control wins over one of the same name. */
  getControl(role, name) {
    return this.root.getByRole(role, { name, exact: true }).last();
  }

  getRow(text) {
    return this.root.getByRole('button', { name: text }).first();
  }

  getText(text) {
    return this.root.getByText(text).filter({ visible: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  fillField(name, text) {
    return this.getControl('textbox', name).fill(text);
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  skipTutorial() {
    return this.pressButton(this.t('tutorial.skip'));
  }

  openArchive() {
    return this.getControl('tab', this.t('tabs.archive')).click();
  }

  async startCount({ groupSize, direction, mode, name, title, guestList } = {}) {
    const { t } = this;
    await this.pressButton(t('start.newCount'));
    const fields = { 'setup.groupSize': groupSize, 'stop.name': name, 'tour.title': title };
    for (const [labelKey, value] of Object.entries(fields).filter(
      ([, text]) => text !== undefined,
    )) {
      await this.fillField(t(labelKey), String(value));
    }
    for (const option of [direction, mode].filter(Boolean)) {
      await this.getControl('radio', t(`setup.${option}`)).click();
    }
    if (guestList !== undefined) {
      await this.getRow(t('setup.guestList')).click();
      await this.chooseFile(this.getRow(t('import.chooseFile')), guestList.file);
      await this.pressButton(t('import.add', { count: guestList.codes.length }));
    }
    await this.pressButton(t('setup.start'));
    await this.figure.waitFor();
  }

  async finishTour() {
    await this.pressButton(this.t('start.tourMenu'));
    await this.pressButton(this.t('start.finish'));
  }

  async chooseFile(control, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  }

  /** Drags across `element` between two fractions of its width. */
  async swipeAcross(element, startFraction, endFraction) {
    await element.hover();
    const { x, y, width, height } = await element.boundingBox();
    await this.page.mouse.move(x + width * startFraction, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * endFraction, y + height / 2, { steps: 20 });
    await this.page.mouse.up();
  }

  slideToUnlock() {
    return this.swipeAcross(this.getControl('button', this.t('counter.unlock')), 0.06, 0.99);
  }
}
