format: 1
id: philippa-strand
title: Restless and on edge
specialty: Psychiatry
difficulty: 3
presentation: change-in-behaviour
hintPool: 5

patient: {name: Philippa Strand, age: 54, sex: female, manner: guarded}
setting: Hospital ward, 22:30
briefing: Admitted yesterday morning with a broken ankle, which was fixed that afternoon. She was charming at first, but tonight the nurses find her restless and sharp, and she is asking to go home. Her admission notes are brief.
vitals: {heartRate: 114, bloodPressure: 162/96, respiratoryRate: 18, oxygenSaturation: 97, temperature: 37.5}

symptoms:
  anxiety:
    answer: I'm on edge, yes. So would you be, on this ward. | I can't settle, that's all.
    onset: It began last night, and it's been building all day. | Since last night.
    onset-speed: Gradually. Hour by hour. | It crept up.
    trigger: Being cooped up in here, I should think. I'm out of my routine. | Being away from home.
    character: As if I want to climb out of my skin. It's not about anything in particular. | A physical restlessness.
    severity: Eight out of ten, if you must have a number. | Rather bad.
    timing: It's constant. It doesn't come in attacks. | All the time.
    progression: It's worse tonight than this morning. | Getting worse.
    aggravating: The noise, and these lights. | Every little sound.
    relieving: Nothing here. I'd be perfectly fine in my own kitchen. | Going home would.
    treatments-tried: They gave me paracetamol and a milky drink. | Nothing useful.
    previous-episodes: I was the same at my sister's last Easter. She keeps a dry house. I came home early, and it passed. | Once, at my sister's dry house.
  tremor:
    answer: My hands are shaking. They do most mornings, as it happens, but it's normally gone by eleven. | They shake most mornings, though never this badly.
    onset: This badly, since this morning. A little, for about a year. | A year, and far worse today.
    relieving: If you must know, wine steadies them. I have two bottles a day, and I've had none for two days. | The first glass of wine.
    site: Both hands. | Both.
  sweating:
    answer: I'm drenched. They've changed the sheets twice. | I'm soaking the sheets.
    onset: Since last night. | About a day.
  night-sweats:
    answer: I soaked the sheets last night. I'm often rather damp towards morning at home. | The sheets were wet through.
    onset: Badly, since last night. | Last night.
  nausea-vomiting:
    answer: I feel sick, and I retched at supper. | Queasy, with some retching.
    onset: Since this morning. | Today.
  psychosis:
    answer: I keep thinking there are insects on the curtain. I know there can't be. I don't hear voices. | I glimpse insects, though I know they aren't real.
    onset: Since it got dark. | This evening.
  itch:
    answer: My skin is crawling, as if there were insects on it. | It feels like insects.
    onset: This evening. | A few hours.
  headache:
    answer: I've a dull headache, like a band. | A mild one.
    onset: Since this morning. | Today.
  palpitations:
    answer: My heart is thumping. It's fast but even. | It's pounding.
    onset: All day. | Since this morning.
  photophobia:
    answer: The lights seem harsh, and every sound makes me jump. | Everything's too bright and loud.
    onset: Today. | Since this morning.
  appetite:
    answer: I don't want food. I've never been a big eater. | No appetite.
    onset: Poor for months, and none today. | A long while.
  concentration:
    answer: I can't read a paragraph tonight. | It's poor tonight.
    onset: Today. | Since this morning.
  injury:
    answer: I missed a stair at home and broke my right ankle. I didn't hit my head. | Only the ankle. I didn't hit my head.
    onset: Late, the night before last. | Two nights ago.
  joint-pain:
    answer: My ankle aches, naturally. It's three out of ten, and easing. | Only the ankle, and it's improving.
    onset: Since I broke it. | Two days.
  local-swelling:
    answer: The ankle's in plaster. It doesn't feel tight. | Just the ankle, under the cast.
    onset: Since the fall. | Two days.
  movement:
    answer: I'm not allowed to stand on the right leg. I can wiggle my toes. | I can't put weight on it.
    onset: Since the fall. | Two days.
  bruising:
    answer: I do bruise rather easily. I bump into things. | Fairly easily.
    onset: A year or so. | For some time.
  fatigue:
    answer: I'm exhausted, but I can't keep still. | Worn out.
    onset: Since last night. | Today.

