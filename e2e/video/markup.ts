// Model-written fragments of m.youtube.com. `id` is each fragment's test id.
import { MEDIA_URL } from '../support/media';
import { buildDocument } from '../support/site';

export const SHORT_ID = 'aB3_dE-6gH9';
export const SHORT_PATH = `/shorts/${SHORT_ID}`;
export const VIDEO_ID = 'zY8_xW-5vU2';
export const WATCH_PATH = `/watch?v=${VIDEO_ID}`;
export const NEXT_VIDEO_ID = 'nextVideo01';
export const NEXT_VIDEO_PATH = `/watch?v=${NEXT_VIDEO_ID}`;
export const AD_CLICK_URL = 'https://www.googleadservices.com/pagead/aclk?sa=L';
export const TRUSTED_TYPES_HEADERS = { 'Content-Security-Policy': "require-trusted-types-for 'script'" };

export const ALL_SWITCHES_OFF = { hideShortVideo: false, hideExplore: false, hideAds: false, hideSuggested: false };

export function buildElement(openingTag: string, id: string, content = id) {
    return `<${openingTag} data-testid="${id}">${content}</${openingTag.split(' ')[0]}>`;
}

export function buildPage(content: string, playerContent = '') {
    return buildDocument(`<style>:not(:defined) { display: block } video { width: 100% }</style>
        <div id="player-container-id">${playerContent}</div>
        <ytm-app><div class="page-container">${content}</div></ytm-app>`);
}

export function buildVideo(id: string, attributes = 'autoplay loop') {
    return `<video data-testid="${id}" src="${MEDIA_URL}" ${attributes}></video>`;
}

export function buildGridCard(id: string, href = WATCH_PATH) {
    const lockup = `<yt-lockup-view-model style="height: 300px"><a href="${href}">Title</a></yt-lockup-view-model>`;
    return buildElement('ytm-rich-item-renderer', id, lockup);
}

export function buildListCard(id: string, href = WATCH_PATH, content = 'Title') {
    const mediaItem = `<ytm-media-item><a href="${href}">${content}</a></ytm-media-item>`;
    return buildElement('ytm-video-with-context-renderer', id, mediaItem);
}

export function buildSection(id: string, content: string) {
    return buildElement('ytm-rich-section-renderer', id, `<div class="rich-section-content">Heading${content}</div>`);
}

export function buildGrid(items: string, tabIdentifier = 'FEwhat_to_watch') {
    return `<ytm-browse><div class="tab-content" tab-identifier="${tabIdentifier}"><ytm-rich-grid-renderer>
        <div class="rich-grid-renderer-contents">${items}</div></ytm-rich-grid-renderer></div></ytm-browse>`;
}

export function buildList(items: string) {
    return `<ytm-section-list-renderer><ytm-item-section-renderer><lazy-list>${items}</lazy-list>
        </ytm-item-section-renderer></ytm-section-list-renderer>`;
}

export const SHORTS_TILE = `<ytm-shorts-lockup-view-model><a href="${SHORT_PATH}">Short</a></ytm-shorts-lockup-view-model>`;
export const SHORTS_SHELF = `<grid-shelf-view-model>${SHORTS_TILE}${SHORTS_TILE}</grid-shelf-view-model>`;
export const CONTINUATION = buildElement('ytm-continuation-item-renderer', 'continuation', '<p class="spinner">…</p>');
