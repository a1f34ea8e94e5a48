import { requireUser } from '@/components/account/requireUser';
import { InventoryScreen } from '@/screens/InventoryScreen';

export default requireUser(InventoryScreen, { isTab: true });
