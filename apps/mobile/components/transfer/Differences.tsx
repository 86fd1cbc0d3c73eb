import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { dotted, firstWords, localDate } from '@/lib/format';
import { sidesOf } from '@/lib/transfer/differences';
import { useWords } from '@/store/preferences';
import type { Difference } from '@/store/transfer/import';
import { ChoiceRow } from './ChoiceRow';

const PAGE = 10;

function DifferenceRow({
  difference,
  isTaken,
  onTake,
}: {
  difference: Difference;
  isTaken: boolean;
  onTake: (takes: boolean) => void;
}) {
  const t = useWords();
  const words = t.importAgain;
  const { kind, whose, at, aspect } = difference;
  const { whole, brief } = sidesOf(t, difference);
  return (
    <ChoiceRow
      title={dotted(
        kind === 'settings' ? words.settings : firstWords(whose, 80),
        at && localDate(at),
        words.aspects[aspect],
      )}
      detail={`${words.here}: ${brief[0]}\n${words.inFile}: ${brief[1]}`}
      options={[
        { value: false, title: words.keep, detail: whole[0] },
        { value: true, title: words.take, detail: whole[1] },
      ]}
      value={isTaken}
      onChange={onTake}
    />
  );
}

interface Props {
  differences: Difference[];
  /** By key. */
  taken: ReadonlySet<string>;
  onChange: (taken: ReadonlySet<string>) => void;
}

/** Where the file and the records disagree, births first. Ours is kept unless the file's is taken. */
export function Differences({ differences, taken, onChange }: Props) {
  const t = useWords();
  const words = t.importAgain;
  const [count, setCount] = useState(PAGE);
  if (differences.length === 0) return null;
  const isBirth = ({ aspect }: Difference) => Number(aspect === 'birth');
  const listed = [...differences].sort((a, b) => isBirth(b) - isBirth(a)).slice(0, count);
  const takesAll = differences.every(({ key }) => taken.has(key));
  const take = (key: string, takes: boolean) =>
    onChange(new Set(takes ? [...taken, key] : [...taken].filter((each) => each !== key)));
  return (
    <>
      <Column gap="none">
        <SectionTitle title={words.differences(differences.length)} />
        <Text variant="detail" tone="secondary">
          {words.differencesDetail}
        </Text>
      </Column>
      <ListCard testID="import-differences">
        {listed.map((difference, index) => (
          <DifferenceRow
            key={index}
            difference={difference}
            isTaken={taken.has(difference.key)}
            onTake={(takes) => take(difference.key, takes)}
          />
        ))}
        {differences.length > count && (
          <Button kind="quiet" label={t.common.showMore} onPress={() => setCount(2 * count)} />
        )}
      </ListCard>
      <Button
        kind="secondary"
        label={takesAll ? words.keepAll : words.takeAll}
        onPress={() => onChange(new Set(takesAll ? [] : differences.map(({ key }) => key)))}
      />
    </>
  );
}
