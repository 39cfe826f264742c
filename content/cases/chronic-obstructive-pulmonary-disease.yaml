format: 1
id: sheila-novak
title: Getting out of puff
specialty: Respiratory
difficulty: 1
presentation: breathlessness
hintPool: 3

patient: {name: Sheila Novak, age: 65, sex: female, manner: chatty}
setting: GP surgery, 16:10
briefing: Booked a routine appointment about her breathing. She needs a moment after the walk from the waiting room, and then makes up for it.
vitals: {heartRate: 84, bloodPressure: 134/80, respiratoryRate: 18, oxygenSaturation: 94, temperature: 36.6}

topics:
  chest-infections:
    name: Repeated chest infections
    examples: [Do you get chest infections often?, How many chest infections do you get in a year?, Do you get bronchitis in the winter?]

symptoms:
  breathlessness:
    answer: I do get out of puff, yes. I sound like a steam train. | I'm short of puff, love.
    onset: Oh, it's been sneaking up for three or four years. | Three or four years, if I'm honest.
    onset-speed: Ever so slowly. You don't notice until you can't keep up. | Very gradually.
    trigger: Nothing started it. I thought I was just unfit. | Nothing in particular.
    character: It's as if I can't empty my lungs to get the next lot in. | I can't get the air out.
    severity: I have to stop after about a hundred yards on the flat. I'm all right sat down. | A hundred yards, and I stop.
    timing: It's the same every day, whenever I do anything. I don't have good days and bad days. | The same every day.
    progression: It's a bit worse each year, and the same every day. It never goes back to normal. | Worse each year, and the same every day.
    aggravating: Hills, stairs and carrying the shopping. Pets and pollen don't bother me. | Any effort.
    relieving: I stop and lean on something, and it settles in a couple of minutes. | A rest.
    exertional: It's only when I'm doing something. | Just on effort.
    positional: It's no different lying down. | Position makes no odds.
    treatments-tried: I've tried cough sweets and a bowl of steam. I've never had an inhaler. | Nothing proper.
    previous-episodes: It's not attacks, it's just always there. I had lovely lungs as a girl. | I was fine when I was younger.
  cough:
    answer: I've a cough every morning, and bring up a bit of phlegm. I call it clearing the pipes. | A morning cough, with phlegm.
    onset: Years. Five or six at least. | Five years or more.
    timing: First thing, most days of the year. | Mostly mornings.
    character: Loose and rattly. It's not changed lately. | A loose cough.
  sputum:
    answer: I bring up a spoonful of greyish-white phlegm each morning. It's not green at the moment. | A spoonful of pale phlegm.
    onset: For five years or so. | Years now.
  wheeze:
    answer: I wheeze a bit when I hurry. My grandson says I've swallowed a mouth organ. | A bit wheezy, on effort.
    onset: A couple of years. | Two years or so.
  fatigue:
    answer: I get tired quicker than I did. | A bit more tired.
    onset: The last year or two. | A year or so.

