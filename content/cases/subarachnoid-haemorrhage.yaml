format: 1
id: karen-obuya
title: A bad headache
specialty: Emergency medicine
difficulty: 2
presentation: headache
hintPool: 4

patient: {name: Karen Obuya, age: 48, sex: female, manner: in-pain}
setting: Emergency department, 13:30
briefing: Brought in by her partner with a headache. She is lying very still on the trolley and keeps her answers short.
vitals: {heartRate: 78, bloodPressure: 172/98, respiratoryRate: 16, oxygenSaturation: 98, temperature: 37.1}

topics:
  worst-ever:
    name: Worst headache ever
    examples: [Is this the worst headache of your life?, Is it the worst headache you have ever had?, Have you ever had a worse headache?]
  time-to-peak:
    name: Time to peak
    examples: [How long did it take to reach its worst?, How quickly did it peak?, Was it like a thunderclap?]

symptoms:
  headache:
    answer: Yes. My head really hurts. | It's my head. It's bad.
    onset: Three hours ago. About half past ten. | Half ten this morning.
    onset-speed: Instantly. Like being hit with a bat. It was at its worst within seconds. | Full force within seconds.
    trigger: I was heaving a bag of compost out of the car. | Straining to lift compost.
    site: At the back. Now it's all over. | The back of my head, mostly.
    radiation: Down into the top of my shoulders. | Towards my shoulders.
    character: Like something's burst. A huge pressure. | A bursting pain.
    severity: Ten. The worst pain of my life. | The worst of my life.
    timing: Constant. It hasn't stopped. | All the time.
    progression: No better. Much the same since it came. | It's stayed the same.
    aggravating: Any movement. The car journey was awful. | Moving my head.
    relieving: Nothing. Keeping still, a bit. | Only lying still.
    exertional: It came as I was heaving a bag of compost. I've barely moved since. | It began while I lifted compost.
    positional: It's as bad lying as sitting. | Position doesn't help.
    pleuritic: Coughing jars my head. | It's worse if I cough.
    treatments-tried: Two paracetamol. Useless. | Paracetamol did nothing.
    previous-episodes: I had a smaller one ten days ago, out of nowhere. It faded in a day. I don't get headaches otherwise. | One smaller one, ten days ago.
  neck-stiffness:
    answer: My neck's gone stiff. I can't bend it forward. | It's stiff to bend.
    onset: In the last hour. After the headache. | About an hour.
    severity: Bad enough that I don't want a pillow. | Quite bad.
  nausea-vomiting:
    answer: I've vomited three times. | I vomited, three times.
    onset: Minutes after the pain came. | Straight after it started.
    timing: The last was in the car park. | On and off since.
  photophobia:
    answer: The light hurts. Can you turn it down? | Yes, the light's horrible.
    onset: An hour or two. | Since we set off.
  fainting:
    answer: My partner says I blacked out for a few seconds when it hit. I slid down the car. | I blacked out, briefly.
    onset: Right as the pain came. | At the very start.
    timing: Ten seconds, he thinks. Just once. | A few seconds.
  sweating:
    answer: I went clammy when it began. | Clammy at first.
    onset: This morning, with the pain. | When it started.

