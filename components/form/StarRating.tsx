import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';

interface StarRatingProps {
  /** From 0 to 5. An average is drawn to the nearest half star. */
  stars: number;
  size?: number;
}

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

const getStarIcon = (fill: number): IconName => {
  if (fill >= 0.75) return 'star';
  return fill >= 0.25 ? 'star-half' : 'star-outline';
};

export const StarRating = ({ stars, size = 16 }: StarRatingProps) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('form.star_rating', { stars })} style={styles.row}>
      {STAR_VALUES.map((star) => (
        <Icon key={star} name={getStarIcon(stars - star + 1)} size={size} color="accent" />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
