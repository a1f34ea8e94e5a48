import { requireUser } from '@/components/account/requireUser';
import { ProfileScreen } from '@/screens/ProfileScreen';

export default requireUser(ProfileScreen, { isTab: true });
