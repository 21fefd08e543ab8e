import { Command } from 'commander';
import { createAccountsCommand } from './accountsCommand.js';
import { createRoadmapCommand } from './roadmapCommand.js';
import { createThreadsCommand } from './threadsCommand.js';

export function createAdminProgram(): Command {
    return new Command('npm run admin --')
        .description('Answer support threads, edit the roadmap and delete accounts.')
        .addCommand(createThreadsCommand())
        .addCommand(createRoadmapCommand())
        .addCommand(createAccountsCommand());
}
