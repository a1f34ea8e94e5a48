module.exports = require('@tabelou/mobile/create-metro-config')(__dirname);
