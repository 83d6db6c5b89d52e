import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { usePendingPress } from '@/hooks/usePendingPress';
import type { ScreenLayout } from './useScreenLayout';

/** The scroll offset at which the large title hands over to the header. */
const COLLAPSE_OFFSET = 16;

/** The scroll behaviour shared by Screen's ScrollView and ListScreen's FlashList. */
export const useScreenScroll = (layout: ScreenLayout, onRefresh?: () => Promise<unknown>) => {
  const { colors } = useTheme();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { isPending: isRefreshing, handlePress: handleRefresh } = usePendingPress(onRefresh);

  const scrollProps = {
    contentContainerStyle: layout.contentPadding,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    // Lets the keyboard scroll a page that has no focusable content.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    scrollEventThrottle: 16,
    onScroll: (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    // react-native-web's RefreshControl has no gesture.
    refreshControl:
      onRefresh && Platform.OS !== 'web' ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          progressViewOffset={layout.contentPadding.paddingTop}
          tintColor={colors.muted}
          colors={[colors.brand]}
          progressBackgroundColor={colors.card}
        />
      ) : undefined,
  } satisfies ScrollViewProps;

  return { isCollapsed, scrollProps };
};
