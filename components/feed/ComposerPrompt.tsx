import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';

interface ComposerPromptProps {
  composerParams?: Record<string, string>;
}

export const ComposerPrompt = ({ composerParams }: ComposerPromptProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();

  const buildHref = (params?: { pick: string }) => ({
    pathname: '/posts/new',
    params: { ...composerParams, ...params },
  });

  return (
    <Card>
      <Row gap="none" style={styles.row}>
        <Touchable href={buildHref()} style={styles.prompt}>
          <Avatar member={user} size={40} />
          <Text color="muted">{t('feed.prompt', { community: community.name })}</Text>
        </Touchable>
        <IconButton
          icon="image-outline"
          color="muted"
          label={t('media.add.image')}
          href={buildHref({ pick: 'image' })}
        />
        <IconButton
          icon="attach-outline"
          color="muted"
          label={t('media.add.document')}
          href={buildHref({ pick: 'document' })}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
  },
});
