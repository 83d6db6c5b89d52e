import type { DateRange } from '@hourkin/domain/api/dateRange';
import { formatHours } from '@hourkin/domain/hours';
import { IMPACT_METHOD_NOTES, listImpactFigures } from '@hourkin/domain/impactFigures';
import { getCommunityRow } from '../communities/queries';
import type { MemberContext } from '../context';
import { getTranslator } from '../i18n';
import { drawBarChart, drawFigures, drawHeading, drawParagraph } from '../pdf/blocks';
import { drawCategoryChart } from '../pdf/categoryChart';
import { createDateFormatter, renderReport } from '../pdf/report';
import { getImpactReport } from './report';

export const renderImpactPdf = async (
  context: MemberContext,
  range: DateRange,
): Promise<Buffer> => {
  const { locale } = context;
  const t = getTranslator(locale);
  const formatMonth = createDateFormatter(locale, { month: 'long', year: 'numeric' });
  const community = await getCommunityRow(context);
  const report = await getImpactReport(context, range);
  const figures = listImpactFigures(report, locale, (unit, count) =>
    t(`impact.wait.${unit}`, { count }),
  );
  const options = {
    title: t('impact.title'),
    subtitle: community.name,
    range,
    community,
    locale,
  };

  return renderReport(options, (document) => {
    drawFigures(document, [
      { label: t('impact.figures.hours'), value: formatHours(report.clock_minutes, locale) },
      ...figures.map(({ name, value }) => ({ label: t(`impact.figures.${name}`), value })),
    ]);

    if (report.clock_minutes > 0) {
      drawHeading(document, t('impact.byMonth'));
      drawBarChart(
        document,
        report.months.map(({ month, clock_minutes }) => ({
          label: formatMonth(month),
          value: clock_minutes,
          valueText: formatHours(clock_minutes, locale),
        })),
      );
    }
    drawCategoryChart(document, locale, report.categories);

    drawHeading(document, t('impact.method.title'));
    for (const note of IMPACT_METHOD_NOTES) {
      drawParagraph(document, 'caption', t(`impact.method.${note}`));
    }
  });
};
