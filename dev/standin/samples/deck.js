const COVER = { title: 'Sample deck', bullets: ['From the development stand-in'], scene: 'a sample cover' };

const slide = (number) => ({
  title: `Sample slide ${number}`,
  bullets: ['No model is connected, so this is a sample', 'Set AI_BASE_URL and AI_MODEL in .env for real outlines'],
  scene: `sample scene ${number}`,
});

export default ({ response_format: { json_schema: asked } }) => ({
  slides: Array.from({ length: asked.schema.properties.slides.minItems }, (_, index) =>
    index ? slide(index + 1) : COVER,
  ),
});
