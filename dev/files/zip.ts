import { crc32 } from 'node:zlib';

const ZIP_VERSION = 20;
const DOS_DATE_1980_01_01 = 0x21;

/** The 26 bytes that an entry's local header and its central directory record share. */
const buildEntryFields = (name: Buffer, content: Buffer): Buffer => {
  const fields = Buffer.alloc(26);
  fields.writeUInt16LE(ZIP_VERSION, 0);
  fields.writeUInt16LE(DOS_DATE_1980_01_01, 8);
  fields.writeUInt32LE(crc32(content), 10);
  fields.writeUInt32LE(content.length, 14);
  fields.writeUInt32LE(content.length, 18);
  fields.writeUInt16LE(name.length, 22);
  return fields;
};

/** An uncompressed ZIP archive of text files, in the order of `textByName`. */
export const buildZip = (textByName: Record<string, string>): Buffer => {
  let entries = Buffer.alloc(0);
  const records: Buffer[] = [];

  for (const [entryName, text] of Object.entries(textByName)) {
    const name = Buffer.from(entryName);
    const content = Buffer.from(text);
    const fields = buildEntryFields(name, content);
    const location = Buffer.alloc(14);
    location.writeUInt32LE(entries.length, 10);
    records.push(
      Buffer.concat([Buffer.from('PK\x01\x02'), Buffer.of(ZIP_VERSION, 0), fields, location, name]),
    );
    entries = Buffer.concat([entries, Buffer.from('PK\x03\x04'), fields, name, content]);
  }

  const directory = Buffer.concat(records);
  const endRecord = Buffer.alloc(22);
  endRecord.write('PK\x05\x06');
  endRecord.writeUInt16LE(records.length, 8);
  endRecord.writeUInt16LE(records.length, 10);
  endRecord.writeUInt32LE(directory.length, 12);
  endRecord.writeUInt32LE(entries.length, 16);
  return Buffer.concat([entries, directory, endRecord]);
};
