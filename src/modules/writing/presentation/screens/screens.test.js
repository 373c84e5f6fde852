import { fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { WRITING_TEMPLATES } from '#rules/writingTemplates';
import { deviceStore } from '@/shared/lib/deviceStore';
import { MEMBER, mountScreen } from '../../../../../test/support/phone';
import { writingDesk } from '../../infrastructure/writingDesk';
import { TemplatesScreen, WritingFormScreen, WritingScreen } from '.';

const version = (n, action, opening) => ({ id: `v${n}`, n, action, opening, at: '2027-01-07T09:00:00Z' });
const WRITING = {
  title: 'Week 2',
  currentVersion: 2,
  revision: 0,
  text: 'Short.',
  versions: [version(1, 'generate', 'At length.'), version(2, 'shorten', 'Short.')],
};

test('the templates that the product promises are listed', async () => {
  await mountScreen(TemplatesScreen);
  for (const name of ['Weekly report', 'Novel chapter', 'Script', 'Plan', 'Marketing copy']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
  expect(screen.queryAllByText(/^writing\./)).toEqual([]);
});

test.each(WRITING_TEMPLATES)('every field of $id has a label and an example', async ({ id, fields }) => {
  await mountScreen(WritingFormScreen, { params: { templateId: id } });
  expect(screen.getAllByPlaceholderText(/^Such as: (?!writing\.)/)).toHaveLength(fields.length);
  expect(screen.queryAllByText(/^writing\./)).toEqual([]);
});

test('offline, a writing can be edited and shared, and lists its versions', async () => {
  const { saved } = writingDesk(deviceStore(MEMBER.id), 'w');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await mountScreen(WritingScreen, { params: { writingId: 'w' }, cached: [[saved.key, WRITING]] });

  await fireEventAsync.changeText(screen.getByDisplayValue('Short.'), 'Short, and mine.');
  expect(screen.getByText('Kept on this device')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expand' })).toBeDisabled();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Share' }));
  expect(share).toHaveBeenCalledWith({ message: 'Short, and mine.' });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Version 2 of 2' }));
  expect(screen.getByText('At length.')).toBeOnTheScreen();
});
