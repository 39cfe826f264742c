# Every case offers these tests. A test has analytes, a normal report or both.
# `routine` marks one that could be ordered for almost anyone. `purpose` completes "It is used to".
# The first entry under `except` that fits the patient replaces the report and the analytes.
# `picture` names the kind of study that is drawn: see docs/studies.md.

fbc:
  name: Full blood count
  category: blood
  aliases: [FBC, CBC, complete blood count, Hb, haemoglobin, hemoglobin, WCC, WBC, platelets]
  routine: true
  purpose: look for anaemia, infection and platelet disorders
  analytes: [haemoglobin, mcv, white-cells, neutrophils, lymphocytes, eosinophils, platelets]

urea-electrolytes:
  name: Urea and electrolytes
  category: blood
  aliases: [U&E, U&Es, UEs, BMP, basic metabolic panel, renal function, creatinine, BUN, sodium, potassium, eGFR]
  routine: true
  purpose: check kidney function and electrolytes
  analytes: [sodium, potassium, urea, creatinine, egfr]

lft:
  name: Liver function tests
  category: blood
  aliases: [LFT, LFTs, hepatic panel, liver panel, bilirubin, ALT, ALP, albumin]
  routine: true
  purpose: look for liver or bile duct disease
  analytes: [bilirubin, alt, alp, albumin]

crp:
  name: C-reactive protein
  category: blood
  aliases: [CRP, inflammatory markers]
  routine: true
  purpose: look for inflammation or infection
  analytes: [crp]

esr:
  name: Erythrocyte sedimentation rate
  category: blood
  aliases: [ESR, sed rate, inflammatory markers]
  routine: true
  purpose: look for chronic inflammation
  analytes: [esr]

glucose:
  name: Plasma glucose
  category: blood
  aliases: [blood sugar, random glucose, lab glucose]
  routine: true
  purpose: find a high or low blood glucose
  analytes: [glucose]

hba1c:
  name: HbA1c
  category: blood
  aliases: [A1c, glycated haemoglobin, glycated hemoglobin]
  routine: true
  purpose: diagnose and monitor diabetes
  analytes: [hba1c]

bone-profile:
  name: Bone profile
  category: blood
  aliases: [calcium, Ca, corrected calcium, phosphate, phosphorus]
  routine: true
  purpose: check calcium and phosphate
  analytes: [calcium, adjusted-calcium, phosphate, alp, albumin]

magnesium:
  name: Magnesium
  category: blood
  aliases: [Mg]
  routine: true
  purpose: find a low magnesium in arrhythmia, seizures or malnutrition
  analytes: [magnesium]

tft:
  name: Thyroid function tests
  category: blood
  aliases: [TFT, TFTs, TSH, T4, T3, thyroid panel]
  routine: true
  purpose: find an overactive or underactive thyroid
  analytes: [tsh, free-t4, free-t3]

coagulation:
  name: Coagulation screen
  category: blood
  aliases: [clotting, coags, INR, PT, APTT, PTT]
  routine: true
  purpose: assess bleeding, liver function or anticoagulation
  analytes: [prothrombin-time, inr, aptt]

vbg:
  name: Venous blood gas
  category: blood
  aliases: [VBG, venous gas, capillary gas]
  routine: true
  purpose: check acid-base balance and lactate in acute illness
  analytes: [venous-ph, venous-pco2, bicarbonate, base-excess, lactate, sodium, potassium, glucose]

abg:
  name: Arterial blood gas
  category: blood
  aliases: [ABG, arterial gas]
  purpose: assess oxygenation and ventilation in respiratory failure
  analytes: [ph, pco2, po2, bicarbonate, base-excess, lactate]

lactate:
  name: Lactate
  category: blood
  aliases: [lactic acid]
  routine: true
  purpose: look for poor tissue perfusion
  analytes: [lactate]

anion-gap:
  name: Chloride, bicarbonate and anion gap
  category: blood
  aliases: [Cl, HCO3, chloride, bicarbonate]
  purpose: work out the cause of an acid-base disturbance
  analytes: [sodium, chloride, bicarbonate, anion-gap]

group-and-save:
  name: Group and save
  category: blood
  aliases: [G&S, type and screen, blood group, rhesus, RhD]
  purpose: prepare for transfusion or surgery, or check the RhD group
  report: Group O, RhD positive. No atypical antibodies.

crossmatch:
  name: Crossmatch
  category: blood
  aliases: [type and cross, X-match, cross match]
  purpose: make blood ready when a transfusion is likely
  report: Compatible red cells are ready to issue.

fibrinogen:
  name: Fibrinogen
  category: blood
  aliases: [factor I]
  purpose: look for consumption of clotting factors in major bleeding
  analytes: [fibrinogen]

d-dimer:
  name: D-dimer
  category: blood
  aliases: [ddimer, fibrin degradation products]
  purpose: rule out a venous clot when one is possible but unlikely
  analytes: [d-dimer]

thrombophilia-screen:
  name: Thrombophilia screen
  category: blood
  aliases: [factor V Leiden, protein C, protein S, antithrombin]
  purpose: look for an inherited tendency to clot, after the acute event
  report: No inherited thrombophilia found.

antiphospholipid:
  name: Antiphospholipid antibodies
  category: blood
  aliases: [lupus anticoagulant, anticardiolipin]
  purpose: explain unprovoked clots or recurrent miscarriage
  report: Lupus anticoagulant, anticardiolipin and anti-β2 glycoprotein I negative.

blood-film:
  name: Blood film
  category: blood
  aliases: [peripheral smear, blood smear]
  purpose: look for abnormal cells when the blood count is abnormal
  report: No blasts, fragments or other abnormal cells.

reticulocytes:
  name: Reticulocyte count
  category: blood
  aliases: [retics]
  purpose: see how the marrow is responding to anaemia
  analytes: [reticulocytes]

ferritin:
  name: Ferritin
  category: blood
  aliases: [iron stores, haematinics]
  purpose: measure iron stores
  analytes: [ferritin]

iron-studies:
  name: Iron studies
  category: blood
  aliases: [TIBC, TSAT, transferrin saturation, serum iron]
  purpose: confirm iron deficiency or overload
  analytes: [iron, tibc, transferrin-saturation, ferritin]

b12-folate:
  name: Vitamin B12 and folate
  category: blood
  aliases: [B12, cobalamin, folic acid, haematinics]
  purpose: explain macrocytosis, neuropathy or cognitive decline
  analytes: [vitamin-b12, folate]

intrinsic-factor-antibodies:
  name: Intrinsic factor antibodies
  category: blood
  aliases: [IFAB, parietal cell antibodies]
  purpose: find the cause of a low vitamin B12
  report: Intrinsic factor antibodies negative.

ldh:
  name: Lactate dehydrogenase
  category: blood
  aliases: [LDH]
  purpose: look for cell breakdown in haemolysis or lymphoma
  analytes: [ldh]

haptoglobin:
  name: Haptoglobin
  category: blood
  aliases: [haemolysis screen, hemolysis]
  purpose: confirm haemolysis
  analytes: [haptoglobin]

direct-antiglobulin:
  name: Direct antiglobulin test
  category: blood
  aliases: [DAT, Coombs]
  purpose: find an immune cause of haemolysis
  report: Negative.

