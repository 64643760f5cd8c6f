import { createProgram } from '../src/operations/program.js';

const program = createProgram('notice', 'Inspect and correct notices, and manage their documents.');

await program.parseAsync();