answers:
  complaint: My head. It's really bad. Please give me something. | This headache. I need something for it.
  tell-more: It just won't ease. It's hard to talk. | It hurts too much to say more.
  movement: My arms and legs move fine. | I can use everything.
  cough: No cough, beyond a smoker's one now and then. | Nothing new.
  ideas: A migraine? I've never had one. | Maybe it's a migraine.
  concerns: Something's wrong in there. I'm frightened. | That it's serious.
  expectations: Make it stop. Please. | Pain relief.
  impact: I can't do anything. I can hardly move. | It's floored me.
  vomit-content: Just my breakfast came up. No blood. | Only food.
  appetite: I couldn't eat now. I was fine at breakfast. | Not since this began.
  fever: No fever. I was perfectly well this morning. | No temperature.
  rash: No rash. | Nothing on my skin.
  weakness: No weakness. Everything moves. | My arms and legs are fine.
  numbness: Nothing's numb. | No tingling.
  speech: My speech is normal. It just hurts to talk. | No slurring.
  vision: I can see all right. | My sight's normal.
  double-vision: No, not double. | Just one of everything.
  visual-phenomena: No flashes or zigzags. No warning at all. | Nothing like that.
  seizure: No fit. He says there was no jerking. | I didn't shake.
  confusion: I'm not confused. I know where I am. | I'm with it.
  concentration: I can't think past the pain. | It's hard to focus.
  injury: I didn't hit my head. No injury. | No knock to the head.
  chest-pain: No chest pain. | Only my head.
  medical-history: High blood pressure. That's all. | Just blood pressure.
  blood-pressure: My blood pressure's high. Five years now. I don't get it checked. | High, for five years.
  medication: Amlodipine, for blood pressure. When I remember. | Only amlodipine.
  adherence: I miss my tablets about half the time. | I often forget.
  blood-thinners: No blood thinners. No aspirin. | Nothing like that.
  supplements: Only paracetamol today. | Nothing else.
  surgery: No operations. | None.
  admissions: Only to have my son. | Just for the birth.
  previous-care: I haven't seen anyone. | No one.
  allergies: No allergies. | None.
  family-history: My mother died at fifty-one. A bleed in the brain. No kidney trouble that I know of. | Mum died of a bleed in the brain.
  smoking: I smoke twenty a day. Thirty years. | Twenty cigarettes a day.
  alcohol: A bottle of wine a week. | About a bottle weekly.
  recreational-drugs: No drugs. No cocaine, ever. | Never.
  occupation: I manage a garden centre. | Garden centre manager.
  living-situation: I live with my partner, Tom. | With Tom.
  support: Tom's outside. He'll help. | I have Tom.
  travel: I've not been away. | No travel.
  sick-contacts: Nobody else is ill. | Only me.
  recent-food: Toast at eight. Nothing since. | Breakfast, at eight.
  diet: Normal food. | Nothing special.
  immunisation: I've had my jabs. | All up to date.
  driving: I drive. Tom drove today. | Yes, usually.
  sexual-history: Only Tom. Twelve years. | Just my partner.
  last-period: My last period was three weeks ago. | Three weeks.
  periods: My periods still come. A bit irregular. | Less regular now.
  pregnancy: Not pregnant. | No chance.
  contraception: Tom's had a vasectomy. I take no hormones. | His vasectomy.
  obstetric-history: One son. He's twenty. Normal birth. | One child.
  worst-ever: It's the worst pain of my life. Nothing's come close. | The worst of my life, easily.
  time-to-peak: It was at its worst within seconds. Like being hit with a bat. | Full force within seconds.

findings:
  thunderclap:
    label: Reached its peak within seconds
    weight: 3
    topics: [headache.onset-speed, time-to-peak]
    tells: [within seconds]
    why: A headache that peaks within five minutes is a bleed until shown otherwise.
    question: Did the headache come on suddenly or gradually?
    nudge: Ask how quickly the pain built up.
    direction: The time from nothing to its worst is the most useful fact about any acute headache.
  worst:
    label: The worst pain of her life
    weight: 1
    topics: [headache.severity, worst-ever]
    tells: [of my life]
    why: A first or worst headache is a red flag.
    question: How bad is the headache out of ten?
    nudge: Get her to rate the pain.
    direction: Compare it with anything she has known before.
  exertion:
    label: Began while straining
    weight: 1
    topics: [headache.trigger, headache.exertional]
    tells: [compost]
    why: A surge in blood pressure can rupture an aneurysm.
    question: What were you doing when the headache started?
    nudge: Take her back to the moment it began.
    direction: The activity at onset hints at the mechanism.
  sentinel:
    label: A smaller abrupt headache ten days ago
    weight: 2
    topics: [headache.previous-episodes]
    tells: [ten days]
    why: A warning leak often precedes the main bleed.
    question: Have you had a headache like this before?
    nudge: Check whether today is really the first time.
    direction: An earlier episode may reassure you, or may have been a warning.
  neck:
    label: A stiff neck
    weight: 2
    topics: [neck-stiffness]
    tells: [stiff]
    why: Blood irritates the meninges, usually after a delay of hours.
    question: How does your neck feel?
    nudge: Ask about her neck.
    direction: It shows whether the coverings of the brain are irritated.
  syncope:
    label: Brief loss of consciousness at onset
    weight: 2
    topics: [fainting]
    tells: [blacked out]
    why: The abrupt rise in intracranial pressure briefly stops cerebral perfusion.
    question: Did you lose consciousness?
    nudge: Find out whether she stayed conscious throughout.
    direction: Whether she stayed aware throughout helps to grade an acute headache.
  vomiting:
    label: Repeated vomiting
    weight: 1
    topics: [nausea-vomiting]
    tells: [three times]
    why: Vomiting at onset reflects raised pressure.
    question: Have you been sick?
    nudge: Ask about sickness.
    direction: The stomach often responds to what is happening in the head.
  family:
    label: Mother died young of a brain bleed
    weight: 2
    topics: [family-history]
    tells: [bleed in the brain]
    why: An affected first-degree relative raises the risk of an aneurysm.
    question: Do any illnesses run in your family?
    nudge: Ask about her parents' health.
    direction: Some causes of headache are inherited.
  hypertension:
    label: Has hypertension
    weight: 1
    topics: [medical-history, blood-pressure, medication]
    tells: [blood pressure]
    why: Hypertension and smoking are the main modifiable risks.
    question: Do you have any medical conditions?
    nudge: Ask what she is treated for.
    direction: Her background shows which structures are under strain.

