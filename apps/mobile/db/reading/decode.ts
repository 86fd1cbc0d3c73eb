// Listed by hand, so that the first rows of a launch need no schema. A test holds the lists to the schemas.
const FLAG_COLUMNS = ['lunarLeap', 'timeUnknown', 'followUpDone', 'conflictCopy', 'hasNamesake'];
const JSON_COLUMNS = [
  ...['school', 'termChoice', 'pillars', 'pillarsAsRead', 'aboutClientIds', 'lost'],
  ...['dayPillar', 'fields', 'seen', 'names', 'envelope', 'marker'],
];

/** Turns the columns that SQLite holds as 0 and 1, or as JSON text, back into values. */
export function decode<Item>(rows: Record<string, unknown>[]): Item[] {
  for (const row of rows) {
    for (const column of FLAG_COLUMNS) if (column in row) row[column] = row[column] === 1;
    for (const column of JSON_COLUMNS) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
  }
  return rows as Item[];
}
