import { lackingMeanings, type Meaning, MEANINGS, type Spreadsheet, withMeaning } from '@saju/intake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { firstWords } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { ChoiceDrawer } from './ChoiceDrawer';

const SHOWN_AT_FIRST = 4;

function Setting({ label, value, onPress }: { label: string; value: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.setting}>
      <Text tone="secondary">{label}</Text>
      <Row gap="xs" style={styles.value}>
        <Text variant="strong">{value}</Text>
        <Icon name="chevron-down" size={18} />
      </Row>
    </Touchable>
  );
}

/** The worksheet to read, and what each of its columns means. An export leaves nothing to choose. */
export function Columns({
  spreadsheet,
  onChange,
}: {
  spreadsheet: Spreadsheet;
  onChange: (next: Spreadsheet) => void;
}) {
  const t = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const [choosing, setChoosing] = useState<number | 'worksheet'>();
  if (spreadsheet.backup) return null;

  const { tables, chosen } = spreadsheet;
  const table = tables[chosen]!;
  const [lacking] = lackingMeanings(table);
  const { columns } = table;
  const shown =
    showsAll || lacking || columns.length <= SHOWN_AT_FIRST + 1 ? columns : columns.slice(0, SHOWN_AT_FIRST);
  const close = () => setChoosing(undefined);
  const column = typeof choosing === 'number' ? columns[choosing] : undefined;
  const setMeaning = (meaning: Meaning) =>
    onChange({
      chosen,
      tables: tables.map((each) => (each === table ? withMeaning(table, Number(choosing), meaning) : each)),
    });

  return (
    <>
      {lacking && <Notice kind="caution" text={t.transfer.noColumn(t.transfer.meanings[lacking])} />}
      <Card testID="import-columns" style={styles.card}>
        {tables.length > 1 && (
          <>
            <Setting
              label={t.transfer.worksheet}
              value={firstWords(table.worksheet.name, 31)}
              onPress={() => setChoosing('worksheet')}
            />
            <Divider />
          </>
        )}
        {shown.map(({ header, field }, at) => (
          <Setting
            key={at}
            label={firstWords(header, 30)}
            value={t.transfer.meanings[field]}
            onPress={() => setChoosing(at)}
          />
        ))}
        {shown !== columns && (
          <Row>
            <Button kind="quiet" label={t.transfer.allColumns(columns.length)} onPress={() => setShowsAll(true)} />
          </Row>
        )}
      </Card>
      {choosing === 'worksheet' && (
        <ChoiceDrawer
          title={t.transfer.worksheet}
          options={tables.map(({ worksheet, rows }, value) => ({
            value,
            title: firstWords(worksheet.name, 31),
            detail: t.transfer.rows(rows.length),
          }))}
          value={chosen}
          onChange={(next) => onChange({ tables, chosen: next })}
          onClose={close}
        />
      )}
      {column && (
        <ChoiceDrawer
          title={firstWords(column.header, 30)}
          detail={column.sample && t.transfer.example(firstWords(column.sample, 40))}
          options={MEANINGS.map((value) => ({ value, title: t.transfer.meanings[value] }))}
          value={column.field}
          onChange={setMeaning}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  setting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  value: { marginLeft: 'auto', flexShrink: 1 },
});
