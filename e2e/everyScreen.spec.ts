import { addTournament } from '../backend/src/testing/arena';
import { starterBank } from '../backend/src/testing/smallBank';
import { signIn } from './support/account';
import { accessProblems, control, shoot, translatorFor } from './support/app';
import { expect, test } from './support/fixtures';

// The screens that an address opens. Those that only a flow reaches are checked in its own test.
const ADDRESSES = {
  candidate: [
    ...['', 'bank', 'exam/mbbs', 'paper/model-du-a', 'paper/model-du-a/read', 'tips/math'],
    ...['search', 'downloads', 'tournaments', 'tournament/live', 'tournament/live/leaderboard'],
    ...['progress', 'generator', 'books', 'settings', 'profile', 'sources', 'credits'],
  ],
  editor: [
    ...['', '/questions', '/questions/phy1-03-01', '/papers', '/papers/model-du-a', '/import'],
    ...['/tips', '/syllabus', '/reports', '/books', '/tournaments', '/tournament-form'],
  ].map((address) => `editor${address}`),
};

test.use({ serverOptions: { bank: starterBank, env: { AUTO_TOURNAMENTS: 'on' } } });

for (const language of ['bn', 'en'] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ language });
    for (const [role, addresses] of Object.entries(ADDRESSES)) {
      test(`every ${role} screen is accessible and fits 320 wide`, async ({ app, server }) => {
        test.slow();
        await addTournament(server.db, server.clock.now(), { id: 'live', durationMin: 60 });
        const user = await server.signUp({
          isEditor: role === 'editor',
          language,
          targetTracks: ['medical'],
        });
        await signIn(app, server, user, language);

        for (const address of addresses) {
          await app.setViewportSize({ width: 360, height: 740 });
          await app.goto(`${server.url}/app/${address}`, { waitUntil: 'networkidle' });
          await app.getByRole('heading').first().waitFor();
          await expect(
            control(app, 'progressbar', translatorFor(language)('common.loading')),
          ).toHaveCount(0);
          await shoot(app, `screen-${address.replaceAll('/', '-') || 'home'}-${language}`);
          await app.setViewportSize({ width: 320, height: 640 });
          expect.soft(await accessProblems(app), address).toEqual([]);
          expect.soft(await app.evaluate(() => document.body.scrollWidth), address).toBe(320);
        }
      });
    }
  });
}
