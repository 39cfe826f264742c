format: 1
id: anneka-rowntree
title: Tired all the time
specialty: Endocrinology
difficulty: 1
presentation: tiredness
hintPool: 3
patient: {name: Anneka Rowntree, age: 51, sex: female, manner: calm}
setting: GP surgery, 11:30
briefing: A routine appointment, booked three weeks ago. She settles unhurriedly into the chair.
vitals: {heartRate: 54, bloodPressure: 136/90, respiratoryRate: 12, oxygenSaturation: 98, temperature: 36.1}

topics:
  flushes:
    name: Hot flushes
    examples: [Any hot flushes?, Do you get hot flushes?, Have you been having hot flashes?]

symptoms:
  fatigue:
    answer: I'm tired all the time, however much I rest. | I have no energy at all.
    onset: It must be nine months now. | The best part of a year.
    onset-speed: Very gradually. I can't name a day. | It crept in.
    trigger: Nothing happened that I can link it to. | There was no illness or upset.
    character: Like wading through treacle. Everything's in slow motion. | A heavy, slowed-down feeling.
    severity: I get through work, and then I'm done for the day. | About seven out of ten.
    timing: All day, every day. | It's constant.
    progression: It's slowly getting worse. | A little worse each month.
    aggravating: A busy day, but it's there regardless. | Nothing much alters it.
    relieving: Nothing. A week's holiday made no difference. | Rest doesn't help.
    exertional: Effort wears me out sooner, but it's there at rest too. | It's there either way.
    treatments-tried: A multivitamin and early nights. Neither helped. | Just vitamins.
    previous-episodes: No, I've always been energetic. | Never before.
  temperature-intolerance:
    answer: I'm always freezing. I wear two jumpers while everyone else is in shirtsleeves. | I'm freezing when others are fine.
    onset: Six months or more. | Since the summer, oddly.
    progression: It's become more marked. | Worse lately.
  weight-change:
    answer: I've put on a stone, and I'm eating less if anything. | Up a stone, for no reason.
    onset: Over nine months. | Within the year.
  constipation:
    answer: I'm constipated. I go twice a week, where it used to be daily. | Only twice a week.
    onset: About six months. | Half a year.
  bowel-habit:
    answer: My bowels have slowed to twice a week. | I go twice a week now.
    onset: Six months or so. | Some months.
  hair-nails:
    answer: My hair's gone coarse and is thinning, and my skin is very dry. | Thinning hair and dry skin.
    onset: Four or five months. | Several months.
  rash:
    answer: No rash, but my skin is very dry and flaky. | Just dry skin.
    onset: About six months. | Months now.
  periods:
    answer: My periods still come monthly, but they're heavier than they were. | Regular, but heavier.
    onset: The last six months. | About half a year.
  voice-change:
    answer: My voice has gone a little husky. | It's deeper than it was.
    onset: Three months or so. | A few months.
  concentration:
    answer: My thinking feels foggy and slow. | It takes longer to take things in.
    onset: A few months. | Four months or so.
  memory:
    answer: I'm a bit slow to recall names. Nothing alarming. | Slightly forgetful.
    onset: A few months. | Lately.
  sleep:
    answer: I sleep ten hours and could have more. | I'm sleeping more than ever.
    onset: Six months. | For months.
  muscle-aches:
    answer: My muscles ache and cramp a little. | Mild aches.
    onset: A few months. | Three months or so.
  facial-swelling:
    answer: My face looks puffy round the eyes. | A bit puffy.
    onset: A few months. | I saw it in a recent photograph.
  numbness:
    answer: My fingers tingle at night sometimes, until I shake them. | Some tingling in the hands at night.
    onset: Two months. | A couple of months.
  lumps:
    answer: The front of my neck looks a little fuller. It isn't sore. | A slight fullness in my neck.
    onset: I noticed a few months ago. | Some months.
