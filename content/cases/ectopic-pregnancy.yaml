format: 1
id: jasmine-kerrigan
title: Pain low in my tummy
specialty: Emergency medicine
difficulty: 2
presentation: pelvic-pain
hintPool: 4

patient: {name: Jasmine Kerrigan, age: 28, sex: female, manner: anxious}
setting: Emergency department, 20:10
briefing: Has come in with pain low in her abdomen. She is sitting hunched forward and keeps asking whether it is her appendix.
vitals: {heartRate: 108, bloodPressure: 104/66, respiratoryRate: 18, oxygenSaturation: 99, temperature: 36.8}

symptoms:
  abdominal-pain:
    answer: Yes, it really hurts, low down. | It's a pain low in my tummy.
    onset: A niggle for three days, then much worse at five today. | Three days, and bad since five.
    onset-speed: It was slow at first, then it suddenly got sharp. | Gradual, then a sudden jump.
    trigger: I was only making dinner. | Nothing, I was in the kitchen.
    site: Low on the right. It's always been there. It didn't start in the middle. | Low down on the right.
    radiation: It's spreading across the bottom. And the tip of my shoulder hurts, which makes no sense. | Across, and oddly to the tip of my shoulder.
    character: Sharp, with a heavy ache underneath. | Stabbing and heavy.
    severity: Seven out of ten. | About seven.
    timing: It's constant now. | It doesn't stop.
    progression: It's getting worse. Is that bad? | Worse by the hour.
    aggravating: Moving, and the speed bumps on the way. | Any jolt.
    relieving: Sitting forward, very still. | Keeping still.
    positional: Lying flat makes the tip of my shoulder hurt. | Flat, I feel it in the tip of my shoulder.
    pleuritic: A deep breath catches in the tip of my shoulder. | It catches the tip of my shoulder.
    treatments-tried: Two paracetamol. They did nothing. | Only paracetamol.
    previous-episodes: No, never like this. | Never.
  vaginal-bleeding:
    answer: I've had some dark brown spotting. I thought it was my period trying to start. | A bit of dark spotting.
    onset: Four days. | Since the weekend.
    severity: Only enough for a liner. No clots. | Very light.
  dizziness:
    answer: I nearly fainted when I stood up to come here. | I nearly fainted, standing up.
    onset: About an hour ago. | This evening.
    positional: It's whenever I stand. | On standing.
  joint-pain:
    answer: Only the tip of my shoulder, on the right. I haven't hurt it. | Just the tip of my shoulder.
    onset: Since about six. | Two hours.
  nausea-vomiting:
    answer: I've felt a bit sick in the mornings, but I haven't vomited. | Queasy, mostly mornings.
    onset: A week or so. | About a week.
  breast:
    answer: My breasts have been tender, like before a period. | They're a bit sore.
    onset: Two weeks. | A fortnight.
  colour-change:
    answer: My boyfriend says I look pale. | Pale, apparently.
    onset: This evening. | Tonight.

