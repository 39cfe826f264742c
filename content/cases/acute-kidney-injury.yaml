format: 1
id: ronald-chikwanha
title: Queasy and off my food
specialty: Care of the elderly
difficulty: 2
presentation: vomiting
hintPool: 4
patient: {name: Ronald Chikwanha, age: 78, sex: male, manner: stoical}
setting: Acute medical unit, 16:45
briefing: A neighbour called the GP, who visited and sent him in. He has put on a tie for the occasion and says that he is only a little off colour.
vitals: {heartRate: 98, bloodPressure: 98/58, respiratoryRate: 21, oxygenSaturation: 97, temperature: 36.3}

topics:
  painkillers:
    name: Painkillers
    examples: [Do you take any painkillers?, Have you been taking anything for pain?, Are you on any pain relief?]
  prostate:
    name: Prostate trouble
    examples: [Any prostate problems?, Have you had trouble with your prostate?, Do you have an enlarged prostate?]
  output:
    name: Amount of urine
    examples: [How much urine have you been passing?, How much urine are you passing?, Are you passing less urine than usual?, When did you last pass urine?]

symptoms:
  nausea-vomiting:
    answer: I feel queasy, and I have been sick once or twice. | Rather nauseous, yes.
    onset: This queasiness began three days ago. | Three days.
    onset-speed: It came on gradually. | By degrees.
    trigger: I had a bad bout of diarrhoea last week. That stopped, and then this began. | It followed a bout of diarrhoea.
    character: A steady sickly feeling, with hiccups. | Queasy, with hiccups.
    severity: I have known worse. But I cannot face a meal. | Moderate, I would say.
    timing: It is there all day. I vomited once yesterday and once today. | Constant.
    progression: A little worse each day. | It is not improving.
    aggravating: The smell of cooking. | Food.
    relieving: Nothing that I have found. | Nothing.
    treatments-tried: Ginger biscuits. They did not help. | Only ginger.
    previous-episodes: No, not like this. | Never.
  urine-flow:
    answer: I have passed very little for two days. Half a cupful this morning. There is no urge, and no straining. | Half a cupful today, with no urge to go.
    onset: Two or three days. | About two days.
    progression: Less each day. | It is dwindling.
  urinary:
    answer: I am hardly going. Half a cupful today, and dark. | Only half a cupful since last night.
    onset: Two days. | A couple of days.
  urine-appearance:
    answer: It is dark, like strong tea. No blood or froth. | Very dark.
    onset: Several days. | Four days or so.
  diarrhoea:
    answer: I had watery diarrhoea for four days, eight times a day. It stopped three days ago. | A bout of diarrhoea last week, now over.
    onset: It began a week ago. | A week ago.
    character: Like water, with no blood. | Watery.
  bowel-habit:
    answer: I had four days of diarrhoea last week. Only one small motion since. | Diarrhoea last week, quiet now.
    onset: A week ago. | Seven days ago.
  dizziness:
    answer: My head swims when I get up from the chair. | It swims when I get up.
    onset: Four or five days. | Most of this week.
    positional: Only on rising. | When I get up.
  thirst:
    answer: My mouth is very dry. | Dry, yes.
    onset: Several days. | Most of the week.
  appetite:
    answer: I have no wish to eat. | I am off my food.
    onset: A week. | About a week.
  fatigue:
    answer: I am more tired than I care to admit. | Very weary.
    onset: This past week. | Several days.
  weight-change:
    answer: I am three kilos down on my scales. | Three kilos lighter.
    onset: In this one week. | Only this week.
  smell-taste:
    answer: There is a metallic taste in my mouth. | A taste like coins.
    onset: Two days. | A day or two.
  joint-pain:
    answer: My knees ache, as they have for years. | Only my old knees.
    onset: Ten years, and worse this winter. | Many years.
    treatments-tried: I take naproxen, twice a day. | Naproxen.
