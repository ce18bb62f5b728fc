import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from './theme';

function ring(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0z`;
}

/** Each is paper shapes from back to front, then pen lines, then dashes, on a sheet of 160 by 100. */
const drawings = {
  cab: {
    paper: [
      'M70 26l2-9h18l2 9z',
      'M18 74v-13q0-7 8-8l18-3 13-20q3-4 8-4h34q5 0 8 4l15 20 14 3q7 2 7 9v12z',
      ring(48, 75, 11),
      ring(114, 75, 11),
    ],
    pen: `M54 50l11-17h14v17zM86 33h13l13 17h-26z${ring(48, 75, 3)}${ring(114, 75, 3)}M6 87h148`,
    dashes: 'M30 58h102M64 63h36',
  },
  docket: {
    paper: ['M30 22l104-10 5 52-104 10z', 'M20 32h32a4 4 0 0 0 8 0h80v56h-80a4 4 0 0 0-8 0h-32z'],
    pen: `M29 46h18M29 54h10${ring(71, 49, 4)}M82 49h46M68 62h7v7h-7zM82 66h34M68 79h22`,
    dashes: 'M56 41v40',
  },
  driver: {
    paper: [
      'M42 90q2-22 26-25h24q24 3 26 25z',
      ring(80, 47, 18),
      'M61 35l-6-13q25-17 50 0l-6 13z',
      'M61 35q19 14 38 0z',
    ],
    pen: `${ring(80, 24, 3)}M74 55q6 4 12 0M68 66l12 12 12-12M80 78v12M26 90h108`,
    dashes: 'M94 80h14',
  },
  cards: {
    paper: ['M42 14h28l4 7h52v50h-84z', 'M30 32h96v54h-96z'],
    pen: `${ring(54, 52, 7)}M41 75q1-12 13-12t13 12M78 50h36M78 60h24`,
    dashes: 'M78 72h36',
  },
  map: {
    paper: ['M24 30l36-8 40 8 36-8v58l-36 8-40-8-36 8z', 'M112 50q-14-16-14-26a14 14 0 0 1 28 0q0 10-14 26z'],
    pen: `M60 22v58M100 44v44${ring(112, 24, 5)}${ring(40, 68, 4)}`,
    dashes: 'M46 64q14-18 30-6t34-2',
  },
  search: {
    paper: ['M34 14h70v74h-70z', ring(102, 56, 20)],
    pen: 'M45 29h46M45 41h30M117 71l18 18M91 52q3-8 11-8',
    dashes: 'M45 54h28M45 66h28',
  },
  bell: {
    paper: ['M46 72a34 34 0 0 1 68 0z', 'M38 76h84v10h-84z'],
    pen: 'M80 38v-9M72 28h16M58 62q3-12 14-15M22 86h116',
    dashes: 'M48 34l-12-12M112 34l12-12',
  },
  chart: {
    paper: ['M30 12h100v76h-100z', 'M48 56h14v20h-14z', 'M73 42h14v34h-14z', 'M98 50h14v26h-14z'],
    pen: 'M40 76h80M40 23h30',
    dashes: 'M40 34h80',
  },
  done: {
    paper: ['M30 24h100v58h-100z', ring(100, 53, 19)],
    pen: 'M91 53l7 7 12-14M38 38h12M38 46h8',
    dashes: 'M58 28v52',
  },
  unplugged: {
    paper: ['M62 34v36h-10a18 18 0 0 1 0-36z', 'M98 34v36h10a18 18 0 0 0 0-36z'],
    pen: 'M62 44h12M62 60h12M34 52q-18 0-24 22M126 52q18 0 24-22',
    dashes: 'M84 16v16M84 74v14',
  },
};

export type DrawingName = keyof typeof drawings;

export function Drawing({ name, width = 160 }: { name: DrawingName; width?: number }): ReactNode {
  const { colors } = useTheme();
  const { paper, pen, dashes } = drawings[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.625} viewBox="0 0 160 100">
        <G stroke={colors.ink} strokeWidth={1.75} strokeLinejoin="round" fill="none">
          {paper.map((shape) => (
            <Path key={shape} d={shape} fill={colors.paper} />
          ))}
          <Path d={pen} strokeLinecap="round" />
          <Path d={dashes} strokeDasharray="4 4" />
        </G>
      </Svg>
    </View>
  );
}
