# What the tests measure. An analyte is shared by every test that lists it.
# `range` is the reference range, with null for an open end. A value that a case leaves unset falls
# in `typical`, or in the middle of the range. The first entry under `except` that fits the patient
# (under, from, sex, pregnant) replaces the range. Ages are in years.

haemoglobin:
  name: Haemoglobin
  unit: g/L
  decimals: 0
  range: [130, 180]
  except:
    - { pregnant: true, range: [105, 150] }
    - { under: 0.08, range: [135, 215] }
    - { under: 0.25, range: [94, 150] }
    - { under: 6, range: [110, 140] }
    - { under: 12, range: [115, 155] }
    - { sex: female, range: [115, 165] }
mcv:
  name: MCV
  unit: fL
  decimals: 0
  range: [80, 100]
  except:
    - { under: 0.08, range: [92, 118] }
    - { under: 0.25, range: [84, 105] }
    - { under: 2, range: [70, 86] }
    - { under: 12, range: [75, 92] }
white-cells:
  name: White cells
  unit: ×10⁹/L
  decimals: 1
  range: [4, 11]
  except:
    - { pregnant: true, range: [6, 16] }
    - { under: 2, range: [6, 17.5] }
    - { under: 6, range: [5, 15] }
    - { under: 12, range: [4.5, 13.5] }
neutrophils:
  name: Neutrophils
  unit: ×10⁹/L
  decimals: 1
  range: [2, 7.5]
  except:
    - { pregnant: true, range: [3.5, 12] }
    - { under: 6, range: [1.5, 8.5] }
    - { under: 12, range: [1.5, 8] }
lymphocytes:
  name: Lymphocytes
  unit: ×10⁹/L
  decimals: 1
  range: [1, 4]
  except:
    - { under: 2, range: [3, 10] }
    - { under: 6, range: [2, 8] }
    - { under: 12, range: [1.5, 5] }
eosinophils:
  name: Eosinophils
  unit: ×10⁹/L
  decimals: 2
  range: [0, 0.5]
  except:
    - { under: 12, range: [0, 0.8] }
platelets:
  name: Platelets
  unit: ×10⁹/L
  decimals: 0
  range: [150, 400]
  except:
    - { under: 12, range: [150, 450] }
reticulocytes:
  name: Reticulocytes
  unit: ×10⁹/L
  decimals: 0
  range: [25, 100]
esr:
  name: ESR
  unit: mm/h
  decimals: 0
  range: [0, 15]
  except:
    - { pregnant: true, range: [0, 50] }
    - { under: 16, range: [0, 10] }
    - { from: 50, sex: female, range: [0, 30] }
    - { from: 50, range: [0, 20] }
    - { sex: female, range: [0, 20] }
crp:
  name: CRP
  unit: mg/L
  decimals: 0
  range: [null, 5]
  typical: [1, 4]
procalcitonin:
  name: Procalcitonin
  unit: µg/L
  decimals: 2
  range: [null, 0.25]
  typical: [0.02, 0.08]
sodium:
  name: Sodium
  unit: mmol/L
  decimals: 0
  range: [135, 145]
potassium:
  name: Potassium
  unit: mmol/L
  decimals: 1
  range: [3.5, 5.3]
  except:
    - { under: 0.08, range: [3.4, 6] }
    - { under: 1, range: [3.5, 5.7] }
urea:
  name: Urea
  unit: mmol/L
  decimals: 1
  range: [2.5, 7.8]
  except:
    - { pregnant: true, range: [1.5, 4.5] }
    - { under: 1, range: [1, 5.5] }
    - { under: 16, range: [2.5, 6.5] }
creatinine:
  name: Creatinine
  unit: µmol/L
  decimals: 0
  range: [59, 104]
  except:
    - { pregnant: true, range: [35, 77] }
    - { under: 0.08, range: [20, 75] }
    - { under: 2, range: [14, 34] }
    - { under: 7, range: [20, 45] }
    - { under: 12, range: [28, 60] }
    - { under: 16, range: [40, 80] }
    - { sex: female, range: [45, 84] }
egfr:
  name: eGFR
  unit: mL/min/1.73 m²
  decimals: 0
  range: [60, null]
  typical: [90, 100]
chloride:
  name: Chloride
  unit: mmol/L
  decimals: 0
  range: [95, 108]
anion-gap:
  name: Anion gap
  unit: mmol/L
  decimals: 0
  range: [8, 16]
bilirubin:
  name: Bilirubin
  unit: µmol/L
  decimals: 0
  range: [null, 21]
  typical: [6, 14]
