import { createContext, use, type ReactNode } from 'react';

interface TabHeaderSlots {
  communitySwitcher?: ReactNode;
  inboxButton?: ReactNode;
}

interface TabHeaderProviderProps extends TabHeaderSlots {
  children: ReactNode;
}

const TabHeaderContext = createContext<TabHeaderSlots>({});

/** Supplies the feature components that every tab's header shows. */
export const TabHeaderProvider = ({
  communitySwitcher,
  inboxButton,
  children,
}: TabHeaderProviderProps) => (
  <TabHeaderContext value={{ communitySwitcher, inboxButton }}>{children}</TabHeaderContext>
);

export const useTabHeaderSlots = (): TabHeaderSlots => use(TabHeaderContext);
