import { LegalScreen } from '@/components/legal/LegalScreen';

const AboutRoute = () => <LegalScreen page="about" />;

export default AboutRoute;
