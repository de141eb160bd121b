const FEATURES = 'apps/server/src/features';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } };
}

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'shared-packages-do-no-io',
      severity: 'error',
      from: { path: '^packages/[^/]+/src' },
      to: { dependencyTypes: ['core'] },
    },
    forbidImports('domain-is-the-lowest-layer', '^packages/domain', '^(packages/contract|apps)/'),
    forbidImports('contract-is-below-apps', '^packages/contract', '^apps/'),
    forbidImports('app-does-not-import-server', '^apps/mobile', '^apps/server'),
    forbidImports('server-does-not-import-app', '^apps/server', '^apps/mobile'),
    forbidImports('only-entry-points-choose-adapters', '^(apps|packages)/', '^production/'),
    forbidImports('product-has-no-stand-ins', '^(apps|packages|production)/', '^(dev|e2e|bench)/'),
    forbidImports(
      'platform-is-below-features',
      '^apps/(server/src/platform|mobile/src/(api|i18n|platform|ui))/',
      '/src/features/',
    ),
    forbidImports(
      'orders-is-below-its-dependents',
      `^${FEATURES}/orders/`,
      `^${FEATURES}/(?!(orders|quotes|coupons|config|accounts)/)`,
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!node_modules).*/(test|dist)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
