format: 1
id: noor-callaghan
title: Bleeding while expecting a baby
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: bleeding-in-pregnancy
hintPool: 4

patient: {name: Noor Callaghan, age: 35, sex: female, pregnant: true, manner: in-pain}
setting: Maternity triage, 18:05
briefing: Visibly pregnant, and wheeled in by her husband after some vaginal bleeding. She has left her notes at home. The midwife has asked you to come straight away.
vitals: {heartRate: 118, bloodPressure: 108/70, respiratoryRate: 22, oxygenSaturation: 98, temperature: 36.6}

topics:
  waters:
    name: Waters breaking
    examples: [Have your waters broken?, Have your waters gone?, Any gush or leak of fluid?, Have your membranes ruptured?]
  contractions:
    name: Contractions
    examples: [Are you having contractions?, Any tightenings?, Does it feel like labour?, Does your bump go hard?]
  placenta-site:
    name: Position of the placenta
    examples: [Where is your placenta?, Is your placenta low?, Were you told you have a low-lying placenta?]
  blood-group:
    name: Blood group
    examples: [What is your blood group?, Are you rhesus negative?, Have you needed anti-D?]
  amount:
    name: Amount and colour of the blood
    examples: [How heavy is the bleeding?, How much blood have you lost?, How many pads have you used?, What colour is the blood?, Is the blood bright red or dark?]

symptoms:
  vaginal-bleeding:
    answer: Yes. I'm bleeding. It shouldn't be happening. | There's blood, yes.
    onset: About an hour ago. | Five o'clock.
    onset-speed: Suddenly. Out of nowhere. | All at once.
    trigger: Nothing. I was making the kids' tea. No fall, no sex. | I was just cooking.
    character: Dark. Almost like old blood. Only a little, and no gush of water. | It's dark red.
    severity: Not much. One pad, half soaked, and dark. I feel far worse than that. | Only half a pad.
    timing: A steady trickle since it began. | It keeps trickling.
    progression: The bleeding's about the same. I feel worse, though. | No heavier.
    aggravating: Nothing makes it heavier. | Nothing.
    relieving: Nothing stops it. | Lying down didn't help.
    treatments-tried: Nothing. We came straight here. | Just a pad.
    previous-episodes: No. No bleeding at all until today. | First time.
  abdominal-pain:
    answer: Yes. Terrible pain, all over my bump. It never lets go, and it's rock hard. | My bump's agony. It never lets go.
    onset: An hour ago. Just before the blood. | About five.
    onset-speed: In a second. Like something tore. | Suddenly.
    site: It began at the top, at the front. Now it's all of it. | The whole bump.
    radiation: Round into my back. | To my back.
    character: Tight and tearing. Not like labour. | One endless tightening.
    severity: Nine. | Nine out of ten.
    timing: Constant. Contractions have gaps. This doesn't. | No gaps.
    progression: Worse. | Getting worse.
    aggravating: Any touch. | Being touched.
    relieving: Nothing. | Nothing helps.
  back-pain:
    answer: My lower back aches too. | Yes, low down.
    onset: The last hour. | Since this began.
  fetal-movements:
    answer: She's gone quiet. I've felt one kick since this began. She's usually so busy. | She's gone quiet.
    onset: The last hour. She was fine at lunch. | Since five.
  dizziness:
    answer: I feel faint. Worse when I sit up. | Really faint.
    onset: In the car. | Half an hour.
  nausea-vomiting:
    answer: I feel sick. Haven't been. | Just queasy.
    onset: Since it started. | An hour.
  sweating:
    answer: I'm cold and sweaty. | Clammy.
    onset: The last half hour. | Since the car.
  colour-change:
    answer: My husband says I'm white. | Pale, he says.
    onset: This past hour. | Since it started.
  palpitations:
    answer: My heart's pounding. | It's going fast.
    onset: Since this began. | An hour.
  leg-swelling:
    answer: My ankles are a bit puffy. Both of them. | Slightly.
    onset: A few weeks. | Three weeks.

