import { createContext, createElement, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../utils/tokens';

/** Lets a container choose the pressable implementation for the controls inside it. */
export const PressableContext = createContext(Pressable);

/** The base of every control: a thumb-sized target that shows its pressed and disabled states. */
const Touchable = ({ role = 'button', disabled = false, style, ...pressableProps }) =>
  createElement(useContext(PressableContext), {
    role,
    disabled,
    style: ({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ],
    ...pressableProps,
  });

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
