format: 1
id: emeka-lovell
title: Headachy and queasy
specialty: Emergency medicine
difficulty: 3
presentation: headache
hintPool: 5

patient: {name: Emeka Lovell, age: 37, sex: male, manner: calm}
setting: Urgent treatment centre, 08:30
briefing: Has walked in on a frosty morning with a headache. The triage note reads "probably viral".
vitals: {heartRate: 98, bloodPressure: 126/78, respiratoryRate: 18, oxygenSaturation: 99, temperature: 36.6}

topics:
  heating:
    name: Heating at home
    examples: [How is your home heated?, Has the boiler been serviced?, Do you have a gas fire?, Do you have a carbon monoxide alarm?]
  others-affected:
    name: Others with the same symptoms
    examples: [Does anyone else have headaches?, Does anyone else at home get headaches?, Has anyone else had the same symptoms?]

symptoms:
  headache:
    answer: Yes, I've a headache now, and I've had a lot of them lately. | I've had a run of headaches.
    onset: About three weeks ago. | Three weeks, roughly.
    onset-speed: Gradually. Each one builds over a few hours. | They come on slowly.
    trigger: Nothing obvious. It was about when the weather turned cold. | Around the start of the cold spell.
    site: Across the forehead, on both sides. | At the front.
    radiation: It doesn't spread anywhere. | It stays at the front.
    character: Dull and heavy, like a hangover. | A thick, dull ache.
    severity: Six out of ten this morning. | About six.
    timing: Evenings and on waking. It clears when I'm away from the flat, and it vanished over Christmas at my brother's. | It goes when I'm away from the flat.
    progression: This week has been the worst, and today worst of all. | It's getting worse.
    aggravating: Weekends in are the worst. I'm better away from the flat, now I think of it. | Staying in. It's better away from the flat.
    relieving: A few hours away from the flat and it's gone. It's easing a little already. | Being away from the flat.
    positional: Lying or standing makes no difference. | Position doesn't affect it.
    pleuritic: Coughing or straining doesn't change it. | No worse on coughing.
    treatments-tried: Paracetamol a couple of times a week, with little effect. | Only paracetamol.
    previous-episodes: No, I rarely had headaches before this. | This is new.
  nausea-vomiting:
    answer: I feel queasy with it, and I was sick once this morning. | Nauseous, and sick once today.
    onset: The same three weeks. | Along with the headaches.
    timing: Mostly at breakfast. | In the mornings.
  dizziness:
    answer: I've felt giddy getting out of bed. Today I had to hold the wall. | Giddy, especially today.
    onset: The past week. | About a week.
    character: Swimmy, not spinning. | Light-headed.
  concentration:
    answer: My thinking's foggy. I read the same page three times last night. | I feel foggy.
    onset: A fortnight or so. | Two weeks.
  confusion:
    answer: I wouldn't say confused, but I'm foggy and slow to wake. | Foggy more than confused.
    onset: About two weeks. | A fortnight.
  memory:
    answer: I've been a bit foggy, and mislaying things. | Slightly forgetful and foggy.
    onset: A couple of weeks. | Two weeks.
  fatigue:
    answer: I'm very tired, and I keep nodding off on the sofa. | I've no energy in the evenings.
    onset: Three weeks. | Since the headaches began.
  balance:
    answer: I was giddy and a bit unsteady first thing. I'm walking normally now. | Only while I was giddy this morning.
    onset: This morning. | Today.

