import js from '@eslint/js'
import importPlugin from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { builtinModules } from 'node:module'
import typescript from 'typescript-eslint'

const ROLES = ['agent', 'forwarder', 'supervisor', 'admin']
const app = (...folders) => folders.map((folder) => `mobile/src/${folder}`)
const roleFolders = (roles) => app(...roles.map((role) => `features/${role}`))

const folderWalls = [
  {
    target: 'domain',
    from: ['mobile', 'server'],
    message: 'Both sides share the domain, so it depends on neither.',
  },
  {
    target: 'mobile/src',
    from: 'server',
    message: 'The app never imports the server. Move what they share to domain/.',
  },
  {
    target: 'server/src',
    from: 'mobile',
    message: 'The server never imports the app. Move what they share to domain/.',
  },
  ...ROLES.map((role) => ({
    target: roleFolders([role]),
    from: roleFolders(ROLES.filter((other) => other !== role)),
    message: 'Roles do not import each other. Move what they share to features/common.',
  })),
  {
    target: app('features/common'),
    from: roleFolders(ROLES),
    message: 'Common screens know no role. Let the role pass its part in.',
  },
  {
    target: app('components/ui'),
    from: app('features', 'storage', 'state', 'services'),
    message: 'The UI kit gets its data through props.',
  },
]

const forbidPackages = (names, message) => [
  'error',
  { patterns: [{ regex: `^(${names.join('|')})(/|$)`, message }] },
]

const NO_DATA_ACCESS = 'Screens hold no SQL or HTTP. Go through storage/ or services/.'

const COLOUR_CODE = String.raw`/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(\s*\d/i`
const COLOUR_NAME = '/^(white|black|gr[ae]y|red|green|blue|yellow|orange|gold)$/'
const colourLiterals = [
  `Literal[value=${COLOUR_CODE}]`,
  `TemplateElement[value.raw=${COLOUR_CODE}]`,
  `JSXAttribute[name.name=/color$|^fill$|^stroke$/i] Literal[value=${COLOUR_NAME}]`,
  `Property[key.name=/color$/i] > Literal[value=${COLOUR_NAME}]`,
].map((selector) => ({ selector, message: 'Take colours from theme/.' }))

const WORD = String.raw`/\p{L}{2}/u`
const JSX_CHILD = ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'
const TEXT_PROP = 'JSXAttribute[name.name=/^(title|label|placeholder|accessibility(Label|Hint))$/]'
const literalText = [
  `JSXText[value=${WORD}]`,
  `${JSX_CHILD} > Literal[value=${WORD}]`,
  `${JSX_CHILD} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORD}]`,
  `${JSX_CHILD} > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
  `${TEXT_PROP} > Literal[value=${WORD}]`,
].map((selector) => ({ selector, message: 'Text that users read goes through i18next.' }))

export default defineConfig(
  globalIgnores(['dist', 'data', 'test-results', '**/.expo', 'mobile/{android,ios,dist}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['mobile/public/**'], languageOptions: { globals: globals.serviceworker } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    // Playwright reads a fixture's needs from its first parameter, so `{}` means "none".
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['mobile/**/*.{js,cjs,ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro's assets, its CommonJS configuration and Jest's mocks are all loaded with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{domain,mobile,server}/src/**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: `${import.meta.dirname}/tsconfig.base.json` } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: folderWalls },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': forbidPackages(
        ['node:.*', ...builtinModules, 'react(-.*)?', 'expo(-.*)?'],
        'The domain runs on phones and the server alike: no React and no I/O.',
      ),
    },
  },
  {
    files: app('{features,components,navigation}/**'),
    rules: {
      'no-restricted-imports': forbidPackages(
        ['kysely', 'axios', 'expo-sqlite', 'socket.io-client', 'expo/fetch'],
        NO_DATA_ACCESS,
      ),
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: NO_DATA_ACCESS,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['globalThis', 'window'].map((object) => ({
          object,
          property: 'fetch',
          message: NO_DATA_ACCESS,
        })),
      ],
    },
  },
  {
    files: app('**/*.{ts,tsx}'),
    ignores: app('theme/**'),
    rules: { 'no-restricted-syntax': ['error', ...colourLiterals, ...literalText] },
  },
)
