import type { ThreadRoutes } from '@hourkin/domain/api/messages';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface MessageComposerProps {
  route: ThreadRoutes['sendMessage'];
  subjectId: string;
}

/** A textarea starts with two rows by default. On phones the prop would limit the height. */
const INITIAL_LINE_COUNT = Platform.OS === 'web' ? 1 : undefined;

export const MessageComposer = ({ route, subjectId }: MessageComposerProps) => {
  const { t } = useTranslation();
  const sendMessage = useCommand(route);
  const form = useSchemaForm({
    schema: route.body,
    defaultValues: { body: '' },
    draftName: `message.${subjectId}`,
    shouldResetOnSuccess: true,
    onSubmit: (body) => sendMessage({ params: { id: subjectId }, body }),
  });

  return (
    <>
      <FormError message={form.formError} />
      <Form form={form}>
        <TextField
          {...form.getFieldProps('body')}
          label={t('messages.label')}
          isLabelHidden
          placeholder={t('messages.placeholder')}
          multiline
          numberOfLines={INITIAL_LINE_COUNT}
          style={styles.input}
          trailing={
            <View style={styles.send}>
              <IconButton
                icon="arrow-up"
                variant="primary"
                label={t('messages.send')}
                isDisabled={form.isSubmitting || form.values.body.trim() === ''}
                onPress={form.submit}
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
