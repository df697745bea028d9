import sharp from 'sharp';

/** A drawn landscape under a sky of the given colour. */
export function drawPhoto(
  sky = '#8ED1F2',
  format: 'jpeg' | 'png' = 'jpeg',
  width = 1200,
  height = width * 0.75,
): Promise<Buffer> {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 120 90" preserveAspectRatio="xMidYMid slice">
    <rect width="120" height="90" fill="${sky}"/><circle cx="74" cy="28" r="11" fill="#FFF4D4"/>
    <path d="M0 66 42 30l30 34 16-14 32 22v18H0z" fill="#44607A"/><path d="M0 76q40-16 70-2t50-4v20H0z" fill="#4E9430"/>
  </svg>`;
  return sharp(Buffer.from(picture)).toFormat(format).toBuffer();
}
