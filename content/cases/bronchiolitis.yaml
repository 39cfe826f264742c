format: 1
id: arlo-hussain
title: My baby has a cough
specialty: Paediatrics
difficulty: 1
presentation: child-breathing
hintPool: 3

patient: {name: Arlo Hussain, age: 5 months, sex: male, manner: anxious, speaker: {name: Bethan Hussain, relation: mother}}
setting: Children's emergency department, 21:15
briefing: Brought in by his mother on a December evening. He is awake on her lap, and she has not taken her eyes off him.
vitals: {heartRate: 158, bloodPressure: 86/50, respiratoryRate: 62, oxygenSaturation: 89, temperature: 37.9}

topics:
  choking:
    name: Choking
    examples: [Has he choked on anything?, Any choking episodes?, Could he have inhaled something?]
  stopped-breathing:
    name: Stopping breathing
    examples: [Has he stopped breathing at all?, Does he ever stop breathing?, Did he stop breathing?, Has his breathing ever stopped?]

symptoms:
  cough:
    answer: Yes, he's coughing and coughing, poor little thing. | He's got a horrible cough.
    onset: The cough began three days ago. | This is the third day of coughing.
    onset-speed: It built up slowly. He didn't choke on anything. | Bit by bit.
    trigger: Nothing happened to start it. He's never out of my sight. | I can't think of anything that set it off.
    character: It sounds wet and rattly. It's not a bark, and there's no whoop. | Wet and chesty.
    severity: It's bad enough to wake him. | It's really bothering him.
    timing: Little bouts, day and night. | On and off all the time.
    progression: It's worse every day, and today's the worst. | Definitely getting worse.
    aggravating: He's worse when he's flat or upset. | Crying sets it off.
    relieving: He's a bit better upright on my shoulder. | Being held upright.
    treatments-tried: I've given Calpol and tried saline drops. Was that all right? | Calpol and saline drops.
    previous-episodes: No, he's never been ill before. | It's his first illness.
  runny-nose:
    answer: He's been so snuffly. It started with that, before the cough. | He's snuffly, with a streaming nose.
    onset: Five days ago. | Two days before the cough.
    character: It's clear and runny. | Just clear.
  breathlessness:
    answer: He's breathing so fast, and his tummy's sucking in under his ribs. | It's fast, and sucking in at the ribs.
    onset: Since last night. | About a day.
    progression: It's been worse since teatime. | Getting worse.
  wheeze:
    answer: There's a little whistle when he breathes out, and he sounds crackly. | A whistle, on the way out.
    onset: Since yesterday. | A day or so.
    timing: It's there most of the time. | Nearly constant.
  fever:
    answer: He's been a bit warm. The highest was 38.1. | A mild temperature.
    onset: For two days. | Since the day before yesterday.
  feeding:
    answer: He's taking less than half his milk. He has two ounces instead of six, then pulls off. | Less than half of each bottle.
    onset: Since yesterday morning. | A day and a half.
  appetite:
    answer: He seems hungry, but he's managing less than half his milk. | Less than half of normal.
    onset: Since yesterday. | A day and a half.
  wet-nappies:
    answer: He's had only two wet nappies since this time yesterday. He normally has six. | Only two wet nappies.
    onset: I noticed this morning. | Just today.
  urinary:
    answer: He's weeing less. Only two wet nappies in a whole day. | Only two wet nappies.
    onset: Since last night. | Today.
  urine-flow:
    answer: There's much less wee, only two wet nappies in a day. | Only two wet nappies.
    onset: Since last night. | Just today.
  child-behaviour:
    answer: He's grizzly and tired, but he looks at me and he's not floppy. | Unsettled, but he wakes properly.
    onset: The last two days. | Since yesterday or so.
  fatigue:
    answer: He's more tired than usual. | He's worn out.
    onset: Since yesterday. | A day or two.
  nausea-vomiting:
    answer: He was sick once after a bout of coughing. | One little vomit.
    onset: This afternoon. | At about three.

