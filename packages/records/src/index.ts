// By name, not with `*`: the app then loads each file when it is first used, and builds no schema at launch.
export { type BirthFields, birthOf, lunarFields, chartFieldsOf, withFreshChart } from './birth';
export { type Stamp, type Row, type Change, toWire } from './changes';
export { type ErrorCode, STORAGE_FULL, TOO_LARGE } from './errors';
export { derivedId, digestOf } from './ids';
export {
  type RecordKind,
  type ChildKind,
  type Records,
  RECORD_KINDS,
  isKnownKind,
  describe,
  keptFields,
  textsIn,
  schemaOf,
  childrenOf,
  idColumns,
  idOf,
  keyOf,
} from './kinds';
export { keep } from './merge/keep';
export { valueOf, merge, isSameVersion } from './merge/merge';
export { stamped } from './merge/rows';
export {
  AUTHORS,
  COPIED,
  isBare,
  fieldsOf,
  stampsByField,
  packStamps,
  knowledgeOf,
  writtenOver,
  lastChangeMs,
  withTimes,
  withValues,
  amended,
} from './merge/stamps';
export { practitionerSchema, receivedProfileSchema, type Practitioner, type SortPref } from './practitioner';
export { SORT_PREFS, NEW_PROFILE, patchProfile } from './profile';
export {
  clientSchema,
  sessionSchema,
  MEMBER_RELATIONS,
  BIRTH_COLUMNS,
  NO_CLIENT,
  type Rival,
  type Client,
  type Session,
  type Phrase,
  type Group,
  type GroupMember,
  type MemberRelation,
} from './records';
export {
  ACCOUNT_HEADER,
  SYNC_LIMITS,
  CODE_LENGTH,
  CODE_RESEND_SECONDS,
  emailSchema,
  OK,
  okSchema,
  requestCodeSchema,
  refreshRequestSchema,
  tokensSchema,
  type Tokens,
  verifyRequestSchema,
  verifyResponseSchema,
  type VerifyResponse,
  accountPatchSchema,
  type AccountPatch,
  pushRequestSchema,
  type UncheckedPush,
  type PushRequest,
  errorBodySchema,
  type ErrorBody,
  pushResponseSchema,
  type PushResponse,
  pullQuerySchema,
  type PullQuery,
  pullResponseSchema,
  type PullResponse,
  holidaysQuerySchema,
  holidaysResponseSchema,
  type HolidaysResponse,
} from './routes';
export { TEXT_LIMITS, countCodePoints, toStoredText, countUtf8Bytes } from './text';
