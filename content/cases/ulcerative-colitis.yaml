format: 1
id: tobias-nwosu
title: Always running to the toilet
specialty: Gastroenterology
difficulty: 2
presentation: change-in-bowel-habit
hintPool: 4

patient: {name: Tobias Nwosu, age: 30, sex: male, manner: anxious}
setting: Outpatient clinic, 15:00
briefing: Given an urgent appointment for persistent diarrhoea. He arrived forty minutes early, and has already asked the receptionist where the toilets are.
vitals: {heartRate: 82, bloodPressure: 122/74, respiratoryRate: 14, oxygenSaturation: 99, temperature: 37.0}

topics:
  urgency:
    name: Bowel urgency
    examples: [Do you have to rush to the toilet?, Any urgency?, Can you hold on when you need to open your bowels?, Any tenesmus?]

symptoms:
  diarrhoea:
    answer: Yes, I've got diarrhoea, and it just won't stop. | It's diarrhoea, every single day.
    onset: About eight weeks ago. | Two months now.
    onset-speed: It built up over two or three weeks. I kept thinking it would go. | Gradually.
    trigger: I can't think of anything. I've gone over and over it. | Nothing that I can find.
    character: Small amounts, loose, with blood and slime mixed in. | Loose, with blood and slime.
    severity: Five times a day. That's a lot, isn't it? | Five times in twenty-four hours.
    timing: Five times a day, mostly first thing, and one of those is at night. | Five times, counting one at night.
    progression: It's slowly getting worse. | Worse than a month ago.
    aggravating: Nothing I can find. I've kept a food diary, and there's no pattern. | No particular food.
    relieving: Nothing. Even if I don't eat, I still have to go. | Fasting doesn't stop it.
    meal-related: Eating can set me off, but it happens on an empty stomach too. | Not only after food.
    treatments-tried: I tried probiotic drinks. I was too scared to take Imodium. | Only probiotics.
    previous-episodes: No, I've always been once a day. | Never before.
  blood-in-stool:
    answer: Yes, there's blood and slime nearly every time, mixed right in. I've been too frightened to say it. | Red blood and slime, mixed in.
    onset: About six weeks. | Six weeks now.
    character: Red, and mixed with the stool. It's not just on the paper. | Fresh, and mixed in.
    severity: A teaspoon or two each time. No clots. | A couple of teaspoons.
  stool-appearance:
    answer: It's loose, with blood and slime in it. Sometimes that's all there is. | There's blood and slime.
    onset: Six weeks or so. | A month and a half.
  bowel-habit:
    answer: I go five times a day, and I get about thirty seconds' warning. Then I feel as if I haven't finished. | Five times a day, with thirty seconds' warning.
    onset: Eight weeks. | About two months.
  incontinence:
    answer: I only get thirty seconds' warning, and once I didn't make it. I was on a bus. My bladder's fine. | One accident. I get thirty seconds at most.
    onset: That was two weeks ago. | A fortnight ago.
  abdominal-pain:
    answer: I get cramps low on the left just before I go. There's no pain in between. | Cramps, low on the left.
    onset: About six weeks. | A month or more.
    site: Low on the left. | The left side.
    severity: Three or four out of ten. | Mild, really.
    relieving: It goes once I've been. | Opening my bowels.
  joint-pain:
    answer: My knees have been aching, first one and then the other. Is that connected? | Both knees ache.
    onset: About a month. | Four weeks.
    severity: It's mild. They don't swell. | Only an ache.
  fatigue:
    answer: I'm more tired than usual. | Fairly drained.
    onset: The last month. | A few weeks.
  weight-change:
    answer: I've lost a kilo, maybe. I weigh myself every day. | About one kilo.
    onset: Over the two months. | Since this began.

