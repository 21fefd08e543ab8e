import { Command } from 'commander';
import { emailSchema } from '../features/auth/schemas.js';
import { deleteAccount } from '../features/profile/service.js';
import { parseArgument } from './arguments.js';
import { runWithDatabase } from './database.js';
import { printLines } from './output.js';

export function createAccountsCommand(): Command {
    const command = new Command('accounts').description('manage accounts');
    command
        .command('delete <email>')
        .description('permanently delete an account with its votes and threads')
        .allowUnknownOption() // An address can start with a hyphen.
        .action(runDelete);
    return command;
}

async function runDelete(emailArgument: string): Promise<void> {
    const email = parseArgument('email', emailSchema, emailArgument);
    const hadAccount = await runWithDatabase(database => deleteAccount(database, email));
    if (!hadAccount) {
        throw new Error(`No account has the e-mail address ${email}.`);
    }
    printLines([`Deleted the account of ${email}.`]);
}
