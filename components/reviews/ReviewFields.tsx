import { COMMENT_MAX_LENGTH } from '@hourkin/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StarsField } from '@/components/form/StarsField';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';

interface ReviewFieldsProps {
  /** The result of `form.getFieldProps('stars')`. */
  stars: Omit<FieldProps<number | null, number>, 'label'>;
  /** The result of `form.getFieldProps('comment')`. */
  comment: Omit<FieldProps<string>, 'label'>;
  /** Shown between the two, such as a ConfirmedHoursField. */
  children?: ReactNode;
}

export const ReviewFields = ({ stars, comment, children }: ReviewFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <StarsField {...stars} label={t('requests.review.stars')} isLabelHidden />
      {children}
      <TextField
        {...comment}
        label={t('requests.review.comment')}
        isOptional
        multiline
        maxLength={COMMENT_MAX_LENGTH}
      />
    </>
  );
};
