export * from './font-scale';
export * from './theme-context';
export * from './tokens';
