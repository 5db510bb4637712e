const PURE = ['rules', 'report', 'scripts'];

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: PURE.map(name => `<rootDir>/__tests__/${name}/**/*.test.js`),
      transformIgnorePatterns: [
        'node_modules/(?!(linebreak|unicode-trie|p-limit|yocto-queue)/)',
      ],
    },
  ],
};
