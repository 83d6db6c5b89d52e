import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchInput } from '@/components/form/SearchInput';
import type { SelectOption } from '@/components/form/SelectInput';
import { QueryView } from '@/components/navigation/QueryView';
import { Sheet } from '@/components/sheet/Sheet';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { QueryState } from '@/lib/api/queryState';
import { searchOptions } from './searchOptions';

interface OptionListProps {
  searchLabel: string;
  query: QueryState<SelectOption<string>[]>;
  value: string;
  onChange: (value: string) => void;
}

interface SearchableOptionRowProps extends OptionListProps {
  icon: IconName;
  label: string;
}

const MAX_VISIBLE_OPTIONS = 30;

const OptionList = ({ searchLabel, query, value, onChange }: OptionListProps) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = query.data && searchOptions(query.data, searchText, value);

  return (
    <Stack style={styles.list}>
      <SearchInput label={searchLabel} value={searchText} onChange={setSearchText} />
      <QueryView query={{ ...query, data: matches }}>
        {(options) => (
          <>
            <DividedList>
              {options.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
                <ListRow
                  key={option.value}
                  title={option.label}
                  isTitleStrong={option.value === value}
                  trailing={option.value === value && <Icon name="checkmark" color="brand" />}
                  onPress={() => onChange(option.value)}
                />
              ))}
            </DividedList>
            {options.length === 0 && <Text color="muted">{t('admin.details.noMatch')}</Text>}
            {options.length > MAX_VISIBLE_OPTIONS && (
              <Text color="muted">{t('admin.details.moreMatches')}</Text>
            )}
          </>
        )}
      </QueryView>
    </Stack>
  );
};

/** A settings row that picks one of several hundred options in a sheet. */
export const SearchableOptionRow = ({
  icon,
  label,
  onChange,
  ...listProps
}: SearchableOptionRowProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.query.data?.find(({ value }) => value === listProps.value);

  const handleChange = (value: string) => {
    onChange(value);
    setIsOpen(false);
  };

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        description={selectedOption?.label ?? listProps.value}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <OptionList {...listProps} onChange={handleChange} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // Keeps the search field in place while the number of matches changes.
  list: { minHeight: 420 },
});
