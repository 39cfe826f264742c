format: 1
id: stefan-oduya
title: Bouts of palpitations
specialty: Endocrinology
difficulty: 3
presentation: palpitations
hintPool: 5

patient: {name: Stefan Oduya, age: 42, sex: male, manner: calm}
setting: Outpatient clinic, 11:45
briefing: Referred to the general medical clinic with bouts of palpitations. The letter wonders about anxiety. He seems composed.
vitals: {heartRate: 92, bloodPressure: 168/102, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.8}

topics:
  flushing:
    name: Flushing
    examples: [Do you flush?, Do you go red in the face?, Any hot flushes?]
  with-bouts:
    name: Other symptoms in a bout
    examples: [What other symptoms do you get during an attack?, What else happens during an episode?, Any associated symptoms?]

symptoms:
  palpitations:
    answer: Yes, I get bouts where my heart thumps extremely hard. | My heart pounds, in bouts.
    onset: About eight months ago. | Since last May.
    onset-speed: It surges up over a minute or two, and ebbs slowly. | Over a minute or so.
    trigger: The first came while I was bending to lift a box. I was quite content. | I was bending over a box.
    character: Forceful more than fast, and regular. It shakes my chest. | A heavy, regular thump.
    site: In my chest and up into my throat. | The chest.
    severity: I have to stop and sit until it passes. | Severe while it lasts.
    timing: Fifteen to thirty minutes each. I'm normal in between. | Under half an hour a time.
    progression: It was monthly. Now it's three or four times a week. | Much more frequent.
    aggravating: Bending, or lying on my right side. Never crowds or worry. | Bending or pressing on my middle.
    relieving: Nothing. It runs its course. | Only time.
    positional: Bending can set one off, as can lying on my right. | Bending brings it on.
    exertional: Lifting has done it. Walking doesn't. | Only straining.
    treatments-tried: I had six sessions of therapy. Pleasant, but no help. | Therapy, with no effect.
    previous-episodes: Never before last year. | No, never.
  headache:
    answer: Each bout brings a fierce, throbbing headache, which goes when it ends. | A throbbing headache with every one.
    onset: Since the bouts began. | Eight months.
    site: All over my head. | The whole head.
    severity: Eight out of ten. | About eight.
  sweating:
    answer: I pour with sweat during one. I keep spare shirts at work. | I pour with sweat.
    onset: With every bout. | Eight months.
  night-sweats:
    answer: If a bout comes at night, I pour with sweat. Not otherwise. | I pour with sweat if one wakes me.
    onset: A few times in recent months. | Lately.
  colour-change:
    answer: My wife says I turn ashen during one, and my hands go cold. I never flush. | I go ashen.
    onset: With each bout. | From the start.
  tremor:
    answer: My hands tremble during a bout. | Only during one.
    onset: Since they began. | Eight months.
  anxiety:
    answer: There's a wave of dread with it, but it feels chemical. I don't worry between them, or avoid anything. | It feels chemical. I'm not a worrier.
    onset: Only once a bout is under way. | During them.
  weight-change:
    answer: I've lost about three kilos without trying. | Three kilos down.
    onset: Over six months. | Half a year.
  dizziness:
    answer: I'm sometimes light-headed when I stand. | A little, on standing.
    onset: A few months. | Recently.
  nausea-vomiting:
    answer: I feel sick during a bout, but don't vomit. | Queasy with them.
    onset: With the worse ones. | A few months.

