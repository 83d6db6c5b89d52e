import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { getRequestCalendarEntry } from '@hourkin/domain/requestSchedule';
import { useTranslation } from 'react-i18next';
import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { Screen } from '@/components/navigation/Screen';
import { BalanceTile } from '@/components/profile/BalanceTile';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useRequestActions } from '@/hooks/requests/useRequestActions';
import { useRequestSheets } from '@/hooks/requests/useRequestSheets';
import { useHasSideColumn } from '@/hooks/useHasSideColumn';
import type { QueryState } from '@/lib/api/queryState';
import { PersonCard } from './PersonCard';
import { PrivateDetailsTile } from './PrivateDetailsTile';
import { RequestProgress } from './RequestProgress';
import { RequestReviews } from './RequestReviews';
import { RequestSheets } from './RequestSheets';
import { RequestSummary } from './RequestSummary';

interface RequestDetailScreenProps {
  request: HelpRequest;
  query: QueryState<HelpRequest>;
}

export const RequestDetailScreen = ({ request, query }: RequestDetailScreenProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasSideColumn = useHasSideColumn();
  const sheets = useRequestSheets(request);
  const { mainAction, fallbackAction, stepAction, menuItems } = useRequestActions(
    request,
    sheets.openSheet,
  );
  // One button serves every state, so that keyboard focus returns to it when a sheet closes.
  const footerAction = mainAction || fallbackAction;
  const calendarEntry = request.completed_at ? null : getRequestCalendarEntry(request, user.id);
  const { category, requester } = request;
  const helper = request.volunteer ?? request.addressee;
  // A volunteer on the way needs the address before anything else.
  const isHelping = request.status === 'accepted' && request.volunteer_id === user.id;
  const privateDetails = <PrivateDetailsTile request={request} />;

  const contactSection = (
    <>
      {requester.id !== user.id && <PersonCard request={request} member={requester} />}
      {helper && helper.id !== user.id && <PersonCard request={request} member={helper} />}
      {calendarEntry && (
        <AddToCalendarButton entry={calendarEntry} icsRoute={requestRoutes.getRequestIcs} />
      )}
    </>
  );

  return (
    <>
      <Screen
        kind="detail"
        title={request.title}
        eyebrow={<IconLabel icon={SKILL_ICONS[category]} label={t(`skills.${category}`)} />}
        fallbackHref="/requests"
        onRefresh={query.refetch}
        sideColumn={
          <>
            {contactSection}
            <BalanceTile />
          </>
        }
        headerAction={
          menuItems.some(Boolean) && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('requests.detail.menu')}
              onPress={() => sheets.openSheet('menu')}
            />
          )
        }
        footer={
          footerAction && (
            <Button
              variant={mainAction ? 'primary' : 'secondary'}
              label={footerAction.label}
              onPress={footerAction.onPress}
            />
          )
        }
      >
        <OfflineBanner query={query} />
        <RequestSummary request={request} />
        {isHelping && privateDetails}
        <RequestProgress request={request} action={stepAction} />
        {!hasSideColumn && contactSection}
        {!isHelping && privateDetails}
        <RequestReviews request={request} />
      </Screen>
      <RequestSheets request={request} controls={sheets} menuItems={menuItems} />
    </>
  );
};
