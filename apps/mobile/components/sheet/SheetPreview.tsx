import type { Client } from '@saju/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { themedStyles } from '@/components/ui/theme';
import { printPdf, sharePdf } from '@/lib/platform/export-pdf';
import { radius, space } from '@/lib/tokens';
import { chartSheet, type SheetChoices } from '@/sheet/chart-sheet';
import { useAction } from '@/store/action';
import { useNow } from '@/store/clock';
import { useProfile } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useSession } from '@/store/sessions';
import { SheetOptions } from './SheetOptions';
import { SheetView } from './SheetView';

export function SheetPreview({ client, firstSession }: { client: Client; firstSession?: string }) {
  const t = useWords();
  const styles = useStyles();
  const { displayName } = useProfile();
  const now = useNow();
  const [sessionId, setSessionId] = useState(firstSession);
  const [chosen, setChosen] = useState<Partial<SheetChoices>>({});
  const { data } = useSession(sessionId);
  const session = data?.clientId === client.id ? data : null;

  // The topic and the note are the practitioner's own, and start off at every export.
  const choices: SheetChoices = {
    language: t.language,
    clientText: true,
    topic: false,
    note: false,
    stages: false,
    ledger: false,
    ...chosen,
  };
  const sheet = chartSheet({ client, session, displayName, now, ...choices });
  const [lastUsed, setLastUsed] = useState<'share' | 'print'>('share');
  const send = useAction((how: typeof lastUsed) => {
    setLastUsed(how);
    return how === 'share' ? sharePdf(sheet) : printPdf(sheet);
  });

  return (
    <Screen
      footer={
        <>
          {send.error && (
            <Notice kind="error" text={t.sheet.failed}>
              <Button kind="quiet" label={t.common.retry} onPress={() => send.run(lastUsed)} />
            </Notice>
          )}
          <Row>
            <Button
              fill
              kind="secondary"
              icon="print-outline"
              label={t.sheet.print}
              busy={send.busy && lastUsed === 'print'}
              onPress={() => send.run('print')}
            />
            <Button
              fill
              icon="share-outline"
              label={t.sheet.share}
              busy={send.busy && lastUsed === 'share'}
              onPress={() => send.run('share')}
            />
          </Row>
        </>
      }
    >
      <Header title={t.sheet.preview} />
      <View style={styles.page}>
        <SheetView html={sheet.html} label={t.sheet.preview} />
      </View>
      <View style={styles.options}>
        <SheetOptions
          {...{ client, session, choices }}
          onChoose={(changes) => setChosen({ ...chosen, ...changes })}
          onSession={(id) => {
            setSessionId(id);
            setChosen(({ topic: _topic, note: _note, clientText: _clientText, ...kept }) => kept);
          }}
        />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 3,
    marginHorizontal: space.gutter,
    marginTop: space.xs,
    overflow: 'hidden',
    borderRadius: radius.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: '#ffffff',
    boxShadow: colors.shadow,
  },
  options: { flex: 2, paddingTop: space.xs },
}));
