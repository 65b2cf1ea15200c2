import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// The themes differ only in their colors, so the dark one needs only the rules that read colors.
const RULE_SELECTIONS_BY_THEME = {
  dark: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
  light: { type: 'tag', values: WCAG_TAGS },
};

/** Checks the current state of `page` against WCAG 2.1 AA, in the dark and the light theme. */
async function expectNoAxeViolations(page) {
  // The pages' Content-Security-Policy refuses a script tag.
  await page.evaluate(AXE_SOURCE);
  for (const [colorScheme, runOnly] of Object.entries(RULE_SELECTIONS_BY_THEME)) {
    await page.emulateMedia({ colorScheme });
    const violations = await page.evaluate(
      async (options) => (await window.axe.run(options)).violations,
      { runOnly, resultTypes: ['violations'] }
    );
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ colorScheme, id, html, failureSummary }))
    );
    expect(findings).toEqual([]);
  }
}

/** Narrows `page` to 320 px, the width at which WCAG requires content to reflow. */
async function expectNoHorizontalScroll(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const scrollContainers = page.locator('html, .MuiDialogContent-root');
  const measureOverflowPx = (elements) =>
    Math.max(...elements.map(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth));
  await expect.poll(() => scrollContainers.evaluateAll(measureOverflowPx)).toBe(0);
}

/** Waits for `content`, and then checks its page with axe in both themes and at 320 px. */
export async function expectAccessible(content) {
  await expect(content).toBeVisible();
  await expectNoAxeViolations(content.page());
  await expectNoHorizontalScroll(content.page());
}
