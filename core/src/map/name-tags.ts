/** In pixels, from the map's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Size = Pick<Box, 'width' | 'height'>;

const GAP = 2;

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** To the right of the marker, to its left, below and above. */
function placesBeside(marker: Box, size: Size): [Box, ...Box[]] {
  const x = marker.x + (marker.width - size.width) / 2;
  const y = marker.y + (marker.height - size.height) / 2;
  return [
    { ...size, x: marker.x + marker.width + GAP, y },
    { ...size, x: marker.x - size.width - GAP, y },
    { ...size, x, y: marker.y + marker.height + GAP },
    { ...size, x, y: marker.y - size.height - GAP },
  ];
}

/**
 * Gives the function that finds each name tag in turn a place beside its marker: in view, and clear of the obstacles
 * and of the tags before it. A tag with no such place gets none, unless it must show.
 */
export function tagPlacer(
  view: Size,
  obstacles: readonly Box[],
): (marker: Box, size: Size, mustShow?: boolean) => Box | undefined {
  const taken = [...obstacles];
  return (marker, size, mustShow) => {
    const places = placesBeside(marker, size);
    const inView = places.filter(
      ({ x, y }) => x >= 0 && y >= 0 && x + size.width <= view.width && y + size.height <= view.height,
    );
    const free = inView.find((place) => !taken.some((box) => overlap(box, place)));
    const place = free ?? (mustShow ? (inView[0] ?? places[0]) : undefined);
    if (place) taken.push(place);
    return place;
  };
}
