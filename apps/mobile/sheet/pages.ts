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

function foot({ type, room, wide }: Setting, { from, to }: Foot, number: string): Block {
  const style = { size: type.small, bold: true, color: INK.muted };
  const right = Math.min(textWidth(`${to} · 00 / 00`, style) + 1, room * 0.45);
  return stack(
    gap(10),
    wide && rule(room),
    gap(7),
    footed(
      lines(from, style, room - right - 8),
      moved(lines(`${to} · ${number}`, { ...style, align: 'end' }, right), room - right),
    ),
  );
}

const isDrawn = ({ shapes }: Block) => shapes.length > 0;

/** Takes the headings off the end of a page, as many as there is room for on the next. */
function takeHeadings(page: Block[], room: number): Block[] {
  let from = page.length;
  let taken = 0;
  for (let at = page.length - 1; at > 0; at--) {
    const block = page[at]!;
    if (!block.heading && isDrawn(block)) break;
    // Empty lines after a heading are dropped with the break.
    taken += block.heading ? block.height : 0;
    if (block.heading && taken <= room) from = at;
  }
  return page.splice(from).filter(isDrawn);
}

/** Sets blocks down page after page, each with its margins and foot. Space at the top of a page is dropped. */
export function paginate(setting: Setting, blocks: Block[], about: Foot): Block[] {
  const { heights, margin } = setting;
  const around = margin.top + foot(setting, about, '00 / 00').height + margin.bottom;
  const bodies: Block[][] = [];
  let left = 0;
  for (const block of blocks) {
    if (block.opensPage || (block.height > left && isDrawn(block))) {
      const headings = takeHeadings(bodies.at(-1) ?? [], heights[1] - around - block.height);
      bodies.push(headings);
      left = heights[1] - around - stack(...headings).height;
    }
    left -= block.height;
    if (left >= 0 || isDrawn(block)) bodies.at(-1)?.push(block);
  }
  return bodies.map((blocks, index) => {
    const body = stack(...blocks);
    const height = Math.ceil(Math.max(heights[0], body.height + around));
    const bottom = stack(foot(setting, about, `${index + 1} / ${bodies.length}`), gap(margin.bottom));
    return layered(moved(body, margin.side, margin.top), moved(bottom, margin.side, height - bottom.height));
  });
}
