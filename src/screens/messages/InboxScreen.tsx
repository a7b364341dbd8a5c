import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '@domain/operations/messages';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { HelpSheet } from '@/components/HelpSheet';
import { IconDisc } from '@/components/Icon';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { byId, PagedList } from '@/components/Paged';
import { Avatar } from '@/components/Photo';
import { CountBadge } from '@/components/Status';
import { Note, Small, Strong } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useInSight } from '@/hooks/useInSight';
import { usePages } from '@/hooks/useOperation';
import { useThreadName } from './useThreadName';

function ThreadCard({ thread }: { thread: ThreadRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, other, title, lastMessage, unread } = thread;
  return (
    <Card onPress={() => router.push(`/inbox/${id}`)}>
      <Line gap="m">
        {kind === 'support' ? <IconDisc name="lifebuoy" /> : <Avatar person={other} />}
        <Column gap="none" grow>
          <Line spread>
            <Strong numberOfLines={1}>{useThreadName(thread)}</Strong>
            {lastMessage && <Small firm>{format.ago(lastMessage.sentAt)}</Small>}
          </Line>
          {title ? <Small numberOfLines={1}>{title}</Small> : null}
          <Line spread>
            <Note quiet={!unread} numberOfLines={1}>
              {lastMessage?.event ? t(`events.${lastMessage.event}`) : lastMessage?.body}
            </Note>
            <CountBadge count={unread} />
          </Line>
        </Column>
      </Line>
    </Card>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const inSight = useInSight();
  const pages = usePages('listThreads', {});
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      fixed
      title={t('inbox.title')}
      footer={
        <Action online look="tonal" icon="lifebuoy" label={t('help.get')} onPress={() => setAsking(true)} />
      }
    >
      <PagedList
        pages={{ ...pages, data: pages.data?.filter(inSight) }}
        keyOf={byId}
        empty={<Empty icon="message-outline" title={t('inbox.none')} text={t('inbox.noneWhy')} />}
      >
        {(thread) => <ThreadCard thread={thread} />}
      </PagedList>
      {asking && <HelpSheet onClose={() => setAsking(false)} />}
    </Screen>
  );
}
