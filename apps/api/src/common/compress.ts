import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import Negotiator from 'negotiator';

const gzipAsync = promisify(gzip);

/** Both run off the main thread. Android's HTTP client and older iOS take gzip alone. */
const ENCODERS = {
  zstd: (bytes: Uint8Array, isKept: boolean) => Bun.zstdCompress(bytes, { level: isKept ? 12 : 1 }),
  gzip: (bytes: Uint8Array, isKept: boolean) => gzipAsync(bytes, { level: isKept ? 9 : 6 }),
};

type Encoding = keyof typeof ENCODERS;
/** For content that never changes: its encodings so far, which are worth making smaller. */
export type Encoded = Partial<Record<Encoding, Promise<Uint8Array>>>;

/** Anything shorter fits one packet as it is. */
const LEAST_BYTES = 1024;

function encodingFor({ headers }: Request): Encoding | undefined {
  const accepted = new Negotiator({ headers: { 'accept-encoding': headers.get('accept-encoding') ?? '' } });
  const ours = Object.keys(ENCODERS) as Encoding[];
  return ours.find((encoding) => accepted.encoding([encoding]));
}

/** A 200 answer, in the best encoding that the caller takes. */
export async function compressed(request: Request, bytes: Uint8Array, type: string, kept?: Encoded): Promise<Response> {
  const headers = { 'content-type': type, vary: 'origin, accept-encoding' };
  const encoding = bytes.length >= LEAST_BYTES && encodingFor(request);
  if (!encoding) return new Response(bytes, { headers });
  const body = await (kept ? (kept[encoding] ??= ENCODERS[encoding](bytes, true)) : ENCODERS[encoding](bytes, false));
  return new Response(body, { headers: { ...headers, 'content-encoding': encoding } });
}

export const compressedJson = (request: Request, json: Uint8Array) =>
  compressed(request, json, 'application/json;charset=utf-8');
