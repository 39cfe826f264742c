format: 1
id: tamsin-adeyemi
title: Blacked out at work
specialty: Primary care
difficulty: 1
presentation: collapse
hintPool: 3

patient: {name: Tamsin Adeyemi, age: 22, sex: female, manner: anxious}
setting: GP surgery, 09:30
briefing: Booked a same-day appointment after blacking out at work yesterday. She walked in unaided and has a list of questions on her phone.
vitals: {heartRate: 74, bloodPressure: 108/68, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  witness:
    name: What a witness saw
    examples: [Did anyone see what happened?, Were there any witnesses?, Did anybody see you?, What did your friend see?, Was anyone with you at the time?]
  warning:
    name: Warning before the blackout
    examples: [Did you get any warning?, Were there any warning signs?, Any warning before it happened?, How did you feel just before?, Did you know you were going to pass out?]
  recovery:
    name: Recovery from the blackout
    examples: [How did you feel afterwards?, How quickly did you recover?, What happened when you came round?, How long did it take to get back to normal?]
  time-out:
    name: Time unconscious
    examples: [How long were you out for?, How long were you unconscious?, How long did you black out for?]

symptoms:
  fainting:
    answer: Yes, I completely blacked out at work. It was so frightening. | I passed out, in front of everyone.
    onset: It was yesterday, at about two in the afternoon. | Yesterday afternoon.
    onset-speed: It built up over a minute or so. I came over hot and queasy, and I knew I was going to go. | I had about a minute of feeling hot and queasy.
    character: I came over hot and queasy, and everything went far away. Then I just sank down, apparently. | Hot and queasy, then distant, then nothing.
    trigger: I'd been standing still for two hours at a wedding reception, holding a tray. The room was boiling. | Just standing still for ages in a stuffy room.
    positional: I'd been standing still for two hours when I went. It's never happened sitting or lying down. | It was after standing still for a long time.
    aggravating: Standing still in a stuffy room, I think. It got worse the longer I stayed there. | Standing still, and the heat.
    exertional: No, I wasn't exerting myself. I run twice a week and I've never felt faint doing that. | It's never happened with exercise.
    severity: I was properly unconscious. That's serious, isn't it? | I was right out.
    timing: It was just once yesterday. My friend said I was out for fifteen or twenty seconds. | Less than half a minute.
    progression: It hasn't happened again, and I feel normal today. | Nothing since.
    relieving: I came round as soon as I was flat on the floor, and I knew where I was straight away. | Lying flat fixed it, and I knew where I was.
    treatments-tried: They put my feet on a chair and gave me some water, which helped. | Feet up and a glass of water.
    previous-episodes: I keeled over once during a blood test at sixteen, and once in school assembly. It felt the same. | Twice, at a blood test and in assembly.
    meal-related: I'd skipped breakfast and lunch, so I hadn't eaten at all. | I'd skipped both meals.
  dizziness:
    answer: I went light-headed and queasy for a minute before I passed out. I'm not dizzy now. | Light-headed and queasy, just beforehand.
    onset: Yesterday, right before it happened. | Just before I went.
    character: Floaty, not spinning. | Faint, rather than the room moving.
  nausea-vomiting:
    answer: I felt really queasy just before I passed out, but I wasn't sick. | Queasy beforehand, that's all.
    onset: About a minute before, and it wore off in ten minutes. | Just around the time it happened.
  sweating:
    answer: I came over hot and clammy just before I went. My shirt was sticking to me. | I was clammy right beforehand.
    onset: A minute or so before I passed out. | Just before.
  vision:
    answer: My sight closed in like a tunnel just before I went. It's completely normal now. | It went like a tunnel, then came back.
    onset: In the last few seconds before I dropped. | Seconds before.
  hearing:
    answer: Voices went muffled just before I passed out. My hearing's fine now. | Things sounded far away for a moment.
    onset: Only in those last seconds. | Just beforehand.
  colour-change:
    answer: My friend said I went ashen, even my lips. Not blue, though. | I looked grey and drained, apparently.
    onset: Just before I dropped, and for a few minutes after. | Around the time I went.
  fatigue:
    answer: I felt washed out for an hour or so afterwards. My energy's normally good. | Only tired for a bit afterwards.
    onset: Just yesterday afternoon. | Straight after it.

answers:
  complaint: I blacked out at work yesterday, and I'm really scared there's something wrong with me. | I collapsed at work, and I need to know why.
  tell-more: I ended up on the carpet with everyone staring. I've been looking things up all night, which I know I shouldn't. | I went down in front of everybody, and I can't stop thinking about it.
  ideas: I read that it could be epilepsy, or one of those heart things. | The internet said epilepsy or my heart.
  concerns: There was that footballer whose heart stopped. What if that's me? | I'm scared my heart could just stop.
  expectations: I was hoping for a brain scan, or at least to be told for certain that I'm safe. | I want to know it's safe, maybe with a scan.
  impact: I've called in sick today. I'm nervous of going back. | I've stayed off work.
  seizure: My friend said I was floppy, with one or two little twitches. I didn't go stiff or bite my tongue. | Just floppy, with a twitch or two.
  confusion: I wasn't confused. I knew where I was straight away, and I was mortified. | I knew where I was at once.
  incontinence: No, I didn't wet myself, thank God. | No accidents.
  palpitations: No, my heart didn't race or skip beforehand, and it never does. | No racing or skipping.
  chest-pain: No, there was no pain in my chest. Should there have been? | No chest pain.
  breathlessness: No, my breathing's been fine. | I'm not short of breath.
  headache: No, I had no headache before or after. | No headache.
  injury: I didn't hurt myself. My friend caught me, so I didn't hit my head. | No injuries.
  weakness: No, everything's working normally. | No weakness.
  abdominal-pain: No, I've had no tummy pain at all. | My tummy's fine.
  blood-in-stool: No, there's been no blood, and nothing black. | My poo's normal.
  calf-pain: No, my calves aren't sore or swollen. | No calf pain.
  sleep: I hardly slept last night for worrying, but I usually get eight hours. | Normally I sleep well.
  anxiety: I'm a bit of a worrier, but I don't get panic attacks, and I felt calm before it started. | I've only been anxious since it happened.
  eating-behaviour: No, I don't diet or make myself sick. I love food. | I've no problems around eating.
  fluid-intake: I'd skipped my breaks yesterday, so I'd only had one coffee all day. I'm bad at drinking water. | One coffee, as I'd skipped my breaks.
  recent-food: I'd skipped breakfast and lunch yesterday, we were so busy. I've eaten normally since. | I'd skipped both meals that day.
  diet: I eat a bit of everything, meat included. | A normal diet.
  caffeine: I have one coffee a day, and no energy drinks. | Just one coffee.
  last-period: My last period started ten days ago, on time and normal. | Ten days ago.
  periods: My periods are regular and quite light, about four days. | Regular, and not heavy.
  pregnancy: I don't think I can be pregnant. I've a hormonal coil and I've just had a period. | I'm pretty sure I'm not.
  contraception: I've had a hormonal coil for a year. | I have a coil.
  obstetric-history: I've never been pregnant. | No pregnancies.
  sexual-history: I've been with my boyfriend for two years, and there's nobody else. | Just my boyfriend.
  medical-history: I've no medical conditions. I'm hardly ever here. | I'm normally healthy.
  heart-history: No, I've never had anything wrong with my heart. | No heart problems.
  surgery: I've never had an operation. | No operations.
  medication: I don't take any tablets. | No medicines.
  allergies: I've no allergies. | I'm not allergic to anything.
  family-history: I rang Mum to check, and nobody has died suddenly or had heart trouble or fits. She used to pass out as a teenager. | Nobody has died suddenly. Mum was a fainter when she was young.
  smoking: I've never smoked or vaped. | I don't smoke.
  alcohol: I have three or four drinks at the weekend. I'd had nothing the night before. | A few drinks a week.
  recreational-drugs: No, I've never taken drugs. | No drugs, honestly.
  exercise: I run five kilometres twice a week, and feel great doing it. | I run twice a week.
  occupation: I'm a waitress for an events company, while I apply for design jobs. | I do waitressing at events.
  living-situation: I share a flat with two friends. | I'm in a flat share.
  support: My flatmates are lovely, and Mum rings every day. | I've plenty of people.
  driving: I have a licence, and I drive Mum's car sometimes. | I drive occasionally.
  travel: I haven't been abroad or on any long trips since last summer. | No recent travel.
  immunisation: I've had all my jabs. | I'm up to date.
  witness: My friend saw it. She said I went grey and floppy, with one or two little twitches. I didn't go stiff or bite my tongue. | She said I just went floppy.
  warning: I had about a minute's warning. I went hot and queasy, and my sight closed in like a tunnel. | I felt hot and queasy first, so I knew it was coming.
  recovery: I knew where I was as soon as I came round. I just felt washed out for an hour. | My head was clear straight away.
  time-out: I was out for fifteen or twenty seconds, my friend said. Is that long? | Less than half a minute, apparently.

findings:
  upright:
    label: Had been standing still for a long time
    weight: 3
    topics: [fainting.trigger, fainting.positional, fainting.aggravating]
    tells: [standing still]
    why: Posture and heat pool blood in the legs and provoke the reflex.
    question: What were you doing when you blacked out?
    nudge: Ask where she was and what she had been doing beforehand.
    direction: The setting of a blackout often gives its cause.
  prodrome:
    label: Had warning symptoms just beforehand
    weight: 3
    topics: [fainting.onset-speed, fainting.character, dizziness, nausea-vomiting, sweating, vision, hearing, warning]
    tells: [queasy, clammy, tunnel, muffled]
    why: An autonomic prodrome is typical of reflex syncope and unusual in arrhythmia.
    question: Did the blackout come on suddenly or gradually?
    nudge: Find out what she felt as it came on.
    direction: How it begins separates a change in rhythm from a slower fall in pressure.
  recovery:
    label: Oriented as soon as she came round
    weight: 2
    topics: [confusion, fainting.relieving, recovery]
    tells: [knew where I was]
    why: Rapid recovery once flat argues against a seizure.
    question: Were you confused when you came round?
    nudge: Ask how clear her head was afterwards.
    direction: The minutes after a blackout are as telling as those before.
  limp:
    label: Limp, with no stiffening or tongue biting
    weight: 1
    topics: [seizure, witness]
    tells: [floppy]
    why: A few twitches are common in syncope, and should not be mistaken for epilepsy.
    question: Did you have any jerking or bite your tongue?
    nudge: Ask whether anyone saw any movements.
    direction: A witness's account helps to separate the causes of a blackout.
  earlier:
    label: Two earlier episodes with clear triggers
    weight: 1
    topics: [fainting.previous-episodes]
    tells: [assembly]
    why: Provoked episodes since adolescence show a tendency to the reflex.
    question: Has this ever happened before?
    nudge: Look back over her earlier years for anything similar.
    direction: A pattern over years can be more useful than a single event.
  empty:
    label: Had gone without food or drink that day
    weight: 1
    topics: [recent-food, fluid-intake, fainting.meal-related]
    tells: [skipped breakfast, skipped my breaks]
    why: Fasting and dehydration lower the threshold, and are easy to put right.
    question: When had you last eaten?
    nudge: Ask about food and drink that day.
    direction: Contributing factors give you something practical to advise.
  no-cardiac-flags:
    label: No palpitations
    weight: 2
    topics: [palpitations]
    tells: [race or skip]
    why: Palpitations or syncope during exercise would need urgent cardiac assessment.
    question: Did you have any palpitations?
    nudge: Screen for signs that her heartbeat was involved.
    direction: You can only reassure her once you have looked for the dangerous causes.
  no-sudden-death:
    label: No sudden death in the family
    weight: 2
    topics: [family-history]
    tells: [died suddenly]
    why: A sudden death under 40 would suggest an inherited arrhythmia or cardiomyopathy.
    question: Do any illnesses run in your family?
    nudge: In a young person who collapses, always ask about relatives.
    direction: Some serious causes of collapse are inherited.

examination:
  cardiovascular:
    finding: Pulse 74, regular and of normal character. Apex normal. No murmur lying or standing.
    required: A murmur would suggest hypertrophic cardiomyopathy or valve disease.
    nudge: Listen to her heart before you reassure her.
  general:
    finding: Looks well, though worried. Conjunctivae pink. No injury to the head or tongue.
    required: It checks for anaemia and for injury.
    nudge: Look her over for pallor and any harm from the fall.
  pelvic:
    finding: With a chaperone. Coil threads seen at a healthy cervix. No blood, mass or tenderness.

values: {haemoglobin: 131, glucose: 4.9}

tests:
  ecg:
    essential: Every blackout needs one, to exclude a long QT, pre-excitation and conduction disease.
    nudge: One simple tracing is advised after any loss of consciousness.
    report: Sinus rhythm at 74. PR 150 ms and QTc 410 ms. No delta wave, hypertrophy or ST change.
    picture: {pr: 150, qtc: 410}
  lying-standing-bp:
    reasonable: It excludes orthostatic hypotension.
    report: Lying 110/68, pulse 72. After 3 minutes of standing 108/72, pulse 84, with no symptoms.
  pregnancy-test:
    reasonable: Pregnancy, including an ectopic one, can present with a faint.
  tilt-test:
    inappropriate: The history is diagnostic, and tilting is kept for recurrent or doubtful cases.
    report: After 22 minutes upright her pressure and pulse fell together, reproducing her symptoms.
  ct-head:
    inappropriate: There is no injury or neurological sign to justify the radiation.
  eeg:
    inappropriate: After a typical faint, a chance abnormality risks a false label of epilepsy.
reasonableTests: [ferritin, serum-hcg, iron-studies, b12-folate, ambulatory-ecg]

diagnosis:
  title: Vasovagal syncope
  code: R55
  synonyms: [vasovagal, vasovagal episode, vasovagal attack, simple faint, uncomplicated faint, reflex syncope, neurocardiogenic syncope, neurally mediated syncope]
  giveaways: [vagal, vagus]
  for:
    finding.upright: Two hours upright in the heat
    finding.prodrome: Typical autonomic prodrome
    finding.recovery: Immediate recovery
    test.ecg: Normal ECG

rivals:
  - title: Epilepsy
    for: {finding.limp: A few twitches}
    against: {finding.recovery: No postictal confusion, finding.upright: A clear postural trigger}
  - title: Cardiac arrhythmia
    for: {finding.earlier: Repeated syncope in a young person}
    against: {finding.no-cardiac-flags: No palpitations, finding.no-sudden-death: No family history, test.ecg: Normal intervals}
  - title: Postural hypotension
    for: {finding.empty: Little fluid that day}
    against: {finding.upright: Came after hours rather than on rising, test.lying-standing-bp: No postural drop}

management:
  actions:
    explain:
      label: Explain the faint and reassure her
      weight: 2
      wordings: [reassure, reassurance, explain it is benign, explain the mechanism]
    triggers:
      label: Advise her to avoid the triggers
      weight: 3
      wordings: [avoid triggers, trigger avoidance, avoid prolonged standing, avoid hot rooms, regular breaks]
    abort:
      label: Teach her to act on the warning
      weight: 3
      wordings: [lie down, sit down, counter-pressure manoeuvres, cross legs, raise legs, tense muscles, recognise warning signs]
    intake:
      label: Encourage fluids and regular meals
      weight: 2
      wordings: [hydration, drink more, fluid intake, regular meals, stay hydrated, salt intake]
    safety-net:
      label: Say which episodes need urgent review
      weight: 1
      wordings: [safety net, return if, come back if, red flag advice]
  harmful:
    antiseizure:
      label: Starting an antiseizure medicine
      penalty: 2
      why: She did not have a seizure, and the label and the drug would both do harm.
      wordings: [levetiracetam, lamotrigine, valproate, antiepileptic]
  modelPlan: Reassure her that this was a simple faint and that her ECG is normal. Avoid triggers such as long spells upright in the heat, with regular breaks at work. Drink more and eat regular meals. At the first warning, lie down and raise her legs, or use counter-pressure manoeuvres. Return if it happens during exercise, without warning or with palpitations.

hints:
  thinking:
    - needs: []
      leadsTo: finding.upright
      text: Most blackouts are diagnosed from the story. Begin with posture and anything that might have provoked it.
    - needs: [finding.upright]
      leadsTo: finding.prodrome
      text: You have a setting that drains blood from the head. See whether the way it began fits a slow fall in pressure.
    - needs: [finding.prodrome]
      leadsTo: finding.no-sudden-death
      text: The story sounds benign so far. Test that against the red flags, including those among her relatives.
  historyDone: Weigh posture, provocation and prodrome against the red flags that you looked for and did not find.
  examinationDone: A normal heart and no injury are useful results. They make a structural cause unlikely.
  investigationsDone: Check the PR and QT intervals and the start of each QRS. If they are normal, ask whether any further test could add to the story.

teaching: Posture, a provoking factor and a prodrome, with quick recovery, make a positive diagnosis of vasovagal syncope. Brief twitching is common and does not mean epilepsy. Ask about syncope during exercise or when lying, palpitations and sudden death in the family, and always record an ECG. If these are clear, scans and EEGs add nothing. Explain, and teach the patient to lie down at the first warning.
