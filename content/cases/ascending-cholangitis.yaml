format: 1
id: teresa-lindgren
title: Yellow and unwell
specialty: Gastroenterology
difficulty: 2
presentation: jaundice
hintPool: 4

patient: {name: Teresa Lindgren, age: 68, sex: female, manner: in-pain}
setting: Emergency department, 16:25
briefing: A neighbour called in, saw that she had turned yellow and drove her here. She is restless on the trolley and looks ill.
vitals: {heartRate: 114, bloodPressure: 102/60, respiratoryRate: 22, oxygenSaturation: 96, temperature: 39.1}

symptoms:
  jaundice:
    answer: Yes, I'm yellow. I got a fright in the mirror. | My eyes and face are yellow.
    onset: Since yesterday morning. | A day and a half.
    onset-speed: Quickly. I was my normal colour two days ago. | Overnight, really.
    trigger: I'd been poorly since the night before. That's all I know. | It came after a bad night.
    site: My eyes, and now my face and chest. | Eyes first.
    character: Lemon yellow. | A bright yellow.
    severity: Enough that my neighbour gasped. | It's very obvious.
    timing: It's there all the time. | Constantly.
    progression: It's stronger today. | Worse than yesterday.
    aggravating: Nothing changes the colour. | Nothing I can tell.
    relieving: Nothing makes it fade. | It won't fade.
    treatments-tried: I've only taken paracetamol. Two tablets, three times a day. | Just normal doses of paracetamol.
    previous-episodes: I've never been yellow before. | Never this colour.
  abdominal-pain:
    answer: Oh, yes. It hurts under my right ribs. | A bad pain under my right ribs.
    onset: Two nights ago, after supper. | Nearly two days.
    site: Here, high up on the right. | Top right.
    radiation: Round to my shoulder blade. | To the right shoulder blade.
    character: A deep, gripping ache. | It grips.
    severity: Eight out of ten. | Eight.
    timing: It came in waves at first. Now it's constant. | It doesn't let up now.
    previous-episodes: Three or four shorter attacks this year, after fatty meals. The scan showed gallstones. | Yes, shorter ones. They found gallstones.
    meal-related: It began after fish and chips. I've not eaten since. | It followed a fried supper.
    relieving: Nothing eases it. | No position helps.
  fever:
    answer: I've been boiling, then shaking so hard I spilled my tea. | Hot, with terrible shaking.
    onset: Since last night. | Yesterday evening.
    timing: Three bouts so far, twenty minutes each. | Three times now.
  urine-appearance:
    answer: My water's gone brown, like cola. | It's like cola.
    onset: Since yesterday. | A day or so.
  urinary:
    answer: It doesn't sting, but there's less, and it's like cola. | Not much, and like cola.
    onset: Yesterday. | Since yesterday.
  stool-appearance:
    answer: My motion this morning was pale, like clay. | Clay coloured.
    onset: Only today. | This morning.
  nausea-vomiting:
    answer: I've been sick three times. | Sick, three times.
    onset: Since the first night. | Two days.
  sweating:
    answer: I keep breaking out in sweats, day and night. | I'm wet through.
    onset: Last night. | Since yesterday.
  back-pain:
    answer: It goes through to my shoulder blade, from under my right ribs. | Only what spreads from under my right ribs.
    onset: Two days. | Since it began.
  fatigue:
    answer: I'm weak as a kitten. | I've no strength.
    onset: Since yesterday. | A day.
  dizziness:
    answer: I felt faint walking to the car. | A bit light-headed.
    onset: This afternoon. | Today.

