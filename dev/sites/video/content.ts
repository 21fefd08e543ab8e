import { getPictureUrl, type Scene } from '../shared/pictures';

export interface Channel {
    handle: string;
    name: string;
    topic: string;
    avatarUrl: string;
    isSubscribed: boolean;
}

export interface Video {
    videoId: string;
    title: string;
    channel: Channel;
    pictureUrl: string;
    durationText: string;
    statisticsText: string;
}

function createChannel(name: string, topic: string, scene: Scene, isSubscribed: boolean): Channel {
    const handle = `@${name.toLowerCase().replaceAll(' ', '')}`;
    return { handle, name, topic, avatarUrl: getPictureUrl(scene, name.length), isSubscribed };
}

function createVideo(channel: Channel, scene: Scene, id: number, title: string): Video {
    return {
        videoId: `sample${String(id).padStart(5, '0')}`,
        title,
        channel,
        pictureUrl: getPictureUrl(scene, id),
        durationText: `${8 + ((id * 7) % 23)}:${10 + ((id * 13) % 50)}`,
        statisticsText: `${12 + ((id * 83) % 700)}K views · ${2 + (id % 5)} days ago`,
    };
}

const trails = createChannel('Slow Trails', 'Hiking', 'mountains', true);
const cities = createChannel('Street Level', 'Cities', 'city', true);
const pottery = createChannel('The Small Kiln', 'Pottery', 'pottery', true);
const sailing = createChannel('Salt and Canvas', 'Sailing', 'coast', false);
const rankings = createChannel('Top Ten Planet', 'Travel', 'desert', false);

export const CHANNELS = [trails, cities, pottery, sailing, rankings];

export const VIDEOS = [
    createVideo(trails, 'mountains', 101, 'Five days across the high route, hut to hut'),
    createVideo(cities, 'city', 105, 'Why the best streets are the narrow ones'),
    createVideo(sailing, 'coast', 107, 'Our first night crossing, start to finish'),
    createVideo(pottery, 'pottery', 111, 'Throwing a tall vase: every step, in real time'),
    createVideo(rankings, 'desert', 112, 'Ten deserts that look like another planet'),
    createVideo(trails, 'forest', 114, 'Everything I carry for a weekend in the woods'),
    createVideo(cities, 'city', 118, 'How a night bus network is planned'),
    createVideo(pottery, 'pottery', 122, 'Three glazes from one recipe'),
    createVideo(sailing, 'coast', 126, 'What a year on a small boat really costs'),
    createVideo(trails, 'mountains', 128, 'Reading mountain weather from the clouds'),
];

export const SHORTS = [
    createVideo(cities, 'city', 132, 'Good streets in 40 seconds'),
    createVideo(trails, 'mountains', 135, 'The last ten steps to the summit'),
    createVideo(pottery, 'pottery', 139, 'Opening the kiln'),
    createVideo(rankings, 'desert', 143, 'This place should not exist'),
];

export const AD = {
    headline: 'Island weekends from 89',
    advertiser: 'Fernway Travel',
    pictureUrl: getPictureUrl('coast', 51),
    url: 'https://example.com/island-weekends',
};

export const POST = { channel: trails, text: 'The next route is up to you: the coast path, or back to the mountains?' };

export const COMMENTS = [
    { avatarUrl: getPictureUrl('portrait', 12), text: 'No music and no rush. More like this, please.' },
    { avatarUrl: getPictureUrl('portrait', 14), text: 'The part at six minutes finally made it click for me.' },
];

export type Ad = typeof AD;

export type Post = typeof POST;

export function findChannel(pathname: string): Channel | undefined {
    return CHANNELS.find(({ handle }) => pathname.startsWith(`/${handle}`));
}
