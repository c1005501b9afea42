import Button from '../../../components/Button';
import { useLogbook } from '../../../contexts/LogbookContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToastActions } from '../../../contexts/ToastContext';
import { formatCount } from '../../../utils/countText';
import { importSolves } from '../transferOperations';
import useBlockingOperation from '../useBlockingOperation';

const ConfirmImportButton = ({ plan, onImported }) => {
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
        onImported();
      },
    });

  return (
    <Button
      label={isEmpty ? 'Nothing to import' : `Import ${solveCountText}`}
      isPrimary
      disabled={isEmpty}
      onPress={confirmImport}
      testID="import-confirm"
    />
  );
};

export default ConfirmImportButton;
