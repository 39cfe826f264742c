format: 1
id: gordon-takahashi
title: More breathless than I was
specialty: Respiratory
difficulty: 3
presentation: breathlessness
hintPool: 5

patient: {name: Gordon Takahashi, age: 71, sex: male, manner: calm}
setting: Outpatient clinic, 09:50
briefing: Referred to the general medical clinic with breathlessness that has not responded to treatment. He is comfortable at rest, and has brought a notebook of dates.
vitals: {heartRate: 82, bloodPressure: 130/78, respiratoryRate: 20, oxygenSaturation: 94, temperature: 36.5}

topics:
  past-drugs:
    name: Medicines that can harm the lung
    examples: [Have you ever taken amiodarone or nitrofurantoin?, Have you ever been on methotrexate?, Have you taken any other long-term drugs in the past?]

symptoms:
  breathlessness:
    answer: Yes, I'm noticeably more breathless than I was. | I get short of breath, yes.
    onset: I first noted it fourteen months ago, on a walking holiday, and it has gone steadily downhill. | Fourteen months ago.
    onset-speed: Very gradually. | It was imperceptible at first.
    trigger: Nothing that I can identify. No illness, no new tablets and no move of house. | I've found no cause.
    character: I can't take a full breath. It's as though my lungs had shrunk. | My breaths feel small.
    severity: One flight of stairs stops me now. At rest I'm comfortable. | One flight is my limit.
    timing: Whenever I exert myself, and never otherwise. It doesn't vary with the day or season. | Only on effort, and predictably.
    progression: It has gone steadily downhill for fourteen months. Hills first, then stairs, and never a better month. | Steadily downhill.
    aggravating: Effort, and nothing else. Not cold air, nor any particular place. | Only exertion.
    relieving: Standing still for a few minutes. | Rest.
    exertional: It's entirely a matter of effort. | Only when I exert myself.
    positional: Lying down makes no difference. | Posture is irrelevant.
    pleuritic: There's no pain on breathing. | It doesn't hurt.
    treatments-tried: I've had two inhalers, antibiotics and a month of water tablets. None made the slightest difference. | Inhalers and water tablets, to no effect.
    previous-episodes: No, my chest was always excellent. | Never before.
  cough:
    answer: I have a dry, hacking cough. It's tiresome in company. | A dry cough, most days.
    onset: About a year. | Twelve months or so.
    character: Quite dry. Nothing comes up. | Dry and hacking.
    timing: Through the day, especially when I talk. It seldom wakes me. | Mostly in the daytime.
  hair-nails:
    answer: My wife pointed out that my nails have become curved, and the fingertips rather bulbous. | My nails have curved over.
    onset: Over the last six months or so. | About half a year.
  fatigue:
    answer: I tire more readily. | I have less stamina.
    onset: The last six months. | Some months.
  weight-change:
    answer: I've lost two kilos in the year. | About two kilos down.
    onset: Over twelve months. | Slowly, over the year.
  heartburn:
    answer: I get some heartburn, once or twice a week. | Occasional heartburn.
    onset: For ten years or so. | Many years.

