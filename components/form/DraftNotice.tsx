import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SchemaForm } from '@/hooks/useSchemaForm';

interface DraftNoticeProps {
  form: Pick<SchemaForm<unknown>, 'hasRestoredDraft' | 'reset'>;
}

/** Says that `form` was filled from a draft, and offers to discard the draft. */
export const DraftNotice = ({ form }: DraftNoticeProps) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!form.hasRestoredDraft) return null;

  return (
    <View>
      <Card variant="well">
        <Row justify="space-between">
          <Text variant="secondary">{t('form.draft.restored')}</Text>
          <Button
            variant="secondary"
            isCompact
            label={t('form.draft.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('form.draft.discard_title')}
        message={t('form.draft.discard_message')}
        confirmLabel={t('form.draft.discard')}
        isDestructive
        onConfirm={form.reset}
      />
    </View>
  );
};
