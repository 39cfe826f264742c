format: 1
id: stuart-nazari
title: A temperature I can't shake off
specialty: Infectious diseases
difficulty: 3
presentation: fever
hintPool: 5

patient: {name: Stuart Nazari, age: 55, sex: male, manner: stoical}
setting: Acute medical unit, 15:10
briefing: Sent up by his GP with a fever for which no source has been found. He has brought his laptop and asks how long this will take.
vitals: {heartRate: 98, bloodPressure: 132/56, respiratoryRate: 18, oxygenSaturation: 97, temperature: 38.3}

symptoms:
  fever:
    answer: I keep running a temperature, with the odd shiver. | I'm hot and cold by turns.
    onset: It's been five weeks now. | Five weeks, near enough.
    onset-speed: It sneaked up. I just felt a bit fluey at first. | Slowly, like a cold that never arrived.
    trigger: I was working as normal. I can't pin it on anything. | Nothing I could point to.
    character: I go chilly, then hot for a few hours. | Chills first, then heat.
    severity: Usually about 38. The highest was 38.6. | Around 38, a bit over at worst.
    timing: Most days, mainly in the evening. | Nearly every evening.
    progression: It's slowly getting the better of me. | Gradually worse.
    aggravating: Nothing brings it on. It suits itself. | Nothing I do affects it.
    relieving: Paracetamol takes it down for a few hours. | Only paracetamol.
    treatments-tried: Paracetamol, and a week of amoxicillin. It went while I was on that, then came straight back. | Amoxicillin cleared it, but only until the course ended.
    previous-episodes: No, I'm never ill. | Never before.
  night-sweats:
    answer: I wake up drenched most nights and have to change my T-shirt. | I'm drenched most nights.
    onset: For about a month. | A month or so.
    timing: Five nights out of seven, about three in the morning. | Most nights.
  sweating:
    answer: I sweat at night, enough to wake up drenched. | I'm drenched at night.
    onset: About a month. | Four weeks or so.
  weight-change:
    answer: I've dropped four kilos without trying. | I'm four kilos lighter.
    onset: Over the past month. | In about a month.
  appetite:
    answer: I've little appetite. I leave half my dinner. | I'm off my food.
    onset: Since the temperatures began. | A month or more.
  fatigue:
    answer: I'm done in by lunchtime. | I've no energy at all.
    onset: Since this all began. | A month or more.
  breathlessness:
    answer: I've started getting winded on hills and stairs. | I get winded on a slope.
    onset: The last ten days. | About ten days.
    exertional: Only with effort. Sitting still I'm fine. | Just when I exert myself.
    progression: A little worse this week. | It's creeping up.
  rash:
    answer: No rash as such, but I've some sore red spots on my fingertips. | There are tender spots on my fingertips.
    onset: They came up last week. | About a week ago.
    character: Small, raised and tender to press. | Little tender bumps.
  hair-nails:
    answer: There are thin dark lines under my nails, like splinters. I've not been doing any woodwork. | I've marks like splinters under my nails.
    onset: I saw them a fortnight ago. | Two weeks back.
  muscle-aches:
    answer: I ache a bit all over when I'm hot. | General aches, nothing much.
    onset: On and off from the start. | Since this began.
  joint-pain:
    answer: My knees and wrists ache a little, but they haven't swollen. | Mild aches in the knees and wrists.
    onset: Three weeks or so. | A few weeks.
  colour-change:
    answer: My wife says I've gone pasty. | I'm paler than I was.
    onset: Over the last few weeks. | A few weeks.

