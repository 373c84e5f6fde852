import { useAction } from '@/shared/hooks/useAction';
import { useDownloads, useKeptFiles } from '@/shared/hooks/useDownloads';
import { useOnline } from '@/shared/hooks/useOnline';

/** Download and Share for one file. For a `bought` one, the store is asked again even if the device has a copy. */
export function useFileRow(file, bought) {
  const online = useOnline();
  const kept = useKeptFiles(file.workId).some(({ slot }) => slot === file.slot);
  const { saving, sharing } = useDownloads();
  const checking = useAction(file.locate, (url, action) => action.run(file));
  const actions = [checking, saving, sharing];

  const begin = (action) => () => {
    actions.forEach(({ reset }) => reset());
    return bought && kept && online ? checking.run(action) : action.run(file);
  };

  return {
    kept,
    available: kept || online,
    busy: actions.some(({ busy }) => busy),
    failed: actions.find(({ error }) => error),
    save: begin(saving),
    share: begin(sharing),
  };
}
