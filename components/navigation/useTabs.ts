import { useTranslation } from 'react-i18next';
import { useWaitingRequests } from '@/hooks/requests/useWaitingRequests';
import { TABS } from './tabs';

/** The tabs with their labels. The Requests tab counts the requests where it is the user's turn. */
export const useTabs = () => {
  const { t } = useTranslation();
  const waitingCount = useWaitingRequests().reduce((sum, group) => sum + group.count, 0);

  return TABS.map((tab) => {
    const label = t(`navigation.tabs.${tab.name}`);
    const count = tab.name === 'requests' ? waitingCount : 0;
    const accessibleName = count > 0 ? t('navigation.tabWithCount', { label, count }) : label;
    return { ...tab, label, accessibleName, badgeCount: count };
  });
};
