const TESTS = '/__tests__/';

/** @type {(name: string, from: string, to: object) => object} */
const forbidImport = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to,
});

export default {
  forbidden: [
    forbidImport('production-imports-no-tooling', '^(contract|server|mobile)/', {
      path: '^(dev|e2e|bench)/',
    }),
    forbidImport('contract-is-pure', '^contract/', {
      path: '^(server|mobile)/|node_modules/react',
    }),
    forbidImport('contract-has-no-io', '^contract/', { dependencyTypes: ['core'] }),
    forbidImport('server-imports-no-app', '^server/', { path: '^mobile/' }),
    forbidImport('app-imports-no-server', '^mobile/', { path: '^server/' }),
    forbidImport('routers-and-jobs-call-services', '^server/src/(routers|jobs|middleware)/', {
      path: '^server/src/(models|adapters)/',
      dependencyTypesNot: ['type-only'],
    }),
    forbidImport('services-see-adapters-as-interfaces', '^server/src/services/', {
      path: '^server/src/(adapters|routers|jobs|middleware|cli)/',
    }),
    forbidImport('models-and-core-are-lowest', '^server/src/(models|core)/', {
      path: '^server/src/',
      pathNot: '^server/src/(models|core)/',
    }),
    forbidImport('lib-has-no-react-or-network', '^mobile/src/lib/', {
      path: '^mobile/src/(app|screens|components|hooks|services|stores)/|node_modules/(react|react-native|axios)/',
    }),
    forbidImport('services-and-stores-draw-nothing', '^mobile/src/(services|stores)/', {
      path: '^mobile/src/(app|screens|components|hooks)/',
    }),
    forbidImport('ui-kit-has-no-domain', '^mobile/src/components/ui/', {
      path: '^mobile/src/(components|services/api)/',
      pathNot: '^mobile/src/components/ui/',
    }),
    forbidImport('only-routes-import-screens', '^mobile/src/(?!app/)', {
      path: '^mobile/src/screens/',
    }),
    forbidImport('no-cycles', '', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
    forbidImport('project-imports-resolve', '', {
      couldNotResolve: true,
      path: '^(\\.|@/|@tabelou/)',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|mobile|dev/\\w+)/(dist|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: '.ci/import-aliases.js' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
