import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page. Only `markup` and our own constants make it. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part instanceof Markup) return part.source;
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template in which every value is escaped, unless it is itself markup. */
export const markup = (literal: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(literal.map((text, index) => text + sourceOf(parts[index])).join(''));