answers:
  complaint: I've been having bouts of palpitations, and they're becoming more frequent. | It's these episodes of palpitations.
  tell-more: They're quite dramatic, and then they're over. Nobody has ever seen one in a surgery. | They arrive, run their course and leave me drained.
  ideas: I've been told it's panic. With respect, I don't think so. | Something physical, I believe.
  concerns: That one of them will give me a stroke. | A stroke.
  expectations: I'd like someone to look for a cause. | A proper investigation.
  impact: I carry on with everything, but I've had to leave two meetings. | It interrupts my work.
  fatigue: I'm drained for an hour afterwards, and otherwise fine. | Only after a bout.
  sleep: I sleep well, unless a bout wakes me. | Usually well.
  chest-pain: No pain, only the thumping. | No chest pain.
  breathlessness: I'm not short of breath. | My breathing's fine.
  fainting: I've never fainted. | No blackouts.
  numbness: No tingling. | None.
  weakness: I've had no weakness. | None.
  vision: My sight's normal. | No change.
  abdominal-pain: I've no abdominal pain. | None.
  diarrhoea: No diarrhoea. | None at all.
  temperature-intolerance: Between bouts, heat doesn't trouble me. | Not in general.
  lumps: I've noticed no lumps, in my neck or skin. | None.
  stress: Life's good. There's no particular stress. | Nothing unusual.
  mood: My mood is fine. | I'm not low.
  medical-history: High blood pressure, found last year. Three tablets haven't controlled it. | Blood pressure, despite three tablets.
  blood-pressure: It's high despite three tablets. During one bout my home machine read 224 over 126. | High on three tablets, and far higher in a bout.
  diabetes: I was told my sugar was borderline. | Only borderline.
  mental-health-history: Only the therapy for these bouts. Nothing before. | No mental illness.
  surgery: I've had no operations or anaesthetics. | None.
  previous-care: My GP did an ECG and thyroid tests, which were normal. | Only basic tests.
  medication: Three tablets for blood pressure. Amlodipine, ramipril and indapamide. | Three tablets, all for blood pressure.
  medication-changes: I was given propranolol in the autumn. I had my worst bout ever two days later, and stopped it. | Propranolol made it much worse, so I stopped.
  adherence: I take every dose. | I never miss them.
  supplements: No decongestants, liquorice or supplements. | Nothing over the counter.
  allergies: No allergies, though propranolol made the bouts much worse. | None, but propranolol disagreed with me.
  family-history: My father died at forty-six, during a routine operation. Nobody could explain it. | My father died under a routine operation.
  smoking: I've never smoked. | Never.
  alcohol: Two or three drinks a week. | Very little.
  recreational-drugs: I've never used cocaine or any other drug. | No cocaine, nor anything else.
  caffeine: I gave up coffee, and it made no difference. | None now.
  occupation: I'm an archivist. | I run a records office.
  living-situation: I live with my wife and two daughters. | With my family.
  support: My wife is very supportive. | I'm well supported.
  diet: I eat well, with little salt. | A healthy diet.
  travel: I haven't been abroad this year. | No travel.
  immunisation: My vaccinations are up to date. | All done.
  driving: I drive. I get enough warning to pull over. | Yes, I drive.
  sexual-history: Only my wife. | Just her.
  flushing: I never flush. My wife says I turn ashen during a bout. | No, I go ashen instead.
  with-bouts: The thing I notice most, after the thumping, is a fierce, throbbing headache. | A throbbing headache, above all.

findings:
  headache:
    label: A throbbing headache with each bout
    weight: 3
    topics: [headache, with-bouts]
    tells: [throbbing]
    why: It reflects a surge in blood pressure, and is part of the classic triad.
    question: Do you get headaches?
    nudge: Ask whether his head is affected during a bout.
    direction: The company that palpitations keep is what names them.
  sweating:
    label: Profuse sweating
    weight: 2
    topics: [sweating, night-sweats]
    tells: [pour with sweat]
    why: With headache and palpitations, it completes the triad.
    question: Do you get sweaty?
    nudge: Ask about perspiration.
    direction: It shows how widely the nervous system is firing.
  pallor:
    label: Goes pale, and never flushes
    weight: 2
    topics: [colour-change, flushing]
    tells: [ashen]
    why: Noradrenaline constricts the skin. Panic and carcinoid tend to flush.
    question: Do you go pale?
    nudge: Ask whether onlookers see his colour change.
    direction: It tells you what his blood vessels are doing.
  resistant:
    label: Hypertension despite three drugs
    weight: 3
    topics: [medical-history, blood-pressure, medication]
    tells: [three tablets]
    why: Resistant hypertension at 42 needs a search for a secondary cause.
    question: Have you ever had high blood pressure?
    nudge: Ask about today's reading, and its history.
    direction: A common condition behaving unusually may have an uncommon cause.
  blocker:
    label: Made worse by a beta blocker
    weight: 2
    topics: [medication-changes, allergies]
    tells: [propranolol]
    why: Blocking beta receptors leaves alpha constriction unopposed.
    question: Have you started or stopped any medicines recently?
    nudge: Ask about any changes to his medicines.
    direction: How symptoms respond to a drug is a clue to their mechanism.
  mechanical:
    label: Provoked by bending
    weight: 1
    topics: [palpitations.aggravating, palpitations.positional, palpitations.trigger]
    tells: [bending]
    why: Pressure on the tumour releases catecholamines.
    question: Does anything bring the palpitations on?
    nudge: Find out what sets a bout off.
    direction: Physical and emotional triggers point different ways.
  father:
    label: His father died young under anaesthetic
    weight: 2
    topics: [family-history]
    tells: [routine operation]
    why: About a third are inherited, and surgery can provoke a fatal crisis.
    question: Do any illnesses run in your family?
    nudge: Ask about his parents.
    direction: An unexplained event in a relative may be the same illness.
  stimulants:
    label: No stimulant drugs
    weight: 1
    topics: [recreational-drugs]
    tells: [cocaine]
    why: Cocaine and amphetamines cause identical attacks.
    question: Do you use any recreational drugs?
    nudge: Ask about drug use.
    direction: The same chemistry can come from outside the body.

