import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { hasThread, isReviewDue } from '@hourkin/domain/requestParties';
import { isActionAllowed, type RequestAction } from '@hourkin/domain/requestTransitions';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage, hasStatus } from '@/lib/api/errors';
import { getCounterpartName } from '@/lib/format/requests';
import { getRequestPostHref } from '@/lib/links';
import type { RequestSheetControls } from './useRequestSheets';
import { useRequestTransition } from './useRequestTransition';

const ACTION_ICONS = {
  accept: 'hand-right-outline',
  start: 'play-outline',
  complete: 'checkmark',
  confirmHours: 'star-outline',
  review: 'star-outline',
  editReview: 'star-outline',
  correctHours: 'time-outline',
  edit: 'create-outline',
  reschedule: 'calendar-outline',
  publish: 'people-outline',
  thank: 'heart-outline',
  askAgain: 'repeat-outline',
  decline: 'close-circle-outline',
  withdraw: 'exit-outline',
  unassign: 'person-remove-outline',
  cancel: 'close-circle-outline',
  message: 'chatbubble-outline',
  browse: 'list-outline',
  report: 'flag-outline',
} satisfies Record<string, IconName>;

/** The controls that the transition table allows the user. An action that it disallows is `false`. */
export const useRequestActions = (
  request: HelpRequest,
  openSheet: RequestSheetControls['openSheet'],
) => {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const sendTransition = useRequestTransition();

  const name = getCounterpartName(request, user.id);
  const isAllowed = (action: RequestAction) => isActionAllowed(request, action, user.id);
  const isRequester = request.requester_id === user.id;
  const isDue = isReviewDue(request, user.id);
  const isFinished = request.status === 'closed' || request.status === 'cancelled';

  const buildAction = (key: keyof typeof ACTION_ICONS, isShown: boolean, onPress: () => unknown) =>
    isShown && {
      icon: ACTION_ICONS[key],
      label: t(`requests.actions.${key}`, { name }),
      isDestructive: key === 'cancel',
      onPress,
    };

  // A conflict means that someone else acted first, which is not the user's mistake.
  const showTransitionError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), tone: hasStatus(error, 409) ? 'info' : 'error' });

  const acceptRequest = () =>
    sendTransition(requestRoutes.acceptRequest, request).then(
      () => showToast({ message: t('requests.actions.accepted', { name }), tone: 'success' }),
      showTransitionError,
    );
  const startRequest = () =>
    sendTransition(requestRoutes.startRequest, request).catch(showTransitionError);
  const openEditor = () => router.push(`/requests/${request.id}/edit`);

  const edit = buildAction('edit', isAllowed('edit'), openEditor);
  const reschedule = buildAction('reschedule', isAllowed('reschedule'), openEditor);
  const publish = buildAction('publish', isAllowed('publish'), () => openSheet('publish'));
  const decline = buildAction('decline', isAllowed('decline'), () => openSheet('decline'));
  const askAgain = buildAction('askAgain', isRequester && isFinished, () =>
    router.push(`/requests/new?copy=${request.id}`),
  );
  const editReview = buildAction('editReview', isAllowed('review') && !isDue, () =>
    openSheet('review'),
  );

  return {
    /** The step that waits on the user. */
    mainAction:
      buildAction('accept', isAllowed('accept'), acceptRequest) ||
      buildAction('complete', isAllowed('complete'), () => openSheet('complete')) ||
      buildAction(isRequester ? 'confirmHours' : 'review', isDue, () => openSheet('review')) ||
      buildAction('thank', isRequester && Boolean(request.credited_minutes), () =>
        router.push(getRequestPostHref(request.id)),
      ) ||
      (request.declined_at !== null && publish),
    /** Takes the main action's position while nothing waits on the user. */
    fallbackAction:
      edit ||
      reschedule ||
      editReview ||
      askAgain ||
      buildAction('browse', true, () => router.dismissTo('/requests?filter=open')),
    /** Shown beside the current step of the progress. */
    stepAction: buildAction('start', isAllowed('start'), startRequest) || decline,
    menuItems: [
      buildAction('message', hasThread(request, user.id), () =>
        router.push(`/requests/${request.id}/messages`),
      ),
      edit || reschedule,
      publish,
      buildAction('correctHours', isAllowed('correctHours'), () => openSheet('complete')),
      editReview,
      askAgain,
      decline,
      buildAction('withdraw', isAllowed('withdraw'), () => openSheet('withdraw')),
      buildAction('unassign', isAllowed('unassign'), () => openSheet('unassign')),
      buildAction('cancel', isAllowed('cancel'), () => openSheet('cancel')),
      buildAction('report', !isRequester, () => openSheet('report')),
    ],
  };
};
