format: 1
id: maya-collins
title: Sudden breathlessness and chest pain
specialty: Emergency medicine
difficulty: 2
presentation: chest-pain
hintPool: 4

patient: {name: Maya Collins, age: 34, sex: female, manner: anxious}
setting: Emergency department, 14:10
briefing: Brought in by her partner after becoming unwell at home this morning. She is sitting upright on the trolley and watching the monitor.
vitals: {heartRate: 112, bloodPressure: 118/76, respiratoryRate: 24, oxygenSaturation: 92, temperature: 37.4}

symptoms:
  chest-pain:
    answer: Yes, there's a pain in my chest and it's really frightening me. | My chest hurts, yes.
    onset: It started at about nine this morning. | Five hours ago or so.
    onset-speed: It was sudden. I was fine one minute and not the next. | It came out of nowhere.
    trigger: I'd only got up from my desk to put the kettle on. | I was just walking to the kitchen.
    site: On the right, low down at the side of my ribs. | The lower right side.
    radiation: It stays there. Nothing in my arm or jaw. | It doesn't spread.
    character: It's sharp, like being jabbed with a skewer. | Sharp and stabbing.
    severity: Six out of ten when it catches. | About a six.
    timing: It's been there ever since it started. | It hasn't gone away at all.
    progression: It's no better, and I think it's a little worse. | Slightly worse than this morning.
    aggravating: Taking a deep breath is horrible, so I'm only taking little ones. | A deep breath makes it worse.
    pleuritic: Yes, it stabs me with every deep breath or cough. | A deep breath really hurts.
    positional: It's the same sitting, leaning forward or lying down. | Position doesn't change it.
    exertional: The pain's there even when I'm resting. | Rest doesn't stop it.
    meal-related: Food has nothing to do with it. | Eating makes no difference.
    relieving: Nothing takes it away. Keeping still helps a tiny bit. | Only keeping still, a little.
    treatments-tried: I took two paracetamol at ten. They did nothing. | Paracetamol, which didn't help.
    previous-episodes: Never. That's why I'm so scared. | I've never had anything like it.
  breathlessness:
    answer: Yes, I'm short of breath. I can't seem to get enough air. | I'm really breathless.
    onset: It came with the pain, at nine this morning. | Since this morning.
    onset-speed: All at once, within a minute. | Very suddenly.
    exertional: It's there sitting still, and much worse if I move about. | Any effort makes it worse.
    severity: I had to stop twice crossing the car park. | I can't go far without stopping.
  calf-pain:
    answer: My left calf has been aching, and it's a bit swollen. I thought I'd pulled it. Does that matter? | My left calf is sore.
    onset: For three days now. | It began three days ago.
    site: The back of the left leg, below the knee. | Just the left one.
    character: Tight and heavy, like a cramp that won't go. | A tight ache.
  leg-swelling:
    answer: My left calf looks puffier than the right, and it aches. My boot was tight. | The left calf is a bit swollen.
    onset: I noticed the day before yesterday. | Two days ago.
  local-swelling:
    answer: My left calf is a bit swollen, warm and sore. | Only the left calf is swollen.
    onset: Since two days ago. | A couple of days.
  muscle-aches:
    answer: I'm not aching all over, only in my left calf, which is a bit swollen too. | Just that left calf.
    onset: Three days or so. | About three days.
  cough:
    answer: I've had a little cough today, which I'm trying to hold in. | A slight cough, just today.
    onset: Since late this morning. | A few hours.
  haemoptysis:
    answer: I did cough up a streak of blood into a tissue, just once. Is that bad? | One streak of blood, that's all.
    onset: About an hour ago, in the car. | On the way here.
  sputum:
    answer: There's no real phlegm, but once there was a streak of blood. | Nothing green, just that streak of blood.
    onset: That was an hour ago. | In the car coming here.
  palpitations:
    answer: My heart's racing. It's regular, just fast. | It's going very fast.
    onset: Ever since the pain began. | Since this morning.
  dizziness:
    answer: I felt light-headed for a moment when it began. | Briefly light-headed, at the start.
    onset: At nine, for a few seconds. | Only when it started.

