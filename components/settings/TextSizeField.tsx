import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TEXT_SIZES } from '@/constants/theme';
import { usePreferencesStore } from '@/lib/stores/preferences';

interface TextSizeFieldProps {
  isLabelHidden?: boolean;
}

export const TextSizeField = ({ isLabelHidden }: TextSizeFieldProps) => {
  const { t } = useTranslation();
  const { textSize, setTextSize } = usePreferencesStore();
  return (
    <ChoiceField
      name="textSize"
      label={t('settings.textSize.label')}
      isLabelHidden={isLabelHidden}
      options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSize.${value}`) }))}
      value={textSize}
      onChange={setTextSize}
    />
  );
};