examination:
  meningism:
    finding: Marked resistance to neck flexion. Photophobic. Kernig's sign negative.
    required: Neck stiffness without fever points to blood.
    nudge: Gently flex her neck.
  cranial-nerves:
    finding: Pupils 3 mm, equal and reactive. No ptosis. Eye movements and fields full. Face symmetrical.
    required: A third nerve palsy would locate an aneurysm, and the pupils are a baseline.
    nudge: Check her pupils and eye movements.
  limb-neurology:
    required: A focal deficit changes the grade and the urgency.
    nudge: Look for any difference between the two sides in her limbs.
  general: {finding: Lying rigidly still with a hand over her eyes. In severe pain. No rash or sign of injury.}
  eyes: {finding: Photophobic. Acuity normal and pupils equal. Discs sharp. No retinal haemorrhage seen.}
  gait: {finding: In too much pain to walk. Finger-nose testing accurate. No nystagmus.}
  spine: {finding: Neck flexion is painful and limited. No bony tenderness.}

values: {white-cells: 12.1, glucose: 8.1, troponin: 22, csf-pressure: 28, csf-red-cells: 86000, csf-white-cells: 110, csf-protein: 1.2, carboxyhaemoglobin: 6}

tests:
  ct-head:
    essential: Within six hours of onset, a plain CT detects almost every bleed.
    nudge: She needs a picture of her head, and quickly.
    report: High-density material fills the basal cisterns and both Sylvian fissures. No parenchymal haematoma. The ventricles are not enlarged.
    picture: {subarachnoid: true}
  coagulation:
    essential: Any clotting defect must be corrected at once.
    nudge: Make sure that her blood clots normally.
  ct-angiogram-head:
    reasonable: It finds the source once blood is seen.
    report: A 7 mm saccular outpouching of the anterior communicating artery.
  ecg:
    reasonable: Intracranial bleeding can disturb repolarisation.
    report: Sinus rhythm at 78. T wave inversion in V3 to V6, with a QTc of 480 ms.
    picture: {tInversion: [V3, V4, V5, V6], qtc: 480}
  lumbar-puncture:
    inappropriate: CT comes first and answers the question. Puncture is for a negative scan done after six hours.
    report: Evenly bloodstained fluid in all three bottles. No organisms. It is too early for bilirubin to be reliable.
  mri-head:
    inappropriate: It is slower than CT and delays her transfer.
    report: Abnormal FLAIR signal in the basal cisterns and sulci.
    picture: none
  ct-venogram:
    reasonable: Venous thrombosis can also start abruptly.
    report: The venous sinuses are patent. Dense material lies in the basal cisterns.
  ambulatory-bp:
    inappropriate: Her pressure needs watching at the bedside, not over a day at home.
    report: Abandoned after repeated readings near 170/100.
