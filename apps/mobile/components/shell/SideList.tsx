import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OpeningContext } from '@/components/clients/opening';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pane, themedStyles, useRoom } from '@/components/ui/theme';
import { COLUMN_WIDTH, RAIL } from '@/lib/tokens';
import { InFrontContext, refreshUncovered } from '@/store/data/queries';
import { useWords } from '@/store/preferences';
import { useListWidth } from './use-list-width';

interface Props {
  name: 'clients' | 'search';
  shown: boolean;
  /** The client who is open beside it. */
  chosen?: string;
  children: ReactNode;
}

/** Clients or Search in a wide window. It stands outside the stack, so it keeps its place whatever opens. */
export function SideList({ name, shown, chosen, children }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const room = useRoom() - RAIL.width;
  const beside = useListWidth();
  const [wanted, setWanted] = useState(shown);
  if (shown && !wanted) setWanted(true);
  const isShown = useCallback(() => shown, [shown]);
  useEffect(() => void (shown && refreshUncovered()), [shown]);
  if (!wanted) return null;

  function open(id: string) {
    Keyboard.dismiss();
    if (chosen) router.setParams({ id });
    else router.push(name === 'search' ? `/client/${id}?from=search` : `/client/${id}`);
  }
  return (
    <View aria-hidden={!shown} style={[styles.area, !!chosen && { width: beside }, !shown && styles.hidden]}>
      {/* Its role never changes: a browser would make the element anew. */}
      <Pane
        role="complementary"
        testID={shown && !chosen ? 'list-alone' : undefined}
        width={beside || Math.min(room, COLUMN_WIDTH)}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
          <InFrontContext value={isShown}>
            <OpeningContext value={{ chosen, open }}>{children}</OpeningContext>
          </InFrontContext>
        </KeyboardAvoidingView>
      </Pane>
      {beside > 0 && <View style={[styles.line, { left: beside - 1 }]} />}
      {beside > 0 && !chosen && (
        <View style={styles.vacant}>
          <EmptyState icon="people-outline" title={t.clients.noneChosen} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  area: {
    ...StyleSheet.absoluteFill,
    left: RAIL.width,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  hidden: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.line },
  vacant: { flex: 1, justifyContent: 'center' },
}));
