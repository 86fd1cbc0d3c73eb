import { differingPositions, type Pillars } from '@saju/engine';
import type { Session } from '@saju/records';
import { dotted, localDate } from '@/lib/format';
import { pillarsReadWith } from '@/lib/forms/session-form';
import type { Words } from '@/lib/i18n';
import { type Block, gap, lines, stack } from './drawing';
import type { Setting } from './formats';
import { letterhead } from './header';
import { caution, pillarsInWords, section } from './parts';
import { hasOutline, messageBlocks, proseOf, readingBlocks } from './reading';

/** Which texts of a session were switched on. */
export interface SessionChoices {
  clientText: boolean;
  topic: boolean;
  note: boolean;
}

/** What to say of a session that was read with other pillars than the chart has today. */
export function otherPillars(t: Words, session: Session, today: Pillars, now: number) {
  const asRead = pillarsReadWith(session, now);
  return asRead && differingPositions(asRead, today).length > 0
    ? t.onSheet.otherPillars(pillarsInWords(t, asRead))
    : undefined;
}

interface Addressed {
  name: string;
  /** Stands over a reading that has no title. */
  year: string;
  today: Pillars;
  now: number;
}

/** The texts that were switched on, and nothing else of the session but its date and its title for the client. */
export function sessionSections(setting: Setting, session: Session, chosen: SessionChoices, to: Addressed): Block[] {
  const { t, room, wide } = setting;
  const shown = (name: keyof SessionChoices) => (chosen[name] && session[name].trim() ? session[name] : '');
  const doubt = otherPillars(t, session, to.today, to.now);
  const lead = stack(
    ...(doubt ? caution(setting, undefined, doubt).reverse() : []),
    lines(shown('topic'), { ...proseOf(setting), bold: true }, room),
  );
  const date = localDate(session.at);
  const reading = readingBlocks(setting, shown('clientText'));
  const texts = (['clientText', 'note'] as const)
    .map((name) => ({ name, blocks: name === 'note' ? messageBlocks(setting, shown(name)) : reading }))
    .filter(({ blocks }) => blocks.length > 0);
  if (texts.length === 0) return shown('topic') ? section(setting, t.sheet.session, date, [lead]) : [];

  const isLetter = !wide && (session.clientTitle !== '' || hasOutline(session.clientText));
  return texts.flatMap(({ name, blocks }, index) => {
    const title = t.onSheet.texts[name];
    if (index > 0) return section(setting, title, '', blocks);
    const body = [{ ...lead, heading: true }, ...blocks];
    return isLetter && name === 'clientText'
      ? [letterhead(setting, session.clientTitle || dotted(title, to.year), date, to.name), gap(8), ...body]
      : section(setting, title, date, body);
  });
}
