import { requireUser } from '@/components/account/requireUser';
import { NewVehicleScreen } from '@/screens/NewVehicleScreen';

export default requireUser(NewVehicleScreen);
