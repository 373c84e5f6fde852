import { screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { MEMBER, mountScreen } from '../../../test/support/phone';
import { SCREENS, TABS } from './screens';

const paramsOf = (path) =>
  Object.fromEntries([...path.matchAll(/:(\w+)(?![\w?])/g)].map(([, name]) => [name, MEMBER.id]));

const missingWords = jest.fn();
Object.assign(i18next.options, { saveMissing: true, missingKeyHandler: (languages, space, key) => missingWords(key) });

describe.each([...TABS, ...SCREENS])('$name', ({ component, path, membersOnly }) => {
  const cases = [
    ['offline', { online: false }],
    ['with the backend unreachable', { online: true }],
    ...(membersOnly ? [] : [['for a guest', { member: null }]]),
  ];

  test.each(cases)('mounts %s', async (name, state) => {
    await mountScreen(component, { params: paramsOf(path), ...state });
    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
    expect(missingWords).not.toHaveBeenCalled();
  });
});
