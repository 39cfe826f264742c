format: 1
id: patrice-underwood
title: Coughing and feeling rough
specialty: Respiratory
difficulty: 1
presentation: cough
hintPool: 3

patient: {name: Patrice Underwood, age: 56, sex: female, manner: stoical}
setting: Same-day emergency care unit, 10:15
briefing: Her manager sent her home from work and her daughter brought her here instead. She is alert and apologises for coughing.
vitals: {heartRate: 106, bloodPressure: 118/72, respiratoryRate: 24, oxygenSaturation: 91, temperature: 38.7}

symptoms:
  cough:
    answer: I've a cough, yes. I've had worse. | Yes, I'm coughing a fair bit.
    onset: It started four days ago. | Only four days.
    onset-speed: It came on over a day. | Fairly quickly.
    trigger: Nothing I can think of. Nothing went down the wrong way. | It just arrived.
    character: Deep and chesty. | A loose, heavy cough.
    severity: Bad enough. It's taking it out of me. | Worse than I'd like to admit.
    timing: All day and most of the night. | There's no let-up.
    progression: It's got worse each day. | Worse, not better.
    aggravating: Talking or moving about. | Any effort starts it.
    relieving: Sitting up helps a little. | Being propped up.
    treatments-tried: Lemsip and honey. I thought I'd work through it. | Just Lemsip.
    previous-episodes: No. I'm not a chesty person. | Never like this.
  sputum:
    answer: I'm bringing up thick phlegm, a rusty brown colour. | Thick, rusty stuff.
    onset: Since the day before yesterday. | Two days.
    severity: A few teaspoons a day. | Not a huge amount.
  fever:
    answer: I've been hot and cold, and had the shivers so hard my teeth chattered. | Fever, and shivers.
    onset: Three days. | Since the second day.
    severity: My daughter made it 39.2 last night. | Over 39.
    timing: Worse in the evenings. | It comes in waves.
  chest-pain:
    answer: There's a knife in my right side when I breathe in or cough. | Like a knife, when I take a breath.
    onset: Since yesterday. | A day or so.
    site: Low on the right, towards the back. | The lower right ribs.
    radiation: It stays put. | It doesn't spread.
    severity: Five out of ten. | About a five.
    pleuritic: Yes, it catches on every deep breath. | Breathing in does it.
  back-pain:
    answer: Only round the lower ribs on the right, like a knife when I breathe. | That knife in the ribs.
    onset: Since yesterday. | A day.
  breathlessness:
    answer: I'm winded just getting dressed, which isn't me. | I get winded very easily.
    onset: Two days. | The last couple of days.
    exertional: With any effort. It's not too bad sitting. | Mostly when I move.
    progression: It's worse today. | Getting worse.
  sweating:
    answer: I've been sweating a good deal. | Very sweaty.
    onset: Three days. | Since I took ill.
  night-sweats:
    answer: I've sweated these last three nights. Never before that. | Only this week.
    onset: Three nights. | Since I took ill.
  fatigue:
    answer: I'm done in, to be honest. | No strength at all.
    onset: Since this began. | This week.
  appetite:
    answer: I've not wanted food. | I'm off my meals.
    onset: Three days. | A few days.
  muscle-aches:
    answer: I ache a bit all over. | General aches.
    onset: Three days. | This week.

