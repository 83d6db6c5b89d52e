import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';

interface PostCommitteeFieldProps {
  committeeId: string | null;
  onChange: (committeeId: string | null) => void;
}

/** Renders nothing in a community without committees. */
export const PostCommitteeField = ({ committeeId, onChange }: PostCommitteeFieldProps) => {
  const { t } = useTranslation();
  const committees = useCommitteeList().data;
  if (!committees) return null;

  const options = committees.map(({ id, name }) => ({ value: id, label: name }));
  // A draft can outlive its committee, and its author must be able to clear that choice.
  if (committeeId && !committees.some(({ id }) => id === committeeId)) {
    options.push({ value: committeeId, label: t('feed.composer.unknownCommittee') });
  }
  if (options.length === 0) return null;

  return (
    <SelectField
      label={t('feed.composer.committee')}
      isOptional
      placeholder={t('feed.composer.noCommittee')}
      hint={committeeId ? t('feed.composer.committeeHint') : undefined}
      options={options}
      value={committeeId}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
};
