format: 1
id: leila-broadbent
title: My heart is racing
specialty: Cardiology
difficulty: 2
presentation: palpitations
hintPool: 4

patient: {name: Leila Broadbent, age: 29, sex: female, manner: anxious}
setting: Emergency department, 15:05
briefing: A colleague has walked her over from the office with a racing heart. She is frightened but talking in full sentences.
vitals: {heartRate: 186, bloodPressure: 112/72, respiratoryRate: 20, oxygenSaturation: 99, temperature: 36.7}

topics:
  rhythm:
    name: Regular or irregular
    examples: [Is it regular or irregular?, Can you tap out the rhythm?, Is the beat even or uneven?, Does it feel irregular?, Does your heartbeat feel regular?]
  offset:
    name: How attacks end
    examples: [How do the attacks stop?, Does it stop suddenly or gradually?, How did it end the other times?]

symptoms:
  palpitations:
    answer: Yes, it's racing right now. Can you see it through my top? | It's going so fast.
    onset: About fifty minutes ago. | Quarter past two.
    onset-speed: Instantly, like a switch. One thud and it was off. | Like flicking a switch.
    trigger: I bent down to pick up a pen. I was perfectly relaxed. | Just bending over. I was relaxed.
    character: Really fast and dead regular, like a machine. | Fast and dead regular.
    site: In my chest, and it's flapping in my neck. | Chest and neck.
    severity: It's too fast to count. It's horrible. | The worst I've had.
    timing: It hasn't paused since it started. | It's continuous.
    progression: It's exactly the same speed. It won't slow down. | No change at all.
    aggravating: Nothing makes it faster. It's stuck at one speed. | Nothing alters it.
    relieving: Other times it's stopped dead when I held my breath and pushed. Today it won't. | It's stopped dead before, when I held my breath.
    exertional: It's the same sitting or walking. It's never come on with exercise. | Effort doesn't matter.
    treatments-tried: Slow breathing and a glass of cold water. Nothing. | Only breathing and water.
    previous-episodes: Five or six times since I was twenty, for a few minutes. They stopped dead when I held my breath. | A handful of short ones, which stopped dead.
  dizziness:
    answer: I'm a little light-headed. | Slightly woozy.
    onset: Since it started. | Fifty minutes.
  breathlessness:
    answer: I feel a bit short of breath, but I can talk. | Slightly.
    onset: Since it started. | Under an hour.
  anxiety:
    answer: I'm scared now, but the racing came first. I'm not normally a panicky person. | The racing came first, then the fear.
    onset: A few minutes after it began. | Once it wouldn't stop.
  urinary-frequency:
    answer: I've needed a big wee twice since it began. That happened the other times too. | I wee loads with it.
    onset: In the last half hour. | Since it started.

answers:
  complaint: My heart's racing and it won't stop. Am I having a heart attack? | My heart's going mad.
  tell-more: I keep waiting for it to calm down and it just doesn't. Please do something. | I can't make it slow down.
  ideas: I've been told before that it's panic. It doesn't feel like that. | People say panic, but I don't think so.
  concerns: That my heart will just give out. | That I'm going to die.
  expectations: Please make it stop, and tell me what it is. | Stop it, please.
  impact: I had to walk out of a meeting. Between times I'm completely fine. | Today it's stopped everything.
  chest-pain: No, there's no pain. Only the thumping. | No pain in my chest.
  fainting: No, I've never passed out, with this or otherwise. | I've never passed out.
  urinary: No stinging. I've just needed to go a lot since it began. | Only going more.
  numbness: No tingling in my fingers or lips. | No pins and needles.
  sweating: My palms are a bit damp, that's all. | Not really.
  headache: No headache. | My head's fine.
  weight-change: My weight's steady. | No change.
  temperature-intolerance: I don't mind the heat. | No problem with heat.
  tremor: I'm only shaky from fright. Not usually. | No tremor normally.
  fever: I've no fever. | I was well this morning.
  calf-pain: My calves are fine. | No leg pain.
  stress: Work's busy, but nothing I can't handle. | No more than usual.
  medical-history: I've nothing wrong with me, as far as I know. | No conditions.
  heart-history: I've never been told of a heart problem or murmur. | None.
  lung-history: No, I've never had asthma or needed an inhaler. | No asthma.
  mental-health-history: A GP once suggested panic attacks, but I've never had treatment. | Nothing diagnosed.
  previous-care: I had a heart tracing once, after it had settled. It was normal. | One normal tracing, afterwards.
  surgery: I've had no operations. | None.
  medication: I don't take any tablets. | Nothing.
  supplements: No decongestants, diet pills or anything. | Nothing from the chemist.
  allergies: I've no allergies. | None.
  family-history: Nobody's died young or suddenly. My parents are both well. | No one's died young.
  smoking: I don't smoke or vape. | Never.
  alcohol: A few glasses of wine at weekends. | Three or four a week.
  recreational-drugs: No, I've never taken cocaine or anything. | No drugs.
  caffeine: I've had three coffees and two energy drinks today. We've a deadline. | Lots of coffee, and energy drinks.
  occupation: I'm a graphic designer. | I work in design.
  exercise: I run twice a week with no problem. | I run.
  living-situation: I live with my partner. | With my partner.
  support: My partner's on her way. | I've good support.
  recent-food: I had a sandwich at one. | Lunch, two hours ago.
  diet: I eat pretty healthily. | A normal diet.
  travel: I haven't been anywhere. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive, and it's never happened at the wheel. | Yes, a car.
  sexual-history: Only my partner. We've been together five years. | One female partner.
  last-period: My last period was a week ago. | Last week.
  periods: My periods are regular, and not heavy. | Normal.
  pregnancy: I'm definitely not pregnant. | No chance.
  contraception: I don't need contraception. | None.
  obstetric-history: I've never been pregnant. | No pregnancies.
  rhythm: The beat's dead regular. It's just too fast to tap. | Fast and dead regular.
  offset: The other times, it stopped dead when I held my breath and pushed. Today it won't. | It's always stopped dead when I held my breath.

