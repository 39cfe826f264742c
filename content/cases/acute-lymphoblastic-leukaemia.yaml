format: 1
id: isla-moreno
title: Off colour with some spots
specialty: Paediatrics
difficulty: 3
presentation: child-rash
hintPool: 5

patient: {name: Isla Moreno, age: 4, sex: female, manner: anxious, speaker: {name: Jean Moreno, relation: grandmother}}
setting: Paediatric assessment unit, 14:30
briefing: Brought by her grandmother, who looks after her on weekdays. Her mother is on her way from work. Isla is quiet and holds a toy rabbit.
vitals: {heartRate: 132, bloodPressure: 96/56, respiratoryRate: 26, oxygenSaturation: 98, temperature: 37.6}

topics:
  glass-test:
    name: Whether the rash fades
    examples: [Does the rash blanch?, Does the rash fade when you press it?, Have you done the glass test?, Is it non-blanching?, Does it fade with a glass?]

symptoms:
  rash:
    answer: Yes, she has these little spots, and I don't like the look of them. | She's got spots, dear, yes.
    onset: I first saw them five days ago. | About five days.
    onset-speed: Just a few, and then a few more. | They've come gradually.
    trigger: Nothing that I know of. I've gone over and over it. | I can't think what started them.
    site: On her shins and chest, and a few round her eyes after she cried. | Scattered all over, really.
    radiation: They're turning up in new places, even her arms. | They've spread about.
    character: Tiny flat red pinpricks, as if done with a biro. They stay when I press a tumbler on them. | Flat pinpricks that don't fade.
    severity: There are dozens, but they don't hurt her. | Quite a lot of them.
    timing: They're there all the time. | They don't go.
    progression: There are more every day. | They're increasing.
    aggravating: They come where her socks have pressed. | Tight elastic brings them out.
    relieving: Nothing takes them away. | Nothing helps.
    treatments-tried: Only a dab of calamine. | Calamine, which did nothing.
    previous-episodes: No, never. | She's not had them before.
  bruising:
    answer: She's covered in bruises, even on her back, and nobody's seen her fall. I was afraid of what you'd think. | Bruises everywhere, for no reason.
    onset: Two or three weeks. | A few weeks now.
    site: Her back, her arms and her thighs. | In odd places.
    progression: New ones keep coming. | More each week.
  nosebleed:
    answer: She's had two lots of bleeding from her nose, and one took half an hour to stop. | Bleeding from her nose, twice.
    onset: Both this past week. | In the last week.
  mouth:
    answer: There's been bleeding from her gums when I brush her teeth. | Bleeding from the gums.
    onset: About a week. | This last week.
  fatigue:
    answer: She's no go in her at all. She's gone back to afternoon naps and wants the buggy. | She's so tired, and taking naps again.
    onset: A month, looking back. | About four weeks.
    progression: It's worse each week. | Getting worse.
  child-behaviour:
    answer: She's stopped playing, and has gone back to naps. She's not floppy or muddled, just spent. | Quiet, and always wanting naps.
    onset: Over the past month. | About a month.
  colour-change:
    answer: She's as white as paper, even her lips. | White as paper.
    onset: It's crept on over a month. | A few weeks.
  calf-pain:
    answer: She says her shins hurt, deep inside, and it wakes her crying at night. | Her legs hurt, and it wakes her.
    onset: Three weeks or so. | About three weeks.
    site: Both legs, along the bones. | Both of them.
    timing: Most nights, and in the daytime too. | Day and night.
  joint-pain:
    answer: It's not the joints so much as the bones of her legs. It wakes her at night. | Leg pain that wakes her.
    onset: Three weeks. | About three weeks.
  muscle-aches:
    answer: Her legs ache so that it wakes her at night. | An ache in her legs that wakes her.
    onset: For three weeks. | Three weeks or so.
  fever:
    answer: She's had temperatures on and off, up to 38.4 last night. | On-and-off temperatures.
    onset: For a fortnight. | About two weeks.
    timing: Every two or three days. | They come and go.
  lumps:
    answer: I've felt little lumps like marbles down both sides of her neck. | Marbles, in her neck.
    onset: A fortnight ago. | Two weeks or so.
  appetite:
    answer: She only picks at her food. | She's hardly eating.
    onset: About a month. | Some weeks.
  weight-change:
    answer: I think she's lost a bit. Her leggings are loose. | She's a little thinner.
    onset: Over this month. | The last few weeks.
  breathlessness:
    answer: She puffs on the stairs. She's all right lying down. | Only on the stairs.
    onset: A week or two. | Just lately.
  bloating:
    answer: Her tummy looks rather full, considering how little she eats. | Her tummy sticks out a bit.
    onset: A couple of weeks. | Lately.

