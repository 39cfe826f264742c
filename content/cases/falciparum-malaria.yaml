format: 1
id: hannah-prescott
title: Feverish and aching
specialty: Infectious diseases
difficulty: 2
presentation: fever
hintPool: 4

patient: {name: Hannah Prescott, age: 32, sex: female, manner: calm}
setting: Emergency department, 19:40
briefing: Has come in with a fever that she took for flu. She is wrapped in her coat and answers clearly.
vitals: {heartRate: 108, bloodPressure: 112/68, respiratoryRate: 18, oxygenSaturation: 98, temperature: 39.4}

topics:
  rigors:
    name: Rigors
    examples: [Have you had any rigors?, Any uncontrollable shaking?, Do your teeth chatter?]
  prophylaxis:
    name: Preventive tablets for travel
    examples: [Did you take any prophylaxis?, Did you take antimalarials?, Were you on preventive tablets while you were away?]

symptoms:
  fever:
    answer: I've had a high temperature, on and off. | I keep getting very hot.
    onset: It began four days ago. | This is day four.
    onset-speed: Quite quickly, over one afternoon. | Within a few hours.
    trigger: I was just at my desk when it began. | It was an ordinary working day.
    character: I go freezing and shake until my teeth chatter, then I burn up, then I pour with sweat. | My teeth chatter, then I'm boiling, then soaked.
    severity: It reached 39.8 last night. | Nearly 40 at its worst.
    timing: It comes in bouts once or twice a day, starting with shaking so hard my teeth chatter. | Daily bouts where my teeth chatter, at no set time.
    progression: Each bout leaves me a bit worse. | It's getting worse.
    aggravating: Nothing seems to bring it on. | It comes by itself.
    relieving: It breaks by itself after a few hours. | It just passes for a while.
    treatments-tried: Paracetamol and Lemsip, which barely touch it. | Only cold remedies.
    previous-episodes: I had flu once, but not like this. | Never like this.
  muscle-aches:
    answer: My muscles ache all over, especially my thighs and back. | I ache everywhere.
    onset: Since the first day. | Four days.
  headache:
    answer: I have a dull headache across my forehead. | My forehead aches.
    onset: It built up with the temperature, four days ago. | Four days.
    severity: Five out of ten when I'm hot. | About five.
  back-pain:
    answer: My lower back aches along with everything else. | It's part of the general aching.
    onset: Four days. | From the start.
  sweating:
    answer: I sweat heavily each time the temperature breaks. | I get soaked after each bout.
    onset: Since the first night. | Four days.
  night-sweats:
    answer: I've soaked the sheets the last three nights. | Yes, I sweat at night too.
    onset: Only since this began. | Three nights.
  nausea-vomiting:
    answer: I feel queasy, but I haven't been sick. | Queasy, without vomiting.
    onset: Since yesterday. | A day or so.
  fatigue:
    answer: I'm exhausted, even between the bouts. | I've no energy.
    onset: All four days. | Since it started.
  appetite:
    answer: I've only wanted toast. | I'm not hungry.
    onset: About three days. | A few days.
  urine-appearance:
    answer: My wee is a strong yellow, but not brown or red. | It's just concentrated.
    onset: Since yesterday. | A day.