answers:
  complaint: I'm restless and on edge, and I'd like to go home. I really don't see why they've called a doctor. | I simply can't settle here. I want to go home.
  tell-more: I dislike hospitals. I have things to see to at home. | There's nothing to tell. I want my own house.
  ideas: The anaesthetic, presumably. I'd rather not speculate. | A reaction to the anaesthetic.
  concerns: What goes in my notes. I have a professional position. | Who gets to hear about this.
  expectations: A sleeping tablet, or a taxi. | Something to calm me, or my discharge papers.
  impact: I can't rest, and I was rude to a nurse, which isn't like me. | I can't lie still.
  sleep: I didn't sleep at all last night. When I dozed I had vile dreams. | Not a wink.
  confusion: I am not confused. It's Wednesday night, and this is the orthopaedic ward. | I know exactly where I am.
  memory: My memory's adequate. The odd evening is hazy. | Mostly fine.
  seizure: I had one fit, two years ago, when I'd been in bed with flu for a couple of days. They said it wasn't epilepsy. None since. | One fit, two years ago.
  recent-illness: I've had no infections lately. | Nothing recent.
  double-vision: No, I'm not seeing double. | No double vision.
  vision: My eyesight's normal. | I see perfectly well.
  balance: I'm normally steady enough. | No trouble, as a rule.
  fever: I feel hot, but I've had no shivers. | No real fever.
  cough: No, I've no cough. | None.
  breathlessness: I'm not breathless in the least. | Not breathless.
  chest-pain: No, I have no chest pain. | None.
  calf-pain: No, my calves don't hurt. | No calf pain.
  dysuria: No, it doesn't sting to pass water. | No stinging.
  urinary: I'm passing water normally. | No difficulty.
  abdominal-pain: No, I've no stomach pain. | None.
  haematemesis: No, I've never brought up blood. | Never.
  jaundice: No, I've never been yellow. | Never.
  temperature-intolerance: I don't usually mind the heat. | Not ordinarily.
  weight-change: I may have lost a few pounds over the year. | Slightly lighter.
  mood: I've been rather flat since my husband died. I function. | Low at times, but I cope.
  stress: My husband died four years ago. The evenings are long. | Being widowed.
  self-harm: No, I have never thought of harming myself. | Never.
  fluid-intake: I've managed a few cups of water today. | Not a great deal.
  medical-history: Nothing of importance. I had a single fit two years ago. | Only one fit, two years ago.
  mental-health-history: I've never seen a psychiatrist, nor needed to. | No history.
  surgery: Only yesterday's operation on my ankle. | Just the ankle.
  admissions: One night, two years ago, after a fit. | Once, after a fit.
  previous-care: My GP wanted to repeat a liver test last year. I haven't got round to it. | Only a blood test, last year.
  medication: I take nothing at home, and no sleeping tablets or tranquillisers. Here it's paracetamol and a nightly injection. | Nothing at home, and no tranquillisers.
  medication-changes: Only paracetamol and the injection since I came in. I declined the morphine. | Nothing has been stopped.
  blood-thinners: They give me an injection in the stomach each evening, against clots. | Just the ward's injection.
  antibiotics: I had one dose in theatre, I believe. | One dose.
  immobility: I've been in this bed for two days. | Only since the fall.
  allergies: I have no allergies. | None.
  family-history: My father died of his liver, at sixty. We didn't discuss it. | My father had liver trouble.
  smoking: I don't smoke. | Never have.
  alcohol: I told them I drink socially. Very well, it's two bottles of wine a day, for about three years. My last glass was the night I fell, two days ago. | Two bottles of wine a day, and none for two days.
  recreational-drugs: Certainly not. No drugs, and no tranquillisers from anyone. | No drugs or tranquillisers.
  caffeine: I have two coffees a day, here as at home. | Two cups.
  diet: I don't cook for one. Crackers and cheese, and I often skip dinner. | Crackers, mostly.
  last-period: My last period was four years ago. | Four years back.
  periods: My periods stopped at fifty, and the flushes are long over. | I'm past the menopause.
  pregnancy: I'm hardly likely to be pregnant. | No.
  obstetric-history: I have one son, born normally. | One child.
  occupation: I'm a solicitor. I work mostly from home now. | A solicitor.
  living-situation: I live alone. My son's in Canada. | On my own.
  support: I have a sister. I don't like to trouble her. | Nobody close by.
  travel: I haven't been abroad this year. | No travel.
  immunisation: My vaccinations are up to date. | All done.
  sexual-history: There's been no one since my husband. | Nobody.
  driving: I drive most days, in the mornings. | Yes, I drive.
  leg-swelling: Only the broken ankle is swollen, under its plaster. The other leg is normal. | Just the ankle I broke.

