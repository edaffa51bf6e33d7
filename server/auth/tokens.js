import { hash, randomBytes } from 'node:crypto';

// A token is 256 random bits, so a fast hash is enough to store it by.
export const hashToken = token => hash('sha256', token, 'base64url');

export const newToken = () => {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
};
