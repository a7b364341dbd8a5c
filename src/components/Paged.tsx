import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Action } from './Action';
import { Column } from './Flex';
import { Loaded, type Answer } from './Loaded';
import { Skeleton } from './Skeleton';
import { ErrorNote } from './Status';

export interface Pages<Item> extends Answer<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedProps<Item> {
  pages: Pages<Item>;
  keyOf(item: NoInfer<Item>): string;
  children(item: NoInfer<Item>): ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
}

export const byId = ({ id }: { id: string }) => id;

function More({ pages }: { pages: Pages<unknown> }) {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <>
      <ErrorNote error={pages.error} />
      <Action
        online
        look="text"
        label={t('common.showMore')}
        busy={pages.isFetchingNextPage}
        onPress={() => pages.fetchNextPage?.()}
      />
    </>
  );
}

/** A short list inside a page, which grows at a tap. */
export function PagedRows<Item>({
  pages,
  keyOf,
  children,
  empty,
  skeleton = <Skeleton height={56} count={2} />,
}: PagedProps<Item>) {
  return (
    <Loaded answer={pages} skeleton={skeleton}>
      {(items) => (
        <>
          {items.length === 0 && !pages.hasNextPage && empty}
          {items.map((item) => (
            <Fragment key={keyOf(item)}>{children(item)}</Fragment>
          ))}
          <More pages={pages} />
        </>
      )}
    </Loaded>
  );
}

/** A list that fills the screen, loads as it scrolls and keeps only the rows near the view mounted. */
export function PagedList<Item>({
  pages,
  keyOf,
  children,
  empty,
  skeleton,
  header,
  footer,
  columns = 1,
}: PagedProps<Item> & { header?: ReactNode; footer?: ReactNode; columns?: number }) {
  return (
    <FlashList
      key={columns}
      data={pages.data ?? []}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.cell}>{children(item)}</View>}
      onEndReached={() =>
        pages.hasNextPage && !pages.isFetchingNextPage && !pages.error && pages.fetchNextPage?.()
      }
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.cell}
      ListHeaderComponent={header ? <Column style={styles.cell}>{header}</Column> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <Loaded answer={pages} skeleton={skeleton}>
            {() => !pages.hasNextPage && empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        <Column style={styles.cell}>
          <More pages={pages} />
          {pages.data && footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: space.s },
});