answers:
  complaint: I've a pain low in my tummy and it's getting worse. | It's my tummy, low down. It really hurts.
  tell-more: I thought it would go, and it hasn't. I feel really strange. | I just don't feel right at all.
  ideas: It's my appendix, isn't it? | Appendicitis, I think.
  concerns: I've never had an operation. I'm terrified of them. | Needing surgery.
  expectations: Please just find out what it is. | To know what's wrong.
  impact: I can hardly stand up straight. | I can't do anything.
  last-period: My last proper period was seven weeks ago. I'm late, but I put it down to stress. | Seven weeks ago, so I'm late.
  periods: They're normally every month, but I'm late. It's been seven weeks. | Usually regular, but it's been seven weeks.
  pregnancy: I don't think so. Though it's seven weeks since my period. I haven't done a test. Oh, God. | I haven't tested. It's been seven weeks.
  contraception: We use condoms, but not every time. | Condoms, not every time.
  sexual-history: Just my boyfriend, for two years. We use condoms, though not every time. | One partner, and condoms not every time.
  sti-history: I had chlamydia at twenty-one. It had been there a while before it was treated. | Chlamydia, years ago.
  obstetric-history: I've never been pregnant before. | No pregnancies.
  fetal-movements: What? No, I've felt nothing like that. | Nothing like that.
  genital-symptoms: No smelly discharge. Only some dark spotting. | Just the spotting.
  fainting: I didn't black out, but I nearly fainted when I stood up. | I nearly fainted.
  fever: No, I've no temperature. | No fever.
  appetite: I ate a normal lunch. | It was fine until tonight.
  bowel-habit: My bowels are normal, though I keep feeling I need to go. | Normal, with some pressure.
  urinary: My wee's normal, with no stinging. | No problems.
  bloating: My tummy feels a bit swollen tonight. | A little.
  chest-pain: No, not in my chest. | No chest pain.
  injury: I haven't hurt myself. | No injury.
  fatigue: I've been more tired lately. | A bit tired.
  stress: I've had exams at work. | Only exams.
  anxiety: I'm scared tonight, but I'm not usually this bad. | Just tonight.
  medical-history: Nothing ongoing. I had chlamydia once, years ago. | Only chlamydia, in the past.
  surgery: I've had no operations. I've still got my appendix. | None.
  medication: I'm not on anything. | No medicines.
  supplements: Only paracetamol today. | Nothing else.
  allergies: No allergies. | None.
  family-history: Nothing runs in the family. | Everyone's well.
  smoking: I smoke about eight a day. | Eight or so.
  alcohol: A few drinks at weekends. | Five or six a week.
  recreational-drugs: No drugs. | Never.
  occupation: I'm a trainee accountant. | I work in accounts.
  living-situation: I live with my boyfriend. | With him.
  support: My boyfriend's outside. Can he come in? | I have him.
  safety-at-home: Yes, I'm completely safe with him. | I'm safe.
  recent-food: A sandwich at one, and water at six. | Nothing to eat since one.
  diet: I eat normally. | Nothing special.
  travel: I haven't been away. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive, but he brought me. | Yes, usually.
  sweating: I went clammy on the way here. | A bit clammy tonight.
  thirst: I'm really thirsty, actually. | Quite thirsty.

findings:
  amenorrhoea:
    label: Last period seven weeks ago
    weight: 3
    topics: [last-period, periods, pregnancy]
    tells: [seven weeks]
    why: Tubal pregnancies typically present at six to eight weeks, often before the woman knows.
    question: When was your last period?
    nudge: Take a menstrual history, with dates.
    direction: One date can change the whole differential.
  spotting:
    label: Scanty, dark vaginal bleeding
    weight: 2
    topics: [vaginal-bleeding, genital-symptoms]
    tells: [spotting]
    why: A failing pregnancy sheds the lining, which is easily mistaken for a period.
    question: Have you had any vaginal bleeding?
    nudge: Ask about any blood loss, however slight.
    direction: It helps to tell the gut from the reproductive organs.
  shoulder:
    label: Shoulder-tip pain
    weight: 3
    topics: [abdominal-pain.radiation, abdominal-pain.positional, abdominal-pain.pleuritic, joint-pain]
    tells: [tip of my shoulder]
    why: Blood under the diaphragm is felt in the shoulder.
    question: Does the pain spread anywhere?
    nudge: Ask whether she feels it anywhere else, however far away.
    direction: Referred pain can show how far something has spread.
  presyncope:
    label: Nearly fainted on standing
    weight: 3
    topics: [dizziness, fainting]
    tells: [nearly fainted]
    why: Young women keep their blood pressure until they have lost a great deal.
    question: Have you felt dizzy or faint?
    nudge: Ask about dizziness or faintness.
    direction: In the young, symptoms can say more about the circulation than the blood pressure does.
  unilateral:
    label: One-sided pelvic pain that did not migrate
    weight: 1
    topics: [abdominal-pain.site]
    tells: [low on the right]
    why: Appendicitis usually starts centrally.
    question: Where is the pain?
    nudge: Ask where it is and where it began.
    direction: The starting point tests her own theory.
  contraception:
    label: Inconsistent contraception
    weight: 1
    topics: [contraception, sexual-history]
    tells: [not every time]
    why: Pregnancy is possible, whatever she expects.
    question: Do you use contraception?
    nudge: Ask about contraception.
    direction: What is used and how reliably are separate questions.
  chlamydia:
    label: Past chlamydia
    weight: 2
    topics: [sti-history, medical-history]
    tells: [chlamydia]
    why: Scarred tubes slow the embryo's passage.
    question: Have you ever had a sexually transmitted infection?
    nudge: Ask about past infections, including intimate ones.
    direction: An old illness can leave lasting damage.

