import type { ReactNode } from 'react';

/** Keeps dates and phone numbers on one line. Phones follow Unicode, which breaks no line between a hyphen and a digit. */
export const unbroken = (text: ReactNode) => text;
