import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Screen, Segmented, Text } from '@/shared/ui';
import { AgentAbsent } from '../components/AgentAbsent';
import { AgentForm } from '../components/form/AgentForm';
import { GuideChat } from '../components/guide/GuideChat';
import { TrialChat } from '../components/trial/TrialChat';
import { useBuilder } from '../hooks/useBuilder';
import { DraftContext } from '../hooks/useDraft';

const MODES = { chat: GuideChat, form: AgentForm, trial: TrialChat };

export function BuilderScreen({ route }) {
  const { t } = useTranslation();
  const { draft, saved, isNew, isReady, keeping, mode, setMode } = useBuilder(route.params);
  const Mode = MODES[mode];
  const modes = Object.keys(MODES).map((value) => ({ value, label: t(`builder.modes.${value}`) }));

  const status = keeping === 'saved' && (
    <Text variant="caption" tone="faint" className="pr-2">
      {t('builder.draftSaved')}
    </Text>
  );

  return (
    <Screen title={t(isNew ? 'builder.newTitle' : 'builder.editTitle')} accent="violet" actions={status}>
      {isReady ? (
        <DraftContext value={draft}>
          <View className="gap-2 px-4 pb-2 pt-3">
            <Segmented label={t('builder.mode')} options={modes} value={mode} onChange={setMode} />
            {keeping === 'unsaved' && (
              <Notice role="alert" accent="amber" icon="warning-outline" text={t('builder.draftUnsaved')} />
            )}
          </View>
          <Mode isNew={isNew} setMode={setMode} />
        </DraftContext>
      ) : (
        <AgentAbsent query={saved} />
      )}
    </Screen>
  );
}
