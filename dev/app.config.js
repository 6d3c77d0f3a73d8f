const { name, slug, scheme, version, userInterfaceStyle } = require("../app.config");

// The native development build comes from the root project; this one only serves JavaScript.
module.exports = { name, slug, scheme, version, userInterfaceStyle };
