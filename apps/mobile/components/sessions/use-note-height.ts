import { useState } from 'react';

const SHORTEST = 96;
/** What a note's label and margins take of the viewport. */
const AROUND = 44;

/** A note's height, which gives way to the keyboard, and what to tell the viewport's height to. */
export function useNoteHeight(tallest: number) {
  const [height, setHeight] = useState(tallest);
  return [height, (viewport: number) => setHeight(Math.max(SHORTEST, Math.min(tallest, viewport - AROUND)))] as const;
}
