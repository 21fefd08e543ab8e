import { createArray, getCyclicItem } from './arrays';
import type { Picture, Scene } from './pictures';
import { createRandomGenerator, type RandomGenerator } from './random';

interface Palette {
    zenith: string;
    horizon: string;
    sun: string;
    /** From the farthest layer to the nearest. */
    layers: [string, string, string, string];
}

const PALETTES: Palette[] = [
    { zenith: '#5b6fb5', horizon: '#ffc9a3', sun: '#fff3d6', layers: ['#c795ae', '#8d6c9e', '#554a80', '#2a2a52'] },
    { zenith: '#4aa8d8', horizon: '#e6f6ee', sun: '#fffbe0', layers: ['#9ccfc9', '#58a6a0', '#2b7473', '#15444b'] },
    { zenith: '#ee8562', horizon: '#ffe3a8', sun: '#fffaf0', layers: ['#f0ac72', '#d97b54', '#a44c40', '#5c2a35'] },
    { zenith: '#131c42', horizon: '#6d72b8', sun: '#fdeec2', layers: ['#535ca3', '#394283', '#232b5e', '#111737'] },
    { zenith: '#a3cbc2', horizon: '#faf0cf', sun: '#f2a35e', layers: ['#bccb9c', '#84a878', '#4f7f5f', '#274c40'] },
];
const SKIN_COLORS = ['#d9a273', '#8a5a3c', '#f4c9a5', '#c98d62', '#a8714b', '#f0c09a'];
const HAIR_COLORS = ['#3d2a22', '#241b1f', '#b5652f'];

function repeatShape(count: number, drawShape: (index: number) => string): string {
    return createArray(count, drawShape).join('');
}

function drawSun({ sun }: Palette, x: number, y: number): string {
    return repeatShape(
        3,
        i => `<circle cx="${x}" cy="${y}" r="${7 + i * 5}" fill="${sun}" opacity="${i ? 0.13 : 1}"/>`,
    );
}

function drawHill(color: string, y: number, random: RandomGenerator): string {
    const curve = `C30 ${y + random(-16, 8)} 60 ${y + random(-8, 14)} 100 ${y + random(-7, 4)}`;
    return `<path d="M0 ${y}${curve}V100H0Z" fill="${color}"/>`;
}

function drawMountains(palette: Palette, random: RandomGenerator): string {
    const ridges = palette.layers.map((color, depth) => {
        const phase = random(0, 6);
        const ridge = repeatShape(26, i => {
            const peakHeight = Math.asin(Math.sin(i * (0.62 - depth * 0.11) + phase)) * (6 - depth);
            return `L${i * 4} ${48 + depth * 12 - peakHeight + random(-1.4, 1.4)}`;
        });
        return `<path d="M0 100${ridge}V100Z" fill="${color}"/>`;
    });
    return drawSun(palette, random(35, 68), 32) + ridges.join('');
}

function drawForest(palette: Palette, random: RandomGenerator): string {
    const rows = palette.layers.map((color, depth) => {
        const y = 54 + depth * 13;
        const trees = repeatShape(30 - depth * 7, () => {
            const transform = `translate(${random(0, 100)} ${y + 4}) scale(${random(0.7, 1.1) * (1 + depth * 0.4)})`;
            return `<path transform="${transform}" d="M0-14l2 5h-1l2.2 5h-1.2l3 8h-10l3-8h-1.2l2.2-5h-1z"/>`;
        });
        return `<g fill="${color}">${trees}</g>${drawHill(color, y, random)}`;
    });
    return drawSun(palette, random(35, 68), 33) + rows.join('');
}

function drawCoast(palette: Palette, random: RandomGenerator): string {
    const [far, sea, cliff, hull] = palette.layers;
    const sunX = random(52, 66);
    const reflections = repeatShape(12, i => {
        const width = random(5, 12 + i * 2);
        const x = sunX - width / 2 + random(-3, 3);
        return `<rect x="${x}" y="${58 + i * 3.4}" width="${width}" height=".7" rx=".35" opacity="${0.8 - i * 0.055}"/>`;
    });
    return `${drawSun(palette, sunX, random(36, 48))}
        <path d="M70 56q12-8 30-9v9z" fill="${far}"/><path d="M0 56h100v44H0z" fill="${sea}"/>
        <path d="M0 40q10-1 15 8t16 10H0z" fill="${cliff}"/><g fill="${palette.sun}">${reflections}</g>
        <g transform="translate(${random(34, 42)} 70)">
            <path d="M0-1v-19q8 9 9 19zM-1-1v-15l-7 15z" fill="#fffaf2"/><path d="M-9 0h19l-3 3H-6z" fill="${hull}"/>
        </g>`;
}