findings:
  intake:
    label: Two bottles a day, stopped two days ago
    weight: 3
    topics: [alcohol, tremor.relieving]
    tells: [wine]
    why: About 130 units a week, ended abruptly by admission, explains both the picture and its timing.
    question: How much alcohol do you drink?
    nudge: Retake her social history yourself, privately and with amounts.
    direction: Admission interrupts habits, and brief notes may not record them.
  shakes:
    label: Shaking, with a year of morning tremor
    weight: 3
    topics: [tremor]
    tells: [most mornings]
    why: A tremor each morning is a daily, minor withdrawal, and shows dependence.
    question: Have your hands been shaking?
    nudge: Ask about her hands, at home as well as here.
    direction: A physical symptom, and its history, can explain a change in behaviour.
  sweats:
    label: Drenching sweats
    weight: 1
    topics: [sweating, night-sweats]
    tells: [sheets]
    why: With her pulse and pressure, this shows autonomic overactivity.
    question: Have you been sweating?
    nudge: Ask about physical symptoms that go with that pulse, such as perspiration.
    direction: Restlessness can begin in the body rather than the mind.
  misperceptions:
    label: Sees or feels insects that are not there
    weight: 2
    topics: [psychosis, itch]
    tells: [insects]
    why: Visual and tactile disturbances suggest an organic cause, and warn of delirium tremens.
    question: Have you been seeing or hearing things that aren't there?
    nudge: Ask gently whether her senses are playing tricks.
    direction: The sense that is involved helps to separate physical from psychiatric causes.
  earlier-fit:
    label: A previous fit
    weight: 2
    topics: [seizure, medical-history, admissions]
    tells: [one fit, single fit, after a fit]
    why: A seizure after two days in bed was probably withdrawal, and is the best predictor of another.
    question: Have you ever had a seizure?
    nudge: Ask what has brought her into hospital before.
    direction: Her past predicts how dangerous tonight could be.
  same-before:
    label: The same symptoms when staying with her sister
    weight: 1
    topics: [anxiety.previous-episodes]
    tells: [dry house]
    why: The symptoms recur whenever her supply is interrupted.
    question: Have you felt like this before?
    nudge: Ask whether she has ever felt this way, and where.
    direction: An earlier episode, if there was one, gives you something to compare.
  poor-diet:
    label: Eats very little
    weight: 1
    topics: [diet]
    tells: [crackers]
    why: Malnutrition puts her at high risk of Wernicke's encephalopathy.
    question: What do you usually eat?
    nudge: Find out how she eats at home.
    direction: A deficiency could turn this into lasting brain damage.
  no-sedatives:
    label: Takes no sedatives
    weight: 1
    topics: [medication, recreational-drugs]
    tells: [tranquillisers]
    why: A missed benzodiazepine causes an almost identical syndrome.
    question: What medicines do you normally take?
    nudge: Check whether anything she takes at home is missing from her chart.
    direction: New symptoms in hospital come from what was stopped as often as from what was started.
  head-safe:
    label: No head injury in the fall
    weight: 1
    topics: [injury]
    tells: [hit my head]
    why: A subdural haematoma must be considered when behaviour changes after a fall.
    question: Did you injure your head when you fell?
    nudge: Go back over the fall.
    direction: The obvious injury may not have been the only one.

