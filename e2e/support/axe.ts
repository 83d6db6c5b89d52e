import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_SOURCE = readFileSync(AXE_PATH, 'utf8');

const RULE_SETS = {
  all: {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    rules: {
      'heading-order': { enabled: true },
      'landmark-no-duplicate-main': { enabled: true },
      'landmark-one-main': { enabled: true },
      'page-has-heading-one': { enabled: true },
    },
  },
  color: { runOnly: ['color-contrast', 'link-in-text-block'] },
} satisfies Record<string, RunOptions>;

/** `all` is WCAG 2.2 AA with headings and landmarks; `color` is the part that a theme can break. */
export const expectNoAxeViolations = async (
  page: Page,
  ruleSet: keyof typeof RULE_SETS = 'all',
): Promise<void> => {
  // AxeBuilder evaluates `axeSource` twice a run, so axe is loaded here, once a document.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${AXE_SOURCE};null`);
  const { violations } = await new AxeBuilder({ page, axeSource: 'null' })
    // The default mode opens a second page to merge the results of frames; the app has none.
    .setLegacyMode()
    .options({ ...RULE_SETS[ruleSet], reporter: 'no-passes' })
    .analyze();
  const failures = violations.flatMap((violation) =>
    violation.nodes.map((node) => ({
      rule: violation.id,
      html: node.html,
      summary: node.failureSummary,
    })),
  );
  expect(failures, `WCAG 2.2 AA violations at ${page.url()}`).toEqual([]);
};
