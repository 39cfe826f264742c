format: 1
id: claudette-iqbal
title: Weary and out of sorts
specialty: Endocrinology
difficulty: 3
presentation: tiredness
hintPool: 5
patient: {name: Claudette Iqbal, age: 61, sex: female, manner: chatty}
setting: Outpatient clinic, 13:45
briefing: Referred to the general medical clinic after three visits to her GP with tiredness. She has written a list, and left it on the bus.
vitals: {heartRate: 74, bloodPressure: 148/88, respiratoryRate: 14, oxygenSaturation: 98, temperature: 36.7}

topics:
  bone-pain:
    name: Pain in the bones
    examples: [Any bone pain?, Do your bones ache?, Have you had any pain in your bones?]
  breaks:
    name: Broken bones
    examples: [Any broken bones?, Have you broken any bones?, Have you had any fractures?]

symptoms:
  fatigue:
    answer: Oh, I'm weary, my dear. Weary to my soul, and I used to dance till midnight. | I'm tired out, and not myself.
    onset: Eighteen months at least. It was before my niece's wedding. | A year and a half.
    onset-speed: It stole up on me. | Ever so gradually.
    trigger: I've been over and over it, and nothing happened. | Nothing that I can find.
    character: Heavy and flat, as if I'd aged twenty years. | Like a wrung-out dishcloth.
    severity: Six out of ten. I do things, but I drag myself. | About six.
    timing: Every day, from breakfast on. | It's always with me.
    progression: A bit worse these last six months. | Slowly worse.
    aggravating: Hot weather knocks me flat. | The heat, I think.
    relieving: Nothing, and I've tried lie-ins. | Rest doesn't touch it.
    treatments-tried: Ginseng, yoga, you name it. None of it helped. | All sorts, to no avail.
    previous-episodes: Never, I was a dynamo. | No, not before this.
  thirst:
    answer: I'm parched! I carry a bottle everywhere, like a teenager, and I pass gallons. | Always parched, and passing gallons.
    onset: About a year. | A year or so.
    progression: More so lately. | It's increased.
  urinary-frequency:
    answer: I pass gallons, and I'm up twice every night. And I'm always parched. | Gallons, day and night.
    onset: A year or so. | About a year.
  urinary:
    answer: I pass gallons, and I'm always parched. It doesn't sting. | Just gallons of it.
    onset: About a year. | A year, roughly.
  constipation:
    answer: I'm terribly bunged up. Every third day, and like pebbles. | Bunged up, despite the prunes.
    onset: A year or more. | Over a year.
  bowel-habit:
    answer: My bowels are bunged up, every third day or so. | I'm bunged up.
    onset: Over a year. | A year or more.
  muscle-aches:
    answer: I ache deep in my bones, the shins and hips mostly. | A deep ache in my bones.
    onset: About a year. | Many months.
    severity: A nagging four out of ten. It doesn't wake me. | Nagging, not severe.
  joint-pain:
    answer: It's not so much the joints as an ache deep in my bones. | More in my bones than my joints.
    onset: A year or so. | About a year.
  calf-pain:
    answer: Not my calves. It's an ache in my bones, down the shins. | Only the ache in my bones.
    onset: About a year. | Many months.
  mood:
    answer: I'm flat and ratty, with nothing to be sad about. | A bit low, for no reason.
    onset: About a year. | Much the same time.
  concentration:
    answer: My head's full of fog. Well, I left my list on the bus! | I'm foggy.
    onset: Six months or more. | Some months.
  memory:
    answer: I forget little things, lists and names. | A bit scatty.
    onset: Six months. | Half a year.
  abdominal-pain:
    answer: I get a vague grumbling in my tummy. Nothing sharp at present. | Just a mild grumble.
    onset: Some months. | On and off this year.
  heartburn:
    answer: A touch of indigestion now and then. I don't take anything for it. | Mild indigestion.
    onset: A few months. | Lately.
