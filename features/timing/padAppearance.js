import { SIGNAL_COLORS } from '../../utils/tokens';

/** The first stage whose `maxRemainingSec` is not exceeded applies. 7 and 3 are a judge's calls. */
const INSPECTION_STAGES = [
  { maxRemainingSec: 0, heading: 'Over the limit', fill: SIGNAL_COLORS.overrun },
  { maxRemainingSec: 3, heading: 'Start now', fill: SIGNAL_COLORS.finalWarning },
  { maxRemainingSec: 7, heading: 'Get ready', fill: SIGNAL_COLORS.firstWarning },
  { maxRemainingSec: Infinity, heading: 'Inspection' },
];

/** Returns the pad's `hint`, and its `heading` and signal `fill` where the state has them. */
export const getPadAppearance = (state, palette, hasScramble) => {
  switch (state.phase) {
    case 'holding':
      return state.isArmed
        ? { hint: 'Release to start', fill: palette.ready }
        : { hint: 'Keep holding…' };
    case 'inspecting': {
      const { heading, fill } = INSPECTION_STAGES.find(
        (stage) => state.remainingSec <= stage.maxRemainingSec,
      );
      return { heading, fill, hint: state.isPressed ? 'Release to start' : 'Tap to start' };
    }
    case 'running':
      return { hint: 'Tap anywhere to stop' };
    default:
      return { hint: hasScramble ? 'Hold, then release to start' : 'Waiting for the scramble' };
  }
};
