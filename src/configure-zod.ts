import * as z from 'zod';

// Must run before any schema is created: Zod otherwise probes `eval`, which the content security policy reports.
z.config({ jitless: true });
