format: 1
id: wayne-suleiman
title: Always exhausted
specialty: Primary care
difficulty: 2
presentation: tiredness
hintPool: 4
patient: {name: Wayne Suleiman, age: 49, sex: male, manner: guarded}
setting: GP surgery, 18:00
briefing: His partner made the appointment. He sits with his arms folded and asks what gets written down.
vitals: {heartRate: 78, bloodPressure: 156/96, respiratoryRate: 15, oxygenSaturation: 96, temperature: 36.6}

topics:
  daytime-sleep:
    name: Sleepiness by day
    examples: [Do you fall asleep during the day?, Do you feel sleepy in the daytime?, Do you doze off watching television?, Do you nap during the day?]
  collar:
    name: Collar size
    examples: [What is your collar size?, What size shirt collar do you wear?, Has your neck size gone up?]

symptoms:
  fatigue:
    answer: I'm tired. All the time. | Exhausted, if you must know.
    onset: A couple of years. Worse this last one. | Two years or so.
    onset-speed: Gradual. | It built up slowly.
    trigger: Nothing happened. | No one thing.
    character: Sleepy, more than weak. I nod off whenever I sit still, even mid-conversation. | I nod off as soon as I sit down.
    severity: Bad. Eight out of ten. | About an eight.
    timing: From when I get up. Afternoons are worst. | All day.
    progression: Getting worse. | Worse than last year.
    aggravating: Sitting still. I nod off. | If I'm doing nothing, I nod off.
    relieving: Keeping moving. Coffee, for a bit. | Being busy.
    exertional: I'm better when I'm on my feet. | Activity wakes me up.
    treatments-tried: Energy drinks and early nights. Neither works. | Just caffeine.
    previous-episodes: No. I used to be fine. | Not before this.
  snoring:
    answer: I snore, loud. My partner says I stop breathing, then snort and start again. | She says I snore and stop breathing.
    onset: Snoring, for years. The other thing she's noticed for about two. | Years, but worse for two.
    timing: Every night, she says. | Nightly.
    positional: Worse on my back. | On my back, mostly.
    aggravating: A few beers. | Drink makes it worse.
    severity: She's moved to the spare room. | You can hear it through the wall.
  sleep:
    answer: I get eight hours and wake up feeling I've not been to bed. Sometimes I jolt awake. | Eight hours, and it's like I've not been to bed.
    onset: A couple of years. | About two years.
  headache:
    answer: I wake with a thick head most mornings. It's gone in an hour. | A thick head first thing.
    onset: About a year. | A year or so.
    site: Across the front, both sides. | Forehead.
    severity: Mild. | Three out of ten.
  weight-change:
    answer: I've put on three stone. I'm a nineteen collar now. | Three stone heavier.
    onset: Over five years. | The last five years.
  urinary-frequency:
    answer: I'm up twice a night to pee. Normal in the day. | Twice a night.
    onset: A year or two. | A while.
  urinary:
    answer: Up twice a night. No other bother. | Just the nights.
    onset: A year or two. | Some time.
  concentration:
    answer: My mind wanders. I miss things. | Concentration's poor.
    onset: The past year. | About a year.
  thirst:
    answer: Dry mouth when I wake. I'm not thirsty in the day. | Only a dry mouth in the morning.
    onset: A year or two. | Ages.
  sexual-function:
    answer: I've gone off it. Too tired. | Not much drive.
    onset: A year. | About a year.
answers:
  complaint: I'm tired a lot. My partner thinks it's a problem. | Tiredness. She made me come.
  tell-more: Everyone's tired, aren't they? Mine's just a bit more. | Not much to add.
  ideas: Long hours. Maybe low iron. | Overwork.
  concerns: That this ends up on some form and I'm out of work. | My job.
  expectations: Something to keep me going. | A pick-me-up.
  impact: We don't go out. I nod off on the sofa by seven. | I nod off every evening, and we row about it.
  mood: I'm snappy, but not depressed. | Irritable, that's all.
  enjoyment: I'd still enjoy the football, if I saw the end of it. | I've not lost interest.
  orthopnoea: I sleep flat, one pillow. I jolt awake sometimes, but my breath comes straight back. | I can lie flat fine.
  breathlessness: I'm unfit, but not short of breath. | Breathing's all right in the day.
  chest-pain: No chest pain. | None.
  leg-swelling: My ankles don't swell. | No swelling.
  temperature-intolerance: I don't feel the cold. | No.
  weakness: No weakness, and I never go floppy when I laugh. | Nothing like that.
  fainting: I've never blacked out. | No blackouts.
  runny-nose: My nose is clear. | Not blocked.
  injury: I've not had any injuries or crashes. | No accidents.
  medical-history: High blood pressure. Two tablets and it's still up. | Just blood pressure, and it's still up.
  blood-pressure: I've had blood pressure four years. It's still up, on two tablets. | Still up, despite the tablets.
  diabetes: I'm not diabetic. | No diabetes.
  surgery: No operations. | None.
  medication: Ramipril and amlodipine. No sleeping tablets. | Two for blood pressure.
  adherence: I take them every day. | I don't miss them.
  allergies: No allergies. | None.
  family-history: Dad was a big man. He had a stroke at sixty-five. | My dad's stroke.
  occupation: I drive an HGV. Day shifts, mostly motorway. | HGV driver.
  driving: I drive an HGV for a living. All right, I drifted on to the rumble strip last month. Twice. I must have dropped off. | I'm an HGV driver, and I've hit the rumble strip twice.
  immobility: I'm sat down ten hours a day. | I sit most of the day.
  alcohol: Three or four cans of beer in the evening. Never before work. | A few cans a night.
  smoking: I quit smoking five years ago. | Not for five years.
  recreational-drugs: No drugs. We get tested. | None.
  caffeine: Six coffees and a couple of energy drinks a day. | A lot of coffee.
  diet: Service station food. | Whatever's quick.
  exercise: I don't exercise. | None.
  living-situation: I live with my partner and her lad. | With my partner.
  support: My partner. She means well. | I've got her.
  stress: Money's tight. Nothing unusual. | Just bills.
  sexual-history: Only my partner. | Just her.
  travel: I've not been abroad. | UK only.
  immunisation: Had the usual jabs. | The usual.
  daytime-sleep: I nod off whenever I sit still. Even mid-conversation. | I nod off as soon as I sit down.
  confusion: Not confused. Drowsy, yes. I nod off whenever I sit still. | Not muddled. I just nod off.
  collar: I'm a nineteen collar. It's gone up, along with three stone. | Nineteen, since I put on three stone.
