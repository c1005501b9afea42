import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import { useDialog } from '../../components/modals/DialogProvider';
import Touchable from '../../components/Touchable';
import { useLogbook, useSnapshot } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToastActions } from '../../contexts/ToastContext';
import { formatSessionTitle } from '../../logbook/session';
import { selectSession } from '../../logbook/sessionEdits';
import { changeSettings } from '../../logbook/settings';
import { findSession } from '../../logbook/snapshot';
import { sumBy } from '../../utils/arrays';
import { formatCount } from '../../utils/countText';
import { formatDateTime } from '../../utils/dateText';
import { undoLastTransfer } from './transferOperations';
import useBlockingOperation from './useBlockingOperation';

const UNDO_MESSAGES = {
  import: 'This removes the solves that it added. Solves that you have timed since are kept.',
  restore: 'This brings back the data that it replaced. Solves that you have timed since are kept.',
};

/** Opens a session that the import added to, unless it has been deleted since. */
const DestinationLink = ({ sessionId, solveCount }) => {
  const navigation = useNavigation();
  const { applyEdit } = useLogbook();
  const session = useSnapshot((snapshot) => findSession(snapshot, sessionId));
  if (!session) {
    return null;
  }

  const openSession = () => {
    applyEdit(selectSession, sessionId);
    applyEdit(changeSettings, { activePuzzle: session.puzzleId });
    navigation.popTo('Timer');
  };

  return (
    <Touchable
      style={styles.link}
      onPress={openSession}
      accessibilityHint="Opens this session"
      testID="import-destination"
    >
      <View style={styles.linkText}>
        <AppText variant="label">{formatSessionTitle(session)}</AppText>
        <AppText
          variant="caption"
          tone="mutedInk"
        >{`${formatCount(solveCount, 'solve')} added`}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const LastTransferCard = () => {
  const logbook = useLogbook();
  const services = useServices();
  const { showDialog } = useDialog();
  const { showToast } = useToastActions();
  const { runOperation } = useBlockingOperation();
  const lastTransfer = useSnapshot((snapshot) => snapshot.lastTransfer);
  if (!lastTransfer) {
    return null;
  }
  const { kind, createdAt, destinations } = lastTransfer;
  const solveCount = sumBy(destinations, (destination) => destination.solveCount);

  const undoTransfer = () =>
    runOperation({
      label: `Undoing the ${kind}…`,
      failureTitle: `Could not undo the ${kind}`,
      operation: () => undoLastTransfer(logbook, services),
      onSuccess: () => showToast({ message: `The ${kind} was undone` }),
    });

  const confirmUndo = () =>
    showDialog(
      <ConfirmDialog
        title={`Undo the ${kind}?`}
        message={UNDO_MESSAGES[kind]}
        confirmLabel="Undo"
        onConfirm={undoTransfer}
      />,
    );

  return (
    <Card title={`Latest ${kind}`} icon="check">
      <AppText tone="mutedInk">{`${formatCount(solveCount, 'solve')} on ${formatDateTime(createdAt)}`}</AppText>
      {kind === 'import' && (
        <View>
          {destinations.map((destination) => (
            <DestinationLink key={destination.sessionId} {...destination} />
          ))}
        </View>
      )}
      <Button label={`Undo ${kind}`} icon="undo" onPress={confirmUndo} testID="undo-transfer" />
    </Card>
  );
};

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  linkText: { flex: 1 },
});

export default LastTransferCard;
