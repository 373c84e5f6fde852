const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const shipped = (path) => ({ path, pathNot: '\\.test\\.js$' });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule('imports-resolve', {}, { couldNotResolve: true }),
    rule('nothing-from-dev-ships', shipped('^(App|index|src|supabase)'), { path: '^(dev|test|bench)/' }),
    rule('modules-do-not-import-core', shipped('^src/(modules|shared)/'), { path: '^src/core/' }),
    rule('shared-does-not-import-modules', { path: '^src/shared/' }, { path: '^src/modules/' }),
    rule('core-enters-modules-by-their-index', { path: '^src/core/' }, { path: '^src/modules/[^/]+/(?!index\\.js)' }),
    rule(
      'modules-enter-each-other-by-their-index',
      { path: '^src/modules/([^/]+)/' },
      { path: '^src/modules/[^/]+/(?!index\\.js)', pathNot: '^src/modules/$1/' },
    ),
    rule('domain-and-flows-are-pure', shipped('/(domain|application)/'), {
      path: '/(infrastructure|presentation)/|^src/shared/(ui|hooks)/|^node_modules/(react|expo)',
    }),
    rule(
      'only-infrastructure-touches-supabase',
      { path: '^src/', pathNot: '/infrastructure/|^src/shared/lib/|\\.test\\.js$' },
      { path: '^src/shared/lib/supabase|@supabase/' },
    ),
    rule('the-app-takes-only-rules-from-functions', shipped('^src/'), {
      path: '^supabase/functions/(?!_shared/rules/)',
    }),
    rule('rules-stand-alone', shipped('^supabase/functions/_shared/rules/'), {
      path: '^(src/|supabase/functions/(?!_shared/rules/))',
    }),
    rule(
      'functions-share-through-_shared',
      { path: '^supabase/functions/([^/]+)/' },
      { path: '^(src|supabase)/', pathNot: '^supabase/functions/($1|_shared)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'jsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module'],
    },
  },
};
