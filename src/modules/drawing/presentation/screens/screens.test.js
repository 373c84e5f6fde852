import { fireEventAsync, screen } from '@testing-library/react-native';
import { deviceStore } from '@/shared/lib/deviceStore';
import { MEMBER, mountScreen } from '../../../../../test/support/phone';
import { DrawingScreen, NewDrawingScreen } from '.';

test('the form keeps each choice on the device', async () => {
  await mountScreen(NewDrawingScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Prompt'), 'A lighthouse');
  await fireEventAsync(screen.getByLabelText('Aspect ratio'), 'valueChange', '16:9', 2);
  await fireEventAsync.press(screen.getByRole('radio', { name: '4' }));
  expect(deviceStore(MEMBER.id).read('new-drawing').values).toEqual({
    prompt: 'A lighthouse',
    ratio: '16:9',
    count: 4,
  });
});

test('a drawing that partly failed shows its reason, and its picture in full', async () => {
  const pictures = [{ key: 'key', number: 1, workId: 'd', slot: 'one' }];
  const drawing = { prompt: 'A lighthouse', ratio: '3:4', count: 2, pictures, status: 'failed', error: 'timed_out' };
  const cached = [
    [['drawings', 'd'], drawing],
    [['signed', 'key'], 'https://backend.invalid/one.png'],
  ];
  await mountScreen(DrawingScreen, { params: { drawingId: 'd' }, cached });
  expect(screen.getByText('This took too long and was stopped.')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 done. Retry draws only the rest.')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Open picture 1' }));
  expect(screen.getByRole('heading', { name: 'Picture 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
