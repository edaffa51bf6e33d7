// A throwaway company on the real server, in the middle of a working day.
import { stopSignal } from '../server/commands/stopSignal.js';
import { startDemo } from './demo/startDemo.js';

const stopped = stopSignal();
const { server, describe } = await startDemo();
console.log(describe(server.url));
await stopped;
await server.stop();
