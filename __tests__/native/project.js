import fs from 'fs';
import path from 'path';

export const ROOT = path.resolve(__dirname, '../..');
export const APP_ID = 'app.coatingreport';
export const APP_NAMES = {en: 'Coating Report', ja: '施工レポート'};

export const inProject = (...parts) => path.join(ROOT, ...parts);
export const read = (...parts) => fs.readFileSync(inProject(...parts), 'utf8');
export const {version, dependencies} = JSON.parse(read('package.json'));
