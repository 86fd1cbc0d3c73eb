import { differingPositions } from '@saju/engine';
import type { Client, Session } from '@saju/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, firstWords, localDate, shortDate } from '@/lib/format';
import { isPlanned, pillarsReadWith } from '@/lib/forms/session-form';
import { space } from '@/lib/tokens';
import { useNow } from '@/store/shell/clock';
import { useSessionAhead } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import type { SessionSummary } from '@/store/sessions/sessions';

interface FrameProps {
  title: ReactNode;
  when: string;
  conflictCopy: boolean;
  /** Whose visit it was, in the history of another client. */
  visitOf?: string;
  onPress: () => void;
  children: ReactNode;
}

/** The card of a session in any list. */
export function SessionFrame({ title, when, conflictCopy, visitOf, onPress, children }: FrameProps) {
  const t = useWords();
  const Heading = useTheme().large ? Column : Row;
  return (
    <Touchable testID="session" onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <Heading gap="xs" style={styles.heading}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" style={styles.when}>
            {when}
          </Text>
        </Heading>
        {visitOf && (
          <Row gap="xs">
            <Icon name="people-outline" size={16} tone="accent" />
            <Text variant="label" tone="accent">
              {t.together.visitOf(visitOf)}
            </Text>
          </Row>
        )}
        {children}
        {conflictCopy && (
          <Row>
            <Chip label={t.sessions.conflictCopy} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

interface AsReadProps {
  session: Pick<Session, 'clientId' | 'at' | 'pillarsAsRead'>;
  client: Client;
  children?: ReactNode;
}

/** Shown only if the session is this client's own, and her chart has changed since it was read. */
export function PillarsAsRead({ session, client, children }: AsReadProps) {
  const t = useWords();
  const asRead = pillarsReadWith(session, useNow());
  const differing = asRead ? differingPositions(asRead, client.pillars) : [];
  if (!asRead || session.clientId !== client.id || differing.length === 0) return null;
  return (
    <Notice kind="caution" text={t.sessions.chartChanged}>
      <MiniChart testID="as-read" pillars={asRead} size={26} marked={differing} />
      {children}
    </Notice>
  );
}

interface Props {
  session: SessionSummary;
  /** Stands before the topic: the client's name, say. */
  lead?: string;
  /** In place of the date. */
  when?: string;
  /** In whose history it stands. */
  client?: Client;
  /** In place of opening the editor. */
  onPress?: () => void;
}

export function SessionCard({ session, lead, when, client, onPress }: Props) {
  const t = useWords();
  const now = useNow();
  const { read } = useSessionAhead();
  const { id, at, topic, firstLines, followUp, followUpDone, conflictCopy, readForYear } = session;
  return (
    <SessionFrame
      title={dotted(lead, topic || t.sessions.untitled)}
      when={
        when ??
        dotted(
          isPlanned(at, now) && t.sessions.planned,
          readForYear !== null && t.readFor.year(readForYear),
          localDate(at),
        )
      }
      visitOf={client && client.id !== session.clientId ? session.clientName : undefined}
      conflictCopy={conflictCopy}
      onPress={onPress ?? (() => void read(id).then(() => router.push(`/session/${id}`)))}
    >
      {firstLines ? (
        <Text variant="detail" tone="secondary" numberOfLines={2}>
          {firstWords(firstLines)}
        </Text>
      ) : null}
      {followUp && (
        <Text variant="caption" tone={followUpDone ? 'muted' : 'accent'}>
          {dotted(`${t.sessions.followUp} ${shortDate(t, followUp)}`, followUpDone && t.common.done)}
        </Text>
      )}
      {client && <PillarsAsRead {...{ session, client }} />}
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: space.xs },
  card: { gap: space.xs, paddingVertical: 14 },
  heading: { justifyContent: 'space-between' },
  when: { flexShrink: 0 },
});