haemoglobin-electrophoresis:
  name: Haemoglobin electrophoresis
  category: blood
  aliases: [sickle screen, thalassaemia screen, hemoglobinopathy]
  purpose: diagnose sickle cell disease or thalassaemia
  report: Normal pattern for age. No variant haemoglobin.

kleihauer:
  name: Kleihauer test
  category: blood
  aliases: [Kleihauer-Betke, fetomaternal haemorrhage]
  purpose: set the anti-D dose after bleeding in an RhD-negative pregnancy
  report: No fetal cells seen.

protein-electrophoresis:
  name: Serum protein electrophoresis
  category: blood
  aliases: [SPEP, paraprotein, M protein]
  purpose: look for a paraprotein
  report: No paraprotein detected.

free-light-chains:
  name: Serum free light chains
  category: blood
  aliases: [SFLC, kappa, lambda]
  purpose: look for a plasma cell disorder
  analytes: [light-chain-ratio]

immunoglobulins:
  name: Immunoglobulins
  category: blood
  aliases: [IgG, IgA, IgM]
  purpose: look for antibody deficiency or excess
  analytes: [igg, iga, igm]

flow-cytometry:
  name: Flow cytometry
  category: blood
  aliases: [immunophenotyping]
  purpose: identify abnormal white cells
  report: No abnormal cell population.

troponin:
  name: Troponin
  category: blood
  aliases: [trop, hs-TnT, TnI, cardiac enzymes]
  purpose: detect injury to heart muscle
  analytes: [troponin]

bnp:
  name: NT-proBNP
  category: blood
  aliases: [BNP, natriuretic peptide]
  purpose: look for heart failure
  analytes: [nt-probnp]

lipids:
  name: Lipid profile
  category: blood
  aliases: [cholesterol, triglycerides, lipid panel]
  purpose: assess cardiovascular risk
  analytes: [total-cholesterol, hdl-cholesterol, triglycerides]

creatine-kinase:
  name: Creatine kinase
  category: blood
  aliases: [CK, CPK]
  purpose: detect muscle damage
  analytes: [creatine-kinase]

amylase:
  name: Amylase
  category: blood
  aliases: [pancreatic enzymes]
  purpose: look for pancreatitis
  analytes: [amylase]

lipase:
  name: Lipase
  category: blood
  aliases: [pancreatic enzymes]
  purpose: look for pancreatitis
  analytes: [lipase]

ggt:
  name: Gamma-GT
  category: blood
  aliases: [GGT, gamma-glutamyl transferase]
  purpose: tell whether a raised alkaline phosphatase comes from the liver
  analytes: [ggt]

ast:
  name: AST
  category: blood
  aliases: [SGOT, aspartate aminotransferase]
  purpose: characterise liver cell injury
  analytes: [ast]

split-bilirubin:
  name: Split bilirubin
  category: blood
  aliases: [conjugated bilirubin, direct bilirubin]
  purpose: classify jaundice
  analytes: [bilirubin, conjugated-bilirubin]

ammonia:
  name: Ammonia
  category: blood
  aliases: [NH3]
  purpose: look for a metabolic or hepatic cause of encephalopathy
  analytes: [ammonia]

bile-acids:
  name: Bile acids
  category: blood
  aliases: [bile salts]
  purpose: explain itching in pregnancy
  analytes: [bile-acids]

urate:
  name: Urate
  category: blood
  aliases: [uric acid]
  purpose: support a diagnosis of gout or tumour lysis
  analytes: [urate]

serum-osmolality:
  name: Serum osmolality
  category: blood
  aliases: [plasma osmolality, paired osmolalities]
  purpose: investigate an abnormal sodium or very high glucose
  analytes: [serum-osmolality]

vitamin-d:
  name: Vitamin D
  category: blood
  aliases: [25-OH vitamin D]
  purpose: investigate bone pain or an abnormal calcium
  analytes: [vitamin-d]

pth:
  name: Parathyroid hormone
  category: blood
  aliases: [PTH]
  purpose: find the cause of an abnormal calcium
  analytes: [pth]

cortisol:
  name: Morning cortisol
  category: blood
  aliases: [9 am cortisol, random cortisol]
  purpose: screen for adrenal insufficiency
  analytes: [cortisol]

short-synacthen:
  name: Short Synacthen test
  category: blood
  aliases: [SST, ACTH stimulation test, cosyntropin]
  purpose: confirm adrenal insufficiency
  analytes: [cortisol, stimulated-cortisol]

acth:
  name: ACTH
  category: blood
  aliases: [corticotropin]
  purpose: tell adrenal from pituitary disease
  analytes: [acth]

dexamethasone-suppression:
  name: Overnight dexamethasone suppression test
  category: blood
  aliases: [ONDST, DST]
  purpose: screen for cortisol excess
  analytes: [suppressed-cortisol]

aldosterone-renin:
  name: Aldosterone to renin ratio
  category: blood
  aliases: [ARR, renin, aldosterone]
  purpose: look for an adrenal cause of hypertension
  analytes: [aldosterone-renin-ratio]

metanephrines:
  name: Plasma metanephrines
  category: blood
  aliases: [metadrenalines, catecholamines, urinary metanephrines]
  purpose: look for a tumour that secretes catecholamines
  analytes: [metanephrine, normetanephrine]

adrenal-antibodies:
  name: Adrenal antibodies
  category: blood
  aliases: [21-hydroxylase antibodies]
  purpose: find the cause of adrenal failure
  report: 21-hydroxylase antibodies negative.

thyroid-antibodies:
  name: Thyroid antibodies
  category: blood
  aliases: [TPO, TRAb, TSH receptor antibodies]
  purpose: find the cause of abnormal thyroid function
  report: Thyroid peroxidase and TSH receptor antibodies negative.

diabetes-antibodies:
  name: Islet antibodies and C-peptide
  category: blood
  aliases: [GAD, IA-2, C-peptide]
  purpose: tell the types of diabetes apart
  report: GAD, IA-2 and ZnT8 antibodies negative. C-peptide preserved.

prolactin:
  name: Prolactin
  category: blood
  aliases: [PRL]
  purpose: investigate absent periods, galactorrhoea or a pituitary mass
  analytes: [prolactin]

igf-1:
  name: IGF-1
  category: blood
  aliases: [growth hormone, insulin-like growth factor]
  purpose: screen for growth hormone excess
  analytes: [igf-1]

gonadotrophins:
  name: FSH, LH and oestradiol
  category: blood
  aliases: [FSH, LH, estradiol, gonadotropins, hormone profile]
  purpose: investigate irregular periods or infertility
  analytes: [fsh, lh, oestradiol]

testosterone:
  name: Testosterone
  category: blood
  aliases: [androgens, SHBG, free androgen index]
  purpose: look for androgen excess or deficiency
  analytes: [testosterone]

serum-hcg:
  name: Serum hCG
  category: blood
  aliases: [beta hCG, bhCG, quantitative hCG]
  purpose: assess an early pregnancy or a germ cell tumour
  analytes: [hcg]

plgf:
  name: Placental growth factor test
  category: blood
  aliases: [PlGF, sFlt-1]
  purpose: help rule out pre-eclampsia
  report: Not applicable outside pregnancy.
  except:
    - pregnant: true
      report: Within the normal range for the gestation.

