import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { VehiclePhoto } from '@/components/ads/VehiclePhoto';
import { setAppServices } from '@/services/app-services';
import { createDeviceServices } from '../create-device-services';
import { playSuccessFeedback } from '../haptics';
import { openDialer, openExternalLink, openWhatsApp } from '../links';
import { requestLocation } from '../location';
import { NativeCityMap } from '../NativeCityMap';
import { pickPhotos } from '../photo-picker';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

const services = createDeviceServices();
setAppServices(services);

function createTemporaryFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri };
}

it('has no billing or push vendor', () => {
  expect(services).toMatchObject({ billing: null, push: null });
});

it('keeps the token in the secure store of this device only', async () => {
  await services.secureStorage.setItem('key', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('stores picked photos as resized JPEG files and counts the unreadable ones', async () => {
  const saveAsync = jest.fn(async () => createTemporaryFile('converted.jpg', 'jpeg'));
  const manipulation = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn() };
  manipulation.renderAsync
    .mockResolvedValueOnce({ saveAsync, release: jest.fn() })
    .mockRejectedValueOnce(new Error('Corrupt image'));
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { ...createTemporaryFile('a.heic', 'heic'), width: 3000, height: 4000 },
      { uri: 'b.png', width: 10, height: 10 },
    ],
  });

  const { photoIds, unreadableCount } = await pickPhotos('gallery', 20);
  expect([photoIds.length, unreadableCount]).toEqual([1, 1]);
  expect(new File(Paths.cache, 'a.heic').exists).toBe(false);
  expect(manipulation.resize.mock.calls).toEqual([[{ height: 1920 }]]);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));

  await services.photoFiles.removeAllExcept(photoIds);
  const part = await services.photoFiles.getUploadPart(photoIds[0]);
  expect(part).toMatchObject({
    type: 'image/jpeg',
    uri: expect.stringContaining(Paths.document.uri),
  });
  expect(await new File(part.uri).text()).toBe('jpeg');
  await services.photoFiles.removeAllExcept([]);
  expect(new File(part.uri).exists).toBe(false);
});

it('does not open a camera whose permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhotos('camera', 20)).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('rounds the location, and reads none without permission', async () => {
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'granted' });
  Location.reverseGeocodeAsync.mockResolvedValue([{ city: null, subregion: 'São Paulo' }]);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -23.55052, longitude: -46.63331 },
  });
  expect(await requestLocation()).toBe('denied');
  expect(await requestLocation()).toEqual({ lat: -23.55, lng: -46.63, name: 'São Paulo' });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

it('opens the share sheet with the printed PDF, and removes it with the caches', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => createTemporaryFile('print.pdf', html));
  await services.sharing.sharePdf('<p>Total</p>', 'report.pdf');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), options.mimeType]).toEqual([
    'report.pdf',
    '<p>Total</p>',
    'application/pdf',
  ]);

  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await services.clearCaches();
  expect(new File(uri).exists).toBe(false);
  expect(clearDiskCache).toHaveBeenCalled();
});

it('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await services.sharing.shareText('Argo');
  expect(share).toHaveBeenCalledWith({ message: 'Argo' });
});

it('opens the dialer, WhatsApp and HTTPS links only', async () => {
  await openDialer('+5511900000001');
  await openWhatsApp('+5511900000001', 'Olá & #1');
  await expect(openExternalLink('http://loja.test')).rejects.toThrow('not HTTPS');
  expect(Linking.openURL.mock.calls).toEqual([
    ['tel:+5511900000001'],
    ['https://wa.me/5511900000001?text=Ol%C3%A1%20%26%20%231'],
  ]);
});

it.each([
  ['https://loja.test/a.jpg', 1],
  ['http://loja.test/a.jpg', 0],
])('draws %s with %i images', (url, imageCount) => {
  render(<VehiclePhoto url={url} className="" />);
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(imageCount);
});

it('pins the city, and draws no map on Android without a Maps key', () => {
  expect(services.CityMap).toBe(Platform.OS === 'ios' ? NativeCityMap : null);
  render(<NativeCityMap lat={-25.4} lng={-49.3} label="Curitiba/PR" />);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: -25.4,
    longitude: -49.3,
  });
});

it('plays haptic feedback', () => {
  playSuccessFeedback();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