answers:
  complaint: I've gone yellow, and I feel so ill. | I'm yellow and I feel dreadful.
  tell-more: I took to my bed and I've only got worse. Oh, sorry. Give me a moment. | I kept thinking it would pass.
  ideas: Something with my liver? | My liver, I suppose.
  concerns: My husband went yellow before he died. That's what frightens me. | That it's what my husband had.
  expectations: Please just make me feel better. | Some relief.
  impact: I couldn't even get up to feed myself. | I've been in bed.
  bowel-habit: I went this morning. It was pale, like clay. | Once today, clay coloured.
  urine-flow: I've only been twice today. | Less than usual.
  vomit-content: Just food, then fluid. No blood. | Nothing but fluid now.
  night-sweats: I sweated all last night, but never before. | Only last night.
  appetite: I've eaten nothing for two days. I ate well before. | None since this began.
  fluid-intake: Only sips today. | Very little.
  thirst: I'm parched. | Very dry.
  sleep: I've hardly slept for two nights. | Barely at all.
  weight-change: I've not lost an ounce. I wish I had. | Not an ounce.
  itch: I'm a little itchy today. | Slightly.
  confusion: No, I'm not muddled. It's Wednesday and I'm in hospital. | I'm not muddled.
  cough: No cough. | My chest's clear.
  chest-pain: No, not in my chest. | No chest pain.
  medical-history: Gallstones, found in the summer. And blood pressure. | Gallstones and blood pressure.
  blood-pressure: My blood pressure's high as a rule. About 150. | Usually around 150.
  surgery: None yet. I'm on the list for my gallstones. | I'm waiting to have my gallstones out.
  previous-care: I had a scan in July that showed gallstones. Nobody's seen me this week. | Only the scan that found gallstones.
  admissions: Only to have my children. | Not for forty years.
  medication: Ramipril, once a day. I took it this morning. | Only ramipril.
  blood-thinners: No, no blood thinners. | None.
  antibiotics: No antibiotics lately. | None this year.
  supplements: Paracetamol, six a day since this began. Nothing herbal. | Only paracetamol.
  allergies: No allergies. Penicillin's fine. | None.
  family-history: My mother had her gallbladder out. | Just Mum's gallbladder.
  smoking: I've never smoked. | No.
  alcohol: A glass of wine on a Sunday. | One glass a week.
  recreational-drugs: No drugs, ever. | Never.
  occupation: Retired. I was a school cook. | I used to be a cook.
  living-situation: I live alone. I was widowed three years ago. | On my own.
  support: I manage everything, normally. My neighbour's very kind. | I'm independent.
  travel: I've not been abroad for years. | No travel.
  recent-food: Fish and chips two nights ago. Nothing since. | Not since that supper.
  diet: I'm meant to avoid fat. I do try. | Home cooking, a bit rich.
  immunisation: I've had my flu jab and the rest. | Up to date.
  driving: I drive, normally. | Yes, not today.
  sexual-history: Nobody since my husband. | No one.
  obstetric-history: Three children. All normal births. | I had three.

findings:
  pain:
    label: Right upper quadrant pain
    weight: 3
    topics: [abdominal-pain, back-pain]
    tells: [right ribs]
    why: Painful jaundice suggests a stone in the duct.
    question: Do you have any pain in your tummy?
    nudge: She cannot keep still. Ask about her abdomen.
    direction: Whether jaundice hurts is the first thing to settle.
  rigors:
    label: Fever with rigors
    weight: 3
    topics: [fever]
    tells: [shaking]
    why: Rigors mean that infected bile under pressure is entering the blood.
    question: Have you had a fever or shivers?
    nudge: Ask what her temperature has been doing at home.
    direction: It separates an urgent problem from an emergency.
  stones:
    label: Known gallstones
    weight: 2
    topics: [medical-history, surgery, previous-care, abdominal-pain.previous-episodes]
    tells: [gallstones]
    why: A stone that has moved into the duct is the commonest cause.
    question: Do you have any medical conditions?
    nudge: Ask about her past health and any earlier tests.
    direction: The cause may be on record already.
  urine:
    label: Dark urine
    weight: 1
    topics: [urine-appearance, urinary]
    tells: [cola]
    why: Conjugated bilirubin is spilling into the urine.
    question: Has your urine changed colour?
    nudge: Ask how her urine looks.
    direction: It helps to place the cause of the yellow colour.
  stool:
    label: Pale stool
    weight: 2
    topics: [stool-appearance, bowel-habit]
    tells: [clay]
    why: No bile is reaching the gut, so the duct is blocked.
    question: What colour are your stools?
    nudge: Ask about her last bowel motion.
    direction: Its colour shows whether bile is draining.
  weight:
    label: No weight loss
    weight: 1
    topics: [weight-change]
    tells: [an ounce]
    why: A steady weight and a short history make a tumour less likely.
    question: Have you lost any weight?
    nudge: Check whether her weight has changed in recent months.
    direction: You need to know whether she was well before this week.
  lucid:
    label: Not confused
    weight: 1
    topics: [confusion]
    tells: [muddled]
    why: Confusion or shock would call for drainage within hours.
    question: Have you felt confused or drowsy?
    nudge: Ask whether her thinking has been clear.
    direction: It is one of the markers of severity.

