format: 1
id: monique-sutherland
title: A painful leg
specialty: Emergency medicine
difficulty: 1
presentation: leg-pain
hintPool: 3

patient: {name: Monique Sutherland, age: 45, sex: female, manner: calm}
setting: Same-day emergency care unit, 10:45
briefing: Directed here by 111 with pain in one leg. She walked in from the car park and is reading a book.
vitals: {heartRate: 82, bloodPressure: 128/78, respiratoryRate: 15, oxygenSaturation: 98, temperature: 37.1}

topics:
  leg-colour:
    name: Colour of the leg
    examples: [Has the leg changed colour?, Is the leg discoloured?, What colour is the leg?]

symptoms:
  calf-pain:
    answer: Yes, my left calf hurts. | It's a pain in the left calf.
    onset: It started four days ago. | Four days now.
    onset-speed: Gradually, over a day or two. There was no snap. | It crept on.
    trigger: I noticed it the day after a long flight. I hadn't done anything to it. | It was the day after a flight.
    site: Deep in the back of the left calf. The right is fine. | The left one, at the back.
    radiation: It's started to reach behind the knee. | Up behind the knee.
    character: A tight, heavy ache, like a cramp that won't release. | Heavy and tight.
    severity: About five out of ten. | A five.
    timing: It's constant, and worse by evening. | It's always there.
    progression: A little worse each day. | Slowly worsening.
    aggravating: Standing for long, or walking. | Being on my feet.
    relieving: Putting it up on a stool helps. | Raising it.
    exertional: Walking makes it ache more, but it's there at rest too. | It doesn't go when I stop.
    positional: It's easier raised, and worse hanging down. | Better with it up.
    treatments-tried: Paracetamol and a hot-water bottle, with little effect. | Only paracetamol and heat.
    previous-episodes: No, never. | This is the first time.
  leg-swelling:
    answer: My left calf and ankle are swollen. I couldn't zip up my boot. | The left one's swollen.
    onset: Three days ago. | The day after the ache began.
    site: Only the left, from the knee down. | Just the left.
    progression: It no longer goes down overnight. | It's increasing.
  local-swelling:
    answer: The left calf is swollen and a bit warm, but not bright red. | It's swollen and slightly warm.
    onset: Three days. | About three days.

answers:
  complaint: I've a pain in my left leg that isn't settling. | My left leg's been hurting.
  tell-more: I assumed I'd pulled something, but it should be improving by now, and it isn't. | I gave it a few days, and it's no better.
  ideas: A pulled muscle, though I can't think how. | A strain, perhaps.
  concerns: The call handler sounded rather serious, which unsettled me. | That it's more than a strain.
  expectations: I'd like to know what it is, and whether I can work. | A clear answer.
  impact: I'm finding it hard to stand through a lecture. | It's slowing me down.
  immobility: I had a thirteen-hour flight from Singapore five days ago. I slept in a window seat and never got up. | A long flight, five days ago.
  travel: I was at a conference in Singapore. The flight home was five days ago, thirteen hours. | Singapore, with a long flight back.
  chest-pain: No, I've had no chest pain, even on a deep breath. | None, even with a deep breath.
  breathlessness: No, my breathing is entirely normal. | It's entirely normal.
  haemoptysis: No, I've not coughed up blood. | No blood.
  cough: I've no cough. | None.
  fainting: I haven't felt faint or passed out. | No faints.
  fever: No, I've had no fever or chills. | No fever.
  rash: There's no rash, cut or broken skin. | The skin's intact.
  injury: No, I haven't knocked or strained it. | I've not knocked it.
  movement: I can walk on it, with a slight limp. | I can bear weight.
  exercise-tolerance: I can walk ten minutes or so before the leg makes me want to sit. | About ten minutes, just now.
  numbness: No numbness or tingling. | The feeling's normal.
  joint-pain: My knee itself is fine. | No joint trouble.
  muscle-aches: Only that calf aches. | Nowhere else.
  weight-change: My weight's steady. | No change.
  lumps: I've found no lumps, in my breasts or elsewhere. | None.
  breast: I've noticed no breast changes. | Nothing there.
  bruising: I don't bleed easily, and I've never had an ulcer or a serious bleed. | No bleeding problems.
  medical-history: I've no ongoing conditions. | I'm generally well.
  clot-history: I've never had a clot myself. | Not me, no.
  cancer-history: I've never had cancer, and my smears are up to date. | No cancer.
  surgery: I've had no operations, recent or otherwise. | None.
  admissions: I've only been in hospital to have my daughter. | Just for the birth.
  previous-care: I've only spoken to 111. | No one else.
  medication: I take Rigevidon, the combined pill. Nothing else. | Only Rigevidon.
  contraception: I take Rigevidon, the combined pill. I went back on it four months ago. | Rigevidon, for four months.
  medication-changes: I started Rigevidon, the combined pill, four months ago. | Only the Rigevidon.
  supplements: Just paracetamol this week. | Nothing else.
  allergies: I have no allergies. | None.
  family-history: My sister had a clot on the lung at thirty-eight, after a baby. I never thought to mention it to my GP. | My sister had a clot on the lung.
  smoking: I've never smoked. | I don't smoke.
  alcohol: About four glasses of wine a week. | A few glasses weekly.
  recreational-drugs: I've never used drugs. | None.
  occupation: I lecture in economics. | I'm a university lecturer.
  exercise: I do yoga, but nothing this past fortnight. | Gentle yoga.
  living-situation: I live with my daughter, who's fifteen. | With my daughter.
  support: My partner lives nearby and can help. | I've help if I need it.
  diet: I eat a fairly balanced diet. | Nothing unusual.
  immunisation: My vaccinations are up to date, with none lately. | All done.
  driving: I drive an automatic. | Yes, I drive.
  sexual-history: I've one partner, of six months. | One partner.
  last-period: My last period was twelve days ago. | Twelve days back.
  periods: My periods are regular and light. | Regular.
  pregnancy: I'm not pregnant. | No, I'm not.
  obstetric-history: One daughter, and no miscarriages. | One pregnancy.
  leg-colour: The left calf looks a little darker than the right, but it isn't red. | Slightly dusky, not red.