answers:
  complaint: I've a temperature I can't get rid of. My GP seems more bothered than I am. | It's this temperature. It won't clear off.
  tell-more: I feel fluey, I pick up a bit, and then I'm hot again. I've been working through it. | It's like flu that never quite finishes.
  ideas: Some stubborn virus, I assume. | A virus, probably.
  concerns: My wife's been reading about lymphoma. I try not to listen. | I suppose cancer has crossed my mind.
  expectations: Something stronger to knock it on the head, and then home. | Whatever will clear it up.
  impact: I'm down to half days, and I've given up site visits. | I can only manage half a day's work.
  mouth: I had a rotten back tooth pulled two months ago. My gums bleed when I brush. | I had a tooth pulled two months back.
  exercise-tolerance: Two flights of stairs leave me winded now. I used to walk the fells. | I'm winded after two flights.
  orthopnoea: I can lie flat on one pillow and breathe all right. | Lying down is no trouble.
  sleep: My sleep's broken most nights, from being too hot. | I don't sleep through.
  cough: No, I've no cough at all. | Not so much as a tickle.
  chest-pain: No, there's been no pain in my chest. | My chest doesn't hurt.
  dysuria: No, there's no stinging when I pass water. | It doesn't sting.
  lumps: I've checked for swollen glands and found none. | No lumps anywhere.
  weakness: No, my arms, legs and face have all worked properly. | I've had no weakness.
  back-pain: No, my back's been fine. | No trouble with my back.
  medical-history: I was told at thirty that I've a murmur, from a valve with two flaps instead of three. Otherwise nothing. | Only the murmur from that valve.
  heart-history: I've a murmur. One valve has two flaps instead of three, and I let the check-ups lapse years ago. | Just a murmur from an odd valve.
  surgery: No proper operations. I did have a tooth pulled two months ago. | Only a tooth pulled, two months back.
  previous-care: I've seen my GP twice. She gave me amoxicillin, and the temperature went and then came back. | The GP tried amoxicillin, which didn't last.
  antibiotics: I had a week of amoxicillin, finishing a fortnight ago. The temperature went, then came straight back. | Amoxicillin, which only worked while I took it.
  medication: I take nothing regularly. | I'm on no tablets.
  medication-changes: Only a week of amoxicillin. The temperature came back when it finished. | Just the amoxicillin, which didn't hold it.
  supplements: I buy paracetamol, and that's all. | Only paracetamol.
  allergies: I've no allergies. Penicillin suits me fine. | None, penicillin included.
  family-history: My mother has arthritis. My father's still going at eighty-four. | Nothing serious in the family.
  smoking: I've never smoked. | I'm a lifelong non-smoker.
  alcohol: I have a couple of glasses of wine at the weekend. | Two glasses a week.
  recreational-drugs: I've never taken drugs, and certainly never injected anything. | No drugs, and I've never injected.
  occupation: I'm a quantity surveyor. | I cost building projects.
  living-situation: I live with my wife and our younger son. | There are three of us at home.
  support: I look after myself, and my wife fusses. | My wife's there if needed.
  travel: I haven't left Britain for three years. I was born in Leeds. | I've not left Britain in years.
  sick-contacts: Nobody's ill at home, and I've never been near TB that I know of. | No one else has it.
  diet: I eat ordinary home cooking. Nothing unpasteurised. | Normal meals.
  immunisation: I had all my jabs, including the TB one at school. | I'm fully vaccinated.
  sexual-history: I've been with my wife for twenty-six years, and nobody else. | Only my wife.
  driving: I drive, mostly for work. | Yes, I've a car.

findings:
  duration:
    label: Five weeks of fever
    weight: 2
    topics: [fever.onset]
    tells: [five weeks]
    why: A fever lasting weeks is not a simple virus. Think of deep infection, lymphoma and inflammatory disease.
    question: When did the fever start?
    nudge: Pin down how long this has really been going on.
    direction: Days and months of fever have quite different causes.
  sweats:
    label: Drenching night sweats
    weight: 1
    topics: [night-sweats, sweating]
    tells: [drenched]
    why: Drenching sweats mark a persistent systemic illness.
    question: Have you been sweating at night?
    nudge: Ask whether he perspires in bed.
    direction: What happens overnight shows how active an illness is.
  valve:
    label: Known murmur from a bicuspid valve
    weight: 3
    topics: [medical-history, heart-history]
    tells: [murmur]
    why: An abnormal valve gives passing bacteria somewhere to settle.
    question: Have you ever had any heart problems?
    nudge: He says he is never ill. Go through his past health all the same.
    direction: Something noted long ago can leave a person open to trouble now.
  dental:
    label: Dental extraction two months ago
    weight: 3
    topics: [mouth, surgery]
    tells: [tooth pulled]
    why: Poor dentition and extractions release oral streptococci into the blood.
    question: Have you had any trouble with your teeth?
    nudge: Think about where germs could get in. Ask about his mouth and any procedures.
    direction: A long fever often has a way in that the patient has forgotten.
  relapse:
    label: Fever relapsed after amoxicillin
    weight: 2
    topics: [antibiotics, previous-care, medication-changes, fever.treatments-tried]
    tells: [amoxicillin]
    why: A short oral course suppresses a deep bacterial focus without clearing it, and can spoil cultures.
    question: Have you had any antibiotics recently?
    nudge: Find out what has been tried already, and with what result.
    direction: The response to earlier treatment is itself a test.
  hands:
    label: New marks on the fingers
    weight: 2
    topics: [rash, hair-nails]
    tells: [fingertips, splinters]
    why: Osler's nodes and splinter haemorrhages are immune and embolic signs.
    question: Have you noticed any rash or spots?
    nudge: Ask about changes in his skin or nails.
    direction: Small changes on the surface can betray a deep illness.
  breathless:
    label: Newly breathless on effort
    weight: 2
    topics: [breathlessness, exercise-tolerance]
    tells: [winded]
    why: It may mean that the valve is failing, the main reason for early surgery.
    question: Have you been short of breath?
    nudge: Check how his breathing copes with effort.
    direction: You need to know whether any organ is beginning to struggle.
  no-injecting:
    label: Has never injected drugs
    weight: 1
    topics: [recreational-drugs]
    tells: [injected]
    why: Injecting would point to staphylococci and the tricuspid valve, and change the antibiotics.
    question: Have you ever used recreational drugs?
    nudge: Ask about drug use, however unlikely it seems.
    direction: The answer changes which organisms you must cover.

