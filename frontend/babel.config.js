module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest runs CommonJS, where a real `import()` is not available.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
