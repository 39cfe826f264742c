format: 1
id: alasdair-rahman
title: Nagging backache
specialty: Primary care
difficulty: 3
presentation: back-pain
hintPool: 5

patient: {name: Alasdair Rahman, age: 70, sex: male, manner: stoical}
setting: GP surgery, 11:10
briefing: His wife made the appointment, about his back. He says that it is only to be expected at seventy, and sits down very slowly.
vitals: {heartRate: 88, bloodPressure: 138/82, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.6}

symptoms:
  back-pain:
    answer: My back's sore, aye. I've had worse. | It's a nagging ache in the back.
    onset: Three months or thereabouts. | About three months.
    onset-speed: It came on slowly, then took a sharp turn three weeks ago when I sneezed. | Slowly, until I sneezed three weeks back.
    trigger: Nothing started it. It got a lot worse three weeks ago, and all I did was sneeze. | No injury. A sneeze made it worse.
    site: In the spine itself, about where the bottom ribs join. Higher than a belt. | The middle of the back, on the bone.
    radiation: It stays there. Nothing down the legs. | It doesn't travel.
    character: A deep, gnawing ache, like toothache in the bone. | Deep and gnawing.
    severity: Six, maybe. My wife would tell you eight. | About six.
    timing: It's there all the time, and it wakes me at night. | Constant, and it wakes me.
    progression: Worse week on week, and much worse since I sneezed three weeks ago. | Steadily worse, especially since that sneeze.
    aggravating: Turning, or standing for long. | Moving about.
    relieving: Nothing much. Lying down doesn't shift it, and it wakes me at night. | Rest doesn't help. It still wakes me.
    positional: There's no position that gets rid of it. | It's there however I lie.
    exertional: It's worse for moving, but it's there at rest too. | Exercise doesn't ease it.
    pleuritic: A deep breath catches me in the ribs. | A bit, in the ribs.
    treatments-tried: I've been taking ibuprofen three times a day for three weeks. It does little. | Ibuprofen, to little effect.
    previous-episodes: I've never been troubled with my back before. | No, never.
  chest-pain:
    answer: I've a sore rib on the right, tender to lean on. Nothing like a heart pain. | Just a sore rib.
    onset: A month or so. | About four weeks.
    site: One spot, on the right side. | On the right.
  fatigue:
    answer: I'm done in by midday, I'll admit. | I'm done in most days.
    onset: Four or five months. | Since before the back.
    progression: It's getting worse. | Worse lately.
  breathlessness:
    answer: I'm a bit short of wind on a hill. | Only on hills.
    onset: A couple of months. | Two months or so.
  weight-change:
    answer: I've dropped about a stone. I wasn't trying to. | A stone lighter.
    onset: Over four months. | Since the summer's end.
  appetite:
    answer: I've not much appetite. | I leave half my plate.
    onset: A month or two. | Some weeks.
  thirst:
    answer: I've a terrible thirst on me. I take a jug of water to bed. | I'm always at the jug.
    onset: Three weeks or so. | The last few weeks.
  urinary-frequency:
    answer: I'm passing a lot of water, and I'm up three times a night. It's all those jugs I drink. | A lot, with the jug I get through.
    onset: Three weeks. | A few weeks.
  urinary:
    answer: I'm passing more than usual, with all the jugs of water. The flow's good and I've full control. | More of it, from the jug, but no trouble going.
    onset: About three weeks. | Lately.
  constipation:
    answer: I've been bunged up, going every fourth day. That's new. | Bunged up, aye.
    onset: About a month. | Four weeks.
  bowel-habit:
    answer: My bowels are bunged up. Every fourth day, when it used to be daily. | Bunged up, this last month.
    onset: About a month. | Four weeks or so.
  nausea-vomiting:
    answer: I'm a wee bit queasy at times. I've not been sick. | Slightly queasy.
    onset: A fortnight. | Two weeks.
  colour-change:
    answer: My wife says I'm pale. | Pale, I'm told.
    onset: A month or two. | Some weeks.
  movement:
    answer: I can't bend to my laces. I walk well enough. | Bending's the trouble.
    onset: Three weeks. | The last few weeks.

