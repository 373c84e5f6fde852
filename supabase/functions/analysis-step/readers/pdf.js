// PDFium, unlike PDF.js, carries the character maps that Chinese, Japanese and Korean PDFs often leave out.
import { init } from '@embedpdf/pdfium';
import { Failure } from '../../_shared/rules/failure.js';

// What is left of a step's CPU allowance goes on loading the file and compiling the library.
const READ_FOR_MS = 400;
const WRONG_PASSWORD = 4;
const UNKNOWN_LOCK = 5;

let loading;

async function load() {
  const engine = await init({});
  engine.PDFiumExt_Init();
  return engine;
}

function withMemory({ pdfium }, size, work) {
  const address = pdfium.wasmExports.malloc(size);
  try {
    return work(address);
  } finally {
    pdfium.wasmExports.free(address);
  }
}

function textOfPage(engine, document, index) {
  const page = engine.FPDF_LoadPage(document, index);
  if (!page) throw new Failure('file_corrupt');
  const letters = engine.FPDFText_LoadPage(page);
  const count = engine.FPDFText_CountChars(letters);
  const text = withMemory(engine, 2 * count + 2, (address) =>
    engine.FPDFText_GetText(letters, 0, count, address) ? engine.pdfium.UTF16ToString(address) : '',
  );
  engine.FPDFText_ClosePage(letters);
  engine.FPDF_ClosePage(page);
  // These stand for the hyphen of a word that was broken across lines.
  return `${text.replace(/[\x02\uFFFE]/g, '')}\n\n`;
}

function readPages(engine, document, first) {
  const pages = engine.FPDF_GetPageCount(document);
  const until = performance.now() + READ_FOR_MS;
  const texts = [];
  for (let page = first; page < pages; page += 1) {
    if (page > first && performance.now() > until) return { texts, nextPage: page, progress: page / pages };
    texts.push(textOfPage(engine, document, page));
  }
  return { texts };
}

/** The `texts` of as many pages from `first` on as one step has time for, and the `nextPage` if any are left. */
export async function readPdf(bytes, first = 0) {
  const engine = await (loading ??= load());
  return withMemory(engine, bytes.length, (address) => {
    engine.pdfium.HEAPU8.set(bytes, address);
    const document = engine.FPDF_LoadMemDocument(address, bytes.length, '');
    if (!document) {
      throw new Failure(
        [WRONG_PASSWORD, UNKNOWN_LOCK].includes(engine.FPDF_GetLastError()) ? 'file_locked' : 'file_corrupt',
      );
    }
    try {
      return readPages(engine, document, first);
    } finally {
      engine.FPDF_CloseDocument(document);
    }
  });
}
