import type { Pillars, Position } from '@saju/engine';
import { View } from 'react-native';
import { LEFT_TO_RIGHT } from '@/lib/chart/columns';
import { PillarTiles } from './PillarTiles';

interface Props {
  pillars: Pillars;
  size: number;
  marked?: readonly Position[];
  testID?: string;
}

/** The eight characters alone. */
export function MiniChart({ pillars, size, marked, testID }: Props) {
  return (
    <View testID={testID} style={{ flexDirection: 'row', gap: 6 }}>
      {LEFT_TO_RIGHT.map((position) => (
        <PillarTiles
          key={position}
          position={position}
          pillar={pillars[position]}
          size={size}
          marked={marked?.includes(position)}
        />
      ))}
    </View>
  );
}