answers:
  complaint: I'm always running to the toilet. It's diarrhoea, and it's taking over my life. | I can't stop going to the toilet.
  tell-more: I know every public toilet in town. There's more, but I feel sick just thinking about it. | It's every day, and I'm really worried.
  ideas: I've convinced myself that it's bowel cancer. | Cancer. What else could it be?
  concerns: We've got a baby coming in April. I'm terrified I won't be around. | That I'm seriously ill, with a baby on the way.
  expectations: I want the camera test, as soon as you can. | To have it looked at properly.
  impact: I've had to walk out of lessons, and I won't take the bus any more. | I can hardly teach.
  constipation: No, I'm not constipated. | Not at all.
  fever: I've not had a fever. I check most days. | Not had a fever.
  nausea-vomiting: No, I haven't vomited. | No vomiting.
  bloating: No, my stomach isn't swollen. | Not bloated.
  appetite: My appetite's all right. | I'm eating normally.
  mouth: No, I don't get mouth ulcers. | None.
  lumps: No, there are no lumps or sores round my bottom. | Nothing like that.
  rash: No, I've no rash or sores on my legs. | My skin's fine.
  red-eye: No, my eyes haven't been red. | They're fine.
  back-pain: No, my back's fine. | No backache.
  jaundice: No, I've not been yellow. | Never.
  dizziness: No, I've not felt faint. | No dizziness.
  urinary: Weeing's normal. | No problems.
  sleep: I'm up once most nights for the toilet, and then I lie there worrying. | Broken, most nights.
  anxiety: I've always been a worrier, but it's never affected my bowels. | I'm anxious, especially now.
  stress: There's the baby coming, but that's a happy thing. | Nothing bad.
  fluid-intake: I'm drinking two litres a day. | Plenty of water.
  recent-food: I've had no dodgy meals. My wife eats the same, and she's fine. | Nothing suspect.
  sick-contacts: No one else has had it, at home or at school. | Nobody else.
  travel: I haven't left the country for three years. | I haven't left the country.
  antibiotics: I've had no antibiotics for years. | No antibiotics.
  medical-history: I've no medical conditions. | I've always been well.
  surgery: I've had no operations. | None.
  previous-care: I saw my GP last week, and she referred me straight away. I've had no tests yet. | Only the GP.
  medication: I'm not on any medication. | Nothing.
  supplements: Only those probiotic drinks. | Just probiotics.
  anti-inflammatories: No, I've not taken ibuprofen. | None.
  allergies: I've no allergies, and aspirin's never upset me. | None.
  blood-thinners: No, I'm not on anything that thins the blood. | None.
  family-history: My aunt has some sort of inflamed bowel. There's no bowel cancer. I've asked everybody. | Only my aunt's bowel trouble.
  smoking: I gave up smoking five months ago, for the baby. It was ten a day for twelve years. | I gave up five months ago.
  alcohol: I have a couple of beers a week. | Very little.
  recreational-drugs: No, I don't take drugs. | Never.
  diet: I eat a normal diet. I tried cutting out dairy, with no luck. | A bit of everything.
  occupation: I teach geography at a secondary school. | I'm a teacher.
  living-situation: I live with my wife. | With my wife.
  support: My wife's great, but I've not told her everything. | My wife.
  immunisation: I've had all my vaccinations. | Up to date.
  sexual-history: Only my wife, for eight years. I've never had sex with men, or anal sex. | Just my wife.
  driving: Yes, I drive. | I drive to work now.
  urgency: I get about thirty seconds' warning with my bowels, and then I feel as if I haven't finished. | Thirty seconds, if I'm lucky.