answers:
  complaint: I'm more breathless than I was, and nobody has yet been able to tell me why. | It's my breathing, which isn't what it was.
  tell-more: I've always been a walker, so I noticed. I've kept a record, if it's of any use. | I've been back and forth to my GP about it.
  ideas: I was told it might be my heart, but I'm not convinced. | I suspect it's my lungs.
  concerns: I should like to know how long I have, if it's that sort of thing. I'd rather be told. | What the future holds.
  expectations: A name for it, and an honest outlook. | A proper diagnosis.
  impact: I've left my walking group, and we're thinking about a bungalow. | I've given up the hills.
  exercise-tolerance: I can manage one flight of stairs, or three hundred yards slowly. It used to be ten miles. | One flight, or three hundred yards.
  sputum: There's no phlegm. The cough is quite dry. | It's dry.
  haemoptysis: No, I've never coughed up blood. | No blood.
  wheeze: No, I never wheeze. | No wheeze.
  orthopnoea: I sleep flat on a single pillow, and don't wake short of breath. | A single pillow.
  leg-swelling: No, my ankles have never swollen. | No swelling.
  chest-pain: No, I've had no chest pain. | None.
  palpitations: No, I've had no palpitations. | None.
  fever: No, I've had no fevers or fluey spells. | No fevers.
  night-sweats: No, I don't sweat at night. | Not at all.
  joint-pain: My joints give me no trouble at all, with no swelling or stiffness. | My joints give me no trouble.
  rash: No, I've no rash, and my skin hasn't tightened. | My skin's normal.
  colour-change: My fingers don't change colour in the cold. | No colour changes.
  red-eye: My eyes and mouth aren't dry. | No dryness of the eyes.
  muscle-aches: No, my muscles are neither sore nor weak. | No aching.
  swallowing: I swallow normally. | No difficulty.
  sleep: I sleep well. | Soundly.
  mood: I'm philosophical, on the whole. | My mood is steady.
  medical-history: Only heartburn. I've never had arthritis, TB or radiotherapy. | Nothing but heartburn.
  cancer-history: I've never had cancer, or any treatment for it. | No cancer.
  heart-history: I've never had any heart trouble. | None.
  lung-history: I never had asthma or any chest complaint before this. | No lung disease.
  surgery: I had a cartilage operation on one knee at forty. | Only my knee.
  previous-care: My GP tried inhalers and water tablets, without effect. I've had no scan. | Only trials of inhalers and water tablets.
  antibiotics: I had one course of amoxicillin in the spring. I've never been on long-term ones. | A single short course.
  medication: I take only omeprazole. I've never had anything for heart rhythm, arthritis or urine infections. | Just omeprazole.
  urinary: My waterworks are normal. | No trouble.
  medication-changes: Nothing was started before this began. It's been omeprazole alone for ten years. | Only the omeprazole, long term.
  allergies: I have no allergies. | None.
  family-history: No one in the family has had lung disease, as far as I know. | Nothing relevant.
  smoking: I smoked a packet a day for twenty years, and stopped at forty-five. | A packet a day, until twenty-six years ago.
  alcohol: I have a whisky twice a week. | Very modest.
  recreational-drugs: No, I've never used drugs. | Never.
  occupation: I taught mathematics all my working life, and never had a job with asbestos or dust. | A maths teacher, with no asbestos or dust.
  exposures: I've never been near asbestos, stone dust or hay. The house has no mould, and we've no hot tub. | No asbestos, dust or mould.
  animals: We've never kept birds or any pet, and the bedding isn't feather. | No birds or pets.
  exercise: I was a hill walker. Now it's chess, and a stroll. | Gentle walks.
  diet: I eat a balanced diet. | Sensibly.
  living-situation: I live with my wife, in the same dry house for thirty years. | With my wife.
  support: I'm independent, and my wife is in good health. | I have my wife.
  travel: I've not been outside Britain for five years. | No recent travel.
  immunisation: I have the flu jab yearly. I don't think I've had the pneumonia one. | Flu only.
  sexual-history: There is only my wife. | Just my wife.
  driving: Yes, I drive. | I still drive.
  past-drugs: I've never had amiodarone, methotrexate or nitrofurantoin. Omeprazole is my only long-term tablet. | None of those, only omeprazole.
  steroids: I've never taken steroid tablets, or anything else that suppresses the immune system. | No steroid tablets, and no immune trouble.

