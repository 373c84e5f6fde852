import { PNG } from 'pngjs';

const WORD = [
  '#### .##. #...# ###. #... ####',
  '#... #..# ##.## #..# #... #...',
  '#### #### #.#.# ###. #... ###.',
  '...# #..# #...# #... #... #...',
  '#### #..# #...# #... #### ####',
];

/** A PNG with the word SAMPLE on a gradient whose colour differs each time. */
export function samplePicture(width, height) {
  const png = new PNG({ width, height });
  const cell = width / (WORD[0].length + 14);
  const blue = 120 + Math.random() * 120;
  for (let y = 0; y < height; y += 1) {
    const row = WORD[Math.floor((y - height / 2) / cell + WORD.length / 2)];
    for (let x = 0; x < width; x += 1) {
      const inked = row?.[Math.floor(x / cell) - 7] === '#';
      png.data.set(
        inked ? [255, 255, 255, 255] : [(x / width) * 160, (y / height) * 160, blue, 255],
        (y * width + x) * 4,
      );
    }
  }
  return PNG.sync.write(png, { filterType: 1 });
}
