import { useTranslation } from 'react-i18next';
import { ActionCard, ActionRow, Card, Confirm, ErrorNotice, Section, Text } from '@/shared/ui';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { SharingSheet } from './SharingSheet';

export function OwnerActions({ agent, sheet, setSheet }) {
  const { t } = useTranslation();
  const { hasDraft, edit, openHistory, duplicate, duplicating, showing, resetLink, remove } = useOwnerActions(agent);
  const close = () => setSheet(undefined);
  const openSharing = () => setSheet('visibility');
  return (
    <>
      <Section label={t('agent.yours')}>
        <ActionCard>
          <ActionRow
            leads
            icon="create-outline"
            label={t('agent.edit')}
            value={hasDraft && t('agent.hasDraft')}
            onPress={edit}
          />
          <ActionRow
            leads
            icon="eye-outline"
            label={t('fields.visibility')}
            value={t(`visibility.${agent.visibility}.name`)}
            onPress={openSharing}
          />
          <ActionRow
            leads
            icon="time-outline"
            label={t('history.title')}
            value={t('history.version', { revision: agent.revision })}
            onPress={openHistory}
          />
          <ActionRow icon="copy-outline" label={t('agent.duplicate')} disabled={duplicating.busy} onPress={duplicate} />
          <ActionRow danger icon="trash-outline" label={t('common.delete')} onPress={() => setSheet('delete')} />
        </ActionCard>
        <ErrorNotice error={duplicating.error} onRetry={duplicating.retry} />
      </Section>
      <Section label={t('agent.role')}>
        <Card className="p-3">
          <Text selectable variant="small" tone="soft">
            {agent.role}
          </Text>
        </Card>
      </Section>
      {sheet === 'visibility' && <SharingSheet agent={agent} showing={showing} onReset={resetLink} onClose={close} />}
      {sheet === 'delete' && (
        <Confirm
          title={t('agent.deleteTitle', { name: agent.name })}
          text={t('agent.deleteText')}
          label={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
