const HEADERS = {
  'content-type': 'text/event-stream',
  'cache-control': 'no-store',
  // Tells nginx to pass each event on at once.
  'x-accel-buffering': 'no',
};
const MOST_UNSENT_BYTES = 2 * 1024 * 1024;

export const eventText = (name, data, id) =>
  `event: ${name}\n${id ? `id: ${id}\n` : ''}data: ${JSON.stringify(data)}\n\n`;

// One open reply of server-sent events. A class, as there may be thousands.
export class EventStream {
  constructor(reply, sessionId) {
    reply.hijack();
    this.response = reply.raw;
    this.sessionId = sessionId;
    this.isOpen = true;
    this.wasBehind = false;
    // Once sent, the headers are held as one string and not as its many pieces.
    this.response.writeHead(200, HEADERS).flushHeaders();
  }

  onClose(listener) {
    const closed = () => {
      this.isOpen = false;
      listener();
    };
    // The caller may have left while their session was being checked.
    if (this.response.destroyed) {
      closed();
    } else {
      this.response.once('close', closed);
    }
  }

  send(text) {
    if (this.response.writableLength > MOST_UNSENT_BYTES) {
      this.drop();
    } else if (this.isOpen) {
      this.response.write(text);
    }
  }

  // Resolves once the reader has taken what was sent, or has gone.
  async drained() {
    const { response } = this;
    if (this.isOpen && response.writableNeedDrain) {
      await new Promise(resolve => {
        const done = () => {
          response.off('drain', done).off('close', done);
          resolve();
        };
        response.on('drain', done).on('close', done);
      });
    }
  }

  // A reader that takes nothing from one heartbeat to the next is dropped.
  beat(text) {
    if (this.wasBehind) {
      this.drop();
    } else if (this.response.writableNeedDrain) {
      this.wasBehind = true;
      this.response.once('drain', () => {
        this.wasBehind = false;
      });
    } else {
      this.send(text);
    }
  }

  end() {
    if (this.response.writableNeedDrain) {
      this.drop();
    } else if (this.isOpen) {
      this.isOpen = false;
      this.response.end();
    }
  }

  drop() {
    this.isOpen = false;
    this.response.destroy();
  }
}
