import type * as icons from './icons';

const ICONS: Partial<Record<string, keyof typeof icons>> = {
  Cardiology: 'heartPulse',
  'Care of the elderly': 'accessibility',
  Dermatology: 'scanLine',
  'Emergency medicine': 'siren',
  Endocrinology: 'activity',
  'Eyes and ENT': 'eye',
  Gastroenterology: 'soup',
  'Haematology and oncology': 'droplet',
  'Infectious diseases': 'bug',
  Neurology: 'brain',
  'Obstetrics and gynaecology': 'venus',
  Orthopaedics: 'bone',
  Paediatrics: 'baby',
  Psychiatry: 'brainCircuit',
  'Renal and urology': 'bean',
  Respiratory: 'wind',
  Rheumatology: 'hand',
  Surgery: 'scissors',
};

export function specialtyIcon(specialty: string): keyof typeof icons {
  return ICONS[specialty] ?? 'stethoscope';
}
