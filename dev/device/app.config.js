require('tsx/cjs');

module.exports = { ...require('../../app.config.ts').default, icon: '../../assets/icon.png' };