findings:
  relentless:
    label: Steady decline over more than a year
    weight: 2
    topics: [breathlessness.progression, breathlessness.onset]
    tells: [steadily downhill, fourteen months]
    why: Relentless progression without variation suggests scarring rather than airway disease.
    question: Has the breathlessness been getting worse?
    nudge: He has kept records. Ask about its course.
    direction: The shape of the curve over time is a diagnostic clue.
  dry-cough:
    label: Persistent dry cough
    weight: 2
    topics: [cough, sputum]
    tells: [hacking, quite dry]
    why: Interstitial disease causes cough without sputum, unlike COPD or bronchiectasis.
    question: Do you have a cough?
    nudge: Ask about cough, and what kind.
    direction: Airways and lung tissue produce different coughs.
  fingertips:
    label: Changed fingertips
    weight: 1
    topics: [hair-nails]
    tells: [curved]
    why: Clubbing occurs in about half of patients, and is not caused by COPD or heart failure.
    question: Have you noticed any change in your nails?
    nudge: Ask whether his nails have changed.
    direction: Only a few chest diseases alter the hands.
  not-cardiac:
    label: Sleeps flat
    weight: 1
    topics: [orthopnoea]
    tells: [single pillow]
    why: Basal crackles without orthopnoea should make you doubt heart failure.
    question: Do you get breathless lying flat?
    nudge: Ask about his breathing in bed.
    direction: It helps to separate the heart from the lungs.
  failed-trials:
    label: No response to inhalers or diuretics
    weight: 1
    topics: [breathlessness.treatments-tried, previous-care]
    tells: [water tablets]
    why: The two common causes have in effect been tested already.
    question: What treatments have you tried?
    nudge: Find out what has been tried.
    direction: A failed treatment is a result.
  no-dust:
    label: No asbestos or dust exposure
    weight: 2
    topics: [exposures, occupation]
    tells: [asbestos]
    why: Asbestosis can look identical, and must be excluded by the history.
    question: Have you been exposed to dust or chemicals?
    nudge: Go through his working life and surroundings.
    direction: What was inhaled decades ago can matter now.
  no-birds:
    label: No birds or feathers
    weight: 2
    topics: [animals]
    tells: [birds]
    why: Hypersensitivity pneumonitis is treated by removing the antigen.
    question: Do you keep any pets?
    nudge: Ask about animals at home.
    direction: A hobby can be a removable cause.
  no-drugs:
    label: No drug that scars the lung
    weight: 1
    topics: [medication, medication-changes, past-drugs]
    tells: [omeprazole]
    why: Amiodarone, methotrexate and nitrofurantoin are the usual culprits.
    question: What medicines do you take?
    nudge: Review his medicines, past and present.
    direction: Several long-term drugs injure the lung.
  no-autoimmune:
    label: No joint symptoms
    weight: 1
    topics: [joint-pain]
    tells: [give me no trouble]
    why: Lung disease from rheumatoid arthritis or systemic sclerosis is treated quite differently.
    question: Do you have any joint pains?
    nudge: Look outside the chest, at his joints.
    direction: The lung can be one target of a systemic disease.

examination:
  respiratory:
    finding: Small, quick breaths with reduced expansion. Fine, late inspiratory crackles like Velcro at both bases, unchanged by coughing. No wheeze. Saturation falls to 86% after a walk along the corridor.
    required: These crackles are the earliest and most constant sign.
    nudge: Listen carefully at the very bottom of both lungs.
  general:
    finding: Clubbing of all fingers. No cyanosis at rest, pallor or wasting.
    required: Clubbing narrows the causes of crackles sharply.
    nudge: Begin with his hands.
  cardiovascular:
    required: A normal JVP and no oedema argue against heart failure and pulmonary hypertension.
    nudge: Look for any evidence that he is overloaded.
  skin:
    finding: Clubbed nails. No skin thickening, telangiectasia or rash.

values: {fvc: 66, fev1: 72, fev1-fvc: 0.84, nt-probnp: 120, pco2: 4.6}

tests:
  ct-chest:
    essential: High-resolution CT shows the pattern, and a typical one makes biopsy unnecessary.
    nudge: You need thin slices through the lung tissue.
    report: Subpleural reticulation, worst at the bases, with honeycombing and traction dilatation of the airways. No ground glass, nodules, air trapping or pleural plaques.
    picture: {fibrosis: true}
  spirometry:
    essential: It shows restriction, and the FVC is used to follow the disease.
    alternatives: [gas-transfer]
    nudge: Measure his lung function.
  ana:
    essential: Connective tissue disease must be excluded before the cause is called unknown.
    alternatives: [rheumatoid-factor, anti-ccp]
    nudge: Screen his blood for an autoimmune cause.
  chest-xray:
    reasonable: It is the usual first image.
    report: Small lungs with a net-like pattern at both bases and edges. Normal heart size, and no effusion.
    picture: {fibrosis: true}
  gas-transfer:
    reasonable: It is the most sensitive measure of severity.
    report: Transfer factor is 46% of predicted, with reduced lung volumes.
  ctpa:
    inappropriate: Nothing suggests embolism, and it is the wrong protocol for lung tissue.
    report: No embolus. Subpleural reticulation and honeycombing at both bases.
    picture: {fibrosis: true}
  bronchoscopy:
    inappropriate: With a typical CT and no exposure, lavage or biopsy adds risk and little else.
    report: Normal airways. Lavage shows no excess of lymphocytes.
reasonableTests: [bnp, echocardiogram, rheumatoid-factor, anti-ccp, anca, creatine-kinase, ace, abg, peak-flow, immunoglobulins, sputum-culture, sputum-tb, igra, specific-ige, feno, anti-dsdna]

