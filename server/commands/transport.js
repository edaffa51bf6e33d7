import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import * as z from 'zod';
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

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const checkedProxies = list => {
  const wrong = list
    .split(',')
    .find(one => !addressOrRange.safeParse(one.trim()).success);
  if (wrong !== undefined) {
    throw new Error(
      `--trust-proxy takes the proxy's IP address or range, such as 127.0.0.1 or 10.0.0.0/8, not "${wrong}"`,
    );
  }
  return list;
};

const readCertificate = async (certPath, keyPath) => {
  const pair = { cert: await readFile(certPath), key: await readFile(keyPath) };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new Error(
      `--tls-cert and --tls-key must be a PEM certificate and its own unencrypted key (${error.reason ?? error.message})`,
    );
  }
  return pair;
};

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
    trustProxy: trustProxy ? checkedProxies(trustProxy) : false,
    https: tlsCert ? await readCertificate(tlsCert, tlsKey) : undefined,
  };
};
