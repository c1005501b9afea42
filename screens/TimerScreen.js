import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import InertView from '../components/InertView';
import MessageArea from '../components/MessageArea';
import { useIsDialogOpen } from '../components/modals/DialogProvider';
import { useSetting } from '../contexts/LogbookContext';
import PuzzleSelector from '../features/scramble/PuzzleSelector';
import ScrambleButtons from '../features/scramble/ScrambleButtons';
import ScrambleCard from '../features/scramble/ScrambleCard';
import SessionButton from '../features/sessions/SessionButton';
import SessionsSheet from '../features/sessions/SessionsSheet';
import KeepAwake from '../features/timing/KeepAwake';
import NavigationBar from '../features/timing/NavigationBar';
import ResultRow from '../features/timing/ResultRow';
import StatsStrip from '../features/timing/StatsStrip';
import TimerLayout from '../features/timing/TimerLayout';
import useTimerMetrics from '../features/timing/useTimerMetrics';

const TimerScreen = () => {
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  const isScrambleVisible = useSetting('scrambleVisible');
  const { gap, scrambleLayout, idleFontSize } = useTimerMetrics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUncovered = isFocused && !isSheetOpen;

  const header = (
    <>
      <PuzzleSelector />
      <View style={styles.toolbar}>
        <SessionButton onPress={() => setIsSheetOpen(true)} />
        <ScrambleButtons />
      </View>
      {isScrambleVisible && <ScrambleCard layout={scrambleLayout} />}
    </>
  );

  const footer = (
    <>
      {isUncovered && <MessageArea />}
      <ResultRow />
      <StatsStrip />
      <NavigationBar />
    </>
  );

  return (
    <View style={styles.fill} role="main">
      {isFocused && <KeepAwake />}
      <InertView isInert={isSheetOpen} style={styles.fill}>
        <TimerLayout
          header={header}
          footer={footer}
          isKeyboardEnabled={isUncovered && !isDialogOpen}
          gap={gap}
          idleFontSize={idleFontSize}
        />
      </InertView>
      {isSheetOpen && <SessionsSheet onClosed={() => setIsSheetOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', gap: 6 },
});

export default TimerScreen;