findings:
  swelling:
    label: One calf is swollen
    weight: 3
    topics: [leg-swelling, local-swelling]
    tells: [swollen]
    why: Swelling of one leg suggests that its venous return is blocked.
    question: Have your legs been swollen?
    nudge: Ask whether the leg looks any different from the other.
    direction: A change in size separates the causes of a sore calf.
  flight:
    label: A recent long-haul flight
    weight: 3
    topics: [immobility, travel, calf-pain.trigger]
    tells: [flight]
    why: Hours of sitting cause venous stasis.
    question: Have you been on any long journeys?
    nudge: Ask what she was doing in the week before it began.
    direction: The calf muscles are a pump, and it matters whether they have been idle.
  oestrogen:
    label: Takes the combined pill
    weight: 3
    topics: [medication, contraception, medication-changes]
    tells: [Rigevidon]
    why: Oestrogen raises the risk about threefold, most of all in the first year.
    question: Do you take any regular medicines?
    nudge: Ask about her medicines, hormones included.
    direction: Some common prescriptions alter the blood.
  family:
    label: Her sister had a pulmonary embolus
    weight: 2
    topics: [family-history]
    tells: [on the lung]
    why: An affected young first-degree relative suggests an inherited tendency.
    question: Do any illnesses run in your family?
    nudge: Ask about her close relatives.
    direction: A tendency can be inherited.
  breathing:
    label: Not breathless
    weight: 2
    topics: [breathlessness]
    tells: [entirely normal]
    why: Breathlessness would suggest that part of the clot has reached the lungs.
    question: Have you been short of breath?
    nudge: Ask about her breathing.
    direction: The danger of a leg problem may lie elsewhere.
  no-pleurisy:
    label: No pleuritic chest pain
    weight: 1
    topics: [chest-pain]
    tells: [deep breath]
    why: Pleuritic pain would call for imaging of the chest.
    question: Have you had any chest pain?
    nudge: Check for discomfort in her chest.
    direction: The answer decides whether you image one region or two.
  no-injury:
    label: No injury
    weight: 1
    topics: [injury]
    tells: [knocked]
    why: Without an injury, a muscle tear is an unsafe assumption.
    question: Have you injured the leg?
    nudge: Ask whether she has hurt the leg.
    direction: A mechanical explanation needs a mechanism.

examination:
  legs:
    finding: The left calf is 4 cm larger than the right, measured 10 cm below the tibial tuberosity. It is slightly warm and tender along the deep veins, with pitting oedema. No demarcated redness. All pulses present.
    required: Measured swelling, tenderness and oedema each score on the Wells rule.
    nudge: Compare her calves, with a tape measure.
  respiratory:
    required: It looks for signs of embolism.
    nudge: Listen to her chest too.
  cardiovascular: {finding: Pulse 82 and regular. JVP not raised. Heart sounds normal. Pitting oedema of the left ankle only.}
  skin: {finding: The left calf is faintly dusky with full surface veins. No break in the skin.}
  gait:
    finding: She limps slightly on the left. No ataxia.
  joints:
    finding: The left calf is tender. The knee and ankle move fully, with no effusion or swelling behind the knee. No bony tenderness.

values: {d-dimer: 2860, crp: 12}

