import path from 'node:path';

// Gives dependency-cruiser the app's `@/` alias; it reads aliases in webpack's format.
export default { resolve: { alias: { '@': path.resolve('mobile/src') } } };
