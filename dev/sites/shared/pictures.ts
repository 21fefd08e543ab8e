const SCENES = ['mountains', 'forest', 'coast', 'desert', 'city', 'pottery', 'portrait'] as const;

export type Scene = (typeof SCENES)[number];

export interface Picture {
    scene: Scene;
    /** Selects the palette and the layout. */
    seed: number;
}

export function getPictureUrl(scene: Scene, seed: number): string {
    return `/pictures/${scene}-${seed}.svg`;
}

export function parsePictureUrl(pathname: string): Picture | undefined {
    const [, sceneName, seed] = /^\/pictures\/([a-z]+)-(\d+)\.svg$/.exec(pathname) ?? [];
    const scene = SCENES.find(candidate => candidate === sceneName);
    return scene && { scene, seed: Number(seed) };
}
