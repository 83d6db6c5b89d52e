import type { DateRange } from '@hourkin/domain/api/dateRange';
import { formatHours } from '@hourkin/domain/hours';
import { getUser } from '../auth/users';
import { getCommunityRow } from '../communities/queries';
import type { MemberContext } from '../context';
import { getTranslator } from '../i18n';
import { drawFigures, drawHeading } from '../pdf/blocks';
import { drawCategoryChart } from '../pdf/categoryChart';
import {
  getContentWidth,
  PDF_COLORS,
  PDF_MARGIN,
  setTextStyle,
  type PdfDocument,
} from '../pdf/document';
import { createDateFormatter, renderReport } from '../pdf/report';
import { drawTable } from '../pdf/table';
import { drawUserText } from '../pdf/userText';
import { listStatementLines, summarizeStatement } from './statement';

const SIGNATURE_HEIGHT = 40;
const SIGNATURE_GAP = 20;

const drawSignatureLines = (document: PdfDocument, labels: readonly string[]): void => {
  const top = document.y + SIGNATURE_HEIGHT;
  const columnStep = (getContentWidth(document) + SIGNATURE_GAP) / labels.length;
  const width = columnStep - SIGNATURE_GAP;
  labels.forEach((label, index) => {
    const left = PDF_MARGIN + index * columnStep;
    document.rect(left, top, width, 0.75).fill(PDF_COLORS.text);
    setTextStyle(document, 'caption').text(label, left, top + 5, { width });
  });
  document.moveDown();
};

export const renderStatementPdf = async (
  context: MemberContext,
  range: DateRange,
): Promise<Buffer> => {
  const { locale } = context;
  const t = getTranslator(locale);
  const formatDate = createDateFormatter(locale, { dateStyle: 'medium' });
  const community = await getCommunityRow(context);
  const user = await getUser(context, context.userId);
  const lines = await listStatementLines(context, range);
  const { clock_minutes, day_count, categories } = summarizeStatement(lines);
  const hours = formatHours(clock_minutes, locale);
  const textValues = { name: user.display_name, community: community.name, hours };
  const title = t('wallet.statement.title');

  const drawContent = async (document: PdfDocument) => {
    drawFigures(document, [
      { label: t('wallet.statement.hoursGiven'), value: hours },
      { label: t('wallet.statement.days'), value: day_count.toLocaleString(locale) },
      { label: t('wallet.statement.categories'), value: String(categories.length) },
    ]);
    await drawUserText(document, 'body', t('wallet.statement.introduction', textValues));

    // Before the details, so that the signature is on the same page as the name and the period.
    drawHeading(document, t('wallet.statement.confirmation'));
    await drawUserText(document, 'body', t('wallet.statement.confirmationText', textValues));
    drawSignatureLines(document, [
      t('wallet.statement.signature'),
      t('wallet.statement.signatoryName'),
      t('wallet.statement.date'),
    ]);

    drawCategoryChart(document, locale, categories);
    drawHeading(document, t('wallet.statement.byDay'));
    drawTable(document, {
      header: [
        t('wallet.statement.date'),
        t('wallet.statement.category'),
        t('wallet.statement.activity'),
        t('wallet.statement.hours'),
      ],
      rows: lines.map((line) => [
        formatDate(line.worked_on),
        t(`skills.${line.skill}`),
        t(`wallet.statement.activities.${line.subject_type}`),
        formatHours(line.clock_minutes, locale),
      ]),
      footer: [t('wallet.statement.total'), hours],
    });
  };

  return renderReport(
    { title, subtitle: user.display_name, range, community, locale },
    drawContent,
  );
};
