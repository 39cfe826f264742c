format: 1
id: esme-chowdhury
title: A sore throat and no energy
specialty: Primary care
difficulty: 1
presentation: sore-throat
hintPool: 3
patient: {name: Esme Chowdhury, age: 18, sex: female, manner: chatty}
setting: GP surgery, 10:40
briefing: A first-year student, newly registered with the practice. She is wrapped in a scarf and carries a bottle of water.
vitals: {heartRate: 92, bloodPressure: 110/68, respiratoryRate: 16, oxygenSaturation: 99, temperature: 38.1}

topics:
  mouth-opening:
    name: Opening the mouth
    examples: [Can you open your mouth?, Can you open your mouth fully?, Any difficulty opening your jaw?]
  kissing:
    name: Close contact
    examples: [Have you kissed anyone?, Have you been kissing anybody recently?, Have you shared drinks or cutlery with anyone?]

symptoms:
  sore-throat:
    answer: My throat is so sore, and my tonsils look absolutely disgusting. | It's a really nasty sore throat.
    onset: Ten days ago! I thought these things were meant to go in a week. | It's been ten days.
    onset-speed: It crept on over two or three days. | Quite slowly.
    trigger: I don't know, I just thought it was freshers' flu. | Nothing in particular.
    site: Both sides the same, right at the back. | Equally on both sides.
    radiation: No, it stays in my throat. | It doesn't go to my ears or anything.
    character: Raw, like I've been eating razor blades. | Raw and scratchy.
    severity: Six out of ten, maybe seven first thing. | About a six.
    timing: It's all day, and worst when I wake up. | Constant.
    progression: It got worse for about five days and it's just stuck there. | No better, no worse.
    aggravating: Eating anything crunchy. Toast is evil. | Dry food.
    relieving: Ice lollies, I'm basically living on them. | Cold things.
    treatments-tried: Paracetamol and Strepsils. They help for an hour or two. | Paracetamol and lozenges.
    previous-episodes: I've had normal sore throats, but never one like this. | Nothing this bad.
  fatigue:
    answer: I'm wiped out. I slept fourteen hours yesterday and still needed a lie-down after my shower. | I'm sleeping fourteen hours and I'm still exhausted.
    onset: A few days before the throat, so about two weeks. | A fortnight.
    severity: I've honestly never been this tired. | The worst ever.
    progression: It's not lifting at all. | No better.
  sleep:
    answer: I'm sleeping about fourteen hours a day, and it's never enough. | Fourteen hours, easily.
    onset: For two weeks. | About a fortnight.
  lumps:
    answer: I've got glands like marbles, even down the back of my neck, and some in my armpits. | Glands like marbles, in my neck and armpits.
    onset: About a week. | A week or so.
    character: Squishy and tender. | They're sore to press.
  fever:
    answer: I've been hot and shivery most evenings, around 38. | Hot and shivery, on and off.
    onset: Over a week now. | Eight or nine days.
  abdominal-pain:
    answer: There's a dull, full feeling under my left ribs, actually. It's not bad. | A mild ache under my left ribs.
    onset: Three or four days. | A few days.
    site: High up, under my left ribs. | Top left.
    radiation: No, not to my shoulder or anywhere. | It stays put.
    severity: Only two out of ten. | Very mild.
  swallowing:
    answer: Swallowing hurts, but I can get drinks down fine and I'm not drooling. | It hurts, but I can get drinks down.
    onset: Since my throat started. | As long as the throat.
  headache:
    answer: I get a dull headache when I'm hot. | A mild headache now and then.
    onset: On and off this week. | About a week.
  muscle-aches:
    answer: I'm a bit achy all over. | Just generally achy.
    onset: A week or two. | Since I got ill.
  appetite:
    answer: I'm off my food, which is so not me. | Not much appetite.
    onset: About a week. | This past week.
  facial-swelling:
    answer: My eyelids have been a bit puffy. My lips and tongue are normal. | Just puffy eyelids.
    onset: The last week. | A week or so.
  sweating:
    answer: I get a bit sweaty when the paracetamol kicks in. | Slightly sweaty at times.
    onset: This week. | About a week.
