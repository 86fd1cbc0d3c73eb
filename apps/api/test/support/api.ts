import type { Change, PullResponse, VerifyResponse } from '@saju/records';
import type { FakeRequest } from '@saju/records/fake';

export type Reply = { status: number; headers: Record<string, string>; body: any };

/** The fake, a server in this process or one in another. */
export type Api = {
  handle(request: FakeRequest): Promise<Reply>;
  lastCode(email: string): string | undefined | Promise<string>;
};

export const overHttp =
  (url: string): Api['handle'] =>
  async ({ method, path, query = {}, headers, body }) => {
    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) if (value != null) search.set(name, String(value));
    const response = await fetch(`${url}${path}?${search}`, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers.toJSON(), body: await response.json() };
  };

export const post = (api: Pick<Api, 'handle'>, path: string, body: unknown, headers = {}) =>
  api.handle({ method: 'POST', path, body, headers });

/** The status and error code of a reply, as `401 token_expired`, or `200`. */
export const outcome = async (reply: Reply | Promise<Reply>) =>
  `${(await reply).status} ${(await reply).body.error?.code ?? ''}`.trim();

async function bodyOf(pending: Promise<Reply>) {
  const reply = await pending;
  if (reply.status !== 200) throw new Error(await outcome(reply));
  return reply.body;
}

export const newEmail = () => `${crypto.randomUUID()}@example.com`;

export function phoneOf(api: Pick<Api, 'handle'>, session: VerifyResponse) {
  const send = (method: string, path: string, rest: Partial<FakeRequest> = {}) =>
    api.handle({ method, path, ...rest, headers: { authorization: `Bearer ${session.accessToken}`, ...rest.headers } });
  const pullPage = (since?: string | null): Promise<PullResponse> =>
    bodyOf(send('GET', '/sync/pull', { query: { since } }));

  /** Every page after the cursor. */
  async function pull(since: string | null = null) {
    const changes: Change[] = [];
    for (;;) {
      const page = await pullPage(since);
      changes.push(...page.changes);
      since = page.lastPulledAt;
      if (!page.hasMore) return { ...page, changes };
    }
  }

  return {
    ...session,
    send,
    pull,
    pullPage,
    push: (changes: unknown[]) => bodyOf(send('POST', '/sync/push', { body: { changes } })),
    /** The notes of the live sessions, sorted, with `*` after that of a conflict copy. */
    notes: async () =>
      (await pull()).changes
        .flatMap(({ record }) => ('note' in record ? [record.note + (record.conflictCopy ? '*' : '')] : []))
        .sort(),
  };
}

export type Phone = ReturnType<typeof phoneOf>;

export async function signIn(api: Api, email = newEmail()): Promise<Phone> {
  await bodyOf(post(api, '/auth/request-code', { email }));
  return phoneOf(api, await bodyOf(post(api, '/auth/verify', { email, code: await api.lastCode(email) })));
}
