import type { CategoryHours } from '@hourkin/domain/api/wallet';
import { formatHours } from '@hourkin/domain/hours';
import { getTranslator, type Language } from '../i18n';
import { drawBarChart, drawHeading } from './blocks';
import type { PdfDocument } from './document';

/** Draws the "Hours by category" section, or nothing when `categories` is empty. */
export const drawCategoryChart = (
  document: PdfDocument,
  language: Language,
  categories: readonly CategoryHours[],
): void => {
  if (categories.length === 0) return;
  const t = getTranslator(language);
  drawHeading(document, t('wallet.pdf.byCategory'));
  drawBarChart(
    document,
    categories.map(({ skill, clock_minutes }) => ({
      label: t(`skills.${skill}`),
      value: clock_minutes,
      valueText: formatHours(clock_minutes, language),
    })),
  );
};
