import { Children, type ReactNode } from 'react';

const HYPHENATED = /(\b\d{2,4}-\d{2,4}-\d{2,4}\b)/;
const WHOLE = { whiteSpace: 'nowrap' } as const;

function withWholeNumbers(child: ReactNode) {
  if (typeof child !== 'string' || !HYPHENATED.test(child)) return child;
  return child.split(HYPHENATED).map((part, index) =>
    index % 2 ? (
      <span key={index} style={WHOLE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}

/** Keeps dates and phone numbers on one line in a browser, which would break after any hyphen. */
export const unbroken = (text: ReactNode) =>
  Array.isArray(text) ? Children.map(text, withWholeNumbers) : withWholeNumbers(text);
