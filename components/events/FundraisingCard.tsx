import type { CommunityEvent } from '@hourkin/domain/api/events';
import { getRaisedPercent } from '@hourkin/domain/money';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { useErrorToast } from '@/hooks/useErrorToast';
import { FundraisingProgress } from './FundraisingProgress';

interface FundraisingCardProps {
  event: CommunityEvent;
}

/** `https://example.org/give` → `example.org`. Unlike `new URL`, it cannot throw in a render. */
const getHost = (url: string): string => url.split(/[/?#]/)[2] ?? url;

export const FundraisingCard = ({ event }: FundraisingCardProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { goal_amount: goal, raised_amount: raised, donation_url: donationUrl } = event;
  const percent = goal === null ? null : getRaisedPercent(raised, goal);

  return (
    <InkCard>
      <Stack gap="xs">
        <Row justify="space-between" isWrapping>
          <TileLabel label={t('events.fundraising.title')} />
          {percent !== null && (
            <Text variant="captionStrong" color="accentText">
              {percent >= 100
                ? t('events.fundraising.goalReached')
                : t('events.fundraising.percent', { percent })}
            </Text>
          )}
        </Row>
        <FundraisingProgress event={event} isProminent />
      </Stack>
      {donationUrl !== null && event.status !== 'cancelled' && (
        <Stack gap="sm">
          <Button
            isCompact
            icon="heart-outline"
            label={t('events.fundraising.give')}
            onPress={() => Linking.openURL(donationUrl).catch(showErrorToast)}
          />
          <Text variant="caption" color="muted" align="center">
            {t('events.fundraising.giveHint', { host: getHost(donationUrl) })}
          </Text>
        </Stack>
      )}
    </InkCard>
  );
};
