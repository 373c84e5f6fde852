// The one description of each template, from which the preview, the PPT and the PDF are all drawn.
// Measures are points on a slide of 960 by 540, and a box is [x, y, width, height].
//
// A template has two faces, `cover` and `content`, each with:
//   colors            of the slide (`ground`), its title (`ink`), its other text (`soft`) and the title's rule (`accent`)
//   pictured, plain   its form with and without a picture: the text's `column` as [x, width], the `shapes`
//                     behind everything, and the picture's `frame`

export const SLIDE = { width: 960, height: 540 };

const rect = (fill, ...box) => ({ kind: 'rect', fill, box });
const disc = (fill, x, y, radius) => ({ kind: 'ellipse', fill, box: [x - radius, y - radius, radius * 2, radius * 2] });

const [NAVY, STEEL, GOLD] = ['#0F2747', '#1F416E', '#E3B04B'];
const SPINE = [rect(NAVY, 0, 0, 18, 540), rect(GOLD, 0, 0, 18, 160)];

const [NIGHT, DUSK, HAZE, LIME] = ['#0E0E14', '#181824', '#26263A', '#C6F432'];
const beam = (x, y, radius) => [
  disc(DUSK, x, y, radius),
  disc(HAZE, x, y, radius * 0.66),
  disc(LIME, x, y, radius / 3),
];

const [PAPER, SOOT, BRICK] = ['#F7F2E8', '#26211C', '#B23A26'];
const RULES = [rect(SOOT, 64, 30, 832, 3), rect(SOOT, 64, 494, 832, 1)];

const [PINE, FERN, SAGE, SUN] = ['#14463A', '#2F7D5B', '#D5E8D0', '#F6C85F'];
const LAWN = rect(FERN, 0, 530, 960, 10);

const [PLUM, CORAL, LEMON, AQUA] = ['#4C1D95', '#FF6B6B', '#FFD23F', '#3DD6C4'];
const SPRINKLES = [disc(CORAL, 28, 30, 10), disc(AQUA, 58, 18, 5), disc(LEMON, 20, 66, 6), disc(AQUA, 934, 514, 9)];

export const SLIDE_TEMPLATES = {
  boardroom: {
    suits: ['report', 'pitch'],
    cover: {
      colors: { ground: NAVY, ink: '#FFFFFF', soft: '#C9D6E8', accent: GOLD },
      pictured: { column: [64, 448], frame: [560, 0, 400, 540], shapes: [rect(GOLD, 554, 0, 8, 540)] },
      plain: {
        column: [64, 600],
        shapes: [rect(STEEL, 704, 360, 56, 180), rect(STEEL, 776, 250, 56, 290), rect(GOLD, 848, 120, 56, 420)],
      },
    },
    content: {
      colors: { ground: '#FFFFFF', ink: NAVY, soft: '#3A4A60', accent: GOLD },
      pictured: { column: [72, 500], frame: [612, 56, 300, 428], shapes: SPINE },
      plain: { column: [72, 824], shapes: SPINE },
    },
  },

  spotlight: {
    suits: ['launch', 'pitch', 'conference'],
    cover: {
      colors: { ground: NIGHT, ink: '#FFFFFF', soft: '#C4C4D4', accent: LIME },
      pictured: { column: [64, 440], frame: [540, 0, 420, 540], shapes: [] },
      plain: { column: [64, 520], shapes: beam(770, 270, 165) },
    },
    content: {
      colors: { ground: NIGHT, ink: '#FFFFFF', soft: '#D4D4E0', accent: LIME },
      pictured: { column: [412, 500], frame: [0, 0, 360, 540], shapes: [] },
      plain: { column: [64, 740], shapes: beam(876, 456, 60) },
    },
  },

  journal: {
    suits: ['conference', 'lesson', 'report'],
    cover: {
      colors: { ground: PAPER, ink: SOOT, soft: '#5A5047', accent: BRICK },
      pictured: { column: [64, 440], frame: [540, 57, 356, 413], shapes: RULES },
      plain: { column: [64, 620], shapes: [...RULES, rect(BRICK, 736, 57, 160, 413), disc(PAPER, 816, 137, 44)] },
    },
    content: {
      colors: { ground: PAPER, ink: BRICK, soft: SOOT, accent: SOOT },
      pictured: { column: [64, 500], frame: [600, 57, 296, 413], shapes: RULES },
      plain: { column: [64, 832], shapes: RULES },
    },
  },

  meadow: {
    suits: ['lesson', 'celebration'],
    cover: {
      colors: { ground: PINE, ink: '#FFFFFF', soft: SAGE, accent: SUN },
      pictured: {
        column: [480, 432],
        frame: [64, 80, 360, 380],
        shapes: [disc(FERN, 104, 420, 84), disc(SUN, 404, 84, 48)],
      },
      plain: {
        column: [64, 560],
        shapes: [disc(SUN, 850, 170, 64), disc(FERN, 790, 320, 136), disc(SAGE, 690, 430, 36)],
      },
    },
    content: {
      colors: { ground: '#F4F9F1', ink: PINE, soft: '#2C4A40', accent: FERN },
      pictured: {
        column: [64, 490],
        frame: [604, 84, 300, 372],
        shapes: [LAWN, disc(SAGE, 868, 100, 76), disc(SUN, 608, 452, 34)],
      },
      plain: { column: [64, 730], shapes: [LAWN, disc(SAGE, 876, 92, 62), disc(SUN, 904, 158, 22)] },
    },
  },

  confetti: {
    suits: ['celebration', 'launch'],
    cover: {
      colors: { ground: PLUM, ink: '#FFFFFF', soft: '#E9DDFF', accent: LEMON },
      pictured: {
        column: [64, 440],
        frame: [540, 72, 350, 380],
        shapes: [...SPRINKLES, rect(CORAL, 556, 88, 350, 380), disc(LEMON, 886, 72, 36)],
      },
      plain: {
        column: [64, 580],
        shapes: [
          ...SPRINKLES,
          disc(CORAL, 812, 160, 96),
          disc(LEMON, 744, 340, 58),
          disc(AQUA, 866, 410, 38),
          rect(LEMON, 886, 280, 20, 20),
          rect(CORAL, 716, 452, 26, 26),
        ],
      },
    },
    content: {
      colors: { ground: '#FFF9F0', ink: PLUM, soft: '#3B2F52', accent: CORAL },
      pictured: {
        column: [64, 500],
        frame: [600, 64, 296, 396],
        shapes: [...SPRINKLES, rect(LEMON, 614, 78, 296, 396)],
      },
      plain: { column: [64, 750], shapes: [...SPRINKLES, disc(LEMON, 886, 446, 42), disc(CORAL, 914, 370, 16)] },
    },
  },
};
