import { addFile, addLink, analyse, originalOf, passagesOf } from '../support/files.js';
import {
  CHINESE,
  docxOf,
  lockedOfficeFile,
  paragraph,
  pdfOf,
  pictures,
  recordingOf,
  savedFile,
  silence,
  tone,
} from '../support/sampleFiles.js';
import { newMember } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

describe('documents', () => {
  test.each([
    ['report.pdf', () => pdfOf(['First page.', '', 'Last page.']), 'First page.\n\nLast page.\n\n'],
    ['read-only.pdf', savedFile, 'Not to be edited.\n\n'],
    ['发票.pdf', () => pdfOf(['一人一票，合计十二元。'], CHINESE), '一人一票，合计十二元。\n\n'],
    ['report.docx', () => docxOf(paragraph('渡轮 &amp; ferry')), '渡轮 & ferry'],
    ['really-a-docx.doc', () => docxOf(paragraph('Renamed')), 'Renamed'],
    [
      'report.doc',
      savedFile,
      'Harbour ferry\nJourneys rose by 12% – “a record”. 渡轮的乘客增加了。\nYear\tJourneys\t\n2026\t1.4 million',
    ],
  ])('%s is read', async (name, make, original) => {
    const file = await addFile(ann, make(name), name);
    expect(file).toMatchObject({ status: 'ready', error: null });
    expect(await originalOf(ann, file)).toBe(original);
    expect(file.char_count).toBe(original.length);
  });

  test.each([
    ['scanned.pdf', 'file_scanned', () => pdfOf(['', ''])],
    ['locked.pdf', 'file_locked', savedFile],
    ['locked.docx', 'file_locked', lockedOfficeFile],
    ['locked.doc', 'file_locked', savedFile],
    ['broken.pdf', 'file_corrupt', () => '%PDF-1.7 and no more'],
    ['cut-short.docx', 'file_corrupt', () => docxOf(paragraph('Text')).subarray(0, 60)],
    ['cut-short.doc', 'file_corrupt', () => savedFile('report.doc').subarray(0, 1500)],
    ['blank.docx', 'file_empty', () => docxOf(paragraph(' '))],
    ['blank.txt', 'file_empty', () => ' \n '],
    ['long.txt', 'document_too_long', () => 'a'.repeat(1_000_001)],
    ['long.docx', 'document_too_long', () => docxOf(paragraph('a'.repeat(1_000_001)))],
  ])('%s fails as %s, and the model is not asked', async (name, error, make) => {
    expect(await addFile(ann, make(name), name)).toMatchObject({ status: 'failed', error });
    expect(await modelRequests()).toEqual([]);
  });
});

describe('links', () => {
  test('a page gives its article, and its title becomes the name', async () => {
    await standIn.script('pages', { title: 'Ferry news', html: '<p>Journeys rose.</p><script>track()</script>' });
    const file = await addLink(ann, standIn.page('news'));
    expect(file).toMatchObject({ status: 'ready', name: 'Ferry news' });
    expect(await originalOf(ann, file)).toBe('Journeys rose.');
  });

  test('a PDF is known by its content, whatever its type and address say', async () => {
    const base64 = pdfOf(['From the web.']).toString('base64');
    await standIn.script('pages', { raw: { base64, headers: { 'content-type': 'text/html' } } });
    const file = await addLink(ann, standIn.page('download?id=7'));
    expect(file).toMatchObject({ status: 'ready', format: 'pdf' });
    expect(await originalOf(ann, file)).toBe('From the web.\n\n');
  });

  test.each([
    ['link_dead', { raw: { status: 404, body: 'Gone' } }],
    ['no_text', { title: '', html: '<img src="a.png">' }],
    ['page_too_large', { html: 'word '.repeat(500_000) }],
  ])('a link fails as %s, and Retry fetches it again', async (error, reply) => {
    await standIn.script('pages', reply);
    const file = await addLink(ann, standIn.page('flaky'));
    expect(file).toMatchObject({ status: 'failed', error });
    expect(await analyse(ann, file)).toMatchObject({ status: 'ready' });
  });
});

