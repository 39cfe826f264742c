format: 1
id: duncan-ellery
title: Coughing for weeks
specialty: Respiratory
difficulty: 2
presentation: cough
hintPool: 4

patient: {name: Duncan Ellery, age: 39, sex: male, manner: calm}
setting: Outpatient clinic, 14:00
briefing: Referred by his GP with a persistent cough. No tests came with the letter. He has been sitting in the main waiting room with a book.
vitals: {heartRate: 92, bloodPressure: 114/72, respiratoryRate: 18, oxygenSaturation: 96, temperature: 37.7}

symptoms:
  cough:
    answer: Yes, I've had a cough for quite a while. | I have, and it's persistent.
    onset: About ten weeks now. | Roughly ten weeks.
    onset-speed: Very gradually. I hardly noticed at first. | It crept up on me.
    trigger: Nothing obvious. It didn't start with a cold. | I can't point to anything.
    character: It began dry, and it's become loose. | It's a wet cough now.
    severity: Enough that colleagues comment. | Moderately bad.
    timing: Every day, and mornings most of all. | Daily.
    progression: It's slowly and steadily worsening. | A little worse each week.
    aggravating: Nothing in particular. | I haven't found anything.
    relieving: Nothing seems to ease it. | Nothing, really.
    treatments-tried: I've had amoxicillin and then doxycycline. Neither did anything. | Amoxicillin and doxycycline, with no effect.
    previous-episodes: No, my chest has always been good. | Never before.
  sputum:
    answer: I bring up yellowish phlegm, and twice it's had flecks of blood in it. | Yellow, with flecks of blood twice.
    onset: For about six weeks. | Six weeks or so.
    severity: A tablespoon a day, perhaps. | Not a great deal.
  haemoptysis:
    answer: I've seen flecks of blood twice. | Just flecks, on two occasions.
    onset: Both in the last fortnight. | Within two weeks.
    severity: A tiny amount. | Very little.
  night-sweats:
    answer: I wake up drenched, and have to change the sheets. | I'm drenched most nights.
    onset: For about six weeks. | A month and a half.
    timing: Four or five nights a week. | Most nights.
  sweating:
    answer: Not by day, but I wake drenched at night. | I'm drenched at night.
    onset: About six weeks. | A month and a half.
  fever:
    answer: I feel feverish most evenings. It's been about 38 when I've checked. | Mildly feverish in the evenings.
    onset: For six or seven weeks. | Well over a month.
    timing: Late afternoon and evening. | Towards the end of the day.
  weight-change:
    answer: I've lost seven kilos without meaning to. | Seven kilos down.
    onset: Over two or three months. | Since the cough began.
  appetite:
    answer: My appetite's poor. | I'm not very hungry.
    onset: A couple of months. | About two months.
  fatigue:
    answer: I'm unusually tired. | I've very little energy.
    onset: Two months or so. | For a couple of months.
  breathlessness:
    answer: I'm slightly short of breath when I cycle. | Only a little, with exercise.
    onset: The last month. | A few weeks.

