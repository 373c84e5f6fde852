import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { ROUTES } from '../lib/routes';

export const MemberContext = createContext(null);

/** The signed-in member as `{id, email}`, or null for a guest. */
export const useMember = () => useContext(MemberContext);

/** Wraps an action that needs an account. A guest is sent to Sign-in instead, and comes back to the same screen. */
export function useMembersOnly() {
  const member = useMember();
  const navigation = useNavigation();
  return (action) =>
    (...args) =>
      member ? action(...args) : navigation.navigate(ROUTES.signIn);
}
