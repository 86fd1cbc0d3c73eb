import type { Chart } from '@saju/engine';
import type { Client } from '@saju/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { periodsOf } from '@/lib/chart/periods';
import { USUAL_STARS } from '@/lib/chart/stars';
import { radius, space } from '@/lib/tokens';
import { chartSheet } from '@/sheet/chart-sheet';
import { type Drawn, pagesHtml } from '@/sheet/documents';
import { firstChange } from '@/sheet/first-change';
import type { FormatName } from '@/sheet/formats';
import type { SessionChoices } from '@/sheet/session';
import { useNow } from '@/store/shell/clock';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { usePeriodChoice, useShownStars } from '@/store/chart/reading';
import { useSession } from '@/store/sessions/sessions';
import { changeSheetLayout, useSheetLayout } from '@/store/sheet/sheet';
import { CopyButton } from './CopyButton';
import { LayoutOptions } from './LayoutOptions';
import { SendPdf } from './SendPdf';
import { SendPictures } from './SendPictures';
import { SessionOptions } from './SessionOptions';
import { SheetView } from './SheetView';
import { YearStepper } from './YearStepper';

/** The topic and the note are the practitioner's own: they start off at every export, and with every session picked. */
const FOR_THE_CLIENT: SessionChoices = { clientText: true, topic: false, note: false };

interface Props {
  client: Client;
  chart: Chart;
  firstSession?: string;
}

export function SheetPreview({ client, chart, firstSession }: Props) {
  const t = useWords();
  const styles = useStyles();
  const practitioner = useProfile();
  const now = useNow();
  const layout = useSheetLayout();
  const [format, setFormat] = useState<FormatName>('pdf');
  const shownStars = useShownStars();
  const [period, setPeriod] = useState(usePeriodChoice(client.id));
  const [{ sessionId, chosen }, setTaken] = useState({ sessionId: firstSession, chosen: FOR_THE_CLIENT });
  const { data } = useSession(sessionId);
  const session = data?.clientId === client.id ? data : null;

  const language = layout.language ?? t.language;
  const stars = shownStars.kinds.length > 0 ? shownStars : USUAL_STARS;
  const drawn = chartSheet({ format, language, layout, client, period, stars, session, chosen, practitioner, now });
  const html = pagesHtml(drawn);
  const count = drawn.pages.length;

  // The preview shows less than a page, so it turns to whatever a choice has changed.
  const [before, setBefore] = useState<Drawn>();
  function choose<Value>(set: (value: Value) => void, value: Value) {
    setBefore(drawn);
    set(value);
  }

  return (
    <Screen
      footer={
        format === 'pdf' ? <SendPdf sheet={{ html, fileName: drawn.fileName }} /> : <SendPictures drawn={drawn} />
      }
    >
      <Header title={t.sheet.previews[format]}>
        {session?.clientText.trim() ? <CopyButton text={session.clientText} /> : null}
      </Header>
      <View style={styles.page}>
        <SheetView html={html} opensAt={before ? firstChange(before, drawn) : 0} label={t.sheet.previews[format]} />
      </View>
      {count > 1 && (
        <Text role="status" variant="label" tone="accent" center dense style={styles.count}>
          {t.sheet.several[format](count)}
        </Text>
      )}
      <View style={styles.options}>
        <Scroll style={styles.choices}>
          <Segmented
            label={t.sheet.format}
            value={format}
            onChange={setFormat}
            options={(['pdf', 'picture'] as const).map((value) => ({ value, label: t.sheet.formats[value] }))}
          />
          <SessionOptions
            {...{ client, session, chosen }}
            onSession={(id) => choose(setTaken, { sessionId: id, chosen: FOR_THE_CLIENT })}
            onChoose={(changes) => choose(setTaken, { sessionId, chosen: { ...chosen, ...changes } })}
          />
          <YearStepper
            periods={periodsOf(chart, client.gender, now, period)}
            onChange={(year) => choose(setPeriod, { year })}
          />
          <Later>
            <LayoutOptions
              hasLedger={client.birthTime !== null}
              onChange={(changes) => choose(changeSheetLayout, changes)}
            />
          </Later>
        </Scroll>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 5,
    marginHorizontal: space.gutter,
    marginTop: space.xs,
    overflow: 'hidden',
    borderRadius: radius.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: '#ffffff',
    boxShadow: colors.shadow,
  },
  count: { flexShrink: 0, paddingTop: space.xs },
  options: { flex: 4, paddingTop: space.xs },
  choices: { gap: space.sm },
}));
