format: 1
id: kirsty-abara
title: A leg that won't do as it's told
specialty: Neurology
difficulty: 3
presentation: weakness
hintPool: 5
patient: {name: Kirsty Abara, age: 30, sex: female, manner: chatty}
setting: Outpatient clinic, 11:20
briefing: Seen in the urgent neurology clinic at her physiotherapist's suggestion. One of her trainers is scuffed at the toe.
vitals: {heartRate: 72, bloodPressure: 116/72, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}
symptoms:
  weakness:
    answer: It's my leg. It's gone weak and just won't do as it's told, like a toddler. | My leg's weak and it drags.
    onset: Twelve days ago, the day after my friend's birthday. | Nearly two weeks.
    onset-speed: It built up over about four days, then levelled off. | Over four days or so.
    trigger: Nothing! I didn't even dance at the party. | No injury or anything.
    site: The right leg, the whole thing. My arms and face are fine. | Just my right leg.
    radiation: It's stayed in that leg. | It hasn't spread.
    character: Heavy and stiff, like wading in one welly full of water. | Stiff and heavy.
    severity: I keep catching my toe, and stairs are one at a time. | I can walk, but badly.
    timing: It's there all day. | Constant.
    progression: It got worse for four days and has sat there since. | It's levelled off.
    aggravating: Heat, weirdly! After a hot bath I could hardly climb out. | A hot bath makes it much worse.
    relieving: It picks up a bit when I cool down after a hot bath. Otherwise nothing. | Only cooling off after a hot bath.
    exertional: It drags more on a long walk, but rest doesn't fix it. | A bit worse with distance.
    treatments-tried: Two physio sessions. She tapped my knee and went very quiet. | Just physio.
    previous-episodes: Not in my leg. Though I did lose the sight in one eye for a few weeks, two years ago. | Only that time I lost the sight in one eye.
  numbness:
    answer: My other leg feels odd, numb right up to the ribs. And there's a tight band round my middle. | Numb on the left, with a band round my middle.
    onset: About the same time as the weakness. | Twelve days.
    site: The left leg and up to my ribs. | From the ribs down, on the left.
  neck-stiffness:
    answer: It's not stiff, but when I look down I get an electric shock down my spine. It's so strange! | An electric shock when I bend my neck.
    onset: On and off for a few months. | About three months.
  back-pain:
    answer: No backache, just an electric shock down my spine when I bend my head. | Only that electric shock feeling.
    onset: A few months. | Three months or so.
  urinary-frequency:
    answer: When I need a wee I have to dash, right that second. It doesn't sting. | I have to dash to the loo.
    onset: About two weeks. | Since the leg.
  urinary:
    answer: I have to dash when I need to go. I've just about made it so far. | I have to dash, that's all.
    onset: Two weeks. | A fortnight.
  fatigue:
    answer: I hit a wall every afternoon. It's not normal tired. | Ridiculously tired.
    onset: A year or so. | About a year.
  balance:
    answer: I'm a bit wobbly, with the leg catching. | Slightly unsteady.
    onset: Since the leg went. | Twelve days.
  temperature-intolerance:
    answer: Heat turns me to jelly. After a hot bath my leg's useless. | I can't take a hot bath any more.
    onset: The past year, and more so now. | About a year.
  stiffness:
    answer: That leg feels stiff, and it jumps at night. It's not the joints. | The whole leg is stiff.
    onset: About ten days. | Since it went weak.
  movement:
    answer: I can walk on it, but I can't lift the foot properly. | It moves, just badly.
    onset: Twelve days. | Nearly two weeks.
