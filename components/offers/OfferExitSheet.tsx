import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCommand } from '@/hooks/useCommand';

interface OfferExitSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  offer: Offer;
  action: 'leave' | 'cancel';
}

export const OfferExitSheet = ({ offer, action, ...sheetProps }: OfferExitSheetProps) => {
  const { t } = useTranslation();
  const sendAction = useCommand(offerRoutes[`${action}Offer`]);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`offers.confirm.${action}.title`)}
      message={t(`offers.confirm.${action}.message`)}
      confirmLabel={t(`offers.actions.${action}`)}
      cancelLabel={t(`offers.confirm.${action}.keep`)}
      isDestructive
      onConfirm={() => sendAction({ params: { id: offer.id } })}
    />
  );
};
