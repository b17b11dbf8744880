function readServerUrl(isRelease) {
  const setting = process.env.SANH_SERVER_URL ?? '';
  const url = URL.parse(setting);
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!protocols.includes(url?.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      "SANH_SERVER_URL must be the server's HTTPS address with no path, such " +
        `as https://sanh.example.vn, but it is ${setting || 'not set'}.`,
    );
  }
  return url.origin;
}

module.exports = api => {
  const presets = ['module:@react-native/babel-preset'];
  // Only index.js reads the address, and no test loads it.
  if (api.env('test')) return {presets};

  const settings = {
    'process.env.SANH_SERVER_URL': readServerUrl(api.env('production')),
  };
  const plugins = [
    // zod uses `export * as`, which React Native's preset cannot compile.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-define', settings],
  ];
  return {presets, plugins};
};
