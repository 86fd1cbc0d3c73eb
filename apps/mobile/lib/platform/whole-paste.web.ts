import { useEffect, useRef } from 'react';

const unspaced = (text: string) => text.replace(/\s/g, '');

/** A one-line field turns pasted lines into one. This gives its text back with the lines of the last paste. */
export function useWholePaste() {
  const pasted = useRef('');
  useEffect(() => {
    const note = ({ clipboardData }: ClipboardEvent) => void (pasted.current = clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', note);
    return () => document.removeEventListener('paste', note);
  }, []);
  return (fieldText: string) =>
    pasted.current && unspaced(fieldText).includes(unspaced(pasted.current)) && pasted.current.includes('\n')
      ? pasted.current
      : fieldText;
}