examination:
  abdominal:
    finding: Slightly distended. Tender across the lower abdomen, most on the right, with guarding and rebound.
    required: Peritonism with a fast pulse suggests bleeding.
    nudge: Palpate her abdomen gently.
  hydration:
    finding: Cool hands. Capillary refill 3 seconds. Moist mouth.
    required: It shows compensated shock.
    nudge: Check her peripheral perfusion.
  pelvic: {finding: With a chaperone. The os is closed with a little dark blood. Marked cervical excitation and right adnexal tenderness. No firm attempt is made to feel a mass.}
  general: {finding: Pale and frightened. She is reluctant to lie flat.}
  obstetric: {finding: The uterus cannot be felt above the pubis.}
  cardiovascular: {finding: Pulse 108 and of low volume. Heart sounds normal.}
  gait:
    finding: She nearly faints on standing and is not asked to walk.

values: {hcg: 4600, haemoglobin: 98, white-cells: 11.8, lactate: 2.4, bicarbonate: 21, pco2: 4.6, fsh: 0.4, lh: 0.6, oestradiol: 950, d-dimer: 1100}

tests:
  pregnancy-test:
    essential: It is the first test in any woman of this age with abdominal pain.
    alternatives: [serum-hcg]
    nudge: One urine test takes three minutes and comes before all others.
    report: Positive.
  ultrasound-pelvis:
    essential: It locates the pregnancy and shows free blood. It should be done at the bedside.
    alternatives: [fast-scan]
    nudge: Have her pelvis scanned without her leaving the department.
    report: The uterus is empty. A 38 mm ring-shaped mass lies beside the right ovary. A large amount of echogenic free fluid.
    picture: {uterus: empty, adnexa: {side: right, finding: ectopic}, freeFluid: true}
  group-and-save:
    essential: She may need blood, and her RhD group must be known.
    alternatives: [crossmatch]
    nudge: Send a sample to the transfusion laboratory.
    report: Group A, RhD negative. No atypical antibodies.
  fbc:
    essential: It gives a baseline, though it lags behind the loss.
    nudge: Check her haemoglobin.
  fast-scan:
    reasonable: It shows free fluid in a minute.
    report: Free fluid in the pelvis and beside the liver.
  ultrasound-abdomen:
    reasonable: It may show free fluid.
    report: Free fluid beside the liver and in the pelvis. The appendix is not seen.
    picture: none
  ultrasound-obstetric:
    reasonable: It looks for a sac in the uterus.
    report: No sac is seen in the uterus. There is free fluid in the pelvis.
  lying-standing-bp:
    reasonable: It unmasks blood loss.
    report: Lying 104/66. Standing 82/54, and she has to lie down.
  laparoscopy:
    reasonable: It confirms and treats.
    report: 900 mL of blood. The right tube is distended and bleeding. The left looks healthy.
  ctg:
    inappropriate: It has no use in the first trimester.
    report: No fetal heart can be recorded.
  ct-abdomen-pelvis:
    inappropriate: It delays theatre, and ultrasound answers the question.
    report: Blood in the pelvis around a right adnexal mass. Normal appendix.
  plgf:
    inappropriate: It has no use before twenty weeks.
    report: Not interpretable before twenty weeks.
  hysteroscopy:
    inappropriate: It cannot see the tubes, and is not done with a positive pregnancy test.
    report: Not done, because her pregnancy test is positive.
  mri-pelvis:
    inappropriate: She is too unstable to wait for it.
    report: An empty uterus, a right adnexal mass and a large amount of blood in the pelvis.
  ct-kub:
    inappropriate: Nothing suggests a stone, and it delays theatre.
    report: No stone. Dense fluid fills the pelvis.
    picture: none
