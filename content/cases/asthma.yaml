format: 1
id: kieran-dhillon
title: Short of breath again
specialty: Respiratory
difficulty: 1
presentation: breathlessness
hintPool: 3

patient: {name: Kieran Dhillon, age: 23, sex: male, manner: anxious}
setting: Urgent treatment centre, 08:15
briefing: Walked in as the doors opened, short of breath. He is speaking in full sentences, rather quickly, and keeps glancing at the oxygen probe on his finger.
vitals: {heartRate: 98, bloodPressure: 126/76, respiratoryRate: 22, oxygenSaturation: 96, temperature: 36.8}

topics:
  between-spells:
    name: Breathing between spells
    examples: [Are you well in between?, How is your breathing between episodes?, Do you get back to normal between attacks?]

symptoms:
  breathlessness:
    answer: Yes, I can't get my breath properly. It's really scaring me. | I feel like I can't get enough air.
    onset: This time it started yesterday evening. | Since last night.
    onset-speed: It built up over a few hours. It wasn't all in one go. | Over several hours.
    trigger: I stayed at my girlfriend's, and she's just got a cat. It slept on the pillow. | I was at a flat with a cat.
    character: It's like breathing through a straw. Getting the air out is the hard part. | Like breathing through a straw.
    severity: Six out of ten, maybe. I can talk and walk, but it's the worst it's been. | The worst yet, about a six.
    timing: It's always worst in the small hours and first thing, and then eases by lunchtime. | Worst in the small hours.
    progression: It got worse overnight, and it's about the same now. | No better since the night.
    aggravating: Cold air, running, dusty rooms, and any cat. | Cold air, exercise or a cat.
    relieving: Getting away from whatever set it off, and sitting quietly. | Time, usually.
    exertional: Running brings it on, especially in the cold. It peaks just after I stop. | Exercise sets it off.
    positional: I'd rather sit up, but it's there either way. | Position doesn't change it much.
    pleuritic: No, it doesn't hurt to breathe in. | There's no sharp pain.
    treatments-tried: I borrowed my flatmate's blue inhaler last month, and it cleared in five minutes. I've had nothing today. | A borrowed blue inhaler worked, once.
    previous-episodes: It's been coming and going for a year, a couple of times a week lately. In between I'm completely normal. | Lots of times, and I'm completely normal in between.
  wheeze:
    answer: Yes, there's a whistling when I breathe out. My girlfriend could hear it across the room. | My chest whistles.
    onset: Since last night, and whenever I get these spells. | Every time this happens.
    timing: It comes and goes with the breathlessness. | Only during a spell.
  cough:
    answer: I've a dry, tickly cough, mostly in the small hours. | A dry cough, in the small hours.
    onset: On and off for about a year. | A year or so.
    character: Dry and tickly. | It's dry.
    timing: Two or three nights a week. | A few nights a week.
  chest-pain:
    answer: It's not pain, but my chest feels tight, like there's a belt round it. Is that my heart? | Tight rather than painful.
    onset: Since last night. | It came with the breathing.
    site: All the way round, on both sides. | All over.
    pleuritic: No, it isn't sharp when I breathe. | Breathing in doesn't hurt.
  runny-nose:
    answer: I was sneezing all evening, and my nose is streaming. | Sneezy and runny.
    onset: Since yesterday evening. | Last night.
  red-eye:
    answer: My eyes were red and watery last night. | A bit watery.
    onset: Yesterday evening. | Last night.
  fatigue:
    answer: I'm tired from being up half the night. | Just short of sleep.
    onset: Today, mainly. | Since last night.

