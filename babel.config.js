module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's named imports to per-component imports, which keeps unused components out.
  plugins: ['react-native-paper/babel'],
};