examination:
  general:
    finding: Thin, flushed and sweating heavily, with a coarse tremor. Palmar erythema and three spider naevi. No jaundice or sign of head injury.
    required: It shows autonomic overactivity and signs of long exposure.
    nudge: Look closely at her skin and hands.
  cognition:
    finding: Hyperalert and easily startled, but oriented in time, place and person. Recites the months backwards slowly and correctly.
    required: Disorientation would mean delirium tremens or Wernicke's encephalopathy.
    nudge: Test her orientation and attention.
  cranial-nerves:
    finding: Pupils 5 mm and reactive. Full eye movements, with no nystagmus. The tongue trembles. Otherwise normal.
    required: Ophthalmoplegia or nystagmus would need treatment doses of thiamine.
    nudge: Check her pupils and eye movements.
  limb-neurology:
    finding: A coarse, fast tremor of both outstretched hands, with no flap. Reflexes are symmetrically brisk, without clonus. No weakness, though the right ankle cannot be tested.
  mental-state:
    finding: Restless, irritable and anxious, glancing at the curtain. Speech coherent. Fleeting visual and tactile misperceptions, which she knows are unreal. No delusions or suicidal thoughts.
  cardiovascular:
    finding: Pulse 114, regular and bounding. Heart sounds normal. JVP not raised.
  abdominal:
    finding: A smooth liver edge 3 cm below the ribs. No tenderness, splenomegaly or ascites. Bladder not palpable.
  hydration:
    finding: Dry lips. Warm, wet palms, with brisk capillary refill.
  legs:
    finding: A well-fitting backslab on the right. The toes are warm and move painlessly. The left calf is soft.
  joints:
    finding: The right ankle is in a backslab, with no pain on stretching the toes. Other joints normal.
  skin:
    finding: Wet with sweat. Three spider naevi, and bruises of different ages on the shins and forearms. No bites or burrows.
  gait:
    finding: She cannot bear weight on the right. Finger-nose testing is tremulous but accurate. No nystagmus.

values: {mcv: 104, haemoglobin: 122, platelets: 124, ggt: 386, alt: 62, ast: 138, albumin: 35, magnesium: 0.56, potassium: 3.3, phosphate: 0.72, sodium: 135, urea: 2.4, crp: 24, glucose: 5.1, folate: 2.8, ethanol: 0, d-dimer: 980}

tests:
  ciwa:
    essential: A score grades severity and guides each dose.
    alternatives: [alcohol-audit]
    nudge: Use a structured bedside score to grade what you are seeing.
    report: CIWA-Ar 22, scoring for tremor, sweats, anxiety, agitation, nausea and perceptual disturbance. Fully oriented.
  capillary-glucose:
    essential: Hypoglycaemia also causes sweating, tremor and agitation.
    alternatives: [glucose, vbg]
    nudge: Anyone sweaty and shaky needs a finger-prick test.
  urea-electrolytes:
    essential: Low potassium and magnesium are common, and provoke arrhythmias and fits.
    alternatives: [magnesium]
    nudge: Check her salts.
  lft:
    essential: Liver function decides which sedative is safe.
    nudge: See how her liver is before you choose a drug.
  alcohol-audit:
    reasonable: It screens for dependence.
    report: AUDIT score 29.
  delirium-screen:
    reasonable: It checks for delirium.
    report: 4AT score 4, all of it for the acute change in behaviour and perception. She is oriented and attentive.
  gad-7:
    inappropriate: An anxiety score would mislabel a physical emergency.
    report: GAD-7 score 9.
  ultrasound-abdomen:
    reasonable: It assesses the liver, though not tonight.
    report: An enlarged, bright liver with a smooth edge. No ascites.
    picture: none
  liver-elastography:
    reasonable: She needs assessment for fibrosis once she has recovered.
    report: Stiffness is mildly raised, at 9 kPa.
  lower-leg-xray:
    inappropriate: The ankle is comfortable, and is not the cause.
    report: A plate and screws hold the right distal fibula in good position.
    picture: none
  ctpa:
    inappropriate: She is not breathless or hypoxic, and the tachycardia has a better explanation.
  lumbar-puncture:
    inappropriate: She is oriented, with no meningism.
reasonableTests: [ggt, ast, b12-folate, ethanol-level, urine-drug-screen, chest-xray, blood-cultures, urine-culture, ct-head, ammonia, creatine-kinase, troponin, bladder-scan, cognitive-test, abg, phq-9]

