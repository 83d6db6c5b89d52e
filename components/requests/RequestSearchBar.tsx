import { SKILLS, type Skill } from '@hourkin/domain/skills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/form/SearchInput';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';

export type CategoryFilter = Skill | 'all';

interface RequestSearchBarProps {
  searchText: string;
  category: CategoryFilter;
  onSearchTextChange: (searchText: string) => void;
  onCategoryChange: (category: CategoryFilter) => void;
}

export const RequestSearchBar = ({
  searchText,
  category,
  onSearchTextChange,
  onCategoryChange,
}: RequestSearchBarProps) => {
  const { t } = useTranslation();
  const [areCategoriesShown, setAreCategoriesShown] = useState(category !== 'all');

  // Hiding the categories also clears the choice, so that no filter is active out of sight.
  const toggleCategories = () => {
    setAreCategoriesShown(!areCategoriesShown);
    onCategoryChange('all');
  };

  return (
    <>
      <Row>
        <Stack flex={1}>
          <SearchInput
            label={t('requests.search.label')}
            value={searchText}
            onChange={onSearchTextChange}
          />
        </Stack>
        <IconButton
          icon={areCategoriesShown ? 'options' : 'options-outline'}
          variant={areCategoriesShown ? 'primary' : 'secondary'}
          label={t(areCategoriesShown ? 'requests.search.removeFilter' : 'requests.search.filter')}
          onPress={toggleCategories}
        />
      </Row>
      {areCategoriesShown && (
        <FilterChips<CategoryFilter>
          label={t('requests.form.category')}
          options={[
            { value: 'all', label: t('requests.search.all') },
            ...SKILLS.map((skill) => ({ value: skill, label: t(`skills.${skill}`) })),
          ]}
          value={category}
          onChange={onCategoryChange}
        />
      )}
    </>
  );
};
