format: 1
id: raymond-costa
title: A cough that won't go
specialty: Respiratory
difficulty: 2
presentation: cough
hintPool: 4

patient: {name: Raymond Costa, age: 69, sex: male, manner: guarded}
setting: GP surgery, 09:10
briefing: He has come alone and says that he only needs a stronger cough mixture. He rarely attends.
vitals: {heartRate: 84, bloodPressure: 136/80, respiratoryRate: 18, oxygenSaturation: 95, temperature: 36.7}

symptoms:
  cough:
    answer: I've got a cough. Everyone's got a cough. | Yes, a cough.
    onset: Three months, this one. Maybe a bit more. | About three months.
    onset-speed: It crept up. | Gradually.
    trigger: Nothing set it off. | No reason I know of.
    character: It's not my usual morning one. It's harsher, and it nags. | Different from my usual. Harsher.
    severity: It's a nuisance. | I can live with it.
    timing: All day. Nights too. | Every day.
    progression: Worse, if you must know. Harsher than my usual morning cough. | Slowly worse.
    aggravating: Lying on my right side. | Lying down, a bit.
    relieving: Nothing much. | Nothing helps.
    treatments-tried: Linctus. And antibiotics from the walk-in, last month. Did nothing. | Cough mixture and antibiotics. No use.
    previous-episodes: I've cleared my chest of a morning for years. This one's harsher. | Never one that stayed.
  haemoptysis:
    answer: There's been some blood in the hanky. Streaks. I've not told the wife. | Streaks of blood, yes.
    onset: Three weeks. | About three weeks.
    timing: Most mornings. | Nearly every day.
    severity: Less than a teaspoon. | Not much.
  sputum:
    answer: A bit of grey phlegm. Some streaks of blood in it, lately. | Grey, with streaks.
    onset: The phlegm's years. The other, three weeks. | The red's only the last few weeks.
  weight-change:
    answer: I've dropped a stone and a half. Wasn't trying. | A stone and a half down.
    onset: Since the summer. Four months. | Over about four months.
  appetite:
    answer: I don't fancy much. I leave half. | I'm off my food.
    onset: A couple of months. | Two months or so.
  fatigue:
    answer: I get tired. I'm sixty-nine. | More tired than I was.
    onset: A few months. | Since the summer.
  breathlessness:
    answer: I'm a bit shorter of breath on hills than I was. | A bit, on hills.
    onset: Two months. | A couple of months.
    exertional: Only with effort. | Not sitting down.
  chest-pain:
    answer: There's a dull ache, up on the right. Doesn't go. | A dull ache on the right.
    onset: Six weeks. | A month or so.
    site: Upper right, deep in. | Under the right collarbone.
    severity: Three out of ten. | Not much.
    exertional: Walking doesn't change it. | Same at rest.
    pleuritic: Breathing doesn't alter it. | Not with breathing.
  hair-nails:
    answer: The wife says my nails have gone curved. | My fingernails look rounder.
    onset: This year sometime. | Some months.

