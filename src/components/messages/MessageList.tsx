import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/thread';
import { useFormat } from '@/hooks/useFormat';
import { corners, space, useColors } from '@/theme';
import { Action } from '../Action';
import { Column } from '../Flex';
import { Empty, Loaded } from '../Loaded';
import { byId, type Pages } from '../Paged';
import { Skeleton } from '../Skeleton';
import { Body, Small } from '../Type';

type BubbleProps = Pick<Message, 'body' | 'event' | 'sentAt'> & { isOwn: boolean; caption?: string };

const Bubble = memo(function Bubble({ body, event, sentAt, isOwn, caption }: BubbleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const time = useFormat().moment(sentAt);
  if (event) return <Small centred style={styles.event}>{`${t(`events.${event}`)} · ${time}`}</Small>;
  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.own]}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownCorner : styles.otherCorner,
          { backgroundColor: isOwn ? colors.primary : colors.tints.neutral },
        ]}
      >
        <Body testID="message" selectable style={isOwn && { color: colors.onPrimary }}>
          {body}
        </Body>
      </View>
      <Small>{[time, caption].filter(Boolean).join(' · ')}</Small>
    </Column>
  );
});

export const messagesSkeleton = <Skeleton padded height={56} />;

interface MessageListProps {
  pages: Pages<Message>;
  /** Whose messages go on the right. */
  ownId: string;
  captionOf?(message: Message): string | undefined;
  below?(message: Message): ReactNode;
}

export function MessageList({ pages, ownId, captionOf, below }: MessageListProps) {
  const { t } = useTranslation();
  const older = () => pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage?.();
  return (
    <Loaded answer={pages} skeleton={messagesSkeleton}>
      {(messages) =>
        messages.length === 0 ? (
          <Empty icon="message-outline" title={t('inbox.none')} text={t('inbox.start')} />
        ) : (
          <FlatList
            inverted
            tabIndex={0}
            data={messages}
            keyExtractor={byId}
            onEndReached={older}
            onEndReachedThreshold={0.2}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListFooterComponent={
              pages.hasNextPage ? (
                <Action
                  online
                  look="text"
                  label={t('inbox.older')}
                  busy={pages.isFetchingNextPage}
                  onPress={older}
                />
              ) : null
            }
            renderItem={({ item }) => (
              <View>
                <Bubble
                  body={item.body}
                  event={item.event}
                  sentAt={item.sentAt}
                  isOwn={item.senderId === ownId}
                  caption={captionOf?.(item)}
                />
                {below?.(item)}
              </View>
            )}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.l, gap: space.m },
  event: { paddingVertical: space.xs },
  message: { alignItems: 'flex-start' },
  own: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corners.sheet,
  },
  ownCorner: { borderBottomRightRadius: corners.part },
  otherCorner: { borderBottomLeftRadius: corners.part },
});
