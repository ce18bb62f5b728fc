// Draws the icons and synthesises the alert sound, into assets/.
import { mkdir, writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import wavefile from 'wavefile';

const MANILA = '#EFE6D2';
const INK = '#201C16';

/** A docket with its tear line, and a trip from ring to square. It is one colour, so that Android can tint it. */
function docket(colour: string, scale: number, ground = 'none'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <mask id="cut" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-48" y="-36" width="96" height="72" rx="5" fill="white"/>
      <circle cx="-24" cy="-36" r="6"/><circle cx="-24" cy="36" r="6"/>
      <rect x="21" y="10" width="16" height="16" rx="1"/>
      <g fill="none" stroke="black">
        <path d="M-24 -25V26" stroke-width="3" stroke-dasharray="6 5"/>
        <circle cx="-4" cy="-18" r="6.5" stroke-width="5"/>
        <path d="M3 -18H24a9 9 0 0 1 0 18H1a9 9 0 0 0 0 18H22" stroke-width="4.5"/>
      </g>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})"><rect x="-50" y="-50" width="100" height="100" fill="${colour}" mask="url(#cut)"/></g>
  </svg>`;
}

const pictures: [name: string, pixels: number, svg: string][] = [
  ['icon', 1024, docket(MANILA, 0.72, INK)],
  // Android crops an adaptive icon to a circle of 61% of its width.
  ['icon-adaptive', 1024, docket(MANILA, 0.48)],
  ['icon-notification', 96, docket('white', 0.95)],
  ['favicon', 96, docket(MANILA, 0.86, INK)],
  ['splash', 512, docket(INK, 0.8)],
  ['splash-dark', 512, docket(MANILA, 0.8)],
];

/** Two rising bell strokes, high enough to carry over an engine. */
function chime(): Uint8Array {
  const rate = 22_050;
  const stroke = (hertz: number, t: number): number => {
    if (t < 0) return 0;
    const phase = 2 * Math.PI * hertz * t;
    return Math.min(1, t / 0.004) * Math.exp(-8 * t) * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  };
  const samples = Array.from({ length: 0.9 * rate }, (_, i) =>
    Math.round(19_000 * (stroke(880, i / rate) + stroke(1318.5, i / rate - 0.16))),
  );
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, rate, '16', samples);
  return wave.toBuffer();
}

await mkdir('assets', { recursive: true });
for (const [name, value, svg] of pictures) {
  await writeFile(`assets/${name}.png`, new Resvg(svg, { fitTo: { mode: 'width', value } }).render().asPng());
}
await writeFile('assets/alert.wav', chime());
