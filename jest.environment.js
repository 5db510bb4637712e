const fs = require('fs');
const os = require('os');
const path = require('path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlJs;

/**
 * Gives the fakes their heavy tools as `global.host`. These load outside Jest's
 * sandbox: once per worker, untouched by module resets and fake timers.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  printers = new Map();

  async print(html, paper, allowFiles) {
    if (!this.printers.has(allowFiles)) {
      const {openPrinter} = require('./scripts/print/chromium');
      this.printers.set(allowFiles, openPrinter({allowFiles}));
    }
    return (await this.printers.get(allowFiles)).print(html, paper);
  }

  async closePrinters() {
    for (const printer of this.printers.values()) {
      await (await printer).close();
    }
    this.printers.clear();
  }

  async setup() {
    await super.setup();
    sqlJs ??= await require('sql.js')();
    this.folder = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'));
    this.global.host = {
      folder: this.folder,
      sqlJs,
      sharp: (...input) => require('sharp')(...input),
      print: this.print.bind(this),
      closePrinters: this.closePrinters.bind(this),
      nextTurn: () => new Promise(setImmediate),
    };
  }

  async teardown() {
    await this.closePrinters();
    fs.rmSync(this.folder, {recursive: true, force: true});
    await super.teardown();
  }
};
