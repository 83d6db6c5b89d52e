import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProposalList } from '@/hooks/events/useEventList';
import { EventSummary } from './EventSummary';

export const ProposalsScreen = () => {
  const { t } = useTranslation();
  const query = useProposalList();

  return (
    <ListScreen
      kind="detail"
      title={t('events.proposals.title')}
      fallbackHref="/events"
      query={query}
      renderItem={({ item: proposal }) => (
        <Card href={`/events/${proposal.id}`}>
          <EventSummary
            event={proposal}
            trailing={
              <Row>
                <Avatar member={proposal.author} size={26} />
                <Text variant="secondary">{proposal.author.display_name}</Text>
              </Row>
            }
          />
        </Card>
      )}
      empty={{
        icon: 'bulb-outline',
        title: t('events.proposals.emptyTitle'),
        message: t('events.proposals.emptyMessage'),
      }}
    />
  );
};
