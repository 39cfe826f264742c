format: 1
id: poppy-ansah
title: Miserable with a rash
specialty: Paediatrics
difficulty: 3
presentation: child-rash
hintPool: 5

patient: {name: Poppy Ansah, age: 3, sex: female, manner: anxious, speaker: {name: Kwame Ansah, relation: father}}
setting: Paediatric assessment unit, 15:20
briefing: Her father has brought her straight to the hospital because he is not happy with her. She cries as soon as you open the door.
vitals: {heartRate: 148, bloodPressure: 96/58, respiratoryRate: 28, oxygenSaturation: 98, temperature: 39.5}

topics:
  glass-test:
    name: Whether the rash fades
    examples: [Does the rash blanch?, Does the rash fade when you press it?, Have you done the glass test?, Is it non-blanching?, Does it fade with a glass?]
  tongue:
    name: Tongue and lips
    examples: [Is her tongue red?, What does her tongue look like?, Does she have a strawberry tongue?, Are her lips cracked?, Have you noticed any changes in her mouth?]
  peeling:
    name: Peeling skin
    examples: [Any peeling of the skin?, Is her skin peeling?, Are her fingers peeling?]

symptoms:
  rash:
    answer: Yes, she's come out in a rash. Please have a look at it. | She has a rash, yes.
    onset: The rash came three days ago. | Three days now.
    onset-speed: It spread over about a day. | Over a day or so.
    trigger: I can't think of anything. It was there before she had any medicine from the doctor. | Nothing new had touched her.
    site: On her chest and back, and worst between her legs. | Her body and the nappy area.
    radiation: It's spread to her arms and thighs. | Out to her limbs.
    character: Flat, dusky red blotches. They fade under a glass, I keep checking. No blisters, and it's not rough. | Blotches that fade when pressed.
    severity: It covers most of her body. | It's nearly everywhere.
    timing: It's there all the time. | It doesn't come and go.
    progression: There's more of it, and it's begun to peel between her legs. | It's getting worse.
    aggravating: It looks angrier when she's hot. | Being hot.
    relieving: Nothing makes it fade. | Nothing helps.
    treatments-tried: We've tried moisturiser and Piriton. Nothing. | Cream and Piriton, with no effect.
    previous-episodes: Never. She's hardly been ill. | She's not had this before.
  fever:
    answer: She's been burning up for six days, 39 or 40 every single day. | Six days of high fever.
    onset: This is day six. | Six days ago.
    severity: Up to 40.1. | Around 40.
    timing: Every day, with no real break. | It never properly goes.
    treatments-tried: Calpol and Nurofen barely bring it down. | Calpol hardly touches it.
  red-eye:
    answer: Both her eyes are bloodshot, but there's no gunk in them. | Bloodshot, and not sticky.
    onset: For four days. | Four days ago.
    site: Both eyes, the same. | Both of them.
  mouth:
    answer: Her lips are bright red and cracked, and her tongue's red and bumpy. I've seen no ulcers. | Cracked lips and a red tongue.
    onset: Three days or so. | About three days.
  facial-swelling:
    answer: Her lips are a bit swollen, red and cracked. | Just the cracked lips.
    onset: About three days. | Three days ago.
  leg-swelling:
    answer: Her feet are puffy and red underneath, and her hands too. I couldn't get her shoes on. | Puffy hands and feet.
    onset: Since two days ago. | The day before yesterday.
  local-swelling:
    answer: Her hands and feet are puffy, with red palms and soles. | They're puffy and red.
    onset: For two days. | Two days ago.
  lumps:
    answer: There's a lump on the left of her neck, like a walnut. What is it? | One lump in her neck.
    onset: I felt it four days ago. | Four days.
  child-behaviour:
    answer: She's inconsolable. I've never known her like it, even when she's cooler. She's awake, though, not floppy. | Just inconsolable.
    onset: Nearly all week. | Since she fell ill.
  appetite:
    answer: She'll hardly eat. Only yoghurt. | She's right off her food.
    onset: Since she fell ill. | All week.
  fatigue:
    answer: She's exhausted, and just lies on me. | She's worn out.
    onset: All week. | Since it began.
  movement:
    answer: She can move everything, but she wants carrying. I think standing hurts. | She doesn't want to walk.
    onset: Two days. | The last couple of days.

