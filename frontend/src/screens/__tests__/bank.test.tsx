import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pack, questions } from '@/db/__tests__/fixtures';
import { loadSession } from '@/db/attempts/read';
import { installPack } from '@/db/bank/packs';
import { getDatabase } from '@/db/instance';
import { queryClient, refreshTopics } from '@/hooks/queryClient';
import { preferencesStore } from '@/store/preferences';

import { BankScreen } from '../bank/BankScreen';
import { ExamScreen } from '../bank/ExamScreen';
import { PaperScreen } from '../bank/PaperScreen';
import { ReadScreen } from '../bank/ReadScreen';
import { pass, show } from './show';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));
jest.mock('@/lib/newId', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('@/api/bank', () => ({ fetchCatalog: async () => ({ catalog: mockCatalog }) }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: jest.fn() }));

const paper = (id, changes) => ({
  ...{ id, kind: 'past', track: 'engineering', institution: 'SUST', unit: 'A', year: 2019 },
  ...{ durationMin: 20, markPerQ: 2, negativeMark: 0.5, followsExam: true, questionCount: 8 },
  ...{ packId: `paper-${id}`, packVersion: '1', packBytes: 900, ...changes },
});
const mockCatalog = {
  subjects: [{ id: 'physics', name: 'পদার্থবিজ্ঞান', nameEn: 'Physics' }],
  chapters: [{ id: 'vector', subjectId: 'physics', questionCount: 40, packId: 'chapter-vector' }],
  papers: [
    paper('sust'),
    paper('ruet', {
      kind: 'model',
      institution: 'RUET',
      unit: null,
      year: null,
      followsExam: false,
    }),
  ],
};

let db;
beforeAll(async () => {
  db = await getDatabase();
  db.onChange(refreshTopics);
  const held = questions(9);
  const slots = [
    { number: 1, questionId: null, state: 'omitted' },
    ...held.map(({ id }, at) => ({
      number: at + 2,
      questionId: id,
      state: at ? 'scored' : 'cancelled',
    })),
  ];
  await db.write(async (tx) => {
    await installPack(tx, pack(questions(40)), 0);
    await installPack(tx, pack(held, { kind: 'paper', refId: 'sust', slots }), 0);
  });
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

async function started(label) {
  fireEvent.press(await screen.findByText(label));
  await pass(1000);
  return loadSession(db, 'guest', router.push.mock.lastCall[0].replace('/quiz/', ''));
}

test('the Bank opens on a target track, with an editor’s institution among the known exams', async () => {
  preferencesStore.setState({ targets: ['engineering'] });
  show(BankScreen);
  fireEvent.press(await screen.findByText('SUST A'));
  expect(router.push).toHaveBeenLastCalledWith('/exam/sust-a');
  expect(screen.getByText('1 past paper')).toBeTruthy();
  expect(screen.getByText('BUET')).toBeTruthy();
  expect(screen.queryByText('MBBS')).toBeNull();
});

test('an exam with no past paper labels its practice paper', async () => {
  show(ExamScreen, { examId: 'ruet' });
  expect(await screen.findByText('Practice paper')).toBeTruthy();
  expect(screen.getByText('Model-written')).toBeTruthy();
  expect(screen.getByText(/not the exam’s own format/)).toBeTruthy();
  expect(screen.getByText(/^No past paper yet/)).toBeTruthy();
  await pass(100);
});

test('a sitting has the scored questions under their printed numbers, with options as printed', async () => {
  show(PaperScreen, { paperId: 'sust' });
  const { attempt, items } = await started('Sit timed · 20 min');
  expect(attempt.marks).toEqual({ markPerQ: 2, negativeMark: 0.5 });
  expect(items.map(({ number }) => number)).toEqual([3, 4, 5, 6, 7, 8, 9, 10]);
  expect(new Set(items.map(({ optionOrder }) => optionOrder.join('')))).toEqual(new Set(['0123']));
});

test('reading keeps the unscored slots, and a cancelled question shows no key', async () => {
  show(ReadScreen, { paperId: 'sust' });
  await screen.findByText('প্রশ্ন q0');
  const [omitted, cancelled] = screen.getAllByTestId('unscored-slot');
  expect(omitted).toHaveTextContent('Question 1Omitted, not scored');
  expect(cancelled).toHaveTextContent(/^Question 2Cancelled, not scored/);
  expect(cancelled).not.toHaveTextContent(/Right answer/);
  await pass(100);
});

test('a mock for an editor’s institution follows its newest paper, with other questions each time', async () => {
  show(ExamScreen, { examId: 'sust-a' });
  const draws = [];
  while (draws.length < 2) {
    fireEvent.press(await screen.findByText('New mock'));
    const { attempt, items } = await started('Start · 20 min');
    expect(attempt).toMatchObject({ refId: 'mock-sust', total: 8, marks: { markPerQ: 2 } });
    draws.push(items.map(({ question }) => question.id));
  }
  expect(draws[0]).not.toEqual(draws[1]);
});