answers:
  complaint: I'm weary and out of sorts, and nobody can tell me why. | I'm tired all the time, my dear.
  tell-more: It's a bit of this and a bit of that, and I feel such a moaner. | It's hard to pin down. I'm just not right.
  ideas: I was sure it was sugar, but the finger-prick was normal. | I'd thought diabetes.
  concerns: That it's the start of dementia. Or that you'll say it's all in my head. | Not being believed.
  expectations: For someone to put it all together. | A proper answer.
  impact: I've given up salsa, and I loved my salsa. | I've stopped dancing.
  weight-change: My weight hasn't budged in ten years. | It hasn't budged.
  appetite: My appetite's fair. | I eat well enough.
  night-sweats: No night sweats since the change. | None.
  sweating: I'm not sweaty. | No unusual sweating.
  cough: I've no cough. | None at all.
  breast: No breast lumps, and my mammogram was clear last year. | Nothing there.
  lumps: I've found no lumps anywhere. | No lumps.
  back-pain: My back's all right, funnily enough. | No back pain.
  flank-pain: Nothing now, but I passed a kidney stone last year. Worse than childbirth! | Not since my kidney stone.
  haematuria: I've seen no blood in my water lately. | None now.
  blood-in-stool: No blood in my motions. | Never.
  temperature-intolerance: I don't feel the cold. | No, I'm not a chilly person.
  enjoyment: I still love company, when I've the energy. | I do still enjoy things.
  sleep: I sleep well between trips to the bathroom. | Not badly.
  fluid-intake: I'm so parched that I drink three litres a day, and pass it all again. | Three litres, and still parched.
  injury: I broke my wrist last winter, just tripping on the carpet. | A broken wrist, from a little trip. I broke it on carpet!
  medical-history: Blood pressure, and a kidney stone last year. And I broke my wrist tripping on the carpet. | Blood pressure, a kidney stone, and I broke my wrist.
  admissions: I was in overnight with a kidney stone last year. | Only for the kidney stone.
  blood-pressure: My blood pressure's been up for three years. | It's a bit high, and treated.
  diabetes: I'm not diabetic. They've checked twice. | No diabetes.
  cancer-history: I've never had cancer. | No, thank God.
  surgery: I've had no operations. | None.
  previous-care: The GP did a blood count and a sugar, and said they were fine. | Three GP visits and a few basic tests.
  medication: Just indapamide, a water tablet for my blood pressure. | Only indapamide.
  medication-changes: I was switched to indapamide six months ago. | The indapamide is fairly new.
  supplements: I tried ginseng. No calcium, vitamin D or antacids. | Only ginseng, and I've stopped that.
  allergies: No allergies. | None.
  family-history: Mum had arthritis. Nobody's had gland trouble or anything odd in their blood tests. | Nothing of note.
  smoking: I've never smoked. | Never.
  alcohol: A rum punch at parties. | Very little alcohol.
  recreational-drugs: No drugs, my dear! | Never.
  diet: Rice, fish and vegetables, and an ordinary amount of milk. | Good home cooking.
  exercise: I used to dance salsa. Now I just walk to the shops. | Only a little walking.
  occupation: I'm a hotel receptionist. | I work the front desk at a hotel.
  living-situation: I live with my husband. | Just the two of us.
  support: I've three sisters, all with opinions. | A big family.
  periods: My periods stopped at fifty-two. | Nine years ago.
  obstetric-history: I had two boys, both normal births. | Two children.
  sexual-history: Only my husband. | Just him.
  travel: I've not been abroad for two years. | No recent trips.
  immunisation: I've had all my jabs. | Up to date.
  driving: I don't drive. Hence the bus! | No licence.
  bone-pain: I do ache deep in my bones, the shins and hips mostly. | A deep ache in my bones, yes.
  breaks: I broke my wrist last winter, just tripping on the carpet. | I broke my wrist, from a little trip.
findings:
  stone:
    label: Kidney stone last year
    weight: 3
    topics: [medical-history, admissions, flank-pain]
    tells: [kidney stone]
    why: Stones are end-organ damage, and a reason for surgery.
    question: Have you had any medical problems in the past?
    nudge: Ask what has taken her to hospital in recent years.
    direction: Events that seemed unrelated may belong to this story.
  fracture:
    label: Wrist fracture after a simple trip
    weight: 2
    topics: [injury, medical-history, breaks]
    tells: [broke]
    why: The hormone strips cortical bone, especially at the distal radius.
    question: Have you had any falls or injuries?
    nudge: Ask about past injuries.
    direction: How easily she is hurt says something about her skeleton.
  water:
    label: Thirst and polyuria
    weight: 3
    topics: [thirst, fluid-intake, urinary-frequency, urinary]
    tells: [parched, gallons]
    why: High calcium stops the kidney concentrating urine.
    question: Have you been more thirsty than usual?
    nudge: Ask about fluid going in and coming out.
    direction: Glucose is not the only thing that upsets water balance.
  constipation:
    label: Constipation
    weight: 2
    topics: [constipation, bowel-habit]
    tells: [bunged up]
    why: Calcium slows smooth muscle.
    question: How have your bowels been?
    nudge: Include her bowels.
    direction: With vague tiredness, each system adds a piece.
  bones:
    label: Aching bones
    weight: 2
    topics: [muscle-aches, joint-pain, calf-pain, bone-pain]
    tells: [my bones]
    why: It reflects increased bone turnover.
    question: Have you had any aches in your muscles or joints?
    nudge: Ask about aches and pains.
    direction: Where she feels them may show which tissue is involved.
  mood:
    label: Low mood without a cause
    weight: 1
    topics: [mood]
    tells: [ratty]
    why: Hypercalcaemia is often mistaken for depression.
    question: How has your mood been?
    nudge: Ask how her spirits are.
    direction: Chemistry can alter the mind.
  thiazide:
    label: Takes indapamide
    weight: 2
    topics: [medication, medication-changes]
    tells: [indapamide]
    why: Thiazide-like drugs raise calcium further, though her symptoms began first.
    question: What medicines do you take?
    nudge: Check her prescriptions.
    direction: A common tablet may be making matters worse.
  weight:
    label: Stable weight
    weight: 1
    topics: [weight-change]
    tells: [budged]
    why: Eighteen months without weight loss makes cancer an unlikely cause.
    question: Have you lost any weight?
    nudge: Screen for a change in weight.
    direction: It helps to separate slow benign causes from malignant ones.
