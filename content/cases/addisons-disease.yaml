format: 1
id: rebecca-stavros
title: Sick and washed out
specialty: Endocrinology
difficulty: 3
presentation: vomiting
hintPool: 5
patient: {name: Rebecca Stavros, age: 36, sex: female, manner: calm}
setting: Acute medical unit, 12:25
briefing: Sent in by her GP with vomiting, for fluids. She is lying flat and speaks quietly.
vitals: {heartRate: 106, bloodPressure: 92/58, respiratoryRate: 18, oxygenSaturation: 98, temperature: 37.3}

topics:
  cravings:
    name: Food cravings
    examples: [Do you crave salt?, Any cravings?, Have you been craving salty food?, Any salt craving?]
  tanning:
    name: Darkening of the skin
    examples: [Has your skin got darker?, Have you noticed any tanning or pigmentation?, You look tanned. Have you been in the sun?, Has your skin colour changed?]

symptoms:
  nausea-vomiting:
    answer: Yes, I've been vomiting, and I feel sick most of the time. | I keep being sick.
    onset: The vomiting started three days ago. I've been queasy on and off for months. | Three days, after months of queasiness.
    onset-speed: It built up. The queasiness just tipped over. | Gradually.
    trigger: I caught a cold last week, and it floored me. | It followed a cold.
    character: Just food and clear fluid. | Whatever I've had to drink.
    severity: I'm keeping very little down. | Bad enough that I can't eat.
    timing: Four or five times a day. | Several times a day.
    progression: It's worse each day. | Getting worse.
    aggravating: Trying to eat, or moving about. | Food, mainly.
    relieving: Lying still. | Keeping still helps a bit.
    meal-related: Food brings it on, but I'm queasy without. | It's worse after eating.
    treatments-tried: The GP gave me anti-sickness tablets. They did nothing. | Cyclizine, which didn't help.
    previous-episodes: Twice this year, each time after a minor bug. I took far longer to recover than anyone else. | Twice, after little infections.
  rash:
    answer: No rash, but I've gone brown without any sun. Even my scar and the creases of my hands. | My skin's gone brown, for no reason.
    onset: Over about six months. | Half a year or so.
    site: All over, but most on my knuckles, elbows and palms. | Especially the creases.
    progression: It's still deepening. | Darker each month.
  colour-change:
    answer: Not pale, the opposite. I've gone brown, and I haven't been in the sun. | I've gone brown, oddly.
    onset: About six months. | Several months.
  dizziness:
    answer: For months now, whenever I stand up, everything goes grey. I have to hold on to something. | I'm light-headed when I stand up.
    onset: Two or three months, and much worse this week. | A few months.
    positional: Only on standing. I'm fine lying down. | It's when I stand up.
  weight-change:
    answer: I've lost eight kilos without meaning to. | Eight kilos down.
    onset: Over six months. | In half a year.
  appetite:
    answer: I've little appetite, except for salt. I've been drinking the brine from the olive jar. | Poor, apart from a craving for salt.
    onset: Four or five months. | Some months.
  fatigue:
    answer: I've been exhausted for eight months. I have to rest halfway through drying my hair. | Eight months of exhaustion.
    onset: About eight months. | Since last spring.
    progression: Steadily worse. | It's only gone one way.
  abdominal-pain:
    answer: There's a vague ache across my middle. | A mild, general ache.
    onset: On and off for months, more this week. | Some months.
    site: All across the middle. | Nowhere in particular.
    severity: Three or four out of ten. | Fairly mild.
  muscle-aches:
    answer: My muscles ache and cramp. | Aching legs, mostly.
    onset: A few months. | Three months or so.
  weakness:
    answer: I feel weak all over, not in any one limb. | Just generally weak.
    onset: Months, and worse this week. | A long while.
  mouth:
    answer: No ulcers. My dentist did notice some dark patches on my gums. | Dark patches on my gums.
    onset: She saw them two months ago. | A couple of months.
  thirst:
    answer: My mouth's dry, since the vomiting. | Only these last few days.
    onset: Two days. | Just this week.
  hair-nails:
    answer: I've hardly needed to shave under my arms. | My body hair has thinned.
    onset: A few months. | Some months.
  mood:
    answer: I'm a bit flat, from feeling ill so long. | Somewhat low, but it's the illness.
    onset: A few months. | Lately.
