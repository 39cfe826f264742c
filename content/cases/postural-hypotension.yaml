format: 1
id: cyril-yamamoto
title: Having funny turns
specialty: Care of the elderly
difficulty: 2
presentation: dizziness
hintPool: 4

patient: {name: Cyril Yamamoto, age: 84, sex: male, manner: chatty}
setting: Older people's day unit, 10:00
briefing: Referred by his GP for assessment. He is smartly dressed, and his observations were taken as he sat telling the nurse about his dahlias.
vitals: {heartRate: 72, bloodPressure: 122/70, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.4}

topics:
  spinning:
    name: Spinning or faintness
    examples: [Does the room spin?, Is the room spinning?, Does the room go round?]

symptoms:
  dizziness:
    answer: Yes, I come over all peculiar. My funny turns, I call them. | I do get dizzy, yes.
    onset: About five weeks. It was just after the flower show. | Five weeks or so.
    onset-speed: Each one comes over me in a few seconds. | Quite quickly, each time.
    trigger: The first time, I'd just got to my feet after the snooker. | I'd got to my feet from the armchair.
    character: Swimmy and faint, as though someone's pulled the plug out. Nothing goes round. | A faint, draining feeling.
    severity: I have to hang on to the sideboard. | Enough to make me grab something.
    timing: Half a minute or so, three or four times a day. Mornings are worst, and after lunch. | Short turns, several a day.
    progression: Much the same, though the warm spell didn't help. | No better, no worse.
    aggravating: Getting to my feet, from bed especially. And getting out of a hot bath. | Getting to my feet.
    positional: It's always just after I get to my feet. Never sitting, and never turning over in bed. | Only on getting to my feet.
    relieving: I sit straight back down and it clears like magic. | Sitting back down.
    meal-related: It's worse after a good lunch, now you mention it. | After meals, yes.
    exertional: Once I'm under way I can walk quite happily. | Effort doesn't bring it on.
    treatments-tried: Only a barley sugar, which is pleasant but useless. | Nothing that's worked.
    previous-episodes: Never before this. I used to go up ladders! | It's quite new.
  vision:
    answer: It all goes grey at the edges during a turn, then comes back. | It greys over for a moment.
    onset: Since the turns began. | Five weeks.
  balance:
    answer: I'm wobbly during a turn, but steady as a rock otherwise. | Only during a turn.
    onset: These five weeks. | Since the turns began.
  urinary-frequency:
    answer: I'm up twice a night. It's the old prostate. | Twice a night.
    onset: Two or three years. | A few years.
  urinary:
    answer: The prostate slows things down and gets me up twice a night, but it's been better lately. | Slow, but improving.
    onset: A few years now. | Two or three years.
  urine-flow:
    answer: The stream was a dribble, but it's picked up this past month. | It's better than it was.
    onset: It had been poor for years. | Two or three years.

