import { MADE_UP } from '../world/simulatedLink.js';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const TARGETS = [
  /^(?!GET \/health)/,
  /^(POST|DELETE) \/tasks/,
  /^PUT/,
  /^GET \/tasks/,
  /^POST \/auth/,
];
const REFUSED_ROUTES = ['complete', '(complete|problem)', '(photos|start)'];
const REQUEST_FAULTS = [
  'lost request',
  'late request',
  'doubled request',
  'lost reply',
  'late reply',
];

const injecting =
  kinds =>
  ({ phone, pick }) =>
    phone.link.inject(pick(kinds), {
      times: pick([1, 2, 4]),
      only: pick(TARGETS),
    });

export const FAULT_STEPS = {
  breakRequests: injecting(REQUEST_FAULTS),
  makeUpReplies: injecting(Object.keys(MADE_UP)),
  // A database restart, or a token refresh that keeps failing.
  failForLong: ({ day, phone, pick }) => {
    day.world.count('long run of 5xx');
    phone.link.inject(pick(['server 503', 'server 500']), {
      forMs: pick([50_000, 120_000]),
      only: pick([/./, /photos|uploads/, /refresh/]),
    });
  },
  // As a firewall would, for the rest of the day.
  alwaysRefuse: ({ day, pick }) => {
    if (!day.refusedTaskId) {
      day.refusedTaskId = pick(day.tasks).id;
      const only = RegExp(`${day.refusedTaskId}/${pick(REFUSED_ROUTES)}`);
      day.world.phones.forEach(({ link }) => (link.firewall = only));
    }
  },
  loseSignal: ({ phone }) => phone.setSignal(false),
  // The link fails while NetInfo says that all is well.
  failQuietly: ({ phone, pick }) =>
    phone.link.setCondition(
      pick(['down', 'silent', 'portal 200', 'portal 401', 'portal 403']),
    ),
  regainSignal: ({ phone, chance }) => {
    phone.link.setCondition('good');
    if (chance(0.7)) {
      phone.reportSignal(true);
    }
  },
  blockStream: ({ phone }) => {
    phone.link.blocksStream = true;
    phone.link.cutStreams();
  },
  kill: ({ day, phone }) => {
    day.world.count('kill');
    phone.kill();
  },
  killSoon: ({ phone, pick }) => {
    phone.writesBeforeKill = pick([1, 2, 3, 4, 5, 6]);
  },
  fillDisk: ({ day, phone, pick }) => {
    phone.isFull = true;
    day.world.clock.setTimeout(
      () => {
        phone.isFull = false;
      },
      pick([1000, 5000, 20_000]),
    );
  },
  jumpClock: ({ day, phone, pick }) => {
    day.world.count('clock jump');
    day.hadClockJump = true;
    phone.clockOffsetMs += pick([-3 * YEAR_MS, -3_600_000, 90_000, YEAR_MS]);
  },
  restartServer: ({ day }) => {
    day.world.count('server restart');
    return day.world.restartServer();
  },
};
