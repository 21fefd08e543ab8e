import { readdirSync, readFileSync } from 'node:fs';
import { findService } from '../../src/filters/links/serviceUrls';
import { SERVICE_ORIGINS } from '../../src/filters/origins';

const MAIN_DIRECTORY = 'android/app/src/main';
const LINKS_DIRECTORY = `${MAIN_DIRECTORY}/java/com/plainfeed/links`;

/** Returns the first group of each match, sorted. Throws without a match, so that no test compares empty lists. */
function findValues(text, pattern) {
    const values = [...text.matchAll(pattern)].map(match => match[1]).sort();
    if (values.length === 0) {
        throw new Error(`text has no match for ${pattern}`);
    }
    return values;
}

describe('the WebView patch', () => {
    const fileName = readdirSync('patches').find(name => name.startsWith('react-native-webview+'));
    const patch = readFileSync(`patches/${fileName}`, 'utf8');

    test('names exactly the origins of SERVICE_ORIGINS', () => {
        const addedCode = findValues(patch, /^\+(.*)$/gm).join('\n');

        expect(findValues(addedCode, /"(https?:[^"]+)"/g)).toEqual(Object.values(SERVICE_ORIGINS).sort());
    });

    test('sets VIDEO_ORIGIN to the origin of the video service', () => {
        expect(findValues(patch, /VIDEO_ORIGIN = "([^"]+)"/g)).toEqual([SERVICE_ORIGINS.video]);
    });
});

describe('link hosts', () => {
    const manifest = readFileSync(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'utf8');
    const linksModule = readFileSync(`${LINKS_DIRECTORY}/LinksModule.kt`, 'utf8');

    function findModuleHosts(constantName) {
        const [hostList] = findValues(linksModule, new RegExp(`val ${constantName}.*setOf\\(([^)]+)\\)`, 'g'));
        return findValues(hostList, /"([^"]+)"/g);
    }

    test('LinksModule lists the hosts of the manifest', () => {
        const moduleHosts = [...findModuleHosts('PHOTO_HOSTS'), ...findModuleHosts('VIDEO_HOSTS')];

        expect(moduleHosts.sort()).toEqual(findValues(manifest, /android:host="([^"]+)"/g));
    });

    test.each([
        ['PHOTO_HOSTS', 'photo'],
        ['VIDEO_HOSTS', 'video'],
    ])('each host of %s belongs to the %s service', (constantName, expectedService) => {
        const urls = findModuleHosts(constantName).map(host => new URL(`https://${host}/`));

        expect(new Set(urls.map(url => findService(url, SERVICE_ORIGINS)))).toEqual(new Set([expectedService]));
    });
});

test('the launcher shortcuts send the actions that parseIncomingIntent accepts', () => {
    const actionPattern = /"(com\.plainfeed\.action\.\w+)"/g;
    const shortcuts = readFileSync(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`, 'utf8');
    const parser = readFileSync(`${LINKS_DIRECTORY}/IncomingIntent.kt`, 'utf8');

    expect(findValues(shortcuts, actionPattern)).toEqual(findValues(parser, actionPattern));
});
