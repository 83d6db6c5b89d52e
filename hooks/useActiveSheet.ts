import { useState } from 'react';

/** Tracks which one of a screen's sheets is open. */
export const useActiveSheet = <Name extends string>() => {
  const [activeSheet, setActiveSheet] = useState<Name | null>(null);

  return {
    openSheet: (name: Name) => setActiveSheet(name),
    closeSheet: () => setActiveSheet(null),
    getSheetProps: (name: Name) => ({
      isOpen: activeSheet === name,
      // The sheet's action may already have opened another sheet, which must stay open.
      onClose: () => setActiveSheet((current) => (current === name ? null : current)),
    }),
  };
};