answers:
  complaint: I've got this horrible sore throat and I just feel rubbish. | It's my throat, and I've no energy.
  tell-more: Everyone said to just wait it out, but I'm so bored of being ill. | I keep waiting to feel better and I don't.
  ideas: Strep throat? That's what my flatmate reckons. | Some sort of throat infection.
  concerns: I'm falling behind, and it's only my first year. | Missing so much of my course.
  expectations: I was hoping for some amoxicillin, to be honest. | Antibiotics, I suppose.
  impact: I've missed nearly all my lectures this week. | I've barely left my room.
  cough: No cough at all. | I'm not coughing.
  runny-nose: No, my nose isn't runny. | No cold symptoms.
  voice-change: My voice is pretty much normal. | It sounds like me.
  mouth: No ulcers, and my mouth opens fine. | My mouth and teeth are okay.
  breathlessness: My breathing's fine. | I'm not short of breath.
  neck-stiffness: My neck's a bit tender, but I can move it fine. | It's not stiff.
  night-sweats: I'm a bit warm at night, but never drenched. | No proper night sweats.
  rash: No rash, I checked. | No spots anywhere.
  jaundice: No, I've not gone yellow. | My eyes look normal.
  weight-change: I've maybe lost a pound or two this week. | My weight's about the same.
  fluid-intake: I can get drinks down fine, about two litres a day. | I get drinks down, plenty of water.
  sick-contacts: A boy I kissed at a party about six weeks ago was off ill for ages afterwards. | Someone I kissed six weeks ago got ill.
  sexual-history: I've never had sex. I kissed a boy at a party six weeks ago, and he got ill after. | I've only kissed someone, and he was ill afterwards.
  exercise: I play rugby for the uni! I'm a flanker, and there's a big match on Saturday week. | Rugby, three times a week.
  medical-history: I've no medical problems. | I'm normally super healthy.
  surgery: No operations. I've still got my tonsils, sadly. | None.
  medication: I don't take anything regularly. | No medicines.
  supplements: Just paracetamol, and Strepsils. | Only things for my throat.
  antibiotics: I haven't had any antibiotics. | None so far.
  allergies: No allergies. | Not allergic to anything.
  last-period: My last period was two weeks ago. | A fortnight ago.
  periods: My periods are regular and not heavy. | Every month, normal.
  pregnancy: There's no way I'm pregnant. | Definitely not.
  contraception: I'm not on any contraception. | I don't need any.
  obstetric-history: I've never been pregnant. | No pregnancies.
  family-history: Dad's got high blood pressure, that's it. | Nothing much in the family.
  smoking: I don't smoke or vape. | Never have.
  alcohol: I have five or six drinks on a Wednesday social, but none since I got ill. | A few drinks once a week.
  recreational-drugs: I've never taken drugs. | No drugs.
  diet: Normally I eat loads, of everything. | A normal diet.
  occupation: I'm doing history, first year. | I'm a student.
  living-situation: I live in halls, with seven others. | In student halls.
  support: My flatmates keep bringing me soup. | I'm well looked after.
  travel: I've not been abroad for over a year. | No travel.
  immunisation: I've had all my jabs, including the meningitis one. | All up to date.
  driving: I haven't passed my test yet. | I don't drive.
  mouth-opening: I can open my mouth as wide as you like. | It opens fine.
  kissing: I kissed a boy at a party about six weeks ago, and he was off ill afterwards! | I kissed someone six weeks ago, and he got ill.
  confusion: I'm not muddled or anything, I just want to be in bed. | Sleepy, but not confused.
