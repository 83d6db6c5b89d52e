import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/navigation/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useInvitationActions } from '@/hooks/communities/useInvitationActions';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { JoinCodeCard } from './JoinCodeCard';

interface CodeScreenProps {
  /** The screen is the last step of creating the community. */
  isNewCommunity: boolean;
}

export const CodeScreen = ({ isNewCommunity }: CodeScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const { name, join_code, join_url } = useCurrentCommunity();
  const actions = useInvitationActions();
  const { openSheet, getSheetProps } = useActiveSheet<'regenerate'>();
  const frame = {
    kind: 'detail',
    title: t('communities.code.title'),
    eyebrow: name,
  } as const;

  if (!join_code || !join_url) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="key-outline"
          title={t('communities.code.adminsOnly')}
          message={t('communities.code.askAdmin')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        isNewCommunity && (
          <Button label={t('communities.open')} onPress={() => router.dismissTo('/feed')} />
        )
      }
    >
      {isNewCommunity && (
        <Callout
          tone="success"
          title={t('communities.code.createdTitle')}
          message={t('communities.code.created')}
        />
      )}
      <JoinCodeCard code={join_code} url={join_url} />
      <Row gap="md" isWrapping>
        <Button
          label={t('communities.code.copy')}
          icon="copy-outline"
          variant="secondary"
          onPress={actions.copyCode}
          style={styles.action}
        />
        <Button
          label={t('communities.code.share')}
          icon="share-outline"
          variant={isNewCommunity ? 'secondary' : 'primary'}
          onPress={actions.shareInvitation}
          style={styles.action}
        />
      </Row>
      <RowGroup hint={t('communities.code.hint')}>
        <SettingsRow
          icon="print-outline"
          label={t('communities.code.print')}
          description={t('communities.code.printDetail')}
          onPress={actions.saveInvitationPdf}
        />
        <SettingsRow
          icon="refresh-outline"
          label={t('communities.code.regenerate')}
          description={t('communities.code.regenerateDetail')}
          onPress={() => openSheet('regenerate')}
        />
      </RowGroup>
      <ConfirmSheet
        {...getSheetProps('regenerate')}
        title={t('communities.code.regenerateQuestion')}
        message={t('communities.code.regenerateWarning')}
        confirmLabel={t('communities.code.regenerate')}
        isDestructive
        onConfirm={actions.regenerateCode}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '47%' },
});