psa:
  name: Prostate-specific antigen
  category: blood
  aliases: [PSA]
  purpose: assess the risk of prostate cancer
  analytes: [psa]
  except:
    - sex: female
      report: This test does not apply to this patient.

ca-125:
  name: CA 125
  category: blood
  aliases: [CA125, tumour markers, tumor markers]
  purpose: assess the risk of ovarian cancer
  analytes: [ca-125]

ca-19-9:
  name: CA 19-9
  category: blood
  aliases: [CA199, tumour markers, tumor markers]
  purpose: monitor pancreatic or biliary cancer
  analytes: [ca-19-9]

cea:
  name: Carcinoembryonic antigen
  category: blood
  aliases: [CEA, tumour markers, tumor markers]
  purpose: monitor bowel cancer
  analytes: [cea]

afp:
  name: Alpha-fetoprotein
  category: blood
  aliases: [AFP, tumour markers, tumor markers]
  purpose: look for liver or germ cell cancer
  analytes: [afp]

paracetamol-level:
  name: Paracetamol level
  category: blood
  aliases: [acetaminophen level, APAP]
  purpose: guide treatment after an overdose
  analytes: [paracetamol]

salicylate-level:
  name: Salicylate level
  category: blood
  aliases: [aspirin level]
  purpose: detect aspirin poisoning
  analytes: [salicylate]

ethanol-level:
  name: Ethanol level
  category: blood
  aliases: [blood alcohol, EtOH]
  purpose: confirm alcohol intoxication
  analytes: [ethanol]

lithium-level:
  name: Lithium level
  category: blood
  aliases: [Li]
  purpose: check for toxicity in someone who takes lithium
  analytes: [lithium]

digoxin-level:
  name: Digoxin level
  category: blood
  aliases: [dig level]
  purpose: check for toxicity in someone who takes digoxin
  analytes: [digoxin]

carboxyhaemoglobin:
  name: Carboxyhaemoglobin
  category: blood
  aliases: [COHb, carboxyhemoglobin, co-oximetry, carbon monoxide level]
  purpose: detect exposure to carbon monoxide
  analytes: [carboxyhaemoglobin]

tryptase:
  name: Mast cell tryptase
  category: blood
  aliases: [MCT]
  purpose: confirm a severe allergic reaction after it is treated
  analytes: [tryptase]

specific-ige:
  name: Total and specific IgE
  category: blood
  aliases: [RAST, allergy tests, Aspergillus IgE]
  purpose: identify an allergen
  report: Total IgE normal. No sensitisation to common food or airborne allergens.

rheumatoid-factor:
  name: Rheumatoid factor
  category: blood
  aliases: [RF, RhF]
  purpose: support a diagnosis of rheumatoid arthritis
  analytes: [rheumatoid-factor]

anti-ccp:
  name: Anti-CCP antibodies
  category: blood
  aliases: [CCP, ACPA]
  purpose: support a diagnosis of rheumatoid arthritis
  analytes: [anti-ccp]

ana:
  name: Antinuclear antibodies
  category: blood
  aliases: [ANA, ENA, anti-Ro, autoimmune screen]
  purpose: screen for connective tissue disease
  report: ANA and extractable nuclear antigens negative.

anti-dsdna:
  name: Anti-dsDNA antibodies
  category: blood
  aliases: [dsDNA, double-stranded DNA]
  purpose: confirm and monitor lupus
  analytes: [anti-dsdna]

complement:
  name: Complement
  category: blood
  aliases: [C3, C4]
  purpose: look for immune complex disease
  analytes: [c3, c4]

anca:
  name: ANCA
  category: blood
  aliases: [MPO, PR3, vasculitis screen, anti-GBM]
  purpose: look for small vessel vasculitis
  report: ANCA negative, with no MPO or PR3 antibodies. Anti-GBM negative.

pla2r-antibodies:
  name: Anti-PLA2R antibodies
  category: blood
  aliases: [phospholipase A2 receptor]
  purpose: find the cause of heavy proteinuria
  report: Negative.

hla-b27:
  name: HLA-B27
  category: blood
  aliases: [B27]
  purpose: support a diagnosis of spondyloarthritis
  report: Negative.

coeliac-serology:
  name: Coeliac serology
  category: blood
  aliases: [tTG, TTG, celiac, tissue transglutaminase]
  purpose: screen for coeliac disease
  analytes: [ttg, iga]

liver-autoantibodies:
  name: Liver autoantibodies
  category: blood
  aliases: [AMA, SMA, LKM, liver screen]
  purpose: look for autoimmune liver disease
  report: Mitochondrial, smooth muscle and LKM antibodies negative.

caeruloplasmin:
  name: Caeruloplasmin
  category: blood
  aliases: [ceruloplasmin, copper]
  purpose: screen for Wilson's disease
  analytes: [caeruloplasmin]

alpha-1-antitrypsin:
  name: Alpha-1 antitrypsin
  category: blood
  aliases: [A1AT, AAT]
  purpose: explain early emphysema or liver disease
  analytes: [alpha-1-antitrypsin]

ace:
  name: Serum ACE
  category: blood
  aliases: [angiotensin-converting enzyme]
  purpose: support a diagnosis of sarcoidosis
  analytes: [ace]

achr-antibodies:
  name: Acetylcholine receptor antibodies
  category: blood
  aliases: [AChR, MuSK]
  purpose: investigate fatigable weakness
  report: Acetylcholine receptor and MuSK antibodies negative.

neuronal-antibodies:
  name: Neuronal antibodies
  category: blood
  aliases: [NMDA receptor, aquaporin-4, MOG, ganglioside]
  purpose: look for autoimmune disease of the nervous system
  report: No neuronal, glial or ganglioside antibodies detected.

blood-cultures:
  name: Blood cultures
  category: blood
  aliases: [BC, BCx, blood culture, septic screen]
  purpose: identify bacteria in the blood when sepsis is suspected
  report: No growth.

procalcitonin:
  name: Procalcitonin
  category: blood
  aliases: [PCT]
  purpose: judge whether an infection is bacterial
  analytes: [procalcitonin]

meningococcal-pcr:
  name: Meningococcal and pneumococcal PCR
  category: blood
  aliases: [blood PCR]
  purpose: identify the organism in suspected meningitis
  report: Not detected.

malaria-test:
  name: Malaria films and rapid test
  category: blood
  aliases: [thick and thin films, malaria smear, RDT]
  purpose: investigate fever after travel
  report: Rapid antigen test negative. No parasites on thick or thin films.

travel-serology:
  name: Imported fever serology
  category: blood
  aliases: [dengue, chikungunya, rickettsia, leptospirosis]
  purpose: investigate fever after travel
  report: Dengue, chikungunya, rickettsial and leptospiral tests negative.

hiv-test:
  name: HIV test
  category: blood
  aliases: [HIV antigen/antibody, p24, BBV screen]
  routine: true
  purpose: diagnose HIV infection
  report: HIV-1 and HIV-2 antigen and antibody not detected.

hiv-viral-load:
  name: HIV viral load
  category: blood
  aliases: [HIV RNA, HIV PCR]
  purpose: confirm very early HIV infection or monitor treatment
  report: HIV RNA not detected.

hepatitis-serology:
  name: Viral hepatitis serology
  category: blood
  aliases: [hepatitis A, hepatitis B, hepatitis C, hepatitis E, HBsAg, HCV, liver screen]
  purpose: find a viral cause of liver disease
  report: Hepatitis A IgM, hepatitis B surface antigen, hepatitis C antibody and hepatitis E IgM negative.

