const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** Each layer of the app may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'constants'];

const DEV_IMPORTS = {
  regex: '^(@hourkin/|@/|(\\.\\./)+)(dev|e2e|bench|scripts)(/|$)',
  message: 'Release code must not import development tooling.',
};
const BACKEND_IMPORTS = {
  regex: '^(@hourkin/|@/|(\\.\\./)+)backend(/|$)',
  message: 'The app reaches the backend over HTTP; shared code belongs in domain/.',
};
const APP_IMPORTS = {
  regex: '^(@/|react|expo)',
  message: 'The backend must not import the app; shared code belongs in domain/.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/sora)$',
  allowTypeImports: true,
  message: 'Use a deep import such as date-fns/addDays: the index bundles the whole package.',
};
const EXPRESS_IMPORTS = {
  regex: '^express$|^\\..*routes$',
  message: 'Services and entities must not depend on Express or on routes.',
};
const SERVICE_IMPORTS = {
  regex: '^\\..*service$',
  message: 'Entities must not depend on services.',
};
const NON_DOMAIN_IMPORTS = {
  regex: `^(?!valibot$|\\.)|^(\\.\\./)+(backend|${APP_LAYERS.join('|')})/`,
  message: 'domain/ holds pure rules: it imports only valibot and its own modules.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
});

const restrictLayerImports = (layer, index) => {
  const higherLayerImports = APP_LAYERS.slice(0, index).map((higherLayer) => ({
    regex: `^(@/|(\\.\\./)+)${higherLayer}/`,
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  }));
  return restrictImports([`${layer}/**`], [BACKEND_IMPORTS, BARREL_IMPORTS, ...higherLayerImports]);
};

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '.cache', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    // TypeScript reports the same errors without parsing every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // Node code has no React hooks, and Playwright requires `{}` for a fixture without dependencies.
    files: ['backend/**', 'e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  APP_LAYERS.map(restrictLayerImports),
  restrictImports(['domain/**'], [NON_DOMAIN_IMPORTS]),
  restrictImports(['backend/**'], [APP_IMPORTS]),
  restrictImports(['backend/**/*[sS]ervice.ts'], [APP_IMPORTS, EXPRESS_IMPORTS]),
  restrictImports(['backend/**/entities.ts'], [APP_IMPORTS, EXPRESS_IMPORTS, SERVICE_IMPORTS]),
]);
