const { join } = require('node:path');

module.exports = {
  dependencies: {
    'sign-in-sheet': {
      root: join(__dirname, 'modules/sign-in-sheet'),
      platforms: { android: null },
    },
  },
};
