// Everything that a backup holds: all records but the entitlement and unsaved forms.
import {insertJobs, JOB_COLUMNS} from './jobs';
import {readProfile, updateProfile} from './profile';
import {insertRows, selectRows} from './rows';

// Parents come before their children.
const CHILD_TABLES = ['menus', 'photos', 'warranties', 'signatures', 'exports'];

export async function readAllRecords(db) {
  const records = {
    profile: await readProfile(db),
    jobs: await selectRows(
      db,
      `SELECT ${JOB_COLUMNS} FROM jobs ORDER BY rowid`,
    ),
  };
  for (const table of CHILD_TABLES) {
    records[table] = await selectRows(
      db,
      `SELECT * FROM ${table} ORDER BY rowid`,
    );
  }
  return records;
}

export async function replaceAllRecords(db, records) {
  await db.execAsync('DELETE FROM jobs');
  await updateProfile(db, records.profile);
  await insertJobs(db, records.jobs);
  for (const table of CHILD_TABLES) {
    await insertRows(db, table, records[table]);
  }
}
