format: 1
id: douglas-ferreira
title: No get-up-and-go
specialty: Primary care
difficulty: 1
presentation: tiredness
hintPool: 3
patient: {name: Douglas Ferreira, age: 55, sex: male, manner: chatty}
setting: GP surgery, 14:40
briefing: He has ignored two invitations for a health check, but has now booked for himself. He greets you like an old friend.
vitals: {heartRate: 78, bloodPressure: 138/84, respiratoryRate: 15, oxygenSaturation: 97, temperature: 36.6}

topics:
  healing:
    name: Healing of cuts
    examples: [Do cuts heal slowly?, Are wounds slow to heal?, Any sores on your feet that won't heal?]

symptoms:
  fatigue:
    answer: I'm whacked, doc. My get-up-and-go has got up and gone. | Tired out, all the time.
    onset: Five or six months, I'd say. | About half a year.
    onset-speed: It snuck up on me. | Gradually.
    trigger: Nothing special. Same job, same wife, same dog! | No reason that I can see.
    character: Sluggish, like a flat battery. | Just drained.
    severity: Six out of ten. I keep going, but it's an effort. | About a six.
    timing: All day, and worst after lunch. | Most of the day.
    progression: A bit worse these last two months. | Slowly getting worse.
    aggravating: A big dinner finishes me off. | Heavy meals.
    relieving: Not a lot. A stroll perks me up a bit. | Fresh air, a little.
    meal-related: I'm at my most sluggish after eating. | Worse after meals.
    treatments-tried: I got some of those fizzy vitamins. No good. | Only vitamins.
    previous-episodes: No, I used to be the life and soul. | Never like this.
  thirst:
    answer: I'm gasping all day long. I even take a pint of water up to bed. | Always gasping for a drink.
    onset: Three months or so. | About three months.
    severity: My tongue sticks to the roof of my mouth. | Pretty fierce.
    progression: It's getting worse. | More than it was.
  urinary-frequency:
    answer: I'm forever weeing, bucketfuls, and I'm up three times a night. | Bucketfuls, day and night.
    onset: About three months. | Three months, give or take.
    timing: Every couple of hours, and three times a night. | All day, and three times at night.
  urinary:
    answer: I'm passing bucketfuls, and up three times a night. Good strong stream, mind. | Bucketfuls of it.
    onset: Three months. | A few months.
  vision:
    answer: My eyes go blurry some days and not others. I've bought three pairs of reading glasses. | Blurry, on and off.
    onset: A couple of months. | About two months.
  genital-symptoms:
    answer: Bit embarrassing. I keep getting thrush under the foreskin, red and itchy. No discharge. | Thrush, three times now.
    onset: On and off for four months. | About four months.
  itch:
    answer: Only down below, where I keep getting thrush. | Just the thrush.
    onset: Four months, on and off. | A few months.
  numbness:
    answer: My toes tingle a bit in bed, both feet. | Slight tingling in my toes.
    onset: A few months. | Three or four months.
  weight-change:
    answer: I've been around seventeen stone for years. I might be two or three pounds down. | Much the same, seventeen stone.
    onset: The odd pound, over a few months. | Lately.
  sleep:
    answer: I drop off fine, but I'm up passing bucketfuls three times a night. | Broken, with passing bucketfuls.
    onset: Three months. | A few months.
  sexual-function:
    answer: The erections aren't what they were, between ourselves. | Not so reliable these days.
    onset: A year or so. | About a year.
answers:
  complaint: I've no get-up-and-go, doc. I'm tired from morning to night. | I'm just so tired lately.
  tell-more: The wife says I've turned into a sofa cushion. She made me ring. | I'm not the man I was, put it that way.
  ideas: Getting old, isn't it? Or short of iron. | Age, probably.
  concerns: I need to stay fit for work. There's eight years left on the mortgage. | Not being able to work.
  expectations: A tonic, if they still do those! | Something to pep me up.
  impact: I've packed in the darts team. Can't be bothered with late nights. | I do nothing after work.
  fluid-intake: I'm gasping all the time, so I drink four or five litres a day. | Four or five litres. I'm always gasping.
  urine-flow: The stream's strong, with no waiting about. | It flows fine.
  dysuria: It doesn't burn when I go. | No stinging.
  urine-appearance: My wee's pale, like water. | Very pale.
  appetite: Nothing wrong with my appetite! | I eat like a horse.
  nausea-vomiting: I've not felt sick. | No vomiting.
  abdominal-pain: No belly ache. | My stomach's fine.
  chest-pain: No chest pains, touch wood. | None.
  calf-pain: No pain in my calves when I walk. | My legs don't ache.
  snoring: I snore a bit after a beer, but the wife's never heard me stop breathing. | Only the odd snore.
  mood: I'm cheerful enough, just tired. | Not low, no.
  temperature-intolerance: I don't feel the cold. | Heat and cold are no bother.
  medical-history: Nothing I know of. A nurse once said I should lose some weight. | No conditions, but I never get checked.
  blood-pressure: I've never been treated for blood pressure. | Not that I've been told.
  diabetes: I've never been tested for sugar. | Nobody's ever checked.
  surgery: I had a knee cartilage done at thirty. | Just the knee.
  medication: I'm on no tablets. | Nothing prescribed.
  supplements: Fizzy vitamins, and a cream from the chemist now and then. | Vitamins and a cream.
  steroids: I've never had steroids. | No steroids.
  allergies: No allergies. | None.
  family-history: My mum had sugar trouble from her sixties, and my brother's on tablets for it. | Sugar trouble, in Mum and my brother.
  diet: Bacon roll, pasty, a big dinner, and two litres of full-fat cola a day. I've a terrible sweet tooth. | Pasties, biscuits and lots of cola.
  caffeine: Four teas a day, and two litres of full-fat cola. | Tea, and plenty of cola.
  exercise: I walk the dog round the block, and that's it. | Hardly any.
  animals: We've an old spaniel. | Just the dog.
  smoking: I've never smoked. One vice I missed! | Never.
  alcohol: I have five or six pints a week. | A few beers at the weekend.
  recreational-drugs: No drugs. | Never touched them.
  occupation: I'm the controller at a taxi firm, sat at a desk all day. | I run a taxi office.
  living-situation: I live with my wife. | Me and the wife.
  support: My wife looks after me too well. | I've a good family.
  sexual-history: Only my wife, for thirty years. | Just the wife.
  travel: I went to Madeira last year, nothing since. | No recent trips.
  immunisation: I've had the usual jabs, but never the flu one. | Just the basics.
  driving: I drive my own car, and I've never nodded off. | Ordinary car licence.
  recent-illness: No colds, but I keep getting thrush down below. Three times now! | Only the thrush, which keeps coming back.
  healing: A nick does take longer to heal than it did. No sores on my feet, mind. | Cuts are a bit slow to mend.
  rash: No rash on my body. The wife says the back of my neck looks grubby, but it won't wash off! | Only some darker skin on my neck.
findings:
  thirst:
    label: Marked thirst
    weight: 3
    topics: [thirst, fluid-intake]
    tells: [gasping]
    why: He is replacing water lost to an osmotic diuresis.
    question: Have you been more thirsty than usual?
    nudge: Ask about his need for fluids.
    direction: A few causes of tiredness disturb water balance.
  polyuria:
    label: Large volumes of urine, day and night
    weight: 3
    topics: [urinary-frequency, urinary, sleep]
    tells: [bucketfuls]
    why: Large volumes mean polyuria. The prostate causes frequent small ones.
    question: Are you passing urine more often?
    nudge: Ask about his waterworks, including at night.
    direction: Volume matters as much as frequency.
  thrush:
    label: Recurrent genital thrush
    weight: 2
    topics: [genital-symptoms, itch, recent-illness]
    tells: [thrush]
    why: Candida thrives on glucose in the urine.
    question: Have you had any itching or soreness down below?
    nudge: Ask tactfully about genital symptoms.
    direction: Minor infections that keep returning have a reason.
  vision:
    label: Fluctuating blurred vision
    weight: 2
    topics: [vision]
    tells: [blurry]
    why: The lens swells and shrinks as glucose changes.
    question: Has your eyesight changed?
    nudge: Check on his sight.
    direction: The lens is sensitive to the chemistry of the blood.
  feet:
    label: Tingling toes
    weight: 1
    topics: [numbness]
    tells: [toes]
    why: Neuropathy at diagnosis shows that glucose has been high for years.
    question: Have you had any numbness or tingling?
    nudge: Ask about sensation in his limbs.
    direction: The longest nerves are the first to suffer.
  family:
    label: Mother and brother have trouble with blood sugar
    weight: 2
    topics: [family-history]
    tells: [sugar trouble]
    why: This type is strongly heritable.
    question: Do any illnesses run in your family?
    nudge: Ask what his relatives are treated for.
    direction: Common conditions often run in families.
  diet:
    label: Two litres of sugary cola a day
    weight: 1
    topics: [diet, caffeine]
    tells: [cola]
    why: Quenching thirst with sugar drives a vicious circle, and is the easiest thing to change.
    question: What is your diet like?
    nudge: Go through a typical day's food and drink.
    direction: It may be both cause and treatment.
  weight:
    label: Weighs seventeen stone, with no marked loss
    weight: 1
    topics: [weight-change]
    tells: [seventeen stone]
    why: Rapid loss would suggest insulin deficiency or pancreatic cancer.
    question: Has your weight changed?
    nudge: Ask about the trend in his weight.
    direction: It helps to decide how urgent this is.
examination:
  general:
    finding: Well, with central obesity. BMI 35 and waist 118 cm. No pallor, ketotic breath or cushingoid features.
    required: Build and wellness help to decide the type and the urgency.
    nudge: Note his build and how well he looks.
  legs:
    finding: Foot pulses present. Dry heels, with no ulcer or deformity. A 10 g monofilament is not felt at either great toe.
    required: Foot risk must be graded at diagnosis.
    nudge: Have his shoes and socks off, and check legs and feet.
  limb-neurology: {finding: Vibration and light touch are reduced in the toes of both feet. Ankle jerks are reduced. Power normal.}
  skin: {finding: Velvety dark thickening and skin tags in the axillae and on the nape.}
  eyes: {finding: Acuity 6/9 in each eye and 6/6 with a pinhole. A few microaneurysms. Maculae and discs normal.}
  genital: {finding: With a chaperone. A red glans with white specks and small fissures of the foreskin. Testes normal.}
  hydration: {finding: A slightly dry tongue. Normal turgor and capillary refill.}
values: {glucose: 14.2, hba1c: 82, ketones: 0.2, total-cholesterol: 6.1, hdl-cholesterol: 0.9, triglycerides: 3.4, alt: 56, urine-acr: 2.2}
tests:
  hba1c:
    essential: With symptoms, one result of 48 mmol/mol or more is diagnostic, and it is the baseline for treatment.
    alternatives: [glucose]
    nudge: One blood test sums up the past three months of his metabolism.
  urea-electrolytes:
    essential: Kidney function must be known before treatment is chosen.
    nudge: Check his kidney function before prescribing.
  urinalysis:
    essential: It shows glucose at once and excludes ketosis.
    alternatives: [capillary-ketones, capillary-glucose]
    nudge: A dipstick could give you an answer before he leaves.
  dilated-fundoscopy: {reasonable: Retinopathy may already be present., report: A few microaneurysms in each eye. No exudates or new vessels.}
  diabetes-antibodies: {inappropriate: "His age, build and slow onset without ketosis are typical."}
  ct-abdomen-pelvis: {inappropriate: He has no real weight loss or pain to suggest a pancreatic cause., report: A fatty liver. The pancreas is normal.}
  ultrasound-abdomen: {reasonable: His ALT is slightly raised., report: A bright and fatty liver. Otherwise normal., picture: none}
  wound-swab: {reasonable: It confirms the cause of the balanitis., report: Candida albicans grown from under the foreskin.}
  nerve-conduction: {inappropriate: A monofilament shows the neuropathy., report: "A mild, symmetrical sensory neuropathy in both feet."}
reasonableTests: [lipids, urine-acr, ferritin, b12-folate, urine-culture, coeliac-serology, psa, testosterone, epworth, abpi, vitamin-d, phq-9, sti-screen, serum-osmolality, ggt, ast, liver-elastography, bladder-scan, ambulatory-bp]
diagnosis:
  title: Type 2 diabetes
  code: E11.9
  synonyms: [type 2 diabetes mellitus, T2DM, T2D, type II diabetes, type two diabetes, diabetes, diabetes mellitus, diabetes type 2, NIDDM]
  giveaways: [diabetes, diabetic, metformin]
  for:
    finding.thirst: Thirst
    finding.polyuria: Polyuria
    finding.thrush: Recurrent thrush
    test.hba1c: HbA1c of 82 mmol/mol
rivals:
  - title: Obstructive sleep apnoea
    for: {exam.general: Obese and tired}
    against: {answer.snoring: No witnessed pauses, finding.thirst: Marked thirst}
  - title: Primary hyperparathyroidism
    for: {finding.polyuria: Thirst and polyuria}
    against: {test.bone-profile: Normal calcium, test.urinalysis: Glycosuria}
  - title: Benign prostatic hyperplasia
    for: {answer.sleep: Nocturia}
    against: {answer.urine-flow: Strong stream, finding.polyuria: Large volumes}
management:
  actions:
    metformin: {label: Start metformin, weight: 3, wordings: [metformin, biguanide, Glucophage, metformin MR]}
    lifestyle: {label: Change diet and activity to lose weight, weight: 3, wordings: [weight loss, dietary advice, lifestyle advice, exercise, stop sugary drinks, dietitian]}
    education: {label: Refer for structured education, weight: 1, wordings: [structured education, DESMOND, education programme, diabetes nurse]}
    second-agent: {label: Plan a second agent such as an SGLT2 inhibitor once the thrush has cleared, weight: 1, wordings: [SGLT2, dapagliflozin, empagliflozin, second agent, gliclazide, GLP-1]}
    statin: {label: Reduce cardiovascular risk, weight: 2, wordings: [statin, atorvastatin, QRISK, cardiovascular risk]}
    screening: {label: "Arrange eye, foot and kidney checks", weight: 2, wordings: [retinal screening, eye screening, foot check, podiatry, foot care, ACR]}
    thrush: {label: Treat the balanitis, weight: 1, wordings: [clotrimazole, antifungal, fluconazole, Canesten]}
    recheck: {label: Repeat HbA1c in three months, weight: 1, wordings: [repeat HbA1c, recheck HbA1c, monitor HbA1c, HbA1c in 3 months]}
  harmful:
    infusion: {label: Starting an insulin infusion, penalty: 2, why: He is well and has no ketosis., wordings: [insulin infusion, sliding scale, DKA protocol]}
    steroids: {label: Giving oral steroids, penalty: 2, why: They would raise his glucose further., wordings: [prednisolone, oral steroids]}
  modelPlan: Dietary advice, starting with the cola, with exercise and weight loss, and structured education. Start modified-release metformin and titrate. Clotrimazole for the balanitis, then add an SGLT2 inhibitor once it has cleared and his feet are assessed, with sick-day rules. QRISK and atorvastatin. Retinal screening, podiatry and urine ACR. Repeat HbA1c in three months.
hints:
  thinking:
    - {needs: [], leadsTo: finding.thirst, text: "Screen tiredness system by system. Start with what he takes in, and whether he craves more fluid."}
    - {needs: [finding.thirst], leadsTo: finding.polyuria, text: People drink that much when they are losing water. Ask where it goes.}
    - {needs: [finding.polyuria], leadsTo: test.urinalysis, text: Something in the urine may be pulling water out with it. You can test for it in the room.}
  historyDone: Water loss, a yeast infection and a changing lens can all come from one substance in excess.
  examinationDone: His waist suggests the mechanism, and his feet suggest that it began years ago.
  investigationsDone: The level is high and has been for months. His age, build and lack of ketones decide the kind.
teaching: Ask every tired patient about thirst and urine. With symptoms, one HbA1c of 48 mmol/mol or more diagnoses diabetes. Check for ketones and rapid weight loss before calling it type 2. Complications may be present at diagnosis, so examine the feet and arrange eye and kidney checks, and treat cardiovascular risk as seriously as glucose.
