/** What a column of a practitioner's own list can hold. `other` goes to the standing note, and `visitDetail` to its visit's. */
export const MEANINGS = [
  'name',
  'gender',
  'calendar',
  'birthDate',
  'birthTime',
  'phone',
  'place',
  'tags',
  'visitDate',
  'topic',
  'note',
  'followUp',
  'dayPillar',
  'other',
  'visitDetail',
  'clientNumber',
  'solarDate',
  'lunarDate',
  'isLunar',
  'leap',
  'year',
  'month',
  'day',
  'minute',
  'dayHalf',
  'visitTime',
  'eitherTime',
  'surname',
  'skip',
] as const;

export type Meaning = (typeof MEANINGS)[number];

/** Any other meaning belongs to one column of a person or a visit. */
export const isShared = (meaning: string) => meaning === 'other' || meaning === 'visitDetail' || meaning === 'skip';

export const DATE_MEANINGS: Meaning[] = ['birthDate', 'solarDate', 'lunarDate', 'day'];

/** All that gender and birth are read from. */
export const BIRTH_MEANINGS: Meaning[] = [
  'gender',
  'calendar',
  'isLunar',
  'leap',
  'birthDate',
  'solarDate',
  'lunarDate',
  'year',
  'month',
  'day',
  'dayHalf',
  'birthTime',
  'minute',
];

/** All that tells one person from another. */
export const IDENTITY_MEANINGS: Meaning[] = ['surname', 'name', ...BIRTH_MEANINGS];

export const VISIT_MEANINGS: Meaning[] = ['visitDate', 'visitTime', 'topic', 'note', 'followUp', 'visitDetail'];

export const isOfVisit = (meaning: string) => VISIT_MEANINGS.some((each) => each === meaning);
