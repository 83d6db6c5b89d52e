import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

/** The props that Screen and ListScreen share. */
export interface ScreenFrameProps {
  title: string;
  /** A `tab` has the community switcher and the inbox; a `detail` has a Back button. */
  kind: 'tab' | 'detail';
  /** Shown above the title. A string is set as muted text. */
  eyebrow?: ReactNode;
  headerAction?: ReactNode;
  /** Pinned above the keyboard. On desktop it follows the content of a short Screen. */
  footer?: ReactNode;
  /** A FloatingButton. */
  floatingAction?: ReactNode;
  /** Floats over the content, centred under the header. */
  floatingNotice?: ReactNode;
  /** Mounted only while `useHasSideColumn` is true. */
  sideColumn?: ReactNode;
  backdrop?: ReactNode;
  /** Keeps the large title for screen readers only. */
  isTitleHidden?: boolean;
  isBackHidden?: boolean;
  /** Uses a dialog's width for the column, for short forms such as sign-in. */
  isNarrow?: boolean;
  /** Where Back leads when there is no history. Defaults to `/`. */
  fallbackHref?: Href;
  /** Replaces what the Back button does. */
  onBack?: () => void;
  onRefresh?: () => Promise<unknown>;
}
