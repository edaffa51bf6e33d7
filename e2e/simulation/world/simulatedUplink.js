// Photos on their way over a link of limited bandwidth, which they share evenly.
// The phone's send buffer takes a whole photo at once. So the app sees it as
// sent long before it arrives, and it keeps flowing if the app hangs up.

const encode = async ({ data, headers }) => {
  const body = new Response(data);
  const type = body.headers.get('content-type') ?? headers['Content-Type'];
  return {
    bytes: Buffer.from(await body.arrayBuffer()),
    headers: { ...headers, 'Content-Type': type },
  };
};

// A proxy that passes a request on only once it has the whole body.
const bufferingProxy = (server, request) => ({
  write: () => {},
  cut: () => {},
  end: () => server.handle(request),
});

export const createUplink = ({ clock, server, count }) => {
  const transfers = new Set();
  let bytesPerMs = 0;
  let countedAt = clock.now();
  let nextArrival;
  const uplink = { bytesCarried: 0 };

  const leftOf = ({ bytes, carried }) => bytes.length - carried;

  // Call before anything that changes how the bandwidth is shared.
  const countCarried = () => {
    const share = ((clock.now() - countedAt) * bytesPerMs) / transfers.size;
    countedAt = clock.now();
    for (const transfer of transfers) {
      const bytes = Math.min(share, leftOf(transfer));
      transfer.carried += bytes;
      uplink.bytesCarried += bytes;
    }
  };

  const handOver = async transfer => {
    const { bytes, carried, handedOver, receiver } = transfer;
    transfer.handedOver = Math.round(carried);
    await receiver.write(bytes.subarray(handedOver, transfer.handedOver));
  };

  const scheduleArrival = () => {
    clock.clearTimeout(nextArrival);
    const [first] = [...transfers].sort((a, b) => leftOf(a) - leftOf(b));
    if (first && bytesPerMs > 0) {
      const ms = (leftOf(first) * transfers.size) / bytesPerMs;
      nextArrival = clock.setTimeout(() => arrive(first), ms);
    }
  };

  const arrive = async transfer => {
    countCarried();
    transfers.delete(transfer);
    scheduleArrival();
    await handOver(transfer);
    transfer.onReply(await transfer.receiver.end());
  };

  return Object.assign(uplink, {
    setBandwidth: bitsPerSecond => {
      countCarried();
      bytesPerMs = bitsPerSecond / 8000;
      scheduleArrival();
    },
    send: async (request, { isBuffered, onReply, onCut }) => {
      const { bytes, headers } = await encode(request);
      const encoded = { ...request, headers, data: bytes };
      const receiver = isBuffered
        ? bufferingProxy(server, encoded)
        : await server.openUpload(encoded);
      countCarried();
      const progress = { carried: 0, handedOver: 0 };
      transfers.add({ bytes, receiver, onReply, onCut, ...progress });
      scheduleArrival();
    },
    // Bytes reach the server only when it could be asked about them.
    catchUp: async () => {
      countCarried();
      for (const transfer of transfers) {
        await handOver(transfer);
      }
    },
    // With `isNoticed` false, the phone is left waiting on a dead connection.
    cut: ({ isNoticed = true } = {}) => {
      countCarried();
      for (const transfer of transfers) {
        count('drop in mid-body');
        clock.setTimeout(async () => {
          await handOver(transfer);
          await transfer.receiver.cut();
          if (isNoticed) {
            transfer.onCut();
          }
        }, 0);
      }
      transfers.clear();
      scheduleArrival();
    },
  });
};
