import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Gutter } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Flex';
import { dotted, shortDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { space } from '@/lib/tokens';
import { useAction } from '@/store/data/action';
import { useToday } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { type SessionSummary, useFollowUps, useMarkFollowUp } from '@/store/sessions/sessions';
import { SessionCard } from './SessionCard';

const PAGE = 40;

function dueText(t: Words, { followUp }: SessionSummary, today: string): string {
  if (!followUp || followUp === today) return t.common.today;
  return followUp < today ? t.sessions.overdue : shortDate(t, followUp);
}

/** On Clients, while any follow-up is overdue or due this week. */
export function FollowUpBanner() {
  const t = useWords();
  const today = useToday();
  const due = useFollowUps(2).data;
  if (!due?.count) return null;
  return (
    <Panel style={{ paddingVertical: space.xs }}>
      <MenuRow
        icon="alarm-outline"
        title={t.sessions.followUpsDue(due.count)}
        detail={dotted(...due.first.map((session) => `${dueText(t, session, today)} ${session.clientName}`))}
        onPress={() => router.push('/follow-ups')}
      />
    </Panel>
  );
}

export function FollowUpList() {
  const t = useWords();
  const markFollowUp = useMarkFollowUp();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE);
  const due = useFollowUps(limit);
  const [lastDone, setLastDone] = useState<SessionSummary>();
  const mark = useAction(async (session: SessionSummary, done: boolean) => {
    await markFollowUp(session.id, done);
    setLastDone(done ? session : undefined);
  });
  return (
    <>
      <List
        items={due.data?.first ?? []}
        onEnd={() => (due.data?.count ?? 0) > limit && setLimit(limit + PAGE)}
        empty={
          due.data ? <EmptyState icon="checkmark-done-outline" title={t.sessions.noFollowUps} /> : <Pending of={due} />
        }
        row={(session) => (
          <Row>
            <View style={{ flex: 1 }}>
              <SessionCard session={session} lead={session.clientName} when={dueText(t, session, today)} />
            </View>
            <IconButton
              icon="checkmark"
              label={t.sessions.markDone(session.clientName)}
              onPress={() => mark.run(session, true)}
            />
          </Row>
        )}
      />
      <Gutter>
        {mark.problem && <Notice kind="error" text={mark.problem} />}
        {lastDone && (
          <Notice text={t.sessions.markedDone(lastDone.clientName)}>
            <Button kind="quiet" label={t.sessions.undo} onPress={() => mark.run(lastDone, false)} />
          </Notice>
        )}
      </Gutter>
    </>
  );
}
