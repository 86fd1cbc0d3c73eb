import type { Language } from '@/lib/i18n';

/** A `label` is a word of the app's screens, and `typed` is an example of what to type. */
export type Span = { text: string; mark?: 'label' | 'typed' };
type Paragraph = { bullet?: string; spans: Span[] };
export type Section = { title: string; paragraphs: Paragraph[] };
export type Manual = Record<Language, Section[]>;