examination:
  general:
    finding: Looks well, with a BMI of 27. No pallor, clubbing or wasting.
    required: Cachexia or clubbing would suggest a malignant cause.
    nudge: Look her over for signs of serious disease.
  neck:
    finding: No goitre, mass, scar or nodes.
    required: An adenoma is almost never palpable, so a mass would suggest carcinoma.
    nudge: Feel the front of her neck.
  abdominal:
    finding: Soft and not tender, with firm stool palpable in the left iliac fossa. No organomegaly or loin tenderness.
    required: It looks for a mass behind the change in bowel habit.
    nudge: Palpate her abdomen and loins.
  hydration: {finding: A slightly dry tongue. Turgor and capillary refill normal.}
  joints: {finding: Mild tenderness over both shins. Slight deformity of the left wrist from a healed fracture. No synovitis.}
  rectal: {finding: With a chaperone. Hard brown stool. No mass or blood.}
values: {adjusted-calcium: 2.94, phosphate: 0.68, alp: 142, ggt: 24, pth: 16.8, creatinine: 82, vitamin-d: 54}
tests:
  bone-profile:
    essential: High calcium with low phosphate explains every symptom.
    nudge: One routine panel of minerals is often left out of a tiredness screen.
  pth:
    essential: A level that is not suppressed separates this from malignancy.
    nudge: If a mineral is out of range, measure the hormone that controls it.
  urea-electrolytes:
    essential: Kidney function is at risk, and is one criterion for surgery.
    nudge: Check her kidney function.
  urine-calcium: {reasonable: It excludes familial hypocalciuric hypercalcaemia and is best measured off the diuretic., report: "Calcium excretion is raised at 9.4 mmol a day, with a clearance ratio of 0.024."}
  dexa: {reasonable: It measures the damage to bone., report: "T-score −2.9 at the distal radius, −2.5 at the hip and −1.8 at the spine."}
  ultrasound-renal: {reasonable: It looks for further stones., report: A 7 mm stone in the lower pole of the left kidney. No hydronephrosis., picture: none}
  ct-kub: {reasonable: It looks for further stones., report: A 7 mm non-obstructing stone in the left kidney., picture: {stone: {side: left, site: kidney}}}
  ultrasound-neck: {reasonable: It guides surgery once the biochemistry is clear., report: A 14 mm hypoechoic nodule behind the lower pole of the right thyroid lobe.}
  sestamibi-scan: {reasonable: It guides surgery., report: A single focus of retained tracer below the right thyroid lobe.}
  ecg: {reasonable: Calcium affects repolarisation., report: Sinus rhythm at 74. The QTc is short at 355 ms., picture: {qtc: 355}}
  phq-9: {reasonable: Her mood is flat., report: PHQ-9 score 8.}
  ct-staging: {inappropriate: The hormone level makes a search for cancer unnecessary., report: "A small left renal stone. No mass, enlarged nodes or metastases."}
  ct-head: {inappropriate: Her fogginess has a metabolic cause.}
  ct-abdomen-pelvis: {inappropriate: Her abdominal symptoms are metabolic., report: A 7 mm left renal stone and a loaded colon. No mass.}
  abdominal-xray: {inappropriate: Constipation needs no X-ray., report: Faecal loading and a small opacity over the left kidney., picture: {faecalLoading: true, stone: {side: left, site: kidney}}}
  hand-xray: {inappropriate: It adds nothing to the biochemistry., report: Thin cortices and a healed fracture of the left distal radius.}
  ultrasound-abdomen: {reasonable: It looks at the kidneys as well as the rest., report: "A 7 mm stone in the left kidney, with no hydronephrosis. Liver and gallbladder normal.", picture: none}
