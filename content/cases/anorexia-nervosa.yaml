format: 1
id: phoebe-narang
title: Mum is worried about my weight
specialty: Primary care
difficulty: 2
presentation: weight-loss
hintPool: 4
patient: {name: Phoebe Narang, age: 17, sex: female, manner: guarded}
setting: GP surgery, 16:50
briefing: Her mother booked the appointment and has agreed to wait outside. Phoebe is in school uniform and says that she does not need to be here.
vitals: {heartRate: 48, bloodPressure: 94/60, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.0}

topics:
  dieting:
    name: Whether the loss was meant
    examples: [Are you trying to lose weight?, Was the weight loss intentional?, Did you mean to lose weight?, Have you been dieting?, Is the weight loss deliberate?]
  amount:
    name: Amount of weight lost
    examples: [How much weight have you lost?, How many kilos have you lost?, How much did you weigh before?]
  laxatives:
    name: Laxatives and slimming pills
    examples: [Do you use laxatives?, Have you taken laxatives or diuretics?, Do you take diet pills or slimming tablets?]

symptoms:
  weight-change:
    answer: I've lost a bit of weight. It's not a big deal. | A bit, I suppose.
    onset: Since about last Easter. Nine months. | Nine months or so.
    onset-speed: Gradually. | Slowly.
    trigger: I decided to lose some, on purpose. Someone said something about a photo. | It was on purpose, after a comment.
    character: It's on purpose. I'm just being healthy. | I meant to. It's on purpose.
    severity: About a fifth of what I was, Mum says. It doesn't look like that to me. | Mum says a fifth of my weight.
    timing: It's been steady. | A little each week.
    progression: It's still going down, slowly. | Still dropping a bit.
    aggravating: I suppose it drops more round exams. | Exam time.
    relieving: It stopped for a bit when Mum sat with me at meals. I hated that. | Only when Mum's watching.
    treatments-tried: Mum bought build-up drinks. I didn't have them. | Nothing. I don't need anything.
    previous-episodes: No. I was always the same size before. | Not before this.
  eating-behaviour:
    answer: I skip meals, and I have rules about the rest. I'm terrified of gaining weight. When I look in the mirror I still look big. | I skip meals. I'm terrified of gaining, and I feel big.
    onset: About nine months. It started with cutting out snacks. | Since Easter.
    progression: The rules keep getting stricter. I don't think I can stop. | It's got stricter.
    character: It's only eating less. I never make myself sick, take laxatives or binge. | I never make myself sick. I just don't eat much.
    timing: Every day. I think about it all the time. | All day, every day.
  periods:
    answer: My periods have stopped. It's been five months, and they used to be regular. | They've stopped, for five months now.
    onset: Five months ago. | About five months.
  temperature-intolerance:
    answer: I'm always cold. I wear tights under everything. | Always cold.
    onset: A few months. | Since the autumn.
  dizziness:
    answer: I get head rushes when I stand up. I've never fainted. | Just head rushes.
    onset: A couple of months. | Two months.
    positional: Only when I stand up fast. | On standing.
  constipation:
    answer: I only go about twice a week. | A bit constipated.
    onset: A few months. | Months.
  bowel-habit:
    answer: I don't go very often. Twice a week. | Slow, I suppose.
    onset: A few months. | A while.
  bloating:
    answer: I feel bloated if I eat a normal amount. | Bloated after meals.
    onset: A few months. | A while.
  hair-nails:
    answer: My hair's coming out a bit. And there's fluff on my arms. | Thinner hair, and fluffy arms.
    onset: Two or three months. | A few months.
  fatigue:
    answer: I'm tired, but I push through. | A bit tired.
    onset: A few months. | A while.
  concentration:
    answer: It's harder to revise. My mind keeps going to food. | Not as good as it was.
    onset: This term. | A few months.
  mood:
    answer: A bit flat. I snap at people. | Kind of low.
    onset: A few months. | Since the autumn.
  anxiety:
    answer: Mealtimes make me anxious. | Mostly round meals.
    onset: Months. | About six months.
  sleep:
    answer: I wake up early. | Not great.
    onset: A couple of months. | A while.
  colour-change:
    answer: My hands go a bit blue. They always do now. | Just bluish hands.
    onset: A few months. | Since the autumn.
