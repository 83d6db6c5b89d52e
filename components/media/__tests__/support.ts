import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

export const MEGABYTE = 1024 * 1024;

export const FILE_HEADERS = {
  jpeg: '\xff\xd8\xff\xe0',
  gif: 'GIF89a',
  heic: '\0\0\0\x18ftypheic',
  pdf: '%PDF-1.4',
  executable: 'MZ',
};

/** Writes a file to expo-file-system's in-memory mock, and describes it as both pickers do. */
export const createPickerAsset = (name: string, header: string, bytes = 2048) => {
  const content = new Uint8Array(bytes);
  content.set(Buffer.from(header, 'latin1'));
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return { uri: file.uri, name, fileName: name };
};

/** Replaces XMLHttpRequest, and returns the array that collects each request when it is sent. */
export const captureUploads = () => {
  const requests = [];
  global.XMLHttpRequest = class {
    upload = {};
    status = 0;
    open = jest.fn();
    setRequestHeader = jest.fn();
    abort = jest.fn(() => this.onloadend());

    send(form) {
      this.fileName = form.get('file_name');
      requests.push(this);
    }

    /** A `status` of 0 is a connection that ended without a response. */
    finishWith(status, responseText = '') {
      Object.assign(this, { status, responseText });
      return act(async () => this.onloadend());
    }
  };
  return requests;
};

export const buildUploadResponse = (storageKey: string): string =>
  JSON.stringify({
    storage_key: storageKey,
    kind: 'document',
    file_name: 'Minutes.pdf',
    bytes: 2048,
    mime: 'application/pdf',
  });
