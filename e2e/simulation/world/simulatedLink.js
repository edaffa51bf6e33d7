import { HEARTBEAT_SECONDS } from '../../../contract/limits.js';
import { createUplink } from './simulatedUplink.js';

const LATE_MS = 40_000;
const REPLY_DELAYS = {
  'late reply': draw => draw * 14_000,
  'held reply': () => 10_000,
};
const page = status => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Accept the terms to use this Wi-Fi</body></html>',
});
const error = (status, code, headers) => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  data: JSON.stringify({ code, message: `Simulated ${code}` }),
});

// Replies that something between the phone and the server makes up.
export const MADE_UP = {
  'portal 200': page(200),
  'portal 401': page(401),
  'portal 403': page(403),
  'firewall 403': page(403),
  'proxy 502': page(502),
  'server 500': error(500, 'server_error'),
  'server 503': error(503, 'unavailable'),
  'server 429': error(429, 'too_many_tries', { 'retry-after': '5' }),
};

// `hasBufferingProxy` is nginx as it comes: the server sees nothing of a
// request until all of it has arrived.
const FAST = { bitsPerSecond: 1e8, roundTripMs: 0, hasBufferingProxy: false };

const hasPhoto = ({ data }) => data instanceof FormData || data instanceof Blob;

// A phone's way to the server. Its `condition` holds until changed: good, down,
// silent, or a name in MADE_UP. Uploads survive a silence, as TCP does. A fault
// from `inject` hits single requests: one of those conditions, or
// lost/late/doubled request, or lost/late/held reply. Requests that match
// `firewall` are always turned away.
export const createLink = world => {
  const { clock, server, count } = world;
  const streams = new Set();
  const uplink = createUplink(world);
  let faults = [];
  let cuts = 0;
  const link = { condition: 'good', blocksStream: false, requests: [] };
  const latency = () => link.shape.roundTripMs / 2 + 20 + clock.random() * 200;

  const setShape = (shape = {}) => {
    link.shape = { ...FAST, ...shape };
    const isFlowing = link.condition === 'good';
    uplink.setBandwidth(isFlowing ? link.shape.bitsPerSecond : 0);
  };
  setShape();

  const takeFault = request => {
    const fault = faults.find(
      ({ times, only, endsAt }) =>
        times > 0 && clock.now() < endsAt && only.test(request.line),
    );
    if (link.condition !== 'good') {
      return link.condition;
    }
    if (!fault) {
      return link.firewall?.test(request.line) ? 'firewall 403' : 'good';
    }
    fault.times -= 1;
    return fault.kind;
  };

  const carry = (request, { onReply, onError }) => {
    const fault = takeFault(request);
    link.requests.push(Object.assign(request, { at: clock.now(), fault }));
    count(fault);
    const deliver = (afterMs, answer) =>
      clock.setTimeout(async () => {
        const replied = reply => {
          request.status ??= reply.status;
          answer?.(reply);
        };
        await uplink.catchUp();
        if (hasPhoto(request)) {
          await uplink.send(request, {
            isBuffered: link.shape.hasBufferingProxy,
            onReply: replied,
            onCut: onError,
          });
        } else {
          replied(await server.handle(request));
        }
      }, afterMs);
    const answer = reply => {
      const cutsBefore = cuts;
      const isLost = () =>
        fault === 'lost reply' ||
        link.condition === 'down' ||
        cuts > cutsBefore;
      clock.setTimeout(
        () => (isLost() ? onError() : onReply(reply)),
        latency() + (REPLY_DELAYS[fault]?.(clock.random()) ?? 0),
      );
    };

    if (fault === 'down') {
      clock.setTimeout(onError, 5);
    } else if (MADE_UP[fault]) {
      answer(MADE_UP[fault]);
    } else if (fault === 'late request') {
      deliver(clock.random() * LATE_MS, answer);
    } else if (fault !== 'lost request' && fault !== 'silent') {
      deliver(latency(), answer);
    }
    if (fault === 'doubled request') {
      deliver(clock.random() * LATE_MS);
    }
  };

  const connect = isAlive => {
    // Settles through `resolve` or `fail`, and never once the app is dead.
    const call = (signal, begin) =>
      new Promise((resolve, reject) => {
        const fail = () => isAlive() && reject(new Error('Network Error'));
        signal.addEventListener('abort', fail);
        if (signal.aborted) {
          fail();
        } else if (isAlive()) {
          begin(value => isAlive() && resolve(value), fail);
        }
      });

    const httpAdapter = config =>
      call(config.signal, (onReply, onError) => {
        const { url, params, headers, data } = config;
        const method = config.method.toUpperCase();
        const line = `${method} ${url}`;
        carry(
          { line, method, url, params, headers: headers.toJSON(), data },
          {
            onReply: reply => onReply({ ...reply, config }),
            onError,
          },
        );
      });

    const openStream = ({ url, headers, signal, onText }) =>
      call(signal, (resolve, fail) => {
        const stream = { close: () => {}, arrivesAt: 0, heartbeat: null };
        const isOpen = () => streams.has(stream);
        stream.cut = () => {
          streams.delete(stream);
          clock.clearTimeout(stream.heartbeat);
          stream.close();
          fail();
        };
        // In order, as TCP would have it.
        const arrive = callback => {
          stream.arrivesAt = Math.max(
            stream.arrivesAt,
            clock.now() + latency(),
          );
          clock.setTimeout(
            () => isOpen() && !stream.isDeaf && callback(),
            stream.arrivesAt - clock.now(),
          );
        };
        const beat = () => {
          arrive(() => onText(':\n\n'));
          stream.heartbeat = clock.setTimeout(beat, HEARTBEAT_SECONDS * 1000);
        };
        const end = reply => {
          resolve(reply);
          stream.cut();
        };
        const open = async () => {
          const reply = await server.openStream({
            url,
            headers,
            onText: text => arrive(() => onText(text)),
            onEnd: () => arrive(() => end({ status: 200 })),
          });
          if (reply.status !== 200) {
            arrive(() => end(reply));
          } else if (isOpen()) {
            stream.close = reply.close;
            beat();
          } else {
            reply.close();
          }
        };

        streams.add(stream);
        signal.addEventListener('abort', stream.cut);
        link.requests.push({ line: `GET ${url}`, headers, at: clock.now() });
        const madeUp = MADE_UP[link.condition];
        if (madeUp) {
          arrive(() => end({ status: madeUp.status, text: madeUp.data }));
        } else if (link.blocksStream) {
          count('blocked stream');
        } else if (link.condition === 'down') {
          clock.setTimeout(stream.cut, 5);
        } else if (link.condition === 'good') {
          clock.setTimeout(open, latency());
        }
      });

    return { httpAdapter, openStream };
  };

  const cutStreams = () => [...streams].forEach(stream => stream.cut());
  const cutConnections = () => {
    cuts += 1;
    cutStreams();
    uplink.cut();
  };
  const setCondition = condition => {
    link.condition = condition;
    setShape(link.shape);
    if (condition === 'silent') {
      streams.forEach(stream => (stream.isDeaf = true));
    } else if (condition !== 'good') {
      cutConnections();
    }
  };

  return Object.assign(link, {
    connect,
    uplink,
    cutStreams,
    cutConnections,
    setCondition,
    setShape,
    inject: (kind, { only = /^(?!GET \/health)/, forMs, times } = {}) => {
      const endsAt = clock.now() + (forMs ?? Infinity);
      faults.push({
        kind,
        only,
        endsAt,
        times: times ?? (forMs ? Infinity : 1),
      });
    },
    // Ends every fault. The link keeps its shape and its firewall.
    heal: () => {
      faults = [];
      link.blocksStream = false;
      setCondition('good');
    },
    sent: pattern => link.requests.filter(({ line }) => pattern.test(line)),
  });
};