answers:
  complaint: Mum's worried about my weight. I'm fine. | It was Mum's idea. It's about my weight.
  tell-more: She's overreacting. Are you going to tell her what I say? | I don't really want to talk about it.
  ideas: Nothing's wrong. | I don't think I'm ill.
  concerns: That you'll make me put it back on. I'm terrified of gaining. | I'm terrified of gaining it back.
  expectations: Tell Mum I'm fine. Although I am tired of it, sometimes. | To be left alone. Mostly.
  impact: I don't go out with friends now. There's always food. And we argue at home. | I see people less.
  appetite: I do get hungry. I just ignore it. | I get hungry, but I ignore it.
  diet: I skip meals. Breakfast and lunch, usually, and a bit of dinner if Mum's there. | I skip meals, mostly.
  exercise: I run every day, and work out in my room. I can't miss it, even if I'm ill. | Every day. I can't miss it.
  nausea-vomiting: I don't feel sick. I never make myself sick, or take laxatives. | No. I never make myself sick.
  supplements: No laxatives or diet pills, and I never make myself sick either. | I've never used laxatives.
  diarrhoea: No diarrhoea. | Never.
  abdominal-pain: No tummy pain. | It doesn't hurt.
  blood-in-stool: No blood. | No.
  swallowing: I can swallow fine. | No problem.
  thirst: I'm not extra thirsty. | No.
  urinary: I wee normally. | Normal.
  fever: No fevers. | No.
  night-sweats: No night sweats. | None.
  sweating: I'm never sweaty. | No.
  palpitations: No palpitations. | My heart feels normal.
  chest-pain: No chest pain. | No.
  fainting: I've never fainted. | Not actually fainted.
  tremor: My hands don't shake. | No.
  self-harm: No. I've never hurt myself, and I don't want to die. | No, I don't want to die.
  enjoyment: I don't do much for fun now. | Less than I did.
  stress: A levels. I need top grades. | Just school.
  safety-at-home: Home's safe. Nobody's hurting me. | I'm safe.
  fluid-intake: I drink water normally. | About six glasses.
  caffeine: A couple of black coffees. | Two coffees.
  last-period: My last period was five months ago. They've stopped. | They stopped five months ago.
  pregnancy: I'm not pregnant. I've never had sex. | No.
  contraception: I'm not on the pill or anything. | None.
  sexual-history: I've never had sex. | No, never.
  obstetric-history: I've never been pregnant. | Never.
  medical-history: I've no medical conditions. | Nothing.
  mental-health-history: I've never seen anyone like that. | No.
  surgery: No operations. | None.
  medication: I don't take any medicines. | Nothing.
  allergies: No allergies. | None.
  family-history: Mum gets anxious. Nothing else. | Just Mum's anxiety.
  smoking: I don't smoke or vape. | No.
  alcohol: I don't drink. | Never.
  recreational-drugs: No drugs. | None.
  occupation: I'm in Year 13. | Sixth form.
  living-situation: I live with my parents and my little brother. | At home.
  support: Mum, I suppose. She does care. | My mum, and one friend.
  travel: I've not been abroad. | No travel.
  immunisation: I've had all my jabs. | All of them.
  driving: I've not started lessons. | I don't drive.
  dieting: I lost it on purpose. I'm just being healthy. | Yes, it's on purpose.
  amount: About a fifth of what I was, Mum says. It doesn't look like that to me. | Mum says a fifth of my weight.
  laxatives: No laxatives or diet pills, and I never make myself sick. | I've never used laxatives or anything.
