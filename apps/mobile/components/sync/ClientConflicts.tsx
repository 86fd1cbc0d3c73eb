import { type Client, countCodePoints, type Rival, TEXT_LIMITS, withFreshChart } from '@saju/records';
import { type ReactNode, useState } from 'react';
import { ChartPair } from '@/components/chart/ChartPair';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { birthBeside } from '@/lib/chart/birth-beside';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useConflicts, useSettleRival } from '@/store/sync/sync';

interface Props<Lost> {
  client: Client;
  rival: Rival;
  lost: Lost;
}

function TwoBirths({ client, rival, lost }: Props<Extract<Rival['lost'], { placeId: string }>>) {
  const t = useWords();
  const settle = useSettleRival(rival);
  const other = withFreshChart({ ...client, ...lost });
  if (!other) return <Notice kind="caution" text={t.sync.unread} />;
  const title = (label: string, birth: Client, beside: Client) => `${label}\n${birthBeside(t, birth, beside)}`;
  return (
    <Notice kind="caution" text={t.sync.rivals.birth}>
      <ChartPair
        charts={[
          { title: title(t.sync.inUse, client, other), pillars: client.pillars, testID: 'birth-in-use' },
          { title: title(t.sync.rival, other, client), pillars: other.pillars, testID: 'other-birth' },
        ]}
      />
      <Row>
        <Button fill kind="quiet" label={t.sync.keepInUse} onPress={settle.run} />
        <Button fill kind="quiet" label={t.sync.takeRival} onPress={() => settle.run(lost)} />
      </Row>
      {settle.problem && <Notice kind="error" text={settle.problem} />}
    </Notice>
  );
}

function Version({ label, text, children }: { label: string; text: string; children: ReactNode }) {
  return (
    <Card style={{ gap: space.sm }}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}

const LIMITS = { standingNote: TEXT_LIMITS.note, memo: TEXT_LIMITS.memo };

/** The texts are private, so they stay behind a tap. */
function TwoTexts({ client, rival, lost, field }: Props<string> & { field: keyof typeof LIMITS }) {
  const t = useWords();
  const settle = useSettleRival(rival);
  const [open, setOpen] = useState(false);
  const inUse = client[field];
  const parts = field === 'memo' ? `${inUse}\n${lost}`.split('\n') : [inUse, lost];
  const both = [...new Set(parts.filter(Boolean))].join(field === 'memo' ? '\n' : '\n\n');
  return (
    <Notice kind="caution" text={t.sync.rivals[field]}>
      <Button kind="quiet" label={t.sync.compareTexts} onPress={() => setOpen(true)} />
      {open && (
        <Drawer title={t.sync.compareTexts} onClose={() => setOpen(false)}>
          <Scroll>
            {settle.problem && <Notice kind="error" text={settle.problem} />}
            {countCodePoints(both) <= LIMITS[field] && (
              <Button label={t.sync.keepBoth} onPress={() => settle.run({ [field]: both })} />
            )}
            <Version label={t.sync.inUse} text={inUse}>
              <Button kind="secondary" label={t.sync.keepInUse} onPress={settle.run} />
            </Version>
            <Version label={t.sync.rival} text={lost}>
              <Button kind="secondary" label={t.sync.takeRival} onPress={() => settle.run({ [field]: lost })} />
            </Version>
          </Scroll>
        </Drawer>
      )}
    </Notice>
  );
}

function TwoPhones({ client, rival, lost }: Props<string>) {
  const t = useWords();
  const settle = useSettleRival(rival);
  const both = `${client.phone}, ${lost}`;
  return (
    <Notice kind="caution" text={t.sync.rivals.phone}>
      <Version label={t.sync.inUse} text={client.phone || '—'}>
        <Button kind="secondary" label={t.sync.keepInUse} onPress={settle.run} />
      </Version>
      <Version label={t.sync.rival} text={lost}>
        <Button kind="secondary" label={t.sync.takeRival} onPress={() => settle.run({ phone: lost })} />
      </Version>
      {client.phone !== '' && countCodePoints(both) <= TEXT_LIMITS.phone && (
        <Button kind="quiet" label={t.sync.keepBoth} onPress={() => settle.run({ phone: both })} />
      )}
      {settle.problem && <Notice kind="error" text={settle.problem} />}
    </Notice>
  );
}

function Conflict({ client, rival }: { client: Client; rival: Rival }) {
  const { lost } = rival;
  if ('placeId' in lost) return <TwoBirths {...{ client, rival, lost }} />;
  if ('phone' in lost) return <TwoPhones {...{ client, rival }} lost={lost.phone} />;
  if ('memo' in lost) return <TwoTexts {...{ client, rival }} field="memo" lost={lost.memo} />;
  return <TwoTexts {...{ client, rival }} field="standingNote" lost={lost.standingNote} />;
}

/** What lost when two devices changed the same thing of a client. Usually nothing. */
export function ClientConflicts({ client }: { client: Client }) {
  const t = useWords();
  const conflicts = useConflicts(client.id);
  return (
    <>
      {conflicts?.isOutdated && <Notice kind="caution" text={t.sync.clientUnread} />}
      {conflicts?.rivals.map((rival) => (
        <Conflict key={rival.id} client={client} rival={rival} />
      ))}
    </>
  );
}