describe('recordings', () => {
  const subtitlesOf = async (file) => (await passagesOf(ann, file)).flatMap(({ subtitles }) => subtitles);

  test.each([
    ['mp3', tone(400)],
    ['wav', tone(400, 16000)],
    ['m4a', silence(400)],
    ['mp4', `${silence(400)} ${pictures(400)} -preset ultrafast`],
    ['mov', `${tone(400)} ${pictures(4)} -c:a pcm_s16be`],
  ])('a .%s is transcribed in pieces, with subtitles from its start to its end', async (format, words) => {
    const file = await addFile(ann, await recordingOf(format, words), `talk.${format}`);
    expect(file).toMatchObject({ status: 'ready', error: null, duration_sec: 400 });
    expect(await standIn.requests('speech')).toHaveLength(3);

    const subtitles = await subtitlesOf(file);
    const gaps = subtitles.map(({ startMs }, index) => Math.abs(startMs - (subtitles[index - 1]?.endMs ?? 0)));
    expect(Math.max(...gaps, Math.abs(subtitles.at(-1).endMs - 400_000))).toBeLessThan(300);
    expect((await modelRequests()).at(-1).messages[1].content).toMatch(/\[0:00\] Sample.*\[6:\d\d\] Sample/s);
  });

  test('the sentence that a cut may have gone through is heard again in the next piece', async () => {
    const said = (start, end, text) => ({ start, end, text });
    await standIn.script(
      'speech',
      { segments: [said(1, 4, ' Welcome.'), said(178, 180, ' The bud')] },
      { segments: [said(0, 3, ' The budget is approved.'), said(5, 999, ' Thanks.')] },
    );
    const subtitles = await subtitlesOf(await addFile(ann, await recordingOf('mp3', tone(200)), 'talk.mp3'));
    expect(
      subtitles.map(({ startMs, endMs, text }) => [Math.round(startMs / 1000), Math.round(endMs / 1000), text]),
    ).toEqual([
      [1, 4, 'Welcome.'],
      [178, 181, 'The budget is approved.'],
      [183, 200, 'Thanks.'],
    ]);
  });

  test.each([
    ['silent.mp4', 'no_sound', () => recordingOf('mp4', pictures(2))],
    ['long.mp3', 'recording_too_long', async () => Buffer.concat(Array(181).fill(await recordingOf('mp3', tone(60))))],
    ['long.wav', 'recording_too_long', () => recordingOf('wav', tone(10_802, 100))],
    ['lossless.m4a', 'sound_unsupported', () => recordingOf('m4a', `${tone(1)} -c:a alac`)],
    ['text.mp3', 'file_corrupt', () => 'Not a recording at all. '.repeat(50)],
    ['cut-short.mp4', 'file_corrupt', async () => (await recordingOf('mp4', tone(5))).subarray(0, 2000)],
  ])('%s fails as %s, before anything is transcribed', async (name, error, make) => {
    expect(await addFile(ann, await make(), name)).toMatchObject({ status: 'failed', error });
    expect(await standIn.requests('speech')).toEqual([]);
  });

  test.each([
    ['no_speech', { task: 'transcribe', language: 'english', duration: 3, text: '', segments: [] }],
    ['sound_undecoded', { error: 'failed to read audio data' }],
    ['bad_reply', { segments: 'none' }],
  ])('a reply of the speech server ends in %s', async (error, json) => {
    await standIn.script('speech', { raw: { json }, always: true });
    expect(await addFile(ann, await recordingOf('m4a', tone(3)), 'memo.m4a')).toMatchObject({
      status: 'failed',
      error,
    });
  });

  test('after the speech server was down, Retry goes on from the piece that failed', async () => {
    await standIn.script('speech', {}, DOWN, DOWN, DOWN);
    const file = await addFile(ann, await recordingOf('mp3', tone(300)), 'talk.mp3');
    expect(file).toMatchObject({ status: 'failed', error: 'unavailable', stage: 'transcribing' });
    await standIn.reset();
    expect(await analyse(ann, file)).toMatchObject({ status: 'ready', error: null });
    expect(await standIn.requests('speech')).toHaveLength(1);
    expect(await subtitlesOf(file)).toHaveLength(50);
  });
});
