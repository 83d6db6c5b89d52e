import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCurrentUser } from '@/contexts/AccountContext';
import type { ConfirmedAction } from '@/hooks/requests/useRequestSheets';
import { useRequestTransition } from '@/hooks/requests/useRequestTransition';
import { getCounterpartName } from '@/lib/format/requests';

interface TransitionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  action: ConfirmedAction;
  request: HelpRequest;
}

export const TransitionSheet = ({ action, request, ...sheetProps }: TransitionSheetProps) => {
  const { t } = useTranslation();
  const sendTransition = useRequestTransition();
  const name = getCounterpartName(request, useCurrentUser().id);
  const isCancellation = action === 'cancel';

  const getMessage = (): string => {
    if (!isCancellation || !request.volunteer) {
      return t(`requests.confirm.${action}.message`, { name });
    }
    const key = request.started_at ? 'startedMessage' : 'acceptedMessage';
    return t(`requests.confirm.cancel.${key}`, { name });
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`requests.confirm.${action}.title`, { name })}
      message={getMessage()}
      confirmLabel={t(`requests.actions.${action}`, { name })}
      cancelLabel={isCancellation ? t('requests.confirm.cancel.keep') : undefined}
      isDestructive={isCancellation || action === 'unassign'}
      onConfirm={() => sendTransition(requestRoutes[`${action}Request`], request)}
    />
  );
};
