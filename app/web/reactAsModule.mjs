import React from 'react';

const ID = '\0react-as-module';

// React is published as CommonJS, so the bundler would give each file that
// imports it a copy made of getters: slow to build at start-up, and slow at
// every hook call. This gives them all one set of plain bindings.
export const reactAsModule = () => ({
  name: 'react-as-module',
  apply: 'build',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react$/ },
    handler: (_, importer, { kind }) =>
      kind === 'import-statement' && importer !== ID ? ID : null,
  },
  load: {
    filter: { id: /react-as-module$/ },
    handler: () => `
      import React from 'react';
      export default React;
      export const { ${Object.keys(React)} } = React;`,
  },
});
