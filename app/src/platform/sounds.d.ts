declare module '*.wav' {
  /** A URL in a browser, and the asset's handle on a phone. */
  const source: string;
  export default source;
}
