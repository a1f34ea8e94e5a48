import type { Router } from './router';

export const searchRouter: Router = async () => {};
