format: 1
id: owen-malik
title: Worried about my heart
specialty: Primary care
difficulty: 2
presentation: palpitations
hintPool: 4

patient: {name: Owen Malik, age: 31, sex: male, manner: anxious}
setting: GP surgery, 17:30
briefing: Has come about episodes of a racing heart. He has two fingers on his wrist as you call him in.
vitals: {heartRate: 86, bloodPressure: 124/76, respiratoryRate: 16, oxygenSaturation: 99, temperature: 36.6}

topics:
  thoughts:
    name: Thoughts during an attack
    examples: [What goes through your mind during an attack?, What do you think is happening when it comes on?, Do you get a sense of doom?]

symptoms:
  palpitations:
    answer: Yes, I get bouts where my heart pounds and races. It isn't doing it now. | I get these bouts of pounding.
    onset: Four months ago. | Since September.
    onset-speed: It builds over five or ten minutes, then fades away slowly. | It builds over a few minutes.
    trigger: The first was on the train, for no reason. Some come when I'm just watching television. | They come out of the blue.
    character: Hard and fast, but even. My watch says about 120. | A regular, heavy pounding.
    site: Right here, in the middle of my chest. | My chest.
    severity: Terrifying. Each time I'm certain I'm about to die. | I feel I'm about to die.
    timing: Two or three times a week, for about twenty minutes. | A few times a week.
    progression: They're more frequent than they were. | Getting more often.
    aggravating: Noticing my pulse makes it worse. So do crowds. | Focusing on it.
    relieving: Getting outside, or my wife talking to me. It fades by itself. | Fresh air and time.
    exertional: It's never happened with exercise. Running for a bus was fine. | Never with exercise.
    positional: Position makes no difference. | It isn't to do with posture.
    treatments-tried: I tried holding my breath and bearing down, like the internet said. It did nothing. | Nothing has worked.
    previous-episodes: Never before September. | No, it's new.
  anxiety:
    answer: In an attack I'm certain I'm about to die. In between, I'm always dreading the next one. | I feel I'm about to die, then spend days dreading the next.
    onset: Since the first one. I wasn't a worrier before. | Four months.
    timing: It's only about the attacks. I don't fret about other things. | It all centres on the attacks.
  breathlessness:
    answer: During one I can't get enough air, and I gulp. I'm fine otherwise. | Only in an attack.
    onset: With each one. | Since they began.
  numbness:
    answer: My fingers and lips tingle during one. Both sides. | Tingling in my lips and fingers.
    onset: A few minutes into each. | With the attacks.
  chest-pain:
    answer: My chest feels tight during one. It doesn't spread anywhere. | Just tightness, in an attack.
    onset: With the attacks. | Four months.
    exertional: It's never come on with exercise. | Never with exercise.
  dizziness:
    answer: I go light-headed, and things feel unreal. | Woozy and unreal.
    onset: During each one. | With the attacks.
  sweating:
    answer: My palms sweat and I go hot during one. | Sweaty palms.
    onset: With the attacks. | Since September.
  tremor:
    answer: I tremble during one, but not otherwise. | Only in an attack.
    onset: With the attacks. | Four months.
  sleep:
    answer: It takes ages to drop off. I lie there listening to my heart. | I'm slow to get to sleep.
    onset: A few months. | Since this began.

