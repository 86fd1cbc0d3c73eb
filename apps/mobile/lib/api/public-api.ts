import { holidaysResponseSchema, okSchema, verifyResponseSchema } from '@saju/records';
import { createHttp, type Server } from './http';

/** The routes that need no access token. */
export function createPublicApi(server: Server) {
  const send = createHttp(server);
  return {
    requestCode: (email: string) => send(okSchema, { method: 'POST', url: '/auth/request-code', data: { email } }),
    verify: (email: string, code: string) =>
      send(verifyResponseSchema, { method: 'POST', url: '/auth/verify', data: { email, code } }),
    logout: (refreshToken: string) => send(okSchema, { method: 'POST', url: '/auth/logout', data: { refreshToken } }),
    holidays: async (year: number) =>
      (await send(holidaysResponseSchema, { url: '/holidays', params: { year } })).holidays,
  };
}