reasonableTests: [vitamin-d, protein-electrophoresis, free-light-chains, chest-xray, ferritin, b12-folate, coeliac-serology, ace, fit, serum-osmolality, urine-electrolytes, cognitive-test, bence-jones, immunoglobulins, urine-culture, lipids, ggt, cortisol, ca-125, gad-7, urate, creatine-kinase]
diagnosis:
  title: Primary hyperparathyroidism
  code: E21.0
  synonyms: [hyperparathyroidism, parathyroid adenoma, PHPT, primary HPT, overactive parathyroid]
  giveaways: [parathyroid, adenoma]
  for:
    finding.stone: Kidney stone
    finding.fracture: Fragility fracture
    test.bone-profile: High calcium and low phosphate
    test.pth: Raised PTH
rivals:
  - title: Hypercalcaemia of malignancy
    for: {finding.bones: Bone pain with high calcium}
    against: {finding.weight: Stable weight, test.pth: PTH not suppressed}
  - title: Type 2 diabetes
    for: {finding.water: Thirst and polyuria}
    against: {test.hba1c: Normal HbA1c}
  - title: Depression
    for: {finding.mood: Flat and tired}
    against: {answer.enjoyment: Enjoyment preserved, finding.water: Thirst and polyuria}
management:
  actions:
    surgery: {label: Refer for parathyroidectomy, weight: 3, wordings: [parathyroidectomy, parathyroid surgery, endocrine surgeon, remove adenoma, surgical referral]}
    thiazide: {label: Stop the indapamide, weight: 3, wordings: [stop indapamide, stop thiazide, stop diuretic, switch indapamide, replace indapamide]}
    fluids: {label: Keep her well hydrated, weight: 1, wordings: [hydration, drink plenty, oral fluids, fluid intake]}
    localise: {label: Localise the gland before surgery, weight: 2, wordings: [sestamibi, neck ultrasound, localisation, MIBI]}
    bone: {label: Assess and protect her bones, weight: 2, wordings: [DEXA, DXA, bone density, bisphosphonate]}
    kidneys: {label: Image the kidneys and measure urine calcium, weight: 1, wordings: [renal ultrasound, urine calcium, urinary calcium, renal imaging]}
    monitor: {label: Recheck calcium and warn of the symptoms of a rise, weight: 1, wordings: [repeat calcium, monitor calcium, recheck calcium, safety net]}
  harmful:
    raise: {label: Adding calcium or another thiazide, penalty: 2, why: Both push the calcium higher., wordings: [calcium supplements, Adcal, bendroflumethiazide, calcium carbonate]}
    restrict: {label: Restricting her fluids, penalty: 2, why: Her thirst is what protects her from a crisis., wordings: [fluid restriction, restrict fluids]}
  modelPlan: Stop indapamide and use amlodipine instead. Drink plenty. Repeat calcium in two weeks, with urine calcium, and come urgently if vomiting or confused. DEXA and renal ultrasound. Refer for parathyroidectomy, with neck ultrasound and sestamibi to localise the gland.
hints:
  thinking:
    - {needs: [], leadsTo: finding.stone, text: "When symptoms are vague, hard events are more useful. Ask what has actually happened to her health lately."}
    - {needs: [finding.stone], leadsTo: finding.water, text: Think what stones are made of. An excess of it would also change how her kidneys handle water.}
    - {needs: [finding.stone, finding.water], leadsTo: test.bone-profile, text: One mineral links these. Measure it.}
    - {needs: [test.bone-profile], leadsTo: test.pth, text: Two causes account for nearly all results like this. One hormone level tells them apart.}
  historyDone: Kidneys, skeleton, gut and mood are all affected, slowly and without weight loss. An old rhyme lists the four.
  examinationDone: Finding so little is useful. A malignant cause would usually have shown itself by now.
  investigationsDone: With the mineral this high, its controlling hormone should be switched off. Ask why it is not.
teaching: Include calcium when tiredness comes with thirst, constipation or stones. A high or even normal PTH alongside high calcium means primary hyperparathyroidism, while malignancy suppresses it. Stop thiazides and exclude familial hypocalciuric hypercalcaemia. Symptoms, stones, fractures or a calcium of 2.85 mmol/L or more are reasons for surgery, and scans only guide the surgeon.
