// Gathers what a PDF is made from, and plans it. The preview and the print share both.
import {exists} from '../../device/files';
import {readFlag, writeFlag} from '../../device/flags';
import {planReport} from '../../report/planReport';
import {TEMPLATES} from '../../rules/choices';
import {today} from '../../rules/dates';
import {signatureNotice} from '../../rules/exportNotices';
import {allPhotos} from '../../rules/jobFile';
import {i18n} from '../../shared/i18n/i18n';
import {loadBusiness} from '../business';
import {announceChange} from '../changes';
import {dataPath} from '../dataFolder';
import {loadJobFile} from '../jobs';
import {photosSettled} from '../newPhotos';
import {readSignatureImage} from '../signatures';

export async function lastTemplate() {
  const template = await readFlag('template').catch(() => null);
  return TEMPLATES.includes(template) ? template : 'warranty';
}

export function rememberTemplate(template) {
  return writeFlag('template', template).catch(() => {});
}

const damagedFiles = new Set();

/** From now on the photo counts as lost, so that it can't block the job's PDFs. */
export function markDamaged(fileUri) {
  damagedFiles.add(fileUri);
  announceChange();
}

const isLost = async fileUri =>
  damagedFiles.has(fileUri) || !(await exists(dataPath(fileUri)));

/** @returns {Promise<?{jobFile, profile, isPro, signatureXml}>} null once the job is deleted */
export async function loadExportRecords(jobId) {
  await photosSettled();
  const [jobFile, {profile, isPro}] = await Promise.all([
    loadJobFile(jobId),
    loadBusiness(),
  ]);
  const signatureXml =
    jobFile?.signature && (await readSignatureImage(jobFile.signature));
  return jobFile && {jobFile, profile, isPro, signatureXml};
}

/**
 * The records, with each photo and the logo checked against its file.
 * @returns {Promise<?{jobFile, business, isPro, isLogoLost, signatureXml}>}
 */
export async function loadExportSource(jobId) {
  const records = await loadExportRecords(jobId);
  if (!records) {
    return null;
  }
  const {jobFile, profile, isPro, signatureXml} = records;
  const {logoUri: fileUri, logoWidth: width, logoHeight: height} = profile;
  const hasLogo = isPro && fileUri !== null;
  const [isLogoLost] = await Promise.all([
    hasLogo && isLost(fileUri),
    ...allPhotos(jobFile).map(async photo => {
      photo.missing = await isLost(photo.fileUri);
    }),
  ]);
  const logo = hasLogo && !isLogoLost ? {fileUri, width, height} : null;
  const business = {...profile, logo};
  return {jobFile, business, isPro, isLogoLost, signatureXml};
}

export function planExport(source, template) {
  const {jobFile, business, isPro} = source;
  const signature = signatureNotice(source) ? null : jobFile.signature;
  return planReport(
    {...jobFile, signature},
    {
      template,
      business,
      isPro,
      issueDate: today(),
      t: i18n.getFixedT(business.language),
    },
  );
}
