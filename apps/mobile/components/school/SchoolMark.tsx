import { schoolCharts } from '@saju/engine';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Verification, type VerificationProps } from '@/components/chart/Verification';
import { Drawer } from '@/components/ui/Drawer';
import { Icon } from '@/components/ui/Icon';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** Where another school gives another day or hour pillar, a quiet line that says so and opens verification. */
export function SchoolMark(props: VerificationProps) {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const differing = schoolCharts(props.birth).flatMap((chart) => chart.differing);
  const names = (['day', 'hour'] as const).filter((at) => differing.includes(at)).map((at) => t.vocabulary.pillars[at]);
  if (names.length === 0) return null;
  return (
    <>
      <Touchable testID="school-mark" onPress={() => setOpen(true)} style={styles.mark}>
        <Text variant="caption" tone="muted" center>
          {t.school.differs(names)}
        </Text>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </Touchable>
      {open && (
        <Drawer tall title={t.verify.mode} onClose={() => setOpen(false)}>
          <Scroll>
            <Verification {...props} schoolsFirst />
          </Scroll>
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches over the card's edge and the counts above it, so that the line itself stays low.
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginVertical: -space.md,
    paddingVertical: space.md + 2,
  },
});
