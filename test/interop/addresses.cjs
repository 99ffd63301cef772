const base = Number(process.env.STACK_PORT);

module.exports = {
  plcPort: base,
  pdsPort: base + 1,
  appViewPort: base + 2,
  pagesPort: base + 3,
  unusedPort: base + 4,
};
