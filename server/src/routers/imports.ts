import type { Router } from './router';

export const importsRouter: Router = async () => {};