findings:
  bloody:
    label: Blood and mucus mixed with the stool
    weight: 3
    topics: [blood-in-stool, stool-appearance, diarrhoea.character]
    tells: [blood and slime]
    why: Bloody diarrhoea means an inflamed colon, and is present in nearly every case.
    question: Have you seen any blood in your stools?
    nudge: Ask what the stool looks like.
    direction: Its contents divide the causes of diarrhoea in two.
  weeks:
    label: Eight weeks of symptoms
    weight: 1
    topics: [diarrhoea.onset, bowel-habit.onset]
    tells: [eight weeks]
    why: Bacterial dysentery seldom lasts beyond two or three weeks.
    question: How long have you had the diarrhoea?
    nudge: Pin down the duration.
    direction: Infections have a natural time limit.
  count:
    label: Five stools a day
    weight: 2
    topics: [diarrhoea.severity, diarrhoea.timing, bowel-habit]
    tells: [five times]
    why: Six or more bloody stools with any systemic upset would mean admission.
    question: How often are you having diarrhoea?
    nudge: Get a number for each twenty-four hours.
    direction: The count helps to decide whether he can go home.
  urgency:
    label: Severe urgency
    weight: 2
    topics: [bowel-habit, incontinence, urgency]
    tells: [thirty seconds]
    why: Urgency and tenesmus show that the rectum is inflamed.
    question: Have you ever lost control of your bowels?
    nudge: Ask whether he always reaches the toilet in time.
    direction: It shows whether the very end of the bowel is involved.
  left-cramps:
    label: Left-sided cramps before defecation
    weight: 1
    topics: [abdominal-pain]
    tells: [on the left]
    why: Mild cramps fit distal disease. Constant pain would suggest a complication.
    question: Have you had any tummy pain?
    nudge: Ask about pain and its position.
    direction: The side suggests which part of the bowel is affected.
  no-exposure:
    label: No recent travel
    weight: 1
    topics: [travel]
    tells: [left the country]
    why: Amoebiasis mimics it, and steroids would make that worse.
    question: Have you been abroad recently?
    nudge: Look for a source of infection in where he has been.
    direction: Some gut infections last for weeks.
  ex-smoker:
    label: Recently stopped smoking
    weight: 1
    topics: [smoking]
    tells: [gave up]
    why: The disease often appears in the months after quitting. That is no reason to restart.
    question: Do you smoke?
    nudge: Ask about smoking, past as well as present.
    direction: It alters the risk of several bowel diseases.
  joints:
    label: Aching knees
    weight: 1
    topics: [joint-pain]
    tells: [knees]
    why: Large joint symptoms often follow the activity of the bowel disease.
    question: Have you had any joint pains?
    nudge: Ask about his joints.
    direction: Symptoms outside the gut suggest an immune cause.
  afebrile:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [had a fever]
    why: Fever is one of the markers of a severe attack.
    question: Have you been running a temperature?
    nudge: Check for systemic upset, such as a temperature.
    direction: It is one of the criteria for grading this illness.
  no-antibiotics:
    label: No recent antibiotics
    weight: 1
    topics: [antibiotics]
    tells: [no antibiotics]
    why: C. difficile can both mimic and complicate it.
    question: Have you taken any antibiotics recently?
    nudge: Ask about recent courses of treatment.
    direction: Some medicines upset the bowel long after they are finished.

examination:
  abdominal:
    finding: Soft and not distended. Mild tenderness in the left iliac fossa, without guarding or a mass. Normal bowel sounds.
    required: Distension or peritonism would suggest a toxic megacolon.
    nudge: Feel his abdomen for distension and tenderness.
  rectal:
    finding: With a chaperone. Healthy perianal skin, with no tag, fissure or fistula. No mass. Blood and mucus on the glove.
    required: It confirms bleeding and excludes a low tumour and perianal disease.
    nudge: Inspect the perianal skin and examine the rectum.
  general:
    finding: Anxious but well nourished and not toxic. No pallor, jaundice or clubbing.
  joints:
    finding: Both knees are mildly uncomfortable on full flexion, with no effusion or warmth.

values: {haemoglobin: 124, mcv: 82, platelets: 424, crp: 18, esr: 24, albumin: 38, ferritin: 24, calprotectin: 1250, faecal-haemoglobin: 400}

tests:
  colonoscopy:
    essential: Endoscopy with biopsies gives the diagnosis and its extent.
    alternatives: [sigmoidoscopy]
    nudge: Someone needs to look at the lining, and take samples.
    report: Continuous red, granular, friable mucosa with shallow erosions from the anal verge to the upper descending colon, where it stops abruptly. The rest and the ileum are normal. Biopsies show mucosal inflammation, distorted crypts and crypt abscesses, with no granulomas.
  stool-culture:
    essential: Infection must be excluded, including C. difficile.
    alternatives: [c-difficile-test]
    nudge: Send a stool sample to the microbiologists.
  fbc:
    essential: Haemoglobin is part of the severity score.
    nudge: Measure what weeks of this have done to his blood count.
  crp:
    essential: It helps to separate a moderate attack from a severe one.
    alternatives: [esr]
    nudge: Grade the inflammation with a blood test.
  sigmoidoscopy:
    reasonable: It is quick and safe, and gives tissue.
    report: Continuous red, granular, friable mucosa from the anal verge to the upper descending colon. Biopsies show distorted crypts and crypt abscesses, with no granulomas.
  abdominal-xray:
    reasonable: It excludes dilatation if a severe attack is suspected.
  ct-abdomen-pelvis:
    inappropriate: There is no sign of a complication, and it cannot give tissue.
    report: Mild, continuous thickening of the rectum and left colon. No dilatation.
  ct-colonography:
    inappropriate: Inflating an inflamed colon is risky, and gives no biopsy.
    report: A granular, featureless left colon. No mass.
  cea:
    inappropriate: It is not a diagnostic test, and would only feed his fear.
