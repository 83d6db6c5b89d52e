import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { Button } from '@/components/ui/Button';
import { ProgressSteps } from '@/components/ui/ProgressSteps';
import { Tile } from '@/components/ui/Tile';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { listProgressSteps } from './progressSteps';

interface RequestProgressProps {
  request: HelpRequest;
  /** Shown as a button under the current step. */
  action: MenuItem | false;
}

export const RequestProgress = ({ request, action }: RequestProgressProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();

  return (
    <Tile label={t('requests.progress.label')} trailing={t(`requests.statuses.${request.status}`)}>
      <ProgressSteps
        steps={listProgressSteps(request, user.id, community.time_zone)}
        stepAction={
          action && (
            <Button
              variant="secondary"
              isCompact
              icon={action.icon}
              label={action.label}
              onPress={action.onPress}
            />
          )
        }
      />
    </Tile>
  );
};
