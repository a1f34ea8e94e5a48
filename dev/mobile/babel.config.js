module.exports = require('@tabelou/mobile/babel.config');
