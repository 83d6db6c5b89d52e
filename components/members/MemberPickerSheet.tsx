import type { MemberProfile } from '@hourkin/domain/api/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchInput } from '@/components/form/SearchInput';
import { QueryView } from '@/components/navigation/QueryView';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { DividedList } from '@/components/ui/DividedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Stack';
import { useMemberSearch } from '@/hooks/members/useMembers';
import { MemberRow } from './MemberRow';

interface MemberChoicesProps {
  onSelect: (member: MemberProfile) => unknown;
  /** User ids that are left out of the list. */
  excludedIds?: readonly string[];
}

type MemberPickerSheetProps = MemberChoicesProps & Omit<SheetProps, 'footer' | 'children'>;

const MemberChoices = ({ onSelect, excludedIds = [] }: MemberChoicesProps) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch(searchText);
  const choices = query.data?.filter((member) => !excludedIds.includes(member.id));

  return (
    <Stack style={styles.choices}>
      <SearchInput
        label={t('profile.members.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={{ ...query, data: choices }}>
        {(members) => (
          <DividedList>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onSelect(member)} />
            ))}
          </DividedList>
        )}
      </QueryView>
      {query.hasNextPage && <ShowMoreButton query={query} />}
      {choices?.length === 0 && !query.hasNextPage && (
        <EmptyState
          icon="people-outline"
          title={t('profile.members.emptyTitle')}
          message={t('profile.members.emptyMessage')}
        />
      )}
    </Stack>
  );
};

/** A searchable list of active members. Choosing one closes the sheet, then calls `onSelect`. */
export const MemberPickerSheet = ({
  onSelect,
  excludedIds,
  ...sheetProps
}: MemberPickerSheetProps) => (
  <Sheet {...sheetProps}>
    <MemberChoices
      excludedIds={excludedIds}
      onSelect={(member) => {
        sheetProps.onClose();
        onSelect(member);
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  // Limits how far the search box moves while the results change.
  choices: { minHeight: 420 },
});