findings:
  abrupt:
    label: Started in a single beat
    weight: 3
    topics: [palpitations.onset-speed]
    tells: [switch]
    why: A re-entrant circuit starts at full speed. Sinus tachycardia builds up.
    question: Did the palpitations start suddenly or gradually?
    nudge: Ask exactly how it began.
    direction: An electrical fault and a surge of adrenaline start differently.
  regular:
    label: Fast and regular
    weight: 2
    topics: [palpitations.character, rhythm]
    tells: [dead regular]
    why: Regularity argues against atrial fibrillation.
    question: What do the palpitations feel like?
    nudge: Have her describe or tap out the beat.
    direction: The rhythm halves the list of causes.
  vagal:
    label: Earlier attacks ended abruptly with breath-holding
    weight: 3
    topics: [palpitations.previous-episodes, palpitations.relieving, offset]
    tells: [stopped dead]
    why: Ending with a vagal manoeuvre shows that the circuit includes the AV node.
    question: Has this happened before?
    nudge: Ask whether this has ever happened before.
    direction: If it has, the way it stopped is as telling as the way it starts.
  order:
    label: The palpitations came before the fear
    weight: 1
    topics: [anxiety]
    tells: [came first]
    why: Young women with this arrhythmia are often told that they have panic attacks.
    question: Have you been feeling anxious?
    nudge: Ask about anxiety, and where it falls in the sequence.
    direction: Fear can be a cause or a result.
  no-syncope:
    label: No syncope
    weight: 2
    topics: [fainting]
    tells: [passed out]
    why: Syncope is an adverse feature that would call for a shock.
    question: Have you fainted?
    nudge: Check whether she has ever lost consciousness.
    direction: It helps to decide between a manoeuvre and a defibrillator.
  caffeine:
    label: A lot of caffeine today
    weight: 1
    topics: [caffeine]
    tells: [energy drinks]
    why: Stimulants provoke the ectopic beats that start an attack.
    question: How much caffeine do you have?
    nudge: Ask about everyday stimulants.
    direction: There may be a reason why it came today.
  no-asthma:
    label: No asthma
    weight: 2
    topics: [lung-history]
    tells: [asthma]
    why: Adenosine can cause severe bronchospasm.
    question: Do you have asthma?
    nudge: Ask about chest conditions before you reach for a drug.
    direction: The usual treatment has one important contraindication.
  family:
    label: No sudden death in the family
    weight: 1
    topics: [family-history]
    tells: [died young]
    why: It makes an inherited, dangerous arrhythmia less likely.
    question: Do any heart problems run in your family?
    nudge: Ask about her relatives.
    direction: A few rhythm disorders are inherited and lethal.

examination:
  cardiovascular:
    finding: Pulse about 186 and regular. Rapid, regular pulsation of the neck veins. No murmur audible. No oedema.
    required: It confirms a regular tachycardia and looks for failure.
    nudge: Feel her pulse and watch her neck.
  respiratory:
    required: Crackles would be an adverse feature, and wheeze would affect the choice of drug.
    nudge: Listen to her lungs.
  general: {finding: Frightened but alert with a good colour. Warm hands.}
  mental-state: {finding: Understandably anxious. Coherent and easily engaged. No low mood.}

