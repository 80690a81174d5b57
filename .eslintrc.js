const shipped = ['App.tsx', 'src/**', 'contract/**', 'server/**'];
const tests = ['*.test.ts', '*.test.tsx'];

const folders = (...names) =>
  names.flatMap(name => [`**/${name}`, `**/${name}/**`]);

const noStandIns = {
  group: folders('dev', 'test', 'bench'),
  message: 'Stand-ins are handed in by a dev entry point.',
};
const entryPointsOnly = {
  group: [...folders('platform/native'), '@env'],
  message: 'Only entry points import native adapters and configuration.',
};
const noReact = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*'],
  message: 'This layer also runs in the headless task, without React.',
};
const above = (...names) => ({
  group: folders(...names),
  message: 'Imports point one way: screens, hooks, services, stores, rules.',
});
const interfaceLayers = ['screens', 'components', 'hooks', 'contexts'];

const forbid = (files, ...patterns) => ({
  files,
  excludedFiles: tests,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [noStandIns, entryPointsOnly, ...patterns] },
    ],
  },
});

const missingOnPhones = [
  'Identifier[name=/^(structuredClone|TextDecoder|FinalizationRegistry|Buffer)$/]',
  'MemberExpression[property.name=/^(toSorted|fromAsync|formatToParts|throwIfAborted|randomUUID|absoluteFillObject)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=/^(AbortSignal|URL)$/]',
  'MemberExpression[object.name=/^(signal|deadline)$/][property.name="reason"]',
].map(selector => ({
  selector,
  message: 'Phones lack this: see "What Hermes lacks" in docs/phone-build.md.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['!.*.js', '.cache', 'server/dist', 'android', 'ios'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      excludedFiles: [...tests, 'test/**', 'bench/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['index.js', ...shipped],
      excludedFiles: tests,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__'],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['./index.js'],
      rules: { 'no-restricted-imports': ['error', { patterns: [noStandIns] }] },
    },
    {
      files: ['App.tsx', 'src/**', 'contract/**'],
      excludedFiles: tests,
      rules: { 'no-restricted-syntax': ['error', ...missingOnPhones] },
    },
    forbid(shipped),
    forbid(['src/screens/**', 'src/components/**'], {
      group: folders('services', 'stores'),
      allowTypeImports: true,
      message: 'Screens reach services and stores through hooks.',
    }),
    forbid(['src/hooks/**'], above('screens', 'components')),
    forbid(['src/services/**'], noReact, above(...interfaceLayers)),
    forbid(['src/stores/**'], noReact, above(...interfaceLayers, 'services')),
    forbid(
      ['src/rules/**'],
      noReact,
      above(...interfaceLayers, 'services', 'stores'),
    ),
    forbid(['contract/**'], noReact, above('src', 'server')),
  ],
};
