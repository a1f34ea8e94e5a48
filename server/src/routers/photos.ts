import type { Router } from './router';

export const photosRouter: Router = async () => {};