answers:
  complaint: My chest hurts and I can't get my breath. Please, is it something serious? | It's my chest. It hurts and I'm short of breath.
  tell-more: I was having a perfectly normal morning. I kept hoping it would pass, and it hasn't. | I waited for it to go, then got frightened.
  ideas: I wondered if it was a panic attack, but I've never had one. | Panic, maybe? I don't know.
  concerns: I'm scared it's my heart and I'm going to stop breathing. | That it's my heart.
  expectations: I want someone to find out what it is, and not just tell me to calm down. | Please do some tests.
  impact: I had to drop off a work call because I couldn't talk. | I can't do anything like this.
  fever: I haven't had a fever or any shivers. | No fever that I've felt.
  fainting: No, I didn't faint. | I've not passed out.
  wheeze: There's no wheezing. | I'm not wheezy.
  orthopnoea: My breathing's no worse lying flat. I sleep on one pillow. | Lying flat is no different.
  exercise-tolerance: Today I can manage about thirty steps. Normally I can run for half an hour. | Only a few steps today.
  injury: I haven't fallen or knocked myself. | No injuries.
  recent-illness: I haven't had a cold or anything lately. | No bugs recently.
  weight-change: My weight's been steady. | I've not lost any.
  anxiety: I'm a bit of a worrier, but I've never had a panic attack. I'm frightened today. | I worry, but never like this.
  medical-history: I've no medical conditions. I'm never ill. | Nothing at all.
  clot-history: I've never had a clot myself. | No, not me.
  surgery: I've never had an operation. | No operations.
  medication: I only take the combined pill, Rigevidon. I started it four months ago. | Just the combined pill.
  contraception: I'm on the combined pill, Rigevidon, since four months ago. I haven't missed any. | The combined pill.
  medication-changes: I went on the combined pill four months ago. | Only starting the combined pill.
  allergies: I've no allergies, and I've never had the dye for a scan. | None that I know of.
  last-period: My last period was two weeks ago, on time. | A fortnight ago.
  periods: My periods are light and regular. | Regular, every four weeks.
  pregnancy: I really don't think I'm pregnant. I bled as usual two weeks ago. | I shouldn't be pregnant.
  obstetric-history: I've never been pregnant, so no miscarriages either. | No pregnancies.
  sexual-history: I've been with my partner, Dan, for a year. There's nobody else. | Just Dan.
  family-history: My mum had a clot in her leg at forty and was on warfarin. No heart trouble in the family. | Mum had a clot in her leg.
  travel: I flew back from Singapore five days ago. It was thirteen hours and I slept through most of it. | I'm just back from Singapore.
  immobility: I had a thirteen-hour flight from Singapore five days ago, and hardly left my seat. | The flight home from Singapore.
  sleep: I've slept all right this week. | Sleep's been fine.
  smoking: I've never smoked or vaped. | I don't smoke.
  alcohol: I have three or four glasses of wine a week. | A little wine at weekends.
  recreational-drugs: I've never taken drugs. | No drugs, ever.
  occupation: I'm a graphic designer, mostly working from home. | I do graphic design.
  living-situation: I live in a flat with my partner. | With Dan, my partner.
  support: My partner's outside, and my sister's close by. | I've Dan and my sister.
  diet: I eat fairly healthily, a bit of everything. | A normal diet.
  exercise: I usually run twice a week. | A bit of running.
  immunisation: I've had all my jabs, and none recently. | I'm up to date.
  driving: I drive, but Dan brought me today. | Yes, normally.

