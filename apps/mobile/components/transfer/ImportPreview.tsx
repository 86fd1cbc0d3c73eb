import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { dotted, firstWords } from '@/lib/format';
import { useClientCount } from '@/store/clients/client-lists';
import { type Choices, type Import, nothingSaid, type Preview, usePreview } from '@/store/transfer/import';
import { useWords } from '@/store/preferences';
import { useFirstSync } from '@/store/sync/sync';
import { Columns } from './Columns';
import { DayPillars } from './DayPillars';
import { Differences } from './Differences';
import { ImportFrame } from './ImportFrame';
import { ProblemRows } from './ProblemRows';
import { FirstQuestion } from './Questions';
import { Samples } from './Samples';
import { UnsurePeople } from './UnsurePeople';

function Summary({ choices, preview: { counts, reading } }: { choices: Choices; preview: Preview }) {
  const t = useWords();
  const groups = counts.groups > 0 && t.transfer.groups(counts.groups);
  const phrases = counts.phrases > 0 && t.importAgain.phrases(counts.phrases);
  const { visitDates = 0, places = 0 } = reading.keptAsText ?? {};
  const notes = [
    choices.spreadsheet.backup && t.transfer.isExport,
    counts.known > 0 && t.importAgain.known(counts.known),
    counts.fills > 0 && t.importAgain.fills(counts.fills),
    visitDates > 0 && t.transfer.doubtfulDates(visitDates),
    places > 0 && t.transfer.unknownPlaces(places),
  ];
  return (
    <Panel testID="import-summary">
      <Text variant="detail" tone="secondary">
        {firstWords(choices.fileName, 60)}
      </Text>
      <Text variant="headline">{dotted(t.transfer.counts(counts.clients, counts.sessions), groups, phrases)}</Text>
      {notes.some(Boolean) && (
        <Text variant="detail" tone="secondary">
          {notes.filter(Boolean).join(' ')}
        </Text>
      )}
    </Panel>
  );
}

interface StartProps {
  preview: Preview;
  taken: ReadonlySet<string>;
  cap: number | undefined;
  busy: boolean;
  onStart: () => void;
}

/** The main action, with all that would not be imported told beside it. */
function Start({
  preview: { counts, reading, unsure, differences },
  taken,
  cap = Infinity,
  busy,
  onStart,
}: StartProps) {
  const t = useWords();
  const total = (useClientCount().data ?? 0) + counts.clients;
  if (useFirstSync() !== false) return <Button disabled label={t.sync.fetching} onPress={onStart} />;
  const unanswered = unsure.filter(({ answer }) => answer === undefined).length;
  if (unanswered > 0) return <Button disabled label={t.importAgain.answerFirst(unanswered)} onPress={onStart} />;
  if (counts.clients > 0 && total > cap) {
    return (
      <>
        <Notice kind="caution" text={t.transfer.overLimit(cap, total)} />
        <Button
          label={t.transfer.seePlans}
          onPress={() => router.push(`/paywall?for=import&count=${counts.clients}`)}
        />
      </>
    );
  }
  const adds = counts.clients + counts.sessions + counts.groups > 0;
  const changes = counts.phrases + counts.fills + differences.filter(({ key }) => taken.has(key)).length;
  if (!adds && changes === 0) {
    return (
      <Button disabled label={counts.known > 0 ? t.transfer.nothingNew : t.transfer.nothingYet} onPress={onStart} />
    );
  }
  return (
    <>
      {reading.problems.length > 0 && (
        <Text variant="detail" tone="caution" center dense>
          {t.transfer.leftOut(reading.problems.length)}
        </Text>
      )}
      <Button
        busy={busy}
        label={adds ? t.transfer.start(counts.clients, counts.sessions) : t.importAgain.start(changes)}
        onPress={onStart}
      />
    </>
  );
}

/** What the file would add, before anything is stored. */
export function ImportPreview({ work, picked }: { work: Import; picked: Choices }) {
  const t = useWords();
  const { query, done, choices, change, defaults, adoptsSchool, adoptSchool, taken, take } = usePreview(picked);
  const { data: preview, isFetching } = query;
  const [leaving, setLeaving] = useState<{ proceed: () => void }>();
  const stay = () => setLeaving(undefined);
  const hasCorrections = choices.corrections.size > 0 && choices.corrections !== picked.corrections;
  useLeaveGuard(hasCorrections, (proceed) => setLeaving({ proceed }));
  const askingFirst = (proceed: () => void) => (hasCorrections ? setLeaving({ proceed }) : proceed());
  const question = leaving && (
    <Drawer title={t.transfer.leaveTitle} onClose={stay}>
      <Confirm
        detail={t.transfer.leaveDetail}
        action={t.transfer.leave}
        onConfirm={() => {
          stay();
          leaving.proceed();
        }}
        onCancel={stay}
      />
    </Drawer>
  );

  if (!preview) {
    const progress = query.error ? undefined : { title: t.transfer.checking, done, cancel: work.putAway };
    return (
      <ImportFrame job={work.job} progress={progress} action={null}>
        <Pending of={query} />
        {question}
      </ImportFrame>
    );
  }
  const start = () => work.start(choices, preview, defaults, taken);
  const said = { preview, choices, onChange: change };
  return (
    <ImportFrame
      job={work.job}
      action={<Start preview={preview} taken={taken} cap={work.cap} busy={isFetching} onStart={start} />}
      onDrop={(dropped) => askingFirst(() => work.pick(dropped))}
      aside={
        <>
          <Samples clients={preview.fresh} defaults={defaults} />
          <DayPillars check={preview.dayPillars} adopts={adoptsSchool} onAdopt={adoptSchool} />
          <ProblemRows {...said} busy={isFetching} onSave={() => work.saveLeftOut(preview.reading.problems)} />
          <Button kind="quiet" label={t.transfer.pickAnother} onPress={() => askingFirst(work.putAway)} />
        </>
      }
    >
      <Summary choices={choices} preview={preview} />
      {choices.isRecalled && (
        <Notice text={t.importAgain.recalled}>
          <Button
            kind="secondary"
            label={t.importAgain.afresh}
            onPress={() => change(nothingSaid(choices.fileName, choices.opened))}
          />
        </Notice>
      )}
      <FirstQuestion question="calendar" {...said} />
      <FirstQuestion question="timeColumn" {...said} />
      <UnsurePeople {...said} defaults={defaults} />
      <Differences differences={preview.differences} taken={taken} onChange={take} />
      <Columns spreadsheet={choices.spreadsheet} onChange={(spreadsheet) => change({ spreadsheet })} />
      {question}
    </ImportFrame>
  );
}
