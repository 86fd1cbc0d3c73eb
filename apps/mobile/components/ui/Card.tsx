import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '@/lib/tokens';
import { themedStyles, useTheme } from './theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children, testID }: { children: ReactNode; testID?: string }) {
  const styles = useStyles();
  return (
    <Card style={styles.list} testID={testID}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

interface GradientProps {
  kind?: 'soft' | 'strong';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Gradient({ kind = 'soft', ...props }: GradientProps) {
  return <LinearGradient colors={useTheme().colors[kind]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}

/** The soft blue panel that heads a screen. */
export function Panel({ style, ...props }: GradientProps) {
  return <Gradient style={[useStyles().panel, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  list: { paddingVertical: space.xs },
  divider: { height: 1, backgroundColor: colors.line },
  panel: { borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