reasonableTests: [faecal-calprotectin, c-difficile-test, ferritin, iron-studies, b12-folate, coeliac-serology, fit, sti-screen, igra, hepatitis-serology, vitamin-d, chest-xray]

diagnosis:
  title: Ulcerative colitis
  code: K51
  synonyms: [UC, left-sided ulcerative colitis, ulcerative proctocolitis, distal ulcerative colitis, ulcerative colitis flare]
  giveaways: [ulcerative, mesalazine]
  for:
    finding.bloody: Weeks of bloody diarrhoea
    finding.urgency: Urgency and tenesmus
    finding.ex-smoker: Onset after stopping smoking
    test.colonoscopy: Continuous disease from the rectum

rivals:
  - title: Crohn's disease
    for: {finding.joints: Chronic diarrhoea with arthralgia}
    against: {exam.rectal: No perianal disease, test.colonoscopy: No skip lesions or granulomas}
  - title: Infective colitis
    for: {finding.bloody: Blood and mucus}
    against: {finding.weeks: Eight weeks, finding.no-exposure: No travel, finding.no-antibiotics: No antibiotics, test.stool-culture: Negative culture}
  - title: Colorectal cancer
    for: {finding.bloody: Bleeding with a changed habit}
    against: {briefing: Aged 30, test.colonoscopy: Diffuse inflammation and no mass}

management:
  actions:
    aminosalicylate:
      label: Start an aminosalicylate
      weight: 3
      wordings: [mesalazine, 5-ASA, aminosalicylate, mesalamine, sulfasalazine, Pentasa]
    topical:
      label: Treat by the rectal route too
      weight: 2
      wordings: [enema, topical, rectal mesalazine, suppository, rectal foam]
    step-up:
      label: Add a course of steroid if he does not respond
      weight: 2
      wordings: [prednisolone, steroids, budesonide, corticosteroid]
    severe:
      label: Explain the signs of a severe attack
      weight: 1
      wordings: [safety net, Truelove and Witts, admit if, return if]
    team:
      label: Arrange specialist support and early review
      weight: 1
      wordings: [IBD nurse, IBD team, helpline, specialist nurse, gastroenterology follow-up]
    iron:
      label: Replace iron
      weight: 1
      wordings: [iron, ferrous sulfate, ferrous fumarate, iron infusion]
    long-term:
      label: Plan maintenance and later surveillance
      weight: 2
      wordings: [maintenance, surveillance, maintain remission, cancer screening]
  harmful:
    antimotility:
      label: Giving an antimotility drug
      penalty: 2
      why: It can precipitate toxic megacolon in active colitis.
      wordings: [loperamide, Imodium, codeine]
    nsaid:
      label: Giving an NSAID for his knees
      penalty: 1
      why: NSAIDs can worsen colitis.
      wordings: [ibuprofen, naproxen, NSAID]
  modelPlan: Tell him that this is not cancer. It is a moderate left-sided attack, so treat at home with high-dose oral mesalazine and a mesalazine enema. Add prednisolone if he is no better in two to four weeks. Replace iron. Give the IBD nurse helpline, and ask him to return if he has six or more bloody stools a day, fever or distension. Continue maintenance treatment with renal checks, and begin surveillance after eight years.

hints:
  thinking:
    - needs: []
      leadsTo: finding.bloody
      text: Classify diarrhoea as watery, fatty or inflammatory. The patient has usually looked, and can tell you.
    - needs: [finding.bloody]
      leadsTo: finding.no-exposure
      text: The lining of the colon is damaged. Consider germs before you blame his immune system.
    - needs: [finding.bloody]
      leadsTo: finding.count
      text: Whatever its name, you must grade it today. That starts with counting.
  historyDone: It has lasted too long for an infection, and the symptoms all come from the rectum and left colon.
  examinationDone: The abdomen is safe, and the skin around the anus is healthy. The trouble is on the inside surface.
  investigationsDone: Note where the inflammation starts, whether it skips and how deep it goes. Then use the bloods to grade it.

teaching: Bloody diarrhoea with urgency for more than a few weeks, with negative cultures, suggests ulcerative colitis. It extends continuously from the rectum and affects only the mucosa. Grade every attack. Six or more bloody stools a day with fever, a pulse over 90, haemoglobin under 105 g/L or ESR over 30 is severe, and needs admission for intravenous steroid. Milder disease is treated with oral and rectal mesalazine. Avoid loperamide and NSAIDs.