answers:
  complaint: I'm bleeding. Something's wrong. Please check my baby. | I've started bleeding. Please hurry.
  tell-more: I was fine this afternoon. Now I'm not. Please be quick. | It just happened. I feel awful.
  ideas: Is it labour? It doesn't feel right. | Early labour, maybe.
  concerns: My baby. Is she alive? | Just my baby.
  expectations: Listen to her. Get her out if you have to. | Make her safe.
  impact: I couldn't walk from the car. | I can't stand.
  pregnancy: Thirty-five weeks. One baby, a girl. They've been watching my blood pressure. | I'm thirty-five weeks, and my blood pressure's been up.
  last-period: About eight months ago. I'm thirty-five weeks by the scan. | I'm thirty-five weeks.
  periods: They were regular, before. | Regular.
  contraception: None. We planned her. | None.
  obstetric-history: Two boys. Both normal births, no caesareans. The second was small. | Two, born normally.
  previous-care: I've been to every check. The twenty-week scan said the placenta's high up, at the front. | My scan showed the placenta high up.
  blood-pressure: My blood pressure's been high for a month. It was 150 over 95 on Monday. No protein. | High. About 150 over 95.
  genital-symptoms: My waters haven't gone. No discharge. | No fluid, only blood.
  headache: No headache. | My head's fine.
  vision: My sight's fine. No blurring. | Normal.
  visual-phenomena: No flashing lights. | None.
  facial-swelling: My face isn't swollen. | No.
  seizure: No fits. | None.
  fainting: I haven't passed out. | Not yet.
  injury: No fall. No knock. No crash. | Nothing hit me.
  safety-at-home: Nobody's hurt me. I'm safe. | I'm safe at home.
  fever: No fever. | Not hot.
  urinary: Weeing's been normal. | No problems.
  chest-pain: No chest pain. | None.
  breathlessness: I can breathe. I'm just scared. | Not short of breath.
  bruising: I don't bleed easily. | No bruising.
  recent-food: A sandwich at one. A cup of tea at four. | Last ate at one.
  medical-history: Only high blood pressure, in this pregnancy. | Just the blood pressure.
  clot-history: No clots, ever. | None.
  surgery: No operations. | None.
  admissions: Only to have the boys. | Just the births.
  medication: Labetalol twice a day, for blood pressure. And a small aspirin. | Labetalol for blood pressure, and aspirin.
  medication-changes: They started labetalol a month ago. For my blood pressure. | The blood pressure tablet.
  blood-thinners: Just low-dose aspirin. No injections. | Only aspirin.
  supplements: Pregnancy vitamins. | Just vitamins.
  allergies: No allergies. | None.
  blood-exposure: Never had a transfusion. I'd accept one. | No, but give me blood if I need it.
  family-history: Mum had pre-eclampsia. Nothing else. | Only that, with Mum.
  smoking: Ten cigarettes a day. I've tried to stop. I'm sorry. | Ten cigarettes. It was twenty.
  alcohol: No alcohol. | None.
  recreational-drugs: No drugs. No cocaine, ever. | Never.
  diet: I eat normally. | Normal food.
  occupation: Pharmacy assistant. Just started my leave. | I work in a chemist's.
  living-situation: With my husband and the boys. | Husband and two sons.
  support: My husband's here. Mum's got the boys. | My family.
  travel: I've not been away. | No travel.
  immunisation: Had whooping cough and flu jabs. | Up to date.
  cough: No cough. | None.
  sexual-history: Only my husband. Not for weeks. | Just him.
  driving: I drive. He drove tonight. | Yes, usually.
  waters: My waters haven't gone. It's only blood. | No fluid. Just blood.
  contractions: Not contractions. It's one terrible pain, and it never lets go. My bump's rock hard. | It's tight all the time. It never lets go.
  placenta-site: The placenta's high up, at the front. They said at twenty weeks. | High up. Not low.
  blood-group: O positive, I think. I've never needed the injection. | Positive, they said.
  amount: Not much blood. One pad, half soaked, and dark. | Only half a pad.

