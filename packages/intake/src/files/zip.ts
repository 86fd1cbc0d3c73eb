import type JSZip from 'jszip';

/** Hands over a stream's chunks one by one, waiting for each to be taken. A `take` that throws ends the stream. */
export function drain<Chunk>(
  stream: JSZip.JSZipStreamHelper<Chunk>,
  take: (chunk: Chunk, done: number) => Promise<void> | void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let taken = Promise.resolve();
    let waiting = 0;
    stream
      .on('data', (chunk, { percent }) => {
        // A pause holds back the next block only: the rest of this block's chunks still come.
        stream.pause();
        waiting++;
        taken = taken.then(async () => {
          await take(chunk, percent / 100);
          if (--waiting === 0) stream.resume();
        });
        taken.catch(reject);
      })
      .on('error', reject)
      .on('end', () => resolve(taken))
      .resume();
  });
}
