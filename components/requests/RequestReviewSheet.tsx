import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { ReviewInputSchema } from '@hourkin/domain/api/reviews';
import { ConfirmedDurationSchema } from '@hourkin/domain/fields';
import { findReviewBy } from '@hourkin/domain/requestParties';
import { messageKey } from '@hourkin/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ConfirmedHoursField } from '@/components/reviews/ConfirmedHoursField';
import { ReviewFields } from '@/components/reviews/ReviewFields';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getCounterpartName } from '@/lib/format/requests';
import { BalanceEffect } from './BalanceEffect';

interface RequestReviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  request: HelpRequest;
  /** The request when the sheet opened, which provides the form's initial values. */
  snapshot: HelpRequest;
}

export const RequestReviewSheet = ({
  request,
  snapshot,
  ...sheetProps
}: RequestReviewSheetProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const sendReview = useCommand(requestRoutes.reviewRequest);

  const name = getCounterpartName(request, user.id);
  const isRequester = request.requester_id === user.id;
  const ownReview = findReviewBy(snapshot, user.id);
  const hasOtherReview = isRequester
    ? request.volunteer_has_reviewed
    : request.requester_has_reviewed;
  const loggedMinutes = request.actual_minutes ?? 0;
  const confirmationSchema = v.pipe(
    ConfirmedDurationSchema,
    v.maxValue(loggedMinutes, messageKey('hours_above_logged')),
  );

  // Ignores the revision of the close, so a retry after a lost reply keeps its idempotency key.
  const [revision, setRevision] = useState(request.revision);
  if (request.status === 'completed' && request.revision !== revision)
    setRevision(request.revision);

  const form = useSchemaForm({
    schema: v.object({
      ...ReviewInputSchema.entries,
      confirmed_minutes: v.nullable(confirmationSchema),
    }),
    defaultValues: {
      stars: ownReview?.stars ?? 0,
      comment: ownReview?.comment ?? '',
      confirmed_minutes: ownReview?.confirmed_minutes ?? snapshot.actual_minutes ?? 0,
      // Stored with the draft, so a correction is also detected when the draft is restored.
      acknowledged_minutes: snapshot.actual_minutes ?? 0,
    },
    draftName: `review.${request.id}`,
    toInput: (values) => (isRequester ? values : { ...values, confirmed_minutes: null }),
    onSubmit: async (body) => {
      const query = isRequester ? { expected_revision: revision } : {};
      const { status } = await sendReview({ params: { id: request.id }, query, body });
      sheetProps.onClose();
      if (status !== 'closed') showToast({ message: t('requests.review.sent'), tone: 'success' });
    },
  });

  const { confirmed_minutes, acknowledged_minutes } = form.values;
  const hasUnseenCorrection = isRequester && acknowledged_minutes !== loggedMinutes;
  const isEffectShown =
    isRequester &&
    !hasUnseenCorrection &&
    request.status === 'completed' &&
    v.is(confirmationSchema, confirmed_minutes);

  const acknowledgeCorrection = () => {
    form.setValue('acknowledged_minutes', loggedMinutes);
    form.setValue('confirmed_minutes', loggedMinutes);
  };

  const hours = formatHoursWithUnit(loggedMinutes);
  const footer = hasUnseenCorrection ? (
    <>
      <Callout
        title={t('requests.review.hoursChangedTitle', { name })}
        message={t('requests.review.hoursChanged', {
          previous: formatHoursWithUnit(acknowledged_minutes),
          hours,
        })}
      />
      <Button
        variant="secondary"
        label={t('requests.review.acknowledgeHours', { hours })}
        onPress={acknowledgeCorrection}
      />
    </>
  ) : (
    <SubmitButton
      form={form}
      label={t(ownReview ? 'requests.review.save' : 'requests.review.send')}
    />
  );

  return (
    <Sheet {...sheetProps} title={t('requests.review.title', { name })} footer={footer}>
      <Form form={form} style={styles.form}>
        <ReviewFields stars={form.getFieldProps('stars')} comment={form.getFieldProps('comment')}>
          {isRequester && (
            <ConfirmedHoursField
              {...form.getFieldProps('confirmed_minutes')}
              volunteerName={name}
              loggedMinutes={loggedMinutes}
            />
          )}
        </ReviewFields>
        {isEffectShown && (
          <BalanceEffect volunteerName={name} confirmedMinutes={confirmed_minutes} />
        )}
        <Text variant="caption" color="muted">
          {t(hasOtherReview ? 'requests.review.closing' : 'requests.review.blind')}
        </Text>
      </Form>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
