format: 1
id: nadia-fairclough
title: An upset stomach that won't settle
specialty: Gastroenterology
difficulty: 2
presentation: change-in-bowel-habit
hintPool: 4

patient: {name: Nadia Fairclough, age: 24, sex: female, manner: guarded}
setting: Outpatient clinic, 11:20
briefing: Referred with an upset stomach that has gone on for months. She asks whether the door is properly shut, and would prefer not to have a student in the room.
vitals: {heartRate: 90, bloodPressure: 106/66, respiratoryRate: 14, oxygenSaturation: 99, temperature: 37.5}

topics:
  perianal:
    name: Trouble around the back passage
    examples: [Any problems around your back passage?, Any fistulas or abscesses?, Any soreness around your anus?, Any perianal symptoms?]

symptoms:
  diarrhoea:
    answer: Yes, it's diarrhoea. I don't really like talking about it. | Things are loose, yes.
    onset: About five months. | Five months or so.
    onset-speed: Gradually. | It crept up.
    trigger: Nothing. I hadn't been away, or eaten anything odd. | I don't know of anything.
    character: Like porridge, or looser. I've not seen blood. | Loose, and I've not seen blood.
    severity: Four or five times a day. It's bad enough. | Up to five times.
    timing: Four or five times a day, and it gets me up at night as well. | Daily, and it gets me up at night.
    progression: It's worse than it was. There are better weeks, but never normal ones. | Slowly worse.
    aggravating: Big meals. Salad and sweetcorn. | Eating much.
    relieving: Not eating. | Skipping meals.
    meal-related: It's worse after any proper meal. Cutting out bread and milk did nothing. | After food, whatever it is.
    treatments-tried: Peppermint capsules, and Imodium for work. They don't do much. | Peppermint and Imodium.
    previous-episodes: I had a few bad weeks two years ago. It went by itself. | Once, for a few weeks.
  abdominal-pain:
    answer: I get a cramping pain low on the right, about an hour after eating. | Cramps, low on the right.
    onset: Four months or so. | Nearly as long as the rest.
    site: Low on the right. Always the same place. | Just there, on the right.
    character: Cramping, with a dull ache in between. | Cramps and an ache.
    severity: Five or six. | About five.
    relieving: A hot water bottle. Going to the toilet doesn't clear it. | Heat, a bit.
    meal-related: It comes about an hour after meals. | After eating.
  bowel-habit:
    answer: My bowels are loose, four or five times a day. It used to be once. | Loose and frequent.
    onset: Five months. | About five months.
  stool-appearance:
    answer: It's brown and mushy. It flushes normally. | Just mushy.
    onset: Five months. | Since this began.
  weight-change:
    answer: I've lost seven kilos. I wasn't trying to, whatever people think. | Seven kilos down.
    onset: Over the five months. | Since it started.
  mouth:
    answer: I keep getting mouth ulcers. Big, sore ones. | Ulcers, one lot after another.
    onset: About six months. | Half a year.
  lumps:
    answer: It's embarrassing. There's a sore lump beside my back passage, and it leaks. | A sore lump by my back passage, which leaks.
    onset: Six weeks. It swelled up, then burst. | About six weeks.
    character: Tender. Yellowish stuff comes out. | It oozes.
  genital-symptoms:
    answer: Not at the front. There's a sore place beside my back passage that leaks. I've not told anyone. | Only the place by my back passage that leaks.
    onset: Six weeks. | A month or two.
  rash:
    answer: I had some tender red bumps on my shins last month. They've faded like bruises. | Red bumps on my shins.
    onset: About five weeks ago. | Last month.
  fatigue:
    answer: I'm tired all the time. | Exhausted.
    onset: Months. | Since it began.
  fever:
    answer: I feel a bit hot some evenings. | Slightly, at times.
    onset: A couple of months. | Two months.
  appetite:
    answer: I don't eat much. It's easier not to. | It's poor.
    onset: Three months. | A few months.
  bloating:
    answer: I'm a bit bloated after meals. | Slightly.
    onset: A few months. | Three months or so.

