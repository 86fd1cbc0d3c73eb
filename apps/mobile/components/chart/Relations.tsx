import { BRANCH_HANJA, chartRelations, type Pillars, voidBranches } from '@saju/engine';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { relationName } from '@/lib/chart/relations';
import { useWords } from '@/store/preferences';

/** The relations inside one chart, and its void branches. */
export function Relations({ pillars }: { pillars: Pillars }) {
  const t = useWords();
  const names = chartRelations(pillars).map((relation) => relationName(t, relation));
  const voids = voidBranches(pillars.day).map((branch) => BRANCH_HANJA.charAt(branch));
  return (
    <Column gap="sm" testID="relations">
      <SectionTitle title={t.chart.relations} detail={`${t.chart.void} ${voids.join('')}`} />
      <Row wrap>
        {names.map((name) => (
          <Chip key={name} label={name} />
        ))}
        {names.length === 0 && <Text tone="secondary">{t.chart.noRelations}</Text>}
      </Row>
    </Column>
  );
}
