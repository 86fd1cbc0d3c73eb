import { commonCause, type Fields, type Row, type SharedProblem, shareProblems } from '@saju/intake';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { dotted, firstWords } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { causeText } from '@/lib/transfer/causes';
import { useWords } from '@/store/preferences';
import { Correction } from './Correction';
import { type Asking, QuestionRow } from './Questions';

const PAGE = 20;

/** "412행 · 심청" for one person, and the word at fault with a count for many. */
function titleOf(t: Words, { first, problems, onePerson }: SharedProblem, namesWorksheet: boolean): string {
  const { fields, field, row, table } = first;
  const rows = problems.length > 1 && t.transfer.rows(problems.length);
  const where = namesWorksheet && firstWords(table.worksheet.name, 31);
  return onePerson
    ? dotted(where, t.transfer.row(row), firstWords(fields.name ?? '', 40), rows)
    : dotted(where, firstWords(fields[field] ?? '', 40), rows);
}

/** The rows that cannot be imported as they stand, by cause. */
export function ProblemRows({ busy, onSave, ...asking }: Asking & { busy: boolean; onSave: () => void }) {
  const t = useWords();
  const { preview, choices, onChange } = asking;
  const { problems, questions } = preview.reading;
  const [count, setCount] = useState(PAGE);
  const [apart, setApart] = useState<(string | undefined)[]>([]);
  const causes = shareProblems(problems, apart);
  // The drawer follows its row from one fault to the next, and closes when none is left.
  const [row, setRow] = useState<Row>();
  const open = row && causes.find((shared) => shared.problems.some(({ source }) => source === row));
  if (row && !open) setRow(undefined);

  const asked = (['calendar', 'ratHour', 'dateOrder'] as const).filter((question) => questions[question]);
  if (asked.length + causes.length === 0) return null;

  const title = (shared: SharedProblem) => titleOf(t, shared, !!choices.spreadsheet.backup);
  function correct(shared: SharedProblem, fields: Fields) {
    const corrections = new Map(choices.corrections);
    for (const { source } of shared.problems) corrections.set(source, { ...corrections.get(source), ...fields });
    onChange({ corrections });
  }
  return (
    <>
      <SectionTitle title={t.transfer.problems(problems.length)} />
      <ListCard testID="import-problems">
        {asked.map((question) => (
          <QuestionRow key={question} question={question} onApart={() => setApart([...apart, question])} {...asking} />
        ))}
        {causes.slice(0, count).map((shared, index) => (
          <MenuRow
            key={index}
            title={title(shared)}
            detail={causeText(t, shared.first)}
            onPress={() => setRow(shared.first.source)}
          />
        ))}
        {causes.length > count && (
          <Button kind="quiet" label={t.common.showMore} onPress={() => setCount(count + PAGE)} />
        )}
      </ListCard>
      {problems.length > 0 && (
        <Button kind="secondary" icon="download-outline" label={t.transfer.saveLeftOut} onPress={onSave} />
      )}
      {open && (
        <Correction
          title={title(open)}
          shared={open}
          busy={busy}
          onCorrect={(fields) => correct(open, fields)}
          onApart={() => setApart([...apart, commonCause(open.first)])}
          onClose={() => setRow(undefined)}
        />
      )}
    </>
  );
}