answers:
  complaint: I've been having funny turns, doctor. My daughter's making a great fuss. | It's these dizzy turns of mine.
  tell-more: One moment I'm right as ninepence and the next I'm all at sea. Then it's gone. | They come and they go, most inconveniently.
  ideas: Anno Domini, I expect. Or my ears. | Old age, I assumed.
  concerns: My friend Arthur broke his hip and never came home. That's what I dread. | Breaking something, and losing my home.
  expectations: I'd like to get back to my garden with confidence. | To be steady again.
  impact: I've given up baths, and I daren't do the weeding. | I've become rather timid.
  injury: I went down on the landing last week, on the way to the lavatory at night. Only a bruised elbow, and I didn't hit my head. | One tumble, on the landing.
  fainting: I've never actually passed out, though it's been close. | Never passed out, no.
  palpitations: No fluttering or thumping beforehand. | No fluttering.
  chest-pain: No chest pain at all. | None.
  breathlessness: I'm not short of breath. | My wind's good.
  hearing: My hearing's no worse than it's been for years. | No change.
  tinnitus: No ringing. | None.
  headache: No headaches. | My head's clear.
  weakness: No weakness anywhere. | All limbs present and correct.
  numbness: My feet feel quite normal. | No numbness.
  tremor: No shake. I can still prick out seedlings. | Steady hands.
  blood-in-stool: No blood, and nothing black. | All as it should be.
  diarrhoea: No upset stomach. | No diarrhoea.
  weight-change: I've been ten stone since my wedding, near enough. | No change.
  memory: My memory's pretty good. | No complaints.
  bruising: Just the one on my elbow. I don't bruise easily. | Only the elbow.
  local-swelling: My elbow's a bit bruised, but it works. | Just a bruise.
  sleep: I sleep well between trips. | Well enough.
  exercise-tolerance: I can walk a mile, once I'm going. | About a mile.
  fluid-intake: Three small cups a day, and nothing after four. It saves trips in the night, you see. | Only three small cups.
  caffeine: Just tea, and not much of that. | A little tea.
  thirst: I never feel thirsty. | Not at all.
  medical-history: Blood pressure and the prostate. Not bad for eighty-four. | Just blood pressure and my prostate.
  blood-pressure: It was high, so I've had amlodipine and bendroflumethiazide for twenty years. | Treated, with amlodipine and bendroflumethiazide.
  heart-history: No heart trouble, and no strokes. | None.
  diabetes: I'm not diabetic. | No.
  surgery: Only my tonsils, when I was in short trousers. | Just tonsils.
  sore-throat: My throat's fine. | Not sore.
  medication: Amlodipine and bendroflumethiazide for the pressure, and a new one for the prostate, tamsulosin. | Amlodipine, bendroflumethiazide and tamsulosin.
  medication-changes: I was put on tamsulosin six weeks ago, for the prostate. Marvellous for the flow. | Tamsulosin, six weeks back.
  adherence: I take them all together at breakfast, religiously. | Never miss.
  steroids: I've never had steroids. | No.
  previous-care: The GP took my pressure sitting down and said it was that of a young man. | Only the GP.
  allergies: No allergies. | None.
  family-history: Long-lived, the lot of us. No sudden deaths. | Nothing to speak of.
  smoking: I've never smoked. | No.
  alcohol: A small sherry before dinner. | One a day.
  recreational-drugs: Drugs? I missed the sixties entirely. | Never.
  occupation: I was a piano tuner for fifty years. | Retired piano tuner.
  living-situation: I live alone, in a house with stairs. | On my own, since my wife died.
  support: I do for myself, and my daughter comes on Sundays. | No carers.
  diet: A cooked lunch and a light supper. | I eat properly.
  exercise: The garden keeps me busy. | Gardening.
  driving: I gave up the car last year. | I don't drive now.
  travel: I've not been abroad for years. | No travel.
  immunisation: I have every jab they offer. | All up to date.
  sexual-history: Not since I was widowed. | No partner.
  spinning: No, nothing goes round. I go swimmy and faint. | No spinning, just a swimmy, faint feeling.

