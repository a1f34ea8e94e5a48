import { requireUser } from '@/components/account/requireUser';
import { DealerDashboardScreen } from '@/screens/DealerDashboardScreen';

export default requireUser(DealerDashboardScreen, { isTab: true });
