export const common = {
  appName: 'Tabelou',
  inReais: '{{label}} (R$)',
  clearField: 'Clear {{label}}',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  saved: 'Saved',
  continue: 'Continue',
  apply: 'Apply',
  choose: 'Choose',
  any: 'Any',
  search: 'Search',
  clearText: 'Clear text',
  retry: 'Retry',
  loading: 'Loading',
  nothingFound: 'Nothing found',
  typeToSearch: 'Type to search',
  optional: 'Optional',
  datePlaceholder: 'dd/mm/yyyy',
  offline: 'No connection',
  loadFailed: 'Could not load',
  offlineBanner: 'You are offline. Showing saved results.',
  staleBanner: 'Could not refresh. Showing saved results.',
  openSettings: 'Open settings',
  selectAll: 'Select all',
  selectNone: 'Clear selection',
  discardTitle: 'Discard changes?',
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
  pageNotFound: 'This page does not exist',
  goToSearch: 'Search vehicles',
};

export const tabs = {
  search: 'Search',
  favorites: 'Favorites',
  inventory: 'My inventory',
  dashboard: 'Dashboard',
  profile: 'Profile',
};

export const vehicleTypes = { car: 'Car', motorcycle: 'Motorcycle', truck: 'Truck' };

export const fuels = {
  flex: 'Flex',
  gasoline: 'Gasoline',
  ethanol: 'Ethanol',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
  natural_gas: 'Natural gas',
};

export const statuses = {
  draft: 'Draft',
  active: 'Active',
  sold: 'Sold',
  archived: 'Archived',
  removed: 'Removed',
};

export const fields = {
  type: 'Type',
  brand: 'Brand',
  model: 'Model',
  version: 'Version',
  fipeCode: 'FIPE version',
  modelYear: 'Model year',
  km: 'Km',
  colour: 'Colour',
  fuel: 'Fuel',
  plate: 'Plate',
  askingPrice: 'Asking price',
  purchaseCost: 'Purchase cost',
  extraCosts: 'Extra costs',
  acquiredAt: 'Acquisition date',
  description: 'Description',
  cityId: 'City',
  photos: 'Photos',
  salePrice: 'Sale price',
  soldAt: 'Sale date',
  displayName: 'Display name',
  storeName: 'Store name',
  storeWebsite: 'Store website',
  contactPhone: 'Contact phone',
  url: 'Website address',
};

export const fieldErrors = {
  required: 'Required',
  invalid: 'Check this value',
  ambiguous: 'Can be read in two ways; write it in full',
  too_small: 'Too low',
  too_big: 'Too high',
  too_long: 'Too long',
  future_date: 'Cannot be in the future',
  before_acquisition: 'Cannot be before the acquisition',
  not_zero_km: 'Too high for a 0 km vehicle',
  catalogue_mismatch: 'Does not match the FIPE version',
};

export const fieldLimits = {
  too_small: 'Minimum: {{limit}}',
  too_big: 'Maximum: {{limit}}',
  too_long: 'Up to {{limit}} characters',
};

export const errors = {
  network_error: 'Could not connect securely. Check your internet and try again.',
  validation_failed: 'Some values were not accepted. Check them and try again.',
  invalid_image: 'A photo could not be read. Remove it and choose another.',
  invalid_receipt: 'The purchase could not be confirmed. Try Restore purchase.',
  unauthenticated: 'Sign in to continue.',
  plan_required: 'This needs a paid plan.',
  not_found: 'This is no longer available.',
  reference_unavailable: 'Reference value unavailable',
  active_ad_limit_reached: 'You have reached the limit of 300 active ads. Archive one first.',
  photo_limit_reached: 'A vehicle takes up to 20 photos.',
  limit_reached: 'You have reached the limit for this. Remove some items or try later.',
  invalid_status_change: "The vehicle's status does not allow this.",
  conflict: 'This changed in the meantime. Reopen it and try again.',
  payload_too_large: 'The file is too large.',
  unsupported_media_type: 'This kind of file is not accepted.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'Tabelou is unavailable right now. Try again shortly.',
};
