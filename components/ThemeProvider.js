import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useSetting } from '../contexts/LogbookContext';
import { PaletteContext } from '../contexts/PaletteContext';
import { createPalette } from '../utils/palette';

/** Applies the chosen background to the palette, the status bar and the window. */
const ThemeProvider = ({ children }) => {
  const backgroundColor = useSetting('backgroundColor');
  const palette = useMemo(() => createPalette(backgroundColor), [backgroundColor]);

  useEffect(() => {
    setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
};

export default ThemeProvider;
