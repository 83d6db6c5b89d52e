import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { Locale } from '@hourkin/domain/languages';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_COLORS = {
  text: '#14171F',
  muted: '#5A5F6E',
  brand: '#14305A',
  accent: '#B8861F',
  gold: '#E9C56A',
  well: '#F1EEE5',
  line: '#E0DACB',
  paper: '#FFFFFF',
} as const;

export const PDF_MARGIN = 56;

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Pass one to `document.font()`. pdfkit's built-in fonts cover Western European letters only. */
export const PDF_FONTS = {
  regular: resolveModule('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolveModule('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
} as const;

/** An A4 document. Its pages stay in memory until `finishPdf`, so that they can be numbered. */
export const createPdf = (title: string, locale: Locale): PdfDocument =>
  new PDFDocument({
    size: 'A4',
    margin: PDF_MARGIN,
    font: PDF_FONTS.regular,
    bufferPages: true,
    lang: locale,
    displayTitle: true,
    info: { Title: title, Creator: 'Hourkin' },
  });

export const finishPdf = (document: PdfDocument): Promise<Buffer> => {
  document.end();
  return buffer(document);
};

export const getContentWidth = (document: PdfDocument): number =>
  document.page.width - 2 * PDF_MARGIN;

/** Draws the mark with its top left corner at `(x, y)`. The geometry matches assets/mark.svg. */
export const drawBrandMark = (document: PdfDocument, x: number, y: number, size: number): void => {
  document
    .save()
    .translate(x, y)
    .scale(size / 64);
  document.roundedRect(0, 0, 64, 64, 15).fill(PDF_COLORS.brand);
  document.lineWidth(3).lineCap('round').lineJoin('round');
  document.circle(23.5, 32, 14).stroke(PDF_COLORS.paper);
  document.circle(40.5, 32, 14).stroke(PDF_COLORS.gold);
  document.path('M28.29 18.84A14 14 0 0 1 35.62 25').stroke(PDF_COLORS.paper);
  document.lineWidth(2.5).path('M42.5 24.5V32l5 3.5').stroke(PDF_COLORS.paper);
  document.restore();
};

export const PDF_TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: 'brand' },
  figure: { font: 'bold', size: 18, color: 'brand' },
  subtitle: { font: 'bold', size: 14, color: 'text' },
  body: { font: 'regular', size: 10.5, color: 'text' },
  strong: { font: 'bold', size: 10.5, color: 'text' },
  label: { font: 'bold', size: 9, color: 'muted' },
  caption: { font: 'regular', size: 9, color: 'muted' },
} as const;
export type PdfTextStyle = keyof typeof PDF_TEXT_STYLES;

export const setTextStyle = (document: PdfDocument, style: PdfTextStyle): PdfDocument => {
  const { font, size, color } = PDF_TEXT_STYLES[style];
  return document.font(PDF_FONTS[font]).fontSize(size).fillColor(PDF_COLORS[color]);
};
