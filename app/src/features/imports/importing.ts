import type { Call } from '@cab/client/api/caller';
import { limits } from '@cab/core/api/limits';
import { refusal, type Problem } from '@cab/core/api/problem';
import type { Place } from '@cab/core/geo/schema';
import { placeRows } from '@cab/core/imports/addresses';
import { batchesOf } from '@cab/core/imports/batches';
import type { ImportField, ImportKind } from '@cab/core/imports/columns';
import {
  confirmImport,
  lookUpAddresses,
  previewImport,
  type Address,
  type Corrections as AllCorrections,
  type Preview,
  type PreviewRow,
} from '@cab/core/imports/schema';
import { MINUTE } from '@cab/core/time/calendar';
import { useEffect, useMemo, useRef, useState } from 'react';
import { changed } from '../../store/account';
import { useAppDispatch } from '../../store/hooks';
import { problemFrom } from '../../store/problems';

type File = { name: string; bytes: Uint8Array<ArrayBuffer> };
type Corrections = Partial<Omit<AllCorrections, 'lookUp' | 'columns'>> & {
  columns?: (ImportField | null)[];
};

type State = {
  file?: File;
  corrections: Corrections;
  preview?: Preview;
  found: ReadonlyMap<string, Address>;
  chosen: ReadonlyMap<string, Place | null>;
  /** What is under way. Reading a file has no count. */
  progress?: { doing: 'reading' | 'looking up' | 'importing'; done?: number; total?: number };
  problem?: Problem;
  /** The last correction failed, so the preview does not show it. */
  unread?: boolean;
  /** Counts on across attempts, if the network fails half-way. */
  added: number;
  finished?: boolean;
};

export type Importing = State & {
  addresses: Address[];
  /** The preview's rows, with their addresses placed as found and chosen. */
  rows: PreviewRow[];
  open: (file: File) => Promise<unknown>;
  correct: (changes: Corrections) => Promise<unknown>;
  /** Gives every address, or nothing if it was cut short. */
  lookUp: () => Promise<Address[] | undefined>;
  choose: (text: string, place: Place | null) => void;
  confirm: () => Promise<unknown>;
};

const START: State = { corrections: {}, found: new Map(), chosen: new Map(), added: 0 };
const SUPERSEDED = Symbol('superseded');
const TOO_LARGE = `This file is larger than ${limits.uploadBytes / 2 ** 20} MB. Keep only the columns that you need, or split it.`;

/** One file's way from the picker into the company. The server keeps nothing between the steps. */
export function useImporting(kind: ImportKind): Importing {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(START);
  const latest = useRef<object>(null);
  useEffect(() => () => void (latest.current = null), []);
  const set = (changes: Partial<State>): void => setState((before) => ({ ...before, ...changes }));

  const { file, preview, found, chosen } = state;
  const addresses = useMemo(
    () => preview?.addresses.map((one) => found.get(one.text) ?? one) ?? [],
    [preview, found],
  );
  const rows = useMemo(() => placeRows(preview?.rows ?? [], addresses, chosen), [preview, addresses, chosen]);

  /** A job stops at its next reply once a newer one has begun or the screen has closed. */
  async function run<T>(
    doing: NonNullable<State['progress']>['doing'],
    job: (call: Call) => Promise<T>,
  ): Promise<T | undefined> {
    const mine = (latest.current = {});
    const call: Call = async (endpoint, input) => {
      const reply = await dispatch((_dispatch, _state, context) =>
        context.call(endpoint, input, { timeoutMs: 2 * MINUTE }),
      );
      if (latest.current !== mine) throw SUPERSEDED;
      return reply;
    };
    set({ progress: { doing }, problem: undefined, unread: false });
    try {
      const result = await job(call);
      set({ progress: undefined });
      return result;
    } catch (error) {
      if (latest.current === mine)
        set({ progress: undefined, problem: problemFrom(error), unread: doing === 'reading' });
      return undefined;
    }
  }

  const read = ({ bytes }: File, corrections: Corrections): Promise<unknown> =>
    run('reading', async (call) => {
      set({ corrections });
      if (bytes.length > limits.uploadBytes) throw refusal(413, 'too_large', TOO_LARGE);
      const query = { ...corrections, columns: corrections.columns?.join(), lookUp: false };
      set({ preview: await call(previewImport, { params: { kind }, query, body: bytes }) });
    });

  return {
    ...state,
    addresses,
    rows,
    open(picked) {
      setState({ ...START, file: picked });
      return read(picked, {});
    },
    correct: async (changes) => file && read(file, { ...state.corrections, ...changes }),
    choose: (text, place) => set({ chosen: new Map(chosen).set(text, place) }),
    lookUp: () =>
      run('looking up', async (call) => {
        const known = new Map(found);
        const texts = addresses.filter(({ places }) => !places).map(({ text }) => text);
        for (let done = 0; done < texts.length; done += limits.importAddresses) {
          set({ progress: { doing: 'looking up', done, total: texts.length } });
          const { items } = await call(lookUpAddresses, {
            body: { texts: texts.slice(done, done + limits.importAddresses) },
          });
          for (const address of items) known.set(address.text, address);
          set({ found: new Map(known) });
        }
        return addresses.map((one) => known.get(one.text) ?? one);
      }),
    confirm: () =>
      run('importing', async (call) => {
        let [done, added] = [0, state.added];
        for (const records of batchesOf(rows)) {
          set({ progress: { doing: 'importing', done, total: preview?.counts.new } });
          added += (await call(confirmImport, { body: { kind, records: records as never } })).added;
          done += records.length;
          set({ added });
        }
        set({ finished: true });
      }).finally(() => dispatch(changed(confirmImport.topics))),
  };
}
