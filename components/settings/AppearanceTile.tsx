import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { THEME_PREFERENCES, usePreferencesStore } from '@/lib/stores/preferences';
import { TextSizeControl } from './TextSizeControl';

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
      <Text variant="secondaryStrong">{t('settings.textSize.label')}</Text>
      <TextSizeControl />
    </Tile>
  );
};