syphilis-serology:
  name: Syphilis serology
  category: blood
  aliases: [VDRL, RPR, treponemal]
  purpose: diagnose syphilis
  report: Treponemal antibodies not detected.

ebv-test:
  name: Monospot and EBV serology
  category: blood
  aliases: [heterophile antibodies, Paul-Bunnell, Epstein-Barr]
  purpose: confirm glandular fever
  report: Heterophile antibodies and EBV IgM negative.

cmv-serology:
  name: CMV and toxoplasma serology
  category: blood
  aliases: [cytomegalovirus, toxoplasmosis]
  purpose: explain a glandular illness that is not due to EBV
  report: CMV and toxoplasma IgM negative.

lyme-serology:
  name: Lyme serology
  category: blood
  aliases: [Borrelia]
  purpose: investigate illness after a tick bite
  report: Borrelia antibodies not detected.

asot:
  name: Antistreptolysin O titre
  category: blood
  aliases: [ASOT, ASO]
  purpose: show a recent streptococcal infection
  analytes: [asot]

igra:
  name: Interferon-gamma release assay
  category: blood
  aliases: [IGRA, QuantiFERON, T-SPOT, Mantoux]
  purpose: detect latent tuberculosis
  report: Negative.

chest-xray:
  name: Chest X-ray
  category: imaging
  aliases: [CXR, chest radiograph, erect chest X-ray]
  purpose: look at the lungs, pleura and heart size
  picture: chest-xray
  report: The lungs are clear. Heart size and mediastinum are normal. No effusion, pneumothorax or gas under the diaphragm.

abdominal-xray:
  name: Abdominal X-ray
  category: imaging
  aliases: [AXR, KUB X-ray, abdominal radiograph]
  purpose: look for bowel obstruction or a dilated colon
  picture: abdominal-xray
  report: Normal bowel gas pattern, with no dilated loops. No abnormal calcification.

hip-xray:
  name: Pelvis and hip X-ray
  category: imaging
  aliases: [pelvic X-ray, frog-leg lateral, sacroiliac joints]
  purpose: look for a fracture or disease of the hips and pelvis
  picture: hip-xray
  report: No fracture. Both hips and the sacroiliac joints look normal for age.

knee-xray:
  name: Knee X-ray
  category: imaging
  aliases: [knee radiograph]
  purpose: look for a fracture or arthritis of the knee
  picture: knee-xray
  report: No fracture or bone lesion. The joint space is preserved.

lower-leg-xray:
  name: Tibia and fibula X-ray
  category: imaging
  aliases: [tib-fib, lower leg X-ray, shin]
  purpose: look for a fracture of the lower leg
  picture: lower-leg-xray
  report: The tibia and fibula are intact, with no bone lesion.

spine-xray:
  name: Lumbar spine X-ray
  category: imaging
  aliases: [back X-ray, thoracolumbar spine]
  purpose: look for a vertebral fracture
  picture: spine-xray
  report: Alignment, vertebral heights and disc spaces are normal for age.

foot-xray:
  name: Foot and ankle X-ray
  category: imaging
  aliases: [ankle X-ray, toe X-ray]
  purpose: look for a fracture or erosions in the foot or ankle
  report: No fracture, erosion or bone lesion.

hand-xray:
  name: Hand and wrist X-ray
  category: imaging
  aliases: [wrist X-ray, scaphoid views]
  purpose: look for a fracture or erosions in the hand or wrist
  report: No fracture or erosion. Joint spaces are preserved.

shoulder-xray:
  name: Shoulder X-ray
  category: imaging
  aliases: [humerus X-ray]
  purpose: look for a fracture or dislocation of the shoulder
  report: No fracture or dislocation.

neck-xray:
  name: Neck X-ray
  category: imaging
  aliases: [lateral soft tissue neck, cervical spine X-ray]
  purpose: look for a foreign body or bone injury in the neck
  report: Normal airway, soft tissues and alignment. No foreign body.

ct-head:
  name: CT head
  category: imaging
  aliases: [CT brain, head CT, CTH, CAT scan]
  purpose: look for bleeding, a stroke or a mass in the head
  picture: ct-head
  report: No haemorrhage, infarct or mass. The ventricles are normal for age and the midline is central.

ct-angiogram-head:
  name: CT angiogram of head and neck
  category: imaging
  aliases: [CTA head, cerebral angiogram]
  purpose: find a blocked artery or an aneurysm
  report: No occlusion, stenosis, dissection or aneurysm.

ct-venogram:
  name: CT or MR venogram of head
  category: imaging
  aliases: [CTV, MRV]
  purpose: look for a clot in the venous sinuses
  report: The venous sinuses are patent.

ct-neck:
  name: CT neck
  category: imaging
  aliases: [CT soft tissue neck, CT cervical spine]
  purpose: look for a deep neck infection, mass or fracture
  report: No collection, mass or fracture. The airway is patent.

ctpa:
  name: CT pulmonary angiogram
  category: imaging
  aliases: [CTPA, CT PE protocol, CTA chest]
  purpose: confirm or exclude a pulmonary embolus
  picture: ct-chest
  report: No filling defect in the pulmonary arteries. The lungs are clear.

ct-aorta:
  name: CT aortogram
  category: imaging
  aliases: [CT aorta, CTA aorta, aortic angiogram]
  purpose: look for a tear or leak of the aorta
  picture: ct-chest
  report: The aorta is of normal calibre throughout, with no dissection or leak.

ct-chest:
  name: CT chest
  category: imaging
  aliases: [CT thorax, HRCT, high-resolution CT]
  purpose: define disease of the lungs or mediastinum
  picture: ct-chest
  report: The lungs and pleural spaces are clear. No mass or enlarged nodes.

ct-coronary-angiogram:
  name: CT coronary angiogram
  category: imaging
  aliases: [CTCA, CCTA]
  purpose: look for coronary disease in stable chest pain
  report: No significant coronary stenosis.

ct-abdomen-pelvis:
  name: CT abdomen and pelvis
  category: imaging
  aliases: [CTAP, CT abdo, CT pancreas, CT adrenals]
  purpose: find the cause of an acute abdomen or a mass
  report: The solid organs and bowel look normal. No mass, collection, free gas or free fluid.

ct-mesenteric-angiogram:
  name: CT mesenteric angiogram
  category: imaging
  aliases: [CTA abdomen, triple-phase CT]
  purpose: look for a blocked or bleeding artery to the gut
  report: The mesenteric vessels are patent. The bowel enhances normally, with no active bleeding.

ct-kub:
  name: CT kidneys, ureters and bladder
  category: imaging
  aliases: [CT KUB, CTKUB, stone protocol CT]
  purpose: find a urinary stone
  picture: ct-kub
  report: No urinary stone or hydronephrosis.

ct-urogram:
  name: CT urogram
  category: imaging
  aliases: [CTU, IVU, IVP]
  purpose: find the source of blood in the urine
  report: The kidneys, ureters and bladder look normal.

ct-staging:
  name: CT chest, abdomen and pelvis
  category: imaging
  aliases: [CT CAP, CT TAP, staging CT]
  purpose: stage a cancer
  report: No mass, enlarged nodes or metastases.

