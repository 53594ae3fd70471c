const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const FEATURES = [
  'backup',
  'chart',
  'continuity',
  'entries',
  'export',
  'import',
  'maps',
  'recovery',
  'sample',
  'search',
  'settings',
  'timeline',
  'trash',
  'worlds',
];
const FEATURE_DEPENDENCIES = ['shared', 'storage', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Allows `src/<directory>` to import only itself and `dependencies` from `src`. */
function restrictImports(directory, dependencies) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...dependencies].map((name) => `./${name}`),
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { groups: [['builtin', 'external']], 'newlines-between': 'always' },
      ],
      // TypeScript checks these, and each of them parses every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './app', './src'], from: ['./dev', './e2e', './benchmarks'] },
            { target: './app', from: './src/device' },
            { target: './src', from: './app' },
            restrictImports('domain', []),
            restrictImports('services', []),
            restrictImports('device', ['services']),
            restrictImports('storage', ['services', 'domain']),
            restrictImports('shared', ['storage', 'services', 'domain']),
            ...FEATURES.map((feature) => restrictImports(feature, FEATURE_DEPENDENCIES)),
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
            },
            {
              name: 'date-fns',
              message: 'Import date-fns/<name>; the index bundles every function.',
            },
            { name: 'fflate', message: 'Import fflate/browser, the build that runs on Hermes.' },
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'Use showOverlay with Dialog or Sheet.',
            },
            {
              name: 'expo-file-system',
              importNames: [
                'copyAsync',
                'deleteAsync',
                'getInfoAsync',
                'makeDirectoryAsync',
                'readAsStringAsync',
                'writeAsStringAsync',
              ],
              message: 'These exports throw at run time. Use File and Directory.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TaggedTemplateExpression[tag.name="tw"][quasi.expressions.length>0]',
          message: 'React Compiler skips a component with an interpolated tag. Use tw.style().',
        },
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength truncates pasted text. Validate the length and show a counter.',
        },
      ],
    },
  },
]);