answers:
  complaint: I've a cough and I feel rough. I'd have stayed at work, myself. | Just a cough that's knocked me sideways.
  tell-more: I don't get ill as a rule. This one's got the better of me. | I thought it would pass, and it hasn't.
  ideas: Flu, I expect. | A bad dose of flu.
  concerns: I can't afford the time off. | Missing shifts, mainly.
  expectations: Something to clear it, and home. | Tablets, I hope.
  impact: I couldn't finish my round this morning. | I can't work.
  haemoptysis: No fresh blood, only that the phlegm's rusty. | It's rusty, but not red.
  exercise-tolerance: I'm winded after ten yards. Normally I walk eight miles a day. | Ten yards and I'm winded.
  confusion: I've not been muddled. My head's quite clear. | Not muddled at all.
  weight-change: My weight's steady. I was fighting fit last week. | I've lost none.
  wheeze: I'm not wheezy. | No wheeze.
  calf-pain: My calves are fine. | No pain or swelling there.
  orthopnoea: I can lie flat. It only makes me cough more. | I don't wake gasping.
  swallowing: I swallow fine. | No choking.
  nausea-vomiting: I've not been sick. I can keep tablets down. | No vomiting.
  diarrhoea: I've had no diarrhoea. | Bowels are normal.
  fluid-intake: I'm drinking, though less than I should. | A few mugs a day.
  urinary: I'm passing water all right. | No trouble there.
  sleep: The cough's kept me up. | Poorly, this week.
  recent-illness: I had a slight sniffle the week before. | Only a sniffle.
  runny-nose: My nose ran a bit last week. It's stopped. | Not now.
  medical-history: I've nothing wrong with me as a rule. | No conditions.
  lung-history: I've no asthma or chest trouble. | None.
  diabetes: I'm not diabetic. | No.
  steroids: I take no steroids, and my immune system's fine. | Nothing like that.
  surgery: I was sterilised at thirty-five. | Only the sterilisation.
  admissions: I've not been in hospital since I was sterilised. | Not for twenty years.
  medication: I take nothing regular. | No tablets.
  supplements: Only Lemsip, four a day. | Just Lemsip.
  antibiotics: I've had no antibiotics for years. | None lately.
  allergies: I'm allergic to penicillin. My lips swelled and I came up in hives. | Penicillin. It made my lips swell.
  family-history: Mum had blood pressure. No chest trouble or TB. | Nothing much.
  smoking: I smoke ten a day, and have for thirty-five years. None this week. | Ten a day.
  alcohol: A couple of gins on a Saturday. | Two drinks a week.
  recreational-drugs: I don't take drugs. | Never.
  occupation: I'm a postwoman. | I deliver the post.
  living-situation: I live alone. My daughter's across town. | On my own.
  support: My daughter would look in. | I've my daughter.
  travel: I've not been abroad, or in any hotels. | No hotels or trips.
  sick-contacts: A few at the depot have had colds. | Only colds at work.
  animals: I've no pets, and no birds. | None.
  immunisation: I've not had the flu jab, or the other one for chests. | No winter jabs.
  recent-food: Half a slice of toast yesterday. | Very little.
  diet: Ordinary home cooking. | Plain food.
  exercise: My round's exercise enough. | I walk for a living.
  periods: My periods stopped at fifty-one. | They've finished.
  last-period: My last period was five years ago. | Five years back.
  obstetric-history: I had one daughter, with no trouble. | One child.
  sexual-history: I've had no partner for some years. | Nobody at present.
  driving: I drive the van some days. | Yes, I drive.
  bowel-habit: My bowels are as usual. | No change.
  facial-swelling: My face and lips aren't swollen now. | No swelling.
  rash: I've no rash. | My skin's clear.

