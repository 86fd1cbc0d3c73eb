import { SYNC_LIMITS } from '@saju/records';
import { parseRequest, Refusal } from '@saju/records/server';
import type { z } from 'zod';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Routes read their own bodies, so that the token is checked first and no error quotes what was sent. */
export async function receiveBody(request: Request): Promise<ArrayBuffer> {
  if (Number(request.headers.get('content-length')) > SYNC_LIMITS.bodyBytes) throw new Refusal('too_large');
  // Other types reach a server from any web page without a CORS preflight.
  if (!request.headers.get('content-type')?.toLowerCase().startsWith('application/json')) {
    throw new Refusal('invalid_request', { message: 'The Content-Type must be application/json' });
  }
  const bytes = await request.arrayBuffer();
  if (bytes.byteLength > SYNC_LIMITS.bodyBytes) throw new Refusal('too_large');
  return bytes;
}

export const parseBody = <Schema extends z.ZodType>(bytes: ArrayBuffer, schema: Schema) =>
  parseRequest(schema, parseJson(bytes));

export const readBody = async <Schema extends z.ZodType>(request: Request, schema: Schema) =>
  parseBody(await receiveBody(request), schema);

function parseJson(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new Refusal('invalid_request', { message: 'The body is not valid JSON in UTF-8' });
  }
}
