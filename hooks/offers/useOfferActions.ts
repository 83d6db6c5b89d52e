import type { Offer } from '@hourkin/domain/api/offers';
import type { ClassViewer } from '@hourkin/domain/classRules';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';

export type OfferSheetName = 'menu' | 'attendance' | 'review' | 'leave' | 'cancel';

interface OfferAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
  /** The class waits for this action. */
  isDue?: boolean;
}

/** What the teacher or a participant can do now, in order of priority. */
export const useOfferActions = (
  offer: Offer,
  { role, isAllowed }: ClassViewer,
  openSheet: (name: OfferSheetName) => void,
): OfferAction[] => {
  const { t } = useTranslation();
  const router = useRouter();

  const actions: (OfferAction | false)[] = [
    isAllowed('hold') &&
      offer.participants.length > 0 && {
        icon: 'checkbox-outline',
        label: t(offer.held_at ? 'offers.actions.changeAttendance' : 'offers.actions.attendance'),
        isDue: !offer.held_at,
        onPress: () => openSheet('attendance'),
      },
    isAllowed('review') && {
      icon: 'star-outline',
      label: t('offers.actions.review'),
      isDue: true,
      onPress: () => openSheet('review'),
    },
    isAllowed('edit') && {
      icon: 'create-outline',
      label: t('offers.actions.edit'),
      onPress: () => router.push(`/offers/${offer.id}/edit`),
    },
    role === 'teacher' && {
      icon: 'repeat-outline',
      label: t('offers.actions.repeat'),
      onPress: () => router.push(`/offers/new?repeat=${offer.id}`),
    },
    isAllowed('leave') && {
      icon: 'exit-outline',
      label: t('offers.actions.leave'),
      onPress: () => openSheet('leave'),
    },
    isAllowed('cancel') && {
      icon: 'close-circle-outline',
      label: t('offers.actions.cancel'),
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  ];
  return actions.filter((action) => action !== false);
};
