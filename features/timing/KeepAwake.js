import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
const KeepAwake = () => {
  // A browser may refuse the wake lock, and releasing a refused lock is reported as an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

export default KeepAwake;
