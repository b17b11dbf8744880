import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OverlayOutlet} from '../feedback/OverlayOutlet';
import {useOverlays} from '../feedback/overlays';
import {useMayDiscard, type Draft} from '../forms/useMayDiscard';
import {usePalette} from '../theme/palette';
import {space} from '../theme/tokens';
import {KeyboardSafe} from './KeyboardSafe';
import {ScrollBody} from './ScrollBody';
import {SheetCard} from './SheetCard';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned beneath the body and above the keyboard. */
  footer?: ReactNode;
  /** Closing asks first while this form has unsaved changes. */
  form?: Draft;
  /** False gives the body, without margins, to a list. */
  scroll?: boolean;
  /** Takes the full height whatever it holds, as a searched list should. */
  tall?: boolean;
}

/** Built on the platform's modal, so its children keep every context. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  form,
  scroll = true,
  tall,
}: Props): ReactElement | null {
  const {scrim} = usePalette();
  const {top} = useSafeAreaInsets();
  const mayDiscard = useMayDiscard();
  const {dismissQuestion} = useOverlays();
  if (!visible) return null;

  async function close(): Promise<void> {
    if (!form || (await mayDiscard(form))) onClose();
  }

  // Inside a modal, Android's back button reaches no other handler.
  async function goBack(): Promise<void> {
    if (!dismissQuestion()) await close();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={goBack}>
      <View style={[styles.fill, {backgroundColor: scrim}]}>
        <KeyboardSafe>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            style={[!tall && styles.fill, {minHeight: top + space.xl}]}
          />
          <SheetCard title={title} tall={tall} onClose={close}>
            {scroll ? (
              <ScrollBody style={styles.body}>{children}</ScrollBody>
            ) : (
              children
            )}
            {!!footer && (
              <View style={[styles.body, styles.footer]}>{footer}</View>
            )}
          </SheetCard>
        </KeyboardSafe>
        <OverlayOutlet />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {padding: space.lg, paddingTop: space.sm},
  footer: {gap: space.sm},
});
