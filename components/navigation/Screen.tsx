import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView } from 'react-native';
import { FormScrollContent } from '@/components/form/FormScrollContent';
import { Stack } from '@/components/ui/Stack';
import type { SpacingName } from '@/constants/theme';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenFrameProps } from './screenProps';
import { ScreenTitle } from './ScreenTitle';
import { useScreenLayout } from './useScreenLayout';
import { useScreenScroll } from './useScreenScroll';

interface ScreenProps extends ScreenFrameProps {
  /** The space between children. */
  gap?: SpacingName;
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export const Screen = ({ gap, ref, children, ...frame }: ScreenProps) => {
  const layout = useScreenLayout(frame);
  const { isCollapsed, scrollProps } = useScreenScroll(layout, frame.onRefresh);
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  useScrollToTop(scrollRef);

  return (
    <ScreenFrame
      frame={frame}
      layout={layout}
      isCollapsed={isCollapsed}
      isContentSized={layout.isDesktop && Boolean(frame.footer)}
    >
      <ScrollView ref={scrollRef} {...scrollProps}>
        <FormScrollContent scrollViewRef={scrollRef} style={layout.columnStyle}>
          <ScreenTitle frame={frame} isInline={layout.isTitleInline} />
          <Stack gap={gap}>{children}</Stack>
        </FormScrollContent>
      </ScrollView>
    </ScreenFrame>
  );
};
