format: 1
id: graham-okafor
title: Dizzy and nearly fainted
specialty: Emergency medicine
difficulty: 1
presentation: collapse
hintPool: 3

patient: {name: Graham Okafor, age: 58, sex: male, manner: stoical}
setting: Emergency department, 10:20
briefing: Driven in by a colleague after he had to sit down on the floor at work this morning. He is alert, looks washed out and says he does not want to waste anyone's time.
vitals: {heartRate: 108, bloodPressure: 106/68, respiratoryRate: 18, oxygenSaturation: 98, temperature: 36.6}

symptoms:
  dizziness:
    answer: Yes, light-headed, as though I might keel over. | Light-headed, yes.
    onset: It started about three days ago, but this morning was the worst. | It's been three days or so.
    onset-speed: It crept up on me, really. | It came on bit by bit.
    trigger: I was at work, stacking the bottom shelves. Nothing out of the ordinary. | Just an ordinary morning filling shelves.
    character: Woozy, like I'm about to pass out. The room doesn't spin. | It's a faint feeling rather than spinning.
    severity: Bad enough that I had to sit on the floor, and I'm not one to make a fuss. | It put me on the floor, so bad enough.
    timing: It comes in spells of a minute or so, several times a day. | Short spells, a few times a day.
    progression: It's been getting a bit worse each day. | Worse by the day.
    aggravating: Standing up quickly. That brings it on every time. | It's standing up that does it.
    positional: The wooziness comes whenever I stand up, and it settles if I lie flat. | It's when I stand up. I'm all right lying flat.
    relieving: It passes if I stop and rest for a minute. | A minute's rest sees it off.
    exertional: I feel woozier if I rush about, so I've been taking things slowly. | It's a bit worse if I hurry.
    treatments-tried: I had some sweet tea. It made no difference. | Only sweet tea, for all the good it did.
    previous-episodes: No, I've never had this before. | This is the first time.
  abdominal-pain:
    answer: I do get a burning pain at the top of my stomach. I put it down to indigestion. | There's that burning at the top of my stomach.
    onset: That's been going on for about six weeks. | Six weeks, give or take.
    site: Here in the middle, just under the breastbone. | High up, in the middle.
    radiation: No, it stays in the one spot. | It doesn't travel.
    character: A gnawing, burning sort of pain. | It burns and gnaws.
    severity: Four out of ten, maybe. It's no worse than usual today. | About a four.
    timing: It comes and goes most days, and sometimes in the small hours. | On and off, most days.
    aggravating: It's worse when my stomach's empty. | Being hungry sets it off.
    relieving: A glass of milk or a biscuit settles it for a bit. | Milk helps for a while.
    meal-related: Eating settles it, and then it's back a couple of hours later. | It's better just after food.
    treatments-tried: I've been getting through a lot of Rennies. They help for half an hour. | Just Rennies, and they don't last.
  blood-in-stool:
    answer: Nothing red, but my motions have been black and sticky, like tar. | They've been black, like tar.
    onset: Since about four days ago. | Four days now.
    timing: Twice a day, and again this morning. | A couple of times a day.
  stool-appearance:
    answer: My motions have turned black and sticky, and the smell is dreadful. | Black and sticky.
    onset: I first noticed it four days ago. | About four days.
  bowel-habit:
    answer: I'm opening my bowels twice a day instead of once, and it's been black, now you mention it. | A bit more often, and it's black.
    onset: For the last four days. | Four days or so.
  nausea-vomiting:
    answer: I was sick once last night, and I've felt a bit queasy since. | Just the once, last night.
    onset: About ten o'clock last night. | Late last night.
  haematemesis:
    answer: Nothing bright red, but what I brought up last night looked like coffee grounds. | It looked like coffee grounds.
    onset: That was about ten last night, and only the once. | Last night, the one time.
  vomit-content:
    answer: When I was sick last night it was dark and gritty, like coffee grounds. | Dark bits, like coffee grounds.
    onset: It was about ten last night. | Last night.
  breathlessness:
    answer: I've been getting puffed on the stairs this week, which isn't like me. | I get puffed on the stairs lately.
    onset: Only the last three or four days. | Just these few days.
    exertional: It's only when I'm on the move. I'm fine sitting here. | Only with effort.
  fatigue:
    answer: I've been worn out these last few days. | I've no energy at the moment.
    onset: Since the start of the week. | A few days.
  colour-change:
    answer: My wife says I look washed out. | I'm told I look pale.
    onset: She said so yesterday. | Since yesterday.
  heartburn:
    answer: No acid coming up, but I get a burning at the top of my stomach. | Only that burning at the top of my stomach.
    onset: For six weeks or so. | About six weeks.
  joint-pain:
    answer: My right knee's been playing up. Wear and tear, they tell me. | Just the right knee.
    onset: It's grumbled for years, and been worse for a couple of months. | Worse these two months.
    treatments-tried: I take ibuprofen for it, two tablets three times a day. | Ibuprofen, three times a day.
  sweating:
    answer: I came over a bit clammy this morning when I felt faint. | A bit clammy, during the spell.
    onset: Only this morning. | Just today.
  palpitations:
    answer: My heart does feel a bit quick, but it's steady. | It's fast but regular.
    onset: I've noticed it since yesterday. | A day or so.
  thirst:
    answer: I've been a bit dry this morning. | A little thirsty today.
    onset: Only since I got up. | Just today.

