import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentCommunity } from '@/contexts/AccountContext';

interface AdminGuardProps {
  children: ReactNode;
}

export const AdminGuard = ({ children }: AdminGuardProps) => {
  const { t } = useTranslation();
  const { name, role } = useCurrentCommunity();
  if (role === 'admin') return children;

  return (
    <Screen kind="detail" title={t('admin.title')} fallbackHref="/profile">
      <EmptyState
        icon="shield-outline"
        title={t('admin.guard.title')}
        message={t('admin.guard.message', { name })}
        action={{ label: t('admin.guard.action'), href: '/members' }}
      />
    </Screen>
  );
};
