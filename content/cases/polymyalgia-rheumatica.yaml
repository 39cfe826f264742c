format: 1
id: maureen-sandhu
title: Aching all over
specialty: Care of the elderly
difficulty: 2
presentation: aches-and-pains
hintPool: 4

patient: {name: Maureen Sandhu, age: 73, sex: female, manner: chatty}
setting: GP surgery, 15:20
briefing: A rare attender, who has booked because she aches. She is talking before she is through the door, and keeps her coat on.
vitals: {heartRate: 80, bloodPressure: 136/78, respiratoryRate: 14, oxygenSaturation: 97, temperature: 37.3}

topics:
  rising:
    name: Rising and reaching
    examples: [Any trouble getting out of a chair?, Can you stand up from a seat?, Can you get out of the bath?, Can you lift your arms above your head?]

symptoms:
  muscle-aches:
    answer: Ache? I feel as if I've been run over by a milk float. | My muscles ache something chronic.
    onset: Five weeks ago. I know, because it was the week of the church bazaar. | About five weeks.
    onset-speed: Over three or four days. On the Monday I was line dancing, and by Friday I was an old woman. | Within a few days.
    trigger: Nothing at all. I blamed the trestle tables, but I'd hardly lifted one. | Nothing I can put my finger on.
    site: Both shoulders and the tops of my arms, and round my hips and thighs. My hands and feet are fine. | Both shoulders and both hips.
    radiation: It goes from both shoulders down to about the elbow, and no further. | From both shoulders into the upper arms.
    character: A deep, stiff ache, as if I've rusted. | Stiff and sore together.
    severity: Eight out of ten at its worst, and about four by teatime. | Up to eight.
    timing: It's every day, and mornings are dreadful. I'm stiff as a board until about eleven. | I'm stiff as a board all morning.
    progression: It's no better at all, and perhaps a bit worse. | Much the same, or worse.
    aggravating: Sitting still. If I watch a whole film I can hardly get up. | Resting makes it worse.
    relieving: Pottering about, and a hot shower. | It eases as I get going.
    exertional: It's better for moving, funnily enough. | Activity helps.
    treatments-tried: Paracetamol, and a gel that smells like a changing room. Neither's done much. | Paracetamol and a rub.
    previous-episodes: Never. I've always been the bendy one. | No, never before.
  stiffness:
    answer: I'm stiff as a board from when I wake until about eleven. That's three hours or more. | Stiff as a board, all morning.
    onset: Five weeks, the same as the aching. | Five weeks.
    site: Both shoulders, and my hips. | Both shoulders and hips.
    relieving: It wears off as I move about. | Moving helps.
  joint-pain:
    answer: It's round both shoulders and my hips, though it feels more like the muscles. My fingers and knees are fine. | Both shoulders and hips, not the little joints.
    onset: Five weeks ago. | About five weeks.
  neck-stiffness:
    answer: My neck aches at the base, where it joins on. I can still turn it. | It's a bit stiff and achy.
    onset: It came with the rest. | Five weeks.
  movement:
    answer: I can't get my arms up to brush my hair, and it takes three goes to get out of a chair. | I can't reach to brush my hair.
    onset: For about a month. | Four weeks or so.
  fatigue:
    answer: I'm tired out, and I'm normally the last to leave a party. | I've no go in me.
    onset: Since the aching began. | Five weeks.
  weight-change:
    answer: I've lost about four pounds, without earning it. | Four pounds down.
    onset: Over this last month. | In a month.
  appetite:
    answer: I'm picking at my food a bit. | Not quite as hungry.
    onset: A few weeks. | Since this started.