answers:
  complaint: I think there's something wrong with my heart. It keeps racing. | It's my heart. I'm really worried about it.
  tell-more: It comes from nowhere, and then it's gone and I look like a fraud. | I know I look fine now, but it's real.
  fatigue: I'm wrung out for an hour after one. Otherwise my energy's all right. | Only tired afterwards.
  ideas: A heart rhythm problem that hasn't been caught yet. | Something electrical.
  concerns: That I'm about to die, and leave my wife and daughter. I'm always dreading the next one. | That I'm about to die. I keep dreading it.
  expectations: I was hoping for a heart scan. | More tests, really.
  impact: I no longer get the train, and I avoid supermarkets, in case I can't get out. | I avoid trains and shops now.
  exercise: I used to play squash. I avoid it now, just in case, though it never happened with exercise. | I avoid sport, though it never came with exercise.
  exercise-tolerance: I can climb any number of stairs. It's never come with exercise. | No limit, and never with exercise.
  stress: A friend from work died suddenly in August. He was thirty-five. | My friend died in the summer.
  mood: I'm fed up with this, but not depressed. | Frustrated more than low.
  enjoyment: I still love playing with my daughter. | I still enjoy things at home.
  self-harm: No, never. I've no thoughts of harming myself. I want to live, that's the whole point. | Never. I want to live.
  concentration: I get distracted, checking my pulse. | It's a bit off.
  fainting: I've never actually fainted, though I feel I might. | I've never fainted.
  headache: No, I don't get headaches with them. | No headache.
  colour-change: My wife says I look flushed, if anything. | I don't go pale.
  nausea-vomiting: My stomach churns, but I'm never sick. | Only butterflies.
  weight-change: My weight hasn't changed. | It's steady.
  temperature-intolerance: Heat doesn't bother me. | No more than anyone.
  wheeze: I don't wheeze. | No wheezing.
  medical-history: I've no medical conditions. None that they've found. | Nothing diagnosed.
  blood-pressure: My blood pressure was normal, even in the ambulance. | It's always been normal.
  mental-health-history: I've never had any mental health treatment. | Nothing before.
  previous-care: I've been to A&E twice. The tracing was normal even during one, and so were the bloods. | Two trips to A&E, with a normal tracing.
  admissions: Two visits to A&E. The tracing was normal, even during an attack, and I wasn't kept in. | Only A&E, where the tracing was fine even during one.
  surgery: No operations. | None.
  medication: I take no medicines. | Nothing.
  supplements: Only a magnesium tablet I read about. | Just magnesium.
  allergies: No allergies. | None.
  family-history: No heart trouble or sudden deaths. Mum's always been nervy. | Only Mum's nerves.
  smoking: I don't smoke. | Never have.
  alcohol: Two beers a week. I don't use it to cope. | Very little.
  recreational-drugs: No drugs. No cocaine or cannabis, ever. | Never.
  caffeine: I have four strong coffees a day. | Four coffees.
  occupation: I'm a software tester. | I work in IT.
  living-situation: I live with my wife and our two-year-old. | With my wife and daughter.
  support: My wife's been great, but she's worn out. | My wife.
  diet: I eat regular meals, and they're not linked to food. | A normal diet.
  travel: I haven't been abroad. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive, and it's never happened at the wheel. | Yes, locally.
  sexual-history: Only my wife. | Just her.
  thoughts: When it comes, I'm certain that my heart is giving out and I'm about to die. | I really believe I'm about to die.

findings:
  crescendo:
    label: Builds over minutes and fades slowly
    weight: 2
    topics: [palpitations.onset-speed]
    tells: [builds over]
    why: A surge of adrenaline rises and falls. A re-entrant arrhythmia switches on and off.
    question: Do the palpitations start suddenly or gradually?
    nudge: Ask how an episode begins and ends.
    direction: The edges of an attack show what is driving it.
  doom:
    label: An intense fear of dying
    weight: 3
    topics: [anxiety, concerns, palpitations.severity, thoughts]
    tells: [about to die]
    why: Reading bodily sensations as catastrophe is what fuels each attack.
    question: What worries you most about it?
    nudge: Ask what he fears is happening.
    direction: His thoughts during an episode are part of the history.
  anticipation:
    label: Dreads the next attack
    weight: 2
    topics: [anxiety, concerns]
    tells: [dreading]
    why: A month or more of worry about further attacks turns attacks into a disorder.
    question: Have you been feeling anxious?
    nudge: Explore his worries between episodes.
    direction: The gaps matter as much as the episodes.
  avoidance:
    label: Avoids places and activities
    weight: 3
    topics: [impact, exercise]
    tells: [avoid]
    why: Avoidance maintains the fear and is the main source of disability.
    question: How is this affecting your daily life?
    nudge: Ask how it has changed what he does.
    direction: Changes in behaviour can keep a problem going.
  tingling:
    label: Tingling lips and fingers
    weight: 1
    topics: [numbness]
    tells: [tingle]
    why: Overbreathing lowers carbon dioxide and ionised calcium.
    question: Do you get any numbness or tingling?
    nudge: Ask about odd sensations in his hands or face.
    direction: They can reveal what his breathing is doing.
  not-exertional:
    label: Never brought on by exertion
    weight: 2
    topics: [palpitations.exertional, chest-pain.exertional, exercise, exercise-tolerance]
    tells: [with exercise]
    why: Palpitations on exertion would need urgent cardiology assessment.
    question: Do the palpitations come on when you exert yourself?
    nudge: Check the link with physical effort.
    direction: It is one of the red flags for a dangerous rhythm.
  tracing:
    label: A normal ECG during an attack
    weight: 2
    topics: [previous-care, admissions]
    tells: [tracing]
    why: Sinus rhythm during symptoms effectively excludes an arrhythmia.
    question: Have you seen anyone about this already?
    nudge: Find out what tests he has had, and when.
    direction: A test done during symptoms is worth many done afterwards.
  bereavement:
    label: A friend died suddenly just before it began
    weight: 1
    topics: [stress]
    tells: [friend]
    why: It explains why a fast heartbeat came to mean danger.
    question: Has anything stressful happened recently?
    nudge: Ask what was happening in his life when this began.
    direction: There is often a reason why a symptom starts when it does.
  risk:
    label: No thoughts of self-harm
    weight: 1
    topics: [self-harm]
    tells: [want to live]
    why: Risk must be assessed, particularly before starting an antidepressant.
    question: Have you had any thoughts of harming yourself?
    nudge: Ask gently whether he has ever thought of hurting himself.
    direction: Anyone this distressed should be asked directly.