tests:
  ecg:
    essential: A tracing during the attack makes the diagnosis.
    nudge: Get twelve leads on before it stops.
    report: A regular, narrow-complex rhythm at 186 a minute. No P waves can be seen before the complexes.
    picture: {rhythm: svt}
  urea-electrolytes:
    essential: An electrolyte disturbance can provoke arrhythmia.
    alternatives: [vbg]
    nudge: Check her potassium.
  ambulatory-ecg:
    reasonable: It may help later, but the rhythm is in front of you now.
    report: A regular, narrow-complex rhythm at 186 a minute while it is being fitted.
  troponin:
    reasonable: It is often sent, though without chest pain a small rise from the rate alone can mislead.
  ctpa:
    inappropriate: A rate of 186 that began in one beat is not due to an embolus.
reasonableTests: [echocardiogram, chest-xray, urine-drug-screen, d-dimer, abg, metanephrines, serum-hcg]

diagnosis:
  title: Supraventricular tachycardia
  code: I47.1
  synonyms: [SVT, paroxysmal SVT, PSVT, AVNRT, AV nodal re-entrant tachycardia, atrioventricular nodal reentrant tachycardia, AVRT, narrow complex tachycardia]
  giveaways: [supraventricular, re-entrant, adenosine]
  for:
    finding.abrupt: Instant onset
    finding.vagal: Ended by breath-holding
    test.ecg: Regular and narrow at 186

rivals:
  - title: Panic disorder
    for: {briefing: Frightened with a racing heart}
    against: {finding.order: Fear came second, test.ecg: Not sinus rhythm}
  - title: Atrial fibrillation
    for: {test.ecg: No P waves}
    against: {finding.regular: Perfectly regular}
  - title: Ventricular tachycardia
    for: {exam.cardiovascular: A very fast regular pulse}
    against: {test.ecg: Narrow complexes}

management:
  actions:
    vagal:
      label: Try a modified Valsalva manoeuvre
      weight: 3
      wordings: [Valsalva, vagal manoeuvres, carotid sinus massage, vagal]
    adenosine:
      label: Give adenosine if that fails
      weight: 3
      wordings: [adenosine, Adenocor, verapamil, AV nodal blocker]
    monitor:
      label: Monitor her, and repeat the ECG afterwards
      weight: 1
      wordings: [cardiac monitor, continuous ECG, repeat ECG, telemetry, rhythm strip]
    shock:
      label: Cardiovert if she becomes unstable
      weight: 2
      wordings: [cardioversion, synchronised shock, DCCV, DC shock]
    refer:
      label: Refer to discuss ablation
      weight: 2
      wordings: [ablation, cardiology, electrophysiology, arrhythmia clinic]
    triggers:
      label: Cut down stimulants
      weight: 1
      wordings: [reduce caffeine, avoid caffeine, avoid energy drinks, avoid triggers]
  harmful:
    sedate:
      label: Treating it as panic
      penalty: 2
      why: It leaves the arrhythmia running and mislabels her again.
      wordings: [diazepam, lorazepam, sertraline]
    atropine:
      label: Giving a drug that speeds the heart
      penalty: 3
      why: It would make the tachycardia worse.
      wordings: [atropine, adrenaline]
  modelPlan: Cardiac monitor and a large cannula. Modified Valsalva first. If it fails, warn her and give adenosine 6 mg rapidly, then 12 mg and 18 mg, recording a strip. Synchronised cardioversion if she becomes unstable. Repeat ECG to look for pre-excitation. Teach the manoeuvre, reduce caffeine and refer to cardiology to discuss ablation.

hints:
  thinking:
    - needs: []
      leadsTo: finding.abrupt
      text: Decide whether her heart is responding to something or is itself the problem. The first second of the attack tells you.
    - needs: [finding.abrupt]
      leadsTo: test.ecg
      text: That is how a short circuit begins. Ask two things of the tracing, whether it is broad and whether it is even.
    - needs: [test.ecg]
      leadsTo: finding.no-asthma
      text: If simple measures fail you will need a drug. Check that her chest would tolerate it.
  historyDone: It starts and ends in a single beat, and she has found for herself a way to end it. Think which nerve she was using.
  examinationDone: The neck pulsation means that upper and lower chambers are contracting together. She is tolerating it.
  investigationsDone: Narrow, even and far too fast for the sinus node at rest. There is a stepwise treatment for that.

teaching: A regular, narrow-complex tachycardia that starts and stops in one beat is usually re-entry through the AV node. Look first for shock, syncope, ischaemia or heart failure, which call for cardioversion. Otherwise try a modified Valsalva, then adenosine. Give her a copy of the ECG, since ablation cures most patients.
