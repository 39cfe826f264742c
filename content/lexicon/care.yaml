# Everything in a plan that is not a drug. The groups that begin with "any" are used by the rules.

same:
  # How and when
  - IV, intravenous, intravenously, into a vein, through a vein, through the vein, into the vein
  - oral, orally, PO, by mouth
  - IM, intramuscular, intramuscularly
  - subcutaneous, subcut, SC, s/c, SQ, subq
  - topical, topically, cream, ointment
  - nebulised, nebuliser, neb
  - urgent, urgently, immediate, immediately, emergency, emergent, emergently, stat, ASAP, as soon as possible, straight away, right away, at once, prompt, promptly, same day, today, tonight, expedite, without delay, rapid
  - routine, routinely, non-urgent, nonurgent, elective, electively
  - before, prior to, ahead of, pre
  - after, following, post
  - alone, only, just, solely, on its own, monotherapy
  - lifelong, life-long, long-term, longterm, indefinitely, for life, maintenance
  - wait, await, delay, defer, postpone, put off, wait for
  - 1, one
  - 2, two
  - 3, three
  - 4, four
  - 5, five
  - 6, six
  - 7, seven
  - 8, eight
  - 10, ten
  - 12, twelve
  - 14, fourteen

  # Verbs
  - refer, referral, ref, discuss with, d/w, dw, consult, involve, input, opinion, liaise, contact, call, bleep, page, speak to, speak with, talk to, phone, alert, seek, under the care of, ring, seen by, reviewed by, let know, in touch with, signpost
  - review, r/v, rv, reassess, reassessment, re-assess, reconsider, rationalise
  - check, test, measure, screen, screening, assess, assessment, evaluate, investigate, investigation, look for, work-up, workup, w/u
  - monitor, watch, watch for, keep an eye on, serial, surveillance, track, trend
  - repeat, recheck, re-check, retest, rpt, re-test
  - advise, advice, counsel, educate, education, explain, explanation, inform, information, tell, told, teach, warn, warning, discuss, discussion, leaflet, instruct, talk, show, demonstrate, train
  - reassure, reassurance
  - reduce, reduction, decrease, lower, cut down, cut back, limit, restrict, restriction, minimise, less, lessen, halve, fewer, cut
  - increase, raise, boost, uptitrate, up-titrate, step up
  - taper, wean, reducing course, reducing regimen, reducing regime, reducing dose, tail off
  - replace, replacement, supplement, supplementation, replete, repletion, top up, correct, correction, normalise
  - control, optimise
  - remove, removal, take out, retrieve, retrieval, extract, extraction, come out, taken out
  - notify, notification, notifiable, report
  - isolate, isolation, side room, single room, barrier nursing, barrier nurse, contact precautions, cubicle, neutropenic precautions, reverse barrier
  - elevate, elevation
  - prophylaxis, prophylactic, ppx, prevention, preventive, preventative, prevent
  - caution, careful, cautious, beware, care with

  # Where and who
  - admit, admission, inpatient, keep in, keep him in, keep her in, stay in hospital, keep in hospital, bring in, stay in, stay on the ward, come into hospital, go into hospital, come in to hospital
  - discharge, send home, send him home, send her home, send them home, sent home, go home, d/c home, dc home, let him go, let her go, allow home, discharge home, discharge him home, discharge her home, send him back home, let him home, let her home, back home
  - discharge planning, discharge plan, discharge criteria, discharge summary, discharge letter, discharge advice, discharge medication
  - vaginal discharge, urethral discharge, nasal discharge, ear discharge, eye discharge, wound discharge
  - outpatient, out-patient, OPD, OPA, clinic
  - follow-up, followup, f/u, FU, see again, see him again, see her again, follow him up, follow her up
  - safety-net, safety netting, safetynet, return precautions, worsening advice, red flag advice, when to return, when to come back, when to seek help, return advice, red flags, seek medical advice, seek medical attention
  - return, come back, bring back, bring him back, bring her back, straight back, re-attend, reattend, re-present, seek help, seek advice, seek urgent, get in touch
  - critical care, ICU, ITU, HDU, intensive care, high dependency, PICU, intensivist, level 2 care, critical care outreach, CVICU, MICU, SICU, NICU
  - CCU, coronary care
  - emergency department, ED, A&E, A and E, ER, emergency room, accident and emergency, casualty
  - ambulance, 999, 911, blue light, paramedic
  - senior, consultant, registrar, reg, SpR, attending, escalate, escalation, call for help, get help
  - GP, general practitioner, family doctor, PCP, primary care
  - MDT, multidisciplinary, multi-disciplinary, tumour board
  - suspected cancer, 2WW, 2 week wait, two week wait, USC, cancer pathway, fast track, 2 week rule, two week rule, 2 week referral, two week referral, urgent cancer
  - surgeon, surgical team, surgical, surgeons, general surgery, gen surg, surg, surgical registrar
  - cardiology, cardiologist, cardio, cards, heart doctor, heart specialist, heart team
  - cardiothoracic, cardiac surgery, cardiac surgeon, CT surgery, heart surgeon
  - respiratory, pulmonology, pulmonologist, chest physician, resp, chest clinic, lung doctor, lung specialist, chest specialist, pulm
  - gastroenterology, gastroenterologist, gastro, GI team
  - hepatology, hepatologist, liver team, liver unit, liver specialist, liver centre
  - neurology, neurologist, neuro
  - neurosurgery, neurosurgeon, neurosurgical, neurosurg, NSGY
  - rheumatology, rheumatologist, rheum
  - endocrinology, endocrinologist, endocrine, endo
  - haematology, haematologist, haem, heme
  - oncology, oncologist, cancer doctor, cancer team, cancer centre, cancer specialist
  - nephrology, nephrologist, renal team, renal physician, kidney specialist, kidney doctor, kidney team, renal clinic, renal doctor, nephro
  - urology, urologist, urological, uro
  - gynaecology, gynaecologist, gynae, gyn, gynaecological, O&G, OBGYN, OB/GYN, obs and gynae
  - obstetrics, obstetrician, OB
  - paediatrics, paediatrician, paeds, peds
  - orthopaedics, ortho, orthopod, T&O, orthopaedist
  - orthogeriatrics, orthogeriatrician, orthogeris, ortho-geriatric
  - ophthalmology, ophthalmologist, ophthalmic, ophthal, ophtho, opthalmology, eye casualty, eye clinic, eye specialist, eye doctor, eye unit, eye team
  - ENT, otolaryngology, otolaryngologist, ear nose and throat
  - dermatology, dermatologist, derm, skin specialist
  - psychiatry, psychiatrist, psychiatric, psych, mental health team, mental health services, CMHT
  - anaesthetist, anaesthetics, anaesthesia, anaesthesiologist, anaesthesiology
  - microbiology, microbiologist, micro
  - infectious diseases, ID team, tropical medicine
  - sexual health, GUM, genitourinary medicine, genito-urinary medicine
  - physiotherapy, physiotherapist, physio, physical therapy, physical therapist
  - occupational therapy, occupational therapist, OT
  - dietitian, dietician, dietetics, nutritionist
  - speech therapy, SALT team, SLT, speech and language, speech therapist
  - specialist nurse, nurse specialist, CNS
  - public health, health protection, UKHSA, PHE, HPT, health department
  - social services, social care, social worker, social work
  - palliative, palliation, hospice, end of life
  - DVLA, DMV, licensing authority
  - family, relatives, next of kin, NOK
  - parent, mum, mom, mother, dad, father
  - partner, boyfriend, girlfriend
  - carer, caregiver

  # Ward care and tests
  - nil by mouth, NBM, NPO, nil orally, nothing by mouth, nil per os, nothing to eat or drink, bowel rest, keep fasted, starve
  - cannula, cannulae, cannulate, IV access, intravenous access, venous access, venflon, IV line, IVs
  - large-bore, wide-bore, widebore, grey, 14G, 16G, large
  - catheter, catheterise, Foley, urinary catheter, IDC
  - nasogastric, NG, NGT, NG tube, nasogastric tube, Ryles, Ryle's tube
  - fluid balance, urine output, input/output, input output, input and output, I/O, I&O, ins and outs, fluid chart, UO, UOP, I/Os, I&Os
  - electrolytes, lytes
  - observations, obs, vitals, vital signs, NEWS, observe
  - neuro obs, neurological observations, neuro observations, neuro checks, neurological checks
  - cardiac monitoring, cardiac monitor, telemetry, ECG monitoring, continuous ECG, heart monitor, tele
  - ABCDE, A-E, A to E, ABC, A2E, primary survey
  - resuscitate, resuscitation, resus, stabilise
  - bloods, blood tests, labs, blood work, bloodwork
  - blood cultures, BCx, BC
  - blood gas, ABG, VBG, gas, arterial blood gas, venous blood gas
  - blood pressure, BP, SBP, systolic
  - blood glucose, blood sugar, CBG, BM, BG, BGL, capillary glucose, glucose level
  - heart rate, pulse
  - saturations, sats, SpO2, oxygen saturations, O2 sats, oximetry
  - crossmatch, cross-match, xmatch, x-match, XM, type and cross, crossmatching
  - group and save, G&S, G+S, group & save, type and screen, T&S, group and screen
  - major haemorrhage protocol, MHP, massive haemorrhage protocol, massive transfusion, MTP, major haemorrhage, massive haemorrhage, MOH, major obstetric haemorrhage
  - FBC, CBC, full blood count, complete blood count, blood count
  - U&E, U&Es, U+E, U+Es, UEs, renal function, kidney function, urea and electrolytes, BMP, renal profile, eGFR, creatinine
  - LFT, liver function, liver tests, liver enzymes
  - TFT, thyroid function, TSH
  - clotting, coagulation, coag, INR
  - lipids, cholesterol, lipid profile
  - HbA1c, A1c
  - AFP, alpha fetoprotein
  - antitrypsin, alpha 1 antitrypsin
  - hCG, beta hCG, bhCG, b-hCG, βhCG
  - iron studies, ferritin
  - ECG, EKG, electrocardiogram
  - echo, echocardiogram, echocardiography, TTE
  - X-ray, xray, XR, radiograph
  - ultrasound, USS, US, sonogram, ultrasonography
  - CT, CAT scan, CT scan, computed tomography
  - MRI, MR, MRI scan, magnetic resonance
  - DEXA, DXA, bone density, bone densitometry
  - lumbar puncture, LP, spinal tap
  - biopsy, bx, histology, tissue diagnosis
  - spirometry, lung function, PFT, pulmonary function
  - peak flow, PEFR, PEF
  - H. pylori, helicobacter, helicobacter pylori, pylori, hpylori
  - STI, STD, sexually transmitted infection, sexually transmitted disease
  - TB, tuberculosis
  - contact tracing, trace contacts, partner notification, notify partners
  - sepsis six, sepsis 6, sepsis bundle, sepsis protocol, sepsis pathway

  # Procedures
  - surgery, operation, operate, operative, theatre, operating room, surgically, surgical management, surgical intervention, surgical treatment, to the OR
  - endoscopy, endoscopic, scope, camera test
  - gastroscopy, OGD, EGD, upper GI endoscopy, upper endoscopy, oesophagogastroduodenoscopy
  - PCI, PPCI, angioplasty, percutaneous coronary intervention, cath lab, catheter lab, cardiac catheterisation, cardiac cath, coronary stent
  - angiography, angiogram, angio
  - pacemaker, PPM, permanent pacemaker, permanent pacing
  - cardioversion, cardiovert, DCCV, DC shock, synchronised shock, DC cardioversion
  - valve replacement, AVR, SAVR, replace the valve, valve surgery
  - chest drain, chest tube, intercostal drain, thoracostomy, Seldinger
  - drain, drainage, I&D, incision and drainage
  - aspirate, aspiration, needle aspiration
  - decompress, decompression
  - intubate, intubation, ETT, RSI, endotracheal, mechanical ventilation, invasive ventilation
  - NIV, non-invasive ventilation, noninvasive ventilation, BiPAP
  - CPAP, continuous positive airway pressure
  - dialysis, haemodialysis, haemofiltration, RRT, renal replacement
  - plasma exchange, plasmapheresis, PLEX
  - caesarean, caesarean section, C-section, LSCS, CS, caesarian, cat 1 section, category 1 section, crash section, emergency section
  - deliver, delivery, birth
  - vaginal examination, VE, PV, PV exam, PV examination, vaginal exam, digital vaginal examination, bimanual
  - CTG, cardiotocography, fetal monitoring, fetal heart monitoring
  - appendicectomy, appendectomy, appy, remove the appendix
  - cholecystectomy, chole, remove the gallbladder, gallbladder removal, gallbladder out
  - laparoscopy, laparoscopic, lap, keyhole
  - laparotomy, ex lap
  - explore, exploration, exploratory
  - fixation, fix, pin, pinning, screw, ORIF
  - washout, wash out, lavage, irrigation
  - radiotherapy, radiation therapy, XRT, RT
  - nerve block, fascia iliaca block, fascia iliaca, FIB, FICB, femoral block, femoral nerve block
  - paracentesis, ascitic drain, ascitic tap
  - vagal manoeuvre, vagal maneuver, vagal
  - manoeuvre, maneuver, manouvre
  - Epley, canalith repositioning, particle repositioning, repositioning manoeuvre

  # Living
  - smoking, smoke, cigarette, tobacco, cigs
  - alcohol, EtOH, booze
  - drive, driving, behind the wheel
  - exercise, physical activity, stay active, keep active, staying active, keeping active
  - weight loss, lose weight, losing weight, weight reduction, reduce weight, weight management, lose some weight
  - diet, dietary, healthy eating, eat healthily, nutrition, nutritional
  - caffeine, coffee
  - fibre, roughage, wholegrain, whole grain
  - sport, athletics
  - rest, take it easy
  - sunscreen, sunblock, sun cream, suncream, SPF, sun protection, photoprotection
  - counter-pressure, counterpressure
  - carbohydrate, carb
  - lesion, rash, blister, vesicle
  - sex, intercourse, sexual intercourse, sexual activity, sexual contact, sleep together
  - weight-bearing, weightbearing, weight bear, bear weight, WB
  - mobilise, mobilisation, ambulate, ambulation
  - hand washing, handwashing, wash hands, hand hygiene, wash their hands, wash his hands, wash her hands
  - sit up, sit upright, upright, sit him up, sit her up
  - lie flat, supine, lie down, lay flat, lie him flat, lie her flat
  - pregnancy, pregnant, conceive, conception
  - school, nursery, daycare
  - benign, harmless, not cancer, not serious, nothing serious, not dangerous
  - self-limiting, self-resolving, resolves by itself, resolves on its own, get better on its own, settle on its own, settles by itself, go away on its own, resolve spontaneously
  - fever, febrile, pyrexia, temperature
  - fatigue, tiredness, tired
  - breathless, breathlessness, SOB, short of breath, shortness of breath, dyspnoea
  - seizure, convulsion
  - stool, faeces, faecal
  - household, housemate, flatmate, roommate
  - hypertension, high blood pressure
  - fly, flying, flight, air travel
  - CBT, cognitive behavioural therapy, cognitive behavioral therapy, cognitive behaviour therapy
  - psychological therapy, talking therapy, psychotherapy, psychology, psychologist, psychological, IAPT, talk therapy, therapist
  - rehabilitation, rehab
  - stockings, TEDs, TED stockings, compression stockings, compression hosiery
  - conservative, conservatively, supportive, symptomatic
  - expectant, expectantly, watch and wait, watchful waiting, wait and see
  - worse, worsen, deteriorate, deterioration
  - power of attorney, LPA, POA
  - alert bracelet, MedicAlert, medic alert, medical alert
  - suicide, suicidal, suicidality, self-harm
  - one to one, 1 to 1, sitter, constant observation
  - risk assessment, assess risk, risk assess
  - risk factor, cardiovascular risk, CV risk, CVD risk, vascular risk
  - free fluids, clear fluids, sips

