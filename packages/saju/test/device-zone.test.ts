import { expect, test } from 'bun:test';
import { execFileSync } from 'node:child_process';
import { sample } from './sample';

test.each(['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a device set to %s gets the same results',
  (TZ) => {
    const output = execFileSync(process.execPath, [`${import.meta.dir}/print-sample.ts`], {
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(output)).toEqual(JSON.parse(sample()));
  },
);
