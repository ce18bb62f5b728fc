import type { Slot } from '../platform/types';

/** Where the signed-in user is kept. It is never pushed out. */
export const ME = 'me';
const MOST_REPLIES = 60;
const SAVE_AFTER_MS = 2000;

/** The newest replies by path, kept on the device and shown when the server can't be reached. */
export type LastData = {
  load: () => Promise<void>;
  get: (path: string) => unknown;
  put: (path: string, reply: unknown) => void;
  drop: (path: string) => void;
  save: () => Promise<void>;
  clear: () => Promise<void>;
};

/** The newest sight of it: its own reply or, for `/cars/ID`, one of the items of `/cars?…`. */
function lastSeen(replies: Map<string, unknown>, path: string): unknown {
  const sights = [...replies].flatMap(([asked, reply]) => {
    if (asked === path) return [reply];
    const list = asked.replace(/\?.*/, '');
    const items = path.startsWith(`${list}/`) ? (reply as { items?: { id: string }[] }).items : undefined;
    return items?.filter(({ id }) => path === `${list}/${id}`) ?? [];
  });
  return sights.at(-1);
}

export function createLastData(slot: Slot): LastData {
  let replies = new Map<string, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // This is only a copy of what the server holds, so a full or unreadable disk must not stop the app.
  const save = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    await slot.write(replies.size > 0 ? JSON.stringify([...replies]) : null).catch(() => undefined);
  };
  const drop = (path: string): void => {
    replies.delete(path);
    timer ??= setTimeout(() => void save(), SAVE_AFTER_MS);
  };

  return {
    save,
    drop,
    get: (path) => lastSeen(replies, path),
    put(path, reply) {
      drop(path);
      replies.set(path, reply);
      for (const oldest of [...replies.keys()].slice(0, -MOST_REPLIES))
        if (oldest !== ME) replies.delete(oldest);
    },
    async load() {
      replies = await slot
        .read()
        .then((text) => new Map(JSON.parse(text ?? '[]') as [string, unknown][]))
        .catch(() => replies);
    },
    clear() {
      replies.clear();
      return save();
    },
  };
}