findings:
  pleuritic:
    label: Pleuritic pain
    weight: 2
    topics: [chest-pain.pleuritic, chest-pain.aggravating]
    tells: [deep breath]
    why: Pain on inspiration comes from the pleura or pericardium, here from a small peripheral infarct.
    question: Is the pain worse when you breathe in?
    nudge: Find out what makes the pain worse.
    direction: What provokes a chest pain tells you which structure is hurting.
  calf:
    label: Painful, swollen left calf
    weight: 3
    topics: [calf-pain, leg-swelling, local-swelling, muscle-aches]
    tells: [left calf]
    why: A unilateral swollen calf is the likely source, and with signs on examination scores three Wells points.
    question: Have you had any pain in your calves?
    nudge: Trouble in the chest can begin elsewhere. Ask about her legs.
    direction: She may not connect a symptom in a limb with today's.
  flight:
    label: Long-haul flight five days ago
    weight: 2
    topics: [travel, immobility]
    tells: [Singapore]
    why: Many hours of sitting cause venous stasis.
    question: Have you been on any long journeys recently?
    nudge: Ask about travel in the last few weeks.
    direction: How she has spent recent weeks changes the odds of one dangerous cause.
  oestrogen:
    label: Started the combined pill four months ago
    weight: 3
    topics: [medication, contraception, medication-changes]
    tells: [combined pill]
    why: The risk of venous thrombosis is highest in the first year of oestrogen, and she must now stop it.
    question: Do you use any contraception?
    nudge: Go through her medicines, including any she may not think of as treatment.
    direction: Some everyday prescriptions carry a risk that matters in chest pain.
  haemoptysis:
    label: A streak of haemoptysis
    weight: 2
    topics: [haemoptysis, sputum]
    tells: [streak]
    why: Haemoptysis without purulent sputum suggests infarction of lung.
    question: Have you coughed up any blood?
    nudge: Ask whether she has coughed anything up.
    direction: What comes up helps to separate infection from other damage to the lung.
  family:
    label: Mother had a venous thrombosis at forty
    weight: 1
    topics: [family-history]
    tells: [clot in her leg]
    why: An affected first-degree relative suggests an inherited tendency.
    question: Do any illnesses run in your family?
    nudge: Ask about the health of her close relatives.
    direction: In a young patient, inheritance is a larger share of the risk.
  no-fever:
    label: No fever or rigors
    weight: 1
    topics: [fever]
    tells: [fever]
    why: Pneumonia is the main rival for pleuritic pain with hypoxia, and usually brings fever.
    question: Have you had a fever?
    nudge: Check for symptoms of infection.
    direction: Infection can cause the same pain, so look for it.

examination:
  general: {finding: "Frightened and breathing quickly, but speaking in sentences. No cyanosis, pallor or clubbing."}
  respiratory:
    finding: Rate 24, with shallow breaths. Trachea central, percussion resonant and air entry equal. A faint rub at the right base. No crackles or wheeze. Chest wall not tender.
    required: A nearly clear chest despite hypoxia argues against pneumonia and pneumothorax.
    nudge: Listen to her chest and compare the two sides.
  cardiovascular:
    finding: Pulse 112, regular. JVP not raised. No heave. Heart sounds normal, with no murmur or pericardial rub.
    required: It looks for strain on the right heart.
    nudge: Her pulse is fast. Examine the heart and neck veins.
  legs:
    finding: The left calf is warm, tender along the deep veins and 3.5 cm larger than the right, with pitting at the ankle. All pulses present.
    required: Signs of a deep vein thrombosis make the diagnosis likely.
    nudge: Do not stop at the chest. Uncover both legs.

values: {d-dimer: 3420, crp: 18, troponin: 9, nt-probnp: 140, ph: 7.48, pco2: 4.0, po2: 8.4}

tests:
  ctpa:
    essential: With a Wells score above four, imaging is the next step whatever the D-dimer.
    alternatives: [vq-scan]
    nudge: Choose imaging that shows the blood supply of the lungs.
    report: Filling defects in the right main and lower lobe pulmonary arteries. The right ventricle is not dilated.
    picture: {embolus: right}
  ecg:
    essential: It excludes infarction and pericarditis, and may show right heart strain.
    nudge: Every chest pain needs an ECG.
    report: Sinus tachycardia at 112. An S wave in I, with a Q wave and inverted T wave in III. No ST elevation.
    picture: {s1q3t3: true}
  chest-xray:
    essential: It excludes pneumothorax and pneumonia before a scan.
    nudge: A plain film rules out two rivals in minutes.
  pregnancy-test:
    essential: Pregnancy would change both the imaging and the anticoagulant.
    alternatives: [serum-hcg]
    nudge: Think what you must know before irradiating or prescribing for a woman of 34.
  vq-scan:
    reasonable: An alternative with less radiation to the breast when the plain film is clear.
    report: Several segmental perfusion defects in the right lung, with normal ventilation.
  ultrasound-leg-veins:
    reasonable: It confirms the source.
    report: The left popliteal vein is distended and does not compress.
    picture: {thrombus: left}
  ct-chest:
    inappropriate: A routine chest CT is not timed to show the pulmonary arteries well.
    report: Contrast timing is poor, but there appears to be a filling defect in the right pulmonary artery.
    picture: {embolus: right}
  ct-aorta:
    inappropriate: Nothing in the story or pulses suggests the aorta.
    report: Normal aorta. A filling defect is seen in the right pulmonary artery.
    picture: {embolus: right}
  thrombophilia-screen:
    inappropriate: It is unreliable during an acute event and would not change treatment now.
