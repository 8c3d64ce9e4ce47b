import type { Picture } from '../../../src/device/device';

/** A device's storage and files, in memory. `before` runs ahead of each call and may fail it. */
export function createDisk() {
  const rows = new Map<string, string>();
  const pictures = new Map<string, Picture>();
  const texts = new Map<string, string>();
  let kept = 0;

  function mount(before: (call: string) => unknown = () => undefined) {
    const guarded =
      <Args extends unknown[], Result>(call: string, run: (...args: Args) => Result) =>
      async (...args: Args) => {
        await before(call);
        return run(...args);
      };
    return {
      storage: {
        getAllKeys: guarded('getAllKeys', () => [...rows.keys()].sort()),
        getItem: guarded('getItem', (key: string) => rows.get(key) ?? null),
        setItem: guarded('setItem', (key: string, value: string) => void rows.set(key, value)),
        removeItem: guarded('removeItem', (key: string) => void rows.delete(key)),
      },
      files: {
        keepPicture: guarded('keepPicture', (picture: Picture) => {
          const name = `picture-${++kept}.${picture.mimeType.replace('image/', '')}`;
          pictures.set(name, picture);
          return name;
        }),
        openPicture: guarded('openPicture', (name: string) => pictures.get(name) ?? null),
        readText: guarded('readText', (name: string) => texts.get(name) ?? null),
        writeText: guarded('writeText', (name: string, text: string) => void texts.set(name, text)),
        remove: guarded(
          'remove',
          (name: string) => void (pictures.delete(name) || texts.delete(name)),
        ),
      },
    };
  }

  return { rows, pictures, texts, mount };
}

export type Disk = ReturnType<typeof createDisk>;
