import { postRoutes } from '@hourkin/domain/api/posts';
import type { Page } from '@playwright/test';
import { createIllustration, createPdf } from '../../dev/files';
import { getPostInput, submitPost } from '../support/composer';
import { chooseFiles } from '../support/files';
import type { Scene } from '../support/scenes';

const findPostPath =
  (text: string): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(postRoutes.listPosts, { params });
    return `/posts/${items.find((post) => post.body.includes(text))?.id}`;
  };

const writePost = async (page: Page, text: string) => {
  await chooseFiles(page, 'Add photos', [await createIllustration('gate')]);
  await chooseFiles(page, 'Add a document', [createPdf({ name: 'Hinge sizes.pdf' })]);
  await page.getByText('Hinge sizes.pdf').waitFor();
  await getPostInput(page).fill(text);
};

export const scenes: Scene[] = [
  { name: 'all', account: 'walter', path: '/feed' },
  {
    name: 'achievements',
    account: 'priya',
    path: '/feed',
    steps: (page) => page.getByRole('radio', { name: 'Achievements' }).click(),
  },
  { name: 'first-steps', account: 'empty-community', path: '/feed' },
  { name: 'post', account: 'walter', path: findPostPath('The twins') },
  {
    name: 'post-menu',
    account: 'denise',
    path: findPostPath('Repair café'),
    steps: (page) => page.getByRole('button', { name: 'Options for the post' }).click(),
  },
  {
    name: 'block-author',
    account: 'walter',
    path: findPostPath('Repair café'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Options for the post' }).click();
      await page
        .getByRole('dialog')
        .getByText(/^Block/)
        .click();
      await page.getByText('They are not told.').waitFor();
    },
  },
  {
    name: 'thanks',
    account: 'priya',
    path: findPostPath('The beds'),
    steps: (page) => page.getByRole('button', { name: /said thanks/ }).click(),
  },
  {
    name: 'image-viewer',
    account: 'walter',
    path: findPostPath('Repair café'),
    steps: (page) => page.getByRole('button', { name: 'Photo 2 of 3' }).click(),
  },
  {
    name: 'composer',
    account: 'walter',
    path: '/posts/new',
    steps: async (page) => {
      await writePost(page, 'The gate swings again. Thank you ');
      await getPostInput(page).press('@');
      await page.getByRole('button', { name: 'Mention Ana Ruiz' }).waitFor();
    },
  },
  { name: 'composer-badge', account: 'priya', path: '/posts/new?badge=first_help' },
  {
    name: 'queued',
    account: 'walter',
    path: '/feed',
    steps: async (page) => {
      await page.getByRole('link', { name: 'New post' }).click();
      await writePost(page, 'The gate swings again.');
      await page.route('**/api/v1/communities/*/posts', (route) => route.abort());
      await submitPost(page);
      await page.getByText('Waiting to send').waitFor();
    },
  },
];
