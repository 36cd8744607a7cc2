const ZOD_FILE = /[\\/]node_modules[\\/]zod[\\/]/;

function isStaticMemberAccess(reference) {
  return reference.key === 'object' && reference.parentPath.isMemberExpression({ computed: false });
}

/**
 * Rewrites `import * as z from 'zod/mini'; z.string()` to a named import, in the app and inside zod.
 * Expo's tree shaking keeps every export of a namespace import, which for zod is over 500 KB.
 */
module.exports = function createPlugin({ types }) {
  function convertNamespaceImport(declaration) {
    const [specifier] = declaration.node.specifiers;
    if (!types.isImportNamespaceSpecifier(specifier)) return;
    const { referencePaths } = declaration.scope.getBinding(specifier.local.name);
    if (!referencePaths.every(isStaticMemberAccess)) {
      // Tree shaking removes an unused `export { _z as z }`, but always keeps `export { z }`.
      declaration.scope.rename(specifier.local.name);
      return;
    }

    const localNames = new Map();
    for (const { parentPath: memberAccess } of referencePaths) {
      const { name } = memberAccess.node.property;
      if (!localNames.has(name)) localNames.set(name, declaration.scope.generateUid(name));
      memberAccess.replaceWith(types.identifier(localNames.get(name)));
    }
    declaration.node.specifiers = [...localNames].map(([name, localName]) =>
      types.importSpecifier(types.identifier(localName), types.identifier(name)),
    );
  }

  function convertZodImports(program, { filename }) {
    const declarations = program
      .get('body')
      .filter((statement) => statement.isImportDeclaration())
      .filter(({ node }) => ZOD_FILE.test(filename) || node.source.value.startsWith('zod/'));
    if (declarations.length === 0) return;
    program.scope.crawl();
    declarations.forEach(convertNamespaceImport);
    program.scope.crawl();
  }

  // On exit, type references such as `z.infer` have already been removed.
  return { name: 'zod-named-imports', visitor: { Program: { exit: convertZodImports } } };
};
