import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { IconDisc } from '@/components/Icon';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { Pill } from '@/components/Status';
import { Note, Strong } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useDeskText } from '../locales';
import { useStaff } from '../parts/useStaff';
import { useQueue } from '../shell/queue';

export function QueueScreen() {
  const t = useDeskText();
  const format = useFormat();
  const staff = useStaff();
  const { tickets } = useQueue();
  useNow(15_000);
  return (
    <Screen title={t('queue.title')}>
      <PagedRows
        pages={{ data: tickets }}
        keyOf={byId}
        empty={<Empty icon="check" tone="good" title={t('queue.empty')} text={t('queue.emptyWhy')} />}
      >
        {({ id, urgent, reason, userName, waitingSince, answered, assigneeId }) => (
          <Card onPress={() => router.push(`/tickets/${id}`)}>
            <Line gap="m" top>
              <IconDisc name={urgent ? 'alert' : 'message-outline'} tone={urgent ? 'bad' : undefined} />
              <Column gap="xs" grow>
                <Strong>{userName || t('account.unnamed')}</Strong>
                <Note>{`${t(`reasons.${reason}`)} · ${format.ago(waitingSince)}`}</Note>
                <Line wrap gap="xs">
                  {urgent && <Pill tone="bad" label={t('queue.urgent')} />}
                  <Pill
                    tone={answered ? 'good' : 'waiting'}
                    label={answered ? t('queue.answered') : t('queue.waiting')}
                  />
                  {assigneeId && <Pill tone="info" icon="account-outline" label={staff.nameOf(assigneeId)} />}
                </Line>
              </Column>
            </Line>
          </Card>
        )}
      </PagedRows>
    </Screen>
  );
}