answers:
  complaint: I've had an upset stomach for a while. Diarrhoea. It won't settle. | It's my stomach. It's been upset for ages.
  tell-more: I have to go a lot. It's not something I talk about. | I'd rather you just asked me things.
  ideas: The GP thought IBS at first. I don't think it's only that. | I was told IBS.
  concerns: Having to be examined. And ending up with a bag. | What you'll need to do to me.
  expectations: To get it stopped, with as little fuss as possible. | Treatment that works.
  impact: I don't eat at work, and I've stopped going out. | I plan everything round toilets.
  blood-in-stool: I've not seen blood in it. | I've not seen blood.
  constipation: No, never constipated. | The opposite.
  incontinence: No. I get there in time. | No accidents.
  nausea-vomiting: No, I've not been sick. | No vomiting.
  sleep: My stomach gets me up at night, once or twice. | It gets me up at night.
  joint-pain: No, my joints are fine. | No joint pain.
  back-pain: No, my back's fine. | No back pain.
  red-eye: No, my eyes have been fine. | Not red or sore.
  night-sweats: No, I don't sweat at night. | Not at night.
  cough: No, I've no cough. | None.
  urinary: That side of things is normal. | No problems weeing.
  bruising: I don't bruise easily. | No.
  eating-behaviour: I haven't got an eating disorder. I'd love to eat normally. | It's not about my figure.
  mood: I'm fed up. Not depressed. | I'm all right.
  stress: I'm no more stressed than anyone. It's the same on holiday. | It isn't stress.
  last-period: My last period was three weeks ago. | Three weeks.
  periods: My periods have got lighter. The pain's not linked to them. | Regular, but light.
  pregnancy: I'm not pregnant. | No.
  contraception: I've got the implant. | An implant.
  obstetric-history: I've never been pregnant. | None.
  medical-history: I've no other conditions. | Nothing else.
  surgery: No operations. I've still got my appendix. | None.
  previous-care: I saw the GP twice. I didn't hand in the samples. | Two GP visits, and no tests.
  medication: I'm not prescribed any tablets. | Nothing.
  supplements: Peppermint capsules, and Imodium on work days. | Just those two.
  anti-inflammatories: No, I don't take ibuprofen. | None.
  antibiotics: I've had no antibiotics for years. | None.
  allergies: No allergies. | None.
  family-history: My brother had part of his bowel taken out at nineteen. Something inflammatory. We don't discuss it. | My brother had some bowel taken out.
  smoking: I smoke ten cigarettes a day. Since I was seventeen. | Ten cigarettes a day.
  alcohol: I hardly drink now. | A glass a month.
  recreational-drugs: No drugs. | None.
  diet: Plain things. Rice, chicken, toast. | Bland food.
  occupation: I'm a trainee accountant. | Accountancy.
  living-situation: I share a house. One bathroom. | In a house share.
  support: I keep it to myself. Mum knows a bit. | My mum, a little.
  travel: I've not been abroad for two years. | Not been abroad.
  sick-contacts: Nobody else has it. I've never been near anyone with TB. | No one else.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: I'm not seeing anyone. My last check-up was clear. | Nobody, for a year.
  driving: Yes, I drive. | I drive to work.
  perianal: I didn't want to say. There's a sore lump beside my back passage, and it leaks. It's been six weeks. | A sore lump there, which leaks.

findings:
  night:
    label: Diarrhoea that wakes her
    weight: 2
    topics: [diarrhoea.timing, sleep]
    tells: [up at night]
    why: Nocturnal diarrhoea points to organic disease rather than an irritable bowel.
    question: Does it ever wake you from sleep?
    nudge: Ask how her sleep has been.
    direction: Functional symptoms usually rest when the patient does.
  ileal-pain:
    label: Right iliac fossa pain after meals
    weight: 2
    topics: [abdominal-pain]
    tells: [low on the right]
    why: It suggests an inflamed, narrowed terminal ileum.
    question: Have you had any tummy pain?
    nudge: Ask about pain, and where she feels it.
    direction: A pain that stays in one place suggests which part of the gut is affected.
  weight:
    label: Lost seven kilograms
    weight: 3
    topics: [weight-change]
    tells: [seven kilos]
    why: Weight loss is an alarm feature, and is typical of small bowel disease.
    question: Have you lost any weight?
    nudge: Ask what has happened to her weight.
    direction: It helps to separate organic disease from a functional upset.
  perianal:
    label: A discharging perianal swelling
    weight: 3
    topics: [lumps, genital-symptoms, perianal]
    tells: [leaks]
    why: Abscess and fistula reflect transmural disease, and are not features of ulcerative colitis.
    question: Have you noticed any lumps or swellings?
    nudge: Ask tactfully about lumps or sores down below.
    direction: People seldom mention this area unless they are asked.
  ulcers:
    label: Recurrent mouth ulcers
    weight: 2
    topics: [mouth]
    tells: [ulcers]
    why: The disease can affect any part of the gut.
    question: Have you had any problems with your mouth?
    nudge: The gut starts at the lips. Ask about that end.
    direction: Finding disease at distant sites narrows the choice.
  shins:
    label: Tender red nodules on the shins
    weight: 1
    topics: [rash]
    tells: [shins]
    why: Erythema nodosum accompanies active inflammatory bowel disease.
    question: Have you had any rashes?
    nudge: Ask about her skin.
    direction: Some bowel diseases show themselves outside the bowel.
  no-blood:
    label: No visible blood
    weight: 1
    topics: [blood-in-stool, diarrhoea.character]
    tells: [not seen blood]
    why: Ulcerative colitis nearly always bleeds, while ileal disease often does not.
    question: Is there any blood in your stools?
    nudge: Ask what she has seen in the stool.
    direction: It helps to place the disease high or low in the gut.
  smoker:
    label: Smokes
    weight: 1
    topics: [smoking]
    tells: [cigarettes]
    why: Smoking doubles the risk of relapse and surgery.
    question: Do you smoke?
    nudge: Ask about smoking.
    direction: It alters the risk and the course of several bowel diseases.
  brother:
    label: Brother had a bowel resection at 19
    weight: 1
    topics: [family-history]
    tells: [taken out]
    why: An affected sibling is the strongest known risk factor.
    question: Does anyone in your family have bowel problems?
    nudge: Ask about her family's health.
    direction: Several bowel diseases run in families.

