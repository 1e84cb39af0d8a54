const tests = ['\\.test\\.tsx?$', '^server/src/testing/', '^app/test/'];

function forbid(name, comment, from, to) {
  return { name, comment, severity: 'error', from: { pathNot: tests, ...from }, to };
}

export default {
  forbidden: [
    forbid(
      'domain-stands-alone',
      'The domain runs on the server, in browsers and on phones.',
      { path: '^domain/' },
      { path: '^(server|app)/' },
    ),
    forbid(
      'domain-without-node',
      'Phones have no Node.',
      { path: '^(domain|app)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbid('app-not-server', 'They share the domain alone.', { path: '^app/' }, { path: '^server/' }),
    forbid('server-not-app', 'They share the domain alone.', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'features-meet-at-surfaces',
      "A feature uses another only through that one's surface file. Sample data may build on another's.",
      { path: '^(server|app)/src/features/([^/]+)/', pathNot: [...tests, '/sample\\.ts$'] },
      { path: '^$1/src/features/', pathNot: ['^$1/src/features/$2/', '/features/[^/]+/surface\\.tsx?$'] },
    ),
    forbid(
      'core-knows-no-feature',
      'Features build on the core, never the reverse.',
      { path: '^(server|app|domain)/src/core/' },
      { path: '^$1/src/(features|shell|cli|demo)/' },
    ),
    forbid(
      'features-below-the-top',
      'The shell and the commands put features together.',
      { path: '^(server|app)/src/features/' },
      { path: '^$1/src/(shell|cli)/' },
    ),
    forbid(
      'ui-knows-no-data',
      'The design system only draws.',
      { path: '^app/src/ui/' },
      { path: ['^app/src/(core|features|shell)/', '^domain/src/features/'] },
    ),
    forbid(
      'platform-at-the-bottom',
      'Platform twins wrap the device and nothing of ours.',
      { path: '^app/src/platform/' },
      { path: '^app/src/(ui|core|features|shell)/' },
    ),
    forbid(
      'serve-without-demo',
      'No stand-in or sample is reachable under `resident serve`.',
      { path: '^server/src/cli/serve\\.ts$' },
      { path: '^server/src/demo/', reachable: true },
    ),
    forbid('product-without-tests', 'Test code is never shipped.', {}, { path: tests }),
    forbid(
      'no-cycles',
      'Modules that load each other depend on which loads first. Types are gone by then.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'resolvable',
      'An import that cannot be followed escapes these rules.',
      {},
      // The bundler turns a `?url` import into a file's address.
      { couldNotResolve: true, pathNot: '\\?url$' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
