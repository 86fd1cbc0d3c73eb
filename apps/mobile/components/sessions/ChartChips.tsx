import type { Client } from '@saju/records';
import { EventsChip } from '@/components/events/EventsChip';
import { Chip } from '@/components/ui/Chip';
import { Later } from '@/components/ui/Later';
import { Row } from '@/components/ui/Flex';
import { labelAmong } from '@/lib/compare/namesakes';
import { useWords } from '@/store/preferences';
import type { SessionYear } from '@/store/sessions/session-year';
import type { Groupmate } from '@/store/sessions/sessions';

interface Props {
  /** Whose session it is, and then those whose charts can take the place of hers. */
  everyone: Groupmate[];
  pinned: Client;
  onPin: (clientId: string) => void;
  onStandingNote: () => void;
  year: SessionYear;
  /** It stands in lines that wrap, rather than in one that scrolls. */
  wraps: boolean;
}

/** What goes with the chart beside a session: its standing note and events, and whose it is. */
export function ChartChips({ everyone, pinned, onPin, onStandingNote, wraps, year: { other, adopt } }: Props) {
  const t = useWords();
  return (
    <>
      {other !== undefined && (
        <Chip icon="calendar-outline" label={t.readFor.adopt(other)} onPress={() => adopt(other)} />
      )}
      <Chip
        icon={pinned.standingNote ? 'bookmark' : 'bookmark-outline'}
        label={t.standingNote.title}
        onPress={onStandingNote}
      />
      <Later>
        <EventsChip client={pinned} />
        {everyone.length > 1 && (
          <Row
            wrap={wraps}
            style={{ maxWidth: wraps ? '100%' : undefined, rowGap: 0 }}
            role="radiogroup"
            aria-label={t.sessions.whoseChart}
          >
            {everyone.map((one) => (
              <Chip
                key={one.id}
                label={labelAmong(t, one, everyone)}
                selected={one.id === pinned.id}
                onPress={() => onPin(one.id)}
              />
            ))}
          </Row>
        )}
      </Later>
    </>
  );
}
