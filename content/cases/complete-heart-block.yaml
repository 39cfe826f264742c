format: 1
id: hyacinth-marlowe
title: Came round on the floor
specialty: Care of the elderly
difficulty: 2
presentation: collapse
hintPool: 4

patient: {name: Hyacinth Marlowe, age: 82, sex: female, manner: calm}
setting: Acute medical unit, 15:40
briefing: Brought by ambulance after a blackout at home, which her niece saw. She is lying on the trolley with her handbag on her lap, composed and fully alert.
vitals: {heartRate: 34, bloodPressure: 138/54, respiratoryRate: 16, oxygenSaturation: 96, temperature: 36.4}

topics:
  witness:
    name: What a witness saw
    examples: [What did your niece see?, Did anyone see what happened?, Were there any witnesses?, Did anybody see you?, How did your niece describe it?]
  warning:
    name: Warning before the blackout
    examples: [Was there any warning?, Were there any warning signs?, Any warning before it happened?, How did you feel just before?, Did you know you were going to pass out?]
  recovery:
    name: Recovery from the blackout
    examples: [How did you feel afterwards?, How quickly did you recover?, What happened when you came round?, How long did it take to get back to normal?]
  time-out:
    name: Time unconscious
    examples: [How long were you out for?, How long were you unconscious?, How long did you black out for?]
  old-ecg:
    name: Earlier heart tracings
    examples: [Have you had an ECG before?, Have you ever had a heart tracing?, What did your last ECG show?]

symptoms:
  fainting:
    answer: Yes, I lost consciousness at home and came round on the kitchen floor. | I blacked out, and woke on the floor.
    onset: Today's was at about one o'clock. | It happened at one this afternoon.
    onset-speed: There was no warning whatever. I was in the middle of a sentence. | It came with no warning at all.
    character: It was like a switch going off, with no warning. My niece says I simply slid down, limp. | No warning, and then nothing. I went limp.
    trigger: I was sitting at the table, shelling peas and talking to my niece. | I was only sitting and chatting.
    positional: I was sitting at the table when I blacked out, and had been for half an hour. I hadn't tried to get up. | I was seated, and hadn't moved.
    exertional: I wasn't exerting myself at all. I was sitting at the table. | It came at rest, in my chair.
    severity: I was entirely unconscious. My niece thought I had died, poor girl. | I was right out.
    timing: I was out for about twenty seconds, my niece says. It's the third time in a fortnight. | Twenty seconds or so, and it's the third time.
    progression: They seem to be coming closer together. This is the third time in a fortnight. | It's the third time, and the gaps are shorter.
    previous-episodes: It's the third time in a fortnight, I must confess. I told nobody about the other two. | There were two others, so this is the third time.
    aggravating: Nothing brings it on that I can find. Not turning my head, nor bending, nor the lavatory. | I can find no cause for it.
    relieving: I came round by myself, and was perfectly clear straight away. | It ended by itself, and I was perfectly clear.
    treatments-tried: I've taken nothing for it. | Nothing at all.
    meal-related: It has nothing to do with meals. I hadn't yet had lunch, but I'd had a good breakfast. | Food doesn't come into it.
  fatigue:
    answer: I have been dreadfully weary for two weeks, as though I were wading through treacle. | I've been very weary this fortnight.
    onset: It began quite distinctly, two weeks ago. | A fortnight ago.
    progression: It has stayed much the same since. | No better and no worse.
  breathlessness:
    answer: I've had to pause for breath halfway up the stairs this past fortnight. I'm comfortable at rest. | I pause for breath on the stairs now.
    onset: Two weeks. Before that I managed them easily. | Only this fortnight.
    exertional: It comes only when I move about. | Only on effort.
  dizziness:
    answer: I've had the odd light-headed moment on other days, lasting a second or two. The room doesn't spin. | Brief light-headed moments, now and then.
    onset: Over the same two weeks. | This past fortnight.
    positional: They come in any position, even in bed. | Posture makes no difference.
  colour-change:
    answer: My niece says I went deathly white, and then flushed bright pink as I came round. | I went white, then flushed.
    onset: That was today, during the attack. | At one o'clock today.
  injury:
    answer: I knocked my left elbow as I slid off. My niece caught my head, so that wasn't hit. | Only a knock to the elbow.
    onset: When I went down today. | This afternoon.
    severity: It's very slight. I can use the arm perfectly well. | Hardly anything.
  local-swelling:
    answer: There's a small bruise coming on my left elbow. | Just a bruised elbow.
    onset: Since I went down today. | This afternoon.

