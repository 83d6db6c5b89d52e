import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { FormController } from '@/hooks/useSchemaForm';
import { FormError } from './FormError';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isDisabled'> {
  form: FormController;
}

/** Shows the form's general error above itself. It may be rendered outside of `Form`. */
export const SubmitButton = ({ form, ...buttonProps }: SubmitButtonProps) => (
  <View style={styles.container}>
    <FormError message={form.formError} />
    <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
