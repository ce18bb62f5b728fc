import monoCyrillic from '@fontsource/ibm-plex-mono/files/ibm-plex-mono-cyrillic-600-normal.woff2';
import monoLatin from '@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-600-normal.woff2';
import monoLatinExt from '@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-ext-600-normal.woff2';
import regularCyrillic from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-cyrillic-400-normal.woff2';
import boldCyrillic from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-cyrillic-600-normal.woff2';
import regularLatin from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2';
import boldLatin from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2';
import regularLatinExt from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-400-normal.woff2';
import boldLatinExt from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-600-normal.woff2';
import ranges from '@fontsource/ibm-plex-sans/unicode.json';
import type { Faces } from './fonts';
import './page.css';

export const faces: Faces = {
  regular: { fontFamily: '"IBM Plex Sans", system-ui, sans-serif', fontWeight: '400' },
  bold: { fontFamily: '"IBM Plex Sans", system-ui, sans-serif', fontWeight: '600' },
  mono: { fontFamily: '"IBM Plex Mono", ui-monospace, monospace', fontWeight: '600' },
};

const subsets = [
  { unicodeRange: ranges.cyrillic, regular: regularCyrillic, bold: boldCyrillic, mono: monoCyrillic },
  { unicodeRange: ranges['latin-ext'], regular: regularLatinExt, bold: boldLatinExt, mono: monoLatinExt },
  { unicodeRange: ranges.latin, regular: regularLatin, bold: boldLatin, mono: monoLatin },
];

// The browser fetches a subset only once a page shows one of its letters, and paints before it arrives.
for (const { unicodeRange, regular, bold, mono } of subsets) {
  const add = (family: string, weight: string, url: string): void => {
    document.fonts.add(new FontFace(family, `url("${url}")`, { weight, unicodeRange, display: 'swap' }));
  };
  add('IBM Plex Sans', '400', regular);
  add('IBM Plex Sans', '600', bold);
  add('IBM Plex Mono', '600', mono);
}

export function useFontsReady(): boolean {
  return true;
}
