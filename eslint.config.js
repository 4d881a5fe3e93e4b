const reactNativeConfig = require('@react-native/eslint-config/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** From top to bottom. A layer imports only the layers after it. */
const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const SLICED_LAYERS = LAYERS.filter(layer => layer !== 'app');
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];

const ELEMENTS = [
  { type: 'android-adapters', pattern: 'src/shared/platform/android' },
  { type: 'app', pattern: 'src/app' },
  ...SLICED_LAYERS.map(layer => ({ type: layer, pattern: `src/${layer}/*` })),
  { type: 'tooling', pattern: TOOLING_DIRECTORIES },
].map(element => ({ ...element, partialMatch: false }));

function allowIndexImports(fromType, toTypes) {
  return {
    from: { element: { type: fromType } },
    allow: { to: { element: { type: toTypes, fileInternalPath: 'index.ts' } } },
  };
}

const LAYER_POLICIES = [
  ...SLICED_LAYERS.map((_, index) => allowIndexImports(LAYERS[index], LAYERS.slice(index + 1))),
  allowIndexImports('shared', ['shared']),
  // The adapters are a separate element only so that no other file in src can import them.
  {
    from: { element: { type: 'android-adapters' } },
    allow: { to: { element: { type: 'shared' } } },
  },
];

/** A test may also import the tooling, and any slice through its index. */
const TEST_POLICIES = [
  ...LAYER_POLICIES,
  { allow: { to: { element: { type: 'tooling' } } } },
  { allow: { to: { element: { type: LAYERS, fileInternalPath: 'index.ts' } } } },
];

function createDependenciesRule(policies) {
  const message =
    'Import only lower layers, through the index.ts of a slice, and no tooling or Android adapter: {{ dependency.source }}';
  return ['error', { default: 'disallow', message, policies }];
}

module.exports = defineConfig(
  globalIgnores(['android/', 'build/', 'coverage/']),
  reactNativeConfig,
  {
    rules: {
      curly: 'error',
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      // React Navigation and i18next are typed through declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': ELEMENTS,
      'boundaries/root-path': __dirname,
      'import/resolver': { typescript: true },
    },
    rules: {
      'boundaries/dependencies': createDependenciesRule(LAYER_POLICIES),
      'boundaries/no-unknown-files': 'error',
    },
  },
  {
    files: ['src/**/__tests__/**/*.{ts,tsx}'],
    rules: { 'boundaries/dependencies': createDependenciesRule(TEST_POLICIES) },
  },
);
