// Tables ship as text and are decoded when first needed, so importing the engine costs next to nothing.

export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** The numbers of a text in which each takes `width` base-36 digits. */
export const unpack = (text: string, width: number) =>
  new Float64Array(text.length / width).map((_, i) => parseInt(text.slice(i * width, (i + 1) * width), 36));
