import babelJest from 'babel-jest';

/** babel-preset-expo inlines this variable. Nothing else in its test output depends on the platform. */
const PLATFORM_VARIABLE = 'EXPO_OS';

function createPlatformTransformer(platform) {
  return babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
}

/** babel-jest with one cache for both platforms, so that a file is compiled once instead of twice. */
function createTransformer({ platform }) {
  const transformer = createPlatformTransformer(platform);
  const iosTransformer = createPlatformTransformer('ios');

  return {
    process: transformer.process,
    getCacheKey(source, path, options) {
      if (source.includes(PLATFORM_VARIABLE)) return transformer.getCacheKey(source, path, options);
      return iosTransformer.getCacheKey(source, path, { ...options, configString: '' });
    },
  };
}

export default { createTransformer };
