const { globSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx,js}'];

/** A layer imports only from the layers after it. */
const LAYERS = [
  'src/App.tsx',
  'src/navigation',
  'src/features',
  'src/shared',
  'src/services',
  'src/repositories',
  'src/domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `${layer} must not import from a layer above it.`,
}));

const featureZones = globSync('src/features/*/', { cwd: __dirname }).map((featureDirectory) => ({
  target: featureDirectory,
  from: 'src/features',
  except: [path.basename(featureDirectory)],
  message: 'A feature must not import from another feature. Move the code to src/shared.',
}));

const developmentZones = [
  { target: ['index.ts', 'src', 'tools'], from: 'dev', message: 'Only tests, e2e/ and benchmarks/ import from dev/.' },
  { target: ['index.ts', 'src'], from: ['tools', 'e2e', 'benchmarks'], message: 'The app must not import tooling.' },
];

const MOMENT_IMPORT = { regex: '^moment($|/)', message: 'Use src/domain/dates/calendarArithmetic.ts.' };
const EXPO_CALENDAR_IMPORT = { regex: '^expo-calendar($|/)', message: 'Use CalendarStore.' };
const EXPO_CALENDAR_ROOT_ASYNC_IMPORT = {
  regex: '^expo-calendar$',
  importNamePattern: 'Async$',
  message: "The root entry's *Async functions throw. Import them from expo-calendar/legacy.",
};
const PLATFORM_IMPORT = { regex: '^@?(react|expo)($|[-/])', message: 'src/domain is pure TypeScript.' };

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

// `url(#fade)` is an SVG reference, not a color.
const COLOR_PATTERN = String.raw`/(?<!url\()#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a color token from src/shared/theme.',
};

// The i18next rule checks JSX text. Its wider modes also report ids and variant names, so these selectors check
// the other positions from which a string reaches the user.
const TEXT_PROP =
  'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|alt|placeholder|label|title|message)$/]';
const TEXT_CONTAINER = `:matches(${TEXT_PROP}, JSXElement, JSXFragment) > JSXExpressionContainer`;
const TEXT_LITERAL = String.raw`:matches(Literal[value=type(string)][value=/\p{L}/u], TemplateLiteral:has(> TemplateElement[value.cooked=/\p{L}/u]))`;
const UNTRANSLATED_LITERAL = {
  selector: [
    `${TEXT_PROP} > ${TEXT_LITERAL}`,
    `${TEXT_CONTAINER} > ${TEXT_LITERAL}`,
    `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  ].join(),
  message: 'Translate text that the user reads or hears.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'screenshots', 'tools/art/previews']),
  expoConfig,
  {
    rules: {
      ...restrictImports(MOMENT_IMPORT, EXPO_CALENDAR_IMPORT),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Copy the array and call sort.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...developmentZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { words: { exclude: [/^\P{L}+$/u] } }],
      'no-restricted-syntax': ['error', UNTRANSLATED_LITERAL, COLOR_LITERAL],
    },
  },
  {
    files: ['src/shared/theme/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', UNTRANSLATED_LITERAL] },
  },
  { files: ['src/domain/**'], rules: restrictImports(MOMENT_IMPORT, PLATFORM_IMPORT) },
  { files: ['src/domain/dates/calendarArithmetic.ts'], rules: restrictImports(PLATFORM_IMPORT) },
  { files: ['src/services/calendar/**'], rules: restrictImports(MOMENT_IMPORT, EXPO_CALENDAR_ROOT_ASYNC_IMPORT) },
  {
    files: ['dev/calendar/**'],
    rules: restrictImports(MOMENT_IMPORT, { ...EXPO_CALENDAR_IMPORT, allowTypeImports: true }),
  },
]);
