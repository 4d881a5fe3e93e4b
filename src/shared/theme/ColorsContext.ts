import { createContext, useContext } from 'react';
import { createColors, type Colors } from './createColors';
import { PALETTES } from './palettes';

export const ColorsContext = createContext<Colors>(createColors(PALETTES.paper));

export function useColors(): Colors {
  return useContext(ColorsContext);
}
