import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR, SPACING } from '../../utils/tokens';

const DialogActionsContext = createContext(null);
const IsDialogOpenContext = createContext(false);

/**
 * Shows one dialog at a time in a single `Modal`, because stacked or consecutive native modals are
 * unreliable on iOS. `showDialog(element)` replaces the dialog that is open.
 */
const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const insets = useSafeAreaInsets();
  // The open `Dialog` stores here what Android's Back and Escape do.
  const dismissHandlerRef = useRef(null);
  const actions = useMemo(
    () => ({ showDialog: setDialog, closeDialog: () => setDialog(null), dismissHandlerRef }),
    [],
  );

  return (
    <DialogActionsContext value={actions}>
      <IsDialogOpenContext value={dialog !== null}>{children}</IsDialogOpenContext>
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          // In the browser, Escape and the focus trap would be inactive during an animation.
          animationType={Platform.OS === 'web' ? 'none' : 'fade'}
          onRequestClose={() => dismissHandlerRef.current?.()}
          aria-labelledby="dialog-title"
        >
          <KeyboardAvoidingView style={styles.scrim} behavior="padding">
            <View style={[styles.area, { marginTop: insets.top, marginBottom: insets.bottom }]}>
              {dialog}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </DialogActionsContext>
  );
};

export const useDialog = () => useContext(DialogActionsContext);

export const useIsDialogOpen = () => useContext(IsDialogOpenContext);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.gutter,
  },
});

export default DialogProvider;