answers:
  complaint: I keep getting headaches and feeling queasy. I thought I should have it looked at. | Headaches, and a bit of nausea.
  tell-more: It's like a virus that never quite arrives or leaves. | I just feel persistently under the weather.
  ideas: Some winter bug, I imagine. | A virus, I expect.
  concerns: It's gone on rather long for a bug. | That it isn't clearing.
  expectations: Some advice, and perhaps a stronger painkiller. Then I'll head back to bed. | Something to help, and then home.
  impact: I get through work, but I'm useless in the evenings. | I've stopped doing much after work.
  sick-contacts: My wife and daughter have had headaches too. They're both at home in bed this morning. | My wife and daughter have it too, and are at home now.
  living-situation: I rent a flat with my wife and our six-year-old. We moved in October. It's draughty, so we've taped up the vents and run the old gas fire. | A rented flat for the three of us, with an old gas fire.
  exposures: Nothing at work. At home there's an old gas fire that leaves soot up the wall. We've no alarm. | Only the sooty gas fire at home.
  heating: We use an old gas fire, which burns yellow and leaves soot. It's not been serviced, and we've no alarm. | An unserviced gas fire, and no alarm.
  animals: We have a cat. She's been oddly listless, and sick twice. | Our cat's been listless too.
  fever: No. I've checked several times, and the thermometer's always normal. | The thermometer's been normal.
  sore-throat: No sore throat. | My throat's fine.
  cough: No cough, or cold symptoms. | I'm not coughing.
  diarrhoea: No diarrhoea. | Nothing like that.
  vomit-content: It was only tea that came up. | Just tea.
  appetite: I can't face breakfast, but I eat a good lunch. | Poor in the mornings.
  sleep: I sleep very heavily, and wake unrefreshed. | Deeply, but it does no good.
  fainting: No, I haven't lost consciousness. | I've never passed out.
  chest-pain: No, I've had no chest pain. | My chest feels fine.
  breathlessness: I'm not short of breath. | My breathing's fine.
  neck-stiffness: My neck isn't stiff. | It moves normally.
  photophobia: Light doesn't trouble me. | No, light's fine.
  vision: My sight is normal. | No visual problems.
  weakness: I've no weakness anywhere. | My limbs are fine.
  injury: I haven't hit my head. | No injury.
  mood: My mood's fine. I'm only tired. | I'm not low.
  self-harm: No, I've never thought of harming myself. | Never.
  medical-history: I've no medical conditions. | I'm generally well.
  surgery: I had a hernia repaired as a boy. | Only a childhood hernia.
  admissions: Only a day in hospital as a boy, for a hernia. | Nothing as an adult.
  medication: I take no regular medicines. | Nothing prescribed.
  supplements: Only paracetamol, about twice a week. | Occasional paracetamol.
  allergies: I have no allergies. | None.
  family-history: My father has high blood pressure. No migraine or anything inherited. | Only my father's blood pressure.
  smoking: I've never smoked, not even shisha, and nor does anyone at home. | I've never smoked.
  alcohol: I have two or three beers a week. | Very moderate.
  recreational-drugs: I don't use drugs. | None.
  caffeine: Two coffees a day, as always. | A couple of coffees.
  occupation: I teach maths at a secondary school. | I'm a teacher.
  support: We've friends nearby, and my brother's an hour away. | My brother would put us up.
  recent-food: We've eaten nothing unusual. | Ordinary meals.
  diet: We cook from scratch, mostly. | A balanced diet.
  travel: I haven't been abroad this year. | No foreign travel.
  immunisation: I'm fully vaccinated, including flu. | Up to date.
  driving: I drive, but I walked here. It's five minutes. | Yes, though not today.
  sexual-history: My wife is my only partner. She isn't expecting. | Only my wife.
  others-affected: My wife and daughter have had headaches too. They're both at home in bed this morning. | My wife and daughter have it too, and are at home now.

