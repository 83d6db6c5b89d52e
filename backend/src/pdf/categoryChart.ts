import type { CategoryHours } from '@hourkin/domain/api/wallet';
import { formatHours } from '@hourkin/domain/hours';
import type { Locale } from '@hourkin/domain/languages';
import { getTranslator } from '../i18n';
import { drawBarChart, drawHeading } from './blocks';
import type { PdfDocument } from './document';

/** Draws the "Hours by category" section, or nothing when `categories` is empty. */
export const drawCategoryChart = (
  document: PdfDocument,
  locale: Locale,
  categories: readonly CategoryHours[],
): void => {
  if (categories.length === 0) return;
  const t = getTranslator(locale);
  drawHeading(document, t('wallet.pdf.byCategory'));
  drawBarChart(
    document,
    categories.map(({ skill, clock_minutes }) => ({
      label: t(`skills.${skill}`),
      value: clock_minutes,
      valueText: formatHours(clock_minutes, locale),
    })),
  );
};
