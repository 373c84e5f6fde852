import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, Screen, ScrollBody } from '@/shared/ui';
import { FirstConversation } from '../components/FirstConversation';
import { ThreadMenu } from '../components/ThreadMenu';
import { ThreadRow } from '../components/ThreadRow';
import { useMenuFor } from '../hooks/useMenuFor';
import { useThreadList } from '../hooks/useThreadList';

export function ThreadListScreen() {
  const { t } = useTranslation();
  const { isGuest, threads, open } = useThreadList();
  const menu = useMenuFor();
  const empty = <FirstConversation onOpen={open} />;
  return (
    <Screen title={t('shell.name')} actions={<IconButton icon="create-outline" label={t('chat.new')} onPress={open} />}>
      {isGuest ? (
        <ScrollBody>{empty}</ScrollBody>
      ) : (
        <PagedList
          query={threads}
          empty={empty}
          renderRow={(thread) => (
            <ThreadRow
              thread={thread}
              onPress={() => open({ threadId: thread.id })}
              onLongPress={() => menu.open(thread)}
            />
          )}
        />
      )}
      {menu.subject && <ThreadMenu menu={menu} />}
    </Screen>
  );
}
