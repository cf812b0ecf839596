import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Gives the user a file, through the phone's share sheet. */
export async function handOver(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}
