// Writes the practitioner's page, in both languages, as data for the Manual screen: no Markdown is read on a phone.
// Run it after changing docs/using.md or docs/using.ko.md. With --check it only fails if that is still to be done.
//   node scripts/write-manual.mjs
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { marked } from 'marked';

const path = (...parts) => join(import.meta.dirname, '..', ...parts);
const PAGES = { ko: 'using.ko.md', en: 'using.md' };
const WRITTEN = path('lib/manual/pages.generated.ts');

function refuse({ type, raw }) {
  throw new Error(`The Manual screen cannot show this ${type}: ${raw}`);
}

function spansOf(token) {
  const { type, tokens } = token;
  const text = token.text?.replaceAll('\n', ' ');
  if (type === 'strong' || type === 'codespan') return [{ text, mark: type === 'strong' ? 'label' : 'typed' }];
  if (!['paragraph', 'list_item', 'text', 'link', 'escape'].includes(type)) refuse(token);
  return tokens ? tokens.flatMap(spansOf) : [{ text }];
}

function sectionsOf(file) {
  const sections = [];
  for (const token of marked.lexer(readFileSync(path('../../docs', file), 'utf8'))) {
    // What stands before the first section is the title and links, for those who read the page as a file.
    const paragraphs = sections.at(-1)?.paragraphs;
    if (token.type === 'heading' && token.depth === 2) sections.push({ title: token.text, paragraphs: [] });
    else if (!paragraphs || token.type === 'space') continue;
    else if (token.type !== 'list') paragraphs.push({ spans: spansOf(token) });
    else
      paragraphs.push(
        ...token.items.map((item, index) => ({ bullet: token.ordered ? `${index + 1}.` : '•', spans: spansOf(item) })),
      );
  }
  return sections;
}

const pages = Object.entries(PAGES).map(
  ([language, file]) =>
    `  ${language}: [\n${sectionsOf(file)
      .map((section) => `    ${JSON.stringify(section)},\n`)
      .join('')}  ],\n`,
);
const source = `// Written by scripts/write-manual.mjs from docs/using.md and docs/using.ko.md.
import type { Manual } from './manual';

export const MANUAL: Manual = {\n${pages.join('')}};\n`;

if (!process.argv.includes('--check')) writeFileSync(WRITTEN, source);
else if (readFileSync(WRITTEN, 'utf8') !== source)
  throw new Error('The Manual screen is behind the docs. Run node scripts/write-manual.mjs in apps/mobile.');