findings:
  apnoeas:
    label: Loud snoring with witnessed pauses
    weight: 3
    topics: [snoring]
    tells: [stop breathing]
    why: Witnessed apnoeas are the most specific part of the history.
    question: Do you snore?
    nudge: Ask what his partner notices at night.
    direction: The best witness to some illnesses is the person in the same bed.
  sleepiness:
    label: Falls asleep whenever inactive
    weight: 3
    topics: [fatigue.character, fatigue.aggravating, impact, daytime-sleep, confusion]
    tells: [nod off]
    why: True sleepiness points to disturbed sleep rather than to anaemia or low mood.
    question: What does the tiredness feel like?
    nudge: Find out what he means by tired.
    direction: The word covers several different complaints.
  unrefreshed:
    label: Unrefreshed after eight hours
    weight: 2
    topics: [sleep]
    tells: [been to bed]
    why: Enough hours without benefit means that sleep is fragmented.
    question: How are you sleeping?
    nudge: Ask about the length and quality of his nights.
    direction: Quantity and quality are different things.
  near-miss:
    label: Has dozed at the wheel
    weight: 3
    topics: [driving]
    tells: [rumble strip]
    why: He is a danger to himself and others, and must not drive until treated.
    question: Have you had any problems when driving?
    nudge: Ask, without accusing, about safety on the road.
    direction: He will not volunteer anything that threatens his living.
  lorry:
    label: Drives a heavy goods vehicle
    weight: 2
    topics: [occupation, driving]
    tells: [HGV]
    why: Vocational drivers should be fast-tracked, and have stricter licensing rules.
    question: What do you do for work?
    nudge: Find out what his job is.
    direction: His work may set the urgency.
  headache:
    label: Morning headaches
    weight: 1
    topics: [headache]
    tells: [thick head]
    why: They follow a night of disturbed breathing.
    question: Do you get headaches?
    nudge: Ask about headaches.
    direction: When a headache comes can show what causes it.
  weight:
    label: Large weight gain and collar size
    weight: 2
    topics: [weight-change, collar]
    tells: [three stone]
    why: Fat around the pharynx is the main reversible cause.
    question: Has your weight changed?
    nudge: Ask about his weight over the years.
    direction: Compare its course with that of his symptoms.
  hypertension:
    label: Hypertension despite two drugs
    weight: 1
    topics: [blood-pressure, medical-history]
    tells: [still up]
    why: Repeated nightly surges of sympathetic activity make blood pressure hard to control.
    question: Do you have high blood pressure?
    nudge: Review his existing conditions and their control.
    direction: A condition that resists treatment may have a hidden driver.
examination:
  general:
    finding: Yawning, with a BMI of 38 and a neck circumference of 48 cm. No pallor, cyanosis or coarsening of the features.
    required: Obesity and neck size set the prior probability.
    nudge: Record his build, including his neck.
  ent:
    finding: A crowded oropharynx with a bulky tongue and long uvula. Only the hard palate is visible at rest. Small tonsils, slightly receding jaw, clear nose.
    required: It looks for a correctable narrowing.
    nudge: Look at how much room there is in his throat.
  cardiovascular:
    finding: Pulse regular. JVP not raised. Heart sounds normal, with no loud second sound. No oedema.
    required: Atrial fibrillation and right heart strain are complications.
    nudge: Examine his heart in view of that blood pressure.
  neck: {finding: A short and thick neck. No goitre or bruit.}
