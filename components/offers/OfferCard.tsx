import type { Offer } from '@hourkin/domain/api/offers';
import { formatShortHours } from '@hourkin/domain/hours';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DateBlock } from '@/components/ui/DateBlock';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Row } from '@/components/ui/Row';
import { RowBody } from '@/components/ui/RowBody';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/contexts/TextScaleContext';
import { formatDateBlock, formatDateTime, formatWeekdayTime } from '@/lib/format/dates';
import { formatSkillLevel } from '@/lib/format/skills';
import { getFormatLocale } from '@/lib/i18n';
import { OfferTags } from './OfferTags';

interface OfferCardProps {
  offer: Offer;
  now: Date;
}

/** In a narrower window, the cost would squeeze the title until its words break. */
const MIN_WIDTH_FOR_INLINE_COST = 360;

export const OfferCard = ({ offer, now }: OfferCardProps) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { textScale } = useTextScale();
  const isNarrow = width / textScale < MIN_WIDTH_FOR_INLINE_COST;
  const { starts_at, place, teacher } = offer;
  const time = isSameYear(starts_at, now)
    ? formatWeekdayTime(starts_at)
    : formatDateTime(starts_at);

  const cost = (
    <HoursFigure
      color={offer.status === 'cancelled' ? 'muted' : 'brand'}
      value={formatShortHours(offer.minutes, getFormatLocale())}
    />
  );

  return (
    <Card href={`/offers/${offer.id}`}>
      <Row gap="md" isWrapping>
        <DateBlock {...formatDateBlock(starts_at)} />
        <RowBody>
          <Row align="baseline">
            <Text variant="bodyStrong" style={styles.title}>
              {offer.title}
            </Text>
            {!isNarrow && cost}
          </Row>
          <Text variant="secondary" color="muted">
            {place ? t('offers.timeAndPlace', { time, place }) : time}
          </Text>
        </RowBody>
      </Row>
      <Row justify="space-between" isWrapping>
        <Row style={styles.shrinking}>
          <Avatar member={teacher} size={34} />
          <Stack gap="none" style={styles.shrinking}>
            <Text variant="secondary" numberOfLines={2}>
              {teacher.display_name}
            </Text>
            <Text variant="caption" color="muted">
              {formatSkillLevel(offer.teacher_level, offer.skill)}
            </Text>
          </Stack>
        </Row>
        <Row justify="space-between" style={isNarrow ? styles.fullWidth : styles.shrinking}>
          <Row gap="xs" isWrapping style={styles.shrinking}>
            <OfferTags offer={offer} now={now} />
          </Row>
          {isNarrow && cost}
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  fullWidth: { width: '100%' },
  shrinking: { flexShrink: 1 },
});
