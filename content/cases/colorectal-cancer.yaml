format: 1
id: trevor-haddad
title: Looser stools than usual
specialty: Primary care
difficulty: 2
presentation: change-in-bowel-habit
hintPool: 4

patient: {name: Trevor Haddad, age: 68, sex: male, manner: stoical}
setting: GP surgery, 10:00
briefing: Came for his blood pressure review and mentioned, with his hand on the door, that his bowels have been a bit loose. You have asked him to sit down again.
vitals: {heartRate: 84, bloodPressure: 132/78, respiratoryRate: 15, oxygenSaturation: 98, temperature: 36.6}

topics:
  emptying:
    name: Emptying the bowel
    examples: [Do you feel you have not fully emptied your bowels?, Do you still feel the need to go after a poo?, Any tenesmus?, Any feeling of incomplete evacuation?]

symptoms:
  bowel-habit:
    answer: My bowels are looser than they were, and I go more often. | They're a bit on the loose side.
    onset: Since about October, so three months. I'd been once a day all my life. | Three months now.
    onset-speed: It came on by degrees. | Gradually.
    trigger: Nothing I know of. Same food, same tablets. | Nothing changed.
    character: Soft and thin, like a pencil. And I always feel there's more to come. | Thin, and I feel there's more to come.
    severity: Three or four times a day. I can live with it. | Three or four visits a day.
    timing: Every day, without a break. Mostly mornings. | It's daily.
    progression: It's getting slowly worse. I've not had one normal week. | Slowly worse.
    aggravating: Nothing makes much odds. | Nothing in particular.
    relieving: Nothing helps. Even when I've been, I feel there's more to come. | Nothing. There's always more to come.
    meal-related: It doesn't matter what I eat. | Food makes no difference.
    treatments-tried: I got some pile cream from the chemist. It did nothing. | Only a cream.
    previous-episodes: Never. You could have set your watch by me. | No, never.
  diarrhoea:
    answer: It's loose rather than watery, three or four times a day. | Loose, not running.
    onset: About three months. | Three months.
  blood-in-stool:
    answer: There's been some blood, yes. Darkish, and mixed in with it. I took it for piles. | Dark blood, mixed in.
    onset: A couple of months. | Two months or so.
    character: Dark red, through the motion. Not on the paper. | It's in the motion itself.
    timing: Most days. | Four or five days a week.
    severity: A spoonful, perhaps. It doesn't hurt. | Not a lot.
  stool-appearance:
    answer: My motions are thinner than they were, with some slime and dark blood mixed in. | Thin, with blood mixed in.
    onset: A couple of months. | Two months.
  weight-change:
    answer: I've taken my belt in two notches. About ten pounds, and I've not been dieting. | Two notches on the belt.
    onset: Over three or four months. | Since the autumn.
  fatigue:
    answer: I run out of steam by the afternoon. I put it down to age. | I run out of steam.
    onset: Since the clocks went back. | A couple of months.
  breathlessness:
    answer: I run out of steam on a slope, and have to get my breath. | Only on slopes, where I run out of steam.
    onset: A month or two. | Lately.
  abdominal-pain:
    answer: I get the odd gripe, low on the left. Nothing to speak of. | An occasional gripe.
    onset: Six weeks or so. | A month or two.
    site: Low down, on the left. | The left side.
    severity: Two or three out of ten. | Slight.
  appetite:
    answer: I'm not clearing my plate as I did. | A bit less.
    onset: A month or so. | Some weeks.
  colour-change:
    answer: My daughter says I look peaky. | A bit pale, I'm told.
    onset: She said so at Christmas. | A few weeks.

