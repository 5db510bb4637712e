// Each change is made to fail, and separately killed, at every file and database step.
import {unzipSync} from 'fflate';
import fs from 'fs';
import {phone} from '../fakes/phone';
import {
  backupBytes,
  launchApp,
  makeJob,
  restoreFrom,
  sign,
  storedState,
  strayFiles,
} from '../support/app';

const CHANGES = {
  'saving a photo': async (app, {menuId, picture}) => {
    await app.savePhoto(
      phone.putFile(`${phone.folders.temp}/VisionCamera_1.jpg`, picture),
      {menuId, stage: 'after'},
    );
    await app.copiesPrepared();
  },
  'saving a signature': (app, {jobId}) => sign(app, jobId, 'Second signer'),
  'deleting a menu': (app, {menuId}) => app.deleteMenu(menuId),
  'deleting a job': (app, {jobId}) => app.deleteJob(jobId),
  exporting: (app, {jobId}) => app.generatePdf(jobId, 'warranty'),
  'backing up': app => app.makeBackup(),
  restoring: (app, {otherBackup}) => restoreFrom(app, otherBackup),
};

const OLD_BACKUP = 'coating-report-backup-2020-01-01T000000Z.zip';
const DIFFERS_EACH_RUN = /^(id|createdAt|updatedAt|takenAt|signedAt)$/;

async function prepare() {
  let app = await launchApp();
  await makeJob(app, {plate: 'OTHER', stages: ['after']});
  const otherBackup = await backupBytes(app);
  phone.reset();
  app = await launchApp();
  const job = await makeJob(app, {stages: ['before']});
  await sign(app, job.jobId);
  await app.generatePdf(job.jobId, 'simple');
  phone.putFile(
    `${phone.folders.documents}/backups/${OLD_BACKUP}`,
    otherBackup,
  );
  return {...job, otherBackup, picture: await phone.picture()};
}

/** Returns a function that puts the phone's files back as they are now. */
function snapshotPhone() {
  const folders = [phone.folders.documents, phone.folders.cache];
  const files = folders.flatMap(folder =>
    fs
      .readdirSync(folder, {recursive: true, withFileTypes: true})
      .filter(entry => entry.isFile())
      .map(entry => `${entry.path}/${entry.name}`),
  );
  const contents = files.map(path => [path, fs.readFileSync(path)]);
  return () => {
    folders.forEach(folder =>
      fs
        .readdirSync(folder)
        .forEach(name => fs.rmSync(`${folder}/${name}`, {recursive: true})),
    );
    contents.forEach(([path, bytes]) => phone.putFile(path, bytes));
  };
}

async function outcomeOf(app) {
  expect(app.state).toBe('ready');
  expect(await strayFiles(app)).toEqual([]);
  const backup = await app.latestBackup();
  const state = {
    ...(await storedState(app)),
    backup: [
      backup.name === OLD_BACKUP,
      Object.keys(unzipSync(fs.readFileSync(backup.path))).sort(),
    ],
  };
  return JSON.stringify(state, (key, value) =>
    DIFFERS_EACH_RUN.test(key) ? undefined : value,
  );
}

let pointsTried = 0;
afterAll(() =>
  process.stdout.write(
    `Fault points tried as ${phone.platform}: ${pointsTried}\n`,
  ),
);

test.each(Object.keys(CHANGES))(
  '%s leaves the data wholly as before or wholly as after',
  async name => {
    const given = await prepare();
    const rewind = snapshotPhone();
    let app = await launchApp();
    const attempt = async arm => {
      await app.closeDatabase();
      rewind();

      phone.steps.length = 0;
      const death = arm();
      const ending = CHANGES[name](app, given).then(
        () => 'done',
        () => 'failed',
      );
      const end = await Promise.race([
        ending,
        ...(death instanceof Promise ? [death] : []),
      ]);
      const steps = phone.steps.length;
      app = await launchApp();
      return {end, steps, outcome: await outcomeOf(app)};
    };

    const before = await outcomeOf(app);
    const {outcome: after, steps} = await attempt(() => {});
    expect(after).not.toBe(before);
    expect(after).not.toContain('"lost"');

    for (let step = 1; step <= steps; step++) {
      // What the user is told must be true, too.
      const failure = await attempt(() => phone.failAt(step));
      expect([step, failure.outcome]).toEqual([
        step,
        failure.end === 'done' ? after : before,
      ]);
      const kill = await attempt(() => phone.killAt(step));
      expect([before, after]).toContain(kill.outcome);
      pointsTried += 2;
    }
  },
  300_000,
);
