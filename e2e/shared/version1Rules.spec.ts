import * as v from 'valibot';
import photoRulesVersion1 from '../../__tests__/filters/fixtures/photoRulesVersion1.json';
import videoRulesVersion1 from '../../__tests__/filters/fixtures/videoRulesVersion1.json';
import { ruleFileSchema } from '../../src/filters/ruleSchema';
import { AD_NODE, createFeedResponse, createPostNode, parseInPage } from '../photo/fixtures/feed';
import { buildAd, buildPost, buildReel, getVisiblePostIds, openMain } from '../photo/fixtures/markup';
import { buildDocument, expect, test } from '../support/site';

function importRules(rules: object) {
    return { rules: v.parse(ruleFileSchema, { ...rules, version: 1000 }) };
}

test.describe('version 1 of the photo rules', () => {
    test.beforeEach(({ photoSite }) =>
        openMain(
            photoSite,
            '/',
            buildAd('ad') + buildReel('reel') + buildPost('friend'),
            importRules(photoRulesVersion1),
        ),
    );

    test('hides posts', async ({ page }) => {
        expect(await getVisiblePostIds(page)).toEqual(['friend']);
    });

    test('prunes a response', async ({ photoSite }) => {
        const response = await parseInPage(photoSite, createFeedResponse([AD_NODE, createPostNode('friend')]));

        expect(response).toEqual(createFeedResponse([createPostNode('friend')]));
    });

    test('blocks a reel without a failure', async ({ photoSite }) => {
        await photoSite.pushState('/reel/abc/');

        await photoSite.expectState({ blockedBy: 'hideShortVideo', failingSettingKeys: [] });
    });
});

test.describe('version 1 of the video rules', () => {
    test.beforeEach(async ({ videoSite }) => {
        await videoSite.serve('*', buildDocument('<ytm-reel-shelf-renderer>Shorts</ytm-reel-shelf-renderer>Videos'));
        await videoSite.open('/', importRules(videoRulesVersion1));
    });

    test('hides a shelf', async ({ page }) => {
        await expect(page.locator('body')).toHaveText('Videos', { useInnerText: true });
    });

    test('prunes a response', async ({ videoSite }) => {
        expect(await parseInPage(videoSite, { adPlacements: [{}], videoDetails: {} })).toEqual({ videoDetails: {} });
    });

    test('blocks a Short without a failure', async ({ videoSite }) => {
        await videoSite.pushState('/shorts/aB3_dE-6gH9');

        await videoSite.expectState({ blockedBy: 'hideShortVideo', failingSettingKeys: [] });
    });
});