examination:
  cardiovascular:
    required: A careful, normal examination excludes structural disease and earns his trust.
    nudge: Examine his heart properly. He needs to see you do it.
  mental-state:
    finding: Tense, sighing and checking his pulse. Preoccupied with his heart, but able to consider other explanations. Mood not depressed. No psychosis or thoughts of self-harm.
    required: It looks for depression and assesses risk.
    nudge: Assess his mood and thinking.
  general: {finding: Tense but well. Cool damp palms. No tremor or pallor.}

tests:
  ecg:
    essential: It excludes pre-excitation and a long QT interval.
    nudge: See a resting tracing for yourself.
  tft:
    essential: Thyrotoxicosis is a common mimic.
    nudge: Exclude the commonest hormonal mimic.
  gad-7:
    reasonable: It gives a baseline.
    report: GAD-7 score 11.
  phq-9:
    reasonable: It screens for depression.
    report: PHQ-9 score 5, with no thoughts of self-harm.
  ambulatory-ecg:
    reasonable: One recording can be justified, though an attack has already been captured.
    report: Sinus rhythm throughout. During symptoms the rate rose gradually to 122 and fell gradually.
  ct-coronary-angiogram:
    inappropriate: His risk is tiny, and each new test feeds the fear.
  troponin:
    inappropriate: He has no pain now and no feature of ischaemia.
reasonableTests: [urine-drug-screen, alcohol-audit, metanephrines, echocardiogram, chest-xray, peak-flow, spirometry, ferritin, ambulatory-bp]

diagnosis:
  title: Panic disorder
  code: F41.0
  synonyms: [panic attacks, panic disorder with agoraphobia, episodic paroxysmal anxiety, recurrent panic attacks]
  giveaways: [panic, agoraphobia]
  for:
    finding.doom: Fear of dying
    finding.anticipation: Dread of the next attack
    finding.avoidance: Avoidance
    finding.tracing: A normal rhythm during symptoms

rivals:
  - title: Supraventricular tachycardia
    for: {briefing: Episodes of a racing heart}
    against: {finding.crescendo: Gradual onset and offset, finding.tracing: Normal during an attack}
  - title: Graves' disease
    for: {answer.tremor: Tremor and palpitations}
    against: {answer.weight-change: Steady weight, test.tft: Normal thyroid function}
  - title: Phaeochromocytoma
    for: {answer.sweating: Attacks with sweating}
    against: {answer.headache: No headache, answer.blood-pressure: Normal pressure in an attack}

management:
  actions:
    explain:
      label: Explain the cycle of sensation and fear
      weight: 2
      wordings: [psychoeducation, explain, reassure, fight or flight, self-help]
    cbt:
      label: Refer for cognitive behavioural therapy
      weight: 3
      wordings: [CBT, cognitive behavioural therapy, talking therapies, IAPT, psychological therapy]
    ssri:
      label: Offer an SSRI if he prefers, or if therapy is not enough
      weight: 1
      wordings: [SSRI, sertraline, escitalopram, citalopram, antidepressant]
    expose:
      label: Return gradually to what he avoids
      weight: 2
      wordings: [graded exposure, exposure, resume exercise, breathing exercises, reduce avoidance]
    caffeine:
      label: Cut down caffeine
      weight: 1
      wordings: [reduce caffeine, avoid caffeine, cut down coffee, decaf]
    review:
      label: Review in two weeks
      weight: 1
      wordings: [follow up, two weeks, 2 weeks, safety net]
  harmful:
    benzodiazepine:
      label: Prescribing a benzodiazepine
      penalty: 2
      why: It brings dependence and a worse long-term outcome.
      wordings: [diazepam, lorazepam, benzodiazepine, alprazolam]
  modelPlan: Explain that the symptoms are real, and are a fight or flight response rather than heart disease. Refer for CBT, with graded exposure to trains and sport. Offer sertraline, starting low and warning of early jitteriness. Reduce caffeine. Follow up in two weeks, and reassess if he faints or has symptoms on exertion.

hints:
  thinking:
    - needs: []
      leadsTo: finding.crescendo
      text: Take his heart seriously first. Walk through one episode from its first second to its last.
    - needs: [finding.crescendo]
      leadsTo: finding.doom
      text: Faulty rhythms seldom build and fade like that. Ask what goes through his mind at the time.
    - needs: [finding.doom]
      leadsTo: finding.avoidance
      text: A fear that strong changes how a person lives. Find out how it has changed him.
  historyDone: A sensation, a frightening thought, and then more sensation. Notice what he does to stay safe, and whether it helps.
  examinationDone: His heart is sound and his mood is intact. The diagnosis should rest on what is present, and not only on what is absent.
  investigationsDone: The mimics are excluded. Consider whether another test would help him or harm him.

teaching: Panic disorder is a positive diagnosis, made from recurrent unexpected attacks that peak in minutes, with worry about the next and avoidance. Exclude red flags, check an ECG and thyroid function, and then stop testing. A clear explanation is treatment in itself. Offer cognitive behavioural therapy or an SSRI, and do not prescribe benzodiazepines.
