import { Buffer } from 'node:buffer';
import Presentation from 'pptxgenjs';

// Every reader has Arial or a twin of the same widths, and picks a font of its own for Chinese.
const FONT = 'Arial';
const POINTS_AN_INCH = 72;

function place(box) {
  const [x, y, w, h] = box.map((points) => points / POINTS_AN_INCH);
  return { x, y, w, h };
}

const getTextOptions = ({ box, color, size, bold, anchor, leading, gap, indent }) => ({
  ...place(box),
  color,
  bold,
  fontSize: size,
  align: 'left',
  valign: anchor,
  margin: 0,
  // Prevents overflow in a viewer that substitutes a wider font for FONT.
  fit: 'shrink',
  lineSpacing: leading,
  paraSpaceAfter: gap,
  bullet: indent > 0 && { indent },
});

/** The language tells PowerPoint which country's forms of Chinese characters to show. */
const paragraphsOf = (block) =>
  block.paragraphs.map((text) => ({
    text,
    options: { ...getTextOptions(block), breakLine: true, lang: /\p{Script=Han}/u.test(text) ? 'zh-CN' : 'en-US' },
  }));

const placeholdersOf = ({ texts }) => ['title', 'body'].filter((name) => texts[name]);

/** The template goes into a layout with placeholders, so that titles are real titles and new slides match. */
const masterOf = (layout, title) => ({
  title,
  background: { color: layout.ground },
  objects: [
    ...layout.shapes.map(({ kind, box, fill }) => ({
      text: { text: '', options: { ...place(box), shape: kind, fill: { color: fill } } },
    })),
    ...placeholdersOf(layout).map((name) => ({
      placeholder: { text: '', options: { ...getTextOptions(layout.texts[name]), name, type: name } },
    })),
  ],
});

function addPicture(slide, { box, width, height }, bytes, altText) {
  const { x, y, ...frame } = place(box);
  slide.addImage({
    data: `image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
    altText,
    x,
    y,
    w: frame.w,
    h: (frame.w * height) / width,
    sizing: { type: 'cover', ...frame },
  });
}

async function fillSlide(slide, layout, readPicture) {
  const { texts, picture } = layout;
  for (const name of placeholdersOf(layout)) slide.addText(paragraphsOf(texts[name]), { placeholder: name });
  if (picture) addPicture(slide, picture, await readPicture(picture), texts.title?.paragraphs[0]);
  if (texts.number) slide.slideNumber = getTextOptions(texts.number);
  if (texts.credit) {
    slide.addText(paragraphsOf(texts.credit), getTextOptions(texts.credit));
    slide.addNotes(`Picture: ${texts.credit.link}`);
  }
}

export async function write(layouts, { title, readPicture }) {
  const presentation = Object.assign(new Presentation(), {
    title,
    subject: '',
    author: '',
    company: '',
    layout: 'LAYOUT_WIDE',
    theme: { headFontFace: FONT, bodyFontFace: FONT },
  });
  const masters = new Set();
  for (const layout of layouts) {
    const masterName = [layout.form, ...placeholdersOf(layout)].join(', ');
    if (!masters.has(masterName)) presentation.defineSlideMaster(masterOf(layout, masterName));
    masters.add(masterName);
    await fillSlide(presentation.addSlide({ masterName }), layout, readPicture);
  }
  return { bytes: await presentation.write({ outputType: 'uint8array' }) };
}
