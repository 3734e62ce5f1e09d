import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {FLAT_ON_LEVEL_HINGE, hingeSample, swingBy} from '../../../../dev/fakes/hingeMotion';
import {outcomeOfReading} from '../entry';
import {romMovement} from '../movements';
import {createRomMeter} from './meter';
import {evenAcceleration} from './samples';

const VERTICAL = [0, 0, 1];
/** About 6°/s, as an old iPhone reads at rest. */
const LARGE_BIAS = [0.03, -0.05, 0.11];

/** A phone in a trainer's hand. `alter` stands between its sensors and the meter. */
function trainer({
  movement = 'shoulder.flexion',
  hertz = 50,
  handsFree = false,
  kept,
  alter = sample => [sample],
  ...mounting
} = {}) {
  const hinge = {...FLAT_ON_LEVEL_HINGE, ...mounting};
  const meter = createRomMeter(kept === undefined ? hinge.bias : kept);
  const swings = [];
  const angleAt = timeMs => swings.reduce((sum, swing) => sum + swing(timeMs), 0);
  let now = 0;
  const self = {
    meter,
    events: [],
    display: null,
    kinds: () => self.events.map(event => event.reason ?? event.kind),
    reading: () => self.events.findLast(event => event.reading)?.reading,
    hold(durationMs) {
      for (const end = now + durationMs; now < end; now += 1000 / hertz) {
        const sample = {...hingeSample(hinge, angleAt, now), timeMs: Math.round(now)};
        for (const given of alter(sample)) meter.feed(given, now);
        const {display, event} = meter.poll({movement: romMovement(movement), handsFree}, now);
        self.display = display;
        if (event) self.events.push(event);
      }
      return self;
    },
    move(degrees, durationMs = 2000, waitMs = durationMs) {
      swings.push(swingBy(degrees, now, durationMs));
      return self.hold(waitMs);
    },
    tremble(degrees, hertzOfHand) {
      swings.push(timeMs => degrees * Math.sin((2 * Math.PI * hertzOfHand * timeMs) / 1000));
      return self;
    },
    tap(step) {
      meter.request(step, now);
      return self.hold(100);
    },
    /** The movement runs from 1 s to 3 s. */
    measure: degrees =>
      self.hold(900).tap('zero').move(degrees).hold(700).tap('capture').hold(1500),
  };
  return self;
}

const between = (min, max) =>
  fc.integer({min: 0, max: 10_000}).map(step => min + ((max - min) * step) / 10_000);
const vector = size => fc.tuple(between(-size, size), between(-size, size), between(-size, size));
const levelAxis = between(0, 2 * Math.PI).map(heading => [Math.cos(heading), Math.sin(heading), 0]);

const anySetup = fc
  .tuple(
    fc.record({grip: vector(180), bias: vector(0.08), hertz: between(20, 100)}),
    fc.oneof(
      levelAxis.map(axis => ({axis})),
      fc.constant({axis: VERTICAL, movement: 'neck.rotation'}),
    ),
  )
  .map(([phone, joint]) => ({...phone, ...joint}));

