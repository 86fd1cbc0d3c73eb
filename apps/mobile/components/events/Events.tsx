import type { Chart } from '@saju/engine';
import type { Client } from '@saju/records';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Opened, Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { LifeEvent } from '@/lib/chart/events';
import type { PeriodChoice, Periods } from '@/lib/chart/periods';
import { radius, space } from '@/lib/tokens';
import { useIsNoteOpen } from '@/store/chart/events';
import { useWords } from '@/store/preferences';
import { EventForm } from './EventForm';
import { EventList } from './EventList';

/** Only a count until it is tapped, since the client may be looking on. */
export function Folded({ count, aside, children }: { count: number; aside?: ReactNode; children: ReactNode }) {
  const t = useWords();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Opened asked={open} style={styles.folded}>
      <Row wrap gap="none" style={styles.bar}>
        {count > 0 && (
          <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.count}>
            <Icon name="bookmark" size={16} tone="accent" />
            <Text variant="strong" style={styles.grow}>
              {t.events.count(count)}
            </Text>
            <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} />
          </Touchable>
        )}
        {aside}
      </Row>
      {open && children}
    </Opened>
  );
}

interface Props {
  /** Without one, events cannot be added. */
  client?: Client;
  chart: Chart;
  periods: Periods;
  events: LifeEvent[];
  onChoose: (choice: PeriodChoice) => void;
}

/** A client's life events beside the luck, and the way to add one to the chosen year. Key it by the client. */
export function Events({ client, chart, periods, events, onChoose }: Props) {
  const t = useWords();
  const [adding, setAdding] = useState(false);
  const close = () => setAdding(false);
  const canAdd = !useIsNoteOpen(client?.id) && client;
  if (!canAdd && events.length === 0) return null;
  return (
    <>
      <Folded
        count={events.length}
        aside={canAdd && <Button kind="quiet" icon="add" label={t.events.add} onPress={() => setAdding(true)} />}
      >
        <EventList {...{ events, periods, onChoose }} />
      </Folded>
      {adding && client && (
        <Drawer title={t.events.add} onClose={close}>
          <Scroll>
            <EventForm autoFocus {...{ client, chart }} year={periods.year.year} onAdded={close} />
          </Scroll>
        </Drawer>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  folded: { gap: space.xs },
  bar: { justifyContent: 'flex-end' },
  count: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  grow: { flexGrow: 1 },
}));
