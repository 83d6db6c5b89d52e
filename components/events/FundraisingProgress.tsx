import type { CommunityEvent } from '@hourkin/domain/api/events';
import { getRaisedPercent } from '@hourkin/domain/money';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format/money';

export interface FundraisingProgressProps {
  event: Pick<CommunityEvent, 'raised_amount' | 'goal_amount' | 'currency'>;
  /** Sets the amount as a big figure above the bar. */
  isProminent?: boolean;
}

/** A longer amount would break across lines at 320 points. */
const HERO_MAX_LENGTH = 9;

export const FundraisingProgress = ({ event, isProminent = false }: FundraisingProgressProps) => {
  const { t } = useTranslation();
  const amount = formatMoney(event.raised_amount, event.currency);
  const goal = event.goal_amount === null ? null : formatMoney(event.goal_amount, event.currency);
  const prominentVariant = amount.length > HERO_MAX_LENGTH ? 'detailTitle' : 'heroSmall';

  const bar =
    event.goal_amount && goal ? (
      <ProgressBar
        progress={getRaisedPercent(event.raised_amount, event.goal_amount) / 100}
        label={t('events.fundraising.progress', { amount, goal })}
      />
    ) : null;

  return (
    <Stack gap="xs">
      {!isProminent && bar}
      <Row justify={isProminent ? 'flex-start' : 'space-between'} align="baseline" isWrapping>
        <Text variant={isProminent ? prominentVariant : 'captionStrong'}>
          {isProminent ? amount : t('events.fundraising.raised', { amount })}
        </Text>
        {goal ? (
          <Text variant={isProminent ? 'secondary' : 'caption'} color="muted">
            {t('events.fundraising.ofGoal', { goal })}
          </Text>
        ) : null}
      </Row>
      {isProminent && bar}
    </Stack>
  );
};
