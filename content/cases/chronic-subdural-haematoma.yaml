format: 1
id: leonard-baptiste
title: Dad has become muddled
specialty: Care of the elderly
difficulty: 3
presentation: confusion
hintPool: 5

patient: {name: Leonard Baptiste, age: 83, sex: male, manner: calm, speaker: {name: Corinne Baptiste, relation: daughter}}
setting: Acute medical unit, 15:00
briefing: Referred by his GP with "confusion, query urine infection". He smiles politely and leaves the talking to his daughter.
vitals: {heartRate: 68, bloodPressure: 156/82, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.5, gcs: 14}

topics:
  fluctuation:
    name: Whether it fluctuates
    examples: [Does it fluctuate?, Is it fluctuating?, Does he have lucid spells?]
  usual-self:
    name: What he is usually like
    examples: [What is he normally like?, What's his baseline?, What was he like before this?, How is he usually?]

symptoms:
  confusion:
    answer: Yes, he's muddled, and slow to answer. It isn't like him. | He's become confused.
    onset: It's been about two weeks. | A fortnight or so.
    onset-speed: It's crept on over days. There was no one moment. | Gradually.
    trigger: Nothing happened that week that I know of. | I can't link it to anything at the time.
    character: He loses the thread and mixes up the days. Yesterday he put the post in the fridge. | He's slow and vague, and does odd things.
    severity: I wouldn't leave him alone now. | Bad enough that I've moved in.
    timing: It comes and goes. Some hours he's almost himself, then he's drowsy and lost again. | It comes and goes through the day.
    progression: Overall he's going downhill, more so these last three days. | It's getting worse.
    aggravating: Nothing in particular that I've seen. | I can't see what makes it worse.
    relieving: Nothing really helps. | Rest doesn't clear it.
    treatments-tried: The GP gave him three days of an antibiotic, in case. It changed nothing. | An antibiotic, with no effect.
    previous-episodes: Never. Until this he did the cryptic crossword every day. | No, he was doing the crossword a month ago.
  headache:
    answer: He keeps rubbing his head and says it aches. He never gets headaches. | He says his head aches.
    onset: For about three weeks. | Three weeks or so.
    site: Mostly over the left side. | On the left.
    character: Dull, like a pressure, he says. | A dull ache.
    timing: Most days, and worst on waking. | Mornings especially.
    progression: He mentions it more than he did. | It's slowly worsening.
  weakness:
    answer: His right side seems weak. He drops his cup, and that foot scuffs. | He's weaker on the right side.
    onset: About five days. | Since last week.
    onset-speed: Little by little. | Not suddenly.
  balance:
    answer: He's unsteady, and drags his right side a little. | He scuffs on the right side.
    onset: For about a week. | The past week.
  movement:
    answer: He can move everything, but his right side is clumsy. | The right side isn't as good.
    onset: Five days or so. | Since last week.
  memory:
    answer: He's forgetful now, but a month ago he was doing the cryptic crossword and his own tax. | It's new. He did the crossword daily.
    onset: Only this fortnight. | Two weeks.
  speech:
    answer: He's slow, and hunts for words. It isn't slurred. | He struggles for the odd word.
    onset: About a week. | This past week.
  fatigue:
    answer: He's dozing much of the day. | He's very sleepy.
    onset: For a week or so. | The last week.
  concentration:
    answer: He can't follow a programme to the end. | He can't concentrate.
    onset: These two weeks. | A fortnight.

answers:
  complaint: Dad's become muddled, and it isn't getting better. The GP thought he should be seen here. | He's confused, and we don't know why.
  tell-more: It's as though someone's turned him down. He's there, but not quite. | He's just not the man he was last month.
  ideas: I wondered about dementia, but it seems too quick. | Dementia, or a small stroke.
  concerns: I don't want it put down to his age. | That he'll be written off.
  expectations: I'd like a proper look for a cause, perhaps a scan. | To find out why.
  impact: He can't cook or manage his tablets now. | He needs me there all the time.
  injury: He did bump his head on the garage door, five or six weeks ago. He wasn't knocked out and didn't see anyone. I'd almost forgotten. | He knocked his head on the garage door, weeks ago.
  fever: He's had no fever or shivers. | No fever at all.
  urinary: His waterworks are normal, with no stinging or extra trips. | No stinging or other change.
  dysuria: He says there's no stinging when he goes. | No stinging.
  incontinence: He's had no accidents. | He's continent.
  cough: He has no cough. | His chest is clear.
  nausea-vomiting: He hasn't been sick. | No vomiting.
  seizure: I've seen nothing like a fit. | No fits.
  fainting: He hasn't blacked out. | No faints.
  vision: He hasn't mentioned his sight. | His eyes seem the same.
  neck-stiffness: His neck isn't stiff or sore. | No neck pain.
  jaw-scalp: He chews without pain, and his scalp isn't tender. | Nothing like that.
  psychosis: He isn't seeing things. | No hallucinations.
  constipation: His bowels are regular. | Not constipated.
  sleep: He sleeps all night and half the day. | Far more than usual.
  appetite: He eats if I put it in front of him. | A little less than usual.
  fluid-intake: I make sure he has six or seven cups a day. | He's drinking enough.
  mood: He's flat, but he doesn't seem sad. | Not low, just quiet.
  enjoyment: He's stopped bothering with the paper. | He's lost interest lately.
  bruising: His hands mark easily, and have for years. | He does bruise a bit.
  palpitations: He never feels his heart. | No palpitations.
  exercise-tolerance: He walked a mile a day. Now it's room to room. | Only around the house.
  medical-history: He has atrial fibrillation and high blood pressure. | An irregular heartbeat, and blood pressure.
  heart-history: He has atrial fibrillation. He's never had a stroke, and has no metal valve. | Just the irregular heartbeat.
  blood-pressure: His pressure's treated, and usually about 135. | It's normally well controlled.
  diabetes: He isn't diabetic. | No diabetes.
  surgery: He had a hernia repaired at seventy. | Only a hernia.
  admissions: Only for his hernia. | Nothing recent.
  medication: He takes warfarin, bisoprolol and amlodipine. | Warfarin and two heart tablets.
  blood-thinners: He's on warfarin, and has been for nine years. He missed his last blood check. | Yes, warfarin.
  medication-changes: Only three days of trimethoprim last week. | Just the antibiotic.
  antibiotics: He had trimethoprim last week, in case it was his water. | Three days of trimethoprim.
  adherence: I give him his tablets now. He had them all last night and this morning. | He's had every dose.
  supplements: He's had paracetamol most days. | Only paracetamol.
  previous-care: The GP visited last week. He's had no scan. | Just the GP.
  allergies: He has no allergies. | None.
  family-history: His parents both lived past ninety with their wits. | Nothing in the family.
  smoking: He gave up a pipe forty years ago. | He doesn't smoke.
  alcohol: He has a small rum on Sundays. | One drink a week.
  recreational-drugs: He's never taken drugs. | No.
  occupation: He's a retired maths teacher. | He taught maths.
  living-situation: He lives alone in a bungalow. I'm staying for now. | Alone, normally.
  support: He needed no help at all until this. | He was fully independent.
  diet: He cooked proper meals for himself. | He eats well.
  recent-food: He had soup at noon. | Lunch at twelve.
  driving: He drove until two weeks ago. I've taken the keys. | Not since this began.
  travel: He hasn't been abroad for years. | No travel.
  immunisation: He has all his winter jabs. | Up to date.
  sexual-history: He's had nobody since Mum died. | He's a widower.
  bowel-habit: His bowels haven't changed. | He goes every morning, as ever.
  fluctuation: It comes and goes. Some hours he's almost himself, and then he's lost again. | He has clearer spells, but they never last.
  usual-self: A month ago he was as sharp as anyone. He did the cryptic crossword every day and ran his own home. | He was fully independent, and did the crossword daily.

findings:
  knock:
    label: Minor head injury five or six weeks ago
    weight: 3
    topics: [injury]
    tells: [garage door]
    why: In an atrophied brain a trivial knock can tear a bridging vein, and symptoms follow weeks later.
    question: Has he had any falls or knocks to the head?
    nudge: Ask about injuries, however slight, going back a couple of months.
    direction: What happened weeks ago can matter as much as what happened yesterday.
  anticoagulant:
    label: Takes warfarin
    weight: 3
    topics: [medication, blood-thinners]
    tells: [warfarin]
    why: Anticoagulation multiplies the risk, and trimethoprim may have raised his INR further.
    question: What medicines does he take?
    nudge: Go through his tablets one by one.
    direction: In an older person, the drug list often decides which test comes first.
  headache:
    label: New, persistent headache
    weight: 2
    topics: [headache]
    tells: [aches]
    why: A new headache with confusion points inside the skull.
    question: Has he had any headaches?
    nudge: Ask whether he has complained of pain, in his head for instance.
    direction: It helps to separate a cause in the head from one in the body.
  focal:
    label: Right-sided weakness
    weight: 3
    topics: [weakness, balance, movement]
    tells: [right side]
    why: Infection and metabolic upset do not cause a progressive hemiparesis.
    question: Has he had any weakness in his arms or legs?
    nudge: Ask how he is using his limbs.
    direction: Any asymmetry would change the differential completely.
  fluctuating:
    label: Alertness fluctuates
    weight: 1
    topics: [confusion.timing, fluctuation]
    tells: [comes and goes]
    why: Fluctuation is typical, and is why this is mistaken for simple delirium.
    question: Is the confusion there all the time?
    nudge: Ask how he varies through the day.
    direction: The pattern separates a fixed loss from an active process.
  baseline:
    label: Sharp until a month ago
    weight: 2
    topics: [memory, confusion.previous-episodes, usual-self]
    tells: [crossword]
    why: Decline over weeks from a normal baseline is not dementia.
    question: What was his memory like before this?
    nudge: Establish what his memory was like before.
    direction: You cannot judge a change without its starting point.
  no-urinary:
    label: No urinary symptoms
    weight: 1
    topics: [urinary, dysuria]
    tells: [stinging]
    why: Without symptoms or fever, a urine infection should not be blamed.
    question: Has he had any problems passing urine?
    nudge: Test the GP's suggestion by asking about his waterworks.
    direction: The referral offers a diagnosis, so see whether anything supports it.

examination:
  general: {finding: "Awake but slow and sleepy, and well kept. A few small bruises on the hands. No scalp wound."}
  limb-neurology:
    finding: Right pronator drift. Power 4/5 in the right arm and leg, with brisker reflexes and an upgoing right plantar. The left side is normal.
    required: Focal signs turn delirium into an indication for urgent imaging.
    nudge: Compare the two sides, and test for drift.
  cognition:
    finding: GCS 14 (E4 V4 M6). Knows his name but not the date or place. Slow and inattentive, with some trouble naming objects.
    required: It gives a baseline against which to detect deterioration.
    nudge: Record his conscious level, orientation and attention.
  cranial-nerves:
    finding: Pupils equal and reactive. Slight flattening of the right nasolabial fold. Fields and eye movements full.
    required: An unequal pupil would signal herniation.
    nudge: Check his pupils and face.
  cardiovascular: {finding: "Pulse 68, irregularly irregular. No murmur or oedema."}
  gait: {finding: "Slow and unsteady, scuffing the right foot. No nystagmus."}
  mental-state: {finding: "Placid and slow, with little spontaneous speech. No hallucinations or low mood. Little insight."}
  skin: {finding: A few small bruises on the backs of the hands. No rash.}

values: {inr: 3.8, aptt: 41, nt-probnp: 690}

tests:
  ct-head:
    essential: Confusion with focal signs on an anticoagulant needs a scan at once.
    alternatives: [mri-head]
    nudge: You need to see inside his head today.
    report: A low-density crescent, 20 mm deep, lies over the left hemisphere and crosses the sutures. The sulci are effaced and the midline is shifted 8 mm to the right.
    picture: {subdural: {side: left, age: chronic}}
  coagulation:
    essential: The INR decides the dose of reversal before surgery.
    nudge: Check how well his blood is clotting.
  fbc:
    essential: It checks the platelets and looks for infection.
    nudge: Get a blood count, with platelets.
  urea-electrolytes:
    essential: Sodium and kidney function are part of every confusion screen.
    nudge: Exclude a disturbance of his salts.
  mri-head:
    reasonable: It shows the same, though CT is quicker.
    report: A crescent of altered blood over the left hemisphere, with midline shift. No infarct.
    picture: {subdural: {side: left, age: chronic}}
  ecg:
    reasonable: He needs one before an anaesthetic.
    report: Atrial fibrillation at 68. No ST change.
    picture: {rhythm: atrial-fibrillation}
  delirium-screen:
    reasonable: It documents the inattention.
    report: 4AT score 8.
  cognitive-test:
    reasonable: It gives a baseline, but cannot diagnose dementia now.
    report: Abbreviated mental test 4 out of 10.
  lumbar-puncture:
    inappropriate: With midline shift and a high INR it could kill him.
    report: Not performed, because of his focal signs and anticoagulation.
  eeg:
    inappropriate: It would only delay imaging.
    report: Low-amplitude slowing over the left hemisphere.
  ambulatory-ecg:
    inappropriate: His rhythm is known and does not explain this.
    report: Atrial fibrillation throughout, with a controlled rate.
  ct-angiogram-head:
    inappropriate: The course is too gradual for a large artery occlusion.
    report: Patent arteries. A crescentic collection displaces the left hemisphere.
reasonableTests: [group-and-save, crossmatch, b12-folate, chest-xray, urine-culture, bladder-scan, blood-cultures]

diagnosis:
  title: Chronic subdural haematoma
  code: I62.03
  synonyms: [subdural haematoma, subdural haemorrhage, chronic subdural, subdural bleed, subdural, SDH, CSDH]
  giveaways: [haematoma, intracranial bleed]
  for:
    finding.knock: A knock weeks before
    finding.anticoagulant: On warfarin
    finding.focal: Progressive hemiparesis
    test.ct-head: A low-density crescent

rivals:
  - title: Ischaemic stroke
    for: {finding.focal: Hemiparesis with atrial fibrillation}
    against: {answer.confusion.onset-speed: Gradual onset, test.ct-head: No infarct}
  - title: Urinary tract infection
    for: {finding.fluctuating: Fluctuating confusion}
    against: {finding.no-urinary: No urinary symptoms, exam.limb-neurology: Focal signs}
  - title: Alzheimer's disease
    for: {briefing: Confusion at 83}
    against: {finding.baseline: Normal a month ago, finding.headache: New headache}

management:
  actions:
    neurosurgery:
      label: Refer urgently for burr-hole drainage
      weight: 3
      wordings: [neurosurgery, neurosurgeon, neurosurgical, burr hole, evacuation, surgical drainage]
    stop:
      label: Stop the warfarin
      weight: 3
      wordings: [stop warfarin, stop anticoagulation, stop anticoagulant, stop blood thinners]
    reverse:
      label: Reverse it with prothrombin complex and vitamin K
      weight: 3
      wordings: [prothrombin complex, PCC, Beriplex, Octaplex, vitamin K, reverse warfarin, reverse anticoagulation]
    observe:
      label: Admit for frequent neurological observations
      weight: 2
      wordings: [neuro obs, neurological observations, monitor GCS, admit]
    capacity:
      label: Assess capacity and involve his daughter
      weight: 1
      wordings: [capacity, best interests, discuss with family, discuss with daughter]
    rehabilitate:
      label: Plan rehabilitation and a falls assessment
      weight: 1
      wordings: [physiotherapy, rehabilitation, falls assessment, occupational therapy]
  harmful:
    antithrombotic:
      label: Treating it as an ischaemic stroke
      penalty: 3
      why: It would enlarge the bleed.
      wordings: [aspirin, thrombolysis, alteplase, clopidogrel, continue warfarin]
    sedate:
      label: Sedating him
      penalty: 1
      why: It hides a falling conscious level.
      wordings: [lorazepam, haloperidol, zopiclone]
  modelPlan: Admit with hourly neuro obs. Stop warfarin. Give IV vitamin K and prothrombin complex, then recheck the INR. Refer now to neurosurgery for burr hole drainage, and keep him fasted until they advise. Assess capacity and decide in his best interests with his daughter. Afterwards, physiotherapy and a falls assessment, with a specialist decision on future stroke prevention. He must not drive.

hints:
  thinking:
    - {needs: [], leadsTo: finding.baseline, text: "Confusion is a symptom. Begin with what he was like before, and how fast he has changed."}
    - {needs: [finding.baseline], leadsTo: finding.focal, text: "Weeks is too quick for degeneration and slow for infection. Look for anything that affects one half of him."}
    - {needs: [finding.anticoagulant], leadsTo: finding.knock, text: "With that tablet, small accidents matter. Ask further back than you normally would."}
    - {needs: [finding.focal], leadsTo: test.ct-head, text: "A deficit that grows over days suggests something taking up room."}
  historyDone: A small accident, a quiet gap, then headache, muddle and weakness in a man whose blood is slow to clot. What grows that slowly?
  examinationDone: The signs are in the right face, arm and leg, and in his language. One hemisphere is under strain.
  investigationsDone: Note the shape of the collection and its shade. Fresh blood is white on CT, and darkens over weeks.

teaching: Subacute confusion in an older person on an anticoagulant needs a CT head, with or without a remembered injury. Headache, drowsiness and mild focal signs are the clues to a chronic subdural haematoma. Do not blame the urine without urinary symptoms. Reverse the anticoagulant and refer, since drainage often restores the person completely.