function drawDesert(palette: Palette, random: RandomGenerator): string {
    const dunes = palette.layers.map((color, depth) => drawHill(color, 52 + depth * 10, random));
    return `${drawSun(palette, random(50, 68), 36)}${dunes.join('')}
        <path d="M${random(28, 40)} 90v-32m0 17q-6 0-6-5v-5m6 5q6 0 6-5v-3" fill="none"
            stroke="${palette.layers[3]}" stroke-width="3.2" stroke-linecap="round"/>`;
}

function drawCity(palette: Palette, random: RandomGenerator): string {
    const rows = palette.layers.map((color, depth) =>
        repeatShape(11, column => {
            const windows = repeatShape(depth * 8, i =>
                random(0, 1) < 0.4 ? `M${1.5 + (i % 3) * 2.6} ${2 + Math.floor(i / 3) * 3.2}h1.2v1.6h-1.2z` : '',
            );
            return `<g transform="translate(${column * 10.5 - depth * 4} ${36 + depth * 13 + random(-4, 16)})">
                <rect width="9.5" height="70" fill="${color}"/><path d="${windows}" fill="${palette.sun}"/></g>`;
        }),
    );
    return drawSun(palette, random(35, 68), 29) + rows.join('');
}

function drawPottery({ horizon, zenith, layers }: Palette, random: RandomGenerator): string {
    const leaves = repeatShape(7, i => {
        const transform = `translate(50 ${42 - i * 3.4}) scale(${i % 2 ? 1 : -1} 1)`;
        return `<path transform="${transform}" d="M0 0q2-7 9-7q-1 7-9 7z"/>`;
    });
    const vases = [50, 28, 71].map((x, index) => {
        const height = index === 0 ? 30 : random(14, 24);
        const width = random(11, 17);
        const halfOutline = `M-.1 0h6C${width} -6 ${width} ${7 - height} 3 ${4 - height}l1-4H-.1z`;
        return `<g transform="translate(${x} ${75 + index * 2})" fill="${getCyclicItem([layers[2], zenith, layers[3]], index)}">
            <ellipse cx="3" rx="11" ry="1.5" fill="#000" opacity=".14"/>
            <path d="${halfOutline}"/><path d="${halfOutline}" transform="scale(-1 1)"/>
            <path d="${halfOutline}" fill="#000" opacity=".1"/></g>`;
    });
    return `<path d="M0 0h100v100H0z" fill="${horizon}"/><path d="M22 70V38a28 28 0 0 1 56 0v32z" fill="#fff" opacity=".5"/>
        <path d="M0 68h100v32H0z" fill="${layers[0]}"/>
        <g fill="#4f7f5f"><path d="M49.7 21h.6v26h-.6z"/>${leaves}</g>${vases.join('')}`;
}

function drawPortrait({ layers }: Palette, _random: RandomGenerator, seed: number): string {
    const skinColor = getCyclicItem(SKIN_COLORS, seed);
    const hairColor = getCyclicItem(HAIR_COLORS, seed);
    return `<rect x="28" y="19" width="44" height="${seed % 2 ? 62 : 36}" rx="21" fill="${hairColor}"/>
        <ellipse cx="50" cy="102" rx="36" ry="29" fill="${layers[2]}"/>
        <g fill="${skinColor}"><rect x="43" y="58" width="14" height="22" rx="7"/><ellipse cx="50" cy="47" rx="18" ry="21"/></g>
        <path d="M30 45q0-23 20-23t20 23q-8-3-12-11q-10 9-28 11z" fill="${hairColor}"/>`;
}

const SCENE_RENDERERS: Record<Scene, (palette: Palette, random: RandomGenerator, seed: number) => string> = {
    mountains: drawMountains,
    forest: drawForest,
    coast: drawCoast,
    desert: drawDesert,
    city: drawCity,
    pottery: drawPottery,
    portrait: drawPortrait,
};

/** Returns a square SVG with its subject in the centre, so that it survives a 16:9 or 9:16 crop. */
export function drawPicture({ scene, seed }: Picture): string {
    const palette = getCyclicItem(PALETTES, seed);
    return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="0 0 100 100">
        <linearGradient id="sky" x2="0" y2=".6">
            <stop stop-color="${palette.zenith}"/><stop offset="1" stop-color="${palette.horizon}"/>
        </linearGradient>
        <path d="M0 0h100v100H0z" fill="url(#sky)"/>${SCENE_RENDERERS[scene](palette, createRandomGenerator(seed), seed)}
    </svg>`;
}
