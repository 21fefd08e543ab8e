import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
    { ignores: ['dist'] },
    eslint.configs.recommended,
    typescript.configs.strict,
    {
        files: ['{src,scripts,benchmarks}/**/*.ts'],
        extends: [typescript.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    { rules: { curly: 'error', eqeqeq: 'error' } },
    { files: ['src/**'], ignores: ['src/admin/**', 'src/bin/**'], rules: { 'no-console': 'error' } },
    // Vitest requires a destructuring pattern as the first parameter of a fixture.
    { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