answers:
  complaint: It's just a sore back. My wife thought I should mention it. | A bit of backache, that's all.
  tell-more: It's hung about longer than I'd like. I don't want to make a song and dance. | It's not shifting.
  ideas: Wear and tear, I'd think. | Old age.
  concerns: I'd not like to be a burden to my wife. | Ending up dependent.
  expectations: A stronger painkiller would do. | Something for the pain.
  impact: I've given up the golf, and I can't cut the grass. | I'm not doing much.
  sleep: The back wakes me every night. I end up in the chair. | It wakes me nightly.
  recent-illness: I've had two chest infections and a dose of shingles since the summer. I never used to ail. | Two chest infections, and shingles.
  antibiotics: I've had two courses since the summer, for chest infections. The last was six weeks ago. | Twice, for chest infections.
  previous-care: I saw the nurse twice for chest infections. Nobody's looked at the back, and I've had no blood tests for years. | Only for the chest infections.
  injury: I've had no fall or knock at all. It got worse with a sneeze. | No injury, only a sneeze.
  weakness: My legs are as strong as ever. | As strong as ever.
  numbness: No, I've no numbness anywhere. | No numbness.
  saddle-numbness: No, the feeling's normal down below. | All normal.
  incontinence: No, I've had no accidents. | I've full control.
  urine-flow: The stream's good. I've no trouble starting. | It flows fine.
  haematuria: No, there's no blood in my water. | None.
  blood-in-stool: No, there's no blood in my motions. | None.
  fever: No, I've no fever just now. | No temperature.
  night-sweats: No, I don't sweat at night. | Not at night, no.
  cough: The cough cleared up weeks ago. | No cough now.
  haemoptysis: No, I've never coughed blood. | Never.
  stiffness: I'm no stiffer in the morning than at night. | No morning stiffness.
  confusion: No, my head's clear. | I'm not muddled.
  bruising: No, I don't bruise easily. | No bruising.
  lumps: No, I've found no lumps. | None.
  rash: I've no rash now. | My skin's clear.
  mouth: My teeth are sound. | No trouble with my mouth.
  fluid-intake: I'm getting through two or three jugs of water a day. | Jug after jug.
  exercise-tolerance: Half a mile is my limit now. I used to walk eighteen holes. | About half a mile.
  medical-history: I've no conditions that I know of. | Nothing long-term.
  cancer-history: No, I've never had cancer. | Never.
  diabetes: I've never been told I'm diabetic. | Not that I know of.
  steroids: No, I've never had steroids. | None.
  surgery: I had a hernia repaired at fifty. | Just a hernia.
  medication: I'm on nothing from the doctor. | No prescriptions.
  anti-inflammatories: I've taken ibuprofen three times a day for three weeks. | Ibuprofen, daily.
  supplements: I buy ibuprofen, three times a day. No calcium or vitamins. | Only ibuprofen.
  allergies: I've no allergies. | None.
  family-history: My father died of a stroke. Nothing else runs in the family. | Nothing of note.
  smoking: I've never smoked. | Never.
  alcohol: I don't drink. | No alcohol.
  recreational-drugs: No, I've never used drugs. | Never.
  diet: Plain home cooking, and fish twice a week. | Ordinary meals.
  exercise: I golfed three times a week until this. | Golf, normally.
  occupation: I'm retired. I was an engineer on the ferries. | A marine engineer.
  living-situation: I live with my wife. | Just the two of us.
  support: I manage. My wife does more than she should. | My wife helps.
  travel: I've not been abroad for five years. | No travel.
  sick-contacts: I've not been near anyone ill, and never anyone with TB. | No contacts.
  immunisation: I had the flu jab in the autumn. | Just the usual ones.
  sexual-history: Only my wife. | Just my wife.
  driving: I still drive. | Aye, I drive.
  joint-pain: My joints are fine. Besides the back, there's only a sore rib on the right. | Not the joints, just a sore rib.

