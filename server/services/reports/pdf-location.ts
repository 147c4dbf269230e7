import {
  decodePDFRawStream,
  PDFArray,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

const [FILTER, JPEG, TYPE, METADATA] = [
  PDFName.of('Filter'),
  PDFName.of('DCTDecode'),
  PDFName.of('Type'),
  PDFName.of('Metadata'),
];
const START_OF_SCAN = 0xda;
/** The segments of Exif and XMP, and of Photoshop's IPTC. */
const METADATA_SEGMENTS = [0xe1, 0xed];
const PLACE_IN_XMP = /GPS(Latitude|Longitude)|:Location|photoshop:City/;

/** Leaves the picture's own bytes as they are. */
function withoutMetadata(jpeg: Buffer): Buffer {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (at + 4 <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    if (!METADATA_SEGMENTS.includes(jpeg.readUInt8(at + 1))) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return Buffer.concat([...kept, jpeg.subarray(at)]);
}

function decode(context: PDFContext, stream: PDFRawStream, filters: PDFObject[]): Buffer {
  const dict = stream.dict.clone();
  dict.set(FILTER, context.obj(filters));
  return Buffer.from(decodePDFRawStream(PDFRawStream.of(dict, stream.contents)).decode());
}

/** What takes the stream's place, if it has to go. */
function cleaned(context: PDFContext, stream: PDFRawStream): PDFRawStream | undefined {
  const filter = stream.dict.lookup(FILTER);
  const filters = filter instanceof PDFArray ? filter.asArray() : filter ? [filter] : [];
  if (stream.dict.get(TYPE) === METADATA) {
    const hasPlace = PLACE_IN_XMP.test(decode(context, stream, filters).toString());
    return hasPlace ? context.stream('', { Type: 'Metadata', Subtype: 'XML' }) : undefined;
  }
  if (filters.at(-1) !== JPEG) return undefined;
  const jpeg = decode(context, stream, filters.slice(0, -1));
  const bare = withoutMetadata(jpeg);
  if (bare.length === jpeg.length) return undefined;
  stream.dict.set(FILTER, JPEG);
  return PDFRawStream.of(stream.dict, bare);
}

/** A scan carries its photos whole, with where they were taken. A PDF that has nothing to lose keeps every byte. */
export async function withoutLocation(pdf: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  if (document.getPageCount() === 0) throw new Error('The PDF has no pages');
  const { context } = document;
  let isChanged = false;
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    const replacement = object instanceof PDFRawStream ? cleaned(context, object) : undefined;
    if (!replacement) continue;
    context.assign(ref, replacement);
    isChanged = true;
  }
  return isChanged ? document.save({ updateFieldAppearances: false }) : pdf;
}
