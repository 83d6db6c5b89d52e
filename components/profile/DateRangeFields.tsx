import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { FilterChips } from '@/components/ui/FilterChips';
import { Row } from '@/components/ui/Row';
import { useTextScale } from '@/contexts/TextScaleContext';
import type { DateRangeState } from '@/hooks/profile/useDateRange';
import { RANGE_PRESETS, type RangePreset } from '@/lib/dateRangePresets';

interface DateRangeFieldsProps {
  state: DateRangeState;
}

const FIELD_WIDTH = 160;

export const DateRangeFields = ({ state }: DateRangeFieldsProps) => {
  const { values, errors, preset, changeValues, selectPreset } = state;
  const { t } = useTranslation();
  const { textScale } = useTextScale();
  return (
    <>
      <FilterChips<RangePreset | 'custom'>
        label={t('profile.range.label')}
        options={RANGE_PRESETS.map((value) => ({
          value,
          label: t(`profile.range.presets.${value}`),
        }))}
        value={preset ?? 'custom'}
        onChange={(value) => {
          if (value !== 'custom') selectPreset(value);
        }}
      />
      <Row gap="md" align="flex-start" isWrapping>
        {(['from', 'to'] as const).map((name) => (
          <View key={name} style={[styles.field, { flexBasis: FIELD_WIDTH * textScale }]}>
            <DateField
              label={t(`profile.range.${name}`)}
              value={values[name]}
              error={errors?.[name]}
              onChange={(value) => changeValues({ ...values, [name]: value })}
            />
          </View>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
