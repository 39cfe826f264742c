format: 1
id: samir-goodwin
title: Getting thinner
specialty: Haematology and oncology
difficulty: 3
presentation: weight-loss
hintPool: 5
patient: {name: Samir Goodwin, age: 25, sex: male, manner: calm}
setting: Outpatient clinic, 14:30
briefing: Referred to the general medical clinic with weight loss. He is relaxed, in a roll-neck jumper that is now too big for him.
vitals: {heartRate: 88, bloodPressure: 118/70, respiratoryRate: 16, oxygenSaturation: 98, temperature: 37.6}

topics:
  amount:
    name: Amount of weight lost
    examples: [How much weight have you lost?, How many kilos have you lost?, How much did you weigh before?]
  lump-pain:
    name: Whether the lumps hurt
    examples: [Are the lumps painful?, Is the lump tender?, Do the lumps hurt?]

symptoms:
  weight-change:
    answer: Yes, I've been getting thinner without meaning to. | I've lost weight, and I wasn't trying.
    onset: Over about four months. | Four months or so.
    onset-speed: Gradually. Other people noticed first. | Slowly.
    trigger: Nothing changed. Same food, and less sport if anything. | I can't explain it.
    character: It's muscle as well as fat. | I've shrunk all over.
    severity: Nine kilos, from seventy-six to sixty-seven. | Nine kilos.
    timing: Steadily, about half a kilo a week. | A bit each week.
    progression: It hasn't stopped. | It's continuing.
    aggravating: Nothing that I've found. | No pattern.
    relieving: Nothing. Eating more doesn't help. | Nothing works.
    treatments-tried: Protein shakes. They made no difference. | Only protein shakes.
    previous-episodes: No, my weight never used to move. | Never before.
  lumps:
    answer: There's a lump above my left collarbone, and a couple more have come up beside it. They don't hurt. | A few painless lumps above my collarbone.
    onset: I found the first about three months ago. | Three months.
    site: Low on the left of my neck. | Left side, at the base of the neck.
    character: Firm and rubbery, like a squash ball. | Rubbery.
    progression: They've slowly grown, and never gone down. | Steadily bigger.
    aggravating: Oddly, they ache within minutes of a beer. | They ache within minutes of a drink.
  night-sweats:
    answer: I wake up drenched, three or four nights a week. I have to change the sheets. | Drenched, about every other night.
    onset: About two months. | A couple of months.
    severity: Right through to the mattress. | Soaking.
  sweating:
    answer: Only at night, when I wake up drenched. | I'm drenched at night.
    onset: Two months. | About two months.
  fever:
    answer: I get fevers in the evening, a little over 38. They come for a week and then go. | Evening fevers, in spells.
    onset: Six weeks or so. | About six weeks.
    timing: A week on, a week or two off. | In waves.
  itch:
    answer: I itch all over, especially my legs, with nothing to see. | I itch all over.
    onset: Five months. It was the first thing. | About five months.
    treatments-tried: Antihistamines and moisturiser, neither any use. | Antihistamines didn't help.
  cough:
    answer: I've a slight dry cough. | Just a dry tickle.
    onset: About a month. | Four or five weeks.
    positional: A bit more when I lie on my back. | Slightly worse lying down.
  fatigue:
    answer: I'm more tired than I should be. | Fairly drained.
    onset: Three months. | A few months.
  appetite:
    answer: My appetite's a little down, but I still eat three meals. | Slightly less than it was.
    onset: A couple of months. | Two months.
  sleep:
    answer: My sleep's broken, because I wake up drenched. | I keep waking drenched.
    onset: Two months. | A couple of months.
