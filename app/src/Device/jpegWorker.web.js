import { toJpeg } from './jpeg.web.js';

// Answers each video frame with { bytes } or { error }.
globalThis.onmessage = ({ data: frame, ports: [port] }) =>
  toJpeg(frame, frame.displayWidth, frame.displayHeight)
    .then(
      bytes => port.postMessage({ bytes }),
      error => port.postMessage({ error }),
    )
    .finally(() => frame.close());

globalThis.postMessage('ready');
