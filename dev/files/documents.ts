import { DOCUMENT_MIME_TYPES, type DocumentExtension } from '@hourkin/domain/media';
import { buildZip } from './zip';

const formatPdfOffset = (offset: number): string => String(offset).padStart(10, '0');

/** A one-page PDF that shows the ASCII part of `title`, with `paddingBytes` of comment. */
export const buildPdf = (title: string, paddingBytes = 0): Buffer => {
  const text = `BT /F1 24 Tf 72 760 Td (${title.replace(/[^\w .,-]/g, '')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;

  let body = `%PDF-1.4\n%${'-'.repeat(paddingBytes)}\n`;
  let table = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${formatPdfOffset(body.length)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\n`;
  return Buffer.from(
    `${body}${table}${trailer}startxref\n${formatPdfOffset(body.length)}\n%%EOF\n`,
  );
};

const SECTOR_BYTES = 512;
const END_OF_CHAIN = 0xfffffffe;
const FAT_SECTOR = 0xfffffffd;

/** An empty compound file (MS-CFB). `classIdHex` names the application, in on-disk byte order. */
export const buildCompoundFile = (classIdHex: string): Buffer => {
  const header = Buffer.alloc(SECTOR_BYTES).fill(0xff, 80);
  header.write('d0cf11e0a1b11ae1', 0, 'hex');
  // Version 3.62, little-endian, 512-byte sectors and 64-byte mini sectors.
  header.write('3e000300feff09000600', 24, 'hex');
  header.writeUInt32LE(1, 44); // FAT sector count
  header.writeUInt32LE(1, 48); // First directory sector
  header.writeUInt32LE(4096, 56); // Mini stream cutoff
  header.writeUInt32LE(END_OF_CHAIN, 60); // First mini FAT sector
  header.writeUInt32LE(END_OF_CHAIN, 68); // First DIFAT sector

  const allocationTable = Buffer.alloc(SECTOR_BYTES, 0xff);
  allocationTable.writeUInt32LE(FAT_SECTOR, 0);
  allocationTable.writeUInt32LE(END_OF_CHAIN, 4);

  const directory = Buffer.alloc(SECTOR_BYTES).fill(0xff, 68, 80);
  const nameBytes = directory.write('Root Entry\0', 'utf16le');
  directory.writeUInt16LE(nameBytes, 64);
  directory.writeUInt8(5, 66); // Root storage
  directory.write(classIdHex, 80, 'hex');
  directory.writeUInt32LE(END_OF_CHAIN, 116);
  return Buffer.concat([header, allocationTable, directory]);
};

const buildOpenXmlPackage = (mimeType: string, partName: string): Buffer =>
  buildZip({
    '[Content_Types].xml': `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/${partName}" ContentType="${mimeType}.main+xml"/></Types>`,
    [partName]: '<document/>',
  });

const buildOpenDocumentPackage = (mimeType: string): Buffer =>
  buildZip({ mimetype: mimeType, 'content.xml': '<document-content/>' });

/** The container and type marker of each office format, without content. */
export const OFFICE_FILES: Record<Exclude<DocumentExtension, 'pdf'>, Buffer> = {
  doc: buildCompoundFile('0609020000000000c000000000000046'),
  xls: buildCompoundFile('2008020000000000c000000000000046'),
  ppt: buildCompoundFile('108d81649b4fcf1186ea00aa00b929e8'),
  docx: buildOpenXmlPackage(DOCUMENT_MIME_TYPES.docx, 'word/document.xml'),
  xlsx: buildOpenXmlPackage(DOCUMENT_MIME_TYPES.xlsx, 'xl/workbook.xml'),
  pptx: buildOpenXmlPackage(DOCUMENT_MIME_TYPES.pptx, 'ppt/presentation.xml'),
  odt: buildOpenDocumentPackage(DOCUMENT_MIME_TYPES.odt),
  ods: buildOpenDocumentPackage(DOCUMENT_MIME_TYPES.ods),
  odp: buildOpenDocumentPackage(DOCUMENT_MIME_TYPES.odp),
};
