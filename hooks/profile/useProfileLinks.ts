import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useAttentionCounts } from '@/hooks/admin/useAttention';

interface ProfileLink {
  icon: IconName;
  label: string;
  description?: string;
  badgeCount?: number;
  href: Href;
}

export const useProfileLinks = () => {
  const { t } = useTranslation();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const { totalCount: attentionCount } = useAttentionCounts();

  const editLink: ProfileLink = {
    icon: 'create-outline',
    label: t('profile.edit.title'),
    href: '/profile/edit',
  };
  const adminLink: ProfileLink = {
    icon: 'shield-checkmark-outline',
    label: t('profile.menu.admin'),
    badgeCount: attentionCount,
    href: '/admin',
  };
  const memberLinks: ProfileLink[] = [
    {
      icon: 'people-outline',
      label: t('profile.members.title'),
      description: t('profile.menu.membersHint'),
      href: '/members',
    },
    {
      icon: 'document-text-outline',
      label: t('profile.statement.title'),
      description: t('profile.menu.statementHint'),
      href: '/profile/statement',
    },
  ];
  const settingsLinks: ProfileLink[] = [
    {
      icon: 'notifications-outline',
      label: t('profile.menu.notifications'),
      href: '/settings/notifications',
    },
    { icon: 'settings-outline', label: t('profile.menu.settings'), href: '/settings' },
  ];

  return {
    editLink,
    communityLinks: isAdmin ? [adminLink, ...memberLinks] : memberLinks,
    settingsLinks,
  };
};