answers:
  complaint: She's got a rash and she's so poorly. I know something's wrong, whatever anyone says. | She's miserable, and covered in a rash.
  tell-more: We were told she'd pick up, and she hasn't. This isn't my little girl. | She's just not getting better.
  ideas: We were told scarlet fever. Could it be measles? | Scarlet fever, supposedly.
  concerns: Meningitis. I can't get it out of my head. | I'm frightened it's meningitis.
  expectations: Please don't send us home again without tests. | I want her properly investigated.
  impact: We take turns holding her all night. Neither of us has been to work. | Everything's stopped.
  cough: She has no cough or cold at all. | No cough or cold.
  runny-nose: She's had no cough or cold, and her nose is dry. | No cough or cold.
  sore-throat: She hasn't said her throat hurts. | I don't think it's her throat.
  neck-stiffness: She can bend her neck and look down. | It isn't stiff.
  photophobia: Light doesn't seem to bother her. | She doesn't mind the light.
  seizure: She hasn't had a fit. | No fits.
  confusion: She knows us, and she isn't drowsy. | She's not muddled.
  nausea-vomiting: She hasn't been sick. | No vomiting.
  itch: She isn't scratching. | It doesn't seem itchy.
  bruising: She has no bruises or purple spots. | No bruising.
  fluid-intake: She's taking sips and ice lollies, about two-thirds of normal. | A bit less than usual.
  wet-nappies: She's out of nappies by day, and has weed three times today. | She's still weeing.
  urinary: She's weeing a little less, and it doesn't hurt. | Slightly less than usual.
  urine-flow: There's a little less wee than normal. | Three wees today.
  sleep: She only dozes, and wakes crying. | Hardly at all.
  sweating: She gets sweaty after the Calpol. | A bit sweaty at times.
  night-sweats: She's hot and damp at night, like in the day. | Only with the temperature.
  balance: She isn't wobbly, she just won't walk much. | Not unsteady.
  joint-pain: I can't find one joint that hurts. | No single sore joint.
  recent-illness: She was perfectly well before this. | Nothing beforehand.
  previous-care: The GP saw her two days ago and gave penicillin. It's done nothing. | We got penicillin from the GP, and she's no better.
  antibiotics: She's had two full days of penicillin and is no better at all. | Penicillin, with no effect.
  medication: She's on nothing usually. Just now she's on penicillin, which isn't working. | Only the penicillin, for all the good it's done.
  medication-changes: Only the penicillin, from two days ago. It hasn't helped. | Just the penicillin.
  supplements: We've given Calpol, Nurofen and Piriton. | Calpol and Nurofen, mainly.
  anti-inflammatories: She's had Nurofen three times a day. | Yes, Nurofen.
  immunisation: She's had all her jabs, both MMRs included. | Everything, including MMR.
  sick-contacts: Nobody at home or nursery is ill. | No one else has it.
  medical-history: She has no conditions at all. | She's always been well.
  birth-history: She was born at thirty-nine weeks with no problems. | A normal birth.
  development: She's bright, and ahead with her talking. | No worries there.
  surgery: She's had no operations. | None.
  allergies: She has no allergies that we know of. | None.
  family-history: Nothing runs in either family. Her sickle test was clear. | Nothing I know of.
  living-situation: She lives with me, her mum and her brother. | The four of us.
  support: Her mum's on her way, and our church has been helping. | We have people around us.
  diet: She normally eats everything. | A good eater, usually.
  travel: She's never left England. | No travel.
  glass-test: The rash does fade under a glass. I keep checking. | It fades when I press it.
  tongue: Her tongue's bright red and bumpy, and her lips are red and cracked. | A red, bumpy tongue and cracked lips.
  peeling: The skin's begun to peel between her legs. Her fingers and toes haven't peeled. | It's only peeling in the nappy area.

