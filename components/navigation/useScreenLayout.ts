import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useHasSideColumn } from '@/hooks/useHasSideColumn';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ScreenFrameProps } from './screenProps';

const SIDE_COLUMN_WINDOW_RATIO = 0.26;

/** The measurements that a screen's header, content and overlays must agree on. */
export const useScreenLayout = ({
  kind,
  sideColumn,
  footer,
  floatingAction,
  isNarrow,
}: ScreenFrameProps) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isDesktop = useLayoutSize() === 'desktop';
  const hasSideColumn = useHasSideColumn();
  const { textScale, layoutScale } = useTextScale();

  // On a desktop tab the large title shares its row with the header's actions.
  const isTitleInline = isDesktop && kind === 'tab';
  const headerHeight = isDesktop ? sizes.desktopHeader : sizes.header;
  const bottomInset = insets.bottom + (kind === 'tab' && !isDesktop ? sizes.tabBar : 0);
  const floatingClearance =
    floatingAction && !isDesktop ? sizes.button * layoutScale + spacing.lg : 0;

  const edge = isDesktop ? spacing.xxxl : Math.max(sizes.screenEdge, insets.left, insets.right);
  const sideColumnWidth =
    hasSideColumn && sideColumn
      ? Math.min(sizes.sideColumn * textScale, Math.round(width * SIDE_COLUMN_WINDOW_RATIO))
      : 0;
  const sideColumnSpace = sideColumnWidth > 0 ? sideColumnWidth + spacing.xxxl : 0;
  const columnWidth = (isNarrow ? sizes.dialog : sizes.contentColumn) * layoutScale;
  const columnStyle: ViewStyle = {
    width: '100%',
    maxWidth: columnWidth + sideColumnSpace + 2 * edge,
    alignSelf: 'center',
    paddingLeft: edge,
    paddingRight: edge + sideColumnSpace,
  };

  return {
    isDesktop,
    isTitleInline,
    headerHeight,
    topInset: insets.top,
    bottomInset,
    sideColumnWidth,
    columnStyle,
    contentPadding: {
      paddingTop: insets.top + (isTitleInline ? 0 : headerHeight),
      paddingBottom: spacing.xxl + floatingClearance + (footer ? 0 : bottomInset),
    },
  };
};

export type ScreenLayout = ReturnType<typeof useScreenLayout>;
