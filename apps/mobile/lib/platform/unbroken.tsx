import type { ReactNode } from 'react';

/** A phone keeps dates and phone numbers on one line by itself. */
export const unbroken = (text: ReactNode) => text;
