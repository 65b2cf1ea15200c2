import sharp from 'sharp';

/** Renders the SVG elements `content` as a square PNG. */
export function renderSvg(content, { viewBox, sizePx }) {
  const attributes = `viewBox="${viewBox}" width="${sizePx}" height="${sizePx}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toBuffer();
}
