export const STATUSES = ['draft', 'completed', 'delivered'];
export const STAGES = [
  'before',
  'existingDamage',
  'inProgress',
  'after',
  'closeUp',
];
export const TEMPLATES = ['simple', 'detail', 'warranty'];
export const LANGUAGES = ['ja', 'en'];
export const PAPERS = ['a4', 'letter'];