reasonableTests: [d-dimer, troponin, bnp, abg, echocardiogram, respiratory-virus-swab, antiphospholipid, group-and-save, blood-cultures]

diagnosis:
  title: Pulmonary embolism
  code: I26
  synonyms: [PE, pulmonary embolus, pulmonary emboli, pulmonary thromboembolism, lung clot, blood clot in the lung, PE and DVT, pulmonary embolism and deep vein thrombosis]
  giveaways: [embolus, embolism, VTE, thromboembolism]
  for:
    finding.pleuritic: Pleuritic pain with hypoxia
    finding.calf: A swollen left calf
    finding.oestrogen: Recently started oestrogen
    finding.flight: A long flight
    test.ctpa: Filling defects on the right

rivals:
  - title: Spontaneous pneumothorax
    for: {finding.pleuritic: Sudden pleuritic pain}
    against: {exam.respiratory: Equal air entry, test.chest-xray: Lungs fully expanded}
  - title: Community-acquired pneumonia
    for: {finding.haemoptysis: Cough with blood}
    against: {finding.no-fever: No fever, test.chest-xray: No consolidation}
  - title: Acute pericarditis
    for: {finding.pleuritic: Sharp pain on inspiration}
    against: {answer.chest-pain.positional: No change with posture, test.ecg: No ST elevation}

management:
  actions:
    anticoagulate:
      label: Start treatment-dose anticoagulation without waiting for the scan
      weight: 3
      wordings: [anticoagulation, apixaban, rivaroxaban, DOAC, LMWH, enoxaparin, dalteparin, heparin]
    stop-oestrogen:
      label: Stop the combined pill
      weight: 3
      wordings: [stop the pill, stop combined pill, stop COCP, stop oestrogen, stop Rigevidon, stop contraceptive pill]
    duration:
      label: Treat for at least three months, then review
      weight: 2
      wordings: [three months, 3 months, thrombosis clinic, anticoagulation clinic, haematology follow-up]
    contraception:
      label: Offer contraception without oestrogen
      weight: 1
      wordings: [alternative contraception, progestogen-only, coil, implant, change contraception]
    oxygen:
      label: Give oxygen
      weight: 1
      wordings: [oxygen, O2, nasal cannulae, target saturations]
    admit:
      label: Admit while hypoxic, and assess severity
      weight: 1
      wordings: [admit, admission, PESI, risk stratify]
  harmful:
    thrombolysis:
      label: Thrombolysis with a normal blood pressure
      penalty: 2
      why: She is not shocked, so the risk of major bleeding outweighs the benefit.
      wordings: [give thrombolysis, thrombolyse now, give alteplase, immediate thrombolysis]
    discharge:
      label: Sending her home today
      penalty: 2
      why: She is hypoxic and tachycardic.
      wordings: [discharge home, send home, manage as an outpatient]
  modelPlan: Admit and give oxygen to a target of 94 to 98%. Start apixaban now, and continue for at least three months with review in the thrombosis clinic. Stop the combined pill and offer alternative contraception, such as a coil. Paracetamol for pain. Watch the blood pressure, and explain the signs of bleeding.

hints:
  thinking:
    - {needs: [], leadsTo: finding.pleuritic, text: "Chest pain comes from the heart, the great vessels, the lining of the lung or the gullet. What provokes it narrows the field."}
    - {needs: [finding.pleuritic], leadsTo: finding.calf, text: "Pleural pain with low saturations means air, infection or a fault in blood flow. For the last, ask about her legs."}
    - {needs: [finding.calf], leadsTo: finding.oestrogen, text: "One leg, then the chest. Ask why this should happen at 34, starting with what she takes."}
  historyDone: The leg came before the chest, and the journey and the new prescription came before the leg. Look for one process that joins them.
  examinationDone: Her chest sounds too normal to explain her saturations. The difference between her legs is the stronger sign.
  investigationsDone: The plain film is clear, so the fault is not in the air spaces. Look at where contrast fails to go.

teaching: Pleuritic pain with hypoxia and a clear chest film is a pulmonary embolism until shown otherwise. Use the two-level Wells score; above four, go straight to CTPA and anticoagulate while waiting. Thrombolysis is for haemodynamic instability. Ask about oestrogen by name, since many women do not count the pill as a medicine.
