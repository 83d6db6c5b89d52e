import { reserveHeight } from './blocks';
import {
  getContentWidth,
  PDF_COLORS,
  PDF_MARGIN,
  setTextStyle,
  type PdfDocument,
  type PdfTextStyle,
} from './document';

type Cells = readonly string[];

interface Table {
  header: Cells;
  rows: readonly Cells[];
  footer: Cells;
}

const ROW_HEIGHT = 22;

const drawRow = (document: PdfDocument, style: PdfTextStyle, cells: Cells): void => {
  const top = document.y;
  const tableWidth = getContentWidth(document);
  const width = tableWidth / cells.length;
  setTextStyle(document, style);
  cells.forEach((cell, index) => {
    const align = index === cells.length - 1 ? 'right' : 'left';
    document.text(cell, PDF_MARGIN + index * width, top + 5, { width, align });
  });
  document.rect(PDF_MARGIN, top + ROW_HEIGHT, tableWidth, 0.5).fill(PDF_COLORS.line);
  document.y = top + ROW_HEIGHT;
};

/** Equal columns of one-line cells, the last aligned right. The header repeats on every page. */
export const drawTable = (document: PdfDocument, { header, rows, footer }: Table): void => {
  drawRow(document, 'label', header);
  for (const row of rows) {
    // Room for two rows keeps the footer on the same page as the last row.
    if (reserveHeight(document, 2 * ROW_HEIGHT)) drawRow(document, 'label', header);
    drawRow(document, 'body', row);
  }
  drawRow(document, 'strong', footer);
};
