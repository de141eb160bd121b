import productionConfig from '../../production/phone/app.json';

const { expo } = productionConfig;
const { 'zh-Hans': chineseLocale } = expo.locales;

const ENGLISH_NAME = 'Cold Chain Dev';
const CHINESE_NAME = '冷链货运开发版';

/** The production config with its own names and identifiers, so that one phone can hold both apps. */
export default {
  ...expo,
  name: ENGLISH_NAME,
  slug: `${expo.slug}-dev`,
  locales: {
    en: { ios: { CFBundleDisplayName: ENGLISH_NAME } },
    'zh-Hans': {
      ios: { ...chineseLocale.ios, CFBundleDisplayName: CHINESE_NAME },
      android: { app_name: CHINESE_NAME },
    },
  },
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
