import type { Management } from '../../cases/schema.ts';

/** A rubric for tests, which stays put when the bundled cases are edited. */
export const ULCER_RUBRIC: Management = {
  actions: {
    resuscitate: {
      label: 'Give fluids',
      weight: 2,
      wordings: ['IV fluids', 'fluid bolus', 'crystalloid'],
    },
    transfuse: {
      label: 'Crossmatch and transfuse',
      weight: 2,
      wordings: ['transfuse', 'crossmatch', 'red cells'],
    },
    endoscopy: {
      label: 'Arrange endoscopy',
      weight: 3,
      wordings: ['endoscopy', 'OGD', 'gastroscopy'],
    },
    'stop-nsaid': {
      label: 'Stop the ibuprofen',
      weight: 3,
      wordings: ['stop ibuprofen', 'stop NSAIDs', 'avoid naproxen'],
    },
    ppi: {
      label: 'Give a proton pump inhibitor',
      weight: 2,
      wordings: ['PPI', 'omeprazole', 'acid suppression'],
    },
    'h-pylori': { label: 'Test for H. pylori', weight: 1, wordings: ['H. pylori', 'CLO test'] },
  },
  harmful: {
    anticoagulate: {
      label: 'Giving an anticoagulant',
      penalty: 3,
      why: 'He is bleeding.',
      wordings: ['anticoagulation', 'heparin'],
    },
  },
  modelPlan:
    'Give IV fluids and transfuse. Stop ibuprofen. Endoscopy, then a PPI. Test for H. pylori.',
};
