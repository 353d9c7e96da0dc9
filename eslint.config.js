import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];
const JAVASCRIPT_FILES = ['**/*.{js,cjs,mjs}'];

/** Allows `files` to import only the listed workspaces, and nothing from dev/ or test/. */
function restrictImports(files, allowedWorkspaces, extraPatterns = []) {
  const patterns = [
    {
      regex: `^@spinehound/(?!(${allowedWorkspaces.join('|')})(/|$))`,
      message: 'Imports point one way: see docs/architecture.md.',
    },
    {
      regex: '^(\\.\\./)+(dev|test|apps|packages)/',
      message: 'Source imports other workspaces by package name, and never dev/ or test/.',
    },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APP_WORKSPACES = ['types', 'logic', 'vision', 'sync', 'tokens'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/out/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [...TEST_FILES, ...JAVASCRIPT_FILES],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/{mobile,web}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Define colours in @spinehound/tokens.',
        },
      ],
    },
  },
  restrictImports(['packages/{types,tokens}/src/**'], []),
  restrictImports(['packages/logic/src/**'], ['types']),
  restrictImports(['packages/{vision,sync}/src/**'], ['types', 'logic']),
  restrictImports(['apps/server/src/**'], ['types', 'logic', 'vision']),
  restrictImports(['apps/web/src/**'], [...APP_WORKSPACES, 'mobile']),
  restrictImports(['apps/mobile/native/**', 'apps/mobile/index.js'], APP_WORKSPACES),
  restrictImports(['apps/mobile/src/**'], APP_WORKSPACES, [
    { regex: '^(\\.\\./)+native/', message: 'src/ receives adapters through Services.' },
    {
      regex: '^lucide-react-native$',
      message: 'The package root adds 2.3 MB: import one icon.',
      allowTypeImports: true,
    },
  ]),
);
