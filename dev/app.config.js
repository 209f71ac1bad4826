const { version, scheme, slug, orientation, userInterfaceStyle, experiments, extra } = require('../app.json').expo;

module.exports = { name: 'Meguri preview', version, scheme, slug, orientation, userInterfaceStyle, experiments, extra };
