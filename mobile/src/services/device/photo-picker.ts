import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getAppServices } from '../app-services';

export type PhotoSource = 'camera' | 'gallery';

const MAX_EDGE_PIXELS = 1920;

/** Converts to JPEG, because the server reads no HEIC, and shrinks the upload. */
async function storeAsJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    manipulation.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await manipulation.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  manipulation.release();
  image.release();
  const photoId = randomUUID();
  await getAppServices().photoFiles.store(photoId, jpeg.uri);
  return photoId;
}

/** The system's gallery picker needs no permission; the camera does. */
export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<{ photoIds: string[]; unreadableCount: number } | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied';
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }));
  const selectedAssets = assets?.slice(0, maxCount) ?? [];
  const photoIds: string[] = [];
  // One at a time: twenty decoded photos do not fit in a phone's memory.
  for (const asset of selectedAssets) {
    await storeAsJpeg(asset).then(
      (photoId) => photoIds.push(photoId),
      getAppServices().reportError,
    );
    getAppServices().photoFiles.removePickedCopy(asset.uri);
  }
  return { photoIds, unreadableCount: selectedAssets.length - photoIds.length };
}
