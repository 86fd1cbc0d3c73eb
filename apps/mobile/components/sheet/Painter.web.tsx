import { useLayoutEffect, useRef } from 'react';
import type { PainterProps } from './Painter';

/** Runs a painting document out of sight, and passes on its answer. */
export function Painter({ html, onAnswer }: PainterProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useLayoutEffect(() => {
    const listen = ({ source, data }: MessageEvent<unknown>) =>
      source === frame.current?.contentWindow && typeof data === 'string' && onAnswer(data);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onAnswer]);
  return (
    <iframe
      ref={frame}
      aria-hidden
      srcDoc={html}
      sandbox="allow-scripts"
      style={{ position: 'absolute', width: 1, height: 1, border: 0, visibility: 'hidden' }}
    />
  );
}
