import { type Skill } from '@hourkin/domain/skills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/form/SearchInput';
import { ListScreen } from '@/components/navigation/ListScreen';
import { FilterChips } from '@/components/ui/FilterChips';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useMemberSearch } from '@/hooks/members/useMembers';
import { listSkillOptions } from '@/lib/format/skills';
import { MemberRow } from './MemberRow';

export const DirectoryScreen = () => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const [searchText, setSearchText] = useState('');
  const [skillFilter, setSkillFilter] = useState<Skill | 'all'>('all');
  const query = useMemberSearch(searchText, {
    skill: skillFilter === 'all' ? undefined : skillFilter,
  });

  const clearFilters = () => {
    setSearchText('');
    setSkillFilter('all');
  };

  return (
    <ListScreen
      kind="detail"
      title={t('profile.members.title')}
      eyebrow={t('profile.members.count', {
        count: community.member_count,
        community: community.name,
      })}
      fallbackHref="/profile"
      query={query}
      separator="divider"
      header={
        <>
          <SearchInput
            label={t('profile.members.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips<Skill | 'all'>
            label={t('profile.members.skillFilter')}
            options={[
              { value: 'all', label: t('profile.members.allSkills') },
              ...listSkillOptions(t),
            ]}
            value={skillFilter}
            onChange={setSkillFilter}
          />
        </>
      }
      renderItem={({ item }) => <MemberRow member={item} href={`/members/${item.id}`} />}
      empty={{
        icon: 'people-outline',
        title: t('profile.members.emptyTitle'),
        message: t('profile.members.emptyMessage'),
        action: { label: t('profile.members.showEveryone'), onPress: clearFilters },
      }}
    />
  );
};
