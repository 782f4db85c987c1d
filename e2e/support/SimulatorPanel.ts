/** Operates the device simulator, beside the phone frame or folded away. */
export class SimulatorPanel {
  constructor(page) {
    this.page = page;
    this.panel = page.getByLabel('Simulator controls');
    this.log = page.getByLabel('Device log');
  }

  async withOpenPanel(action) {
    const handle = this.page.getByRole('button', { name: 'Device simulator' });
    const isFolded = await handle.isVisible();
    if (isFolded) {
      await handle.dispatchEvent('click');
    }
    await action();
    if (isFolded && (await this.panel.isVisible())) {
      await handle.dispatchEvent('click');
    }
  }

  getButton(name) {
    return this.panel.getByRole('button', { name, exact: true });
  }

  pressButton(name, pressCount = 1) {
    return this.withOpenPanel(() =>
      this.getButton(name).evaluate((button, clickCount) => {
        for (let index = 0; index < clickCount; index += 1) {
          button.click();
        }
      }, pressCount),
    );
  }

  selectState(label, state) {
    return this.withOpenPanel(() =>
      this.panel.getByLabel(label, { exact: true }).selectOption(state),
    );
  }

  setChecked(label, isChecked) {
    return this.withOpenPanel(() => this.panel.getByLabel(label).setChecked(isChecked));
  }

  presentKeys(buttonName, keys) {
    return this.withOpenPanel(async () => {
      for (const key of keys) {
        await this.panel.getByLabel('Card or code').fill(key);
        await this.getButton(buttonName).dispatchEvent('click');
      }
    });
  }

  readCards(...uids) {
    return this.presentKeys('Read NFC card', uids);
  }

  showCodes(...payloads) {
    return this.presentKeys('Show code', payloads);
  }

  pressAndWaitForReload(name) {
    return this.withOpenPanel(() =>
      Promise.all([this.page.waitForEvent('load'), this.getButton(name).click()]),
    );
  }

  loadSampleTours() {
    return this.pressAndWaitForReload('Load sample tours');
  }

  eraseData() {
    return this.pressAndWaitForReload('Erase data');
  }
}