answers:
  complaint: I'm tired all the time, and it isn't like me. | I've come about tiredness.
  tell-more: I keep thinking I'll pick up, and I don't. | I just don't feel like myself.
  ideas: I assumed it was the menopause. | My age, I thought.
  concerns: That this is simply how I am now. | That I won't get my old self back.
  expectations: Some blood tests, and perhaps a talk about HRT. | A blood test, I thought.
  impact: I've cut my hours, and the garden has gone wild. | I do much less than I did.
  mood: I'm frustrated rather than low. I still enjoy things when I have the energy. | Not depressed. I still enjoy things.
  enjoyment: I still enjoy my friends and my books. | I still enjoy things.
  night-sweats: No night sweats or hot flushes. | None at all.
  sweating: I hardly sweat, and I've had no hot flushes. | No flushes or sweats.
  appetite: My appetite's a little smaller, if anything. | I'm not eating more.
  thirst: I'm no thirstier than usual. | No unusual thirst.
  snoring: My husband says I don't snore. | No snoring.
  blood-in-stool: I've seen no blood in my stools. | No blood.
  chest-pain: I've never had chest pain. | None.
  swallowing: I swallow normally. | No trouble with that.
  stress: There's no particular stress. | Life is fairly settled.
  medical-history: Only vitiligo, some white patches on my hands since my twenties. | Just vitiligo.
  heart-history: I've never had heart trouble. | No heart problems.
  surgery: I've had no operations, and no treatment to my neck. | None.
  medication: I take no prescribed medicines. | Nothing regular.
  supplements: I take a multivitamin with iron at breakfast. | Just a multivitamin with iron.
  allergies: I have no allergies. | None.
  family-history: My mother takes a tablet for a gland in her neck, and my sister is coeliac. | Mum has a neck gland problem, and my sister is coeliac.
  last-period: My last period was two weeks ago. | A fortnight ago.
  pregnancy: I'm not pregnant. | No chance of that.
  contraception: My husband's had a vasectomy. I take no hormones. | He's had the snip.
  obstetric-history: I've had two children, both straightforward. | Two normal births.
  smoking: I've never smoked. | Non-smoker.
  alcohol: I have two glasses of wine a week. | Very little.
  recreational-drugs: I don't use drugs. | Never.
  diet: I eat a normal mixed diet, with fish and dairy. | A bit of everything.
  exercise: I used to swim twice a week. | Only short walks now.
  occupation: I'm a picture framer. | I run a framing shop.
  living-situation: I live with my husband and our younger son. | With my family.
  support: My husband's taken over the cooking. | I'm well supported.
  sexual-history: Only my husband. | Just the one partner.
  travel: I've not been abroad this year. | No travel.
  immunisation: My vaccinations are up to date. | All done.
  driving: I drive, and I've never felt sleepy at the wheel. | Yes, without trouble.
  flushes: I've had no hot flushes at all. | Not a single flush.
  confusion: I'm slow and sleepy, but never muddled. | Not confused, only slow.
findings:
  cold:
    label: Cold intolerance
    weight: 3
    topics: [temperature-intolerance]
    tells: [freezing]
    why: A low metabolic rate makes little heat. The menopause does the opposite.
    question: Do you feel the heat or the cold more than other people?
    nudge: Ask how she copes with room temperature.
    direction: It is a simple gauge of metabolic rate.
  weight:
    label: Weight gain without eating more
    weight: 2
    topics: [weight-change]
    tells: [a stone]
    why: Gain on a smaller appetite means that less energy is being used.
    question: Has your weight changed?
    nudge: Weight is worth asking about in anyone tired.
    direction: Its direction divides the causes of tiredness.
  constipation:
    label: New constipation
    weight: 2
    topics: [constipation, bowel-habit]
    tells: [go twice a week, to twice a week]
    why: The gut slows with everything else.
    question: Have your bowels changed?
    nudge: Cover her bowels.
    direction: Look for the same change of pace in other systems.
  skin:
    label: Dry skin
    weight: 2
    topics: [hair-nails, rash]
    tells: [very dry, dry skin]
    why: Skin and hair turn over slowly and lose their oil.
    question: Have you noticed any change in your hair or skin?
    nudge: Ask about her hair and skin.
    direction: Tissues that grow quickly show general illness early.
  periods:
    label: Heavier but regular periods
    weight: 1
    topics: [periods]
    tells: [heavier]
    why: Menorrhagia is a recognised feature, and regular cycles without flushes argue against the menopause.
    question: How have your periods been?
    nudge: Take a menstrual history.
    direction: It tests the usual assumption about a woman of 51.
  voice:
    label: Husky voice
    weight: 1
    topics: [voice-change]
    tells: [husky]
    why: The vocal cords thicken with myxoedema.
    question: Has your voice changed?
    nudge: Ask whether she sounds as she used to.
    direction: Slow changes go unremarked until someone asks.
  family:
    label: Autoimmune disease in the family
    weight: 1
    topics: [family-history]
    tells: [coeliac]
    why: Organ-specific autoimmunity clusters in families.
    question: Do any illnesses run in your family?
    nudge: Ask about her mother and siblings.
    direction: Some groups of diseases run together.
  mood:
    label: Enjoyment is preserved
    weight: 1
    topics: [mood, enjoyment]
    tells: [still enjoy]
    why: Depression is the main rival, and needs low mood or loss of pleasure.
    question: How has your mood been?
    nudge: Screen her mood.
    direction: Tiredness is as often of the mind as of the body.