answers:
  complaint: He's got this cough and he's just not right. I'm sorry, I didn't know whether to come. | It's his cough. He's getting worse and I'm worried.
  tell-more: I thought he'd be over it by now, but he's so unlike himself tonight. | I just didn't dare put him to bed.
  ideas: Is it pneumonia? Or asthma, like his dad? | I thought pneumonia.
  concerns: I'm terrified something will happen while I'm asleep. | That I won't notice him getting worse in the night.
  expectations: I thought he might need antibiotics. I just want him watched. | Please keep an eye on him.
  impact: None of us has slept, and I can't put him down. | We're all exhausted.
  snoring: He hasn't had any pauses in his breathing. I've been watching all night. | No pauses, no.
  colour-change: He hasn't gone blue. | His lips have stayed pink at home.
  fluid-intake: He only has milk, and he's taking less than half of it. | Less than half his usual.
  sleep: He's waking every hour, coughing. | Very broken.
  sputum: He sounds chesty, but nothing comes up. | He doesn't bring up phlegm.
  vomit-content: It was just milk and slime, nothing green. | Only milk.
  urine-appearance: His wee's a bit darker than usual. | A little dark.
  orthopnoea: He does seem more comfortable held up than flat. | He's better upright.
  swallowing: He can swallow, and he's not drooling or choking. | No choking.
  voice-change: His cry sounds the same, not hoarse. | A normal cry.
  rash: He's got no rash. I've checked twice. | No spots.
  diarrhoea: His poos are normal. | No diarrhoea.
  sweating: He doesn't sweat with feeds. | Not sweaty.
  weight-change: He's been gaining beautifully. | He's put on weight well.
  recent-illness: He went snuffly five days ago, and it's all followed from that. | Just being snuffly first.
  sick-contacts: His big sister brought a bug home from nursery last week. | His sister had a bug from nursery.
  birth-history: He was born at full term, seven and a half pounds, and came straight home. | Full term, with no problems.
  development: He's rolling and grabbing things, and he's on the fiftieth line in his red book. | He's doing all he should.
  immunisation: He's had all three sets of baby jabs. I missed the ones offered in pregnancy. | His own are up to date.
  medical-history: He's had nothing wrong, ever. | He's been completely healthy.
  heart-history: His heart was fine at his baby checks. | No murmur or anything.
  lung-history: He's never had any chest trouble. | Nothing with his lungs.
  atopy: He doesn't have eczema. | No eczema.
  surgery: He's had no operations. | None.
  medication: He's not on any medicines. | Nothing regular.
  supplements: He's had Calpol, last at five o'clock. | Just Calpol.
  antibiotics: He's never had antibiotics. | None.
  allergies: He has no allergies that we know of. | None so far.
  family-history: His dad has mild asthma. Nothing else. | Only his dad's asthma.
  smoking: His dad smokes, but only in the garden. | Just his dad, outside.
  living-situation: He lives with me, his dad and his sister, who's three. | The four of us.
  support: My husband's home with our daughter, and my mum's near. | We've family close by.
  diet: He's only on formula. We haven't started solids. | Just formula milk.
  recent-food: He had two ounces of formula at seven. | A little milk at seven.
  travel: He's never been abroad. | We've not been away.
  choking: He hasn't choked on anything. He only has milk, and he's never out of my sight. | No, there's been no choking.
  stopped-breathing: He's never stopped breathing. There have been no pauses, and I've been watching. | No pauses at all, thank goodness.

