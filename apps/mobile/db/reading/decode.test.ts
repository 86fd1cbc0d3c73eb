import { decode } from './decode';

test('a record’s columns are decoded as its schema says, and others as the query does', () => {
  const stored = { note: '[1]', lunarLeap: 0, school: null, aboutClientIds: '["a"]', lost: '{}', seen: '{}', late: 1 };
  expect(decode([stored], { seen: 'json', late: 'flag' })).toEqual([
    { note: '[1]', lunarLeap: false, school: null, aboutClientIds: ['a'], lost: {}, seen: {}, late: true },
  ]);
});
