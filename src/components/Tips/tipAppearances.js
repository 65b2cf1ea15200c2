export const CATEGORY_ICONS = {
  suspicious: 'eye',
  theft: 'bag-personal-off',
  harassment: 'account-alert',
  hazard: 'alert',
  other: 'dots-horizontal-circle',
};

export const STATUS_APPEARANCES = {
  received: { icon: 'inbox-arrow-down', tone: 'info' },
  reviewing: { icon: 'account-search', tone: 'success' },
  closed: { icon: 'check', tone: 'neutral' },
};
