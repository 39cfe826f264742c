format: 1
id: zara-lindqvist
title: Finding it hard to breathe
specialty: Emergency medicine
difficulty: 1
presentation: breathlessness
hintPool: 3

patient: {name: Zara Lindqvist, age: 26, sex: female, manner: anxious}
setting: Emergency department, 20:40
briefing: Rushed in by a friend with difficulty breathing, and taken straight to the resuscitation room. She is frightened and can manage only short sentences. Be quick.
vitals: {heartRate: 128, bloodPressure: 84/48, respiratoryRate: 28, oxygenSaturation: 92, temperature: 36.8}

symptoms:
  breathlessness:
    answer: I can't breathe. Please help me. | I can't get air in.
    onset: Twenty minutes ago. It all came within minutes. | Just twenty minutes.
    onset-speed: So fast. I was fine, then within minutes I wasn't. | Within minutes.
    trigger: I was eating a curry. A few mouthfuls. I think it had cashews in. | Dinner. There were cashews in the sauce.
    meal-related: Yes. It started as I ate. The sauce had cashews, I think. | Right after the cashews.
    character: Tight. Like everything's shrinking. | I can't get it in or out.
    severity: Nine. It's never been like this. | The worst ever.
    timing: It's not stopping. | All the time.
    progression: Worse. Every minute. | Getting worse.
    aggravating: Talking. Anything. | Everything.
    relieving: Nothing's helping. | Nothing.
    positional: Breathing's easier sitting. But then I feel worse in my head. | A bit easier propped up.
    pleuritic: No. No pain. | It doesn't hurt.
    treatments-tried: My blue inhaler. Six puffs. It did nothing. No injection. | Only my inhaler.
    previous-episodes: Never like this. My mouth tingled once, after some pesto. | Only tingling, once, with pesto.
  facial-swelling:
    answer: My lips are huge. My tongue feels too big. | My lips and tongue are huge.
    onset: Fifteen minutes. | Just after it began.
    progression: Still growing. | Getting bigger.
  swallowing:
    answer: It's hard to swallow. My throat's closing. | My throat's closing up.
    onset: Ten minutes. | In the car.
  sore-throat:
    answer: Not sore. It's closing. | My throat's closing.
    onset: Ten minutes. | On the way here.
  voice-change:
    answer: This isn't my voice. It's gone croaky. My throat's closing. | Croaky. It's all closing.
    onset: Ten minutes ago. | In the car.
  rash:
    answer: I'm covered in itchy welts. | Welts, everywhere.
    onset: Fifteen minutes. | Soon after it started.
    site: Neck, chest, arms. | All over my top half.
  itch:
    answer: I'm itching all over. There are welts. | Yes, with welts.
    onset: It began in my palms. Twenty minutes ago. | Right at the start.
  wheeze:
    answer: Yes. I can hear myself whistling. | I'm wheezing.
    onset: Fifteen minutes. | Since the start, nearly.
  dizziness:
    answer: I feel like I'm going to pass out. | I'm about to pass out.
    onset: Since I got out of the car. | Five minutes.
    positional: Much worse standing. | Worse upright.
  chest-pain:
    answer: My chest's tight. Not painful. | Just tight.
    onset: Since it began. | Twenty minutes.
  abdominal-pain:
    answer: My stomach's cramping. | Cramps.
    onset: Ten minutes. | Since the car.
  nausea-vomiting:
    answer: I was sick once. Outside. | Once, just now.
    onset: Five minutes ago. | As we arrived.
  palpitations:
    answer: My heart's racing. | It's pounding.
    onset: Since this started. | Twenty minutes.
  cough:
    answer: I keep coughing. It's dry. | A dry cough.
    onset: Since this started. | Twenty minutes.
  numbness:
    answer: My mouth was tingling. That came first. Not my fingers. | Only my mouth.
    onset: Right at the start. | Twenty minutes ago.
  runny-nose:
    answer: My nose is streaming. | It's running.
    onset: Since this began. | Twenty minutes.
  colour-change:
    answer: My friend said I went bright red. | Flushed.
    onset: At the start. | Twenty minutes ago.
  red-eye:
    answer: My eyes are streaming. And itchy. | Red and watery.
    onset: Since this began. | Twenty minutes.