kinds:
  any route: parenteral = parenterally, oral, topical, inhaled, rectal = PR, sublingual = SL, intra-articular = intraarticular
  parenteral: IV, IM, subcutaneous
  IV: infusion = infuse = gtt
  inhaled: nebulised, MDI
  topical: drops = eye drops = eyedrops, gel
  any timing: urgent, routine
  any manner:
    - high, low, dose = dosage, regular = regularly, early, short, lifelong, broad-spectrum, empirical = empiric, aggressive, generous, adequate, strict, close = closely, continuous, daily = OD = once daily = once a day, BD = BID = twice daily, TDS = TID, QDS = QID
    - hourly, weekly, annual = annually = yearly, slow = slowly, gradual = gradually, full, therapeutic = treatment dose, loading dose, bolus, single, simple, formal, local, definitive, large-bore, good, plenty, lots, gentle, written, frequent, first
  any intake: salt, sodium, fat, alcohol, caffeine, carbohydrate, purine
  any state: unstable = instability, stable, shocked, hypotensive = hypotension, arrest, worse, refractory, better, improving, response, massive
  any stock step: reduce, culture, antibiotic, paracetamol, smoking, alcohol, exercise, diet, weight loss, ECG, blood cultures, blood gas, electrolytes
  any habit: smoking, alcohol, caffeine, drive
  any number: few, couple, several
  any unit: mg = milligram, g = gram, mcg = microgram = ug = μg, ml = millilitre = cc, l = litre, mmol, unit = u = iu, kg, mmHg, min = minute, any hours, any period
  any hours: hour = h = hr = hrs
  any period: day = d, week = wk, month = mth, year = yr, fortnight, tomorrow
  any order: before, after
  any wait: wait, forget, miss, hesitate
  any check: check, monitor, repeat, review
  any caution: reduce, caution, reversal
  any taper: taper, remove
  any form: medication, spray, patch, syrup = linctus, capsule, suppository, cover, injection, nocte = qhs, mane
  any swap: replace, switch = swap = change = convert = substitute
  any telling: advise, ask, reassure
  any way back: return, emergency department, ambulance, GP, 111, sooner
  any visit: review, return, see, outpatient, GP, appointment
  any specialty:
    - surgeon, cardiology, respiratory, gastroenterology, hepatology, neurology, rheumatology, endocrinology, haematology, oncology, nephrology, urology, gynaecology, obstetrics, paediatrics
    - orthopaedics, orthogeriatrics, ophthalmology, ENT, dermatology, psychiatry, anaesthetist, microbiology, infectious diseases, sexual health, physiotherapy, occupational therapy, dietitian, speech therapy, critical care, palliative
  any test: imaging, FBC, U&E, LFT, TFT, clotting, lipids, HbA1c, hCG, ECG, echo, DEXA, biopsy, spirometry, blood gas, blood cultures, CRP, ESR, troponin, EEG
  any vague word: care, control, refer, advise, any check, team = service = department = centre = specialist = doctor, medication, replace, appointment, pathway, protocol, programme = program, regimen = regime, support, scan, intake, measures, technique, score, injection = inject = shot
  any verb: any swap, any taper, return, refer, advise, any check, any caution, admit, discharge, reassure, increase, replace, remove, notify, isolate, elevate, safety-net, follow-up, resuscitate, senior, nil by mouth, crossmatch
  any routine care:
    - admit, discharge, return, analgesia, antiemetic, antipyretic, fluids, oxygen, cannula, observations, ABCDE, resuscitate, bloods, senior, reassure, safety-net, follow-up, VTE prophylaxis
    - lifestyle, conservative, rest, hospital, ward, GP, family, fluid balance, MDT, imaging, worse, diagnosis, condition, symptom, consent, document, comfortable, care, home, outpatient, medical, cause, underlying, guideline, result, nil by mouth, catheter, critical care, complication, progress, response, standard, general, best, wellbeing, ongoing
  any procedure: surgery, endoscopy, PCI, pacing, cardioversion, ablation, chest drain, intubate, NIV, CPAP, dialysis, plasma exchange, radiotherapy, lumbar puncture, thrombectomy = clot retrieval, paracentesis, phototherapy, ECT, CPR, defibrillation

  surgery:
    - laparotomy, laparoscopy, appendicectomy, cholecystectomy, resection = resect, colectomy = hemicolectomy = Hartmann's procedure = Hartmann's operation, hysterectomy = TAH, myomectomy, salpingectomy, salpingotomy, oophorectomy, orchidectomy = orchiectomy, orchidopexy = orchiopexy
    - thyroidectomy, parathyroidectomy, adrenalectomy, thymectomy, tonsillectomy, fasciotomy, pyloromyotomy = Ramstedt, craniotomy, burr hole = burrhole, laminectomy, discectomy = microdiscectomy, iridotomy = iridectomy, retinopexy, arthrotomy, arthroplasty, vitrectomy, Whipple = pancreaticoduodenectomy
    - oesophagectomy, lobectomy, TURP, TURBT, CABG = bypass, valve replacement, endarterectomy, embolectomy, amputation, caesarean, repair, fixation, washout, explore, shunt
  resection: colectomy, lobectomy, oesophagectomy, Whipple, TURBT, TURP
  arthroplasty: hemiarthroplasty = hemi, hip replacement = THR = total hip replacement
  repair: EVAR, TEVAR
  valve replacement: TAVI = TAVR
  endoscopy: gastroscopy, colonoscopy, sigmoidoscopy = flexi sig, ERCP, bronchoscopy = bronch, cystoscopy = cysto, hysteroscopy
  pacing: pacemaker, temporary wire = pacing wire
  deliver: caesarean, induction = induce labour = IOL
  vagal manoeuvre: Valsalva, carotid sinus massage = carotid massage
  imaging: CT, MRI, ultrasound, X-ray
  psychological therapy: CBT
  hospital: emergency department
  monitor: observations, cardiac monitoring, neuro obs
  observations: neuro obs
  lifestyle: exercise, weight loss, diet
  exercise: sport, running = jogging, exertion
  sport: football, rugby, soccer, gym
  surgeon: neurosurgery, cardiothoracic

