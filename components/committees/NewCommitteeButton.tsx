import { committeeRoutes } from '@hourkin/domain/api/committees';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCommand } from '@/hooks/useCommand';
import { CommitteeNameSheet } from './CommitteeNameSheet';

/** Renders nothing unless the user is an admin. */
export const NewCommitteeButton = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const community = useCurrentCommunity();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createCommittee = useCommand(committeeRoutes.createCommittee);
  if (community.role !== 'admin') return null;

  return (
    <>
      <FloatingButton label={t('committees.create')} onPress={() => setIsSheetOpen(true)} />
      <CommitteeNameSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('committees.create')}
        submitLabel={t('committees.form.create')}
        onSubmit={async (body) => {
          const committee = await createCommittee({ params: { id: community.id }, body });
          router.push(`/committees/${committee.id}?view=members`);
        }}
      />
    </>
  );
};