answers:
  complaint: I've been feverish and aching, and it isn't easing the way I'd expect. | I've a fever and I ache all over.
  tell-more: I assumed it was flu and went to bed. My flatmate thought I looked bad enough to be seen. | I thought I'd sleep it off, but I haven't.
  ideas: Flu, I think. It's that time of year. | Probably flu.
  concerns: Only that I've never felt this ill before. | It feels worse than it should.
  expectations: I'd like to know whether I just need to wait it out. | Some advice, really.
  impact: I've been off work and mostly in bed. | I can't do anything.
  travel: I spent three weeks in rural Ghana, and got back twelve days ago. | I came home from Ghana twelve days ago.
  immobility: I had a seven-hour flight from Ghana twelve days ago. | Only the flight home from Ghana.
  bites: I was bitten a lot by mosquitoes in Ghana last month. There was no net over my bed. | Lots of mosquitoes got me in Ghana.
  medication: I take nothing now. I was given doxycycline for a trip, but gave it up after a week because it upset my stomach. | Nothing, since I gave up the doxycycline for my trip.
  adherence: I was meant to take doxycycline all through a trip and for a month after. I gave it up after a week. | I didn't finish my doxycycline.
  medication-changes: I started doxycycline for a trip last month, and gave it up after a week. | Only the doxycycline I abandoned.
  antibiotics: Only doxycycline, as a preventive for a trip. I gave it up after a week. | A week of preventive doxycycline, then I stopped.
  immunisation: I'm up to date, and I've had yellow fever, typhoid and hepatitis A jabs. | I've had everything, including typhoid and yellow fever.
  sick-contacts: I've not been near anyone ill, nor any hospitals or funerals. | No sick people, hospitals or funerals.
  exposures: I haven't swum in any lakes or rivers, or been in caves. | No fresh water or anything like that.
  animals: I haven't handled any animals, bats or rats included. | No animal contact.
  recent-food: I've eaten nothing risky. I'm careful about food and water. | Nothing that seemed off.
  confusion: No, I've been clear-headed and easy to wake. | I'm quite clear-headed.
  seizure: No, I've had no fits. I'm awake and aware through every bout. | No fits at all.
  neck-stiffness: No, my neck moves freely. | My neck's fine.
  rash: No, I've checked and there's no rash. | My skin's clear.
  cough: No cough, which did seem odd for flu. | I'm not coughing.
  sore-throat: No, my throat isn't sore. | My throat's fine.
  bruising: No, I've had no bruising or bleeding. | No bleeding anywhere.
  urinary: I'm passing plenty of urine, with no stinging. It's just a bit strong. | A normal amount, a little concentrated.
  fluid-intake: I'm keeping down about two litres a day. | I'm drinking well.
  sleep: I sleep in snatches between the bouts. | Not well this week.
  medical-history: I've no medical conditions. | I'm normally healthy.
  surgery: I've had no operations, and I still have my spleen. | No surgery.
  supplements: I've had paracetamol and Lemsip, within the dose on the packet. | Only cold remedies.
  allergies: I have no allergies. | None that I know of.
  family-history: My mum has an underactive thyroid. That's all. | Only Mum's thyroid.
  smoking: I don't smoke. | I never have.
  alcohol: I have three or four glasses of wine a week. | A few glasses weekly.
  recreational-drugs: I don't use drugs. | No drugs.
  occupation: I'm an engineer with a water company. | I design water systems.
  living-situation: I share a flat with a friend, who's well. | I live with a flatmate.
  support: My flatmate has been looking after me. | I've good friends nearby.
  diet: I'm vegetarian and cook for myself. | Vegetarian food.
  driving: I drive, but I took a taxi tonight. | Yes, though not today.
  sexual-history: I haven't had sex for about eight months. | No partner for eight months.
  last-period: My last period was two weeks ago, on time. | A fortnight ago.
  periods: My periods are regular and light. | Every four weeks.
  pregnancy: No, there's no chance I'm pregnant. | I can't be pregnant.
  contraception: I have a copper coil. | A coil.
  obstetric-history: I've never been pregnant. | No pregnancies.
  rigors: I get bouts of shaking so hard that my teeth chatter. Then I burn up, and then I sweat. | Yes, I shake until my teeth chatter, once or twice a day.
  prophylaxis: I was given doxycycline as a preventive for a trip, but I gave it up after a week. It upset my stomach. | Only a week of doxycycline, and then I stopped.
  thirst: I'm thirstier than usual, with the temperature. | A bit thirsty.

