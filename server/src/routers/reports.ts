import type { Router } from './router';

export const reportsRouter: Router = async () => {};