shorthand:
  CXR: chest X-ray
  CT TAP, CT CAP, CTTAP, CTCAP: staging CT chest abdomen pelvis
  CTH: CT head
  CTAP: CT abdomen pelvis
  HOB: head of the bed
  AXR: abdominal X-ray
  CTPA: CT pulmonary angiogram
  CTCA: CT coronary angiogram
  CTA: CT angiogram
  TVUS, TVUSS, TVS: transvaginal ultrasound
  NWB: non weight-bearing
  GFD, gluten-free diet: gluten-free
  drip and suck: IV fluids and nasogastric tube
  w/o: without
  except, apart from, other than: but possibly
  wt, wts: weight
  rx, tx, mx: treatment
  sx: symptoms
  ix: investigations
  hx: history
  abdo: abdominal
  LN: lymph node
  IA: intra-articular
  neg: negative
  cont: continue
  inc: including
  hb, hgb: haemoglobin
  plt, plts: platelets
  na: sodium
  HTN: hypertension
  MC&S, MCS, C&S: culture and sensitivities
  MSU: midstream urine culture
  UA, dipstick, urinalysis: urine dip
  L/S BP, LSBP, orthostatics: lying and standing blood pressure
  IPC, SCD, flowtrons: intermittent pneumatic compression
  HFNC, HFNO, Optiflow: high flow nasal oxygen
  LTOT: long-term oxygen
  MHA, sectioning: Mental Health Act
  PT/OT: physiotherapy and occupational therapy
  off work, sick note, fit note, time off, sick leave: avoid work
  MVR: mitral valve replacement
  EPAU, EPU: early pregnancy unit
  HASU: hyperacute stroke unit
  TEE: transoesophageal echo
  d/c, dc: stop
  teetotal: stop alcohol
  stop drinking, stopping drinking, quit drinking: stop alcohol
