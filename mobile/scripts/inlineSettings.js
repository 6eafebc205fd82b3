const { readSettings } = require('./settings');

/** A Babel plugin that writes the build settings into the bundle, since a phone has no environment. */
module.exports = function inlineSettings({ types }, { release }) {
  const settings = readSettings({ release });
  const values = {
    SERVER_URL: settings.SERVER_URL,
    HAS_MAPS_KEY: String(settings.GOOGLE_MAPS_API_KEY !== ''),
  };
  return {
    visitor: {
      MemberExpression(member) {
        const { name } = member.node.property;
        if (Object.hasOwn(values, name) && member.get('object').matchesPattern('process.env')) {
          member.replaceWith(types.stringLiteral(values[name]));
        }
      },
    },
  };
};
