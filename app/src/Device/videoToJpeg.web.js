// Encoding a frame would freeze the page for a moment, so a worker does it. The
// page does it itself until the worker has loaded, and once that has failed.
import { toJpeg } from './jpeg.web.js';
import JpegWorker from './jpegWorker.web.js?worker';

// An older browser's frames do not say which way up the phone was held.
const hasUprightFrames = 'rotation' in (window.VideoFrame?.prototype ?? {});

let worker = null;
let isReady = false;

export const startJpegWorker = () => {
  if (hasUprightFrames && !worker) {
    worker = new JpegWorker();
    worker.onmessage = () => (isReady = true);
  }
};

const inWorker = video =>
  new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: { bytes, error } }) =>
      bytes ? resolve(bytes) : reject(error);
    const frame = new VideoFrame(video);
    worker.postMessage(frame, [frame, port2]);
  }).catch(error => {
    isReady = false;
    throw error;
  });

export const videoToJpeg = video =>
  isReady
    ? inWorker(video)
    : toJpeg(video, video.videoWidth, video.videoHeight);
