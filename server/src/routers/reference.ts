import type { Router } from './router';

export const referenceRouter: Router = async () => {};
