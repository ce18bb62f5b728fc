import { pathOf, Unreachable } from '@cab/client/api/caller';
import type { Endpoint, Input } from '@cab/core/api/endpoint';
import { Refusal } from '@cab/core/api/problem';
import { DECIMAL_COMMA } from '@cab/core/exports/schema';
import { useState } from 'react';
import { useServices } from '../../store/hooks';
import { problemFrom } from '../../store/problems';
import { useToast } from '../../ui/toast';

/** A name that every file system takes. */
export function fileNameOf(name: string, extension: string): string {
  return `${name.replace(/[^\p{L}\p{N}]+/gu, '-').toLowerCase()}.${extension}`;
}

export function whyNotSaved(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? problemFrom(error).detail
    : 'The file couldn’t be saved. Check that this device has free space.';
}

/** Saves a list as CSV, or the file that an endpoint gives. The second value says that it is on its way. */
export function useDownload<E extends Endpoint>(
  endpoint: E,
): [(input: Input<E>, name: string) => Promise<void>, boolean] {
  const { files, locale } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function download(input: Input<E>, name: string): Promise<void> {
    // A spreadsheet splits a file, and reads its numbers, by the habits of the device that it runs on.
    const decimalComma = new Intl.NumberFormat(locale().language).format(0.5).includes(',');
    setBusy(true);
    await files
      .download({
        path: pathOf(endpoint, input),
        accept: (endpoint.download ?? 'text/csv') + (decimalComma ? `; ${DECIMAL_COMMA}` : ''),
        fileName: fileNameOf(name, endpoint.download ? 'zip' : 'csv'),
      })
      .catch((error: unknown) => toast(whyNotSaved(error), { tone: 'red' }))
      .finally(() => setBusy(false));
  }

  return [download, busy];
}