answers:
  complaint: I've been sick for a few days, and I feel completely washed out. | I can't stop vomiting, and I've no strength.
  tell-more: It seems out of all proportion to a tummy bug. | I feel far worse than I ought to.
  ideas: I've been told it's stress, but I don't believe that. | I think something's been missed.
  concerns: With the way I've been going, I've wondered about cancer. | That it's something serious.
  expectations: A drip, and someone to look at the whole picture. | To get to the bottom of it.
  impact: I've been off work for a month, and I can't look after my son properly. | I can barely manage the stairs.
  diarrhoea: I've had no diarrhoea. | My stools aren't loose.
  bowel-habit: My bowels are much as usual. | No change.
  haematemesis: There's been no blood. | No blood in it.
  vomit-content: It's only food and clear fluid. | Nothing green or dark.
  fainting: I've come close, but never passed out. | Not quite.
  fever: I've had no fever since the cold. | No temperature.
  night-sweats: No night sweats. | None.
  sweating: I've not been sweaty. | No sweating.
  cough: No cough. | My chest is clear.
  headache: No headaches. | None to speak of.
  jaundice: Not yellow, no. The whites of my eyes are clear. | No jaundice.
  urinary: I'm passing less since the vomiting. It was normal before. | A bit less this week.
  urine-flow: There's less of it these last two days. | Less than usual.
  fluid-intake: Only sips for two days. | Very little.
  sleep: I sleep a great deal. | More than ever.
  eating-behaviour: I'm not dieting. I'd love to put weight back on. | No, nothing like that.
  stress: Only from being ill. | No other stress.
  recent-illness: I had an ordinary cold last week. | Just a cold.
  sick-contacts: My son had the cold. Nobody's been vomiting. | No one else is being sick.
  medical-history: I have Hashimoto's, an underactive thyroid. I've never had TB. | Only my thyroid.
  surgery: I had a caesarean, five years ago. | Just the caesarean.
  admissions: Only when my son was born. | Just for the birth.
  previous-care: I've seen the GP three times. I was told my sodium was a little low. | The GP, several times.
  medication: Levothyroxine for my thyroid, a hundred micrograms. | Just my thyroid tablet.
  medication-changes: My thyroid dose was raised a month ago, and I've felt worse since. I've had anti-sickness tablets this week too. | A higher thyroid dose last month, and now anti-sickness tablets.
  adherence: I never miss it, though I may have vomited the last two. | I take it daily.
  steroids: I've never had steroids, not tablets, creams or inhalers. | No steroids of any kind.
  supplements: I take no supplements, and I don't use fake tan. | Nothing over the counter.
  allergies: No allergies. | None.
  family-history: My brother has type 1 diabetes. | Just my brother's diabetes.
  last-period: My last period was three weeks ago. | Three weeks ago.
  periods: My periods are lighter, but still monthly. | Light and regular.
  pregnancy: I'm not pregnant, as far as I know. | I don't think so.
  contraception: I have a copper coil. | A coil, without hormones.
  obstetric-history: One son, by caesarean. I didn't bleed much. | One child.
  smoking: I've never smoked. | Never.
  alcohol: I've gone off alcohol entirely. | None for months.
  recreational-drugs: No drugs, including cannabis. | None.
  diet: I pick at things, and put salt on everything. I crave it. | Small meals, covered in salt.
  occupation: I'm an architect. | I work in an architects' practice.
  living-situation: I live with my husband and our son, who's five. | With my family.
  support: My husband's doing everything. | I'm well supported.
  sexual-history: Only my husband. | Just him.
  travel: I've not been abroad for two years. | No holidays.
  immunisation: I'm up to date with vaccinations. | All done.
  driving: I've not felt safe to drive lately. | Normally, yes.
  cravings: I crave salt. I've been drinking the brine from the olive jar. | Salt, all the time.
  tanning: I've gone brown without any sun. Even my scar and the creases of my hands. | I've gone brown, for no reason.
  runny-nose: My nose ran with a cold last week, but that's cleared. | Only last week, with the cold.
  urine-appearance: My urine's been darker these last two days. | A bit concentrated.
