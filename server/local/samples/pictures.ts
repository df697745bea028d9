import sharp from 'sharp';

const floor = (wall: string, ground: string): string =>
  `<rect width="100" height="125" fill="${wall}"/><rect y="96" width="100" height="29" fill="${ground}"/>`;

const jumper = (wall: string, wool: string, trim: string, pattern: string): string => `
  <rect width="100" height="125" fill="${wall}"/>
  <path d="M50 30v-7a4 4 0 1 0-4-4M50 30 27 39h46z" fill="none" stroke="#6b4f32" stroke-width="1.6" stroke-linecap="round"/>
  <path d="M40 33q10 9 20 0l15 6q4 2 5 8l7 42-11 2-6-32v42H30V59l-6 32-11-2 7-42q1-6 5-8z" fill="${wool}"/>
  <path d="M40 33q10 9 20 0M30 100h40M13 89l11 2M76 91l11-2" fill="none" stroke="${trim}" stroke-width="4"/>
  <path d="${pattern}" fill="none" stroke="${trim}" stroke-width="3" stroke-linejoin="round"/>`;

const pot = (colour: string): string =>
  `<ellipse cx="50" cy="109" rx="21" ry="3" opacity=".15"/><path d="M33 82h34l-5 27H38z" fill="${colour}"/>
   <rect x="30" y="78" width="40" height="8" rx="2" fill="${colour}"/><path d="M34 86h32v2H34z" opacity=".12"/>`;

const leaf = (angle: number, size: number, colour: string): string =>
  `<g transform="translate(50 80) rotate(${angle}) scale(${size})"><path d="M0 0v-20" stroke="${colour}" stroke-width="1.5"/>
   <path d="M0-16q-17-14 0-38 17 24 0 38" fill="${colour}"/><path d="M0-17v-28" stroke="#d9efc2" stroke-width=".6"/></g>`;

const DRAWINGS = {
  stripedJumper: jumper('#dfeaf2', '#1f3a63', '#f6f2e3', 'M30 56h40M30 66h40M30 76h40M30 86h40'),
  zigzagJumper: jumper(
    '#fbe9d7',
    '#c8502e',
    '#ffd666',
    'M30 62l5-6 5 6 5-6 5 6 5-6 5 6 5-6 5 6M30 74l5-6 5 6 5-6 5 6 5-6 5 6 5-6 5 6',
  ),
  beach: `
    <rect width="100" height="125" fill="#bfe6f5"/><circle cx="74" cy="26" r="11" fill="#ffd666"/>
    <rect y="60" width="100" height="40" fill="#2b9cc4"/><path d="M0 88q25-9 50-1t50-3v41H0z" fill="#f6e3b4"/>
    <path d="M58 68h10M76 74h14M8 72h12" stroke="#fff" stroke-linecap="round"/>
    <g transform="rotate(-12 42 108)"><path d="M42 108V62" stroke="#6b4f32" stroke-width="1.6"/>
    <path d="M16 70a26 21 0 0 1 52 0z" fill="#e4572e"/><path d="M33 70q1-16 9-21 8 5 9 21z" fill="#fff"/></g>
    <path d="M50 104h28l7 9H54z" fill="#8e2f7e"/>`,
  cabin: `
    <rect width="100" height="125" fill="#f8d9c4"/><circle cx="22" cy="28" r="8" fill="#fff6e0"/>
    <path d="M-14 92 26 44l34 48z" fill="#8c9bb8"/><path d="M18 92 64 24l50 68z" fill="#5d6f94"/>
    <path d="M64 24 51 43l8-3 5 7 6-7 8 3z" fill="#fff"/><path d="M0 88q50-10 100 0v37H0z" fill="#4f8a45"/>
    <path d="M26 108 42 78l16 30z" fill="#7a4526"/><path d="M37 108V97h10v11z" fill="#ffd666"/>
    <path d="M68 110l9-32 9 32zM82 104l7-26 7 26zM5 106l8-27 8 27z" fill="#1d4520"/>`,
  cactus: `${floor('#fff4d4', '#e9cf9b')}
    <path d="M50 80V32M50 66H37V48M50 58h13V42" fill="none" stroke="#4f9a4a" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M50 76V33" stroke="#d9efc2" stroke-dasharray="1.5 4"/><circle cx="50" cy="26" r="4" fill="#e2578f"/>${pot('#c8683e')}`,
  leafyPlant: `${floor('#fae9f6', '#dfc3d9')}${leaf(-48, 0.85, '#2b7429')}${leaf(48, 0.85, '#2b7429')}
    ${leaf(-22, 1.05, '#4f9a4a')}${leaf(22, 1.05, '#4f9a4a')}${leaf(0, 1.2, '#1d5a28')}${pot('#fbf6ea')}`,
};

export type Picture = keyof typeof DRAWINGS;

export function drawPicture(picture: Picture): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" viewBox="0 0 100 125">${DRAWINGS[picture]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
