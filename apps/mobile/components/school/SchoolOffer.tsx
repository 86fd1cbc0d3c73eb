import { differingPositions, type School } from '@saju/engine';
import { StyleSheet } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Button } from '@/components/ui/Button';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { space } from '@/lib/tokens';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { type SchoolChange, type SchoolEffect, useSchoolForAll } from '@/store/school/school';

function Change({ name, solarBirthDate, before, after }: SchoolChange) {
  const t = useWords();
  return (
    <Column testID="school-change" gap="sm" style={styles.change}>
      <Row wrap>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="secondary">
          {solarBirthDate}
        </Text>
      </Row>
      <Row gap="md">
        <MiniChart testID="before" pillars={before} size={24} />
        <Icon name="arrow-forward" size={16} tone="muted" label={t.school.becomes} />
        <MiniChart testID="after" pillars={after} size={24} marked={differingPositions(before, after)} />
      </Row>
    </Column>
  );
}

interface Props {
  school: School | null;
  effect: SchoolEffect;
  onDone: () => void;
}

/** The offer to put the existing clients on a new default, under the list of those whose pillars would change. */
export function SchoolOffer({ school, effect: { ids, changes }, onDone }: Props) {
  const t = useWords();
  const { apply } = useSchoolForAll();
  const { run, busy, problem } = useAction(async () => {
    await apply(ids, school);
    toast(t.school.applied(ids.length));
    onDone();
  });
  return (
    <>
      <List
        textOnly
        items={changes}
        row={(change) => <Change {...change} />}
        header={
          <Column gap="xs" style={styles.change}>
            <Text variant="heading">{t.school.offer(ids.length)}</Text>
            <Text tone="secondary">
              {changes.length > 0 ? t.school.changing(changes.length) : t.school.noneChanging}
            </Text>
          </Column>
        }
      />
      <DrawerFooter problem={problem}>
        <Button label={t.school.onlyNew} onPress={onDone} disabled={busy} />
        <Button kind="secondary" label={t.school.apply} onPress={run} busy={busy} />
      </DrawerFooter>
    </>
  );
}

const styles = StyleSheet.create({ change: { paddingVertical: space.sm } });
