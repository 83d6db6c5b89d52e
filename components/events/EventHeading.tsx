import type { CommunityEvent } from '@hourkin/domain/api/events';
import { isThisYear } from 'date-fns/isThisYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateBlock } from '@/components/ui/DateBlock';
import { Row } from '@/components/ui/Row';
import { RowBody } from '@/components/ui/RowBody';
import { Text } from '@/components/ui/Text';
import { formatDateBlock, formatDateTime, formatWeekdayTime } from '@/lib/format/dates';

interface EventHeadingProps {
  event: Pick<CommunityEvent, 'title' | 'starts_at' | 'status'>;
  /** Follows the time on the second line. */
  detail: string | null;
  /** Uses the smaller type and raised date block that suit a well. */
  isInset?: boolean;
  children?: ReactNode;
}

export const EventHeading = ({ event, detail, isInset = false, children }: EventHeadingProps) => {
  const { t } = useTranslation();
  const { title, starts_at: start, status } = event;
  const time = isThisYear(start) ? formatWeekdayTime(start) : formatDateTime(start);

  return (
    <Row gap="md" isWrapping>
      <DateBlock {...formatDateBlock(start)} background={isInset ? 'raised' : 'accentSoft'} />
      <RowBody>
        <Text
          variant={isInset ? 'secondaryStrong' : 'bodyStrong'}
          style={status === 'cancelled' && styles.cancelled}
        >
          {title}
        </Text>
        <Text variant={isInset ? 'caption' : 'secondary'} color="muted">
          {detail ? t('events.summary', { time, detail }) : time}
        </Text>
        {children}
      </RowBody>
    </Row>
  );
};

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
