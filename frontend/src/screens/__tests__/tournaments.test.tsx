import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { server, sockets } from '@/api/__tests__/socketInMemory';
import { http } from '@/api/client';
import { RemindersHint, RemindersSwitch } from '@/components/tournaments/Reminders';
import { getDatabase } from '@/db/instance';
import { queryClient, refreshTopics } from '@/hooks/queryClient';
import { refreshTournaments } from '@/hooks/tournaments/connection';
import { useDelivery } from '@/hooks/tournaments/useDelivery';
import { useReminders } from '@/hooks/tournaments/useReminders';
import { LocaleContext, LOCALES } from '@/i18n';
import { AppFailure } from '@/lib/failure';
import { notifier } from '@/lib/notifier';
import { accountStore, SIGNED_OUT } from '@/store/account';
import { preferencesStore } from '@/store/preferences';

import { LeaderboardScreen } from '../tournaments/LeaderboardScreen';
import { TournamentScreen } from '../tournaments/TournamentScreen';
import { TournamentsScreen } from '../tournaments/TournamentsScreen';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));
jest.mock('@/api/socket', () => require('@/api/__tests__/socketInMemory'));
jest.mock('@/lib/newId', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('@/api/bank', () => ({
  fetchCatalog: async () => ({ catalog: { subjects: [], chapters: [], papers: [] } }),
}));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: jest.fn(),
  useIsFocused: () => true,
}));
jest.mock('@/lib/notifier', () => {
  const scheduled = new Map();
  const notifier = {
    scheduled,
    hasPermission: async () => notifier.allowed,
    requestPermission: jest.fn(async () => notifier.allowed),
    scheduleReminder: async (reminder) => scheduled.set(reminder.id, reminder),
    cancelReminder: async (id) => scheduled.delete(id),
    scheduledIds: async () => [...scheduled.keys()],
    onOpen: () => () => {},
  };
  return { notifier };
});

const MINUTE = 60_000;
/** Throughout, the server is two hours ahead of the phone. */
const SKEW = 120 * MINUTE;
const standing = { seq: 7, score: 3, rank: 12, entrants: 200, districtRank: null };
let listed, entry, online, submits;

const tournament = (id, startsIn, fields) => ({
  ...{ id, title: id, tracks: [], durationMin: 10, questionCount: 1, split: [], notices: [] },
  ...{ markPerQ: 1, negativeMark: 0.25, state: startsIn > 0 ? 'scheduled' : 'live', seat: null },
  startAt: new Date(Date.now() + SKEW + startsIn).toISOString(),
  ...fields,
});

function reply(path) {
  const [, , id, part] = path.split('/');
  const found = listed.find((each) => each.id === id);
  if (!online) throw new AppFailure('offline');
  if (!id) return { tournaments: listed, now: new Date(Date.now() + SKEW).toISOString() };
  if (part === 'leaderboard') return { entrants: 0, rows: [] };
  if (part === 'entry' && !entry) throw new AppFailure('not-found');
  if (part !== 'join') return part ? entry : found;
  return {
    ...{ formulas: {}, glyphs: {}, figures: {} },
    questions: [{ id: 'q', chapterId: 'vector', text: 'q', options: ['a', 'b', 'c', 'd'] }],
    deadline: new Date(Date.parse(found.startAt) + 10 * MINUTE).toISOString(),
  };
}

const signIn = (id) => accountStore.setState({ user: { id }, token: `token-${id}` });
const pass = async (ms) => {
  jest.setSystemTime(Date.now() + ms);
  for (let turn = 0; turn < 6; turn++) await act(() => jest.advanceTimersByTimeAsync(500));
};

function Watchers() {
  useDelivery();
  useReminders();
  return null;
}

async function show(element, id, language = 'en') {
  useLocalSearchParams.mockReturnValue({ id });
  render(
    <QueryClientProvider client={queryClient}>
      <LocaleContext value={LOCALES[language]}>
        <Watchers />
        {element}
      </LocaleContext>
    </QueryClientProvider>,
  );
  await pass(0);
}

async function joinAs(user, seat = 'this-device') {
  jest
    .spyOn(http, 'post')
    .mockImplementation(async (path) => ({ data: reply(path), headers: { 'x-seat': seat } }));
  listed = [tournament('cup', -MINUTE)];
  signIn(user);
  await show(<TournamentScreen />, 'cup');
  fireEvent.press(screen.getByText('Join'));
  await pass(0);
  expect(screen.getByText('Resume')).toBeTruthy();
}

beforeAll(async () => (await getDatabase()).onChange(refreshTopics));
beforeEach(() => {
  jest.useFakeTimers();
  [entry, online, submits] = [null, true, []];
  accountStore.setState(SIGNED_OUT);
  preferencesStore.setState({ targets: ['medical'], reminders: false });
  jest.spyOn(http, 'get').mockImplementation(async (path) => ({ data: reply(path) }));
  server.removeAllListeners().on('tournament:submit', ({ token }, _submit, acknowledge) => {
    submits.push(token);
    acknowledge(standing);
  });
});
afterEach(() => queryClient.clear());