answers:
  complaint: It's a cough that won't go. I just want something for it. | Only a cough. It's hanging about.
  tell-more: Not much to tell. I cough. The wife nags. | That's about it.
  ideas: An infection that's not cleared. That's what I'm telling myself. | A bug, I hope.
  concerns: A mate of mine started with a cough. We buried him in March. | I know what it might be. I don't want to say it.
  expectations: A bottle of something. But if it's bad, I'd want it straight. | Medicine. And the truth.
  impact: I've stopped going to bowls. I still do everything for myself. | I do a bit less.
  fever: No fevers. | No fever or chills.
  night-sweats: I don't sweat at night. | No.
  sweating: I'm not sweaty. | No sweats.
  voice-change: My voice is the same. | Not hoarse.
  swallowing: Food goes down all right. | No trouble swallowing.
  facial-swelling: My face and neck aren't swollen. | No swelling.
  wheeze: I don't wheeze much. | Not to notice.
  back-pain: My back's fine. No pain in the bones. | No back pain.
  headache: No headaches. | My head's fine.
  weakness: No weakness. | Arms and legs work.
  lumps: I've found no lumps. | None.
  thirst: I'm not extra thirsty. | No.
  heartburn: No heartburn. | None.
  nosebleed: No nosebleeds. | It's not from my nose.
  calf-pain: My legs are fine. | No calf pain.
  sleep: The cough wakes me. So does thinking. | Not well.
  mood: I'm all right. Got things on my mind. | Not depressed.
  anxiety: I'm worried. Wouldn't you be? | A bit on edge.
  exercise-tolerance: Half a mile on the flat. I stop on hills. | About half a mile.
  medical-history: Blood pressure. That's it. | Only blood pressure.
  blood-pressure: It's high. I take a tablet. | Treated.
  lung-history: Never been told I've a lung condition. Never had TB. | Nothing diagnosed.
  cancer-history: I've never had anything like that. | No.
  surgery: Appendix, as a lad. | Just the appendix.
  previous-care: I went to the walk-in last month. They gave me antibiotics, which did nothing. No X-ray. | Only the walk-in, and their antibiotics didn't work.
  antibiotics: I had a week of antibiotics last month. Made no odds. | Antibiotics, yes. No good.
  medication: Amlodipine. One a day. | Just amlodipine.
  supplements: Cough linctus. | Only linctus.
  blood-thinners: No blood thinners. | None.
  allergies: No allergies. | None.
  family-history: Dad went with his chest. Nobody said what. | My father had a bad chest.
  smoking: I smoke thirty a day. Since I was fifteen. I don't need the lecture. | Thirty a day, over fifty years.
  alcohol: Couple of pints, twice a week. | Four pints a week.
  recreational-drugs: No drugs. | Never.
  occupation: Retired. I was a pipe fitter in the dockyard, stripping asbestos lagging. | Dockyard. A lot of asbestos.
  exposures: Asbestos, in the dockyard. Fifteen years of it, and no masks. | Plenty of asbestos.
  living-situation: I live with my wife. | Me and the wife.
  support: There's the wife, and a son. I've not said anything to them. | My wife, if I tell her.
  sick-contacts: Nobody I know has had TB. | No one's ill.
  travel: Not been abroad in ten years. Born here. | No travel.
  diet: What the wife cooks. | Ordinary food.
  exercise: Bowls, until lately. | Not much now.
  immunisation: I get the flu jab. | Flu jab, yearly.
  sexual-history: Married. That's all you need. | Just the wife.
  driving: I drive. | Yes.

findings:
  duration:
    label: Three months of cough
    weight: 2
    topics: [cough.onset]
    tells: [three months]
    why: A cough beyond three weeks in a smoker needs a chest X-ray.
    question: How long have you had the cough?
    nudge: Pin him down on how long it has lasted.
    direction: Past a certain length, a cough needs explaining.
  changed:
    label: Different from his usual cough
    weight: 1
    topics: [cough.character, cough.progression, cough.previous-episodes]
    tells: [harsher]
    why: A change in a smoker's habitual cough is a warning.
    question: What is the cough like?
    nudge: Ask him to describe the cough.
    direction: In someone who always coughs, what matters is what is new.
  haemoptysis:
    label: Streaks of blood in his sputum
    weight: 3
    topics: [haemoptysis, sputum]
    tells: [streaks]
    why: Unexplained haemoptysis at 40 or over warrants urgent referral by itself.
    question: Have you coughed up any blood?
    nudge: Ask directly what he has coughed up.
    direction: Frightened people often wait to be asked about this.
  weight:
    label: Unintended weight loss
    weight: 3
    topics: [weight-change]
    tells: [stone and a half]
    why: Losing nearly 10 kg points to malignancy or chronic infection.
    question: Has your weight changed?
    nudge: Ask about his weight.
    direction: It shows whether the illness reaches beyond his airways.
  smoking:
    label: About eighty pack-years
    weight: 3
    topics: [smoking]
    tells: [thirty a day]
    why: Smoking causes about seven in ten lung cancers.
    question: Do you smoke?
    nudge: Get the numbers on tobacco, without judgement.
    direction: The lifetime dose sets his risk.
  asbestos:
    label: Worked with asbestos
    weight: 2
    topics: [occupation, exposures]
    tells: [asbestos]
    why: Asbestos multiplies the risk from smoking, and may entitle him to compensation.
    question: What work did you do?
    nudge: Ask what he did before he retired.
    direction: Lungs remember what they breathed forty years ago.
  ache:
    label: Persistent dull chest ache
    weight: 1
    topics: [chest-pain]
    tells: [dull ache]
    why: A constant, localised ache suggests a structural lesion.
    question: Have you had any chest pain?
    nudge: Ask about discomfort in his chest.
    direction: A simple airway cough should not hurt in one place.
  no-fever:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [fever]
    why: Tuberculosis and abscess are the main rivals, and usually cause fever.
    question: Have you had any fevers?
    nudge: Check for symptoms of a smouldering infection.
    direction: Infection can tell much the same story.

