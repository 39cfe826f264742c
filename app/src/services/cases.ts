import type {
  Briefing,
  CaseDetail,
  Catalogue,
  DiagnosisSuggestions,
  Library,
} from '@bedside/contract';
import { call } from './api';

export const casePath = (caseId: string): string => `/cases/${encodeURIComponent(caseId)}`;

export const getLibrary = (): Promise<Library> => call('GET', '/cases');

export const getCatalogue = (): Promise<Catalogue> => call('GET', '/catalogue');

/** Leaves out the catalogue, which is the same for every case and is cached once. */
export async function getBriefing(caseId: string): Promise<Briefing> {
  const { examSystems, tests, hints, ...briefing } = await call<CaseDetail>(
    'GET',
    casePath(caseId),
  );
  return briefing;
}

export const suggestDiagnoses = (q: string): Promise<DiagnosisSuggestions> =>
  call('GET', '/diagnoses', { params: { q } });
