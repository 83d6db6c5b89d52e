import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useProposalList } from '@/hooks/events/useEventList';

/** Points an admin to the proposals that wait, and a member to their own. */
export const ProposalsCallout = () => {
  const { t } = useTranslation();
  const { role } = useCurrentCommunity();
  const proposals = useProposalList().data ?? [];
  const [firstProposal] = proposals;
  if (!firstProposal) return null;

  const count = proposals.length;
  return (
    <Callout
      icon="bulb-outline"
      href={count === 1 ? `/events/${firstProposal.id}` : '/events/proposals'}
      title={t(`events.proposals.callout.${role}.title`, { count })}
      message={t(`events.proposals.callout.${role}.message`, { count })}
    />
  );
};
