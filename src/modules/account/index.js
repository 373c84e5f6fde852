import { ROUTES } from '@/shared/lib/routes';
import { MeScreen } from './presentation/screens/MeScreen';
import { SignInScreen } from './presentation/screens/SignInScreen';

export const meTab = { name: ROUTES.me, path: 'me', component: MeScreen, icon: 'person', label: 'me.title' };

export const accountScreens = [{ name: ROUTES.signIn, path: 'sign-in', component: SignInScreen }];
