format: 1
id: jamal-sinclair
title: Two days of chest pain
specialty: Cardiology
difficulty: 2
presentation: chest-pain
hintPool: 4

patient: {name: Jamal Sinclair, age: 28, sex: male, manner: anxious}
setting: Same-day emergency care unit, 11:30
briefing: Sent up after phoning his GP this morning. He has been reading about his symptoms on his phone in the waiting room.
vitals: {heartRate: 98, bloodPressure: 124/76, respiratoryRate: 18, oxygenSaturation: 98, temperature: 37.7}

symptoms:
  chest-pain:
    answer: Yes, I've got this pain in my chest and it won't go away. | My chest really hurts.
    onset: It began two days ago, in the evening. | The night before last.
    onset-speed: It built up over two or three hours. | Over a few hours, not all at once.
    trigger: I was on the sofa watching football. I hadn't lifted anything. | I was doing nothing at all.
    site: In the middle and a bit to the left. That's where the heart is, right? | Just left of the breastbone.
    radiation: It goes to the ridge between my neck and left shoulder. Not down my arm. | To that ridge on top of my shoulder.
    character: Sharp, like a knife. It's not a pressure. | It's a stabbing pain.
    severity: Five out of ten now, and seven at its worst. | Between five and seven.
    timing: It's there all the time. | It never fully goes.
    progression: It's a bit worse than when it started. | Slightly worse each day.
    aggravating: Lying flat is awful, and so is breathing in hard. Leaning forward takes the edge off. | Lying flat and breathing in.
    relieving: Leaning forward with my elbows on my knees really helps. | Leaning forward.
    positional: It's much worse flat on my back, and eases when I lean forward. | Better leaning forward, worse lying.
    pleuritic: Yes, breathing in makes it stab. | It's worse breathing in.
    exertional: Walking or climbing stairs doesn't change it. | Climbing stairs makes no difference.
    meal-related: Meals don't affect it. | It's not linked to food.
    treatments-tried: Paracetamol barely touched it. I tried an antacid too, for nothing. | Paracetamol and an antacid. No good.
    previous-episodes: No, never. I've always been healthy. | It's the first time.
  fever:
    answer: I've felt a bit feverish. I measured 37.8 last night, three times. | A slight fever, never over 38.
    onset: Since the pain began. | Two days.
    severity: Only mild, with no shaking. | Just a low one.
  fatigue:
    answer: I'm tired and not myself. | I feel drained.
    onset: For a week or so. | About a week.
  muscle-aches:
    answer: I'm a little achy all over. | Mildly achy.
    onset: On and off for a week. | The past week.

answers:
  complaint: I've had chest pain for two days. I know I'm young, but the internet says to get it checked. | It's this chest pain. It's been two days.
  tell-more: I keep waiting for it to go, and checking my pulse. I can't think about anything else. | It's just not settling.
  ideas: I keep thinking it's a heart attack. | A heart attack, from what I read.
  concerns: You hear about footballers dropping dead. That's what scares me. | That my heart will just stop.
  expectations: I'd like a heart tracing, and to know whether I can play on Sunday. | Tests on my heart, please.
  impact: I've been off work since yesterday. | I can't work with it.
  recent-illness: I had a fluey cold ten days ago, with a sore throat. It cleared in four days. | A fluey cold, ten days back.
  sore-throat: My throat was sore with a fluey cold ten days ago, but it's fine now. | Only during that fluey cold.
  runny-nose: My nose ran when I had a fluey cold ten days ago. It's stopped. | Not since the fluey cold.
  sick-contacts: A few of the kids at school have been off sniffling. No TB or anything. | Only the usual at school.
  breathlessness: I'm not actually short of breath. | No, I can get enough air.
  orthopnoea: I don't wake up gasping. I do use extra pillows, as the pain's easier leaning forward. | No gasping. It's the pain that keeps me up.
  sleep: I've hardly slept for two nights because of the pain. | Badly, with the pain.
  cough: I haven't got a cough. | No coughing.
  haemoptysis: I've not coughed any blood. | No blood, thank God.
  palpitations: No fluttering or skipped beats, and I've been checking. | My heartbeat's been regular.
  fainting: I haven't fainted or come close. | No blackouts.
  calf-pain: My calves aren't sore or swollen. | Both calves are fine.
  leg-swelling: My ankles and calves aren't swollen. | No swelling there.
  joint-pain: My joints are fine. | No joint pain.
  rash: I've no rash. | My skin's clear.
  night-sweats: I've had no night sweats. | None at night.
  weight-change: My weight's steady. | No weight loss.
  heartburn: No heartburn, and I've never had an ulcer. | No indigestion.
  injury: I haven't taken a knock to the chest. | No injury.
  anxiety: I do get anxious about my health, but this pain is real. | I'm a worrier, I admit.
  medical-history: I've no conditions. No kidney or stomach trouble, nothing. | I'm normally healthy.
  surgery: I've had no operations. | None.
  medication: I'm not on any medication. | Nothing regular.
  supplements: I've only had paracetamol and an antacid. | Just paracetamol and an antacid from the chemist.
  anti-inflammatories: I haven't tried ibuprofen. It's never upset me before. | Not this time.
  allergies: I've no allergies. | None.
  previous-care: I only spoke to the GP on the phone. | No tests yet.
  family-history: My mum has high blood pressure. Nobody's had heart trouble or died young. | Just Mum's blood pressure.
  smoking: I've never smoked. | I don't smoke or vape.
  alcohol: I have two or three beers after a match. | A few beers a week.
  recreational-drugs: I've never taken cocaine or anything else. | No cocaine, no drugs at all.
  occupation: I teach Year 4 at a primary school. | I'm a teacher.
  exercise: I play football for a Sunday league side and train twice a week. | Lots of football.
  living-situation: I live with my girlfriend. | With my girlfriend, in a flat.
  support: My girlfriend's been great. | She'll look after me.
  travel: I haven't been abroad for two years. I was born in Leeds. | No travel.
  diet: I eat pretty well. Lots of chicken and rice. | A healthy diet.
  immunisation: I've had all my jabs, and none in the past year. | Up to date, nothing recent.
  sexual-history: I've had one partner for four years. | Just my girlfriend.
  driving: I drive, but I took a taxi today. | Yes, I've a car.
  sweating: I've felt warm, but I haven't been clammy. | Not clammy, no.

