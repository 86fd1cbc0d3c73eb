import { View } from 'react-native';
import { radius } from '@/lib/tokens';
import { Text } from './Text';
import { useTheme } from './theme';

/** A person's initial in a circle. */
export function Avatar({ name, hero }: { name: string; hero?: boolean }) {
  const { colors } = useTheme();
  const size = hero ? 56 : 44;
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: hero ? colors.primary : colors.tint,
      }}
    >
      <Text variant={hero ? 'title' : 'heading'} tone={hero ? 'onPrimary' : 'accent'} dense>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
