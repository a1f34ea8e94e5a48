export const signIn = {
  title: 'Sign in',
  headline: 'Buy and sell knowing the FIPE value',
  google: 'Continue with Google',
  benefits: {
    favorites: 'Save the ads you like',
    selling: 'List up to 3 vehicles for free',
    pricing: 'Price yours against the FIPE table',
  },
  failed: 'Could not sign in. Check your connection and try again.',
};

export const profile = {
  onboardingTitle: 'Welcome',
  onboardingSubtitle: 'Tell us a little about you',
  role: 'I want to',
  roles: { buyer: 'Buy', seller: 'Sell' },
  phoneHint: 'Shown on your ads, for WhatsApp and calls.',
  phonePlaceholder: '(11) 91234-5678',
  guestTitle: 'Sign in to save ads and sell',
  edit: 'Edit profile',
  becomeSeller: 'Start selling',
  becomeSellerHint: 'List up to 3 vehicles for free',
  signOut: 'Sign out',
  signOutMessage: 'Your data is removed from this device.',
  signOutUnsent: 'Some drafts have not been sent yet. Signing out deletes them from this device.',
  deleteData: 'Delete my data',
  deleteWord: 'DELETE',
  deletePrompt: 'Type {{word}} to confirm',
  deleteMessage:
    'This deletes your account, vehicles, photos, favorites and alerts right away. It cannot be undone, and it does not cancel a store subscription.',
  deleted: 'Your data was deleted',
};

export const plans = {
  title: 'Plans',
  current: 'Your plan',
  names: { free: 'Free plan', monthly: 'Monthly plan', annual: 'Annual plan' },
  adLimit: 'Up to {{limit}} active ads',
  validUntil: 'Valid until {{date}}',
  limitPrompt:
    'The free plan has up to 3 active ads and no dealer tools. Choose a plan to go further.',
  included: 'Both paid plans include',
  features: {
    bulk: 'Bulk entry and import from your website',
    reports: 'Dashboard, profit reports and PDF',
    alerts: 'Idle stock and opportunity alerts',
  },
  periods: { monthly: 'Billed every month', annual: 'Billed once a year' },
  buy: { monthly: 'Buy monthly plan', annual: 'Buy annual plan' },
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  activated: 'Your plan is active',
  nothingToRestore: 'There is no purchase to restore',
  failed: 'The purchase was not completed. Try again.',
  askSupport: 'Ask for a plan',
  supportHint: 'Our team activates plans. Your account id is {{id}}.',
};
