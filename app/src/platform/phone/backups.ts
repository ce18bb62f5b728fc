import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** The module in `app/modules/backups`. */
type Backups = { excludeAsync: (folder: string) => Promise<void> };

/** Covers files that the folder gains later too. On Android the manifest does this. */
export function keepOutOfBackups(folder: string): void {
  if (Platform.OS !== 'ios') return;
  // A full disk must not stop the app, and the next launch tries again.
  requireNativeModule<Backups>('Backups')
    .excludeAsync(folder)
    .catch(() => undefined);
}