examination:
  general:
    finding: Thin, with loose clothes. Tar-stained fingers with definite clubbing. No facial swelling or distended veins.
    required: New clubbing in a smoker is sinister, and is not caused by COPD.
    nudge: Start with his hands.
  respiratory:
    finding: Trachea central. Breath sounds are reduced in the right upper zone, with a fixed, single-pitched wheeze that does not clear on coughing. Bases resonant.
    required: A fixed wheeze suggests a narrowed bronchus, and dullness would suggest an effusion.
    nudge: Listen to every zone, including the apices.
  lymph-nodes:
    finding: A hard, fixed 1.5 cm node above the right clavicle. No others.
    required: A supraclavicular node alters the stage and is easy to biopsy.
    nudge: Feel behind the collarbones.
  skin: {finding: No rash. The fingernails are clubbed and tar-stained.}
  neck: {finding: Thyroid normal. A hard node is felt above the right clavicle. Veins not distended.}

values: {haemoglobin: 122, platelets: 486, crp: 22, albumin: 34, adjusted-calcium: 2.56, fev1: 68, fev1-fvc: 0.63, peak-flow: 72, d-dimer: 780}

tests:
  chest-xray:
    essential: It is the first test, though he needs referral whatever it shows.
    nudge: He has had no imaging. Start with the simplest.
    report: A 4.5 cm irregular opacity in the right upper zone, with a bulky right hilum. No effusion.
    picture: {mass: {side: right, zone: upper}, hilarNodes: right}
  fbc:
    essential: Anaemia and a high platelet count both support serious disease.
    nudge: Check his blood count.
  urea-electrolytes:
    essential: It looks for a low sodium, and is needed before contrast.
    nudge: He will need contrast, so check his kidneys and salts.
  bone-profile:
    reasonable: Hypercalcaemia is a common and treatable complication.
  ct-chest:
    reasonable: Contrast CT is the next step, before any biopsy.
    report: A 4.6 cm spiculated mass narrows the right upper lobe bronchus. Enlarged right hilar, mediastinal and supraclavicular nodes. Calcified pleural plaques.
    picture: {mass: {side: right, zone: upper}}
  ct-staging:
    reasonable: It looks for spread.
    report: A right upper lobe mass with hilar, mediastinal and supraclavicular nodes. Liver and adrenals clear.
  pet-ct:
    reasonable: The specialist team uses it before radical treatment.
    report: Intense uptake in the right upper lobe mass and the nodes up to the right clavicle. None elsewhere.
  bronchoscopy:
    reasonable: It obtains tissue after CT.
    report: A friable growth narrows the right upper lobe bronchus. Biopsy shows malignant squamous cells.
  lymph-node-biopsy:
    reasonable: It gives tissue and stage in one step.
    report: Malignant squamous cells.
  ctpa:
    inappropriate: Months of symptoms do not suggest an embolus, and a staging scan is timed differently.
    report: No embolus. A spiculated mass in the right upper lobe.
    picture: {mass: {side: right, zone: upper}}
  cea:
    inappropriate: Tumour markers neither confirm nor exclude it.
  ultrasound-neck:
    reasonable: It guides a biopsy of the node.
    report: A rounded 1.5 cm node above the right clavicle, with no fatty hilum. Thyroid normal.
  gas-transfer:
    reasonable: It helps to judge his fitness for treatment.
    report: Transfer factor is 62% of predicted.
  ct-neck:
    reasonable: Staging takes in the lower neck.
    report: An enlarged node above the right clavicle. The airway is patent.
  ct-aorta:
    inappropriate: Months of symptoms do not suggest the aorta.
    report: Normal aorta. A spiculated mass in the right upper lobe.
    picture: {mass: {side: right, zone: upper}}