answers:
  complaint: I am a little queasy and off my food. My neighbour has made too much of it. | I feel sick, that is all.
  tell-more: I thought I was on the mend, but I seem to be going backwards. | I am not picking up as I should.
  ideas: The tail end of a bug, I suppose. | Something I have not shaken off.
  concerns: I do not want to be put in a home. | Losing my independence.
  expectations: Something for the sickness, and my own bed. | To go home soon.
  impact: I have not left my armchair much. | I missed church, which I never do.
  fluid-intake: Two cups of tea a day, perhaps. I cut down so as not to need the stairs. | Only two cups a day.
  abdominal-pain: I have no pain, and no feeling of a full bladder. | No pain or fullness.
  flank-pain: No pain in my sides. | None.
  dysuria: It does not sting. | No burning.
  haematuria: I have seen no blood in it. | No blood.
  urinary-frequency: Less often, not more. Normally I have a good stream and rise once a night. | I am going less often.
  haematemesis: There was no blood in it. | No blood.
  vomit-content: Only tea and biscuit. | Just what I had eaten.
  blood-in-stool: No blood, and nothing black. | None.
  fever: I have had no fever. | No temperature.
  breathlessness: I am not short of breath. | My breathing is comfortable.
  chest-pain: No chest pain. | None.
  leg-swelling: My ankles are thinner than usual. | No swelling.
  confusion: I am a little slow, but I know what is what. | I am not muddled.
  rash: I have no rash. | None.
  back-pain: My back does not trouble me. | No back pain.
  injury: I have not fallen. | No falls.
  balance: I hold the furniture for a moment when I rise, then I am steady. | Steady enough once I am up.
  immobility: I have been mostly in my chair this week. | A week in the armchair.
  recent-illness: I had four days of diarrhoea last week. | Only the diarrhoea.
  sick-contacts: Several people at my lunch club had an upset stomach last week. | A few at the lunch club.
  medical-history: Blood pressure, sugar diabetes and arthritic knees. My kidney test was normal three months ago. | Blood pressure, diabetes and my knees.
  blood-pressure: My blood pressure is usually about 140 over 80. | It is treated, and about 140.
  diabetes: I have had type 2 diabetes for ten years, well controlled on metformin. | Type 2, on metformin.
  previous-care: I had my yearly blood tests three months ago. The creatinine was 88. I keep a note. | My creatinine was 88, three months ago.
  surgery: I have had no operations. | None.
  medication: Ramipril, indapamide and metformin. I have taken them faithfully all week. | Ramipril, indapamide and metformin, every day.
  adherence: I have not missed my ramipril or any of the others, even when ill. | I took the ramipril and the rest throughout.
  anti-inflammatories: I take naproxen twice a day for my knees. They were my late wife's. | Naproxen, for a month now.
  supplements: I have been using up my late wife's naproxen, twice a day, for my knees. | Only some naproxen I had in the house.
  medication-changes: Nothing from the doctor. I began taking naproxen a month ago. | Only the naproxen.
  antibiotics: I have had no antibiotics. | None.
  allergies: I have no allergies. | None.
  family-history: My parents both had high blood pressure. | Only blood pressure.
  smoking: I have never smoked. | Never.
  alcohol: I do not drink. | No alcohol.
  recreational-drugs: No drugs. | Certainly not.
  caffeine: I take only a little weak tea. | Weak tea, and no coffee.
  diet: I cook simply for myself. This week, only biscuits. | Plain food, as a rule.
  occupation: I am a retired headmaster. | I was a headmaster.
  living-situation: I live alone, since my wife died. The bathroom is upstairs. | Alone, in a house with stairs.
  support: I need no carers. My neighbour looks in, and my daughter telephones. | I manage by myself.
  sexual-history: I am a widower. There is nobody. | No partner.
  travel: I have not been abroad for some years. | No travel.
  immunisation: I have had all that were offered. | Up to date.
  driving: I drive, but not this week. | Ordinarily, yes.
  painkillers: I have been using up my late wife's naproxen, twice a day, for my knees. | Naproxen, for a month now.
  prostate: I have had no prostate trouble. Ordinarily I have a good stream. | None that I know of.
  stiffness: My knees are stiff for a few minutes after sitting, as they have been for years. | Only my old knees.
  output: Very little for two days. I passed half a cupful this morning, and nothing since. | Half a cupful, this morning.