answers:
  complaint: I've been coughing for weeks, and my GP thought you should see me. | It's a cough that hasn't cleared.
  tell-more: I assumed it would burn itself out. I've been feeling generally below par with it. | It's simply gone on too long.
  ideas: I supposed it was a stubborn chest infection. | Some sort of lingering infection.
  concerns: I did wonder about lymphoma. And I'd hate to pass anything on. | Cancer, and whether it's catching.
  expectations: An X-ray, I imagine, and an explanation. | I'd like a diagnosis.
  impact: I'm still working, but I'm in bed by eight. | I'm just about keeping up.
  chest-pain: I've had no chest pain. | No pain.
  wheeze: I don't wheeze. | No wheezing.
  lumps: I haven't found any lumps. | No swollen glands.
  headache: I've had no headaches. | None.
  back-pain: My back's fine. | No back pain.
  itch: I'm not itchy. | No itching.
  vision: My eyesight's good, including colours. | No trouble with my sight.
  jaundice: I've never had jaundice or liver trouble. | Never.
  sleep: My nights are rather broken. | I don't sleep well at present.
  exercise-tolerance: I can walk as far as I like, only slower. | No real limit.
  medical-history: I've no medical conditions. | I've always been well.
  lung-history: I've never had asthma or lung disease. | Nothing before.
  diabetes: I'm not diabetic. | No.
  steroids: I've never had steroids or anything for my immune system. | Nothing like that.
  surgery: I've had no operations. | None.
  medication: I take nothing regularly. | No medicines.
  antibiotics: I've had amoxicillin and doxycycline, a week of each, with no improvement. | Amoxicillin, then doxycycline. Neither worked.
  previous-care: I saw the GP twice, and had amoxicillin and doxycycline to no effect. No X-ray yet. | Two visits, and amoxicillin and doxycycline.
  allergies: I have no allergies. | None.
  immunisation: I had the usual childhood ones, but never the BCG. | No BCG, otherwise complete.
  family-history: My parents are both well. | Nothing runs in the family.
  sick-contacts: One of our residents coughed all last winter, and ended up on six months of tablets. I was his key worker. I missed the screening letter. | A resident I worked closely with needed six months of tablets for his chest.
  occupation: I'm a support worker in a hostel for homeless men. | I work in a homeless hostel.
  exposures: No dust or chemicals. The hostel where I work is crowded and badly ventilated. | Only the stuffy air at the hostel.
  travel: I was born in Shropshire, and I've only been to France. | No travel to speak of.
  smoking: I've never smoked. | I've never smoked at all.
  alcohol: I have two or three beers a week. | Very little.
  recreational-drugs: I've never used drugs. | No, never.
  living-situation: I live with my wife and our daughter, who's three. They both seem well. | With my wife and our daughter, aged three.
  support: My wife's very supportive. | I've good support.
  sexual-history: I've been with my wife for twelve years, and nobody else. | Only my wife.
  sti-history: I've had no infections, and I've never had an HIV test. | None, and never tested.
  animals: We have no pets. | No animals or birds.
  diet: I eat a normal mixed diet. | Nothing unusual.
  exercise: I cycle to work. | Mostly cycling.
  driving: I drive occasionally. | Yes, now and then.

findings:
  sweats:
    label: Drenching night sweats
    weight: 3
    topics: [night-sweats, sweating]
    tells: [drenched]
    why: Drenching sweats suggest chronic infection or lymphoma.
    question: Have you had night sweats?
    nudge: Ask whether he sweats in bed.
    direction: Some slow illnesses show themselves at night.
  weight:
    label: Has lost seven kilograms
    weight: 2
    topics: [weight-change]
    tells: [seven kilos]
    why: Wasting shows a systemic illness rather than an irritable airway.
    question: Have you lost any weight?
    nudge: Ask about his weight.
    direction: It separates a nuisance cough from a consuming one.
  fever:
    label: Evening fevers
    weight: 1
    topics: [fever]
    tells: [feverish]
    why: A prolonged low fever points to a slow-growing organism.
    question: Have you had any fevers?
    nudge: Ask about his temperature over these weeks.
    direction: The pattern of any fever is a clue to its cause.
  haemoptysis:
    label: Small haemoptyses
    weight: 2
    topics: [haemoptysis, sputum]
    tells: [flecks]
    why: Blood suggests that lung is being destroyed, as in a cavity.
    question: Have you coughed up any blood?
    nudge: Ask what he has seen in his phlegm.
    direction: It is a red flag in any long cough.
  contact:
    label: Close contact with a man treated for months
    weight: 3
    topics: [sick-contacts]
    tells: [six months of tablets]
    why: Prolonged close contact is the strongest risk factor, and disease usually follows within two years.
    question: Have you been in contact with anyone who was ill?
    nudge: Ask about people around him who have been ill, going back a year or more.
    direction: Some infections take many months to appear.
  hostel:
    label: Works in a homeless hostel
    weight: 2
    topics: [occupation, exposures]
    tells: [hostel]
    why: Hostels and prisons are high-risk settings in the UK, whatever a person's origin.
    question: What do you do for work?
    nudge: Find out where he spends his working day.
    direction: Work can expose the lungs to more than dust.
  antibiotics:
    label: No response to two antibiotics
    weight: 1
    topics: [antibiotics, previous-care, cough.treatments-tried]
    tells: [amoxicillin]
    why: Ordinary bacterial infection would have responded.
    question: Have you had any antibiotics for this?
    nudge: Ask what the GP has already tried.
    direction: A failed treatment is evidence too.
  child:
    label: Lives with a child of three
    weight: 1
    topics: [living-situation]
    tells: [our daughter]
    why: Young children can progress quickly to meningeal or miliary disease and need prompt assessment.
    question: Who do you live with?
    nudge: Ask who is at home.
    direction: Who shares his home can change what you need to arrange.

