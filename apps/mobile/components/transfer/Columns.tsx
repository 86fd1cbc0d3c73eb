import {
  type Columns as LedgerColumns,
  holdsVisitsAlone,
  isOfVisit,
  lackingMeanings,
  type Meaning,
  MEANINGS,
  type Spreadsheet,
  withMeaning,
} from '@saju/intake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { ChoiceDrawer } from '@/components/ui/ChoiceDrawer';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, firstWords } from '@/lib/format';
import { space } from '@/lib/tokens';
import { worksheetNames } from '@/lib/transfer/causes';
import { useWords } from '@/store/preferences';
import { Worksheets } from './Worksheets';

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

interface LayoutProps {
  columns: LedgerColumns;
  /** Of the worksheets with these columns, where others have other columns. */
  title?: string;
  onChange: (at: number, meaning: Meaning, part?: number) => void;
}

/** What each column means, for the worksheets that have one header. */
function Layout({ columns, title, onChange }: LayoutProps) {
  const t = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const [choosing, setChoosing] = useState<number>();
  const [lacking] = title && holdsVisitsAlone(columns) ? [] : lackingMeanings(columns);
  const shown =
    showsAll || lacking || columns.length <= SHOWN_AT_FIRST + 1 ? columns : columns.slice(0, SHOWN_AT_FIRST);
  const column = choosing === undefined ? undefined : columns[choosing];

  /** The people or the visits that a row holds, if there are several. */
  function partsFor(meaning: Meaning) {
    const alike = columns.filter(({ field }) => isOfVisit(field) === isOfVisit(meaning));
    const count = Math.max(...alike.map(({ part = 0 }) => part)) + 1;
    const name = isOfVisit(meaning) ? t.transfer.visit : t.transfer.person;
    return count > 1 && meaning !== 'skip' ? Array.from({ length: count }, (_, part) => name(part + 1)) : [];
  }
  return (
    <>
      {lacking && <Notice kind="caution" text={t.transfer.noColumn(t.transfer.meanings[lacking])} />}
      <Card testID="import-columns" style={styles.card}>
        {title && (
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
        )}
        {shown.map(({ header, field, part = 0 }, at) => (
          <Setting
            key={at}
            label={firstWords(header, 30)}
            value={dotted(t.transfer.meanings[field], part > 0 && partsFor(field)[part])}
            onPress={() => setChoosing(at)}
          />
        ))}
        {shown !== columns && (
          <Row>
            <Button kind="quiet" label={t.transfer.allColumns(columns.length)} onPress={() => setShowsAll(true)} />
          </Row>
        )}
      </Card>
      {column && choosing !== undefined && (
        <ChoiceDrawer
          title={firstWords(column.header, 30)}
          detail={column.sample && t.transfer.example(firstWords(column.sample, 40))}
          options={MEANINGS.map((value) => ({ value, title: t.transfer.meanings[value] }))}
          value={column.field}
          onChange={(meaning) => onChange(choosing, meaning)}
          onClose={() => setChoosing(undefined)}
        >
          {partsFor(column.field).length > 0 && (
            <ChipChoice
              label={t.transfer.whose}
              values={[...partsFor(column.field).keys()]}
              labelOf={(part) => partsFor(column.field)[part] ?? ''}
              chosen={column.part ?? 0}
              onChoose={(part) => onChange(choosing, column.field, part)}
            />
          )}
        </ChoiceDrawer>
      )}
    </>
  );
}

/** The worksheets to read, and what their columns mean. An export leaves nothing to choose. */
export function Columns({
  spreadsheet,
  onChange,
}: {
  spreadsheet: Spreadsheet;
  onChange: (next: Spreadsheet) => void;
}) {
  if (spreadsheet.backup) return null;
  const { tables, used } = spreadsheet;
  const read = tables.filter((_, at) => used.includes(at));
  const layouts = [...new Set(read.map(({ columns }) => columns))];
  return (
    <>
      <Worksheets ledger={spreadsheet} onChange={onChange} />
      {layouts.map((columns) => (
        <Layout
          key={tables.findIndex((table) => table.columns === columns)}
          columns={columns}
          title={layouts.length > 1 ? worksheetNames(read.filter((table) => table.columns === columns)) : undefined}
          onChange={(...change) => onChange({ used, tables: withMeaning(tables, columns, ...change) })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  title: { paddingTop: space.sm },
  setting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  value: { marginLeft: 'auto', flexShrink: 1 },
});
