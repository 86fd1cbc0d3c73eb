import type { Client } from '@saju/records';
import { EventsChip } from '@/components/events/EventsChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Later } from '@/components/ui/Later';
import { Column, Row } from '@/components/ui/Flex';
import { useWords } from '@/store/preferences';
import { useGroupmates } from '@/store/sessions/sessions';
import { ChartStrip } from './ChartStrip';
import { openStandingNote } from './StandingNoteEntry';

interface Props {
  /** Whose session it is. */
  client: Client;
  pinned: Client;
  onPin: (clientId: string) => void;
}

function Groupmates({ client, pinned, onPin }: Props) {
  const t = useWords();
  const mates = useGroupmates(client.id).data;
  if (!mates?.length) return null;
  const everyone = [client, ...mates];
  const hasNamesake = (name: string) => everyone.filter((other) => other.name === name).length > 1;
  return (
    <Row role="radiogroup" aria-label={t.sessions.whoseChart}>
      {everyone.map(({ id, name, solarBirthDate }) => (
        <Chip
          key={id}
          label={hasNamesake(name) ? `${name} ${solarBirthDate}` : name}
          selected={id === pinned.id}
          onPress={() => onPin(id)}
        />
      ))}
    </Row>
  );
}

/** The chart above a session, its standing note and events, and the members of the client's groups, who can take its place. */
export function PinnedCharts(props: Props) {
  const t = useWords();
  const { pinned } = props;
  return (
    <Column gap="none">
      <ChartStrip client={pinned} />
      <ChipRow inGutter>
        <Chip
          icon={pinned.standingNote ? 'bookmark' : 'bookmark-outline'}
          label={t.standingNote.title}
          onPress={() => openStandingNote(pinned.id)}
        />
        <Later>
          <EventsChip client={pinned} />
          <Groupmates {...props} />
        </Later>
      </ChipRow>
    </Column>
  );
}
