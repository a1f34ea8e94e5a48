import type { Router } from './router';

export const catalogueRouter: Router = async () => {};
