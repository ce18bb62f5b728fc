// Every colour is close to the ground's, so that the cars' status colours are the only strong ones.
const light = {
  ground: '#EEE7D6',
  grounds: '#E7DEC9',
  paved: '#DDD4BF',
  grass: '#E3E5CB',
  park: '#D6DEBC',
  wood: '#CED8B6',
  water: '#B7CDD1',
  building: '#E0D6BF',
  buildingEdge: '#D3C6A8',
  street: '#FFFCF4',
  streetEdge: '#D9CEB4',
  main: '#FFFCF4',
  mainEdge: '#BFB08C',
  primary: '#FBF0CF',
  motorway: '#EED9A6',
  path: '#C9BC9E',
  rail: '#9C927C',
  text: '#5A5241',
  strongText: '#3A3428',
  waterText: '#34545C',
  parkText: '#485732',
  halo: '#F7F2E4',
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  ground: '#161A23',
  grounds: '#1B202A',
  paved: '#262C39',
  grass: '#171F22',
  park: '#182623',
  wood: '#162320',
  water: '#14293B',
  building: '#202632',
  buildingEdge: '#2A3140',
  street: '#2D3443',
  streetEdge: '#161A23',
  main: '#3B4354',
  mainEdge: '#12151D',
  primary: '#4A5161',
  motorway: '#5C5B59',
  path: '#323949',
  rail: '#59606F',
  text: '#A9A8A2',
  strongText: '#CFCBBF',
  waterText: '#86A6BE',
  parkText: '#8DAA96',
  halo: '#12151D',
};

export const mapPalettes = { light, dark };