findings:
  night-pain:
    label: Unremitting pain that wakes him
    weight: 3
    topics: [back-pain.timing, back-pain.relieving, sleep]
    tells: [wakes me]
    why: New pain at 70 that persists at rest and at night suggests tumour or infection.
    question: Does the pain affect your sleep?
    nudge: Ask what the pain does when he lies down for the night.
    direction: Mechanical pain rests when the patient does.
  trivial:
    label: Sudden worsening on a sneeze
    weight: 2
    topics: [back-pain.trigger, back-pain.onset-speed, back-pain.progression, injury]
    tells: [sneeze, sneezed]
    why: A vertebra that collapses under so little force is diseased.
    question: Did anything set the pain off?
    nudge: Ask whether any event started it or made it worse.
    direction: How a pain began or changed says much about the bone beneath it.
  rib:
    label: Rib pain as well
    weight: 1
    topics: [chest-pain, back-pain.pleuritic, joint-pain]
    tells: [sore rib, in the ribs]
    why: Pain in several bones suggests a process throughout the marrow.
    question: Have you had any pain in your chest?
    nudge: Ask whether he hurts anywhere else, such as the chest.
    direction: One painful bone may be local, but two suggest something widespread.
  weight:
    label: Unintended weight loss
    weight: 2
    topics: [weight-change]
    tells: [stone]
    why: It is a red flag for malignancy.
    question: Have you lost any weight?
    nudge: Check what his weight has been doing.
    direction: New back pain at his age needs a screen for general illness.
  tired:
    label: Months of fatigue
    weight: 1
    topics: [fatigue]
    tells: [done in]
    why: Marrow infiltration causes anaemia.
    question: Have you been more tired than usual?
    nudge: Ask about his energy.
    direction: A simple bad back should not affect the whole man.
  thirst:
    label: Drinking water by the jugful
    weight: 2
    topics: [thirst, urinary-frequency, urinary, fluid-intake]
    tells: [jug]
    why: Hypercalcaemia stops the kidneys concentrating urine.
    question: Have you been more thirsty than usual?
    nudge: Ask how much he is drinking and passing.
    direction: Diseased bone can upset the body's chemistry.
  constipated:
    label: New constipation
    weight: 1
    topics: [constipation, bowel-habit]
    tells: [bunged up]
    why: It is another symptom of a high calcium.
    question: How have your bowels been?
    nudge: Ask about his bowels.
    direction: They matter in back pain for more than one reason.
  infections:
    label: Repeated infections
    weight: 2
    topics: [recent-illness, antibiotics, previous-care]
    tells: [chest infections]
    why: The clone suppresses normal antibody production.
    question: Have you had any infections recently?
    nudge: Ask what other illnesses he has had this year.
    direction: Separate minor illnesses may share a cause.
  cord-safe:
    label: No leg weakness
    weight: 1
    topics: [weakness]
    tells: [strong as ever]
    why: Cord compression must be sought whenever a vertebra may be malignant.
    question: Have you had any weakness in your legs?
    nudge: Check that his legs are working.
    direction: One complication would make this an emergency within hours.
  nsaid:
    label: Taking regular ibuprofen
    weight: 1
    topics: [anti-inflammatories, supplements, back-pain.treatments-tried]
    tells: [ibuprofen]
    why: NSAIDs can tip a kidney loaded with light chains into failure.
    question: What have you taken for the pain?
    nudge: Find out how he has been treating himself.
    direction: What he has taken affects what is safe to prescribe.

examination:
  spine:
    finding: A slight angular kyphosis, with marked tenderness on percussion over T12. Movement is guarded. Straight leg raise painless.
    required: Focal bony tenderness suggests a fracture or deposit.
    nudge: Tap down his spine, one level at a time.
  limb-neurology:
    required: Cord compression must be excluded.
    nudge: Check power, reflexes and plantars in his legs.
  general:
    finding: Pale conjunctivae. His clothes hang loosely. No jaundice or clubbing.
    required: Pallor and weight loss show systemic disease.
    nudge: Stand back and look at the whole man.
  hydration:
    finding: Dry tongue and mildly reduced skin turgor. Warm hands.
  respiratory:
    finding: Point tenderness over the right seventh rib. The lungs are clear.
  joints:
    finding: No joint swelling. Bony tenderness over the right seventh rib.
  gait:
    finding: Slow and stiff-backed, but steady, with no ataxia.
  rectal:
    finding: With a chaperone. Normal sensation and tone. Hard brown stool. A smooth prostate with no nodule.

