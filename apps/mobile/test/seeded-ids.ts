import { createHash } from 'node:crypto';

/** UUIDs that look random and repeat exactly for the same `seed`. */
export function seededIds(seed) {
  let count = 0;
  return () =>
    createHash('md5')
      .update(`${seed}:${count++}`)
      .digest('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
