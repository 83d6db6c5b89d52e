import { eventRoutes } from '@hourkin/domain/api/events';
import { postRoutes } from '@hourkin/domain/api/posts';
import { addHours } from 'date-fns/addHours';
import { runSql } from '../dev/database';
import { completeExchange } from '../dev/exchanges';
import { createImage } from '../dev/files';
import { getPostInput, submitPost } from './support/composer';
import { expect, test } from './support/fixtures';

/** Inserts `$3` posts, of which "Post 1" is the newest. */
const INSERT_POSTS_SQL = `
  INSERT INTO posts (community_id, author_id, body, created_at)
  SELECT $1, $2, 'Post ' || n, now() - n * interval '1 minute' FROM generate_series(1, $3) n`;

test('shares a badge from the profile as an achievement post', async ({
  testCommunity: { community, walter, priya },
  openAs,
}) => {
  await completeExchange({
    communityId: community.id,
    requester: walter,
    volunteer: priya,
    minutes: 600,
  });
  const page = await openAs(priya, '/profile/badges');
  await page.getByRole('link', { name: 'Share with the community: 10 hours' }).click();
  await submitPost(page);
  await expect(page.getByRole('article')).toContainText(/Priya has given 10 hours.*to 1 neighbour/);
});

test('publishes an event post and takes an RSVP in place', async ({
  testCommunity: { admin, walter, params },
  openAs,
}) => {
  await admin.call(eventRoutes.createEvent, {
    params,
    body: {
      title: 'Planting day',
      type: 'event',
      starts_at: addHours(new Date(), 48).toISOString(),
      ends_at: addHours(new Date(), 50).toISOString(),
    },
  });
  const page = await openAs(walter, '/posts/new');
  await getPostInput(page).fill('Bring gloves');
  await page.getByRole('combobox', { name: 'About an event' }).selectOption('Planting day');
  await submitPost(page);

  const post = page.getByRole('article');
  await post.getByRole('button', { name: /Planting day/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Yes/ }).click();
  await expect(post).toContainText('1 going');
});

test('defers a live post to the "New posts" button without moving the list', async ({
  server,
  testCommunity: { walter, priya, params },
  openAs,
}) => {
  await runSql(server.databaseUrl, INSERT_POSTS_SQL, [params.id, walter.id, 10]);
  const page = await openAs(priya, '/feed');
  const readPost = page.getByText('Post 5', { exact: true });
  await readPost.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const boxBefore = await readPost.boundingBox();

  await walter.call(postRoutes.createPost, { params, body: { body: 'Fresh news' } });
  const pill = page.getByRole('button', { name: 'New posts' });
  await expect(pill).toBeVisible();
  expect(await readPost.boundingBox()).toEqual(boxBefore);
  await pill.click();
  await expect(page.getByText('Fresh news')).toBeInViewport();
});

test('shows thanks before the server answers, and reverts it on failure', async ({
  testCommunity: { walter, priya, params },
  openAs,
}) => {
  await walter.call(postRoutes.createPost, { params, body: { body: 'Apples' } });
  const page = await openAs(priya, '/feed');
  const thanks = page.getByRole('checkbox', { name: /thanks/ });
  await page.route('**/thanks', async (route) => {
    await expect(thanks).toHaveAccessibleName('1 thanks');
    await route.abort();
  });
  await thanks.click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(thanks).not.toBeChecked();
});

test("adds a reply on the post's page", async ({
  testCommunity: { walter, priya, params },
  openAs,
}) => {
  await walter.call(postRoutes.createPost, { params, body: { body: 'Apples' } });
  const page = await openAs(priya, '/feed');
  await page.getByRole('link', { name: 'Reply' }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Yes please');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('button', { name: 'Options for the reply by Priya' })).toBeVisible();
  await expect(page.getByRole('article')).toContainText('1 reply');
});

test("removes a post that an admin hides from a member's open feed", async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
}) => {
  await walter.call(postRoutes.createPost, { params, body: { body: 'For sale' } });
  const [adminPage, reader] = await Promise.all([openAs(admin, '/feed'), openAs(priya, '/feed')]);
  await expect(reader.getByText('For sale')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Options for the post' }).click();
  await adminPage.getByRole('button', { name: 'Hide post' }).click();
  await adminPage
    .getByRole('dialog', { name: 'Hide this post?' })
    .getByRole('button', { name: 'Hide post' })
    .click();
  await expect(reader.getByText('No posts yet')).toBeVisible();
});

test('mounts few cards and loads only feed-size images across 2,000 posts', async ({
  server,
  testCommunity: { walter, params },
  createPage,
}) => {
  await runSql(
    server.databaseUrl,
    `WITH new_posts AS (${INSERT_POSTS_SQL} RETURNING id), new_uploads AS (
      INSERT INTO uploads (storage_key, uploader_id, kind, file_name, bytes, mime, width, height)
      SELECT id, $2, 'image', 'Photo.jpg', 1, 'image/jpeg', 640, 480 FROM new_posts)
    INSERT INTO attachments (post_id, storage_key, sort_index) SELECT id, id, 0 FROM new_posts`,
    [params.id, walter.id, 2000],
  );
  const page = await createPage(walter.token);
  const { buffer, mimeType } = await createImage({ width: 64, height: 48 });
  const variants = new Set<string | null>();
  await page.route('**/api/v1/files/**', (route) => {
    variants.add(new URL(route.request().url()).searchParams.get('variant'));
    return route.fulfill({ body: buffer, contentType: mimeType });
  });
  await page.goto('/feed');

  const maxCardCount = await page.getByText('Post 1', { exact: true }).evaluate(async (element) => {
    let scroller: Element = element;
    while (scroller.parentElement && getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    let cardCount = 0;
    while (!scroller.textContent?.includes('Post 2000')) {
      scroller.scrollTop = scroller.scrollHeight;
      await new Promise(requestAnimationFrame);
      cardCount = Math.max(cardCount, scroller.querySelectorAll('article').length);
    }
    return cardCount;
  });

  expect(maxCardCount).toBeGreaterThan(0);
  expect(maxCardCount).toBeLessThan(25);
  expect([...variants]).toEqual(['feed']);
});