examination:
  general:
    finding: Pale and tired. Splinter haemorrhages under five nails, and tender red nodules on two finger pulps. One conjunctival petechia. No clubbing.
    required: The hands and eyes carry the peripheral signs.
    nudge: Look closely at his hands and under his eyelids.
  cardiovascular:
    finding: Pulse 98, regular and collapsing. An ejection systolic murmur at the right upper sternal edge, and an early diastolic murmur at the left sternal edge, loudest sitting forward. JVP normal. No oedema.
    required: A new regurgitant murmur with fever is the central sign.
    nudge: No unexplained fever is fully examined until you have listened to the heart.
  abdominal:
    finding: Soft. The tip of the spleen is palpable and not tender. Liver not enlarged. No loin tenderness.
    required: Splenomegaly supports a long infection, and tenderness would suggest an infarct or abscess.
    nudge: Feel below both costal margins.
  skin: {finding: "Splinter haemorrhages, tender nodules on two finger pulps and a few petechiae at the ankles. No needle marks."}
  eyes: {finding: Acuity normal. One conjunctival petechia. A small retinal haemorrhage with a pale centre on the left.}
  ent: {finding: "Inflamed gums, several carious teeth and a healed lower molar socket. Throat and ears normal."}

values: {haemoglobin: 108, mcv: 85, white-cells: 12.8, crp: 96, esr: 78, creatinine: 112, albumin: 33, ferritin: 520, iron: 6, tibc: 40, transferrin-saturation: 15, rheumatoid-factor: 46, c3: 0.62, nt-probnp: 690, procalcitonin: 0.7, urine-pcr: 42, igg: 17.8, fibrinogen: 5.8, d-dimer: 980}

tests:
  blood-cultures:
    essential: Three sets from separate sites, before antibiotics, identify the organism and guide weeks of treatment.
    nudge: Try to grow something from his blood before anyone treats him again.
    report: All three sets grow Streptococcus sanguinis, a viridans streptococcus, fully sensitive to penicillin.
  echocardiogram:
    essential: It shows the vegetation and the damage done.
    alternatives: [transoesophageal-echo]
    nudge: An ultrasound of the heart would show what a stethoscope cannot.
    report: Bicuspid aortic valve with an 11 mm mobile mass on one cusp. Moderate to severe aortic regurgitation. Good left ventricular function.
  ecg:
    essential: A lengthening PR interval warns of an aortic root abscess.
    nudge: Record a baseline ECG and measure its intervals.
  urinalysis:
    essential: Microscopic haematuria reveals immune injury to the kidneys.
    nudge: Dip the urine, for more than infection.
    report: Blood 2+, protein 1+. Leucocytes and nitrites negative.
  transoesophageal-echo:
    reasonable: It looks for an abscess around the valve.
    report: A 12 mm oscillating mass on a bicuspid aortic valve, with a small cusp perforation. No root abscess.
  urine-culture:
    reasonable: It excludes a urinary source.
    report: Red cells and occasional red cell casts. No growth.
  ultrasound-abdomen:
    reasonable: It looks for a hidden collection.
    report: The spleen is enlarged at 14.5 cm. No abscess. Liver, gallbladder and kidneys normal.
    picture: none
  ct-abdomen-pelvis:
    reasonable: It looks for emboli and abscesses.
    report: Mild splenomegaly. No infarct, collection or enlarged nodes.
  dilated-fundoscopy:
    reasonable: It may show retinal signs.
    report: One pale-centred haemorrhage in the left retina.
  bone-marrow-biopsy:
    inappropriate: It is invasive, and simple tests have yet to be exhausted.
  ct-staging:
    reasonable: Weeks of fever with sweats and weight loss could be a lymphoma.
    report: Mild splenomegaly. No mass or enlarged nodes.