examination:
  abdominal:
    finding: Tender in the right upper quadrant, with no guarding. Murphy's sign negative. The gallbladder is not palpable. No ascites.
    required: It locates the source and excludes peritonitis.
    nudge: Palpate her abdomen, leaving the sore part until last.
  general:
    finding: Jaundiced, flushed and shivering. Well nourished. No spider naevi or flap.
    required: She looks septic, with no sign of chronic liver disease.
    nudge: Look for signs of how ill she is, and of how long she has been ill.
  hydration:
    finding: Dry tongue. Warm hands, with a bounding pulse. Capillary refill 3 seconds.
    required: Her perfusion guides resuscitation.
    nudge: Assess her circulation and hydration.
  skin: {finding: Yellow and damp. No rash or bruising.}
  eyes: {finding: Yellow sclerae. Otherwise normal.}
  rectal: {finding: With a chaperone. Pale stool. No blood or mass.}

values: {bilirubin: 104, alp: 486, alt: 188, white-cells: 18.6, crp: 212, lactate: 2.7, urea: 10.4, creatinine: 118, amylase: 96, inr: 1.3, procalcitonin: 14, platelets: 164, ca-19-9: 160, bile-acids: 88, pco2: 4.3, bicarbonate: 21, d-dimer: 1400, fibrinogen: 6.2}

tests:
  lft:
    essential: They show an obstructive pattern.
    nudge: Send liver tests and read their pattern.
  ultrasound-abdomen:
    essential: It shows a dilated duct and its likely cause.
    alternatives: [ct-abdomen-pelvis, mrcp]
    nudge: Image her right upper quadrant today.
    report: Several stones in a thin-walled gallbladder. The common bile duct is dilated to 13 mm, and its lower end is hidden by gas.
    picture: {gallstones: true, dilatedDuct: true}
  blood-cultures:
    essential: They are often positive, and guide antibiotics.
    nudge: Take cultures before the first dose.
    report: Escherichia coli in both bottles.
  fbc:
    essential: The white count and platelets help to grade severity.
    nudge: Check her blood count.
  lactate:
    essential: It shows how well she is perfusing.
    alternatives: [vbg, abg]
    nudge: Measure a marker of tissue perfusion.
  mrcp:
    reasonable: It shows the stone, but must not delay drainage.
    report: A 10 mm stone is lodged at the lower end of a dilated bile duct.
  ct-abdomen-pelvis:
    reasonable: It excludes an abscess or mass.
    report: Dilated bile ducts with enhancing walls, down to a 10 mm stone. Gallstones. Normal pancreas. No abscess.
  ercp:
    reasonable: It is the treatment, once she is resuscitated.
    report: Pus drains after sphincterotomy, and a 10 mm stone is removed.
  urinalysis:
    reasonable: It excludes a urinary source.
    report: Bilirubin 3+. Blood, leucocytes and nitrites negative.
  liver-biopsy:
    inappropriate: Puncturing an obstructed, infected liver risks bile peritonitis.
    report: Neutrophils within and around the bile ducts.
  lying-standing-bp:
    reasonable: It shows how depleted she is.
    report: Lying 102/60. Standing 84/52, and she feels faint.
reasonableTests: [amylase, lipase, ggt, ast, split-bilirubin, group-and-save, chest-xray, hepatitis-serology, paracetamol-level, urine-culture, procalcitonin, abdominal-xray, troponin, crossmatch, fibrinogen, liver-autoantibodies, ca-19-9, ultrasound-renal]

