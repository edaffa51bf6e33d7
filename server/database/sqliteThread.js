import { parentPort, workerData } from 'node:worker_threads';
import { connect } from './sqliteConnection.js';

const connection = connect(workerData, { fileMustExist: true });
// Unlike a read-only connection, this one can run a checkpoint.
connection.native.pragma('query_only = ON');

parentPort.on('message', ({ sql, parameters }) => {
  try {
    parentPort.postMessage({ rows: connection.prepare(sql).all(parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ fault: { message, code } });
  }
});
