import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import MessageArea from '../../components/MessageArea';
import Sheet from '../../components/modals/Sheet';
import { useLogbook, useSnapshot } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { createIdentity } from '../../logbook/identity';
import { countFreeSessionSlots } from '../../logbook/session';
import { addSession, selectSession } from '../../logbook/sessionEdits';
import { getActiveSession, listPuzzleSessions } from '../../logbook/snapshot';
import { getPuzzle } from '../../puzzles/puzzleTable';
import SessionRow from './SessionRow';

const SessionsSheet = ({ onClosed }) => {
  const { applyEdit } = useLogbook();
  const { createId } = useServices();
  const snapshot = useSnapshot();
  const sheetRef = useRef(null);
  const puzzle = getPuzzle(snapshot.settings.activePuzzle);
  const sessions = listPuzzleSessions(snapshot, puzzle.id);
  const isAtLimit = countFreeSessionSlots(snapshot, puzzle.id) === 0;

  const handleAdd = () => {
    const identity = createIdentity(createId);
    applyEdit(addSession, { ...identity, puzzleId: puzzle.id });
    applyEdit(selectSession, identity.id);
  };

  const handleSelect = (session) => {
    applyEdit(selectSession, session.id);
    sheetRef.current.close();
  };

  const footer = (
    <>
      <MessageArea />
      {isAtLimit && (
        <AppText tone="mutedInk" style={styles.limit} aria-live="polite">
          {`Session limit reached for this puzzle (${puzzle.sessionLimit})`}
        </AppText>
      )}
      <Button
        label="Add"
        icon="plus"
        isPrimary
        disabled={isAtLimit}
        onPress={handleAdd}
        testID="add-session"
      />
    </>
  );

  return (
    <Sheet ref={sheetRef} title={`${puzzle.name} sessions`} footer={footer} onClosed={onClosed}>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          isActive={session === getActiveSession(snapshot)}
          canDelete={sessions.length > 1}
          onSelect={() => handleSelect(session)}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  limit: { textAlign: 'center' },
});

export default SessionsSheet;
