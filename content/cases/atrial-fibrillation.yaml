format: 1
id: judith-onyango
title: My heartbeat feels odd
specialty: Cardiology
difficulty: 1
presentation: palpitations
hintPool: 3

patient: {name: Judith Onyango, age: 69, sex: female, manner: calm}
setting: GP surgery, 10:10
briefing: Has booked an appointment about her heartbeat. She looks comfortable and has walked here from home.
vitals: {heartRate: 118, bloodPressure: 138/84, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.6}

topics:
  rhythm:
    name: Regular or irregular
    examples: [Is it regular or irregular?, Can you tap out the rhythm?, Is the beat even or uneven?, Does it feel irregular?, Does your heartbeat feel regular?]

symptoms:
  palpitations:
    answer: Yes, I'm aware of my heart in a way I never used to be. | I can feel my heart beating oddly.
    onset: About three weeks ago, though I couldn't name the day. | Roughly three weeks.
    onset-speed: I just gradually became aware of it. | There was no clear moment.
    trigger: Nothing in particular. I hadn't been ill. | I can't link it to anything.
    character: It's all over the place, quick and slow, with no rhythm. Like a bad drummer. | All over the place.
    site: In the middle of my chest. | In my chest.
    severity: It's more unsettling than distressing. | Mild, but hard to ignore.
    timing: It's there all the time now. It never goes back to normal. | All the time.
    progression: Much the same from week to week. | No real change.
    aggravating: Hurrying makes it faster. | Exertion.
    relieving: Sitting quietly slows it, but it still isn't right. | Rest helps a little.
    exertional: It speeds up a good deal on the stairs. | It's faster with effort.
    positional: I notice it more lying on my left. | More so in bed.
    treatments-tried: I changed to decaffeinated tea, to no effect. | Only cutting out caffeine.
    previous-episodes: I had a flutter for an hour or two last summer. | Once, briefly.
  breathlessness:
    answer: I'm a little puffed on hills, which is new. | Puffed on hills.
    onset: The same three weeks. | Three weeks.
    exertional: Only uphill. I'm fine on the level. | Just with effort.
  fatigue:
    answer: I have less stamina than usual. | I tire sooner.
    onset: About three weeks. | Since this began.

answers:
  complaint: My heartbeat feels odd, and I thought it should be checked. | It's my heartbeat. It doesn't feel right.
  tell-more: I expected it to settle, but it hasn't. I don't feel ill, exactly. | I'm not in distress. It's simply not normal.
  ideas: I wondered about too much tea. | Caffeine, perhaps.
  concerns: My mother had a stroke, and I dread the same. | A stroke, like my mother's.
  expectations: A heart tracing, I imagine, and an explanation. | To know what it is.
  impact: I've dropped out of my walking group for now. | I'm doing a bit less.
  exercise-tolerance: I can do a mile on the flat, but I'm puffed on hills. | Fine on the flat, puffed uphill.
  chest-pain: No, I've had no pain or tightness in my chest. | No pain or tightness.
  fainting: No, I've never fainted or come close. | I've never fainted.
  dizziness: I haven't been dizzy. | No dizziness.
  orthopnoea: I lie flat on one pillow with no trouble. | I breathe well at night.
  leg-swelling: My ankles aren't swollen. | No swelling.
  weakness: I've had no weakness of my face or limbs, even briefly. | None at all.
  speech: My speech has never been affected. | No trouble speaking.
  weight-change: My weight's steady. | No change.
  temperature-intolerance: I don't feel the heat especially. | No, neither heat nor cold.
  tremor: My hands are steady. | No tremor.
  fever: I've had no fever. | None.
  snoring: My husband says I don't snore. | No snoring.
  anxiety: I'm not an anxious person. | No, I'm fairly calm.
  bruising: I've never had a serious bleed or an ulcer, and I don't bruise easily. | No serious bleeds.
  blood-in-stool: No blood or black stools. | None.
  injury: I've had no falls. | None.
  medical-history: I have high blood pressure and type 2 diabetes. | Blood pressure and diabetes.
  blood-pressure: I've had high blood pressure for twelve years. My machine keeps showing an error lately. | High blood pressure, on treatment.
  diabetes: I've had type 2 diabetes for five years, well controlled. | Yes, mild diabetes.
  heart-history: I've had no heart attack, stroke, valve trouble or rheumatic fever. | Nothing with my heart before.
  cholesterol: My cholesterol's good on a statin. | It's treated.
  lung-history: I've never had asthma. | No chest trouble.
  surgery: I had my gallbladder out at fifty. | Only my gallbladder.
  admissions: Only for my gallbladder and my children. | Nothing recent.
  previous-care: I had my yearly review in September, and all was well. | Only my routine review.
  medication: Ramipril for blood pressure, metformin for diabetes, and atorvastatin. | Tablets for blood pressure, diabetes and cholesterol.
  supplements: I take nothing over the counter. | No supplements.
  allergies: I have no allergies. | None.
  family-history: My mother had a stroke at seventy-four. | Only Mother's stroke.
  smoking: I've never smoked. | Never.
  alcohol: My husband and I share a bottle of wine most evenings. | Half a bottle of wine most nights.
  recreational-drugs: I've never taken drugs. | None.
  caffeine: Three cups of tea a day, decaffeinated now. | Very little caffeine.
  occupation: I'm a retired head teacher. | I ran a primary school.
  exercise: I ramble on Thursdays, as a rule. | Walking, mostly.
  living-situation: I live with my husband. | With my husband.
  support: I'm quite independent. | I need no help.
  diet: I eat sensibly. | Plenty of vegetables.
  travel: I haven't travelled since last Easter. | Not recently.
  immunisation: I've had my flu and Covid jabs. | Up to date.
  driving: I drive a car. | Yes.
  sexual-history: Only my husband. | Just him.
  obstetric-history: I had three children, without trouble. | Three.
  rhythm: The beat is all over the place, quick and slow, with no pattern that I could tap. | It's all over the place.

