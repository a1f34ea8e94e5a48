export * from './account';
export * from './buying';
export * from './common';
export * from './dealer';
export * from './selling';