answers:
  complaint: She's been off colour, and now there are these spots. I may be a silly old woman, but I'm worried. | She's not herself, and she's got spots.
  tell-more: I've brought up three of my own, and something isn't right with this child. | I just have a bad feeling.
  ideas: We thought it was one virus after another. | A virus, we were told.
  concerns: I'm frightened it's something serious, and that we've left it too long. | That we should have come sooner.
  expectations: Would you do a blood test? Nobody has. | I'd like her blood tested.
  impact: She's not been to nursery for two weeks. | She's stopped doing everything.
  sleep: She sleeps a lot, but the pain in her legs wakes her. | Her legs hurt, and it wakes her.
  movement: She can walk, but she asks to be carried. | She'd rather be carried.
  balance: She's slow on her feet, but not wobbly. | Not unsteady.
  exercise-tolerance: She can't get to the end of the road now. | Hardly any distance.
  enjoyment: She's too weary even for her dolls. | She isn't interested in much.
  injury: She's had no falls, and nobody has hurt her. | No accidents at all.
  safety-at-home: She's safe and very much loved. Nobody would lay a finger on her. | She's quite safe.
  headache: She hasn't complained of her head. | No headaches.
  neck-stiffness: Her neck isn't stiff. | She moves it freely.
  nausea-vomiting: She hasn't been sick. | No vomiting.
  abdominal-pain: She's not said her tummy hurts. | No tummy ache.
  cough: She has no cough. | Not coughing.
  orthopnoea: She lies flat quite comfortably. | No trouble lying down.
  local-swelling: None of her joints is swollen. | No swollen joints.
  haematuria: I've seen no blood in her wee. | Her wee's clear.
  blood-in-stool: There's no blood in her poo. | Nothing red or black.
  night-sweats: She's a bit damp some nights, not drenched. | Only slightly.
  sweating: She's a little sweaty when she's hot. | Now and then.
  fluid-intake: She's drinking fairly well. | Enough, I think.
  recent-illness: She had an ear infection five weeks ago and never picked up. | An ear infection, last month.
  ear-pain: Her ear's better now. | No earache now.
  antibiotics: She had amoxicillin five weeks ago, for her ear. | One course, last month.
  previous-care: The GP said a virus and growing pains, two weeks ago. No tests. | One visit to the GP.
  medical-history: She's always been a healthy little girl. | No conditions.
  birth-history: She was born on time, with no trouble. | A normal birth.
  development: She's done everything when she should. | She's a bright child.
  immunisation: She's had all her injections. She's not had chickenpox. | All up to date.
  surgery: She's had no operations. | None.
  medication: She's on no medicines. | Nothing regular.
  supplements: Just Calpol, most nights. | Only Calpol.
  allergies: She has no allergies. | None.
  family-history: There are no bleeding problems in the family, or anything in the children. | Nothing that I know of.
  living-situation: She lives with her mum and dad and baby brother. I have her on weekdays. | With her parents and the baby.
  support: We're a close family. | There's plenty of us to help.
  diet: She used to eat everything, meat and greens too. | A good diet, until lately.
  travel: She's not been abroad. | No travel.
  glass-test: I pressed a tumbler on them and they stayed put. Tiny flat pinpricks, they are. | The little pinpricks don't fade at all.

