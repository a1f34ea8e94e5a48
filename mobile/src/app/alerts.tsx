import { requireUser } from '@/components/account/requireUser';
import { AlertsScreen } from '@/screens/AlertsScreen';

export default requireUser(AlertsScreen);
