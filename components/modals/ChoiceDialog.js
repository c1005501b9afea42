import Button from '../Button';
import Dialog from './Dialog';
import { useDialog } from './DialogProvider';

/** One choice among `options`, each `{ value, label }`. Closes before it calls `onChoose`. */
const ChoiceDialog = ({ title, options, value, onChoose }) => {
  const { closeDialog } = useDialog();

  const chooseOption = (option) => {
    closeDialog();
    onChoose(option.value);
  };

  return (
    <Dialog title={title} onDismiss={closeDialog} hasCloseButton>
      {options.map((option) => (
        <Button
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => chooseOption(option)}
          testID="dialog-option"
        />
      ))}
    </Dialog>
  );
};

export default ChoiceDialog;
