import { getPictureUrl, type Scene } from '../shared/pictures';

export interface User {
    pk: string;
    username: string;
    full_name: string;
    biography: string;
    profile_pic_url: string;
    friendship_status: { following: boolean };
}

export interface Media {
    code: string;
    product_type: 'feed' | 'clips';
    inventory_source: 'media_or_ad' | 'mixed_unconnected';
    user: User;
    caption: { text: string };
    display_uri: string;
    like_count: number;
    hours_ago: number;
}

function createUser(id: number, username: string, fullName: string, biography: string, following: boolean): User {
    return {
        pk: String(1000 + id),
        username,
        full_name: fullName,
        biography,
        profile_pic_url: getPictureUrl('portrait', id),
        friendship_status: { following },
    };
}

function createMedia(productType: Media['product_type'], user: User, scene: Scene, id: number, text: string): Media {
    return {
        code: `DSample${String(id).padStart(4, '0')}`,
        product_type: productType,
        inventory_source: user.friendship_status.following ? 'media_or_ad' : 'mixed_unconnected',
        user,
        caption: { text },
        display_uri: getPictureUrl(scene, id),
        like_count: (48 + ((id * 37) % 190)) * (user.friendship_status.following ? 1 : 113),
        hours_ago: 1 + Math.floor(id / 3),
    };
}

export const USERS = {
    viewer: createUser(0, 'sam.rivera', 'Sam Rivera', 'Mostly here for the group chat.', false),
    maya: createUser(1, 'maya.okafor', 'Maya Okafor', 'Up early, usually uphill.', true),
    jonas: createUser(2, 'jonas.sails', 'Jonas Lindqvist', 'One small boat, many repairs.', true),
    priya: createUser(3, 'priya.clay', 'Priya Nair', 'Ceramics from a very small studio.', true),
    theo: createUser(4, 'theo.walks', 'Theo Martin', 'Cities on foot.', true),
    lena: createUser(5, 'lena.outside', 'Lena Fischer', 'Tent, stove, camera.', true),
    wanderlust: createUser(6, 'daily.vistas', 'Daily Vistas', 'A new view every hour.', false),
    loops: createUser(7, 'endless.loops', 'Endless Loops', 'Just one more.', false),
    advertiser: createUser(8, 'fernway.travel', 'Fernway Travel', 'Weekends away, sorted.', false),
};

const { viewer, maya, jonas, priya, theo, lena, wanderlust, loops, advertiser } = USERS;

export const FOLLOWED_USERS = [maya, jonas, priya, theo, lena];

export const FOLLOWED_POSTS = [
    createMedia('feed', maya, 'mountains', 0, 'Left the hut at 4:30 for this. Worth every cold finger.'),
    createMedia('feed', priya, 'pottery', 2, 'Out of the kiln this morning, and nothing cracked.'),
    createMedia('feed', jonas, 'coast', 6, 'First sail since the new mast went up.'),
    createMedia('feed', theo, 'city', 8, 'Missed the last tram, got this instead.'),
    createMedia('feed', lena, 'forest', 9, 'Two days without signal. Recommended.'),
    createMedia('feed', maya, 'desert', 12, 'A flat walk, for once.'),
    createMedia('feed', jonas, 'coast', 15, 'No wind at all, so we had dinner on deck.'),
    createMedia('feed', priya, 'pottery', 16, 'Trying a sea glaze for the spring market.'),
    createMedia('feed', theo, 'city', 17, 'The roof of the library is open again.'),
    createMedia('feed', lena, 'mountains', 18, 'Bright enough to pitch the tent without a torch.'),
    createMedia('feed', maya, 'forest', 21, 'The long way down.'),
    createMedia('feed', maya, 'mountains', 24, 'Same ridge, three months later.'),
];

export const FOLLOWED_REELS = [
    createMedia('clips', jonas, 'coast', 7, 'Thirty seconds of the way home.'),
    createMedia('clips', maya, 'mountains', 11, 'The view from the top, all the way round.'),
    createMedia('clips', lena, 'forest', 20, 'What 6 am looks like out here.'),
    createMedia('clips', maya, 'desert', 25, 'Last light on the dunes.'),
];

export const SUGGESTED_POSTS = [
    createMedia('feed', wanderlust, 'desert', 31, '17 places to see before everyone else does'),
    createMedia('feed', loops, 'city', 30, 'Tag someone who needs this view'),
    createMedia('feed', wanderlust, 'forest', 32, 'Save this for your next trip'),
    createMedia('feed', loops, 'pottery', 34, 'Which one are you? 1, 2 or 3?'),
    createMedia('feed', wanderlust, 'coast', 33, 'Nobody talks about this island'),
];

export const SUGGESTED_REELS = [
    createMedia('clips', wanderlust, 'mountains', 42, 'The sunrise hike that is worth the alarm'),
    createMedia('clips', loops, 'city', 43, 'Wait for the end'),
    createMedia('clips', wanderlust, 'coast', 44, 'You will not believe this is real'),
    createMedia('clips', loops, 'desert', 48, 'Part 14 of 60'),
];

export const AD_MEDIA = createMedia('feed', advertiser, 'coast', 51, 'Island weekends from 89. Offer ends Sunday.');

export const ALL_MEDIA = [
    ...FOLLOWED_POSTS,
    ...FOLLOWED_REELS,
    ...SUGGESTED_POSTS,
    ...SUGGESTED_REELS,
    AD_MEDIA,
    createMedia('feed', viewer, 'forest', 52, 'Borrowed Lena’s tent.'),
    createMedia('feed', viewer, 'city', 56, 'New flat, new view.'),
    createMedia('feed', viewer, 'pottery', 55, 'Priya says they are “a start”.'),
].sort((first, second) => first.hours_ago - second.hours_ago);

export function findMedia(code: string | undefined): Media | undefined {
    return ALL_MEDIA.find(media => media.code === code);
}

export function findUser(username: string | undefined): User | undefined {
    return Object.values(USERS).find(user => user.username === username);
}

export function isReel(media: Media): boolean {
    return media.product_type === 'clips';
}
