import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { handOver } from '../handOver';
import { pickedBytes } from '../pickedBytes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file that is shared again replaces the first, and reads back as a picked one', async () => {
  await handOver('bank.json', Uint8Array.of(1, 2, 3).buffer);
  await handOver('bank.json', Uint8Array.of(4, 5).buffer);
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).name).toBe('bank.json');
  expect([...new Uint8Array(await pickedBytes({ uri }))]).toEqual([4, 5]);
});
