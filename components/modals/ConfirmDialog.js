import AppText from '../AppText';
import Dialog from './Dialog';
import DialogButtons from './DialogButtons';
import { useDialog } from './DialogProvider';

/** Closes before it calls `onConfirm`, which may therefore open another dialog. */
const ConfirmDialog = ({ title, message, confirmLabel, onConfirm }) => {
  const { closeDialog } = useDialog();

  const handleConfirm = () => {
    closeDialog();
    onConfirm();
  };

  return (
    <Dialog
      title={title}
      onDismiss={closeDialog}
      footer={
        <DialogButtons
          confirmLabel={confirmLabel}
          onConfirm={handleConfirm}
          onCancel={closeDialog}
        />
      }
    >
      <AppText>{message}</AppText>
    </Dialog>
  );
};

export default ConfirmDialog;
