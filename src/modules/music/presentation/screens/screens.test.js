import { fireEvent, screen } from '@testing-library/react-native';
import { mountScreen } from '../../../../../test/support/phone';
import { PurchasesScreen, SharedSongScreen, SongScreen, StudioScreen } from '.';

const SONG = {
  id: 'song',
  title: 'Night Train',
  style: 'folk',
  status: 'ready',
  seconds: 125,
  lyrics: [{ section: 'chorus', text: 'Carry me home' }],
};

const PURCHASE = {
  id: 'purchase',
  songId: SONG.id,
  title: SONG.title,
  status: 'verified',
  boughtAt: '2027-01-07T10:00:00Z',
  job: { status: 'ready' },
};

const button = (name) => screen.queryByRole('button', { name });

const mountSong = (purchases) =>
  mountScreen(SongScreen, {
    params: { songId: SONG.id },
    cached: [
      [['songs', SONG.id], SONG],
      [['purchases', SONG.id], purchases],
    ],
  });

test('the Studio counts lyrics as they are typed', async () => {
  await mountScreen(StudioScreen, { online: true });
  expect(button('Generate')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Verse'), 'Carry me home');
  expect(screen.getByText('11/600')).toBeOnTheScreen();
  expect(button('Generate')).toBeEnabled();
});

test('Song Detail shows the player, files, stems and lyrics', async () => {
  await mountSong([PURCHASE]);
  for (const name of ['Play', 'Download WAV', 'Share a link', 'Download Drums']) expect(button(name)).toBeOnTheScreen();
  for (const words of ['2:05', 'Verified', 'Carry me home']) expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a build without a store says that purchases are not available', async () => {
  await mountSong([]);
  expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(button('Buy stems')).toBeNull();
});

test('a shared song asks a guest to sign in', async () => {
  await mountScreen(SharedSongScreen, { member: null, params: { token: 't' }, cached: [[['song-links', 't'], SONG]] });
  expect(button('Sign in to listen')).toBeOnTheScreen();
});

test('Purchases lists each purchase, also that of a deleted song', async () => {
  const pages = [[PURCHASE, { ...PURCHASE, id: 'older', songId: null, title: null, status: 'refunded' }]];
  await mountScreen(PurchasesScreen, { cached: [[['purchases', 'all'], { pages, pageParams: [0] }]] });
  for (const words of ['Night Train', 'Deleted song', 'Refunded']) expect(screen.getByText(words)).toBeOnTheScreen();
});
