module.exports = require('@corkloom/app/babel.config');
