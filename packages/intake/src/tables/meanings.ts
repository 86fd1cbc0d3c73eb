/** What a column of a practitioner's own list can hold. `other` goes to the standing note. */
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
  'surname',
  'skip',
] as const;

export type Meaning = (typeof MEANINGS)[number];

/** Any other meaning belongs to one column. */
export const isShared = (meaning: Meaning) => meaning === 'other' || meaning === 'skip';
