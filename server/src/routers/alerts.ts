import type { Router } from './router';

export const alertsRouter: Router = async () => {};