conjugated-bilirubin:
  name: Conjugated bilirubin
  unit: µmol/L
  decimals: 0
  range: [null, 7]
  typical: [2, 4]
alt:
  name: ALT
  unit: U/L
  decimals: 0
  range: [10, 45]
  except:
    - { sex: female, range: [7, 35] }
ast:
  name: AST
  unit: U/L
  decimals: 0
  range: [10, 40]
  except:
    - { under: 6, range: [20, 60] }
alp:
  name: Alkaline phosphatase
  unit: U/L
  decimals: 0
  range: [30, 130]
  except:
    - { pregnant: true, range: [30, 300] }
    - { under: 1, range: [90, 450] }
    - { under: 17, range: [60, 425] }
ggt:
  name: Gamma-GT
  unit: U/L
  decimals: 0
  range: [10, 60]
  except:
    - { under: 0.33, range: [10, 150] }
    - { sex: female, range: [6, 40] }
albumin:
  name: Albumin
  unit: g/L
  decimals: 0
  range: [35, 50]
  except:
    - { pregnant: true, range: [28, 40] }
    - { under: 1, range: [30, 45] }
calcium:
  name: Calcium
  unit: mmol/L
  decimals: 2
  range: [2.1, 2.6]
  except:
    - { under: 16, range: [2.1, 2.7] }
adjusted-calcium:
  name: Adjusted calcium
  unit: mmol/L
  decimals: 2
  range: [2.2, 2.6]
  except:
    - { under: 16, range: [2.2, 2.7] }
phosphate:
  name: Phosphate
  unit: mmol/L
  decimals: 2
  range: [0.8, 1.5]
  except:
    - { under: 1, range: [1.3, 2.4] }
    - { under: 16, range: [0.9, 1.8] }
magnesium:
  name: Magnesium
  unit: mmol/L
  decimals: 2
  range: [0.7, 1]
glucose:
  name: Glucose
  unit: mmol/L
  decimals: 1
  range: [4, 7.8]
  except:
    - { under: 0.08, range: [2.6, 7] }
ketones:
  name: Ketones
  unit: mmol/L
  decimals: 1
  range: [null, 0.6]
  typical: [0.1, 0.3]
hba1c:
  name: HbA1c
  unit: mmol/mol
  decimals: 0
  range: [20, 41]
  typical: [32, 38]
prothrombin-time:
  name: Prothrombin time
  unit: s
  decimals: 1
  range: [10, 14]
inr:
  name: INR
  unit: ratio
  decimals: 1
  range: [0.8, 1.2]
aptt:
  name: APTT
  unit: s
  decimals: 0
  range: [25, 37]
fibrinogen:
  name: Fibrinogen
  unit: g/L
  decimals: 1
  range: [1.5, 4.5]
  except:
    - { pregnant: true, range: [3.5, 6.5] }
d-dimer:
  name: D-dimer
  unit: µg/L FEU
  decimals: 0
  range: [null, 500]
  typical: [150, 380]
troponin:
  name: High-sensitivity troponin T
  unit: ng/L
  decimals: 0
  range: [null, 14]
  typical: [4, 9]
nt-probnp:
  name: NT-proBNP
  unit: ng/L
  decimals: 0
  range: [null, 400]
  typical: [40, 120]
creatine-kinase:
  name: Creatine kinase
  unit: U/L
  decimals: 0
  range: [40, 320]
  except:
    - { sex: female, range: [25, 200] }
ldh:
  name: LDH
  unit: U/L
  decimals: 0
  range: [120, 250]
  except:
    - { under: 2, range: [180, 430] }
    - { under: 16, range: [140, 320] }
haptoglobin:
  name: Haptoglobin
  unit: g/L
  decimals: 2
  range: [0.3, 2]
amylase:
  name: Amylase
  unit: U/L
  decimals: 0
  range: [28, 100]
lipase:
  name: Lipase
  unit: U/L
  decimals: 0
  range: [13, 60]
urate:
  name: Urate
  unit: µmol/L
  decimals: 0
  range: [200, 430]
  except:
    - { under: 12, range: [120, 320] }
    - { sex: female, range: [140, 360] }
ph:
  name: pH
  unit: ''
  decimals: 2
  range: [7.35, 7.45]
pco2:
  name: pCO₂
  unit: kPa
  decimals: 1
  range: [4.7, 6]
  except:
    - { pregnant: true, range: [3.6, 4.4] }
po2:
  name: pO₂
  unit: kPa
  decimals: 1
  range: [10, 14]
bicarbonate:
  name: Bicarbonate
  unit: mmol/L
  decimals: 0
  range: [22, 29]
  except:
    - { pregnant: true, range: [18, 23] }
