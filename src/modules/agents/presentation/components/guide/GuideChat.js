import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from '@/shared/lib/keyboard';
import { Bubble, Button, ErrorNotice, Footer, Working } from '@/shared/ui';
import { useDraftPart } from '../../hooks/useDraft';
import { useGuideChat } from '../../hooks/useGuideChat';
import { FollowingScroll } from '../FollowingScroll';
import { GuideComposer } from './GuideComposer';
import { PreviewCard } from './PreviewCard';
import { Suggestions } from './Suggestions';
import { TalkEntry } from './TalkEntry';

// The free height, in points, below which the preview card shrinks, and below which it gives way to the conversation.
const ROOM = { full: 720, any: 480 };

export function GuideChat({ isNew, setMode }) {
  const { t } = useTranslation();
  const chat = useGuideChat();
  const talk = useDraftPart((draft) => draft.talk);
  const isDescribed = useDraftPart(({ fields }) => fields.name.trim() !== '' && fields.role.trim() !== '');
  const room = useWindowDimensions().height - useKeyboardState((keyboard) => keyboard.height);
  return (
    <>
      {room >= ROOM.any && <PreviewCard compact={room < ROOM.full} />}
      <FollowingScroll count={talk.length}>
        <Bubble text={t(isNew ? 'guide.lines.hello' : 'guide.lines.helloAgain')} />
        {talk.map((entry, index) => (
          <TalkEntry key={index} entry={entry} />
        ))}
        {chat.busy ? <Working label={t('guide.working')} /> : <Suggestions chat={chat} setMode={setMode} />}
        <ErrorNotice error={chat.error} onRetry={chat.retry} />
      </FollowingScroll>
      <Footer hairline={false}>
        {isDescribed && (!chat.step || room >= ROOM.full) && (
          <Button
            small={room < ROOM.full}
            kind={chat.step ? 'quiet' : 'main'}
            label={t(isNew ? 'guide.reviewNew' : 'guide.reviewEdit')}
            onPress={() => setMode('form')}
          />
        )}
        <GuideComposer chat={chat} />
      </Footer>
    </>
  );
}
