/** For each layer under src/, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  ports: ['domain'],
  ui: ['domain'],
  adapters: ['ports', 'domain'],
  data: ['ports', 'domain'],
  widgets: ['ui', 'data', 'ports', 'domain'],
  features: ['widgets', 'ui', 'data', 'ports', 'domain'],
  shell: ['features', 'widgets', 'ui', 'data', 'ports', 'domain'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports`,
  from: { path: `^src/${layer}/` },
  to: { path: '^(src|server)/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const otherRules = [
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'domain-is-pure',
    from: { path: '^src/domain/' },
    to: { path: 'node_modules/(@?react|@?expo|rxdb)' },
  },
  { name: 'app-has-no-node-builtins', from: { path: '^src/' }, to: { dependencyTypes: ['core'] } },
  { name: 'server-imports', from: { path: '^server/' }, to: { path: '^src/', pathNot: '^src/domain/' } },
  {
    name: 'production-has-no-dev-code',
    from: { path: '^(src|server)/' },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  { name: 'no-circular', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: [...layerRules, ...otherRules].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
