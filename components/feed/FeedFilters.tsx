import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/ui/FilterChips';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import type { PostFilter } from '@/hooks/feed/usePostLists';

interface FeedFiltersProps {
  filter: PostFilter;
  onChange: (filter: PostFilter) => void;
}

const FIXED_VALUES = ['all', 'achievement', 'event'] as const;

const parseFilter = (value: string): PostFilter => {
  if (value === 'all') return {};
  return value === 'achievement' || value === 'event' ? { type: value } : { committee_id: value };
};

export const FeedFilters = ({ filter, onChange }: FeedFiltersProps) => {
  const { t } = useTranslation();
  const committees = useCommitteeList().data ?? [];

  return (
    <FilterChips<string>
      label={t('feed.filters.label')}
      options={[
        ...FIXED_VALUES.map((value) => ({ value, label: t(`feed.filters.${value}`) })),
        ...committees.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filter.committee_id ?? filter.type ?? 'all'}
      onChange={(value) => onChange(parseFilter(value))}
    />
  );
};
