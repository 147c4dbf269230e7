import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = ['**/*.test.ts', 'e2e/**', 'server/testing/**', '*.config.ts'];

// `<ion-tabs>` imports a list of most of Ionic's Angular wrappers, so the bundler puts each one that any
// screen uses into the first download. These are needed there anyway, tiny, or not on that list.
const IONIC_WRAPPERS =
  'app back-button button content header tab-bar tab-button tabs toolbar router-link router-outlet select-option checkbox datetime input input-otp modal popover radio-group range searchbar segment select textarea toggle'.split(
    ' ',
  );

const INTERNALS = [
  'Identifier[name=/^ɵ/]',
  'MemberExpression[computed=false] > Identifier.property[name=/^_/]',
  'CallExpression > MemberExpression.callee[property.name=/^ng(On|After|Do)/]',
  // Leaflet publishes its ES module only under such a path.
  ':matches(ImportDeclaration, ImportExpression) > Literal[value=/^(?!leaflet)[^.].*\\b(dist|esm|fesm2022)\\b/]',
].map((selector) => ({
  selector,
  message: "This is a framework's own business. Use its public API.",
}));

const MARKUP_FROM_STRINGS = {
  selector:
    'Identifier[name=/^(innerHTML|outerHTML|insertAdjacentHTML|createContextualFragment|DomSanitizer)$/], TemplateElement[value.raw=/innerHTML/]',
  message: 'What customers wrote stays text: the staff app makes no markup from strings.',
};

const restrictedImports = (...patterns) => [
  'error',
  {
    paths: [
      { name: '@ionic/angular', message: 'Import per component: @ionic/angular/ion-content.' },
      { name: 'zod', message: 'Schemas stay off the phone.' },
    ],
    patterns: [
      {
        group: ['**/contract/*'],
        allowTypeImports: true,
        message: 'Schemas stay off the phone: import type.',
      },
      ...patterns,
    ],
  },
];

export default defineConfig(
  globalIgnores(['dist', 'android', 'ios', '.angular', '.cache', 'test-results', 'playwright-report']),
  {
    files: ['**/*.{ts,js,mjs,cjs}'],
    extends: [js.configs.recommended, ts.configs.recommended],
    languageOptions: {
      globals: { process: 'readonly', console: 'readonly', URL: 'readonly', module: 'writable' },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: tests,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // `import { type Bill }` can bundle the schema library into the phone app.
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['server/**/*.ts'],
    ignores: [...tests, 'server/utils/texts/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='de'] > :matches(Literal[value=/ /], TemplateLiteral)",
          message: 'What customers read is written in server/utils/texts.',
        },
      ],
    },
  },
  {
    files: ['{src,staff}/**/*.ts'],
    ignores: [...tests, 'src/shared/contract/**'],
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    rules: {
      // Angular's EnvironmentInjector implements the abstract Injector without extending it.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@angular-eslint/prefer-on-push-component-change-detection': 'error',
      '@typescript-eslint/no-restricted-imports': restrictedImports({
        regex: `^@ionic/angular/ion-(?!(${IONIC_WRAPPERS.join('|')})$)`,
        message:
          'Through <ion-tabs> this would join the first download. Use the plain element, as shared/ui/segmented.ts does.',
      }),
    },
  },
  {
    // Frameworks are used through their public APIs.
    files: ['{src,staff,e2e,bench}/**/*.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...INTERNALS],
    },
  },
  {
    files: ['staff/**/*.ts'],
    ignores: tests,
    rules: {
      // Angular's Validators are static methods.
      '@typescript-eslint/unbound-method': ['error', { ignoreStatic: true }],
      '@typescript-eslint/no-restricted-imports': restrictedImports(),
      'no-restricted-syntax': ['error', ...INTERNALS, MARKUP_FROM_STRINGS],
    },
  },
  {
    files: ['{src,staff}/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
);
