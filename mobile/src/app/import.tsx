import { requireUser } from '@/components/account/requireUser';
import { WebsiteImportScreen } from '@/screens/WebsiteImportScreen';

export default requireUser(WebsiteImportScreen);
