// The Hermes of React Native has these built in. The shell on npm is older.
import { Buffer } from 'buffer';

Object.assign(globalThis, {
  atob: (text) => Buffer.from(text, 'base64').toString('latin1'),
  TextEncoder: class {
    encode = (text) => Uint8Array.from(Buffer.from(text));
  },
});

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The libraries look for those as they load.
const { readAndExport } = require('./read-and-export');

readAndExport(process.env.FILES).then(globalThis.print, (error) => globalThis.print(error.stack));
