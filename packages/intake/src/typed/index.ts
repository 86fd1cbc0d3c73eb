export * from './date';
export * from './longitude';
export * from './time';
export * from './typed';
