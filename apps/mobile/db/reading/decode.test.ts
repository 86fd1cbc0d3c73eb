import { RECORD_KINDS, schemaOf } from '@saju/records';
import { decode } from './decode';

const typeOf = ({ _zod: { def } }) => (def.innerType ? typeOf(def.innerType) : def.type);

test.each(RECORD_KINDS)('every column of a %s is decoded as its schema says', (kind) => {
  for (const [column, schema] of Object.entries(schemaOf(kind).shape)) {
    const json = '{"a":1}';
    const [stored, value] = {
      boolean: [1, true],
      object: [json, { a: 1 }],
      array: [json, { a: 1 }],
      union: [json, { a: 1 }],
    }[typeOf(schema)] ?? [json, json];
    expect(decode([{ [column]: stored }])).toEqual([{ [column]: value }]);
  }
});
