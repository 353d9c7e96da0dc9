import { palettes, type Palette, type SchemeName } from '@spinehound/tokens';
import { createContext, use } from 'react';

/** The app provides the system's scheme; the camera view overrides it with `dark`. */
export const SchemeContext = createContext<SchemeName>('dark');

export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
}
