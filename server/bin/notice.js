import { registerCorrectionCommands } from '../src/operations/commands/corrections.js';
import { registerDocumentCommands } from '../src/operations/commands/documents.js';
import { registerInspectionCommands } from '../src/operations/commands/inspection.js';
import { createProgram } from '../src/operations/program.js';

const program = createProgram('notice', 'Inspect and correct notices, and manage their documents.');
registerInspectionCommands(program.commandsGroup('Inspection:'));
registerCorrectionCommands(program.commandsGroup('Corrections, published at once:'));
registerDocumentCommands(program.commandsGroup('Documents:'));

await program.parseAsync();
