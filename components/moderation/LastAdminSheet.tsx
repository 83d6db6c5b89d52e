import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { selectCommunity } from '@/lib/stores/session';

/** Shown instead of a confirmation when the only admin tries to leave or to step down. */
export const LastAdminSheet = (sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) => {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useCurrentCommunity();

  const openMembers = () => {
    selectCommunity(id);
    router.navigate('/admin/members');
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('moderation.lastAdmin.title')}
      message={t('moderation.lastAdmin.message')}
      confirmLabel={t('moderation.lastAdmin.confirm')}
      onConfirm={openMembers}
    />
  );
};
