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

export function createFiles(serverUrl: string, token: Slot): Files {
  return {
    async pick() {
      // Android's file providers give a CSV file half a dozen types, so none is filtered out.
      const picked = (await getDocumentAsync()).assets?.[0];
      return picked ? { name: picked.name, bytes: await new File(picked.uri).bytes() } : null;
    },

    async download({ path, accept, fileName }) {
      const file = emptyFile(fileName);
      const headers = { accept, authorization: `Bearer ${await token.read()}` };
      await receiveFile(fetch(serverUrl + path, { headers }), async ({ body }) =>
        body?.pipeTo(file.writableStream()),
      );
      await shareAsync(file.uri, { mimeType: accept.split(';')[0] });
    },

    async save({ fileName, text, type }) {
      const file = emptyFile(fileName);
      await file.write(text);
      await shareAsync(file.uri, { mimeType: type });
    },

    print: (html) =>
      printAsync({ html }).catch((error: { code?: string }) => {
        // That is how iOS reports that the user closed the dialog.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }),
  };
}