answers:
  complaint: I found myself on the kitchen floor, doctor. It seems I blacked out. | I had a blackout at home, and my niece rang for an ambulance.
  tell-more: I opened my eyes and there was the underside of the dresser. My niece was far more upset than I was. | I was on the floor, with my niece on the telephone.
  ideas: I wondered whether it might be a small stroke. | A little stroke, perhaps.
  concerns: I should hate to be told that I can't live alone. | Losing my independence is what troubles me.
  expectations: I'd like a plain explanation, and then to go home if that's sensible. | To be told frankly what it is.
  impact: I've missed church, and I haven't dared have a bath. | I've been keeping to the house.
  exercise-tolerance: I pause for breath after six stairs now. Last month I walked a mile to church. | Six stairs, and I must pause for breath.
  chest-pain: No, I've had no pain or pressure in my chest, today or in recent weeks. | No pain in the chest at any time.
  palpitations: No, my heart hasn't raced. If anything it feels rather ponderous. | No racing at all.
  seizure: My niece saw no shaking, and I didn't bite my tongue. | There was no shaking.
  confusion: I wasn't confused. I was perfectly clear the moment I opened my eyes. | I was perfectly clear afterwards.
  incontinence: No, I didn't wet myself, I'm glad to say. | There was no accident.
  sweating: No, I wasn't hot or clammy beforehand. | No sweating.
  nausea-vomiting: No, I didn't feel sick. | No sickness at all.
  weakness: No, my arms, legs and face are all working as they should. | No weakness.
  speech: My speech was quite normal when I came round. | No slurring.
  headache: No, I've no headache. | My head doesn't hurt.
  orthopnoea: I can lie flat quite comfortably. | One pillow does me.
  leg-swelling: No, my ankles haven't swollen. | No swelling.
  temperature-intolerance: I don't feel the cold more than I ever did. | No change there.
  blood-in-stool: No, my motions have been an ordinary colour, with no blood. | Nothing black or bloody.
  bites: No, I've had no tick bites. I'm not one for long grass. | Nothing has bitten me.
  balance: I'm steady on my feet, and I don't use a stick. | I walk steadily.
  medical-history: I have high blood pressure, and thin bones. Nothing else. | Blood pressure and osteoporosis.
  heart-history: I've never had a heart attack or a stroke. A tracing two years ago showed a slight delay in the wiring, and nothing was done. | Only that delay in the wiring on an old tracing.
  previous-care: I haven't seen anyone about this. I had a tracing two years ago that showed a delay in the wiring, they said. | Only the old tracing, with the delay in the wiring.
  blood-pressure: My blood pressure has been treated for twenty years, and it's usually good. | It's well controlled.
  surgery: I had a hysterectomy at fifty. | Just a hysterectomy.
  admissions: I was last in hospital at fifty, for my hysterectomy. | Not for thirty years.
  medication: I take losartan each morning, alendronic acid on Sundays, and calcium with vitamin D. No other tablets, and no eye drops. | Losartan, and the two for my bones.
  medication-changes: Nothing has changed. It has been losartan and the bone tablets for years. | No changes, only the same losartan and bone tablets.
  supplements: I take only the calcium and vitamin D that I'm prescribed. Nothing herbal. | Nothing that I buy myself.
  adherence: I take my tablets exactly as directed, and I've never doubled up. | I'm very careful with them.
  allergies: Penicillin gives me a rash. | Only penicillin.
  rash: No, I have no rash. | My skin is clear.
  family-history: My parents both lived into their late eighties. There were no sudden deaths or fits. | Nothing runs in the family.
  smoking: I have never smoked. | Never a cigarette.
  alcohol: I take a small sherry at Christmas. | Hardly any alcohol.
  recreational-drugs: No, I have never taken drugs. | Certainly not.
  diet: I cook properly every day, with plenty of fish and vegetables. | I eat sensibly.
  occupation: I'm a retired headmistress. | I ran a primary school.
  living-situation: I live alone, in a terraced house with stairs. I was widowed nine years ago. | On my own, since my husband died.
  support: I manage everything myself. My niece calls in twice a week. | I need no help, but I have my niece.
  driving: I drive to the shops once a week. | Yes, short journeys.
  travel: I haven't travelled for some years. | No trips.
  immunisation: I've had every vaccination that I've been offered. | All up to date.
  sexual-history: There has been nobody since my husband. | Not since I was widowed.
  obstetric-history: I was never pregnant. I had three hundred children at school instead. | No pregnancies.
  witness: My niece says I slid down limp and deathly white, with no shaking. Then I flushed pink and opened my eyes. | She saw me go limp and white, and then I flushed.
  warning: I had no warning whatever. I felt quite ordinary, and then I was on the floor. | There was no warning of any kind.
  recovery: I was perfectly clear as soon as I came round, and rather embarrassed. | I recovered within moments.
  time-out: I was unconscious for about twenty seconds, my niece says. | Some twenty seconds, I'm told.
  old-ecg: I had a tracing two years ago. It showed a slight delay in the wiring, and nothing was done. | One tracing, with a delay in the wiring.