findings:
  pigment:
    label: Darkening skin or gums
    weight: 3
    topics: [rash, colour-change, mouth, tanning]
    tells: [gone brown, dark patches]
    why: High ACTH stimulates melanocytes, and shows that the fault is in the gland rather than the pituitary.
    question: Have you noticed any change in your skin?
    nudge: Ask about her skin.
    direction: Looking well can be a sign of illness.
  salt:
    label: Craves salt
    weight: 3
    topics: [appetite, diet, cravings]
    tells: [salt]
    why: Without aldosterone she loses sodium in the urine.
    question: How has your appetite been?
    nudge: Ask what she has felt like eating.
    direction: The body sometimes asks for what it is losing.
  postural:
    label: Light-headed on standing for months
    weight: 2
    topics: [dizziness]
    tells: [stand up]
    why: Volume depletion came before the vomiting.
    question: Have you felt dizzy?
    nudge: With that blood pressure, ask about light-headedness.
    direction: Find out whether the low pressure is new.
  weight:
    label: Unintended weight loss
    weight: 2
    topics: [weight-change]
    tells: [eight kilos]
    why: It marks a chronic organic illness.
    question: Has your weight changed?
    nudge: Ask about her weight this year.
    direction: It shows whether this began three days ago.
  fatigue:
    label: Months of exhaustion
    weight: 1
    topics: [fatigue]
    tells: [eight months]
    why: The gland fails slowly, and the diagnosis is usually missed several times.
    question: How have your energy levels been?
    nudge: Ask when she last had her normal energy.
    direction: An acute illness may be the end of a long one.
  stress-response:
    label: Minor infections make her very ill
    weight: 2
    topics: [nausea-vomiting.previous-episodes, nausea-vomiting.trigger]
    tells: [minor bug, floored]
    why: She cannot raise her cortisol when she needs it.
    question: Have you had vomiting like this before?
    nudge: Ask about earlier bouts, and what preceded them.
    direction: A repeated pattern reveals what she cannot cope with.
  autoimmune:
    label: Treated for thyroid disease
    weight: 2
    topics: [medical-history, medication, medication-changes]
    tells: [thyroid]
    why: The two often occur together, and thyroxine speeds the clearance of cortisol.
    question: Do you have any medical conditions?
    nudge: Review her past history.
    direction: One condition can predict another of the same kind.
  no-steroids:
    label: Has never taken steroids
    weight: 1
    topics: [steroids]
    tells: [steroids]
    why: Withdrawal of prescribed steroids is the commonest cause of cortisol deficiency.
    question: Have you ever taken steroids?
    nudge: Ask about drugs that damp the immune system.
    direction: Stopping some medicines is more dangerous than taking them.
examination:
  general:
    finding: Thin and listless, with a deep, even tan. The palmar creases and knuckles are darker still. Sclerae white.
    required: Pigmentation in a hypotensive patient is close to diagnostic.
    nudge: Look carefully at her hands and complexion.
  hydration:
    finding: Dry tongue and reduced turgor. Cool fingers, with capillary refill of 3 seconds.
    required: She is depleted of salt and water.
    nudge: Assess her volume state.
  abdominal:
    finding: Soft, with mild diffuse tenderness and no guarding or mass. The caesarean scar is dark brown. Bowel sounds normal.
    required: A crisis can mimic an acute abdomen.
    nudge: Examine the abdomen of anyone who is vomiting.
  skin: {finding: "Diffuse pigmentation, including unexposed skin, most marked on the elbows, creases and scar. Sparse axillary hair."}
  ent: {finding: Slate-brown patches on the gums and inside the cheeks. Throat and ears normal.}
  cardiovascular: {finding: Pulse 106 and regular but of low volume. JVP not visible. Heart sounds normal.}
values: {sodium: 124, potassium: 5.9, urea: 11.2, creatinine: 104, glucose: 3.6, bicarbonate: 19, chloride: 93, cortisol: 48, stimulated-cortisol: 62, acth: 940, eosinophils: 0.7, adjusted-calcium: 2.64, tsh: 5.6, urine-sodium: 78, urine-osmolality: 480, aldosterone-renin-ratio: 0.2, suppressed-cortisol: 30, ketones: 1.1}
tests:
  urea-electrolytes:
    essential: Low sodium with high potassium is the key pattern. Vomiting alone would lower potassium.
    alternatives: [vbg]
    nudge: Check her electrolytes, and see whether they fit simple vomiting.
  cortisol:
    essential: A low level in someone this ill is diagnostic. Take it and treat without waiting.
    alternatives: [short-synacthen]
    nudge: Measure the hormone that should be high in anyone this ill.
  capillary-glucose:
    essential: Hypoglycaemia is a complication, and ketoacidosis a rival.
    alternatives: [glucose, vbg]
    nudge: Do a finger-prick test.
  ecg: {reasonable: "Her potassium is high, and changes on the tracing would need treatment at once."}
  lying-standing-bp: {reasonable: It confirms volume depletion., report: Lying 92/58. Standing 70/44 and she has to lie down.}
  adrenal-antibodies: {reasonable: They establish the cause., report: 21-hydroxylase antibodies positive.}
  thyroid-antibodies: {reasonable: She has known thyroid disease., report: Thyroid peroxidase antibodies positive.}
  ct-abdomen-pelvis: {inappropriate: Her abdomen is soft and she needs treatment before any scan., report: Both adrenal glands are small. Otherwise normal.}
  dexamethasone-suppression: {inappropriate: It tests for too much cortisol.}
  upper-gi-endoscopy: {inappropriate: The vomiting is metabolic and sedation could cause collapse.}
