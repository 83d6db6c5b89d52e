import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { pressButton } from '@/components/__tests__/support';
import { ImageGrid } from '../ImageGrid';

const IMAGES = ['garden', 'gate', 'soup'].map((name) => ({
  id: name,
  storage_key: name,
  mime: 'image/jpeg',
  url: `https://hourkin.test/${name}.full`,
  feed_url: `https://hourkin.test/${name}.feed`,
  width: 1600,
  height: 1200,
  placeholder: null,
  description: name === 'gate' ? 'The mended gate' : null,
}));

const listFullSizeUris = () =>
  screen
    .UNSAFE_getAllByType(Image)
    .map((image) => image.props.source.uri)
    .filter((uri) => uri.endsWith('.full'));

const openViewer = async (photoLabel: string) => {
  await pressButton(photoLabel);
  const nativeEvent = { layout: { width: 390, height: 640 } };
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent });
};

beforeEach(() => void renderRouter({ index: () => <ImageGrid images={IMAGES} /> }));

test('loads the full-size copy only of the photo that is open', async () => {
  expect(listFullSizeUris()).toEqual([]);
  await openViewer('Photo 2 of 3: The mended gate');
  expect(listFullSizeUris()).toEqual(['https://hourkin.test/gate.full']);
});

test('moves from the last photo to the first', async () => {
  await openViewer('Photo 3 of 3');
  await pressButton('Next photo');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('resets the zoom when the photo changes', async () => {
  await openViewer('Photo 1 of 3');
  await pressButton('Zoom in');
  await pressButton('Next photo');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
