import type { Page } from '@playwright/test';

/** One line for each element that breaks a rule, so a failure reads well. */
export async function axeViolations(page: Page, selector = 'html') {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(
    within => window.axe.run(within),
    selector,
  );
  return violations.flatMap(({ id, impact, nodes }) =>
    nodes.map(node => `${impact} ${id}: ${node.html}`),
  );
}
