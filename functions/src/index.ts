export * from './account';
export * from './fitness-network';
export * from './sync';
export * from './weather';
