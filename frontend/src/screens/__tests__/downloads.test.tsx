import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { pack, questions } from '@/db/__tests__/fixtures';
import { getDatabase } from '@/db/instance';
import { queryClient, refreshTopics } from '@/hooks/queryClient';
import { LocaleContext, LOCALES } from '@/i18n';

import { DownloadsScreen } from '../downloads/DownloadsScreen';
import { SearchScreen } from '../search/SearchScreen';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));
jest.mock('@/api/bank', () => ({
  fetchCatalog: async () => ({ catalog: mockCatalog }),
  fetchPack: async () => mockPack,
}));
jest.mock('@/api/bookFiles', () => ({}));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const mockPack = pack(questions(400));
const mockCatalog = {
  subjects: [{ id: 'physics', nameEn: 'Physics', tipCount: 0 }],
  chapters: [
    {
      ...{ id: 'vector', subjectId: 'physics', nameEn: 'Vector', questionCount: 400 },
      ...{ packId: 'chapter-vector', packVersion: '1', packBytes: 5000 },
    },
  ],
  papers: [],
};

const show = (Screen) =>
  render(
    <QueryClientProvider client={queryClient}>
      <LocaleContext value={LOCALES.en}>
        <Screen />
      </LocaleContext>
    </QueryClientProvider>,
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

test('a full disk is named, and after a retry the subject can be searched', async () => {
  const db = await getDatabase();
  db.onChange(refreshTopics);
  await db.all('PRAGMA max_page_count = 1');
  show(DownloadsScreen);
  fireEvent.press(await screen.findByLabelText('Download Physics'));
  await screen.findByText(/out of space/);

  await db.all('PRAGMA max_page_count = 100000');
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Downloaded');

  show(SearchScreen);
  fireEvent.changeText(screen.getByLabelText('Type in Bangla or English'), 'q৩৯৯');
  expect(await screen.findByText('প্রশ্ন q399')).toBeTruthy();
}, 30_000);
