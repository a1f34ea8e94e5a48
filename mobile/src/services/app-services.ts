import type { PaidPlan } from '@tabelou/contract';
import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Identity {
  /** Resolves to a Google ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface Billing {
  getPlans(): Promise<{ id: PaidPlan; price: number }[]>;
  /** Resolves to a receipt, or to null when the user cancels. */
  purchase(planId: PaidPlan): Promise<string | null>;
  /** Resolves to the latest receipt, or to null when there is none. */
  restore(): Promise<string | null>;
  manage(): Promise<void>;
}

export interface Push {
  register(): Promise<string>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (message: string) => void): () => void;
}

/** JPEG files that wait for upload. They survive a restart. */
export interface PhotoFiles {
  store(photoId: string, temporaryUri: string): Promise<void>;
  getUri(photoId: string): Promise<string>;
  getUploadPart(photoId: string): Promise<Blob>;
  removeAllExcept(photoIds: string[]): Promise<void>;
  /** Removes the picker's full-size copy of a photo, which still has its EXIF data. */
  removePickedCopy(uri: string): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface CityMapProps {
  lat: number;
  lng: number;
  label: string;
}

/** What differs between a release, a development build and the browser preview. */
export interface AppServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  identity: Identity;
  /** Null without a billing vendor; Plans then links to support. */
  billing: Billing | null;
  /** Null without a push vendor; alerts then show only in the app. */
  push: Push | null;
  photoFiles: PhotoFiles;
  sharing: Sharing;
  /** Null where no map can be drawn. */
  CityMap: ComponentType<CityMapProps> | null;
  /** Removes cached images and exported reports. */
  clearCaches(): Promise<void>;
  reportError(error: unknown): void;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before createAppRoot.');
  return appServices;
}
