import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@/components/lock/Cover';
import { isSecondTap } from '@/lib/platform/second-tap';
import { COLUMN_WIDTH, radius, space } from '@/lib/tokens';
import { useCovered } from '@/store/lock/lock';
import { useWords } from '@/store/preferences';
import { Button } from './Button';
import { DrawerFooter } from './DrawerFooter';
import { IconButton } from './IconButton';
import { Rise } from './Rise';
import { useKeepPinned } from './Screen';
import { NOT_SCROLLING, RevealContext } from './Scroll';
import { Row } from './Flex';
import { Text } from './Text';
import { Pane, themedStyles, useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes the whole height, for a list that is searched. */
  tall?: boolean;
  /** It holds only rows to choose from, so as a dialog it is narrow. */
  menu?: boolean;
}

const MENU_WIDTH = 400;
/** At the usual text size. On an upright tablet a taller one would be mostly empty. */
const TALLEST_DIALOG = 820;

const UnsavedContext = createContext((_unsaved: boolean) => {});

/** For a form in a drawer: while it holds something `unsaved`, closing the drawer asks first. */
export function useAskBeforeClosing(unsaved: boolean) {
  const report = use(UnsavedContext);
  useEffect(() => {
    report(unsaved);
    return () => report(false);
  }, [report, unsaved]);
}

/**
 * A panel that rises from the bottom, or a dialog in a wide window, shown for as long as it is rendered. iOS cannot present
 * one while another is leaving, so a drawer that leads to a question changes its own content.
 */
export function Drawer({ title, onClose, children, tall, menu }: Props) {
  const t = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { desk } = useTheme();
  const width = Math.min(useWindowDimensions().width, desk && menu ? MENU_WIDTH : COLUMN_WIDTH);
  const covered = useCovered();
  useKeepPinned();
  const [unsaved, setUnsaved] = useState(false);
  const [asking, setAsking] = useState(false);
  if (asking && !unsaved) setAsking(false);
  function close() {
    if (!unsaved) return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => covered || close()}
    >
      <KeyboardAvoidingView
        aria-hidden={covered}
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Rise
          still={desk}
          style={[styles.drawer, tall && styles.tall, { width, paddingBottom: desk ? 0 : insets.bottom }]}
        >
          <Row spread style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon="close" label={t.common.close} onPress={close} />
          </Row>
          <Pane width={width} style={[styles.body, tall && styles.tall]}>
            <RevealContext value={NOT_SCROLLING}>
              <UnsavedContext value={setUnsaved}>{children}</UnsavedContext>
            </RevealContext>
            {asking && (
              <DrawerFooter problem={t.form.discardTitle}>
                <Button kind="danger" label={t.form.discard} onPress={onClose} />
                <Button kind="secondary" label={t.common.cancel} onPress={() => setAsking(false)} />
              </DrawerFooter>
            )}
          </Pane>
        </Rise>
        {/* Last, so that the focus begins inside the drawer. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || close()}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
      {covered && <Cover />}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, desk, scale }) => ({
  scrim: { flex: 1, justifyContent: desk ? 'center' : 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  drawer: {
    zIndex: 1,
    flexShrink: 1,
    maxHeight: desk ? TALLEST_DIALOG * scale : undefined,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    borderWidth: 1,
    ...(desk ? { borderRadius: radius.drawer, marginBottom: space.xl, overflow: 'hidden' } : { borderBottomWidth: 0 }),
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  body: { flexShrink: 1, maxWidth: '100%' },
  header: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.xs },
}));
