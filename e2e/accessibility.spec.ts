import axe from 'axe-core';
import { SCENES, SETTLE_DELAY_MS } from './scenes';
import { expect, test } from './support/test';

const TARGET_SELECTOR =
  'button, input, textarea, [role=radio], [role=tab], [role=switch], [role=checkbox]';
const MIN_TARGET_SIZE = 48;

test.use({ viewport: { width: 390, height: 844 } });

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '#simulator' }, { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Finds and measures in one task, since a virtualized row can unmount between two. */
function listSmallTargets(page) {
  return page.evaluate(
    ([selector, minSize]) =>
      [...document.querySelectorAll(selector)]
        .filter(target => target.checkVisibility() && !target.closest('#simulator'))
        .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
        .map(target => `small target: ${target.ariaLabel ?? target.textContent}`),
    [TARGET_SELECTOR, MIN_TARGET_SIZE],
  );
}

for (const [sceneName, visitScene] of Object.entries(SCENES)) {
  test(`${sceneName} reaches no state with an accessibility problem`, async ({
    page,
    app,
    simulator,
  }) => {
    const problems = [];
    async function captureState(stateName) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const findings = [...(await listSeriousViolations(page)), ...(await listSmallTargets(page))];
      problems.push(...findings.map(finding => `${stateName}: ${finding}`));
    }

    await visitScene({ app, simulator, captureState });

    expect(problems).toEqual([]);
  });
}