findings:
  constant-pain:
    label: Severe, unremitting uterine pain
    weight: 3
    topics: [abdominal-pain, contractions]
    tells: [never lets go]
    why: Continuous pain separates abruption from both placenta praevia and labour.
    question: Do you have any pain in your tummy?
    nudge: Ask whether the bleeding comes with pain, and of what kind.
    direction: Pain is the main divide between the causes of late bleeding.
  small-dark:
    label: Only a little dark blood
    weight: 2
    topics: [vaginal-bleeding.character, vaginal-bleeding.severity, amount]
    tells: [dark, one pad]
    why: Most of the loss is concealed behind the placenta, so the pad underestimates it.
    question: How heavy is the bleeding?
    nudge: Ask about the amount and colour of the blood.
    direction: Set what she has seen against her pulse.
  movements:
    label: Reduced fetal movements
    weight: 3
    topics: [fetal-movements]
    tells: [gone quiet]
    why: The fetus is losing its oxygen supply.
    question: Is the baby moving normally?
    nudge: You have two patients. Ask about the other one.
    direction: She is the first monitor of her baby's condition.
  gestation:
    label: Thirty-five weeks pregnant
    weight: 1
    topics: [pregnancy, last-period]
    tells: [thirty-five weeks]
    why: At this gestation there is little to gain by delaying birth.
    question: How many weeks pregnant are you?
    nudge: Find out how far on she is.
    direction: It shapes every decision about the baby.
  hypertension:
    label: Raised blood pressure in this pregnancy
    weight: 2
    topics: [blood-pressure, medical-history, pregnancy, medication, medication-changes]
    tells: [blood pressure]
    why: It is a major risk factor, and means that 108/70 is shock for her.
    question: Do you have any medical problems?
    nudge: Ask what problems have been found at her checks.
    direction: Today's observations mean little until you know her usual ones.
  site-known:
    label: Placenta was not low on her scan
    weight: 2
    topics: [previous-care, placenta-site]
    tells: [high up]
    why: It excludes placenta praevia, and makes vaginal examination safe.
    question: Have you had any scans, and what did they show?
    nudge: Her notes are at home. Ask what her scans showed.
    direction: You need this before anyone examines her internally.
  faint:
    label: Feels faint
    weight: 1
    topics: [dizziness]
    tells: [feel faint]
    why: Pregnant women compensate well, so faintness means a large loss.
    question: Do you feel dizzy?
    nudge: Ask whether she is light-headed.
    direction: It helps you judge the true loss.
  smokes:
    label: Smokes in pregnancy
    weight: 1
    topics: [smoking]
    tells: [cigarettes]
    why: Smoking roughly doubles the risk.
    question: Do you smoke?
    nudge: Ask briefly, and without blame, about smoking.
    direction: Some habits damage the vessels that feed a pregnancy.

examination:
  obstetric:
    finding: The uterus is tense, woody hard and very tender, and does not relax. Fundal height 37 cm. Fetal parts are hard to feel. The fetal heart is heard at about 100 a minute.
    required: A hard, tender uterus makes the diagnosis, and the fetal heart sets the pace.
    nudge: Put a hand on the uterus and listen for the baby.
  hydration:
    finding: Cold, clammy hands. Capillary refill 4 seconds.
    required: Poor perfusion reveals concealed haemorrhage.
    nudge: Feel her hands and check capillary refill.
  abdominal:
    finding: The gravid uterus is rigid and tender all over. No scar, bruising or liver tenderness.
  general:
    finding: Pale, sweating and frightened, lying very still. No bruises or oozing.
  cardiovascular:
    finding: Pulse 118, regular and thready. JVP not visible. Heart sounds normal. Slight ankle oedema.
  pelvic:
    finding: With a chaperone. On speculum, a trickle of dark blood comes through a closed cervix. No liquor.
  legs:
    finding: Slight oedema of both ankles. Calves soft. Feet cool.
  gait:
    finding: Not tested. She is too faint to stand.

values: {haemoglobin: 88, platelets: 112, fibrinogen: 1.7, inr: 1.3, aptt: 39, lactate: 3.2, d-dimer: 7800, white-cells: 14.2, creatinine: 78}

tests:
  ctg:
    essential: It shows fetal compromise, which decides the timing of birth.
    nudge: Get a continuous record of the baby's heart.
    report: Baseline 105 with minimal variability and repeated late decelerations. Very frequent, low-amplitude uterine activity.
  crossmatch:
    essential: She needs at least four units ready.
    alternatives: [group-and-save]
    nudge: Have blood made ready for her.
  coagulation:
    essential: Consumptive coagulopathy is common, and a fibrinogen under 2 g/L is ominous.
    alternatives: [fibrinogen]
    nudge: Check whether she is using up her clotting factors.
  fbc:
    essential: It gives haemoglobin and platelets, though the first haemoglobin understates the loss.
    nudge: Send an urgent blood count.
  ultrasound-obstetric:
    reasonable: A bedside scan confirms the heartbeat and placental site, but misses most clots and must not delay birth.
    report: A single cephalic fetus with a slow heart rate. The anterior placenta is clear of the cervix and looks thick, with a possible collection behind it.
  ultrasound-pelvis:
    reasonable: It confirms the placental site, if it causes no delay.
    report: A third-trimester pregnancy with a slow fetal heart. The placenta is high and thickened.
    picture: none
  kleihauer:
    reasonable: It sets the dose of anti-D if she proves RhD negative.
    report: A few fetal cells, equal to a bleed of under 2 mL.
  lying-standing-bp:
    inappropriate: She is shocked and should not be stood up.
    report: She is too faint to stand.
  ct-abdomen-pelvis:
    inappropriate: The diagnosis is clinical, and the delay could kill the baby.
    report: A large haematoma lies behind a placenta that only partly enhances.
  mri-pelvis:
    inappropriate: Neither patient has time for it.
    report: Not performed, because she is unstable.
  urinalysis:
    reasonable: It looks for the protein of pre-eclampsia.
    report: A catheter sample shows no protein, blood, leucocytes or nitrites.
