import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { JoinCodeText } from './JoinCodeText';
import { QrCode } from './QrCode';

interface JoinCodeCardProps {
  code: string;
  url: string;
}

export const JoinCodeCard = ({ code, url }: JoinCodeCardProps) => {
  const { t } = useTranslation();
  const isWide = useLayoutSize() !== 'phone';
  return (
    <InkCard style={[styles.card, isWide && styles.wideCard]}>
      <Stack gap="xs" flex={isWide ? 1 : undefined}>
        <JoinCodeText code={code} />
        <Text variant="caption" color="muted" align="center" selectable>
          {url}
        </Text>
      </Stack>
      <Stack align="center">
        <QrCode text={url} label={t('communities.code.qrLabel')} />
      </Stack>
    </InkCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
});