reasonableTests: [chest-xray, procalcitonin, rheumatoid-factor, complement, ana, anca, bnp, troponin, ldh, blood-film, ferritin, iron-studies, igra, ebv-test, cmv-serology, hepatitis-serology, urine-pcr, respiratory-virus-swab, ct-chest, sputum-tb, malaria-test, immunoglobulins, protein-electrophoresis, urine-acr, syphilis-serology, asot, group-and-save, abg, b12-folate]

diagnosis:
  title: Infective endocarditis
  code: I33.0
  synonyms: [endocarditis, bacterial endocarditis, subacute bacterial endocarditis, SBE, native valve endocarditis, aortic valve endocarditis, infected heart valve, streptococcal endocarditis, strep viridans endocarditis, viridans streptococcal endocarditis]
  giveaways: [vegetation, Duke]
  for:
    finding.valve: Bicuspid aortic valve
    finding.dental: Recent extraction
    exam.cardiovascular: A regurgitant murmur
    test.blood-cultures: Viridans streptococci in every set

rivals:
  - title: Lymphoma
    for: {finding.sweats: Drenching sweats, answer.weight-change: Weight loss}
    against: {exam.lymph-nodes: No enlarged nodes, finding.relapse: Responded to an antibiotic}
  - title: Tuberculosis
    for: {finding.duration: Weeks of fever}
    against: {answer.cough: No cough, test.chest-xray: Clear lungs}
  - title: Falciparum malaria
    for: {exam.abdominal: A palpable spleen}
    against: {answer.travel: No travel}

management:
  actions:
    cultures:
      label: Take three sets of blood cultures before antibiotics
      weight: 2
      wordings: [blood cultures, three sets, serial cultures, cultures before antibiotics]
    antibiotics:
      label: Give a prolonged course of intravenous antibiotics
      weight: 3
      wordings: [IV antibiotics, benzylpenicillin, IV amoxicillin, ceftriaxone, gentamicin]
    team:
      label: Involve cardiology and microbiology
      weight: 2
      wordings: [cardiology, microbiology, endocarditis team, infectious diseases]
    surgeons:
      label: Ask for an early surgical opinion on the valve
      weight: 3
      wordings: [cardiothoracic, cardiac surgeon, valve replacement, valve surgery, cardiac surgery]
    complications:
      label: Look for a root abscess with serial ECGs and transoesophageal echo
      weight: 2
      wordings: [serial ECGs, daily ECG, PR interval, transoesophageal echo, TOE]
    teeth:
      label: Treat the dental source
      weight: 1
      wordings: [dental review, dentist, maxillofacial, oral hygiene]
  harmful:
    home:
      label: Sending him home
      penalty: 3
      why: Another oral course would mask the infection while the valve is destroyed.
      wordings: [discharge home, send home, manage as an outpatient]
    anticoagulate:
      label: Full anticoagulation
      penalty: 2
      why: It does not prevent septic emboli and risks bleeding into the brain.
      wordings: [warfarin, apixaban, treatment dose heparin, thrombolysis]
  modelPlan: Admit. Three sets of blood cultures, then IV antibiotics, narrowing to benzylpenicillin for four to six weeks with microbiology and cardiology. Transoesophageal echo and daily ECG. Early cardiothoracic opinion for the regurgitation and large vegetation. Dental review.

hints:
  thinking:
    - needs: []
      leadsTo: finding.duration
      text: Before hunting for a source, decide whether this is a short fever or a long one.
    - needs: [finding.duration]
      leadsTo: finding.valve
      text: A fever this long is a hidden infection, a cancer or inflammation. His past health may show a weak point.
    - needs: [finding.valve]
      leadsTo: finding.dental
      text: An old weak point matters most if something has reached it. Ask about procedures in the past few months.
  historyDone: You have a way in, a place to settle, and an illness that treatment only suppressed. Ask what joins them.
  examinationDone: Signs in the fingers, the eye and the spleen suggest something being scattered from one central point.
  investigationsDone: The same mouth organism in every bottle means that it is entering the blood continuously. The scan shows from where.

teaching: Fever with a murmur is endocarditis until shown otherwise. Ask about valves, teeth and needles, and take three sets of cultures before antibiotics in a stable patient. Heart failure, uncontrolled infection and large vegetations are the reasons for early surgery, and a lengthening PR interval suggests a root abscess.
