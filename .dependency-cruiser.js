// A layer imports only the layers after it. Directories in one entry may import each other.
const APP_LAYERS = [
  'native',
  'navigation',
  'screens',
  'components',
  'hooks',
  'usecases',
  'sync',
  'store',
  'repositories',
  'api|database',
  'services',
  'domain',
  'types|theme|config|assets',
];
const SERVER_LAYERS = [
  'sync',
  'account|records|media',
  'auth|billing|connections',
  'connectors',
  'database',
  'http|secrets',
];

function buildLayerRules(rootDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: 'layer-order',
    severity: 'error',
    from: { path: `^${rootDirectory}/(${layer})/` },
    to: {
      path: `^${rootDirectory}/(${layers.slice(0, index + 1).join('|')})/`,
    },
  }));
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-in-product',
      severity: 'error',
      from: { pathNot: '^(dev|e2e|benchmarks)/' },
      to: { path: '^dev/' },
    },
    {
      name: 'native-only-in-entry-points',
      severity: 'error',
      from: { path: '^App' },
      to: { path: '^src/native/' },
    },
    {
      name: 'app-and-server-share-only-contracts',
      severity: 'error',
      from: { path: '^(src|server|contracts)/' },
      to: { path: '^(src|server)/', pathNot: '^$1/' },
    },
    ...buildLayerRules('src', APP_LAYERS),
    ...buildLayerRules('server/src', SERVER_LAYERS),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