findings:
  travel:
    label: Recently back from West Africa
    weight: 3
    topics: [travel, immobility, bites]
    tells: [Ghana]
    why: Fever within a month of leaving West Africa is falciparum malaria until shown otherwise.
    question: Have you been abroad recently?
    nudge: Find out where she has been in the past few months.
    direction: The causes of a fever depend on where it was caught.
  prophylaxis:
    label: Abandoned her preventive tablets
    weight: 3
    topics: [medication, adherence, medication-changes, antibiotics, prophylaxis]
    tells: [doxycycline]
    why: Most imported cases follow absent or incomplete prophylaxis.
    question: Have you started or stopped any medicines recently?
    nudge: Ask about medicines, including any short courses.
    direction: What has been prescribed and what has been taken can differ.
  bites:
    label: Many mosquito bites, and no net
    weight: 2
    topics: [bites]
    tells: [mosquitoes]
    why: Night-time bites without a net are the route of infection.
    question: Have you had any insect bites?
    nudge: Ask whether anything has bitten her.
    direction: Some fevers need a carrier.
  rigors:
    label: Bouts of rigors
    weight: 2
    topics: [fever.character, fever.timing, rigors]
    tells: [teeth chatter]
    why: Cold, hot and sweating stages are typical, though falciparum seldom keeps a regular cycle.
    question: What is the fever like?
    nudge: Have her describe the fever and its pattern.
    direction: The shape of a fever can suggest something in the bloodstream.
  alert:
    label: No confusion or drowsiness
    weight: 2
    topics: [confusion]
    tells: [clear-headed]
    why: Any change in consciousness would mean severe disease and intravenous artesunate.
    question: Have you been confused or drowsy?
    nudge: Check whether her thinking has been affected.
    direction: This decides how severe a feverish illness is.
  no-contacts:
    label: No contact with sick people, hospitals or funerals
    weight: 1
    topics: [sick-contacts]
    tells: [funerals]
    why: A traveller with fever needs a risk assessment for viral haemorrhagic fever.
    question: Have you been in contact with anyone who was ill?
    nudge: Ask about illness in the people she has been near.
    direction: The answer decides whether she needs isolating.
  no-cough:
    label: No cough
    weight: 1
    topics: [cough]
    tells: [no cough]
    why: Flu without any respiratory symptom should be doubted.
    question: Have you had a cough?
    nudge: Test her own theory by asking about chest symptoms.
    direction: An illness should have the features of the label it has been given.

examination:
  general:
    finding: Flushed and sweating, but alert. A faint yellow tinge to the sclerae. No pallor or bleeding.
    required: Jaundice, pallor and prostration help to grade severity.
    nudge: Look at her in good light, including the whites of her eyes.
  abdominal:
    finding: Soft. The spleen is just palpable and slightly tender. No loin tenderness.
    required: A palpable spleen supports the diagnosis.
    nudge: Feel her abdomen for enlarged organs.
  meningism:
    required: Fever with headache needs meningitis excluded.
    nudge: With a fever like this, check her neck.
  skin: {finding: "Healing bite marks around both ankles. No rash, petechiae or eschar."}
  cardiovascular: {finding: "Pulse 108, regular and full. Heart sounds normal, with no murmur."}
  eyes:
    finding: A faint yellow tinge to the sclerae. No redness. Pupils, discs and retinas normal, with no haemorrhage.

values: {haemoglobin: 112, white-cells: 4.6, lymphocytes: 0.8, neutrophils: 3.3, platelets: 72, bilirubin: 42, conjugated-bilirubin: 7, alt: 48, crp: 118, sodium: 133, glucose: 4.9, lactate: 1.6, ldh: 470, haptoglobin: 0.1, procalcitonin: 1.8, d-dimer: 1300, ferritin: 480}

tests:
  malaria-test:
    essential: It gives the species and the parasite count, which decide treatment.
    alternatives: [blood-film]
    nudge: Ask the laboratory to look inside her red cells tonight.
    report: Rapid antigen test positive for HRP2. Films show fine ring forms of P. falciparum in 1.2% of red cells. No schizonts.
  fbc:
    essential: Low platelets with a normal white count are a strong clue.
    nudge: Check a blood count, and read every line of it.
  urea-electrolytes:
    essential: Kidney injury marks severe disease.
    nudge: See how her kidneys are coping.
  glucose:
    essential: Hypoglycaemia marks severe disease and is easily missed.
    alternatives: [capillary-glucose, vbg]
    nudge: Check her sugar.
  blood-film:
    reasonable: It shows the organisms.
    report: Fine ring forms within 1.2% of red cells, some cells holding two. Platelets reduced.
  ultrasound-abdomen:
    reasonable: It looks for a liver abscess or biliary cause.
    report: The spleen measures 13.5 cm. Liver, gallbladder and ducts normal.
    picture: none
  lumbar-puncture:
    inappropriate: She has no meningism and her platelets are low.
  ct-head:
    inappropriate: She is alert, with no neurological sign.
  urinalysis:
    reasonable: It looks for a urinary source and for haemoglobin.
    report: Urobilinogen raised. Protein, blood, leucocytes and nitrites negative.
  ct-abdomen-pelvis:
    inappropriate: Nothing points to her abdomen, and a blood test gives the answer.
    report: The spleen is mildly enlarged. Otherwise normal.
