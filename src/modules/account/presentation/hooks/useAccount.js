import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { useMember } from '@/shared/hooks/useMember';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { dropFiles } from '@/shared/lib/deviceFiles';
import { KEPT_OFFLINE, queryClient } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { showToast } from '@/shared/lib/toast';
import { setPassword, signOut } from '../../infrastructure/auth';
import { deleteAccount, findProfile, saveDisplayName } from '../../infrastructure/profileRepository';

const PROFILE = ['profile'];

/** The Me tab. `sheet` names the open sheet. */
export function useAccount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const account = member?.id;
  const store = useDeviceStore();
  const [sheet, setSheet] = useState();

  return {
    member,
    sheet,
    setSheet,
    profile: useQuery({ queryKey: PROFILE, queryFn: findProfile, enabled: Boolean(account), meta: KEPT_OFFLINE }),
    signingOut: useAction(signOut),
    openPurchases: () => navigation.navigate(ROUTES.purchases),
    rename: async ({ displayName }) => queryClient.setQueryData(PROFILE, await saveDisplayName(account, displayName)),
    async changePassword({ password }) {
      await setPassword(password);
      showToast(t('me.passwordSaved'));
    },
    async leave() {
      await deleteAccount();
      await Promise.allSettled([dropFiles([account]), ...store.names().map((name) => store.write(name, undefined))]);
      await signOut();
      showToast(t('me.deleted'));
    },
  };
}
