import { Children, type ReactNode } from 'react';

/** A date or phone number, or a word that may be wider than the screen, as a long name is. */
const SPECIAL = /(\b\d{2,4}-\d{2,4}-\d{2,4}\b|[가-힣]{7,}|\p{L}{20,})/u;
const WHOLE = { whiteSpace: 'nowrap' } as const;
const BREAKABLE = { overflowWrap: 'anywhere' } as const;

function withBreaks(child: ReactNode) {
  if (typeof child !== 'string' || !SPECIAL.test(child)) return child;
  return child.split(SPECIAL).map((part, index) =>
    index % 2 ? (
      <span key={index} style={/^\d/.test(part) ? WHOLE : BREAKABLE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}

/** Breaks lines as a phone does. A browser would break a date after any hyphen, and widen a row to fit a long word. */
export const unbroken = (text: ReactNode) => (Array.isArray(text) ? Children.map(text, withBreaks) : withBreaks(text));
