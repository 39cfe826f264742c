# Drugs and their classes. "a = b = c" gives one drug's other names: brands, American names and
# shorthand. A drug meets a wording that names its class, but not one that names its sibling.

same:
  - analgesia, analgesic, painkiller, pain killer, pain relief, pain control, pain management, pain medication, pain meds, pain ladder, analgesic ladder, WHO ladder, control pain, treat pain, manage pain, something for pain, something for the pain, relieve pain, ease pain, relieve the pain, treat the pain, control the pain, pain tablets
  - NSAID, anti-inflammatory, antiinflammatory, non-steroidal, nonsteroidal, non-steroidal anti-inflammatory, nonsteroidal anti-inflammatory, non-steroidal anti-inflammatory drug, anti-inflammatory drug
  - opioid, opiate, narcotic, strong analgesia, strong painkiller, strong pain relief
  - antiemetic, anti-emetic, antisickness, anti-sickness, anti-nausea, antinausea
  - antibiotic, abx, antibx, antimicrobial, antibacterial, anti-biotic
  - antiviral, anti-viral
  - antimalarial, anti-malarial
  - antiretroviral, anti-retroviral, ART, HAART, cART, ARV
  - TB treatment, anti-tuberculous, antituberculous, anti-tuberculosis, antituberculosis, anti-TB, TB therapy, TB drugs, TB medication, tuberculosis treatment, quadruple therapy
  - steroid, corticosteroid, glucocorticoid
  - inhaled steroid, ICS, inhaled corticosteroid, steroid inhaler, preventer, preventer inhaler
  - anticoagulant, anticoagulation, anti-coagulation, anti-coagulant, blood thinner, anticoag, OAC
  - DOAC, NOAC, direct oral anticoagulant, novel oral anticoagulant, factor Xa inhibitor
  - LMWH, low molecular weight heparin
  - antiplatelet, anti-platelet
  - thrombolysis, thrombolyse, thrombolytic, fibrinolysis, fibrinolytic, lysis, lyse, lytic, clot buster, clot busting
  - VTE prophylaxis, thromboprophylaxis, DVT prophylaxis, VTE ppx, DVT ppx, VTE assessment, VTE risk assessment, prophylactic LMWH, prophylactic heparin, prophylactic enoxaparin, prophylactic dalteparin, LMWH prophylaxis, prophylactic dose LMWH, prophylactic anticoagulation, prophylactic low molecular weight heparin, VTE proph, DVT proph, clot prevention, SQ heparin, SC heparin, subcut heparin, subq heparin
  - beta blocker, betablocker, beta blockade, b blocker, β blocker, BB, beta block
  - alpha blocker, alphablocker, alpha blockade, a-blocker, α blocker, alpha block, alpha antagonist, alpha 1 blocker, alpha
  - alpha agonist, alpha 2 agonist
  - calcium channel blocker, CCB, calcium antagonist, calcium blocker
  - ACE inhibitor, ACEi, ACE-I, ACE, angiotensin converting enzyme inhibitor
  - ARB, angiotensin receptor blocker, angiotensin II receptor blocker, A2RB, sartan
  - antihypertensive, anti-hypertensive, blood pressure medication, blood pressure tablets, BP meds, BP medication, BP tablets, blood pressure meds, blood pressure pills, BP pills
  - diuretic, diuresis, diurese, water tablet, water pill
  - MRA, mineralocorticoid receptor antagonist, aldosterone antagonist, mineralocorticoid antagonist
  - SGLT2 inhibitor, SGLT2i, SGLT2, gliflozin, flozin
  - statin, lipid lowering, cholesterol lowering
  - PPI, proton pump inhibitor, gastroprotection, gastric protection, stomach protection, GI protection
  - acid suppression, acid suppressant
  - bronchodilator, bronchodilation
  - SABA, short acting beta agonist, short acting beta 2 agonist, reliever, reliever inhaler, blue inhaler, rescue inhaler
  - LABA, long acting beta agonist, long acting beta 2 agonist
  - LAMA, long acting muscarinic antagonist, long acting antimuscarinic
  - benzodiazepine, benzo, BZD
  - sedative, sedation, sedate
  - hypnotic, sleeping tablet, sleeping pill, z drug, sleep aid
  - antidepressant, anti-depressant
  - SSRI, selective serotonin reuptake inhibitor
  - antipsychotic, anti-psychotic, neuroleptic
  - antiepileptic, anti-epileptic, anticonvulsant, anti-convulsant, antiseizure, anti-seizure, AED, ASM, seizure medication
  - cholinesterase inhibitor, acetylcholinesterase inhibitor, AChE inhibitor, AChEI, anticholinesterase
  - anticholinergic, antimuscarinic, anti-cholinergic, anti-muscarinic
  - antihistamine, anti-histamine
  - antithyroid, anti-thyroid, thionamide
  - DMARD, disease modifying antirheumatic drug, disease modifying anti-rheumatic drug, csDMARD
  - disease-modifying, DMT
  - immunosuppressant, immunosuppression, immunosuppressive, immunomodulator
  - bone protection, osteoporosis prophylaxis, bone prophylaxis
  - urate lowering, ULT, xanthine oxidase inhibitor
  - antidiarrhoeal, anti-diarrhoeal, antimotility, anti-motility
  - antispasmodic, anti-spasmodic
  - combined pill, COCP, COC, OCP, combined oral contraceptive, combined oral contraceptive pill, combined contraceptive pill, combined contraceptive, combined hormonal contraception, combined hormonal contraceptive, CHC, oral contraceptive, oral contraceptive pill, contraceptive pill, birth control pill, the pill, her pill, Microgynon, Rigevidon, Yasmin
  - contraception, contraceptive, birth control
  - progestogen, progesterone, progestin
  - HRT, hormone replacement, MHT
  - sulfonylurea, sulphonylurea
  - fluids, IVI, drip, hydration, rehydration, hydrate, rehydrate, fluid replacement
  - oxygen, O2
  - transfusion, transfuse, blood transfusion, blood products, units of blood, unit blood, u blood, give blood, needs blood, blood tx
  - emollient, moisturiser, moisturise, Diprobase, Epaderm, Cetraben, Doublebase, E45
  - vaccination, vaccine, vaccinate, immunisation, immunise, jab, flu shot, vax, vacc, vaccs
  - medication, medicine, meds, drug, tablet, pills, agent
  - vasopressor, pressor
  - tocolytic, tocolysis
  - nephrotoxic, nephrotoxin
  - chemotherapy, chemo
  - cycloplegic, cycloplegia, mydriatic, dilating drops, dilate the pupil, pupil dilation
  - vestibular sedative, vestibular suppressant

