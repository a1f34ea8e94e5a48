import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { ApiError } from '../../core/errors';
import type { PhotoVariant } from './photo-files';

/** Admits a 64-megapixel phone camera. */
const MAX_PIXEL_COUNT = 70_000_000;
/** sharp reports AVIF as `heif`. */
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const MAX_EDGE_LENGTHS: Record<PhotoVariant, number> = { full: 1600, thumbnail: 720 };

// Encoding occupies libuv's four threads, which file and DNS operations also need.
const limitEncoding = pLimit(2);

export interface EncodedPhoto {
  files: Record<PhotoVariant, Buffer>;
  width: number;
  height: number;
}

function throwUnreadableImage(): never {
  throw new ApiError('invalid_image', 'photo is not a complete JPEG, PNG, WebP or AVIF image.');
}

function encodeVariant(
  image: Sharp,
  variant: PhotoVariant,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const edgeLength = MAX_EDGE_LENGTHS[variant];
  return image
    .autoOrient()
    .resize(edgeLength, edgeLength, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
}

/** Re-encodes an upload as upright JPEG files without metadata. Only the header is read to refuse one. */
export async function encodePhoto(bytes: Uint8Array): Promise<EncodedPhoto> {
  if (bytes.length === 0) throwUnreadableImage();
  // The default `failOn` also refuses harmless decoder warnings, which some phone cameras cause.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.has(format)) throwUnreadableImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'invalid_image',
      `photo has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT} in all.`,
    );
  }
  return limitEncoding(async () => {
    const { data: full, info } = await encodeVariant(image, 'full').catch(throwUnreadableImage);
    const { data: thumbnail } = await encodeVariant(sharp(full), 'thumbnail');
    return { files: { full, thumbnail }, width: info.width, height: info.height };
  });
}
