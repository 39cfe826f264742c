format: 1
id: farida-whitlock
title: Fed up with this cough
specialty: Respiratory
difficulty: 2
presentation: cough
hintPool: 4

patient: {name: Farida Whitlock, age: 59, sex: female, manner: chatty}
setting: Outpatient clinic, 11:20
briefing: Referred by a new GP for an opinion on her cough. She looks well, and has a box of tissues in her handbag.
vitals: {heartRate: 80, bloodPressure: 126/78, respiratoryRate: 16, oxygenSaturation: 96, temperature: 36.8}

topics:
  chest-infections:
    name: Chest infections
    examples: [Do you get many chest infections?, How often do you get infections?, How many chest infections do you get a year?, Do you get recurrent infections?, How often do you have flare-ups?]

symptoms:
  cough:
    answer: Do I cough! They know me by it in the library. | Oh yes, I'm a champion cougher.
    onset: Fifteen years at least, and I was chesty long before that. | A good fifteen years.
    onset-speed: So gradually I couldn't give you a date. | It crept up over years.
    trigger: Nothing I can put a finger on. It just moved in and stayed. | No one thing.
    character: Wet and rattly. Not at all ladylike. | A loose, fruity cough.
    severity: It's more embarrassing than painful. I've given up the theatre. | Bad enough to rule my life.
    timing: Every single day, and the first hour of the morning is a performance. | Daily, and worst on getting up.
    progression: Worse these last three years. This month's about my usual. | Slowly worse over the years.
    aggravating: Bending down, or turning over in bed. And any cold goes straight there. | Changing position sets it off.
    positional: Lying on my side or bending over gets it all moving. | It's worse when I bend or roll over.
    relieving: Once I've had a good clear-out, I get an hour or two's peace. | Clearing my chest.
    treatments-tried: I've had blue inhalers and brown inhalers, and I might as well have puffed them at the cat. | Inhalers, which did nothing.
    previous-episodes: It's never really been away, so I can't say it's come back. | It's always there.
  sputum:
    answer: I bring up about half a teacup of phlegm every day, thick and yellowy-green. Sorry, you did ask. | Half a teacup a day, yellow or green.
    onset: For ten years or more. | Years and years.
    character: Thick and yellowy-green. It's darker and smells when I'm poorly. | Thick and coloured.
    timing: Mostly in the mornings. | First thing, mainly.
  haemoptysis:
    answer: I've had a thread of blood two or three times, only when I've been poorly with it. None since the spring. | Just a thread, during bad spells.
    onset: The first was a couple of years ago. | Two years back.
    severity: Barely enough to mark a tissue. | Very little.
  breathlessness:
    answer: I puff a bit on hills, though I can still talk, naturally. | Only on hills.
    onset: Two or three years. | A few years.
    exertional: Only if I hurry or climb. | Just with effort.
  fatigue:
    answer: I do get tired. All that coughing's a workout. | I flag by the afternoon.
    onset: The last couple of years. | A year or two.
  incontinence:
    answer: Well, between us, I leak a little when I cough hard. | A small leak with coughing.
    onset: About five years. | Some years now.
  urinary:
    answer: Only a little leak when I cough. Otherwise all's well. | Just the odd leak.
    onset: Five years or so. | Some years.

