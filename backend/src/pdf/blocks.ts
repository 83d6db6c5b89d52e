import {
  getContentWidth,
  PDF_COLORS,
  PDF_MARGIN,
  setTextStyle,
  type PdfDocument,
  type PdfTextStyle,
} from './document';

export const LINE_GAP = 2;
export const PARAGRAPH_GAP = 4;
const BLOCK_GAP = 10;
const FIGURES_PER_ROW = 3;
const FIGURE_HEIGHT = 58;
const FIGURE_PADDING = 12;
const BAR_ROW_HEIGHT = 19;
const BAR_HEIGHT = 8;
const BAR_LABEL_WIDTH = 120;
const BAR_VALUE_WIDTH = 80;
/** A heading moves to the next page unless this much of its section fits with it. */
const SECTION_MIN_HEIGHT = 110;

/** Starts a new page unless `height` points fit on this one. Returns true if it started one. */
export const reserveHeight = (document: PdfDocument, height: number): boolean => {
  const isPageFull = document.y + height > document.page.maxY();
  if (isPageFull) document.addPage();
  return isPageFull;
};

export const drawParagraph = (document: PdfDocument, style: PdfTextStyle, text: string): void => {
  setTextStyle(document, style).text(text, PDF_MARGIN, document.y, { lineGap: LINE_GAP });
  document.y += PARAGRAPH_GAP;
};

/** A section heading behind a gold tick. */
export const drawHeading = (document: PdfDocument, text: string): void => {
  if (!reserveHeight(document, SECTION_MIN_HEIGHT)) document.y += 1.5 * BLOCK_GAP;
  document.roundedRect(PDF_MARGIN, document.y + 1, 2.5, 10, 1.25).fill(PDF_COLORS.accent);
  setTextStyle(document, 'strong').text(text, PDF_MARGIN + 9, document.y);
  document.y += BLOCK_GAP;
};

/** A grid of tiles, each with a large value over its label. A long value shrinks to fit. */
export const drawFigures = (
  document: PdfDocument,
  figures: readonly { label: string; value: string }[],
): void => {
  for (let offset = 0; offset < figures.length; offset += FIGURES_PER_ROW) {
    const row = figures.slice(offset, offset + FIGURES_PER_ROW);
    const columnStep = (getContentWidth(document) + BLOCK_GAP) / row.length;
    const tileWidth = columnStep - BLOCK_GAP;
    const textWidth = tileWidth - 2 * FIGURE_PADDING;

    reserveHeight(document, BLOCK_GAP + FIGURE_HEIGHT);
    const top = document.y + BLOCK_GAP;
    row.forEach(({ label, value }, index) => {
      const left = PDF_MARGIN + index * columnStep;
      const textLeft = left + FIGURE_PADDING;
      document.roundedRect(left, top, tileWidth, FIGURE_HEIGHT, 10).fill(PDF_COLORS.well);

      const valueWidth = setTextStyle(document, 'figure').widthOfString(value);
      const scale = Math.min(1, textWidth / valueWidth);
      document.save().scale(scale, scale, { origin: [textLeft, top + 28] });
      document.text(value, textLeft, top + 11, { lineBreak: false }).restore();
      setTextStyle(document, 'caption').text(label, textLeft, top + 35, { width: textWidth });
    });
    document.y = top + FIGURE_HEIGHT;
  }
  document.y += BLOCK_GAP;
};

/** Horizontal bars, each with its label and its value as text. */
export const drawBarChart = (
  document: PdfDocument,
  bars: readonly { label: string; value: number; valueText: string }[],
): void => {
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const trackLeft = PDF_MARGIN + BAR_LABEL_WIDTH;
  const trackWidth = getContentWidth(document) - BAR_LABEL_WIDTH - BAR_VALUE_WIDTH;

  for (const { label, value, valueText } of bars) {
    reserveHeight(document, BAR_ROW_HEIGHT);
    const top = document.y;
    const drawBar = (width: number, color: string) =>
      document.roundedRect(trackLeft, top + 2, width, BAR_HEIGHT, BAR_HEIGHT / 2).fill(color);

    drawBar(trackWidth, PDF_COLORS.well);
    if (value > 0) drawBar(Math.max(BAR_HEIGHT, (trackWidth * value) / maxValue), PDF_COLORS.brand);
    setTextStyle(document, 'body').text(label, PDF_MARGIN, top);
    setTextStyle(document, 'strong').text(valueText, PDF_MARGIN, top, { align: 'right' });
    document.y = top + BAR_ROW_HEIGHT;
  }
};
