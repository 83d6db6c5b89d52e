import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatMoney, parseMoneyInput } from '@/lib/format/money';

interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Shows how the typed text was read, and replaces a general `error` with its cause. */
export const MoneyField = ({ currency, error, ...fieldProps }: MoneyFieldProps) => {
  const { t } = useTranslation();
  const { amount, error: parseError } = parseMoneyInput(fieldProps.value, currency);

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      autoComplete="off"
      error={error && parseError ? t(`events.money.${parseError}`, { currency }) : error}
      trailing={
        <Text variant="secondaryStrong" color="muted" style={styles.parsedAmount}>
          {amount ? formatMoney(Number(amount), currency) : currency}
        </Text>
      }
    />
  );
};

const styles = StyleSheet.create({
  parsedAmount: { alignSelf: 'center', maxWidth: '50%', paddingEnd: spacing.md },
});
