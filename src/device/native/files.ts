import { File, Paths } from 'expo-file-system';
import { uuid } from 'expo-modules-core';

import type { DurableFiles } from '../device';

const DATA_URI_HEAD = /^data:[^,]*,/;

const stored = (name: string): File => new File(Paths.document, name);
const draftOf = (name: string): File => stored(`${name}.draft`);
const previousOf = (name: string): File => stored(`${name}.previous`);

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const files: DurableFiles = {
  async keepPicture({ uri, mimeType }) {
    const name = `${uuid.v4()}.${mimeType === 'image/png' ? 'png' : 'jpg'}`;
    if (DATA_URI_HEAD.test(uri)) {
      stored(name).write(uri.replace(DATA_URI_HEAD, ''), { encoding: 'base64' });
    } else {
      await new File(uri).copy(stored(name));
    }
    return name;
  },

  async openPicture(name) {
    const file = stored(name);
    if (!file.exists) return null;
    return { uri: file.uri, mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg' };
  },

  // React Native's FormData streams a file from this description, where the web's takes a Blob.
  async uploadPart({ uri, mimeType }) {
    return { uri, name: 'upload', type: mimeType } as unknown as Blob;
  },

  async readText(name) {
    const file = [stored(name), previousOf(name)].find(({ exists }) => exists);
    return file ? file.text() : null;
  },

  // A move that overwrites deletes its target first, so the old text steps aside until the new
  // text is in place.
  async writeText(name, text) {
    draftOf(name).write(text);
    if (stored(name).exists) stored(name).moveSync(previousOf(name), { overwrite: true });
    draftOf(name).moveSync(stored(name));
    discard(previousOf(name));
  },

  async remove(name) {
    [draftOf(name), previousOf(name), stored(name)].forEach(discard);
  },
};