diagnosis:
  title: Idiopathic pulmonary fibrosis
  code: J84.112
  synonyms: [IPF, pulmonary fibrosis, lung fibrosis, usual interstitial pneumonia, UIP, cryptogenic fibrosing alveolitis, fibrosing alveolitis]
  giveaways: [fibrosis, fibrotic, idiopathic]
  for:
    finding.relentless: Progressive breathlessness at 71
    finding.no-dust: No exposure to explain it
    exam.respiratory: Fine basal crackles
    test.ct-chest: Basal, subpleural honeycombing

rivals:
  - title: Heart failure
    for: {exam.respiratory: Crackles at both bases}
    against: {finding.not-cardiac: No orthopnoea, exam.general: Clubbing, test.bnp: Normal NT-proBNP}
  - title: Chronic obstructive pulmonary disease
    for: {answer.smoking: Twenty pack-years}
    against: {finding.dry-cough: No sputum, test.spirometry: A restrictive pattern}
  - title: Hypersensitivity pneumonitis
    for: {finding.dry-cough: Dry cough and crackles}
    against: {finding.no-birds: No antigen, test.ct-chest: Basal disease without air trapping}

management:
  actions:
    specialist:
      label: Refer to the interstitial lung disease team
      weight: 2
      wordings: [ILD team, ILD clinic, MDT, respiratory specialist, respiratory referral, interstitial lung disease service]
    antifibrotic:
      label: Offer an antifibrotic drug
      weight: 3
      wordings: [antifibrotic, nintedanib, pirfenidone, anti-fibrotic therapy]
    rehab:
      label: Refer for pulmonary rehabilitation
      weight: 2
      wordings: [pulmonary rehabilitation, pulmonary rehab, pulm rehab, exercise programme]
    oxygen:
      label: Assess for ambulatory oxygen
      weight: 1
      wordings: [ambulatory oxygen, oxygen assessment, walk test, home oxygen, LTOT]
    outlook:
      label: Discuss the outlook and offer supportive care
      weight: 2
      wordings: [prognosis, palliative care, advance care planning, supportive care, specialist nurse]
    vaccines:
      label: Bring his vaccinations up to date
      weight: 1
      wordings: [vaccinations, pneumococcal, flu jab, immunisations]
    follow:
      label: Follow his lung function
      weight: 1
      wordings: [repeat lung function, serial spirometry, monitor FVC, repeat PFTs]
  harmful:
    suppress:
      label: Starting long-term immunosuppression
      penalty: 2
      why: Prednisolone with azathioprine increases deaths in this disease.
      wordings: [azathioprine, long-term prednisolone, immunosuppression, long-term steroids]
  modelPlan: Refer to the ILD team to confirm the diagnosis at their MDT and offer nintedanib or pirfenidone. Arrange pulmonary rehabilitation and a walk test for ambulatory oxygen. Give pneumococcal and flu vaccinations and continue omeprazole. Discuss the prognosis honestly with him and his wife, with a specialist nurse and early supportive care. Repeat lung function in three to six months.

hints:
  thinking:
    - needs: []
      leadsTo: finding.failed-trials
      text: When treatment has failed, ask what it was. Each failure counts against the diagnosis behind it.
    - needs: [finding.dry-cough]
      leadsTo: exam.respiratory
      text: A cough that produces nothing suggests the tissue of the lung rather than its tubes. That has a sound of its own.
    - needs: [exam.respiratory]
      leadsTo: finding.no-dust
      text: Those crackles suggest stiff lungs. Now hunt for a cause in his work, home, medicines and joints.
    - needs: [exam.respiratory, test.spirometry]
      leadsTo: test.ct-chest
      text: His lungs are small rather than obstructed. The distribution of the damage will say which disease it is.
  historyDone: He has declined steadily with a dry cough, and your search of dusts, birds, drugs and joints found nothing. Those negatives count as evidence.
  examinationDone: Crackles with those fingertips and normal neck veins are not fluid.
  investigationsDone: The lungs are restricted, the damage is at their bases and edges, and no autoimmune cause has appeared.

teaching: Progressive breathlessness and dry cough in an older person, with clubbing and fine basal crackles, is often mistaken for heart failure or COPD. Spirometry is restrictive, and CT shows basal subpleural honeycombing. It is idiopathic only once dusts, birds, drugs and connective tissue disease have been excluded. Antifibrotics slow the decline, whereas immunosuppression does harm. Untreated, median survival is three to five years, so discuss the future early.