answers:
  complaint: I'm getting out of puff, doctor. My daughter's been on at me since Easter to come. | It's my breathing. I get so puffed.
  tell-more: We went to the zoo with the little ones, and I saw most of it from a bench. That's when I thought, Sheila, this won't do. | I can't keep up with the family any more.
  ideas: Age, and being unfit. And I expect you'll have views on my habits. | Being out of condition, I thought.
  concerns: My brother had lung cancer. I've been putting this off because of that. | That it's cancer.
  expectations: An X-ray, and one of those puffers, maybe. | Something to help me walk further.
  impact: I get the bus for two stops now, and I can't manage the park with the grandchildren. | I do less and less.
  exercise-tolerance: I can do about a hundred yards on the flat, and then I pretend to look in a window. | A hundred yards or so.
  haemoptysis: I've never coughed up any blood, and I do look. | Never any blood.
  weight-change: My weight's not shifted. I've been nine and a half stone for ever. | It's not shifted.
  appetite: My appetite's fine. | I eat well.
  orthopnoea: I sleep flat on one pillow, and I never wake up fighting for breath. | Just the one pillow.
  leg-swelling: No, my ankles are my best feature. | No swelling.
  chest-pain: No, I get no pain in my chest. | None.
  palpitations: No, my heart behaves itself. | No palpitations.
  fever: No, I've no temperature. | No fever.
  night-sweats: No, I don't sweat at night. | Not at night.
  voice-change: My voice has always been like this. | No change.
  swallowing: I swallow fine. | No trouble.
  mouth: My mouth and teeth are fine. | No trouble there.
  sleep: I sleep like a log. My chest doesn't wake me. | Very well.
  mood: I'm cheerful enough, most days. | My mood's fine.
  recent-illness: Every winter a cold goes to my chest. I had two bad bouts last winter, but none for months now. | It goes to my chest every winter.
  antibiotics: I need antibiotics every winter, when it goes to my chest. Twice last time, and none for months. | A course or two every winter.
  medical-history: Only an underactive thyroid. And my chest plays up every winter. | My thyroid, and a bad chest every winter.
  lung-history: I never had asthma, and nobody's put a name to my chest. It just gets infected every winter. | No asthma, only infections every winter.
  atopy: No, I've never had hay fever or eczema. | Neither of those.
  heart-history: No, I've never had heart trouble. | My heart's fine.
  surgery: I was sterilised at thirty-five, and that's all. | Only that.
  admissions: I've never been in hospital with my chest. | Only for the babies.
  previous-care: I've never had a breathing test or an X-ray. | No tests.
  medication: I take levothyroxine, seventy-five a day. | Only my thyroid tablet.
  steroids: No, I've never been given steroids. | Never.
  allergies: I've no allergies. | None.
  family-history: My brother died of lung cancer at seventy. Nobody had bad lungs or liver trouble young. | Just my brother.
  smoking: Twenty cigarettes a day since I was seventeen. I've stopped twice, and I would like another go. | Twenty cigarettes a day, for forty-eight years.
  alcohol: I have a couple of halves of lager on quiz night. | Two drinks a week.
  recreational-drugs: No, never drugs. | Never.
  exposures: I've never worked with asbestos or dust. The pub was thick with everyone's fug until the ban, mind. | Only the air in the pub.
  animals: I've no pets, and never kept birds. | No animals.
  diet: I eat proper dinners, with veg. | Ordinary food.
  exercise: I don't do much now, apart from the quiz. | Very little.
  occupation: I ran a pub for thirty years. I'm retired now. | I was a landlady.
  living-situation: I live on my own, in a first-floor flat. | By myself.
  support: I manage, and my daughter does the big shop. | My daughter helps.
  obstetric-history: I had three children. | Three babies.
  travel: I've not been abroad for ages. | No travel.
  immunisation: I've never had the flu jab, or the pneumonia one. I keep meaning to. | I've not had my jabs.
  sexual-history: There's been nobody since my divorce. | Not for years.
  driving: I don't drive. | I never learned.
  chest-infections: It goes to my chest every winter, love. I had two bad bouts last time, but none for months. | Once or twice, every winter.

