import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipChoice, ErrorNotice, Sheet, Text } from '@/shared/ui';
import { useReport } from '../../hooks/useReport';

const REASONS = ['harmful', 'sexual', 'impersonation', 'spam', 'other'];

export function ReportSheet({ agent, onDone, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const reporting = useReport(agent, onDone);
  const options = REASONS.map((value) => ({ value, label: t(`agent.reasons.${value}`) }));
  return (
    <Sheet title={t('agent.reportTitle', { name: agent.name })} onClose={onClose}>
      <Text tone="soft">{t('agent.reportText')}</Text>
      <ChipChoice label={t('agent.reason')} options={options} value={reason} onChange={setReason} />
      <ErrorNotice error={reporting.error} onRetry={reporting.retry} />
      <Button
        kind="danger"
        label={t('agent.reportAndHide')}
        disabled={!reason}
        busy={reporting.busy}
        onPress={() => reporting.run(reason)}
      />
    </Sheet>
  );
}
