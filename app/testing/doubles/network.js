import { randomUUID } from 'node:crypto';
import { StringDecoder } from 'node:string_decoder';

const BOUNDARY = 'phone-form-boundary';

// NetInfo and the native HTTP client, which reaches a real server.
//   setSignal(on)   airplane mode: cuts open requests, and NetInfo says so
//   reachable       whether requests get through, whatever NetInfo says
//   intercept       async ({ method, url }, send) -> the reply to give instead
//   requests        the { method, url, headers } of each request so far
export const createNetwork = phone => {
  const open = new Map();
  const blobs = new Map();
  let lastId = 0;

  const network = {
    reset: () =>
      Object.assign(network, {
        connected: true,
        reachable: true,
        intercept: (_request, send) => send(),
        requests: [],
      }),

    setSignal(on) {
      network.reachable = on;
      if (!on) {
        network.dropConnections();
      }
      network.reportSignal(on);
    },

    reportSignal(on) {
      network.connected = on;
      phone.process.emit('netInfo.networkStatusDidChange', netInfoState());
    },

    dropConnections: () => open.forEach(connection => connection.abort()),

    connect: process => ({
      RNCNetInfo: {
        configure() {},
        getCurrentState: async () => netInfoState(),
      },
      Networking: {
        sendRequest: (...args) => SENDERS[phone.platform](process, ...args),
        abortRequest: id => open.get(id)?.abort(),
      },
      FileReaderModule: {
        readAsDataURL: async ({ blobId, type }) =>
          `data:${type};base64,${blobs.get(blobId).toString('base64')}`,
      },
    }),
  };

  const netInfoState = () => ({
    type: network.connected ? 'cellular' : 'none',
    isConnected: network.connected,
  });

  const SENDERS = {
    ios(process, request, onId) {
      onId((lastId += 1));
      exchange(process, lastId, request);
    },
    android(process, method, url, id, headers, data, ...rest) {
      const [responseType, incrementalUpdates, timeout] = rest;
      const formData = data.formData?.map(part => ({
        ...part,
        headers: Object.fromEntries(part.headers),
      }));
      exchange(process, id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        data: { ...data, formData },
        responseType,
        incrementalUpdates,
        timeout,
      });
    },
  };

  const multipart = parts =>
    Buffer.concat(
      [
        ...parts.flatMap(part => [
          `--${BOUNDARY}\r\n`,
          ...Object.entries(part.headers).map(h => `${h.join(': ')}\r\n`),
          '\r\n',
          part.uri ? phone.files.read(part.uri) : part.string,
          '\r\n',
        ]),
        `--${BOUNDARY}--\r\n`,
      ].map(piece => Buffer.from(piece)),
    );

  const bytesOf = ({ blobId, offset, size }) =>
    blobs.get(blobId).subarray(offset, offset + size);

  // Both platforms answer a request for a file themselves.
  const fileReply = uri => ({
    status: 200,
    headers: [],
    arrayBuffer: async () => phone.files.read(uri),
  });

  // iOS sets a form's type itself. Android refuses a wrong or missing type.
  const bodyOf = ({ headers, data }) => {
    const type = headers['content-type'];
    if (phone.platform === 'android') {
      const wrongForForm = data.formData && type && !/^multipart\//.test(type);
      if (wrongForForm || (data.string && !type)) {
        throw new Error(`Android cannot send this body as ${type}`);
      }
    }
    const formType = `multipart/form-data; boundary=${BOUNDARY}`;
    return data.formData
      ? {
          body: multipart(data.formData),
          headers: { ...headers, 'content-type': formType },
        }
      : { body: data.blob ? bytesOf(data.blob) : data.string, headers };
  };

  const receive = async (emit, request, reply) => {
    const headers = Object.fromEntries(reply.headers);
    emit('didReceiveNetworkResponse', reply.status, headers, request.url);
    if (request.responseType === 'blob') {
      const bytes = Buffer.from(await reply.arrayBuffer());
      const blobId = randomUUID();
      blobs.set(blobId, bytes);
      const type = headers['content-type'];
      const blob = { blobId, offset: 0, size: bytes.length, type };
      emit('didReceiveNetworkData', blob);
    } else if (request.responseType === 'base64') {
      const bytes = Buffer.from(await reply.arrayBuffer());
      emit('didReceiveNetworkData', bytes.toString('base64'));
    } else if (request.incrementalUpdates) {
      const decoder = new StringDecoder();
      for await (const bytes of reply.body ?? []) {
        const text = decoder.write(bytes);
        emit('didReceiveNetworkIncrementalData', text, bytes.length, -1);
      }
    } else {
      emit('didReceiveNetworkData', await reply.text());
    }
  };

  const exchange = async (process, id, request) => {
    const { method, url, headers, timeout } = request;
    const emit = (event, ...args) => process.emit(event, [id, ...args]);
    const connection = new global.outside.AbortController();
    let timedOut = false;
    const giveUp = () => {
      timedOut = true;
      connection.abort();
    };
    const timer = timeout > 0 ? setTimeout(giveUp, timeout) : undefined;
    open.set(id, connection);
    network.requests.push({ method, url, headers });

    const send = async () => {
      const payload = bodyOf(request);
      if (!network.reachable) {
        throw new Error('The Internet connection appears to be offline.');
      }
      const { signal } = connection;
      const reply = await global.outside.fetch(url, {
        method,
        signal,
        ...payload,
      });
      const size = payload.body?.length ?? 0;
      emit('didSendNetworkData', size, size);
      return reply;
    };

    try {
      const reply = url.startsWith('file:')
        ? fileReply(url)
        : await network.intercept(request, send);
      await receive(emit, request, reply);
      emit('didCompleteNetworkResponse', null, false);
    } catch (error) {
      emit('didCompleteNetworkResponse', error.message, timedOut);
    } finally {
      clearTimeout(timer);
      open.delete(id);
    }
  };

  return network;
};