answers:
  complaint: I'm short of breath again, and it's worse this time. I didn't know where else to go. | I can't breathe properly.
  tell-more: I sat watching the clock until you opened. I nearly rang 999, but I didn't want to overreact. | I've been frightened all night.
  ideas: My mum says it's panic. I'm worried it's a clot, or my heart. | Panic, or something in my heart.
  concerns: That one night I just won't be able to breathe at all. | That I'll stop breathing.
  expectations: I want something to make it stop, and to know why it keeps happening. | Treatment, and an answer.
  impact: I've dropped out of football, and I'm yawning at work. | I've stopped playing sport.
  sleep: I wake in the small hours, coughing, two or three nights a week. | I'm often awake in the small hours.
  sputum: I don't really bring anything up. | No phlegm.
  haemoptysis: No, there's never been any blood. | No blood.
  orthopnoea: I can lie flat, on one pillow. | One pillow.
  exercise-tolerance: On a good day I can walk for miles. Today the stairs were hard. | Unlimited, on good days.
  fever: No, I've not had a temperature. | No temperature.
  facial-swelling: No, my lips and tongue aren't swollen, and I've no hives. | Nothing's swollen.
  swallowing: I can swallow fine, and my throat doesn't feel tight. | My throat's clear.
  rash: No, I've no rash or hives, and nothing's swollen. | No rash.
  calf-pain: No, my calves aren't sore or swollen. | My legs are fine.
  palpitations: My heart's a bit fast because I'm scared, but it doesn't skip. | Only from nerves.
  numbness: No, I get no tingling in my fingers or lips. | No tingling.
  anxiety: I get frightened once I can't breathe, but the breathing always comes first. | The fear comes afterwards.
  heartburn: No, I don't get heartburn. | None.
  recent-illness: I've not had a cold lately. | No bugs.
  atopy: I had bad eczema as a kid, and I get hay fever every summer. | Eczema and hay fever.
  medical-history: Only hay fever, and eczema when I was little. | Hay fever, and childhood eczema.
  lung-history: I've never been told I have anything wrong with my lungs. Mum says I was a chesty toddler. | Nothing diagnosed.
  admissions: I've never been in hospital. | Never.
  previous-care: I've not seen anyone. It's always gone by the time I get an appointment. | No tests so far.
  surgery: I've had no operations. | None.
  medication: I'm not prescribed anything. I borrowed my flatmate's blue inhaler once, and it cleared in five minutes. | Nothing regular, only that borrowed blue inhaler.
  supplements: I buy antihistamines in the summer. | Only antihistamines.
  anti-inflammatories: I've not had ibuprofen or anything like it lately, and it's never upset me. | None recently.
  allergies: I've no allergies to medicines or food. I do get hay fever, and I had eczema as a kid. | Only hay fever.
  family-history: My sister uses inhalers, and Dad can't go near cut grass. | My sister has inhalers.
  smoking: I've never smoked or vaped. | I've never smoked.
  alcohol: I have a few beers at the weekend. | About six units a week.
  recreational-drugs: No, I don't use anything, not even weed. | No drugs.
  animals: My girlfriend's just got a cat, and I'm always worse at hers. I've no pets myself. | Only her cat.
  exposures: There's no dust or fumes at work, and I'm no better on holiday. There's no mould at home. | Nothing at work.
  recent-food: I had pasta last night. Nothing new, and no nuts or shellfish. | Nothing unusual.
  diet: I eat most things. | A normal diet.
  exercise: I played football until this got in the way. | Football, until lately.
  occupation: I work in a call centre for a bank. | I'm on the phones.
  living-situation: I share a flat with a friend. | With a flatmate.
  support: My girlfriend's outside, and my parents are local. | I've plenty of people.
  travel: I've not been abroad or on any long journeys. | No travel.
  immunisation: I had all my childhood jabs. | Up to date.
  sexual-history: I've just the one girlfriend. | Only her.
  driving: I drive, but I walked here. | Yes, I drive.
  between-spells: In between spells I'm completely normal. They've been coming and going for a year. | Completely normal, until the next one.