examination:
  abdominal:
    finding: Thin and soft. A tender, ill-defined fullness in the right iliac fossa. No guarding or distension. Normal bowel sounds.
    required: It finds the inflamed segment and excludes obstruction.
    nudge: Palpate carefully, including both lower corners.
  rectal:
    finding: With a chaperone. Two fleshy skin tags, and a small opening 2 cm from the anus that gives a bead of pus. No fluctuant swelling. Rectal mucosa smooth, with no blood.
    required: Perianal disease is nearly diagnostic, and changes the treatment.
    nudge: With consent and a chaperone, inspect the perianal skin.
  general:
    finding: Thin and pale, with a BMI of 18. Early finger clubbing.
    required: It shows her nutritional state.
    nudge: Assess her nutrition, and look at her hands.
  ent:
    finding: Three aphthous ulcers inside the lips and cheek. Angular stomatitis.
  skin:
    finding: Fading, bruise-like, slightly tender nodules on both shins.
  legs:
    finding: Fading nodules on both shins. Calves soft. No oedema.

values: {haemoglobin: 104, mcv: 79, platelets: 486, white-cells: 11.6, crp: 54, albumin: 31, ferritin: 22, iron: 6, transferrin-saturation: 10, vitamin-b12: 168, vitamin-d: 32, calprotectin: 940, faecal-haemoglobin: 28}

tests:
  colonoscopy:
    essential: Ileocolonoscopy with biopsies makes the diagnosis.
    nudge: The lining needs to be seen and sampled, as far up as possible.
    report: Normal rectum. Patches of aphthous ulceration in the right colon, with normal mucosa between. The terminal ileum is cobblestoned, with deep linear ulcers. Biopsies show focal inflammation and non-caseating granulomas.
  faecal-calprotectin:
    essential: It separates inflammation from a functional disorder.
    nudge: One stool test shows whether the gut is inflamed.
  fbc:
    essential: Anaemia and high platelets show chronic inflammation and malabsorption.
    nudge: Check her blood count.
  stool-culture:
    essential: Infection must be excluded before immunosuppression.
    nudge: Exclude a gut infection before you treat.
  mri-small-bowel:
    reasonable: It maps the extent without radiation.
    report: The last 15 cm of ileum is thickened and enhances, with engorged vessels. No upstream dilatation or abscess.
  mri-pelvis:
    reasonable: It maps the perianal track and finds any collection.
    report: A single low intersphincteric fistula, with no abscess.
  ultrasound-abdomen:
    reasonable: It can show thickened bowel.
    report: The terminal ileum has a 6 mm wall with increased blood flow. No collection.
    picture: none
  ct-abdomen-pelvis:
    reasonable: It looks for an abscess behind a tender fullness, though MRI spares a young woman the radiation.
    report: A thickened terminal ileum with surrounding fat stranding. No abscess. Normal appendix.
  sigmoidoscopy:
    inappropriate: It does not reach the site of her pain, and would falsely reassure.
  laparoscopy:
    inappropriate: The diagnosis can be made without surgery.
    report: A thick, red terminal ileum wrapped in mesenteric fat.
  ct-colonography:
    inappropriate: It irradiates a young woman and gives no biopsy.
    report: A thickened terminal ileum. No polyp or mass in the colon.
