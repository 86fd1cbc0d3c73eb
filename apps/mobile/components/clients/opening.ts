import { router } from 'expo-router';
import { createContext } from 'react';

interface Opening {
  /** The client who is open beside the list. */
  chosen?: string;
  open: (id: string) => void;
}

/** How a row opens its client. */
export const OpeningContext = createContext<Opening>({ open: (id) => router.push(`/client/${id}`) });
