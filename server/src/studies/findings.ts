import { z } from 'zod';

export const LEADS = [
  'I',
  'II',
  'III',
  'aVR',
  'aVL',
  'aVF',
  'V1',
  'V2',
  'V3',
  'V4',
  'V5',
  'V6',
] as const;
export type Lead = (typeof LEADS)[number];

// A side is always the patient's.
const side = z.enum(['left', 'right']);
const sides = z.enum(['left', 'right', 'both']);
const size = z.enum(['small', 'large']);
const present = z.boolean();
const leads = z.array(z.enum(LEADS));
const lungZone = z.strictObject({ side: sides, zone: z.enum(['upper', 'middle', 'lower']) });
const stone = z.strictObject({ side, site: z.enum(['kidney', 'upper-ureter', 'lower-ureter']) });

export type Side = z.infer<typeof side>;
export type Sides = z.infer<typeof sides>;

const findings = <Shape extends z.ZodRawShape>(shape: Shape) => z.strictObject(shape).partial();

const lungs = {
  consolidation: lungZone,
  mass: lungZone,
  cavity: lungZone,
  effusion: z.strictObject({ side: sides, size }),
  pneumothorax: z.strictObject({ side, size: z.enum(['small', 'large', 'tension']) }),
  fibrosis: present,
  bronchiectasis: present,
  mediastinalMass: present,
};

const brain = {
  subdural: z.strictObject({ side, age: z.enum(['acute', 'chronic']) }),
  infarct: side,
  mass: side,
  temporalOedema: side,
  hydrocephalus: present,
  atrophy: present,
};

/** What a case may ask to be drawn, for each kind of study. Whatever it leaves out is normal. */
export const FINDINGS = {
  ecg: findings({
    rhythm: z.enum([
      'sinus',
      'atrial-fibrillation',
      'atrial-flutter',
      'svt',
      'ventricular-tachycardia',
      'complete-heart-block',
    ]),
    rate: z.number().min(20).max(300),
    pr: z.number().min(80).max(400),
    qtc: z.number().min(300).max(650),
    axis: z.enum(['normal', 'left', 'right']),
    bundleBranchBlock: side,
    stElevation: leads,
    stDepression: leads,
    tInversion: leads,
    qWaves: leads,
    pericarditis: present,
    s1q3t3: present,
    lvh: present,
    lowVoltage: present,
    peakedT: present,
    uWaves: present,
    deltaWave: present,
  }),
  'chest-xray': findings({
    ...lungs,
    oedema: present,
    cardiomegaly: present,
    hyperinflation: sides,
    hilarNodes: sides,
    wideMediastinum: present,
    freeAir: present,
  }),
  'abdominal-xray': findings({
    obstruction: z.enum(['small-bowel', 'large-bowel']),
    faecalLoading: present,
    stone,
  }),
  'hip-xray': findings({
    fracture: z.strictObject({ side, site: z.enum(['neck', 'intertrochanteric']) }),
    slippedEpiphysis: side,
    osteoarthritis: sides,
    sacroiliitis: present,
  }),
  'knee-xray': findings({
    side,
    swelling: present,
    osteoarthritis: present,
    chondrocalcinosis: present,
  }),
  'lower-leg-xray': findings({ side, fracture: z.enum(['tibia', 'tibia-and-fibula']) }),
  'spine-xray': findings({
    wedgeFracture: z.enum(['T12', 'L1', 'L2', 'L3', 'L4']),
    lyticLesions: present,
    syndesmophytes: present,
  }),
  'ct-head': findings({
    ...brain,
    subarachnoid: present,
    extradural: side,
    haemorrhage: side,
    denseArtery: side,
  }),
  'mri-head': findings({ ...brain, plaques: present }),
  'ct-chest': findings({
    ...lungs,
    embolus: z.enum(['left', 'right', 'both', 'saddle']),
    dissection: z.enum(['type-a', 'type-b']),
    emphysema: present,
  }),
  'ct-kub': findings({ stone, hydronephrosis: sides }),
  'ultrasound-abdomen': findings({
    gallstones: present,
    thickGallbladder: present,
    dilatedDuct: present,
    ascites: present,
    cirrhosis: present,
    bowel: z.enum(['pyloric-stenosis', 'intussusception', 'appendicitis']),
  }),
  'ultrasound-renal': findings({ hydronephrosis: sides }),
  'ultrasound-aorta': findings({ diameter: z.number().min(0.5).max(10) }),
  'ultrasound-pelvis': findings({
    uterus: z.enum([
      'empty',
      'pregnancy',
      'empty-sac',
      'retained-tissue',
      'thick-endometrium',
      'fibroids',
    ]),
    adnexa: z.strictObject({
      side: sides,
      finding: z.enum([
        'ectopic',
        'simple-cyst',
        'endometrioma',
        'complex-mass',
        'torsion',
        'polycystic',
      ]),
    }),
    freeFluid: present,
  }),
  'ultrasound-leg-veins': findings({ thrombus: side }),
  'ultrasound-scrotum': findings({ absentFlow: side, increasedFlow: side }),
};
