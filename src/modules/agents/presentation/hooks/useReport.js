import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { refresh } from '@/shared/lib/queryClient';
import { showToast } from '@/shared/lib/toast';
import { reportAgent } from '../../infrastructure/catalogueRepository';

export function useReport(agent, onDone) {
  const { t } = useTranslation();
  return useAction(async (reason) => {
    await reportAgent(agent, reason);
    refresh('agents');
    showToast(t('agent.reported'));
  }, onDone);
}