values: {haemoglobin: 94, mcv: 94, platelets: 168, esr: 112, crp: 6, adjusted-calcium: 3.04, creatinine: 186, urea: 13.4, albumin: 32, alp: 84, pth: 0.7, igg: 48, iga: 0.3, igm: 0.2, light-chain-ratio: 124, urate: 510, ldh: 262, psa: 1.8, urine-pcr: 140, urine-acr: 5}

tests:
  protein-electrophoresis:
    essential: It finds the paraprotein, and is sent with serum free light chains.
    alternatives: [free-light-chains, bence-jones]
    nudge: Look for an abnormal protein in his blood.
    report: A dense band in the gamma region, typed as IgG kappa, 39 g/L. The other immunoglobulins are suppressed.
  bone-profile:
    essential: Hypercalcaemia needs treatment today, and a normal ALP is a clue.
    nudge: Check the chemistry of his bones.
  fbc:
    essential: Anaemia suggests marrow disease.
    nudge: See whether his marrow is keeping up.
  urea-electrolytes:
    essential: Renal impairment makes this an emergency.
    nudge: Check his kidneys before you prescribe anything.
  spine-xray:
    reasonable: It shows a fracture, though MRI or CT is needed as well.
    report: Wedge collapse of T12. Several small, punched-out lucencies in the other vertebrae, with no sclerosis.
    picture: {wedgeFracture: T12, lyticLesions: true}
  mri-spine:
    reasonable: It shows marrow disease and any threat to the cord.
    report: Many focal marrow lesions, with collapse of T12. The cord is not compressed.
  ct-skeleton:
    reasonable: Whole-body imaging stages the bone disease.
    report: Lytic lesions in the skull, spine, pelvis and right seventh rib. T12 is collapsed.
  ct-staging:
    reasonable: It looks for a primary tumour, but contrast should be avoided with these kidneys.
    report: Many lytic bone lesions and collapse of T12. No primary tumour or enlarged nodes.
  pet-ct:
    reasonable: It is an alternative for staging.
    report: Many avid lytic lesions in the spine, ribs and pelvis.
  chest-xray:
    reasonable: It looks for a lung primary and at the rib.
    report: Clear lungs. A small lytic lesion in the right seventh rib.
    picture: none
  bence-jones:
    reasonable: It detects light chains, which a dipstick misses.
    report: Free kappa light chains detected.
  blood-film:
    reasonable: It helps to explain the anaemia.
    report: Marked rouleaux. No blasts.
  bone-marrow-biopsy:
    reasonable: Haematology will use it to confirm the diagnosis.
    report: Kappa-restricted plasma cells make up 45% of the marrow.
  urinalysis:
    reasonable: It screens for glucose, blood and albumin.
    report: A trace of protein. Blood, glucose, leucocytes and nitrites negative.
  ecg:
    reasonable: A high calcium shortens the QT interval.
    report: Sinus rhythm at 88, with a short QTc of 350 ms.
    picture: {qtc: 350}
  urine-calcium:
    inappropriate: With a suppressed PTH it adds nothing.
    report: Calcium excretion is raised.
  dexa:
    inappropriate: Calling this osteoporosis would miss the cause.
    report: Lumbar T-score of -2.4.
  bone-scan:
    inappropriate: Purely lytic lesions take up little tracer, so it falsely reassures.
    report: Uptake at T12 only.
  ct-chest:
    reasonable: It looks for a lung primary, but should be done without contrast.
    report: Clear lungs. Lytic lesions in the spine and right seventh rib, with collapse of T12.
    picture: none
  ct-abdomen-pelvis:
    reasonable: It looks for a primary tumour, but should be done without contrast.
    report: Normal organs. Many lytic lesions in the spine and pelvis, with collapse of T12.
reasonableTests: [free-light-chains, immunoglobulins, psa, pth, vitamin-d, ferritin, b12-folate, ldh, urate, urine-pcr, urine-acr, ultrasound-renal, fit, iron-studies, reticulocytes, urine-culture, bladder-scan]

