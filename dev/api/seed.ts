import { runQuery } from './database';
import { SAMPLE_ROADMAP } from './sampleRoadmap';

/** One statement, so that an interrupted run inserts nothing. Member n votes for each item with at least n votes. */
const SEED_QUERY = `
    with sample_items as (
        select gen_random_uuid() as id, *
        from json_to_recordset($1) as (title text, description text, status roadmap_status, "voteCount" integer)
        where not exists (select from roadmap_items)
    ), sample_members as (
        select gen_random_uuid() as id, number
        from generate_series(1, (select max("voteCount") from sample_items)) as number
    ), inserted_items as (
        insert into roadmap_items (id, title, description, status)
        select id, title, description, status from sample_items
    ), inserted_members as (
        insert into profiles (id, email, name)
        select id, id || '@example.com', 'Sample member ' || number from sample_members
    )
    insert into votes (user_id, item_id)
    select sample_members.id, sample_items.id from sample_members join sample_items on number <= "voteCount"`;

/** Inserts the sample roadmap and its voters, unless the database already has a roadmap item. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
    await runQuery(databaseUrl, SEED_QUERY, [JSON.stringify(SAMPLE_ROADMAP)]);
}
