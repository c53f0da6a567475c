module.exports = require("@empanel/mobile/babel.config");
