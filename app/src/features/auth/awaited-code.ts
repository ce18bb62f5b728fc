export type AwaitedCode = { email: string; sentAt: number };

/** A phone's app is not reloaded, so its own state is enough. */
export const awaitedCode: { recall: () => AwaitedCode | null; keep: (awaited: AwaitedCode | null) => void } =
  {
    recall: () => null,
    keep: () => undefined,
  };
