import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CardSlice } from '@/components/ui/CardSlice';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import type { PagedQueryState, QueryState } from '@/lib/api/queryState';
import { ListCell } from './ListCell';
import { QueryFallback } from './QueryFallback';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenFrameProps } from './screenProps';
import { ScreenTitle } from './ScreenTitle';
import { ShowMoreButton } from './ShowMoreButton';
import { TransitionScrollView } from './TransitionScrollView';
import { useScreenLayout } from './useScreenLayout';
import { useScreenScroll } from './useScreenScroll';

interface ListScreenProps<Item>
  extends ScreenFrameProps, Pick<FlashListProps<Item>, 'getItemType' | 'keyExtractor'> {
  query: PagedQueryState<Item> | QueryState<Item[]>;
  renderItem: ListRenderItem<Item>;
  /** Shown under the title in every state, such as filters. */
  header?: ReactNode;
  empty: EmptyStateProps | ReactElement;
  /** `gap` suits cards and `divider` joins ListRow items into one card. */
  separator?: 'gap' | 'divider' | 'none';
  ref?: RefObject<FlashListRef<Item> | null>;
}

const getDefaultKey = (item: object, index: number): string =>
  String('id' in item ? item.id : index);

export const ListScreen = <Item extends object>({
  query,
  renderItem,
  header,
  empty,
  separator = 'gap',
  getItemType,
  keyExtractor = getDefaultKey,
  ref,
  ...frame
}: ListScreenProps<Item>) => {
  const layout = useScreenLayout(frame);
  const { isCollapsed, scrollProps } = useScreenScroll(layout, frame.onRefresh ?? query.refetch);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  const items = query.isNotFound ? undefined : query.data;
  // Undefined for other separators, so that a new page does not render every row again.
  const lastSliceItem = separator === 'divider' ? items?.at(-1) : undefined;
  const pager = 'hasNextPage' in query && query.hasNextPage ? query : undefined;
  const emptyState = 'message' in empty ? <EmptyState {...empty} /> : empty;

  // FlashList reports each end once, and may do so before `isFetchingNextPage` is false again.
  const handleEndReached = () => {
    if (pager && pager.errorMessage === null) void pager.fetchNextPage();
  };

  return (
    <ScreenFrame frame={frame} layout={layout} isCollapsed={isCollapsed}>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={items ?? []}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        renderScrollComponent={Platform.OS === 'web' ? TransitionScrollView : undefined}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        // Anchoring to the first item would scroll a newly prepended one out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={(info) => (
          <View style={[layout.columnStyle, separator === 'gap' && styles.spacedItem]}>
            {separator === 'divider' ? (
              <CardSlice isFirst={info.index === 0} isLast={info.item === lastSliceItem}>
                {renderItem(info)}
              </CardSlice>
            ) : (
              renderItem(info)
            )}
          </View>
        )}
        ListHeaderComponent={
          <View style={layout.columnStyle}>
            <ScreenTitle frame={frame} isInline={layout.isTitleInline} />
            <Stack>
              {header}
              <OfflineBanner query={query} />
              {/* Adds a trailing gap only when something above it renders. */}
              <View />
            </Stack>
          </View>
        }
        ListEmptyComponent={
          <View style={layout.columnStyle}>
            {items ? emptyState : <QueryFallback query={query} />}
          </View>
        }
        ListFooterComponent={
          pager && (
            <View style={layout.columnStyle}>
              <ShowMoreButton query={pager} />
            </View>
          )
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  spacedItem: { paddingBottom: spacing.md },
});