reasonableTests: [fibrinogen, group-and-save, urine-pcr, urate, ldh, blood-film, abg, plgf, urine-acr, fast-scan]

diagnosis:
  title: Placental abruption
  code: O45
  synonyms: [abruption, abruptio placentae, concealed abruption, placental separation, retroplacental haemorrhage, premature separation of the placenta]
  giveaways: [retroplacental]
  for:
    finding.constant-pain: Sudden, continuous pain
    finding.hypertension: Gestational hypertension
    exam.obstetric: A woody, tender uterus
    test.ctg: Fetal compromise

rivals:
  - title: Placenta praevia
    for: {finding.gestation: Third-trimester bleeding}
    against: {finding.constant-pain: Severe pain, finding.site-known: A high placenta}
  - title: Preterm labour
    for: {finding.small-dark: Pain with a little blood}
    against: {exam.obstetric: The uterus never relaxes, exam.hydration: Shock}
  - title: Uterine rupture
    for: {finding.movements: Pain and shock with fetal distress}
    against: {answer.obstetric-history: No uterine scar, exam.obstetric: A tense and intact uterus}

management:
  actions:
    deliver:
      label: Deliver now by emergency caesarean
      weight: 3
      wordings: [caesarean, C-section, LSCS, category 1, emergency delivery, immediate delivery, deliver the baby]
    blood:
      label: Start the major haemorrhage protocol and transfuse
      weight: 3
      wordings: [major haemorrhage protocol, major obstetric haemorrhage, transfuse, crossmatch, red cells, O negative]
    clotting:
      label: Correct the coagulopathy
      weight: 2
      wordings: [FFP, cryoprecipitate, fibrinogen, correct coagulopathy, fresh frozen plasma, tranexamic acid]
    resuscitate:
      label: Resuscitate in a left lateral tilt
      weight: 2
      wordings: [large-bore cannula, IV fluids, left lateral, fluid resuscitation, crystalloid]
    team:
      label: Call the obstetric, anaesthetic and neonatal teams
      weight: 1
      wordings: [obstetrician, anaesthetist, neonatal team, 2222, senior help]
    postpartum:
      label: Prepare for postpartum haemorrhage
      weight: 1
      wordings: [oxytocin, PPH, postpartum haemorrhage, uterotonics]
  harmful:
    tocolysis:
      label: Giving a tocolytic or waiting
      penalty: 3
      why: Delay risks the baby's death and worsening coagulopathy.
      wordings: [tocolysis, nifedipine, atosiban, expectant management]
    heparin:
      label: Giving heparin now
      penalty: 2
      why: She is bleeding and about to have surgery.
      wordings: [therapeutic heparin, treatment dose LMWH]
    ergometrine:
      label: Giving ergometrine
      penalty: 1
      why: It can cause a dangerous surge in a woman with hypertension.
      wordings: [ergometrine, Syntometrine]
  modelPlan: Call the senior obstetrician, anaesthetist and neonatal team. Left lateral tilt, oxygen, two large-bore cannulae and warmed fluid. Activate the major haemorrhage protocol and transfuse red cells, with FFP and cryoprecipitate to keep fibrinogen above 2 g/L. Category 1 caesarean section, with continuous CTG until theatre. Withhold labetalol and aspirin. Prepare for postpartum haemorrhage and give oxytocin after the birth.

hints:
  thinking:
    - needs: []
      leadsTo: finding.constant-pain
      text: Late in pregnancy, sort bleeding first into painful and painless.
    - needs: [finding.constant-pain]
      leadsTo: exam.obstetric
      text: Labour comes and goes. Feel whether this uterus ever softens.
    - needs: [finding.small-dark]
      leadsTo: exam.hydration
      text: So little blood cannot explain that pulse. Check her perfusion, and think where more could be hiding.
    - needs: [finding.movements]
      leadsTo: test.ctg
      text: A baby who stops moving is saving oxygen. Find out how much time you have.
  historyDone: She has much pain, little visible blood and a still baby, on a background of damaged vessels. The pad is not the whole loss.
  examinationDone: Something is irritating the uterine muscle from within, and she is shocked. Both patients are in danger.
  investigationsDone: The trace shows a baby short of oxygen, and her clotting factors are being consumed. Neither will improve by waiting.

teaching: Constant pain with a hard, tender uterus is abruption, however little blood is seen. Shock out of proportion to the loss means concealed bleeding, and a normal pressure may be low for a hypertensive woman. Ultrasound cannot exclude it. Resuscitate the mother, check fibrinogen and deliver at once if the fetus is compromised. Then expect postpartum haemorrhage, and give anti-D if she is RhD negative.
