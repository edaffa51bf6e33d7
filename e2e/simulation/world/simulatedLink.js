import { HEARTBEAT_SECONDS } from '../../../contract/limits.js';

const LATE_MS = 40_000;
const SLOW_UPLOAD_MS = 40_000;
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
  'proxy 502': page(502),
  'server 500': error(500, 'server_error'),
  'server 429': error(429, 'too_many_tries', { 'retry-after': '5' }),
};

// A phone's way to the server. Its `condition` holds until changed: good, down,
// silent, or a name in MADE_UP. A fault from `inject` hits single requests: one
// of those, or lost/late/doubled request, lost/late/held reply, or slow upload.
export const createLink = ({ clock, server, count }) => {
  const streams = new Set();
  const faults = [];
  const latency = () => 20 + clock.random() * 200;
  const link = { condition: 'good', blocksStream: false, requests: [] };

  const takeFault = request => {
    const fault = faults.find(
      ({ times, only }) => times > 0 && only.test(request.line),
    );
    if (link.condition !== 'good' || !fault) {
      return link.condition;
    }
    fault.times -= 1;
    return fault.kind;
  };

  const carry = (request, { onReply, onError, onSent }) => {
    const fault = takeFault(request);
    link.requests.push(Object.assign(request, { at: clock.now(), fault }));
    count(fault);
    const deliver = (afterMs, answer) =>
      clock.setTimeout(async () => {
        const reply = await server.handle(request);
        request.status ??= reply.status;
        answer?.(reply);
      }, afterMs);
    const answer = reply =>
      clock.setTimeout(
        () =>
          fault === 'lost reply' || link.condition === 'down'
            ? onError()
            : onReply(reply),
        latency() + (REPLY_DELAYS[fault]?.(clock.random()) ?? 0),
      );

    if (fault === 'down') {
      clock.setTimeout(onError, 5);
    } else if (MADE_UP[fault]) {
      answer(MADE_UP[fault]);
    } else if (fault === 'slow upload') {
      // Progress counts bytes given to the system, whose buffer takes a whole photo.
      clock.setTimeout(() => onSent({ progress: 1 }), 5);
      deliver(SLOW_UPLOAD_MS, answer);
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
            onSent: config.onUploadProgress,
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

  return Object.assign(link, {
    connect,
    cutStreams: () => [...streams].forEach(stream => stream.cut()),
    inject: (kind, { times = 1, only = /^(?!GET \/health)/ } = {}) =>
      faults.push({ kind, times, only }),
    setCondition: condition => {
      link.condition = condition;
      if (condition === 'silent') {
        streams.forEach(stream => (stream.isDeaf = true));
      } else if (condition !== 'good') {
        link.cutStreams();
      }
    },
    heal: () => {
      faults.length = 0;
      link.condition = 'good';
      link.blocksStream = false;
    },
    sent: pattern => link.requests.filter(({ line }) => pattern.test(line)),
  });
};