reasonableTests: [serum-hcg, crossmatch, fibrinogen, sti-screen, urine-culture, amylase, kleihauer, lipase, high-vaginal-swab, abg, ultrasound-renal]

diagnosis:
  title: Ectopic pregnancy
  code: O00
  synonyms: [ectopic, ruptured ectopic, ruptured ectopic pregnancy, tubal pregnancy, tubal ectopic, extrauterine pregnancy]
  giveaways: [salpingectomy]
  for:
    finding.amenorrhoea: Seven weeks since her period
    finding.shoulder: Shoulder-tip pain
    test.pregnancy-test: Positive
    test.ultrasound-pelvis: An empty uterus with free fluid

rivals:
  - title: Acute appendicitis
    for: {exam.abdominal: Right-sided peritonism}
    against: {finding.unilateral: No migration, finding.presyncope: Signs of blood loss}
  - title: Miscarriage
    for: {finding.spotting: Bleeding after a missed period}
    against: {finding.shoulder: Blood in the abdomen, test.ultrasound-pelvis: An adnexal mass}
  - title: Ovarian torsion
    for: {finding.unilateral: One-sided pelvic pain}
    against: {answer.nausea-vomiting: No vomiting, test.ultrasound-pelvis: A mass separate from the ovary}

management:
  actions:
    resuscitate:
      label: Gain access and resuscitate
      weight: 2
      wordings: [large-bore, IV access, IV fluids, fluid resuscitation, wide-bore]
    blood:
      label: Crossmatch blood
      weight: 2
      wordings: [crossmatch, transfuse, major haemorrhage, O negative]
    gynaecology:
      label: Call gynaecology immediately
      weight: 3
      wordings: [gynaecology, gynae, gynaecologist, O&G]
    surgery:
      label: Emergency surgery
      weight: 3
      wordings: [salpingectomy, laparoscopy, laparotomy, theatre, emergency surgery]
    anti-d:
      label: Check her RhD group, and give anti-D if current policy advises it
      weight: 1
      wordings: [anti-D, rhesus prophylaxis, RhD immunoglobulin, Rhogam]
    support:
      label: Relieve pain, and support her through the loss
      weight: 1
      wordings: [analgesia, morphine, emotional support, counselling, bereavement]
  harmful:
    methotrexate:
      label: Treating with methotrexate
      penalty: 3
      why: It is only for small, unruptured cases with little pain.
      wordings: [methotrexate, medical management]
    wait:
      label: Waiting for a repeat hormone level
      penalty: 3
      why: She is bleeding now.
      wordings: [expectant management, discharge home, send home]
  modelPlan: Move to resus, with two large-bore cannulae and IV fluids. Crossmatch four units. Call gynaecology and the anaesthetist now, and keep her nil by mouth. IV morphine. Emergency laparoscopy and right salpingectomy. She is RhD negative, so anti-D by local policy. Explain gently, offer emotional support, and advise an early scan in any future pregnancy.

hints:
  thinking:
    - needs: []
      leadsTo: finding.amenorrhoea
      text: In a young woman with abdominal pain, one question comes before the appendix. It involves a calendar.
    - needs: [finding.amenorrhoea]
      leadsTo: finding.presyncope
      text: Now look at her pulse again, and ask how she feels on her feet.
    - needs: [test.pregnancy-test]
      leadsTo: test.ultrasound-pelvis
      text: The test says whether. It does not say where.
  historyDone: A late period, a damaged route and signs of something irritating her diaphragm. The little you can see is not all that she is losing.
  examinationDone: Her peritoneum is irritated and her hands are cold, with no fever. Think of blood before pus.
  investigationsDone: The test is positive and the uterus is empty. The fluid tells you how long you have.

teaching: Do a pregnancy test in every woman of childbearing age with abdominal pain, whatever she says. Shoulder-tip pain, faintness and tachycardia mean blood in the abdomen, even with a normal pressure and little vaginal bleeding. Rupture needs resuscitation and surgery together. If she is RhD negative, check current policy on anti-D, since advice for the first twelve weeks varies.
