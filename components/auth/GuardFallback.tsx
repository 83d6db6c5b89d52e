import { SplashView } from '@/components/brand/SplashView';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { Screen } from '@/components/navigation/Screen';
import type { QueryState } from '@/lib/api/queryState';

interface GuardFallbackProps {
  query: QueryState<unknown>;
}

/** Fills the window while a guard loads the user or the community, or shows why it could not. */
export const GuardFallback = ({ query }: GuardFallbackProps) => {
  if (!query.errorMessage) return <SplashView />;
  return (
    <Screen title={query.errorMessage} kind="detail" isTitleHidden isBackHidden>
      <QueryFallback query={query} />
    </Screen>
  );
};