findings:
  place:
    label: Better away from home
    weight: 3
    topics: [headache.timing, headache.relieving, headache.aggravating]
    tells: [away from the flat]
    why: Symptoms tied to one building point to something in its air.
    question: Does anything make the headache better?
    nudge: Ask when the headache comes, and when it lets him go.
    direction: A pattern can belong to a place as well as to a time.
  household:
    label: His wife and daughter have the same symptoms
    weight: 3
    topics: [sick-contacts, others-affected]
    tells: [wife and daughter]
    why: A household falling ill together shares an exposure, and they are still in it.
    question: Is anyone else at home unwell?
    nudge: Ask how the people around him are.
    direction: He may not be your only patient.
  fire:
    label: An old gas fire at home
    weight: 3
    topics: [exposures, living-situation, heating]
    tells: [gas fire]
    why: Poorly maintained, poorly ventilated appliances burn fuel incompletely.
    question: Have you been exposed to any fumes?
    nudge: Ask about his home and what he might be exposed to there.
    direction: Surroundings can cause illness, particularly in winter.
  pet:
    label: The cat is ill too
    weight: 1
    topics: [animals]
    tells: [cat]
    why: Pets do not catch human colds, but they breathe the same air.
    question: Do you have any pets?
    nudge: Ask about any animals in the household.
    direction: Not every member of a household is human.
  foggy:
    label: Foggy thinking
    weight: 2
    topics: [concentration, confusion, memory]
    tells: [foggy]
    why: Cognitive symptoms show that the brain is short of oxygen, and need follow-up.
    question: How has your concentration been?
    nudge: Ask how sharp his mind has been.
    direction: It shows whether the brain itself is affected.
  giddy:
    label: Giddy on waking
    weight: 1
    topics: [dizziness, balance]
    tells: [giddy]
    why: Headache, nausea and dizziness are the commonest three symptoms.
    question: Have you felt dizzy?
    nudge: Ask about dizziness.
    direction: Vague symptoms mean more as a set.
  afebrile:
    label: No fever at any point
    weight: 1
    topics: [fever]
    tells: [thermometer]
    why: Three weeks of flu without a fever is not flu.
    question: Have you had a fever?
    nudge: Test the triage note by asking about his temperature.
    direction: An infection should leave some evidence of itself.
  non-smoker:
    label: Has never smoked
    weight: 1
    topics: [smoking]
    tells: [never smoked]
    why: Smokers run levels of up to 10%, so the result cannot be read without this.
    question: Do you smoke?
    nudge: Ask about tobacco.
    direction: You may need the answer in order to interpret a test.

examination:
  cognition:
    finding: Alert and oriented, GCS 15. A little slow. Makes two errors in serial sevens and recalls two of three words.
    required: Subtle impairment marks a significant exposure and is the baseline for follow-up.
    nudge: Test his attention and recall.
  limb-neurology:
    required: Focal signs would suggest a structural cause or severe toxicity.
    nudge: A new headache needs the limbs examined.
  gait:
    finding: Walks normally, with slight sway on heel-to-toe walking. Finger-nose testing accurate. Romberg's test negative.
    required: Balance is affected early.
    nudge: Watch him walk heel to toe.
  general: {finding: Tired but comfortable. Normal colour of the lips and nail beds. No cyanosis.}

values: {carboxyhaemoglobin: 19, lactate: 2.2, haemoglobin: 162}

tests:
  carboxyhaemoglobin:
    essential: It confirms the exposure. Pulse oximetry cannot tell it from oxygenated haemoglobin.
    alternatives: [vbg, abg]
    nudge: A blood gas reports more than acid and oxygen. Send one, and read every line.
  ecg:
    essential: The heart is vulnerable, and ischaemia would mark severe poisoning.
    nudge: Check an ECG for signs of strain.
  vbg:
    reasonable: It gives the lactate and co-oximetry.
    report: Co-oximetry shows a carboxyhaemoglobin of 19%.
  abg:
    reasonable: It gives co-oximetry, though a venous sample does as well.
    report: Co-oximetry shows a carboxyhaemoglobin of 19% and an oxyhaemoglobin of 79%.
  cognitive-test:
    reasonable: It records a baseline.
    report: MoCA 25 out of 30, with marks lost for attention and recall.
  ct-head:
    reasonable: Weeks of morning headache with vomiting and slowed thinking could be a mass. It must not delay oxygen or the rescue of his family.
  lumbar-puncture:
    inappropriate: He has no fever, meningism or abrupt onset.
