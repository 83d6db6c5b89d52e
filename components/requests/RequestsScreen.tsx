import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRequestList } from '@/hooks/requests/useRequestList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { RequestCard } from './RequestCard';
import { RequestSearchBar, type CategoryFilter } from './RequestSearchBar';
import { WaitingCallouts } from './WaitingCallouts';

export const REQUEST_TABS = ['open', 'mine', 'accepted'] as const;
type RequestTab = (typeof REQUEST_TABS)[number];

interface RequestsScreenProps {
  filter: RequestTab;
  onFilterChange: (filter: RequestTab) => void;
}

export const RequestsScreen = ({ filter, onFilterChange }: RequestsScreenProps) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const search = useDebouncedValue(searchText.trim());

  const isOpenTab = filter === 'open';
  const isSearching = isOpenTab && (searchText !== '' || search !== '' || category !== 'all');
  const query = useRequestList(
    isOpenTab
      ? { filter, search, category: category === 'all' ? undefined : category }
      : { filter },
  );

  const clearSearch = () => {
    setSearchText('');
    setCategory('all');
  };

  const emptyStates = {
    open: { icon: 'hand-right-outline' },
    mine: { icon: 'chatbubble-ellipses-outline' },
    accepted: {
      icon: 'heart-outline',
      action: { label: t('requests.empty.accepted.action'), onPress: () => onFilterChange('open') },
    },
    search: {
      icon: 'search-outline',
      action: { label: t('requests.search.clear'), onPress: clearSearch },
    },
  } satisfies Record<string, Pick<EmptyStateProps, 'icon' | 'action'>>;
  const emptyStateName = isSearching ? 'search' : filter;

  return (
    <ListScreen
      kind="tab"
      title={t('navigation.tabs.requests')}
      query={query}
      renderItem={({ item }) => <RequestCard request={item} />}
      header={
        <>
          <SegmentedControl
            label={t('requests.filters.label')}
            options={REQUEST_TABS.map((value) => ({
              value,
              label: t(`requests.filters.${value}`),
            }))}
            value={filter}
            onChange={onFilterChange}
          />
          <WaitingCallouts />
          {isOpenTab && (isSearching || query.data?.length !== 0) && (
            <RequestSearchBar
              searchText={searchText}
              category={category}
              onSearchTextChange={setSearchText}
              onCategoryChange={setCategory}
            />
          )}
        </>
      }
      empty={{
        ...emptyStates[emptyStateName],
        title: t(`requests.empty.${emptyStateName}.title`),
        message: t(`requests.empty.${emptyStateName}.message`),
      }}
      floatingAction={
        <FloatingButton label={t('requests.askForHelp')} href="/requests/new" isHiddenOnDesktop />
      }
    />
  );
};
