import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useState } from 'react';
import { useActiveSheet } from '@/hooks/useActiveSheet';

export const CONFIRMED_ACTIONS = ['publish', 'decline', 'unassign', 'withdraw', 'cancel'] as const;
export type ConfirmedAction = (typeof CONFIRMED_ACTIONS)[number];

type RequestSheetName = ConfirmedAction | 'menu' | 'complete' | 'review' | 'report';

/**
 * The sheets of a request's screen. `snapshot` is the request as it was when the sheet opened, so
 * a live update cannot change what the user is about to confirm.
 */
export const useRequestSheets = (request: HelpRequest) => {
  const { openSheet, getSheetProps } = useActiveSheet<RequestSheetName>();
  const [snapshot, setSnapshot] = useState(request);

  return {
    snapshot,
    getSheetProps,
    openSheet: (name: RequestSheetName) => {
      setSnapshot(request);
      openSheet(name);
    },
  };
};

export type RequestSheetControls = ReturnType<typeof useRequestSheets>;