findings:
  slow:
    label: Breathlessness building over years
    weight: 2
    topics: [breathlessness.onset]
    tells: [four years]
    why: Lung function is lost slowly, and patients adapt until much has gone.
    question: When did you first notice the breathlessness?
    nudge: Find out how far back this goes.
    direction: Days, months and years each suggest different diseases.
  fixed:
    label: No day-to-day variation
    weight: 2
    topics: [breathlessness.timing, breathlessness.progression]
    tells: [same every day]
    why: Persistent symptoms without good days separate COPD from asthma.
    question: Does the breathlessness come and go?
    nudge: Ask whether it varies.
    direction: Variability divides the two common airway diseases.
  limit:
    label: Stops after a hundred yards
    weight: 1
    topics: [exercise-tolerance, breathlessness.severity]
    tells: [hundred yards]
    why: This is MRC grade 4, so she qualifies for pulmonary rehabilitation.
    question: How far can you walk?
    nudge: Put a distance on it.
    direction: A grade of disability guides treatment.
  productive:
    label: Brings up phlegm every morning
    weight: 2
    topics: [cough, sputum]
    tells: [phlegm]
    why: This is chronic bronchitis, which smokers often regard as normal.
    question: Do you have a cough?
    nudge: Ask about coughing, even if she thinks it ordinary.
    direction: What comes up, if anything, separates airway from tissue disease.
  smoker:
    label: Forty-eight pack-years
    weight: 3
    topics: [smoking]
    tells: [cigarettes]
    why: Smoking is the cause, and stopping is what most alters the outlook.
    question: Do you smoke?
    nudge: Take a smoking history, with amounts and years.
    direction: The total exposure matters more than a yes or no.
  winters:
    label: Chest infections each winter
    weight: 2
    topics: [recent-illness, antibiotics, medical-history, lung-history, chest-infections]
    tells: [every winter]
    why: These were unrecognised exacerbations.
    question: Have you had any chest infections recently?
    nudge: Ask how her chest has fared with colds.
    direction: Separate illnesses may be flares of one condition.
  no-alarm:
    label: No haemoptysis
    weight: 1
    topics: [haemoptysis]
    tells: [any blood]
    why: Haemoptysis would call for an urgent search for lung cancer.
    question: Have you coughed up any blood?
    nudge: Ask whether she has ever brought up anything alarming.
    direction: A long-standing chest complaint can hide a newer one.
  lies-flat:
    label: Sleeps flat
    weight: 1
    topics: [orthopnoea]
    tells: [one pillow]
    why: The absence of orthopnoea makes heart failure less likely.
    question: Do you get breathless lying flat?
    nudge: Ask how she breathes in bed.
    direction: It helps to separate the heart from the lungs.

examination:
  respiratory:
    finding: Breathes out through pursed lips. The chest is hyperinflated, with poor expansion and loss of cardiac dullness. Quiet breath sounds, prolonged expiration and scattered wheeze. No crackles.
    required: It shows hyperinflation and obstruction, with no crackles to suggest fibrosis.
    nudge: Look at the shape of her chest, then percuss and listen.
  cardiovascular:
    finding: Pulse 84 and regular. JVP not raised. Quiet heart sounds, with no heave or murmur. No oedema.
    required: It looks for heart failure and cor pulmonale.
    nudge: Check her neck veins, heart and ankles.
  general:
    finding: Tar-stained fingers. No clubbing, cyanosis or flap. BMI 23.

values: {fev1: 54, fvc: 84, fev1-fvc: 0.51, peak-flow: 58, haemoglobin: 154, eosinophils: 0.1, feno: 12, carboxyhaemoglobin: 6}

tests:
  spirometry:
    essential: A ratio below 0.7 after a bronchodilator confirms the diagnosis.
    nudge: Measure how much she can blow out, and how fast.
    report: These values were taken after a bronchodilator, which raised FEV1 by only 60 mL.
  chest-xray:
    essential: It looks for cancer and other causes.
    nudge: She needs a picture of her chest.
    report: Large lungs with flattened diaphragms and a narrow heart. No mass or consolidation.
    picture: {hyperinflation: both}
  fbc:
    essential: It finds anaemia or polycythaemia, and the eosinophil count guides inhaler choice.
    nudge: A blood count is part of any work-up for breathlessness.
  gas-transfer:
    reasonable: It helps when symptoms exceed the spirometry.
    report: Transfer factor is 58% of predicted, with a raised residual volume.
  ct-chest:
    reasonable: It is not needed for diagnosis, but can assess the lungs and screen for cancer.
    report: Many small air spaces without walls, mainly in the upper lobes. No nodule, fibrosis or dilated airways.
    picture: {emphysema: true}
  ctpa:
    inappropriate: Nothing in four years of slow decline suggests an embolus.
    report: No filling defect. Many small air spaces without walls in the upper lobes.
    picture: {emphysema: true}
  bronchoscopy:
    inappropriate: There is no haemoptysis or lesion to inspect.
    report: Mildly inflamed airways with excess mucus. No tumour.
