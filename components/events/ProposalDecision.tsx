import { eventRoutes } from '@hourkin/domain/api/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

interface ProposalDecisionProps {
  proposalId: string;
  onPublished: () => void;
  onDecline: () => void;
}

export const ProposalDecision = ({ proposalId, onPublished, onDecline }: ProposalDecisionProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const publishProposal = useCommand(eventRoutes.publishProposal);

  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        label={t('events.proposals.decline')}
        onPress={onDecline}
        style={styles.declineButton}
      />
      <Button
        label={t('events.form.submit.publish')}
        onPress={() =>
          publishProposal({ params: { id: proposalId } }).then(onPublished, showErrorToast)
        }
        style={styles.publishButton}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  declineButton: { flexGrow: 1 },
  publishButton: { flexGrow: 8 },
});
