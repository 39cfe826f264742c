format: 1
id: malcolm-adebayo
title: My skin has gone yellow
specialty: Gastroenterology
difficulty: 2
presentation: jaundice
hintPool: 4

patient: {name: Malcolm Adebayo, age: 72, sex: male, manner: stoical}
setting: Outpatient clinic, 10:00
briefing: Referred by his GP with jaundice. He has come alone, in a jacket and tie, and says that he feels well enough.
vitals: {heartRate: 74, bloodPressure: 134/78, respiratoryRate: 15, oxygenSaturation: 97, temperature: 36.5}

topics:
  painful:
    name: Pain with the jaundice
    examples: [Is it painful?, Has the jaundice been painful or painless?, Did it come with any pain?]

symptoms:
  jaundice:
    answer: My eyes are yellow, and my palms too. | I have gone yellow, yes.
    onset: My wife noticed it three weeks ago. | About three weeks.
    onset-speed: Slowly. I didn't see it myself at first. | Little by little.
    trigger: Nothing brought it on. There was no attack of any kind. | It came from nowhere.
    site: The eyes first, and now the skin. | Mostly my eyes.
    character: A deep yellow, nearly mustard. | Like mustard.
    severity: People at church have remarked on it. | Enough for others to notice.
    timing: It's there all the time. | It's constant.
    progression: It has deepened every week, and never faded. | It has only deepened.
    aggravating: Nothing I do alters it. | Nothing makes it worse.
    relieving: Nothing has improved it. | Nothing helps.
    treatments-tried: I've drunk more water, on my wife's orders. | Only water.
    previous-episodes: Never in my life. | No, never.
  weight-change:
    answer: I've lost ten kilos without trying. I've made two new holes in my belt. | Ten kilos have gone.
    onset: Over four months. | Since September.
    progression: It's still coming off. | It hasn't stopped.
  stool-appearance:
    answer: My stools are pale, like putty, and hard to flush. | They're the colour of putty.
    onset: About a month. | Four weeks.
  bowel-habit:
    answer: I go twice a day, and it's bulky and pale as putty. | Bulky, and like putty.
    onset: A month or so. | About four weeks.
  urine-appearance:
    answer: My urine is as dark as stout. | It looks like stout.
    onset: A month now. | Just before the yellow.
  urinary:
    answer: I pass it without trouble, but it's as dark as stout. | Only that it's like stout.
    onset: About a month. | Four weeks.
  itch:
    answer: I itch all over, worst at night. | The itching is a trial.
    onset: A fortnight. | Two weeks.
    severity: I've drawn blood on my shins. | Bad enough to keep me awake.
  back-pain:
    answer: There's a dull ache in the middle of my back at night. I sit forward to ease it. | An ache in the middle of my back.
    onset: Two months, perhaps. | A couple of months.
    severity: Three out of ten. Hardly worth the mention. | Only a three.
    positional: It's worse lying flat, and easier leaning forward. | Better when I lean forward.
  appetite:
    answer: I've no appetite. A few mouthfuls and I'm full. | I have no wish for food.
    onset: Three months or so. | Since the autumn.
  fatigue:
    answer: I tire more than I did. | I need a nap these days.
    onset: A few months. | Since the autumn.

