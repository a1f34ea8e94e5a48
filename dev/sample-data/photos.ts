import { groupBy } from '@tabelou/server/core/group-by';
import { getPhotoFileName } from '@tabelou/server/services/photos/photo-files';
import type { PhotoStorage } from '@tabelou/server/services/photos/photo-storage';
import sharp from 'sharp';
import {
  PICTURE_HEIGHT,
  PICTURE_VIEWS,
  PICTURE_WIDTH,
  renderPicture,
  type PictureOptions,
} from './pictures/render-picture';
import { deriveUuid } from './random';
import type { SampleAd } from './vehicles';

const THUMBNAIL_WIDTH = 720;

interface SamplePhoto {
  row: {
    id: string;
    storageKey: string;
    vehicleId: string;
    order: number;
    width: number;
    height: number;
  };
  picture: PictureOptions;
}

/**
 * Storage keys are the same on every run, so a repeated run leaves no orphan file. They differ by
 * `databaseName`, because several databases can share one photo directory.
 */
export function listSamplePhotos(
  { id: vehicleId, spec }: SampleAd,
  databaseName: string,
): SamplePhoto[] {
  return PICTURE_VIEWS.map((view, order) => {
    const id = deriveUuid(`${databaseName}:${vehicleId}:${view}`);
    return {
      row: { id, storageKey: id, vehicleId, order, width: PICTURE_WIDTH, height: PICTURE_HEIGHT },
      picture: { bodyStyle: spec.version.bodyStyle, colour: spec.colour, view },
    };
  });
}

/** Renders each distinct picture once. Every photo gets its own files, so that it can be deleted. */
export async function writePhotoFiles(storage: PhotoStorage, photos: SamplePhoto[]): Promise<void> {
  const groups = [...groupBy(photos, ({ picture }) => JSON.stringify(picture)).values()];
  await Promise.all(
    groups.map(async (group) => {
      const full = await renderPicture((group[0] as SamplePhoto).picture);
      const thumbnail = await sharp(full).resize(THUMBNAIL_WIDTH).jpeg({ quality: 88 }).toBuffer();
      for (const { row } of group) {
        await storage.writeFile(getPhotoFileName(row.storageKey, 'full'), full);
        await storage.writeFile(getPhotoFileName(row.storageKey, 'thumbnail'), thumbnail);
      }
    }),
  );
}