base-excess:
  name: Base excess
  unit: mmol/L
  decimals: 1
  range: [-3, 3]
  except:
    - { pregnant: true, range: [-6, 1] }
venous-ph:
  name: pH
  unit: ''
  decimals: 2
  range: [7.31, 7.42]
venous-pco2:
  name: pCO₂
  unit: kPa
  decimals: 1
  range: [5.3, 6.9]
  except:
    - { pregnant: true, range: [4.3, 5.3] }
lactate:
  name: Lactate
  unit: mmol/L
  decimals: 1
  range: [0.5, 2]
carboxyhaemoglobin:
  name: Carboxyhaemoglobin
  unit: '%'
  decimals: 1
  range: [null, 3]
  typical: [0.5, 1.4]
ferritin:
  name: Ferritin
  unit: µg/L
  decimals: 0
  range: [30, 400]
  except:
    - { under: 16, range: [15, 150] }
    - { from: 50, sex: female, range: [30, 300] }
    - { sex: female, range: [15, 200] }
iron:
  name: Iron
  unit: µmol/L
  decimals: 0
  range: [10, 30]
tibc:
  name: Total iron-binding capacity
  unit: µmol/L
  decimals: 0
  range: [45, 75]
transferrin-saturation:
  name: Transferrin saturation
  unit: '%'
  decimals: 0
  range: [20, 45]
vitamin-b12:
  name: Vitamin B12
  unit: ng/L
  decimals: 0
  range: [200, 900]
folate:
  name: Folate
  unit: µg/L
  decimals: 1
  range: [3, 20]
vitamin-d:
  name: 25-hydroxyvitamin D
  unit: nmol/L
  decimals: 0
  range: [50, 150]
tsh:
  name: TSH
  unit: mU/L
  decimals: 2
  range: [0.4, 4]
  except:
    - { under: 1, range: [0.7, 8] }
free-t4:
  name: Free T4
  unit: pmol/L
  decimals: 1
  range: [10, 22]
free-t3:
  name: Free T3
  unit: pmol/L
  decimals: 1
  range: [3.1, 6.8]
pth:
  name: Parathyroid hormone
  unit: pmol/L
  decimals: 1
  range: [1.6, 6.9]
cortisol:
  name: Morning cortisol
  unit: nmol/L
  decimals: 0
  range: [170, 600]
  typical: [380, 500]
stimulated-cortisol:
  name: Cortisol 30 minutes after Synacthen
  unit: nmol/L
  decimals: 0
  range: [450, null]
  typical: [620, 780]
suppressed-cortisol:
  name: Cortisol after dexamethasone
  unit: nmol/L
  decimals: 0
  range: [null, 50]
  typical: [15, 35]
acth:
  name: ACTH
  unit: ng/L
  decimals: 0
  range: [7, 63]
aldosterone-renin-ratio:
  name: Aldosterone to renin ratio
  unit: pmol/mU
  decimals: 0
  range: [null, 30]
  typical: [8, 20]
metanephrine:
  name: Metanephrine
  unit: pmol/L
  decimals: 0
  range: [null, 510]
  typical: [120, 300]
normetanephrine:
  name: Normetanephrine
  unit: pmol/L
  decimals: 0
  range: [null, 1180]
  typical: [300, 700]
prolactin:
  name: Prolactin
  unit: mU/L
  decimals: 0
  range: [85, 325]
  except:
    - { pregnant: true, range: [500, 6000] }
    - { sex: female, range: [100, 500] }
igf-1:
  name: IGF-1
  unit: nmol/L
  decimals: 0
  range: [9, 32]
  except:
    - { under: 10, range: [3, 35] }
    - { under: 20, range: [20, 70] }
    - { from: 60, range: [6, 25] }
fsh:
  name: FSH
  unit: U/L
  decimals: 1
  range: [1.5, 12]
  except:
    - { pregnant: true, range: [0, 1] }
    - { under: 11, range: [0.2, 4] }
    - { from: 52, sex: female, range: [26, 135] }
    - { sex: female, range: [3.5, 12.5] }
lh:
  name: LH
  unit: U/L
  decimals: 1
  range: [1.7, 8.6]
  except:
    - { pregnant: true, range: [0, 1.5] }
    - { under: 11, range: [0, 1] }
    - { from: 52, sex: female, range: [8, 58] }
    - { sex: female, range: [2.4, 12.6] }
oestradiol:
  name: Oestradiol
  unit: pmol/L
  decimals: 0
  range: [40, 160]
  except:
    - { pregnant: true, range: [2000, 70000] }
    - { under: 11, range: [0, 40] }
    - { from: 52, sex: female, range: [0, 130] }
    - { sex: female, range: [100, 600] }
