import {expect, test} from 'vitest';
import {pathOf, validRequest} from './validRequest';
import {SECRET, buildWorld} from './world';

const world = await buildWorld();

const STAFF = ['admin', 'owner', 'otherTrainer', 'instructor', 'otherFacility'];
const SIGNED_IN = [...STAFF, 'student'];
const READERS = ['admin', 'owner'];

/** Who gets through, for a request aimed at `owner`'s client. The first match holds, and an unlisted route admits nobody. */
const ADMITTED: [RegExp, string[]][] = [
  [/^GET \/classes$| \/classes\/:code/, SIGNED_IN],
  [/^POST \/classes$/, ['admin', 'instructor', 'otherFacility']],
  [/^GET \/classes\/:id\/submissions$/, ['instructor', 'student']],
  [/ \/classes\/:id/, ['instructor']],
  [/^GET \/(health|reachable|openapi\.json)$|^POST \/auth\//, [...SIGNED_IN, 'noToken']],
  [/ \/me(\/|$)|^POST \/(facilities|invites\/redeem)$|^GET \/clients\/revisions$/, SIGNED_IN],
  [
    / \/(facility|invites|trainers|clients\/deleted)$|^(POST|DELETE) \/lectures/,
    ['admin', 'otherFacility'],
  ],
  [/ \/(invites|trainers|lectures)\/:|\/reassign$/, ['admin']],
  [/ \/(clients|clients\/bundles|clients\/import.*|exports\/\w+|stats|lectures|exercises)$/, STAFF],
  [/ \/exercises\/:id$/, ['admin', 'owner', 'otherTrainer', 'instructor']],
  [/ \/(clients\/:id|bookings|payments)/, READERS],
  [/^GET \/(assessments|findings|media|programs|injuries)/, READERS],
  [/ \/(assessments|findings|media|programs|injuries)/, ['owner']],
];

test.each(world.routes)('$name admits only whom it should', async route => {
  expect(route.config?.access).toBeDefined();
  const request = validRequest(world, route);
  const admitted = [];

  for (const [who, caller] of Object.entries(world.callers)) {
    const {status, text} = await world.send(
      caller,
      route.method,
      pathOf(route, request),
      request.body,
    );
    const changedTables = route.method === 'GET' ? [] : await world.undoChanges();
    if (!READERS.includes(who))
      expect(text, `the answer to ${who}`).not.toMatch(
        new RegExp(`${SECRET}|${world.ids.clients}`),
      );
    const isRefused = [401, 403, 404].includes(status);
    // Deleting a lecture that one's facility does not have succeeds, and must do nothing.
    if (isRefused || (who === 'otherFacility' && route.url.includes(':id'))) {
      expect(changedTables, `the tables that ${who} changed`).toEqual([]);
    }
    if (!isRefused) {
      expect(text, `the answer to ${who}`).not.toMatch(/^\{"error":"(invalid|server_error)"/);
      admitted.push(who);
    }
  }
  expect(admitted.sort()).toEqual(
    [...(ADMITTED.find(([pattern]) => pattern.test(route.name))?.[1] ?? [])].sort(),
  );
});

test.each(['otherTrainer', 'otherFacility'])(
  "naming the client's trainer or id gets %s nothing",
  async who => {
    const ask = (method, path, body?) => world.send(world.callers[who], method, path, body);
    const trainerId = world.callers.owner.id;
    expect((await ask('GET', `/clients?trainerId=${trainerId}`)).text).not.toContain(SECRET);
    expect(
      (await ask('GET', `/stats?from=2027-01-01&to=2027-01-31&trainerId=${trainerId}`)).text,
    ).not.toContain('5000');
    expect(
      (
        await ask('POST', '/clients', {
          id: world.ids.clients,
          name: 'Mine',
          birthDate: '1990-05-14',
          consent: true,
        })
      ).status,
    ).toBeOneOf([403, 404]);
    expect(await world.undoChanges()).toEqual([]);
  },
);
