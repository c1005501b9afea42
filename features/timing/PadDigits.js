import { useSetting } from '../../contexts/LogbookContext';
import { formatResult } from '../../utils/timeText';
import RunningTime from './RunningTime';
import TimerDigits from './TimerDigits';

/** The countdown, the running time or the last result, whichever `state` calls for. */
const PadDigits = ({ state, lastResultMs, color, idleFontSize }) => {
  const isRunningTimeHidden = useSetting('runningTimeHidden');

  if (state.phase === 'inspecting') {
    const text = state.remainingSec > 0 ? String(state.remainingSec) : '+2';
    return <TimerDigits text={text} color={color} testID="inspection-countdown" />;
  }
  if (state.phase === 'running') {
    return isRunningTimeHidden ? (
      <TimerDigits text="Solving" color={color} maxFontSize={48} />
    ) : (
      <RunningTime startedAtMs={state.startedAtMs} color={color} />
    );
  }
  return (
    <TimerDigits
      text={formatResult(lastResultMs ?? 0)}
      color={color}
      maxFontSize={idleFontSize}
      testID="last-result"
    />
  );
};

export default PadDigits;
