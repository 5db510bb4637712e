// Prints a job file with the app's own rules, plan and HTML. See docs/pdfs.md.
const path = require('path');

require('@babel/register')({
  cwd: path.join(__dirname, '..'),
  only: ['src', 'scripts/render'],
});

require('./render/command')
  .render(process.argv.slice(2))
  .then(console.log, error => {
    console.error(error.message.replace(/\s*\n\s*/g, ' '));
    process.exitCode = 1;
  });
