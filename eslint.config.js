const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const sourceFiles = ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.{test,perf,perf-test}.{ts,tsx}'];
const extensions = ['.ts', '.tsx', '.js'];

// A layer imports only from itself and from the layers after it.
const layers = [
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'utils',
  'types',
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `The dependency direction is ${layers.join(', ')}.`,
}));

const unsupportedIntlProperties = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map(property => ({
  object: 'Intl',
  property,
  message: `Hermes does not implement Intl.${property}.`,
}));

const colorPattern = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?[(])/i';

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'vendor/', '.data/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            "Import from 'lucide-react-native/icons/<name>'; the barrel bundles every icon.",
        },
      ],
    },
  },
  {
    files: testFiles,
    rules: {
      'jest/consistent-test-it': [
        'error',
        { fn: 'test', withinDescribe: 'test' },
      ],
      'jest/valid-title': [
        'error',
        {
          mustNotMatch: [
            '^(a|an|the) ',
            'Start the title with the behaviour, not an article.',
          ],
        },
      ],
    },
  },
  {
    files: sourceFiles,
    ignores: testFiles,
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': extensions,
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['./src', './App.tsx', './index.js'],
              from: ['./dev', './test'],
              message: 'The release must build without dev/ and test/.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...unsupportedIntlProperties],
    },
  },
  {
    files: sourceFiles,
    ignores: [...testFiles, 'src/themes/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${colorPattern}], TemplateElement[value.raw=${colorPattern}]`,
          message: 'Define colors in src/themes.',
        },
      ],
    },
  },
];
