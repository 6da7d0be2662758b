export default {
  name: 'Majung',
  slug: 'majung',
  web: { output: 'single', favicon: '../app/assets/icon.png' },
};
