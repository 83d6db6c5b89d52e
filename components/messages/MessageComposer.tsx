import type { ThreadRoutes } from '@hourkin/domain/api/messages';
import { useTranslation } from 'react-i18next';
import { InlineComposer } from '@/components/form/InlineComposer';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface MessageComposerProps {
  route: ThreadRoutes['sendMessage'];
  subjectId: string;
}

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
    <InlineComposer
      form={form}
      label={t('messages.label')}
      placeholder={t('messages.placeholder')}
      sendLabel={t('messages.send')}
    />
  );
};