reasonableTests: [bnp, peak-flow, feno, alpha-1-antitrypsin, sputum-culture, echocardiogram, lipids, abg]

diagnosis:
  title: Chronic obstructive pulmonary disease
  code: J44
  synonyms: [COPD, stable COPD, emphysema, chronic bronchitis, chronic obstructive airways disease, COAD, chronic obstructive lung disease]
  for:
    finding.smoker: Forty-eight pack-years
    finding.productive: Chronic productive cough
    finding.fixed: Persistent, progressive symptoms
    test.spirometry: Obstruction that does not reverse

rivals:
  - title: Asthma
    for: {answer.wheeze: Wheeze}
    against: {finding.fixed: No variability, test.spirometry: No reversibility}
  - title: Heart failure
    for: {finding.limit: Breathless on effort}
    against: {finding.lies-flat: No orthopnoea, exam.cardiovascular: No congestion}
  - title: Lung cancer
    for: {finding.smoker: A heavy smoker with a cough}
    against: {finding.no-alarm: No haemoptysis, answer.weight-change: Steady weight, test.chest-xray: No mass}

management:
  actions:
    quit:
      label: Help her to stop smoking
      weight: 3
      wordings: [smoking cessation, stop smoking, quit smoking, nicotine replacement, varenicline, NRT]
    inhalers:
      label: Start bronchodilators
      weight: 3
      wordings: [salbutamol, SABA, LAMA, LABA, bronchodilator, tiotropium, ipratropium]
    rehab:
      label: Refer for pulmonary rehabilitation
      weight: 3
      wordings: [pulmonary rehabilitation, pulmonary rehab, pulm rehab, exercise programme]
    vaccines:
      label: Vaccinate against influenza and pneumococcus
      weight: 2
      wordings: [flu vaccine, pneumococcal, vaccinations, flu jab, immunisations]
    technique:
      label: Teach inhaler technique
      weight: 1
      wordings: [inhaler technique, spacer, inhaler training, demonstrate inhaler]
    plan:
      label: Agree a plan for exacerbations
      weight: 1
      wordings: [self-management plan, action plan, rescue pack, exacerbation plan]
  harmful:
    oxygen:
      label: Ordering home oxygen
      penalty: 2
      why: She is not hypoxic enough to benefit, and it is a fire risk while she smokes.
      wordings: [home oxygen, LTOT, long-term oxygen]
    steroids:
      label: Starting maintenance oral steroid
      penalty: 2
      why: It causes much harm and no benefit in stable disease.
      wordings: [maintenance prednisolone, long-term oral steroids, long-term prednisolone]
  modelPlan: Explain the diagnosis and that the X-ray shows no cancer. Offer smoking cessation support with varenicline or nicotine replacement. Give salbutamol as needed, stepping up to a LAMA with a LABA if she is still breathless, and teach inhaler technique. Refer for pulmonary rehabilitation. Give flu and pneumococcal vaccinations. Agree a self-management plan and review in six weeks.

hints:
  thinking:
    - needs: []
      leadsTo: finding.slow
      text: The time course is the first sieve for breathlessness. Ask when she last felt normal.
    - needs: [finding.slow]
      leadsTo: finding.smoker
      text: Years of decline suggest years of injury. Ask what her lungs have been exposed to.
    - needs: [finding.smoker, finding.productive]
      leadsTo: test.spirometry
      text: The story points to her airways. You need to show that they are narrow, and whether they can open.
  historyDone: She has a long exposure, a daily loose cough and a slow decline with no good days. She has coughed no blood.
  examinationDone: Her chest is too full of air, and she is slow to empty it. The heart seems innocent.
  investigationsDone: Read the ratio first, then whether it improved with the inhaler, then the FEV1 for severity.

teaching: Suspect COPD in a smoker over 35 with exertional breathlessness, chronic sputum or winter bronchitis. Confirm it with a post-bronchodilator FEV1/FVC below 0.7, and get a chest X-ray and blood count. Stopping smoking, vaccination and pulmonary rehabilitation do more than any inhaler. Without asthmatic features, step up from a short-acting reliever to a LAMA with a LABA.
