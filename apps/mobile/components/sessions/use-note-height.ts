import { useState } from 'react';

const SHORTEST = 96;
/** What a note's label and margins take of the viewport. */
const AROUND = 44;

/** A note gives way to the keyboard. */
export const noteHeight = (viewport: number, tallest: number) =>
  Math.round(Math.max(SHORTEST, Math.min(tallest, viewport - AROUND)));

/** A note's height, and what to tell the viewport's height to. */
export function useNoteHeight(tallest: number) {
  const [viewport, setViewport] = useState(Infinity);
  return [noteHeight(viewport, tallest), setViewport] as const;
}
