// Expo has no option for another entry file, so the browser preview is a small project of its own.
export default {
  name: 'Quadlight preview',
  slug: 'quadlight-preview',
  platforms: ['web'],
  web: { favicon: '../assets/logo.png' },
};
