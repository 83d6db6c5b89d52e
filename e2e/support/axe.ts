import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export const expectNoAxeViolations = async (page: Page): Promise<void> => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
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
