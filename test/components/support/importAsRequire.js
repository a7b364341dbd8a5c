/** A Babel plugin. Expo's preset leaves `import()` to Metro, and Jest can run it only behind a Node flag. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});