ct-colonography:
  name: CT colonography
  category: imaging
  aliases: [virtual colonoscopy, CTC]
  purpose: look for bowel cancer when colonoscopy is unsuitable
  report: No polyp, mass or stricture.

ct-skeleton:
  name: Whole-body low-dose CT or MRI
  category: imaging
  aliases: [skeletal survey, whole-body MRI]
  purpose: look for lytic lesions throughout the skeleton
  report: No lytic lesion or fracture.

mri-head:
  name: MRI head
  category: imaging
  aliases: [MRI brain, MR brain, MRI pituitary, MRI IAM]
  purpose: look for inflammation, a small stroke or a tumour in the brain
  picture: mri-head
  report: The brain looks normal for age, with no focal lesion.

mri-spine:
  name: MRI spine
  category: imaging
  aliases: [MRI whole spine, MRI lumbar spine]
  purpose: look for compression or inflammation of the cord and nerve roots
  report: No compression of the cord or cauda equina. Cord and marrow signal are normal.

mri-sacroiliac:
  name: MRI sacroiliac joints
  category: imaging
  aliases: [MRI SIJ]
  purpose: look for inflammation of the sacroiliac joints
  report: No marrow oedema or erosion.

mri-joint:
  name: MRI of a joint or limb
  category: imaging
  aliases: [MRI hip, MRI knee]
  purpose: look for a hidden fracture, bone infection or soft tissue injury
  report: No fracture, marrow oedema, effusion or collection.

mri-pelvis:
  name: MRI pelvis
  category: imaging
  aliases: [MRI prostate, MRI rectum]
  purpose: define or stage disease in the pelvis
  report: The pelvic organs look normal. No mass or enlarged nodes.

mri-small-bowel:
  name: MRI small bowel
  category: imaging
  aliases: [MR enterography, MRE]
  purpose: map inflammation of the small bowel
  report: No wall thickening, stricture or fistula.

mrcp:
  name: MRCP
  category: imaging
  aliases: [MR cholangiopancreatography, MRI liver]
  purpose: look for a blockage in the bile ducts
  report: The bile and pancreatic ducts are of normal calibre, with no stone or stricture.

ultrasound-abdomen:
  name: Ultrasound abdomen
  category: imaging
  aliases: [USS abdomen, abdominal sonogram, RUQ ultrasound, liver ultrasound, gallbladder]
  purpose: look at the liver, gallbladder and other abdominal organs
  picture: ultrasound-abdomen
  report: Thin-walled gallbladder with no stones. The bile duct is not dilated. Liver, spleen and kidneys look normal. No free fluid.

ultrasound-renal:
  name: Ultrasound kidneys and bladder
  category: imaging
  aliases: [USS KUB, renal ultrasound, renal tract]
  purpose: look for obstruction or scarring of the kidneys
  picture: ultrasound-renal
  report: Both kidneys are of normal size, with no hydronephrosis. The bladder wall looks normal.

ultrasound-pelvis:
  name: Ultrasound pelvis
  category: imaging
  aliases: [transvaginal ultrasound, TVUS, TVS, early pregnancy scan, pelvic sonogram]
  purpose: look at the uterus and ovaries, or locate an early pregnancy
  picture: ultrasound-pelvis
  report: The uterus and ovaries look normal for age. No adnexal mass or free fluid.
  except:
    - sex: male
      report: The bladder looks normal. No pelvic mass or free fluid.
    - pregnant: true
      report: A live pregnancy lies within the uterus. No adnexal mass or free fluid.

ultrasound-obstetric:
  name: Obstetric ultrasound
  category: imaging
  aliases: [growth scan, placental site, fetal ultrasound]
  purpose: check the baby and the placenta in later pregnancy
  report: No pregnancy is seen.
  except:
    - sex: male
      report: This scan does not apply to this patient.
    - pregnant: true
      report: A single live fetus of the expected size. Normal fluid. The placenta is clear of the cervix.

ultrasound-leg-veins:
  name: Ultrasound leg veins
  category: imaging
  aliases: [leg Doppler, venous duplex, compression ultrasound]
  purpose: confirm or exclude a deep vein thrombosis
  picture: ultrasound-leg-veins
  report: The femoral and popliteal veins compress fully, with no thrombus.

ultrasound-scrotum:
  name: Ultrasound scrotum
  category: imaging
  aliases: [testicular ultrasound, scrotal Doppler]
  purpose: assess a scrotal lump or swelling
  picture: ultrasound-scrotum
  report: Both testes look normal, with equal blood flow.
  except:
    - sex: female
      report: This scan does not apply to this patient.

ultrasound-neck:
  name: Ultrasound neck
  category: imaging
  aliases: [thyroid ultrasound, parathyroid ultrasound]
  purpose: assess a thyroid nodule or neck lump
  report: The thyroid looks normal. No mass or abnormal nodes.

ultrasound-joint:
  name: Ultrasound of a joint or soft tissue
  category: imaging
  aliases: [hip ultrasound, MSK ultrasound]
  purpose: look for an effusion, synovitis or an abscess
  report: No effusion, synovitis or collection.

ultrasound-temporal-artery:
  name: Ultrasound temporal arteries
  category: imaging
  aliases: [temporal artery Doppler]
  purpose: look for arteritis
  report: The arteries compress normally, with no halo.

carotid-doppler:
  name: Carotid Doppler
  category: imaging
  aliases: [carotid duplex, carotid ultrasound]
  purpose: find carotid narrowing after a stroke or TIA
  report: No significant stenosis.

arterial-duplex:
  name: Arterial duplex of the legs
  category: imaging
  aliases: [arterial Doppler, leg angiogram]
  purpose: map narrowed leg arteries before an intervention
  report: Triphasic flow throughout, with no significant stenosis.

liver-elastography:
  name: Liver elastography
  category: imaging
  aliases: [FibroScan, transient elastography]
  purpose: measure liver fibrosis
  report: Liver stiffness is normal.

echocardiogram:
  name: Echocardiogram
  category: imaging
  aliases: [echo, TTE, transthoracic echo, cardiac ultrasound]
  purpose: assess the heart's valves and pumping
  report: Normal chamber sizes and ventricular function. The valves are normal. No pericardial effusion.

transoesophageal-echo:
  name: Transoesophageal echocardiogram
  category: imaging
  aliases: [TOE, TEE]
  purpose: look closely at the valves for vegetations
  report: Normal valves, with no vegetation or thrombus.

coronary-angiogram:
  name: Invasive coronary angiogram
  category: imaging
  aliases: [cardiac catheterisation, cardiac cath, PCI]
  purpose: find and treat a narrowed coronary artery
  report: Unobstructed coronary arteries.

stress-test:
  name: Cardiac stress test
  category: imaging
  aliases: [exercise ECG, ETT, stress echo, myocardial perfusion scan]
  purpose: look for ischaemia on exertion
  report: No inducible ischaemia or arrhythmia.

vq-scan:
  name: Ventilation-perfusion scan
  category: imaging
  aliases: [V/Q, VQ]
  purpose: look for a pulmonary embolus when CT is unsuitable
  report: No mismatched perfusion defect.

barium-swallow:
  name: Contrast swallow and meal
  category: imaging
  aliases: [barium swallow, esophagram, upper GI series]
  purpose: look for a stricture, pouch or malrotation
  report: Contrast passes freely, with normal anatomy.

