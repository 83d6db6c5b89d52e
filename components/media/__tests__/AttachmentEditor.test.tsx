import { act, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pressButton } from '@/components/__tests__/support';
import { CurrentUserContext } from '@/contexts/AccountContext';
import { useAttachments } from '@/hooks/media/useAttachments';
import { getLocalFileUri } from '@/lib/device/localFiles';
import { AttachmentEditor } from '../AttachmentEditor';
import {
  buildUploadResponse,
  captureUploads,
  createPickerAsset,
  FILE_HEADERS,
  MEGABYTE,
} from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let uploads;
let draft;

const saveDraft = (attachments) => {
  draft = JSON.parse(JSON.stringify(attachments));
};

const Composer = () => (
  <AttachmentEditor
    controller={useAttachments({ initialAttachments: draft, onChange: saveDraft })}
  />
);

const renderComposer = async () => {
  render(
    <CurrentUserContext value={{ id: 'priya' }}>
      <Composer />
    </CurrentUserContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
};

const addDocuments = (...assets) => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return pressButton('Add a document');
};

const addPhotos = (...assets) => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return pressButton('Add photos');
};

const createPdf = (name = 'Minutes.pdf', bytes?: number) =>
  createPickerAsset(name, FILE_HEADERS.pdf, bytes);

/** Makes the image manipulator decode every file as a photo of 3024 × 4032 pixels. */
const mockPhotoDecoder = () => {
  const saveAsync = async () => createPickerAsset('converted.jpg', FILE_HEADERS.jpeg, 4096);
  const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
};

beforeEach(async () => {
  jest.useFakeTimers();
  uploads = captureUploads();
  draft = [];
  await renderComposer();
});
afterEach(() => jest.useRealTimers());

describe('before the upload', () => {
  test('rejects an oversize document by name and with the limit, and keeps the draft', async () => {
    await addDocuments(createPdf(), createPdf('Annual report.pdf', 15 * MEGABYTE));

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“Annual report.pdf” is too large (15 MB). Files can be up to 10 MB.',
    );
    expect(uploads).toMatchObject([{ fileName: 'Minutes.pdf' }]);
    expect(draft).toMatchObject([{ file_name: 'Minutes.pdf' }]);
  });

  test('accepts exactly 10 MB and rejects one byte more', async () => {
    await addDocuments(createPdf('a.pdf', 10 * MEGABYTE), createPdf('b.pdf', 10 * MEGABYTE + 1));

    expect(uploads).toMatchObject([{ fileName: 'a.pdf' }]);
    expect(screen.getByRole('alert')).toHaveTextContent(/“b.pdf” is too large \(10.1 MB\)/);
  });

  test('rejects a file whose bytes are not of the type that its name claims', async () => {
    await addDocuments(createPickerAsset('Invoice.pdf', FILE_HEADERS.executable));

    expect(screen.getByRole('alert')).toHaveTextContent(/“Invoice.pdf” cannot be added/);
    expect(uploads).toEqual([]);
  });

  test('rejects a fourth document by name and with the limit', async () => {
    await addDocuments(...['a.pdf', 'b.pdf', 'c.pdf', 'd.pdf'].map((name) => createPdf(name)));

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“d.pdf” was not added. A post can have up to 3 documents.',
    );
    expect(uploads).toHaveLength(3);
  });

  test('converts HEIC bytes named photo.jpg to JPEG', async () => {
    mockPhotoDecoder();
    await addPhotos(createPickerAsset('photo.jpg', FILE_HEADERS.heic));

    expect(draft).toMatchObject([{ file_name: 'photo.jpg', mime: 'image/jpeg', bytes: 4096 }]);
  });

  test('shows an error when the device cannot convert HEIC', async () => {
    mockPhotoDecoder().renderAsync.mockRejectedValue(new Error('Could not load the image'));
    await addPhotos(createPickerAsset('photo.jpg', FILE_HEADERS.heic));

    expect(screen.getByRole('alert')).toHaveTextContent(/“photo.jpg” is a HEIC photo/);
    expect(uploads).toEqual([]);
  });

  test('shrinks a 12 MB photo instead of rejecting it', async () => {
    const { resize } = mockPhotoDecoder();
    await addPhotos(createPickerAsset('Garden.jpg', FILE_HEADERS.jpeg, 12 * MEGABYTE));

    expect(resize).toHaveBeenCalledWith({ height: 2560 });
    expect(uploads).toMatchObject([{ fileName: 'Garden.jpg' }]);
  });

  test('leaves a GIF unconverted', async () => {
    await addPhotos(createPickerAsset('Dance.gif', FILE_HEADERS.gif, 2 * MEGABYTE));
    expect(draft).toMatchObject([{ mime: 'image/gif', bytes: 2 * MEGABYTE }]);
  });
});

describe('the upload', () => {
  test('sends a file name in any script', async () => {
    await addDocuments(createPdf('Reunión 会議.pdf'));
    expect(uploads).toMatchObject([{ fileName: 'Reunión 会議.pdf' }]);
  });

  test('shows its progress', async () => {
    await addDocuments(createPdf());
    act(() => uploads[0].upload.onprogress({ loaded: 512, total: 2048 }));
    expect(screen.getByLabelText('Uploading Minutes.pdf')).toHaveAccessibilityValue({ now: 25 });
  });

  test.each([
    ['a 413 from a proxy', 413, /“Minutes.pdf” is too large for the server/],
    ['a lost connection', 0, /offline/],
  ])('can be retried after %s', async (_cause, status, expectedMessage) => {
    await addDocuments(createPdf());
    await uploads[0].finishWith(status);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressButton('Retry Minutes.pdf');
    await uploads[1].finishWith(201, buildUploadResponse('retried'));

    expect(screen.queryByText(expectedMessage)).toBeNull();
    expect(draft).toMatchObject([{ upload: { storage_key: 'retried' } }]);
  });

  test('fails after 15 s without progress', async () => {
    await addDocuments(createPdf());
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole('button', { name: 'Retry Minutes.pdf' })).toBeOnTheScreen();
  });

  test('is aborted, and its local copy deleted, when the attachment is removed', async () => {
    await addDocuments(createPdf());
    const [attachment] = draft;

    await pressButton('Remove Minutes.pdf');

    expect(uploads[0].abort).toHaveBeenCalled();
    expect(await getLocalFileUri(attachment)).toBeNull();
  });

  test('restarts from a reopened draft, for the unfinished files only', async () => {
    await addDocuments(createPdf('Finished.pdf'), createPdf('Unfinished.pdf'));
    await uploads[0].finishWith(201, buildUploadResponse('finished'));
    screen.unmount();
    uploads = captureUploads();

    await renderComposer();

    expect(uploads).toMatchObject([{ fileName: 'Unfinished.pdf' }]);
  });
});
