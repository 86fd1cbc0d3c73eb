export * from './changes';
export * from './errors';
export * from './records';
export * from './routes';
export * from './text';
