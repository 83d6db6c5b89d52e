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
import { buildJoinUrl } from './joinCodes';
import { getCommunityRow } from './queries';

const BORDER_INSET = 28;
const MARK = { top: 66, size: 56 };
const QR_CODE = { top: 392, size: 220 };

/** Fixed boxes, in points from the top of the page, keep any community on one page. */
const TEXT_BOXES = {
  heading: { top: 140, height: 26, style: 'body', fontSize: 18 },
  name: { top: 168, height: 110, style: 'title', fontSize: 31 },
  explanation: { top: 280, height: 60, style: 'body', fontSize: 16 },
  scan: { top: 346, height: 22, style: 'subtitle', fontSize: 14 },
  typeCode: { top: 640, height: 44, style: 'subtitle', fontSize: 14 },
  code: { top: 686, height: 80, style: 'title', fontSize: 60 },
} as const;

const drawTextBox = (document: PdfDocument, box: keyof typeof TEXT_BOXES, text: string): void => {
  const { top, height, style, fontSize } = TEXT_BOXES[box];
  const options = { width: getContentWidth(document), align: 'center' } as const;
  const textHeight = setTextStyle(document, style).fontSize(fontSize).heightOfString(text, options);
  const offset = Math.max(0, (height - textHeight) / 2);
  document.text(text, PDF_MARGIN, top + offset, { ...options, height, ellipsis: true });
};

const drawQrCode = (document: PdfDocument, text: string): void => {
  const { data, size } = encode(text, { ecc: 'Q', border: 0 });
  document
    .save()
    .translate((document.page.width - QR_CODE.size) / 2, QR_CODE.top)
    .scale(QR_CODE.size / size)
    .path(buildQrPath(data))
    .fill(PDF_COLORS.text)
    .restore();
};

/** A one-page poster on white, so that it prints well on a home printer. */
export const renderInvitationPdf = async (context: MemberContext): Promise<Buffer> => {
  const { settings, language } = context;
  const t = getTranslator(language);
  const { name, join_code } = await getCommunityRow(context);
  const { host } = new URL(settings.PUBLIC_URL);
  const document = createPdf(t('communities.invitation.title', { name }), language);
  const { width, height } = document.page;

  document
    .roundedRect(
      BORDER_INSET,
      BORDER_INSET,
      width - 2 * BORDER_INSET,
      height - 2 * BORDER_INSET,
      24,
    )
    .lineWidth(1.5)
    .stroke(PDF_COLORS.accent);
  drawBrandMark(document, (width - MARK.size) / 2, MARK.top, MARK.size);
  drawTextBox(document, 'heading', t('communities.invitation.heading'));
  drawTextBox(document, 'name', name);
  drawTextBox(document, 'explanation', t('communities.invitation.explanation'));
  drawTextBox(document, 'scan', t('communities.invitation.scan'));
  drawQrCode(document, buildJoinUrl(settings, join_code));
  drawTextBox(document, 'typeCode', t('communities.invitation.typeCode', { host }));
  drawTextBox(document, 'code', join_code);
  return finishPdf(document);
};
