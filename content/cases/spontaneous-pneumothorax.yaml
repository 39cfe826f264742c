format: 1
id: finlay-zhou
title: My chest hurts
specialty: Emergency medicine
difficulty: 1
presentation: chest-pain
hintPool: 3

patient: {name: Finlay Zhou, age: 24, sex: male, manner: calm}
setting: Emergency department, 19:45
briefing: Came in by taxi with a housemate. He is polite and composed, and has been waiting for twenty minutes.
vitals: {heartRate: 102, bloodPressure: 122/74, respiratoryRate: 23, oxygenSaturation: 93, temperature: 36.7}

topics:
  diving:
    name: Diving and flying
    examples: [Do you dive?, Do you go scuba diving?, Any flights coming up?, Are you planning to fly?, Have you been diving recently?]

symptoms:
  chest-pain:
    answer: Yes, I've got a pain in my chest. | It's my chest that hurts.
    onset: About three hours ago. | At around half past four.
    onset-speed: All at once, like a switch being flicked. | Like a switch. One moment to the next.
    trigger: I was sitting editing a track. I'd just had a stretch, that's all. | Just sitting at my computer.
    site: It's only on the left side, high up. | The upper left side.
    radiation: I feel it a little in the shoulder above it. Not the arm. | Slightly into the shoulder.
    character: Sharp, a bit like a bad stitch. | A sharp sort of stitch.
    severity: It was seven out of ten at first, and it's about five now. | Around five.
    timing: It's been there the whole time. | It's constant.
    progression: The pain's dulled slightly since it began. | A touch easier than at first.
    aggravating: Filling my lungs makes it catch. | It catches when I fill my lungs.
    pleuritic: Yes, it catches sharply if I try to fill my lungs. | Filling my lungs hurts.
    positional: Leaning or lying doesn't really change it. | Position makes no difference.
    exertional: The pain's the same whether I move or rest. | Effort doesn't alter the pain.
    meal-related: It's nothing to do with eating. | Food's not a factor.
    relieving: Shallow breaths help a bit. | Keeping my breaths small.
    treatments-tried: I had a couple of paracetamol. They helped slightly. | Just paracetamol.
    previous-episodes: No, this is new to me. | I've never had it before.
  breathlessness:
    answer: Yes, I'm out of breath, even sitting here. It's like I've only got half the room in there. | I'm noticeably out of breath.
    onset: It came with the pain, three hours ago. | Since the pain began.
    onset-speed: It came on like a switch, with the pain. | Straight away.
    progression: It's a little worse than at first. | Slightly worse.
    exertional: Any walking makes it much worse. | It's worse on the move.
    severity: I can talk, but I wouldn't want to try stairs. | Enough to slow me right down.
  cough:
    answer: I've had a small dry cough since it started. | A slight dry cough.
    onset: Only these three hours. | Since this afternoon.
    character: Just a tickle. | Dry and tickly.

