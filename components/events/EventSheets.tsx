import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { getEventPostHref } from '@/lib/links';
import { DeclineProposalSheet } from './DeclineProposalSheet';

export type EventSheetName = 'cancel' | 'withdraw' | 'decline' | 'announce';

interface EventSheetsProps {
  event: CommunityEvent;
  getSheetProps: (name: EventSheetName) => Pick<SheetProps, 'isOpen' | 'onClose'>;
}

export const EventSheets = ({ event, getSheetProps }: EventSheetsProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const cancelEvent = useCommand(eventRoutes.cancelEvent);
  const withdrawProposal = useCommand(eventRoutes.withdrawProposal);
  const params = { id: event.id };

  return (
    <>
      <ConfirmSheet
        {...getSheetProps('cancel')}
        title={t('events.detail.cancelTitle')}
        message={t('events.detail.cancelMessage')}
        confirmLabel={t('events.detail.cancel')}
        cancelLabel={t('events.detail.keep')}
        isDestructive
        onConfirm={() => cancelEvent({ params })}
      />
      <ConfirmSheet
        {...getSheetProps('withdraw')}
        title={t('events.proposals.withdrawTitle')}
        message={t('events.proposals.withdrawMessage')}
        confirmLabel={t('events.proposals.withdraw')}
        cancelLabel={t('events.detail.keep')}
        isDestructive
        onConfirm={() => withdrawProposal({ params })}
      />
      <DeclineProposalSheet {...getSheetProps('decline')} proposal={event} />
      <ConfirmSheet
        {...getSheetProps('announce')}
        title={t('events.announce.title')}
        message={t('events.announce.message')}
        confirmLabel={t('events.announce.confirm')}
        onConfirm={() => router.push(getEventPostHref(event.id))}
      />
    </>
  );
};
