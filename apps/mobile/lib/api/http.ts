import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiFailure, failureOf } from './failure';

export type Server = {
  baseUrl: string;
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter;
};

const TIMEOUT_MS = 15_000;

export const okSchema = z.object({ ok: z.literal(true) });

/** Gives a function that sends a request and checks the answer against a schema. */
export function createHttp({ baseUrl, adapter }: Server) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });

  return async function send<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer> {
    const response = await http.request(request).catch((error: unknown) => {
      throw isAxiosError(error) ? failureOf(error) : error;
    });
    const answer = schema.safeParse(response.data);
    if (!answer.success) throw new ApiFailure('bad_response');
    return answer.data;
  };
}