answers:
  complaint: My leg's stopped cooperating! I keep tripping over my own foot. | I've got a leg that won't do as it's told.
  tell-more: I thought I'd pulled something, but the physio said I should see you, and quickly. | I look like I've had three wines, at ten in the morning.
  ideas: A trapped nerve? I do lift a lot of toddlers. | Sciatica, maybe.
  concerns: I talk when I'm nervous. I'm scared it's a brain tumour. | A tumour.
  expectations: A scan, and to be told straight. | Some answers.
  impact: I can't chase the children at work, so I'm signed off. | I'm off work.
  vision: It's fine now. Two years ago I lost the sight in my left eye for three weeks. It hurt to move it and colours looked washed out, then it came back. | Fine now, but I lost the sight in one eye two years ago.
  eye-pain: Not now. It hurt two years ago, when I lost the sight in my left eye for a few weeks. | Only when I lost the sight in it, two years back.
  double-vision: I've never seen double. | No double vision.
  incontinence: No accidents yet, touch wood. | I've kept control.
  urine-flow: It comes out fine, and I think I empty. | The flow's normal.
  dysuria: It doesn't sting, and I've had no infections. | No stinging, no infections.
  saddle-numbness: I can feel normally when I wipe. | Not numb underneath.
  bowel-habit: My bowels are normal. | No change.
  fever: No temperature, and no infections. | No fever, no infections.
  recent-illness: I've had no infections for months, which is a miracle in my job. | No infections lately.
  headache: No headaches. | None.
  speech: Nothing wrong with my speech, as you can tell! | It's normal.
  swallowing: I swallow fine. | No trouble.
  weight-change: My weight's the same. | No change.
  injury: I've not hurt my back or neck. | No injuries.
  rash: No rashes. | My skin's fine.
  mouth: I don't get mouth ulcers. | None.
  joint-pain: My joints are fine. | No joint pain.
  mood: I'm worried, but not low. | Mood's all right.
  sleep: I sleep well, when the leg's not jumping. | Mostly fine.
  exercise-tolerance: About three hundred yards, and then I need a sit-down. | A few hundred yards.
  medical-history: Nothing really. I did lose the sight in one eye for a few weeks, two years ago, but it came back. | Only that time I lost the sight in one eye.
  previous-care: Just the physio and my GP. I've never had a scan. | No scans, ever.
  surgery: I've had no operations. | None.
  medication: I'm not on any tablets. | Nothing.
  allergies: No allergies. | None.
  family-history: An aunt on Mum's side uses a stick, for something to do with her nerves. | One aunt with a nerve problem.
  last-period: My last period was two weeks ago. | A fortnight ago.
  periods: My periods are regular. | Normal.
  pregnancy: I'm not pregnant, but we'd like a baby in the next few years. | Not yet.
  contraception: I've got the copper coil. | A coil.
  obstetric-history: I've never been pregnant. | No pregnancies.
  smoking: I smoke five a day. I know, I know. | About five a day.
  alcohol: A bottle of wine over a weekend. | Weekends only.
  recreational-drugs: No drugs, and no balloons. | None.
  diet: I eat everything, meat and all. | A normal diet.
  occupation: I'm a nursery nurse. | I work in a nursery.
  living-situation: I live with my husband, in a first-floor flat. | With my husband.
  support: My husband and about forty friends. | Loads of support.
  sexual-history: Just my husband. | Only him.
  travel: I grew up in Aberdeen, and I've not been abroad this year. | No recent travel.
  immunisation: I've had all my jabs, none recently. | Up to date.
  driving: I've stopped driving. I don't trust my foot on the brake. | Not at the moment.