describe('the angle', () => {
  test('is right within 0.5° in any grip, on either platform, from 0 to 200°, at 20 to 100 Hz', () => {
    fc.assert(
      fc.property(
        anySetup,
        between(0, 200),
        fc.constantFrom('ios', 'android'),
        (setup, degrees, platform) => {
          // Under 2°, a turn about the vertical is taken for a wobble.
          fc.pre(setup.axis !== VERTICAL || degrees > 2.1);
          const unit = platform === 'ios' ? -1 / 9.80665 : 1;
          const alter = sample => [
            {
              ...sample,
              acceleration: evenAcceleration(
                platform,
                sample.acceleration.map(part => part * unit),
              ),
            },
          ];
          expect(
            trainer({...setup, alter})
              .measure(degrees)
              .reading(),
          ).toEqual({degrees: expect.closeTo(degrees, 0)});
        },
      ),
    );
  });

  test.each([0, 90, 170, 175, 180, 185, 200])('reads %d° with no bias learned', degrees => {
    const phone = trainer({kept: null, bias: [0.01, 0.01, 0], grip: [20, 50, -70]}).measure(
      degrees,
    );
    expect(phone.reading()).toEqual({degrees: expect.closeTo(degrees, 0)});
  });

  test('follows a limb that moves level, as when the client lies on one side', () => {
    expect(trainer({axis: VERTICAL}).measure(120).reading().degrees).toBeCloseTo(120, 0);
  });

  test('leaves out a small swivel, and any swivel on the way across a joint', () => {
    expect(
      trainer({axis: VERTICAL, movement: 'lumbar.lateral_flexion'}).measure(8).reading().degrees,
    ).toBeCloseTo(0);
    expect(
      trainer({axis: VERTICAL, movement: 'knee.extension'}).measure(40).reading().degrees,
    ).toBeCloseTo(0);
  });

  test('is never saved wrong after a gap, repeated timestamps, a clock jump or NaN', () => {
    const faults = {
      gap: (sample, during) => (during ? [] : [sample]),
      doubled: sample => [sample, sample],
      frozenClock: (sample, during, {startMs}) => [during ? {...sample, timeMs: startMs} : sample],
      clockJump: (sample, _, {startMs, jumpMs}) => [
        {...sample, timeMs: sample.timeMs + (sample.timeMs > startMs ? jumpMs : 0)},
      ],
      nanTime: (sample, during) => [during ? {...sample, timeMs: NaN} : sample],
      nanRate: (sample, during) => [during ? {...sample, rotationRate: [0, NaN, 0]} : sample],
      nanAcceleration: (sample, during) => [
        during ? {...sample, acceleration: [NaN, 0, Infinity]} : sample,
      ],
    };
    const anyFault = fc.record({
      kind: fc.constantFrom(...Object.keys(faults)),
      startMs: fc.integer({min: 0, max: 4000}),
      lengthMs: fc.integer({min: 1, max: 2500}),
      jumpMs: fc.constantFrom(-3_600_000, -1000, -100, 100, 1000, 3_600_000),
    });
    let saved = 0;
    fc.assert(
      fc.property(anySetup, between(0, 200), anyFault, (setup, degrees, fault) => {
        const alter = sample => {
          const during =
            sample.timeMs >= fault.startMs && sample.timeMs < fault.startMs + fault.lengthMs;
          return faults[fault.kind](sample, during, fault);
        };
        const phone = trainer({...setup, alter})
          .hold(900)
          .tap('zero');
        // The trainer waits for Zero's tick before moving the limb.
        if (!phone.kinds().includes('zeroed')) return;
        const reading = phone.move(degrees).hold(700).tap('capture').hold(1500).reading();
        const movement = romMovement(setup.movement ?? 'shoulder.flexion');
        const entry = reading && outcomeOfReading(movement, reading, {upperReading: null}).entry;
        if (!entry || entry.doubt) return;
        saved++;
        expect(reading.degrees).toBeCloseTo(degrees, 0);
      }),
      {numRuns: 300},
    );
    expect(saved).toBeGreaterThan(100);
  });
});

describe('steadiness', () => {
  test('a fine tremor is steady, and a shake refuses both Zero and Capture', () => {
    const phone = trainer().tremble(0.3, 8).hold(900).tap('zero').move(60);
    phone.tremble(3, 3).hold(600).tap('capture').hold(1600).tap('zero').hold(1600);
    expect(phone.kinds()).toEqual(['zeroed', 'unsteady', 'unsteady']);
    expect(phone.display).toMatchObject({steady: false, degrees: null});
  });

  test('a tap just before the phone settles waits for it', () => {
    const phone = trainer().hold(900).tap('zero').move(90, 500).tap('capture');
    expect(phone.reading()).toBeUndefined();
    expect(phone.hold(500).reading().degrees).toBeCloseTo(90, 0);
  });

  test('a tap in the first moments of a movement does not capture part of it', () => {
    const phone = trainer().hold(900).tap('zero').move(15, 300, 80).tap('capture').hold(1000);
    expect(phone.reading().degrees).toBeCloseTo(15, 0);
  });

  test('takes half a second, and at least five samples', () => {
    expect(trainer().hold(400).display.steady).toBe(false);
    expect(trainer().hold(600).display.steady).toBe(true);
    expect(trainer({hertz: 6}).hold(2000).display.steady).toBe(false);
  });

  test.each([
    ['stops', sample => (sample.timeMs < 1000 ? [sample] : [])],
    ['repeats one timestamp', sample => [{...sample, timeMs: Math.min(sample.timeMs, 1000)}]],
    ['reads no gravity', sample => [{...sample, acceleration: [0, 0, 0]}]],
    [
      'is shaken while its gyroscope reads nothing',
      sample => [{...sample, acceleration: [3 * Math.sin(sample.timeMs / 16), 0, 9.8]}],
    ],
  ])('a sensor that %s is never steady', (_, alter) => {
    expect(trainer({alter}).hold(1400).tap('zero').hold(1600).kinds()).toEqual(['unsteady']);
  });
});

