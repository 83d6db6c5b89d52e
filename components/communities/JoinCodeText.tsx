import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { typography } from '@/constants/theme';

interface JoinCodeTextProps {
  code: string;
}

/** The widest code, WWWWWW, fits a card on one line at this ratio of window width to font size. */
const WINDOW_TO_FONT_RATIO = 9.5;

export const JoinCodeText = ({ code }: JoinCodeTextProps) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(typography.heroSmall.fontSize, width / WINDOW_TO_FONT_RATIO);
  return (
    <Stack gap="xs" align="center">
      <TileLabel label={t('communities.joiningCode')} />
      <Text
        variant="screenTitle"
        color="accentText"
        allowFontScaling={false}
        selectable
        style={[styles.code, { fontSize }]}
      >
        {code}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  code: { lineHeight: typography.heroSmall.lineHeight, letterSpacing: 4, paddingLeft: 4 },
});