findings:
  abrupt:
    label: Collapsed with no warning
    weight: 3
    topics: [fainting.onset-speed, fainting.character, warning]
    tells: [no warning]
    why: Syncope without a prodrome suggests that cardiac output stopped abruptly.
    question: Did the blackout come on suddenly or gradually?
    nudge: Ask how quickly it came over her.
    direction: The last few seconds before a blackout say much about its mechanism.
  seated:
    label: Happened while seated
    weight: 2
    topics: [fainting.trigger, fainting.positional, fainting.exertional]
    tells: [sitting at the table]
    why: Syncope at rest in a chair is unlikely to be postural or vasovagal.
    question: What were you doing when you blacked out?
    nudge: Establish where she was and what she was doing.
    direction: Posture and activity rule several common causes in or out.
  recurrent:
    label: Three episodes in a fortnight
    weight: 2
    topics: [fainting.previous-episodes, fainting.timing, fainting.progression]
    tells: [third time]
    why: A cluster of attacks warns that the escape rhythm is unreliable.
    question: Has this happened before?
    nudge: Check whether today's event stands alone.
    direction: One episode and several carry different risks.
  pale-then-pink:
    label: Pale, then flushed on recovery
    weight: 1
    topics: [colour-change, witness]
    tells: [flushed]
    why: Pallor followed by flushing, as the circulation restarts, is typical of a Stokes-Adams attack.
    question: Did you go pale or change colour?
    nudge: Her niece was watching. Ask about her colour.
    direction: The face shows what the circulation was doing.
  quick-recovery:
    label: Clear-headed at once
    weight: 1
    topics: [confusion, fainting.relieving, recovery]
    tells: [perfectly clear]
    why: The absence of a postictal phase argues against a seizure.
    question: Were you confused afterwards?
    nudge: Find out what state she was in on coming round.
    direction: Recovery differs between a fit and a fall in blood flow.
  low-output:
    label: Less energy or stamina of late
    weight: 1
    topics: [fatigue, breathlessness, exercise-tolerance]
    tells: [weary, pause for breath]
    why: A fixed slow rate cannot meet the demands of effort, and this dates the onset.
    question: Have you been more tired than usual?
    nudge: Ask about her energy in recent weeks.
    direction: How she has been from day to day shows whether the problem comes and goes.
  no-rate-drugs:
    label: Takes nothing that slows the pulse
    weight: 2
    topics: [medication, medication-changes]
    tells: [losartan]
    why: Beta blockers, verapamil, diltiazem, digoxin and donepezil are reversible causes, and she takes none.
    question: What medicines do you take?
    nudge: With these observations, her prescription list matters.
    direction: A reversible cause would change the treatment entirely.
  old-tracing:
    label: Conduction delay on an old ECG
    weight: 1
    topics: [heart-history, previous-care, old-ecg]
    tells: [wiring]
    why: Earlier conduction disease suggests progressive fibrosis of the conducting system.
    question: Have you ever had any heart problems?
    nudge: Ask whether her heart has ever been looked at.
    direction: An earlier result gives you something to compare with.

