format: 1
id: rupert-singh
title: A painful foot
specialty: Primary care
difficulty: 1
presentation: painful-joint
hintPool: 3

patient: {name: Rupert Singh, age: 54, sex: male, manner: chatty}
setting: GP surgery, 08:50
briefing: The first urgent slot of the day, for a painful foot. He hops in on a golf umbrella, in good humour despite it.
vitals: {heartRate: 80, bloodPressure: 142/86, respiratoryRate: 14, oxygenSaturation: 98, temperature: 37.1}

symptoms:
  joint-pain:
    answer: It's my right foot, and only that. You wouldn't believe one foot could hurt so much. | Just the right foot, but what a pain.
    onset: The night before last. | About thirty hours ago.
    onset-speed: I went to bed fine, and it woke me at three. By breakfast it was at full volume. | It woke me at three and peaked by breakfast.
    trigger: I'd not injured it. We'd had a big weekend at my niece's wedding, but I didn't even dance. | Nothing, unless you count a wedding.
    site: The big toe, right at the base where it joins the foot. | The base of the big toe.
    radiation: It stays put, thank heavens. | It doesn't spread.
    character: Throbbing and burning, like it's in a hot vice. | A hot throb.
    severity: Nine out of ten, and I've had root canal. | A good nine.
    timing: It's constant. Worse at night, if anything. | All the time.
    progression: About the same as yesterday. | No better, no worse.
    aggravating: Anything touching it. I can't even have the bedsheet on it. | Even the bedsheet.
    relieving: A bag of frozen peas, held very gingerly. | Ice helps a little.
    treatments-tried: Paracetamol. I might as well have had a mint. | Only paracetamol.
    previous-episodes: Once, last spring, in the other foot. It cleared in a week and I blamed new shoes. | Once last spring, for a week.
  local-swelling:
    answer: The big toe's swollen, red and shiny, like a tomato. | My big toe's red and swollen.
    onset: By the first morning. | Within hours.
    progression: The redness hasn't spread. | It's stayed in one place.
  movement:
    answer: I can hobble on my heel, but I can't get a shoe on. | I can just about walk on the heel.
    onset: Since yesterday morning. | A day.

answers:
  complaint: It's my foot, doctor. I'm in agony, and getting no sympathy at home. | My right foot's absolutely killing me.
  tell-more: I'm not one to exaggerate. Well, I am, but not this time. | I've never known a foot could do this.
  calf-pain: The calf's perfectly happy. It's all in the foot. | No calf pain.
  ideas: I wondered if I'd broken something without noticing. | A broken bone, perhaps.
  concerns: I've a golf trip in a fortnight. And I'd hate it to be arthritis. | That it'll keep me off my feet.
  expectations: Something strong, and an X-ray if you think so. | Quick relief, please.
  impact: I can't drive or show anyone round a house. | I can't work.
  fever: No fever or shivers. From the ankle up I'm in the pink. | No fever at all.
  injury: No, I've not stubbed it or dropped anything on it. | I haven't stubbed it.
  rash: No cuts, rashes or psoriasis. | My skin's fine.
  stiffness: That foot won't bend, but nothing else is stiff. | No stiffness elsewhere.
  leg-swelling: Only the foot. The ankle and calf are normal. | Not the leg.
  exercise-tolerance: About ten hops, today. Eighteen holes, normally. | Hardly any distance today.
  sleep: I've barely slept for two nights. | Dreadfully, with this.
  lumps: No lumps on my ears or elbows or anywhere. | None.
  red-eye: My eyes are fine. | No redness.
  diarrhoea: No tummy upsets. | None.
  genital-symptoms: Nothing amiss down there. | No discharge.
  heartburn: I never get indigestion, and I've never had an ulcer. | No stomach trouble.
  weight-change: I've put on a stone in five years. | Creeping up.
  medical-history: Just blood pressure. No kidney trouble or stones. | Only blood pressure.
  blood-pressure: My blood pressure's been high for a year or so, and it's treated. | It's up, but treated.
  lung-history: No asthma. | My chest's fine.
  surgery: Only my tonsils, aged seven. | Just tonsils.
  sore-throat: No sore throat. | Throat's fine.
  medication: Ramipril, and a water tablet called indapamide. | Ramipril and indapamide.
  medication-changes: The nurse added indapamide six weeks ago. | Indapamide's new.
  anti-inflammatories: I've not tried ibuprofen this time. It's never upset me. | None so far.
  supplements: Only paracetamol. | Nothing else.
  allergies: No allergies. | None.
  family-history: My father used to have his foot up on a stool every Christmas. We never asked why. | Dad had a bad foot now and then.
  smoking: I don't smoke. One cigar a year. | Not really.
  alcohol: Beer's my weakness. Fifteen pints a week, and a good few more last weekend. | About fifteen pints a week.
  weakness: No weakness. | My strength's fine.
  recreational-drugs: No drugs. | Never.
  diet: I love lamb, prawns and liver. Salad's what food eats. | Plenty of lamb and prawns.
  recent-food: Three days of wedding food. Lamb, prawns, the lot. | A great deal of lamb and prawns.
  exercise: Golf, with a buggy. | Just golf.
  occupation: I'm an estate agent. Somebody has to be. | I sell houses.
  living-situation: I live with my wife and her mother. | With the family.
  support: My wife drove me, with commentary. | I've help at home.
  travel: Only to Leicester. | Not abroad.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive for work, but not on this foot. | Yes, normally.
  sexual-history: Only my wife, for twenty-eight years. | Just my wife.

