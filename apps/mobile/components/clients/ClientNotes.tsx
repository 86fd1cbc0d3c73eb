import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { SessionCard } from '@/components/sessions/SessionCard';
import { openStandingNote } from '@/components/sessions/StandingNoteEntry';
import { Button, BUTTON_SHAPE } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Column, Row } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { localDate } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { useLatestSession } from '@/store/sessions/sessions';

/** The last visit and the standing note. Only the visit's date shows until it is tapped, since the client may look on. */
export function ClientNotes({ client, whole }: { client: Client; whole?: boolean }) {
  const t = useWords();
  const styles = useStyles();
  const { narrow, scale } = useTheme();
  const latest = useLatestSession(client.id);
  const [open, setOpen] = useState(false);
  const leaveFor = (navigate: () => void) => () => {
    setOpen(false);
    navigate();
  };
  const edit = leaveFor(() => openStandingNote(client.id));
  const nothingToRead = latest === null && client.standingNote === '';
  return (
    <>
      <Touchable
        testID="client-notes"
        onPress={nothingToRead ? edit : () => setOpen(true)}
        style={[styles.button, !whole && styles.sharing]}
      >
        {!narrow && ((t.language === 'ko' && scale === 1) || !latest) && (
          <Icon name={client.standingNote ? 'bookmark' : 'bookmark-outline'} />
        )}
        <Column gap="none" style={styles.words}>
          <Text variant="strong">{t.standingNote.title}</Text>
          {latest && (
            <Text variant="caption" tone="secondary">
              {t.chart.lastVisit(localDate(latest.at))}
            </Text>
          )}
        </Column>
      </Touchable>
      {open && (
        <Drawer title={client.name} onClose={() => setOpen(false)}>
          <Scroll>
            {latest && (
              <SessionCard
                session={latest}
                lead={t.sessions.latest}
                client={client}
                onPress={leaveFor(() => router.push(`/session/${latest.id}`))}
              />
            )}
            <Row spread wrap>
              <SectionTitle title={t.standingNote.title} />
              <Button kind="quiet" icon="create-outline" label={t.common.edit} onPress={edit} />
            </Row>
            <Text variant="prose" tone={client.standingNote ? 'text' : 'muted'} selectable>
              {client.standingNote || t.standingNote.empty}
            </Text>
          </Scroll>
        </Drawer>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { ...BUTTON_SHAPE, paddingVertical: 2, backgroundColor: colors.field },
  sharing: { maxWidth: '56%' },
  words: { flexShrink: 1 },
}));
