import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import TextField from '../TextField';
import Dialog from './Dialog';
import DialogButtons from './DialogButtons';
import { useDialog } from './DialogProvider';

/**
 * Asks for one value. `parse(text)` returns it, or null to show `errorMessage`. The dialog closes
 * before it calls `onSubmit(value)` or `onCancel`. Other props go to the `TextField`.
 */
const PromptDialog = ({
  title,
  initialText = '',
  parse,
  errorMessage,
  onSubmit,
  onCancel,
  children,
  ...fieldProps
}) => {
  const { closeDialog } = useDialog();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const handleSubmit = () => {
    const value = parse(text);
    if (value === null) {
      setError(errorMessage);
      return;
    }
    closeDialog();
    onSubmit(value);
  };

  const handleCancel = () => {
    closeDialog();
    onCancel?.();
  };

  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Dialog
        title="Discard what you typed?"
        onDismiss={resumeEditing}
        footer={
          <DialogButtons
            confirmLabel="Discard"
            onConfirm={handleCancel}
            cancelLabel="Keep editing"
            onCancel={resumeEditing}
          />
        }
      >
        <AppText>It has not been saved.</AppText>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={title}
      style={styles.topAligned}
      // Back is also how Android hides the keyboard, so a second press is easily accidental.
      onDismiss={text === initialText ? handleCancel : () => setIsConfirmingDiscard(true)}
      footer={
        <DialogButtons confirmLabel="Save" onConfirm={handleSubmit} onCancel={handleCancel} />
      }
    >
      <TextField
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={error}
        autoFocus
        testID="dialog-input"
        {...fieldProps}
      />
      {children}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  // At the top of the screen, no keyboard can cover the field.
  topAligned: { marginBottom: 'auto' },
});

export default PromptDialog;
