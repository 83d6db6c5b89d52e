import type { MembershipStatus } from '@hourkin/domain/api/communities';
import { memberRoutes } from '@hourkin/domain/api/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/form/SearchInput';
import { ListScreen } from '@/components/navigation/ListScreen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { AdminMemberRow } from './AdminMemberRow';

export const AdminMembersScreen = () => {
  const { t } = useTranslation();
  const { id, name, member_count } = useCurrentCommunity();
  const [status, setStatus] = useState<MembershipStatus>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(memberRoutes.listMembers, {
    params: { id },
    query: { status, search },
  });
  const emptyKey = search ? 'noMatch' : 'noneRemoved';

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
          <SegmentedControl<MembershipStatus>
            label={t('admin.members.statusFilter')}
            options={[
              { value: 'active', label: t('admin.members.active') },
              { value: 'removed', label: t('admin.members.removed') },
            ]}
            value={status}
            onChange={setStatus}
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
