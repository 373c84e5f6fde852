import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { mountScreen } from '../../../../../test/support/phone';
import { BuilderScreen } from './BuilderScreen';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function openForm(options) {
  await mountScreen(BuilderScreen, options);
  await press('tab', 'Form');
}

test('a denied camera is explained, with a link to settings, and the typing stays', async () => {
  await openForm();
  await type('Name', 'Chef Bo');
  await press('button', 'Photo');
  const { onDismiss } = screen.UNSAFE_getByProps({ animationType: 'fade' }).props;
  await press('button', 'Take a photo');
  await act(async () => onDismiss());

  expect(await screen.findByText(/needs the camera/)).toBeOnTheScreen();
  await press('button', 'Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chef Bo');
});

test('an ability whose server is not set up is marked so', async () => {
  await openForm({ cached: [[['services'], { search: true, image: false }]] });
  expect(screen.getByRole('checkbox', { name: /Draw/ })).toHaveTextContent(/Not set up on this server/);
  expect(screen.getByRole('checkbox', { name: /Web search/ })).toHaveTextContent(/Answers with sources/);
});

test('there is no way to add an eleventh ability', async () => {
  await openForm();
  for (let number = 1; number <= 10; number += 1) {
    await press('button', 'Add a skill in your own words');
    await type(`Skill ${number}`, `Trick ${number}`);
  }
  expect(screen.queryByText('Add a skill in your own words')).toBeNull();
  expect(screen.getByRole('checkbox', { name: /Draw/ })).toBeDisabled();
});

test('a draft that the device cannot store is never called saved', async () => {
  await openForm();
  await type('Name', 'Chef');
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await type('Name', 'Chef Bo');
  expect(screen.getByText(/no room for the draft/)).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).toBeNull();
});
