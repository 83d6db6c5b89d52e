import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { mediaRoutes } from '@hourkin/domain/api/media';
import { DOCUMENT_MIME_TYPES, FILE_MAX_BYTES } from '@hourkin/domain/media';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createDocument,
  createHeicHeader,
  createImage,
  createPdf,
  uploadFile,
} from '../../../../dev/files';
import { buildCompoundFile } from '../../../../dev/files/documents';
import { buildZip } from '../../../../dev/files/zip';
import { signUpUser, startTestServer } from '../../__tests__/support/testServer';

const server = await startTestServer();
const user = await signUpUser(server.url);

const uploadBytes = (name, buffer) =>
  uploadFile(user, { name, mimeType: 'application/octet-stream', buffer });

const readStoredFile = (key) => readFile(path.join(server.mediaDirectory, key));

describe('file types', () => {
  test.each(Object.keys(DOCUMENT_MIME_TYPES))(
    'stores a .%s document unchanged',
    async (extension) => {
      const { name, mimeType, buffer } = createDocument(extension);
      const upload = await uploadBytes(name, buffer);
      expect(upload).toMatchObject({
        kind: 'document',
        file_name: name,
        bytes: buffer.length,
        mime: mimeType,
      });
      expect(await readStoredFile(upload.storage_key)).toEqual(buffer);
    },
  );

  test.each(['jpg', 'png', 'webp', 'gif'])('keeps the format of a .%s image', async (extension) => {
    const image = await createImage({ extension });
    const upload = await uploadFile(user, image);
    const { format } = await sharp(await readStoredFile(upload.storage_key)).metadata();
    expect([upload.mime, `image/${format}`]).toEqual([image.mimeType, image.mimeType]);
  });

  test.each([
    ['photo.jpg', 'photo.pdf'],
    ['page.html', 'page.html.pdf'],
  ])('names PDF bytes uploaded as %s %s', async (name, expectedName) => {
    const upload = await uploadBytes(name, createPdf().buffer);
    expect(upload).toMatchObject({ mime: 'application/pdf', file_name: expectedName });
  });

  test('accepts a compound file without a class id under an office extension', async () => {
    const upload = await uploadBytes('Protected.xls', buildCompoundFile(''));
    expect(upload.mime).toBe(DOCUMENT_MIME_TYPES.xls);
  });

  test.each([
    ['an executable', 'Minutes.pdf', Buffer.from('MZ\x90\x00')],
    ['an installer', 'Minutes.doc', buildCompoundFile('84100c0000000000c000000000000046')],
    ['an unknown compound file', 'Thumbs.db', buildCompoundFile('')],
    ['a directory sector past the end', 'Notes', buildCompoundFile('').fill(0x50, 48, 51)],
    ['a plain ZIP archive', 'Minutes.docx', buildZip({ 'readme.txt': 'text' })],
    ['an SVG', 'Logo.png', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['an empty file', 'Minutes.pdf', Buffer.alloc(0)],
  ])('rejects %s', async (_description, name, buffer) => {
    await expect(uploadBytes(name, buffer)).rejects.toMatchObject({
      status: 415,
      code: 'upload_wrong_type',
    });
  });

  test('names HEIC in the error for HEIC bytes called photo.jpg', async () => {
    await expect(uploadFile(user, createHeicHeader('photo.jpg'))).rejects.toMatchObject({
      status: 415,
      fields: { file: expect.stringContaining('HEIC') },
    });
  });
});

describe('file names', () => {
  test.each(['Reunión 会議.pdf', 'محضر الاجتماع.PDF', '50% "off".pdf'])(
    'keeps %s',
    async (name) => {
      expect((await uploadFile(user, createPdf({ name }))).file_name).toBe(name);
    },
  );

  test('prefers the file_name field, without control characters', async () => {
    const body = new FormData();
    body.append('file_name', 'Reunión\0 会議.pdf');
    body.append('file', new Blob([createPdf().buffer]), 'upload');
    const upload = await user.call(mediaRoutes.uploadFile, { body });
    expect(upload.file_name).toBe('Reunión 会議.pdf');
  });
});

describe('images', () => {
  const uploadRotatedPhoto = async () => {
    const { buffer } = await createImage({ width: 2400, height: 1800 });
    const photo = await sharp(buffer)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    return uploadBytes('Photo.jpg', photo);
  };

  test.each([
    ['full', '', { width: 1800, height: 2400 }],
    ['feed', '.feed', { width: 900, height: 1200 }],
    ['avatar', '.avatar', { width: 288, height: 288 }],
  ])('stores an upright %s copy without metadata', async (_variant, suffix, dimensions) => {
    const { storage_key } = await uploadRotatedPhoto();
    const metadata = await sharp(await readStoredFile(storage_key + suffix)).metadata();
    expect(metadata).toMatchObject(dimensions);
    expect(metadata.exif).toBeUndefined();
  });

  test('keeps the frames of a GIF', async () => {
    const frames = await Promise.all(['red', 'blue'].map((color) => createImage({ color })));
    const gif = await sharp(
      frames.map((frame) => frame.buffer),
      { join: { animated: true } },
    )
      .gif()
      .toBuffer();
    const { storage_key } = await uploadBytes('Wave.gif', gif);
    expect(await sharp(await readStoredFile(storage_key)).metadata()).toMatchObject({ pages: 2 });
    expect(
      await server.runSql('SELECT width, height FROM uploads WHERE storage_key = $1', [
        storage_key,
      ]),
    ).toEqual([{ width: 640, height: 480 }]);
  });

  test('rejects absurd dimensions from the header alone', async () => {
    const { buffer } = await createImage();
    const frameHeaderOffset = buffer.indexOf(Buffer.of(0xff, 0xc0));
    buffer.writeUInt16BE(15_000, frameHeaderOffset + 5);
    buffer.writeUInt16BE(15_000, frameHeaderOffset + 7);
    await expect(uploadBytes('Photo.jpg', buffer)).rejects.toMatchObject({
      status: 413,
      code: 'upload_image_dimensions',
    });
  });

  test('rejects a truncated image', async () => {
    const { buffer } = await createImage({ extension: 'png' });
    await expect(uploadBytes('Photo.png', buffer.subarray(0, 200))).rejects.toMatchObject({
      status: 415,
      code: 'upload_image_damaged',
    });
  });
});

describe('limits and faults', () => {
  test('accepts exactly 10 MB', async () => {
    const upload = await uploadFile(user, createPdf({ bytes: FILE_MAX_BYTES }));
    expect(upload.bytes).toBe(10 * 1024 * 1024);
  });

  test.each([FILE_MAX_BYTES + 1, 15 * 1024 * 1024])('rejects %i bytes', async (bytes) => {
    await expect(uploadFile(user, createPdf({ bytes }))).rejects.toMatchObject({
      status: 413,
      fields: { file: expect.stringContaining('10 MB') },
    });
  });

  test('rejects a request without a file', async () => {
    const response = await user.send(mediaRoutes.uploadFile, { body: new FormData() });
    expect(response.status).toBe(400);
  });

  test('rejects a multipart body that ends early', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=boundary' };
    const response = await user.send(mediaRoutes.uploadFile, { body: '--boundary' }, headers);
    expect(response.status).toBe(400);
  });

  test('limits each user to 400 uploads an hour', async () => {
    const uploader = await signUpUser(server.url);
    await server.runSql('DELETE FROM rate_limits');
    await uploadFile(uploader, createPdf());
    await server.runSql(`UPDATE rate_limits SET points = 400 WHERE key LIKE 'upload:%'`);
    await expect(uploadFile(uploader, createPdf())).rejects.toMatchObject({ status: 429 });
    await expect(uploadFile(user, createPdf())).resolves.toMatchObject({ kind: 'document' });
  });
});