kinds:
  any drug:
    - analgesia, antiemetic, antibiotic, antiviral, antifungal, antimalarial, antiretroviral, TB treatment, steroid, anticoagulant, antiplatelet, thrombolysis, VTE prophylaxis
    - antihypertensive, diuretic, statin, antianginal, antiarrhythmic, rate control, vasopressor, inotrope, acid suppression, antacid, bronchodilator, sedative, antidepressant, antipsychotic
    - mood stabiliser, antiepileptic, cholinesterase inhibitor, anticholinergic, antihistamine, antithyroid, immunosuppressant, disease-modifying, bone protection, urate lowering, laxative
    - antidiarrhoeal, antispasmodic, contraception, oestrogen, progestogen, diabetes medication, fluids, oxygen, transfusion, emollient, vaccination, nephrotoxic, chemotherapy, cycloplegic
    - triptan, dopaminergic, neuropathic agent, vestibular sedative, glaucoma drops, scabicide, smoking aid, 5-alpha reductase inhibitor = 5-ARI, aminosalicylate = 5-ASA, GnRH analogue = GnRH agonist, reversal = reverse, antipyretic, uterotonic
    - electrolytes, phosphate, adenosine, atropine, isoprenaline = isoproterenol, colchicine, acetylcysteine = NAC = N-acetylcysteine = Parvolex, charcoal = activated charcoal, naloxone = Narcan, flumazenil
    - thiamine = vitamin B1 = B1 = B vitamins = vitamin B complex, B12 = vitamin B12 = vit B12 = hydroxocobalamin = cyanocobalamin = cobalamin, folic acid = folate, pyridoxine = vitamin B6 = B6
    - iron = Fe, vitamin D = vit D = colecalciferol = cholecalciferol, calcium, potassium = KCl = potassium chloride = K = Sando-K, magnesium = magnesium sulfate = MgSO4 = mag sulfate = mag, bicarbonate = bicarb = sodium bicarbonate = NaHCO3
    - glucose = dextrose = D10 = D50 = sugar, glucagon = GlucaGen, levothyroxine = thyroxine = Synthroid = Eltroxin = thyroid hormone = thyroid replacement = LT4, radioiodine = radioactive iodine = RAI
    - immunoglobulin = immune globulin = Ig, anti-D = RhoGAM = anti-D immunoglobulin = Rh immunoglobulin = Rh immune globulin = rhesus prophylaxis, G-CSF = GCSF = filgrastim, tranexamic acid = TXA, terlipressin, octreotide, mannitol
    - memantine, betahistine = Serc, cinacalcet = Sensipar, midodrine, nimodipine, aminophylline = theophylline, montelukast, rasburicase, acamprosate, mifepristone, clomifene = clomiphene, tamoxifen, rifaximin, Creon = pancreatic enzyme = pancreatin = pancrelipase = PERT
    - antifibrotic = anti-fibrotic, mucolytic, vitamin D analogue = vitamin D analog, coal tar, hypertonic saline = 3% saline = 3% sodium chloride = 3% NaCl = 2.7% saline = 2.7% sodium chloride, albumin, naftidrofuryl, cilostazol, desmopressin = DDAVP, tolvaptan, mineralocorticoid, melatonin, stimulant, tocolytic, letrozole, colestyramine = cholestyramine, isotretinoin, baclofen
  analgesia: paracetamol = acetaminophen = Tylenol = Calpol = Panadol = APAP = PCM, NSAID, opioid, Entonox, nerve block
  antipyretic: paracetamol
  NSAID: ibuprofen = Nurofen = Brufen = Advil = Motrin, naproxen = Naprosyn = Aleve, diclofenac = Voltarol = Voltaren, indometacin = indomethacin, ketorolac = Toradol, celecoxib = Celebrex, etoricoxib, meloxicam, mefenamic acid = Ponstan
  opioid: morphine = Oramorph, diamorphine, codeine, co-codamol = cocodamol, dihydrocodeine, tramadol, oxycodone = OxyNorm = OxyContin = Percocet, fentanyl, hydromorphone = Dilaudid, hydrocodone, pethidine, buprenorphine, PCA
  neuropathic agent: amitriptyline, gabapentin = Neurontin, pregabalin = Lyrica, duloxetine = Cymbalta
  triptan: sumatriptan = Imigran = Imitrex, zolmitriptan, rizatriptan
  antiemetic: ondansetron = Zofran, cyclizine, metoclopramide = Maxolon = Reglan, prochlorperazine = Stemetil = Buccastem = Compazine, domperidone, promethazine = Phenergan
  vestibular sedative: prochlorperazine, cinnarizine, meclizine, promethazine, cyclizine

  antibiotic:
    - penicillin, cephalosporin, macrolide, quinolone = fluoroquinolone, tetracycline, aminoglycoside, carbapenem, vancomycin = vanc = vanco, teicoplanin, fidaxomicin, metronidazole = Flagyl = metro, clindamycin
    - trimethoprim, co-trimoxazole = Septrin = Bactrim = TMP-SMX, nitrofurantoin = Macrobid, linezolid, chloramphenicol, fosfomycin
  penicillin:
    - amoxicillin = amox = amoxycillin = Amoxil, co-amoxiclav = coamoxiclav = Augmentin = co-amox = coamox = amoxicillin clavulanate, flucloxacillin = fluclox, dicloxacillin, ampicillin
    - benzylpenicillin = benpen = benzyl penicillin = penicillin G, phenoxymethylpenicillin = penicillin V = pen V, piperacillin-tazobactam = Tazocin = piptaz = pip-taz = pip/taz = pip-tazo = pip/tazo = Zosyn = taz = piperacillin = piperacillin/tazobactam
  cephalosporin: ceftriaxone = Rocephin, cefotaxime, cefuroxime, cefalexin = cephalexin = Keflex, ceftazidime, cefepime, cefazolin
  macrolide: clarithromycin = clari, erythromycin, azithromycin = Zithromax = azithro
  quinolone: ciprofloxacin = cipro, levofloxacin, ofloxacin, moxifloxacin
  tetracycline: doxycycline = doxy, lymecycline, minocycline
  aminoglycoside: gentamicin = gent, amikacin, tobramycin
  carbapenem: meropenem, ertapenem
  antiviral: aciclovir = acyclovir = Zovirax, valaciclovir = valacyclovir = Valtrex, famciclovir, oseltamivir = Tamiflu
  antifungal: fluconazole, clotrimazole, terbinafine, amphotericin, miconazole
  antimalarial: artesunate, artemether = Riamet = Coartem = artemether-lumefantrine = artemisinin, quinine, chloroquine, atovaquone = Malarone
  antiretroviral: tenofovir, dolutegravir, Biktarvy
  TB treatment: rifampicin = rifampin, isoniazid, pyrazinamide, ethambutol
  scabicide: permethrin = Lyclear, malathion, ivermectin

  steroid:
    - prednisolone = pred = prednisone, hydrocortisone = Solu-Cortef = hydrocort, dexamethasone = dex = Decadron, methylprednisolone = methylpred = Solu-Medrol = IVMP
    - betamethasone = Betnovate = Celestone, clobetasol = Dermovate, mometasone, triamcinolone, inhaled steroid, budesonide
  inhaled steroid: beclometasone = beclomethasone = Clenil = Qvar, fluticasone, budesonide = Pulmicort, MART, Symbicort, Fostair, Seretide = Advair
  immunosuppressant: methotrexate, leflunomide, biologic = biological, thiopurine, mycophenolate = MMF, ciclosporin = cyclosporine, cyclophosphamide, tacrolimus
  DMARD: methotrexate = MTX, sulfasalazine, leflunomide, hydroxychloroquine = HCQ = Plaquenil
  thiopurine: azathioprine, mercaptopurine
  stimulant: modafinil, methylphenidate
  tocolytic: atosiban
  disease-modifying: DMARD, interferon, natalizumab, ocrelizumab, ofatumumab
  biologic: anti-TNF = TNF inhibitor = TNF blocker, rituximab, tocilizumab, ustekinumab, secukinumab
  anti-TNF: infliximab = Remicade, adalimumab = Humira, etanercept
  aminosalicylate: mesalazine = mesalamine = Pentasa = Asacol = Octasa, sulfasalazine
  urate lowering: allopurinol, febuxostat
  bone protection: bisphosphonate, denosumab
  bisphosphonate: alendronate = alendronic acid = Fosamax, risedronate, zoledronate = zoledronic acid = Zometa, pamidronate
  calcium: calcium gluconate, calcium chloride, Adcal = Calcichew
  iron: ferrous sulfate, ferrous fumarate, Ferinject

  anticoagulant: DOAC, heparin, warfarin = Coumadin, fondaparinux
  DOAC: apixaban = Eliquis, rivaroxaban = Xarelto, edoxaban, dabigatran = Pradaxa
  heparin: LMWH, unfractionated heparin = UFH
  LMWH: enoxaparin = Clexane = Lovenox, dalteparin = Fragmin, tinzaparin = Innohep
  antiplatelet: aspirin = ASA, P2Y12 inhibitor = P2Y12 = second antiplatelet, dipyridamole
  P2Y12 inhibitor: clopidogrel = Plavix, ticagrelor = Brilinta = Brilique, prasugrel
  thrombolysis: alteplase = tPA = rtPA, tenecteplase = TNK, streptokinase
  reversal: vitamin K = vit K = phytomenadione, PCC = prothrombin complex = prothrombin complex concentrate = Beriplex = Octaplex = Kcentra, andexanet, idarucizumab, protamine
  transfusion: red cells = red blood cells = packed cells = packed red cells = RBC = PRBC = O negative = O neg, FFP = fresh frozen plasma, cryoprecipitate = cryo
  fluids: crystalloid, colloid, fluid bolus = fluid challenge = fluid resuscitation = fluid resus = volume resuscitation = volume replacement
  crystalloid: saline = normal saline = NaCl = sodium chloride = NS = N saline, Hartmann's = Ringer's = lactated Ringer's = Ringer's lactate = LR = CSL, Plasma-Lyte = Plasmalyte
  oxygen: non-rebreathe = non-rebreather = NRB = NRBM = nonrebreather = reservoir mask, nasal cannula = nasal cannulae = nasal specs = nasal prongs, Venturi, hyperbaric oxygen = hyperbaric = HBOT

  antihypertensive: ACE inhibitor, ARB, calcium channel blocker, beta blocker, alpha blocker, thiazide, hydralazine, methyldopa, nitroprusside
  ACE inhibitor: ramipril, lisinopril, enalapril, perindopril, captopril
  ARB: losartan, candesartan, valsartan, irbesartan, sacubitril = Entresto = ARNI
  calcium channel blocker: amlodipine = Norvasc, nifedipine, felodipine, nicardipine, diltiazem = Cardizem, verapamil
  beta blocker: bisoprolol, atenolol, metoprolol = Lopressor = Toprol, propranolol = Inderal, carvedilol, labetalol, esmolol, nebivolol, sotalol
  alpha blocker: doxazosin, tamsulosin = Flomax, alfuzosin, prazosin, phenoxybenzamine, phentolamine
  diuretic: loop diuretic, thiazide = thiazide diuretic, MRA
  loop diuretic: furosemide = frusemide = Lasix, bumetanide, torasemide = torsemide
  thiazide: bendroflumethiazide = bendro, indapamide, hydrochlorothiazide = HCTZ, chlortalidone = chlorthalidone
  MRA: spironolactone = Aldactone = spiro, eplerenone
  antianginal: nitrate, ranolazine, nicorandil, ivabradine
  nitrate: GTN = glyceryl trinitrate = nitroglycerin = nitro = NTG, isosorbide = ISMN
  rate control: beta blocker, diltiazem, verapamil, digoxin
  antiarrhythmic: amiodarone = Cordarone, flecainide, sotalol
  statin: atorvastatin = Lipitor = atorva, simvastatin, rosuvastatin = Crestor, pravastatin
  vasopressor: noradrenaline = norepinephrine = norad = Levophed, metaraminol, vasopressin, phenylephrine
  inotrope: adrenaline = epinephrine = epi, dobutamine, dopamine
  adrenaline: auto-injector = autoinjector = EpiPen = epi pen = Jext = AAI
  nephrotoxic: NSAID, ACE inhibitor, ARB, aminoglycoside, diuretic

  acid suppression: PPI, H2 blocker = H2 antagonist = H2RA = famotidine = ranitidine
  PPI: omeprazole = Losec = Prilosec, lansoprazole = Prevacid, pantoprazole = Protonix, esomeprazole = Nexium, rabeprazole
  antacid: alginate = Gaviscon = Peptac, Rennie = Tums
  laxative: senna, lactulose, macrogol = Movicol = Laxido = MiraLAX, docusate, bisacodyl, ispaghula = Fybogel = psyllium, stool softener
  antidiarrhoeal: loperamide = Imodium
  antispasmodic: mebeverine, hyoscine = Buscopan, peppermint oil, dicycloverine = dicyclomine = Bentyl, alverine

  bronchodilator: SABA, LABA, LAMA, ipratropium = Atrovent = SAMA
  SABA: salbutamol = albuterol = Ventolin, terbutaline
  LABA: salmeterol, formoterol
  LAMA: tiotropium = Spiriva, umeclidinium, glycopyrronium
  antifibrotic: pirfenidone, nintedanib
  mucolytic: carbocisteine
  antihistamine: chlorphenamine = chlorpheniramine = Piriton, cetirizine = Zyrtec, loratadine, fexofenadine, diphenhydramine = Benadryl = Nytol, hydroxyzine, promethazine
  smoking aid: NRT = nicotine replacement = nicotine patch, varenicline = Champix = Chantix, bupropion

  sedative: benzodiazepine, hypnotic
  benzodiazepine: diazepam = Valium, lorazepam = Ativan, chlordiazepoxide = Librium, midazolam, clonazepam, alprazolam = Xanax, oxazepam, temazepam
  hypnotic: zopiclone, zolpidem = Ambien, temazepam
  antidepressant: SSRI, SNRI, tricyclic = TCA, mirtazapine
  SSRI: sertraline = Zoloft, fluoxetine = Prozac, citalopram, escitalopram = Lexapro, paroxetine
  SNRI: venlafaxine, duloxetine
  tricyclic: amitriptyline, nortriptyline, dosulepin
  antipsychotic: haloperidol = Haldol, olanzapine = Zyprexa, risperidone = Risperdal, quetiapine = Seroquel, aripiprazole = Abilify, clozapine, chlorpromazine, amisulpride
  mood stabiliser: lithium, valproate
  antiepileptic: levetiracetam = Keppra, lamotrigine = Lamictal, valproate = sodium valproate = valproic acid = Epilim = Depakote, carbamazepine = Tegretol, phenytoin, topiramate = Topamax, oxcarbazepine
  cholinesterase inhibitor: donepezil = Aricept, rivastigmine = Exelon, galantamine, pyridostigmine = Mestinon, neostigmine
  anticholinergic: oxybutynin, tolterodine, solifenacin, procyclidine
  dopaminergic: levodopa = L-dopa = co-careldopa = co-beneldopa = Sinemet = Madopar, dopamine agonist, MAO-B inhibitor = rasagiline = selegiline
  dopamine agonist: ropinirole, pramipexole, rotigotine

  diabetes medication: metformin = Glucophage, sulfonylurea, insulin, SGLT2 inhibitor, GLP-1 = GLP-1 agonist = semaglutide = Ozempic = liraglutide, gliptin = DPP-4 inhibitor = sitagliptin = linagliptin, pioglitazone
  sulfonylurea: gliclazide, glipizide, glimepiride, glibenclamide = glyburide
  insulin: Actrapid, NovoRapid, basal insulin = long-acting insulin = background insulin = glargine = Lantus = Levemir = Tresiba, sliding scale = VRIII
  SGLT2 inhibitor: dapagliflozin = Forxiga = Farxiga = dapa, empagliflozin = Jardiance, canagliflozin
  glucose: Glucogel = Hypostop = glucose gel, fast-acting carbohydrate = quick-acting carbohydrate = sugary drink = fruit juice = orange juice = Lucozade
  antithyroid: carbimazole, methimazole, propylthiouracil = PTU
  mineralocorticoid: fludrocortisone = Florinef = fludro
  5-alpha reductase inhibitor: finasteride, dutasteride

  contraception: combined pill, progestogen-only pill = POP = mini pill = minipill = desogestrel = progesterone-only pill, coil, implant = Nexplanon, condom
  coil: IUS, IUD = copper coil = intrauterine device
  oestrogen: combined pill, HRT, estradiol
  progestogen: norethisterone, medroxyprogesterone = Provera, progestogen-only pill, IUS = Mirena = LNG-IUS = hormonal coil = intrauterine system = hormonal IUD = levonorgestrel
  uterotonic: oxytocin = Syntocinon, misoprostol, ergometrine
  glaucoma drops: pilocarpine, timolol, acetazolamide = Diamox, dorzolamide, apraclonidine, brimonidine, latanoprost
  cycloplegic: cyclopentolate, tropicamide, atropine drops, homatropine
  vitamin D analogue: calcipotriol = calcipotriene = Dovonex, calcitriol

shorthand:
  IVF, IVT: IV fluids
  IVAB, IVABx: IV antibiotics
  Pabrinex: parenteral thiamine
  IVIG: IV immunoglobulin
  GDMT, four pillars: ACE inhibitor and beta blocker and MRA and SGLT2 inhibitor
  ORS, Dioralyte, oral rehydration: oral fluids
  ml/kg bolus, ml bolus, cc bolus, cc/kg bolus: ml IV fluid bolus
  drink plenty, drink more, drink lots, drink water, push fluids, plenty to drink: increase oral fluids
  racemic epi, racemic epinephrine: nebulised adrenaline
  DAPT, dual antiplatelet: aspirin and P2Y12 inhibitor
  FRIII, FRII: fixed rate IV insulin
  RIPE, RHZE, HRZE: rifampicin isoniazid pyrazinamide ethambutol
  Dovobet, Enstilar: calcipotriol and topical betamethasone
  DuoNeb, Combivent: nebulised salbutamol and ipratropium
  Pred Forte, Maxidex: topical steroid drops
  saline flush: flush
