// A released step is never edited: add another, and a fixture of the version before it.
const MIGRATIONS = [
  `
  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL UNIQUE,
    plate TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    color TEXT,
    vin TEXT,
    customerName TEXT,
    jobDate TEXT NOT NULL,
    nextMaintenanceDate TEXT,
    status TEXT NOT NULL,
    revision INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    plateKey TEXT NOT NULL,
    modelKey TEXT NOT NULL,
    customerKey TEXT NOT NULL
  );
  CREATE INDEX jobsByUpdate ON jobs (updatedAt);
  CREATE INDEX jobsByStatus ON jobs (status, updatedAt);
  CREATE INDEX jobsByPlate ON jobs (plateKey, jobDate, createdAt);

  CREATE TABLE menus (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    name TEXT NOT NULL,
    productName TEXT,
    workRecord TEXT,
    maintenanceNotes TEXT,
    sortOrder INTEGER NOT NULL
  );
  CREATE INDEX menusByJob ON menus (jobId, sortOrder);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    menuId TEXT NOT NULL REFERENCES menus ON DELETE CASCADE,
    stage TEXT NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    comment TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL,
    imported INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  );
  CREATE INDEX photosByMenu ON photos (menuId, stage, sortOrder);

  CREATE TABLE warranties (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    termMonths INTEGER NOT NULL,
    startDate TEXT,
    coverage TEXT NOT NULL,
    exclusions TEXT NOT NULL
  );

  CREATE TABLE signatures (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    signerName TEXT NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    signedAt TEXT NOT NULL,
    snapshot TEXT NOT NULL
  );

  CREATE TABLE exports (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    template TEXT NOT NULL,
    watermarked INTEGER NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    pageCount INTEGER NOT NULL,
    jobRevision INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX exportsByJob ON exports (jobId, createdAt);

  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    companyName TEXT NOT NULL,
    contactLine TEXT,
    logoUri TEXT,
    logoWidth INTEGER,
    logoHeight INTEGER,
    defaultCoverage TEXT NOT NULL,
    defaultExclusions TEXT NOT NULL,
    defaultTermMonths INTEGER NOT NULL,
    language TEXT NOT NULL,
    paper TEXT NOT NULL
  );
  INSERT INTO profile VALUES (1, '', NULL, NULL, NULL, NULL, '', '', 12, 'en', 'a4');

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPro INTEGER NOT NULL,
    purchaseId TEXT,
    purchasedAt TEXT,
    verifiedAt TEXT
  );
  INSERT INTO entitlement VALUES (1, 0, NULL, NULL, NULL);

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs ON DELETE CASCADE,
    typed TEXT NOT NULL
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** 0 for a database that is new or has been emptied. */
export async function schemaVersion(db) {
  return (await db.getFirstAsync('PRAGMA user_version')).user_version;
}

export async function migrate(db, fromVersion) {
  for (const step of MIGRATIONS.slice(fromVersion)) {
    await db.execAsync(step);
  }
  await db.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
