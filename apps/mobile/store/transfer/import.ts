import { DEFAULT_PLACE_ID, DEFAULT_SCHOOL, isSameSchool, placeById } from '@saju/engine';
import {
  checkDayPillars,
  type Defaults,
  holdTo,
  MEGABYTE,
  openSpreadsheet,
  type Pace,
  type Problem,
  readOpened,
  stretch,
  writeProblems,
} from '@saju/intake';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getClients } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import { runImport } from '@/db/transfer/import';
import { planImport } from '@/db/transfer/plan';
import { type Choices, recallChoices } from '@/db/transfer/remembered';
import { getLastImport, undoImport } from '@/db/transfer/undo';
import { today } from '@/lib/format';
import { FREE_CLIENTS } from '@/lib/platform/billing';
import { shareFile } from '@/lib/platform/export-file';
import { pickFile } from '@/lib/platform/pick-file';
import type { PickFile } from '@/lib/platform/picked-file';
import { causeText } from '@/lib/transfer/causes';
import { paceOf } from '../data/job';
import { useJob } from './import-job';
import { useIsPro } from '../account/plan';
import { usePractice } from '../shell/practice';
import { useWords } from '../preferences';
import { useRead } from '../data/queries';
import { useFirstSync } from '../sync/sync';

export type { LastImport } from '@/db/transfer/undo';
export type { Difference } from '@/db/transfer/differences';
export { type Choices, nothingSaid } from '@/db/transfer/remembered';

async function makePreview(db: Database, choices: Choices, defaults: Defaults, pace: Pace) {
  const { spreadsheet, answers, corrections, samePerson } = choices;
  const reading = await readOpened(spreadsheet, { today: today(), answers, corrections }, stretch(pace, 0, 0.7));
  const { clients, differences, counts } = await planImport(db, reading, samePerson, stretch(pace, 0.7, 0.9));
  const asked = clients.filter(({ candidates }) => candidates);
  const known = new Map(
    (
      await getClients(
        db,
        asked.flatMap(({ candidates = [] }) => candidates),
      )
    ).map((each) => [each.id, each]),
  );
  const unsure = asked.map(({ ownId, id, isNew, client, candidates = [] }) => ({
    ownId,
    client,
    candidates: candidates.flatMap((each) => known.get(each) ?? []),
    answer: !isNew ? id : samePerson[ownId] === null ? null : undefined,
  }));
  return {
    reading,
    fresh: clients.filter(({ isNew }) => isNew).map(({ client }) => client),
    unsure,
    differences: differences.filter(({ fills }) => !fills),
    counts: { ...counts, fills: differences.filter(({ fills }) => fills).length },
    dayPillars: await checkDayPillars(reading.clients, defaults, stretch(pace, 0.9, 1)),
  };
}

export type Preview = Awaited<ReturnType<typeof makePreview>>;

/** Each change of the choices is a query of its own. */
let revisions = 0;
const nextRevision = () => ++revisions;

function useDefaults(): Defaults {
  const { defaultPlaceId, defaultSchool } = usePractice().profile;
  return { place: placeById(defaultPlaceId) ?? placeById(DEFAULT_PLACE_ID)!, school: defaultSchool };
}

/** The file as it would be imported, read again after each change of the choices. */
export function usePreview(picked: Choices) {
  const { db } = usePractice();
  const own = useDefaults();
  const [{ choices, revision }, setState] = useState(() => ({ choices: picked, revision: nextRevision() }));
  const [adoptsSchool, adoptSchool] = useState(false);
  const [taken, take] = useState<ReadonlySet<string>>(new Set());
  const [done, setDone] = useState(0);
  // Until an account's clients have arrived, there is no telling who is here already.
  const isFetchingAccount = useFirstSync();
  const query = useQuery({
    queryKey: [[], 'import preview', revision, isFetchingAccount],
    queryFn: ({ signal }) => makePreview(db, choices, own, paceOf(signal, setDone)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const offered = adoptsSchool ? query.data?.dayPillars.better?.school : undefined;
  return {
    query,
    done,
    choices,
    change: (more: Partial<Choices>) => setState({ choices: { ...choices, ...more }, revision: nextRevision() }),
    adoptsSchool,
    adoptSchool,
    taken,
    take,
    defaults: offered ? { ...own, school: isSameSchool(offered, DEFAULT_SCHOOL) ? null : offered } : own,
  };
}

export const useLastImport = () => useRead([['client', 'group', 'phrase', 'profile'], 'last import'], getLastImport);

/** From picking a file to undoing its import. */
export function useImport() {
  const t = useWords();
  const { db } = usePractice();
  const cap = useIsPro() ? undefined : FREE_CLIENTS;
  const job = useJob();
  const [picked, setPicked] = useState<Choices>();
  const [picks, setPicks] = useState(0);
  /** What has just been done. An import leaves its problem rows to be saved. */
  const [outcome, setOutcome] = useState<{ did: 'import' | 'undo'; leftOut: Problem[] }>();

  return {
    job,
    cap,
    picked,
    picks,
    outcome,
    putAway: () => setPicked(undefined),
    pick: (from: PickFile = pickFile) =>
      job.run(async (begin) => {
        const file = await from((bytes) => holdTo('fileMegabytes', bytes / MEGABYTE));
        if (!file) return;
        setOutcome(undefined);
        const spreadsheet = await openSpreadsheet(file.bytes, begin(t.transfer.reading));
        setPicked(await recallChoices(db, file.name, spreadsheet));
        setPicks((count) => count + 1);
      }),
    start: (choices: Choices, { reading }: Preview, defaults: Defaults, taken: ReadonlySet<string>) =>
      job.run(async (begin) => {
        await runImport(db, { choices, reading, defaults, taken, cap }, begin(t.transfer.importing));
        setOutcome({ did: 'import', leftOut: reading.problems });
        setPicked(undefined);
      }),
    undo: () =>
      job.run(async (begin) => {
        await undoImport(db, begin(t.transfer.undoing));
        setOutcome({ did: 'undo', leftOut: [] });
      }),
    saveLeftOut: (problems: Problem[]) =>
      job.run(async (begin) => {
        const why = (problem: Problem) => `${t.transfer.row(problem.row)}: ${causeText(t, problem)}`;
        const bytes = await writeProblems(problems, t.language, why, begin(t.transfer.writing));
        await shareFile(bytes, `${t.transfer.leftOutFile}_${today()}`, 'xlsx');
      }),
  };
}

export type Import = ReturnType<typeof useImport>;
