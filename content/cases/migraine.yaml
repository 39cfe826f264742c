format: 1
id: aisha-tremaine
title: Headaches that keep coming back
specialty: Neurology
difficulty: 1
presentation: headache
hintPool: 3

patient: {name: Aisha Tremaine, age: 27, sex: female, manner: calm}
setting: GP surgery, 09:20
briefing: A routine appointment, booked to talk about headaches. She looks well and has come on her way to work.
vitals: {heartRate: 70, bloodPressure: 116/72, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  warning:
    name: Warning before the pain
    examples: [Do you get any warning before the headache?, Can you tell when one is coming?, Does anything happen just before it starts?]

symptoms:
  headache:
    answer: Yes, I get bad headaches, though I don't have one right now. | I keep having bad headaches.
    onset: They began about eight months ago. The last was on Saturday. | Eight months or so.
    onset-speed: Each one builds over about an hour. It's never instant. | They build gradually.
    trigger: They started when I moved to a busier team at work. | Around the time my job got busier.
    site: On one side, around the temple. Usually the left, sometimes the right. | One side at a time.
    radiation: It can spread behind the eye, but no further. | Only behind the eye.
    character: It throbs, in time with my pulse. | A throbbing pain.
    severity: Seven or eight out of ten. I have to stop what I'm doing. | About a seven.
    timing: About twice a month, lasting most of a day. I'm completely well in between. | Twice a month, and completely well in between.
    progression: They're much the same each time, and no more frequent. | They haven't changed.
    aggravating: A short night or skipping lunch brings one on. Once it's there, moving about makes it worse. | Skipping meals and short nights.
    relieving: Lying still in a dark room, and sleeping it off. | A dark room and sleep.
    exertional: Even stairs make it worse during one, but exercise never starts it. | Activity only matters during one.
    positional: They aren't worse lying down, and they never wake me. | Lying down doesn't worsen them.
    pleuritic: Coughing or straining never brings one on. | Coughing doesn't cause them.
    meal-related: Skipping lunch can set one off. No particular food does. | Skipping meals does it.
    treatments-tried: Paracetamol, on only two or three days a month. It takes the edge off. | Paracetamol, two or three days a month.
    previous-episodes: I had a few like it as a teenager, then nothing for years. | A few in my teens.
  visual-phenomena:
    answer: Before about half of them I see a shimmering zigzag. It spreads for twenty minutes, then clears as the pain starts. | I see a zigzag for twenty minutes beforehand.
    onset: For the same eight months. | Since the headaches began.
    site: Off to one side, and it's there with either eye shut. | In both eyes.
    timing: Twenty minutes or so, and it always clears fully. | Never more than half an hour.
  vision:
    answer: My sight's normal, except for a zigzag that spreads across it for twenty minutes before some headaches. | Only the zigzag beforehand.
    onset: Eight months. | Since the headaches began.
  photophobia:
    answer: During one I can't bear light or noise. I go and lie in a dark room. | I need a quiet, dark room.
    onset: With every headache, from the start. | Each time.
  nausea-vomiting:
    answer: I feel sick with them, and I've vomited twice. Never in between. | They make me feel sick.
    onset: It starts as the pain builds. | With each headache.
    timing: Only while the headache lasts. | Just during one.
  fatigue:
    answer: I'm washed out the day after one, but otherwise my energy's good. | Only tired the next day.
    onset: Since they started. | Eight months.

answers:
  complaint: I keep getting headaches, and I thought it was time I asked about them. | It's these recurring headaches.
  tell-more: They're more than an ordinary headache. When one comes, the day's written off. | They really knock me out.
  cough: No, I don't have a cough. | No cough.
  ideas: I wondered if it was too much screen time. | Screens, perhaps.
  concerns: A small part of me worries about a brain tumour. | That it's something in my brain.
  expectations: I'd like something that works when one starts. | A better treatment.
  impact: I've missed six days of work, and a friend's wedding. | I lose a couple of days a month.
  weakness: No, I've never had any weakness with them. | My arms and legs work normally.
  numbness: No, nothing goes numb or tingles. | No numbness.
  speech: No, my speech is never affected. | I talk normally.
  double-vision: No, I never see double. | No double vision.
  tinnitus: No, I've no ringing or whooshing in my ears. | My ears are quiet.
  red-eye: No, my eye doesn't go red or water. | My eyes look normal.
  eye-pain: The ache can sit behind my eye, but the eye itself doesn't hurt. | Not the eye itself.
  neck-stiffness: No, my neck's fine. | No neck trouble.
  fever: No, I've had no temperature. | No fevers.
  injury: No, I haven't hit my head. | No knocks.
  weight-change: My weight's steady. | No change.
  sleep: I get about six hours in the week, and lie in at weekends. | My sleep's a bit irregular.
  stress: Work's been full of deadlines, but I'm coping. | Some pressure at work.
  mood: My mood's good. | I'm happy enough.
  concentration: I can't concentrate during one, but I'm fine otherwise. | Only poor during a headache.
  medical-history: I've no medical conditions. I was carsick a lot as a child. | Nothing ongoing.
  surgery: I've had no operations. | None.
  previous-care: I had an eye test last month, which was normal. | Only the optician, who found nothing.
  medication: I take Microgynon, the combined pill, and nothing else. | Only Microgynon.
  contraception: I'm on Microgynon, the combined pill. I've taken it for a year. | Microgynon, for a year.
  medication-changes: Nothing has changed in the past few months. | No recent changes.
  supplements: I buy paracetamol, and take it two or three days a month. Never codeine. | Paracetamol, two or three days a month.
  anti-inflammatories: I haven't tried ibuprofen, though it's never disagreed with me. I only take paracetamol, two or three days a month. | No ibuprofen. Just paracetamol, two or three days a month.
  allergies: I have no allergies. | None.
  family-history: My mum used to get sick headaches and take to her bed. No strokes or bleeds in the family. | Mum had sick headaches.
  smoking: I've never smoked. | I don't smoke.
  alcohol: I have a couple of drinks a month. | Very little.
  recreational-drugs: I don't take drugs. | Never.
  caffeine: I have three coffees on a workday. | About three coffees.
  diet: I eat fairly well, when I make time for it. | A decent diet, at odd hours.
  exercise: I swim once a week. | Weekly swimming.
  occupation: I'm a paralegal, mostly at a screen. | I work in a law firm.
  living-situation: I live with my boyfriend in a new flat. | With my boyfriend.
  sick-contacts: Nobody at home gets them, and they come wherever I am. | It's only me.
  support: My boyfriend's very good when I have one. | I've plenty of support.
  travel: I haven't been abroad since last spring. | Not lately.
  immunisation: I've had all my vaccinations. | I'm up to date.
  driving: I drive, but never when one's coming on. | Yes, when I'm well.
  sexual-history: I've one partner, of three years. | Only my boyfriend.
  last-period: My last period was two weeks ago. | A fortnight ago.
  periods: My periods are regular and light, and the headaches don't follow them. | Regular, with no link to the headaches.
  pregnancy: I'm not pregnant, and not planning to be. | No, I'm not.
  obstetric-history: I've never been pregnant. | No pregnancies.
  warning: Before about half of them I see a shimmering zigzag. It spreads for twenty minutes, then clears as the pain starts. | Often, yes. I see a zigzag for twenty minutes first.

findings:
  unilateral:
    label: One-sided pain
    weight: 1
    topics: [headache.site]
    tells: [on one side]
    why: Pain on one side that can swap sides is typical. Tension-type pain is bilateral.
    question: Where is the headache?
    nudge: Have her show you where it hurts.
    direction: The common headaches favour different places.
  throbbing:
    label: Throbbing quality
    weight: 1
    topics: [headache.character]
    tells: [throbs]
    why: A pulsating quality is one of the defining features.
    question: What does the headache feel like?
    nudge: Ask her to describe the pain itself.
    direction: Pressing, stabbing and pulsing pains have different causes.
  episodic:
    label: Day-long attacks, well in between
    weight: 2
    topics: [headache.timing]
    tells: [completely well]
    why: Attacks of 4 to 72 hours with full recovery argue against a structural cause.
    question: How often do the headaches come, and how long do they last?
    nudge: Map out how often they come and how long they stay.
    direction: The pattern over time says more than any scan.
  aura:
    label: Spreading zigzag before the pain
    weight: 3
    topics: [visual-phenomena, vision, warning]
    tells: [zigzag]
    why: A positive visual symptom that spreads over minutes and clears within an hour is an aura.
    question: Have you noticed any changes in your vision?
    nudge: Ask whether her eyesight is ever affected.
    direction: What happens just before the pain can settle the diagnosis and alter her treatment.
  light:
    label: Seeks the dark during attacks
    weight: 2
    topics: [photophobia, headache.relieving]
    tells: [dark room]
    why: Sensitivity to light and sound separates this from tension-type headache.
    question: Does light bother you?
    nudge: Find out what she does to get relief during one.
    direction: How people behave during an attack is a good discriminator.
  nausea:
    label: Nausea with attacks
    weight: 2
    topics: [nausea-vomiting]
    tells: [feel sick]
    why: Nausea is among the strongest predictors, and needs treating too.
    question: Do you get any nausea or vomiting?
    nudge: Ask how her stomach is during an attack.
    direction: The symptoms that keep a headache company help to name it.
  pill:
    label: Takes the combined pill
    weight: 3
    topics: [medication, contraception]
    tells: [Microgynon]
    why: With aura, oestrogen raises the risk of ischaemic stroke and must be stopped.
    question: Are you using any contraception?
    nudge: Ask about everything she takes, including what she may not count as medicine.
    direction: An everyday prescription can become unsafe once a new diagnosis is made.
  no-overuse:
    label: Painkillers on only a few days a month
    weight: 1
    topics: [supplements, headache.treatments-tried, anti-inflammatories]
    tells: [three days a month]
    why: This excludes medication-overuse headache.
    question: Do you take anything over the counter?
    nudge: Count how often she takes something for the pain.
    direction: The remedy can sometimes become the cause.

examination:
  cranial-nerves:
    required: A primary headache can be diagnosed only when there are no focal signs.
    nudge: Test her cranial nerves, including the visual fields.
  eyes:
    finding: Acuity 6/6 in both eyes. Pupils equal and reactive. Disc margins sharp, with venous pulsation seen.
    required: Normal discs argue against raised pressure.
    nudge: Every new headache deserves a look at the optic discs.
  limb-neurology:
    required: Normal limbs complete the screen for a structural lesion.
    nudge: Check power and reflexes in her limbs.

tests:
  pregnancy-test:
    reasonable: It is a fair precaution before changing her contraception, though her history makes pregnancy unlikely.
  ct-head:
    inappropriate: There is no red flag, and scanning for reassurance exposes her to radiation.
  mri-head:
    inappropriate: A typical history with a normal examination needs no imaging.
  lumbar-puncture:
    inappropriate: Nothing suggests bleeding, infection or raised pressure.
reasonableTests: [visual-fields, dilated-fundoscopy, phq-9, gad-7, tonometry, slit-lamp, ferritin]

diagnosis:
  title: Migraine
  code: G43
  synonyms: [migraine with aura, classical migraine, episodic migraine, migraine with visual aura, migrainous headache]
  giveaways: [aura, triptan]
  for:
    finding.aura: A typical visual aura
    finding.episodic: Discrete attacks
    finding.nausea: Nausea
    finding.light: Sensitivity to light and sound

rivals:
  - title: Tension-type headache
    for: {answer.stress: Pressure at work}
    against: {finding.nausea: Nausea, finding.throbbing: Throbbing and disabling}
  - title: Idiopathic intracranial hypertension
    for: {briefing: A young woman with headaches}
    against: {exam.eyes: Normal discs, finding.episodic: Well between attacks}
  - title: Medication-overuse headache
    for: {briefing: Recurrent headache}
    against: {finding.no-overuse: Painkillers on few days}

management:
  actions:
    triptan:
      label: Offer a triptan at the start of the pain
      weight: 3
      wordings: [triptan, sumatriptan, zolmitriptan, rizatriptan]
    analgesic:
      label: Combine it with an NSAID or paracetamol
      weight: 1
      wordings: [ibuprofen, naproxen, NSAID, aspirin, paracetamol]
    antiemetic:
      label: Offer an antiemetic
      weight: 1
      wordings: [antiemetic, metoclopramide, prochlorperazine, anti-sickness]
    stop-pill:
      label: Stop the combined pill
      weight: 3
      wordings: [stop combined pill, stop COCP, stop Microgynon, stop the pill, avoid oestrogen]
    contraception:
      label: Offer contraception without oestrogen
      weight: 2
      wordings: [progestogen-only, progesterone only pill, POP, desogestrel, coil, implant, alternative contraception]
    diary:
      label: Keep a diary and address triggers
      weight: 2
      wordings: [headache diary, triggers, regular meals, sleep hygiene, lifestyle advice]
  harmful:
    oestrogen:
      label: Continuing the combined pill
      penalty: 2
      why: With aura, oestrogen raises the risk of ischaemic stroke.
      wordings: [continue combined pill, continue COCP, continue Microgynon]
    opioid:
      label: Prescribing an opioid
      penalty: 2
      why: Opioids worsen nausea and lead to medication-overuse headache.
      wordings: [codeine, co-codamol, tramadol, morphine]
  modelPlan: Explain the diagnosis and that no scan is needed. Sumatriptan with ibuprofen as the pain starts, and prochlorperazine for nausea. Stop the combined pill. Offer desogestrel or a coil today. Keep a headache diary, with regular meals and sleep. Review in eight weeks, or urgently for a sudden or changed headache.

hints:
  thinking:
    - needs: []
      leadsTo: finding.episodic
      text: First decide whether this is one continuing headache or a series of separate attacks.
    - needs: [finding.episodic]
      leadsTo: finding.aura
      text: Separate attacks with full recovery suggest a primary headache. Ask whether her eyes give any warning.
    - needs: [finding.aura]
      leadsTo: finding.pill
      text: That warning has a bearing on her vascular risk. Check what she takes regularly.
  historyDone: You have a warning, an attack and a full recovery, repeated over months. Then look again at her one prescription.
  examinationDone: Normal discs and a normal nervous system let you trust the history.
  investigationsDone: No test is needed. A typical story with a normal examination is enough, and a scan would add only chance findings.

teaching: Migraine is diagnosed from the history, with attacks of 4 to 72 hours, nausea and sensitivity to light, and a normal examination. Aura spreads over minutes and clears within an hour. Always ask about contraception, since aura rules out combined hormonal methods. Treat attacks early with a triptan and an NSAID, and avoid opioids.