examination:
  cardiovascular:
    finding: Pulse 34, regular and of large volume. Occasional sudden, large waves in the JVP. The first heart sound varies in loudness. No murmur or oedema.
    required: A slow regular pulse with cannon waves shows atria and ventricles beating independently.
    nudge: Take her pulse yourself, and watch her neck veins while you listen.
  respiratory:
    finding: Breathing comfortably when flat. The lung bases are clear.
    required: Pulmonary oedema would be a further adverse feature of the slow rate.
    nudge: Check her lungs for signs that the circulation is backing up.
  hydration:
    finding: Moist mouth. Fingers cool, with capillary refill of 2 seconds.
  skin:
    finding: A fresh 3 cm bruise over the left elbow. No rash.
  joints:
    finding: The left elbow is bruised but moves fully, with no bony tenderness. Both hips move freely.
  abdominal:
    finding: An old low transverse scar. Soft and not tender, with no mass. Bowel sounds normal.
  pelvic:
    finding: With a chaperone. A healed vaginal vault, with no cervix or uterus. No mass.
  gait:
    finding: Not walked, because of her pulse. Finger-nose and heel-shin tests accurate. No nystagmus.

values: {potassium: 4.4, urea: 8.1, creatinine: 86, troponin: 12, nt-probnp: 890, tsh: 2.1}

tests:
  ecg:
    essential: It identifies the rhythm at once.
    nudge: A pulse like hers needs a 12-lead tracing now.
    report: Regular P waves at about 80 a minute bear no relation to regular, broad QRS complexes at 34 a minute. No acute ST elevation.
    picture: {rhythm: complete-heart-block, rate: 34}
  urea-electrolytes:
    essential: Hyperkalaemia is a reversible cause, and she takes losartan.
    nudge: Check the electrolytes that govern the heartbeat.
  troponin:
    essential: Infarction can cause this rhythm, and is often painless at her age.
    nudge: Look for silent damage to the myocardium.
  tft:
    reasonable: Hypothyroidism is a reversible cause of a slow pulse.
  ambulatory-ecg:
    inappropriate: The resting ECG is diagnostic, and she needs continuous monitoring in hospital.
    report: Atria and ventricles are dissociated throughout, at a ventricular rate of 28 to 38, with two pauses of over 5 seconds.
  echocardiogram:
    reasonable: Ventricular function guides the choice of device.
    report: Marked bradycardia. Good left ventricular function, with no regional abnormality or significant valve disease.
  lying-standing-bp:
    reasonable: It is usual after a collapse, but should wait until her rhythm is safe.
    report: Lying 138/54, standing with support 130/56. The pulse stays at 34.
  dexa:
    inappropriate: Her osteoporosis is known and treated.
    report: Femoral neck T-score of -2.6.
  ultrasound-pelvis:
    inappropriate: She has no pelvic symptom.
    report: The uterus has been removed. No mass.
    picture: none
  tilt-test:
    inappropriate: The cause is on the resting ECG, and tilting her would be unsafe.
    report: Not performed, because the resting pulse is 34.
  ct-head:
    inappropriate: She did not strike her head and has no deficit. It takes her away from the monitor.
  stress-test:
    inappropriate: The resting ECG is diagnostic, and exercise would be unsafe.
    report: Not performed, because the resting pulse is 34.
reasonableTests: [chest-xray, bnp, digoxin-level, lyme-serology, creatine-kinase, group-and-save, abg, d-dimer]

