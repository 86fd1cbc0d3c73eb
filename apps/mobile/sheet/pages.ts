import { type Block, footed, gap, INK, layered, lines, moved, rule, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';

/** What stands at the foot of every page, beside its number. */
export interface Foot {
  /** The practitioner. */
  from: string;
  /** The client's name. */
  to: string;
}

function foot({ type, room }: Setting, { from, to }: Foot, number: string): Block {
  const style = { size: type.small, bold: true, color: INK.muted };
  const right = Math.min(textWidth(`${to} · 00 / 00`, style) + 1, room * 0.45);
  return stack(
    gap(10),
    rule(room),
    gap(7),
    footed(
      lines(from, style, room - right - 8),
      moved(lines(`${to} · ${number}`, { ...style, align: 'end' }, right), room - right),
    ),
  );
}

/** Sets blocks down page after page, each with its margins and foot. Space at the top of a page is dropped. */
export function paginate(setting: Setting, blocks: Block[], about: Foot): Block[] {
  const { heights, margin } = setting;
  const around = margin.top + foot(setting, about, '00 / 00').height + margin.bottom;
  const bodies: Block[][] = [];
  let left = 0;
  for (const block of blocks) {
    if (block.height > left && block.shapes.length > 0) {
      bodies.push([]);
      left = heights[1] - around;
    }
    left -= block.height;
    if (left >= 0 || block.shapes.length > 0) bodies.at(-1)?.push(block);
  }
  return bodies.map((blocks, index) => {
    const body = stack(...blocks);
    const height = Math.ceil(Math.max(heights[0], body.height + around));
    const bottom = stack(foot(setting, about, `${index + 1} / ${bodies.length}`), gap(margin.bottom));
    return layered(moved(body, margin.side, margin.top), moved(bottom, margin.side, height - bottom.height));
  });
}
