import type { Chart } from '@saju/engine';
import type { Client } from '@saju/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { useWidth } from '@/components/ui/use-width';
import { periodsOf } from '@/lib/chart/periods';
import { USUAL_STARS } from '@/lib/chart/stars';
import { peopleOf } from '@/lib/compare/people';
import { yearReadFor } from '@/lib/forms/session-form';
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
import { useClients } from '@/store/clients/clients';
import { useSession } from '@/store/sessions/sessions';
import { changeSheetLayout, useSheetLayout } from '@/store/sheet/sheet';
import { CopyButton } from './CopyButton';
import { LayoutOptions } from './LayoutOptions';
import { SendPdf } from './SendPdf';
import { SendPictures } from './SendPictures';
import { SessionOptions } from './SessionOptions';
import { SheetView } from './SheetView';
import { TitleRow } from './TitleRow';
import { YearStepper } from './YearStepper';

/** What is taken from a session for this one export. */
interface Taken {
  sessionId?: string;
  chosen: SessionChoices;
  /** Whose charts stand beside the client's. */
  otherIds: string[];
  /** In place of the year that it was read for. */
  year?: number;
}

/** The topic, the note and other people's charts start off at every export, and with every session picked. */
const forTheClient = (sessionId?: string): Taken => ({
  sessionId,
  chosen: { clientText: true, topic: false, note: false },
  otherIds: [],
});

/** From this width the choices stand beside the preview. */
const TWO_COLUMNS = 720;
/** A page is shown no larger than is good to read. */
const WIDEST_PAGE: Record<FormatName, number> = { pdf: 900, picture: 440 };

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
  const [width, onLayout] = useWidth();
  const beside = width >= TWO_COLUMNS;
  const onChart = usePeriodChoice(client.id);
  const [taken, setTaken] = useState(forTheClient(firstSession));
  const { sessionId, chosen, otherIds } = taken;
  const { data } = useSession(sessionId);
  const session = data?.clientId === client.id ? data : null;
  const aboutIds = session?.aboutClientIds ?? [];
  const about = useClients(aboutIds).data?.filter(({ id }) => id !== client.id && aboutIds.includes(id)) ?? [];
  const year = taken.year ?? (session && yearReadFor(session));
  const period = year && year !== onChart?.year ? { year } : onChart;
  const periods = periodsOf(chart, client.gender, now, period);

  const drawn = chartSheet({
    ...{ format, layout, client, period, session, chosen, practitioner, now },
    language: layout.language ?? t.language,
    stars: shownStars.kinds.length > 0 ? shownStars : USUAL_STARS,
    others: about.filter(({ id }) => otherIds.includes(id)),
  });
  const html = pagesHtml(drawn);
  const count = drawn.pages.length;

  // The preview shows less than a page, so it turns to whatever a choice has changed.
  const [before, setBefore] = useState<Drawn>();
  function choose<Value>(set: (value: Value) => void, value: Value) {
    setBefore(drawn);
    set(value);
  }
  const take = (changes: Partial<Taken>) => choose(setTaken, { ...taken, ...changes });

  return (
    <Screen
      footer={
        format === 'pdf' ? <SendPdf sheet={{ html, fileName: drawn.fileName }} /> : <SendPictures drawn={drawn} />
      }
    >
      <Header title={t.sheet.previews[format]}>
        {session?.clientText.trim() ? <CopyButton text={session.clientText} /> : null}
      </Header>
      <View onLayout={onLayout} style={[styles.body, beside && styles.beside]}>
        <View style={[styles.preview, beside && styles.previewBeside]}>
          <View style={[styles.page, { maxWidth: WIDEST_PAGE[format] }]}>
            <SheetView html={html} opensAt={before ? firstChange(before, drawn) : 0} label={t.sheet.previews[format]} />
          </View>
          {count > 1 && (
            <Text role="status" variant="label" tone="accent" center dense style={styles.count}>
              {t.sheet.several[format](count)}
            </Text>
          )}
        </View>
        <View style={beside ? styles.optionsBeside : styles.options}>
          <Scroll style={styles.choices}>
            <Segmented
              label={t.sheet.format}
              value={format}
              onChange={setFormat}
              options={(['pdf', 'picture'] as const).map((value) => ({ value, label: t.sheet.formats[value] }))}
            />
            <Column gap="none">
              <SessionOptions
                {...{ client, session, chosen }}
                onSession={(id) => choose(setTaken, forTheClient(id))}
                onChoose={(changes) => take({ chosen: { ...chosen, ...changes } })}
              />
              {peopleOf(t, about).map(({ client: { id }, label }) => (
                <Toggle
                  key={id}
                  label={t.sheet.chartOf(label)}
                  value={otherIds.includes(id)}
                  onChange={(on) => take({ otherIds: on ? [...otherIds, id] : otherIds.filter((one) => one !== id) })}
                />
              ))}
              {session && <TitleRow session={session} year={periods.year} onSave={() => setBefore(undefined)} />}
            </Column>
            <YearStepper periods={periods} onChange={(year) => take({ year })} />
            <Later>
              <LayoutOptions
                hasLedger={client.birthTime !== null}
                onChange={(changes) => choose(changeSheetLayout, changes)}
              />
            </Later>
          </Scroll>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  body: { flex: 1, gap: space.xs, paddingTop: space.xs },
  beside: { flexDirection: 'row', gap: 0 },
  preview: { flex: 5, alignItems: 'center', paddingHorizontal: space.gutter },
  previewBeside: { paddingRight: 0 },
  page: {
    flex: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: '#ffffff',
    boxShadow: colors.shadow,
  },
  count: { flexShrink: 0, paddingTop: space.xs },
  options: { flex: 4 },
  optionsBeside: { width: '32%', minWidth: 290, maxWidth: 400 },
  choices: { gap: space.sm },
}));
