import type { ReactNode } from 'react';
import { Pane, useRoom, useTheme } from '@/components/ui/theme';
import { COLUMN_WIDTH } from '@/lib/tokens';

interface Props {
  /** In a wide window it has all the room. Otherwise it is one readable column. */
  wide?: boolean;
  /** How much of the window's left side is taken. */
  left?: number;
  children: ReactNode;
}

/** Where a screen stands in the window. */
export function Place({ wide, left = 0, children }: Props) {
  const { desk } = useTheme();
  const room = useRoom() - left;
  const width = wide && desk ? room : Math.min(room, COLUMN_WIDTH);
  return (
    <Pane width={width} style={{ flex: 1, marginLeft: left + (room - width) / 2 }}>
      {children}
    </Pane>
  );
}