findings:
  irregular:
    label: A completely irregular beat
    weight: 3
    topics: [palpitations.character, rhythm]
    tells: [all over the place]
    why: A chaotic rhythm separates this from the regular tachycardias.
    question: What do the palpitations feel like?
    nudge: Ask her to describe the beat, or tap it out.
    direction: Regular or not is the first question about any palpitation.
  duration:
    label: Continuous, and not in attacks
    weight: 2
    topics: [palpitations.timing]
    tells: [all the time]
    why: After more than 48 hours, cardioversion without anticoagulation risks a stroke.
    question: Are the palpitations constant, or do they come and go?
    nudge: Find out whether it ever stops.
    direction: The pattern determines which treatments are safe.
  breathless:
    label: Mildly breathless on hills
    weight: 1
    topics: [breathlessness, exercise-tolerance]
    tells: [puffed]
    why: A fast rate and the loss of atrial contraction reduce cardiac output.
    question: Have you been short of breath?
    nudge: Ask how she manages exertion.
    direction: It shows how well her heart is coping.
  no-syncope:
    label: No syncope
    weight: 1
    topics: [fainting]
    tells: [never fainted]
    why: Syncope would call for admission today.
    question: Have you fainted?
    nudge: Ask about blackouts.
    direction: Some companions of palpitations make them an emergency.
  no-pain:
    label: No chest pain
    weight: 1
    topics: [chest-pain]
    tells: [tightness]
    why: Ischaemia would also call for admission.
    question: Have you had any chest pain?
    nudge: Check for discomfort in her chest.
    direction: A fast heart needs more blood than a slow one.
  hypertension:
    label: Has hypertension
    weight: 2
    topics: [medical-history, blood-pressure, medication]
    tells: [blood pressure]
    why: It is the commonest cause, and scores a point for stroke risk.
    question: Do you have any medical conditions?
    nudge: Ask what she is treated for.
    direction: Her other conditions decide her risk of complications.
  diabetes:
    label: Has diabetes
    weight: 2
    topics: [medical-history, diabetes, medication]
    tells: [diabetes]
    why: With her age, sex and hypertension, it makes a CHA2DS2-VASc score of 4.
    question: Do you have diabetes?
    nudge: Complete the list of her long-term conditions.
    direction: Each one may add to a score that you will need.
  alcohol:
    label: About 30 units of alcohol a week
    weight: 2
    topics: [alcohol]
    tells: [wine]
    why: Alcohol provokes the arrhythmia and adds to the risk of bleeding.
    question: How much alcohol do you drink?
    nudge: Ask what she drinks, besides soft drinks.
    direction: One trigger is common and can be changed.
  bleeding:
    label: No history of bleeding
    weight: 1
    topics: [bruising]
    tells: [serious bleed]
    why: Her risk of bleeding is low, so anticoagulation is clearly worthwhile.
    question: Do you bruise or bleed easily?
    nudge: Ask about any tendency to bleed.
    direction: You will need to weigh it before you prescribe.

examination:
  cardiovascular:
    finding: Pulse irregularly irregular and of varying volume, about 118 at the apex and 104 at the wrist. JVP not raised. No murmur or oedema.
    required: It identifies the rhythm and looks for valve disease.
    nudge: Feel her pulse for a full minute, and listen at the apex.
  respiratory:
    required: Clear bases show that she is not in heart failure.
    nudge: Listen at her lung bases.
  abdominal: {finding: Soft and not tender. Old laparoscopy scars. No enlarged organ.}

values: {hba1c: 51, glucose: 7.6, ggt: 62, mcv: 97, nt-probnp: 620}

