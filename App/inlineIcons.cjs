const icons = require('@mdi/js');

/** A Babel plugin. Metro drops no unused exports, so one import would bundle 7,000 icons. */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        const icon = icons[imported?.name];
        if (!icon) throw path.buildCodeFrameError('Import icons by name.');
        path.scope.removeBinding(local.name);
        return template.statement
          .ast`const ${local} = ${types.stringLiteral(icon)};`;
      });
      path.replaceWithMultiple(constants);
    },
  },
});
