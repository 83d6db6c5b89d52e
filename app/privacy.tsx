import { LegalScreen } from '@/components/legal/LegalScreen';

const PrivacyRoute = () => <LegalScreen page="privacy" />;

export default PrivacyRoute;
