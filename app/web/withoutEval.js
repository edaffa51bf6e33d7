import * as z from 'zod';

// The content security policy forbids eval, which zod would otherwise try as
// soon as the first schema is declared.
z.config({ jitless: true });