findings:
  positional:
    label: Eased by leaning forward
    weight: 3
    topics: [chest-pain.positional, chest-pain.relieving, chest-pain.aggravating, orthopnoea]
    tells: [lean forward, leaning forward]
    why: Pain that is worse supine and better sitting forward is the hallmark of an inflamed pericardium.
    question: Does the pain change with your position?
    nudge: Ask whether posture makes any difference.
    direction: Few chest pains depend on posture, so the answer narrows things quickly.
  pleuritic:
    label: Worse on inspiration
    weight: 2
    topics: [chest-pain.pleuritic, chest-pain.aggravating]
    tells: [breathing in]
    why: It places the pain in a serous lining rather than the heart muscle.
    question: Does it hurt more when you take a deep breath?
    nudge: Find out what a deep breath does to it.
    direction: Surfaces that slide over each other hurt in a different way from muscle.
  trapezius:
    label: Spreads to the trapezius ridge
    weight: 1
    topics: [chest-pain.radiation]
    tells: [ridge]
    why: The phrenic nerve refers pericardial pain to the top of the shoulder.
    question: Does the pain spread anywhere?
    nudge: Ask where else he feels it.
    direction: Referred pain follows the nerve supply of its source.
  viral:
    label: Viral illness ten days ago
    weight: 2
    topics: [recent-illness, sore-throat, runny-nose]
    tells: [fluey]
    why: Most cases in the UK follow a viral infection.
    question: Have you had any colds or other illnesses recently?
    nudge: Ask how his health was in the weeks before this.
    direction: What came before the pain may be its cause.
  fever:
    label: Low-grade fever
    weight: 1
    topics: [fever]
    tells: [feverish]
    why: A mild fever fits inflammation; above 38 °C it would be a reason to admit.
    question: Have you had a fever?
    nudge: Ask about his temperature.
    direction: It helps to tell inflammation from a mechanical cause.
  not-exertional:
    label: Unrelated to exertion
    weight: 1
    topics: [chest-pain.exertional]
    tells: [climbing stairs]
    why: Two days of pain that effort does not alter is unlike ischaemia.
    question: Is the pain worse when you exert yourself?
    nudge: Check how the pain responds to effort.
    direction: He fears for his arteries, and this is the question that tests them.
  no-cocaine:
    label: No cocaine use
    weight: 1
    topics: [recreational-drugs]
    tells: [cocaine]
    why: Cocaine is a leading cause of true infarction at his age.
    question: Do you use any recreational drugs?
    nudge: A young adult with chest pain should be asked about drugs.
    direction: Some substances make a dangerous cause likely even at 28.

examination:
  general: {finding: "Worried, warm to touch and well perfused. Reluctant to lie back on the couch."}
  cardiovascular:
    finding: Pulse 98, regular, with no paradox. JVP not raised. A scratchy, to-and-fro sound at the left sternal edge, which persists when he holds his breath. Heart sounds not muffled.
    required: A rub is diagnostic, and the JVP and pulse exclude tamponade.
    nudge: Listen carefully at the left sternal edge, and look at the neck veins.
  respiratory:
    finding: Breaths are limited by pain. Air entry equal, with no crackles or pleural rub. Pressing the chest wall does not reproduce the pain.
    required: It looks for pneumothorax, pneumonia and chest wall tenderness.
    nudge: Examine the lungs and press on the chest wall.

values: {crp: 58, white-cells: 11.6, troponin: 8}