answers:
  complaint: My chest started hurting this afternoon. It hasn't settled, so I thought I'd better come in. | I've had chest pain since this afternoon.
  tell-more: I gave it a couple of hours, and then my housemate ordered a taxi. | It just doesn't feel right.
  ideas: I assumed I'd pulled a muscle, but it feels deeper. | A pulled muscle, perhaps.
  concerns: Mostly that I'll miss a trip I've been saving for. | Whether it'll wreck my plans.
  expectations: An X-ray, maybe. If something can be done to fix it quickly, I'd rather have it done. | I'd like it sorted quickly, even if that means a procedure.
  impact: I had to abandon my work, and I can't get up the stairs at home. | I can't do much at all.
  sputum: Nothing comes up when I cough. | No phlegm.
  haemoptysis: I haven't coughed up blood. | No blood.
  wheeze: I'm not wheezing. | No wheeze.
  fever: I've had no fever. I felt completely well at lunchtime. | No fever at all.
  recent-illness: I haven't had any colds lately. | I've been well.
  exercise-tolerance: I got out of breath walking from the taxi. Normally I cycle everywhere. | Twenty metres leaves me out of breath.
  orthopnoea: Lying down isn't much different from sitting. | It's about the same flat.
  calf-pain: Neither calf is sore or swollen. | Both calves are fine.
  leg-swelling: Neither calf is swollen, nor my ankles. | No swelling.
  injury: I haven't had a knock or a fall, nothing like that. | No knock to the chest.
  fainting: I haven't fainted. | No blackouts.
  dizziness: I don't feel dizzy. | Not light-headed.
  palpitations: I've not noticed any palpitations. | No fluttering.
  weight-change: My weight never changes. I've always been tall and skinny. | Same as ever.
  joint-pain: My joints are fine, and I'm not double-jointed. | No joint trouble.
  medical-history: I've no medical conditions, and no asthma or lung disease. | Nothing. No asthma either.
  lung-history: I've never had asthma or any lung trouble. | No asthma, no.
  clot-history: I've never had a clot. | No clots.
  surgery: I've had my wisdom teeth out, years ago. | Only wisdom teeth.
  mouth: My teeth and mouth are fine. | No trouble there.
  medication: I don't take any medication. | Nothing regular.
  supplements: I've only had two paracetamol. | Just paracetamol today.
  allergies: I've no allergies, including to local anaesthetic. | None.
  family-history: Nothing runs in the family. No lung or heart problems, and no clots. | They're all well.
  smoking: I smoke about ten roll-ups a day, since I was seventeen. | Ten roll-ups a day.
  alcohol: I drink five or six pints a week. | A few pints at gigs.
  recreational-drugs: I have cannabis most weekends, through a bong. Nothing else. | Just cannabis.
  occupation: I'm a sound engineer. | I work in a recording studio.
  exercise: I cycle, and I've just started learning to scuba dive. I haven't been in the water for two months. | Cycling, and some scuba lessons.
  living-situation: I share a house with three friends. | In a shared house.
  support: My housemates would keep an eye on me. | I've friends at home.
  travel: I haven't been away, but I'm flying to Egypt in nine days for a scuba course. | Not yet. I've a scuba trip booked.
  immobility: I've had no long journeys or time in bed. | Nothing like that.
  diet: I'm vegetarian and eat plenty. | Vegetarian.
  immunisation: I've had all the usual vaccines. | I'm up to date.
  sexual-history: I've had the same boyfriend for a year. | One partner.
  driving: I don't drive. | No licence.
  diving: I've started scuba lessons, though not for two months. I'm flying to Egypt for a course in nine days. | I'm learning to scuba dive, and I fly out in nine days.