answers:
  complaint: I ache all over, doctor. I've aged twenty years since the bazaar. | It's this aching. I can't shake it off.
  tell-more: I said to my friend Pat, this isn't me. She said it comes to us all, but she's been ill since 1980. | I'm just not myself, and I don't like it.
  ideas: I suppose it's arthritis, or just old age arriving by express. | Old age, I expect.
  concerns: My husband relies on me. If I seize up, we're both in a home. | Not being able to look after Harjit.
  expectations: Some stronger painkillers, I thought, or a bit of physio. | Anything to get me moving.
  impact: I can't brush my hair or fasten my bra, and I've given up dancing. | I can't even brush my hair.
  weakness: The strength's there, if I grit my teeth. It's the pain that stops me. | The strength's there. It just hurts.
  headache: No, I've not had a single headache. I never get them. | Not a single headache.
  jaw-scalp: No, I can chew a toffee with no bother, and my scalp isn't tender. | Chewing's fine, even toffee.
  vision: My eyesight's been perfect, with my glasses. No blurring or blank patches. | No blurring or loss of sight.
  double-vision: No, I've not seen double, and there's been no blurring. | Never double.
  local-swelling: No, nothing's swollen. My rings go on as usual. | No swelling, and my rings fit.
  fever: I've not had a fever that I know of. | No temperature.
  night-sweats: No, I don't sweat at night. I finished with all that years ago. | Not since the change.
  sleep: I wake whenever I try to turn over in bed. | Badly, with the aching.
  mood: I'm a bit down about it, but I still like a laugh. | Fed up, that's all.
  rash: No, I've no rash on my face or my hands or anywhere. | No rash.
  numbness: No, I've no pins and needles. | No numbness.
  back-pain: No, my spine's all right. | No backache.
  temperature-intolerance: I don't feel the cold especially. The coat's only on because it's such a job to get off. | No more than anybody.
  swallowing: I swallow perfectly well. | No trouble.
  tremor: No, my hands are steady. | No shaking.
  cough: No, I've no cough. | No cough.
  bowel-habit: My bowels are like clockwork. | No change.
  breast: No breast lumps, and my last mammogram was clear. | Nothing there.
  lumps: No, I've found no lumps. | No lumps.
  heartburn: I get a touch of heartburn after a big curry, once in a blue moon. | Hardly ever.
  injury: No, I've had no falls, and never broken a bone. | No injuries.
  exercise-tolerance: I can walk a mile once I've loosened up. | A mile, in the afternoon.
  medical-history: Only blood pressure. No diabetes, ulcers or glaucoma. | Just my blood pressure.
  blood-pressure: My blood pressure's been a bit up for ten years, and one tablet holds it. | It's controlled.
  diabetes: No, I'm not diabetic. | No diabetes.
  cholesterol: My cholesterol's fine. I've never been on a statin. | Never needed a statin.
  surgery: I had my veins done at fifty. | Only varicose veins.
  medication: I take amlodipine and that's the lot. I've never been on a statin. | Just amlodipine, and no statin.
  medication-changes: Nothing's changed in my tablets for years. | No changes.
  supplements: I've been buying paracetamol and a heat rub. | Only those.
  allergies: I'm not allergic to anything. | No allergies.
  family-history: My mother broke her hip at eighty. No arthritis that I know of. | Only Mum's hip.
  smoking: I've never smoked. | Not ever.
  alcohol: I have a gin and tonic on a Sunday. | One a week.
  recreational-drugs: Drugs? At my age? No. | Never.
  diet: We eat well. Dal and roti half the week, and a roast on Sundays. | A good mixed diet.
  exercise: I did line dancing twice a week, until this. | Line dancing, normally.
  occupation: I'm retired. I was a school secretary. | I ran a school office.
  living-situation: I live with my husband, Harjit. He's had a stroke, so I do for him. | With Harjit, who needs my help.
  heart-history: My own heart's fine, and I've never had a stroke myself. | No heart trouble.
  support: We've no carers. Our daughter's been coming in to help me dress. | Only our daughter.
  obstetric-history: I had two girls, no bother. | Two daughters.
  travel: We've not been abroad for years. | No travel.
  immunisation: I've had flu, pneumonia and shingles jabs. | All of them.
  sexual-history: Only Harjit, for fifty years. | Just my husband.
  driving: I drive, though reversing's a performance just now. | Yes, locally.
  rising: It takes me three goes to get out of a chair, and I can't reach to brush my hair. | Three goes, and a push on the arms.

