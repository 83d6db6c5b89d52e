import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { ScreenFrameProps } from './screenProps';

interface ScreenTitleProps {
  frame: ScreenFrameProps;
  isInline: boolean;
}

/** The large title at the top of the scrolling content, and the screen's only level 1 heading. */
export const ScreenTitle = ({
  frame: { title, kind, eyebrow, isTitleHidden },
  isInline,
}: ScreenTitleProps) => (
  <Stack gap="xs" style={isInline ? styles.inline : !isTitleHidden && styles.stacked}>
    {typeof eyebrow === 'string' ? (
      <Text variant="secondary" color="muted">
        {eyebrow}
      </Text>
    ) : (
      eyebrow
    )}
    <Text
      variant={kind === 'tab' ? 'screenTitle' : 'detailTitle'}
      headingLevel={1}
      style={isTitleHidden && styles.visuallyHidden}
    >
      {title}
    </Text>
  </Stack>
);

const styles = StyleSheet.create({
  inline: { minHeight: sizes.desktopHeader, justifyContent: 'center' },
  stacked: { paddingBottom: spacing.md },
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