test('the list puts the targets first, and is still there offline', async () => {
  listed = [
    tournament('cup-buet', MINUTE, { tracks: ['engineering'] }),
    tournament('cup-mbbs', 2 * MINUTE, { tracks: ['medical'] }),
  ];
  await show(<TournamentsScreen />);
  screen.unmount();
  queryClient.clear();
  online = false;
  await show(<TournamentsScreen />, undefined, 'bn');
  expect(screen.getAllByText(/^cup-/).map(({ props }) => props.children)).toEqual([
    'cup-mbbs',
    'cup-buet',
  ]);
});

test('a guest reads the rules and is asked to sign in', async () => {
  listed = [tournament('cup', -MINUTE)];
  await show(<TournamentScreen />, 'cup');
  expect(screen.getByText('Sign in to take part in tournaments.')).toBeTruthy();
  expect(screen.queryByText('Join')).toBeNull();
});

test('the deadline submits once, with the player closed', async () => {
  await joinAs('asha');
  await pass(8 * MINUTE);
  expect(submits).toEqual([]);
  await pass(MINUTE);
  await pass(MINUTE);
  expect(submits).toEqual(['token-asha']);
  expect(screen.getByText('of 200 entrants')).toBeTruthy();
  expect(screen.getByText('94.5')).toBeTruthy();
});

test("a sitting waits for its own account, and never goes out under a sibling's", async () => {
  await joinAs('bina');
  act(() => signIn('sibling'));
  await pass(10 * MINUTE);
  expect(submits).toEqual([]);
  act(() => signIn('bina'));
  await pass(0);
  expect(submits).toEqual(['token-bina']);
});

test('a second phone with no answer submits nothing', async () => {
  await joinAs('chaya', 'other-device');
  await pass(10 * MINUTE);
  expect(submits).toEqual([]);
  expect(screen.getByText(/earlier answers are on the first phone/)).toBeTruthy();
});

test.each([
  ['dola', null, /^Submission window closed/],
  ['esha', standing, /^Your answers were received/],
])('after the window the phone asks for its entry (%s)', async (user, stored, message) => {
  await joinAs(user);
  sockets.at(-1).disconnect();
  await pass(10 * MINUTE);
  expect(screen.getByText(/^Saved on this phone/)).toBeTruthy();
  entry = stored;
  await pass(5 * MINUTE);
  expect(screen.getByText(message)).toBeTruthy();
});

test('the board pins the own row, and keeps its top when a push leaves it out', async () => {
  const row = (seq, rank, name) => ({
    seq,
    rank,
    name,
    district: 'Dhaka',
    score: 1,
    timeTakenMs: 9000,
  });
  const board = (rank) => ({
    ...{ tournamentId: 'cup', district: null, entrants: 200 },
    ...{ me: standing, around: [row(7, rank, 'Faria')] },
  });
  server.on('leaderboard:watch', (_socket, _board, acknowledge) =>
    acknowledge({ ...board(12), top: [row(1, 1, null)] }),
  );
  signIn('faria');
  await show(<LeaderboardScreen />, 'cup');
  expect(screen.getByText('12')).toBeTruthy();
  act(() => void sockets.at(-1).push('leaderboard:update', board(13)));
  expect(screen.getByText('13')).toBeTruthy();
  expect(screen.getByText('Deleted user')).toBeTruthy();
});

test('reminders are asked for by a tap, cover the targets, and go with a cancellation', async () => {
  notifier.allowed = true;
  listed = [
    tournament('mine', 60 * MINUTE),
    tournament('too-near', 5 * MINUTE),
    tournament('other', 60 * MINUTE, { tracks: ['engineering'] }),
  ];
  await show(<RemindersSwitch />);
  expect(notifier.requestPermission).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Tournament reminders'));
  await pass(0);
  expect([...notifier.scheduled.values()]).toMatchObject([
    { id: 'mine', at: Date.parse(listed[0].startAt) - SKEW - 10 * MINUTE },
  ]);
  listed = [{ ...listed[0], state: 'cancelled' }];
  refreshTournaments();
  await pass(0);
  expect(notifier.scheduled.size).toBe(0);
});

test('refused permission gives a hint and no reminder', async () => {
  notifier.allowed = false;
  listed = [tournament('mine', 60 * MINUTE)];
  preferencesStore.setState({ reminders: true });
  await show(<RemindersHint />);
  expect(screen.getByText(/^Notifications are blocked/)).toBeTruthy();
  expect(notifier.scheduled.size).toBe(0);
});
