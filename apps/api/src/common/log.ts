/** Logs an error's type, code and stack, but never its message: drivers and parsers quote the data that failed. */
export function logFailure(place: string, error: unknown): void {
  if (!(error instanceof Error)) return console.error(`${place} failed`);
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const frames = (error.stack ?? '').replace(error.message, '').match(/\n {4}at .*/g) ?? [];
  console.error(`${place} failed: ${error.name}${code}${frames.join('')}`);
}
