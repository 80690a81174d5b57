const ignored = ['/node_modules/', '<rootDir>/.cache/', '/server/dist/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      modulePathIgnorePatterns: ignored.slice(1),
      testPathIgnorePatterns: ignored,
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      modulePathIgnorePatterns: ignored.slice(1),
      testPathIgnorePatterns: ignored,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|@react-navigation|@shopify|uuid|standard-navigation|[^/]*react-native))',
      ],
    },
  ],
};
