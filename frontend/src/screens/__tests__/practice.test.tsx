import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { QuestionPage } from '@/components/quiz/QuestionPage';
import { pack, question, questions, sit } from '@/db/__tests__/fixtures';
import { installPack } from '@/db/bank/packs';
import { getDatabase } from '@/db/instance';
import { queryClient, refreshTopics } from '@/hooks/queryClient';
import { LOCALES } from '@/i18n';

import { BookmarksScreen } from '../bookmarks/BookmarksScreen';
import { MistakesScreen } from '../mistakes/MistakesScreen';
import { PracticeScreen } from '../practice/PracticeScreen';
import { SubjectScreen } from '../practice/SubjectScreen';
import { QuizScreen } from '../quiz/QuizScreen';
import { ResultScreen } from '../quiz/ResultScreen';
import { pass, show } from './show';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));
jest.mock('@/lib/newId', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('@/api/bank', () => ({ fetchCatalog: async () => ({ catalog: mockCatalog }) }));
jest.mock('@/components/quiz/QuestionPage', () => ({
  QuestionPage: jest.fn(jest.requireActual('@/components/quiz/QuestionPage').QuestionPage),
}));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  router: { push: jest.fn() },
  useLocalSearchParams: jest.fn(),
  Redirect: () => null,
}));

const mockCatalog = {
  subjects: [{ id: 'physics', name: 'পদার্থবিজ্ঞান', nameEn: 'Physics', tipCount: 0 }],
  chapters: [
    {
      ...{ id: 'vector', subjectId: 'physics', name: 'ভেক্টর', nameEn: 'Vector', part: 1 },
      ...{ questionCount: 6, pastCount: 1, packId: 'chapter-vector', packVersion: '1' },
    },
  ],
  papers: [{ id: 'du-a-2019', kind: 'past', institution: 'DU', unit: 'A', year: 2019 }],
};

let db;
beforeAll(async () => {
  db = await getDatabase();
  db.onChange(refreshTopics);
  const labelled = [question('past', { askedIn: ['du-a-2019'] }), question('ai', { source: 'ai' })];
  await db.write((tx) => installPack(tx, pack([...questions(4), ...labelled]), 0));
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

const open = (chosen, plan) => sit(db, chosen, { at: Date.now(), finish: false, ...plan });

test('Practice lists the subjects in Bangla', async () => {
  show(PracticeScreen, {}, 'bn');
  fireEvent.press(await screen.findByText('পদার্থবিজ্ঞান'));
  expect(screen.getByText('১টি অধ্যায়')).toBeTruthy();
  expect(router.push).toHaveBeenCalledWith('/subject/physics');
});

test('"past questions only" starts a quiz of those, saying where each was asked', async () => {
  show(SubjectScreen, { subjectId: 'physics' });
  fireEvent.press(await screen.findByText('Vector'));
  fireEvent.press(screen.getByText('Past questions only'));
  fireEvent.press(screen.getByText('Start'));
  await pass(1000);
  screen.unmount();

  show(QuizScreen, { attemptId: router.push.mock.lastCall[0].replace('/quiz/', '') });
  expect(await screen.findByText('DU A 2019-20')).toBeTruthy();
  expect(screen.getByText('Question 1/1')).toBeTruthy();
});

test('study mode gives the verdict at once, and a generated question is labelled', async () => {
  show(QuizScreen, { attemptId: await open({ ai: null }, { keepOptionOrder: true }) });
  fireEvent.press(await screen.findByTestId('option-0'));
  expect(screen.getByText('Correct!')).toBeTruthy();
  expect(screen.getByText('সূত্র থেকে পাই।')).toBeTruthy();
  expect(screen.getByText('AI-generated, verify with textbook')).toBeTruthy();
  await pass(100);
});

test('a tournament shows no verdict, even for a question whose key is on the phone', async () => {
  show(QuizScreen, { attemptId: await open({ q0: null }, { kind: 'tournament', mode: 'test' }) });
  fireEvent.press(await screen.findByTestId('option-1'));
  expect(screen.getByTestId('option-1')).toBeChecked();
  expect(screen.queryByText(/Right answer|Explanation/)).toBeNull();
  expect(screen.queryByLabelText('Bookmark')).toBeNull();
  await pass(100);
});

test("Android's back button asks before leaving the Player", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  show(QuizScreen, { attemptId: await open({ q0: null }, { mode: 'test' }) });
  await screen.findByTestId('option-0');
  const handled = await act(async () => listen.mock.lastCall?.[1]() ?? false);
  expect(handled).toBe(Platform.OS === 'android');
  expect(screen.queryByText(LOCALES.en.t('quiz.leaveTitle')) !== null).toBe(handled);
});

test('the clock ticks without drawing the question again', async () => {
  const attemptId = await open({ q0: null }, { mode: 'test', deadline: Date.now() + 600_000 });
  show(QuizScreen, { attemptId });
  await screen.findByText('10:00');
  await pass(1000);
  expect(QuestionPage).toHaveBeenCalled();
  QuestionPage.mockClear();
  await pass(30_000);
  expect(screen.getByText('09:29')).toBeTruthy();
  expect(QuestionPage).not.toHaveBeenCalled();
});

test('a timed paper takes marks off, and its wrong answers reach the Mistake Bank', async () => {
  const marks = { markPerQ: 1, negativeMark: 0.25 };
  const attemptId = await sit(
    db,
    { q0: 0, q1: 2, q2: null },
    { kind: 'paper', mode: 'test', marks },
  );
  show(ResultScreen, { attemptId });
  expect(await screen.findByTestId('score')).toHaveTextContent('0.75/3');
  fireEvent.press(screen.getByText('Wrong 1'));
  expect(screen.getAllByTestId('solved-question')).toHaveLength(1);
  screen.unmount();

  show(MistakesScreen);
  expect(await screen.findByTestId('given-answer')).toHaveTextContent('Your answerতিন');
  expect(screen.getByText('Physics')).toBeTruthy();
});

test('Bookmarks has its own empty state', async () => {
  show(BookmarksScreen);
  expect(await screen.findByText('No bookmarks yet')).toBeTruthy();
});
