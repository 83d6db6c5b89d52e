import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, sizes } from '@/constants/theme';
import { FieldFrame } from './FieldFrame';
import { Selectable } from './Selectable';
import { STAR_VALUES } from './StarRating';
import { useField, type FieldProps } from './useField';

/** A `value` of 0 or null means that no star is chosen. */
export const StarsField = ({
  value,
  onChange,
  ...description
}: FieldProps<number | null, number>) => {
  const { t } = useTranslation();
  const field = useField(description);
  const chosenStar = STAR_VALUES.find((star) => star === value);

  return (
    <FieldFrame field={field}>
      <View>
        <View role="radiogroup" {...field.ariaProps} style={styles.stars}>
          {STAR_VALUES.map((star) => {
            const isFilled = star <= (value ?? 0);
            return (
              <Selectable
                key={star}
                role="radio"
                groupName={field.id}
                label={t('form.star_count', { count: star })}
                isChecked={star === value}
                onPress={() => onChange(star)}
                style={styles.star}
              >
                <Icon
                  name={isFilled ? 'star' : 'star-outline'}
                  size={40}
                  isFixedSize
                  color={isFilled ? 'accent' : 'edge'}
                />
              </Selectable>
            );
          })}
        </View>
        <Text variant="secondary" color="muted" align="center">
          {chosenStar ? t(`form.star_word_${chosenStar}`) : t('form.stars_prompt')}
        </Text>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
