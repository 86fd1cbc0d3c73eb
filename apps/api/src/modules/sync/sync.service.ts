import { SYNC_LIMITS, type PullQuery, type PushResponse, type UncheckedPush } from '@saju/records';
import { checkChanges, checkEpoch, cutPage, mergePush, sinceMsOf } from '@saju/records/server';
import type { Context } from '../../common/context';
import { refusalFor } from '../account/account.service';
import type { Caller } from '../auth/auth.service';
import * as repo from './sync.repo';

const COMMA = Buffer.from(',');

export function createSyncService({ db, scrub, now }: Context) {
  return {
    async push({ accountId, epoch }: Caller, request: UncheckedPush): Promise<PushResponse> {
      checkEpoch(request.epoch, epoch);
      const { changes, rejected } = checkChanges(request.changes, accountId);
      if (changes.length === 0) return { epoch, rejected };

      await db.transaction().execute(async (tx) => {
        const source = await repo.lockAccount(tx, accountId);
        if (!source) throw await refusalFor(tx, accountId);
        const merged = await mergePush(source, { changes, lastPulledAt: request.lastPulledAt, nowMs: now() });
        await repo.writeRecords(tx, accountId, merged.rows);
        rejected.push(...merged.rejected);
      });
      if (changes.some(({ change }) => change.record.deletedAt !== null)) await scrub();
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
