export { AdDetailScreen as default } from '@/screens/AdDetailScreen';
