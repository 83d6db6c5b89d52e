import { detectCfbf } from '@file-type/cfbf';
import { getFileExtension, isFileExtension, type FileExtension } from '@hourkin/domain/media';
import { FileTypeParser, type Detector } from 'file-type/node';
import { ApiError } from '../errors';

const COMPOUND_FILE_EXTENSIONS = ['doc', 'xls', 'ppt'];
const COMPOUND_FILE_SECTOR_BYTES = 512;
const DIRECTORY_SECTOR_OFFSET = 48;

/** detectCfbf allocates and reads up to the sector that the header names, even past the file. */
const boundedCompoundFileDetector: Detector = {
  id: detectCfbf.id,
  detect: async (tokenizer) => {
    const header = Buffer.alloc(DIRECTORY_SECTOR_OFFSET + 4);
    await tokenizer.peekBuffer(header, { mayBeLess: true });
    const offset = header.readUInt32LE(DIRECTORY_SECTOR_OFFSET) * COMPOUND_FILE_SECTOR_BYTES;
    return offset < (tokenizer.fileInfo.size ?? 0) ? detectCfbf.detect(tokenizer) : undefined;
  },
};

const resolveExtension = (detectedExtension: string, fileName: string): string => {
  if (detectedExtension === 'apng') return 'png';
  // Some .doc files and protected .xls files have no class id, and are detected as plain `cfb`.
  const nameExtension = getFileExtension(fileName);
  const isOfficeFile =
    detectedExtension === 'cfb' && COMPOUND_FILE_EXTENSIONS.includes(nameExtension);
  return isOfficeFile ? nameExtension : detectedExtension;
};

/** Identifies a file by its bytes. Throws a 415 for a type that is not accepted. */
export const detectFileExtension = async (
  filePath: string,
  fileName: string,
): Promise<FileExtension> => {
  const parser = new FileTypeParser({ customDetectors: [boundedCompoundFileDetector] });
  const fileType = await parser.fromFile(filePath).catch((error: unknown) => {
    throw new ApiError(415, 'upload_wrong_type', { field: 'file', cause: error });
  });
  if (fileType?.ext === 'heic') throw new ApiError(415, 'upload_heic', { field: 'file' });

  const extension = resolveExtension(fileType?.ext ?? '', fileName);
  if (!isFileExtension(extension)) throw new ApiError(415, 'upload_wrong_type', { field: 'file' });
  return extension;
};