answers:
  complaint: I can't breathe properly. Help me. | It's my breathing. Please.
  tell-more: We were out. It just started. Something terrible's happening. | I was fine. Now I'm not.
  ideas: I don't know. Something's badly wrong. | I've no idea.
  concerns: Am I going to die? | That I'll die.
  expectations: Do something. Now. Please. | Help me breathe.
  impact: I can't even stand. | I can't do anything.
  recent-food: A korma. I was eating it when this started. The waiter said it had cashews. | Curry, with cashews.
  allergies: No medicines. Never tested, and I've no pen. But my mouth tingled after pesto once. | Nothing proven. Just that pesto.
  fainting: I haven't blacked out. Nearly. | Not quite.
  exercise-tolerance: I couldn't walk in. I run, normally. | Nowhere, right now.
  orthopnoea: I can lie back a bit. Not normally a problem. | Usually fine flat.
  speech: I can get words out. Just no breath. | Only short of air.
  fever: No fever. I was well. | No temperature.
  bites: No stings. No bites. | Nothing stung me.
  new-products: No new products. No latex. | Nothing new.
  calf-pain: No. My legs are fine. | No leg pain.
  anxiety: I don't get panic attacks. This is real. | It's not panic.
  recent-illness: No colds. I was fine. | Not been ill.
  medical-history: Asthma. Mild. And eczema. | Asthma and eczema.
  lung-history: Asthma, since I was little. Never in hospital. | Mild asthma.
  atopy: Eczema. And hay fever. | Both.
  surgery: No operations. | None.
  admissions: Never been admitted. | Never.
  medication: Inhalers for asthma. Brown and blue. No tablets. No pen. | Just asthma inhalers.
  medication-changes: Nothing new. | No changes.
  adherence: I forget the brown one. A lot. | Not always.
  anti-inflammatories: No ibuprofen. Nothing like that. | None today.
  sputum: Nothing comes up. | No phlegm.
  antibiotics: No antibiotics. | None.
  family-history: Mum has hay fever. No one swells up. | Just hay fever.
  last-period: Last week. | A week ago.
  periods: They're regular. | Normal.
  pregnancy: Not pregnant. | No.
  contraception: The implant. | An implant.
  obstetric-history: Never been pregnant. | None.
  smoking: I don't smoke. | Never.
  alcohol: Half a beer tonight. Not much usually. | A few a week.
  recreational-drugs: No drugs. | None.
  diet: I eat anything. Don't like nuts much. | Normal food.
  occupation: I'm a vet's receptionist. | Receptionist.
  animals: Animals at work. They've never bothered me. | Only at work.
  living-situation: With a flatmate. She brought me. | A flat share.
  support: My friend's here. Ring my mum. | My friend, and Mum.
  travel: No travel. No flights. | Not been away.
  immunisation: Had my jabs. None lately. | Up to date.
  sexual-history: One boyfriend. | Just him.
  driving: I drive. She drove. | Yes.

