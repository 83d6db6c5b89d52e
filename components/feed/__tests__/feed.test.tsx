import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Button } from 'react-native';
import { MemberProviders } from '@/components/__tests__/support';
import { interceptFetch } from '@/lib/api/__tests__/support';
import { AUTHOR, createPost } from '@/lib/feed/__tests__/support';
import { NewPostScreen } from '../NewPostScreen';
import { PostCard } from '../PostCard';

const renderAs = (userId, role, element) =>
  renderRouter({
    index: () => (
      <MemberProviders userId={userId} role={role}>
        {element}
      </MemberProviders>
    ),
  });

/** Gives one PostCard another post, as a list does when it recycles a cell. */
const RecycledCard = ({ firstPost, secondPost }) => {
  const [post, setPost] = useState(firstPost);
  return (
    <>
      <PostCard post={post} />
      <Button title="RECYCLE" onPress={() => setPost(secondPost)} />
    </>
  );
};

beforeEach(() => void interceptFetch());

describe('PostCard', () => {
  it('unfolds long text', async () => {
    const post = createPost({ body: `${'word '.repeat(100)}ending` });
    renderAs('priya', 'member', <PostCard post={post} />);
    const toggle = await screen.findByText('Read more');
    expect(screen.queryByText(/ending/)).toBeNull();
    fireEvent.press(toggle);
    expect(screen.getByText(/ending/)).toBeOnTheScreen();
  });

  it.each(['Read more', 'Say thanks'])('resets "%s" when it is recycled', async (label) => {
    const firstPost = createPost({ id: 'first', body: 'first '.repeat(100) });
    const secondPost = createPost({ id: 'second', body: 'second '.repeat(100) });
    renderAs('priya', 'member', <RecycledCard firstPost={firstPost} secondPost={secondPost} />);
    fireEvent.press(await screen.findByText(label));
    expect(screen.queryByText(label)).toBeNull();
    fireEvent.press(screen.getByText('RECYCLE'));
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it.each([
    [AUTHOR.id, 'member', ['Edit post', 'Delete post']],
    ['priya', 'member', ['Report post']],
    ['denise', 'admin', ['Hide post', 'Report post']],
  ])('offers %s (%s) the actions %j', async (userId, role, expectedLabels) => {
    renderAs(userId, role, <PostCard post={createPost()} />);
    fireEvent.press(await screen.findByLabelText(/^Options for the post/));
    const items = await screen.findAllByText(/^\w+ post$/);
    expect(items.map((item) => item.props.children)).toEqual(expectedLabels);
  });
});

describe('NewPostScreen', () => {
  it.each([
    ['blank', '  ', /^Write something/],
    ['too long', 'a'.repeat(2001), /characters/],
  ])('keeps %s text and shows its error', async (_description, text, expectedError) => {
    renderAs(AUTHOR.id, 'member', <NewPostScreen subject={{}} />);
    const input = await screen.findByPlaceholderText('What would you like to share?');
    fireEvent.changeText(input, text);
    fireEvent.press(screen.getByText('Post'));
    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(input.props.value).toBe(text);
  });
});
