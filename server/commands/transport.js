import { readFile } from 'node:fs/promises';
import { option } from './options.js';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1)$/;

export const transportOptions = () => [
  option('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain'),
  option('--tls-key <file>', "the certificate's PEM private key"),
  option(
    '--trust-proxy <addresses>',
    'the addresses or ranges of the HTTPS proxy in front, comma-separated',
  ),
];

// Nothing leaves this machine unencrypted.
export const transportOf = async ({ host, tlsCert, tlsKey, trustProxy }) => {
  if (Boolean(tlsCert) !== Boolean(tlsKey)) {
    throw new Error('Give --tls-cert and --tls-key together');
  }
  if (!tlsCert && !trustProxy && !LOOPBACK.test(host)) {
    throw new Error(
      `Listening on ${host} would send passwords unencrypted. Give --tls-cert and --tls-key, or --trust-proxy with the address of the HTTPS proxy in front`,
    );
  }
  return {
    trustProxy: trustProxy || false,
    https: tlsCert
      ? { cert: await readFile(tlsCert), key: await readFile(tlsKey) }
      : undefined,
  };
};
