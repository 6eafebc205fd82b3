module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Tests learn their server's address only once it listens, so they read it at run time.
  overrides: api.env('test')
    ? []
    : [
        {
          test: /buildSettings\.js$/,
          plugins: [[require('./scripts/inlineSettings'), { release: api.env('production') }]],
        },
      ],
});