reasonableTests: [coeliac-serology, c-difficile-test, ferritin, iron-studies, b12-folate, vitamin-d, fit, igra, hepatitis-serology, chest-xray, upper-gi-endoscopy, abdominal-xray, ultrasound-pelvis, faecal-elastase, sti-screen]

diagnosis:
  title: Crohn's disease
  code: K50
  synonyms: [Crohn's, Crohns, Crohn disease, ileocolonic Crohn's, perianal Crohn's, Crohn's ileitis, regional enteritis, terminal ileitis]
  for:
    finding.ileal-pain: Right iliac fossa pain
    finding.weight: Weight loss
    finding.perianal: A perianal fistula
    test.colonoscopy: Skip lesions with granulomas

rivals:
  - title: Ulcerative colitis
    for: {finding.night: Chronic inflammatory diarrhoea}
    against: {finding.no-blood: No bleeding, test.colonoscopy: The rectum is spared}
  - title: Coeliac disease
    for: {finding.ulcers: Mouth ulcers with anaemia and weight loss}
    against: {finding.perianal: Perianal disease, test.coeliac-serology: Negative serology}
  - title: Irritable bowel syndrome
    for: {finding.ileal-pain: Pain and loose stool in a young adult}
    against: {finding.weight: Weight loss, test.faecal-calprotectin: Very high calprotectin}

management:
  actions:
    induce:
      label: Induce remission
      weight: 3
      wordings: [prednisolone, budesonide, steroids, corticosteroids, exclusive enteral nutrition]
    maintain:
      label: Start early maintenance treatment, after screening
      weight: 3
      wordings: [infliximab, anti-TNF, adalimumab, biologic, azathioprine, thiopurine]
    fistula:
      label: Assess and treat the fistula with the surgeons
      weight: 2
      wordings: [seton, colorectal surgeon, pelvic MRI, examination under anaesthesia, EUA, metronidazole]
    smoking:
      label: Help her to stop smoking
      weight: 2
      wordings: [stop smoking, smoking cessation, quit smoking, nicotine replacement]
    nutrition:
      label: Restore her nutrition, iron and B12
      weight: 2
      wordings: [dietitian, iron, B12, nutritional support, hydroxocobalamin]
    team:
      label: Introduce the specialist team
      weight: 1
      wordings: [IBD nurse, IBD team, MDT, specialist nurse, helpline]
  harmful:
    nsaid:
      label: Giving an NSAID
      penalty: 1
      why: NSAIDs can provoke a flare.
      wordings: [ibuprofen, naproxen, NSAID]
    maintenance-steroid:
      label: Keeping her on steroids
      penalty: 2
      why: They do not maintain remission or heal a fistula.
      wordings: [long-term steroids, maintenance steroids, maintenance prednisolone]
  modelPlan: Arrange small bowel and pelvic MRI, and ask a colorectal surgeon to drain any sepsis and consider a seton. With no abscess, induce remission with a tapering course of budesonide. Screen for TB and hepatitis B, check TPMT, then start infliximab with azathioprine. Offer smoking cessation support. Refer to a dietitian, and replace iron and B12. Introduce the IBD nurse.

hints:
  thinking:
    - needs: []
      leadsTo: finding.weight
      text: Months of loose stool are either functional or organic. Alarm features decide, and the scales are the first.
    - needs: [finding.weight]
      leadsTo: finding.ileal-pain
      text: This is organic. Now try to place it in the small bowel or the large.
    - needs: [finding.ileal-pain]
      leadsTo: finding.perianal
      text: One disease of that region also affects both ends of the gut. She may need some privacy and a direct question.
  historyDone: Mouth, right lower abdomen and anus are all affected, with normal stretches between, and she is wasting.
  examinationDone: A thickened loop and a track to the skin both suggest inflammation through the whole wall.
  investigationsDone: It is inflamed and not infected. Note whether the disease is continuous, and what the pathologist saw.

teaching: Chronic diarrhoea with weight loss or night waking is not an irritable bowel. Crohn's disease is patchy and transmural, so it causes right iliac fossa pain, mouth ulcers and perianal fistulas, often with no bleeding. Always ask about the perianal area and look at it. Confirm with ileocolonoscopy and map it with MRI. Drain sepsis before suppressing immunity, use steroids only to induce remission, and treat smoking as part of the disease.
