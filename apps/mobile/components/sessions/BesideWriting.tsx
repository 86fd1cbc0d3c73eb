import type { Client } from '@saju/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClientChart, ClientMonths } from '@/components/clients/ClientChart';
import { Row } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Gutter } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { Pane, themedStyles } from '@/components/ui/theme';
import { useShortcut } from '@/components/ui/use-shortcut';
import { solarText } from '@/lib/chart/birth-text';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { ChosenMonth } from './ChartStrip';
import type { EditorLayout } from './use-editor-layout';

/** What is a drawer or a screen on a phone, next to the writing. */
export function SidePanel({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const t = useWords();
  const styles = useStyles();
  useShortcut('close', onClose);
  return (
    <View role="region" aria-label={title} style={styles.fill}>
      <Row spread style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t.common.close} onPress={onClose} />
      </Row>
      {children}
    </View>
  );
}

interface Props {
  layout: EditorLayout;
  /** Whose chart is shown. */
  client: Client;
  chips: ReactNode;
  /** A panel. It takes the months' column, or else half of the chart's. It outlasts a narrowing, above the writing. */
  children?: ReactNode;
}

/** The chart, its luck and its months, where the editor has the room. */
export function BesideWriting({ layout: { chart, months, writing }, client, chips, children: panel }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!chart && !panel) return null;
  return (
    <View
      role="complementary"
      style={[
        chart ? styles.beside : styles.above,
        months > 0 && styles.row,
        { paddingTop: top, paddingBottom: chart && bottom },
      ]}
    >
      {chart > 0 && (
        <Pane width={chart} style={[styles.chart, !months && styles.fill]}>
          <Gutter>
            <SectionTitle title={client.name} detail={solarText(t, client)} />
            <Row wrap style={{ rowGap: 0 }}>
              {chips}
            </Row>
            {!months && <ChosenMonth client={client} />}
          </Gutter>
          <Later>
            <ClientChart client={client} monthsApart={months > 0} />
          </Later>
        </Pane>
      )}
      {(months > 0 || panel) && (
        <Pane width={months || chart || writing} style={months ? styles.months : styles.under}>
          {panel ?? (
            <Later>
              <Scroll style={styles.chart}>
                <ClientMonths client={client} />
              </Scroll>
            </Later>
          )}
        </Pane>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { borderRightWidth: 1, marginRight: -1, zIndex: 1, borderColor: colors.line },
  above: { height: '40%', borderBottomWidth: 1, borderColor: colors.line },
  chart: { paddingTop: space.lg },
  months: { borderLeftWidth: 1, borderColor: colors.line },
  under: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  heading: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
}));
