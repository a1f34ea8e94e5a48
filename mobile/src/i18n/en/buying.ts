export const search = {
  tagline: 'Every price against the FIPE table',
  placeholder: 'Brand, model or version',
  types: { all: 'All', car: 'Cars', motorcycle: 'Motorcycles', truck: 'Trucks' },
  sortTitle: 'Sort by',
  sorts: { newest: 'Newest', price_difference: 'Best deal', price: 'Lowest price' },
  belowFipeOnly: 'Below FIPE only',
  empty: 'No vehicles match these filters',
  noAds: 'No ads yet',
  noAdsHint: 'Be the first to list a vehicle, from Profile.',
  clearFilters: 'Clear filters',
};

export const filters = {
  title: 'Filters',
  yearMin: 'Year from',
  yearMax: 'Year to',
  priceMin: 'Price from (R$)',
  priceMax: 'Price to (R$)',
  kmMax: 'Maximum km',
  state: 'State',
  radius: 'Radius around the city',
  show: 'Show results',
  radiusNeedsCity: 'Choose a city to search around it.',
  radiusNeedsLocation: 'Radius is off because location access is denied.',
};

export const location = {
  cityPlaceholder: 'Type the city name',
  use: 'Use my location',
  denied: 'Location access is denied. Choose the city by name.',
  failed: 'Could not find your city. Choose it by name.',
};

export const fipe = {
  below: '{{percent}}% below FIPE',
  above: '{{percent}}% above FIPE',
  equal: 'At FIPE',
  unavailable: 'Reference value unavailable',
  unavailableHint:
    'There is no FIPE value for this exact version and year, and we never compare with a similar one.',
  badgeDescription: '{{badge}}. FIPE value {{value}}, {{month}}',
  value: 'FIPE {{value}}',
  outdatedValue: 'FIPE {{value}} ({{month}})',
  title: 'Price against FIPE',
  referenceValue: 'FIPE value',
  difference: 'Difference',
  gauge: { below: 'below FIPE', above: 'above FIPE', equal: 'at FIPE' },
  comparedWith: 'Compared with',
  code: 'FIPE code',
  month: 'Reference month',
  zeroKm: '0 km',
  history: 'FIPE value history',
  average: "FIPE is a national average. Condition, km, extras and region change a vehicle's price.",
  outdated: 'The latest FIPE value we have for this vehicle is from {{month}}.',
  outlier:
    'A price this far below FIPE can be a down payment, a typing error or a scam. Pay nothing before you see the vehicle and its documents.',
};

export const ad = {
  title: 'Ad',
  gone: 'This ad is no longer available',
  share: 'Share',
  contact: 'Contact',
  whatsApp: 'WhatsApp',
  call: 'Call',
  contactMessage: 'Hello! I saw your {{title}} on Tabelou. Is it still available? {{url}}',
  noPhone: 'The seller has not given a phone number.',
  edit: 'Edit ad',
  photo: 'Photo {{position}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  seller: 'Seller',
  privateSeller: 'Private seller',
  store: 'Store',
  website: 'Visit website',
  publishedAt: 'Listed on {{date}}',
  map: 'Map of {{city}}',
};

export const favorites = {
  add: 'Save to favorites',
  remove: 'Remove from favorites',
  empty: 'Tap the heart on an ad to save it',
  guestHint: 'Sign in to keep your favorites on any device.',
  removedAd: 'Removed ad',
};
