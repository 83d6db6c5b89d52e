import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/form/SearchInput';
import { ListScreen } from '@/components/navigation/ListScreen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useMemberSearch } from '@/hooks/members/useMembers';
import { AdminMemberRow } from './AdminMemberRow';

const FILTER_QUERIES = {
  active: { status: 'active' },
  admins: { status: 'active', role: 'admin' },
  removed: { status: 'removed' },
} as const;
type MemberFilter = keyof typeof FILTER_QUERIES;

export const AdminMembersScreen = () => {
  const { t } = useTranslation();
  const { name, member_count } = useCurrentCommunity();
  const [filter, setFilter] = useState<MemberFilter>('active');
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch(searchText, FILTER_QUERIES[filter]);
  const emptyKey = filter === 'removed' && searchText.trim() === '' ? 'noneRemoved' : 'noMatch';

  return (
    <ListScreen
      kind="detail"
      title={t('admin.members.title')}
      eyebrow={t('profile.members.count', { count: member_count, community: name })}
      fallbackHref="/admin"
      headerAction={
        <IconButton icon="person-add-outline" label={t('admin.invite.title')} href="/code" />
      }
      query={query}
      separator="divider"
      header={
        <>
          <SegmentedControl<MemberFilter>
            label={t('admin.members.filter')}
            options={[
              { value: 'active', label: t('admin.members.active') },
              { value: 'admins', label: t('admin.members.admins') },
              { value: 'removed', label: t('admin.members.removed') },
            ]}
            value={filter}
            onChange={setFilter}
          />
          <SearchInput
            label={t('profile.members.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      renderItem={({ item }) => <AdminMemberRow member={item} />}
      empty={{
        icon: 'people-outline',
        title: t(`admin.members.${emptyKey}.title`),
        message: t(`admin.members.${emptyKey}.message`),
      }}
    />
  );
};
