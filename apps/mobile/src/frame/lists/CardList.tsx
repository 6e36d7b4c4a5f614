import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedReadResult } from '@msd/state';
import { SPACE, Text, useColors } from '@msd/ui';

import { useRefreshControl } from '../ReadPane';

interface CardListProps<Item> {
  read: PagedReadResult<unknown>;
  /** A new one starts at the top. */
  search: string | undefined;
  /** Above the cards. */
  summary?: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
}

const KEEP_OFFSET = { disabled: true };
const Gap = (): ReactElement => <View style={styles.gap} />;

/** A screen's scroller of cards, which loads the next page as the end comes near. */
export function CardList<Item>({ read, search, summary, items, keyOf, children }: CardListProps<Item>): ReactElement {
  const { muted } = useColors();
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [search]);
  return (
    <FlashList
      ref={list}
      ListHeaderComponent={
        summary ? (
          <Text variant="caption" role="status" style={styles.summary}>
            {summary}
          </Text>
        ) : null
      }
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => children(item)}
      ItemSeparatorComponent={Gap}
      ListFooterComponent={
        read.loadingMore ? <ActivityIndicator aria-label="Loading more" color={muted} style={styles.more} /> : null
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      onEndReached={read.loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={useRefreshControl(read)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  summary: { marginBottom: SPACE.sm },
  gap: { height: SPACE.md },
  more: { marginTop: SPACE.lg },
});
