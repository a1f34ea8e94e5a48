import type { Router } from './router';

export const adPageRouter: Router = async () => {};
