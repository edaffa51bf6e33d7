// Everything here also loads under Jest, so the server is imported on demand.
export { bodyOf, client } from './client.js';
export { addCompany, signInAdmin, signInAgent } from './company.js';
export { jpeg, photoForm } from './photos.js';
export { runCli, spawnServer } from './spawnServer.js';
export { CHEAP_HASH, startServer } from './startServer.js';
export { createStorage } from './storage.js';
