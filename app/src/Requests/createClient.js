import { refreshTokens } from './authRequests.js';
import { cancelled, unreachable } from './RequestFailure.js';

// One session's requests. Once closed it sends nothing and hears nothing, so
// no request is ever retried with the next agent's token.
export const createClient = ({ http, tokens, saveTokens, onSessionEnded }) => {
  const lifetime = new AbortController();
  let current = tokens;
  let refreshing = null;

  const endSession = failure => {
    if (!lifetime.signal.aborted) {
      lifetime.abort();
      onSessionEnded(failure.message);
    }
    return cancelled();
  };

  const refresh = async () => {
    let fresh;
    try {
      fresh = await refreshTokens(http, current.refreshToken, lifetime.signal);
    } catch (failure) {
      if (['unauthorized', 'account_disabled'].includes(failure.code)) {
        throw endSession(failure);
      }
      // A refusal of the refresh says nothing of the request that waits on it.
      throw failure.kind === 'refused' ? unreachable() : failure;
    }
    await saveTokens(fresh);
    current = fresh;
  };

  const replace = staleTokens => {
    if (current === staleTokens && !refreshing) {
      refreshing = refresh().finally(() => {
        refreshing = null;
      });
    }
    return refreshing;
  };

  // `build` runs for each try, so that `sentAt` and an upload's form are fresh.
  const authorised = async (perform, build, mayRefresh) => {
    const { signal, headers, ...request } = await build();
    const used = current;
    try {
      return await perform({
        ...request,
        headers: { ...headers, Authorization: `Bearer ${used.accessToken}` },
        signals: [lifetime.signal, signal],
      });
    } catch (failure) {
      if (failure.code === 'account_disabled') {
        throw endSession(failure);
      }
      if (failure.code !== 'unauthorized') {
        throw failure;
      }
      if (!mayRefresh) {
        throw unreachable();
      }
      await replace(used);
      return authorised(perform, build, false);
    }
  };

  return {
    send: build => authorised(http.send, build, true),
    stream: build => authorised(http.stream, build, true),
    refreshToken: () => current.refreshToken,
    isClosed: () => lifetime.signal.aborted,
    close: () => lifetime.abort(),
  };
};