diagnosis:
  title: Multiple myeloma
  code: C90.0
  synonyms: [myeloma, plasma cell myeloma, IgG myeloma, myelomatosis, Kahler's disease]
  giveaways: [plasma cell, CRAB]
  for:
    finding.night-pain: Unremitting bone pain
    finding.infections: Repeated infections
    test.bone-profile: High calcium with a normal ALP
    test.protein-electrophoresis: A large paraprotein

rivals:
  - title: Metastatic prostate cancer
    for: {finding.weight: Weight loss and spinal pain in an older man}
    against: {test.psa: Normal PSA, test.bone-profile: Normal ALP}
  - title: Osteoporotic vertebral fracture
    for: {finding.trivial: Collapse with minimal force}
    against: {finding.night-pain: Months of night pain, test.fbc: Anaemia}
  - title: Primary hyperparathyroidism
    for: {finding.thirst: Symptoms of hypercalcaemia}
    against: {test.pth: Suppressed PTH, finding.weight: Weight loss}

management:
  actions:
    haematology:
      label: Refer to haematology today
      weight: 3
      wordings: [haematology, haematologist, haem referral, myeloma team]
    admit:
      label: Admit today for intravenous fluids
      weight: 2
      wordings: [IV fluids, IV saline, rehydrate, same-day admission, admit]
    calcium:
      label: Lower the calcium and protect bone, at a renal dose
      weight: 2
      wordings: [bisphosphonate, zoledronic acid, zoledronate, pamidronate, denosumab]
    nsaid:
      label: Stop the ibuprofen
      weight: 3
      wordings: [stop ibuprofen, stop NSAIDs, avoid nephrotoxics, stop anti-inflammatories]
    spine:
      label: Image the spine and warn about cord compression
      weight: 2
      wordings: [MRI, cord compression, MSCC, whole-body CT]
    definitive:
      label: Confirm on marrow and treat the clone
      weight: 1
      wordings: [bone marrow biopsy, chemotherapy, bortezomib, dexamethasone, stem cell transplant]
    analgesia:
      label: Give pain relief that spares the kidneys
      weight: 1
      wordings: [paracetamol, oxycodone, analgesia, opioid, pain relief]
  harmful:
    nsaid:
      label: Prescribing an NSAID
      penalty: 3
      why: It could make his kidney injury irreversible.
      wordings: [naproxen, diclofenac, NSAID]
    calcium:
      label: Giving calcium or a thiazide
      penalty: 2
      why: His calcium is already dangerously high.
      wordings: [calcium supplements, Adcal, bendroflumethiazide]
  modelPlan: Explain the concern and admit today for IV saline, as he has hypercalcaemia and kidney injury. Stop ibuprofen, and use paracetamol and low-dose oxycodone. Discuss with haematology today for bone marrow biopsy and urgent dexamethasone and bortezomib. Give a bisphosphonate at a renal dose once rehydrated. Arrange whole-spine MRI, and warn him of the symptoms of cord compression.

hints:
  thinking:
    - needs: []
      leadsTo: finding.night-pain
      text: A first bad back at seventy is itself a warning. Find out whether rest gives him any peace.
    - needs: [finding.night-pain]
      leadsTo: finding.thirst
      text: This sounds like disease in the bone itself. Think what dissolving bone releases, and what symptoms that would cause.
    - needs: [finding.night-pain, finding.thirst]
      leadsTo: finding.infections
      text: Bone houses the marrow. Ask whether he has been fighting off illness as well as he used to.
    - needs: [test.bone-profile, test.fbc]
      leadsTo: test.protein-electrophoresis
      text: Bone is being lost without repair, and the marrow is failing. Some marrow cells betray themselves by what they secrete.
  historyDone: Fragile bones, a chemical upset, tiredness and poor defences arrived together. Look for one tissue at the centre of all four.
  examinationDone: He is pale and tender over one vertebra, and his spinal cord is safe so far.
  investigationsDone: Line up the calcium, kidneys, haemoglobin and bones. Then ask what kind of cell makes one antibody in such quantity.

teaching: Persistent bone pain over 60 deserves a blood count, calcium, creatinine, ESR, electrophoresis and free light chains. Myeloma causes hypercalcaemia, renal impairment, anaemia and lytic lesions, typically with a normal ALP, and it suppresses normal antibodies. A dipstick misses light chains and a bone scan misses the lesions. Kidney injury or a calcium above 3 needs admission that day. Stop NSAIDs and watch for cord compression.
