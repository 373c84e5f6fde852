import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keptUri } from '../lib/deviceFiles';
import { downloadPrefix, downloadsOf } from '../lib/downloads';
import { showToast } from '../lib/toast';
import { useAction } from './useAction';
import { useMember } from './useMember';
import { useStoredList } from './useStored';

/** Save and Share as actions, each `run` with a download (see downloads.js). */
export function useDownloads() {
  const { t } = useTranslation();
  const { save, share } = downloadsOf(useMember()?.id);
  return {
    saving: useAction(save, (exported) => showToast(t(exported ? 'common.saved' : 'common.keptInApp'))),
    sharing: useAction(share),
  };
}

/** An item's downloads that are on this device, each with its `slot` and `type`. */
export const useKeptFiles = (workId) => useStoredList(downloadPrefix(workId));

/** The local URI of one of `useKeptFiles`, for showing or playing it offline. */
export const useKeptUri = (kept) =>
  useQuery({
    queryKey: ['kept', kept?.place],
    queryFn: async ({ queryKey: [, place] }) => (await keptUri(place)) ?? null,
    enabled: Boolean(kept),
    networkMode: 'always',
    staleTime: Infinity,
  }).data ?? undefined;
