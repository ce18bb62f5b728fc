import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { receiveFile } from '../download';
import type { Files, Slot } from '../types';

function emptyFile(name: string): File {
  const file = new File(Paths.cache, name.replaceAll('/', '-'));
  file.create({ overwrite: true });
  return file;
}

/** Each of these libraries throws while its dialog is open, as at the second tap of a double one. */
function oneAtATime<Args extends unknown[], Result>(
  show: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result | undefined> {
  let open = false;
  return async (...args) => {
    if (open) return undefined;
    open = true;
    return show(...args).finally(() => (open = false));
  };
}

export function createFiles(serverUrl: string, token: Slot): Files {
  const choose = oneAtATime(getDocumentAsync);
  const share = oneAtATime(shareAsync);
  const print = oneAtATime(printAsync);
  return {
    async pick() {
      // Android's file providers give a CSV file half a dozen types, so none is filtered out.
      const picked = (await choose())?.assets?.[0];
      return picked ? { name: picked.name, bytes: await new File(picked.uri).bytes() } : null;
    },

    async download({ path, accept, fileName }) {
      const file = emptyFile(fileName);
      const headers = { accept, authorization: `Bearer ${await token.read()}` };
      await receiveFile(fetch(serverUrl + path, { headers }), async ({ body }) =>
        body?.pipeTo(file.writableStream()),
      );
      await share(file.uri, { mimeType: accept.split(';')[0] });
    },

    async save({ fileName, text, type }) {
      const file = emptyFile(fileName);
      await file.write(text);
      await share(file.uri, { mimeType: type });
    },

    print: (html) =>
      print({ html }).catch((error: { code?: string }) => {
        // That is how iOS reports that the user closed the dialog.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }),
  };
}