findings:
  presyncope:
    label: Faintness rather than spinning
    weight: 2
    topics: [dizziness.character, spinning]
    tells: [swimmy]
    why: Presyncope means that the brain is briefly short of blood.
    question: What does the dizziness feel like?
    nudge: Ask what a funny turn actually feels like.
    direction: The sensation tells you whether to think of the ear or the circulation.
  standing:
    label: Comes on when he stands up
    weight: 3
    topics: [dizziness.positional, dizziness.aggravating, dizziness.trigger]
    tells: [to my feet]
    why: Symptoms on rising, and never when seated or rolling in bed, are orthostatic.
    question: What brings the dizziness on?
    nudge: Find out what he has just done when a turn comes.
    direction: A consistent trigger usually gives the mechanism.
  sitting:
    label: Clears on sitting down
    weight: 1
    topics: [dizziness.relieving]
    tells: [back down]
    why: Prompt relief when gravity is removed confirms the mechanism.
    question: What makes the dizziness better?
    nudge: Ask how he gets rid of a turn.
    direction: What ends it is a check on what causes it.
  alpha-blocker:
    label: Recently started tamsulosin
    weight: 3
    topics: [medication, medication-changes]
    tells: [tamsulosin]
    why: An alpha blocker blunts the vasoconstriction needed on standing, and began a week before the turns.
    question: Have any of your medicines changed recently?
    nudge: Ask about any new tablets, whatever they are for.
    direction: Set the date of each prescription beside the date of the first turn.
  antihypertensives:
    label: Takes a vasodilator and a diuretic
    weight: 2
    topics: [medication, blood-pressure]
    tells: [bendroflumethiazide]
    why: Drugs that suited him at 64 may be too much at 84.
    question: What medicines do you take?
    nudge: List his long-standing tablets too.
    direction: The effects of several drugs add up.
  fluids:
    label: Restricts his drinks
    weight: 2
    topics: [fluid-intake]
    tells: [three small cups]
    why: Many older people cut fluids to avoid nocturia, and lower their blood volume.
    question: How much fluid do you drink in a day?
    nudge: Ask how much he drinks in a day, alcohol aside.
    direction: What he drinks sets how full his circulation is.
  fall:
    label: Has already fallen once
    weight: 1
    topics: [injury]
    tells: [landing]
    why: A fall makes treatment urgent and calls for a full falls assessment.
    question: Have you had any falls?
    nudge: Ask whether a turn has ever put him on the floor.
    direction: People often keep this quiet for fear of losing their independence.
  no-palpitations:
    label: No palpitations
    weight: 1
    topics: [palpitations]
    tells: [fluttering]
    why: Palpitations, or turns while seated, would suggest an arrhythmia.
    question: Do you get palpitations?
    nudge: Ask whether he notices his heartbeat.
    direction: The dangerous causes of faintness are cardiac.

examination:
  cardiovascular:
    finding: Pulse 72, regular and of normal character. JVP not visible. Heart sounds normal, with no ejection murmur. No oedema.
    required: Aortic stenosis and arrhythmia must be excluded.
    nudge: Feel his pulse and listen over the valves.
  hydration:
    finding: Dry tongue and axillae. Warm hands, with normal capillary refill.
    required: Volume depletion is a reversible contributor.
    nudge: Judge whether he is well filled.
  limb-neurology:
    finding: No rigidity, slowness or tremor. Power, reflexes and sensation in the feet normal.
    required: Parkinsonism and neuropathy are the main neurogenic causes.
    nudge: Look for signs of a disease of the nerves.
  gait: {finding: "Sways and holds the chair for 20 seconds after rising, then walks normally with good arm swing. No nystagmus."}
  skin: {finding: A fading bruise over the left elbow. No pigmentation.}
  rectal: {finding: "With a chaperone. A smooth, moderately enlarged prostate. Brown stool, with no melaena."}
  ent: {finding: "Ear canals and drums normal. Dry tongue. The tonsils have been removed."}

values: {urea: 9.4, creatinine: 102, sodium: 136, potassium: 3.6}

tests:
  lying-standing-bp:
    essential: A fall of 20 systolic or 10 diastolic within three minutes makes the diagnosis.
    alternatives: [tilt-test]
    nudge: One seated reading is not enough. Measure it as he changes position.
    report: Lying 138/76, pulse 70. After one minute standing 98/60, pulse 88, with his usual symptoms. After three minutes 108/64.
  ecg:
    essential: Every older person with presyncope needs conduction disease excluded.
    nudge: Check his rhythm and conduction.
  fbc:
    essential: Anaemia causes and worsens these symptoms.
    nudge: Make sure that he is not anaemic.
  urea-electrolytes:
    essential: He takes a diuretic and drinks little.
    nudge: Look for dehydration and a disturbance of his salts.
  tilt-test:
    reasonable: It shows the same, but is rarely needed when the bedside test is positive.
    report: The systolic pressure falls by 42 mmHg within a minute of tilt, with symptoms and a rise in pulse.
  ambulatory-bp:
    reasonable: It shows whether he still needs treatment for hypertension.
    report: Daytime average 116/66, with dips to 92/54 after breakfast and lunch.
  ultrasound-renal:
    inappropriate: His flow has improved and it has no bearing on the turns.
    report: Normal kidneys. A moderately enlarged prostate, with a small residual volume.
    picture: normal
  ct-head:
    inappropriate: He has no neurological sign and did not hit his head.
  carotid-doppler:
    inappropriate: Carotid disease does not cause faintness.
