import fs from 'fs';
import {phone} from '../fakes/phone';
import {
  backupBytes,
  digest,
  launchApp,
  makeJob,
  storedState,
} from '../support/app';

const database = () => `${phone.folders.documents}/SQLite/records.db`;
const photoDigests = folder =>
  fs
    .readdirSync(folder, {recursive: true})
    .filter(name => name.endsWith('.jpg'))
    .map(name => digest(fs.readFileSync(`${folder}/${name}`)))
    .sort();

function runSql(sql) {
  const db = new global.host.sqlJs.Database(
    Uint8Array.from(fs.readFileSync(database())),
  );
  db.exec(sql);
  fs.writeFileSync(database(), db.export());
}

const MISHAPS = [
  [
    'overwritten',
    'damaged',
    () => fs.writeFileSync(database(), 'not a database'.repeat(500)),
  ],
  ['cut short', 'damaged', () => fs.truncateSync(database(), 6000)],
  [
    'emptied of its rows',
    'damaged',
    () => runSql('DELETE FROM photos; DELETE FROM jobs; DELETE FROM profile'),
  ],
  ['emptied to no bytes', 'missing', () => fs.truncateSync(database(), 0)],
  ['deleted', 'missing', () => fs.rmSync(database())],
  ['from a newer version', 'newer', () => runSql('PRAGMA user_version = 99')],
];

let state, backup, photos;
beforeEach(async () => {
  const app = await launchApp();
  await makeJob(app);
  [state, backup] = [await storedState(app), await backupBytes(app)];
  photos = photoDigests(app.dataFolder());
  phone.relaunch();
});

describe.each(MISHAPS)('a database that is %s', (_name, problem, spoil) => {
  test(`is reported as ${problem} at every launch, and costs no photo`, async () => {
    spoil();
    for (let launch = 0; launch < 3; launch++) {
      expect((await launchApp()).state).toBe(problem);
    }
    expect(photoDigests(`${phone.folders.documents}/data`)).toEqual(photos);
  });

  test('is set aside whole by a restore', async () => {
    spoil();
    let app = await launchApp();
    const spoiled = fs.readFileSync(database());
    phone.nextFile(backup);
    const inspected = await app.inspectChosenBackup();
    await app.setDataAside();
    await app.restoreBackup(inspected);
    app = await launchApp();
    expect(await storedState(app)).toEqual(state);

    const aside = `${phone.folders.documents}/set-aside`;
    const kept = fs
      .readdirSync(aside, {recursive: true})
      .find(name => name.endsWith('records.db'));
    expect(fs.readFileSync(`${aside}/${kept}`).equals(spoiled)).toBe(true);
    expect(photoDigests(aside)).toEqual(photos);
  });
});

test('a fresh start that is killed at any step costs no photo', async () => {
  MISHAPS[0][2]();
  for (let step = 1; ; step++) {
    const app = await launchApp();
    expect(photoDigests(phone.folders.documents)).toEqual(photos);
    if (app.state === 'ready') {
      return;
    }
    await Promise.race([phone.killAt(step), app.setDataAside()]);
  }
});

test('a damaged index, which hides photos from the sweep, is reported and costs none', async () => {
  const bytes = fs.readFileSync(database());
  const db = new global.host.sqlJs.Database(Uint8Array.from(bytes));
  const [[page]] = db.exec(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_photos_2'",
  )[0].values;
  const pageSize = bytes.readUInt16BE(16);
  // A b-tree page's count of cells.
  bytes.writeUInt16BE(0, (page - 1) * pageSize + 3);
  fs.writeFileSync(database(), bytes);
  await expect(launchApp()).rejects.toThrow(/corrupt|malformed/);
  expect(photoDigests(`${phone.folders.documents}/data`)).toEqual(photos);
});

test('a healthy launch removes stray files, and keeps the data off the cloud', async () => {
  const stray = phone.putFile(
    `${phone.folders.documents}/data/media/stray.jpg`,
    'x',
  );
  const app = await launchApp();
  expect([fs.existsSync(stray), await storedState(app)]).toEqual([
    false,
    state,
  ]);
  const expected =
    phone.platform === 'ios' ? ['SQLite', 'backups', 'data'] : [];
  expect(
    [
      ...new Set([...phone.keptOffCloud].map(path => path.split('/').pop())),
    ].sort(),
  ).toEqual(expected);
});
