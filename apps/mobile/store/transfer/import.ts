import { DEFAULT_PLACE_ID, DEFAULT_SCHOOL, isSameSchool, placeById } from '@saju/engine';
import {
  type Answers,
  checkDayPillars,
  type Defaults,
  type Fields,
  holdTo,
  MEGABYTE,
  openSpreadsheet,
  type Pace,
  type Problem,
  readOpened,
  type Row,
  type Spreadsheet,
  stretch,
  writeProblems,
} from '@saju/intake';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Database } from '@/db/connection/database';
import { runImport } from '@/db/transfer/import';
import { countPlan, planGroups, planImport } from '@/db/transfer/plan';
import { getLastImport, undoImport } from '@/db/transfer/undo';
import { today } from '@/lib/format';
import { FREE_CLIENTS } from '@/lib/platform/billing';
import { shareFile } from '@/lib/platform/export-file';
import { pickFile } from '@/lib/platform/pick-file';
import { causeText } from '@/lib/transfer/causes';
import { paceOf, useJob } from './import-job';
import { useIsPro } from '../account/plan';
import { usePractice } from '../shell/practice';
import { useWords } from '../preferences';
import { useRead } from '../data/queries';
import { useFirstSync } from '../sync/sync';

export type { LastImport } from '@/db/transfer/undo';

/** The picked file, and all that the practitioner has said about it. Nothing of it is stored. */
export interface Choices {
  fileName: string;
  spreadsheet: Spreadsheet;
  answers: Answers;
  corrections: ReadonlyMap<Row, Fields>;
}

async function makePreview(db: Database, choices: Choices, defaults: Defaults, pace: Pace) {
  const { spreadsheet, answers, corrections } = choices;
  const reading = await readOpened(spreadsheet, { today: today(), answers, corrections }, stretch(pace, 0, 0.7));
  const plan = await planImport(db, reading, stretch(pace, 0.7, 0.9));
  const fresh = plan.filter(({ isNew }) => isNew).map(({ client }) => client);
  return {
    reading,
    fresh,
    counts: { ...countPlan(plan), groups: (await planGroups(db, reading, plan)).groups.length },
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
    defaults: offered ? { ...own, school: isSameSchool(offered, DEFAULT_SCHOOL) ? null : offered } : own,
  };
}

export const useLastImport = () => useRead([['client', 'group'], 'last import'], getLastImport);

/** From picking a file to undoing its import. */
export function useImport() {
  const t = useWords();
  const { db } = usePractice();
  const cap = useIsPro() ? undefined : FREE_CLIENTS;
  const job = useJob();
  const [picked, setPicked] = useState<Choices>();
  /** What has just been done. An import leaves its problem rows to be saved. */
  const [outcome, setOutcome] = useState<{ did: 'import' | 'undo'; leftOut: Problem[] }>();

  return {
    job,
    cap,
    picked,
    outcome,
    putAway: () => setPicked(undefined),
    pick: () =>
      job.run(async (begin) => {
        const file = await pickFile((bytes) => holdTo('fileMegabytes', bytes / MEGABYTE));
        if (!file) return;
        setOutcome(undefined);
        const spreadsheet = await openSpreadsheet(file.bytes, begin(t.transfer.reading));
        setPicked({ fileName: file.name, spreadsheet, answers: {}, corrections: new Map() });
      }),
    start: (fileName: string, { reading }: Preview, defaults: Defaults) =>
      job.run(async (begin) => {
        await runImport(db, { fileName, reading, defaults, cap }, begin(t.transfer.importing));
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