tests:
  ecg:
    essential: Widespread concave ST elevation with PR depression is a diagnostic criterion.
    nudge: Get a tracing, and look at every lead.
    report: Sinus rhythm at 98. Concave ST elevation in I, II, aVF and V2 to V6, with PR depression. ST depression and PR elevation in aVR. No Q waves.
    picture: {pericarditis: true}
  troponin:
    essential: A rise would mean that the myocardium is involved, and he would need admission.
    nudge: Check whether the heart muscle has been injured.
  crp:
    essential: It supports the diagnosis and guides the length of treatment.
    alternatives: [esr]
    nudge: Measure a marker of inflammation.
  echocardiogram:
    essential: It looks for an effusion and checks ventricular function.
    nudge: An ultrasound would show how the heart is pumping and what surrounds it.
    report: A 4 mm rim of fluid behind the left ventricle, with no chamber collapse. Normal function and wall motion.
  fast-scan:
    reasonable: A quick look excludes a large effusion.
    report: A trace of fluid around the heart. None in the abdomen.
  coronary-angiogram:
    inappropriate: The ST changes fit no one artery and the troponin is normal after two days.
  ctpa:
    inappropriate: He has no hypoxia or risk factor, and the ECG explains the pain.
reasonableTests: [chest-xray, d-dimer, respiratory-virus-swab, creatine-kinase, bnp, ana, blood-cultures, throat-swab, rheumatoid-factor, igra]

diagnosis:
  title: Acute pericarditis
  code: I30
  synonyms: [pericarditis, viral pericarditis, idiopathic pericarditis, post-viral pericarditis]
  giveaways: [pericardium, pericardial]
  for:
    finding.positional: Better leaning forward
    finding.viral: Recent viral illness
    exam.cardiovascular: A friction rub
    test.ecg: Widespread ST elevation with PR depression

rivals:
  - title: ST-elevation myocardial infarction
    for: {test.ecg: ST elevation}
    against: {finding.not-exertional: Unrelated to effort, test.troponin: Normal after two days}
  - title: Pulmonary embolism
    for: {finding.pleuritic: Pleuritic pain}
    against: {answer.breathlessness: Not breathless, answer.calf-pain: No leg symptoms}
  - title: Myocarditis
    for: {finding.viral: Chest pain after a virus}
    against: {test.troponin: Normal troponin, test.echocardiogram: Normal ventricular function}

management:
  actions:
    nsaid:
      label: Give a full-dose NSAID for one to two weeks
      weight: 3
      wordings: [NSAID, ibuprofen, naproxen, high-dose aspirin, anti-inflammatory]
    colchicine:
      label: Add colchicine for three months
      weight: 3
      wordings: [colchicine, colchicine 500 micrograms, colchicine three months, low-dose colchicine]
    ppi:
      label: Protect the stomach
      weight: 1
      wordings: [PPI, omeprazole, lansoprazole, gastroprotection]
    rest:
      label: Restrict exercise until he has recovered
      weight: 2
      wordings: [avoid exercise, avoid sport, avoid strenuous activity, avoid football, restrict activity, exercise restriction]
    follow-up:
      label: Review in a week, and sooner if breathless, faint or febrile
      weight: 1
      wordings: [follow-up, safety-net, repeat CRP, return if worse]
  harmful:
    thrombolysis:
      label: Thrombolysis or full anticoagulation
      penalty: 3
      why: Bleeding into an inflamed pericardium can cause tamponade.
      wordings: [thrombolysis, alteplase, fondaparinux, treatment-dose heparin]
    steroids:
      label: Steroids as first treatment
      penalty: 1
      why: They make recurrence more likely.
      wordings: [start prednisolone, start steroids, give steroids]
  modelPlan: He has no high-risk features and can go home. Ibuprofen 600 mg three times daily for one to two weeks, then taper, with omeprazole. Colchicine 500 micrograms twice daily for three months. Avoid strenuous activity until the pain and CRP have settled. Follow-up in a week with a repeat CRP, and return at once if breathless, faint or febrile.

hints:
  thinking:
    - {needs: [], leadsTo: finding.positional, text: "Two days of unbroken pain in a young man is seldom his arteries. Explore what changes it, including posture."}
    - {needs: [finding.positional], leadsTo: exam.cardiovascular, text: "A pain that shifts with posture suggests two surfaces touching. You may be able to hear them."}
    - {needs: [exam.cardiovascular], leadsTo: test.ecg, text: "That extra sound carries on when his lungs are still. See whether the tracing is abnormal in one territory or in many."}
  historyDone: A virus came first, then a pain that moves with breath and posture but not with effort. Which layer in the chest behaves like that?
  examinationDone: The added sound keeps time with the heart, not the lungs. Flat neck veins tell you that nothing is being squeezed.
  investigationsDone: The tracing is abnormal across several territories, yet the muscle is unharmed. Think of what lies just outside it.

teaching: Two of four features make the diagnosis of pericarditis, namely typical pain, a rub, widespread ST elevation or PR depression, and a new effusion. Admit for fever above 38 °C, a large effusion, raised troponin, immunosuppression or anticoagulation. Colchicine added to an NSAID roughly halves recurrence.
