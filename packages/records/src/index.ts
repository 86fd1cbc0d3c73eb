// By name, not with `*`: the app then loads each file when it is first used, and builds no schema at launch.
export { type BirthFields, birthOf, lunarFields, chartFieldsOf, withFreshChart } from './birth';
export { type Stamp, type Life, type Row, type Change, toWire } from './changes';
export { type ErrorCode, STORAGE_FULL } from './errors';
export { derivedId, digestOf } from './ids';
export {
  type RecordKind,
  type Records,
  RECORD_KINDS,
  isKnownKind,
  describe,
  schemaOf,
  childrenOf,
  idColumns,
  idOf,
  keyOf,
} from './kinds';
export { valueOf, returnAfter, hasOutdatedBirth, merge, isSameVersion } from './merge/merge';
export { isBare, stamped } from './merge/rows';
export { CAME_BACK, fieldsOf, stampsByField, packStamps, seenOf, lastChangeMs, withTimes } from './merge/stamps';
export { practitionerSchema, receivedProfileSchema, type Practitioner, type SortPref } from './practitioner';
export { SORT_PREFS, NEW_PROFILE, patchProfile } from './profile';
export {
  clientSchema,
  sessionSchema,
  MEMBER_RELATIONS,
  BIRTH_COLUMNS,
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
