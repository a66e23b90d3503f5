export * from './attachments';
export * from './calls';
export * from './delivery';
export * from './location';
export * from './messaging';
export * from './payload';
export * from './profile';
export * from './verification';
