import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@/components/lock/Cover';
import { isSecondTap } from '@/lib/platform/second-tap';
import { COLUMN_WIDTH, radius, space } from '@/lib/tokens';
import { useCovered } from '@/store/lock/lock';
import { useWords } from '@/store/preferences';
import { IconButton } from './IconButton';
import { Rise } from './Rise';
import { NOT_SCROLLING, RevealContext } from './Scroll';
import { Row } from './Flex';
import { Text } from './Text';
import { themedStyles } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes the whole height, for a list that is searched. */
  tall?: boolean;
}

/**
 * A panel that rises from the bottom, shown for as long as it is rendered. iOS cannot present one while another is leaving,
 * so a drawer that leads to a question changes its own content.
 */
export function Drawer({ title, onClose, children, tall }: Props) {
  const t = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const covered = useCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => covered || onClose()}
    >
      <KeyboardAvoidingView
        aria-hidden={covered}
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Rise style={[styles.drawer, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row spread style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon="close" label={t.common.close} onPress={onClose} />
          </Row>
          <View style={tall ? styles.tall : styles.body}>
            <RevealContext value={NOT_SCROLLING}>{children}</RevealContext>
          </View>
        </Rise>
      </KeyboardAvoidingView>
      {covered && <Cover />}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  drawer: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  body: { flexShrink: 1 },
  header: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.xs },
}));
