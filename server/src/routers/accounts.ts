import type { Router } from './router';

export const accountsRouter: Router = async () => {};