findings:
  oliguria:
    label: Passing very little urine
    weight: 3
    topics: [urine-flow, urinary, output]
    tells: [half a cupful]
    why: Oliguria with no urge means that little is being made, rather than retention.
    question: How much urine have you been passing?
    nudge: Ask about his waterworks.
    direction: Output is a vital sign that patients do not think to mention.
  losses:
    label: A bout of diarrhoea last week
    weight: 3
    topics: [diarrhoea, bowel-habit, recent-illness, nausea-vomiting.trigger]
    tells: [diarrhoea]
    why: Fluid loss was the first insult.
    question: Have you had any other illness recently?
    nudge: Ask about the week before this began.
    direction: Today's problem may be the result of one that has passed.
  intake:
    label: Drinking very little
    weight: 2
    topics: [fluid-intake]
    tells: [two cups]
    why: Older people often restrict fluids to avoid trips to the toilet.
    question: How much fluid have you been drinking?
    nudge: Find out how much fluid he takes in a day.
    direction: Work out his balance.
  ace:
    label: Kept taking ramipril and his other tablets
    weight: 3
    topics: [medication, adherence]
    tells: [ramipril]
    why: An ACE inhibitor and a diuretic remove the kidney's defences against low volume.
    question: What medicines do you take?
    nudge: List his prescriptions.
    direction: Tablets that help in health can harm in illness.
  nsaid:
    label: Taking unprescribed naproxen
    weight: 3
    topics: [anti-inflammatories, supplements, medication-changes, joint-pain.treatments-tried, painkillers]
    tells: [naproxen]
    why: It constricts the afferent arteriole, and appears on no drug list.
    question: Do you take any anti-inflammatory painkillers?
    nudge: Ask about tablets that are not on his prescription.
    direction: The record shows only what was prescribed for him.
  postural:
    label: Light-headed on rising
    weight: 1
    topics: [dizziness]
    tells: [swims]
    why: It supports volume depletion.
    question: Have you felt dizzy?
    nudge: Ask about light-headedness.
    direction: It is a symptom of how full his circulation is.
  baseline:
    label: Normal kidney function three months ago
    weight: 1
    topics: [previous-care, medical-history]
    tells: [creatinine was, kidney test]
    why: A baseline shows that the change is new, and gives its stage.
    question: Have you had any blood tests recently?
    nudge: Ask about earlier test results.
    direction: Today's numbers need something to be compared with.
examination:
  general: {finding: "Tired and hiccuping. No pallor, jaundice or flap."}
  hydration:
    finding: Dry tongue and axillae, sunken eyes and poor turgor. Cool hands, with capillary refill of 3 seconds.
    required: Volume state decides whether fluid will help or harm.
    nudge: Decide whether he is dry or overloaded.
  cardiovascular:
    finding: Pulse 98 and regular, of low volume. The JVP is not visible even when flat. No murmur, rub or oedema.
    required: It confirms depletion and excludes uraemic pericarditis.
    nudge: Look at his JVP and listen to the heart.
  abdominal:
    finding: Soft and not tender. The bladder is not palpable. No loin tenderness or distension. Bowel sounds normal.
    required: Retention is the quickest cause to cure in an older man.
    nudge: Feel his abdomen, down to the pubis.
  respiratory: {finding: Slightly fast and deep breaths. Lung bases clear.}
  joints: {finding: Bony swelling and crepitus of both knees. No effusion or warmth.}
