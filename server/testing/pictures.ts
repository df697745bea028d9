import sharp from 'sharp';

export function picture(width = 64, height = 48, background = '#4a8') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const aJpeg = () => picture().jpeg().toBuffer();
