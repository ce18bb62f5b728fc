import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { mapFonts } from '@cab/core/map/endpoints';

const FONT_FILES = {
  [mapFonts.regular]: '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  [mapFonts.bold]: '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
};

/** The 256 glyphs from `start` on, as the distance fields that MapLibre draws text from. */
export async function drawGlyphs(font: keyof typeof FONT_FILES, start: number): Promise<Uint8Array> {
  // fontnik is built for Linux and macOS only. Loading it here lets the server start anywhere.
  const { default: fontnik } = await import('fontnik');
  const file = await readFile(new URL(import.meta.resolve(FONT_FILES[font])));
  return promisify(fontnik.range)({ font: file, start, end: start + 255 });
}