findings:
  sudden:
    label: Sudden onset
    weight: 2
    topics: [chest-pain.onset-speed, breathlessness.onset-speed]
    tells: [switch]
    why: An instant onset points to a mechanical event rather than infection.
    question: Did the pain start suddenly or gradually?
    nudge: Ask how quickly it came on.
    direction: Inflammation takes hours, and other causes take seconds.
  unilateral:
    label: Confined to the left side
    weight: 1
    topics: [chest-pain.site]
    tells: [left side]
    why: Pain on one side points to the pleura and tells you which lung to examine.
    question: Where exactly is the pain?
    nudge: Get him to show you where it hurts.
    direction: Central and lateral pains have different causes.
  pleuritic:
    label: Pleuritic pain
    weight: 2
    topics: [chest-pain.pleuritic, chest-pain.aggravating]
    tells: [fill my lungs, filling my lungs]
    why: Pain on inspiration comes from the parietal pleura.
    question: Does it hurt when you breathe in?
    nudge: Explore what aggravates the pain.
    direction: Its link with breathing shows which layer is involved.
  breathless:
    label: Markedly breathless
    weight: 3
    topics: [breathlessness, exercise-tolerance]
    tells: [out of breath]
    why: Symptoms, more than size, decide whether he needs a procedure.
    question: Are you short of breath?
    nudge: Ask about his breathing.
    direction: How much it limits him will decide the treatment.
  smoker:
    label: Smokes tobacco
    weight: 2
    topics: [smoking]
    tells: [roll-ups]
    why: Smoking multiplies the risk about twentyfold in men and makes recurrence more likely.
    question: Do you smoke?
    nudge: Ask about cigarettes.
    direction: Habits matter even at 24.
  cannabis:
    label: Smokes cannabis
    weight: 1
    topics: [recreational-drugs]
    tells: [cannabis]
    why: Cannabis is linked with apical bullae.
    question: Do you use any recreational drugs?
    nudge: Ask without judgement about drugs.
    direction: Several recreational substances can cause chest pain.
  no-lung-disease:
    label: No underlying lung disease
    weight: 1
    topics: [medical-history, lung-history]
    tells: [asthma]
    why: This makes it primary rather than secondary, which changes the management.
    question: Do you have any lung conditions?
    nudge: Check his past health, particularly his lungs.
    direction: The same event is treated differently in healthy and diseased lungs.
  diving:
    label: Takes scuba lessons
    weight: 1
    topics: [exercise, travel, diving]
    tells: [scuba]
    why: He must not dive again without definitive surgery, nor fly until a week after full resolution.
    question: What sports or hobbies do you do?
    nudge: Ask about his pastimes and travel plans.
    direction: What he does in his free time may affect your advice.

examination:
  general: {finding: "Tall and thin. Breathing quickly but speaking in sentences. No cyanosis. Arm span, palate and joints are normal."}
  respiratory:
    finding: Trachea central. The left chest moves less, is hyper-resonant and has very quiet breath sounds. The right is normal. No crackles or surgical emphysema.
    required: Hyper-resonance with quiet breath sounds gives the diagnosis at the bedside.
    nudge: Percuss as well as listen, and compare the sides.
  cardiovascular:
    finding: Pulse 102, regular and of good volume. JVP not raised. Heart sounds normal, with no rub.
    required: It shows that there is no tension.
    nudge: Check that his circulation is not being compromised.

values: {ph: 7.46, pco2: 4.4, fev1: 54, fvc: 56, peak-flow: 58}

tests:
  chest-xray:
    essential: It confirms the diagnosis and shows that there is room to intervene safely.
    nudge: A plain film should settle this. Follow the lung markings out to the ribs.
    report: A visible lung edge on the left, 4 cm from the chest wall at the hilum, with no markings beyond it. The mediastinum is central.
    picture: {pneumothorax: {side: left, size: large}}
  ct-chest:
    inappropriate: A first episode with a clear plain film needs no CT.
    report: A large volume of air in the left pleural space, with small blebs at the apex.
    picture: {pneumothorax: {side: left, size: large}}
  ctpa:
    inappropriate: The signs and plain film explain everything, and he has no risk factor for thrombosis.
    report: No embolus. A large volume of air in the left pleural space.
    picture: {pneumothorax: {side: left, size: large}}
  spirometry:
    inappropriate: Forced breathing could enlarge the leak.
    report: One poor effort, cut short by pain.
  pleural-aspiration:
    reasonable: Needle aspiration is one of the treatments.
    report: Air is drawn freely from the left side. There is no fluid.
  ct-aorta:
    inappropriate: Nothing in the story or pulses suggests the aorta.
    report: Normal aorta. A large volume of air in the left pleural space.
    picture: {pneumothorax: {side: left, size: large}}
reasonableTests: [abg, troponin, d-dimer, fast-scan]

