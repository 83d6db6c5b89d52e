import { adminRoutes, type AttentionItem, type AttentionStatus } from '@hourkin/domain/api/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAttentionCounts } from '@/hooks/admin/useAttention';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { invalidateQueries } from '@/lib/api/queries';
import { AttentionSection } from './AttentionSection';
import { MissingReviewSheet } from './MissingReviewSheet';

export const AttentionScreen = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AttentionStatus>('open');
  const query = useAttentionCounts(status);
  const { openSheet, getSheetProps } = useActiveSheet<'review'>();
  // Kept here because the item's card unmounts, once it is resolved, before the sheet has closed.
  const [reviewItem, setReviewItem] = useState<AttentionItem>();

  const openReviewSheet = (item: AttentionItem) => {
    setReviewItem(item);
    openSheet('review');
  };

  const refreshSections = () => {
    invalidateQueries(adminRoutes.listAttentionItems.topics);
    return query.refetch();
  };

  return (
    <Screen
      kind="detail"
      title={t('admin.attention.title')}
      fallbackHref="/admin"
      gap="xxl"
      onRefresh={refreshSections}
    >
      <SegmentedControl<AttentionStatus>
        label={t('admin.attention.statusFilter')}
        options={[
          { value: 'open', label: t('admin.attention.open.label') },
          { value: 'dismissed', label: t('admin.attention.dismissed.label') },
        ]}
        value={status}
        onChange={setStatus}
      />
      <QueryView query={query}>
        {({ counts }) =>
          counts.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t(`admin.attention.${status}.emptyTitle`)}
              message={t(`admin.attention.${status}.emptyMessage`)}
            />
          ) : (
            counts.map(({ kind, count }) => (
              <AttentionSection
                key={kind}
                kind={kind}
                count={count}
                status={status}
                onEnterReview={openReviewSheet}
              />
            ))
          )
        }
      </QueryView>
      {reviewItem && (
        <MissingReviewSheet key={reviewItem.id} {...getSheetProps('review')} item={reviewItem} />
      )}
    </Screen>
  );
};
