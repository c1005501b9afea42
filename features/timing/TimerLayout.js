import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import InertView from '../../components/InertView';
import { pageStyles } from '../../components/Page';
import { SPACING } from '../../utils/tokens';
import { createResponderProps } from './responderProps';
import { isAttemptActive } from './timerMachine';
import TimerPad from './TimerPad';
import useResultNotice from './useResultNotice';
import useTimer from './useTimer';
import useTimerKeyboard from './useTimerKeyboard';

/**
 * The timer pad between `header` and `footer`. They arrive as elements, so a change of the timer's
 * state does not render them again.
 */
const TimerLayout = ({ header, footer, isKeyboardEnabled, gap, idleFontSize }) => {
  const insets = useSafeAreaInsets();
  const { notice, onResult, onDiscard } = useResultNotice();
  const timer = useTimer({ onResult, onDiscard });
  const { state, getState, sendEvent } = timer;
  useTimerKeyboard(timer, isKeyboardEnabled);

  const isCovered = isAttemptActive(state);
  const controlsStyle = [
    pageStyles.column,
    { gap },
    state.phase !== 'idle' && styles.nonInteractive,
  ];

  return (
    // From the stop until every finger has lifted, touches anywhere on screen belong to the timer.
    <View
      style={styles.screen}
      onStartShouldSetResponderCapture={() => ['running', 'stopped'].includes(getState().phase)}
      {...createResponderProps(sendEvent)}
    >
      <InertView
        isInert={isCovered}
        style={[controlsStyle, styles.header, { marginTop: insets.top, paddingVertical: gap }]}
      >
        {header}
      </InertView>
      <TimerPad timer={timer} notice={notice} idleFontSize={idleFontSize} />
      <InertView
        isInert={isCovered}
        style={[controlsStyle, { marginBottom: insets.bottom, paddingTop: gap }]}
      >
        {footer}
      </InertView>
      {state.phase === 'inspecting' && (
        <Button
          label="Cancel"
          icon="close"
          style={[
            styles.cancel,
            { top: insets.top + SPACING.gutter, left: insets.left + SPACING.gutter },
          ]}
          onPress={() => sendEvent('abort')}
          testID="cancel-inspection"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
  header: { flexShrink: 1 },
  nonInteractive: { pointerEvents: 'none' },
  cancel: { position: 'absolute', zIndex: 2 },
});

export default TimerLayout;