findings:
  intentional:
    label: The weight loss is deliberate
    weight: 2
    topics: [weight-change.trigger, weight-change.character, dieting]
    tells: [on purpose]
    why: Intention is the first fork in any history of weight loss.
    question: Did anything trigger the weight loss?
    nudge: Ask how the weight loss began.
    direction: Whether it was wanted divides the causes.
  restriction:
    label: Restricts her food
    weight: 3
    topics: [eating-behaviour, diet, appetite]
    tells: [skip meals, ignore it]
    why: Restriction leading to a low weight is the first criterion.
    question: What do you eat on a typical day?
    nudge: Without judging, go through a day's food.
    direction: Specific questions get further than general ones.
  fear:
    label: Intense fear of weight gain
    weight: 3
    topics: [eating-behaviour, concerns]
    tells: [terrified]
    why: Fear of fatness despite being underweight separates this from physical causes.
    question: How do you feel about your body and your eating?
    nudge: Explore how she sees her body, and what worries her.
    direction: What she thinks matters as much as what she does.
  exercise:
    label: Compulsive exercise
    weight: 2
    topics: [exercise]
    tells: [can't miss]
    why: It adds to the deficit, and is dangerous with a slow pulse.
    question: How much exercise do you do?
    nudge: Ask about physical activity.
    direction: Energy balance has two sides.
  amenorrhoea:
    label: No periods for five months
    weight: 2
    topics: [periods, last-period]
    tells: [have stopped, they've stopped, they stopped]
    why: The hypothalamus has shut down reproduction, and her bones are at risk.
    question: When was your last period?
    nudge: Take a menstrual history.
    direction: It shows whether her body is coping.
  no-purging:
    label: No purging
    weight: 2
    topics: [nausea-vomiting, supplements, eating-behaviour.character, laxatives]
    tells: [make myself sick, laxatives]
    why: Vomiting or laxatives would add the danger of low potassium.
    question: Have you been vomiting at all?
    nudge: Ask about being sick, and about anything that she buys from a chemist.
    direction: Some behaviours raise the medical risk sharply.
  postural:
    label: Light-headed on standing
    weight: 1
    topics: [dizziness]
    tells: [head rushes]
    why: Postural symptoms are part of the assessment of medical risk.
    question: Have you felt dizzy?
    nudge: With that pulse, ask about dizziness.
    direction: You need to know how her circulation is coping.
  suicide:
    label: No self-harm or suicidal thoughts
    weight: 2
    topics: [self-harm]
    tells: [want to die]
    why: Suicide is a leading cause of death in this illness.
    question: Have you had any thoughts of harming yourself?
    nudge: Ask about her safety while you have her alone.
    direction: Risk is psychological as well as physical.
examination:
  general:
    finding: Markedly underweight beneath several layers, at 75% of the median BMI for her age. Cold, bluish hands and fine downy hair on the forearms. No parotid swelling, knuckle calluses or pigmentation.
    required: Weight for height and age is central to both diagnosis and risk.
    nudge: With her agreement, weigh and measure her, and look at her hands.
  cardiovascular:
    finding: Pulse 48, regular and of small volume. Heart sounds normal. No oedema.
    required: Bradycardia and hypotension mark medical risk.
    nudge: Examine her pulse and heart.
  mental-state:
    finding: Polite and wary. Mood mildly low. Preoccupied with food and shape, with an overvalued belief that she is too large. No psychosis or suicidal thoughts. Insight is limited, but she admits to being tired of it.
    required: It identifies the core beliefs and assesses risk.
    nudge: Assess her thoughts, mood and insight.
  limb-neurology: {finding: Reduced muscle bulk. She can sit up and rise from a squat without using her arms. Reflexes and sensation normal.}
  skin: {finding: Dry skin with fine downy hair on the back and arms. Thin scalp hair. No marks of self-injury.}
  abdominal: {finding: Scaphoid and soft with stool palpable on the left. No mass or organomegaly.}
  hydration: {finding: Moist mucous membranes. Cold hands with capillary refill of 3 seconds.}
values: {white-cells: 3.4, haemoglobin: 116, potassium: 3.8, phosphate: 1.05, glucose: 3.9, creatinine: 52, alt: 44, free-t3: 2.4, free-t4: 11.5, tsh: 1.6, fsh: 2.1, lh: 0.6, oestradiol: 45, esr: 3, total-cholesterol: 5.6, vitamin-d: 42, ketones: 0.8}
tests:
  ecg:
    essential: A long QT or an arrhythmia would mean admission.
    nudge: A pulse of 48 needs a tracing.
    report: Sinus bradycardia at 48 with small complexes. QTc 425 ms.
    picture: {qtc: 425, lowVoltage: true}
  urea-electrolytes:
    essential: Low potassium or sodium reveals purging or water loading.
    nudge: Check her electrolytes.
  bone-profile:
    essential: A baseline phosphate is needed before she eats more.
    nudge: One mineral falls dangerously when nutrition restarts. Get a baseline.
  fbc:
    essential: It shows marrow suppression and screens for other disease.
    nudge: Include a blood count.
  lying-standing-bp: {reasonable: It is part of the risk assessment., report: Lying 94/60 with a pulse of 48. Standing 82/56 with a pulse of 72.}
  dexa: {reasonable: It is considered after a year of low weight., report: Lumbar Z-score −1.5.}
  phq-9: {reasonable: Low mood often accompanies starvation., report: PHQ-9 score 10 with no thoughts of self-harm.}
  gad-7: {reasonable: Anxiety often coexists., report: GAD-7 score 10.}
  ct-abdomen-pelvis: {inappropriate: The history explains the weight loss., report: Very little body fat. No mass.}
  colonoscopy: {inappropriate: She has no sign of bowel disease and the preparation is risky at her weight.}
reasonableTests: [coeliac-serology, ferritin, b12-folate, vitamin-d, gonadotrophins, prolactin, creatine-kinase, cortisol, capillary-ketones, faecal-calprotectin, amylase, iron-studies, serum-hcg]
diagnosis:
  title: Anorexia nervosa
  code: F50.0
  synonyms: [anorexia, restrictive anorexia, restricting type anorexia nervosa, restrictive eating disorder]
  giveaways: [anorexic, eating disorder]
  for:
    finding.restriction: Restriction
    finding.fear: Fear of weight gain
    finding.amenorrhoea: Amenorrhoea
    exam.general: Markedly underweight
rivals:
  - title: Coeliac disease
    for: {answer.bloating: Weight loss and bloating}
    against: {finding.intentional: Deliberate loss, answer.diarrhoea: No diarrhoea}
  - title: Graves' disease
    for: {finding.amenorrhoea: Weight loss with absent periods}
    against: {exam.cardiovascular: Bradycardia, test.tft: Normal TSH}
  - title: Bulimia nervosa
    for: {finding.fear: Fear of weight gain}
    against: {finding.no-purging: No purging, exam.general: Low weight}
management:
  actions:
    refer: {label: Refer urgently to the eating disorder service, weight: 3, wordings: [eating disorder service, eating disorders team, CAMHS, eating disorder clinic, CEDS]}
    therapy: {label: Offer family therapy focused on the eating disorder, weight: 3, wordings: [family therapy, family-based treatment, FT-AN, CBT-ED, CBT, psychological therapy]}
    risk: {label: Assess medical risk and discuss it with paediatrics today, weight: 2, wordings: [MEED, MARSIPAN, paediatrics, medical risk, admit if]}
    nutrition: {label: Restore nutrition with supervision, weight: 2, wordings: [dietitian, meal plan, weight restoration, refeeding, nutritional rehabilitation]}
    monitor: {label: "Check weight, pulse and bloods weekly", weight: 1, wordings: [weekly weights, monitor electrolytes, monitor weight, weekly review, monitor phosphate]}
    exercise: {label: Stop exercise for now, weight: 1, wordings: [stop exercise, stop sport, avoid exercise, restrict exercise]}
    family: {label: Involve her parents and explain confidentiality, weight: 1, wordings: [involve parents, involve family, involve mother, confidentiality, Beat]}
  harmful:
    wait: {label: Watching and waiting, penalty: 3, why: Early treatment gives the best chance of recovery and she is already at medical risk., wordings: [watch and wait, watchful waiting, review in 3 months]}
    drugs: {label: Giving laxatives or a drug that prolongs the QT, penalty: 1, why: Stimulant laxatives invite misuse and her heart is vulnerable., wordings: [senna, citalopram, domperidone]}
  modelPlan: Tell her kindly that this is a serious and treatable illness. Explain confidentiality and involve parents with her knowledge. Refer urgently today to the eating disorder service for family therapy. Grade medical risk and discuss with paediatrics today, admitting for fainting, a pulse under 40, a long QT or abnormal electrolytes. A supervised meal plan with a dietitian, watching for refeeding syndrome. Stop exercise. Weekly weights, observations and bloods.
hints:
  thinking:
    - {needs: [], leadsTo: finding.intentional, text: Most people who lose weight through illness are worried by it. Find out why she is not.}
    - {needs: [finding.intentional], leadsTo: finding.fear, text: Many teenagers diet. Ask what it would mean to her to go back up.}
    - {needs: [finding.fear], leadsTo: test.ecg, text: You know what drives this. Now judge how safe her body is and begin with the heart.}
  historyDone: She is hungry and does not eat, is thin and does not see it, and her body has begun to economise.
  examinationDone: A slow pulse and cold hands show a body saving energy. Most physical causes of weight loss would speed it up.
  investigationsDone: Near-normal results are usual and do not mean that she is safe. They are the baseline for treatment.
teaching: Anorexia nervosa is restriction to a low weight, with fear of gaining and a distorted view of the body. See the young person alone, and ask about purging, exercise and suicide. Judge risk from the rate of loss, pulse, blood pressure, temperature and ECG, since blood tests are often normal. Refer at once and do not wait for a weight threshold.
