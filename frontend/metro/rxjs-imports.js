// A Babel plugin: imports each name from its own file, as the index of rxjs brings all 200.
const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const index = readFileSync(
  join(dirname(require.resolve('rxjs/package.json')), 'dist/esm/index.js'),
  'utf8',
);
const FILES = new Map(
  [...index.matchAll(/export \{(.+)\} from '\.(.+)'/g)].flatMap(([, names, file]) =>
    names.split(',').map((name) => [name.trim(), `rxjs${file}`]),
  ),
);

module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      const { source, specifiers, importKind } = path.node;
      if (source.value !== 'rxjs' || importKind === 'type') return;
      const fileOf = ({ imported }) => types.stringLiteral(FILES.get(imported.name));
      path.replaceWithMultiple(
        specifiers
          .filter((specifier) => specifier.importKind !== 'type')
          .map((specifier) => types.importDeclaration([specifier], fileOf(specifier))),
      );
    },
  },
});
