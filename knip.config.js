import { transform } from 'sucrase';

export default {
  entry: [
    'src/**/*.web.js',
    'supabase/functions/*/index.js',
    'dev/index.js',
    'dev/commands/*.js',
    'dev/standin/{services,samples}/*.js',
    'bench/{*.bench,steps/*,lib/inDeno}.js',
    '**/*.test.js',
    'test/support/setup*.js',
  ],
  // Knip's parser takes no JSX in a .js file.
  compilers: { js: (source) => transform(source, { transforms: ['jsx'], disableESTransforms: true }).code },
};