reasonableTests: [spirometry, sputum-culture, sputum-tb, ferritin, ldh, ct-abdomen-pelvis, mri-head]

diagnosis:
  title: Lung cancer
  code: C34
  synonyms: [bronchial carcinoma, bronchogenic carcinoma, lung carcinoma, non-small cell lung cancer, NSCLC, squamous cell lung cancer, lung malignancy, lung tumour]
  giveaways: [cancer, carcinoma, tumour, malignancy]
  for:
    finding.haemoptysis: Haemoptysis
    finding.weight: Weight loss
    finding.smoking: Eighty pack-years
    exam.general: Clubbing
    test.chest-xray: An irregular upper zone mass

rivals:
  - title: Pulmonary tuberculosis
    for: {finding.haemoptysis: Haemoptysis with weight loss}
    against: {finding.no-fever: No fever, exam.lymph-nodes: A hard fixed node}
  - title: Chronic obstructive pulmonary disease
    for: {finding.smoking: A heavy smoker with cough}
    against: {exam.general: Clubbing, test.chest-xray: A mass}
  - title: Mesothelioma
    for: {finding.asbestos: Asbestos with a chest ache}
    against: {test.chest-xray: A mass within the lung and no effusion}

management:
  actions:
    refer:
      label: Refer on the urgent suspected cancer pathway
      weight: 3
      wordings: [two week wait, 2WW, 2 week wait, suspected cancer pathway, urgent cancer referral, urgent respiratory referral, fast-track referral]
    stage:
      label: Arrange staging CT
      weight: 2
      wordings: [staging CT, CT chest, CT thorax, PET, staging]
    tissue:
      label: Obtain tissue and discuss at the multidisciplinary meeting
      weight: 2
      wordings: [biopsy, bronchoscopy, EBUS, MDT, histology]
    explain:
      label: Tell him honestly what is suspected, and offer support
      weight: 2
      wordings: [explain suspicion, break bad news, discuss possible cancer, specialist nurse, Macmillan, explain findings, involve wife, explain concerns]
    smoking:
      label: Offer help to stop smoking
      weight: 1
      wordings: [smoking cessation, stop smoking, nicotine replacement, varenicline]
    warn:
      label: Warn about heavy bleeding, facial swelling and back pain
      weight: 1
      wordings: [safety-net, red flags, 999, return if worse]
  harmful:
    delay:
      label: Another trial of treatment instead of referral
      penalty: 2
      why: Each month of delay lowers the chance of cure.
      wordings: [trial of antibiotics, watch and wait, routine referral, trial of inhaler]
  modelPlan: Explain the findings honestly, including that cancer is possible, and offer to see him with his wife. Refer today on the suspected cancer pathway. He needs a staging CT, then biopsy and MDT discussion, with a specialist nurse. Offer smoking cessation support and pain relief, and record his asbestos exposure. Safety-net for heavy bleeding, facial swelling, or back pain with weak legs.

hints:
  thinking:
    - {needs: [], leadsTo: finding.duration, text: "A man who rarely attends has come about a cough. Find out how long he has waited."}
    - {needs: [finding.duration], leadsTo: finding.haemoptysis, text: "That is too long for a simple infection. Ask about each red flag by name, since he will not offer them."}
    - {needs: [finding.haemoptysis, finding.weight], leadsTo: exam.lymph-nodes, text: "Two red flags together. Look for signs outside the lungs, in the hands and above the collarbones."}
  historyDone: A changed cough, bleeding and wasting, without fever, after two heavy exposures. Think what those exposures share.
  examinationDone: The fingers, one narrowed airway and a hard node tell a single story.
  investigationsDone: Look at the edge of the shadow and at the hilum beside it. Infection is seldom so solid after so long without fever.

teaching: Refer urgently anyone of 40 or over with unexplained haemoptysis, or with a film that suggests lung cancer. A normal film misses about a fifth, so it does not cancel the referral. Frightened patients minimise, so ask about blood and weight directly. Always take an occupational history.
