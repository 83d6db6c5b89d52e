import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { Form } from './Form';
import { FormError } from './FormError';
import { TextField } from './TextField';

interface InlineComposerProps {
  form: SchemaForm<{ body: string }>;
  label: string;
  placeholder: string;
  sendLabel: string;
}

/** A textarea starts with two rows by default. On phones the prop would limit the height. */
const INITIAL_LINE_COUNT = Platform.OS === 'web' ? 1 : undefined;

/** A growing text box with a send button, for a screen's footer. */
export const InlineComposer = ({ form, sendLabel, ...fieldProps }: InlineComposerProps) => {
  const latestTextRef = useRef('');

  const handleChange = (text: string) => {
    latestTextRef.current = text;
    form.setValue('body', text);
  };

  const sendText = async () => {
    const sentText = form.values.body;
    latestTextRef.current = sentText;
    const isSent = await form.submitAsync();
    // A success resets the form, which also removes the text that was typed during the request.
    const unsentText = latestTextRef.current.replace(sentText, '').trimStart();
    if (isSent && unsentText !== '') form.setValue('body', unsentText);
  };

  return (
    <>
      <FormError message={form.formError} />
      <Form form={form}>
        <TextField
          {...form.getFieldProps('body')}
          {...fieldProps}
          onChange={handleChange}
          isLabelHidden
          multiline
          numberOfLines={INITIAL_LINE_COUNT}
          style={styles.input}
          trailing={
            <View style={styles.send}>
              <IconButton
                icon="arrow-up"
                variant="primary"
                label={sendLabel}
                isDisabled={form.isSubmitting || form.values.body.trim() === ''}
                onPress={sendText}
              />
            </View>
          }
        />
      </Form>
    </>
  );
};

const styles = StyleSheet.create({
  input: { alignSelf: 'center', minHeight: sizes.touchTarget, maxHeight: 140 },
  send: { alignSelf: 'flex-end', padding: spacing.xs },
});
