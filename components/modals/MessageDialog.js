import AppText from '../AppText';
import Dialog from './Dialog';
import DialogButtons from './DialogButtons';
import { useDialog } from './DialogProvider';

const MessageDialog = ({ title, message }) => {
  const { closeDialog } = useDialog();

  return (
    <Dialog
      title={title}
      onDismiss={closeDialog}
      footer={<DialogButtons confirmLabel="OK" onConfirm={closeDialog} />}
    >
      <AppText selectable>{message}</AppText>
    </Dialog>
  );
};

export default MessageDialog;
