import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Tile } from '@/components/ui/Tile';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { useSelectLanguage } from '@/hooks/useSelectLanguage';
import { LANGUAGE_PREFERENCES, useLanguageStore } from '@/lib/stores/language';

export const LanguageTile = () => {
  const { t } = useTranslation();
  const preference = useLanguageStore((state) => state.preference);
  const selectLanguage = useSelectLanguage();
  const label = t('settings.language.label');
  return (
    <Tile label={label}>
      <SegmentedControl
        label={label}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: value === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[value],
        }))}
        value={preference}
        onChange={selectLanguage}
      />
    </Tile>
  );
};