findings:
  coryza:
    label: Began with a runny nose
    weight: 2
    topics: [runny-nose, recent-illness]
    tells: [snuffly]
    why: One to three days of coryza before the cough is the usual start.
    question: Has he had a runny nose?
    nudge: Ask about his nose, and what came before the cough.
    direction: The order of symptoms shows where the illness began.
  effort:
    label: Fast breathing with recession
    weight: 2
    topics: [breathlessness]
    tells: [sucking in]
    why: Increased work of breathing shows that the lower airways are involved.
    question: Has he had any difficulty breathing?
    nudge: Ask what she has noticed about the effort of his breathing.
    direction: Parents often see signs at home that grade the illness.
  wheeze:
    label: Expiratory wheeze
    weight: 1
    topics: [wheeze]
    tells: [whistle]
    why: Noise on expiration comes from the small airways, unlike the stridor of croup.
    question: Has his breathing been noisy?
    nudge: Ask about any sounds he makes as he breathes.
    direction: The kind of noise tells you the level of the narrowing.
  feeding:
    label: Taking under half of his feeds
    weight: 3
    topics: [feeding, appetite, fluid-intake]
    tells: [less than half]
    why: Intake below half to three-quarters of usual is a reason to admit.
    question: How is he feeding?
    nudge: Ask about his feeds, and get amounts.
    direction: Feeding is a baby's exercise test.
  nappies:
    label: Only two wet nappies in a day
    weight: 2
    topics: [wet-nappies, urinary, urine-flow]
    tells: [two wet nappies]
    why: Falling urine output shows that he is becoming dehydrated.
    question: How many wet nappies has he had?
    nudge: Ask about his nappies.
    direction: Output is the best home measure of hydration.
  no-apnoea:
    label: No apnoeas
    weight: 1
    topics: [snoring, stopped-breathing]
    tells: [pauses]
    why: Apnoea is a red flag that calls for critical care review.
    question: Has he had any pauses in his breathing when asleep?
    nudge: Ask whether his breathing has ever stopped, even briefly, in his sleep.
    direction: Young babies can show one danger sign that older children do not.
  term:
    label: Born at term
    weight: 1
    topics: [birth-history]
    tells: [full term]
    why: Prematurity is a main risk factor for severe disease.
    question: Were there any problems around his birth?
    nudge: Take a birth history.
    direction: How he started life predicts how he will cope now.
  contact:
    label: Sister recently unwell
    weight: 1
    topics: [sick-contacts]
    tells: [nursery]
    why: Older siblings bring respiratory viruses home.
    question: Has anyone at home been unwell?
    nudge: Ask about the rest of the household's health.
    direction: A source would support an infectious cause.

examination:
  general:
    finding: Alert and grizzly, with good tone. Nasal flaring, but no grunting or visible cyanosis. Weight 7.4 kg.
    required: Alertness, tone and colour show whether he is tiring.
    nudge: Watch him on his mother's lap before you touch him.
  respiratory:
    finding: Rate 62, with moderate subcostal and intercostal recession. Fine inspiratory crackles and expiratory wheeze throughout both lungs. No stridor or focal dullness.
    required: Widespread crackles and wheeze make the diagnosis.
    nudge: Undress his chest, look and then listen all over.
  hydration:
    finding: Lips slightly dry. Fontanelle level. Hands warm, with a capillary refill of 2 seconds.
    required: Hydration decides how he should be fed.
    nudge: Check his fontanelle, mouth and capillary refill.
  cardiovascular: {finding: "Pulse 158, regular. No murmur or gallop. Femoral pulses easily felt."}
  ent: {finding: Copious clear nasal discharge. Throat slightly pink. Ear drums normal.}

values: {crp: 9, ph: 7.36, pco2: 5.8}

tests:
  respiratory-virus-swab:
    reasonable: The diagnosis is clinical, but a swab helps the ward to place him safely.
    report: Respiratory syncytial virus detected. Influenza, SARS-CoV-2 and pertussis not detected.
  chest-xray:
    inappropriate: Patchy changes mimic pneumonia and lead to needless antibiotics.
    report: Both lungs are overinflated, with mild perihilar streaking. No lobar consolidation.
    picture: none
  blood-cultures:
    inappropriate: He has a typical viral illness with only a mild fever.
  abg:
    inappropriate: An arterial stab is painful. A capillary gas is enough if he tires.
