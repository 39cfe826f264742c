format: 1
id: glenda-moyo
title: A very sore knee
specialty: Orthopaedics
difficulty: 2
presentation: painful-joint
hintPool: 4

patient: {name: Glenda Moyo, age: 67, sex: female, manner: in-pain}
setting: Emergency department, 12:20
briefing: Brought in by her son with a painful right knee. She is on a trolley with a pillow under it, and flinches when anyone comes near.
vitals: {heartRate: 104, bloodPressure: 128/74, respiratoryRate: 20, oxygenSaturation: 97, temperature: 38.2}

topics:
  other-joints:
    name: Other joints
    examples: [Are any other joints affected?, Is it just the knee?, Do any of your other joints hurt?]
  joint-injection:
    name: Injections into the joint
    examples: [Have you had any injections into the knee?, Has anyone put a needle in that joint?, Have you had a steroid injection recently?]

symptoms:
  joint-pain:
    answer: My right knee. Oh, it's terrible. | It's the right knee.
    onset: Three days ago. | Since Sunday.
    onset-speed: It built up over a day or two. | Over a couple of days.
    trigger: I had an injection in it eight days ago. It was lovely at first, then this. | It began five days after an injection.
    site: The whole right knee, deep inside. No other joint is bad. | Only this one. No other joint.
    radiation: A little up the thigh. | Just above the knee.
    character: Throbbing. As if it'll split. | A deep throb.
    severity: Nine out of ten. | Nine.
    timing: All the time. Even lying still. | Day and night.
    progression: Worse every day. | Much worse.
    aggravating: The slightest movement. Please don't bend it. | Any movement.
    relieving: Nothing. Only keeping it a little bent, on the pillow. | Not moving it.
    treatments-tried: Co-codamol. It does nothing. | Only co-codamol.
    previous-episodes: Never like this. My usual flares are in both hands, and I can still get about. | It's nothing like my usual flares.
  local-swelling:
    answer: The knee's like a melon. Hot, too. | It's hot and very swollen.
    onset: Two days. | Since Monday.
    progression: Bigger every day. | Still swelling.
  movement:
    answer: I can't bend it, and I can't stand on it at all. My son carried me. | I can't stand on it.
    onset: Since last night. | Yesterday evening.
  fever:
    answer: I've been hot and cold, with chills in the night. | Yes, with chills.
    onset: Two nights now. | Since Monday night.
  stiffness:
    answer: The knee won't move. My hands are no stiffer than usual. | Only the knee is worse.
    onset: Two days. | Since it swelled.
  leg-swelling:
    answer: Just the knee. Not the calf or ankle. | Only at the knee.
    onset: Two days. | Monday.
  fatigue:
    answer: I feel ill all through. No strength. | I'm drained.
    onset: Two days. | Since Monday.
  sweating:
    answer: I've been sweating, mostly at night. | Yes, sweaty.
    onset: Two nights. | Since Monday.

answers:
  complaint: My knee. It's so sore. Careful, please. | This knee. I can't bear it.
  tell-more: I've had pain before, but this is something else. | I kept hoping it would ease.
  ideas: A bad flare, I suppose. | Just my joints playing up.
  concerns: That I'll end up in a wheelchair. | Not walking again.
  expectations: Something to calm it down. Steroids, maybe. | Relief, please.
  impact: I couldn't get to the toilet this morning. | I'm stuck in bed.
  exercise-tolerance: I can't stand on it now. Last week I walked to church. | I can't stand on it.
  night-sweats: Just these two nights. | Only since this began.
  appetite: I've no appetite. | I'm not eating.
  sleep: No sleep for two nights. | Hardly any.
  injury: I haven't fallen or twisted it. | No fall.
  rash: No rash, cuts or sores. | My skin's fine.
  calf-pain: My calf doesn't hurt. | Not the calf.
  cough: No cough. | Chest's fine.
  dysuria: No burning when I go. | None.
  diarrhoea: No diarrhoea. | None lately.
  red-eye: My eyes aren't red. | They're fine.
  back-pain: No back pain. | My back's all right.
  confusion: I'm not confused. | My head's clear.
  medical-history: Rheumatoid arthritis, fifteen years. It's been quiet. Never gout. | Rheumatoid, well controlled.
  diabetes: No diabetes. | Not diabetic.
  surgery: No operations, and it's my own knee. Only an injection into it, eight days ago. | Just the injection. No replacements.
  previous-care: The clinic gave me an injection in this knee eight days ago, for wear and tear. Nobody since. | Only the injection last week.
  medication: Methotrexate on Fridays, and folic acid. | Weekly methotrexate, with folic acid.
  steroids: I take methotrexate. No steroid tablets, but I had a steroid injection in the knee eight days ago. | Methotrexate, and that injection.
  medication-changes: My tablets are the same. I had an injection in the knee eight days ago. | Only the injection.
  blood-thinners: No blood thinners. | None.
  antibiotics: No antibiotics. | None lately.
  supplements: Co-codamol from the chemist. | Only co-codamol.
  allergies: No allergies. | None.
  family-history: My mother had bad hands too. | Only Mother's hands.
  smoking: I've never smoked. | No.
  alcohol: I don't drink. | None.
  recreational-drugs: No drugs. Never. | Never.
  occupation: Retired. I was a midwife. | I used to deliver babies.
  living-situation: I live alone. Upstairs flat. | On my own.
  support: I manage, normally. My son's close by. | My son helps.
  recent-food: Tea at seven. Nothing to eat since yesterday. | Only tea today.
  diet: Plain home cooking. | Ordinary food.
  travel: Not for two years. | No travel.
  immunisation: I've had flu and pneumonia jabs. | Up to date.
  driving: I don't drive. | No.
  sexual-history: No one since I was widowed. Nine years. | No partner.
  obstetric-history: Two sons. Normal births. | Two children.
  other-joints: Only this knee. No other joint is bad. | No other joint. Just this one.
  joint-injection: I had a steroid injection in this knee eight days ago. For wear and tear. | One injection, eight days ago.