tests:
  ultrasound-leg-veins:
    essential: With a Wells score of 2 or more, she needs a scan within four hours.
    nudge: A painless scan of the leg will settle it.
    report: The left popliteal and lower femoral veins are distended with echogenic material and do not compress.
    picture: {thrombus: left}
  fbc:
    essential: A baseline haemoglobin and platelet count are needed before anticoagulation.
    nudge: Get a baseline blood count before you treat.
  urea-electrolytes:
    essential: Kidney function decides the drug and dose.
    nudge: Check that her kidneys can handle what you may prescribe.
  coagulation:
    essential: Baseline clotting is checked before anticoagulation.
    nudge: Send a baseline coagulation screen.
  ctpa:
    inappropriate: She has no chest symptoms, and the treatment would be the same.
  thrombophilia-screen:
    inappropriate: It is unreliable in the acute phase and would not change treatment of a provoked event.
  lower-leg-xray:
    inappropriate: There was no injury and no bone is tender.
reasonableTests: [d-dimer, chest-xray, creatine-kinase, ultrasound-joint, abpi, antiphospholipid, serum-hcg]

diagnosis:
  title: Deep vein thrombosis
  code: I82.4
  synonyms: [DVT, deep venous thrombosis, proximal DVT, provoked DVT, femoropopliteal thrombosis, venous thrombosis, blood clot in the leg]
  giveaways: [clot, thrombus, Wells, VTE]
  for:
    finding.swelling: One swollen calf
    finding.flight: A long flight
    finding.oestrogen: Oestrogen
    test.ultrasound-leg-veins: Veins that do not compress

rivals:
  - title: Cellulitis
    for: {exam.legs: A warm and swollen calf}
    against: {answer.fever: No fever, exam.skin: No spreading redness or portal}
  - title: Calf muscle tear
    for: {briefing: Pain in one leg}
    against: {finding.no-injury: No injury, answer.calf-pain.onset-speed: Gradual onset}
  - title: Ruptured Baker's cyst
    for: {finding.swelling: Calf swelling}
    against: {answer.joint-pain: No knee disease, test.ultrasound-leg-veins: Thrombus seen}

management:
  actions:
    anticoagulate:
      label: Start an anticoagulant today
      weight: 3
      wordings: [apixaban, rivaroxaban, DOAC, anticoagulation, LMWH, enoxaparin]
    duration:
      label: Treat for three months, then review
      weight: 2
      wordings: [three months, 3 months, 12 weeks, anticoagulation clinic]
    oestrogen:
      label: Replace the combined pill with a method free of oestrogen
      weight: 3
      wordings: [stop combined pill, stop COCP, stop Rigevidon, stop the pill, alternative contraception, progestogen-only, coil]
    bleeding:
      label: Counsel on bleeding
      weight: 1
      wordings: [bleeding risk, alert card, avoid NSAIDs, bleeding advice]
    safety:
      label: Explain the symptoms of embolism
      weight: 1
      wordings: [safety net, chest pain, breathlessness, PE symptoms]
    mobile:
      label: Keep walking, with simple pain relief
      weight: 1
      wordings: [mobilise, keep active, elevate, paracetamol, analgesia]
  harmful:
    lysis:
      label: Systemic thrombolysis
      penalty: 2
      why: The limb is not threatened, so the risk of bleeding is unjustified.
      wordings: [thrombolysis, alteplase]
    massage:
      label: Massaging the calf
      penalty: 2
      why: It treats the wrong illness and may dislodge thrombus.
      wordings: [massage, foam rolling]
  modelPlan: Apixaban 10 mg twice daily for a week, then 5 mg twice daily, for three months and then review. Arrange alternative contraception such as a hormonal coil, and stop the combined pill. Explain the bleeding risk and give an alert card. Keep active, with paracetamol for pain. Call 999 for chest pain or breathlessness.

hints:
  thinking:
    - needs: []
      leadsTo: finding.swelling
      text: A sore calf may be muscle, skin, artery or vein. Whether its size has changed narrows that quickly.
    - needs: [finding.swelling]
      leadsTo: finding.flight
      text: Fluid is not leaving that leg. Ask about anything that kept her still.
    - needs: [finding.swelling, finding.flight]
      leadsTo: finding.oestrogen
      text: Risks multiply. Having found slow flow, look for something that changes the blood itself.
  historyDone: She has three separate risks and one enlarged leg, and so far nothing in her chest.
  examinationDone: Turn your measurements into a score. It decides whether a blood test or a scan comes next.
  investigationsDone: A healthy vein flattens under the probe. Her baseline bloods leave you free to treat.

teaching: Score a painful, swollen leg with the Wells rule. At 2 or more go straight to ultrasound, and anticoagulate meanwhile if it will take over four hours. A D-dimer is for ruling out when the score is low. Always ask about the chest. A provoked proximal thrombosis is treated for three months, and oestrogen must be replaced before the anticoagulant ends.