answers:
  complaint: It's hardly worth mentioning. My bowels have been a bit looser than usual. | Just my bowels, being a bit loose.
  tell-more: I only said because my daughter told me to. I don't want to hold up your morning. | It's a small thing, I expect.
  ideas: Piles, and getting older. | Piles, I assumed.
  concerns: I try not to think about it. I nursed my wife, and I know what hospitals are. | I'd rather not dwell on it.
  expectations: Something to bind me up. | A bottle of something.
  impact: I don't go fishing now. There's no toilet on the canal. | I stay nearer home.
  constipation: No, I've not been blocked up, and I pass wind all right. | Not constipated.
  nausea-vomiting: No, I've not been sick. | No sickness.
  bloating: No, my belly's not swollen. | Not bloated.
  incontinence: No, I've had no accidents. | None.
  fever: No, I've had no fever. | None.
  jaundice: No, I've not gone yellow. | No.
  lumps: I've not felt any lumps, there or anywhere. | No lumps.
  urinary: My waterworks are all right. | No trouble.
  chest-pain: No, I've no chest pain. | None.
  cough: No, I've no cough. | None.
  back-pain: No, my back and bones are fine. | No pain there.
  swallowing: I swallow fine. | No trouble.
  sleep: I sleep well enough. | All right.
  mood: I miss my wife, but I keep going. | I'm all right in myself.
  exercise-tolerance: I can do a mile on the flat, slower than I did. | A mile or so.
  medical-history: Only blood pressure. I've never had colitis or polyps, that I know of. | Just blood pressure.
  blood-pressure: My blood pressure's been treated for ten years. | It's controlled.
  cancer-history: No, I've never had cancer. | Never.
  surgery: I've had no operations. | None.
  previous-care: I've seen nobody. They send me those screening kits, and they're all in a drawer. | I've never done the screening kits.
  medication: I take ramipril, one a day. Same for ten years. | Only ramipril.
  medication-changes: Nothing's been changed in my tablets, and I've had no antibiotics. | No changes.
  blood-thinners: No, I'm not on aspirin or thinners. | None.
  anti-inflammatories: No, I don't take ibuprofen. | None.
  antibiotics: I've had no antibiotics for years, and nothing's been changed in my tablets. | None for years.
  supplements: Only the pile cream. | Nothing else.
  allergies: I've no allergies. | None.
  family-history: My father had a growth in his bowel at sixty-two. He had a bag, and it took him in the end. | My father died of a growth in the bowel.
  smoking: I stopped smoking at fifty. Twenty a day for thirty years, before that. | I'm an ex-smoker.
  alcohol: I have two pints most evenings. | About fourteen pints a week.
  recreational-drugs: No, never. | No drugs.
  diet: Bacon, sausages, pies. I've not been much for cooking since my wife died. | Mostly fry-ups and pies.
  exercise: I walk to the paper shop, and I used to fish. | A short walk.
  occupation: I drove a bus for thirty-five years. I'm retired. | Retired bus driver.
  living-situation: I live alone. I lost my wife three years ago. | On my own.
  support: I look after myself. My daughter comes on Sundays. | I've my daughter.
  travel: I've not been abroad for years. | No travel.
  sick-contacts: Nobody I know has been ill with it. | No one.
  immunisation: I have the flu jab. | I'm up to date.
  sexual-history: There's been nobody since my wife. | No one.
  driving: I still drive. | Yes.
  emptying: Now you say it, I always feel there's more to come, even when I've just been. | There's always more to come, or so it feels.