findings:
  injection:
    label: A joint injection eight days ago
    weight: 3
    topics: [joint-pain.trigger, surgery, previous-care, steroids, medication-changes, joint-injection]
    tells: [injection]
    why: A needle can carry skin bacteria into the joint. A steroid flare would have come within two days.
    question: Have you had any recent operations or procedures?
    nudge: Ask whether anything has been done to that knee lately.
    direction: A joint is a sealed space, so consider how anything could get in.
  weight-bearing:
    label: Cannot bear weight
    weight: 3
    topics: [movement, exercise-tolerance]
    tells: [can't stand]
    why: Near-total loss of movement means that the trouble is inside the joint.
    question: Can you put weight on it?
    nudge: Find out what she can still do with the leg.
    direction: Function separates trouble in a joint from trouble around it.
  fever:
    label: Fever and chills
    weight: 2
    topics: [fever]
    tells: [chills]
    why: Fever supports infection, though nearly half of patients have none.
    question: Have you had a fever?
    nudge: Ask about her temperature.
    direction: See whether this is more than a local problem.
  single:
    label: Only one joint is affected
    weight: 2
    topics: [joint-pain.site, other-joints]
    tells: [no other joint]
    why: One joint out of step with the rest is not a rheumatoid flare.
    question: Where exactly is the pain?
    nudge: Have her tell you exactly where it hurts, and where it does not.
    direction: The number of joints involved sorts the causes.
  rheumatoid:
    label: Has rheumatoid arthritis
    weight: 2
    topics: [medical-history]
    tells: [rheumatoid]
    why: Damaged joints are far more easily infected.
    question: Do you have any medical conditions?
    nudge: Ask about her long-term health.
    direction: An existing illness can both raise a risk and disguise it.
  methotrexate:
    label: Takes methotrexate
    weight: 2
    topics: [medication, steroids]
    tells: [methotrexate]
    why: It blunts her defences and must be paused.
    question: What medicines do you take?
    nudge: Ask about her medicines, including any that are not daily.
    direction: Some treatments alter how the body responds.
  no-trauma:
    label: No injury
    weight: 1
    topics: [injury]
    tells: [twisted]
    why: It makes a fracture or haemarthrosis unlikely.
    question: Have you injured the knee?
    nudge: Ask about falls.
    direction: A swollen joint may be full of blood.

examination:
  joints:
    finding: The right knee is hot, red and tensely swollen, held at 30 degrees. She cannot tolerate any passive movement. Old ulnar drift of the fingers, with no active synovitis elsewhere.
    required: A hot effusion with no passive movement is the key sign.
    nudge: Look, feel and try to move the knee, then survey the other joints.
  general:
    finding: Flushed, sweating and in pain. Alert. No splinter haemorrhages.
    required: She is systemically unwell.
    nudge: Step back and judge how ill she is.
  skin: {finding: Redness over the right knee with a healed puncture mark on its outer side. No ulcer or spreading edge.}
  gait: {finding: She cannot stand. Coordination in the arms is normal.}
  lymph-nodes: {finding: A tender node in the right groin. No others.}
  hydration:
    finding: Dry lips. Hands warm, with capillary refill of 2 seconds.

values: {white-cells: 15.8, crp: 224, esr: 88, haemoglobin: 114, platelets: 430, lactate: 1.7, urate: 290, procalcitonin: 2.6, rheumatoid-factor: 96, anti-ccp: 180, d-dimer: 1200}

tests:
  joint-aspiration:
    essential: Fluid for Gram stain, culture and crystals, before antibiotics, is the decisive test.
    nudge: The answer is inside the knee. Get some of it out.
    report: 55 mL of thick, yellow fluid. White cells 94,000 per µL, 95% neutrophils. Gram-positive cocci in clusters. No crystals.
  blood-cultures:
    essential: They are positive in up to half, sometimes when the fluid is not.
    nudge: Culture her blood before treatment.
    report: Staphylococcus aureus, sensitive to flucloxacillin.
  crp:
    essential: It supports the diagnosis and tracks the response.
    alternatives: [esr]
    nudge: Get a baseline marker of inflammation.
  fbc:
    essential: It shows the response and excludes marrow suppression.
    nudge: Check her blood count.
  knee-xray:
    reasonable: It is a baseline and excludes a fracture.
    report: A large effusion, with narrowing of the medial joint space. No fracture or bone destruction.
    picture: {side: right, swelling: true, osteoarthritis: true}
  ultrasound-joint:
    reasonable: It can guide the needle.
    report: A large effusion containing debris, with thickened synovium.
  hand-xray:
    inappropriate: Her hands are not today's problem.
    report: Old erosions at the knuckles of both hands.
  mri-joint:
    inappropriate: It delays aspiration while cartilage is destroyed.
    report: A large effusion with enhancing synovium. No osteomyelitis.
reasonableTests: [urate, procalcitonin, group-and-save, chest-xray, urine-culture, echocardiogram, anti-ccp, rheumatoid-factor, abg, ultrasound-leg-veins, wound-swab, sti-screen]

diagnosis:
  title: Septic arthritis
  code: M00
  synonyms: [septic knee, septic joint, infective arthritis, infectious arthritis, bacterial arthritis, pyogenic arthritis, staphylococcal arthritis, joint infection, infected knee]
  giveaways: [septic, washout]
  for:
    finding.injection: A recent injection
    finding.weight-bearing: Cannot bear weight
    finding.fever: Fever
    test.joint-aspiration: Pus with cocci

rivals:
  - title: Rheumatoid arthritis flare
    for: {finding.rheumatoid: Known disease}
    against: {finding.single: Only one joint, finding.fever: Fever with chills}
  - title: Gout
    for: {exam.joints: One hot joint}
    against: {test.joint-aspiration: Organisms and no crystals}
  - title: Haemarthrosis
    for: {finding.injection: A recent needle}
    against: {finding.no-trauma: No injury, answer.blood-thinners: No anticoagulant}

management:
  actions:
    aspirate:
      label: Aspirate the joint before antibiotics
      weight: 2
      wordings: [aspirate, aspiration, arthrocentesis, synovial fluid]
    antibiotics:
      label: Start intravenous antibiotics
      weight: 3
      wordings: [flucloxacillin, IV antibiotics, vancomycin, clindamycin]
    washout:
      label: Refer to orthopaedics today for washout
      weight: 3
      wordings: [washout, orthopaedics, ortho, arthroscopy, lavage, surgical drainage]
    methotrexate:
      label: Withhold methotrexate
      weight: 3
      wordings: [hold methotrexate, stop methotrexate, hold DMARDs, stop immunosuppression]
    support:
      label: Admit, with analgesia and fluids
      weight: 1
      wordings: [admit, analgesia, morphine, IV fluids]
    rehab:
      label: Mobilise early once it is controlled
      weight: 1
      wordings: [physiotherapy, physio, mobilise, rehabilitation]
  harmful:
    steroid:
      label: Treating it as a flare with steroid
      penalty: 3
      why: It would feed the infection.
      wordings: [inject steroid, prednisolone, Depo-Medrone, triamcinolone]
    home:
      label: Sending her home
      penalty: 3
      why: Cartilage is destroyed within days, and about one in ten die.
      wordings: [discharge home, send home]
  modelPlan: Admit, with analgesia and IV fluids. Aspirate the knee and take blood cultures, then start IV flucloxacillin. Nil by mouth and refer to orthopaedics for washout today. Hold methotrexate and tell rheumatology. Microbiology advice on a course of about six weeks, with an echocardiogram for the bacteraemia. Early physiotherapy.

hints:
  thinking:
    - needs: []
      leadsTo: finding.weight-bearing
      text: First decide whether the trouble is in the joint or around it. What she can do with it will tell you.
    - needs: [finding.weight-bearing]
      leadsTo: finding.injection
      text: Something is badly wrong inside that knee. Ask what has happened to it in the past fortnight.
    - needs: [finding.fever]
      leadsTo: test.joint-aspiration
      text: No blood test can separate the causes of one hot joint. Only one sample can.
  historyDone: One joint is out of step with all the others, in someone with lowered defences, a week after it was entered.
  examinationDone: Her long-standing disease is quiet everywhere else, so do not let it take the blame.
  investigationsDone: The cell count and the stain settle it. Think about drainage as well as drugs.

teaching: One hot, swollen joint that will not move is septic until aspiration shows otherwise, especially in rheumatoid arthritis or after an injection. Fever may be absent. Aspirate before antibiotics unless the patient is shocked, then treat intravenously and drain the joint. A prosthetic joint is aspirated only by a surgeon in theatre.