testosterone:
  name: Testosterone
  unit: nmol/L
  decimals: 1
  range: [8.6, 29]
  except:
    - { under: 12, range: [0, 0.7] }
    - { under: 16, sex: male, range: [1, 25] }
    - { sex: female, range: [0.3, 1.7] }
hcg:
  name: hCG
  unit: U/L
  decimals: 0
  range: [null, 5]
  typical: [0, 1]
  except:
    - { pregnant: true, range: [null, null], typical: [15000, 40000] }
serum-osmolality:
  name: Serum osmolality
  unit: mmol/kg
  decimals: 0
  range: [275, 298]
urine-osmolality:
  name: Urine osmolality
  unit: mmol/kg
  decimals: 0
  range: [null, null]
  typical: [450, 700]
urine-sodium:
  name: Urine sodium
  unit: mmol/L
  decimals: 0
  range: [null, null]
  typical: [50, 110]
total-cholesterol:
  name: Total cholesterol
  unit: mmol/L
  decimals: 1
  range: [null, 5]
  typical: [4, 4.8]
hdl-cholesterol:
  name: HDL cholesterol
  unit: mmol/L
  decimals: 1
  range: [1, null]
  typical: [1.3, 1.7]
triglycerides:
  name: Triglycerides
  unit: mmol/L
  decimals: 1
  range: [null, 2.3]
  typical: [0.9, 1.6]
bile-acids:
  name: Bile acids
  unit: µmol/L
  decimals: 0
  range: [null, 19]
  typical: [3, 8]
ammonia:
  name: Ammonia
  unit: µmol/L
  decimals: 0
  range: [null, 50]
  typical: [15, 35]
  except:
    - { under: 0.08, range: [null, 100] }
paracetamol:
  name: Paracetamol
  unit: mg/L
  decimals: 0
  range: [null, 10]
  typical: [0, 0]
salicylate:
  name: Salicylate
  unit: mg/L
  decimals: 0
  range: [null, 10]
  typical: [0, 0]
ethanol:
  name: Ethanol
  unit: mg/L
  decimals: 0
  range: [null, 100]
  typical: [0, 0]
lithium:
  name: Lithium (treatment range 0.4 to 1.0)
  unit: mmol/L
  decimals: 2
  range: [null, 1]
  typical: [0, 0]
digoxin:
  name: Digoxin (treatment range 0.5 to 2.0)
  unit: µg/L
  decimals: 1
  range: [null, 2]
  typical: [0, 0]
tryptase:
  name: Mast cell tryptase
  unit: µg/L
  decimals: 1
  range: [2, 14]
psa:
  name: PSA
  unit: µg/L
  decimals: 1
  range: [null, 2.5]
  typical: [0.6, 1.6]
  except:
    - { sex: female, range: [null, null], typical: [0, 0] }
    - { under: 16, range: [null, null], typical: [0, 0] }
    - { from: 80, range: [null, 10] }
    - { from: 70, range: [null, 6.5] }
    - { from: 60, range: [null, 4.5] }
    - { from: 50, range: [null, 3.5] }
ca-125:
  name: CA 125
  unit: kU/L
  decimals: 0
  range: [null, 35]
  typical: [7, 20]
ca-19-9:
  name: CA 19-9
  unit: kU/L
  decimals: 0
  range: [null, 37]
  typical: [5, 20]
cea:
  name: CEA
  unit: µg/L
  decimals: 1
  range: [null, 5]
  typical: [0.8, 2.5]
afp:
  name: Alpha-fetoprotein
  unit: kU/L
  decimals: 0
  range: [null, 10]
  typical: [2, 5]
  except:
    - { pregnant: true, range: [null, null], typical: [30, 150] }
    - { under: 1, range: [null, null], typical: [30, 150] }
rheumatoid-factor:
  name: Rheumatoid factor
  unit: kU/L
  decimals: 0
  range: [null, 14]
  typical: [4, 9]
anti-ccp:
  name: Anti-CCP
  unit: kU/L
  decimals: 0
  range: [null, 7]
  typical: [1, 3]
anti-dsdna:
  name: Anti-dsDNA
  unit: kU/L
  decimals: 0
  range: [null, 10]
  typical: [1, 4]
c3:
  name: C3
  unit: g/L
  decimals: 2
  range: [0.75, 1.65]
c4:
  name: C4
  unit: g/L
  decimals: 2
  range: [0.14, 0.54]
igg:
  name: IgG
  unit: g/L
  decimals: 1
  range: [6, 16]
  except:
    - { under: 1, range: [2.5, 11] }
    - { under: 6, range: [4, 14] }
