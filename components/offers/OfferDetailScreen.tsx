import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { getClassCalendarEntry } from '@hourkin/domain/classCalendar';
import { getClassEnd, getClassViewer, isScheduled } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { ReportableReview } from '@/components/members/ReportableReview';
import { Screen } from '@/components/navigation/Screen';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useOfferActions, type OfferSheetName } from '@/hooks/offers/useOfferActions';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { QueryState } from '@/lib/api/queryState';
import { formatDateTimeRange } from '@/lib/format/dates';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { AttendanceSheet } from './AttendanceSheet';
import { ClassReviewSheet } from './ClassReviewSheet';
import { JoinButton } from './JoinButton';
import { OfferExitSheet } from './OfferExitSheet';
import { OfferStatus } from './OfferStatus';
import { SeatsTile } from './SeatsTile';
import { TeacherCard } from './TeacherCard';

interface OfferDetailScreenProps {
  offer: Offer;
  query: QueryState<Offer>;
}

export const OfferDetailScreen = ({ offer, query }: OfferDetailScreenProps) => {
  const { t } = useTranslation();
  const viewer = getClassViewer(offer, useCurrentUser().id, useCurrentTime());
  const { openSheet, getSheetProps } = useActiveSheet<OfferSheetName>();
  const actions = useOfferActions(offer, viewer, openSheet);
  const [mainAction] = actions;
  const hours = formatShortHoursWithUnit(offer.minutes);

  const renderFooter = () => {
    if (viewer.role === 'member' && isScheduled(offer)) return <JoinButton offer={offer} />;
    if (!mainAction) return null;
    const { isDue, label, onPress } = mainAction;
    return <Button variant={isDue ? 'primary' : 'secondary'} label={label} onPress={onPress} />;
  };

  return (
    <>
      <Screen
        kind="detail"
        title={offer.title}
        eyebrow={<IconLabel icon={SKILL_ICONS[offer.skill]} label={t(`skills.${offer.skill}`)} />}
        fallbackHref="/offers"
        onRefresh={query.refetch}
        footer={renderFooter()}
        headerAction={
          actions.length > 1 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('offers.detail.menu')}
              onPress={() => openSheet('menu')}
            />
          )
        }
      >
        <OfflineBanner query={query} />
        <Row isWrapping>
          <Chip
            icon="calendar-outline"
            label={formatDateTimeRange(offer.starts_at, getClassEnd(offer))}
          />
          <Chip icon="time-outline" label={t('offers.detail.cost', { hours })} />
          {offer.place ? <Chip icon="location-outline" label={offer.place} /> : null}
        </Row>
        {offer.description ? <Text selectable>{offer.description}</Text> : null}
        <OfferStatus offer={offer} viewer={viewer} />
        {viewer.role !== 'member' && !viewer.hasClassStarted && (
          <AddToCalendarButton
            isCompact
            entry={getClassCalendarEntry(offer)}
            icsRoute={offerRoutes.getOfferIcs}
          />
        )}
        <TeacherCard offer={offer} viewer={viewer} />
        {offer.status !== 'cancelled' && <SeatsTile offer={offer} />}
        {offer.reviews.map((review) => (
          <ReportableReview key={review.id} review={review} />
        ))}
      </Screen>
      <MenuSheet {...getSheetProps('menu')} title={offer.title} items={actions} />
      <AttendanceSheet {...getSheetProps('attendance')} offer={offer} />
      <ClassReviewSheet {...getSheetProps('review')} offer={offer} />
      <OfferExitSheet {...getSheetProps('leave')} offer={offer} action="leave" />
      <OfferExitSheet {...getSheetProps('cancel')} offer={offer} action="cancel" />
    </>
  );
};
