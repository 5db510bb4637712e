// Every check, after installing what it needs.
const {ensurePackages, ensurePrograms, run} = require('./setup');
const {buildWeb} = require('./web/build');

ensurePackages();
ensurePrograms(['chromium', 'fonts', 'poppler', 'webkit']);

run('npm', ['run', 'lint']);
run('npx', ['jest']);
buildWeb();
run('npx', ['playwright', 'test']);
run('npm', ['run', 'bundle']);
