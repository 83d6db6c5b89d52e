import type { HelpRequest } from '@hourkin/domain/api/requests';
import { type Skill } from '@hourkin/domain/skills';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/form/SearchInput';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import { BalanceTile } from '@/components/profile/BalanceTile';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRequestList } from '@/hooks/requests/useRequestList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { listSkillOptions } from '@/lib/format/skills';
import { ExchangeGuideTile } from './ExchangeGuideTile';
import { RequestCard } from './RequestCard';
import { WaitingCallouts } from './WaitingCallouts';

export const REQUEST_TABS = ['open', 'mine', 'accepted'] as const;
type RequestTab = (typeof REQUEST_TABS)[number];
type CategoryFilter = Skill | 'all';

interface RequestsScreenProps {
  filter: RequestTab;
  onFilterChange: (filter: RequestTab) => void;
}

export const RequestsScreen = ({ filter, onFilterChange }: RequestsScreenProps) => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<HelpRequest>>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const search = useDebouncedValue(searchText.trim());

  const isSearching = isSearchOpen && filter === 'open';
  // Empty criteria are omitted, so that the unfiltered list has one URL and one cache entry.
  const criteria = {
    search: search || undefined,
    category: category === 'all' ? undefined : category,
  };
  const query = useRequestList({ filter, ...(isSearching && criteria) });
  // Keeps the accepted requests cached, because a volunteer may need an address while offline.
  useRequestList({ filter: 'accepted' });

  const openSearch = () => {
    setIsSearchOpen(true);
    onFilterChange('open');
    listRef.current?.scrollToTop();
  };

  const closeSearch = () => {
    setIsSearchOpen(false);
    setSearchText('');
    setCategory('all');
  };

  useHardwareBack(isSearching, closeSearch);

  const changeFilter = (nextFilter: RequestTab) => {
    closeSearch();
    onFilterChange(nextFilter);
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
      action: { label: t('requests.search.clear'), onPress: closeSearch },
    },
  } satisfies Record<string, Pick<EmptyStateProps, 'icon' | 'action'>>;
  const emptyStateName = isSearching ? 'search' : filter;

  return (
    <ListScreen
      kind="tab"
      title={t('navigation.tabs.requests')}
      ref={listRef}
      query={query}
      headerAction={
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={t(isSearching ? 'requests.search.close' : 'requests.search.label')}
          onPress={isSearching ? closeSearch : openSearch}
        />
      }
      sideColumn={
        <>
          <BalanceTile />
          <ExchangeGuideTile />
        </>
      }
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
            onChange={changeFilter}
          />
          {isSearching ? (
            <>
              <SearchInput
                autoFocus
                label={t('requests.search.label')}
                value={searchText}
                onChange={setSearchText}
              />
              <FilterChips<CategoryFilter>
                label={t('requests.form.category')}
                options={[
                  { value: 'all', label: t('requests.search.all') },
                  ...listSkillOptions(t),
                ]}
                value={category}
                onChange={setCategory}
              />
            </>
          ) : (
            <WaitingCallouts />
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