examination:
  general:
    finding: Thin and slightly pale, warm to touch. BMI 19. No clubbing or jaundice. No BCG scar.
    required: It confirms wasting and looks for clubbing.
    nudge: Look at his build, hands and upper arms.
  respiratory:
    finding: Trachea central. Crackles below the right clavicle that persist after coughing, with a small patch of bronchial breathing. Bases clear.
    required: Apical signs narrow the differential.
    nudge: Listen at the very top of each lung.
  lymph-nodes:
    required: Nodes would suggest spread or lymphoma, and offer a site for biopsy.
    nudge: Feel his neck and the other node groups.

values: {haemoglobin: 118, platelets: 452, crp: 64, esr: 72, albumin: 32, sodium: 133, vitamin-d: 28, ferritin: 430}

tests:
  chest-xray:
    essential: Upper zone cavitation suggests the diagnosis and marks him as infectious.
    nudge: Get a film, and look hard behind the clavicles.
    report: Patchy shadowing in the right upper zone, around a 3 cm thick-walled cavity. No effusion.
    picture: {cavity: {side: right, zone: upper}}
  sputum-tb:
    essential: Three samples for smear, PCR and culture confirm it and show drug sensitivity.
    nudge: Routine culture will miss some organisms. Ask for special stains on his sputum.
    report: Acid-fast bacilli seen in all three samples. PCR detects Mycobacterium tuberculosis, with no rifampicin resistance.
  hiv-test:
    essential: Everyone with this diagnosis should be offered one, since it changes treatment.
    nudge: Offer a test for the commonest hidden cause of weak immunity.
  lft:
    essential: Three of the four drugs can injure the liver.
    nudge: Get a baseline for the organ that long treatment may harm.
  igra:
    inappropriate: It cannot tell latent from active infection, and a negative result would not exclude disease.
    report: Positive.
  ct-chest:
    reasonable: It defines the extent, though the film and sputum are enough.
    report: A thick-walled cavity in the right upper lobe, with surrounding tree-in-bud nodules.
    picture: {cavity: {side: right, zone: upper}}
  bronchoscopy:
    inappropriate: He is producing sputum, and the procedure would expose staff.
    report: Inflamed right upper lobe bronchus. Washings contain acid-fast bacilli.
  spirometry:
    inappropriate: It adds nothing and spreads infectious aerosol.
  ct-staging:
    inappropriate: Sputum should be examined before any search for cancer.
    report: A cavity with surrounding nodules in the right upper lobe. Nothing elsewhere.
  ctpa:
    inappropriate: Ten weeks of fever and wasting do not suggest an embolus.
    report: No embolus. A thick-walled cavity in the right upper lobe.
    picture: {cavity: {side: right, zone: upper}}
  ct-aorta:
    inappropriate: Nothing suggests the aorta.
    report: Normal aorta. A thick-walled cavity in the right upper lobe.
    picture: {cavity: {side: right, zone: upper}}
  pet-ct:
    inappropriate: It cannot tell infection from cancer, and the sputum can.
    report: Intense uptake around a cavity in the right upper lobe.
reasonableTests: [sputum-culture, hepatitis-serology, vitamin-d, blood-cultures, ldh, anca, blood-film, respiratory-virus-swab, ace]

