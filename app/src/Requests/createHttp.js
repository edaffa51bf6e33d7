import axios from 'axios';
import { STREAM_SILENCE_MS } from '../../../contract/limits.js';
import { needsNewerApp } from './appVersion.js';
import { readFailure } from './readFailure.js';
import { cancelled, outdated, unreachable } from './RequestFailure.js';
import { watchRequest } from './watchRequest.js';

export const REQUEST_SILENCE_MS = 15_000;

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

// A reply of these kinds may be our server's, or a Wi-Fi login page's.
const isAmbiguous = ({ kind, isFromServer }) =>
  !isFromServer && kind !== 'unreachable' && kind !== 'serverFault';

/**
 * Requests with no session. `server` keeps track of whether the server is there:
 *   answered()      a reply was provably its own
 *   failed()        a request got no such reply
 *   confirm()       resolves to whether it answers /health
 *   needsUpdate()   whether it has asked for a newer app
 *   askedForUpdate()
 */
export const createHttp = ({ device, clock, server }) => {
  const instance = axios.create({
    baseURL: device.serverUrl,
    adapter: device.httpAdapter,
    validateStatus: null,
  });
  let link = new AbortController();

  const explain = async (failure, { isProbe }) => {
    if (failure.kind === 'outdated') {
      server.askedForUpdate();
    }
    if (failure.isFromServer) {
      server.answered();
    } else if (!isProbe) {
      server.failed();
      if (isAmbiguous(failure) && !(await server.confirm())) {
        return unreachable();
      }
    }
    return failure;
  };

  const exchange = async (options, perform) => {
    const { silenceMs, signals = [], isProbe, isTriedOnce } = options;
    if (server.needsUpdate() && !isProbe) {
      throw outdated();
    }
    const watch = watchRequest({
      clock,
      silenceMs,
      signals: isTriedOnce ? signals : [link.signal, ...signals],
    });
    // A tap's result is drawn first, and sent afterwards.
    await device.afterNextFrame?.();
    const outcome = await perform(watch).catch(() => ({
      failure: unreachable(),
    }));
    watch.release();
    const { failure, value } = outcome;
    const throwIfCancelled = () => {
      if (signals.some(signal => signal?.aborted)) {
        throw cancelled();
      }
    };
    throwIfCancelled();
    if (failure) {
      const explained = await explain(failure, { isProbe });
      throwIfCancelled();
      throw explained;
    }
    server.answered();
    return value;
  };

  // `accept(response)` gives the result, or undefined for a reply it rejects.
  // An upload is ended only by its own signals.
  const send = ({
    accept,
    signals,
    isProbe,
    isTriedOnce,
    isUpload,
    ...config
  }) =>
    exchange(
      isUpload
        ? { signals, isTriedOnce: true }
        : { silenceMs: REQUEST_SILENCE_MS, signals, isProbe, isTriedOnce },
      async watch => {
        const response = await instance.request({
          ...config,
          signal: watch.signal,
          onDownloadProgress: () => watch.progressed(),
        });
        if (needsNewerApp(response.data, device.appVersion)) {
          return { failure: outdated({ isFromServer: true }) };
        }
        const value = accept(response);
        return value === undefined
          ? { failure: readFailure(response) }
          : { value };
      },
    );

  // Resolves when a stream that `isOurs` is closed by the server.
  const stream = ({ url, headers, signals, onText, isOurs }) =>
    exchange({ silenceMs: STREAM_SILENCE_MS, signals }, async watch => {
      const { status, text } = await device.openStream({
        url: device.serverUrl + url,
        headers,
        signal: watch.signal,
        onText: piece => {
          watch.progressed();
          onText(piece);
          if (isOurs()) {
            server.answered();
          }
        },
      });
      return isOurs()
        ? {}
        : { failure: readFailure({ status, data: parseJson(text) }) };
    });

  return {
    send,
    stream,
    // Requests begun on a dead link would otherwise hang until they time out.
    // One that `isTriedOnce` is left to finish, since nothing would repeat it.
    abandonPending: () => {
      const dead = link;
      link = new AbortController();
      dead.abort();
    },
  };
};