reasonableTests: [capillary-ketones, urine-culture]

diagnosis:
  title: Bronchiolitis
  code: J21
  synonyms: [acute bronchiolitis, viral bronchiolitis, RSV bronchiolitis, RSV infection]
  giveaways: [RSV, respiratory syncytial]
  for:
    finding.coryza: Coryza then cough at five months
    finding.feeding: Poor feeding
    exam.respiratory: Widespread crackles and wheeze
    test.respiratory-virus-swab: RSV detected

rivals:
  - title: Community-acquired pneumonia
    for: {finding.effort: Fast breathing with hypoxia}
    against: {answer.fever: Only a mild fever, exam.respiratory: No focal signs}
  - title: Croup
    for: {finding.coryza: Cough after coryza}
    against: {answer.cough.character: No bark, exam.respiratory: No stridor}
  - title: Heart failure
    for: {finding.feeding: Breathless with feeds}
    against: {answer.weight-change: Thriving until now, exam.cardiovascular: No murmur}

management:
  actions:
    oxygen:
      label: Give oxygen while saturations are below 90%
      weight: 2
      wordings: [oxygen, O2, nasal cannulae, high flow, Optiflow]
    feeds:
      label: Support feeding, by nasogastric tube if needed
      weight: 3
      wordings: [NG feeds, nasogastric, tube feeding, small frequent feeds, feeding support, NG tube, orogastric]
    supportive:
      label: Keep care supportive, with minimal handling and a clear nose
      weight: 3
      wordings: [supportive care, supportive management, minimal handling, saline drops, nasal suction]
    admit:
      label: Admit and watch for apnoea or exhaustion
      weight: 1
      wordings: [admit, admission, apnoea monitoring, PEWS]
    isolate:
      label: Prevent spread on the ward
      weight: 1
      wordings: [isolate, cohort, side room, infection control]
    parents:
      label: Explain the course, the warning signs and the harm of smoke
      weight: 1
      wordings: [safety-net, reassure parents, smoke-free, smoking cessation, parent education]
  harmful:
    drugs:
      label: Giving bronchodilators, steroids or antibiotics
      penalty: 1
      why: They do not help in this illness and have side effects.
      wordings: [salbutamol, ipratropium, prednisolone, dexamethasone, amoxicillin]
    discharge:
      label: Sending him home tonight
      penalty: 3
      why: He is hypoxic and taking under half of his feeds.
      wordings: [send home, discharge home today, manage at home]
  modelPlan: Admit to a side room. Give oxygen by nasal cannulae to keep saturations at 90% or more. Supportive care with minimal handling, and saline drops before feeds. Small frequent feeds by nasogastric tube, with a fluid chart. Watch for apnoea and exhaustion, and escalate if he tires. Reassure his parents that it peaks at three to five days, and offer his father smoking cessation support.

hints:
  thinking:
    - {needs: [], leadsTo: finding.wheeze, text: "In a coughing baby, first decide whether the trouble is in the upper or lower airway. The noises he makes will help."}
    - {needs: [finding.effort], leadsTo: finding.feeding, text: "A baby who works this hard to breathe may not manage his other main job. Ask about it."}
    - {needs: [finding.feeding], leadsTo: exam.hydration, text: "His intake has dropped. See for yourself what that has done to him."}
  historyDone: It began in the nose and moved down over several days. His intake and output tell you whether he can go home.
  examinationDone: The signs are everywhere rather than in one lobe, so think of the smallest airways.
  investigationsDone: No test is needed. His age and chest signs name the illness, and his saturations and feeding decide the treatment.

teaching: Under one year, coryza followed by cough, recession and widespread crackles or wheeze is bronchiolitis, and it peaks on days three to five. Admit for apnoea, persistent hypoxia, severe distress or intake below half to three-quarters of normal. Treatment is oxygen and feeding support. X-rays, antibiotics, bronchodilators and steroids do not help.