answers:
  complaint: I am told I have gone yellow. My doctor thought you should see it. | It's this yellow colour.
  tell-more: There's little to tell. I changed colour and my wife made an appointment. | I wouldn't have come on my own account.
  ideas: Gallstones, I thought. My sister had them. | Perhaps a stone.
  concerns: The appointment came very quickly. I know what that can mean, and my wife depends on me. | Who would look after my wife.
  expectations: I'd like the truth, plainly put. | A straight answer.
  impact: I've let the garden go. Otherwise I carry on. | I do a little less.
  abdominal-pain: No, I've had no attacks of pain in my stomach at all. | No attacks of stomach pain.
  fever: No, I've had no fever or shivering. | No fever.
  nausea-vomiting: I haven't been sick. | No vomiting.
  diarrhoea: It's a little loose, but I wouldn't call it diarrhoea. | Not really diarrhoea.
  blood-in-stool: No blood, and nothing black. | I've seen no blood.
  swallowing: I swallow without difficulty. | Food goes down.
  bloating: My stomach hasn't swollen. | No swelling.
  rash: No rash, only the marks where I've scratched. | Just scratch marks.
  bruising: I've had a bruise or two on my arms lately. | The odd bruise.
  sleep: I sleep poorly of late. | My nights are broken.
  thirst: I am a little thirstier than I was. | Somewhat thirsty.
  mood: I've been a little flat, but I don't brood. | I keep my spirits up.
  confusion: My mind is perfectly clear. | No confusion.
  medical-history: High blood pressure for years. And diabetes, found only five months ago. | Blood pressure, and diabetes since five months ago.
  diabetes: I was found to have diabetes five months ago. It surprised them, as I've never been heavy. | Diabetes, from five months ago.
  blood-pressure: My blood pressure is well controlled on a tablet. | It's treated.
  surgery: I've had no operations. | None.
  previous-care: My GP saw me last week and sent me straight here. I've had no scans. | Only my GP.
  medication: Amlodipine, and metformin since they found diabetes five months ago. | Amlodipine, and metformin from five months ago.
  medication-changes: Metformin was added five months ago, for new diabetes. Nothing since. | Only metformin, five months ago.
  antibiotics: I've had no antibiotics for years. | None.
  supplements: I take no herbal remedies or anything of the kind. | Nothing from the shop.
  allergies: I have no allergies. | None.
  family-history: My sister had gallstones. My parents lived to a good age. | Nothing of note.
  smoking: I've smoked fifteen a day for fifty years. | Fifteen cigarettes a day.
  alcohol: I have one whisky at Christmas. I was never a drinker. | One whisky a year.
  recreational-drugs: I have never taken drugs. | Never.
  occupation: I'm a retired railway signalman. | I was on the railways.
  living-situation: I live with my wife. Her sight is poor, so I do the shopping and driving. | With my wife, whom I help.
  support: Our son is in Bristol, and the church is good to us. | We have the church.
  travel: I haven't been abroad for six years. | Not for years.
  diet: Plain food, and not much of it now. | Small, plain meals.
  immunisation: I've had the jabs they offer at my age. | All of them.
  driving: I still drive. | Yes, I do.
  sexual-history: My wife only, for forty-eight years. | Only my wife.
  painful: The colour came with no attacks of pain in my stomach at all. | No attacks of stomach pain.

findings:
  painless:
    label: No attacks of abdominal pain
    weight: 2
    topics: [abdominal-pain, painful]
    tells: [no attacks of pain, attacks of stomach]
    why: Stones usually hurt. A duct that closes slowly does not.
    question: Have you had any pain in your tummy?
    nudge: Ask whether his abdomen has hurt.
    direction: Pain, or its absence, is the first fork in the road with jaundice.
  progressive:
    label: Steadily deepening jaundice
    weight: 1
    topics: [jaundice.progression]
    tells: [deepened]
    why: Jaundice from a stone fluctuates, while a growing mass never lets go.
    question: Is the yellow colour getting better or worse?
    nudge: Find out how the colour has changed from week to week.
    direction: A course that wavers and one that does not have different causes.
  weight:
    label: Ten kilos of weight loss
    weight: 3
    topics: [weight-change]
    tells: [ten kilos]
    why: Marked loss that began before the jaundice suggests malignancy.
    question: Have you lost any weight?
    nudge: Ask about his weight over the past few months.
    direction: It shows whether he was ill before he changed colour.
  stools:
    label: Pale, bulky stools
    weight: 2
    topics: [stool-appearance, bowel-habit]
    tells: [putty]
    why: Bile and digestive enzymes are not reaching the gut.
    question: What colour are your stools?
    nudge: Ask what his stools look like.
    direction: They show whether bile is getting where it should.
  urine:
    label: Dark urine
    weight: 1
    topics: [urine-appearance, urinary]
    tells: [stout]
    why: Only conjugated bilirubin reaches the urine, which rules out haemolysis.
    question: What colour is your urine?
    nudge: Ask about the look of his urine.
    direction: It tells you which kind of bilirubin has built up.
  back:
    label: A dull mid-back ache at night
    weight: 2
    topics: [back-pain]
    tells: [middle of my back]
    why: It suggests a retroperitoneal process.
    question: Have you had any back pain?
    nudge: Ask about aches elsewhere, including his back.
    direction: Deep organs are often felt behind.
  diabetes:
    label: New diabetes five months ago
    weight: 2
    topics: [medical-history, diabetes, medication, medication-changes]
    tells: [five months ago]
    why: New diabetes with weight loss after sixty should prompt imaging of the pancreas.
    question: Do you have any medical conditions?
    nudge: Ask about his other conditions, and when each began.
    direction: A recent diagnosis may have been the first sign of this one.
  afebrile:
    label: No fever or rigors
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: The blocked duct is not infected, so there is time to stage before draining it.
    question: Have you had any fevers?
    nudge: Check for fever.
    direction: The answer decides whether this is for today or this week.