findings:
  acute:
    label: Only four days of cough
    weight: 1
    topics: [cough.onset]
    tells: [four days]
    why: A short history favours acute infection over tuberculosis or cancer.
    question: How long have you had the cough?
    nudge: Find out how long she has been coughing.
    direction: Coughs of days and coughs of weeks have different causes.
  sputum:
    label: Rusty sputum
    weight: 2
    topics: [sputum, haemoptysis]
    tells: [rusty]
    why: Rust-coloured sputum is alveolar exudate, classically pneumococcal.
    question: Are you bringing up any phlegm?
    nudge: Ask what she is coughing up.
    direction: Its colour hints at how deep the trouble lies.
  rigors:
    label: Fever with rigors
    weight: 3
    topics: [fever]
    tells: [shivers]
    why: Rigors suggest bacterial infection rather than simple bronchitis.
    question: Have you had a fever?
    nudge: Ask how her temperature has been at home.
    direction: The violence of a fever says something about its cause.
  pleuritic:
    label: Right-sided pleuritic pain
    weight: 2
    topics: [chest-pain, back-pain]
    tells: [knife]
    why: The inflammation has reached the pleura over one lobe.
    question: Have you had any chest pain?
    nudge: Ask whether her chest hurts.
    direction: Pain can tell you which side to listen to.
  breathless:
    label: Breathless on slight effort
    weight: 2
    topics: [breathlessness, exercise-tolerance]
    tells: [winded]
    why: Breathlessness means that gas exchange is affected.
    question: Have you been short of breath?
    nudge: Ask how her breathing compares with normal.
    direction: It separates trouble in the tubes from trouble in the lung itself.
  clear-headed:
    label: No confusion
    weight: 1
    topics: [confusion]
    tells: [muddled]
    why: Confusion is the first item of the CURB-65 score.
    question: Have you felt confused at all?
    nudge: Check whether her thinking has been affected.
    direction: It is one of the markers of severity.
  allergy:
    label: Immediate allergy to penicillin
    weight: 3
    topics: [allergies]
    tells: [penicillin]
    why: The usual first-line antibiotic could cause anaphylaxis.
    question: Do you have any allergies?
    nudge: You are likely to prescribe. Ask what you must always ask first.
    direction: The answer decides which drugs are open to you.
  smoker:
    label: Long-term smoker
    weight: 1
    topics: [smoking]
    tells: [ten a day]
    why: A smoker over 50 should be considered for a repeat film at six weeks, in case a tumour lies behind it.
    question: Do you smoke?
    nudge: Ask about cigarettes.
    direction: It affects both her risk and her follow-up.

examination:
  general:
    finding: Flushed, hot and breathing quickly, but alert and speaking in sentences. No clubbing or cyanosis.
    required: It judges how ill she is.
    nudge: Step back and judge how unwell she looks.
  respiratory:
    finding: Rate 24. At the right base, expansion is reduced and percussion dull, with bronchial breathing, coarse crackles and increased vocal resonance. The left is clear.
    required: Focal signs of consolidation separate this from bronchitis.
    nudge: Percuss and listen at the back, right down to the bases.
  cardiovascular:
    finding: Pulse 106, regular and bounding. JVP not raised. No murmur or oedema.
    required: It looks for septic shock and new atrial fibrillation.
    nudge: Assess her pulse and circulation.
  hydration: {finding: Slightly dry mouth. Warm hands. Capillary refill under 2 seconds.}

values: {white-cells: 16.8, crp: 212, urea: 7.6, creatinine: 82, sodium: 134, lactate: 1.6, procalcitonin: 3.4, d-dimer: 840, ph: 7.46, pco2: 4.3, ferritin: 360, fibrinogen: 6.4, peak-flow: 72}

tests:
  chest-xray:
    essential: It confirms consolidation and looks for an effusion.
    nudge: Confirm what you heard with a plain film.
    report: Dense opacity with air bronchograms in the right lower zone. No effusion or cavity.
    picture: {consolidation: {side: right, zone: lower}}
  urea-electrolytes:
    essential: Urea is part of the severity score.
    nudge: One item of the severity score is a blood test of the kidneys.
  fbc:
    essential: A neutrophilia supports bacterial infection.
    nudge: Look at her white cells.
  crp:
    essential: It gives a baseline for judging the response.
    nudge: Measure the inflammation, so that you can follow it.
  sputum-culture:
    reasonable: It may allow narrower treatment.
    report: Streptococcus pneumoniae, sensitive to doxycycline and clarithromycin.
  urinary-antigens:
    reasonable: They identify two important organisms quickly.
    report: Pneumococcal antigen positive. Legionella antigen negative.
  ctpa:
    inappropriate: Rigors, purulent sputum and consolidation explain the pain and hypoxia.
    report: No embolus. The right lower lobe is consolidated.
    picture: {consolidation: {side: right, zone: lower}}
  ct-chest:
    inappropriate: It is needed only if she fails to improve or the shadow persists.
    report: Consolidation of the right lower lobe. No mass or collection.
    picture: {consolidation: {side: right, zone: lower}}
  d-dimer:
    reasonable: It is an understandable thought with pleuritic pain and hypoxia, but infection raises it, so it cannot help here.
  ct-aorta:
    inappropriate: Nothing in the story or pulses suggests the aorta.
    report: Normal aorta. The right lower lobe is consolidated.
    picture: {consolidation: {side: right, zone: lower}}