findings:
  optic:
    label: Lost the sight in one eye for some weeks, two years ago
    weight: 3
    topics: [vision, eye-pain, medical-history, weakness.previous-episodes]
    tells: [lost the sight, lose the sight]
    why: Earlier optic neuritis gives a second lesion, at another place and time.
    question: Have you ever had any problems with your eyesight?
    nudge: Ask about her eyes, in the past as well as now.
    direction: Patients do not connect old episodes that got better.
  subacute:
    label: Built up over days, then levelled off
    weight: 2
    topics: [weakness.onset-speed, weakness.progression]
    tells: [four days]
    why: Inflammation evolves over days. A stroke takes seconds and a tumour months.
    question: Did the weakness come on suddenly or gradually?
    nudge: Work out the tempo of onset.
    direction: The time course suggests the type of pathology.
  heat:
    label: Worse with heat
    weight: 2
    topics: [weakness.aggravating, weakness.relieving, temperature-intolerance]
    tells: [hot bath]
    why: Uhthoff's phenomenon occurs because warmth blocks conduction in demyelinated axons.
    question: Does anything make the weakness worse?
    nudge: Ask what makes the leg worse.
    direction: An odd trigger can be very specific.
  lhermitte:
    label: Electric sensation on bending the neck
    weight: 2
    topics: [neck-stiffness, back-pain]
    tells: [electric shock]
    why: Lhermitte's symptom indicates a lesion in the cervical cord.
    question: Have you had any problems with your neck?
    nudge: Ask about her neck and spine.
    direction: Movement can provoke a damaged pathway.
  level:
    label: Numbness of the other leg, with a band round the trunk
    weight: 2
    topics: [numbness]
    tells: [band]
    why: A sensory level, opposite the weak leg, places the lesion in one half of the cord.
    question: Have you had any numbness or tingling?
    nudge: Ask about feeling, on both sides.
    direction: The sensory map localises better than the weakness does.
  bladder:
    label: Urinary urgency
    weight: 2
    topics: [urinary-frequency, urinary]
    tells: [dash]
    why: Urgency is the upper motor neurone bladder.
    question: Have you had any problems with your waterworks?
    nudge: Ask about her bladder.
    direction: Its nerves travel beside those of the legs.
  fatigue:
    label: Marked fatigue for a year
    weight: 1
    topics: [fatigue]
    tells: [hit a wall]
    why: It is the commonest symptom, and often the most disabling.
    question: How are your energy levels?
    nudge: Ask about her energy.
    direction: Invisible symptoms need treatment too.
  no-infection:
    label: No recent infection
    weight: 1
    topics: [recent-illness, fever, dysuria]
    tells: [no infections]
    why: Infection can mimic a relapse, and must be excluded before steroids.
    question: Have you been ill with anything else recently?
    nudge: Check for recent bugs or fevers.
    direction: It bears on both the differential and the treatment.
examination:
  limb-neurology:
    finding: The right leg is spastic, with 4/5 power in the flexors, brisk reflexes, ankle clonus and an upgoing plantar. Vibration is reduced in the right foot. Pinprick is reduced on the left below T8. Arms normal apart from brisk reflexes.
    required: Upper motor neurone signs and a level place the lesion in the cord.
    nudge: Examine tone, reflexes and plantars, and look for a sensory level.
  eyes:
    finding: Acuity 6/6 on the right and 6/9 on the left, where red looks faded. A left relative afferent pupillary defect and a pale left disc. No papilloedema.
    required: It gives objective evidence of a second, older lesion.
    nudge: Swing a torch between her pupils, and look at the discs.
  cranial-nerves: {finding: "A left relative afferent pupillary defect. Eye movements full. Face, palate and tongue normal."}
  gait:
    finding: She circumducts a stiff right leg and scuffs the toe. Unsteady heel to toe. Finger-nose test accurate. No nystagmus.
    required: It shows the disability and tests the cerebellum.
    nudge: Watch her walk.
  spine: {finding: No deformity or tenderness. Flexing the neck sends a tingle down her back. Straight leg raise painless.}
values: {csf-white-cells: 9, csf-protein: 0.44, vitamin-d: 38, bladder-volume: 70}
tests:
  mri-head:
    essential: It shows lesions of different ages in typical places.
    nudge: Image the brain with the method that shows white matter best.
    report: Several ovoid bright lesions lie at right angles to the ventricles, with others in the right temporal lobe and the left cerebellum. After contrast, one enhances and the rest do not.
    picture: {plaques: true}
  mri-spine:
    essential: Cord compression must be excluded urgently.
    nudge: Image the level that her leg signs point to.
    report: A short, enhancing lesion in the right half of the cord at T6, and an older dorsal one at C3. No compression.
  b12-folate: {reasonable: Deficiency is a treatable cause of cord and optic nerve disease.}
  lumbar-puncture: {reasonable: It adds support if imaging leaves doubt., report: Clear fluid with a few lymphocytes. Oligoclonal bands are present in the fluid and absent from serum. No organisms.}
  evoked-potentials: {reasonable: They can confirm an old optic lesion., report: The left visual response is delayed with a preserved waveform.}
  dilated-fundoscopy: {reasonable: It documents the disc., report: Temporal pallor of the left disc. Retinas normal.}
  ct-head: {inappropriate: It cannot show these lesions.}
  nerve-conduction: {inappropriate: Her signs are central.}
  spine-xray: {inappropriate: It does not show the cord.}
