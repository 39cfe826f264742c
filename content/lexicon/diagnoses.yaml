# How the words of a typed diagnosis are read. docs/marking.md explains each section.

ignored: of, the, in, to, on, at, by, with, and, due, is, it, its, this, that, he, she, they, has, have, his, her, my, be

same:
  - cancer, carcinoma, ca, malignancy, adenocarcinoma
  - haemorrhage, bleed, bleeding
  - tumour, neoplasm
  - poisoning, toxicity
  - overdose, OD
  - stone, calculus, calculi
  - ischaemia, ischaemic
  - embolism, embolus, emboli
  - infarction, infarct
  - thrombosis, thrombus
  - torsion, torted, twisted
  - exacerbation, flare, exac
  - fracture, broken, fx
  - diabetes, diabetic
  - anaemia, anaemic
  - neutropenia, neutropenic
  - hypoglycaemia, hypoglycaemic
  - hypothyroidism, hypothyroid
  - asthma, asthmatic
  - epilepsy, epileptic
  - aorta, aortic
  - ovary, ovarian
  - testis, testicle, testicular, testes
  - pancreas, pancreatic
  - oesophagus, oesophageal
  - stomach, gastric
  - duodenum, duodenal
  - colon, colonic
  - bowel, intestine, intestinal
  - liver, hepatic
  - kidney, renal
  - ureter, ureteric, ureteral
  - uterus, uterine, womb
  - endometrium, endometrial
  - placenta, placental
  - retina, retinal
  - femur, femoral
  - heart, cardiac
  - lung, pulmonary, pulm
  - artery, arterial
  - vein, venous
  - gastrointestinal, GI
  - hepatitis, hep
  - unstable, instable
  - difficile, diff
  - 1, one, first, 1st
  - 2, two, ii, second, 2nd
  - 3, three, iii, third, 3rd

shorthand:
  mi: myocardial infarction
  dm: diabetes mellitus
  du: duodenal ulcer
  sdh: subdural haematoma
  csdh: chronic subdural haematoma
  aaa: abdominal aortic aneurysm
  raaa: ruptured abdominal aortic aneurysm
  ugib: upper GI bleed
  ugi: upper GI
  iecopd: infective exacerbation of COPD
  fb: foreign body
  ptx: pneumothorax
  pna: pneumonia
  pes: PE
  dvts: DVT
  cdiff: C diff
  pyelo: pyelonephritis

qualifiers:
  # Hedges
  - likely, probable, probably, possible, possibly, suspected, suspect, presumed, query, most, think, I, a, an, working, diagnosis, dx, impression, imp, confirmed, consistent, clinical, clinically, maybe, perhaps, patient, pt, case, picture, type, disease, syndrome, disorder, illness, condition, infection, ICD, CM, code
  # Course and grade
  - acute, acutely, subacute, chronic, new, newly, onset, diagnosed, undiagnosed, untreated, known, first, presentation, episode, attack, exacerbation, relapse, recurrent, early, late, advanced, progressive, worsening, active, ongoing, current, persistent, paroxysmal, intermittent, sudden, rapid, fast, evolving, established, mild, moderate, moderately, severe, major, minor, massive, submassive, large, small, significant, life, threatening, critical, high, low, intermediate, risk, grade, stage, class, symptomatic, simple, complicated, uncomplicated, compensated, decompensated, stable, unstable, poorly, controlled, uncontrolled, complete, incomplete, partial, typical, classic, classical, primary, secondary, idiopathic, spontaneous, provoked, unprovoked, traumatic, displaced, undisplaced, ruptured, leaking, perforated, localised, generalised, diffuse, focal, extensive, metastatic, invasive, multiple, single, relapsing, remitting, staggered, intentional, deliberate, accidental, delayed, childhood, adult, paediatric, infantile, juvenile, postoperative, unspecified, CURB, NYHA, GOLD, Stanford, restrictive, restricting
  # Side and site
  - left, right, L, R, lt, rt, sided, side, bilateral, unilateral, upper, middle, lower, lobe, lobar, basal, apical, anterior, posterior, inferior, lateral, anterolateral, anteroseptal, inferolateral, inferoposterior, wall, proximal, distal, ascending, descending, thoracic, saddle, segmental, subsegmental, leg, calf, thigh, arm, limb, knee, hip, ankle, foot, toe, big, great, MTP, MTPJ, joint, eye, ear, canal, head, sigmoid, caecal, ileal, ileocaecal, ileocolic, terminal, tubal, intracapsular, extracapsular, subcapital, MCA, territory, hemisphere, iliofemoral, popliteal, femoral, main, bronchus, dermatome, VUJ, macula, off, temporal, LLL, RLL, RUL, LUL, RML
  # Cause and type
  - induced, related, associated, drug, medication, NSAID, alcohol, alcoholic, thiazide, diuretic, sulfonylurea, gliclazide, antibiotic, chemotherapy, smoking, autoimmune, allergic, infective, viral, bacterial, pneumococcal, meningococcal, streptococcal, staphylococcal, chlamydial, gonococcal, RSV, adhesional, adhesive, embolic, cardioembolic, aneurysmal, calcific, degenerative, seropositive, prerenal, hypovolaemic, euvolaemic, obstructing, squamous, cell, food, nut, peanut, pleuritic, B, T, D

# A word denies any other on its line that stands in the case's title.
opposites:
  - acute, chronic
  - stable, unstable
  - primary, secondary
  - complete, partial, incomplete, first, second
  - small, large
  - upper, lower
  - anterior, posterior
  - bacterial, viral
  - bleeding, perforated
  - 1, 2, 3
  - A, B, C, D, E

# A word is refused when the case's title or synonyms hold another on its line, and not the word.
subtypes:
  - anterior, inferior, posterior, inferolateral, inferoposterior
  - primary, secondary
  - complete, incomplete
  - stable, exacerbation
  - cortical, lacunar
  - generalised, focal, temporal, absence, status, ocular
  - reduced, preserved
  - systolic, diastolic
  - active, latent
  - viral, bacterial
  - A, B

# Words that no listed name need hold, but that are no slip for another and change a diagnosis.
distinct: non, pseudo, pre, post, para, hyperglycaemia, nephritic, urethral, unruptured, vivax, ovale, fungal, cytopenia, prophylaxis, vaccine, phobia, family, previous, resolved
