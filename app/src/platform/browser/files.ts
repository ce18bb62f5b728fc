import { getDocumentAsync } from 'expo-document-picker';
import { receiveFile } from '../download';
import type { Files } from '../types';

function offer(content: Blob, download: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download }).click();
  // Safari reads the address only after its own question has been answered.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
  },

  download: async ({ path, accept, fileName }) =>
    offer(await receiveFile(fetch(path, { headers: { accept } }), (reply) => reply.blob()), fileName),

  save: async ({ fileName, text, type }) => offer(new Blob([text], { type }), fileName),

  async print(html) {
    document.getElementById('printout')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: 'printout', srcdoc: html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