diagnosis:
  title: Alcohol withdrawal
  code: F10.23
  synonyms: [alcohol withdrawal syndrome, acute alcohol withdrawal, AWS, ethanol withdrawal, withdrawal from alcohol, alcohol dependence with withdrawal, impending delirium tremens]
  giveaways: [withdrawal, withdrawing, delirium tremens, CIWA]
  for:
    finding.intake: Heavy drinking stopped two days ago
    finding.shakes: Morning tremor
    finding.misperceptions: Visual and tactile disturbance
    exam.general: Autonomic overactivity

rivals:
  - title: Wernicke's encephalopathy
    for: {finding.poor-diet: A malnourished drinker}
    against: {exam.cognition: Oriented, exam.cranial-nerves: Normal eye movements}
  - title: Postoperative sepsis
    for: {finding.sweats: Sweating and tachycardia after surgery}
    against: {test.fbc: Normal white count, answer.cough: No focus, finding.same-before: It has happened before}
  - title: Panic disorder
    for: {answer.palpitations: Anxiety with palpitations}
    against: {answer.anxiety.timing: Continuous rather than in attacks, finding.misperceptions: Perceptual disturbance}

management:
  actions:
    benzodiazepine:
      label: Start a benzodiazepine regimen now
      weight: 3
      wordings: [chlordiazepoxide, benzodiazepine, diazepam, lorazepam, Librium, oxazepam]
    thiamine:
      label: Give parenteral thiamine
      weight: 3
      wordings: [thiamine, Pabrinex, vitamin B1, IV B vitamins]
    score:
      label: Rescore often, watching for fits and delirium
      weight: 2
      wordings: [CIWA, GMAWS, symptom-triggered, seizure precautions, withdrawal score]
    salts:
      label: Replace magnesium, potassium and fluid
      weight: 2
      wordings: [magnesium, replace potassium, correct electrolytes, replace phosphate]
    setting:
      label: Persuade her to stay, in a calm, well-lit room
      weight: 1
      wordings: [side room, quiet room, well-lit, assess capacity, calm environment]
    aftercare:
      label: Offer specialist help to stay well
      weight: 2
      wordings: [alcohol liaison, alcohol team, addiction services, acamprosate, relapse prevention, alcohol services]
    driving:
      label: Advise her about driving
      weight: 1
      wordings: [DVLA, stop driving, driving advice, must not drive]
  harmful:
    home:
      label: Letting her go home untreated
      penalty: 3
      why: She is at high risk of a seizure or delirium, and lives alone.
      wordings: [send home, discharge tonight, discharge home]
    mask:
      label: Masking the signs instead of treating them
      penalty: 2
      why: These do not prevent fits, and phenothiazines make them more likely.
      wordings: [propranolol, chlorpromazine, zopiclone]
  modelPlan: Explain privately and without blame why she should stay, and nurse her in a quiet, well-lit side room. Start chlordiazepoxide now, with hourly CIWA scores to guide doses and lorazepam ready for a seizure. Give IV thiamine. Replace magnesium, potassium and phosphate, and check an ECG. Refer to the alcohol liaison team for relapse prevention and bereavement support. She must stop driving and tell the DVLA.

hints:
  thinking:
    - needs: []
      leadsTo: finding.shakes
      text: New agitation with abnormal observations is physical until shown otherwise. Ask what her body is doing, starting with her hands.
    - needs: [finding.shakes]
      leadsTo: finding.intake
      text: Her nervous system is overactive on the second night in hospital. Think what she has at home that she cannot get here.
    - needs: [finding.intake]
      leadsTo: finding.earlier-fit
      text: You have the cause. Now gauge the danger, by asking about the worst that has happened to her before.
  historyDone: Count the hours since she came in, and compare tonight with her mornings and her stay with her sister.
  examinationDone: Her sympathetic system is in overdrive, and her skin tells a longer story. She is still oriented and her eyes move normally, so there is time to act.
  investigationsDone: The sugar is normal and the score is high. The liver and the salts affect what you prescribe.

teaching: Agitation, tremor, sweating and tachycardia a day or two after admission should prompt a fresh, private alcohol history, whatever the patient's background. Seizures peak at 12 to 48 hours and delirium tremens at 48 to 72. Exclude hypoglycaemia, infection and head injury. Treat promptly with a benzodiazepine guided by a score, give parenteral thiamine and correct magnesium. Then offer help with the dependence.
