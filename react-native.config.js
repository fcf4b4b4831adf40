const path = require('path');

module.exports = {
  dependencies: {
    'cyclora-native': {root: path.join(__dirname, 'modules/cyclora-native')},
  },
};