reasonableTests: [acth, aldosterone-renin, serum-osmolality, urine-electrolytes, capillary-ketones, blood-cultures, urine-culture, chest-xray, coeliac-serology, b12-folate, amylase, lipase, serum-hcg, abg, igra, ultrasound-abdomen, anion-gap, ferritin, intrinsic-factor-antibodies, stool-culture]
diagnosis:
  title: Addison's disease
  code: E27.1
  synonyms: [Addison's, Addisons, primary adrenal insufficiency, adrenal insufficiency, Addisonian crisis, adrenal crisis, hypoadrenalism, autoimmune adrenalitis]
  giveaways: [adrenal, Addisonian, hydrocortisone]
  for:
    finding.pigment: Pigmentation
    finding.salt: Salt craving
    test.urea-electrolytes: Low sodium and high potassium
    test.cortisol: Very low cortisol
rivals:
  - title: Gastroenteritis
    for: {briefing: Vomiting and dehydration}
    against: {finding.weight: Months of weight loss, answer.diarrhoea: No diarrhoea}
  - title: Diabetic ketoacidosis
    for: {finding.weight: Vomiting after weight loss, finding.autoimmune: Autoimmune background}
    against: {test.capillary-glucose: Low glucose}
  - title: Anorexia nervosa
    for: {finding.postural: Thin and hypotensive}
    against: {answer.eating-behaviour: Wants to regain weight, finding.pigment: Pigmentation}
management:
  actions:
    hydrocortisone: {label: Give IV or IM hydrocortisone 100 mg at once and then 200 mg a day, weight: 3, wordings: [hydrocortisone, IV steroids, glucocorticoid, steroid replacement]}
    saline: {label: Resuscitate with 0.9% saline, weight: 2, wordings: [IV fluids, saline, fluid resuscitation, fluid bolus, sodium chloride]}
    glucose: {label: Correct the low glucose, weight: 1, wordings: [dextrose, IV glucose, treat hypoglycaemia, monitor glucose]}
    electrolytes: {label: Follow potassium and limit the rise in sodium, weight: 1, wordings: [monitor electrolytes, repeat U&E, monitor sodium, cardiac monitoring]}
    fludrocortisone: {label: Add fludrocortisone as the dose comes down, weight: 2, wordings: [fludrocortisone, mineralocorticoid, Florinef, aldosterone replacement]}
    education: {label: Teach sick-day rules and supply an emergency kit, weight: 3, wordings: [sick day rules, steroid card, emergency injection, medical alert, double dose when ill]}
    endocrine: {label: Involve endocrinology, weight: 1, wordings: [endocrinology, endocrinologist, endocrine team, endocrine referral]}
  harmful:
    restrict: {label: Restricting fluid for the low sodium, penalty: 3, why: She is volume depleted and close to shock., wordings: [fluid restriction, restrict fluids, fluid restrict]}
    thyroxine: {label: Raising the levothyroxine, penalty: 2, why: It speeds cortisol clearance and deepens the crisis., wordings: [increase levothyroxine, increase thyroxine]}
  modelPlan: Take cortisol and ACTH, then give hydrocortisone 100 mg IV at once and 50 mg six-hourly. One litre of 0.9% saline quickly, then more as needed, with IV glucose. Cardiac monitoring and repeat U&E every few hours, keeping the rise in sodium under 10 mmol/L a day. Endocrinology review, moving to oral replacement with fludrocortisone. Sick day rules, a steroid card and an emergency injection kit before she leaves.
hints:
  thinking:
    - {needs: [], leadsTo: finding.weight, text: She seems too ill for three days of vomiting. Look for evidence of a longer illness.}
    - {needs: [finding.weight], leadsTo: finding.pigment, text: Most wasting illnesses leave people pale. Ask whether hers has.}
    - {needs: [finding.postural], leadsTo: finding.salt, text: She was short of volume before she vomited. Her tastes in food may show what she is losing.}
    - {needs: [finding.pigment, finding.salt], leadsTo: test.cortisol, text: One gland holds on to sodium and answers stress. The pituitary's efforts to wake it can colour the skin.}
  historyDone: Months of decline, a craving, a tan and collapse with every small infection. Her other condition suggests the mechanism.
  examinationDone: Sunlight does not darken palms or scars. Join that to the empty circulation.
  investigationsDone: Sodium is down, potassium up and glucose low. Two hormones from one place are missing.
teaching: Think of Addison's disease when vomiting and hypotension follow months of fatigue and weight loss, especially with pigmentation, low sodium and high potassium. Take a cortisol sample if it causes no delay, then give hydrocortisone and saline. A mildly raised TSH can be a result of cortisol deficiency, and more thyroxine can precipitate a crisis. Education prevents the next one.