answers:
  complaint: I've been losing weight, and I can't account for it. | I'm getting thinner.
  tell-more: I wasn't too bothered until my girlfriend showed me an old photo. | I feel a bit under par, but not terrible.
  ideas: An overactive thyroid, perhaps, or a lingering virus. | Something with my metabolism.
  concerns: I try not to get ahead of myself. We want children one day, so I'd like to be well. | Nothing specific, though I do think about the future.
  expectations: Some tests, and a clear plan. | To find the reason.
  impact: I've stopped climbing, and I'm flagging at work. | I've less stamina.
  sputum: Nothing comes up. | It's a dry cough.
  haemoptysis: I've never coughed up blood. | No blood.
  breathlessness: I'm not breathless, even lying flat. | Breathing's fine.
  facial-swelling: My face and arms haven't swollen. | No swelling of my face.
  chest-pain: No chest pain. | None.
  swallowing: I swallow normally. | No trouble.
  sore-throat: I've had no sore throat or tooth trouble. | My throat's been fine.
  rash: No rash, but I itch all over, and you can see where I've scratched. | No rash. I just itch and scratch.
  bowel-habit: My bowels are normal. | No change.
  abdominal-pain: No tummy pain. | None.
  thirst: I'm not thirsty. | No more than usual.
  palpitations: No palpitations. | My heart feels normal.
  tremor: My hands are steady. | No shaking.
  temperature-intolerance: Heat doesn't bother me in the day. | Not especially.
  bruising: I don't bruise or bleed. | No bruising.
  testicular: No lumps in my testicles. I've checked. | They feel normal.
  back-pain: No back or bone pain. | None.
  mood: My mood's fine. | I'm not low.
  eating-behaviour: I'm not dieting. I'd like the weight back. | Nothing like that.
  alcohol: I've nearly given up. It's odd, but my neck aches within minutes of a beer. | Hardly any, as my neck aches within minutes.
  sick-contacts: Nobody's been ill, and I've never been near anyone with TB. | No contact with TB.
  travel: I was born in Leeds, and I've only been to France. Nowhere with much TB. | Only France, so no TB areas.
  animals: We've no cats or other pets. | No animals.
  sexual-history: Just my girlfriend, for four years. We both tested clear at the start. | One partner, and we both tested clear.
  sti-history: I've never had an STI. I tested clear four years ago, HIV included. | I tested clear.
  medical-history: Nothing, except a bad bout of mono at seventeen. | Only mono, years ago.
  surgery: I've had no operations. | None.
  medication: I take no medicines. | Nothing prescribed.
  supplements: Protein shakes, and some antihistamines. | Only shakes and antihistamines.
  allergies: No allergies. | None.
  family-history: Nothing runs in the family. | Everyone's well.
  smoking: I've never smoked. | Never.
  recreational-drugs: No drugs, and I've never injected. | None.
  diet: I eat well, with plenty of everything. | A normal diet.
  exercise: I used to climb twice a week. | Not much now.
  occupation: I'm a sound engineer. | I work in a recording studio.
  living-situation: I live with my girlfriend. We've no children yet. | With my girlfriend.
  support: My girlfriend and my parents are close by. | I've good support.
  immunisation: I had all the routine jabs. | Up to date.
  driving: I drive. | Yes.
  amount: I've lost nine kilos, from seventy-six to sixty-seven. | Nine kilos.
  lump-pain: The lumps above my collarbone don't hurt when I press them. | They aren't tender, the ones by my collarbone.
  neck-stiffness: My neck isn't stiff. Oddly, it aches within minutes of a beer. | It only aches within minutes of a drink.
findings:
  nodes:
    label: Painless lumps in the lower neck
    weight: 3
    topics: [lumps, lump-pain]
    tells: [collarbone]
    why: A supraclavicular node that persists is malignant until biopsied.
    question: Have you noticed any lumps or swollen glands?
    nudge: Ask whether he has found any swellings.
    direction: What does not hurt often goes unmentioned.
  sweats:
    label: Drenching night sweats
    weight: 3
    topics: [night-sweats, sweating, sleep]
    tells: [drenched]
    why: This is a B symptom, which affects stage and treatment.
    question: Have you had any night sweats?
    nudge: Ask what his nights are like.
    direction: Constitutional symptoms tend to travel together.
  fever:
    label: Recurring evening fevers
    weight: 2
    topics: [fever]
    tells: [fevers]
    why: Unexplained fever above 38 is another B symptom.
    question: Have you had a high temperature?
    nudge: His temperature is slightly up. Ask about it at home.
    direction: It separates inflammatory causes from metabolic ones.
  amount:
    label: Lost more than a tenth of his weight
    weight: 1
    topics: [weight-change.severity, amount]
    tells: [nine kilos]
    why: More than 10% in six months is the third B symptom.
    question: How much weight have you lost?
    nudge: Quantify the loss.
    direction: The proportion matters.
  itch:
    label: Generalised itch without a rash
    weight: 2
    topics: [itch, rash]
    tells: [itch]
    why: Itch can precede the diagnosis by months.
    question: Has your skin been itchy?
    nudge: Ask how his skin feels.
    direction: The skin can signal disease elsewhere.
  alcohol:
    label: Neck pain after alcohol
    weight: 2
    topics: [alcohol, lumps.aggravating, neck-stiffness]
    tells: [within minutes]
    why: It is rare, but very suggestive of this disease.
    question: Do you drink alcohol?
    nudge: Ask about his drinking.
    direction: A routine question sometimes gets an unusual answer.
  cough:
    label: Dry cough
    weight: 1
    topics: [cough, sputum]
    tells: [dry cough, nothing comes up]
    why: It suggests a mediastinal mass, which matters before any anaesthetic.
    question: Have you had a cough?
    nudge: Ask about chest symptoms.
    direction: Some of the trouble may lie where you cannot feel it.
  no-tb:
    label: No exposure to tuberculosis
    weight: 1
    topics: [sick-contacts, travel]
    tells: [TB]
    why: Tuberculosis causes the same fever, sweats and nodes.
    question: Have you been in contact with anyone who was ill?
    nudge: Ask about contacts and travel.
    direction: A chronic infection is the main rival.
