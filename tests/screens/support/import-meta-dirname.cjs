// Jest runs modules as CommonJS. This Babel plugin lets it load host/ and tests/support/ too.
module.exports = () => ({
  visitor: {
    MemberExpression(path) {
      const { object, property } = path.node;
      if (object.type === 'MetaProperty' && property.name === 'dirname') {
        path.replaceWithSourceString('__dirname');
      }
    },
  },
});
