import { fireEventAsync, screen } from '@testing-library/react-native';
import { MEMBER, mountScreen } from '../../../../../test/support/phone';
import { DocumentSearchScreen } from './DocumentSearchScreen';
import { FileScreen } from './FileScreen';
import { NewFileScreen } from './NewFileScreen';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'setup.exe', uri: 'file:///setup.exe' }] }),
}));
jest.mock('@/shared/lib/functions', () => ({
  callFunction: async () => ({
    documents: [{ title: 'Ferry study', url: 'https://papers.example/a', snippet: '', pdf: true }],
  }),
}));

const { id } = MEMBER;
const analysis = { intro: 'A ferry report.', keyPoints: ['Journeys rose.'], mindmap: { label: 'Ferry', children: [] } };
const DOCUMENT = {
  id,
  kind: 'document',
  format: 'pdf',
  name: 'Report.pdf',
  status: 'ready',
  charCount: 1200,
  analysis,
};
const AUDIO = { ...DOCUMENT, kind: 'audio', format: 'mp3', durationSec: 600, parts: 1, size: 1 };
const passage = { id: 0, text: 'The first page.', subtitles: [{ startMs: 65_000, endMs: 70_000, text: 'Welcome.' }] };

test.each([
  [DOCUMENT, 'original', 'The first page.'],
  [DOCUMENT, undefined, 'PDF · 1,200 characters'],
  [DOCUMENT, 'mindMap', 'Ferry'],
  [DOCUMENT, 'keyPoints', 'Journeys rose.'],
  [AUDIO, 'subtitles', '1:05'],
  [{ ...AUDIO, kind: 'video', format: 'mp4' }, undefined, 'MP4 · 10:00'],
  [{ ...AUDIO, status: 'processing', stage: 'transcribing', progress: 0.4 }, undefined, 'Transcribing… 40%'],
  [{ ...DOCUMENT, status: 'failed', error: 'file_locked' }, undefined, /locked with a password/],
  [null, undefined, 'File removed'],
])('the file screen shows case %#', async (file, tab, shown) => {
  const cached = [
    [['files', id], file],
    [['passages', id], { pages: [[passage]], pageParams: [0] }],
    [['recording', id], 'file:///talk.mp3'],
  ];
  await mountScreen(FileScreen, { params: { fileId: id, tab }, cached });
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test('a file from the phone’s picker is checked before anything is sent', async () => {
  await mountScreen(NewFileScreen, { online: true });
  await fireEventAsync.press(screen.getByLabelText('Choose a file'));
  expect(await screen.findByText(/format is not supported/)).toBeOnTheScreen();
});

test('a search lists its documents', async () => {
  await mountScreen(DocumentSearchScreen, { online: true });
  await fireEventAsync.changeText(screen.getByLabelText('Topic or title'), 'ferries');
  await fireEventAsync.press(screen.getByLabelText('Search'));
  expect(await screen.findByText('Ferry study')).toBeOnTheScreen();
});
