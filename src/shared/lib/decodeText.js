import { Buffer } from 'buffer';
import { detect } from 'chardet';
import { decode } from 'iconv-lite';

/** The one place where a file's bytes become text. Its libraries are large, so import it on demand. */
export const decodeText = (bytes) => decode(Buffer.from(bytes), detect(bytes));
