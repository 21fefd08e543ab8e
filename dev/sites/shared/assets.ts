import path from 'node:path';
import { buildSync } from 'esbuild';
import { drawPicture } from './drawPicture';
import type { SiteResponse } from './http';
import { parsePictureUrl } from './pictures';

const CONTENT_TYPES: Record<string, string> = { '.js': 'text/javascript', '.css': 'text/css', '.ttf': 'font/ttf' };

/** Bundles each entry point to `/assets/<name>.js` and `.css`. The handler also serves the pictures. */
export function createAssetHandler(entryPoints: Record<string, string>): (url: URL) => SiteResponse | undefined {
    const { outputFiles } = buildSync({
        entryPoints,
        bundle: true,
        write: false,
        outdir: 'assets',
        jsx: 'automatic',
        loader: { '.ttf': 'file' },
        define: { 'process.env.NODE_ENV': '"production"' },
        tsconfigRaw: {},
    });
    const bundles = new Map<string, SiteResponse>(
        outputFiles.map(file => [
            `/assets/${path.basename(file.path)}`,
            { contentType: CONTENT_TYPES[path.extname(file.path)] ?? 'text/plain', body: Buffer.from(file.contents) },
        ]),
    );
    return url => {
        const picture = parsePictureUrl(url.pathname);
        return picture ? { contentType: 'image/svg+xml', body: drawPicture(picture) } : bundles.get(url.pathname);
    };
}
