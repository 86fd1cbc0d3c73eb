import { useTheme } from '@/components/ui/theme';
import type { SheetViewProps } from './SheetView';

/** The sheet's own HTML, whose pages fit the width of their frame. It runs no script and loads nothing. */
export function SheetView({ html, label, opensAt }: SheetViewProps) {
  // The paper is white in either theme, and the dark one's accent is too pale on it.
  const { primary } = useTheme().colors;
  return (
    <iframe
      // A new frame for each sheet: changing one's content would add to the browser's history.
      key={html}
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={({ currentTarget: { contentWindow, clientWidth, style } }) => {
        contentWindow?.scrollTo(0, opensAt * clientWidth);
        // After a click on the sheet the keys come here, and Esc must still reach the app.
        contentWindow?.addEventListener('keydown', (event) => dispatchEvent(new KeyboardEvent('keydown', event)));
        // No selector matches a frame that has the focus.
        contentWindow?.addEventListener('focus', () => style.setProperty('outline', `2px solid ${primary}`));
        contentWindow?.addEventListener('blur', () => style.removeProperty('outline'));
      }}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, outlineOffset: -2 }}
    />
  );
}
