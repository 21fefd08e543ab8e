const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The directories of `src/`, lowest first. A module imports only from its own layer and from lower ones. */
const SOURCE_LAYERS = [
    'native',
    'filters',
    'constants',
    'locales',
    'theme',
    'utils',
    'storage',
    'context',
    'hooks',
    'api',
    'components',
    'screens',
    'navigation',
];

function createImportRule(higherLayers) {
    const lucideIndex = {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'Import lucide-react-native/icons/<name>: the index adds 1.9 MB of bytecode.',
    };
    const patterns = [
        { group: ['**/dev/**'], message: 'Product code must work with dev/ deleted.' },
        ...higherLayers.map(layer => ({
            regex: `^(\\.\\./)+${layer}/.*(?<!\\.json)$`,
            message: `src/${layer} is a higher layer: see SOURCE_LAYERS in eslint.config.js.`,
        })),
    ];
    return { '@typescript-eslint/no-restricted-imports': ['error', { paths: [lucideIndex], patterns }] };
}

module.exports = defineConfig(
    globalIgnores(['android', 'build', 'server', 'src/generated', 'src/api/schema.d.ts', 'test-results', '.expo']),
    js.configs.recommended,
    typescript.configs.recommended,
    { rules: { curly: 'error', eqeqeq: 'error' } },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['__tests__/**', 'e2e/**'],
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    {
        files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
        extends: [reactHooks.configs.flat.recommended],
    },
    {
        files: ['index.js', 'App.tsx', '{src,content-script}/**/*.{ts,tsx}'],
        rules: {
            'no-console': 'error',
            ...createImportRule([]),
        },
    },
    SOURCE_LAYERS.map((layer, layerIndex) => ({
        files: [`src/${layer}/**/*.{ts,tsx}`],
        rules: createImportRule(SOURCE_LAYERS.slice(layerIndex + 1)),
    })),
);
