import { useTranslation } from 'react-i18next';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';

const STEPS = [
  { key: 'give', icon: 'time-outline' },
  { key: 'spend', icon: 'swap-horizontal-outline' },
  { key: 'ask', icon: 'hand-left-outline' },
] as const;

/** A time bank explained in three lines. */
export const HowItWorks = () => {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <TileLabel label={t('auth.howItWorks.label')} />
      {STEPS.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <IconBox icon={icon} tone="accent" size={40} />
          <Stack gap="none" flex={1}>
            <Text variant="bodyStrong">{t(`auth.howItWorks.${key}.title`)}</Text>
            <Text variant="secondary" color="muted">
              {t(`auth.howItWorks.${key}.detail`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
};