examination:
  general:
    finding: Thin and slightly pale. No jaundice, facial swelling or distended neck veins.
    required: It looks for wasting and for obstruction of the superior vena cava.
    nudge: Look at his build, face and neck veins.
  lymph-nodes:
    finding: Several firm, rubbery, non-tender nodes, up to 3.5 cm, in the left supraclavicular fossa and lower cervical chain. They are mobile, with normal skin over them. Axillae and groins clear.
    required: Their site and texture are the key sign, and choose the node for biopsy.
    nudge: Have him take off the jumper, and feel every node group.
  abdominal:
    finding: Soft and not tender. Liver and spleen not palpable. No mass.
    required: An enlarged spleen or liver would raise the stage.
    nudge: Feel for the liver and spleen.
  neck: {finding: Rubbery nodes low on the left. Thyroid normal and trachea central.}
  skin: {finding: Linear scratch marks on the shins and trunk. No primary rash or burrows.}
values: {haemoglobin: 116, mcv: 83, white-cells: 12.2, neutrophils: 9.4, lymphocytes: 0.9, eosinophils: 0.9, platelets: 468, esr: 72, crp: 58, ldh: 340, albumin: 35, ferritin: 430}
tests:
  lymph-node-biopsy:
    essential: Only tissue gives the diagnosis, and a whole node is best.
    nudge: If you can feel something abnormal, have it removed whole for the pathologist.
    report: Bands of collagen divide the node into nodules. Scattered large binucleate cells with prominent nucleoli, positive for CD30 and CD15, lie among lymphocytes and eosinophils. No granulomas.
  chest-xray:
    essential: It shows a mediastinal mass, which must be known before anaesthesia.
    alternatives: [ct-chest, ct-staging, pet-ct]
    nudge: Unexplained weight loss needs an image of the chest.
    report: A lobulated mass widens the upper mediastinum. The lungs are clear, with no cavity or effusion.
    picture: {mediastinalMass: true}
  fbc:
    essential: It excludes leukaemia and contributes to prognosis.
    nudge: Start with a blood count and differential.
  hiv-test:
    essential: HIV causes the same picture, and also predisposes to this disease.
    nudge: One chronic viral infection should be tested for in anyone with these symptoms.
  ct-chest: {reasonable: It defines the mass and the airway., report: A 10 cm lobulated anterior mediastinal mass. Trachea and vena cava patent. Lungs clear., picture: {mediastinalMass: true}}
  ct-staging: {reasonable: It shows the extent., report: Enlarged left cervical and mediastinal nodes. Nothing below the diaphragm.}
  pet-ct: {reasonable: It is the standard staging test., report: Intense uptake in left cervical and mediastinal nodes. Spleen and marrow normal.}
  ultrasound-neck: {reasonable: It characterises the nodes., report: Several round and hypoechoic nodes that have lost their hila.}
  ct-neck: {reasonable: It maps the nodes., report: A cluster of enlarged left lower cervical nodes without necrosis.}
  blood-film: {reasonable: It looks for leukaemia., report: Rouleaux and a mild eosinophilia. No blasts.}
  bone-marrow-biopsy: {inappropriate: PET-CT has replaced it for staging this disease.}
  colonoscopy: {inappropriate: He has no bowel symptoms.}
  ctpa: {inappropriate: Nothing suggests an embolus., report: No embolus. A 10 cm anterior mediastinal mass., picture: {mediastinalMass: true}}
