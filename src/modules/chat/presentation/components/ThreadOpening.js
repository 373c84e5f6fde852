import { useTranslation } from 'react-i18next';
import { Bubble, Chip, ChipRow, EmptyState, ScrollBody } from '@/shared/ui';

/** A thread in which nothing has been said yet. */
export function ThreadOpening({ agent, composer }) {
  const { t } = useTranslation();
  const words = composer.fileId ? 'chat.blankWithFile' : 'chat.blank';
  return (
    <ScrollBody>
      {agent?.opener ? (
        <Bubble text={agent.opener} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={agent?.name ?? t(`${words}.title`)}
          text={agent?.tagline || t(`${words}.text`)}
        />
      )}
      <ChipRow>
        {agent?.starters.map((starter, index) => (
          <Chip key={index} label={starter} disabled={composer.disabled} onPress={() => composer.send(starter)} />
        ))}
      </ChipRow>
    </ScrollBody>
  );
}