findings:
  episodic:
    label: Episodes, with normal breathing between
    weight: 3
    topics: [breathlessness.previous-episodes, between-spells]
    tells: [completely normal]
    why: Variability is the defining feature of asthma.
    question: Has this happened before?
    nudge: Ask about earlier spells, and how he is between them.
    direction: Fixed and variable diseases of the airways have different histories.
  wheeze:
    label: Expiratory wheeze
    weight: 2
    topics: [wheeze]
    tells: [whistling, whistles]
    why: It shows narrowing of the lower airways, which panic does not cause.
    question: Have you been wheezy?
    nudge: Ask whether his breathing makes any noise.
    direction: A sound can place the problem in the throat or in the chest.
  nocturnal:
    label: Worst in the small hours
    weight: 2
    topics: [breathlessness.timing, cough, sleep]
    tells: [small hours]
    why: Airway calibre is lowest before dawn, and night waking marks poor control.
    question: Is it worse at any time of day?
    nudge: Look for a pattern around the clock.
    direction: Some conditions have a daily rhythm.
  triggers:
    label: Set off by a cat
    weight: 2
    topics: [breathlessness.trigger, breathlessness.aggravating, animals]
    tells: [cat]
    why: Allergens, like cold air and exercise, provoke twitchy airways.
    question: Does anything bring the breathlessness on?
    nudge: Ask what was different about last night.
    direction: A trigger helps with both diagnosis and prevention.
  atopic:
    label: Eczema and hay fever
    weight: 2
    topics: [atopy, medical-history, allergies]
    tells: [hay fever]
    why: Atopy makes allergic asthma much more likely.
    question: Do you have any other medical conditions?
    nudge: Ask about minor conditions, back to childhood.
    direction: Some complaints of the skin, nose and chest travel together.
  reversible:
    label: Relieved by a borrowed reliever
    weight: 1
    topics: [breathlessness.treatments-tried, medication]
    tells: [blue inhaler]
    why: Relief within minutes suggests reversible obstruction.
    question: Have you tried anything for it?
    nudge: Find out whether he has ever tried a remedy.
    direction: A response to treatment is evidence too.
  no-swelling:
    label: No swelling or hives
    weight: 1
    topics: [facial-swelling, rash]
    tells: [tongue aren't swollen, hives]
    why: Wheeze after an allergen with either of these would suggest anaphylaxis.
    question: Have your lips or tongue been swollen?
    nudge: Check for signs of a reaction in his face or skin.
    direction: One look-alike needs a quite different injection at once.
  never-smoked:
    label: Has never smoked
    weight: 1
    topics: [smoking]
    tells: [never smoked]
    why: Smoking would worsen control and blunt inhaled steroids.
    question: Do you smoke?
    nudge: Ask what he inhales by choice.
    direction: It belongs in every breathing history.

examination:
  respiratory:
    finding: Speaks in full sentences without using accessory muscles. Trachea central, with equal expansion and resonance. Prolonged expiration with polyphonic wheeze throughout. No stridor or crackles.
    required: It confirms diffuse airway narrowing, grades it and excludes a pneumothorax.
    nudge: Watch him breathe, then percuss and listen on both sides.
  general:
    finding: Alert, anxious and pink. Not exhausted. No swelling of the lips or face.
    required: Exhaustion, cyanosis or drowsiness would make the attack life-threatening.
    nudge: Judge his colour and alertness from the end of the bed.
  ent:
    finding: Pale, swollen nasal lining with clear discharge. No polyps. Tongue and throat normal.
  skin:
    finding: Dry, slightly thickened skin in both elbow creases. No weals.
  eyes:
    finding: Mildly pink, watery conjunctivae. Acuity, pupils and discs normal.

values: {peak-flow: 62, fev1: 66, fvc: 92, feno: 78, eosinophils: 0.7, pco2: 4.4}

tests:
  peak-flow:
    essential: It grades the attack, and its response to treatment supports the diagnosis.
    alternatives: [spirometry]
    nudge: Measure how fast he can blow.
    report: Best of three, 380 L/min. Fifteen minutes after a bronchodilator it is 540 L/min.
  spirometry:
    reasonable: With reversibility, it gives objective confirmation.
    report: FEV1 rises by 650 mL, or 21%, after a bronchodilator.
  specific-ige:
    reasonable: It identifies the allergens to avoid.
    report: Total IgE raised. Sensitised to cat, grass pollen and house dust mite.
  chest-xray:
    reasonable: It is not routine, but excludes a pneumothorax if there is doubt.
  abg:
    inappropriate: It is painful, and not needed with saturations above 92% and no life-threatening feature.
  ctpa:
    inappropriate: He has diffuse wheeze and no risk factor or sign of thrombosis.
reasonableTests: [feno, respiratory-virus-swab]

diagnosis:
  title: Asthma
  code: J45
  synonyms: [acute asthma, asthma attack, asthma exacerbation, allergic asthma, atopic asthma, bronchial asthma, moderate acute asthma]
  giveaways: [asthmatic]
  for:
    finding.episodic: Variable symptoms
    finding.nocturnal: Night waking
    finding.atopic: Atopy
    test.peak-flow: Low peak flow that reverses

rivals:
  - title: Anaphylaxis
    for: {finding.triggers: Wheeze after an allergen}
    against: {finding.no-swelling: No angio-oedema or hives, answer.breathlessness.onset-speed: Built over hours}
  - title: Panic disorder
    for: {finding.episodic: Frightening episodes}
    against: {exam.respiratory: Widespread wheeze, test.peak-flow: Objective obstruction}
  - title: Spontaneous pneumothorax
    for: {briefing: A breathless young man}
    against: {exam.respiratory: Symmetrical signs, answer.breathlessness.pleuritic: No pleuritic pain}

management:
  actions:
    reliever:
      label: Give a bronchodilator now
      weight: 3
      wordings: [salbutamol, bronchodilator, SABA, Ventolin, beta agonist, albuterol]
    prednisolone:
      label: Give five days of prednisolone
      weight: 2
      wordings: [prednisolone, oral steroids, steroid course, pred]
    preventer:
      label: Start an inhaler that contains a steroid
      weight: 3
      wordings: [inhaled corticosteroid, ICS, budesonide, MART, preventer, beclometasone, Symbicort, steroid inhaler]
    teach:
      label: Teach technique and give a written plan
      weight: 2
      wordings: [inhaler technique, action plan, PAAP, self-management plan]
    recheck:
      label: Recheck the peak flow before he leaves
      weight: 1
      wordings: [repeat peak flow, recheck PEFR, reassess, peak flow diary]
    triggers:
      label: Advise on triggers
      weight: 1
      wordings: [avoid cats, avoid triggers, allergen avoidance, trigger avoidance]
    follow-up:
      label: Arrange review within two working days
      weight: 1
      wordings: [GP review, asthma nurse, GP follow-up, review in 48 hours]
  harmful:
    calm-down:
      label: Treating it as anxiety
      penalty: 3
      why: Beta blockers and sedatives can make an attack fatal.
      wordings: [propranolol, beta blocker, diazepam, lorazepam]
  modelPlan: This is a moderate attack. Give salbutamol by spacer, up to ten puffs, and prednisolone 40 mg daily for five days. Repeat peak flow after an hour, and send him to hospital unless it is above 75%. Start budesonide with formoterol as MART, check inhaler technique and write an action plan. Avoid cats. Arrange GP review within two working days, and tell him when to call 999.

hints:
  thinking:
    - needs: []
      leadsTo: finding.episodic
      text: He said "again". The pattern over months may tell you more than today does.
    - needs: [finding.episodic]
      leadsTo: finding.triggers
      text: Something that comes and goes fully is being switched on. Look for the switch.
    - needs: [finding.wheeze]
      leadsTo: test.peak-flow
      text: Noisy expiration suggests narrow tubes. A number will tell you how narrow, and whether they open again.
  historyDone: His symptoms vary, follow the clock and answer to allergens, in someone with an allergic past.
  examinationDone: Many small airways are narrow on both sides, and he has no sign of tiring.
  investigationsDone: Use the first reading to grade today's attack, and the change after treatment to name the disease.

teaching: Episodic wheeze, cough and tightness that are worse at night and follow triggers, in an atopic person, suggest asthma. Confirm it objectively with eosinophils, FeNO or reversibility. Grade every attack, since a peak flow of 50 to 75% is moderate, 33 to 50% severe and below 33% life-threatening. Nobody should leave with a short-acting reliever alone. Give an inhaled steroid, a written plan and early review.