diagnosis:
  title: Pulmonary tuberculosis
  code: A15.0
  synonyms: [tuberculosis, TB, pulmonary TB, active TB, active tuberculosis, cavitating tuberculosis]
  giveaways: [mycobacterium, acid-fast, tubercle]
  for:
    finding.sweats: Night sweats and weight loss
    finding.contact: A close contact
    test.chest-xray: An upper zone cavity
    test.sputum-tb: Acid-fast bacilli

rivals:
  - title: Lung cancer
    for: {finding.haemoptysis: Haemoptysis with weight loss}
    against: {answer.smoking: Never smoked and only 39, test.sputum-tb: Positive smear}
  - title: Hodgkin lymphoma
    for: {finding.sweats: Sweats and fever}
    against: {exam.lymph-nodes: No nodes, test.chest-xray: A cavity and a normal mediastinum}
  - title: Community-acquired pneumonia
    for: {finding.fever: Fever with a productive cough}
    against: {answer.cough.onset: Ten weeks long, finding.antibiotics: Two antibiotics failed}

management:
  actions:
    drugs:
      label: Start four-drug treatment, for six months in all
      weight: 3
      wordings: [RIPE, rifampicin, isoniazid, quadruple therapy, anti-TB therapy, antituberculous, RHZE, TB treatment]
    isolate:
      label: Separate him from others until two weeks into treatment
      weight: 2
      wordings: [isolate, isolation, negative pressure, side room, mask, off work]
    notify:
      label: Notify the health protection team
      weight: 2
      wordings: [notify, notifiable, public health, UKHSA, health protection]
    contacts:
      label: Trace contacts, starting with his daughter
      weight: 3
      wordings: [contact tracing, screen contacts, screen family, trace contacts, screen household, screen daughter]
    safety:
      label: Give pyridoxine, and check vision and liver function
      weight: 1
      wordings: [pyridoxine, vitamin B6, visual acuity, colour vision, monitor LFTs]
    adherence:
      label: Give him a case worker to support adherence
      weight: 1
      wordings: [TB nurse, TB team, TB service, adherence, directly observed therapy]
  harmful:
    monotherapy:
      label: Treating with a single active drug
      penalty: 2
      why: It breeds resistance and delays cure.
      wordings: [isoniazid alone, monotherapy, ciprofloxacin, trial of levofloxacin]
    immunosuppress:
      label: A trial of steroids
      penalty: 2
      why: Without treatment of the infection, it would spread.
      wordings: [trial of steroids, trial of prednisolone, inhaled corticosteroid]
  modelPlan: Give him a mask and a side room now. Refer to the TB team today and start rifampicin, isoniazid, pyrazinamide and ethambutol for two months, then the first two for four more. Add pyridoxine, and check visual acuity first. He stays off work for at least two weeks of treatment. Notify the health protection team. Begin contact tracing at home and at the hostel, with urgent paediatric review of his daughter.

hints:
  thinking:
    - {needs: [], leadsTo: finding.weight, text: "With a long cough, ask whether the rest of him is ill too. His weight is a good place to start."}
    - {needs: [finding.sweats], leadsTo: finding.contact, text: "Those nights suggest a slow infection or a disease of the glands. For the first, he must have met a source."}
    - {needs: [test.chest-xray], leadsTo: test.sputum-tb, text: "Few things hollow out the top of a young man's lung. His sputum can tell you which, if you ask for the right test."}
  historyDone: Months of cough, fever and wasting followed a winter beside a man who needed very long treatment. What is treated for that long?
  examinationDone: The signs are at the apex, where oxygen is highest, and his nodes are normal.
  investigationsDone: A cavity and a positive smear give the cause, and also tell you that he is infectious today.

teaching: Consider tuberculosis in any cough beyond three weeks with sweats or weight loss, including in people born in the UK. Send three sputum samples; an interferon-gamma test does not diagnose active disease. Isolate, notify, test for HIV and trace contacts, young children first. Standard treatment is four drugs for two months and two for four more.
