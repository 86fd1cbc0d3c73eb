import { clientContent, type Defaults } from '@saju/intake';
import type { Client } from '@saju/records';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { dotted } from '@/lib/format';
import { birthWithPillars } from '@/lib/transfer/differences';
import { useWords } from '@/store/preferences';
import { ChoiceRow } from './ChoiceRow';
import type { Asking } from './Questions';

const PAGE = 10;

/** The file's people who may be clients already. Import waits until each is settled. */
export function UnsurePeople({
  preview: { unsure },
  choices: { samePerson },
  onChange,
  defaults,
}: Asking & { defaults: Defaults }) {
  const t = useWords();
  const words = t.importAgain;
  const [count, setCount] = useState(PAGE);
  if (unsure.length === 0) return null;
  const say = (answers: [string, string | null][]) =>
    onChange({ samePerson: { ...samePerson, ...Object.fromEntries(answers) } });
  const open = unsure.filter(({ answer }) => answer === undefined);
  const withOneCandidate = open.filter(({ candidates }) => candidates.length === 1);
  const described = (client: Client) => `${dotted(client.name, client.phone)} · ${birthWithPillars(t, client)}`;
  return (
    <>
      <SectionTitle title={words.unsure(unsure.length)} />
      <ListCard testID="import-unsure">
        {unsure.slice(0, count).map(({ ownId, client, candidates, answer }) => {
          const inFile = `${words.inFile}: ${described(clientContent(client, ownId, defaults) as Client)}`;
          const same = candidates.map((each) => ({
            value: each.id,
            title: words.same,
            detail: `${words.here}: ${described(each)}`,
          }));
          const shown = same.filter(({ value }) => !answer || value === answer);
          return (
            <ChoiceRow<string | null | undefined>
              key={ownId}
              title={client.name}
              detail={[...shown.map(({ detail }) => detail), inFile].join('\n')}
              question={inFile}
              options={[...same, { value: null, title: words.other, detail: words.otherDetail }]}
              value={answer}
              onChange={(id = null) => say([[ownId, id]])}
            />
          );
        })}
        {unsure.length > count && <Button kind="quiet" label={t.common.showMore} onPress={() => setCount(2 * count)} />}
      </ListCard>
      {withOneCandidate.length > 1 && (
        <Button
          kind="secondary"
          label={words.allSame}
          onPress={() => say(withOneCandidate.map(({ ownId, candidates }) => [ownId, candidates[0]!.id]))}
        />
      )}
      {open.length > 1 && (
        <Button kind="secondary" label={words.allOther} onPress={() => say(open.map(({ ownId }) => [ownId, null]))} />
      )}
    </>
  );
}
