import {
  commonCause,
  type Fields,
  type Problem,
  type SharedProblem,
  shareProblems,
  withCorrection,
} from '@saju/intake';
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
    : dotted(firstWords(fields[field] ?? '', 40), rows);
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
  const [row, setRow] = useState<Problem>();
  const isRow = ({ source, table }: Problem) => source === row?.source && table.part === row.table.part;
  const open = row && causes.find((shared) => shared.problems.some(isRow));
  if (row && !open) setRow(undefined);

  const asked = (['calendar', 'timeColumn', 'ratHour', 'dateOrder'] as const).filter((question) => questions[question]);
  if (asked.length + causes.length === 0) return null;

  const { spreadsheet, corrections } = choices;
  const title = (shared: SharedProblem) => titleOf(t, shared, !!spreadsheet.backup || spreadsheet.used.length > 1);
  const correct = (shared: SharedProblem, fields: Fields) =>
    onChange({ corrections: withCorrection(corrections, shared.problems, fields) });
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
            onPress={() => setRow(shared.first)}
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