contrast-enema:
  name: Air or contrast enema
  category: imaging
  aliases: [barium enema, pneumatic reduction]
  purpose: show and reduce an intussusception
  report: The colon fills normally to the caecum.

mammogram:
  name: Mammogram and breast ultrasound
  category: imaging
  aliases: [mammography]
  purpose: assess a breast lump
  report: No suspicious mass or calcification.

dexa:
  name: Bone density scan
  category: imaging
  aliases: [DEXA, DXA]
  purpose: diagnose osteoporosis
  report: Bone density is within the range expected for age.

bone-scan:
  name: Isotope bone scan
  category: imaging
  aliases: [bone scintigraphy]
  purpose: look for bone metastases
  report: No abnormal uptake.

pet-ct:
  name: PET-CT
  category: imaging
  aliases: [PET scan, FDG PET]
  purpose: stage a known cancer
  report: No abnormal uptake.

thyroid-uptake-scan:
  name: Thyroid uptake scan
  category: imaging
  aliases: [thyroid scintigraphy, radioiodine uptake]
  purpose: find the cause of an overactive thyroid
  report: Normal, even uptake.

sestamibi-scan:
  name: Parathyroid sestamibi scan
  category: imaging
  aliases: [MIBI]
  purpose: locate a parathyroid adenoma before surgery
  report: No focus of retained tracer.

dat-scan:
  name: Dopamine transporter scan
  category: imaging
  aliases: [DaTscan, FP-CIT SPECT]
  purpose: look for loss of dopamine neurones when the diagnosis is uncertain
  report: Normal, symmetrical uptake in the striatum.

ecg:
  name: 12-lead ECG
  category: bedside
  aliases: [ECG, EKG, electrocardiogram]
  routine: true
  purpose: look for an arrhythmia or ischaemia
  picture: ecg
  report: Normal axis and intervals for age. No ST or T wave abnormality.

capillary-glucose:
  name: Capillary glucose
  category: bedside
  aliases: [BM, CBG, fingerstick glucose, blood sugar]
  routine: true
  purpose: find a high or low blood glucose at once
  analytes: [glucose]

capillary-ketones:
  name: Capillary ketones
  category: bedside
  aliases: [blood ketones, beta-hydroxybutyrate]
  purpose: detect ketoacidosis
  analytes: [ketones]

urinalysis:
  name: Urine dipstick
  category: bedside
  aliases: [urinalysis, UA, urine dip]
  routine: true
  purpose: look for blood, protein, glucose or infection in the urine
  report: Blood, leucocytes and nitrites negative.

pregnancy-test:
  name: Urine pregnancy test
  category: bedside
  aliases: [urine hCG, UPT, beta hCG]
  routine: true
  purpose: find out whether the patient is pregnant
  report: Negative.
  except:
    - pregnant: true
      report: Positive.

lying-standing-bp:
  name: Lying and standing blood pressure
  category: bedside
  aliases: [orthostatic vitals, postural BP, LSBP]
  routine: true
  purpose: look for a postural drop in blood pressure
  report: No significant fall in blood pressure over 3 minutes of standing.
  except:
    - under: 2
      report: Not done at this age.

both-arms-bp:
  name: Blood pressure in both arms
  category: bedside
  aliases: [bilateral BP, inter-arm difference]
  routine: true
  purpose: look for a difference between the arms
  report: The arms differ by less than 10 mmHg.

ambulatory-bp:
  name: Ambulatory blood pressure
  category: bedside
  aliases: [ABPM, 24-hour BP, home BP]
  purpose: confirm hypertension
  report: Average daytime and night-time pressures are normal.

ambulatory-ecg:
  name: Ambulatory ECG
  category: bedside
  aliases: [Holter, 24-hour tape, event recorder, telemetry]
  purpose: catch an intermittent arrhythmia
  report: Sinus rhythm throughout, with no pauses or sustained arrhythmia.

tilt-test:
  name: Tilt table test
  category: bedside
  aliases: [head-up tilt]
  purpose: investigate recurrent unexplained faints
  report: No fall in blood pressure or heart rate, and no symptoms.

abpi:
  name: Ankle-brachial pressure index
  category: bedside
  aliases: [ABPI, ABI]
  purpose: measure the arterial supply to the legs
  analytes: [abpi-right, abpi-left]

ultrasound-aorta:
  name: Bedside ultrasound of the aorta
  category: bedside
  aliases: [POCUS aorta, AAA scan]
  purpose: look for an abdominal aortic aneurysm
  picture: ultrasound-aorta
  report: The abdominal aorta is of normal calibre.

fast-scan:
  name: Bedside ultrasound for free fluid
  category: bedside
  aliases: [FAST, eFAST, POCUS]
  purpose: look for bleeding into the abdomen or pericardium
  report: No free fluid in the abdomen, pelvis or pericardium.

bladder-scan:
  name: Bladder scan
  category: bedside
  aliases: [post-void residual, PVR]
  purpose: look for urinary retention
  analytes: [bladder-volume]

uroflowmetry:
  name: Urine flow rate
  category: bedside
  aliases: [uroflowmetry, urodynamics]
  purpose: measure obstruction to the flow of urine
  report: Normal peak flow, with a bell-shaped curve.

peak-flow:
  name: Peak expiratory flow
  category: bedside
  aliases: [PEF, PEFR, peak flow]
  purpose: measure airflow obstruction in asthma
  analytes: [peak-flow]
  except:
    - under: 5
      report: A child of this age cannot perform the test.

spirometry:
  name: Spirometry
  category: bedside
  aliases: [PFT, PFTs, lung function, FEV1, FVC, vital capacity, reversibility]
  purpose: tell obstructive from restrictive lung disease
  analytes: [fev1, fvc, fev1-fvc]
  except:
    - under: 5
      report: A child of this age cannot perform the test.

gas-transfer:
  name: Gas transfer
  category: bedside
  aliases: [TLCO, DLCO, diffusing capacity]
  purpose: assess emphysema or interstitial lung disease
  report: Transfer factor is within the predicted range.

feno:
  name: Exhaled nitric oxide
  category: bedside
  aliases: [FeNO]
  purpose: look for airway inflammation in suspected asthma
  analytes: [feno]
  except:
    - under: 5
      report: A child of this age cannot perform the test.

sleep-study:
  name: Sleep study
  category: bedside
  aliases: [polysomnography, overnight oximetry, respiratory polygraphy]
  purpose: look for sleep apnoea
  report: Fewer than 5 apnoeas or hypopnoeas an hour.

sweat-test:
  name: Sweat test
  category: bedside
  aliases: [sweat chloride]
  purpose: diagnose cystic fibrosis
  analytes: [sweat-chloride]

urine-culture:
  name: Urine microscopy and culture
  category: bedside
  aliases: [MSU, urine MC&S, UCx, red cell casts]
  purpose: identify the organism in a urinary infection
  report: No excess of cells, no casts and no significant growth.

urine-acr:
  name: Urine albumin to creatinine ratio
  category: bedside
  aliases: [ACR, microalbumin]
  purpose: detect early kidney damage
  analytes: [urine-acr]

urine-pcr:
  name: Urine protein to creatinine ratio
  category: bedside
  aliases: [uPCR, 24-hour urine protein]
  purpose: measure proteinuria
  analytes: [urine-pcr]

