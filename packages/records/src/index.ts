export * from './birth';
export * from './changes';
export * from './errors';
export * from './practitioner';
export * from './records';
export * from './routes';
export * from './text';
