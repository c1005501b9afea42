import Button from '../Button';
import ButtonRow from '../ButtonRow';

const DialogButtons = ({ confirmLabel, onConfirm, cancelLabel = 'Cancel', onCancel }) => (
  <ButtonRow>
    {onCancel && <Button label={cancelLabel} onPress={onCancel} testID="dialog-cancel" />}
    <Button label={confirmLabel} isPrimary onPress={onConfirm} testID="dialog-confirm" />
  </ButtonRow>
);

export default DialogButtons;
