import { adminRoutes, type AttentionItem, type AttentionStatus } from '@hourkin/domain/api/admin';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { ATTENTION_ICONS } from './attentionIcons';
import { getResolutionLink, getAttentionHref } from './attentionLinks';
import { formatAttentionDetail, formatAttentionTitle } from './attentionText';

export interface AttentionCardProps {
  item: AttentionItem;
  status: AttentionStatus;
  onEnterReview: (item: AttentionItem) => void;
}

export const AttentionCard = ({ item, status, onEnterReview }: AttentionCardProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const updateItem = useCommand(adminRoutes.updateAttentionItem);
  const title = formatAttentionTitle(item);
  const resolutionLink = getResolutionLink(item);
  const isMissingReview = item.kind === 'review_missing';

  const toggleStatus = async () => {
    await updateItem({
      params: { id: community.id, subject_id: item.id },
      body: { kind: item.kind, status: status === 'open' ? 'dismissed' : 'open' },
    });
    showToast({ message: t(`admin.attention.${status}.toggled`) });
  };

  const actions = (
    <Row isWrapping>
      {resolutionLink && <Button {...resolutionLink} variant="secondary" isCompact />}
      {isMissingReview && !item.is_party && (
        <Button
          label={t('admin.attention.actions.enterReview')}
          variant="secondary"
          isCompact
          onPress={() => onEnterReview(item)}
        />
      )}
      {item.kind !== 'report' && (
        <Button
          label={t(`admin.attention.${status}.toggle`)}
          aria-label={t(`admin.attention.${status}.toggleLabel`, { title })}
          variant="ghost"
          isCompact
          onPress={() => toggleStatus().catch(showErrorToast)}
        />
      )}
    </Row>
  );

  return (
    <Card href={getAttentionHref(item)} footer={actions}>
      <Row gap="md" align="flex-start">
        <IconBox icon={ATTENTION_ICONS[item.kind]} tone="accent" />
        <Stack gap="xs" flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="muted">
            {formatAttentionDetail(item)}
          </Text>
          {isMissingReview && item.is_party && (
            <Text variant="caption" color="accentText">
              {t('admin.attention.ownExchange')}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
};