findings:
  toe:
    label: The base of the big toe
    weight: 3
    topics: [joint-pain.site, local-swelling]
    tells: [big toe]
    why: The first metatarsophalangeal joint is the classic site.
    question: Where exactly is the pain?
    nudge: A foot has many parts. Ask which one.
    direction: Some conditions have a favourite joint.
  overnight:
    label: Came on overnight and peaked in hours
    weight: 2
    topics: [joint-pain.onset-speed]
    tells: [woke me at three]
    why: Crystal inflammation reaches its peak within a day, often starting at night.
    question: Did the pain come on suddenly or gradually?
    nudge: Ask how fast it came on.
    direction: The time to peak separates the causes of a hot joint.
  recurrent:
    label: A similar attack that cleared by itself
    weight: 2
    topics: [joint-pain.previous-episodes]
    tells: [last spring]
    why: Attacks that resolve completely are typical, and infection does not do that.
    question: Have you had this before?
    nudge: Find out whether this is his first time.
    direction: A first attack and a recurrent one have different likely causes.
  diuretic:
    label: Takes a thiazide-like diuretic
    weight: 3
    topics: [medication, medication-changes]
    tells: [indapamide]
    why: It reduces the excretion of urate.
    question: What medicines do you take?
    nudge: Check his prescriptions.
    direction: A treatment for one condition can provoke another.
  beer:
    label: Drinks over 30 units a week, as beer
    weight: 2
    topics: [alcohol]
    tells: [fifteen pints]
    why: Beer both supplies purines and reduces urate excretion.
    question: How much alcohol do you drink?
    nudge: Ask what he drinks, and how much.
    direction: Habits can set off an attack.
  diet:
    label: A diet rich in meat and shellfish
    weight: 1
    topics: [diet, recent-food]
    tells: [prawns]
    why: A purine-rich feast is a common trigger.
    question: What is your diet like?
    nudge: Ask what he likes to eat.
    direction: What goes in may bear on what has happened.
  well:
    label: No fever
    weight: 2
    topics: [fever]
    tells: [no fever]
    why: Infection must be considered in any hot joint.
    question: Have you had a fever?
    nudge: Ask whether he has been hot or unwell in himself.
    direction: There is one cause that you cannot afford to miss.
  no-injury:
    label: No injury
    weight: 1
    topics: [injury]
    tells: [stubbed]
    why: Without injury he needs no X-ray.
    question: Have you injured your foot?
    nudge: Ask about knocks.
    direction: A painful foot may simply have been hurt.

examination:
  joints:
    finding: The right first metatarsophalangeal joint is swollen, hot, red and exquisitely tender. All other joints are normal.
    required: It confirms inflammation of a single, typical joint.
    nudge: Examine the foot, gently, and then his other joints.
  skin:
    finding: Shiny redness confined to one joint, with no break, ulcer or tracking. No nodules on the ears or elbows. No psoriasis.
    required: It looks for a way in for infection, and for tophi.
    nudge: Look at the skin of the foot, and at his ears and elbows.
  general: {finding: Well and not flushed. BMI 31.}
  gait: {finding: He limps on the right heel. No ataxia.}
  ent: {finding: Tonsils absent. Ears and throat otherwise normal.}

values: {urate: 540, crp: 34, white-cells: 10.8, ggt: 84, triglycerides: 2.9, total-cholesterol: 5.6}

