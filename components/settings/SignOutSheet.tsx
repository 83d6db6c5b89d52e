import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { Callout } from '@/components/ui/Callout';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useQueuedPosts } from '@/hooks/feed/useQueuedPosts';
import { signOut } from '@/lib/auth/signOut';

export const SignOutSheet = (sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unsentCount = useQueuedPosts().length;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('auth.signOut.question')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive={unsentCount > 0}
      onConfirm={() => signOut(user.id)}
    >
      {unsentCount > 0 && (
        <Callout message={t('auth.signOut.unsentPosts', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
};