findings:
  prolonged:
    label: Sore throat for ten days
    weight: 2
    topics: [sore-throat.onset]
    tells: [ten days]
    why: Ordinary viral and streptococcal sore throats are settling by a week.
    question: How long have you had the sore throat?
    nudge: Count the days since this began.
    direction: Common sore throats have a well-known natural course.
  exhaustion:
    label: Sleeps fourteen hours and is still exhausted
    weight: 2
    topics: [fatigue, sleep]
    tells: [fourteen hours]
    why: Fatigue out of proportion to the throat is characteristic.
    question: How have your energy levels been?
    nudge: Find out just how tired she is.
    direction: It shows whether this is a local illness or a general one.
  nodes:
    label: Swollen glands at the back of the neck and in the armpits
    weight: 3
    topics: [lumps]
    tells: [marbles]
    why: Streptococcus enlarges the anterior cervical nodes. Posterior and distant nodes mean a systemic infection.
    question: Have you noticed any swollen glands?
    nudge: Ask about lumps anywhere.
    direction: Which nodes react tells you how far an illness reaches.
  spleen:
    label: Left upper abdominal fullness
    weight: 2
    topics: [abdominal-pain]
    tells: [left ribs]
    why: It suggests an enlarged spleen, which can rupture.
    question: Have you had any tummy pain?
    nudge: Go beyond the throat and ask about her abdomen.
    direction: Lymphoid tissue is not confined to the neck.
  contact:
    label: Kissed someone who became ill, six weeks ago
    weight: 2
    topics: [sick-contacts, sexual-history, kissing]
    tells: [kissed]
    why: The virus passes in saliva and incubates for four to seven weeks.
    question: Have you been in contact with anyone who was ill?
    nudge: Ask who else has been unwell, going back a couple of months.
    direction: The gap since an exposure can point to the organism.
  airway:
    label: Still able to drink
    weight: 1
    topics: [swallowing, fluid-intake]
    tells: [drinks down]
    why: Inability to swallow fluids would mean admission.
    question: Are you able to swallow?
    nudge: Check how she manages with swallowing.
    direction: It decides whether she can stay at home.
  rugby:
    label: Plays rugby
    weight: 2
    topics: [exercise]
    tells: [rugby]
    why: A tackle could rupture her spleen in the next month.
    question: Do you play any sport?
    nudge: Ask what she does in her spare time.
    direction: Her pastimes may change the advice she needs.
  fever:
    label: Fevers for over a week
    weight: 1
    topics: [fever]
    tells: [shivery]
    why: Fever, pharyngitis and lymphadenopathy are the classic triad.
    question: Have you had a fever?
    nudge: Ask about her temperature at home.
    direction: One reading today says little about the past week.
examination:
  general: {finding: Tired and flushed with slightly puffy eyelids. No jaundice or pallor. No stridor or drooling.}
  ent:
    finding: Both tonsils are enlarged equally and coated in grey-white exudate. Petechiae on the soft palate. Uvula central, with no trismus or ulcers. Drums normal.
    required: It checks the airway and excludes an abscess.
    nudge: Take a torch to her throat.
  lymph-nodes:
    finding: Tender, mobile nodes up to 2 cm in both posterior and anterior cervical chains, with smaller ones in the axillae and groins.
    required: The distribution separates this from streptococcal infection.
    nudge: Feel all the node groups in turn.
  abdominal:
    finding: Soft. The spleen tip is palpable 2 cm below the costal margin and slightly tender. The liver edge is just palpable. No guarding.
    required: Splenomegaly supports the diagnosis and governs advice on sport.
    nudge: Gently palpate her abdomen.
  neck: {finding: Tender nodes down both sides of the neck. Thyroid not enlarged. No diffuse swelling.}
values: {white-cells: 13.4, neutrophils: 3.6, lymphocytes: 8.7, platelets: 142, alt: 128, alp: 118, bilirubin: 17, crp: 22, ldh: 380}
tests:
  ebv-test:
    essential: In the second week of illness it confirms the cause.
    nudge: There is a quick antibody test for a lingering sore throat at her age.
    report: Heterophile antibodies positive. Viral capsid IgM positive, and nuclear antigen IgG negative.
  fbc:
    essential: A lymphocytosis supports the diagnosis, and the count excludes neutropenia.
    nudge: See which kind of white cell is responding.
  lft: {reasonable: A mild hepatitis is usual.}
  blood-film: {reasonable: It separates reactive cells from blasts., report: About a quarter of the lymphocytes are large and atypical with abundant blue cytoplasm. No blasts.}
  ultrasound-abdomen: {reasonable: Not needed routinely but it can measure the spleen., report: The spleen is enlarged at 14.5 cm and intact. Liver and gallbladder normal. No free fluid., picture: none}
  ultrasound-neck: {inappropriate: Tender nodes in an acute infection need no imaging., report: Many enlarged oval nodes with preserved hila. No collection.}
  ct-neck: {inappropriate: There is no sign of a deep infection., report: Symmetrically large tonsils and cervical nodes. No collection. The airway is patent.}
  lymph-node-biopsy: {inappropriate: It is invasive and the result can be mistaken for lymphoma., report: Reactive paracortical expansion.}
  ct-abdomen-pelvis: {inappropriate: It is needed only if rupture is suspected., report: An enlarged and intact spleen. No free fluid.}
  nasendoscopy: {inappropriate: Her airway is clear and her throat can be seen with a torch., report: "Large, coated tonsils and adenoids. The larynx is normal."}
  ct-staging: {inappropriate: A blood test explains the nodes., report: "Enlarged nodes in the neck, axillae and groins, and a large spleen. No mass."}
