// An .xlsx is an archive of XML parts that name each other.
import { Buffer } from 'buffer';
import { Parser } from 'htmlparser2';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import type { Pace } from '../pace';
import { holdTo, MEGABYTE, newMeter } from './limits';
import { drain } from './zip';

/** What JSZip's types leave out: the documented stream, and the size that the archive declares. */
type Part = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  _data?: { uncompressedSize?: number };
};

export type Attributes = Record<string, string | undefined>;
/** By element name: called as the element opens, and with its own text as it closes. */
export type Handlers = {
  open?: Record<string, (attributes: Attributes) => void>;
  close?: Record<string, (text: string) => void>;
};

/** A part that the archive lacks reads as empty. */
export type ReadPart = (path: string, handlers: Handlers, pace?: Pace) => Promise<void>;

/** Names are matched as Excel does: in any case, and with either slash. */
function partName(path: string): string {
  const steps: string[] = [];
  for (const step of path.toLowerCase().split(/[/\\]/)) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step.replaceAll('%20', ' '));
  }
  return steps.join('/');
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** One program's own additions, which reuse the standard's names. A `Choice` is followed by its `Fallback`. */
const isExtension = (name: string) => name === 'extLst' || name === 'Choice';

function parserOf({ open, close }: Handlers): Parser {
  let [text, hiddenDepth] = ['', 0];
  return new Parser(
    {
      onopentag(name, attributes) {
        text = '';
        if (hiddenDepth > 0 || isExtension(localName(name))) hiddenDepth++;
        else open?.[localName(name)]?.(attributes);
      },
      ontext: (more) => holdTo('characters', (text += more).length),
      onclosetag(name) {
        if (hiddenDepth > 0) hiddenDepth--;
        else close?.[localName(name)]?.(text);
      },
    },
    { xmlMode: true },
  );
}

/** A part is in UTF-8 or UTF-16, and begins with `<` or a byte order mark. */
const encodingOf = ([first = 1, second = 1]: Uint8Array) => (first >= 0xfe || !first || !second ? 'utf-16' : 'utf-8');

export async function openParts(bytes: Uint8Array, pace: Pace): Promise<ReadPart> {
  const files = (await JSZip.loadAsync(bytes)).file(/./) as Part[];
  const parts = new Map(files.map((part) => [partName(part.name), part]));
  // What is really unpacked is counted too, whatever the archive declares.
  const [declared, count] = [newMeter(), newMeter()];
  for (const [name, { _data }] of parts) {
    if (name.endsWith('.xml')) declared('unpackedMegabytes', ((_data?.uncompressedSize ?? 0) >>> 0) / MEGABYTE);
  }
  return async (path, handlers, partPace) => {
    const part = parts.get(partName(path));
    if (!part) return;
    const parser = parserOf(handlers);
    let decoder: ReturnType<typeof iconv.getDecoder> | undefined;
    await drain(part.internalStream('uint8array'), (chunk, done) => {
      count('unpackedMegabytes', chunk.length / MEGABYTE);
      decoder ??= iconv.getDecoder(encodingOf(chunk));
      parser.write(decoder.write(Buffer.from(chunk)));
      return partPace ? partPace(done) : pace(0);
    });
  };
}

/** The paths of the parts that this one names: by their id, and by their kind. */
export async function readRelations(read: ReadPart, path: string): Promise<Map<string | undefined, string>> {
  const [, folder = '', name = ''] = /^(.*\/)?(.*)$/.exec(partName(path)) ?? [];
  const paths = new Map<string | undefined, string>();
  await read(`${folder}_rels/${name}.rels`, {
    open: {
      Relationship({ Id, Type = '', Target = '' }) {
        const target = /^[/\\]/.test(Target) ? Target : folder + Target;
        paths.set(`#${Id}`, target).set(Type.split('/').pop(), target);
      },
    },
  });
  return paths;
}