answers:
  complaint: It's this wretched cough. My new GP said, has nobody ever looked into this? And I said, do you know, they haven't. | I'm thoroughly fed up with coughing.
  tell-more: I'd come to think it was just me, like having big feet. But it does get me down. | I've put up with it, and I'd like to stop.
  ideas: I was told asthma, and then just a weak chest, whatever that means. | I've been told all sorts.
  concerns: I don't want to end up on oxygen. And I'm worried the medicines will stop working. | That it'll keep getting worse.
  expectations: A name for it, and something I can do myself. | I'd like a proper diagnosis.
  impact: I've left the choir, and I sit at the ends of rows. | It's spoiled my social life.
  recent-illness: I get one chest infection after another, four or five a year. The last cleared two months ago. | Four or five infections a year.
  antibiotics: I have four or five courses a year for my chest. It clears a bit, then back it comes. The last was two months ago. | Four or five lots a year.
  previous-care: I'm at the surgery four or five times a year with chest infections. I've never had a scan. | Four or five visits a year, and no scan.
  medical-history: I had whooping cough dreadfully at four, and then pneumonia. Nothing else but this chest. | Whooping cough and pneumonia, as a child.
  lung-history: I had whooping cough and pneumonia at four. They called this asthma once, but never tested it. | Bad whooping cough when I was small.
  admissions: I was in for six weeks at the age of four, with whooping cough and pneumonia. Not since, bar the babies. | Only with whooping cough, as a child.
  weight-change: My weight hasn't budged in ten years. | It hasn't budged.
  appetite: My appetite's very healthy, thank you. | I eat well.
  fever: I've no fever at the moment. Only when I'm poorly with it. | Not just now.
  night-sweats: No night sweats, not since the change. | None.
  sweating: I'm not a sweaty person. | No sweats.
  wheeze: It's more a rattle than a wheeze. | I don't really wheeze.
  chest-pain: No chest pain. | Nothing hurts.
  runny-nose: My nose and sinuses are fine. | No catarrh.
  facial-pain: I get no sinus pain. | None.
  heartburn: I don't get heartburn. | No indigestion.
  swallowing: Nothing goes down the wrong way. | I swallow fine.
  joint-pain: My joints are fine. No arthritis. | No joint trouble.
  bowel-habit: My bowels are regular as the post. | No bowel trouble.
  leg-swelling: My ankles don't swell. | No swelling.
  sleep: I cough when I turn over, but I drop off again. | Not too badly.
  mood: It gets me down at times, but I'm not depressed. | Just fed up.
  exercise-tolerance: I can do two miles on the flat. | A couple of miles.
  atopy: I've no hay fever or eczema. | Neither.
  steroids: Only the brown inhaler, which I stopped. Nobody's tested my immune system. | No steroid tablets.
  surgery: I've had no operations. | None.
  medication: Just a blue inhaler, which does nothing. | Only that useless inhaler.
  allergies: No allergies. | None at all.
  immunisation: I missed my baby jabs. I have the flu one, but I've never had the pneumonia one. | Only the flu jab.
  family-history: Nobody else has a chest like mine. No cystic fibrosis. | Nothing in the family.
  sick-contacts: I've never been near TB that I know of. | Nobody's ill.
  smoking: I've never smoked, not one puff, and nor has my husband. | Never smoked in my life.
  alcohol: A glass of wine on a Sunday. | One a week.
  recreational-drugs: Heavens, no drugs. | Never.
  occupation: I'm a librarian. A noisy one. | I work in the town library.
  exposures: Only book dust. No mould or chemicals. | Nothing nasty.
  animals: We have a cat. No birds. | Just the cat.
  living-situation: I live with my husband, who has earplugs. | With my husband.
  support: My husband's a dear, and the boys are near. | I've plenty of support.
  obstetric-history: I've two sons, and fell for both with no trouble. | Two boys.
  sexual-history: Just my husband, these thirty-three years. | Only my husband.
  diet: I cook everything from scratch. | A good diet.
  exercise: I walk, and I garden. | Walking, mostly.
  travel: Only Portugal, last year. I was born in Bradford. | Nowhere exotic.
  driving: I drive, yes. | I've a little car.
  chest-infections: Oh, one chest infection after another. Four or five a year, and each needs antibiotics. | Four or five a year, regular as the seasons.

