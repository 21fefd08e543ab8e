import { createAdminProgram } from '../admin/program.js';
import { runCommand } from './runCommand.js';

await runCommand(() => createAdminProgram().parseAsync());
