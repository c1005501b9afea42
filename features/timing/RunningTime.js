import { useEffect, useState } from 'react';
import { formatDuration } from '../../utils/timeText';
import TimerDigits from './TimerDigits';

/** Looks continuous, with a fraction of the renders that every frame of a 120 Hz screen needs. */
const REFRESH_INTERVAL_MS = 43;

/** The only component that renders while the clock runs. */
const RunningTime = ({ startedAtMs, color }) => {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const refreshTime = () => setElapsedMs(Math.max(0, performance.now() - startedAtMs));
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startedAtMs]);

  return <TimerDigits text={formatDuration(elapsedMs)} color={color} testID="running-time" />;
};

export default RunningTime;