findings:
  years:
    label: Has coughed for fifteen years
    weight: 1
    topics: [cough.onset]
    tells: [fifteen years]
    why: So long a course rules out cancer and active tuberculosis as the cause.
    question: How long have you had the cough?
    nudge: Ask how far back the cough goes.
    direction: Weeks, months and years each have their own list.
  sputum:
    label: Copious purulent sputum every day
    weight: 3
    topics: [sputum]
    tells: [teacup]
    why: Large daily volumes of purulent sputum are the cardinal symptom.
    question: Do you bring up any phlegm?
    nudge: Ask about phlegm, and get her to estimate the amount.
    direction: Volume and colour separate the chronic airway diseases.
  infections:
    label: Four or five chest infections a year
    weight: 3
    topics: [recent-illness, antibiotics, previous-care, chest-infections]
    tells: [four or five]
    why: Damaged airways cannot clear bacteria. Three or more flares a year call for specialist prevention.
    question: Have you needed antibiotics recently?
    nudge: Ask how often she has needed antibiotics.
    direction: The number of bad spells shows both the nature and the severity of the problem.
  childhood:
    label: Severe whooping cough and pneumonia at four
    weight: 2
    topics: [medical-history, lung-history, admissions]
    tells: [whooping]
    why: Severe childhood infection is a leading identifiable cause.
    question: Have you had any serious illnesses in the past?
    nudge: Take her past history right back to childhood.
    direction: A long illness may have its roots a long way back.
  never-smoked:
    label: Has never smoked
    weight: 2
    topics: [smoking]
    tells: [never smoked]
    why: A label of COPD in a never-smoker should always be questioned.
    question: Have you ever smoked?
    nudge: Ask about tobacco rather than assuming.
    direction: The commonest cause of a long, wet cough depends on it.
  haemoptysis:
    label: Minor haemoptysis during flares
    weight: 1
    topics: [haemoptysis]
    tells: [thread]
    why: Enlarged bronchial arteries bleed when the airways are inflamed.
    question: Have you ever coughed up blood?
    nudge: Ask whether she has ever seen blood.
    direction: If she has, its timing tells you how worried to be.
  weight:
    label: Weight steady
    weight: 1
    topics: [weight-change]
    tells: [budged]
    why: Weight loss would suggest cancer or mycobacterial infection on top.
    question: Has your weight changed?
    nudge: Check her weight.
    direction: An old cough can hide a new disease.

examination:
  general:
    finding: Well nourished, with a loose cough and early finger clubbing. No cyanosis or tar staining.
    required: Clubbing is not a feature of asthma or COPD.
    nudge: Look at her fingers.
  respiratory:
    finding: Coarse inspiratory crackles at both bases, which shift after she coughs, with a few squeaks. Percussion resonant.
    required: Coarse crackles that move with coughing are secretions, unlike the fine, fixed crackles of fibrosis.
    nudge: Listen at the bases, have her cough, and listen again.
  skin: {finding: No rash. Early clubbing of the fingernails.}

values: {crp: 8, fev1: 69, fev1-fvc: 0.64, peak-flow: 74}

tests:
  ct-chest:
    essential: Thin-section CT makes the diagnosis.
    nudge: A plain film cannot show the airways well enough. Choose something that can.
    report: In both lower lobes the bronchi are thick-walled, wider than their arteries and fail to taper, with mucus plugs. No mass, emphysema or honeycombing.
    picture: {bronchiectasis: true}
  sputum-culture:
    essential: It guides antibiotics and looks for Pseudomonas.
    nudge: Find out what is growing in her airways.
    report: Haemophilus influenzae, sensitive to amoxicillin and doxycycline. No Pseudomonas.
  spirometry:
    essential: It measures airflow obstruction and gives a baseline.
    nudge: Measure her lung function.
  immunoglobulins:
    essential: Antibody deficiency is a treatable cause.
    nudge: Check whether her defences against infection are intact.
  chest-xray:
    reasonable: It is the usual first image, though often normal.
    report: Ring shadows and parallel lines at both bases. No mass or consolidation.
    picture: {bronchiectasis: true}
  bronchoscopy:
    inappropriate: The disease is on both sides and she produces sputum freely.
    report: Purulent secretions in both lower lobes. No obstruction.
  ctpa:
    inappropriate: Nothing suggests an embolus.
    report: No embolus. Dilated, thick-walled airways in both lower lobes.
    picture: {bronchiectasis: true}
  ct-aorta:
    inappropriate: Nothing suggests the aorta.
    report: Normal aorta. Dilated, thick-walled airways in both lower lobes.
    picture: {bronchiectasis: true}
reasonableTests: [specific-ige, sputum-tb, sweat-test, alpha-1-antitrypsin, rheumatoid-factor, anti-ccp, ana, anca, protein-electrophoresis, feno, peak-flow, gas-transfer]

