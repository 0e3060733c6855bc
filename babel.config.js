const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');

function isAppSource(fileName) {
  return fileName.startsWith(SOURCE_DIRECTORY) && !/\.test\.tsx?$/.test(fileName);
}

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // Memoizes components and hooks. Expo's switch in app.json would not apply it to the tests.
    ['babel-plugin-react-compiler', { sources: isAppSource }],
    // Rewrites Paper's named imports to per-component imports, which keeps unused components out.
    'react-native-paper/babel',
  ],
};
