import { useRef } from 'react';
import { StyleSheet, type Text as NativeText } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { ScreenFrameProps } from './screenProps';
import { useScreenFocus } from './useScreenFocus';

interface ScreenTitleProps {
  frame: ScreenFrameProps;
  isInline: boolean;
}

/** The large title at the top of the scrolling content, and the screen's only level 1 heading. */
export const ScreenTitle = ({
  frame: { title, kind, eyebrow, isTitleHidden },
  isInline,
}: ScreenTitleProps) => {
  const titleRef = useRef<NativeText>(null);
  useScreenFocus(titleRef);

  return (
    <Stack gap="xs" style={isInline ? styles.inline : !isTitleHidden && styles.stacked}>
      {typeof eyebrow === 'string' ? (
        <Text variant="secondary" color="muted">
          {eyebrow}
        </Text>
      ) : (
        eyebrow
      )}
      <Text
        ref={titleRef}
        variant={kind === 'tab' ? 'screenTitle' : 'detailTitle'}
        headingLevel={1}
        style={[styles.title, isTitleHidden && styles.visuallyHidden]}
      >
        {title}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  inline: { minHeight: sizes.desktopHeader, justifyContent: 'center' },
  stacked: { paddingBottom: spacing.md },
  // The title takes focus after navigation, but it is not a control.
  title: { outlineStyle: 'solid', outlineWidth: 0 },
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