values: {creatinine: 382, urea: 31.5, potassium: 6.6, sodium: 134, bicarbonate: 16, lactate: 2.4, phosphate: 1.9, glucose: 6.4, hba1c: 51, bladder-volume: 30, urine-sodium: 18, urine-osmolality: 540, urate: 560, crp: 9, troponin: 24}
tests:
  urea-electrolytes:
    essential: Creatinine is more than three times his baseline, which is stage 3, and potassium is high.
    nudge: The most basic chemistry panel is the key test in an unwell older person.
  ecg:
    essential: ECG changes make a high potassium an emergency.
    nudge: A disturbance of salts can show first on a tracing of the heart.
    report: Sinus rhythm at 98 with tall, peaked T waves. PR interval and QRS width normal.
    picture: {peakedT: true}
  vbg:
    essential: It gives potassium, pH and lactate quickly in a man on metformin.
    alternatives: [abg]
    nudge: His breathing is a little fast. Check his acid-base state.
  urinalysis:
    essential: Blood and protein would suggest nephritis.
    nudge: Dip whatever urine he can produce.
    report: Concentrated, with a specific gravity of 1.030. Blood, protein, leucocytes and nitrites negative.
  bladder-scan:
    essential: It excludes retention in a minute.
    alternatives: [ultrasound-renal]
    nudge: Find out at the bedside whether his bladder is full or empty.
  lying-standing-bp: {reasonable: It confirms depletion., report: Lying 98/58. Standing 78/48 with dizziness.}
  knee-xray: {inappropriate: His knees are not today's problem., report: Medial joint space narrowing with osteophytes., picture: {osteoarthritis: true}}
  ct-abdomen-pelvis: {inappropriate: His abdomen is soft and contrast adds a further risk for no gain.}
  kidney-biopsy: {inappropriate: The cause is clear and the urine is bland., report: Mild tubular injury. Normal glomeruli.}
reasonableTests: [creatine-kinase, urine-electrolytes, urine-culture, urine-pcr, urine-acr, stool-culture, c-difficile-test, chest-xray, capillary-ketones, blood-cultures, anion-gap, delirium-screen, amylase, troponin, serum-osmolality, protein-electrophoresis, ultrasound-abdomen, lipase, blood-film]
diagnosis:
  title: Acute kidney injury
  code: N17
  synonyms: [AKI, pre-renal AKI, acute renal failure, pre-renal failure, acute kidney failure, acute renal impairment, ARF]
  giveaways: [renal failure, kidney failure, pre-renal]
  for:
    finding.oliguria: Oliguria
    finding.losses: Recent fluid loss
    finding.nsaid: NSAID with an ACE inhibitor and diuretic
    test.urea-electrolytes: Creatinine up from 88 to 382
rivals:
  - title: Gastroenteritis
    for: {finding.losses: Recent diarrhoea}
    against: {finding.oliguria: Worsening after it stopped, test.urea-electrolytes: Marked uraemia}
  - title: Urinary retention
    for: {finding.oliguria: Little urine in an older man}
    against: {test.bladder-scan: Empty bladder}
  - title: Chronic kidney disease
    for: {answer.diabetes: Diabetes and hypertension}
    against: {finding.baseline: Normal three months ago}
management:
  actions:
    fluids: {label: Restore volume with boluses and reassess, weight: 2, wordings: [IV fluids, fluid bolus, saline, crystalloid, fluid resuscitation, rehydrate]}
    nsaid: {label: Stop the naproxen, weight: 3, wordings: [stop naproxen, stop NSAIDs, stop nephrotoxics, stop nephrotoxic drugs, stop anti-inflammatories]}
    ace: {label: Hold ramipril and indapamide, weight: 3, wordings: [hold ramipril, hold ACE inhibitor, hold indapamide, hold diuretics, hold antihypertensives, stop nephrotoxics]}
    metformin: {label: Hold metformin, weight: 2, wordings: [hold metformin, hold biguanide, hold diabetes medication, hold oral hypoglycaemics]}
    potassium: {label: Treat the high potassium, weight: 3, wordings: [calcium gluconate, insulin dextrose, insulin and glucose, treat hyperkalaemia, Lokelma, calcium chloride]}
    monitor: {label: Chart urine output and repeat the chemistry, weight: 1, wordings: [fluid balance, urine output, repeat U&E, catheter, daily U&E]}
    renal: {label: Discuss with nephrology if he does not respond, weight: 1, wordings: [nephrology, renal team, dialysis, renal replacement]}
    sick-day: {label: Teach sick-day rules, weight: 1, wordings: [sick day rules, sick day guidance, medication education, pharmacist review]}
  harmful:
    diuretic: {label: Giving a loop diuretic to make urine, penalty: 2, why: He is dry and it would deepen the injury., wordings: [furosemide, bumetanide, loop diuretic]}
    toxins: {label: Giving another nephrotoxic drug, penalty: 2, why: It adds a further insult., wordings: [gentamicin, ibuprofen, diclofenac]}
  modelPlan: Give a 500 ml crystalloid bolus, reassess and continue IV fluids. Cardiac monitor, calcium gluconate for the ECG changes, then insulin and glucose, followed by a 10% glucose infusion and hourly sugars. Stop naproxen. Hold ramipril and indapamide. Hold metformin. Strict fluid balance and repeat U&E and gas in two hours. Discuss with nephrology if potassium, acidosis or output do not improve. Sick day rules before discharge.
hints:
  thinking:
    - {needs: [], leadsTo: finding.losses, text: Nausea in an older person is often a consequence of something else. Ask what came just before it.}
    - {needs: [finding.losses], leadsTo: finding.oliguria, text: He lost a lot of fluid and is now getting worse instead of better. Ask about the organ that depends most on flow.}
    - {needs: [finding.oliguria], leadsTo: finding.nsaid, text: Dryness alone seldom does this. Look for drugs that make it worse and include those nobody prescribed.}
  historyDone: Fluid out, little in, and three tablets that each weaken the same defence. The nausea is the result.
  examinationDone: He is empty and so is his bladder. That places the problem before, in or after the organ.
  investigationsDone: Compare today's creatinine with his last. Then decide which result could stop his heart tonight.
teaching: Acute kidney injury often presents only as nausea or malaise. Dehydration with an ACE inhibitor, a diuretic and an NSAID is a classic cause. Assess volume, exclude obstruction, dip the urine and review every drug. Treat hyperkalaemia first, and refer for dialysis when potassium, acidosis, fluid overload or uraemia will not respond.