examination:
  cardiovascular:
    finding: Pulse 92 and regular. A forceful, undisplaced apex and a fourth heart sound. No murmur or radio-femoral delay.
    required: It shows the strain of hypertension and excludes coarctation.
    nudge: Look for the effects of his blood pressure on his heart.
  eyes:
    finding: Narrowed arterioles with arteriovenous nipping. No haemorrhage, disc swelling or angioma.
    required: The fundi show whether the hypertension is accelerated.
    nudge: Look at the small vessels in his fundi.
  abdominal: {finding: Soft on gentle palpation. No mass or renal bruit.}
  general: {finding: Lean with cool hands. No cushingoid features or skin nodules.}

values: {normetanephrine: 7400, metanephrine: 2650, glucose: 8.2, hba1c: 45, haemoglobin: 168, urine-acr: 6}

tests:
  metanephrines:
    essential: They are made continuously, so they are raised even between attacks.
    nudge: Measure the breakdown products of the hormones that could cause such surges.
  ecg:
    essential: It looks for arrhythmia and hypertensive damage.
    nudge: Record an ECG.
    report: Sinus rhythm at 92, with voltage criteria for left ventricular hypertrophy.
    picture: {lvh: true}
  urea-electrolytes:
    essential: They screen for renal and aldosterone-driven hypertension.
    nudge: Check his kidneys and potassium.
  ct-abdomen-pelvis:
    reasonable: It locates the source once the biochemistry is positive.
    report: A 5 cm, avidly enhancing, heterogeneous mass in the right adrenal gland. The left is normal. No spread.
  ultrasound-abdomen:
    reasonable: It may show a large lesion.
    report: A 5 cm solid mass above the right kidney.
    picture: none
  ultrasound-renal:
    reasonable: It looks for a renal cause of hypertension.
    report: Normal kidneys. A 5 cm solid mass lies above the right.
    picture: none
  ambulatory-bp:
    reasonable: It may capture a surge.
    report: Average 158/98 with no night-time dip, and one peak of 218/122 during symptoms.
  ambulatory-ecg:
    reasonable: It excludes an arrhythmia.
    report: Sinus rhythm, rising to 118 during symptoms.
  lying-standing-bp:
    reasonable: A postural drop despite hypertension reflects a contracted plasma volume.
    report: Lying 172/104. Standing 146/92.
  echocardiogram:
    reasonable: It looks for cardiomyopathy before surgery.
    report: Mild concentric left ventricular hypertrophy, with good function.
  pet-ct:
    reasonable: Functional imaging looks for other sites.
    report: Intense uptake in a right adrenal mass only.
  stress-test:
    inappropriate: It could provoke a crisis.
    report: Stopped at two minutes, with a pressure of 240/130.
  ct-staging:
    reasonable: It locates the source and looks for spread, once the biochemistry is positive.
    report: A 5 cm enhancing mass in the right adrenal gland. No enlarged nodes or metastases.
  ct-kub:
    inappropriate: Nothing suggests a stone.
    report: No stone. A 5 cm mass lies above the right kidney.
    picture: none
  ct-aorta:
    inappropriate: He has no chest pain, and his pulses are equal.
    report: A normal aorta and renal arteries. A 5 cm enhancing mass lies above the right kidney.
    picture: none
  dilated-fundoscopy:
    reasonable: It grades the damage from his blood pressure.
    report: Narrowed arterioles with arteriovenous nipping. No haemorrhage, disc swelling or angioma.
