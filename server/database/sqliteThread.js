import { parentPort, workerData } from 'node:worker_threads';
import { connect } from './sqliteConnection.js';

const connection = connect(workerData, { readonly: true });

parentPort.on('message', ({ sql, parameters }) => {
  try {
    parentPort.postMessage({ rows: connection.prepare(sql).all(parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ fault: { message, code } });
  }
});
