import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import {
  launchApp,
  pressButton,
  pressControl,
  pressVolumeButton,
  renderCounter,
  renderStart,
} from '../renderApp';
import { advanceTutorial, renderSettings } from './helpers/flows';
import { getButton, getCounterValue, getHeading } from './helpers/queries';

const LIGHT_THEME_TEXT = { color: '#18211d' };
const DARK_THEME_TEXT = { color: '#eef1f0' };

describe('appearance', () => {
  async function chooseDarkTheme() {
    const services = await renderSettings();
    await pressControl('radio', 'Dark');
    return services;
  }

  it('applies "Dark" at once', async () => {
    await chooseDarkTheme();

    expect(getHeading('Settings')).toHaveStyle(DARK_THEME_TEXT);
  });

  it.each(['Light', 'System'])('applies "%s" at once on a light phone', async choice => {
    await chooseDarkTheme();

    await pressControl('radio', choice);

    expect(getHeading('Settings')).toHaveStyle(LIGHT_THEME_TEXT);
  });

  it('styles the system bars', async () => {
    const { display } = await chooseDarkTheme();

    expect(display.setSystemBarStyle).toHaveBeenLastCalledWith('light-content');
  });

  it('survives a restart', async () => {
    const services = await chooseDarkTheme();

    await launchApp(services);

    expect(getHeading('Tutti')).toHaveStyle(DARK_THEME_TEXT);
  });

  it('is the only theme that a launch applies', async () => {
    const services = await chooseDarkTheme();

    await launchApp(services);

    expect(services.display.setNativeTheme.mock.calls).toEqual([['dark']]);
  });
});

describe('language', () => {
  async function chooseGerman() {
    const services = await renderSettings();
    await pressButton('Language');
    await pressControl('radio', 'Deutsch');
    return services;
  }

  it('applies at once', async () => {
    await chooseGerman();

    expect(getHeading('Einstellungen')).toBeVisible();
  });

  it('survives a restart', async () => {
    const services = await chooseGerman();

    await launchApp(services);

    expect(getButton('Einstellungen')).toBeVisible();
  });

  it.each([
    ['de-AT', 'Einstellungen'],
    ['ja-JP', 'Settings'],
  ])('on a phone set to %s says "%s"', async (languageTag, expected) => {
    const services = createFakeServices();
    services.locale.getLanguageTags = () => [languageTag];

    await renderStart(services);

    expect(getButton(expected)).toBeVisible();
  });
});

describe('portrait lock', () => {
  async function lockPortrait() {
    const services = await renderSettings();
    await pressControl('switch', 'Portrait lock');
    return services;
  }

  it('leaves the orientation alone at launch while it is off', async () => {
    const { display } = await renderStart();

    expect(display.setPortraitLock).not.toHaveBeenCalled();
  });

  it('applies at once', async () => {
    const { display } = await lockPortrait();

    expect(display.setPortraitLock).toHaveBeenLastCalledWith(true);
  });

  it('is released at once', async () => {
    const { display } = await lockPortrait();

    await pressControl('switch', 'Portrait lock');

    expect(display.setPortraitLock).toHaveBeenLastCalledWith(false);
  });

  it('survives a restart without an unlock', async () => {
    const services = await lockPortrait();

    await launchApp(services);

    expect(services.display.setPortraitLock.mock.calls).toEqual([[true]]);
  });
});

describe('replaying the tutorial', () => {
  it('opens its first card', async () => {
    await renderSettings();

    await pressButton('Replay tutorial');

    expect(screen.getByText('1 of 4')).toBeVisible();
  });

  it('ends on Start', async () => {
    await renderSettings();
    await pressButton('Replay tutorial');

    await advanceTutorial(4);

    expect(getButton('New count')).toBeVisible();
  });

  it('adds no practice press to an open count', async () => {
    const services = await renderCounter();
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Replay tutorial');

    await pressVolumeButton(services, 2);
    await pressButton('Skip');
    await pressButton('Continue count');

    expect(getCounterValue()).toHaveTextContent('0');
  });
});
