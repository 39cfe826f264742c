format: 1
id: stanley-achebe
title: Struggling for breath
specialty: Care of the elderly
difficulty: 1
presentation: breathlessness
hintPool: 3

patient: {name: Stanley Achebe, age: 77, sex: male, manner: stoical}
setting: Acute medical unit, 13:30
briefing: Sent in after a home visit for breathlessness. He has shaved and dressed for the occasion, and says that the doctor was being overcautious.
vitals: {heartRate: 98, bloodPressure: 146/88, respiratoryRate: 24, oxygenSaturation: 91, temperature: 36.5}

topics:
  painkillers:
    name: Painkillers
    examples: [Do you take any painkillers?, Are you taking anything for pain?, Have you borrowed anyone else's tablets?]

symptoms:
  breathlessness:
    answer: I am somewhat short of breath. I take things slowly. | My breath is short, yes.
    onset: About two months, and worse these last two weeks. | Two months or so.
    onset-speed: Little by little. | It came gradually.
    trigger: Nothing that I noticed. I had no cold and no pain. | I can't name a cause.
    character: As though my chest were full, and there's no room for air. | A smothered feeling.
    severity: I must rest after crossing the room. It could be worse. | Crossing the room is enough.
    timing: With any effort, and at night. I wake gasping at about two and go to the window. | By day with effort, and I wake gasping at night.
    progression: It is getting worse, I'll grant you. | Worse each week.
    aggravating: Walking, and lying down. I need four pillows. | Effort, or fewer than four pillows.
    relieving: Sitting upright and keeping still. | Sitting up.
    exertional: Even dressing brings it on now. | Any effort does it.
    positional: I can't lie flat. I use four pillows, where I used to have one. | I need four pillows.
    pleuritic: There's no pain when I breathe. | It doesn't hurt.
    treatments-tried: Only some cough mixture. | Nothing that helped.
    previous-episodes: No, I have never had this before. | It's the first time.
  orthopnoea:
    answer: I need four pillows now, and most nights I wake gasping and go to the window. | Four pillows, and still I wake gasping.
    onset: For three weeks. | About three weeks.
    timing: Most nights, at about two. It takes twenty minutes to pass. | Nearly every night.
  leg-swelling:
    answer: Both legs are swollen, up to the knee. I can only get my slippers on. | Both are swollen. Hence the slippers.
    onset: About a month. | Four weeks or so.
    progression: It began at the ankles and has climbed. | It's creeping upwards.
    timing: It's worse by evening. | Evenings, mostly.
  weight-change:
    answer: I've gained about six kilos, though I'm eating less. | Six kilos up.
    onset: In the last month. | Over four weeks.
  cough:
    answer: I have a slight cough, mostly at night. | A little cough.
    onset: Three weeks. | A few weeks.
  sputum:
    answer: I bring up a little white froth. Nothing yellow. | Only white froth.
    onset: The last week or two. | Lately.
  fatigue:
    answer: I am more tired than I used to be. | I tire easily.
    onset: Two or three months. | Some months.
  appetite:
    answer: I feel full after a few mouthfuls. | My appetite is small.
    onset: A few weeks. | About three weeks.
  bloating:
    answer: My waistband is tighter. | A little swollen.
    onset: Two weeks. | A fortnight.
  urinary-frequency:
    answer: I pass water three times in the night, and less by day. | More at night.
    onset: A month or so. | Some weeks.
  joint-pain:
    answer: My left hip is worn, and aches. | Only my hip.
    onset: For years, and worse since the autumn. | A long while.
    treatments-tried: My brother gave me his naproxen. I've had two a day for a month. | Naproxen, from my brother.

answers:
  complaint: I've been a little short of breath. My wife called the doctor, and here I am. | It's my breathing. I'm told it needs looking at.
  tell-more: I am slower than I was. I didn't think it worth an ambulance. | I've been managing, more or less.
  ideas: A chest infection, I supposed, or my age. | Something on the chest.
  concerns: I don't want my wife to have to nurse me. | Being a burden.
  expectations: Some antibiotics, and home by the weekend. | To be put right and sent home.
  impact: I have not been to church for three Sundays, and I've moved my bed downstairs. | I no longer go out.
  exercise-tolerance: I can cross the room, and then I rest. In the summer I walked a mile. | Ten yards or so.
  sleep: I sleep poorly. I wake gasping most nights. | Badly, as I wake gasping.
  chest-pain: I've had no chest pain in recent months. | No chest pain.
  palpitations: No, my heart doesn't flutter. | No palpitations.
  fainting: No, I have not fainted. | No blackouts.
  wheeze: No, I don't wheeze. | No wheezing.
  haemoptysis: No, I've coughed no blood. | No blood.
  fever: I've had no fever or chills. | No fever.
  calf-pain: My legs are heavy, but they don't hurt. | No calf pain.
  urinary: I go more at night. Otherwise my water is normal. | Only more at night.
  urine-appearance: My water isn't frothy or dark. | It looks normal.
  blood-in-stool: No, my motions are not black or bloody. | Normal in colour.
  snoring: My wife says that I don't snore. | No snoring.
  mood: I am in good enough spirits. | I don't complain.
  fluid-intake: I drink five or six cups a day. | About the usual.
  medical-history: I had a heart attack six years ago. I also have high blood pressure and sugar diabetes. | The heart attack, pressure and diabetes.
  heart-history: I had a heart attack six years ago, a large one, and they put in a stent. | One heart attack, with a stent.
  blood-pressure: My pressure has been high for twenty-five years. | It's long been high.
  diabetes: I've had diabetes for ten years. Tablets keep it fair. | Type 2, on tablets.
  cholesterol: I take a statin for cholesterol. | It's treated.
  lung-history: I have never had asthma or lung trouble. | My lungs were always good.
  surgery: Only the stent, after my heart attack. | A stent, for the heart attack.
  admissions: I spent five days in hospital with my heart attack. | Only for the heart attack.
  previous-care: The doctor came this morning. I've had no heart scan for six years. | Only today's visit.
  medication: I take aspirin, atorvastatin, amlodipine and metformin. Two others lapsed when we changed surgeries, years ago. | Aspirin, a statin, amlodipine and metformin.
  blood-thinners: I take only aspirin. | Just aspirin.
  adherence: I take what I'm given, every day. | I don't miss any.
  anti-inflammatories: My brother gave me his naproxen for my hip. I've taken two a day for a month. | Naproxen, twice a day.
  supplements: I've had cough mixture, and some of my brother's naproxen. | Only those, the naproxen and the mixture.
  medication-changes: Nothing new from the doctor. I began my brother's naproxen a month ago. | Only the naproxen.
  antibiotics: I have had no antibiotics this year. | None so far.
  allergies: I have no allergies. | None.
  family-history: My father had a stroke, and my sister has diabetes. | Stroke and diabetes.
  smoking: I gave up smoking at thirty-five. It was only five a day. | Not for forty years.
  alcohol: I have one bottle of stout on a Sunday. | One drink a week.
  recreational-drugs: No, I have never used drugs. | Never.
  diet: I like my food well salted. Lately it's been mostly tinned soup. | Soup, and plenty of salt.
  exposures: I never worked with asbestos or dust. | Nothing of that kind.
  occupation: I was a railway signalman. I'm retired. | I worked on the railways.
  living-situation: I live with my wife, in a house with stairs. | With my wife.
  support: We have no carers. My wife has been helping me dress. | Only my wife.
  immobility: I've sat in my chair a good deal, but I've not been bedridden or travelled. | No journeys.
  travel: I have not been abroad for four years. | No travel.
  immunisation: I have my flu jab each year. | I'm up to date.
  sexual-history: Only my wife, for fifty-one years. | My wife alone.
  driving: I gave up the car last year. | I no longer drive.
  painkillers: I take my brother's naproxen for my hip, two a day for the past month. | Only the naproxen.

findings:
  orthopnoea:
    label: Needs four pillows
    weight: 3
    topics: [orthopnoea, breathlessness.positional, breathlessness.aggravating]
    tells: [four pillows]
    why: Lying flat returns fluid to a left ventricle that cannot cope with it.
    question: Does your breathing change when you lie flat?
    nudge: Ask how he arranges himself in bed.
    direction: Posture affects breathlessness from one organ far more than from another.
  night-attacks:
    label: Wakes gasping at night
    weight: 2
    topics: [orthopnoea, breathlessness.timing, sleep]
    tells: [wake gasping]
    why: Paroxysmal nocturnal dyspnoea is one of the most specific symptoms of heart failure.
    question: How have you been sleeping?
    nudge: Find out what his nights are like.
    direction: Night-time symptoms are seldom volunteered, and can be the most specific.
  oedema:
    label: Both legs swollen to the knee
    weight: 2
    topics: [leg-swelling]
    tells: [slippers]
    why: Symmetrical dependent oedema shows salt and water retention.
    question: Have your ankles been swollen?
    nudge: Ask about his legs and feet.
    direction: A cause of breathlessness may show itself far from the chest.
  weight:
    label: Rapid weight gain
    weight: 1
    topics: [weight-change]
    tells: [six kilos]
    why: Each kilogram is a litre of fluid, which gives a target for treatment.
    question: Has your weight changed?
    nudge: Ask what the scales have shown.
    direction: A quick change in either direction is informative.
  limit:
    label: Breathless crossing a room
    weight: 1
    topics: [exercise-tolerance, breathlessness.severity]
    tells: [the room]
    why: It grades his limitation, which he plays down.
    question: How far can you walk?
    nudge: Get a distance from him, rather than an adjective.
    direction: His idea of a little may not be yours.
  infarct:
    label: Previous myocardial infarction
    weight: 3
    topics: [medical-history, heart-history, surgery, admissions]
    tells: [heart attack]
    why: Ischaemic damage is the commonest cause of a reduced ejection fraction.
    question: Do you have any medical conditions?
    nudge: Ask about serious illnesses in his past.
    direction: His background decides which causes are likely.
  nsaid:
    label: A month of borrowed naproxen
    weight: 2
    topics: [anti-inflammatories, supplements, medication-changes, joint-pain.treatments-tried, painkillers]
    tells: [naproxen]
    why: NSAIDs retain sodium, and are a common cause of decompensation.
    question: Have you started any new medicines recently?
    nudge: Ask about tablets that are not on his prescription.
    direction: When someone worsens, look for what tipped them over.
  no-infection:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: With white sputum, it argues against the infection that he suspects.
    question: Have you had a fever?
    nudge: Ask about his temperature.
    direction: Infection is a common cause of breathlessness at his age.

examination:
  cardiovascular:
    finding: Pulse 98 and regular. JVP 7 cm above the sternal angle. The apex is displaced to the anterior axillary line. A third heart sound and a soft apical pansystolic murmur. Pitting oedema to both knees.
    required: A raised JVP, displaced apex and third sound are the most specific signs.
    nudge: Look at his neck veins, find the apex and listen.
  respiratory:
    finding: Breathless on undressing. Fine inspiratory crackles to both mid zones. Both bases are dull. No wheeze.
    required: It shows pulmonary congestion and effusions.
    nudge: Sit him forward, and percuss and listen at the back.
  legs:
    finding: Symmetrical pitting oedema to the knees. Calves not tender. Feet warm, with pulses present.
  general:
    finding: Sitting bolt upright and pausing between sentences. Lips slightly dusky. No pallor or clubbing.
  abdominal:
    finding: A smooth, slightly tender liver edge 3 cm below the ribs. Sacral oedema. No ascites.
  joints:
    finding: Internal rotation of the left hip is limited and uncomfortable. No hot joint.
  gait:
    finding: Slow, with a slight left limp. He stops for breath after a few steps.

values: {nt-probnp: 5840, troponin: 24, sodium: 134, potassium: 4.3, urea: 9.8, creatinine: 118, haemoglobin: 132, alt: 52, glucose: 8.4, hba1c: 56, pco2: 4.5, d-dimer: 640, fev1: 70, fvc: 68, peak-flow: 72}

tests:
  bnp:
    essential: A low level would exclude the diagnosis, and a very high one calls for prompt echocardiography.
    nudge: One blood test reflects stretch of the ventricles.
  chest-xray:
    essential: It shows congestion and excludes pneumonia.
    nudge: Get a picture of his chest.
    report: An enlarged heart, with upper lobe venous diversion, septal lines and perihilar haze. Small effusions on both sides.
    picture: {oedema: true, cardiomegaly: true, effusion: {side: both, size: small}}
  echocardiogram:
    essential: The ejection fraction and valves decide long-term treatment.
    nudge: Watch the pump at work with ultrasound.
    report: A dilated left ventricle with a thin, akinetic anterior wall and apex. Ejection fraction 30%. Mild functional mitral regurgitation. Normal aortic valve.
  ecg:
    essential: It looks for ischaemia and arrhythmia, and is seldom normal in this condition.
    nudge: Record a 12-lead tracing.
    report: Sinus rhythm at 98. Q waves in V1 to V4, with no acute ST change.
    picture: {qWaves: [V1, V2, V3, V4]}
  urea-electrolytes:
    essential: Renal function and potassium are needed before almost every drug that he will get.
    nudge: Check his kidneys before you prescribe.
  ctpa:
    inappropriate: There is a clear alternative explanation, and contrast would strain his kidneys.
    report: No embolus. Small effusions on both sides, with a large heart.
    picture: {effusion: {side: both, size: small}}
  ct-chest:
    inappropriate: The plain film has answered the question.
    report: Small effusions on both sides, with a large heart. No consolidation or mass.
    picture: {effusion: {side: both, size: small}}
  pleural-aspiration:
    inappropriate: Small bilateral effusions with congestion should be treated rather than tapped.
    report: Clear fluid with a protein of 16 g/L.
  coronary-angiogram:
    inappropriate: It can be considered once he is able to lie flat.
    report: A patent stent in the left anterior descending artery, with mild disease elsewhere.
  hip-xray:
    inappropriate: His hip can wait.
    report: Loss of joint space and osteophytes in the left hip.
    picture: {osteoarthritis: left}
reasonableTests: [troponin, abg, ferritin, iron-studies, lipids, urine-acr, respiratory-virus-swab, d-dimer, blood-cultures, sputum-culture]

diagnosis:
  title: Heart failure
  code: I50
  synonyms: [cardiac failure, congestive heart failure, congestive cardiac failure, CCF, CHF, HF, HFrEF, heart failure with reduced ejection fraction, decompensated heart failure, left ventricular failure, LVF, left ventricular systolic dysfunction, cardiogenic pulmonary oedema, acute pulmonary oedema, pulmonary oedema]
  for:
    finding.orthopnoea: Orthopnoea
    finding.infarct: Old infarct
    exam.cardiovascular: Raised JVP and a third sound
    test.echocardiogram: Ejection fraction of 30%

rivals:
  - title: Community-acquired pneumonia
    for: {exam.respiratory: Crackles and hypoxia}
    against: {finding.no-infection: No fever, test.chest-xray: Symmetrical congestion}
  - title: Chronic obstructive pulmonary disease
    for: {finding.limit: Progressive breathlessness}
    against: {answer.smoking: Minimal smoking, finding.night-attacks: Nocturnal attacks without wheeze}
  - title: Idiopathic pulmonary fibrosis
    for: {exam.respiratory: Fine basal crackles}
    against: {finding.oedema: Fluid retention, test.bnp: Very high NT-proBNP}

management:
  actions:
    diuretic:
      label: Give an intravenous loop diuretic
      weight: 3
      wordings: [furosemide, frusemide, loop diuretic, diuretics, bumetanide, diuresis]
    oxygen:
      label: Sit him up and give oxygen
      weight: 1
      wordings: [oxygen, sit up, sit upright, O2]
    monitor:
      label: Follow his weight, fluid balance and kidneys
      weight: 2
      wordings: [daily weights, fluid balance, monitor renal function, daily U&E, input output chart]
    nsaid:
      label: Stop the naproxen
      weight: 2
      wordings: [stop naproxen, stop NSAIDs, stop anti-inflammatories, avoid NSAIDs]
    prognostic:
      label: Introduce disease-modifying drugs as he stabilises
      weight: 3
      wordings: [ACE inhibitor, ramipril, beta blocker, bisoprolol, spironolactone, SGLT2 inhibitor, dapagliflozin, sacubitril]
    team:
      label: Involve the specialist team
      weight: 1
      wordings: [heart failure team, heart failure nurse, cardiology, cardiac rehabilitation]
  harmful:
    fluids:
      label: Giving a fluid load
      penalty: 3
      why: He is already six litres overloaded.
      wordings: [fluid bolus, fluid challenge, IV saline]
    negative:
      label: Giving verapamil, diltiazem or pioglitazone
      penalty: 2
      why: They weaken the ventricle or retain fluid.
      wordings: [verapamil, diltiazem, pioglitazone]
  modelPlan: Admit, sit him up and give oxygen to 94 to 98%. Give IV furosemide 40 mg, with daily weights, fluid balance and daily U&E. Stop naproxen. Refer to the heart failure team. As he stabilises, replace amlodipine with ramipril and add dapagliflozin, spironolactone and then bisoprolol. Advise less salt, and arrange review within two weeks of going home.

hints:
  thinking:
    - needs: []
      leadsTo: finding.orthopnoea
      text: Breathlessness usually comes from the lungs, the heart or the blood. What happens when he lies down helps to choose.
    - needs: [finding.orthopnoea]
      leadsTo: finding.oedema
      text: Something shifts into his chest when he is flat. Ask where it collects during the day.
    - needs: [finding.orthopnoea, finding.oedema]
      leadsTo: finding.infarct
      text: He is waterlogged. Look in his past for the reason, and then for what has made it worse now.
  historyDone: Fluid gathers in his legs by day and his lungs by night. You have found both an old cause and a recent push.
  examinationDone: The signs show high pressure behind both sides of an enlarged pump.
  investigationsDone: The tracing shows the old scar and the film shows its result. The ejection fraction tells you which drugs will prolong his life.

teaching: Orthopnoea, nocturnal dyspnoea and oedema with a raised JVP suggest heart failure. NT-proBNP supports it and echocardiography defines it. Always seek both a cause, here an old infarct, and a precipitant, here an NSAID. Loop diuretics relieve congestion. With a reduced ejection fraction, survival improves with an ACE inhibitor or ARNI, a beta blocker, a mineralocorticoid antagonist and an SGLT2 inhibitor.
