import { accountRoutes } from '@hourkin/domain/api/account';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { buildIdentityProof, getDefaultProofValues } from '@/lib/auth/identityProof';
import { deleteAccount } from '@/lib/auth/signOut';
import { DownloadDataRow } from './DownloadDataRow';
import { IdentityProofFields } from './IdentityProofFields';
import { SettingsFormScreen } from './SettingsFormScreen';

const CONSEQUENCES = ['erased', 'released', 'kept'] as const;

export const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const { openSheet, closeSheet, getSheetProps } = useActiveSheet<'confirm'>();
  const form = useSchemaForm({
    schema: accountRoutes.deleteAccount.body,
    defaultValues: getDefaultProofValues(user),
    toInput: buildIdentityProof,
    onSubmit: async (proof) => {
      await deleteAccount(user.id, proof);
      showToast({ message: t('settings.deletion.done'), tone: 'success' });
    },
  });

  return (
    <SettingsFormScreen title={t('settings.deletion.title')} intro={t('settings.deletion.intro')}>
      <Stack>
        {CONSEQUENCES.map((key) => (
          <Tile key={key} label={t(`settings.deletion.${key}.label`)}>
            <Text variant="secondary">{t(`settings.deletion.${key}.text`)}</Text>
          </Tile>
        ))}
        <RowGroup>
          <DownloadDataRow />
        </RowGroup>
      </Stack>
      <Button
        label={t('settings.deletion.title')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => openSheet('confirm')}
      />
      <Sheet
        {...getSheetProps('confirm')}
        title={t('settings.deletion.question')}
        footer={
          <>
            <SubmitButton
              form={form}
              label={t('settings.deletion.confirm')}
              variant="destructive"
            />
            <Button label={t('settings.deletion.cancel')} variant="ghost" onPress={closeSheet} />
          </>
        }
      >
        <Text color="muted">{t('settings.deletion.warning')}</Text>
        <Form form={form}>
          <IdentityProofFields
            method={form.getFieldProps('method')}
            password={form.getFieldProps('password')}
            code={form.getFieldProps('code')}
          />
        </Form>
      </Sheet>
    </SettingsFormScreen>
  );
};
