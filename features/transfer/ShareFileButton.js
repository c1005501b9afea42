import { useState } from 'react';
import Button from '../../components/Button';
import { useDialog } from '../../components/modals/DialogProvider';
import MessageDialog from '../../components/modals/MessageDialog';
import { useServices } from '../../contexts/ServicesContext';

/**
 * Shares the `{ name, mimeType, chunks }` that `createFile()` resolves with, then passes that
 * object to `onShared`. Progress shows in the button, since iOS cannot present the share sheet
 * while a dialog is opening or closing.
 */
const ShareFileButton = ({ label, createFile, onShared, disabled, ...buttonProps }) => {
  const { sharing, waitForPaint } = useServices();
  const { showDialog } = useDialog();
  const [isBusy, setIsBusy] = useState(false);

  const shareFile = async () => {
    setIsBusy(true);
    try {
      await waitForPaint();
      const file = await createFile();
      const { unsharedUri } = await sharing.shareFile(file);
      if (unsharedUri) {
        showDialog(
          <MessageDialog
            title="Sharing is not available"
            message={`The file was saved at ${unsharedUri}`}
          />,
        );
      }
      onShared?.(file);
    } catch (error) {
      const message = `Check that the device has free space, then try again. (${error.message})`;
      showDialog(<MessageDialog title="Could not save the file" message={message} />);
    }
    setIsBusy(false);
  };

  return (
    <Button
      label={isBusy ? 'Preparing…' : label}
      disabled={isBusy || disabled}
      onPress={shareFile}
      {...buttonProps}
    />
  );
};

export default ShareFileButton;
