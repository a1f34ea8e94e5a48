import 'tsx/cjs';
import { createAppConfig } from './create-app-config';

export default createAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  pins: process.env.TLS_PUBLIC_KEY_PINS?.match(/[^\s,]+/g) ?? [],
});