diagnosis:
  title: Complete heart block
  code: I44.2
  synonyms: [CHB, third-degree heart block, third-degree AV block, 3rd degree heart block, complete AV block, complete atrioventricular block, Stokes-Adams attack]
  giveaways: [heart block, AV block, pacemaker, Stokes-Adams]
  for:
    finding.abrupt: Syncope with no prodrome
    finding.recurrent: Three attacks in two weeks
    exam.cardiovascular: Pulse of 34 with cannon waves
    test.ecg: P waves unrelated to QRS complexes

rivals:
  - title: Postural hypotension
    for: {finding.no-rate-drugs: Takes an antihypertensive}
    against: {finding.seated: Collapsed while seated, test.lying-standing-bp: No postural drop}
  - title: Aortic stenosis
    for: {finding.low-output: Syncope with effort intolerance}
    against: {finding.seated: Happened at rest, exam.cardiovascular: No murmur}
  - title: Epilepsy
    for: {finding.recurrent: Recurrent sudden attacks}
    against: {finding.quick-recovery: No postictal confusion, answer.seizure: No shaking or tongue biting}

management:
  actions:
    pacemaker:
      label: Arrange a permanent pacemaker on this admission
      weight: 3
      wordings: [pacemaker, PPM, permanent pacing, dual chamber device]
    temporary:
      label: Be ready to pace or give isoprenaline meanwhile
      weight: 3
      wordings: [transcutaneous pacing, external pacing, temporary pacing, pacing wire, pacing pads, isoprenaline, transvenous pacing]
    atropine:
      label: Give atropine for adverse features
      weight: 2
      wordings: [atropine, glycopyrrolate, antimuscarinic, bradycardia algorithm]
    monitor:
      label: Keep her on a cardiac monitor
      weight: 2
      wordings: [cardiac monitoring, telemetry, CCU, coronary care, continuous ECG, monitored bed]
    cardiology:
      label: Call cardiology now
      weight: 1
      wordings: [cardiology, cardiologist, electrophysiology, pacing team]
    driving:
      label: Advise her not to drive until paced
      weight: 1
      wordings: [stop driving, DVLA, driving advice, must not drive]
  harmful:
    nodal-drugs:
      label: Giving a drug that slows the heart
      penalty: 3
      why: It may suppress the escape rhythm and cause asystole.
      wordings: [bisoprolol, beta blocker, verapamil, diltiazem, amiodarone, adenosine]
    home:
      label: Sending her home for outpatient tests
      penalty: 3
      why: The next pause may be fatal.
      wordings: [send home, discharge today, outpatient Holter, manage as an outpatient]
  modelPlan: Admit to coronary care on continuous cardiac monitoring, with IV access and pacing pads on. Call cardiology now. Give atropine 500 micrograms IV, though it may fail with a broad escape rhythm, then isoprenaline or transcutaneous pacing if she is compromised. With no reversible cause, she needs a permanent pacemaker on this admission. She must stop driving and tell the DVLA.

hints:
  thinking:
    - needs: []
      leadsTo: finding.abrupt
      text: Reflex faints build up, while electrical faults do not. Find out how this one began.
    - needs: [finding.abrupt]
      leadsTo: test.ecg
      text: An instant loss of consciousness and the pulse on her chart belong together. See what the atria and ventricles are each doing.
    - needs: [test.ecg]
      leadsTo: finding.no-rate-drugs
      text: Before blaming age for that tracing, look for something reversible, beginning with what she takes.
  historyDone: Repeated, abrupt attacks at rest with instant recovery suggest that the circulation stops and restarts. Think what could do that.
  examinationDone: Large, occasional waves in the neck appear when an atrium contracts against a closed valve. Ask why the timing would be off.
  investigationsDone: March out the P waves, then the QRS complexes, and see whether one has anything to do with the other. The bloods offer no reversible cause.

teaching: Syncope without warning, while seated, with pallor and then flushing is a Stokes-Adams attack. In complete heart block the P waves and QRS complexes are each regular but unrelated, and a broad escape rhythm carries a high risk of asystole whatever the blood pressure. Exclude drugs, hyperkalaemia, infarction and hypothyroidism. Atropine often fails below the AV node, so have pacing ready and arrange a permanent pacemaker before discharge.