diagnosis:
  title: Ascending cholangitis
  code: K83.09
  synonyms: [cholangitis, acute cholangitis, bacterial cholangitis, biliary sepsis, choledocholithiasis with cholangitis, infected bile duct]
  giveaways: [Charcot, Reynolds, ERCP]
  for:
    finding.pain: Right upper quadrant pain
    finding.rigors: Rigors
    test.lft: Obstructive jaundice
    test.ultrasound-abdomen: Stones and a dilated duct

rivals:
  - title: Acute cholecystitis
    for: {finding.stones: Gallstones, finding.pain: Pain with fever}
    against: {test.lft: Marked jaundice, test.ultrasound-abdomen: A thin gallbladder wall}
  - title: Pancreatic cancer
    for: {finding.stool: Obstructive jaundice at 68}
    against: {finding.weight: Steady weight, finding.pain: Abrupt and painful}
  - title: Hepatitis A
    for: {finding.urine: Fever and dark urine}
    against: {test.ultrasound-abdomen: A dilated duct, answer.travel: No exposure}

management:
  actions:
    antibiotics:
      label: Give intravenous antibiotics within the hour
      weight: 3
      wordings: [IV antibiotics, piperacillin, Tazocin, co-amoxiclav, broad-spectrum antibiotics, ceftriaxone]
    drain:
      label: Drain the duct urgently
      weight: 3
      wordings: [ERCP, biliary drainage, biliary decompression, sphincterotomy, stone extraction]
    fluids:
      label: Resuscitate and measure urine output
      weight: 2
      wordings: [IV fluids, fluid bolus, crystalloid, sepsis six, fluid resuscitation]
    team:
      label: Admit under gastroenterology or surgery
      weight: 1
      wordings: [admit, gastroenterology, surgical team, surgeons, critical care]
    analgesia:
      label: Relieve her pain
      weight: 1
      wordings: [analgesia, morphine, pain relief, opioid]
    ramipril:
      label: Pause the ramipril
      weight: 1
      wordings: [hold ramipril, hold ACE inhibitor, hold antihypertensives, hold nephrotoxics]
    gallbladder:
      label: Remove the gallbladder once she recovers
      weight: 2
      wordings: [cholecystectomy, lap chole, remove gallbladder, gallbladder surgery]
  harmful:
    home:
      label: Sending her home
      penalty: 3
      why: Undrained, infected bile leads to septic shock.
      wordings: [discharge home, send home, manage as an outpatient]
    nsaid:
      label: Giving an NSAID
      penalty: 1
      why: She is septic and dry, and has kidney injury.
      wordings: [NSAID, diclofenac, ibuprofen]
  modelPlan: Cultures, then IV piperacillin with tazobactam at once. Fluid bolus and hourly urine output. Morphine, and hold ramipril. Admit under gastroenterology, nil by mouth, for ERCP within 24 hours, or sooner if she becomes shocked or confused. Cholecystectomy once she has recovered.

hints:
  thinking:
    - needs: []
      leadsTo: finding.pain
      text: Two questions sort most jaundice. Does it hurt, and is there fever?
    - needs: [finding.pain]
      leadsTo: finding.stones
      text: Pain there with a yellow tinge suggests that something has moved and stuck. Her past history may say what.
    - needs: [finding.pain, finding.rigors]
      leadsTo: test.ultrasound-abdomen
      text: Fluid that cannot drain becomes infected. Look at the width of the tube that should be draining it.
  historyDone: You have three features that belong together, and a known source for the blockage.
  examinationDone: She is septic and tender over the liver, yet the gallbladder itself is not the sore point.
  investigationsDone: A wide duct, an obstructive pattern and gut bacteria in the blood. Consider whether antibiotics alone can reach the source.

teaching: Pain, fever and jaundice make Charcot's triad, and shock with confusion completes Reynolds' pentad. Cholecystitis alone rarely causes marked jaundice. Give antibiotics and fluid at once, but the cure is drainage, usually by ERCP. Remove the gallbladder afterwards to prevent a recurrence.