reasonableTests: [aldosterone-renin, dexamethasone-suppression, cortisol, urine-acr, urine-drug-screen, pth, lipids, gad-7, urine-pcr, chest-xray, ct-head, troponin, ultrasound-neck, acth]

diagnosis:
  title: Phaeochromocytoma
  code: D35.0
  synonyms: [pheochromocytoma, phaeo, pheo, catecholamine-secreting tumour, adrenal medullary tumour, PPGL]
  giveaways: [adrenal, catecholamine, paraganglioma]
  for:
    finding.headache: Paroxysmal headache
    finding.sweating: Sweating
    finding.resistant: Resistant hypertension
    test.metanephrines: Several times the upper limit

rivals:
  - title: Panic disorder
    for: {answer.anxiety: Attacks with dread}
    against: {finding.pallor: Pallor, finding.resistant: Severe hypertension, finding.mechanical: Physical triggers}
  - title: Graves' disease
    for: {answer.weight-change: Weight loss with palpitations}
    against: {test.tft: Normal thyroid function, answer.palpitations.timing: Normal between bouts}
  - title: Supraventricular tachycardia
    for: {briefing: Bouts of palpitations}
    against: {finding.blocker: Worse on a beta blocker, finding.headache: Severe headache}

management:
  actions:
    alpha:
      label: Start alpha blockade first
      weight: 3
      wordings: [alpha blocker, alpha blockade, phenoxybenzamine, doxazosin]
    locate:
      label: Locate the tumour
      weight: 2
      wordings: [adrenal CT, CT abdomen, MRI, MIBG, adrenal imaging]
    surgery:
      label: Remove it once he is prepared
      weight: 3
      wordings: [adrenalectomy, resection, endocrine surgeon, surgical removal]
    team:
      label: Refer urgently to the endocrine team
      weight: 1
      wordings: [endocrinology, endocrinologist, MDT, endocrine team]
    volume:
      label: Restore his circulating volume
      weight: 1
      wordings: [high salt, salt loading, volume expansion, stop indapamide, fluids]
    genes:
      label: Offer genetic testing
      weight: 2
      wordings: [genetic testing, genetics, MEN2, family screening, VHL]
  harmful:
    beta:
      label: Giving a beta blocker on its own
      penalty: 3
      why: Unopposed alpha stimulation can cause a hypertensive crisis.
      wordings: [restart propranolol, beta blocker first, beta blocker alone]
    biopsy:
      label: Biopsy of the mass
      penalty: 3
      why: A needle can release a lethal surge.
      wordings: [biopsy, fine needle aspiration]
  modelPlan: Urgent referral to the endocrine MDT. Start doxazosin or phenoxybenzamine and titrate, adding rate control only once he is fully blocked. Stop indapamide and encourage salt and fluids. Adrenal CT, then laparoscopic adrenalectomy after at least two weeks of preparation. Genetic testing for him and then his family, with yearly metanephrines.

hints:
  thinking:
    - needs: []
      leadsTo: finding.resistant
      text: Before accepting the letter's suggestion, look at his observations and ask whether they are new.
    - needs: [finding.resistant]
      leadsTo: finding.headache
      text: That degree of hypertension at his age has a cause. Ask what else happens during a bout, starting at the top.
    - needs: [finding.headache, finding.sweating]
      leadsTo: test.metanephrines
      text: It is as though he were being injected with something. Look for its traces in his blood.
  historyDone: His body mounts a full alarm response with no alarm, and squeezing his middle can start it.
  examinationDone: His heart and retinas show real, sustained pressure. Worry does not do that.
  investigationsDone: Levels this far above normal are not stress. Think where they are made, and which receptor to block first.

teaching: Bouts of headache, sweating and palpitations, with pallor and hypertension, suggest a phaeochromocytoma. Confirm with metanephrines before imaging, and never biopsy the mass. Block alpha receptors before beta, restore volume, and only then operate. Offer everyone genetic testing.
