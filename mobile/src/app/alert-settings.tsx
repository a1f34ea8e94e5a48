import { requireUser } from '@/components/account/requireUser';
import { AlertSettingsScreen } from '@/screens/AlertSettingsScreen';

export default requireUser(AlertSettingsScreen);
