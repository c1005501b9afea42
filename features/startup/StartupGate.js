import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { LogbookContext } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { ScrambleContext } from '../scramble/ScrambleContext';
import { loadAppState } from './loadAppState';
import StoreErrorView from './StoreErrorView';
import useAppFonts from './useAppFonts';

/** Keeps the splash screen up until the store and the fonts load, then calls `renderApp`. */
const StartupGate = ({ renderApp }) => {
  const services = useServices();
  const areFontsSettled = useAppFonts();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState(null);
  const [hasPainted, setHasPainted] = useState(false);
  const isReady = areFontsSettled && outcome !== null;

  useEffect(() => {
    loadAppState(services).then(setOutcome, (error) => setOutcome({ error }));
  }, [services, attemptCount]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
      services.waitForPaint().then(() => setHasPainted(true));
    }
  }, [services, isReady]);

  const retryLoad = () => {
    setOutcome(null);
    setAttemptCount(attemptCount + 1);
  };

  if (!isReady) {
    return null;
  }
  if (outcome.error) {
    return <StoreErrorView error={outcome.error} onRetry={retryLoad} />;
  }
  return (
    <LogbookContext value={outcome.logbook}>
      <ScrambleContext value={outcome.scrambles}>
        {renderApp({ ...outcome, hasPainted })}
      </ScrambleContext>
    </LogbookContext>
  );
};

export default StartupGate;
