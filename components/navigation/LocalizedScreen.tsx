import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface LocalizedScreenProps {
  route: { name: string };
  children: ReactElement;
}

/** Remounting a nested navigator would reset its history, so these remount their own screens. */
const NAVIGATOR_ROUTE_NAMES = ['(tabs)', 'admin'];

const LocalizedScreen = ({ route, children }: LocalizedScreenProps) => {
  const { i18n } = useTranslation();
  if (NAVIGATOR_ROUTE_NAMES.includes(route.name)) return children;
  return <Fragment key={i18n.language}>{children}</Fragment>;
};

/**
 * A navigator's `screenLayout` that remounts each screen when the locale changes. The React
 * Compiler memoises calls to lib/format by their arguments, which do not include the locale.
 */
export const renderLocalizedScreen = (props: LocalizedScreenProps) => (
  <LocalizedScreen {...props} />
);
