import { screen } from '@testing-library/react-native';
import { SIGNAL_COLORS } from '../../utils/tokens';
import {
  advanceTime,
  getText,
  holdAndRelease,
  launchWithResults,
  listSavedSolves,
  pressById,
  pressHardwareBack,
  submitText,
  tapPad,
  touchPad,
  waitForScrambleRefill,
} from './appDriver';

const startInspection = async () => {
  const services = await launchWithResults([], { inspectionEnabled: true });
  await waitForScrambleRefill();
  const scramble = getText('scramble');
  await holdAndRelease();
  return { services, scramble };
};

describe('inspection', () => {
  it.each([
    [8000, 'Get ready', '7', SIGNAL_COLORS.firstWarning],
    [12_000, 'Start now', '3', SIGNAL_COLORS.finalWarning],
    [15_100, 'Over the limit', '+2', SIGNAL_COLORS.overrun],
  ])('after %i ms says "%s"', async (elapsedMs, heading, countdown, backgroundColor) => {
    await startInspection();
    await advanceTime(elapsedMs);
    expect(screen.getByTestId('timer-pad')).toHaveTextContent(`${heading}${countdown}Tap to start`);
    expect(screen.getByTestId('timer-pad')).toHaveStyle({ backgroundColor });
  });

  it('gives a late start a +2 that can be removed', async () => {
    await startInspection();
    await advanceTime(15_100);
    await tapPad();
    await advanceTime(1000);
    await tapPad();
    expect(getText('last-result')).toBe('3.00');
    await pressById('toggle-plus2');
    expect(getText('last-result')).toBe('1.00');
  });

  it('expires under a finger with one DNF for the old scramble', async () => {
    const { services, scramble } = await startInspection();
    await touchPad(18_000);
    expect(listSavedSolves(services)).toMatchObject([{ dnf: true, scramble }]);
    expect(getText('scramble')).not.toBe(scramble);
  });

  it.each([
    ['Cancel', () => pressById('cancel-inspection')],
    ['Back', pressHardwareBack],
  ])('%s leaves it with nothing saved', async (_, leaveInspection) => {
    const { services, scramble } = await startInspection();
    await leaveInspection();
    await advanceTime(20_000);
    expect(listSavedSolves(services)).toEqual([]);
    expect(getText('scramble')).toBe(scramble);
  });

  it('asks for a time before it unmarks an automatic DNF', async () => {
    const services = await launchWithResults([{ timeMs: 0, dnf: true }]);
    await pressById('toggle-dnf');
    expect(listSavedSolves(services)).toMatchObject([{ dnf: true }]);
    await submitText('dialog-input', '1234');
    expect(getText('stat-best')).toBe('12.34');
  });
});
