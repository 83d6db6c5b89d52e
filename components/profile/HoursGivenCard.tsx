import { useTranslation } from 'react-i18next';
import { InkCard } from '@/components/brand/InkCard';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { formatHoursNumber } from '@/lib/format/hours';

interface HoursGivenCardProps {
  minutes: number;
  caption: string;
}

export const HoursGivenCard = ({ minutes, caption }: HoursGivenCardProps) => {
  const { t } = useTranslation();
  return (
    <InkCard>
      <Stack gap="xs">
        <TileLabel label={t('profile.hoursGiven')} />
        <HoursFigure variant="heroSmall" value={formatHoursNumber(minutes)} />
        <Text variant="secondary" color="muted">
          {caption}
        </Text>
      </Stack>
    </InkCard>
  );
};
