import { useState } from 'react';

const USUAL_FONT_SIZE = 16;

/** The browser's own font size setting stands in for the phone's. */
export function useTextScale(): number {
  return useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE)[0];
}
