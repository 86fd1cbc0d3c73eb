import { AxiosError } from 'axios';
import { createAccountApi } from '@/lib/api/account-api';
import { createPublicApi } from '@/lib/api/public-api';

export const EMAIL = 'reader@example.com';

/** Lets one email sign in again and again. */
export const NO_CODE_LIMITS = { resendSeconds: 0, perEmailHourly: 1e6, perAddressHourly: 1e6 };

export const deliverAll = (_, deliver) => deliver();

export const networkError = (code = 'ERR_NETWORK') => new AxiosError('No answer', code);

/**
 * A device's way to the in-memory fake, as the `server` of the API clients. Set `link.intercept` to delay, lose or
 * rewrite: it gets each request and the function that delivers it.
 */
export function linkTo(fake) {
  const link = {
    requests: [],
    intercept: deliverAll,
    server: {
      baseUrl: 'https://api.invalid',
      async adapter(config) {
        const request = {
          method: config.method.toUpperCase(),
          path: config.url,
          query: config.params,
          headers: config.headers.toJSON(),
          signal: config.signal,
          body: config.data && JSON.parse(config.data),
        };
        link.requests.push(`${request.method} ${request.path}`);
        const { status, headers, body } = await link.intercept(request, () => fake.handle(request));
        const response = { status, headers, data: body, config };
        if (status >= 300) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
        return response;
      },
    },
  };
  return link;
}

/** Signs in over a link of its own, and gives the account's API client with its tokens held in `keychain`. */
export async function signIn(fake, email = EMAIL) {
  const link = linkTo(fake);
  const publicApi = createPublicApi(link.server);
  await publicApi.requestCode(email);
  const { practitioner, ...tokens } = await publicApi.verify(email, fake.lastCode(email));
  const keychain = { tokens };
  const api = createAccountApi({
    ...link.server,
    accountId: practitioner.id,
    readTokens: async () => keychain.tokens,
    writeTokens: async (next) => void (keychain.tokens = next),
  });
  link.requests.length = 0;
  return { link, publicApi, api, practitioner, keychain };
}
