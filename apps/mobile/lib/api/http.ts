import { create, isAxiosError, type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiFailure, failureOf } from './failure';

export type Server = {
  baseUrl: string;
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter;
};

const TIMEOUT_MS = 15_000;

/** Gives a function that sends a request and checks the answer against a schema. */
export function createHttp({ baseUrl, adapter }: Server) {
  // Made at the first request, which keeps axios out of a launch.
  let http: AxiosInstance | undefined;
  return async function send<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer> {
    // Timed here, since React Native on Android reports its own timeout as a network error.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    http ??= create({ baseURL: baseUrl, adapter });
    const response = await http
      .request({ ...request, signal: deadline.signal })
      .catch((error: unknown) => {
        if (deadline.signal.aborted) throw new ApiFailure('timeout');
        throw isAxiosError(error) ? failureOf(error) : error;
      })
      .finally(() => clearTimeout(timer));
    const answer = schema.safeParse(response.data);
    if (!answer.success) throw new ApiFailure('bad_response');
    return answer.data;
  };
}
