import { STARS } from '@saju/engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/ui/Drawer';
import { SectionTitle } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Toggle } from '@/components/ui/Toggle';
import { STAR_KINDS } from '@/lib/chart/stars';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useShownStars } from '@/store/chart/reading';

const toggled = <Item,>(list: readonly Item[], item: Item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];

function StarChoices() {
  const t = useWords();
  const { kinds, hidden } = useShownStars();
  return (
    <Scroll style={{ gap: 0 }}>
      {STAR_KINDS.map((kind) => (
        <Toggle
          key={kind}
          label={t.stars.kinds[kind]}
          value={kinds.includes(kind)}
          onChange={() => useShownStars.setState({ kinds: toggled(kinds, kind) })}
        />
      ))}
      {kinds.includes('stars') && (
        <>
          <View style={styles.title}>
            <SectionTitle title={t.stars.each} />
          </View>
          {STARS.map((star) => (
            <Toggle
              key={star}
              variant="body"
              label={t.stars.names[star]}
              value={!hidden.includes(star)}
              onChange={() => useShownStars.setState({ hidden: toggled(hidden, star) })}
            />
          ))}
        </>
      )}
    </Scroll>
  );
}

/** The row that opens the choice of which stars show, on every chart of this phone. */
export function StarsRow() {
  const t = useWords();
  const { kinds } = useShownStars();
  const [open, setOpen] = useState(false);
  const names = STAR_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => t.stars.kinds[kind]);
  return (
    <>
      <MenuRow
        icon="star-outline"
        title={t.stars.title}
        detail={dotted(...names) || t.stars.none}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Drawer tall title={t.stars.title} onClose={() => setOpen(false)}>
          <StarChoices />
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.lg, paddingBottom: space.xs } });
