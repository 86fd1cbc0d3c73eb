import { holdsVisitsAlone, type Ledger } from '@saju/intake';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { Column, Row } from '@/components/ui/Flex';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { dotted, firstWords } from '@/lib/format';
import { worksheetNames } from '@/lib/transfer/causes';
import { useWords } from '@/store/preferences';

/** Which worksheets are read, and which are left. */
export function Worksheets({ ledger, onChange }: { ledger: Ledger; onChange: (next: Ledger) => void }) {
  const t = useWords();
  const [choosing, setChoosing] = useState(false);
  const { tables, used } = ledger;
  if (tables.length < 2) return null;

  const named = (isUsed: boolean) => worksheetNames(tables.filter((_, at) => used.includes(at) === isUsed));
  const use = (index: number, isUsed: boolean) =>
    onChange({ tables, used: [...tables.keys()].filter((at) => (at === index ? isUsed : used.includes(at))) });
  return (
    <Card testID="import-worksheets">
      <Column gap="xs">
        {used.length > 0 && <Text>{t.transfer.worksheetsRead(used.length, named(true))}</Text>}
        {used.length < tables.length && (
          <Text tone="caution">{t.transfer.worksheetsLeft(tables.length - used.length, named(false))}</Text>
        )}
        <Row>
          <Button kind="quiet" label={t.transfer.chooseWorksheets} onPress={() => setChoosing(true)} />
        </Row>
      </Column>
      {choosing && (
        <Drawer title={t.transfer.chooseWorksheets} onClose={() => setChoosing(false)}>
          <Scroll>
            {tables.map(({ worksheet, rows, columns }, at) => (
              <Toggle
                key={at}
                label={dotted(
                  firstWords(worksheet.name, 31),
                  t.transfer.rows(rows.length),
                  holdsVisitsAlone(columns) && t.transfer.visitsAlone,
                )}
                value={used.includes(at)}
                onChange={(isUsed) => use(at, isUsed)}
              />
            ))}
          </Scroll>
        </Drawer>
      )}
    </Card>
  );
}
