module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements `import()`, and Jest's CommonJS runtime does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
