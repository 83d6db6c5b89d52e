import { act, fireEvent, screen } from '@testing-library/react-native';
import { CurrentCommunityContext, CurrentUserContext } from '@/contexts/AccountContext';
import { ToastProvider } from '@/contexts/ToastContext';

const COMMUNITY = {
  id: 'riverside',
  name: 'Riverside',
  currency: 'GBP',
  time_zone: 'Europe/London',
};

/** The contexts that the app's guards provide to a screen of a community. */
export const MemberProviders = ({
  userId = 'priya',
  communityId = COMMUNITY.id,
  role = 'member',
  children,
}) => (
  <CurrentUserContext value={{ id: userId }}>
    <CurrentCommunityContext value={{ ...COMMUNITY, id: communityId, role }}>
      <ToastProvider>{children}</ToastProvider>
    </CurrentCommunityContext>
  </CurrentUserContext>
);

export const pressButton = (name: string | RegExp) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