findings:
  rapid:
    label: Developed within minutes
    weight: 2
    topics: [breathlessness.onset-speed, breathlessness.onset]
    tells: [within minutes]
    why: Sudden onset and rapid progression are the first criterion.
    question: Did it come on suddenly?
    nudge: Ask how fast this came on.
    direction: Few things take a well person to this state so quickly.
  trigger:
    label: Began while eating a dish with cashews
    weight: 3
    topics: [breathlessness.trigger, breathlessness.meal-related, recent-food]
    tells: [cashews]
    why: Tree nuts are among the commonest causes of fatal food reactions.
    question: What were you doing when it started?
    nudge: Ask what she was doing in the moments before.
    direction: When an illness is this sudden, the circumstances often give the cause.
  swelling:
    label: Swollen lips and tongue
    weight: 3
    topics: [facial-swelling]
    tells: [huge]
    why: Angio-oedema warns that the larynx may be next.
    question: Are your lips or tongue swollen?
    nudge: Ask about her face and mouth.
    direction: The airway begins at the lips.
  throat:
    label: Throat tightness
    weight: 2
    topics: [swallowing, voice-change, sore-throat]
    tells: [closing]
    why: Hoarseness and difficulty swallowing mean laryngeal oedema, which asthma does not cause.
    question: Are you having trouble swallowing?
    nudge: Ask about her throat and voice.
    direction: You need to know whether the narrowing is above the chest.
  hives:
    label: Widespread itchy weals
    weight: 2
    topics: [rash, itch]
    tells: [welts]
    why: Skin changes are present in most cases, though their absence does not exclude it.
    question: Do you have a rash?
    nudge: Ask about her skin.
    direction: A second system would show that this is not only her lungs.
  faint:
    label: About to faint
    weight: 2
    topics: [dizziness]
    tells: [pass out]
    why: Vasodilation and leak have emptied her circulation, so standing her up could cause an arrest.
    question: Do you feel dizzy?
    nudge: Ask whether she is light-headed.
    direction: It bears on her circulation, and on how you position her.
  asthmatic:
    label: Has asthma
    weight: 1
    topics: [medical-history, lung-history, medication]
    tells: [asthma]
    why: Asthma raises the risk of death, and tempts you to treat only the wheeze.
    question: Do you have any medical conditions?
    nudge: Get her past history in one question.
    direction: Her background affects how dangerous this is.
  earlier:
    label: An earlier mild reaction to pesto
    weight: 1
    topics: [allergies, breathlessness.previous-episodes]
    tells: [pesto]
    why: Pesto often contains cashew, so she was already sensitised.
    question: Do you have any allergies?
    nudge: Ask whether anything has ever disagreed with her.
    direction: You need to know before you give her any drug.

examination:
  respiratory:
    finding: Hoarse, with soft inspiratory stridor and use of accessory muscles. Widespread expiratory wheeze. Trachea central, with equal air entry.
    required: It shows that both upper and lower airways are narrowing.
    nudge: Start with airway and breathing. Listen at the mouth, then the chest.
  cardiovascular:
    finding: Pulse 128, regular and thready. Neck veins flat. Heart sounds normal.
    required: It confirms shock with an empty circulation.
    nudge: Move on to her circulation.
  skin:
    finding: Flushed, with raised, pale-centred weals over the neck, trunk and arms. Lips and eyelids swollen.
    required: The skin gives the cause of the shock at a glance.
    nudge: Expose her and look at the skin.
  general:
    finding: Terrified and flushed, with swollen lips and eyelids. She is scratching her neck.
  ent:
    finding: The lips, tongue and uvula are swollen. No foreign body or pus.
  hydration:
    finding: Warm, flushed hands. Capillary refill 3 seconds.
  abdominal:
    finding: Soft, with mild diffuse tenderness and active bowel sounds.
  gait:
    finding: Not tested. She must not stand.
  eyes:
    finding: Puffy lids and watery, pink conjunctivae. Pupils normal.
  mental-state:
    finding: Very frightened, with a sense of doom. Coherent.
  cranial-nerves:
    finding: Pupils equal and reactive. Eye movements and face symmetrical. The tongue and uvula are swollen, and her voice is hoarse.

values: {tryptase: 38, lactate: 3.1, pco2: 4.3, peak-flow: 42, fev1: 45, fvc: 75, haemoglobin: 152}

tests:
  tryptase:
    essential: Timed samples confirm mast cell activation afterwards. They must never delay treatment.
    nudge: Once treatment is under way, one timed blood test can confirm the mechanism later.
  specific-ige:
    reasonable: It identifies the trigger, and is best arranged by the allergy clinic.
    report: Strongly sensitised to cashew and pistachio. Peanut negative.
  chest-xray:
    reasonable: It is useful only if she fails to respond.
  nasendoscopy:
    inappropriate: Instrumenting a swelling airway before treatment may close it.
    report: Pale, watery swelling of the epiglottis and arytenoids.
  lying-standing-bp:
    inappropriate: Standing her up could cause a cardiac arrest.
    report: Not performed. She is hypotensive lying down.
  ctpa:
    inappropriate: The cause is visible, and she could die in the scanner.
  neck-xray:
    inappropriate: It delays treatment of a threatened airway.
    report: Swollen soft tissues above the larynx. No foreign body.
reasonableTests: [abg, peak-flow]

