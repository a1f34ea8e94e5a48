import { requireUser } from '@/components/account/requireUser';
import { PlansScreen } from '@/screens/PlansScreen';

export default requireUser(PlansScreen);
