import {readFileSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import i18next, {type TFunction} from 'i18next';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo/logins';
import {seedDemo} from '../../dev/demo/seedDemo';
import {projectPath} from '../../dev/server/expo';
import {signIn, type TestUser} from './apiClient';
import {expect, test} from './browserTest';
import type {Phone} from './phone';

function stringsOf(language: string) {
  const folder = projectPath(`app/src/i18n/locales/${language}`);
  const files = readdirSync(folder).filter(name => name.endsWith('.json'));
  return Object.fromEntries(
    files.map(name => [
      basename(name, '.json'),
      JSON.parse(readFileSync(join(folder, name), 'utf8')),
    ]),
  );
}

interface TourFixtures {
  /** The app's own strings in the language being toured, by full key: `t('clients:new')`. */
  t: TFunction;
  /** Pictures the screen in light and dark, and checks it with axe. */
  shot: (phone: Phone, name: string) => Promise<void>;
}

/** A walk through an area's screens on the demo facility. */
export const tour = test.extend<
  TourFixtures,
  {demo: (role: keyof typeof DEMO_LOGINS) => Promise<TestUser>}
>({
  demo: [
    async ({server}, use) => {
      await seedDemo(server.services);
      await use(role => signIn(server.url, DEMO_LOGINS[role].email, DEMO_PASSWORD));
    },
    {scope: 'worker', auto: true},
  ],

  t: async ({locale}, use) => {
    const lng = locale.slice(0, 2);
    await use(
      await i18next.createInstance().init({
        lng,
        defaultNS: 'common',
        resources: {[lng]: stringsOf(lng)},
        interpolation: {escapeValue: false},
      }),
    );
  },

  shot: async ({t}, use, {project}) => {
    await use(async ({page}, name) => {
      await expect(page.getByRole('progressbar', {name: t('loading'), exact: true})).toHaveCount(0);
      for (const colorScheme of project.metadata.schemes) {
        await page.emulateMedia({colorScheme});
        await page.evaluate(
          () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
        );
        await page.screenshot({
          path: projectPath(`screens/${project.name}/${name}-${colorScheme}.png`),
          animations: 'disabled',
          style: '#bench {display: none}',
        });
      }
      if (!project.metadata.checksAccess) return;
      // A dialog that is still fading in has no settled contrast.
      await page.evaluate(() =>
        document
          .getAnimations()
          .forEach(
            animation =>
              animation.effect.getComputedTiming().endTime < Infinity && animation.finish(),
          ),
      );
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({resultTypes: ['violations'], iframes: false})
        .exclude('#bench')
        .analyze();
      const serious = violations.filter(
        ({impact}) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(
            ({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`,
          ),
          `axe on ${name}`,
        )
        .toEqual([]);
    });
  },
});