describe.each([
  ['no gyroscope', null],
  ['a gyroscope that reads nothing', [0, 0, 0]],
])('with %s', (_, rotationRate) => {
  const alter = sample => [{...sample, rotationRate}];

  test('tilt still works, and a slow drift is not steady', () => {
    expect(trainer({alter}).measure(90).reading()).toEqual({degrees: expect.closeTo(90, 0)});
    expect(trainer({alter}).tremble(16, 0.1).hold(700).display.steady).toBe(false);
  });

  test('what gravity may have missed is put to the trainer', () => {
    expect(trainer({alter}).measure(190).reading().doubt).toBe('may_pass_half_turn');
    expect(trainer({alter, movement: 'neck.rotation'}).measure(60).reading().doubt).toBe(
      'tilt_only',
    );
  });
});

describe("the gyroscope's bias", () => {
  test('is learned within two seconds of rest, and replaces a stale one', () => {
    for (const kept of [null, [0.02, 0, 0]]) {
      const {meter} = trainer({kept, bias: LARGE_BIAS}).move(30, 700).hold(2000);
      expect(meter.bias()).toEqual(LARGE_BIAS.map(rate => expect.closeTo(rate, 3)));
    }
  });

  test('is not learned in the hand, and is asked for after three seconds of Hold still', () => {
    const phone = trainer({kept: null, bias: LARGE_BIAS}).tremble(0.05, 8).hold(2900);
    expect(phone.display).toMatchObject({steady: false, needsRest: false});
    expect(phone.hold(200).display.needsRest).toBe(true);
    expect(phone.meter.bias()).toBeNull();
  });

  test('is needed for a turn about the vertical, and not for a tilt', () => {
    const inHand = axis =>
      trainer({kept: null, axis, movement: 'neck.rotation'}).tremble(0.05, 8).measure(60);
    expect(inHand([1, 0, 0]).display.needsRest).toBe(false);
    expect(inHand(VERTICAL).display.needsRest).toBe(true);
    expect(inHand(VERTICAL).kinds()).toEqual(['zeroed', 'uncalibrated']);
  });

  test('cannot hold a turn about the vertical for over 30 seconds', () => {
    const phone = trainer({axis: VERTICAL})
      .hold(900)
      .tap('zero')
      .move(60)
      .hold(30_000)
      .tap('capture');
    expect(phone.kinds()).toEqual(['zeroed', 'lost_track']);
  });
});

describe('hands-free', () => {
  test('zeroes, waits for a movement, captures, and does not zero again at the end position', () => {
    const phone = trainer({handsFree: true}).hold(8000);
    expect(phone.kinds()).toEqual(['zeroed']);
    phone.move(132).hold(1600);
    expect(phone.reading().degrees).toBeCloseTo(132, 0);
    phone.meter.reset();
    expect(phone.hold(8000).kinds()).toEqual(['zeroed', 'captured']);
    expect(phone.move(-132).hold(2600).kinds()).toEqual(['zeroed', 'captured', 'zeroed']);
  });

  test('does not take a short pause for the end of the range', () => {
    const phone = trainer({handsFree: true}).hold(2600).move(80).hold(500).move(40).hold(1600);
    expect(phone.events).toEqual([
      {kind: 'zeroed'},
      {kind: 'captured', reading: {degrees: expect.closeTo(120, 0)}},
    ]);
  });

  test('captures a straight knee once the phone has been carried across it', () => {
    const phone = trainer({handsFree: true, movement: 'knee.extension'}).hold(5000);
    expect(phone.reading()).toBeUndefined();
    expect(phone.move(15, 400).move(-15, 400).hold(1600).reading().degrees).toBeCloseTo(0, 0);
  });
});

describe('a limb that leaves its upright plane', () => {
  const offLevel = degrees => [
    Math.cos((degrees * Math.PI) / 180),
    0,
    Math.sin((degrees * Math.PI) / 180),
  ];

  test.each([
    [40, undefined],
    [50, 'swivelled'],
    [68, 'swivelled'],
    [90, 'swivelled'],
  ])('about an axis %d° off level raises the doubt %s', (slope, doubt) => {
    const arm = trainer({movement: 'shoulder.horizontal_adduction', axis: offLevel(slope)});
    expect(arm.measure(130).reading().doubt).toBe(doubt);
  });

  test('only by the drift of a stale bias is never saved unasked', () => {
    const foot = trainer({movement: 'ankle.dorsiflexion', bias: [0, 0, 0.05], kept: [0, 0, 0]});
    foot.hold(900).tap('zero').move(10).hold(12_000).tap('capture');
    expect(foot.reading().doubt).toBe('swivelled');
  });
});
