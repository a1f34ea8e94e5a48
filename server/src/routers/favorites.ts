import type { Router } from './router';

export const favoritesRouter: Router = async () => {};
