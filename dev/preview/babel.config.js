module.exports = require("@sutura/native/babel.config");
