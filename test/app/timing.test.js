import { fireEvent, screen } from '@testing-library/react-native';
import * as paletteContext from '../../contexts/PaletteContext';
import KeepAwake from '../../features/timing/KeepAwake';
import { SIGNAL_COLORS } from '../../utils/tokens';
import {
  advanceTime,
  changeAppState,
  firePadEvent,
  getText,
  holdAndRelease,
  launchApp,
  launchWithResults,
  listSavedSolves,
  pressById,
  tapPad,
  timeSolve,
} from './appDriver';

describe('timing', () => {
  it('turns the button green after half a second', async () => {
    await launchApp();
    await firePadEvent('responderStart');
    await advanceTime(499);
    expect(screen.getByTestId('timer-pad')).not.toHaveStyle({
      backgroundColor: SIGNAL_COLORS.readyOnLight,
    });
    await advanceTime(1);
    expect(screen.getByTestId('timer-pad')).toHaveStyle({
      backgroundColor: SIGNAL_COLORS.readyOnLight,
    });
  });

  it('takes the time from the touch, not from when its handler runs', async () => {
    await launchApp();
    await holdAndRelease();
    await advanceTime(1200);
    await firePadEvent('responderStart', performance.now() - 200);
    expect(getText('last-result')).toBe('1.00');
  });

  it('discards 299 ms with a notice and keeps the scramble', async () => {
    const services = await launchApp();
    const scramble = getText('scramble');
    await timeSolve(299);
    expect(listSavedSolves(services)).toEqual([]);
    expect(getText('timer-hint')).toBe('Under 0.3 s, so not saved');
    expect(getText('scramble')).toBe(scramble);
  });

  it('includes a minute for which the locked device slept', async () => {
    await launchApp();
    await holdAndRelease();
    await advanceTime(10_000);
    await changeAppState('background');
    jest.setSystemTime(Date.now() + 60_000);
    await changeAppState('active');
    await advanceTime(5000);
    await tapPad();
    expect(getText('last-result')).toBe('1:15.00');
  });

  it('renders no themed component while the digits run', async () => {
    const usePalette = jest.spyOn(paletteContext, 'usePalette');
    await launchApp();
    await holdAndRelease();
    expect(usePalette).toHaveBeenCalled();
    usePalette.mockClear();
    await advanceTime(2500);
    expect(getText('running-time')).toMatch(/^2\.\d\d$/);
    expect(usePalette).not.toHaveBeenCalled();
  });

  it('hides the running time when the setting is on', async () => {
    await launchApp();
    await pressById('open-settings', 'hide-time-switch', 'back');
    await holdAndRelease();
    expect(screen.getByTestId('timer-pad')).toHaveTextContent(/^Solving\D+$/);
  });

  it('starts no solve while a scramble is being drawn', async () => {
    await launchApp();
    while (screen.queryByTestId('scramble')) {
      fireEvent.press(screen.getByTestId('new-scramble'));
    }
    expect(screen.getByText('Drawing a scramble…')).toBeVisible();
    await holdAndRelease();
    expect(screen.queryByTestId('running-time')).toBeNull();
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'starts and stops on %s, and speaks the result',
    async (eventName) => {
      await launchApp();
      await firePadEvent(eventName);
      await advanceTime(2000);
      await firePadEvent(eventName);
      expect(getText('spoken-status')).toBe('Last result: 2.00 seconds.');
    },
  );

  it('gives screen readers the moves in words', async () => {
    await launchWithResults([{ timeMs: 5000, scramble: "R' U2" }]);
    await pressById('open-history', 'solve-row', 'solve-retry');
    expect(screen.getByLabelText('Scramble: R prime, U 2')).toBeVisible();
  });

  it('keeps the screen awake on Timer only', async () => {
    await launchApp();
    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
    await pressById('open-records');
    expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
  });
});
