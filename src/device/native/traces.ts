import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { dismissAllNotificationsAsync } from 'expo-notifications';

// Where Expo's modules keep their copies. The rest of the cache holds the app's own fonts and code.
const FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
// Shared reports, and the originals of photos on iOS.
const LOOSE_FILES = /\.(csv|pdf|jpe?g|png|heic)$/i;

export async function clearTraces(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    const { name } = entry;
    if (entry instanceof Directory ? FOLDERS.includes(name) : LOOSE_FILES.test(name))
      entry.delete();
  }
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    dismissAllNotificationsAsync(),
  ]);
}
