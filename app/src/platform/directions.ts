/** A link to directions in the device's own maps app. A desktop has none, and gets OpenStreetMap's page. */
export function directionsLink(system: string, destination: string): string {
  const to = encodeURIComponent(destination);
  if (/android/i.test(system)) return `geo:0,0?q=${to}`;
  if (/^ios$|iPhone|Macintosh/.test(system)) return `https://maps.apple.com/?dirflg=d&daddr=${to}`;
  return `https://www.openstreetmap.org/directions?to=${to}`;
}