reasonableTests: [group-and-save, troponin, chest-xray, crossmatch, blood-cultures, urine-drug-screen, echocardiogram, dilated-fundoscopy, abg, fibrinogen]

diagnosis:
  title: Subarachnoid haemorrhage
  code: I60
  synonyms: [SAH, subarachnoid bleed, aneurysmal subarachnoid haemorrhage, ruptured berry aneurysm, ruptured cerebral aneurysm, ruptured intracranial aneurysm]
  giveaways: [subarachnoid, aneurysm, thunderclap]
  for:
    finding.thunderclap: Peak within seconds
    finding.syncope: Syncope at onset
    exam.meningism: A stiff neck
    test.ct-head: Blood in the basal cisterns

rivals:
  - title: Migraine
    for: {finding.vomiting: Vomiting, answer.photophobia: Photophobia}
    against: {finding.thunderclap: Instant onset, finding.neck: Neck stiffness}
  - title: Bacterial meningitis
    for: {exam.meningism: Meningism}
    against: {answer.fever: No fever, finding.thunderclap: Well until the moment it began}
  - title: Cerebral venous sinus thrombosis
    for: {finding.worst: A severe new headache}
    against: {test.ct-head: Blood centred on the basal cisterns}

management:
  actions:
    neurosurgery:
      label: Refer to neurosurgery now
      weight: 3
      wordings: [neurosurgery, neurosurgeon, neurosurgical, neuroscience centre]
    secure:
      label: Find and secure the aneurysm
      weight: 3
      wordings: [coiling, clipping, CT angiogram, endovascular, secure aneurysm]
    nimodipine:
      label: Start enteral nimodipine
      weight: 3
      wordings: [nimodipine, Nimotop, vasospasm prophylaxis, prevent vasospasm]
    pressure:
      label: Control her blood pressure
      weight: 1
      wordings: [blood pressure control, BP control, labetalol, control BP, lower blood pressure]
    observe:
      label: Frequent neurological observations
      weight: 2
      wordings: [neuro obs, neurological observations, monitor GCS, HDU, critical care]
    comfort:
      label: Relieve pain and vomiting
      weight: 1
      wordings: [analgesia, morphine, antiemetic, paracetamol, pain relief]
  harmful:
    antithrombotic:
      label: Giving an antithrombotic
      penalty: 3
      why: The aneurysm is unsecured and may bleed again.
      wordings: [aspirin, thrombolysis, clopidogrel, apixaban, treatment dose heparin]
    triptan:
      label: Giving a triptan
      penalty: 2
      why: It constricts cerebral arteries and treats the wrong illness.
      wordings: [triptan, sumatriptan]
    home:
      label: Sending her home
      penalty: 3
      why: Rebleeding is most likely in the first day and is often fatal.
      wordings: [discharge home, send home]
  modelPlan: Refer to neurosurgery immediately, with a CT angiogram and transfer for coiling within 24 hours. Start oral nimodipine 60 mg every four hours. Morphine and an antiemetic, then blood pressure control to the unit's target. Neuro obs every 15 minutes, and rescan if she becomes drowsy.

hints:
  thinking:
    - needs: []
      leadsTo: finding.thunderclap
      text: In an acute headache, how fast it arrived matters more than how bad it is.
    - needs: [finding.thunderclap]
      leadsTo: exam.meningism
      text: Pain that arrives all at once usually comes from a blood vessel. Look for irritation around the brain.
    - needs: [finding.thunderclap]
      leadsTo: test.ct-head
      text: The first test is most sensitive in the first six hours, so the clock matters.
  historyDone: She was well, strained, and was struck down in a moment. Consider what can give way that fast.
  examinationDone: Something is irritating her meninges, yet she has no focal sign.
  investigationsDone: Fresh blood is white on a plain scan. Look at the spaces around the brainstem, which should be black.

teaching: Ask every patient with an acute headache how long it took to peak. Within five minutes is a thunderclap and needs an urgent plain CT. A normal scan within six hours is enough to exclude a bleed, while a later one is followed by lumbar puncture at twelve hours or more. Refer at once, because the aneurysm must be secured before it bleeds again.
