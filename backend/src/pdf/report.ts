import { EARLIEST_DATE, type DateRange } from '@hourkin/domain/api/dateRange';
import { getCalendarDate } from '@hourkin/domain/dates';
import type { Locale } from '@hourkin/domain/languages';
import type { CommunityRow } from '../communities/entities';
import { getTranslator } from '../i18n';
import { drawParagraph } from './blocks';
import {
  createPdf,
  drawBrandMark,
  finishPdf,
  PDF_MARGIN,
  setTextStyle,
  type PdfDocument,
} from './document';
import { drawUserText } from './userText';

interface ReportOptions {
  title: string;
  subtitle: string;
  range: DateRange;
  community: CommunityRow;
  locale: Locale;
}

const MARK_SIZE = 28;

/** Returns a function that formats a `YYYY-MM-DD` or `YYYY-MM` value without shifting its day. */
export const createDateFormatter = (locale: Locale, options: Intl.DateTimeFormatOptions) => {
  const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (calendarDate: string): string => formatter.format(new Date(calendarDate));
};

/** A period that is still running ends at `today`, since the report covers no later day. */
const formatPeriod = ({ from, to }: DateRange, today: string, locale: Locale): string => {
  const t = getTranslator(locale);
  const formatDate = createDateFormatter(locale, { dateStyle: 'long' });
  const isRunning = from <= today && today < to;
  const dates = { from: formatDate(from), to: formatDate(isRunning ? today : to) };
  return t(from === EARLIEST_DATE ? 'wallet.pdf.openPeriod' : 'wallet.pdf.period', dates);
};

/** Renders a branded title block, the content that `drawContent` adds, and numbered footers. */
export const renderReport = async (
  { title, subtitle, range, community, locale }: ReportOptions,
  drawContent: (document: PdfDocument) => void | Promise<void>,
): Promise<Buffer> => {
  const t = getTranslator(locale);
  const today = getCalendarDate(new Date(), community.time_zone);
  const issueDate = createDateFormatter(locale, { dateStyle: 'long' })(today);
  const document = createPdf(title, locale);

  drawBrandMark(document, PDF_MARGIN, PDF_MARGIN, MARK_SIZE);
  setTextStyle(document, 'subtitle').text('Hourkin', PDF_MARGIN + MARK_SIZE + 9, PDF_MARGIN + 6);
  document.y = PDF_MARGIN + 2 * MARK_SIZE;
  drawParagraph(document, 'title', title);
  await drawUserText(document, 'subtitle', subtitle);
  drawParagraph(document, 'body', formatPeriod(range, today, locale));

  await drawContent(document);

  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    // pdfkit starts a new page for any text below the bottom margin.
    document.page.margins.bottom = 0;
    const top = document.page.height - PDF_MARGIN + 16;
    setTextStyle(document, 'caption')
      .text(t('wallet.pdf.issued', { date: issueDate }), PDF_MARGIN, top)
      .text(t('wallet.pdf.page', { page: index + 1, pageCount }), PDF_MARGIN, top, {
        align: 'right',
      });
  }
  return finishPdf(document);
};
