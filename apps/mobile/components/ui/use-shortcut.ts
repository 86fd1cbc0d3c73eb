import { use, useEffect, useEffectEvent } from 'react';
import { onShortcut, type Shortcut } from '@/lib/platform/keys';
import { InFrontContext } from '@/store/data/queries';

/** Acts on a key while this screen is in front and no drawer is open. What appeared last is asked first. */
export function useShortcut(shortcut: Shortcut | false | undefined, act: () => unknown) {
  const isInFront = use(InFrontContext);
  const handle = useEffectEvent(() => {
    if (!isInFront()) return false;
    act();
    return true;
  });
  useEffect(() => {
    if (shortcut) return onShortcut(shortcut, () => handle());
  }, [shortcut]);
}