reasonableTests: [troponin, creatine-kinase, respiratory-virus-swab, chest-xray, delirium-screen, mri-head, dilated-fundoscopy, urine-drug-screen, anion-gap]

diagnosis:
  title: Carbon monoxide poisoning
  code: T58
  synonyms: [CO poisoning, carbon monoxide toxicity, carbon monoxide exposure, CO toxicity, carbon monoxide, carboxyhaemoglobinaemia]
  giveaways: [monoxide, poisoning, carboxyhaemoglobin]
  for:
    finding.place: Better away from home
    finding.household: The whole household is ill
    finding.fire: A faulty gas fire
    test.carboxyhaemoglobin: 19% in a non-smoker

rivals:
  - title: Viral illness
    for: {finding.household: Others are ill}
    against: {finding.afebrile: No fever, finding.pet: The cat is affected}
  - title: Migraine
    for: {answer.nausea-vomiting: Headache with nausea}
    against: {finding.place: Tied to one building, answer.photophobia: No photophobia}
  - title: Brain tumour
    for: {finding.foggy: Morning headache with slowed thinking}
    against: {exam.eyes: Normal discs, finding.place: Vanished when he went away}

management:
  actions:
    oxygen:
      label: Give the antidote, 100% oxygen, whatever the oximeter reads
      weight: 3
      wordings: [high-flow oxygen, 100% oxygen, non-rebreathe, 15 L oxygen, reservoir mask]
    family:
      label: Get his family out and assessed now
      weight: 3
      wordings: [evacuate, assess family, wife and daughter, household members, test family, family out]
    source:
      label: Have the appliance shut off and inspected before anyone returns
      weight: 3
      wordings: [gas emergency, gas engineer, Gas Safe, turn off gas, fire service, appliance check]
    transfer:
      label: Transfer to the emergency department and repeat the level
      weight: 1
      wordings: [emergency department, ambulance, admit, repeat carboxyhaemoglobin, repeat COHb]
    advice:
      label: Take poisons advice and tell health protection
      weight: 1
      wordings: [TOXBASE, NPIS, poisons, health protection, public health]
    alarm:
      label: Advise an alarm
      weight: 1
      wordings: [CO alarm, monoxide alarm, detector, fit an alarm]
  harmful:
    home:
      label: Sending him home to rest
      penalty: 3
      why: The source is there, and he may not wake up.
      wordings: [rest at home, reassure and discharge, home with analgesia]
  modelPlan: High-flow oxygen through a non-rebreathe mask until he is well and the level is normal. Ambulance to the emergency department. Call 999 to evacuate and assess his wife and daughter now. Ring the gas emergency line, and keep the flat empty until it is made safe. Consult TOXBASE and tell health protection. Fit a CO alarm, and review cognition in a month.

hints:
  thinking:
    - needs: []
      leadsTo: finding.place
      text: With a recurring headache, the hours when it is absent can tell you as much as the hours when it is there.
    - needs: [finding.place]
      leadsTo: finding.household
      text: If a place makes him ill, it should do the same to anyone who shares it.
    - needs: [finding.place, finding.household]
      leadsTo: finding.fire
      text: Several people, one building and cold weather. Ask what they could all be breathing.
  historyDone: One building, every creature in it, and no fever. Think about what has been running since the weather turned.
  examinationDone: His brain is mildly and evenly slowed, with nothing focal. That suggests a cause carried in the blood.
  investigationsDone: About a fifth of his haemoglobin is unavailable, whatever the finger probe says.

teaching: Carbon monoxide poisoning passes for flu, migraine or food poisoning. Ask whether others in the home are affected, whether it improves outdoors, whether appliances are maintained and whether there is an alarm. Pulse oximetry reads falsely normal and cherry-red skin is rare. Give 100% oxygen, and get everyone else out of the building.
