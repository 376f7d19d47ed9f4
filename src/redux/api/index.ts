export * from './account-api';
export * from './base-api';
export * from './institution-api';
export * from './notice-api';
export * from './queue-api';
export * from './reference-api';
export * from './request-api';
export * from './review-api';
