import Button from '../../../components/Button';
import { useLogbook } from '../../../contexts/LogbookContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToastActions } from '../../../contexts/ToastContext';
import { formatCount } from '../../../utils/countText';
import { importSolves } from '../transferOperations';
import useBlockingOperation from '../useBlockingOperation';

const ConfirmImportButton = ({ plan, onDone }) => {
  const logbook = useLogbook();
  const services = useServices();
  const { showToast } = useToastActions();
  const { runOperation } = useBlockingOperation();
  const solveCountText = formatCount(plan.solveCount, 'solve');
  const isEmpty = plan.solveCount === 0;

  const confirmImport = () =>
    runOperation({
      label: `Saving ${solveCountText}…`,
      failureTitle: 'Could not import the solves',
      operation: () => importSolves(logbook, services, plan),
      onSuccess: () => {
        showToast({ message: `Imported ${solveCountText}` });
        onDone();
      },
    });

  return (
    <Button
      label={isEmpty ? 'Nothing to import — go back' : `Import ${solveCountText}`}
      isPrimary={!isEmpty}
      onPress={isEmpty ? onDone : confirmImport}
      testID="import-confirm"
    />
  );
};

export default ConfirmImportButton;
