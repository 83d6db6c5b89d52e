import { Redirect } from 'expo-router';

const IndexRoute = () => <Redirect href="/feed" />;

export default IndexRoute;
