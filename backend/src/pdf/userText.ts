import sharp from 'sharp';
import { drawParagraph, LINE_GAP, PARAGRAPH_GAP, reserveHeight } from './blocks';
import {
  getContentWidth,
  PDF_COLORS,
  PDF_FONTS,
  PDF_MARGIN,
  PDF_TEXT_STYLES,
  type PdfDocument,
  type PdfTextStyle,
} from './document';

/** Matches an emoji, or a character that is not Latin, Greek, Cyrillic or common to all scripts. */
const COMPLEX_TEXT_PATTERN =
  /\p{Emoji_Presentation}|[^\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Zyyy}\p{sc=Zinh}]/u;

const PANGO_FONTS = { regular: 'DejaVu Sans Condensed,', bold: 'DejaVu Sans Condensed, Bold' };
const POINTS_PER_INCH = 72;
const PIXELS_PER_POINT = 6;
const LEFT_TO_RIGHT_MARK = '\u200e';

const escapeMarkup = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const rasterizeText = (text: string, style: PdfTextStyle, maxWidth: number) => {
  const { font, size, color } = PDF_TEXT_STYLES[style];
  // The mark keeps the paragraph left-to-right when it starts with a right-to-left name.
  const markup = `<span color="${PDF_COLORS[color]}">${LEFT_TO_RIGHT_MARK}${escapeMarkup(text)}</span>`;
  return sharp({
    text: {
      text: markup,
      font: `${PANGO_FONTS[font]} ${size}`,
      fontfile: PDF_FONTS[font],
      width: Math.floor(maxWidth * PIXELS_PER_POINT),
      dpi: POINTS_PER_INCH * PIXELS_PER_POINT,
      spacing: LINE_GAP * PIXELS_PER_POINT,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .flatten({ background: PDF_COLORS.paper })
    .png()
    .toBuffer({ resolveWithObject: true });
};

/**
 * Draws a paragraph that contains text from users. pdfkit has neither font fallback nor
 * bidirectional layout, so a paragraph that needs them is laid out by sharp's Pango, with the
 * host's fonts as fallbacks, and embedded as an image that carries its text.
 */
export const drawUserText = async (
  document: PdfDocument,
  style: PdfTextStyle,
  text: string,
): Promise<void> => {
  if (!COMPLEX_TEXT_PATTERN.test(text)) return drawParagraph(document, style, text);

  const { data, info } = await rasterizeText(text, style, getContentWidth(document));
  const height = info.height / PIXELS_PER_POINT;
  reserveHeight(document, height);
  const top = document.y;
  document.markContent('Span', { actual: text });
  document.image(data, PDF_MARGIN, top, { height }).endMarkedContent();
  // The image is cropped to its glyphs, so the line spacing below them is added here.
  document.y = top + height + 2 * PARAGRAPH_GAP;
};
