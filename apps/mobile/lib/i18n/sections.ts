// The table's sections. Each is named here, so that its file is loaded only when one of its words is first needed.
export { signIn, account } from './account';
export { billing } from './billing';
export { bin } from './bin';
export { calendar } from './calendar';
export { chart } from './chart';
export { clients } from './clients';
export { common, storage } from './common';
export { groups, compare } from './compare';
export { entry, form, unsaved } from './form';
export { lock } from './lock';
export { luck, stars, school, shown } from './reading';
export { search } from './search';
export { sessions, standingNote, takingBack } from './sessions';
export { sheet, onSheet } from './sheet';
export { sync } from './sync';
export { transfer } from './transfer';
export { verify } from './verify';
export { vocabulary } from './vocabulary';
