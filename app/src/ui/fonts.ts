import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export type Faces = Record<'regular' | 'bold' | 'mono', Pick<TextStyle, 'fontFamily' | 'fontWeight'>>;

export const faces: Faces = {
  regular: { fontFamily: 'IBMPlexSans_400Regular' },
  bold: { fontFamily: 'IBMPlexSans_600SemiBold' },
  mono: { fontFamily: 'IBMPlexMono_600SemiBold' },
};

/** A phone doesn't lay text out again when a font arrives, so it waits. One that fails falls back to the system's. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_600SemiBold,
    IBMPlexMono_600SemiBold,
  });
  return loaded || error !== null;
}
