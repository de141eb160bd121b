const SERVER = 'apps/server/src';
const GESTURES = 'apps/mobile/src/ui/gestures';
/** The lazy chunk, and the file that imports it on phones. */
const OUTSIDE_FIRST_LOAD = `^${GESTURES}/(components/|gesture-layer\\.ts$)`;
/** Each imports only those before it. */
const MODULES = ['identity', 'notifications', 'booking', 'dispatch', 'monitoring', 'billing'];
const MODULE_ROOTS = [`${SERVER}/modules`, 'packages/domain/src'];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } };
}

function listModuleOrderRules(root) {
  return MODULES.slice(0, -1).map((name, index) =>
    forbidImports(
      'module-order',
      `^${root}/${name}/`,
      `^${root}/(${MODULES.slice(index + 1).join('|')})/`,
    ),
  );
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
      'app-platform-is-below-features',
      '^apps/mobile/src/(api|i18n|platform|ui)/',
      '/src/features/',
    ),
    {
      name: 'web-loads-gesture-libraries-on-demand',
      severity: 'error',
      from: { pathNot: OUTSIDE_FIRST_LOAD },
      to: {
        path: 'node_modules/react-native-(gesture-handler|reanimated|reorderable-list|worklets)/',
      },
    },
    {
      name: 'web-loads-gesture-components-on-demand',
      severity: 'error',
      from: { pathNot: OUTSIDE_FIRST_LOAD },
      to: { path: `^${GESTURES}/components/`, dynamic: false },
    },
    forbidImports(
      'presentation-is-above-the-rules',
      '^packages/(domain|contract)',
      '^packages/presentation',
    ),
    forbidImports(
      'common-is-below-modules',
      '^packages/domain/src/common/',
      '^packages/domain/src/(?!common/)',
    ),
    forbidImports(
      'platform-is-below-modules',
      `^${SERVER}/platform/`,
      `^${SERVER}/(modules|workflows|views)/`,
    ),
    forbidImports(
      'modules-are-below-workflows-and-views',
      `^${SERVER}/modules/`,
      `^${SERVER}/(workflows|views)/`,
    ),
    forbidImports('workflows-are-below-views', `^${SERVER}/workflows/`, `^${SERVER}/views/`),
    ...MODULE_ROOTS.flatMap(listModuleOrderRules),
    {
      name: 'modules-are-imported-through-their-index',
      severity: 'error',
      from: { path: `^${SERVER}/(modules/[^/]+|workflows|views)/` },
      to: { path: `^${SERVER}/modules/[^/]+/(?!index\\.ts)`, pathNot: `^${SERVER}/$1/` },
    },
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
