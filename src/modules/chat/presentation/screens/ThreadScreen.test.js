import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { MEMBER, mountScreen } from '../../../../../test/support/phone';
import { ARRANGEMENT, RICH_ANSWER } from '../../../../../test/support/answers';
import { Bubble } from '@/shared/ui/Bubble';
import { turnsOf } from '../../domain/turns';
import * as repository from '../../infrastructure/threadRepository';
import { liveTurns } from '../../infrastructure/turnCache';
import { ThreadListScreen } from './ThreadListScreen';
import { ThreadScreen } from './ThreadScreen';

jest.mock('../../infrastructure/threadRepository');
jest.mock('expo-image-picker');
jest.mock('@/shared/ui/Bubble', () => ({ Bubble: jest.fn(jest.requireActual('@/shared/ui/Bubble').Bubble) }));

const THREAD = {
  id: MEMBER.id,
  title: 'Heating',
  preview: 'A heat pump',
  updatedAt: '2027-01-01',
  fileName: 'bill.pdf',
};
const BLANK = { sources: [], blocks: [], imageIds: [], status: 'done', searchMode: 'off' };

const exchange = (turn, answer) => [
  { ...BLANK, id: `q${turn}`, turn, role: 'user', text: `Question ${turn}` },
  { ...BLANK, id: `a${turn}`, turn, role: 'assistant', text: `Answer ${turn}`, ...answer },
];

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));
// Not `fireEventAsync`, which would wait for the whole answer that Send starts.
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function openThread(messages) {
  liveTurns.store.setState({}, true);
  repository.findThread.mockResolvedValue(THREAD);
  repository.listTurns.mockResolvedValue(turnsOf(messages));
  await mountScreen(ThreadScreen, { params: { threadId: THREAD.id }, online: true });
  await settle();
}

test('the list shows a thread, whose long press offers Rename', async () => {
  await mountScreen(ThreadListScreen, { cached: [[['threads', 'list'], { pages: [[THREAD]], pageParams: [0] }]] });
  await fireEventAsync(screen.getByText('A heat pump'), 'longPress');
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('a research answer shows its Markdown, blocks and sources', async () => {
  const blocks = [
    { type: 'outline', sections: ARRANGEMENT.outline },
    { type: 'mindmap', root: ARRANGEMENT.mindMap },
    { type: 'chart', ...ARRANGEMENT.chart },
  ];
  await openThread(
    exchange(1, { text: RICH_ANSWER, blocks, sources: [{ title: 'Costs', url: 'https://example.org/' }] }),
  );
  const [plot] = screen.getByLabelText('Yearly cost').findAll(({ props }) => props.onLayout);
  await fireEventAsync(plot, 'layout', { nativeEvent: { layout: { width: 320 } } });

  for (const words of [
    'A = P(1 + r/n)ⁿᵗ',
    'def',
    'Balance',
    'Fitting',
    'Efficient',
    'Gas boiler',
    '1.5K',
    'example.org',
    'File removed',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('without the camera permission there is a way to the settings, and typing goes on', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openThread([]);
  await press('Attach');
  const { onDismiss } = screen.getAllByLabelText('Attach').find(({ type }) => type === 'Modal').props;
  await press('Take a photo');
  await act(async () => onDismiss());
  await settle();

  expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Typed instead');
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('in a thread of 2,000 messages, a streaming answer re-renders only its own', async () => {
  let emit;
  repository.streamAnswer.mockImplementation((member, request, onEvent) => new Promise(() => (emit = onEvent)));
  await openThread(Array.from({ length: 1000 }, (_, index) => exchange(index + 1)).flat());
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'One more');
  await press('Send');
  await act(async () => emit('start', { answerId: 'live', turn: 1001 }));
  await settle();

  Bubble.mockClear();
  for (const text of ['Word', ' by', ' word']) await act(async () => emit('delta', { text }));
  expect(screen.getByText('Answer 1000')).toBeOnTheScreen();
  expect(screen.getByText('Word by word')).toBeOnTheScreen();
  expect(Bubble).toHaveBeenCalledTimes(3);
});