urine-electrolytes:
  name: Urine osmolality and sodium
  category: bedside
  aliases: [urine electrolytes, urine lytes, paired osmolalities]
  purpose: find the cause of an abnormal sodium
  analytes: [urine-osmolality, urine-sodium]

urine-calcium:
  name: Urine calcium
  category: bedside
  aliases: [24-hour urine calcium, calcium clearance ratio]
  purpose: find the cause of a high calcium
  report: Calcium excretion is normal.

bence-jones:
  name: Urine Bence Jones protein
  category: bedside
  aliases: [BJP, UPEP]
  purpose: look for light chains in the urine
  report: Not detected.

urine-cytology:
  name: Urine cytology
  category: bedside
  aliases: [urine for malignant cells]
  purpose: look for cancer cells in the urine
  report: No malignant cells.

urine-drug-screen:
  name: Urine drug screen
  category: bedside
  aliases: [tox screen, toxicology, UDS]
  purpose: detect recreational drugs
  report: No drugs of misuse detected.

urinary-antigens:
  name: Legionella and pneumococcal urinary antigens
  category: bedside
  aliases: [atypical pneumonia screen]
  purpose: identify the organism in a severe pneumonia
  report: Both negative.

sti-screen:
  name: Chlamydia and gonorrhoea NAAT
  category: bedside
  aliases: [STI screen, STD screen, first-catch urine, vulvovaginal swab]
  purpose: diagnose a sexually transmitted infection
  report: Chlamydia and gonorrhoea not detected.

high-vaginal-swab:
  name: High vaginal swab
  category: bedside
  aliases: [HVS, wet mount]
  purpose: find the cause of a vaginal discharge
  report: Normal flora.
  except:
    - sex: male
      report: This test does not apply to this patient.

cervical-screening:
  name: Cervical screening
  category: bedside
  aliases: [smear test, Pap smear, HPV test]
  purpose: screen for precancerous change in the cervix
  report: High-risk HPV not detected.
  except:
    - sex: male
      report: This test does not apply to this patient.
    - under: 20
      report: Not done at this age.

ctg:
  name: Cardiotocography
  category: bedside
  aliases: [CTG, fetal heart monitoring, non-stress test]
  purpose: check the baby's wellbeing in later pregnancy
  report: This test does not apply to this patient.
  except:
    - pregnant: true
      report: The fetal heart rate is normal for the gestation.

throat-swab:
  name: Throat swab
  category: bedside
  aliases: [rapid strep test, throat culture]
  purpose: look for streptococcal infection
  report: No group A streptococcus.

respiratory-virus-swab:
  name: Respiratory virus PCR
  category: bedside
  aliases: [COVID, flu swab, influenza, RSV, nasopharyngeal aspirate, pertussis]
  purpose: identify a respiratory virus
  report: Influenza, RSV, SARS-CoV-2 and pertussis not detected.

sputum-culture:
  name: Sputum culture
  category: bedside
  aliases: [sputum MC&S]
  purpose: identify the organism in a chest infection
  report: No respiratory pathogen grown.

sputum-tb:
  name: Sputum for tuberculosis
  category: bedside
  aliases: [AFB, acid-fast bacilli, GeneXpert, TB culture]
  purpose: diagnose active tuberculosis
  report: No acid-fast bacilli seen. Mycobacterium tuberculosis PCR negative.

wound-swab:
  name: Skin or wound swab
  category: bedside
  aliases: [bacterial swab, MRSA swab]
  purpose: identify the organism in broken or weeping skin
  report: Normal skin flora only.

viral-skin-swab:
  name: Viral skin swab
  category: bedside
  aliases: [HSV PCR, VZV PCR, vesicle fluid]
  purpose: identify the virus in a blister
  report: Herpes simplex and varicella zoster not detected.

skin-scrapings:
  name: Skin scrapings
  category: bedside
  aliases: [KOH, mycology, skin microscopy]
  purpose: look for fungi or mites
  report: No fungi, mites or eggs seen.

dermoscopy:
  name: Dermoscopy
  category: bedside
  aliases: [dermatoscopy]
  purpose: examine a skin lesion closely
  report: No diagnostic or suspicious features.

stool-culture:
  name: Stool culture and microscopy
  category: bedside
  aliases: [stool MC&S, ova cysts and parasites, O&P, stool PCR]
  purpose: find an infective cause of diarrhoea
  report: No bacterial pathogen, ova, cysts or parasites.

c-difficile-test:
  name: Stool C. difficile test
  category: bedside
  aliases: [C diff, CDT, GDH]
  purpose: investigate diarrhoea after antibiotics or a hospital stay
  report: GDH antigen and toxin negative.

faecal-calprotectin:
  name: Faecal calprotectin
  category: bedside
  aliases: [fecal calprotectin, FCP]
  purpose: tell inflammatory from functional bowel disease
  analytes: [calprotectin]

fit:
  name: Faecal immunochemical test
  category: bedside
  aliases: [FIT, FOBT, fecal occult blood]
  purpose: assess the risk of bowel cancer
  analytes: [faecal-haemoglobin]

faecal-elastase:
  name: Faecal elastase
  category: bedside
  aliases: [fecal elastase]
  purpose: look for pancreatic insufficiency
  analytes: [faecal-elastase]

h-pylori-test:
  name: Helicobacter pylori test
  category: bedside
  aliases: [H pylori, urea breath test, stool antigen, CLO]
  purpose: find a treatable cause of dyspepsia or an ulcer
  report: Negative.

oesophageal-ph:
  name: Oesophageal pH and manometry
  category: bedside
  aliases: [pH study, esophageal manometry]
  purpose: assess reflux or swallowing before surgery
  report: Normal acid exposure and motility.

lumbar-puncture:
  name: Lumbar puncture
  category: bedside
  aliases: [LP, CSF, spinal tap, xanthochromia, oligoclonal bands, CSF PCR]
  purpose: look for infection, bleeding, inflammation or raised pressure around the brain
  analytes: [csf-pressure, csf-white-cells, csf-red-cells, csf-protein, csf-glucose, glucose]
  report: Clear, colourless fluid. No organisms, xanthochromia or oligoclonal bands. Viral PCR negative.

joint-aspiration:
  name: Joint aspiration
  category: bedside
  aliases: [arthrocentesis, synovial fluid, crystals]
  purpose: look for infection or crystals in a swollen joint
  report: A trace of clear fluid. No crystals or organisms.

pleural-aspiration:
  name: Pleural aspiration
  category: bedside
  aliases: [pleural tap, thoracentesis]
  purpose: find the cause of a pleural effusion
  report: There is too little fluid to sample.

ascitic-tap:
  name: Ascitic tap
  category: bedside
  aliases: [paracentesis, SAAG]
  purpose: find the cause of ascites and exclude infection
  report: There is too little fluid to sample.

compartment-pressure:
  name: Compartment pressure
  category: bedside
  aliases: [intracompartmental pressure]
  purpose: confirm compartment syndrome when the signs are unclear
  report: Pressures are normal in all compartments.

eeg:
  name: Electroencephalogram
  category: bedside
  aliases: [EEG]
  purpose: classify seizures
  report: Normal background, with no epileptiform activity.

