import { requireUser } from '@/components/account/requireUser';
import { OnboardingScreen } from '@/screens/OnboardingScreen';

export default requireUser(OnboardingScreen);
