const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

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
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    paths: [
                        {
                            name: 'lucide-react-native',
                            allowTypeImports: true,
                            message: 'Import lucide-react-native/icons/<name>: the index adds 1.9 MB of bytecode.',
                        },
                    ],
                    patterns: [{ group: ['**/dev/**'], message: 'Product code must work with dev/ deleted.' }],
                },
            ],
        },
    },
);