examination:
  general:
    finding: Deeply jaundiced sclerae, with wasting at the temples. No spider naevi, palmar erythema or flap.
    required: Wasting without signs of chronic liver disease points to malignancy.
    nudge: Look at his face, hands and build.
  abdominal:
    finding: Soft. A smooth, rounded, non-tender swelling lies below the right costal margin and moves with breathing. No splenomegaly or ascites.
    required: A palpable, painless gallbladder with jaundice is unlikely to be due to stones.
    nudge: Feel carefully under his right ribs.
  lymph-nodes: {finding: No enlarged nodes. The left supraclavicular fossa is clear.}
  skin: {finding: Yellow palms and scratch marks on the shins and forearms. Two small bruises.}
  eyes: {finding: Deep yellow sclerae. Acuity and fundi normal.}
  rectal: {finding: With a chaperone. Pale clay-coloured stool. No mass or blood. Prostate smooth.}

values: {bilirubin: 218, alp: 640, alt: 112, albumin: 33, inr: 1.5, haemoglobin: 122, glucose: 11.8, hba1c: 66, crp: 9, ca-19-9: 1240, cea: 6.8, faecal-elastase: 62, vitamin-d: 32, bile-acids: 140, total-cholesterol: 6.8, carboxyhaemoglobin: 5}

tests:
  lft:
    essential: A high alkaline phosphatase with a modest ALT shows obstruction.
    nudge: Find out the pattern of his liver tests.
  ct-abdomen-pelvis:
    essential: A pancreatic-protocol CT finds and stages the mass, and should come before any stent.
    alternatives: [ct-staging]
    nudge: He needs cross-sectional imaging of his upper abdomen.
    report: A 2.8 cm poorly enhancing mass in the head of the pancreas, with both the bile and pancreatic ducts dilated. The mesenteric vessels are clear. No liver lesion.
  coagulation:
    essential: Without bile he cannot absorb vitamin K, and procedures lie ahead.
    nudge: Check his clotting.
  ultrasound-abdomen:
    reasonable: It confirms obstruction and looks for stones.
    report: The bile duct measures 16 mm and the gallbladder is distended, with no stones. Bowel gas hides the pancreas.
    picture: {dilatedDuct: true}
  ct-staging:
    reasonable: It looks for spread.
    report: A 2.8 cm mass in the head of the pancreas obstructs both ducts. No vascular involvement or distant spread.
  mrcp:
    reasonable: It shows the level of the block.
    report: Both ducts are dilated and end abruptly in the head of the pancreas. No stones.
  pet-ct:
    reasonable: It completes staging before surgery.
    report: Intense uptake in the head of the pancreas, and nowhere else.
  urinalysis:
    reasonable: It confirms conjugated bilirubin.
    report: Bilirubin 3+, urobilinogen absent, glucose 1+. Blood, leucocytes and nitrites negative.
  ercp:
    reasonable: It gives brushings and can drain the duct. It should follow the CT, and may be unnecessary if he can have early surgery.
    report: A tight, irregular stricture of the lower bile duct. Brushings show malignant glandular cells.
  liver-biopsy:
    inappropriate: The problem is outside the liver, and biopsy risks bleeding and a bile leak.
    report: Bile plugs and portal oedema. No cirrhosis.
