import type { Page } from '@playwright/test';
import { createDocument, createIllustration, createPdf } from '../../dev/files';
import { chooseFiles, createPostWithFiles } from '../support/files';
import type { Scene } from '../support/scenes';

const MEGABYTE = 1024 * 1024;

const PHOTOS = [
  ['garden', 'Two new raised beds on the Mill Lane plots, ready for spring planting'],
  ['gate', 'The mended gate'],
  ['soup', 'Soup for the volunteers'],
  ['river', 'The river path'],
  ['guitar', 'Tom’s guitar'],
  ['hall', 'Riverside Hall'],
] as const;

const createPhotos = (count: number) =>
  Promise.all(
    PHOTOS.slice(0, count).map(async ([name, description]) => ({
      ...(await createIllustration(name)),
      description,
    })),
  );

/** Fills the feed with one post for each of `photoCounts`, the last one on top. */
const createPhotoFeed =
  (photoCounts: number[]): Scene['path'] =>
  async ({ user, params }) => {
    for (const count of photoCounts) {
      const files = await createPhotos(count);
      await createPostWithFiles(user, { params, body: 'Saturday’s work party.', files });
    }
    return '/feed';
  };

/** Keeps later uploads at 60% without a request, which would stop the page from becoming idle. */
const pauseUploads = (page: Page) =>
  page.evaluate(() => {
    XMLHttpRequest.prototype.send = function () {
      const progress = { loaded: 60, total: 100 };
      setInterval(() => this.upload.dispatchEvent(new ProgressEvent('progress', progress)), 100);
    };
  });

export const scenes: Scene[] = [
  { name: 'grids-1-to-3', account: 'empty-community', path: createPhotoFeed([1, 2, 3]) },
  { name: 'grids-4-to-6', account: 'empty-community', path: createPhotoFeed([4, 6, 5]) },
  {
    name: 'viewer',
    account: 'empty-community',
    path: createPhotoFeed([3]),
    steps: (page) => page.getByRole('button', { name: 'Photo 1 of 3' }).click(),
  },
  {
    name: 'documents',
    account: 'empty-community',
    path: async ({ user, params }) => {
      const files = [
        createPdf({ name: 'Reunión 会議.pdf', bytes: 4 * MEGABYTE }),
        createDocument('xlsx', 'Rota.xlsx'),
        createDocument('pptx', 'Annual_general_meeting_2027_slides_for_the_hall_roof_appeal.pptx'),
      ];
      const post = await createPostWithFiles(user, { params, body: 'Papers for Thursday.', files });
      return `/posts/${post.id}`;
    },
  },
  {
    name: 'attachments',
    account: 'empty-community',
    path: '/posts/new',
    steps: async (page) => {
      const upload = page.waitForResponse('**/uploads');
      await chooseFiles(page, 'Add photos', [await createIllustration('garden')]);
      await upload;
      await pauseUploads(page);
      await chooseFiles(page, 'Add photos', [await createIllustration('soup')]);
      await chooseFiles(page, 'Add a document', [createPdf({ bytes: MEGABYTE })]);
      await page.getByRole('button', { name: /^garden\.jpg/ }).click();
    },
  },
  {
    name: 'attachments-failed',
    account: 'empty-community',
    path: '/posts/new',
    steps: async (page) => {
      await page.route('**/uploads', (route) => route.abort());
      await chooseFiles(page, 'Add a document', [
        createPdf({ bytes: MEGABYTE }),
        createPdf({ name: 'Annual report.pdf', bytes: 11 * MEGABYTE }),
      ]);
      await page.getByText('is too large').waitFor();
    },
  },
];
