import { createContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/constants/theme';
import type { FormController } from '@/hooks/useSchemaForm';
import { FormElement } from './FormElement';

interface FormProps {
  form: FormController;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const FormContext = createContext<FormController | null>(null);

/** Stacks the fields of `form` and connects them for focus order and the return key. */
export const Form = ({ form, children, style }: FormProps) => (
  <FormContext value={form}>
    <FormElement onSubmit={form.submit}>
      <View style={[styles.fields, style]}>{children}</View>
    </FormElement>
  </FormContext>
);

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
