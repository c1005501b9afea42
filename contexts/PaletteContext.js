import { createContext, useContext } from 'react';
import { DEFAULT_BACKGROUND, createPalette } from '../utils/palette';

/** The default serves the screens that show before the settings are loaded. */
export const PaletteContext = createContext(createPalette(DEFAULT_BACKGROUND));

export const usePalette = () => useContext(PaletteContext);