diagnosis:
  title: Spontaneous pneumothorax
  code: J93.1
  synonyms: [pneumothorax, primary spontaneous pneumothorax, primary pneumothorax, left pneumothorax, simple pneumothorax, collapsed lung, PTX, PSP]
  giveaways: [air leak]
  for:
    finding.sudden: Sudden pleuritic pain
    finding.smoker: A tall young smoker
    exam.respiratory: Hyper-resonant and quiet on the left
    test.chest-xray: A visible lung edge

rivals:
  - title: Pulmonary embolism
    for: {finding.breathless: Sudden pain with breathlessness}
    against: {answer.calf-pain: No leg symptoms, exam.respiratory: One-sided hyper-resonance}
  - title: Acute pericarditis
    for: {finding.pleuritic: Sharp pain on inspiration}
    against: {answer.chest-pain.positional: No change with posture, exam.cardiovascular: No rub}
  - title: Tension pneumothorax
    for: {finding.breathless: Increasing breathlessness}
    against: {exam.cardiovascular: Circulation intact, test.chest-xray: Central mediastinum}

management:
  actions:
    drain:
      label: Remove the air by aspiration, an ambulatory device or a drain
      weight: 3
      wordings: [needle aspiration, aspirate, chest drain, intercostal drain, pleural vent, ambulatory device, chest tube]
    oxygen:
      label: Give oxygen
      weight: 1
      wordings: [oxygen, O2, nasal cannulae, target saturations]
    analgesia:
      label: Relieve the pain
      weight: 1
      wordings: [analgesia, paracetamol, pain relief, ibuprofen]
    repeat-film:
      label: Repeat the film and arrange respiratory follow-up
      weight: 2
      wordings: [repeat chest X-ray, repeat CXR, respiratory follow-up, respiratory clinic, pleural clinic]
    pressure:
      label: Advise against flying and diving
      weight: 2
      wordings: [avoid flying, avoid diving, avoid air travel, avoid scuba, flying advice, diving advice]
    smoking:
      label: Help him to stop tobacco and cannabis
      weight: 2
      wordings: [smoking cessation, stop smoking, stop cannabis, nicotine replacement]
  harmful:
    positive-pressure:
      label: Positive pressure ventilation without a drain
      penalty: 3
      why: It can put the chest under tension.
      wordings: [CPAP, BiPAP, NIV, non-invasive ventilation]
    anticoagulate:
      label: Treatment-dose anticoagulation
      penalty: 2
      why: He has no thrombosis and is about to have a pleural procedure.
      wordings: [apixaban, rivaroxaban, treatment-dose LMWH, thrombolysis]
  modelPlan: Oxygen and analgesia. He is symptomatic and mildly hypoxic, so remove the air today by needle aspiration, with a chest drain if that fails. Repeat chest X-ray afterwards, observe, and arrange respiratory follow-up in two to four weeks. Avoid flying until a week after full resolution, and avoid diving permanently. Offer smoking cessation support, covering cannabis too.

hints:
  thinking:
    - {needs: [], leadsTo: finding.sudden, text: "In a fit young adult, the way that a chest pain began tells you more than how bad it is."}
    - {needs: [finding.sudden], leadsTo: exam.respiratory, text: "Something changed in an instant and his saturations are low. The two sides of his chest may no longer match."}
    - {needs: [exam.respiratory], leadsTo: test.chest-xray, text: "Quiet and dull means fluid or solid. Quiet and hollow means something else, and he is stable enough for a film."}
  historyDone: An instant, one-sided pain with breathlessness in a young smoker suggests that something has given way.
  examinationDone: One side is hollow to percussion but nearly silent. A central trachea and a good pulse give you time.
  investigationsDone: Look for a fine line parallel to the ribs, and at what is missing outside it.

teaching: Sudden pleuritic pain and breathlessness in a tall young smoker is a primary spontaneous pneumothorax. Look for tension first, which is treated before any film. Otherwise symptoms and the patient's priorities, rather than size alone, decide between observation, an ambulatory device, aspiration and a drain. Always advise on smoking, flying and diving.
