import { eventRoutes, type RsvpAnswer } from '@hourkin/domain/api/events';
import { useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

/** Sends one answer at a time, so that answers cannot reach the server out of order. */
export const useRsvp = (eventId: string) => {
  const setRsvp = useCommand(eventRoutes.setRsvp);
  const showErrorToast = useErrorToast();
  const [pendingAnswer, setPendingAnswer] = useState<RsvpAnswer | null>(null);

  const sendAnswer = async (answer: RsvpAnswer): Promise<void> => {
    if (pendingAnswer) return;
    setPendingAnswer(answer);
    await setRsvp({ params: { id: eventId }, body: { answer } }).catch(showErrorToast);
    setPendingAnswer(null);
  };

  return { pendingAnswer, sendAnswer };
};
