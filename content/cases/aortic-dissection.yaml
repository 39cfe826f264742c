format: 1
id: howard-demir
title: Severe pain in the chest
specialty: Emergency medicine
difficulty: 3
presentation: chest-pain
hintPool: 5

patient: {name: Howard Demir, age: 64, sex: male, manner: in-pain}
setting: Emergency department, 16:05
briefing: Brought from home by his neighbour. He cannot get comfortable on the trolley. The nurse asks whether you want the usual chest pain drugs drawn up.
vitals: {heartRate: 102, bloodPressure: 188/84, respiratoryRate: 22, oxygenSaturation: 97, temperature: 36.7}

topics:
  connective-tissue:
    name: Connective tissue disease
    examples: [Do you have Marfan's?, Do you have Marfan syndrome?, Any connective tissue disorders?, Do you have Ehlers-Danlos?]

symptoms:
  chest-pain:
    answer: God, yes. It's my chest. | The pain's in my chest. It's terrible.
    onset: Three o'clock. About an hour ago. | Just over an hour.
    onset-speed: In a split second. It was at its worst straight away. | Instantly. A split second.
    trigger: I was heaving a bag of compost out of the boot. | Lifting compost.
    site: Front of the chest, high up in the middle. | Behind the top of the breastbone.
    radiation: It's moved through to between my shoulder blades. And it's working its way down. | Through to the shoulder blades, and going lower.
    character: Like something ripping inside me. | A ripping feeling.
    severity: Ten out of ten at the start. Nine now. Worst I've ever had. | The worst pain of my life.
    timing: It doesn't stop. Not for a moment. | Constant.
    progression: A shade less at the front now. But it's travelled, to between the shoulder blades. | It's shifted to the shoulder blades.
    aggravating: Nothing makes it worse. It couldn't be. | It's the same whatever I do.
    relieving: Nothing eases it. I've tried every way of sitting. | Nothing at all.
    pleuritic: A deep breath doesn't alter it. | Same breathing in or out.
    positional: Forward, back, makes no odds. | No position helps.
    exertional: Keeping still doesn't help. | It's just as bad at rest.
    meal-related: Nothing to do with food. | I'd not been eating.
    treatments-tried: Took nothing. Came straight here. | No time to take anything.
    previous-episodes: Never. Not even a niggle on the stairs. | Never had chest pain.
  back-pain:
    answer: Yes. Between the shoulder blades. It's come through from the front. | Right between the shoulder blades.
    onset: Ten minutes after the chest. | Soon after it began.
    severity: As bad as the front now. | Nine out of ten.
    progression: It's creeping lower. | Moving downwards.
  numbness:
    answer: My left hand's tingling. It feels cold, too. | Pins and needles in the left hand.
    onset: Since the car. Half an hour. | About thirty minutes.
    site: The whole hand and forearm. Face and legs are fine. | Only that arm.
  weakness:
    answer: My left hand feels heavy and cold. I can move it. Legs and face are all right. | Just a heavy left hand.
    onset: Half an hour or so. | Since the drive here.
  dizziness:
    answer: I nearly blacked out when it hit. Had to hang on to the car. | Nearly blacked out, at the start.
    onset: Right at the start. It passed in a minute. | Only when it began.
  sweating:
    answer: I'm sweating, yes. Soaked. | Clammy all over.
    onset: From the moment it hit. | The past hour.
  nausea-vomiting:
    answer: Queasy with the pain. Haven't been sick. | A bit sick. No vomiting.
    onset: Since it began. | This past hour.
  colour-change:
    answer: My neighbour said I'd gone white. | Pale, apparently.
    onset: When he found me. | An hour ago.

answers:
  complaint: My chest. Terrible pain. Do something, please. | It's my chest. I can't bear it.
  tell-more: I shouted and next door came running. I've never made a noise like that. | Something's badly wrong. I know it.
  ideas: Heart attack. Must be. | It's my heart, isn't it?
  concerns: I think I'm dying. Someone phone my daughter. | That I won't get through this.
  expectations: Something for the pain. Quickly. | Pain relief, first.
  impact: I can't think. Can't keep still. | I can't do anything.
  fainting: I nearly blacked out when it hit. Didn't quite go. | Nearly blacked out, but not fully.
  breathlessness: Not short of breath. Just the pain. | Breathing's all right.
  abdominal-pain: Nothing in my belly. | No belly pain.
  flank-pain: Not as low as the kidneys. | Nothing in my sides.
  speech: My speech is fine. | No slurring.
  vision: I can see fine. | Eyes are normal.
  headache: No headache. | My head's fine.
  calf-pain: No pain in my legs. | Legs are all right.
  cough: No cough. | Not been coughing.
  palpitations: No fluttering. | Heartbeat feels steady.
  injury: I didn't fall. Nothing hit me. | No injury.
  movement: I can move everything. | It all moves.
  anxiety: Not normally anxious. Terrified now. | Only today.
  exercise-tolerance: Normally I walk three miles, no bother. | Miles, until today.
  medical-history: High blood pressure, fifteen years. Badly controlled, they say. Nothing else. | Only high blood pressure.
  blood-pressure: High blood pressure, for years. It was 180 at the last check. | High blood pressure, for years.
  heart-history: No heart trouble. No stroke. | None.
  diabetes: Not diabetic. | No diabetes.
  cholesterol: Cholesterol was borderline. Not treated. | A bit up.
  surgery: No operations. | Never had one.
  previous-care: Not seen the GP for a year. Never had a scan. | No recent check-ups.
  medication: Meant to take ramipril and amlodipine. I gave them up six months ago. | Two tablets, but I gave them up.
  adherence: I don't take my tablets. Gave them up six months ago. Felt fine without. | Not had a tablet in six months.
  medication-changes: Nothing new. I had two tablets, and gave them up six months back. | Stopped my tablets myself. Nothing new.
  blood-thinners: No blood thinners. No aspirin. | None.
  allergies: No allergies. | None I know of.
  family-history: My father dropped dead at fifty-nine. A burst artery in the chest, they said. | Dad died of a burst artery.
  smoking: I smoke fifteen a day. Since the navy. | Fifteen a day, forty-odd years.
  alcohol: A whisky most nights. | One whisky a night.
  recreational-drugs: No drugs. No cocaine. | Never.
  occupation: Retired. Marine engineer. | I was a ship's engineer.
  living-situation: I live alone. Widowed. | On my own.
  support: Daughter's twenty minutes away. Good neighbours. | My daughter.
  recent-food: Sandwich at one. Nothing since. | Lunch, at one.
  diet: Ready meals, mostly. Too much salt. | Not the best.
  exercise: Walking and the garden. | Gardening.
  travel: Not been anywhere. | No trips.
  immunisation: Jabs are up to date. | Had them all.
  sexual-history: Nobody since my wife died. | No partner.
  driving: I drive. Not today. | Yes, a car.
  connective-tissue: No Marfan's or anything like it. Not that I've been told. | Never been told I've anything of that sort.

findings:
  abrupt:
    label: Maximal at the instant of onset
    weight: 3
    topics: [chest-pain.onset-speed]
    tells: [split second]
    why: Ischaemic pain builds over minutes; pain that is worst at once means something has torn.
    question: Did the pain come on suddenly or gradually?
    nudge: Pin down how quickly the pain reached its worst.
    direction: The speed of onset separates a blockage from a mechanical event.
  ripping:
    label: Ripping pain
    weight: 2
    topics: [chest-pain.character]
    tells: [ripping]
    why: A ripping or tearing quality is a high-risk feature, though its absence excludes nothing.
    question: What does the pain feel like?
    nudge: Do not assume that it is a pressure. Let him describe it.
    direction: His own word for the pain may not be the one that you expect.
  migrating:
    label: Has migrated to between the shoulder blades
    weight: 3
    topics: [chest-pain.radiation, chest-pain.progression, back-pain]
    tells: [shoulder blades]
    why: Pain that moves follows the tear as it extends along the vessel.
    question: Does the pain spread anywhere?
    nudge: Ask whether the pain has stayed where it began.
    direction: Where a pain goes can trace the structure that causes it.
  limb:
    label: Cold, tingling or heavy left hand
    weight: 2
    topics: [numbness, weakness]
    tells: [left hand]
    why: Chest pain with a limb or neurological symptom suggests that a branch artery is obstructed.
    question: Have you had any numbness or tingling?
    nudge: Ask about feeling and power in his limbs.
    direction: A symptom far from the chest would change the meaning of this pain.
  presyncope:
    label: Near-syncope at the onset
    weight: 1
    topics: [dizziness, fainting]
    tells: [nearly blacked out]
    why: Syncope is commoner when the ascending aorta is involved.
    question: Have you fainted at all?
    nudge: Ask whether he stayed fully conscious.
    direction: Any effect on the brain's supply marks a chest pain as high risk.
  hypertension:
    label: Long-standing hypertension
    weight: 2
    topics: [medical-history, blood-pressure]
    tells: [high blood pressure]
    why: It is the commonest risk factor.
    question: Do you have any medical conditions?
    nudge: Ask about his long-term conditions.
    direction: Find out whether today's readings are new.
  untreated:
    label: Stopped his tablets six months ago
    weight: 1
    topics: [medication, adherence, medication-changes]
    tells: [gave them up]
    why: Months of uncontrolled pressure, then a heavy lift, stressed the vessel wall.
    question: What medicines do you take regularly?
    nudge: Ask what he is prescribed and how he gets on with it.
    direction: A prescription is not the same as a treatment.
  family:
    label: Father died of a ruptured artery
    weight: 1
    topics: [family-history]
    tells: [burst artery]
    why: About a fifth of thoracic aortic disease is familial.
    question: Do any illnesses run in your family?
    nudge: Ask what his parents died of.
    direction: Some causes of chest pain are inherited.

examination:
  general: {finding: "Pale, sweating and restless with pain. Ordinary build, with no long fingers or high palate."}
  hydration: {finding: "Moist mucous membranes. The right hand is warm. The left is cool, with a capillary refill of 4 seconds."}
  cardiovascular:
    finding: Pulse 102, bounding at the right wrist and barely felt at the left. JVP not raised. A soft early diastolic murmur at the left sternal edge. Heart sounds not muffled.
    required: A pulse deficit and new aortic regurgitation are the key signs.
    nudge: Feel both wrists together, then listen in diastole.
  legs:
    finding: Femoral and foot pulses present and equal. The left brachial and radial pulses are weak. Calves soft, with no oedema.
  limb-neurology:
    finding: Power and reflexes normal in all four limbs. Light touch is dulled over the cool left hand. Plantars downgoing.
    required: The carotid and spinal arteries may be involved, and the surgeon needs a baseline.
    nudge: Check power and sensation in all four limbs.
  respiratory:
    finding: Rate 22. Air entry equal and bases clear. No surgical emphysema.
    required: It looks for pneumothorax, haemothorax and pulmonary oedema.
    nudge: Listen to both lungs.
  eyes: {finding: Acuity and pupils normal. Arteriovenous nipping in both fundi. Discs flat.}

values: {d-dimer: 6800, troponin: 24, white-cells: 12.6, lactate: 2.4, creatinine: 112, total-cholesterol: 5.6}

tests:
  ct-aorta:
    essential: It confirms the diagnosis and shows whether the ascending aorta is involved.
    alternatives: [transoesophageal-echo]
    nudge: He needs urgent cross-sectional imaging, with contrast timed for the systemic arteries.
    report: An intimal flap runs from the aortic root through the arch into the descending aorta, with true and false lumens. The left subclavian origin is narrowed. No pericardial blood.
    picture: {dissection: type-a}
  ecg:
    essential: It looks for infarction, as a rival or as a complication.
    nudge: Get a tracing before anyone gives the usual drugs.
    report: Sinus tachycardia at 102. Voltage criteria for left ventricular hypertrophy. No ST elevation.
    picture: {lvh: true}
  group-and-save:
    essential: He needs emergency surgery and may bleed massively.
    alternatives: [crossmatch]
    nudge: Think what the transfusion laboratory would need if he went to theatre.
  both-arms-bp:
    reasonable: A difference above 20 mmHg is a high-risk sign.
    report: Right arm 188/84. Left arm 132/70.
  chest-xray:
    reasonable: It may show a clue, but a normal film excludes nothing.
    report: The upper mediastinum is widened. The lungs are clear.
    picture: {wideMediastinum: true}
  echocardiogram:
    reasonable: At the bedside it looks for tamponade and valve involvement.
    report: The aortic root measures 50 mm, with a mobile linear echo above the valve. Moderate aortic regurgitation. Thick left ventricle. No effusion.
  transoesophageal-echo:
    reasonable: An alternative for a patient too unstable for CT.
    report: A flap in the ascending aorta and arch, with moderate aortic regurgitation.
  ct-chest:
    reasonable: It shows the lesion, though a dedicated angiogram maps it better.
    report: A flap divides both the ascending and descending aorta. The lungs are clear.
    picture: {dissection: type-a}
  ctpa:
    inappropriate: The story points to the aorta, and this scan is timed for the wrong vessels.
    report: No pulmonary embolus. The ascending aorta is dilated and appears to hold a flap.
    picture: {dissection: type-a}
  arterial-duplex:
    inappropriate: The arm is a consequence, and scanning it wastes time.
    report: Damped flow in the left subclavian and brachial arteries. Normal flow in the legs.
  coronary-angiogram:
    inappropriate: A catheter may enter the false lumen, and the heparin and delay could be fatal.
    report: Abandoned when contrast outlined a false channel in the ascending aorta.
  ct-coronary-angiogram:
    inappropriate: It covers too little of the aorta to plan surgery.
    report: Patent coronary arteries. A flap is seen in the aortic root.
reasonableTests: [troponin, d-dimer, crossmatch, fibrinogen, fast-scan, ultrasound-aorta, amylase, lipase, abg, bnp]

diagnosis:
  title: Aortic dissection
  code: I71.0
  synonyms: [type A dissection, thoracic aortic dissection, acute aortic dissection, Stanford type A aortic dissection, dissecting aortic aneurysm, acute aortic syndrome, thoracic dissection]
  giveaways: [dissection, aorta, aortic, false lumen]
  for:
    finding.abrupt: Worst at the very start
    finding.migrating: Migrating to the back
    exam.cardiovascular: Pulse deficit and a diastolic murmur
    test.ct-aorta: A flap from the root onwards

rivals:
  - title: ST-elevation myocardial infarction
    for: {answer.sweating: Severe pain with sweating, test.troponin: Slightly raised troponin}
    against: {finding.abrupt: Instant onset, test.ecg: No ST elevation}
  - title: Pulmonary embolism
    for: {finding.presyncope: Sudden pain with near-syncope, test.d-dimer: Raised D-dimer}
    against: {answer.breathlessness: Not breathless, exam.cardiovascular: Unequal pulses}
  - title: Spontaneous pneumothorax
    for: {finding.abrupt: Sudden pain in a smoker}
    against: {exam.respiratory: Equal air entry}

management:
  actions:
    surgery:
      label: Refer at once for emergency cardiac surgery
      weight: 3
      wordings: [cardiothoracic, cardiac surgeon, emergency surgery, surgical repair, aortic repair, aortic centre]
    beta-blocker:
      label: Lower the pulse and pressure with an IV beta blocker
      weight: 3
      wordings: [labetalol, esmolol, beta blocker, IV antihypertensive, blood pressure control, lower blood pressure]
    analgesia:
      label: Give an IV opioid
      weight: 2
      wordings: [morphine, fentanyl, opioid, analgesia]
    blood:
      label: Gain access and crossmatch blood
      weight: 2
      wordings: [crossmatch, large-bore cannula, group and save, IV access]
    monitor:
      label: Monitor in a critical care area, with an arterial line
      weight: 1
      wordings: [arterial line, ICU, critical care, resus, continuous monitoring]
  harmful:
    antithrombotics:
      label: Giving antiplatelets or anticoagulants
      penalty: 3
      why: They worsen bleeding into the false lumen and at surgery.
      wordings: [aspirin, ticagrelor, fondaparinux, heparin, anticoagulation, DAPT]
    thrombolysis:
      label: Thrombolysis
      penalty: 3
      why: It can cause fatal rupture or tamponade.
      wordings: [thrombolysis, alteplase, tenecteplase, fibrinolysis]
  modelPlan: Move to resus and call the cardiothoracic surgeons now for emergency surgery. IV morphine. IV labetalol to a pulse near 60 and a systolic of 100 to 120, measured by an arterial line in the right arm. Two large-bore cannulae, crossmatch six units and keep nil by mouth. Call his daughter.

hints:
  thinking:
    - {needs: [], leadsTo: finding.abrupt, text: "Several killers look alike here, and the treatment for one is fatal in another. Begin with exactly how the pain started."}
    - {needs: [finding.abrupt], leadsTo: finding.migrating, text: "Starved muscle takes minutes to hurt. A pain that peaks at once is structural, so ask where it has gone since."}
    - {needs: [finding.migrating], leadsTo: exam.cardiovascular, text: "Something is extending from front to back. Compare the circulation on his two sides."}
    - {needs: [exam.cardiovascular], leadsTo: test.ct-aorta, text: "A leaking valve and a missing pulse share one structure. Image it before giving anything that thins the blood."}
  historyDone: The pain began at full strength and then travelled, and now a limb is affected. Which structure runs along that route?
  examinationDone: One lesion has reached both a heart valve and the supply to one arm. Think what lies between them.
  investigationsDone: The tracing shows years of strain but no blocked artery. On the scan, count the channels in the great vessel and note where they begin.

teaching: Ask how fast every severe chest pain reached its peak. Abrupt, migrating pain, or pain with a limb or neurological deficit, is aortic dissection until CT shows otherwise. A small troponin rise must not lead to antithrombotics. Type A needs emergency surgery; meanwhile control the pain, and give a beta blocker before any vasodilator, cautiously if the aortic valve is leaking badly.
