import type { HelpRequest } from '@hourkin/domain/api/requests';
import { isReviewDue } from '@hourkin/domain/requestParties';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { MenuSheet, type MenuItem } from '@/components/sheet/MenuSheet';
import { useCurrentUser } from '@/contexts/AccountContext';
import { CONFIRMED_ACTIONS, type RequestSheetControls } from '@/hooks/requests/useRequestSheets';
import { CompleteSheet } from './CompleteSheet';
import { RequestReviewSheet } from './RequestReviewSheet';
import { TransitionSheet } from './TransitionSheet';

interface RequestSheetsProps {
  request: HelpRequest;
  controls: RequestSheetControls;
  menuItems: (MenuItem | false)[];
}

export const RequestSheets = ({ request, controls, menuItems }: RequestSheetsProps) => {
  const user = useCurrentUser();
  const { snapshot, openSheet, getSheetProps } = controls;
  const completeSheetProps = getSheetProps('complete');

  const handleLogged = (completedRequest: HelpRequest) => {
    if (isReviewDue(completedRequest, user.id)) openSheet('review');
    else completeSheetProps.onClose();
  };

  return (
    <>
      <MenuSheet {...getSheetProps('menu')} title={request.title} items={menuItems} />
      {CONFIRMED_ACTIONS.map((action) => (
        <TransitionSheet
          key={action}
          {...getSheetProps(action)}
          action={action}
          request={snapshot}
        />
      ))}
      <CompleteSheet {...completeSheetProps} request={snapshot} onLogged={handleLogged} />
      <RequestReviewSheet {...getSheetProps('review')} request={request} snapshot={snapshot} />
      <ReportSheet {...getSheetProps('report')} subjectType="request" subjectId={request.id} />
    </>
  );
};