findings:
  girdles:
    label: Both shoulder and hip girdles
    weight: 3
    topics: [muscle-aches.site, muscle-aches.radiation, stiffness.site, joint-pain]
    tells: [both shoulders]
    why: Bilateral proximal pain, sparing the hands and feet, is the defining distribution.
    question: Where do you ache?
    nudge: All over is seldom literal. Ask her exactly where.
    direction: Proximal and distal patterns belong to different diseases.
  morning:
    label: Hours of morning stiffness
    weight: 3
    topics: [stiffness, muscle-aches.timing]
    tells: [as a board]
    why: Stiffness for more than 45 minutes marks it as inflammatory.
    question: Are you stiff in the mornings?
    nudge: Ask how it varies through the day.
    direction: The daily rhythm separates inflammation from wear.
  quick:
    label: Came on within days
    weight: 1
    topics: [muscle-aches.onset-speed]
    tells: [four days]
    why: Patients can often name the week it began, unlike with osteoarthritis.
    question: Did the aching come on suddenly or gradually?
    nudge: Find out how quickly she went from well to this.
    direction: Wear and tear is slow, so the tempo matters.
  function:
    label: Cannot reach to brush her hair
    weight: 1
    topics: [impact, movement, rising]
    tells: [brush my hair]
    why: It shows proximal disability, and is a baseline for judging the response.
    question: How is this affecting your daily life?
    nudge: Ask which everyday tasks have become hard.
    direction: What she cannot do shows which parts are involved.
  not-weak:
    label: Pain without true weakness
    weight: 2
    topics: [weakness]
    tells: [strength's there]
    why: True weakness would suggest myositis or another myopathy.
    question: Do you have any weakness in your arms or legs?
    nudge: Separate pain from loss of power.
    direction: Diseased muscle and painful surroundings limit movement in different ways.
  no-cranial:
    label: No headache
    weight: 2
    topics: [headache]
    tells: [single headache]
    why: Giant cell arteritis coexists in up to a fifth, and needs much more steroid at once.
    question: Have you had any headaches?
    nudge: At her age, aching like this calls for a question about the head.
    direction: A related condition is an emergency and must be screened for.
  sight:
    label: No visual symptoms
    weight: 1
    topics: [vision, double-vision]
    tells: [blurring, seen double]
    why: Any visual symptom would need same-day specialist care.
    question: Have you had any problems with your vision?
    nudge: Ask about her eyes.
    direction: The worst complication to miss here is irreversible.
  no-statin:
    label: Takes no statin
    weight: 1
    topics: [medication, cholesterol]
    tells: [statin]
    why: Statin myalgia is a common and reversible mimic.
    question: What medicines do you take?
    nudge: Check her prescription for a cause.
    direction: A common tablet can make muscles ache.
  no-jaw-pain:
    label: No jaw claudication or scalp tenderness
    weight: 2
    topics: [jaw-scalp]
    tells: [toffee]
    why: Jaw claudication is the symptom that best predicts arteritis and loss of sight.
    question: Does your jaw ache when you chew?
    nudge: Ask about her jaw and scalp.
    direction: They belong in the review of any older person with new aching.

examination:
  joints:
    finding: Active shoulder abduction is limited to 80 degrees on both sides by pain, with a fuller passive range. Upper arms tender. Hip movement is uncomfortable. No synovitis of the hands, wrists or feet.
    required: It confirms the girdle pattern and excludes peripheral synovitis.
    nudge: Move her large joints, and check the small ones too.
  limb-neurology:
    finding: With encouragement, proximal power is full. No wasting or fasciculation. Reflexes and sensation normal.
    required: Normal power argues against myositis.
    nudge: Test her power formally, close to the trunk.
  general:
    finding: Looks tired and needs help with her coat. No pallor or wasting. The temporal arteries are soft, pulsatile and not tender.
  cranial-nerves:
    finding: Pupils, fields and eye movements normal. Temporal arteries pulsatile and not tender. No scalp tenderness.
  gait:
    finding: Rocks and pushes on the arms of the chair to rise. Stiff for a few steps, then walks normally with good arm swing.
  spine:
    finding: Neck movement is a little stiff. No bony tenderness.

values: {esr: 64, crp: 48, haemoglobin: 114, mcv: 88, platelets: 428, creatine-kinase: 62, alp: 134, ggt: 44, ferritin: 190}

tests:
  crp:
    essential: A raised marker supports the diagnosis, and must be measured before steroids.
    alternatives: [esr]
    nudge: Measure inflammation before you treat.
  creatine-kinase:
    essential: A normal level argues against myositis.
    nudge: One enzyme shows whether muscle itself is being damaged.
  tft:
    essential: Hypothyroidism causes aching and stiffness.
    nudge: Exclude a common hormonal mimic.
  fbc:
    essential: It is part of the screen for malignancy and infection.
    nudge: Include a blood count in your screen.
  ultrasound-joint:
    reasonable: It helps in doubtful cases.
    report: Subdeltoid bursitis and biceps tenosynovitis in both shoulders.
  mri-joint:
    inappropriate: The diagnosis is clinical.
    report: Fluid in the subdeltoid bursa and around the biceps tendon. The rotator cuff is intact.
  pet-ct:
    inappropriate: It is kept for atypical cases or a poor response.
    report: Increased uptake around both shoulders and hips. None in the large arteries, and no tumour.
  temporal-artery-biopsy:
    inappropriate: She has no cranial symptom or sign.
reasonableTests: [rheumatoid-factor, anti-ccp, ana, protein-electrophoresis, free-light-chains, bence-jones, vitamin-d, chest-xray, dexa, shoulder-xray, ferritin, ultrasound-temporal-artery, immunoglobulins, iron-studies, b12-folate, hip-xray, anca]

diagnosis:
  title: Polymyalgia rheumatica
  code: M35.3
  synonyms: [PMR, polymyalgia]
  for:
    finding.girdles: Bilateral girdle pain over 50
    finding.morning: Prolonged morning stiffness
    finding.not-weak: No true weakness
    test.crp: Raised inflammatory markers

rivals:
  - title: Rheumatoid arthritis
    for: {finding.morning: Morning stiffness}
    against: {exam.joints: No peripheral synovitis, test.anti-ccp: Negative anti-CCP}
  - title: Polymyositis
    for: {finding.function: Difficulty with proximal tasks}
    against: {exam.limb-neurology: Full power, test.creatine-kinase: Normal CK}
  - title: Giant cell arteritis
    for: {test.crp: Raised markers at 73}
    against: {finding.no-cranial: No headache, finding.no-jaw-pain: No jaw claudication, finding.sight: Normal vision}

management:
  actions:
    steroid:
      label: Start prednisolone 15 mg daily
      weight: 3
      wordings: [prednisolone, steroids, corticosteroid, glucocorticoid, pred]
    taper:
      label: Confirm the response, then reduce slowly
      weight: 2
      wordings: [taper, wean, reduce slowly, reducing regimen, assess response]
    bones:
      label: Protect her bones
      weight: 2
      wordings: [bone protection, bisphosphonate, alendronate, alendronic acid, vitamin D, DEXA]
    arteritis:
      label: Warn her about giant cell arteritis
      weight: 3
      wordings: [GCA, giant cell arteritis, temporal arteritis, jaw claudication, visual symptoms, new headache]
    card:
      label: Give a steroid card and sick-day advice
      weight: 1
      wordings: [steroid card, sick day rules, steroid emergency card, steroid counselling]
    side-effects:
      label: Watch for the side effects of steroids
      weight: 1
      wordings: [monitor glucose, HbA1c, monitor blood pressure, PPI, gastroprotection]
  harmful:
    high-dose:
      label: Giving an arteritis dose of steroid
      penalty: 1
      why: Without cranial symptoms it adds harm and blurs the diagnostic response.
      wordings: [IV methylprednisolone, pulsed methylprednisolone, prednisolone 60 mg]
    opioid:
      label: Starting a strong opioid
      penalty: 1
      why: It leaves the inflammation untreated and risks falls.
      wordings: [morphine, oxycodone, fentanyl patch]
  modelPlan: Start prednisolone 15 mg daily and assess response in a week, then taper slowly over one to two years. Give a steroid card and sick day rules. Start bone protection with alendronate and vitamin D. Monitor glucose and blood pressure, and consider a PPI. She must seek help the same day for new headache, jaw claudication or visual symptoms. Refer if the response is poor.

hints:
  thinking:
    - needs: []
      leadsTo: finding.girdles
      text: Turn a vague ache into a map. Whether it is near the trunk or at the extremities matters most.
    - needs: [finding.girdles]
      leadsTo: finding.not-weak
      text: Trouble close to the trunk is either painful or weak. Decide which, because the causes differ.
    - needs: [finding.girdles, finding.morning]
      leadsTo: finding.no-cranial
      text: This inflammatory pattern in an older person has a dangerous companion above the neck. Ask about it before you prescribe.
  historyDone: She is over 70, it began within a week, and it is proximal, symmetrical and worst on waking. Her head and eyes are spared.
  examinationDone: Pain limits her large joints, yet the muscles are strong and the small joints are quiet.
  investigationsDone: There is plenty of inflammation, without muscle damage or a thyroid cause.

teaching: Polymyalgia rheumatica causes bilateral shoulder and hip girdle pain with long morning stiffness in people over 50, with raised markers but normal power and CK. Exclude its mimics before treating, and ask about giant cell arteritis at every visit. Prednisolone 15 mg should transform her within a week, and if it does not, rethink. Treatment lasts a year or more, so protect the bones and give a steroid card.