nerve-conduction:
  name: Nerve conduction studies and EMG
  category: bedside
  aliases: [NCS, EMG, electromyography, repetitive stimulation]
  purpose: locate disease of nerve, junction or muscle
  report: Normal conduction and needle study, with no decrement.

evoked-potentials:
  name: Visual evoked potentials
  category: bedside
  aliases: [VEP]
  purpose: look for slowed conduction in the optic nerves
  report: Normal latencies on both sides.

ice-pack-test:
  name: Ice pack test
  category: bedside
  aliases: [ice test]
  purpose: see whether a drooping eyelid improves with cooling
  report: No change in the position of the eyelids.

dix-hallpike:
  name: Dix-Hallpike test
  category: bedside
  aliases: [Hallpike, positional test]
  purpose: provoke positional vertigo
  report: No vertigo or nystagmus on either side.

hints-exam:
  name: Head impulse, nystagmus and skew
  category: bedside
  aliases: [HINTS, head thrust]
  purpose: tell a central from a peripheral cause of continuous vertigo
  report: No spontaneous nystagmus, corrective saccade or skew.

audiometry:
  name: Audiometry
  category: bedside
  aliases: [hearing test, audiogram, PTA, tympanometry]
  purpose: measure and classify hearing loss
  report: Hearing is symmetrical and normal for age.

tonometry:
  name: Intraocular pressure
  category: bedside
  aliases: [tonometry, IOP]
  purpose: look for glaucoma
  analytes: [eye-pressure-right, eye-pressure-left]

slit-lamp:
  name: Slit lamp examination
  category: bedside
  aliases: [fluorescein, gonioscopy, biomicroscopy]
  purpose: examine the front of a red or painful eye
  report: Corneas clear, with no staining. Anterior chambers deep and quiet.

dilated-fundoscopy:
  name: Dilated retinal examination
  category: bedside
  aliases: [indirect ophthalmoscopy, OCT, B-scan]
  purpose: examine the whole retina and the optic discs
  report: The retinas are flat, with no tear. Discs and maculae are normal.

visual-fields:
  name: Visual field test
  category: bedside
  aliases: [perimetry, Humphrey]
  purpose: map a loss of visual field
  report: Full fields in both eyes.

cognitive-test:
  name: Cognitive test
  category: bedside
  aliases: [MoCA, MMSE, ACE-III, AMTS, 6CIT]
  purpose: measure cognitive impairment
  report: Within the normal range for age and education.
  except:
    - under: 16
      report: Not valid at this age.

delirium-screen:
  name: Delirium screen
  category: bedside
  aliases: [4AT, CAM]
  purpose: detect delirium
  report: 4AT score 0.
  except:
    - under: 16
      report: Not valid at this age.

phq-9:
  name: Depression questionnaire
  category: bedside
  aliases: [PHQ-9, PHQ9]
  purpose: measure the severity of depression
  report: PHQ-9 score below 5.
  except:
    - under: 12
      report: Not valid at this age.

gad-7:
  name: Anxiety questionnaire
  category: bedside
  aliases: [GAD-7, GAD7]
  purpose: measure the severity of anxiety
  report: GAD-7 score below 5.
  except:
    - under: 12
      report: Not valid at this age.

alcohol-audit:
  name: Alcohol questionnaire
  category: bedside
  aliases: [AUDIT, AUDIT-C, CAGE]
  purpose: screen for harmful drinking
  report: AUDIT score below 8.
  except:
    - under: 12
      report: Not valid at this age.

ciwa:
  name: Alcohol withdrawal score
  category: bedside
  aliases: [CIWA, CIWA-Ar]
  purpose: grade alcohol withdrawal
  report: No features that suggest withdrawal.

epworth:
  name: Epworth sleepiness scale
  category: bedside
  aliases: [ESS, STOP-Bang]
  purpose: measure daytime sleepiness
  report: Score below 11.
  except:
    - under: 12
      report: Not valid at this age.

upper-gi-endoscopy:
  name: Upper GI endoscopy
  category: bedside
  aliases: [OGD, EGD, gastroscopy, duodenal biopsy]
  purpose: find bleeding, an ulcer or a tumour in the upper gut
  report: Normal oesophagus, stomach and duodenum.

colonoscopy:
  name: Colonoscopy
  category: bedside
  aliases: [lower GI endoscopy, ileocolonoscopy]
  purpose: look for cancer or inflammation in the large bowel
  report: Normal mucosa as far as the terminal ileum.

sigmoidoscopy:
  name: Flexible sigmoidoscopy
  category: bedside
  aliases: [flexi sig]
  purpose: look for inflammation or bleeding in the left colon
  report: Normal mucosa as far as the splenic flexure.

ercp:
  name: ERCP
  category: bedside
  aliases: [endoscopic retrograde cholangiopancreatography, endoscopic ultrasound, EUS]
  purpose: relieve a blocked bile duct
  report: Normal ducts, which drain freely.

bronchoscopy:
  name: Bronchoscopy
  category: bedside
  aliases: [EBUS, BAL, rigid bronchoscopy]
  purpose: inspect the airways, take a biopsy or remove a foreign body
  report: Normal airways, with no lesion or foreign body.

nasendoscopy:
  name: Flexible nasendoscopy
  category: bedside
  aliases: [laryngoscopy, FNE]
  purpose: inspect the throat and larynx
  report: Normal pharynx and larynx.

cystoscopy:
  name: Cystoscopy
  category: bedside
  aliases: [flexible cystoscopy]
  purpose: look for a tumour in the bladder
  report: Normal urethra and bladder lining.

hysteroscopy:
  name: Hysteroscopy and endometrial biopsy
  category: bedside
  aliases: [Pipelle, endometrial sampling]
  purpose: investigate abnormal bleeding from the uterus
  report: Normal cavity. Benign endometrium.
  except:
    - sex: male
      report: This test does not apply to this patient.
    - pregnant: true
      report: Not done in pregnancy.
    - under: 16
      report: Not done at this age.

laparoscopy:
  name: Diagnostic laparoscopy
  category: bedside
  aliases: [keyhole surgery]
  purpose: inspect the abdomen and pelvis directly
  report: The abdominal and pelvic organs look normal.

bone-marrow-biopsy:
  name: Bone marrow biopsy
  category: bedside
  aliases: [BMAT, aspirate and trephine]
  purpose: diagnose disease of the marrow
  report: Normal cellularity and maturation, with no infiltrate.

lymph-node-biopsy:
  name: Lymph node biopsy
  category: bedside
  aliases: [excision biopsy, FNA, core biopsy]
  purpose: diagnose a persistently enlarged node
  report: No malignancy or granulomas.

skin-biopsy:
  name: Skin biopsy
  category: bedside
  aliases: [punch biopsy]
  purpose: diagnose a lesion or rash that is unclear
  report: Normal skin.

kidney-biopsy:
  name: Kidney biopsy
  category: bedside
  aliases: [renal biopsy]
  purpose: diagnose glomerular disease
  report: Normal glomeruli, tubules and vessels.

liver-biopsy:
  name: Liver biopsy
  category: bedside
  aliases: [hepatic biopsy]
  purpose: diagnose liver disease that other tests leave unclear
  report: Normal architecture, with no inflammation or fibrosis.

temporal-artery-biopsy:
  name: Temporal artery biopsy
  category: bedside
  aliases: [TAB]
  purpose: confirm arteritis
  report: No arteritis.