diagnosis:
  title: Bronchiectasis
  code: J47
  synonyms: [post-infective bronchiectasis, non-CF bronchiectasis, bilateral bronchiectasis]
  giveaways: [bronchiectatic]
  for:
    finding.sputum: Copious daily sputum
    finding.infections: Recurrent infections
    finding.childhood: Severe childhood infection
    test.ct-chest: Dilated bronchi

rivals:
  - title: Chronic obstructive pulmonary disease
    for: {test.spirometry: Airflow obstruction}
    against: {finding.never-smoked: Never smoked, exam.general: Clubbing}
  - title: Idiopathic pulmonary fibrosis
    for: {exam.general: Clubbing with basal crackles}
    against: {finding.sputum: A very wet cough, test.ct-chest: No honeycombing}
  - title: Lung cancer
    for: {finding.haemoptysis: Haemoptysis}
    against: {finding.years: Fifteen years long, finding.weight: Steady weight}

management:
  actions:
    clearance:
      label: Teach daily airway clearance
      weight: 3
      wordings: [chest physiotherapy, airway clearance, physio, postural drainage, active cycle of breathing, sputum clearance]
    flares:
      label: Treat flares with up to 14 days of an antibiotic chosen by culture
      weight: 3
      wordings: [antibiotics for exacerbations, rescue pack, rescue antibiotics, culture-guided antibiotics, amoxicillin, doxycycline, standby antibiotics, antibiotics for flares]
    prophylaxis:
      label: Consider a long-term macrolide if flares continue
      weight: 2
      wordings: [azithromycin, prophylactic antibiotics, long-term antibiotics, macrolide]
    vaccines:
      label: Vaccinate against influenza and pneumococcus
      weight: 1
      wordings: [vaccination, flu jab, pneumococcal vaccine, immunisation]
    mucus:
      label: Consider a mucoactive treatment
      weight: 1
      wordings: [carbocisteine, mucolytic, nebulised saline, hypertonic saline]
    self-care:
      label: Give a self-management plan and encourage exercise
      weight: 1
      wordings: [self-management, pulmonary rehabilitation, pulmonary rehab, exercise, action plan]
  harmful:
    suppress:
      label: Suppressing the cough
      penalty: 1
      why: Retained sputum feeds infection.
      wordings: [codeine, cough suppressant, antitussive]
    steroids:
      label: Long-term oral steroids
      penalty: 2
      why: They bring no benefit and more infection.
      wordings: [long-term prednisolone, maintenance steroids, daily prednisolone]
  modelPlan: Explain the diagnosis and give a self-management plan. Refer for chest physiotherapy to learn daily airway clearance and pelvic floor exercises, adding carbocisteine if needed. For flares, send sputum and start a 14-day rescue pack of amoxicillin. If she still has three or more a year, consider azithromycin after an ECG and mycobacterial cultures. Give the flu jab and pneumococcal vaccine, and review yearly.

hints:
  thinking:
    - {needs: [], leadsTo: finding.sputum, text: "A long cough is either dry or wet, and the two lead in different directions. Find out which, and how much."}
    - {needs: [finding.sputum], leadsTo: finding.never-smoked, text: "So much phlegm is usually blamed on one habit. Check that she has it."}
    - {needs: [finding.infections], leadsTo: finding.childhood, text: "Airways that keep getting infected were damaged at some time. Ask when that might have been."}
  historyDone: An early injury, then decades of phlegm and infection without tobacco. Think of a cycle in which each feeds the other.
  examinationDone: Crackles that move with a cough are secretions, and her fingers argue against the commoner airway diseases.
  investigationsDone: Compare each airway on the scan with the artery beside it. They should be about the same size.

teaching: Daily purulent sputum with recurrent infections, especially in a never-smoker, is bronchiectasis until CT says otherwise. Look for treatable causes with immunoglobulins and tests for Aspergillus allergy. Airway clearance is the foundation of treatment. Culture sputum regularly, because Pseudomonas changes both antibiotics and outlook.