tests:
  urate:
    essential: A level of 360 or more confirms the diagnosis, and is the baseline for prevention.
    nudge: One blood level would support your suspicion and guide prevention.
  urea-electrolytes:
    essential: Kidney function decides which drugs are safe.
    nudge: Check his kidneys before choosing a drug.
  joint-aspiration:
    reasonable: It is definitive, but is needed only if there is doubt or a suspicion of infection.
    report: A drop of cloudy fluid with needle-shaped, negatively birefringent crystals. No organisms.
  foot-xray:
    reasonable: It is usually normal early on.
    report: Soft tissue swelling around the first metatarsophalangeal joint. No fracture or erosion.
  ultrasound-joint:
    reasonable: It can help when the diagnosis is uncertain.
    report: A small effusion, with a bright line over the cartilage.
  alcohol-audit:
    reasonable: It opens a conversation about his drinking.
    report: AUDIT score 11.
  mri-joint:
    inappropriate: It is costly and adds nothing to a typical attack.
    report: An effusion and synovitis of the first metatarsophalangeal joint. Normal marrow.
  hla-b27:
    inappropriate: Nothing suggests a spondyloarthritis.
reasonableTests: [lipids, ggt, urine-acr, blood-cultures, rheumatoid-factor, anti-ccp]

diagnosis:
  title: Gout
  code: M10
  synonyms: [acute gout, gout flare, gouty arthritis, podagra, urate crystal arthritis, diuretic-induced gout]
  giveaways: [urate, uric acid, crystal, tophi]
  for:
    finding.toe: The first metatarsophalangeal joint
    finding.overnight: Overnight onset
    finding.diuretic: A new diuretic
    test.urate: Urate 540

rivals:
  - title: Septic arthritis
    for: {exam.joints: One hot joint}
    against: {finding.well: No fever, finding.recurrent: An earlier attack cleared alone}
  - title: Cellulitis
    for: {answer.local-swelling: A red and swollen foot}
    against: {exam.skin: Confined to the joint with intact skin}
  - title: Reactive arthritis
    for: {exam.joints: Acute lower limb arthritis}
    against: {answer.diarrhoea: No gut infection, answer.genital-symptoms: No urethritis}

management:
  actions:
    flare:
      label: Treat the attack with colchicine, an NSAID or a steroid
      weight: 3
      wordings: [colchicine, naproxen, NSAID, prednisolone, ibuprofen]
    local:
      label: Rest, raise and cool the joint
      weight: 1
      wordings: [ice, elevate, cold pack, rest the joint]
    diuretic:
      label: Replace the indapamide
      weight: 3
      wordings: [stop indapamide, switch indapamide, stop diuretic, stop thiazide, review diuretic, change antihypertensive, switch to losartan]
    prevent:
      label: Offer urate-lowering treatment once it settles
      weight: 3
      wordings: [allopurinol, febuxostat, urate lowering, ULT]
    lifestyle:
      label: Advise on alcohol, weight and diet
      weight: 2
      wordings: [reduce alcohol, weight loss, dietary advice, lifestyle advice, cut down beer]
    review:
      label: Recheck the level, and return if feverish
      weight: 1
      wordings: [repeat urate, recheck urate, safety net, return if fever]
  harmful:
    aspirin:
      label: Using aspirin for the pain
      penalty: 1
      why: It alters urate excretion and can prolong the attack.
      wordings: [aspirin, salicylate]
  modelPlan: Colchicine 500 micrograms three times a day for a few days, with ice and elevation. Stop indapamide and use amlodipine instead. Once it settles, offer allopurinol with colchicine cover, and repeat urate monthly until it is below 360. Reduce alcohol and aim for gradual weight loss. Return the same day with fever or spreading redness.

hints:
  thinking:
    - needs: []
      leadsTo: finding.toe
      text: Work out whether this is bone, skin or a joint, and precisely which.
    - needs: [finding.toe]
      leadsTo: finding.well
      text: One hot joint is infected until you have good reason to think otherwise. Ask how he is in himself.
    - needs: [finding.toe]
      leadsTo: finding.diuretic
      text: That joint is a strong hint. Now ask why it has happened this month, starting with his tablets.
  historyDone: The same kind of attack came and went before, and this one follows a new tablet and a feast.
  examinationDone: One fiercely inflamed joint, under intact skin, in a man who is otherwise well.
  investigationsDone: The level is well above the point at which it stays dissolved, and his kidneys leave you a free choice of treatment.

teaching: Overnight pain, redness and swelling of the first metatarsophalangeal joint is gout, provided that infection is unlikely. Urate can be normal during an attack, so repeat a low result after two weeks. Treat with colchicine, an NSAID or prednisolone. Review diuretics, and offer allopurinol for repeated attacks, titrated to a urate below 360.