reasonableTests: [ldh, urate, igra, sputum-tb, ebv-test, cmv-serology, hepatitis-serology, blood-cultures, ferritin, coeliac-serology, ace, afp, serum-hcg, echocardiogram, spirometry, gas-transfer, immunoglobulins, syphilis-serology, ultrasound-abdomen, ct-abdomen-pelvis, protein-electrophoresis, flow-cytometry, ultrasound-scrotum, iron-studies, b12-folate, sputum-culture]
diagnosis:
  title: Hodgkin lymphoma
  code: C81
  synonyms: [Hodgkin's lymphoma, Hodgkins lymphoma, Hodgkin's disease, Hodgkin's, Hodgkins, classical Hodgkin lymphoma, nodular sclerosing Hodgkin lymphoma]
  giveaways: [lymphoma, Reed-Sternberg]
  for:
    finding.nodes: Painless supraclavicular nodes
    finding.sweats: Drenching sweats
    finding.alcohol: Pain with alcohol
    test.lymph-node-biopsy: Reed-Sternberg cells
rivals:
  - title: Tuberculosis
    for: {finding.sweats: Sweats with fever and cough}
    against: {finding.no-tb: No exposure, test.lymph-node-biopsy: No granulomas}
  - title: Sarcoidosis
    for: {finding.cough: Dry cough with nodes}
    against: {test.chest-xray: A mediastinal mass rather than hilar nodes, test.lymph-node-biopsy: No granulomas}
  - title: Graves' disease
    for: {finding.amount: Weight loss and sweating}
    against: {finding.nodes: Lymphadenopathy, test.tft: Normal thyroid function}
management:
  actions:
    refer: {label: Refer urgently to haematology, weight: 2, wordings: [haematology, haematologist, two week wait, 2WW, lymphoma MDT, oncology]}
    biopsy: {label: Confirm by excision biopsy, weight: 3, wordings: [excision biopsy, lymph node biopsy, node biopsy, core biopsy, excisional biopsy]}
    stage: {label: Stage with PET-CT, weight: 3, wordings: [PET, PET-CT, staging CT, staging, Ann Arbor]}
    chemotherapy: {label: Treat with combination chemotherapy, weight: 3, wordings: [chemotherapy, ABVD, chemo, BEACOPP]}
    fertility: {label: Offer sperm banking first, weight: 2, wordings: [sperm banking, fertility preservation, sperm storage, semen cryopreservation]}
    baseline: {label: "Check heart, lungs and viral serology before treatment", weight: 1, wordings: [echocardiogram, lung function, hepatitis serology, echo]}
    support: {label: Explain that it is usually curable and offer support, weight: 1, wordings: [specialist nurse, curable, Macmillan, psychological support, breaking bad news]}
  harmful:
    steroids: {label: Giving steroids before the biopsy, penalty: 2, why: They can make the tissue impossible to read., wordings: [empirical steroids, trial of steroids, start prednisolone, start dexamethasone]}
    wait: {label: Trying antibiotics and waiting, penalty: 2, why: Three months of growing nodes need tissue., wordings: [trial of antibiotics, watch and wait, co-amoxiclav]}
  modelPlan: Refer urgently to haematology. Excision biopsy of a neck node, telling the anaesthetist about the mediastinal mass. PET-CT to stage. Echocardiogram, lung function and hepatitis serology, and sperm banking before chemotherapy such as ABVD. Explain with the specialist nurse that it is usually curable. Return at once for facial swelling or breathlessness.
hints:
  thinking:
    - {needs: [], leadsTo: finding.sweats, text: Weight can fall because an illness is burning fuel. Ask about the signs of that by day and by night.}
    - {needs: [finding.sweats], leadsTo: finding.nodes, text: That suggests chronic infection or a growth. Both tend to enlarge something that he could feel.}
    - {needs: [finding.nodes], leadsTo: test.chest-xray, text: That corner of the neck drains the chest. Look there next.}
    - {needs: [finding.nodes, finding.sweats], leadsTo: test.lymph-node-biopsy, text: No blood test can separate the remaining causes. You need tissue with its architecture intact.}
  historyDone: Three constitutional symptoms and growing lumps at 25, with two curious extras that point to one disease.
  examinationDone: Rubbery, painless nodes in neighbouring groups are unlike infection, which makes them tender or matted.
  investigationsDone: The disease has moved from one group to the next. The large cells with two nuclei have a name.
teaching: Painless rubbery neck nodes in a young adult, with fever, drenching sweats or weight loss, suggest Hodgkin lymphoma. Itch and pain with alcohol are further clues. Take a whole node, since needle aspiration misses it, and withhold steroids until then. Most patients are cured, so protect fertility before treatment begins.
