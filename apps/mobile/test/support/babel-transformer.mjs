import babelJest from 'babel-jest';

/** babel-preset-expo inlines this variable. Nothing else in its test output depends on the platform. */
const PLATFORM_VARIABLE = 'EXPO_OS';

/** babel-jest with one cache for both platforms, so that a file is compiled once instead of twice. */
function createTransformer({ platform }) {
  const transformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  return {
    process: transformer.process,
    getCacheKey(source, path, options) {
      const configString = source.includes(PLATFORM_VARIABLE) ? platform : '';
      return transformer.getCacheKey(source, path, { ...options, configString });
    },
  };
}

export default { createTransformer };
