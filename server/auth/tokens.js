import { createHash, randomBytes } from 'node:crypto';

// A token is 256 random bits, so a fast hash is enough to store it by.
export const hashToken = token =>
  createHash('sha256').update(token).digest('base64url');

export const newToken = () => {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
};
