import { fireEvent, screen } from '@testing-library/react-native';
import { splitMoves } from '../../puzzles/notation';
import { getText, launchApp, pressById, submitText } from './appDriver';

describe('Settings', () => {
  beforeEach(async () => {
    await launchApp();
    await pressById('open-settings');
  });

  it.each([
    ['length-3x3', ' 25 ', '25'],
    ['length-3x3', '0', '1'],
    ['length-3x3', '-4', '1'],
    ['inspection-length', '2', '5'],
    ['inspection-length', '600', '60'],
    ['background-hex', ' f80', '#FF8800'],
  ])('%s takes %j as %s', async (testId, text, expected) => {
    await submitText(testId, text);
    expect(screen.getByTestId(testId)).toHaveDisplayValue(expected);
  });

  it.each([
    ['length-3x3', 'abc', 'Enter 1 to 90'],
    ['length-3x3', '', 'Enter 1 to 90'],
    ['inspection-length', '1.5', 'Enter 5 to 60'],
    ['background-hex', 'blue', 'Enter a colour like #1E90FF'],
  ])('%s refuses %j', async (testId, text, expectedMessage) => {
    await submitText(testId, text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('saves a value that is still being typed when the screen closes', async () => {
    fireEvent.changeText(screen.getByTestId('length-3x3'), '25');
    await pressById('back');
    expect(splitMoves(getText('scramble'))).toHaveLength(25);
  });

  it('says which kind of scramble a length gives, and resets to the default', async () => {
    await submitText('length-3x3', '25');
    expect(screen.getAllByText('Random state')).toHaveLength(2);
    await pressById('reset-length-3x3');
    expect(screen.getAllByText('Random state')).toHaveLength(3);
  });
});
