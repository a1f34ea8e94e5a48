import type { Router } from './router';

export const vehiclesRouter: Router = async () => {};