reasonableTests: [blood-cultures, abg, respiratory-virus-swab, procalcitonin, troponin, delirium-screen, sputum-tb]

diagnosis:
  title: Community-acquired pneumonia
  code: J18
  synonyms: [pneumonia, CAP, lobar pneumonia, right lower lobe pneumonia, bacterial pneumonia, pneumococcal pneumonia]
  giveaways: [pneumococcus]
  for:
    finding.rigors: Fever with rigors
    finding.sputum: Rusty sputum
    exam.respiratory: Bronchial breathing at the right base
    test.chest-xray: Lower zone consolidation

rivals:
  - title: Pulmonary embolism
    for: {finding.pleuritic: Pleuritic pain with hypoxia}
    against: {finding.rigors: Rigors, test.chest-xray: Lobar consolidation}
  - title: Acute bronchitis
    for: {finding.acute: A short productive cough}
    against: {finding.breathless: Breathless and hypoxic, exam.respiratory: Focal signs}
  - title: Lung cancer
    for: {finding.smoker: A smoker with a shadow}
    against: {finding.acute: Well until four days ago, answer.weight-change: Steady weight}

management:
  actions:
    antibiotic:
      label: Start an antibiotic that is safe in penicillin allergy within four hours
      weight: 3
      wordings: [doxycycline, clarithromycin, macrolide, erythromycin, levofloxacin, non-penicillin antibiotic]
    severity:
      label: Score the severity
      weight: 2
      wordings: [CURB-65, CURB65, CURB, severity score]
    oxygen:
      label: Admit for oxygen
      weight: 2
      wordings: [oxygen, O2, admit, target saturations]
    support:
      label: Give fluids and pain relief
      weight: 1
      wordings: [fluids, paracetamol, analgesia, hydration]
    film:
      label: Repeat the film at six weeks
      weight: 2
      wordings: [repeat chest X-ray, repeat CXR, follow-up X-ray, follow-up CXR, interval X-ray]
    smoking:
      label: Help her to stop smoking
      weight: 1
      wordings: [smoking cessation, stop smoking, nicotine replacement, NRT]
  harmful:
    penicillin:
      label: Giving a penicillin
      penalty: 3
      why: It has caused hives and lip swelling before.
      wordings: [amoxicillin, co-amoxiclav, Augmentin, Tazocin, benzylpenicillin]
    discharge:
      label: Sending her home today
      penalty: 2
      why: Her score is low, but she is hypoxic and lives alone.
      wordings: [send home, discharge home today, manage as an outpatient]
  modelPlan: Her CURB-65 is 1, but she is hypoxic, so admit and give oxygen to 94 to 98%. Record the allergy and start doxycycline now, for five days. Fluids, and paracetamol in place of her Lemsip, which also contains it. Assess her thrombosis risk. Review at 48 hours with the cultures. Offer smoking cessation support, and repeat chest X-ray at six weeks.

hints:
  thinking:
    - {needs: [], leadsTo: finding.acute, text: "Sort any cough by its length first, and then by what comes with it."}
    - {needs: [finding.rigors], leadsTo: exam.respiratory, text: "This is an infection. Whether it is in the airways or the lung itself is settled by looking for focal signs."}
    - {needs: [test.chest-xray], leadsTo: finding.allergy, text: "You know what she needs. Make sure that she can safely have it."}
  historyDone: A few days of fever, coloured sputum, one-sided pain and breathlessness place an infection deep in one lung. Remember what she cannot take.
  examinationDone: Dullness with louder, harsher sounds means solid lung. Fluid would make it quiet.
  investigationsDone: The film shows air spaces filled in one lobe. Score her severity, then ask whether the score has missed anything.

teaching: Fever, purulent sputum and focal signs with a new shadow make pneumonia. CURB-65 counts confusion, urea above 7, a rate of 30, low blood pressure and age 65, but leaves out oxygenation, so use judgement too. Ask about allergy before prescribing. Consider a six-week film in smokers and those over 50.
