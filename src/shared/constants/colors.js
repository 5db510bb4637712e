const SIGNALS = {good: '#22C55E', caution: '#F59E0B', danger: '#EF4444'};

// A tone is a fill and the text that reads on it at 4.5:1 or better.
export const LIGHT = {
  ...SIGNALS,
  accent: '#1B7BF5',
  action: '#1460C7',
  onAction: '#FFFFFF',
  screen: '#F8FAFC',
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  outline: '#8391A7',
  text: '#0F172A',
  quiet: '#64748B',
  dangerText: '#B91C1C',
  scrim: 'rgba(15, 23, 42, 0.5)',
  paper: '#FFFFFF',
  tones: {
    accent: {fill: '#E8F2FE', text: '#1460C7'},
    info: {fill: '#DBEAFE', text: '#1D4ED8'},
    good: {fill: '#D1FAE5', text: '#065F46'},
    caution: {fill: '#FEF3C7', text: '#92400E'},
    danger: {fill: '#FEE2E2', text: '#B91C1C'},
    neutral: {fill: '#EEF2F6', text: '#475569'},
  },
};

export const DARK = {
  ...SIGNALS,
  accent: '#3B9EFF',
  action: '#3B9EFF',
  onAction: '#0F172A',
  screen: '#0F172A',
  card: '#1E293B',
  hairline: '#334155',
  outline: '#64748B',
  text: '#F1F5F9',
  quiet: '#94A3B8',
  dangerText: '#FCA5A5',
  scrim: 'rgba(0, 0, 0, 0.65)',
  paper: '#FFFFFF',
  tones: {
    accent: {fill: '#1C3556', text: '#7CBEFF'},
    info: {fill: '#1E3A6B', text: '#BFDBFE'},
    good: {fill: '#0F3F37', text: '#6EE7B7'},
    caution: {fill: '#443317', text: '#FCD34D'},
    danger: {fill: '#4A2029', text: '#FCA5A5'},
    neutral: {fill: '#2A374C', text: '#CBD5E1'},
  },
};

export const STATUS_TONES = {
  draft: 'caution',
  completed: 'info',
  delivered: 'good',
};