findings:
  persistent:
    label: Three months of looser stools
    weight: 2
    topics: [bowel-habit.onset, diarrhoea.onset]
    tells: [three months]
    why: A new, persistent change at 68 is cancer until shown otherwise.
    question: How long have your bowels been like this?
    nudge: Find out how long this has gone on.
    direction: A passing upset and a lasting change carry different weight at his age.
  bleeding:
    label: Dark blood mixed with the stool
    weight: 3
    topics: [blood-in-stool, stool-appearance]
    tells: [mixed in]
    why: Piles bleed bright red onto the surface. Darker blood within the stool comes from higher up.
    question: Have you noticed any blood in your stools?
    nudge: Ask directly about bleeding, and what it is like.
    direction: People often leave this out unless they are asked.
  tenesmus:
    label: A feeling of incomplete emptying
    weight: 1
    topics: [bowel-habit.character, bowel-habit.relieving, emptying]
    tells: [more to come]
    why: A narrowing low in the bowel leaves a sense that stool remains.
    question: Do you still feel the need to go after a poo?
    nudge: Ask whether his bowel feels empty once he has been.
    direction: The sensation can locate the problem.
  weight:
    label: Unintended weight loss
    weight: 3
    topics: [weight-change]
    tells: [two notches]
    why: With bleeding, it greatly raises the probability of cancer.
    question: Have you lost any weight?
    nudge: Ask about his weight, or how his clothes fit.
    direction: It separates a local nuisance from a systemic illness.
  anaemic:
    label: Reduced stamina
    weight: 1
    topics: [fatigue, breathlessness]
    tells: [out of steam]
    why: Slow blood loss has made him anaemic.
    question: Have you been more tired than usual?
    nudge: Ask about his energy.
    direction: A slow loss shows itself in what he can do.
  father:
    label: Father died of a growth in the bowel
    weight: 2
    topics: [family-history]
    tells: [growth]
    why: One affected parent about doubles the risk, and may explain his reluctance.
    question: Does anything run in your family?
    nudge: Ask about the health of his close relatives.
    direction: Family history changes the risk of several bowel diseases.
  unscreened:
    label: Has never been screened
    weight: 1
    topics: [previous-care]
    tells: [kits]
    why: There has been no chance to find a polyp early. A normal screen would not have excluded it either.
    question: Have you had any tests or screening?
    nudge: Ask whether his bowel has ever been checked.
    direction: An earlier result would give you a baseline.
  no-antibiotics:
    label: No recent antibiotics or new medicines
    weight: 1
    topics: [antibiotics, medication-changes]
    tells: [no antibiotics, nothing's been changed]
    why: Drugs and C. difficile are common causes of loose stool at this age.
    question: Have any of your medicines changed recently?
    nudge: Check for a cause on his prescription record.
    direction: The easy explanations should be ruled out rather than assumed.

examination:
  rectal:
    finding: With a chaperone. No piles or fissure. No mass within reach. Smooth prostate. The stool on the glove is mixed with dark blood and mucus.
    required: Many rectal tumours can be felt, and piles must never be assumed.
    nudge: A change in bowel habit calls for a rectal examination.
  abdominal:
    finding: Soft and not distended, with loose skin. A firm, painless mass about 4 cm across lies deep in the left iliac fossa, and does not indent. No liver enlargement or ascites. Normal bowel sounds.
    required: It looks for a mass, obstruction and an enlarged liver.
    nudge: Feel his abdomen, including the liver edge.
  general:
    finding: Pale conjunctivae. His collar and trousers are loose. No jaundice.
    required: Pallor and weight loss support a serious cause.
    nudge: Look at his colour and his build.

values: {haemoglobin: 102, mcv: 74, platelets: 452, ferritin: 9, crp: 9, faecal-haemoglobin: 400, cea: 18, calprotectin: 210}

tests:
  fbc:
    essential: It shows the anaemia of chronic blood loss.
    nudge: Check whether he is anaemic.
  fit:
    essential: A result of 10 µg/g or more triggers urgent referral. With a palpable mass, do not let it delay referral.
    alternatives: [colonoscopy, sigmoidoscopy, ct-colonography]
    nudge: Test the stool for blood, or have the bowel looked at directly.
  ferritin:
    reasonable: It confirms iron deficiency.
  colonoscopy:
    reasonable: It gives tissue and checks the rest of the colon.
    report: An ulcerated, bleeding mass occupies two thirds of the circumference of the lower sigmoid colon, 22 cm from the anus. The scope passes, and the rest is normal. Biopsies show moderately differentiated adenocarcinoma.
  sigmoidoscopy:
    reasonable: It reaches the lesion, though the whole colon must be seen too.
    report: An ulcerated mass in the sigmoid colon, at 22 cm. Biopsies show adenocarcinoma.
  ct-colonography:
    reasonable: It is an alternative to colonoscopy.
    report: An irregular 4 cm mass that narrows the sigmoid colon. No other lesion.
  ct-staging:
    reasonable: It looks for spread.
    report: Irregular thickening of the sigmoid colon, with two small nearby nodes. The liver and lungs are clear.
  ct-abdomen-pelvis:
    reasonable: It forms part of staging.
    report: Irregular thickening of the sigmoid colon. No obstruction or liver lesion.
  mri-pelvis:
    reasonable: It helps if the tumour may involve the rectum.
    report: A 4 cm sigmoid mass extends just through the muscle, with two suspicious nodes. The rectum is clear.
  pet-ct:
    inappropriate: It is not part of routine diagnosis or staging.
    report: Intense uptake in the sigmoid colon and two adjacent nodes.
  ca-19-9:
    inappropriate: Tumour markers can neither make nor exclude this diagnosis.
  ultrasound-abdomen:
    reasonable: It can look at a mass and the liver, but must not delay referral.
    report: A short, thick-walled segment of bowel in the left iliac fossa. The liver looks normal.
    picture: none
reasonableTests: [iron-studies, cea, coeliac-serology, stool-culture, b12-folate, faecal-calprotectin, chest-xray, abdominal-xray, c-difficile-test]

diagnosis:
  title: Colorectal cancer
  code: C18
  synonyms: [bowel cancer, colon cancer, colonic cancer, CRC, colorectal carcinoma, colon carcinoma, colorectal adenocarcinoma, colonic adenocarcinoma, rectosigmoid cancer, sigmoid cancer, colorectal malignancy, bowel tumour]
  giveaways: [cancer, tumour, malignancy]
  for:
    finding.persistent: A persistent change at 68
    finding.bleeding: Blood mixed with stool
    finding.weight: Weight loss
    exam.abdominal: A mass in the left iliac fossa

rivals:
  - title: Haemorrhoids
    for: {finding.bleeding: Painless bleeding}
    against: {finding.weight: Weight loss, exam.rectal: No piles}
  - title: Ulcerative colitis
    for: {finding.tenesmus: Tenesmus with blood and mucus}
    against: {exam.abdominal: A discrete mass}
  - title: Diverticular disease
    for: {answer.abdominal-pain: Left-sided gripes at his age}
    against: {finding.weight: Weight loss, test.fbc: Iron deficiency anaemia}

management:
  actions:
    refer:
      label: Refer on the urgent suspected cancer pathway
      weight: 3
      wordings: [two week wait, 2WW, suspected cancer pathway, urgent colorectal referral, fast track, urgent cancer referral]
    tissue:
      label: Arrange colonoscopy and biopsy
      weight: 3
      wordings: [colonoscopy, biopsy, sigmoidoscopy, lower GI endoscopy]
    stage:
      label: Stage the disease
      weight: 2
      wordings: [staging, CT CAP, CT chest abdomen pelvis, staging CT, CT TAP]
    treat:
      label: Plan treatment through the multidisciplinary team
      weight: 1
      wordings: [MDT, resection, chemotherapy, oncology, multidisciplinary]
    tell:
      label: Tell him honestly what you suspect, and support him
      weight: 2
      wordings: [explain possible cancer, break bad news, specialist nurse, Macmillan, emotional support, explain the concern]
    iron:
      label: Treat the iron deficiency
      weight: 1
      wordings: [iron, ferrous sulfate, ferrous fumarate, iron infusion]
    safety-net:
      label: Warn about obstruction and heavy bleeding
      weight: 1
      wordings: [safety net, return if, obstruction symptoms, red flag advice]
  harmful:
    delay:
      label: Treating the symptoms and waiting
      penalty: 3
      why: Delay may turn a curable tumour into an incurable one.
      wordings: [routine referral, watch and wait, haemorrhoid cream, Anusol]
    bind:
      label: Giving an antimotility drug
      penalty: 1
      why: It may precipitate obstruction above a narrowing.
      wordings: [loperamide, Imodium, codeine]
  modelPlan: Explain the concern about cancer honestly, offer to involve his daughter, and refer today on the suspected cancer pathway. He needs colonoscopy and biopsy, then staging with CT, and an MDT plan for resection. Start oral iron. He should return if he has vomiting, distension, no bowel movement or heavy bleeding. Check that the appointment arrives.

hints:
  thinking:
    - needs: []
      leadsTo: finding.bleeding
      text: A remark at the door is often the real reason for the visit. At his age, go through the alarm features, starting with what he sees in the pan.
    - needs: [finding.bleeding]
      leadsTo: finding.weight
      text: Bleeding can have a local cause or a serious one. Check whether the rest of him has changed.
    - needs: [finding.bleeding]
      leadsTo: exam.rectal
      text: It would be easy to blame piles. One short examination can test that today.
  historyDone: A lifelong habit has changed for good, with bleeding from above the anal canal and a shrinking waist. Piles explain none of it.
  examinationDone: He is pale and thinner, there are no piles, and something firm lies over the left colon. That decides the speed of referral.
  investigationsDone: Small, pale red cells mean that he has been losing blood for months, and you know from where.

teaching: A persistent change in bowel habit in an older adult needs a blood count, a rectal examination and a faecal immunochemical test. Blood mixed with stool, tenesmus, weight loss and iron deficiency all point to colorectal cancer. Never attribute bleeding to piles without looking. Refer urgently for a FIT of 10 µg/g or more, or for a rectal mass whatever the FIT, and tell the patient why.
