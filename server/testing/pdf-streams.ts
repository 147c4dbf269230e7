import { inflateSync } from 'node:zlib';

/** A PDF's drawing commands, fonts and glyph maps, unpacked. */
export function pdfStreams(pdf: Buffer) {
  return [...pdf.toString('latin1').matchAll(/\bstream\n([^]*?)\nendstream/g)].map(([, data]) =>
    inflateSync(Buffer.from(data!, 'latin1')).toString('latin1'),
  );
}
