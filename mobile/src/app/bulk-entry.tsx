import { requireUser } from '@/components/account/requireUser';
import { BulkEntryScreen } from '@/screens/BulkEntryScreen';

export default requireUser(BulkEntryScreen);