findings:
  petechiae:
    label: Flat, non-blanching pinpoint spots
    weight: 2
    topics: [rash.character, glass-test]
    tells: [pinpricks]
    why: Flat petechiae suggest too few platelets, and unexplained ones need same-day assessment.
    question: What do the spots look like?
    nudge: Get a careful description of the spots.
    direction: Their size, and whether they can be felt, point to the mechanism.
  bruises:
    label: Unexplained bruising
    weight: 2
    topics: [bruising]
    tells: [bruises]
    why: Bruises away from bony points mean a bleeding disorder or abuse, and a blood count comes first.
    question: Has she been bruising easily?
    nudge: Ask gently about other marks on her skin.
    direction: Spots may be one part of a wider tendency, and carers do not always link the two.
  mucosal:
    label: Mucosal bleeding
    weight: 1
    topics: [nosebleed, mouth]
    tells: [bleeding from]
    why: Bleeding from the nose or gums suggests a very low platelet count.
    question: Has she had any nosebleeds?
    nudge: Ask whether she has bled, from the nose for instance.
    direction: It shows whether the problem goes beyond the skin.
  tired:
    label: So tired that she naps again
    weight: 2
    topics: [fatigue, child-behaviour]
    tells: [naps]
    why: A child with immune thrombocytopenia is otherwise well. This one is not.
    question: How has her energy been?
    nudge: Ask about her energy over recent weeks.
    direction: The illness may be older than the spots.
  pallor:
    label: Marked pallor
    weight: 2
    topics: [colour-change]
    tells: [as paper]
    why: Anaemia alongside bleeding means that a second cell line has failed.
    question: Has she looked pale?
    nudge: Ask what her grandmother means by off colour. Has her complexion changed?
    direction: Someone who sees her daily can tell you what is new.
  bone-pain:
    label: Leg pain that wakes her
    weight: 3
    topics: [calf-pain, joint-pain, muscle-aches, sleep]
    tells: [wakes her]
    why: An expanding marrow hurts by day and night, and is often called growing pains.
    question: Has she had any pain in her legs?
    nudge: Ask about aches in her limbs.
    direction: When a child's pain comes matters as much as where.
  fevers:
    label: Recurrent fevers
    weight: 2
    topics: [fever]
    tells: [temperatures]
    why: Without working neutrophils, last night's fever must be treated as sepsis.
    question: Has she had a fever?
    nudge: Ask whether she has been feverish at home.
    direction: A single reading here says little about the days before.
  nodes:
    label: Lumps in the neck
    weight: 1
    topics: [lumps]
    tells: [marbles]
    why: Persistent nodes with cytopenias suggest infiltration.
    question: Have you noticed any lumps or swollen glands?
    nudge: Ask about her glands.
    direction: Carers often find these at bath time.

examination:
  general:
    finding: Very pale and listless, but alert and warm. No jaundice. Weight 15 kg.
    required: Marked pallor shows that this is more than a platelet problem.
    nudge: Look at her conjunctivae and palms.
  skin:
    finding: Flat, non-blanching petechiae on the legs, trunk and eyelids. Bruises of several ages on the back, arms and thighs, with no pattern. No palpable purpura.
    required: It defines the rash and documents the bruises.
    nudge: Look at all of her skin, including her back.
  abdominal:
    finding: Soft and full. The liver is felt 4 cm and the spleen 5 cm below the ribs. Not tender.
    required: Hepatosplenomegaly is not found in immune thrombocytopenia or aplasia.
    nudge: Feel for her liver and spleen, starting low.
  lymph-nodes:
    finding: Firm, painless nodes of 1 to 2 cm in both sides of the neck, the axillae and the groins.
    required: Generalised nodes suggest infiltration.
    nudge: Feel the neck, armpits and groins.
  cardiovascular: {finding: "Pulse 132, regular. A soft systolic flow murmur. No gallop or oedema."}
  ent: {finding: Dried blood in one nostril. Palatal petechiae and oozing gums. Tonsils and drums normal.}
  joints: {finding: Tender over both tibial shafts. No joint swelling or restriction.}
  legs: {finding: Petechiae and bruises on both legs. Shins tender. Calves soft and pulses normal.}
  neck: {finding: Several firm nodes on both sides. Thyroid normal. No venous distension.}
  eyes: {finding: Very pale conjunctivae. Pupils and fundi normal.}
  gait: {finding: Walks slowly and reluctantly. No ataxia.}