diagnosis:
  title: Anaphylaxis
  code: T78.2
  synonyms: [anaphylactic shock, anaphylactic reaction, food-induced anaphylaxis, nut anaphylaxis, severe allergic reaction]
  giveaways: [anaphylactic, adrenaline]
  for:
    finding.trigger: Minutes after eating nuts
    finding.throat: Airway swelling
    finding.hives: Urticaria
    exam.cardiovascular: Shock

rivals:
  - title: Asthma
    for: {finding.asthmatic: Wheeze in a known asthmatic}
    against: {finding.swelling: Angio-oedema, exam.cardiovascular: Early hypotension}
  - title: Inhaled foreign body
    for: {finding.trigger: Stridor that began while eating}
    against: {finding.hives: Widespread weals, exam.respiratory: Symmetrical wheeze}
  - title: Panic disorder
    for: {finding.rapid: Sudden terror and breathlessness}
    against: {exam.respiratory: Stridor, exam.skin: Weals and swelling}

management:
  actions:
    adrenaline:
      label: Give adrenaline 500 micrograms intramuscularly now
      weight: 3
      wordings: [adrenaline, epinephrine, IM adrenaline, 1 in 1000]
    repeat:
      label: Repeat it after five minutes if she is no better
      weight: 2
      wordings: [repeat adrenaline, second dose, repeat after 5 minutes, refractory]
    position:
      label: Keep her lying, with legs raised
      weight: 2
      wordings: [legs raised, lie flat, elevate legs, semi-recumbent, supine]
    support:
      label: Give oxygen and a fluid bolus
      weight: 2
      wordings: [oxygen, fluid bolus, IV fluids, crystalloid]
    airway:
      label: Call for expert airway help
      weight: 1
      wordings: [anaesthetist, call for help, ICU, 2222, secure airway]
    observe:
      label: Observe for a second phase
      weight: 1
      wordings: [observe, biphasic, admit, observation]
    pens:
      label: Supply two auto-injectors and teach their use
      weight: 3
      wordings: [auto-injector, EpiPen, Jext, adrenaline pen, AAI]
    clinic:
      label: Refer to an allergy clinic, avoiding nuts meanwhile
      weight: 2
      wordings: [allergy clinic, allergy referral, immunology, avoid nuts, allergen avoidance]
  harmful:
    sedate:
      label: Giving a sedative or beta blocker
      penalty: 3
      why: One depresses her breathing, and the other blocks the drug that will save her.
      wordings: [diazepam, lorazepam, propranolol, beta blocker]
    intravenous:
      label: Giving adrenaline as an intravenous bolus
      penalty: 3
      why: In a patient with a pulse it can cause a fatal arrhythmia. The first doses go into the thigh.
      wordings: [IV adrenaline bolus, IV adrenaline push]
  modelPlan: Call for help, including an anaesthetist. Give IM adrenaline 500 micrograms into the outer thigh now, and a second dose after five minutes if needed. Keep her semi-recumbent with legs raised. Give high-flow oxygen and a 1 litre fluid bolus. Add nebulised salbutamol. Take timed tryptase samples and observe for at least 12 hours. Before she leaves, supply two auto-injectors with training, advise her to avoid nuts and refer to the allergy clinic.

hints:
  thinking:
    - needs: []
      leadsTo: finding.trigger
      text: A young woman is suddenly both breathless and shocked. Find out what happened just before.
    - needs: [finding.trigger]
      leadsTo: finding.swelling
      text: Trouble during a meal is either something stuck or something absorbed. Only one of those changes the face.
    - needs: [finding.swelling]
      leadsTo: exam.respiratory
      text: What you can see swelling outside may be swelling inside. Check the airway, and do not wait for tests.
  historyDone: Skin, airway, lungs and circulation were all affected within minutes of one mouthful. One mechanism does that.
  examinationDone: She has an airway, a breathing and a circulation problem, with skin changes. One drug treats all of them.
  investigationsDone: The result shows which cells have fired. In real life it would come back long after you had treated her.

teaching: A sudden airway, breathing or circulation problem, usually with skin changes, is anaphylaxis. Give intramuscular adrenaline 500 micrograms at once, and repeat it after five minutes. Keep the patient lying down, and give oxygen and fluid. Antihistamines and steroids are not first-line treatment. Take tryptase afterwards, observe for a biphasic reaction, and send nobody home without two auto-injectors and an allergy referral.
