format: 1
id: amara-jennings
title: Trouble with my bowels
specialty: Gastroenterology
difficulty: 2
presentation: change-in-bowel-habit
hintPool: 4

patient: {name: Amara Jennings, age: 33, sex: female, manner: calm}
setting: Outpatient clinic, 09:10
briefing: Referred with long-standing bowel trouble that has not improved with the usual advice. She is matter-of-fact, and half expects to be told to live with it.
vitals: {heartRate: 80, bloodPressure: 110/70, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

symptoms:
  diarrhoea:
    answer: Yes, my stools are loose most days. | I have diarrhoea more often than not.
    onset: About eighteen months, since my son was born. | A year and a half.
    onset-speed: It came on gradually. | Slowly.
    trigger: It started after I had my son. I hadn't been ill or away. | It followed the pregnancy.
    character: Bulky and pale, with a dreadful smell. It floats, and takes two flushes. | Pale, and it floats.
    severity: Three or four times a day. It's a nuisance rather than an emergency. | Three or four times.
    timing: Most days, at any time. Now and then at night. | Nearly every day.
    progression: It's slowly getting worse. | A little worse over time.
    aggravating: I'm worst after pasta or a sandwich lunch, though I eat those nearly every day. | Pasta and sandwiches, I think.
    meal-related: It's worst after pasta, bread or pizza, though I still eat them. Milk doesn't seem to matter much. | Pasta is the worst.
    relieving: It did improve one week when I lived on rice and soup. | Only that week on rice.
    treatments-tried: I've tried mebeverine, and bran, which made it worse. I haven't cut anything out. | Mebeverine and bran, with no luck.
    previous-episodes: I had a delicate tummy as a child, I'm told, but nothing like this. | Only as a small child.
  stool-appearance:
    answer: My stools are pale and greasy-looking. They float, and are hard to flush. | Pale, and they float.
    onset: For about a year. | A year or so.
  bowel-habit:
    answer: My bowels are loose and windy, three or four times a day. | Loose, several times a day.
    onset: Eighteen months. | A year and a half.
  bloating:
    answer: I swell up so much by the evening that someone offered me a seat on the train. | I swell up every day.
    onset: The same eighteen months. | Over a year.
    timing: It builds through the day. | Worst by evening.
  abdominal-pain:
    answer: It's more a windy discomfort than pain. It's all over, and mild. | Only mild discomfort.
    onset: About a year. | A year or so.
    site: All over, with no one spot. | It's general.
    severity: Two or three out of ten. | Mild.
  weight-change:
    answer: I've lost five kilos, although I eat more than my husband. | Five kilos down, despite eating well.
    onset: Over the past year. | In a year.
  fatigue:
    answer: I'm tired to my bones. I'd put it down to having a toddler. | Very tired.
    onset: More than a year. | Since the birth.
  rash:
    answer: I get crops of tiny, fiercely itchy blisters on my elbows and knees. | Itchy little blisters, on my elbows.
    onset: On and off for eight months. | Since the spring.
    site: Both elbows, both knees and my bottom. | Elbows, knees and buttocks.
    treatments-tried: Eczema cream did nothing. | A cream, which didn't help.
  itch:
    answer: My elbows and knees itch terribly, where I get little blisters. | Only where the blisters are.
    onset: Eight months or so. | Since the spring.
  mouth:
    answer: I often have a mouth ulcer or two, and the corners of my mouth crack. | Small ulcers, quite often.
    onset: For years, on and off. | A long time.
  breathlessness:
    answer: I'm a bit puffed pushing the buggy uphill. | Only on hills.
    onset: About six months. | Some months.
  colour-change:
    answer: My mum says I look drained of colour. | A bit pale.
    onset: Some months. | For a while.
  hair-nails:
    answer: My nails have gone thin and brittle, and they dip in the middle. My hair's much the same. | Just brittle nails.
    onset: Over the past year. | A year or so.

answers:
  complaint: I've had trouble with my bowels for a long while. They're loose most of the time. | It's ongoing diarrhoea.
  tell-more: I've been told it's probably IBS, and I've followed the leaflet. It hasn't helped. | I've put up with it, but it isn't improving.
  ideas: I wonder about some sort of food intolerance. | Something I'm eating, perhaps.
  concerns: We'd like another baby, and I don't feel well enough. | Being fit for another pregnancy.
  expectations: I'd like some proper tests before I start cutting things out. | To be tested.
  impact: I manage work, but I'm asleep by half past eight. | I've nothing left by evening.
  blood-in-stool: No, there's never been blood. | Never any blood.
  constipation: No, I'm never constipated. | Not at all.
  nausea-vomiting: No, I don't feel sick. | No sickness.
  appetite: My appetite's very good. | I'm always hungry.
  fever: No, I've had no fevers. | None.
  jaundice: No, I've never been yellow. | Never.
  urinary: My waterworks are normal. | No trouble there.
  urine-appearance: My urine's a normal colour. | Not dark.
  lumps: No, I've no lumps, and no soreness round my bottom. | None.
  joint-pain: No, my joints and bones don't hurt. | No aches.
  numbness: No, I've no pins and needles. | None.
  palpitations: No, I don't get palpitations. | None.
  temperature-intolerance: I'm neither especially hot nor cold. | No change.
  atopy: I've never had true eczema or hay fever. | Neither.
  sleep: I sleep well, toddler permitting. | Mostly well.
  mood: My mood's fine. I'm just tired. | I'm not low.
  stress: Life's busy, but the symptoms don't follow stress. | No particular stress.
  last-period: My last period was ten days ago. | Ten days ago.
  periods: My periods are regular and light. | Light, if anything.
  pregnancy: I'm not pregnant at present. | No.
  contraception: We use condoms. | Condoms.
  obstetric-history: I've had one pregnancy. My son was a little small, but well. | One child.
  medical-history: I have an underactive thyroid. And I've been anaemic for years, however many iron tablets I take. | My thyroid, and low iron.
  surgery: I've had no operations. | None.
  previous-care: My GP has checked my blood count a few times, and my iron's always low. Nothing else has been tested. | Only blood counts, for the low iron.
  medication: I take levothyroxine for my thyroid, and the dose keeps going up. Iron tablets too, which never seem to work. | My thyroid tablet, and iron.
  adherence: I take everything as prescribed, at the right times. | I don't miss doses.
  antibiotics: I've had no antibiotics lately. | None.
  allergies: I've no allergies. | None.
  family-history: My sister has type 1 diabetes, and my gran could never eat bread. There's no bowel cancer. | A sister with type 1, and a gran who avoided bread.
  diabetes: I don't have diabetes myself. | No.
  smoking: I've never smoked. | Never.
  alcohol: I have a glass or two of wine a week. | Very little.
  recreational-drugs: No, I don't use drugs. | Never.
  diet: I have toast for breakfast, a sandwich for lunch and often pasta, although I'm worse after it. I eat meat, and I've cut nothing out. | Toast, sandwiches and pasta, with nothing cut out.
  occupation: I'm a radiographer, three days a week. | I work in X-ray.
  living-situation: I live with my husband and our son. | With my family.
  support: My husband does his share, and Mum's nearby. | I'm well supported.
  travel: I haven't been abroad since before my son. | No recent travel.
  sick-contacts: No one else at home has diarrhoea. | They're both well.
  immunisation: My vaccinations are up to date. | All done.
  sexual-history: Only my husband. | Just him.
  driving: Yes, I drive. | I drive.
  medication-changes: My thyroid tablet has been put up twice this year. Nothing else has changed. | Only a higher dose for my thyroid.

findings:
  fatty:
    label: Pale, floating stools
    weight: 3
    topics: [stool-appearance, diarrhoea.character]
    tells: [float]
    why: Steatorrhoea means malabsorption, from the small bowel or pancreas.
    question: What do your stools look like?
    nudge: Ask her to describe the stool itself.
    direction: Its appearance can show whether food is being absorbed.
  weight:
    label: Weight loss despite eating well
    weight: 2
    topics: [weight-change]
    tells: [five kilos]
    why: Losing weight with a good appetite suggests malabsorption or thyrotoxicosis, and never an irritable bowel.
    question: Has your weight changed?
    nudge: Ask about her weight.
    direction: One alarm feature is enough to rule out a functional cause.
  wheat:
    label: Worse after pasta, which she still eats
    weight: 2
    topics: [diarrhoea.aggravating, diarrhoea.meal-related, diet]
    tells: [pasta]
    why: It hints at the cause, and shows that serology will be valid.
    question: Do any foods make it worse?
    nudge: Go through what she eats, and how it affects her.
    direction: Her present diet affects whether your tests can be trusted.
  blisters:
    label: Itchy blisters on the extensor surfaces
    weight: 2
    topics: [rash, itch]
    tells: [blisters]
    why: Dermatitis herpetiformis is the skin form of the same disease.
    question: Have you had any rashes?
    nudge: Ask about her skin.
    direction: Some bowel diseases show themselves outside the bowel.
  refractory-iron:
    label: Iron deficiency that does not respond
    weight: 3
    topics: [medical-history, medication, previous-care]
    tells: [iron]
    why: Iron is absorbed in the duodenum, where the damage is greatest.
    question: Do you have any other medical conditions?
    nudge: Ask what else she is being treated for, and whether it is working.
    direction: Her other conditions may share a cause with this one.
  autoimmune:
    label: Takes treatment for her thyroid
    weight: 1
    topics: [medical-history, medication, medication-changes]
    tells: [thyroid]
    why: Autoimmune thyroid disease raises the risk, and a rising dose suggests poor absorption.
    question: What medicines do you take?
    nudge: Go through her prescriptions.
    direction: Some conditions tend to come in pairs.
  family:
    label: Autoimmune disease in the family
    weight: 1
    topics: [family-history]
    tells: [type 1]
    why: Type 1 diabetes shares the HLA-DQ2 and DQ8 genes.
    question: Does anything run in your family?
    nudge: Ask about illnesses in her relatives.
    direction: Different diseases can share an inheritance.
  bloating:
    label: Marked daily bloating
    weight: 1
    topics: [bloating]
    tells: [swell up]
    why: Unabsorbed carbohydrate ferments in the colon, which is why this is mistaken for an irritable bowel.
    question: Do you get bloated?
    nudge: Ask about wind and distension.
    direction: Food that is not absorbed has to go somewhere.

examination:
  abdominal:
    finding: Mildly distended and tympanic. Soft and not tender, with no mass or organomegaly. Active bowel sounds.
    required: It looks for a mass or focal tenderness that would suggest another cause.
    nudge: Examine her abdomen.
  general:
    finding: Slim, with a BMI of 19. Pale conjunctivae and cracks at the corners of the mouth. No clubbing or jaundice.
    required: It shows anaemia and signs of deficiency.
    nudge: Look for signs of poor nutrition.
  skin:
    finding: Clusters of scratched papules and a few tiny vesicles on both elbows, knees and buttocks. No burrows. Nails slightly spooned.
  ent:
    finding: A smooth tongue, angular stomatitis and one small aphthous ulcer.
  rectal:
    finding: With a chaperone. Normal perianal skin. No mass. Pale, soft stool, with no blood.

values: {haemoglobin: 101, mcv: 76, ferritin: 6, folate: 2.1, vitamin-d: 24, adjusted-calcium: 2.18, alt: 44, ttg: 128, iga: 2.1, tsh: 4.6, free-t4: 12, calprotectin: 38, pth: 8.2}

tests:
  coeliac-serology:
    essential: IgA tissue transglutaminase, with total IgA, is the first test while she is still eating gluten.
    nudge: One antibody test belongs in every work-up of long-standing diarrhoea.
  fbc:
    essential: It shows the anaemia.
    nudge: Repeat her blood count.
  ferritin:
    essential: Deficiencies of iron, folate and B12 must be measured and replaced.
    alternatives: [iron-studies, b12-folate]
    nudge: Measure her stores of the nutrients that make blood.
  upper-gi-endoscopy:
    reasonable: Duodenal biopsy confirms it, though a very high antibody level may be enough for a specialist.
    report: Scalloped duodenal folds. Biopsies show subtotal villous atrophy, crypt hyperplasia and many intraepithelial lymphocytes.
  blood-film:
    reasonable: It may show mixed deficiency or a poorly working spleen.
    report: Pale, small red cells of varied size, with a few target cells and Howell-Jolly bodies.
  dexa:
    reasonable: Long-standing malabsorption thins the bones.
    report: Lumbar Z-score of -1.6.
  skin-biopsy:
    reasonable: It identifies the rash.
    report: Granular IgA deposits in the dermal papillae.
  thyroid-antibodies:
    reasonable: It confirms that her thyroid disease is autoimmune.
    report: Thyroid peroxidase antibodies positive.
  colonoscopy:
    reasonable: Diarrhoea with weight loss and anaemia can justify it, though serology should come first.
  ct-abdomen-pelvis:
    inappropriate: The lesion is microscopic.
    report: Mildly fluid-filled small bowel. No mass or wall thickening. Normal pancreas.
reasonableTests: [b12-folate, iron-studies, vitamin-d, faecal-calprotectin, stool-culture, faecal-elastase, immunoglobulins, fit, pth, ca-125, c-difficile-test, h-pylori-test, intrinsic-factor-antibodies, ultrasound-abdomen]

diagnosis:
  title: Coeliac disease
  code: K90.0
  synonyms: [coeliac, celiac disease, celiac, coeliac sprue, gluten-sensitive enteropathy, gluten enteropathy]
  giveaways: [gluten]
  for:
    finding.fatty: Steatorrhoea
    finding.refractory-iron: Refractory iron deficiency
    finding.blisters: Dermatitis herpetiformis
    test.coeliac-serology: Very high tTG

rivals:
  - title: Irritable bowel syndrome
    for: {finding.bloating: Bloating and loose stool}
    against: {finding.weight: Weight loss, test.fbc: Anaemia}
  - title: Crohn's disease
    for: {finding.weight: Diarrhoea with weight loss and mouth ulcers}
    against: {exam.abdominal: No tenderness or mass, test.faecal-calprotectin: Normal calprotectin}
  - title: Pancreatic exocrine insufficiency
    for: {finding.fatty: Fatty stools}
    against: {answer.alcohol: Little alcohol, test.faecal-elastase: Normal elastase}

management:
  actions:
    confirm:
      label: Confirm the diagnosis before her diet changes
      weight: 2
      wordings: [duodenal biopsy, OGD, endoscopy, gastroscopy, continue gluten, small bowel biopsy]
    diet:
      label: Start a strict, lifelong gluten-free diet
      weight: 3
      wordings: [gluten-free, GFD, avoid gluten, exclude gluten, avoid wheat]
    dietitian:
      label: Refer to a dietitian
      weight: 2
      wordings: [dietitian, dietician, dietetics, Coeliac UK]
    replace:
      label: Replace iron, folate and vitamin D
      weight: 2
      wordings: [iron, folic acid, folate, vitamin D, correct deficiencies]
    protect:
      label: Assess her bones and offer pneumococcal vaccine
      weight: 1
      wordings: [DEXA, bone density, pneumococcal, vaccination]
    relatives:
      label: Offer testing to first-degree relatives
      weight: 1
      wordings: [screen relatives, test family, family screening, first-degree relatives]
    follow-up:
      label: Follow her symptoms and antibody level
      weight: 1
      wordings: [repeat tTG, annual review, repeat serology, monitor antibodies]
  harmful:
    steroids:
      label: Giving immunosuppression
      penalty: 2
      why: Diet alone heals the gut, and steroids would further thin her bones.
      wordings: [prednisolone, azathioprine, infliximab]
  modelPlan: She should continue gluten until a prompt duodenal biopsy, and then begin a strict, lifelong gluten-free diet with a specialist dietitian. Replace iron, folic acid and vitamin D, with high-dose folic acid before conceiving. Arrange a DEXA scan and pneumococcal vaccine, and a dermatology opinion on the rash. Offer testing to first-degree relatives. Repeat tTG and thyroid function in six months, then annual review.

hints:
  thinking:
    - needs: []
      leadsTo: finding.fatty
      text: Before accepting a functional label, find out what kind of diarrhoea this is.
    - needs: [finding.fatty]
      leadsTo: finding.refractory-iron
      text: If fat is passing through, other things may be too. Her past history may hold a deficiency.
    - needs: [finding.fatty, finding.refractory-iron]
      leadsTo: test.coeliac-serology
      text: The upper small bowel is not absorbing. The commonest reason for that can be found with a blood test.
  historyDone: She is failing to absorb fat, minerals and even tablets, in a family prone to autoimmunity. Her skin and her lunch are both clues.
  examinationDone: She shows signs of deficiency, with a gassy but painless abdomen. That suggests a surface problem rather than deep inflammation.
  investigationsDone: The missing nutrients are absorbed just beyond the stomach, and the antibody says why they are missing.

teaching: Test for coeliac disease before diagnosing an irritable bowel, and in anyone with unexplained iron deficiency, type 1 diabetes or autoimmune thyroid disease. Request IgA tTG with total IgA, while the patient is still eating gluten. Confirm before changing the diet, since the treatment is lifelong. Replace deficiencies, think of bones and spleen, and offer testing to close relatives.
