import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCurrentUser } from '@/contexts/AccountContext';
import { signOut } from '@/lib/auth/signOut';

export const SignOutSheet = (sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('auth.signOut.question')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      onConfirm={() => signOut(user.id)}
    />
  );
};
