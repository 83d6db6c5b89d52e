import { adminRoutes, type AttentionItem } from '@hourkin/domain/api/admin';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ConfirmedHoursField } from '@/components/reviews/ConfirmedHoursField';
import { ReviewFields } from '@/components/reviews/ReviewFields';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format/names';

interface MissingReviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  item: AttentionItem;
}

export const MissingReviewSheet = ({ item, ...sheetProps }: MissingReviewSheetProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const { showToast } = useToast();
  const enterReview = useCommand(adminRoutes.enterMissingReview);
  const { subject_type, missing_reviewers: reviewers } = item;
  const isRequester = (userId: string) => subject_type === 'request' && userId === item.member.id;

  const form = useSchemaForm({
    schema: adminRoutes.enterMissingReview.body,
    defaultValues: {
      reviewer_id: reviewers[0]?.id ?? '',
      stars: 0,
      comment: '',
      confirmed_minutes: item.logged_minutes ?? 0,
    },
    toInput: (values) => ({
      ...values,
      subject_type,
      subject_id: item.id,
      confirmed_minutes: isRequester(values.reviewer_id) ? values.confirmed_minutes : null,
    }),
    shouldResetOnSuccess: true,
    onSubmit: async (body) => {
      await enterReview({ params: { id: community.id }, body });
      sheetProps.onClose();
      showToast({ message: t('admin.missingReview.saved'), tone: 'success' });
    },
  });

  const reviewer = reviewers.find(({ id }) => id === form.values.reviewer_id);
  const name = reviewer?.display_name ?? '';

  return (
    <Sheet
      {...sheetProps}
      title={t('admin.missingReview.title', { name })}
      footer={<SubmitButton form={form} label={t('admin.missingReview.save')} />}
    >
      <Text color="muted">{t('admin.missingReview.intro')}</Text>
      <Form form={form}>
        {reviewers.length > 1 && (
          <SelectField
            {...form.getFieldProps('reviewer_id')}
            label={t('admin.missingReview.reviewer')}
            options={reviewers.map(({ id, display_name }) => ({ value: id, label: display_name }))}
          />
        )}
        <ReviewFields stars={form.getFieldProps('stars')} comment={form.getFieldProps('comment')}>
          {isRequester(form.values.reviewer_id) && (
            <ConfirmedHoursField
              {...form.getFieldProps('confirmed_minutes')}
              volunteerName={getFirstName(item.other_member?.display_name ?? '')}
              loggedMinutes={item.logged_minutes ?? 0}
            />
          )}
        </ReviewFields>
      </Form>
      <Text variant="caption" color="muted">
        {t(`admin.missingReview.effect.${subject_type === 'class' ? 'class' : 'request'}`)}
      </Text>
    </Sheet>
  );
};