reasonableTests: [ca-19-9, cea, afp, ggt, ast, split-bilirubin, amylase, lipase, hepatitis-serology, liver-autoantibodies, immunoglobulins, faecal-elastase, chest-xray, ct-chest, group-and-save, upper-gi-endoscopy, ferritin, iron-studies, ana, b12-folate, lipids, vitamin-d, blood-film, ldh]

diagnosis:
  title: Pancreatic cancer
  code: C25
  synonyms: [cancer of the pancreas, pancreatic adenocarcinoma, pancreatic carcinoma, carcinoma of the head of the pancreas, head of pancreas cancer, pancreatic tumour, pancreatic malignancy, PDAC]
  giveaways: [pancreas, pancreatic, Courvoisier, Whipple]
  for:
    finding.painless: Painless jaundice
    finding.weight: Marked weight loss
    finding.diabetes: New diabetes
    test.ct-abdomen-pelvis: A mass blocking both ducts

rivals:
  - title: Ascending cholangitis
    for: {test.lft: An obstructive pattern}
    against: {finding.afebrile: No fever, finding.painless: No pain}
  - title: Common bile duct stone
    for: {finding.stools: Pale stools}
    against: {exam.abdominal: A painless palpable gallbladder, finding.progressive: No fluctuation}
  - title: Hepatitis A
    for: {finding.urine: Dark urine}
    against: {test.lft: Only a modest ALT, answer.travel: No exposure}

management:
  actions:
    mdt:
      label: Refer urgently to the specialist pancreatic team
      weight: 3
      wordings: [MDT, multidisciplinary, hepatobiliary, HPB, cancer pathway, two week wait]
    stage:
      label: Complete staging, with tissue if needed
      weight: 2
      wordings: [staging, PET, endoscopic ultrasound, EUS, biopsy]
    relieve:
      label: Plan resection, or a stent if surgery must wait
      weight: 3
      wordings: [Whipple, pancreaticoduodenectomy, resection, stent, biliary drainage]
    tell:
      label: Explain honestly, with a specialist nurse
      weight: 2
      wordings: [break bad news, specialist nurse, CNS, Macmillan, explain diagnosis]
    nutrition:
      label: Replace enzymes and support nutrition
      weight: 2
      wordings: [Creon, pancreatin, enzyme replacement, PERT, dietitian]
    vitamin-k:
      label: Correct his clotting
      weight: 1
      wordings: [vitamin K, phytomenadione, correct coagulopathy, correct INR]
    symptoms:
      label: Treat the itch and pain
      weight: 1
      wordings: [colestyramine, antihistamine, menthol cream, analgesia, symptom control, palliative care]
  harmful:
    wait:
      label: Watching and waiting
      penalty: 3
      why: The chance of a curative operation is brief.
      wordings: [watchful waiting, routine referral, reassure and discharge]
  modelPlan: Explain the likely diagnosis with a specialist nurse and, if he wishes, his wife. Urgent referral to the hepatobiliary MDT and complete staging. Early Whipple resection if he is fit, with a stent only if surgery is delayed or impossible. IV vitamin K. Creon and a dietitian, and review his diabetes treatment. Menthol cream and analgesia. Come in at once with any fever.

hints:
  thinking:
    - needs: []
      leadsTo: finding.stools
      text: Jaundice arises before, within or after the liver. What he sees in the toilet tells you which.
    - needs: [finding.stools]
      leadsTo: finding.painless
      text: Bile is not reaching his gut. Whether that has hurt separates the two main causes.
    - needs: [finding.painless, finding.stools]
      leadsTo: finding.weight
      text: A duct that closes silently is being squeezed slowly. Ask what else has changed over the months.
  historyDone: His sugar, his weight and his back all changed before his colour did. One organ beside the bile duct could explain them all.
  examinationDone: A gallbladder scarred by stones cannot stretch like that. This one is healthy, and blocked from below.
  investigationsDone: Two ducts are dilated, so the block lies where they meet.

teaching: Painless, deepening jaundice with weight loss is cancer of the pancreatic head until shown otherwise, above all with a palpable gallbladder or new diabetes. Get a pancreatic-protocol CT before draining the duct. CA 19-9 rises in any obstruction and cannot make the diagnosis. Only a minority can have resection, so speed, nutrition and honest conversation all matter.