findings:
  fever:
    label: High fever for six days
    weight: 3
    topics: [fever]
    tells: [six days]
    why: Fever for five days or more is the entry criterion, and outlasts most viruses.
    question: Has she had a fever?
    nudge: Ask about her temperature, and count the days.
    direction: How long a fever has lasted matters more than how high it is.
  eyes:
    label: Both eyes red, without discharge
    weight: 2
    topics: [red-eye]
    tells: [bloodshot]
    why: Bilateral, non-purulent conjunctival injection is a principal feature, and is absent in scarlet fever.
    question: Have her eyes been red?
    nudge: Ask how her eyes have looked.
    direction: With fever and rash, the mucous membranes narrow the list.
  mouth:
    label: Red, cracked lips
    weight: 2
    topics: [mouth, facial-swelling, tongue]
    tells: [cracked]
    why: Cracked lips and a strawberry tongue are a principal feature.
    question: Are her lips cracked?
    nudge: Ask about her lips and tongue.
    direction: Several childhood rashes sign their name in the mouth.
  extremities:
    label: Swollen, red hands and feet
    weight: 2
    topics: [leg-swelling, local-swelling]
    tells: [puffy]
    why: Oedema of the extremities is the most distinctive early feature; peeling comes later.
    question: Have her feet been swollen?
    nudge: Ask about her hands and feet.
    direction: Few feverish illnesses change the extremities.
  node:
    label: One large neck node
    weight: 1
    topics: [lumps]
    tells: [lump]
    why: A unilateral cervical node over 1.5 cm is a principal feature.
    question: Have you noticed any swollen glands?
    nudge: Ask about her glands.
    direction: The pattern of any enlarged nodes is informative.
  irritable:
    label: Inconsolable
    weight: 1
    topics: [child-behaviour]
    tells: [inconsolable]
    why: Misery out of proportion to the fever is characteristic.
    question: Is she playing and behaving as usual?
    nudge: Ask how her behaviour has changed.
    direction: Her temperament is a clinical sign.
  antibiotic-failure:
    label: No better on penicillin
    weight: 1
    topics: [antibiotics, previous-care, medication, medication-changes]
    tells: [penicillin]
    why: Scarlet fever responds within a day or two.
    question: Has she had any antibiotics?
    nudge: Find out what treatment she has had so far.
    direction: Her response to it tests the earlier diagnosis.
  no-coryza:
    label: No cough or coryza
    weight: 1
    topics: [cough, runny-nose]
    tells: [no cough]
    why: Measles and adenovirus nearly always bring both.
    question: Has she had a cough?
    nudge: Check for respiratory symptoms.
    direction: The viral look-alikes seldom spare the nose and chest.

examination:
  general:
    finding: Hot, flushed and extremely irritable, but alert. Hands and feet are firmly swollen, with red palms and soles. Weight 15 kg.
  skin:
    finding: A widespread, blanching, blotchy rash on the trunk and limbs, with early peeling in the groin. Palms and soles red and swollen. No petechiae, blisters or sandpaper texture.
    required: It excludes a non-blanching rash and shows the changes in the extremities.
    nudge: Undress her fully, and include the palms and soles.
  ent:
    finding: Red, fissured lips and a strawberry tongue. No tonsillar exudate, ulcers or Koplik spots. Drums normal.
    required: The oral changes are a criterion, and exudate would suggest streptococcus.
    nudge: Look in her mouth and throat.
  eyes:
    finding: Both bulbar conjunctivae are injected, sparing a rim around the iris. No discharge. Corneas clear.
    required: Dry, bilateral injection is a criterion.
    nudge: Look closely at the whites of her eyes.
  lymph-nodes:
    finding: A single firm, tender 2.5 cm node in the left anterior neck. No others.
    required: One large cervical node is a criterion; generalised nodes suggest something else.
    nudge: Feel all the node groups.
  cardiovascular: {finding: "Pulse 148, regular. A soft flow murmur. No gallop or rub. Well perfused."}
  hydration: {finding: Lips dry and fissured but tongue moist. Capillary refill under 2 seconds.}
  neck: {finding: A tender 2.5 cm node on the left. Thyroid normal.}
  joints: {finding: "The backs of the hands and feet are swollen and tender. The large joints move fully, with no effusion."}
  legs: {finding: Firm swelling of both feet. Calves soft. All pulses present.}
  gait: {finding: Reluctant to stand on her swollen feet. Reaches accurately.}
  genital: {finding: "With a parent and a chaperone, by inspection only. The skin of the groins and perineum is red and beginning to peel. No ulcer or discharge."}
  mental-state: {finding: "Miserable, and cries throughout. Her father cannot comfort her, but she knows him and is not drowsy."}

values: {crp: 142, esr: 78, white-cells: 18.4, haemoglobin: 101, platelets: 468, albumin: 29, alt: 68, sodium: 133, ferritin: 210, nt-probnp: 780, fibrinogen: 6.2, d-dimer: 920, procalcitonin: 0.6}

tests:
  echocardiogram:
    essential: It measures the coronary arteries, though treatment must not wait for it.
    nudge: One organ can be harmed silently by this much inflammation. Scan her heart.
    report: The left anterior descending artery is mildly dilated, with a Z score of 2.3. No aneurysm. Good function. A trace of pericardial fluid.
  crp:
    essential: Marked inflammation supports the diagnosis and tracks the response.
    alternatives: [esr]
    nudge: Measure how inflamed she is.
  fbc:
    essential: Neutrophilia, anaemia and rising platelets are supportive, and leukaemia is excluded.
    nudge: Look at all three lines of the blood count.
  blood-cultures:
    essential: Bacterial sepsis and toxic shock can look the same.
    nudge: Look for bacteria in the blood before you settle on anything else.
  urinalysis:
    reasonable: Sterile pyuria is supportive.
    report: Leucocytes 1+. Blood and nitrites negative.
  urine-culture:
    reasonable: It excludes a urinary infection.
    report: 60 white cells per microlitre. No growth.
  blood-film:
    reasonable: It excludes leukaemia.
    report: Neutrophilia with toxic granulation. No blasts.
  ultrasound-neck:
    reasonable: It excludes an abscess.
    report: A cluster of enlarged left cervical nodes, with no collection.
  lymph-node-biopsy:
    inappropriate: The node is part of an acute illness and needs no tissue.
  ct-head:
    inappropriate: She is irritable but alert, with no neurological sign.
