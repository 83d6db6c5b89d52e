import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Tile } from '@/components/ui/Tile';
import { THEME_PREFERENCES, usePreferencesStore } from '@/lib/stores/preferences';
import { TextSizeField } from './TextSizeField';

export const AppearanceTile = () => {
  const { t } = useTranslation();
  const { theme, setTheme } = usePreferencesStore();
  const label = t('settings.appearance.label');
  return (
    <Tile label={label}>
      <SegmentedControl
        label={label}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={theme}
        onChange={setTheme}
      />
      <TextSizeField />
    </Tile>
  );
};