values: {haemoglobin: 168, hba1c: 41, total-cholesterol: 5.8, triglycerides: 2.6, bicarbonate: 26, pco2: 5.4}
tests:
  sleep-study:
    essential: It confirms the diagnosis and grades it.
    nudge: Record what happens to him overnight.
    report: 46 apnoeas and hypopnoeas an hour, with continuing chest effort during the pauses. Lowest saturation 76%, with recovery between events.
  epworth:
    essential: It measures sleepiness for the referral and for follow-up.
    nudge: A short questionnaire puts a number on his main complaint.
    report: Score 18 out of 24.
  ambulatory-bp: {reasonable: His blood pressure is uncontrolled., report: Daytime average 148/92 with no fall at night.}
  alcohol-audit: {reasonable: He drinks every evening., report: AUDIT score 9.}
  phq-9: {reasonable: It screens for depression., report: "PHQ-9 score 6, from sleep, energy and concentration."}
  ct-head: {inappropriate: The headache is mild and brief with no neurological feature.}
  eeg: {inappropriate: He is falling asleep rather than having seizures.}
  nasendoscopy: {reasonable: It looks for a correctable narrowing., report: A narrow airway behind the palate and tongue. No mass. Larynx normal.}
reasonableTests: [lipids, ferritin, b12-folate, urine-acr, spirometry, abg, testosterone, coeliac-serology, vitamin-d, nasendoscopy, aldosterone-renin, chest-xray, echocardiogram, igf-1, gad-7, cortisol, ggt]
diagnosis:
  title: Obstructive sleep apnoea
  code: G47.33
  synonyms: [OSA, OSAS, OSAHS, sleep apnoea, obstructive sleep apnoea syndrome, obstructive sleep apnoea hypopnoea syndrome]
  giveaways: [apnoea, CPAP]
  for:
    finding.apnoeas: Witnessed pauses
    finding.sleepiness: Daytime sleepiness
    exam.general: Obesity and a large neck
    test.sleep-study: 46 events an hour
rivals:
  - title: Hypothyroidism
    for: {finding.weight: Tired with weight gain}
    against: {answer.temperature-intolerance: No cold intolerance, test.tft: Normal TSH}
  - title: Depression
    for: {answer.concentration: Poor concentration and libido}
    against: {answer.enjoyment: Interest preserved, finding.apnoeas: Witnessed pauses}
  - title: Narcolepsy
    for: {finding.sleepiness: Irresistible sleep}
    against: {answer.weakness: No cataplexy, finding.weight: Onset with weight gain in middle age}
management:
  actions:
    driving: {label: Tell him to stop driving until the sleepiness is controlled, weight: 3, wordings: [stop driving, avoid driving, must not drive, cease driving]}
    dvla: {label: Explain that he must tell the DVLA once it is confirmed, weight: 2, wordings: [DVLA, licensing authority, inform licensing, DVA]}
    refer: {label: Refer urgently to a sleep service, weight: 2, wordings: [sleep clinic, sleep service, sleep study, respiratory referral, polysomnography]}
    cpap: {label: Treat with CPAP, weight: 3, wordings: [CPAP, continuous positive airway pressure, auto-PAP, positive pressure mask]}
    weight: {label: Support weight loss, weight: 2, wordings: [weight loss, lose weight, weight management, bariatric]}
    alcohol: {label: Cut evening alcohol, weight: 1, wordings: [reduce alcohol, avoid alcohol, cut down alcohol, stop drinking]}
    pressure: {label: Control his blood pressure, weight: 1, wordings: [blood pressure control, antihypertensives, indapamide, cardiovascular risk, optimise BP]}
  harmful:
    sedative: {label: Prescribing a sedative, penalty: 3, why: It relaxes the airway and blunts the arousals that reopen it., wordings: [zopiclone, sleeping tablets, benzodiazepine, temazepam]}
    stimulant: {label: Prescribing a stimulant so that he can work, penalty: 2, why: It hides the sleepiness and leaves the cause., wordings: [modafinil, stimulant, methylphenidate]}
  modelPlan: He must stop driving all vehicles now, with a fit note, and tell the DVLA once the diagnosis is confirmed. Reassure him that most drivers return to work when treated. Fast-track to the sleep clinic for CPAP. Weight management, reduce alcohol, and review blood pressure control.
hints:
  thinking:
    - {needs: [], leadsTo: finding.sleepiness, text: "Tired can mean weak, flat or drowsy. Find out which he means."}
    - {needs: [finding.sleepiness], leadsTo: finding.apnoeas, text: Drowsy days come from bad nights. He cannot see his own nights but someone else can.}
    - {needs: [finding.sleepiness], leadsTo: finding.near-miss, text: Think where dozing would be most dangerous. Ask about it directly.}
  historyDone: His weight rose, his nights became noisy and broken, and his days followed. Decide what must change today.
  examinationDone: Picture that throat when its muscles relax and he lies on his back.
  investigationsDone: The chest keeps trying while no air moves. That tells you where the fault lies.
teaching: Separate sleepiness from fatigue, then ask about snoring and witnessed pauses. Always ask about driving and work. A patient with excessive sleepiness must not drive until it is controlled, and vocational drivers should be seen urgently. CPAP works within days, and weight loss treats the cause.
