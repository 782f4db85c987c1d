import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { SimulatorPanel } from './SimulatorPanel';

/** Reanimated prints this in development whenever the system reduces motion. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

export const test = base.extend({
  /** Fails a test on a console error or warning, and on a request beyond the dev server. */
  async page({ page, baseURL }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith(REDUCED_MOTION_NOTICE)
      ) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await page.goto('/');
    await page.getByText('Device log').waitFor({ state: 'attached', timeout: 120_000 });
    await runTest(page);
    expect(problems).toEqual([]);
  },
  async app({ page, locale }, runTest) {
    const isFramed = await page.getByTitle('Tutti').isVisible();
    await runTest(new AppPage(page, isFramed ? page.frameLocator('iframe') : page, locale));
  },
  async simulator({ page }, runTest) {
    await runTest(new SimulatorPanel(page));
  },
});

export { expect };
