/** Renders the launcher and splash images from owl.svg: `npx tsx scripts/renderAppIcons.ts`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { illustrationColors } from '@/theme/illustrationColors';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const CANVAS_SIZE = 1024;
/** Keeps the owl inside the central 66 of 108 dp that every Android launcher mask shows. */
const ADAPTIVE_OWL_SIZE = 570;

const { brown100, coral200, cream, teal500, teal600, white } = illustrationColors;
const owlSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'owl.svg'), 'utf8');

function placeOwl(size: number, offsetY = 0): string {
  const margin = (CANVAS_SIZE - size) / 2;
  return owlSvg.replace(
    '<svg',
    `<svg x="${margin}" y="${margin + offsetY}" width="${size}" height="${size}"`,
  );
}

/** Makes the light areas of `markup` transparent and all others opaque white. */
function convertToMonochrome(markup: string): string {
  const transparentColors = [brown100, coral200, cream, white];
  const mask = markup.replace(/#[0-9A-F]{6}/g, (color) =>
    transparentColors.includes(color) ? 'black' : 'white',
  );
  return `<mask id="owl">${mask}</mask><rect width="100%" height="100%" fill="white" mask="url(#owl)"/>`;
}

function renderCanvas(markup: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

async function renderAppIcons(): Promise<void> {
  const background = `<rect width="100%" height="100%" fill="${teal600}"/><circle cx="50%" cy="56%" r="49%" fill="${teal500}"/>`;
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': renderCanvas(background + placeOwl(1140, 130)).removeAlpha(),
    'adaptive-icon.png': renderCanvas(placeOwl(ADAPTIVE_OWL_SIZE)),
    'adaptive-icon-monochrome.png': renderCanvas(convertToMonochrome(placeOwl(ADAPTIVE_OWL_SIZE))),
    'splash-icon.png': renderCanvas(placeOwl(860)),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(path.join(IMAGE_DIRECTORY, fileName));
  }
}

void renderAppIcons();
