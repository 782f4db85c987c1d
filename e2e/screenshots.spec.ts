import { SCENES, SETTLE_DELAY_MS } from './scenes';
import { test } from './support/test';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const VARIANTS = Object.entries(DEVICES).flatMap(([deviceName, device]) =>
  ['light', 'dark'].flatMap(colorScheme =>
    ['en-GB', 'de-DE'].map(locale => ({
      name: `${deviceName}-${colorScheme}-${locale.slice(0, 2)}`,
      colorScheme,
      locale,
      ...device,
    })),
  ),
);

for (const { name, insets, ...contextOptions } of VARIANTS) {
  test.describe(name, () => {
    test.use(contextOptions);

    for (const [sceneName, visitScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page, app, simulator }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        async function captureState(stateName) {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${name}/${stateName.replace(' ', '-')}.png`,
            style: '#simulator { display: none }',
          });
        }
        await visitScene({ app, simulator, captureState });
      });
    }
  });
}
