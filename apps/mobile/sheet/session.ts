import { differingPositions, type Pillars } from '@saju/engine';
import type { Session } from '@saju/records';
import { localDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { type Block, line, lines, stack, type Style } from './drawing';
import type { Setting } from './formats';
import { wrap } from './measure';
import { caution, pillarsInWords, section } from './parts';

/** Which texts of a session were switched on. */
export interface SessionChoices {
  clientText: boolean;
  topic: boolean;
  note: boolean;
}

/** What to say of a session that was read with other pillars than the chart has today. */
export const otherPillars = (t: Words, { pillarsAsRead }: Session, today: Pillars) =>
  pillarsAsRead && differingPositions(pillarsAsRead, today).length > 0
    ? t.onSheet.otherPillars(pillarsInWords(t, pillarsAsRead))
    : undefined;

/** About half a picture. */
const SHORT_MESSAGE_LINES = 16;

/** Text that may go on to further pages, but never with its last line alone. A short one stays in one picture. */
function flowing({ room, wide }: Setting, text: string, style: Style): Block[] {
  const all = wrap(text.replace(/^\s*\n/, '').trimEnd(), style, room).map((one) => line(one, style));
  if (!wide && all.length <= SHORT_MESSAGE_LINES) return [stack(...all)];
  return [...all.slice(0, -2), stack(...all.slice(-2))];
}

/** The texts that were switched on, and nothing else of the session but its date. */
export function sessionSections(setting: Setting, session: Session, chosen: SessionChoices, today: Pillars): Block[] {
  const { t, type, room } = setting;
  const prose = { size: type.prose, leading: 1.6 };
  const shown = (name: keyof SessionChoices) => (chosen[name] && session[name].trim() ? session[name] : '');
  const texts = (['clientText', 'note'] as const).filter(shown);
  const doubt = otherPillars(t, session, today);
  const lead = stack(
    ...(doubt ? caution(setting, undefined, doubt).reverse() : []),
    lines(shown('topic'), { ...prose, bold: true }, room),
  );
  const date = localDate(session.at);
  if (texts.length === 0) return shown('topic') ? section(setting, t.sheet.session, date, [lead]) : [];

  return texts.flatMap((name, index) => {
    const [first, ...rest] = flowing(setting, session[name], prose);
    const title = t.onSheet.texts[name];
    return section(setting, title, index === 0 ? date : '', [stack(index === 0 && lead, first), ...rest]);
  });
}
