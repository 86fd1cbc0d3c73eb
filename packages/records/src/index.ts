export * from './records';
export * from './text';