reasonableTests: [throat-swab, cmv-serology, respiratory-virus-swab, asot, ferritin, ast, ggt, hepatitis-serology, b12-folate, ldh]
diagnosis:
  title: Glandular fever
  code: B27
  synonyms: [infectious mononucleosis, mononucleosis, mono, EBV, EBV infection, Epstein-Barr virus, Epstein-Barr virus infection]
  giveaways: [Monospot, kissing disease, Epstein]
  for:
    finding.prolonged: Ten days of sore throat
    finding.nodes: Posterior cervical nodes
    exam.abdominal: Splenomegaly
    test.ebv-test: Heterophile antibodies
rivals:
  - title: Streptococcal tonsillitis
    for: {exam.ent: Exudate with fever and no cough}
    against: {finding.prolonged: Too long, exam.abdominal: Enlarged spleen, test.fbc: Lymphocytosis}
  - title: Quinsy
    for: {finding.prolonged: A throat that is not settling}
    against: {exam.ent: Central uvula and no trismus}
  - title: HIV seroconversion illness
    for: {finding.nodes: Fever with widespread nodes}
    against: {answer.sexual-history: Never sexually active, answer.rash: No rash}
management:
  actions:
    sport: {label: Avoid contact sport and heavy lifting for at least a month, weight: 3, wordings: [avoid contact sport, avoid rugby, avoid sport, avoid heavy lifting, stop rugby]}
    no-antibiotics: {label: Withhold antibiotics, weight: 2, wordings: [avoid antibiotics, avoid amoxicillin, avoid ampicillin, avoid penicillin]}
    supportive: {label: Advise fluids and simple pain relief, weight: 2, wordings: [paracetamol, ibuprofen, analgesia, fluids, supportive care]}
    explain: {label: Explain that it clears by itself but tiredness can linger, weight: 2, wordings: [self-limiting, fatigue may persist, tiredness may last, gradual return, resolves by itself]}
    alcohol: {label: Avoid alcohol while the liver recovers, weight: 1, wordings: [avoid alcohol, stop drinking, abstain from alcohol, limit alcohol]}
    spread: {label: Limit spread through saliva, weight: 1, wordings: [avoid kissing, avoid sharing cups, avoid sharing utensils, avoid sharing drinks]}
    safety-net: {label: Seek urgent help for abdominal pain or trouble swallowing or breathing, weight: 1, wordings: [safety net, splenic rupture, return if worse, red flags]}
  harmful:
    amoxicillin: {label: Giving amoxicillin, penalty: 2, why: It cannot help and often causes a widespread rash in this infection., wordings: [amoxicillin, ampicillin, co-amoxiclav]}
  modelPlan: Explain that it is self-limiting, though fatigue may persist for weeks. Fluids and paracetamol. Avoid antibiotics. Avoid contact sport and heavy lifting for at least a month, and examine her before she returns to rugby. Avoid alcohol. Avoid kissing and sharing cups. Safety net for severe abdominal pain, or difficulty breathing or swallowing.
hints:
  thinking:
    - {needs: [], leadsTo: finding.prolonged, text: Most sore throats follow a short and predictable course. Check whether hers has.}
    - {needs: [finding.prolonged], leadsTo: finding.nodes, text: This has outlasted the usual causes. Look for signs that it involves more than the throat.}
    - {needs: [finding.nodes], leadsTo: exam.abdominal, text: "If nodes far from the throat are reacting, the largest lymphoid organ may be too."}
  historyDone: A long incubation, a long sore throat and great fatigue in a teenager. Think what passes in saliva.
  examinationDone: Tonsils, nodes and spleen are all enlarged. One infection of lymphocytes would do that.
  investigationsDone: The responding cells are lymphocytes, not neutrophils. Read the antibody result in that light.
teaching: Suspect glandular fever when a young person's sore throat lasts beyond a week with marked fatigue and posterior cervical nodes. The heterophile test can be negative in the first week. Treatment is supportive. Avoid amoxicillin, and keep the patient from contact sport for at least a month because the spleen can rupture.
