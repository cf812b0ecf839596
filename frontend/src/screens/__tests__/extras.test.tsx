import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';

import { http } from '@/api/client';
import { pack, question, questions, sit } from '@/db/__tests__/fixtures';
import { installPack } from '@/db/bank/packs';
import { savedBooks } from '@/db/books';
import { getDatabase } from '@/db/instance';
import { queryClient, refreshTopics } from '@/hooks/queryClient';
import { LocaleContext, LOCALES } from '@/i18n';
import { AppFailure } from '@/lib/failure';
import { accountStore } from '@/store/account';

import { BooksScreen } from '../books/BooksScreen';
import { ReaderScreen } from '../books/ReaderScreen';
import { GeneratorScreen } from '../generator/GeneratorScreen';
import { HomeScreen } from '../home/HomeScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));
jest.mock('@/lib/newId', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('@/api/bank', () => ({ fetchCatalog: async () => ({ catalog: mockCatalog }) }));
jest.mock('react-native-pdf', () => 'Pdf');
// The Android preset has no stand-in for this native module.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({}));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  useLocalSearchParams: () => ({ bookId: 'notes' }),
  useIsFocused: () => true,
  useFocusEffect: () => undefined,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', document: 'document', availableDiskSpace: 1e9 },
  File: class {
    static downloadFileAsync = jest.fn();
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri);
    }
    delete() {
      mockDisk.delete(this.uri);
    }
    async move({ uri }) {
      mockDisk.set(uri, this.size);
      this.delete();
    }
  },
}));

/** File sizes by path. */
const mockDisk = new Map();
const mockCatalog = {
  subjects: [{ id: 'physics', name: 'পদার্থবিজ্ঞান', nameEn: 'Physics' }],
  chapters: [
    { id: 'vector', subjectId: 'physics', name: 'ভেক্টর', nameEn: 'Vector', questionCount: 4 },
  ],
  papers: [],
};
const book = {
  id: 'notes',
  title: 'Notes',
  track: null,
  sizeBytes: 900,
  version: 1,
  fileUrl: '/notes',
};
const replies = {
  '/books': { books: [book] },
  '/ai/status': { setsLeft: 3, templateChapterIds: null },
};

let db;
beforeAll(async () => {
  db = await getDatabase();
  db.onChange(refreshTopics);
  await db.write((tx) => installPack(tx, pack(questions(4)), 0));
  jest.spyOn(http, 'get').mockImplementation(async (path) => {
    if (!replies[path]) throw new AppFailure('offline');
    return { data: replies[path] };
  });
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

const show = (Screen, language = 'en') =>
  render(
    <QueryClientProvider client={queryClient}>
      <LocaleContext value={LOCALES[language]}>
        <Screen />
      </LocaleContext>
    </QueryClientProvider>,
  );
const press = async (words) => fireEvent.press(await screen.findByText(words));

test('Home shows an empty week to a new guest, and no way to the editor', async () => {
  show(HomeScreen);
  expect(await screen.findByText('No practice this week yet')).toBeTruthy();
  expect(screen.queryByText('Editor')).toBeNull();
  await press('Guide books');
  expect(router.push).toHaveBeenCalledWith('/books');
});

test('Progress counts a guest’s answers, in Bangla', async () => {
  const [right, wrong] = questions(2);
  const chosen = { [right.id]: right.correctIndex, [wrong.id]: (wrong.correctIndex + 1) % 4 };
  await sit(db, chosen, { at: Date.now() });
  show(ProgressScreen, 'bn');
  expect(await screen.findByText('১/২')).toBeTruthy();
  expect(screen.getByText('গত ১৪ দিন · আজ ২টি')).toBeTruthy();
  expect(screen.getByText('ভেক্টর')).toBeTruthy();
});

test('Settings shows the disclaimer, and offers a guest sign-in and not sign-out', async () => {
  show(SettingsScreen);
  await press('Sign in');
  expect(router.push).toHaveBeenCalledWith('/sign-in');
  expect(screen.getByText(/represents no government body/)).toBeTruthy();
  expect(screen.queryByText('Sign out')).toBeNull();
});

test.each([
  ['the disk fills', new Error('write failed: ENOSPC'), /out of space/],
  ['the link drops', new Error('unexpected end of stream'), /No connection/],
  ['another page arrives in its place', undefined, /No connection/],
])('a book leaves no partial file when %s', async (_name, error, message) => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, { uri }) => {
    mockDisk.set(uri, 400);
    if (error) throw error;
  });
  show(BooksScreen);
  await press('Download');
  expect(await screen.findByText(message)).toBeTruthy();
  expect(mockDisk.size).toBe(0);
  expect(await savedBooks(db)).toEqual([]);
});

test('a downloaded book opens from its file, and its page is remembered', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, { uri }) => mockDisk.set(uri, 900));
  show(BooksScreen);
  await press('Download');
  await screen.findByText('Read');

  show(ReaderScreen);
  const viewer = await waitFor(() => screen.UNSAFE_getByType('Pdf'));
  expect([...mockDisk.keys()]).toEqual([viewer.props.source.uri]);
  expect(viewer.props.source.uri).toContain(Paths.document);
  fireEvent(viewer, 'loadComplete', 12);
  fireEvent(viewer, 'pageChanged', 7);
  expect(screen.getByText('Page 7 of 12')).toBeTruthy();
  await waitFor(async () => expect(await savedBooks(db)).toMatchObject([{ page: 7 }]));
});

test('the generator asks for a chapter, then opens the set and keeps it', async () => {
  accountStore.setState({ user: { id: 'someone' }, token: 'token' });
  const set = {
    id: 's',
    chapterId: 'vector',
    difficulty: 'hard',
    questionIds: ['made'],
    createdAt: '2027-01-06',
  };
  const post = jest.spyOn(http, 'post');
  post.mockResolvedValue({ data: { ...pack([question('made', { source: 'ai' })]), set } });
  show(GeneratorScreen);
  await press('Generate');
  expect(screen.getByText('Choose a chapter')).toBeTruthy();
  await press('Choose');
  await press('Vector');
  await press('Hard');
  await press('Generate');
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(expect.stringMatching(/^\/quiz\//)));
  expect(post.mock.calls[0][1]).toEqual({ chapterId: 'vector', difficulty: 'hard', count: 10 });
  await press('My AI Sets');
  expect(await screen.findByText(/1 question · Hard/)).toBeTruthy();
});