examination:
  general:
    finding: Slow in speech and movement, with a puffy face, a husky voice and cool, dry hands. BMI 29. No pallor.
    required: The overall appearance often suggests the diagnosis.
    nudge: Take in her face, hands and manner.
  neck:
    finding: A small, firm, diffuse, non-tender goitre that rises on swallowing. No nodule, bruit or lid lag.
    required: A firm goitre suggests an autoimmune cause, and a nodule would need imaging.
    nudge: Examine her neck while she sips water.
  limb-neurology: {finding: The ankle jerks relax slowly. Power normal. Tinel's sign is positive at both wrists. No tremor.}
  cardiovascular: {finding: Pulse 54 and regular. JVP not raised. Heart sounds normal. No pitting oedema.}
  skin: {finding: "Dry, cool skin. Coarse, thin hair and sparse outer eyebrows. Symmetrical depigmented patches on the hands."}
values: {tsh: 48, free-t4: 5.4, haemoglobin: 118, mcv: 98, sodium: 135, total-cholesterol: 7.2, creatine-kinase: 340, prolactin: 610, ferritin: 34}
tests:
  tft:
    essential: A high TSH with a low free T4 makes the diagnosis and places the fault in the gland.
    nudge: Test the hormones that set metabolic rate.
  fbc:
    essential: Anaemia is a common cause of tiredness, especially with heavy periods.
    nudge: Exclude anaemia in anyone tired.
  thyroid-antibodies: {reasonable: One measurement establishes the cause., report: Thyroid peroxidase antibodies strongly positive. TSH receptor antibodies negative.}
  phq-9: {reasonable: It screens for depression., report: "PHQ-9 score 6, all from the items on energy, sleep and concentration."}
  ultrasound-neck: {inappropriate: A smooth small goitre needs no scan., report: A mildly enlarged and uniformly coarse gland of low echogenicity. No nodule.}
  thyroid-uptake-scan: {inappropriate: Uptake scans are for an overactive gland., report: Low and patchy uptake.}
  nerve-conduction: {inappropriate: Her tingling should settle once the cause is treated., report: Mild slowing of both median nerves at the wrist.}
reasonableTests: [ferritin, iron-studies, b12-folate, lipids, coeliac-serology, vitamin-d, creatine-kinase, gonadotrophins, cortisol, fit, ca-125, prolactin, epworth, gad-7, ultrasound-pelvis]
diagnosis:
  title: Hypothyroidism
  code: E03.9
  synonyms: [underactive thyroid, primary hypothyroidism, hypothyroid, Hashimoto's thyroiditis, Hashimoto's disease, Hashimoto's, autoimmune thyroiditis, myxoedema]
  giveaways: [underactive, levothyroxine]
  for:
    finding.cold: Cold intolerance
    finding.weight: Weight gain
    exam.neck: Firm goitre
    test.tft: High TSH and low free T4
rivals:
  - title: Depression
    for: {answer.concentration: Tired and slowed}
    against: {finding.mood: Enjoyment preserved, finding.cold: Cold intolerance}
  - title: Perimenopause
    for: {finding.periods: Changed periods at 51}
    against: {answer.sweating: No flushes, test.tft: TSH of 48}
  - title: Iron deficiency anaemia
    for: {finding.periods: Heavier periods}
    against: {test.fbc: Normal haemoglobin and cell size}
management:
  actions:
    replace: {label: Start levothyroxine, weight: 3, wordings: [levothyroxine, thyroxine, T4 replacement, thyroid hormone replacement]}
    recheck: {label: Recheck TSH in two to three months and adjust the dose, weight: 3, wordings: [repeat TFTs, recheck TSH, repeat TSH, monitor TFTs, titrate to TSH, recheck TFTs]}
    absorption: {label: Take it fasting and apart from iron, weight: 2, wordings: [empty stomach, before breakfast, separate from iron, before food]}
    lifelong: {label: Explain that treatment is lifelong, weight: 1, wordings: [lifelong, for life, long-term treatment, prescription exemption]}
    antibodies: {label: Check peroxidase antibodies once, weight: 1, wordings: [TPO, thyroid antibodies, peroxidase antibodies, anti-TPO]}
    lipids: {label: Recheck lipids once she is treated, weight: 1, wordings: [lipids, cholesterol, cardiovascular risk, QRISK]}
  harmful:
    antithyroid: {label: Giving antithyroid treatment, penalty: 3, why: A high TSH means too little hormone., wordings: [carbimazole, propylthiouracil, radioiodine]}
    beta-blocker: {label: Giving a beta blocker, penalty: 1, why: Her pulse is already 54., wordings: [propranolol, beta blocker]}
  modelPlan: Start levothyroxine at about 1.6 micrograms per kg daily, on an empty stomach and four hours apart from her iron. Explain that it is lifelong and that she will improve over weeks. Check TPO antibodies once. Repeat TSH in three months and titrate, then yearly. Recheck lipids when stable.
hints:
  thinking:
    - {needs: [], leadsTo: finding.weight, text: Tiredness alone says little. Start with whether her weight has gone up or down.}
    - {needs: [finding.weight], leadsTo: finding.cold, text: "If she gains on less food, she is burning less. Think what else a low flame would cause."}
    - {needs: [finding.cold], leadsTo: test.tft, text: Her body is running slowly. Measure the hormone that sets its pace.}
  historyDone: Gut, skin, weight and warmth have all slowed together. Look for one regulator.
  examinationDone: Link the slow, puffy look to what you felt in the neck.
  investigationsDone: The pituitary is calling loudly and getting little reply. Decide which end has failed.
teaching: Hypothyroidism arrives so slowly that it is blamed on age, mood or the menopause. Cold intolerance, weight gain, constipation and dry skin together justify a TSH. Most cases in the UK are autoimmune. Under 65 and without heart disease, start a full weight-based dose of levothyroxine, kept apart from iron and calcium.
