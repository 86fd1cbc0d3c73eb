// What the file leaves open, settled once for all the rows that it bears on.
import type { Answers, Question } from '@saju/intake';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceDrawer } from '@/components/ui/ChoiceDrawer';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/format';
import { rowList } from '@/lib/transfer/causes';
import type { Choices, Preview } from '@/store/transfer/import';
import { useWords } from '@/store/preferences';

export interface Asking {
  preview: Preview;
  choices: Choices;
  onChange: (more: Partial<Choices>) => void;
}

const OPTIONS = {
  calendar: ['solar', 'lunar'],
  timeColumn: ['birthTime', 'visitTime'],
  ratHour: [0, 12, 'unknown'],
  dateOrder: ['monthFirst', 'dayFirst'],
} as const satisfies { [Asked in Question]: Answers[Asked][] };

/** These come first, since often no row can be read without them. */
export function FirstQuestion({
  question,
  preview,
  choices: { answers },
  onChange,
}: Asking & { question: 'calendar' | 'timeColumn' }) {
  const t = useWords();
  const rows = preview.reading.questions[question];
  if (!rows) return null;
  return (
    <Card>
      <Column gap="sm">
        <Text variant="strong">{`${t.transfer.questions[question]} (${t.transfer.rows(rows)})`}</Text>
        <Segmented
          label={t.transfer.asked[question]}
          options={OPTIONS[question].map((value) => ({ value, label: t.transfer.answers[value] }))}
          value={answers[question] ?? null}
          onChange={(answer) => onChange({ answers: { ...answers, [question]: answer } })}
        />
      </Column>
    </Card>
  );
}

interface RowProps extends Asking {
  question: Question;
  /** One answer does not fit all its rows. */
  onApart: () => void;
}

export function QuestionRow({ question, preview, choices: { answers }, onChange, onApart }: RowProps) {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const answer = answers[question];
  const title = dotted(t.transfer.asked[question], t.transfer.rows(preview.reading.questions[question] ?? 0));
  const options = [...OPTIONS[question], ...(question === 'timeColumn' ? [] : ['apart' as const])].map((value) => ({
    value,
    title: value === 'apart' ? t.transfer.oneByOne : t.transfer.answers[value],
  }));
  const waiting = preview.reading.problems.filter(
    ({ cause }) => cause.code === 'question' && cause.question === question,
  );
  function choose(value?: Answers[Question] | 'apart') {
    if (value === 'apart') onApart();
    onChange({ answers: { ...answers, [question]: value === 'apart' ? undefined : value } });
  }
  return (
    <>
      <MenuRow
        title={title}
        detail={answer === undefined ? t.transfer.questions[question] : t.transfer.answers[answer]}
        trailing={answer === undefined ? undefined : <Icon name="checkmark-circle" tone="accent" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDrawer
          title={title}
          detail={[t.transfer.questions[question], rowList(t, waiting)].join(' ')}
          options={options}
          value={answer}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
