// In a browser the router's own scenes animate nothing, yet make and measure a header for every screen at each move.
// They also take a covered screen out of the layout, where its list would measure no height and draw every record.
import { type ComponentProps, type CSSProperties, type ReactNode, useState } from 'react';
import { TabBar } from './TabBar';

interface Navigator {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

const ROOM: CSSProperties = { position: 'relative', flex: 1, minHeight: 0, zIndex: 0 };
const IN_FRONT: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: 'hidden', zIndex: -1 };

/** A screen is drawn once it has been in front. Covered, it keeps its layout and takes neither taps nor the focus. */
function Layer({ inFront, children }: { inFront: boolean; children: ReactNode }) {
  const [drawn, setDrawn] = useState(inFront);
  if (inFront && !drawn) setDrawn(true);
  if (!drawn) return null;
  return (
    <div aria-hidden={!inFront || undefined} style={inFront ? IN_FRONT : COVERED}>
      {children}
    </div>
  );
}

export const stackLayout = ({ state, descriptors }: Navigator) => (
  <div style={ROOM}>
    {state.routes.map(({ key }, index) => (
      <Layer key={key} inFront={index === state.index}>
        {descriptors[key]?.render()}
      </Layer>
    ))}
  </div>
);

export const tabsLayout = (tabs: Navigator & ComponentProps<typeof TabBar>) => (
  <>
    {stackLayout(tabs)}
    <TabBar state={tabs.state} navigation={tabs.navigation} />
  </>
);