answers:
  complaint: I came over dizzy at work and nearly went down. I'm sure it's nothing, but they made me come. | It's these dizzy turns. I nearly went over at work.
  tell-more: Everything went a bit grey and I had to sit on the floor. I felt a right fool. | I just went woozy and had to sit down.
  ideas: I thought I might be run down, or that my tablets were too strong. | Run down, I assumed.
  concerns: I don't like to think it's my heart. That's what took my dad. | My heart, if I'm honest.
  expectations: I'd like to be checked over and get back to work. | A once-over and home, I hope.
  impact: I can't go up a ladder like this, and that's half my job. | It's stopping me doing my job.
  fainting: No, I didn't black out. It was close, but I remember all of it. | I never actually passed out.
  chest-pain: No, I've had no pain in my chest. | My chest's been fine.
  weight-change: No, my weight's been steady for years. | I'm the same weight as ever.
  swallowing: No, food goes down with no trouble. | I swallow fine.
  appetite: My appetite was fine until last night. I've not fancied anything today. | I'm only off my food today.
  diarrhoea: No, my motions aren't runny, just a bit softer than usual. | Soft, but not runny.
  jaundice: No, I've never gone yellow. | Nobody's said I look yellow.
  sleep: I'm awake in the small hours now and then, but mostly I sleep all right. | Not bad, with the odd broken night.
  injury: No, I didn't hurt myself. I sat down before I could fall. | I didn't hit anything.
  balance: I'm steady enough, except during one of these spells. | Only wobbly during a spell.
  vision: Things go a bit grey during a spell, then clear straight away. | It only greys out during a spell.
  exercise-tolerance: One flight of stairs and I'm puffed, this week. Normally I can walk for miles. | I'm puffed after one flight at the moment.
  fluid-intake: I've been drinking much as usual. | I've had plenty to drink.
  medical-history: High blood pressure, and a worn knee. I had a stent put in my heart three years ago. | Blood pressure, my knee and the stent.
  heart-history: I had a stent put in three years ago, for angina. It's been no bother since. | Just the stent, three years back.
  blood-pressure: Yes, my blood pressure's high. It's usually about 140 over 85 on the tablets. | It runs at about 140 over 85.
  cholesterol: My cholesterol was high, so I'm on a statin. | The statin keeps it down.
  surgery: The only operation I've had is a stent in my heart, three years ago. | Nothing but the stent.
  admissions: I was in hospital for one night three years ago, when I had my heart stent. | Only for the stent.
  previous-care: No, I haven't seen anyone about this. | I've not bothered the doctor with it.
  medication: From the doctor I get aspirin, ramipril and atorvastatin, one of each a day. | Aspirin, ramipril and atorvastatin on prescription.
  blood-thinners: I take a baby aspirin every morning. Nothing stronger. | Only the daily aspirin.
  supplements: I buy ibuprofen for my knee, and I've had it three times a day for two months. Rennies too. | Ibuprofen every day, and Rennies.
  anti-inflammatories: Yes, ibuprofen for my knee. Two tablets three times a day, for a couple of months now. | Ibuprofen, three times a day.
  medication-changes: Nothing new from the doctor. I did start buying ibuprofen a couple of months ago. | Only the ibuprofen I buy myself.
  adherence: I take my tablets every morning without fail, today included. | I never miss them.
  allergies: No, I'm not allergic to anything. | No allergies.
  family-history: My dad died of a heart attack at seventy. No cancers that I know of. | Just my dad's heart.
  smoking: I smoke about ten a day, and I have done since I was twenty. I keep meaning to stop. | Ten cigarettes a day, for nearly forty years.
  alcohol: I have two pints on a Friday and that's my lot. I've never been a drinker. | Only two pints a week.
  recreational-drugs: No, I've never touched drugs. | I've never used drugs.
  caffeine: I drink four or five mugs of tea a day. | Plenty of tea.
  diet: Ordinary food. A sandwich at work and whatever we cook at night. | Nothing fancy.
  exercise: I'm on my feet all day at work, and I've an allotment. | Work and the allotment.
  occupation: I run the stockroom at a builders' merchant. | I'm a stockroom manager.
  living-situation: I live with my wife. Our two have left home. | It's just me and my wife.
  support: I manage for myself, and my wife's there if I need her. | I've my wife at home.
  travel: No, I haven't been away this year. | I've not been anywhere.
  recent-food: Just toast last night, and only that tea today. Nothing that could have been off. | Nothing to eat since some toast last night.
  immunisation: I've had all my jabs, as far as I know. | I'm up to date with my jabs.
  sexual-history: There's only my wife, and that's been so for thirty years. | Just my wife.
  driving: I do drive, but a mate brought me in today. | Yes, though not today.
  stiffness: My right knee's stiff for a few minutes first thing, that's all. | Only the one knee, and it soon wears off.