values: {haemoglobin: 62, white-cells: 38, neutrophils: 0.4, lymphocytes: 3.1, eosinophils: 0, platelets: 16, reticulocytes: 9, ldh: 1240, urate: 460, phosphate: 1.9, potassium: 4.7, crp: 28, esr: 64, ferritin: 340}

tests:
  fbc:
    essential: It shows failure of all three normal lines, with a high total white count.
    nudge: One basic blood test must be done today.
  blood-film:
    essential: It shows what the extra white cells are.
    nudge: Ask for someone to look at her blood under a microscope.
    report: About 90% of the white cells are small blasts with scanty cytoplasm and no granules or Auer rods. Very few platelets.
  urea-electrolytes:
    essential: Potassium and creatinine screen for tumour lysis.
    nudge: Check her potassium and kidney function.
  chest-xray:
    essential: A mediastinal mass must be excluded before any sedation.
    nudge: Before anyone sedates her, you need to see the middle of her chest.
  blood-cultures:
    essential: She is neutropenic and was febrile last night.
    nudge: Look for infection in her blood.
  flow-cytometry:
    reasonable: It gives the lineage.
    report: The blasts express CD19, CD10 and TdT, a precursor B-cell pattern.
  bone-marrow-biopsy:
    reasonable: It confirms the diagnosis, and is done at the specialist centre.
    report: The marrow is replaced by precursor B-cell blasts.
  ultrasound-abdomen:
    reasonable: It confirms the organomegaly and checks the kidneys.
    report: The liver and spleen are uniformly enlarged. No mass. Kidneys normal.
    picture: none
  lower-leg-xray:
    reasonable: It is a fair test for bone pain, though the count matters more.
    report: Faint lucent bands across the metaphyses. No fracture.
    picture: none
  lumbar-puncture:
    inappropriate: With 16 platelets it could cause bleeding and seed blasts. The specialist centre does it later.
  lymph-node-biopsy:
    inappropriate: Blood and marrow give the answer without surgery.
    report: The node is filled with blasts.
  ct-staging:
    inappropriate: It adds radiation and nothing to the diagnosis.
    report: Enlarged liver, spleen and peripheral nodes. No mediastinal mass.
  ultrasound-neck:
    reasonable: It shows the nature of the nodes, though the blood count matters more.
    report: Many enlarged, rounded nodes on both sides. No abscess. Thyroid normal.
  ct-abdomen-pelvis:
    inappropriate: Ultrasound shows the same without radiation.
    report: The liver and spleen are enlarged. No mass or collection.
  knee-xray:
    reasonable: It is a fair test for leg pain, though the count matters more.
    report: Faint lucent bands across the metaphyses. No fracture or effusion.
    picture: none
reasonableTests: [urate, ldh, group-and-save, crossmatch, fibrinogen, reticulocytes, ebv-test, cmv-serology, meningococcal-pcr, ferritin, b12-folate, urine-culture, direct-antiglobulin]

diagnosis:
  title: Acute lymphoblastic leukaemia
  code: C91.0
  synonyms: [ALL, B-ALL, acute leukaemia, leukaemia, acute lymphocytic leukaemia, lymphoblastic leukaemia, childhood leukaemia]
  giveaways: [blood cancer, lymphoblast]
  for:
    finding.bone-pain: Bone pain at night
    finding.pallor: Pallor with bruising
    exam.abdominal: Hepatosplenomegaly
    test.blood-film: Blasts

