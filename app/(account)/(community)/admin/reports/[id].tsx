import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ReportRoute = () => {
  const { ReportScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen reportId={id} />;
};

export default ReportRoute;