reasonableTests: [b12-folate, cortisol, short-synacthen, dix-hallpike, ambulatory-ecg, echocardiogram, bladder-scan, vitamin-d, cognitive-test]

diagnosis:
  title: Postural hypotension
  code: I95.1
  synonyms: [orthostatic hypotension, drug-induced postural hypotension, drug-induced orthostatic hypotension, medication-induced hypotension, postural drop]
  giveaways: [orthostatic, hypotension, postural drop]
  for:
    finding.standing: Faint only on rising
    finding.alpha-blocker: A new alpha blocker
    finding.fluids: Low fluid intake
    test.lying-standing-bp: A 40 mmHg fall with symptoms

rivals:
  - title: Benign paroxysmal positional vertigo
    for: {finding.standing: Brief spells on moving}
    against: {finding.presyncope: No spinning, test.dix-hallpike: Negative}
  - title: Cardiac arrhythmia
    for: {finding.fall: Presyncope with a fall}
    against: {finding.no-palpitations: No palpitations, finding.standing: Never when seated}
  - title: Aortic stenosis
    for: {finding.presyncope: Faintness at 84}
    against: {answer.dizziness.exertional: Not on effort, exam.cardiovascular: No murmur}

management:
  actions:
    alpha-blocker:
      label: Stop the tamsulosin
      weight: 3
      wordings: [stop tamsulosin, stop alpha blocker, switch tamsulosin, replace tamsulosin, finasteride instead]
    review:
      label: Reduce his blood pressure treatment
      weight: 3
      wordings: [stop bendroflumethiazide, stop diuretic, stop amlodipine, reduce antihypertensives, review antihypertensives, medication review, stop antihypertensives]
    fluids:
      label: Increase his fluids, earlier in the day
      weight: 2
      wordings: [increase fluids, drink more, hydration, fluid intake]
    rising:
      label: Teach him to rise in stages and use counter-manoeuvres
      weight: 2
      wordings: [stand slowly, rise slowly, get up slowly, counter-manoeuvres, compression stockings, small meals]
    falls:
      label: Arrange a falls assessment
      weight: 1
      wordings: [falls assessment, falls clinic, physiotherapy, occupational therapy, pendant alarm]
    recheck:
      label: Recheck the pressures and his urinary symptoms
      weight: 1
      wordings: [repeat lying standing, recheck BP, recheck blood pressure, follow-up]
  harmful:
    sedative:
      label: Prescribing a vestibular sedative
      penalty: 2
      why: It lowers the pressure further and causes falls and parkinsonism.
      wordings: [prochlorperazine, Stemetil, cinnarizine]
  modelPlan: Stop tamsulosin, and offer finasteride for the prostate. Stop bendroflumethiazide and review the amlodipine. Increase fluids to 1.5 to 2 litres, mostly before teatime. Teach him to rise slowly, tense his legs and take small meals, and give him a bottle for the night. Arrange a falls assessment and pendant alarm. Recheck blood pressure lying and standing in two weeks, and warn him about retention.

hints:
  thinking:
    - {needs: [], leadsTo: finding.presyncope, text: "A funny turn could be the ear, the heart or the brain. His description is the first sorting step."}
    - {needs: [finding.presyncope], leadsTo: finding.standing, text: "That sounds like too little blood reaching his head. Find out when it happens."}
    - {needs: [finding.standing], leadsTo: finding.alpha-blocker, text: "He used to cope with gravity. Ask what changed just before the turns began."}
    - {needs: [finding.standing], leadsTo: test.lying-standing-bp, text: "His observations were taken in a chair, where he never has symptoms."}
  historyDone: Three tablets and very little to drink all push the same way, and the newest came just before the turns.
  examinationDone: The heart and nerves are sound, but he is dry. Look for causes that you can take away.
  investigationsDone: Compare the readings, and note that his pulse does rise. His reflexes work, but are being overpowered.

teaching: Measure blood pressure after five minutes lying, then at one and three minutes standing. A fall of 20 systolic or 10 diastolic is postural hypotension. Drugs and dehydration are the usual causes, and alpha blockers for the prostate are easily overlooked. Remove causes before considering midodrine or fludrocortisone.
