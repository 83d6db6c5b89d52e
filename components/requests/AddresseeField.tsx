import { memberRoutes } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useField, type FieldProps } from '@/components/form/useField';
import { MemberPickerSheet } from '@/components/members/MemberPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconBox } from '@/components/ui/IconBox';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useQuery } from '@/hooks/useQuery';

/** `value` is the id of the one member to ask, or null to ask everyone. */
export const AddresseeField = ({ value, onChange, ...description }: FieldProps<string | null>) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();
  const field = useField(description);
  const { openSheet, getSheetProps } = useActiveSheet<'picker'>();
  const { data: member } = useQuery(
    memberRoutes.getMember,
    value ? { params: { id: community.id, user_id: value } } : null,
  );

  return (
    <FieldFrame field={field}>
      <RowGroup>
        {value ? (
          <ListRow
            leading={member ? <Avatar member={member} /> : <IconBox icon="person-outline" />}
            title={member?.display_name ?? t('requests.form.oneMember')}
            subtitle={t('requests.form.addresseeHint')}
            action={
              <IconButton
                icon="close"
                color="muted"
                label={t('requests.actions.publish')}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            leading={<IconBox icon="people-outline" />}
            title={t('requests.form.everyone')}
            action={
              <Button
                variant="secondary"
                isCompact
                label={t('requests.form.changeAudience')}
                aria-label={t('requests.form.changeAudienceLabel')}
                onPress={() => openSheet('picker')}
              />
            }
          />
        )}
      </RowGroup>
      <MemberPickerSheet
        {...getSheetProps('picker')}
        title={t('requests.form.chooseMember')}
        excludedIds={[user.id]}
        onSelect={(selectedMember) => onChange(selectedMember.id)}
      />
    </FieldFrame>
  );
};
