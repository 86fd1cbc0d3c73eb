// Each export of these files is one section of the table.
export * from './account';
export * from './billing';
export * from './bin';
export * from './calendar';
export * from './chart';
export * from './clients';
export * from './common';
export * from './compare';
export * from './form';
export * from './lock';
export * from './search';
export * from './sessions';
export * from './sheet';
export * from './sync';
export * from './transfer';
export * from './verify';
export * from './vocabulary';
