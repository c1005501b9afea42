import { Platform } from 'react-native';

/** Marks a button as chosen. ARIA requires `aria-pressed` here, which phones do not support. */
export const getSelectionProps = (isSelected) =>
  Platform.OS === 'web' ? { 'aria-pressed': isSelected } : { 'aria-selected': isSelected };
