import * as Linking from 'expo-linking';
import { ROUTES } from '@/shared/lib/routes';
import { settings } from '@/shared/lib/settings';
import { SCREENS, TABS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [Linking.createURL('/'), `${settings.scheme}://`, settings.webUrl].filter(Boolean),
  config: {
    // Puts Home under whatever a link opens, so that Back always has somewhere to go.
    initialRouteName: ROUTES.home,
    screens: { [ROUTES.home]: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
