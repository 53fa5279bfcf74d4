module.exports = {
  ...require('./controls'),
  ...require('./files'),
  ...require('./fixtures'),
  ...require('./flows'),
  ...require('./layout'),
  ...require('./plainServer'),
  ...require('./storage'),
  ...require('./viewer'),
};
