import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { programPath } from '../../../scripts/programs.js';

// A self-signed certificate for 127.0.0.1, and a client that trusts it alone.
export const makeCertificate = async folder => {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name => join(folder, name));
  await promisify(execFile)(programPath('openssl'), [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test'.split(' '),
    ...['-addext', 'subjectAltName=IP:127.0.0.1'],
    ...['-out', cert, '-keyout', key],
  ]);
  const ca = await readFile(cert);

  const call = async (url, { body, ...options } = {}) => {
    const sending = request(url, { ca, agent: false, ...options });
    const [reply] = await once(sending.end(body), 'response');
    return reply;
  };
  const signIn = (url, { email, password }, headers) =>
    call(`${url}/admin/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', origin: url, ...headers },
      body: JSON.stringify({ email, password }),
    });
  return { cert, key, call, signIn };
};
