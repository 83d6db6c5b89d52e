import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TEXT_SIZES } from '@/constants/theme';
import { usePreferencesStore } from '@/lib/stores/preferences';

export const TextSizeControl = () => {
  const { t } = useTranslation();
  const { textSize, setTextSize } = usePreferencesStore();
  return (
    <SegmentedControl
      label={t('settings.textSize.label')}
      options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSize.${value}`) }))}
      value={textSize}
      onChange={setTextSize}
    />
  );
};
