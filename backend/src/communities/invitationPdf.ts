import { buildQrPath } from '@hourkin/domain/qrPath';
import { encode } from 'uqr';
import type { MemberContext } from '../context';
import { getTranslator } from '../i18n';
import {
  createPdf,
  drawBrandMark,
  finishPdf,
  getContentWidth,
  PDF_COLORS,
  PDF_MARGIN,
  setTextStyle,
  type PdfDocument,
} from '../pdf/document';
import { drawUserText } from '../pdf/userText';
import { buildJoinUrl } from './joinCodes';
import { getCommunityRow } from './queries';

// Fixed positions, in points from the top left corner, keep any community on one page.
const MARK_SIZE = 52;
const NAME_TOP = 204;
const PANEL = { top: 410, height: 248, radius: 20 };
const QR_CODE = { left: PDF_MARGIN + 28, top: PANEL.top + 28, size: 192 };
const PANEL_COLUMN = { left: 304, width: 220 };
const SLIPS = { top: 700, height: 80, count: 3 };

const TEXT_BOXES = {
  appName: { left: 122, width: 200, top: 67, height: 36, style: 'title', fontSize: 26 },
  heading: { left: PDF_MARGIN, width: 483, top: 148, height: 52, style: 'body', fontSize: 38 },
  scan: { ...PANEL_COLUMN, top: 440, height: 62, style: 'subtitle', fontSize: 17 },
  typeCode: { ...PANEL_COLUMN, top: 506, height: 72, style: 'body', fontSize: 14 },
  code: { ...PANEL_COLUMN, top: 588, height: 50, style: 'title', fontSize: 36 },
} as const;

const drawTextBox = (document: PdfDocument, box: keyof typeof TEXT_BOXES, text: string): void => {
  const { left, top, width, height, style, fontSize } = TEXT_BOXES[box];
  setTextStyle(document, style)
    .fontSize(fontSize)
    .text(text, left, top, { width, height, lineGap: 3, ellipsis: true });
};

/** Fills the space between the community's name and the panel. */
const drawExplanation = (document: PdfDocument, text: string): void => {
  const top = document.y + 18;
  setTextStyle(document, 'body')
    .fontSize(19)
    .text(text, PDF_MARGIN, top, { height: PANEL.top - top, lineGap: 4, ellipsis: true });
};

const drawQrPanel = (document: PdfDocument, url: string): void => {
  const { data, size } = encode(url, { ecc: 'Q', border: 0 });
  document
    .roundedRect(PDF_MARGIN, PANEL.top, getContentWidth(document), PANEL.height, PANEL.radius)
    .lineWidth(1.5)
    .stroke(PDF_COLORS.accent);
  document
    .save()
    .translate(QR_CODE.left, QR_CODE.top)
    .scale(QR_CODE.size / size)
    .path(buildQrPath(data))
    .fill(PDF_COLORS.text)
    .restore();
};

/** Slips to cut off, for readers who have no phone with them. */
const drawSlips = (document: PdfDocument, code: string, host: string): void => {
  const width = getContentWidth(document) / SLIPS.count;
  const options = { width, height: 28, align: 'center' } as const;
  document.lineWidth(0.5).dash(4, { space: 4 });
  for (let index = 0; index < SLIPS.count; index += 1) {
    const left = PDF_MARGIN + index * width;
    document.rect(left, SLIPS.top, width, SLIPS.height).stroke(PDF_COLORS.muted);
    setTextStyle(document, 'figure').text(code, left, SLIPS.top + 20, options);
    setTextStyle(document, 'body').text(host, left, SLIPS.top + 46, options);
  }
};

/** A one-page poster on white, so that it prints well on a home printer. */
export const renderInvitationPdf = async (context: MemberContext): Promise<Buffer> => {
  const { settings, locale } = context;
  const t = getTranslator(locale);
  const { name, join_code } = await getCommunityRow(context);
  const { host } = new URL(settings.PUBLIC_URL);
  const document = createPdf(t('communities.invitation.title', { name }), locale);

  drawBrandMark(document, PDF_MARGIN, PDF_MARGIN, MARK_SIZE);
  drawTextBox(document, 'appName', t('communities.invitation.appName'));
  drawTextBox(document, 'heading', t('communities.invitation.heading'));
  document.y = NAME_TOP;
  await drawUserText(document, 'title', name);
  drawExplanation(document, t('communities.invitation.explanation'));
  drawQrPanel(document, buildJoinUrl(settings, join_code));
  drawTextBox(document, 'scan', t('communities.invitation.scan'));
  drawTextBox(document, 'typeCode', t('communities.invitation.typeCode', { host }));
  drawTextBox(document, 'code', join_code);
  drawSlips(document, join_code, host);
  return finishPdf(document);
};