reasonableTests: [blood-cultures, travel-serology, chest-xray, respiratory-virus-swab, hepatitis-serology, ldh, haptoglobin, reticulocytes, split-bilirubin, urine-culture, stool-culture, ebv-test, group-and-save, abg, procalcitonin, throat-swab, meningococcal-pcr, cmv-serology, direct-antiglobulin, fibrinogen, creatine-kinase, ast, ggt, serum-hcg]

diagnosis:
  title: Falciparum malaria
  code: B50
  synonyms: [malaria, Plasmodium falciparum, P. falciparum, uncomplicated falciparum malaria, falciparum]
  giveaways: [plasmodium, antimalarial, parasite]
  for:
    finding.travel: Recently in Ghana
    finding.prophylaxis: No effective prophylaxis
    test.fbc: Low platelets
    test.malaria-test: Ring forms on the film

rivals:
  - title: Influenza
    for: {answer.muscle-aches: Fever and aching}
    against: {finding.no-cough: No respiratory symptoms, exam.abdominal: A palpable spleen}
  - title: Dengue
    for: {finding.bites: Mosquito bites, test.fbc: Low platelets}
    against: {exam.skin: No rash, test.malaria-test: Parasites seen}
  - title: Typhoid fever
    for: {finding.travel: Rural travel}
    against: {test.blood-cultures: Sterile cultures, answer.abdominal-pain: No abdominal pain}

management:
  actions:
    act:
      label: Start an effective antimalarial now, ideally artemisinin-based
      weight: 3
      wordings: [artemether, Riamet, artemisinin, artesunate, antimalarials, Malarone, atovaquone, quinine]
    admit:
      label: Admit for at least 24 hours
      weight: 1
      wordings: [admit, admission, inpatient, keep in hospital]
    specialist:
      label: Discuss with infectious diseases
      weight: 2
      wordings: [infectious diseases, tropical medicine, microbiology, ID team, ID advice]
    films:
      label: Repeat the parasite count daily
      weight: 3
      wordings: [repeat films, daily films, parasite count, parasitaemia, repeat blood film]
    severity:
      label: Watch for features of severe disease
      weight: 1
      wordings: [monitor glucose, neuro obs, urine output, monitor GCS, severity markers]
    notify:
      label: Notify the health protection team
      weight: 2
      wordings: [notify, notifiable, public health, UKHSA, health protection]
  harmful:
    chloroquine:
      label: Treating with chloroquine
      penalty: 3
      why: Falciparum is widely resistant to it.
      wordings: [chloroquine, hydroxychloroquine]
    home:
      label: Sending her home tonight
      penalty: 3
      why: A traveller with no immunity can deteriorate within hours.
      wordings: [discharge home, send home, manage as an outpatient]
  modelPlan: Admit and discuss with infectious diseases. Start oral artemether with lumefantrine now, changing to IV artesunate if she vomits or develops severe features. Monitor glucose, consciousness and urine output. Daily parasite count. Paracetamol and careful fluids. Notify the health protection team, and advise on prophylaxis for future trips.

hints:
  thinking:
    - needs: []
      leadsTo: finding.travel
      text: When a fever has no obvious focus, ask what the patient has been exposed to, and where.
    - needs: [finding.travel]
      leadsTo: finding.prophylaxis
      text: That region carries particular risks. Find out what protection she had, and whether she kept to it.
    - needs: [finding.travel, finding.prophylaxis]
      leadsTo: test.malaria-test
      text: One infection from the tropics can kill within a day and can be found within an hour. Test for that first.
  historyDone: Count the days from her journey to the first bout, and consider what she was left unprotected against.
  examinationDone: A tinge of yellow and a palpable spleen suggest that red cells are being destroyed.
  investigationsDone: You have the organism. Now use the percentage, her kidneys and her sugar to decide how severe this is.

teaching: Ask everyone with a fever about travel, because malaria looks like flu and patients rarely make the link. Test the same day, and repeat twice if negative. Impaired consciousness, acidosis, hypoglycaemia, kidney injury or a parasite count above 2% call for intravenous artesunate. Admit even uncomplicated falciparum, and notify it.
