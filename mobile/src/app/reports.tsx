import { requireUser } from '@/components/account/requireUser';
import { ReportsScreen } from '@/screens/ReportsScreen';

export default requireUser(ReportsScreen);