reasonableTests: [neuronal-antibodies, ana, syphilis-serology, vitamin-d, bladder-scan, urine-culture, ace, lyme-serology, visual-fields, antiphospholipid, chest-xray, anti-dsdna, anca, hepatitis-serology, igra, immunoglobulins]
diagnosis:
  title: Multiple sclerosis
  code: G35
  synonyms: [MS, relapsing-remitting multiple sclerosis, RRMS, relapsing-remitting MS, disseminated sclerosis]
  giveaways: [demyelination, demyelinating, McDonald]
  for:
    finding.optic: Past optic neuritis
    finding.heat: Uhthoff's phenomenon
    exam.limb-neurology: A partial cord syndrome
    test.mri-head: Lesions of different ages
rivals:
  - title: Spinal cord compression
    for: {finding.level: A sensory level, finding.bladder: Urgency}
    against: {test.mri-spine: No compression, finding.optic: A lesion elsewhere}
  - title: Ischaemic stroke
    for: {exam.gait: One spastic leg}
    against: {finding.subacute: Onset over days, finding.level: A level on the trunk}
  - title: Neuromyelitis optica
    for: {finding.optic: Optic nerve and cord}
    against: {test.mri-spine: Short cord lesions, test.mri-head: Typical brain lesions}
management:
  actions:
    steroids: {label: Treat the relapse with high-dose methylprednisolone, weight: 3, wordings: [methylprednisolone, high dose steroids, corticosteroids, steroids]}
    dmt: {label: Plan disease-modifying therapy, weight: 3, wordings: [disease-modifying, DMT, ocrelizumab, natalizumab, interferon, ofatumumab]}
    infection: {label: Exclude infection first, weight: 1, wordings: [exclude infection, urine dip, rule out UTI, infection screen, urinalysis]}
    team: {label: Have a neurologist confirm it and introduce the specialist nurse, weight: 2, wordings: [MS nurse, specialist nurse, neurologist, MS team, neurology]}
    rehab: {label: Arrange rehabilitation, weight: 2, wordings: [physiotherapy, physio, occupational therapy, rehabilitation]}
    symptoms: {label: "Treat spasticity, bladder symptoms and fatigue", weight: 1, wordings: [baclofen, bladder scan, oxybutynin, fatigue management, continence]}
    smoking: {label: Help her to stop smoking, weight: 1, wordings: [stop smoking, smoking cessation, quit smoking, nicotine replacement]}
    life: {label: Discuss driving and plans for pregnancy, weight: 1, wordings: [DVLA, pregnancy planning, family planning, driving advice]}
  harmful:
    lysis: {label: Treating it as a stroke, penalty: 3, why: There is no clot and she could bleed., wordings: [thrombolysis, alteplase, thrombectomy]}
  modelPlan: Have the consultant neurologist confirm and explain the diagnosis, with the MS nurse. Exclude infection with a urine dip, then give methylprednisolone 500 mg by mouth daily for five days. Early disease-modifying therapy, chosen with pregnancy planning in mind. Physiotherapy, a bladder scan and fatigue management. Smoking cessation. She must tell the DVLA.
hints:
  thinking:
    - {needs: [], leadsTo: finding.subacute, text: Ask two things of any weakness. How fast did it come and where is the lesion? Start with the first.}
    - {needs: [finding.subacute], leadsTo: finding.level, text: That pace suggests inflammation. Changes in feeling would help you to place it.}
    - {needs: [finding.level], leadsTo: finding.optic, text: You have one lesion in the cord. Ask whether another part of her nervous system has ever failed and recovered.}
    - {needs: [finding.optic], leadsTo: test.mri-head, text: Two sites and two dates. Look for others that she never felt.}
  historyDone: Two episodes, years apart and in different parts of the central nervous system, and conduction that fails in the heat.
  examinationDone: No single lesion can explain both the leg and the pupil.
  investigationsDone: Some lesions enhance and some do not, so they are of different ages. Nothing is pressing on the cord.
teaching: Multiple sclerosis is diagnosed from central lesions scattered in place and time, with no better explanation. Relapses build over days and last weeks. Ask about past episodes, especially of vision, since patients seldom volunteer them. Exclude cord compression and infection. Steroids shorten a relapse, but only disease-modifying therapy changes the course.
