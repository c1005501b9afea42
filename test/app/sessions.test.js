import { screen } from '@testing-library/react-native';
import { buildSnapshot } from '../snapshots';
import {
  getText,
  launchApp,
  listSavedSolves,
  openSessionsSheet,
  pressById,
  pressByLabel,
  pressByText,
  pressHardwareBack,
  submitText,
  waitForSheet,
} from './appDriver';

const launchWithSheet = async (
  sessions = [{ results: [1000, 2000, 3000] }, { results: [4000] }],
) => {
  const services = await launchApp({ snapshot: buildSnapshot(sessions) });
  await openSessionsSheet();
  return services;
};

describe('the sessions sheet', () => {
  it('closes on the chosen session', async () => {
    await launchWithSheet();
    await pressByText('Session 2');
    await waitForSheet();
    expect(getText('last-result')).toBe('4.00');
  });

  it('renames a session in any script', async () => {
    const { store } = await launchWithSheet();
    await pressByLabel('Rename Session 2');
    await submitText('dialog-input', ' 练习 🧊 ');
    expect(store.getSnapshot().sessions[1].name).toBe('练习 🧊');
  });

  it.each(['  ', 'a'.repeat(31)])('refuses the name %j', async (name) => {
    await launchWithSheet();
    await pressByLabel('Rename Session 2');
    await submitText('dialog-input', name);
    expect(screen.getByText('Enter 1 to 30 characters')).toBeVisible();
  });

  it('cannot delete the last session', async () => {
    await launchWithSheet([{}]);
    expect(screen.getByLabelText('Delete Session 1')).toBeDisabled();
  });

  it.each(['Clear', 'Delete'])('%s asks first and names the solve count', async (verb) => {
    await launchWithSheet();
    await pressByLabel(`${verb} Session 1`);
    expect(screen.getByTestId('dialog')).toHaveTextContent(/its 3 solves/);
  });

  it.each(['Clear', 'Delete'])('%s can be undone', async (verb) => {
    const services = await launchWithSheet();
    const { sessions } = services.store.getSnapshot();
    await pressByLabel(`${verb} Session 1`);
    await pressById('dialog-confirm');
    expect(listSavedSolves(services)).toHaveLength(1);
    await pressById('undo');
    expect(services.store.getSnapshot().sessions).toEqual(expect.arrayContaining(sessions));
  });

  it('Back closes the dialog first, then the sheet', async () => {
    await launchWithSheet();
    await pressByLabel('Clear Session 1');
    await pressHardwareBack();
    await waitForSheet();
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(screen.getByTestId('add-session')).toBeVisible();
    await pressHardwareBack();
    await waitForSheet();
    expect(screen.queryByTestId('add-session')).toBeNull();
  });
});
