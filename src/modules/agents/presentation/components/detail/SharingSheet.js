import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText, shareText } from '@/shared/lib/shareText';
import { ActionCard, ActionRow, Confirm, ErrorNotice, Sheet, Text } from '@/shared/ui';
import { sharedLink } from '../../hooks/useAgentDetail';
import { VisibilityChoice } from '../VisibilityChoice';

export function SharingSheet({ agent, showing, onReset, onClose }) {
  const { t } = useTranslation();
  const [resetting, setResetting] = useState(false);
  const link = agent.shareToken && sharedLink(agent.shareToken);
  return (
    <Sheet title={t('agent.whoCanUse')} onClose={onClose}>
      <VisibilityChoice value={agent.visibility} onChange={showing.run} />
      <ErrorNotice error={showing.error} onRetry={showing.retry} />
      {link && (
        <ActionCard>
          <Text selectable variant="code" tone="soft" className="py-3">
            {link}
          </Text>
          <ActionRow icon="share-outline" label={t('agent.shareLink')} onPress={() => shareText(link)} />
          <ActionRow icon="copy-outline" label={t('agent.copyLink')} onPress={() => copyText(link)} />
          <ActionRow danger icon="refresh-outline" label={t('agent.resetLink')} onPress={() => setResetting(true)} />
        </ActionCard>
      )}
      {resetting && (
        <Confirm
          title={t('agent.resetTitle')}
          text={t('agent.resetText')}
          label={t('agent.resetConfirm')}
          onConfirm={onReset}
          onClose={() => setResetting(false)}
        />
      )}
    </Sheet>
  );
}
