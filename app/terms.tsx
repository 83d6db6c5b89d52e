import { LegalScreen } from '@/components/legal/LegalScreen';

const TermsRoute = () => <LegalScreen page="terms" />;

export default TermsRoute;
