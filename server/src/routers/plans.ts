import type { Router } from './router';

export const plansRouter: Router = async () => {};