reasonableTests: [throat-swab, asot, respiratory-virus-swab, ebv-test, cmv-serology, chest-xray, ferritin, troponin, bnp, d-dimer, fibrinogen, meningococcal-pcr, procalcitonin, ldh, ultrasound-abdomen]

diagnosis:
  title: Kawasaki disease
  code: M30.3
  synonyms: [Kawasaki, Kawasaki syndrome, Kawasaki's disease, mucocutaneous lymph node syndrome]
  giveaways: [vasculitis]
  for:
    finding.fever: Six days of fever
    finding.eyes: Dry red eyes
    finding.mouth: Cracked lips
    finding.extremities: Swollen hands and feet
    exam.lymph-nodes: One large cervical node

rivals:
  - title: Scarlet fever
    for: {exam.ent: Strawberry tongue with a rash}
    against: {finding.antibiotic-failure: No response to penicillin, finding.eyes: Red eyes, test.throat-swab: No streptococcus}
  - title: Measles
    for: {finding.eyes: Red eyes with fever and rash}
    against: {finding.no-coryza: No cough or coryza, answer.immunisation: Immunised}
  - title: Meningococcal sepsis
    for: {finding.irritable: Irritable with fever and rash}
    against: {exam.skin: The rash blanches, finding.fever: Six days without shock}

management:
  actions:
    ivig:
      label: Give intravenous immunoglobulin, 2 g/kg
      weight: 3
      wordings: [IVIG, immunoglobulin, IV Ig, gamma globulin]
    aspirin:
      label: Give aspirin, reducing to a low dose once the fever settles
      weight: 3
      wordings: [aspirin, high-dose aspirin, acetylsalicylic acid, antiplatelet]
    cardiology:
      label: Involve paediatric cardiology, with serial echocardiograms
      weight: 2
      wordings: [cardiology, repeat echo, serial echo, echocardiogram, echo]
    escalate:
      label: Consider steroids or second-line treatment with a specialist
      weight: 1
      wordings: [steroids, prednisolone, methylprednisolone, infliximab, rheumatology]
    admit:
      label: Admit and support her fluids
      weight: 1
      wordings: [admit, admission, fluids, paediatric ward]
    vaccines:
      label: Defer live vaccines after immunoglobulin
      weight: 1
      wordings: [defer live vaccines, delay live vaccines, avoid live vaccines, vaccine advice]
  harmful:
    discharge:
      label: Sending her home
      penalty: 3
      why: Untreated, a quarter of children develop coronary aneurysms.
      wordings: [send home, discharge home today, manage at home]
  modelPlan: Admit and support her fluids. Give IVIG 2 g/kg today. Start aspirin 30 to 50 mg/kg a day, reducing to 3 to 5 mg/kg once afebrile, and stop ibuprofen. Discuss with paediatric cardiology, with a repeat echo at two and six weeks. Discuss adding steroids, since a coronary artery is already dilated. Defer live vaccines.

hints:
  thinking:
    - {needs: [], leadsTo: finding.fever, text: "Most rashes with a temperature are viral and brief. Work out exactly how long she has been hot."}
    - {needs: [finding.fever], leadsTo: finding.eyes, text: "That is too long for a simple virus. Go from head to toe for other features, starting with her eyes."}
    - {needs: [finding.eyes, finding.mouth], leadsTo: finding.extremities, text: "Skin and two mucous membranes are inflamed. Now ask about the ends of her limbs."}
    - {needs: [finding.extremities], leadsTo: test.echocardiogram, text: "Inflammation in so many places may involve her blood vessels. Think which of them would matter most."}
  historyDone: Count the days of fever, then count the other features. This diagnosis is made from a list.
  examinationDone: Skin, eyes, mouth and one node are all inflamed, with no pus anywhere.
  investigationsDone: There is intense inflammation but no organism, and the heart's own arteries have begun to widen.

teaching: Think of Kawasaki disease in any child with five days of fever. Four of five features confirm it, namely dry conjunctivitis, oral changes, rash, changes in the hands and feet, and a cervical node; infants often have fewer. Immunoglobulin within ten days cuts coronary aneurysms from about 25% to under 5%. It is one of the few reasons to give a child aspirin.