rivals:
  - title: Immune thrombocytopenia
    for: {finding.petechiae: Petechiae and bruises}
    against: {finding.tired: Unwell for a month, test.fbc: Other lines are abnormal too}
  - title: IgA vasculitis
    for: {finding.bone-pain: A non-blanching rash with leg pain}
    against: {exam.skin: Flat and widespread, test.fbc: Low platelets}
  - title: Aplastic anaemia
    for: {finding.fevers: Infection with pallor and bleeding}
    against: {exam.lymph-nodes: Enlarged nodes, test.blood-film: Blasts}

management:
  actions:
    refer:
      label: Refer today to paediatric oncology for marrow studies and chemotherapy
      weight: 3
      wordings: [oncology, haematology, haematologist, oncologist, chemotherapy, principal treatment centre]
    antibiotics:
      label: Give broad-spectrum IV antibiotics within the hour
      weight: 3
      wordings: [antibiotics, piperacillin, Tazocin, meropenem, febrile neutropenia protocol]
    lysis:
      label: Prevent tumour lysis
      weight: 3
      wordings: [allopurinol, rasburicase, hyperhydration, tumour lysis]
    transfuse:
      label: Support with platelets and red cells
      weight: 2
      wordings: [transfuse, platelet transfusion, red cells, blood products, transfusion]
    admit:
      label: Admit to a side room
      weight: 1
      wordings: [admit, side room, isolation, admission]
    family:
      label: Break the news with her parents present
      weight: 1
      wordings: [tell parents, break bad news, explain to parents, family support, specialist nurse]
  harmful:
    steroids:
      label: Giving steroids before the diagnosis is secured
      penalty: 2
      why: They can trigger tumour lysis and obscure the marrow.
      wordings: [start prednisolone, steroids now, steroids for ITP]
    nsaid:
      label: Giving an NSAID
      penalty: 2
      why: She is already bleeding, with very few platelets.
      wordings: [ibuprofen, NSAID, aspirin]
    discharge:
      label: Sending her home
      penalty: 3
      why: She could die of sepsis or bleeding within days.
      wordings: [send home, discharge home, manage as an outpatient]
  modelPlan: Admit to a side room and phone the paediatric oncology centre now. Take cultures and give IV piperacillin with tazobactam. Start hyperhydration with potassium-free fluid and allopurinol, with six-hourly tumour lysis bloods. Platelet transfusion for her bleeding, and red cells slowly as advised. Explain to her parents with the consultant and a specialist nurse. Transfer for marrow studies and chemotherapy.

hints:
  thinking:
    - {needs: [], leadsTo: finding.petechiae, text: "Start with what kind of spots these are, since that decides how urgent this is."}
    - {needs: [finding.petechiae], leadsTo: finding.pallor, text: "Those suggest too few platelets. Ask whether the other things that the marrow makes are failing too."}
    - {needs: [finding.bruises, finding.tired], leadsTo: finding.bone-pain, text: "She bleeds easily and has been fading for weeks. Ask whether anything hurts, and when."}
    - {needs: [finding.pallor, finding.petechiae], leadsTo: exam.abdominal, text: "A marrow can be empty or crowded. The size of her organs helps to tell which."}
  historyDone: She has symptoms of too few red cells, platelets and defences, and her bones hurt. One place makes all three.
  examinationDone: Nodes, liver and spleen are enlarged together in a pale, bruised child. Something is filling them.
  investigationsDone: The white count is high, yet there are almost no neutrophils. The film tells you what has taken their place.

teaching: Unexplained petechiae or hepatosplenomegaly in a child needs specialist assessment at once. Pallor, fever and bone pain separate leukaemia from immune thrombocytopenia. The first day's dangers are sepsis, bleeding, tumour lysis and a mediastinal mass. Give no steroids before the marrow is sampled. About nine in ten children are cured.
