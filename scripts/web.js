// Builds the browser version and serves it on loopback. PORT chooses the port.
const {ensurePackages, ensurePrograms} = require('./setup');

const DEFAULT_PORT = 8080;

ensurePackages();
ensurePrograms(['chromium', 'fonts']);

const {buildWeb} = require('./web/build');
const {serve} = require('./web/server');

const folder = buildWeb();
const port = Number(process.env.PORT ?? DEFAULT_PORT);

serve({folder, port})
  .catch(error =>
    error.code === 'EADDRINUSE'
      ? serve({folder, port: 0})
      : Promise.reject(error),
  )
  .then(({url}) => console.log(`\nCoating Report is at ${url}`));
