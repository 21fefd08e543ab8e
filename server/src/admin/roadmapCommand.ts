import { Argument, Command, Option } from 'commander';
import { roadmapStatusSchema, type RoadmapStatus } from '../features/roadmap/schemas.js';
import { createItem, listItems, setItemStatus } from '../features/roadmap/service.js';
import { createSingleLineSchema, createTextSchema } from '../textSchema.js';
import { parseArgument, parseId } from './arguments.js';
import { runWithDatabase } from './database.js';
import { printLines, printTable } from './output.js';

const titleSchema = createSingleLineSchema(3, 80);
const descriptionSchema = createTextSchema(1, 500);

export function createRoadmapCommand(): Command {
    const command = new Command('roadmap').description('edit the roadmap');
    command.command('list').description('list the items with their vote counts').action(runList);
    command
        .command('add <title> <description>')
        .description('add an item and print its ID')
        .addOption(new Option('--status <status>').choices(roadmapStatusSchema.options).default('planned'))
        .allowUnknownOption() // A title or description can start with a hyphen.
        .action(runAdd);
    command
        .command('set-status')
        .description('change the status of an item')
        .argument('<id>', 'item ID', parseId)
        .addArgument(new Argument('<status>', 'new status').choices(roadmapStatusSchema.options))
        .action(runSetStatus);
    return command;
}

async function runList(): Promise<void> {
    const items = await runWithDatabase(database => listItems(database, null));
    printTable(
        ['ID', 'STATUS', 'VOTES', 'TITLE'],
        items.map(item => [item.id, item.status, String(item.voteCount), item.title]),
    );
}

async function runAdd(title: string, description: string, { status }: { status: RoadmapStatus }): Promise<void> {
    const item = {
        title: parseArgument('title', titleSchema, title),
        description: parseArgument('description', descriptionSchema, description),
        status,
    };
    printLines([await runWithDatabase(database => createItem(database, item))]);
}

async function runSetStatus(itemId: string, status: RoadmapStatus): Promise<void> {
    await runWithDatabase(database => setItemStatus(database, itemId, status));
    printLines([`Set the status to ${status}.`]);
}
