const FORBIDDEN = {
  'browser code': [
    /\.web\.[jt]sx?$/,
    /(^|\/)node_modules\/(react-native-web|react-dom|idb|fflate)\//,
  ],
  'sample data': [/(^|\/)src\/services\/sample\//],
  'the purchase stand-in': [/(^|\/)src\/device\/purchaseStandIn\.js$/],
};

/** Names each of a source map's `sources` that a phone release must not hold. */
function forbiddenSources(sources) {
  return sources.flatMap(source => {
    const file = source.replaceAll('\\', '/');
    return Object.entries(FORBIDDEN)
      .filter(([, patterns]) => patterns.some(pattern => pattern.test(file)))
      .map(([kind]) => `${kind}: ${file}`);
  });
}

module.exports = {forbiddenSources};
