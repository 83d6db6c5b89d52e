import { Redirect } from 'expo-router';
import { useHasSession } from '@/lib/stores/session';

const IndexRoute = () => <Redirect href={useHasSession() ? '/feed' : '/sign-in'} />;

export default IndexRoute;
