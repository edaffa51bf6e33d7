// Prints the Debian packages that `npm run test:all` needs and this machine lacks.
import { missingPackages } from './programs.js';

console.log(missingPackages().join(' '));
