import { html } from 'ghtml';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { DISPLAY_FONT_FILE } from '../../pages/artwork';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Style {
  colour: string;
  /** In pixels. Smaller sizes are tried until the text fits. */
  size: number;
}

const SHRINKING = [1, 0.8, 0.64, 0.52];
const SMALLEST = 0.44;
/** Kept whole, a run this long could be wider than Cairo can draw. */
const ENDLESS_WORD = /[^ ]{24}/u;

function typeset(text: string, { colour, size }: Style, width: number, wrap: 'word' | 'word-char'): Sharp {
  return sharp({
    text: {
      // Pango reads markup, and undoes the same escapes as HTML.
      text: html`<span foreground="${colour}">${text}</span>`,
      font: `Fredoka, Noto Sans, sans-serif Semi-Bold ${Math.round(size)}`,
      fontfile: DISPLAY_FONT_FILE,
      align: 'centre',
      rgba: true,
      width,
      wrap,
    },
  });
}

async function fitted(text: string, style: Style, box: Box): Promise<Sharp> {
  const wrap = ENDLESS_WORD.test(text) ? 'word-char' : 'word';
  for (const scale of SHRINKING) {
    const image = typeset(text, { ...style, size: style.size * scale }, box.width, wrap);
    const { width, height } = await image.metadata();
    if (width <= box.width && height <= box.height) return image;
  }
  return typeset(text, { ...style, size: style.size * SMALLEST }, box.width, 'word-char').resize(
    box.width,
    box.height,
    {
      fit: 'inside',
      withoutEnlargement: true,
    },
  );
}

/** Text in the middle of a box, as large as fits. Letters that Fredoka lacks come from the machine's own fonts. */
export async function lettering(text: string, style: Style, box: Box): Promise<OverlayOptions> {
  const image = await fitted(text, style, box).catch((error: Error) => {
    // A few characters leave no ink in some fonts, and libvips refuses to make an empty picture.
    if (error.message.includes('no text to render')) return fitted('…', style, box);
    throw error;
  });
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return {
    input: data,
    // A resize reports that it premultiplied, although it has undone that by now.
    raw: { ...info, premultiplied: false },
    left: Math.round(box.left + (box.width - info.width) / 2),
    top: Math.round(box.top + (box.height - info.height) / 2),
  };
}
