import { SYNC_LIMITS, type PullQuery, type PushResponse, type UncheckedPush } from '@saju/records';
import { checkChanges, checkEpoch, cutPage, mergePush, sinceMsOf } from '@saju/records/server';
import type { Context } from '../../common/context';
import { refusalFor } from '../account/account.service';
import type { Caller } from '../auth/auth.service';
import * as repo from './sync.repo';

const COMMA = Buffer.from(',');

/** However short a change is, merging it takes about as long as this many bytes do. */
const LEAST_CHANGE_BYTES = 1000;

export function createSyncService({ db, env, scrub, now }: Context) {
  const mergeStep = (accountId: string, changes: Parameters<typeof mergePush>[1]['changes']) =>
    db.transaction().execute(async (tx) => {
      const account = await repo.lockAccount(tx, accountId);
      if (!account) throw await refusalFor(tx, accountId);
      const usedShare = account.storedBytes / (env.ACCOUNT_STORAGE_MB * 1e6);
      const { rows, rejected } = await mergePush({ ...account, usedShare }, { changes, nowMs: now() });
      await account.write(rows);
      return rejected;
    });

  return {
    /** A large push is stored in steps, as if it had come as several. If one fails, the repeat changes nothing twice. */
    async push({ accountId, epoch, turn, body }: Caller, request: UncheckedPush): Promise<PushResponse> {
      checkEpoch(request.epoch, epoch);
      const sent = request.changes;
      const changeBytes = Math.max(body.byteLength / sent.length, LEAST_CHANGE_BYTES);
      const rejected: PushResponse['rejected'] = [];
      let hasDeleted = false;
      for (let start = 0, end = 0; start < sent.length; start = end) {
        end += Math.ceil(turn.stepBytes() / changeBytes);
        const { changes, rejected: faulty } = checkChanges(sent.slice(start, end), accountId);
        const refused = changes.length > 0 ? await mergeStep(accountId, changes) : [];
        rejected.push(...[...faulty, ...refused].map(({ index, reason }) => ({ index: start + index, reason })));
        hasDeleted ||= changes.some(({ change }) => change.record.deletedAt !== null);
        if (start > 0 || end < sent.length) await turn.giveWay();
      }
      if (hasDeleted) await scrub();
      return { epoch, rejected };
    },

    /** A `PullResponse` as JSON in UTF-8: the stored changes are joined without being decoded. */
    async pull({ accountId, epoch }: Caller, query: PullQuery) {
      checkEpoch(query.epoch, epoch);
      const sinceMs = sinceMsOf(query);
      const sizes = await repo.sizesAfter(db, accountId, sinceMs, SYNC_LIMITS.batchRecords + 1);
      const { page, ...position } = cutPage(sizes, query, SYNC_LIMITS.batchRecords);
      // A row that changes between the two queries moves past this page, and comes with a later one.
      const last = page.at(-1);
      const changes = last ? await repo.changesBetween(db, accountId, sinceMs, last.stampMs) : [];
      const total = position.hasMore && query.since === undefined ? await repo.countRecords(db, accountId) : undefined;
      const rest = { epoch, ...position, total, now: new Date(now()).toISOString() };
      return Buffer.concat([
        Buffer.from('{"changes":['),
        ...changes.flatMap((change) => [COMMA, change]).slice(1),
        Buffer.from(`],${JSON.stringify(rest).slice(1)}`),
      ]);
    },
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
