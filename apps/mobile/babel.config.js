/** Read only by Jest. The Expo projects use the same preset by default. */
module.exports = { presets: ['babel-preset-expo'] };
