import { requireUser } from '@/components/account/requireUser';
import { EditProfileScreen } from '@/screens/EditProfileScreen';

export default requireUser(EditProfileScreen);