iga:
  name: IgA
  unit: g/L
  decimals: 1
  range: [0.8, 4]
  except:
    - { under: 1, range: [0.1, 0.8] }
    - { under: 12, range: [0.3, 2.4] }
igm:
  name: IgM
  unit: g/L
  decimals: 1
  range: [0.5, 2]
ttg:
  name: IgA tissue transglutaminase
  unit: kU/L
  decimals: 1
  range: [null, 7]
  typical: [0.3, 2]
light-chain-ratio:
  name: Kappa to lambda ratio
  unit: ratio
  decimals: 2
  range: [0.26, 1.65]
ace:
  name: Angiotensin-converting enzyme
  unit: U/L
  decimals: 0
  range: [20, 70]
asot:
  name: Antistreptolysin O
  unit: kU/L
  decimals: 0
  range: [null, 200]
  typical: [30, 120]
caeruloplasmin:
  name: Caeruloplasmin
  unit: g/L
  decimals: 2
  range: [0.2, 0.6]
alpha-1-antitrypsin:
  name: Alpha-1 antitrypsin
  unit: g/L
  decimals: 1
  range: [0.9, 2]
urine-acr:
  name: Albumin to creatinine ratio
  unit: mg/mmol
  decimals: 1
  range: [null, 3]
  typical: [0.4, 1.6]
urine-pcr:
  name: Protein to creatinine ratio
  unit: mg/mmol
  decimals: 0
  range: [null, 15]
  typical: [5, 11]
  except:
    - { pregnant: true, range: [null, 30] }
    - { under: 16, range: [null, 20] }
calprotectin:
  name: Faecal calprotectin
  unit: µg/g
  decimals: 0
  range: [null, 50]
  typical: [10, 35]
faecal-haemoglobin:
  name: Faecal haemoglobin
  unit: µg/g
  decimals: 0
  range: [null, 10]
  typical: [0, 3]
faecal-elastase:
  name: Faecal elastase
  unit: µg/g
  decimals: 0
  range: [200, null]
  typical: [380, 500]
csf-pressure:
  name: Opening pressure
  unit: cmH₂O
  decimals: 0
  range: [6, 25]
csf-white-cells:
  name: CSF white cells
  unit: ×10⁶/L
  decimals: 0
  range: [null, 5]
  typical: [0, 2]
  except:
    - { under: 0.08, range: [null, 20] }
csf-red-cells:
  name: CSF red cells
  unit: ×10⁶/L
  decimals: 0
  range: [null, 10]
  typical: [0, 2]
csf-protein:
  name: CSF protein
  unit: g/L
  decimals: 2
  range: [0.15, 0.45]
  except:
    - { under: 0.08, range: [0.3, 1.2] }
csf-glucose:
  name: CSF glucose
  unit: mmol/L
  decimals: 1
  range: [2.2, 4.7]
  except:
    - { under: 0.08, range: [1.7, 4.7] }
peak-flow:
  name: Peak flow
  unit: '% of predicted'
  decimals: 0
  range: [80, null]
  typical: [92, 104]
fev1:
  name: FEV₁
  unit: '% of predicted'
  decimals: 0
  range: [80, null]
  typical: [92, 102]
fvc:
  name: FVC
  unit: '% of predicted'
  decimals: 0
  range: [80, null]
  typical: [94, 104]
fev1-fvc:
  name: FEV₁/FVC
  unit: ratio
  decimals: 2
  range: [0.7, null]
  typical: [0.76, 0.82]
feno:
  name: Exhaled nitric oxide
  unit: ppb
  decimals: 0
  range: [null, 50]
  typical: [8, 20]
  except:
    - { under: 17, range: [null, 35] }
bladder-volume:
  name: Bladder volume after voiding
  unit: mL
  decimals: 0
  range: [null, 100]
  typical: [5, 40]
  except:
    - { under: 12, range: [null, 20], typical: [0, 10] }
abpi-right:
  name: Right ankle-brachial index
  unit: ratio
  decimals: 2
  range: [0.9, 1.3]
abpi-left:
  name: Left ankle-brachial index
  unit: ratio
  decimals: 2
  range: [0.9, 1.3]
eye-pressure-right:
  name: Right intraocular pressure
  unit: mmHg
  decimals: 0
  range: [10, 21]
eye-pressure-left:
  name: Left intraocular pressure
  unit: mmHg
  decimals: 0
  range: [10, 21]
sweat-chloride:
  name: Sweat chloride
  unit: mmol/L
  decimals: 0
  range: [null, 30]
  typical: [10, 20]
