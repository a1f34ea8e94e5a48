import { requireUser } from '@/components/account/requireUser';
import { EditVehicleScreen } from '@/screens/EditVehicleScreen';

export default requireUser(EditVehicleScreen);
