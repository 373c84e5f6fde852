import { PhotonImage, resize, SamplingFilter } from '@cf-wasm/photon/node';
import { imageMeta } from 'image-meta';
import { Failure } from '../rules/failure.js';

const TYPES = ['jpg', 'png', 'webp'];
const SHORTEST_SIDE = 240;
// Decoding PICTURES_PER_STEP images of MAX_PIXEL_COUNT pixels fits one step's CPU and memory limits.
export const PICTURES_PER_STEP = 2;
const MAX_PIXEL_COUNT = 2_500_000;
const STORED_SIDE = 1024;
const QUALITY = 80;

export const suitsSlide = (width, height) =>
  Math.min(width, height) >= SHORTEST_SIDE && width * height <= MAX_PIXEL_COUNT;

/** A JPEG has no transparency, and what lies under a transparent pixel is often black. */
function onWhite(pixels) {
  for (let at = 0; at < pixels.length; at += 4) {
    const clear = 1 - pixels[at + 3] / 255;
    for (let part = at; clear > 0 && part < at + 3; part += 1) pixels[part] += (255 - pixels[part]) * clear;
  }
  return pixels;
}

/** Photon's images live outside the garbage collector's reach. */
function using(image, work) {
  try {
    return work(image);
  } finally {
    image.free();
  }
}

/** A picture as the small JPEG that both export formats embed without decoding: `{bytes, width, height}`. */
export function slideJpeg(original) {
  try {
    const { type, orientation = 1, ...size } = imageMeta(original);
    // Photon would show a picture that asks to be turned on its side.
    if (!TYPES.includes(type) || orientation > 1 || !suitsSlide(size.width, size.height)) throw new Error('unsuitable');
    const scale = Math.min(1, STORED_SIDE / Math.max(size.width, size.height));
    const [width, height] = [size.width, size.height].map((side) => Math.round(side * scale));

    const pixels = using(PhotonImage.new_from_byteslice(original), (whole) =>
      using(resize(whole, width, height, SamplingFilter.Triangle), (small) => small.get_raw_pixels()),
    );
    const bytes = using(new PhotonImage(onWhite(pixels), width, height), (flat) => flat.get_bytes_jpeg(QUALITY));
    return { bytes, width, height };
  } catch (error) {
    throw new Failure('picture_unusable', error);
  }
}