tests:
  ecg:
    essential: It confirms the rhythm.
    nudge: Record the rhythm while she has the symptom.
    report: Irregularly irregular narrow complexes at about 118 a minute, with no P waves. No ST change.
    picture: {rhythm: atrial-fibrillation}
  tft:
    essential: Thyrotoxicosis is a treatable cause.
    nudge: Exclude an overactive gland.
  fbc:
    essential: It excludes anaemia and is a baseline for anticoagulation.
    nudge: Check a blood count.
  urea-electrolytes:
    essential: Kidney function sets the dose of anticoagulant.
    nudge: Check her electrolytes and kidney function.
  echocardiogram:
    reasonable: It looks for structural disease.
    report: A mildly dilated left atrium. Good ventricular function and normal valves.
  ambulatory-ecg:
    reasonable: It can assess rate control, but is not needed for diagnosis.
    report: An irregular rhythm without P waves throughout, at 82 to 156 a minute.
  ultrasound-abdomen:
    inappropriate: She has no abdominal symptom.
    report: The gallbladder has been removed. Otherwise normal.
    picture: none
  coronary-angiogram:
    inappropriate: She has no angina.
  d-dimer:
    reasonable: New breathlessness with a fast pulse could be an embolus, though little else suggests one.
  stress-test:
    inappropriate: She has no angina, and her rate is not yet controlled.
    report: An irregular rhythm throughout. Stopped at three minutes, at a rate of 178. No ST change.
  transoesophageal-echo:
    inappropriate: It is needed only before an early cardioversion.
    report: A mildly dilated left atrium, with no thrombus. Normal valves.
reasonableTests: [bnp, chest-xray, lipids, ggt, alcohol-audit, urine-acr, troponin, sleep-study, epworth, ambulatory-bp, ferritin]

diagnosis:
  title: Atrial fibrillation
  code: I48.91
  synonyms: [AF, AFib, A fib, fast AF, persistent atrial fibrillation, atrial fibrillation with rapid ventricular response]
  giveaways: [fibrillation, CHA2DS2-VASc]
  for:
    finding.irregular: A chaotic beat
    finding.hypertension: Hypertension
    exam.cardiovascular: An irregularly irregular pulse
    test.ecg: No P waves

rivals:
  - title: Supraventricular tachycardia
    for: {briefing: Palpitations with a fast pulse}
    against: {finding.duration: No discrete attacks, test.ecg: Irregular}
  - title: Ventricular ectopic beats
    for: {finding.irregular: An uneven beat}
    against: {test.ecg: No underlying sinus rhythm}
  - title: Graves' disease
    for: {exam.cardiovascular: A fast irregular pulse}
    against: {answer.weight-change: Steady weight, test.tft: Normal thyroid function}

management:
  actions:
    rate:
      label: Control the rate
      weight: 3
      wordings: [bisoprolol, beta blocker, rate control, diltiazem, atenolol, metoprolol]
    anticoagulate:
      label: Start a direct oral anticoagulant
      weight: 3
      wordings: [apixaban, DOAC, anticoagulation, edoxaban, rivaroxaban, NOAC]
    score:
      label: Score her risks of stroke and bleeding
      weight: 2
      wordings: [CHA2DS2-VASc, CHADSVASC, ORBIT, HAS-BLED, stroke risk]
    alcohol:
      label: Cut down alcohol
      weight: 2
      wordings: [reduce alcohol, alcohol advice, cut down drinking, alcohol reduction]
    echo:
      label: Arrange an echocardiogram, and referral if symptoms persist
      weight: 1
      wordings: [echo, echocardiogram, cardiology, TTE]
    review:
      label: Review within a week, and explain the signs of stroke
      weight: 1
      wordings: [safety net, one week, stroke symptoms, follow up]
  harmful:
    cardiovert:
      label: Cardioverting her now
      penalty: 3
      why: After three weeks without anticoagulation it could dislodge an atrial thrombus.
      wordings: [immediate cardioversion, cardiovert now, flecainide, amiodarone]
    aspirin:
      label: Relying on aspirin
      penalty: 1
      why: It causes bleeding without preventing these strokes.
      wordings: [aspirin, clopidogrel]
  modelPlan: Start bisoprolol 2.5 mg and titrate. Her CHA2DS2-VASc is 4 and her ORBIT score low, so offer apixaban 5 mg twice daily after baseline bloods. Reduce alcohol. Echocardiogram, with cardiology referral if symptoms persist. Review in one week, and call 999 for stroke symptoms, chest pain or collapse.

hints:
  thinking:
    - needs: []
      leadsTo: finding.irregular
      text: Palpitations are sorted by rhythm first and by timing second. Have her describe the rhythm.
    - needs: [finding.irregular]
      leadsTo: test.ecg
      text: She has it now, which is a gift. Capture it.
    - needs: [test.ecg]
      leadsTo: finding.hypertension
      text: The main danger of this rhythm is to the brain. Her past history lets you measure it.
  historyDone: The beat is chaotic and has lasted weeks, with no danger signs. Now count her risk factors.
  examinationDone: Some beats are too weak to reach the wrist, and there is no pattern to them. Her lungs are dry.
  investigationsDone: Look for what should come before each complex, and measure the gaps between them.

teaching: An irregularly irregular pulse needs an ECG. In a stable patient, control the rate, look for causes such as alcohol and thyroid disease, and assess stroke risk, which matters most. Offer a direct oral anticoagulant at a CHA2DS2-VASc score of 2 or more. Beyond 48 hours, cardioversion must wait for three weeks of anticoagulation.
