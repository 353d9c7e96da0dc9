import { config } from 'zod';

// Otherwise zod probes for `eval` when a schema is defined, which the content security policy reports.
config({ jitless: true });
