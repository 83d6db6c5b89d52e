import type { Locator, Page } from '@playwright/test';
import { createHeicHeader, createImage, createPdf, type GeneratedFile } from '../dev/files';
import { getPostInput, submitPost } from './support/composer';
import { chooseFiles, createPostWithFiles } from './support/files';
import { DESKTOP_VIEWPORT, expect, test as base } from './support/fixtures';

const test = base.extend<{ viewer: Locator; composer: Page }>({
  /** The viewer, opened by keyboard on the second of three photos. */
  viewer: async ({ testCommunity: { params, priya }, openAs }, use) => {
    const image = await createImage();
    const files = [1, 2, 3].map((position) => ({
      ...image,
      description: `Raised bed ${position}`,
    }));
    await createPostWithFiles(priya, { params, files });
    const page = await openAs(priya, '/feed', { viewport: DESKTOP_VIEWPORT });
    await page.getByRole('button', { name: 'Photo 2 of 3' }).press('Enter');
    const viewer = page.getByRole('dialog', { name: 'Photos' });
    await expectVisiblePhoto(viewer, 2);
    await use(viewer);
  },
  composer: async ({ testCommunity: { priya }, openAs }, use) => {
    const page = await openAs(priya, '/posts/new', { viewport: DESKTOP_VIEWPORT });
    await expect(getPostInput(page)).toBeFocused();
    await use(page);
  },
});

const expectVisiblePhoto = async (viewer: Locator, position: number) => {
  await expect(viewer.getByText(`${position} of 3`)).toBeVisible();
  const photo = viewer.getByRole('img', { name: `Photo ${position} of 3` });
  await expect(photo).toBeInViewport({ ratio: 0.99 });
  await expect(viewer.getByText(`Raised bed ${position}`)).toBeInViewport({ ratio: 0.99 });
};

const createDataTransfer = (page: Page, { name, mimeType, buffer }: GeneratedFile) =>
  page.evaluateHandle(
    ({ name, type, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
      return transfer;
    },
    { name, type: mimeType, bytes: [...buffer] },
  );

const getUploadedPicture = (page: Page) => page.locator('img[src*="/files/"]:visible');

test('the arrow keys move through the photos and wrap around', async ({ viewer }) => {
  await viewer.page().keyboard.press('ArrowLeft');
  await expectVisiblePhoto(viewer, 1);
  await viewer.page().keyboard.press('ArrowLeft');
  await expectVisiblePhoto(viewer, 3);
});

test('horizontal scrolling moves to the next photo', async ({ viewer }) => {
  await viewer.hover();
  await viewer.page().mouse.wheel(DESKTOP_VIEWPORT.width * 0.8, 0);
  await expectVisiblePhoto(viewer, 3);
});

test('the plus and minus keys zoom the photo', async ({ viewer }) => {
  const image = viewer.locator('img[src*="variant=full"]');
  const getImageWidth = async () => (await image.boundingBox())?.width;

  await viewer.page().keyboard.press('+');
  await expect.poll(getImageWidth).toBeGreaterThan(DESKTOP_VIEWPORT.width);
  await viewer.page().keyboard.press('-');
  await expect.poll(getImageWidth).toBeLessThan(DESKTOP_VIEWPORT.width);
});

test('Escape closes the viewer and returns the focus to its photo', async ({ viewer }) => {
  await viewer.page().keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expect(viewer.page().getByRole('button', { name: 'Photo 2 of 3' })).toBeFocused();
});

test('going back to another tab closes the viewer', async ({ testCommunity, openAs }) => {
  const { params, priya } = testCommunity;
  await createPostWithFiles(priya, { params, files: [await createImage()] });
  const page = await openAs(priya, '/requests');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL('/requests');
  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeHidden();
});

test('a pasted image is published with its description', async ({ composer }) => {
  const transfer = await createDataTransfer(composer, await createImage({ extension: 'png' }));
  await getPostInput(composer).evaluate((input, clipboardData) => {
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, transfer);

  await composer.getByRole('button', { name: 'Add a description' }).click();
  await composer.getByLabel('What is in this photo?').fill('The mended gate');
  await composer.keyboard.press('Enter');
  await submitPost(composer);

  await expect(
    composer.getByRole('button', { name: 'Photo 1 of 1: The mended gate' }),
  ).toBeVisible();
});

test('a dropped document is attached', async ({ composer }) => {
  const dataTransfer = await createDataTransfer(composer, createPdf());
  await composer.locator('body').dispatchEvent('dragover', { dataTransfer });
  await expect(composer.getByText('Drop to add to your post')).toBeVisible();

  await composer.locator('body').dispatchEvent('drop', { dataTransfer });

  await expect(composer.getByRole('button', { name: 'Remove Minutes.pdf' })).toBeVisible();
  await expect(composer.getByText('Drop to add to your post')).toBeHidden();
});

test('the browser shrinks a photo of more than 10 MB', async ({ composer }) => {
  const photo = await createImage({ width: 4032, height: 3024 });
  const buffer = Buffer.concat([photo.buffer], 11 * 1024 * 1024);
  const upload = composer.waitForResponse('**/uploads');

  await chooseFiles(composer, 'Add photos', [{ ...photo, buffer }]);

  expect((await upload).status()).toBe(201);
  await expect(composer.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 2560);
});

test('a browser that cannot convert HEIC shows an error', async ({ composer }) => {
  await chooseFiles(composer, 'Add photos', [createHeicHeader('photo.jpg')]);
  await expect(composer.getByText('“photo.jpg” is a HEIC photo')).toBeVisible();
});

test('a member adds and removes their picture', async ({ testCommunity, openAs }) => {
  const page = await openAs(testCommunity.priya, '/profile/edit');
  await chooseFiles(page, 'Add a picture', [await createImage()]);
  await expect(getUploadedPicture(page)).toHaveJSProperty('naturalWidth', 288);

  await page.getByRole('button', { name: 'Remove picture' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove picture' }).click();
  await expect(getUploadedPicture(page)).toHaveCount(0);
});

test('an admin adds a logo to an existing community', async ({ testCommunity, openAs }) => {
  const page = await openAs(testCommunity.admin, '/admin/details');
  await chooseFiles(page, 'Add a logo', [await createImage({ extension: 'png' })]);
  await expect(getUploadedPicture(page)).toHaveJSProperty('naturalWidth', 288);
});