findings:
  postural:
    label: Light-headed on standing
    weight: 1
    topics: [dizziness.positional, dizziness.aggravating]
    tells: [stand up]
    why: Symptoms on standing point to a low circulating volume rather than an arrhythmia or the inner ear.
    question: Does the dizziness change with your position?
    nudge: Find out whether his posture has anything to do with these spells.
    direction: The link with posture separates a problem of volume from one of rhythm.
  melaena:
    label: Black, tarry stools
    weight: 3
    topics: [blood-in-stool, stool-appearance, bowel-habit]
    tells: [black and, been black, it's black]
    why: Melaena is digested blood, and places the bleeding in the upper gut.
    question: Have you noticed any blood in your stools?
    nudge: People seldom mention their bowels unless you ask.
    direction: A fast pulse with faintness should send you looking for losses that he has not thought to mention.
  coffee-grounds:
    label: Coffee-ground vomit
    weight: 2
    topics: [haematemesis, vomit-content]
    tells: [coffee grounds]
    why: Blood altered by acid confirms a source above the jejunum.
    question: Have you vomited any blood?
    nudge: If anything has come back up, ask what it looked like.
    direction: What a person brings up can tell you where the trouble lies.
  epigastric-pain:
    label: Burning epigastric pain
    weight: 2
    topics: [abdominal-pain, heartburn]
    tells: [top of my stomach]
    why: Weeks of epigastric pain before a bleed suggest an ulcer rather than varices or a tear.
    question: Have you had any pain in your tummy?
    nudge: He plays things down. Ask directly about discomfort below the chest.
    direction: A symptom he has learned to live with may have come before today's.
  nsaid:
    label: Daily ibuprofen for two months
    weight: 3
    topics: [anti-inflammatories, supplements, medication-changes, joint-pain.treatments-tried]
    tells: [ibuprofen]
    why: Regular NSAIDs without gastric protection are a leading cause of ulcers, and patients rarely count them as medicines.
    question: Do you take anything that you buy over the counter?
    nudge: Not every tablet comes on prescription. Ask what he buys for himself.
    direction: Patients often leave out what they buy themselves, and it can be the cause.
  aspirin:
    label: Takes aspirin
    weight: 2
    topics: [medication, blood-thinners]
    tells: [aspirin]
    why: Aspirin adds to the risk of ulceration and makes any bleed harder to stop.
    question: What medicines do you take regularly?
    nudge: Go through what he is prescribed.
    direction: Medicines can both cause a collapse and change how you treat it.
  stent:
    label: Coronary stent three years ago
    weight: 1
    topics: [medical-history, heart-history, surgery, admissions]
    tells: [stent]
    why: Coronary disease makes anaemia more dangerous, and means that aspirin cannot simply be dropped.
    question: Have you ever had any heart problems?
    nudge: Ask what he has been treated for in the past.
    direction: His past illnesses decide how well he will tolerate this one.
  exertional-breathlessness:
    label: Newly breathless on stairs
    weight: 1
    topics: [breathlessness, exercise-tolerance]
    tells: [puffed]
    why: New breathlessness on effort shows that the anaemia is enough to cause symptoms.
    question: Have you been short of breath?
    nudge: Ask how his breathing has been with everyday effort.
    direction: How he copes with effort shows how much reserve he has left.
  little-alcohol:
    label: Drinks very little alcohol
    weight: 1
    topics: [alcohol]
    tells: [pints]
    why: With no liver disease and little alcohol, varices are unlikely, so he needs no terlipressin or antibiotics.
    question: How much alcohol do you drink?
    nudge: Ask about his drinking, whatever you expect the answer to be.
    direction: His habits make one dangerous cause much more or much less likely.

examination:
  general:
    finding: Alert and a little clammy, with pale conjunctivae. No jaundice, spider naevi or palmar erythema.
    required: Pallor supports blood loss, and the absence of signs of liver disease makes varices unlikely.
    nudge: Start with a general look at him, including his eyes and hands.
  cardiovascular:
    finding: Pulse 108, regular and of low volume. JVP not visible. Heart sounds normal, with no murmur. No oedema.
    required: Anyone who nearly faints needs their rhythm, valves and filling assessed.
    nudge: Anyone who nearly faints needs a cardiovascular examination.
  abdominal:
    finding: Soft, with mild epigastric tenderness. No guarding, mass, organomegaly or ascites. Active bowel sounds.
    required: It locates the tenderness and excludes perforation and portal hypertension.
    nudge: The cause of a collapse can lie below the diaphragm. Feel his abdomen.
  rectal:
    finding: Black, tarry, offensive stool on the glove. No fresh blood or mass.
    required: It confirms melaena, which a description alone cannot.
    nudge: A rectal examination is easy to put off, and can settle a question in seconds.
  hydration: {finding: "Slightly dry tongue. Cool, clammy hands, with capillary refill of 3 seconds."}
  joints: {finding: Crepitus and mild tenderness at the inner side of the right knee. No effusion or warmth. Other joints normal.}

values: {haemoglobin: 76, mcv: 86, urea: 15.8, creatinine: 88, lactate: 2.3, reticulocytes: 128, faecal-haemoglobin: 64}

tests:
  fbc:
    essential: It measures the anaemia and decides whether to transfuse.
    nudge: A full blood count is the first step when someone looks washed out.
  urea-electrolytes:
    essential: A urea raised out of proportion to the creatinine points to digested blood, and is part of the Glasgow-Blatchford score.
    nudge: Check his urea and electrolytes, and compare the urea with the creatinine.
  group-and-save:
    essential: He may need blood at short notice.
    alternatives: [crossmatch]
    nudge: Think ahead to what the transfusion laboratory would need from you.
  coagulation:
    essential: A clotting defect would have to be corrected before endoscopy.
    nudge: Check that his blood clots as it should.
  upper-gi-endoscopy:
    reasonable: It finds and treats the source, once he has been resuscitated.
    report: A 12 mm ulcer in the first part of the duodenum with a visible vessel. Altered blood in the stomach. No varices.
  lying-standing-bp:
    reasonable: A postural drop shows a significant loss of volume.
    report: Lying 108/70, pulse 104. Standing 84/56, pulse 128, with light-headedness.
  ct-head:
    inappropriate: He has no head injury or neurological sign, and the scan would delay resuscitation.
  knee-xray: {inappropriate: His knee is not today's problem., report: "Narrowing of the medial joint space of the right knee, with osteophytes.", picture: {side: right, osteoarthritis: true}}
  fit: {inappropriate: "It is a test for hidden bleeding from the colon, and this bleeding is in plain sight."}
reasonableTests: [vbg, troponin, ferritin, chest-xray, crossmatch, h-pylori-test, iron-studies, b12-folate, reticulocytes, blood-film, fibrinogen, abg, amylase, lipase]

diagnosis:
  title: Bleeding peptic ulcer
  code: K27.4
  synonyms: [peptic ulcer, peptic ulcer disease, PUD, duodenal ulcer, gastric ulcer, stomach ulcer, bleeding ulcer, NSAID-induced ulcer, non-variceal upper GI bleed]
  giveaways: [ulcer, peptic, GI bleed, gastrointestinal bleed, UGIB]
  for:
    finding.melaena: Four days of melaena
    finding.epigastric-pain: Six weeks of epigastric pain
    finding.nsaid: Daily ibuprofen
    test.urea-electrolytes: High urea with a normal creatinine

rivals:
  - title: Oesophageal variceal bleed
    for: {finding.coffee-grounds: Vomited altered blood}
    against:
      finding.little-alcohol: Drinks very little
      exam.general: No signs of chronic liver disease
  - title: Gastric cancer
    for: {finding.epigastric-pain: New dyspepsia at 58}
    against:
      answer.weight-change: Steady weight
      exam.abdominal: No mass
  - title: Cardiac arrhythmia
    for: {finding.stent: Known coronary disease}
    against:
      finding.postural: Symptoms only on standing
      test.ecg: Sinus rhythm

management:
  actions:
    resuscitate:
      label: Gain IV access and give fluids
      weight: 2
      wordings: [IV fluids, fluid resuscitation, fluid bolus, large-bore cannula, crystalloid]
    transfuse:
      label: Crossmatch, and transfuse to a threshold
      weight: 2
      wordings: [transfuse, crossmatch, red cells, units of blood, major haemorrhage protocol]
    endoscopy:
      label: Arrange endoscopy within 24 hours
      weight: 3
      wordings: [endoscopy, OGD, gastroscopy, endoscopic haemostasis]
    stop-nsaid:
      label: Stop the ibuprofen
      weight: 3
      wordings: [stop ibuprofen, stop NSAIDs, stop anti-inflammatories]
    ppi:
      label: Give a proton pump inhibitor once the ulcer is confirmed
      weight: 2
      wordings: [PPI, omeprazole, acid suppression]
    h-pylori:
      label: Test for H. pylori and treat it if found
      weight: 1
      wordings: [H. pylori, helicobacter, CLO test, eradication therapy]
    review-medicines:
      label: Pause the ramipril and review the aspirin
      weight: 1
      wordings: [hold ramipril, hold antihypertensives, hold aspirin, review aspirin]
  harmful:
    anticoagulate:
      label: Giving an anticoagulant
      penalty: 3
      why: He is bleeding.
      wordings: [anticoagulation, LMWH, heparin, DOAC]
    nsaid:
      label: Giving an NSAID
      penalty: 2
      why: It caused the ulcer and would worsen the bleed.
      wordings: [NSAID, ibuprofen]
    discharge:
      label: Sending him home today
      penalty: 3
      why: He is tachycardic and anaemic, and at high risk of bleeding again.
      wordings: [discharge home, send home, manage as an outpatient]
  modelPlan: Admit and keep nil by mouth. Two large-bore cannulae and a 500 ml crystalloid bolus. Crossmatch and transfuse red cells, aiming above 80 g/L given his coronary disease. Stop ibuprofen. Hold ramipril, and review aspirin with cardiology once the bleeding is controlled. Endoscopy within 24 hours, sooner if he becomes unstable, then a high-dose PPI. Test for H. pylori and eradicate it if present.

hints:
  thinking:
    - needs: []
      leadsTo: finding.postural
      text: Near-fainting comes from the pump, the rhythm or the volume in the pipes. How the spells relate to posture separates them.
    - needs: [finding.postural]
      leadsTo: finding.melaena
      text: Faintness on standing and a fast pulse both suggest too little in the circulation. Ask where it could be going, starting with his bowels.
    - needs: [finding.melaena]
      leadsTo: finding.nsaid
      text: Stool of that colour has been digested on its way down, so the source is high. What he takes without a prescription may tell you why.
    - needs: [finding.melaena, finding.nsaid]
      leadsTo: test.urea-electrolytes
      text: You have a loss and something that could cause it. His urea, set against his creatinine, would show how high up and how large it is.
  historyDone: Put it in order. The tablets came first, then the pain, then the change in his stools and the faintness. Look for one process that links them.
  examinationDone: Pallor and a thin, fast pulse tell you how much he has lost. The tenderness and the glove tell you from where.
  investigationsDone: A low haemoglobin with a normal cell size is recent. Ask yourself why the urea has risen when the creatinine has not.

teaching: Faintness on standing with a tachycardia is blood loss until shown otherwise, and patients rarely volunteer black stools or the painkillers they buy. A blood pressure of 106/68 is low for a man who usually runs at 140/85. Resuscitate first, score the risk with Glasgow-Blatchford, and arrange endoscopy within 24 hours. Then remove the cause by stopping NSAIDs and treating H. pylori.
