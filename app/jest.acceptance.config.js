const config = require('./jest.config');

const testMatch = ['<rootDir>/__tests__/acceptance/*.test.tsx'];

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({ ...project, testMatch })),
};
