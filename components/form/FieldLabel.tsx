import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
}

export const FieldLabel = ({ label, isOptional }: FieldLabelProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Text variant="secondaryStrong">{label}</Text>
      {isOptional && (
        <Text variant="secondary" color="muted">
          {t('form.optional')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
