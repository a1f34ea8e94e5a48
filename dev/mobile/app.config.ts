import 'tsx/cjs';
import { createDevConfig } from './create-dev-config';

export default createDevConfig();
