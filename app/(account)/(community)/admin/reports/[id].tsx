import { useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '@/components/admin/ReportScreen';

const ReportRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen reportId={id} />;
};

export default ReportRoute;
