import { useEffect, useState } from 'react';
import { formatDuration } from '../../utils/timeText';
import TimerDigits from './TimerDigits';

/** The only component that renders while the clock runs. */
const RunningTime = ({ startedAtMs, color }) => {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    let frameId = requestAnimationFrame(function drawFrame() {
      setElapsedMs(Math.max(0, performance.now() - startedAtMs));
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [startedAtMs]);

  return <TimerDigits text={formatDuration(elapsedMs)} color={color} testID="running-time" />;
};

export default RunningTime;
